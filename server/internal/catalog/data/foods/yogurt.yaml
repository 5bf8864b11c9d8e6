- id: plain-yogurt
  en: [Plain yogurt, yogurt, yoghurt, natural yogurt, plain yoghurt, whole milk yogurt, natural yoghurt]
  gb: [Natural yogurt]
  fr: [Yaourt nature, yaourt, yogourt, yogourt nature, yoghourt]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19593', agriculture: 1.03, processing: 0.152, packaging: 0.422, transport: 0.247, retail: 0.0369}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125
  categoryTags:
    - en:fat-free-plain-fermented-dairy-desserts
    - en:fermented-dairy-desserts
    - en:plain-fermented-dairy-desserts-with-cream
    - en:plain-skyrs
    - en:plain-yogurt-with-sugar
    - en:plain-yogurts
    - en:sweetened-plain-bifidus-yogurts
    - en:yogurts
    - fr:specialites-laitieres-nature-sucrees
  swaps: yogurt

- id: greek-yogurt
  en: [Greek yogurt, greek yoghurt, greek-style yogurt, strained yogurt]
  fr: [Yaourt à la grecque, yaourt grec, yogourt grec]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19860', agriculture: 1.03, processing: 0.152, packaging: 0.422, transport: 0.247, retail: 0.0369}
  density: 1.04
  packageGrams: 500
  pieceGrams: 150
  categoryTags: [en:greek-style-yogurts, en:greek-style-yogurts-on-a-bed-of-fruits, en:greek-style-yogurts-plain]
  swaps: yogurt

- id: fruit-yogurt
  en: [Fruit yogurt, strawberry yogurt, flavored yogurt, fruit yoghurt, peach yogurt, blueberry yogurt,
       raspberry yogurt, flavoured yogurt]
  fr: [Yaourt aux fruits, yaourt à la fraise, yogourt aux fruits, yaourt aromatisé]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19587', agriculture: 1, processing: 0.154, packaging: 0.422, transport: 0.269, retail: 0.0369}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125
  categoryTags:
    - en:fat-free-fermented-dairy-desserts-with-fruits-and-sweeteners
    - en:fermented-dairy-desserts-with-fruits
    - en:fermented-dairy-desserts-with-fruits-enriched-with-vitamin-d
    - en:fermented-dairy-desserts-with-fruits-sugar-and-cream
    - en:fruit-bifidus-yogurts
    - en:fruit-yogurts
    - en:yogurts-with-fruits-and-sugar
  swaps: yogurt

- id: vanilla-yogurt
  en: [Vanilla yogurt, vanilla yoghurt]
  fr: [Yaourt à la vanille, yogourt à la vanille]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19575', agriculture: 1, processing: 0.16, packaging: 0.422, transport: 0.246, retail: 0.0369}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125
  categoryTags:
    - en:fat-free-fermented-dairy-desserts-with-sweeteners
    - en:flavoured-bifidus-yogurts
    - en:flavoured-fermented-dairy-desserts-with-sugar-and-cream
    - en:flavoured-yogurts
  swaps: yogurt

- id: skyr
  en: [Skyr, icelandic yogurt]
  fr: [Skyr]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19644', agriculture: 1.07, processing: 0.221, packaging: 0.241, transport: 0.234, retail: 0.0368}
  proxy: {en: 'Fat-free fromage blanc', fr: 'Fromage blanc à 0 %'}
  density: 1.04
  packageGrams: 500
  pieceGrams: 150
  categoryTags: [en:skyrs]
  swaps: yogurt

- id: goat-milk-yogurt
  en: [Goat milk yogurt, goat yogurt]
  fr: [Yaourt de chèvre, yaourt au lait de chèvre]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19556', agriculture: 1.2, processing: 0.139, packaging: 0.422, transport: 0.239, retail: 0.0369}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125
  categoryTags: [en:plain-goat-yogurts]
  swaps: yogurt

- id: sheep-milk-yogurt
  en: [Sheep milk yogurt, sheep yogurt]
  fr: [Yaourt de brebis, yaourt au lait de brebis]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19550', agriculture: 1.85, processing: 0.139, packaging: 0.422, transport: 0.251, retail: 0.0369}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125
  categoryTags: [en:sheep-milk-yogurts, en:yogurt-greek-style-ewe-s-milk]
  swaps: yogurt

- id: labneh
  en: [Labneh]
  fr: [Labneh, labné]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19649', agriculture: 1.66, processing: 0.149, packaging: 0.241, transport: 0.246, retail: 0.0368}
  proxy: {en: 'Whole-milk fromage blanc', fr: 'Fromage blanc entier'}
  density: 1.04
  packageGrams: 250
  pieceGrams: 125

- id: fromage-blanc
  en: [Fromage blanc, quark, fromage frais]
  gb: [Fromage frais]
  fr: [Fromage blanc, quark, séré]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19646', agriculture: 1.41, processing: 0.15, packaging: 0.241, transport: 0.241, retail: 0.0368}
  density: 1.04
  packageGrams: 500
  pieceGrams: 100
  categoryTags:
    - en:fat-free-plain-fresh-cream-cheese
    - en:fromages-blancs-petit-suisses-and-skyr
    - en:fromages-blancs-with-fruits
    - en:plain-creamy-fresh-cream-cheese-around-8-fat
    - en:plain-fresh-cream-cheese-around-3-fat
    - en:quarks
    - fr:fromages-blancs
    - fr:fromages-blancs-natures
  swaps: yogurt

- id: petit-suisse
  en: [Petit-suisse]
  fr: [Petit-suisse]
  family: yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19664', agriculture: 1.53, processing: 0.0000577, packaging: 0.241, transport: 0.212, retail: 0.0368}
  density: 1.04
  packageGrams: 360
  pieceGrams: 60
  categoryTags:
    - en:2-3-fat-petit-suisse-fruits-flavoured-fortified-with-calcium-and-vitamin-d
    - en:2-3-fat-petit-suisse-with-fruits
    - en:2-3-fat-petit-suisse-with-fruits-fortified-with-calcium-and-vitamin-d
    - en:fat-free-plain-petit-suisse
    - en:petits-suisses
    - en:plain-petit-suisse-around-4-fat
    - en:plain-petit-suisse-around-9-fat
  swaps: yogurt

- id: kefir
  en: [Kefir, milk kefir]
  fr: [Kéfir, kéfir de lait]
  family: cultured-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19805', agriculture: 1.11, processing: 0.0000577, packaging: 0.422, transport: 0.251, retail: 0.0368}
  proxy: {en: 'Fermented whole milk', fr: 'Lait fermenté entier'}
  density: 1.04
  packageGrams: 750
  pieceGrams: 750
  categoryTags: [en:fermented-milk-drinks, en:kefir]

- id: drinking-yogurt
  en: [Drinking yogurt, yogurt drink, lassi, ayran, probiotic drink, actimel, yakult]
  fr: [Yaourt à boire, yogourt à boire, lassi, actimel]
  family: cultured-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19508', agriculture: 1.05, processing: 0.158, packaging: 0.442, transport: 0.283, retail: 0.0417}
  density: 1.04
  packageGrams: 750
  pieceGrams: 100
  categoryTags:
    - en:fermented-milk-drinks-with-fruits
    - en:flavoured-yogurt-drinks-with-sugar
    - en:plain-fermented-milk-drinks-with-sugar
    - en:sweetened-fermented-milk-drinks-with-l-casei
    - en:yogurt-drinks
