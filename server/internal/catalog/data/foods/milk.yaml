- id: whole-milk
  en: [Whole milk, full-fat milk, full cream milk, vitamin D milk, homogenized milk, homo milk, raw milk]
  fr: [Lait entier, lait cru, lait 3.25%]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19024', agriculture: 1.11, processing: 0.0124, packaging: 0.0959, transport: 0.22, retail: 0.0162}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:whole-milk-uht, en:whole-milks, en:whole-pasteurised-milks]
  swaps: milk

- id: semi-skimmed-milk
  en: [Reduced-fat milk, milk, '2% milk', '1% milk', low-fat milk, cow's milk, dairy milk, partly skimmed milk,
       UHT milk]
  gb: [Semi-skimmed milk, semi-skimmed, semi skim milk]
  fr: [Lait demi-écrémé, lait, lait de vache, lait 2%, lait 1%, lait partiellement écrémé]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19042', agriculture: 0.934, processing: 0.0124, packaging: 0.0959, transport: 0.216, retail: 0.0162}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags:
    - en:milks
    - en:semi-skimmed-milk-uht
    - en:semi-skimmed-milks
    - en:semi-skimmed-pasteurised-milk
    - en:semi-skimmed-uht-milk-fortified-with-vitamins
  swaps: milk

- id: skim-milk
  en: [Skim milk, nonfat milk, fat-free milk]
  gb: [Skimmed milk]
  fr: [Lait écrémé]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19051', agriculture: 0.812, processing: 0.0124, packaging: 0.0959, transport: 0.214, retail: 0.0162}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:pasteurised-skimmed-milk, en:skimmed-milks, en:uht-skimmed-milks]
  swaps: milk

- id: lactose-free-milk
  en: [Lactose-free milk]
  fr: [Lait sans lactose]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19060', agriculture: 0.934, processing: 0.0124, packaging: 0.0959, transport: 0.216, retail: 0.0162}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:semi-skimmed-milk-with-reduced-lactose]
  swaps: milk

- id: goat-milk
  en: [Goat milk, goat's milk]
  gb: [Goat's milk]
  fr: [Lait de chèvre]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19200', agriculture: 1.2, processing: 0.000143, packaging: 0.0959, transport: 0.208, retail: 0.0148}
  density: 1.03
  packageGrams: 1030
  categoryTags:
    - en:goat-milks
    - en:half-skimmed-pasteurized-goat-milk-uht
    - en:semi-skimmed-goat-milks
    - en:whole-goat-milk
    - en:whole-goat-milk-uht
  swaps: milk

- id: sheep-milk
  en: [Sheep milk, sheep's milk, ewe's milk]
  fr: [Lait de brebis]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19250', agriculture: 1.85, processing: 0.000159, packaging: 0.0959, transport: 0.22, retail: 0.0162}
  density: 1.03
  packageGrams: 1030
  categoryTags: [en:sheep-milks]
  swaps: milk

- id: buttermilk
  en: [Buttermilk, cultured buttermilk, sour milk]
  fr: [Babeurre, lait ribot, lait fermenté, lait de beurre]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19801', agriculture: 0.934, processing: 0.0123, packaging: 0.422, transport: 0.248, retail: 0.0368}
  density: 1.04
  packageGrams: 500
  categoryTags: [en:buttermilks, en:plain-fermented-skimmed-milk-drink, en:plain-whole-fermented-milk-drink]
  swaps: buttermilk

- id: chocolate-milk
  en: [Chocolate milk]
  fr: [Lait chocolaté, lait au chocolat]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19122', agriculture: 0.939, processing: 0.0124, packaging: 0.217, transport: 0.299, retail: 0.0363}
  density: 1.06
  packageGrams: 1030
  categoryTags:
    - en:chocolate-milks
    - en:flavoured-milks
    - en:partially-skimmed-chocolate-flavoured-milk-with-sugar-fortified-with-vitamins-and-chemicals-elements
  swaps: flavored-milk

- id: milkshake
  en: [Milkshake, strawberry milk, flavored milk, protein shake]
  fr: [Milk-shake, lait aromatisé, lait à la fraise, lait frappé]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19127', agriculture: 0.939, processing: 0.0123, packaging: 0.217, transport: 0.299, retail: 0.0364}
  density: 1.06
  packageGrams: 400
  categoryTags:
    - en:partially-skimmed-strawberry-flavoured-milk-with-sugar-fortified-with-vitamins-d
    - en:strawberry-milks
    - en:vanilla-milks
  swaps: flavored-milk

- id: eggnog
  en: [Eggnog, egg nog]
  fr: [Lait de poule]
  family: milk
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy, egg]
  agribalyse: {code: '39710', agriculture: 0.888, processing: 0.159, packaging: 0.189, transport: 0.232, retail: 0.0417}
  proxy: {en: 'Pastry cream', fr: 'Crème pâtissière'}
  density: 1.07
  packageGrams: 1030

- id: condensed-milk
  en: [Condensed milk, sweetened condensed milk]
  fr: [Lait concentré sucré, lait condensé, lait condensé sucré]
  family: preserved-milk
  aisle: baking
  illustration: canned-food
  contains: [dairy]
  agribalyse: {code: '19027', agriculture: 2.13, processing: 0.05, packaging: 0.162, transport: 0.164, retail: 0.015}
  density: 1.29
  packageGrams: 397
  unitGrams: {can: 397}
  categoryTags: [en:evaporated-milks-with-sugar, en:whole-condensed-milk-with-sugar]
  swaps: condensed-milk

- id: evaporated-milk
  en: [Evaporated milk]
  fr: [Lait concentré non sucré, lait concentré, lait évaporé]
  family: preserved-milk
  aisle: baking
  illustration: canned-food
  contains: [dairy]
  agribalyse: {code: '19026', agriculture: 2.13, processing: 0.05, packaging: 0.162, transport: 0.164, retail: 0.015}
  density: 1.07
  packageGrams: 397
  unitGrams: {can: 380}
  categoryTags:
    - en:condensed-milks
    - en:evaporated-milks
    - en:evaporated-milks-without-sugar
    - en:whole-condensed-milk-without-sugar
  swaps: evaporated-milk

- id: milk-powder
  en: [Milk powder, powdered milk, dry milk, dried milk, whole milk powder, malted milk powder]
  fr: [Lait en poudre, poudre de lait]
  family: preserved-milk
  aisle: baking
  illustration: canned-food
  contains: [dairy]
  agribalyse: {code: '19044', agriculture: 9.43, processing: 0.713, packaging: 0.162, transport: 0.314, retail: 0.016}
  density: 0.54
  packageGrams: 397
  categoryTags: [en:semi-skimmed-milk-powder, en:whole-milk-powder]

- id: skim-milk-powder
  en: [Skim milk powder, nonfat dry milk, nonfat dry milk powder]
  gb: [Skimmed milk powder]
  fr: [Lait écrémé en poudre]
  family: preserved-milk
  aisle: baking
  illustration: canned-food
  contains: [dairy]
  agribalyse: {code: '19054', agriculture: 9.08, processing: 0.000154, packaging: 0.162, transport: 0.121, retail: 0.016}
  density: 0.51
  packageGrams: 397
  categoryTags: [en:milk-powders, en:skimmed-milk-powder]

- id: whey-protein
  en: [Whey protein, protein powder, whey, whey protein powder]
  fr: [Protéine en poudre, whey, protéine de lactosérum]
  family: preserved-milk
  aisle: pantry
  illustration: canned-food
  contains: [dairy, soy]
  agribalyse: {code: '19054', agriculture: 9.08, processing: 0.000154, packaging: 0.162, transport: 0.121, retail: 0.016}
  proxy: {en: 'Skim milk powder', fr: 'Lait écrémé en poudre'}
  density: 0.45
  packageGrams: 900
  categoryTags: [en:protein-powders]

- id: infant-formula
  en: [Infant formula, baby formula, formula, baby milk, formula milk, follow-on milk]
  fr: [Lait infantile, lait en poudre pour bébé, lait 1er âge, lait 2e âge, préparation pour nourrissons,
       lait maternisé]
  family: infant-formula
  aisle: baby
  illustration: baby-bottle
  contains: [fish, dairy, soy]
  agribalyse: {code: '3000_1', agriculture: 7.46, processing: 0.0376, packaging: 0.352, transport: 0.186, retail: 0.016}
  density: 0.54
  packageGrams: 800
  unitGrams: {can: 800}

- id: toddler-milk
  en: [Toddler milk, growing-up milk, ready-to-feed formula]
  fr: [Lait de croissance]
  family: infant-formula
  aisle: baby
  illustration: baby-bottle
  contains: [fish, dairy, soy]
  agribalyse: {code: '19012_1', agriculture: 0.386, processing: 0.0134, packaging: 0.131, transport: 0.137, retail: 0.016}
  density: 1.03
  packageGrams: 1030
  categoryTags:
    - en:baby-milks
    - en:dairy-cereal-based-beverage-for-baby-s-breakfast
    - en:dairy-cereal-based-beverage-for-baby-s-breakfast-from-12-months
    - en:dairy-cereal-based-beverage-for-baby-s-breakfast-from-4-6-months
    - en:dairy-cereal-based-beverage-for-baby-s-breakfast-from-8-9-months
    - en:dairy-cereal-based-beverage-with-fruits-for-baby-s-snack-from-4-6-months
    - en:dairy-cereal-based-beverage-with-vegetables-for-baby-s-dinner-from-4-6-months
    - en:milky-cereal-based-beverages
    - en:ready-to-feed-baby-first-milk
    - en:ready-to-feed-baby-follow-on-milk
    - en:ready-to-feed-baby-milks
