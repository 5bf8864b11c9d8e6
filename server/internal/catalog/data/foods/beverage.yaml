- id: bottled-water
  en: [Bottled water, mineral water, spring water, still water, water bottle, distilled water]
  fr: [Eau en bouteille, eau minérale, eau de source, eau plate, eau embouteillée, pack d’eau]
  family: bottled-water
  aisle: drinks
  illustration: droplet
  agribalyse: {code: '18430', agriculture: 0.00106, processing: 0, packaging: 0.187, transport: 0.116, retail: 0.0157}
  density: 1
  packageGrams: 1500
  pieceGrams: 1000
  unitGrams: {bottle: 1000}
  categoryTags: [en:drinking-water, en:mineral-waters, en:spring-waters, en:waters]
  swaps: bottled-water

- id: sparkling-water
  en: [Sparkling water, seltzer, club soda, soda water, carbonated water, fizzy water, seltzer water,
       sparkling mineral water]
  fr: [Eau gazeuse, eau pétillante]
  family: bottled-water
  aisle: drinks
  illustration: droplet
  agribalyse: {code: '18430', agriculture: 0.00106, processing: 0, packaging: 0.187, transport: 0.116, retail: 0.0157}
  proxy: {en: 'Still bottled water', fr: 'Eau de source en bouteille'}
  density: 1
  packageGrams: 1000
  unitGrams: {can: 355, bottle: 1000}
  categoryTags: [en:carbonated-waters]
  swaps: sparkling-water

- id: flavored-water
  en: [Flavored water, flavoured water, vitamin water]
  gb: [Flavoured water]
  fr: [Eau aromatisée]
  family: bottled-water
  aisle: drinks
  illustration: droplet
  agribalyse: {code: '18028', agriculture: 0.00106, processing: 0.0000577, packaging: 0.138, transport: 0.195, retail: 0.0363}
  density: 1
  packageGrams: 1500
  unitGrams: {bottle: 500}
  categoryTags:
    - en:bottled-water-flavoured-with-sugar
    - en:bottled-water-flavoured-without-sugar-and-with-artificial-sweeteners
    - en:bottled-water-flavoured-without-sugar-or-artificial-sweeteners
    - en:flavored-waters
  swaps: flavored-water

- id: tap-water
  en: [Tap water, water, cold water, warm water, hot water, boiling water, ice water, lukewarm water, pasta water,
       filtered water, cooking water]
  fr: [Eau du robinet, eau, eau froide, eau tiède, eau chaude, eau bouillante, eau de cuisson]
  family: tap-water
  aisle: drinks
  illustration: potable-water
  agribalyse: {code: '18066', agriculture: 0, processing: 0.000342, packaging: 0, transport: 0, retail: 0}
  density: 1
  packageGrams: 1000

- id: ice
  en: [Ice, ice cube, crushed ice]
  fr: [Glaçons, glace pilée]
  family: tap-water
  aisle: frozen
  illustration: ice
  agribalyse: {code: '18066', agriculture: 0, processing: 0.000342, packaging: 0, transport: 0, retail: 0}
  proxy: {en: 'Tap water', fr: 'Eau du robinet'}
  density: 0.6
  packageGrams: 2000
  pieceGrams: 25
  unitGrams: {cube: 25}

- id: orange-juice
  en: [Orange juice, juice, OJ, clementine juice, tangerine juice]
  fr: [Jus d’orange, jus, jus de clémentine]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2012', agriculture: 0.139, processing: 0.196, packaging: 0.172, transport: 0.384, retail: 0.0146}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:orange-juices, en:orange-juices-from-concentrate, en:orange-juices-home-made, en:orange-nectars]

- id: apple-juice
  en: [Apple juice, apple cider, sweet cider]
  fr: [Jus de pomme]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2074', agriculture: 0.104, processing: 0.117, packaging: 0.172, transport: 0.158, retail: 0.0155}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:apple-juices, en:squeezed-apple-juices]

- id: grape-juice
  en: [Grape juice, white grape juice]
  fr: [Jus de raisin]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2016', agriculture: 0.234, processing: 0.0212, packaging: 0.172, transport: 0.137, retail: 0.0147}
  density: 1.07
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:squeezed-grape-juices]

- id: grapefruit-juice
  en: [Grapefruit juice]
  fr: [Jus de pamplemousse]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2027', agriculture: 0.328, processing: 0.0803, packaging: 0.172, transport: 0.465, retail: 0.0149}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:fresh-grapefruit-juice]

- id: pineapple-juice
  en: [Pineapple juice]
  fr: [Jus d’ananas]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2000', agriculture: 0.375, processing: 0.148, packaging: 0.172, transport: 0.223, retail: 0.0146}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:pineapple-juices-from-concentrate, en:squeezed-pineapple-juices]

- id: cranberry-juice
  en: [Cranberry juice, berry juice, cherry juice]
  fr: [Jus de canneberge, jus de cranberry, jus de fruits rouges]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2', agriculture: 0.328, processing: 0.0307, packaging: 0.172, transport: 0.169, retail: 0.0146}
  proxy: {en: 'Red berry juice', fr: 'Jus de fruits rouges'}
  density: 1.07
  packageGrams: 1050
  unitGrams: {bottle: 1050}

- id: pomegranate-juice
  en: [Pomegranate juice]
  fr: [Jus de grenade]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2', agriculture: 0.328, processing: 0.0307, packaging: 0.172, transport: 0.169, retail: 0.0146}
  proxy: {en: 'Red berry juice', fr: 'Jus de fruits rouges'}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}

- id: prune-juice
  en: [Prune juice]
  fr: [Jus de pruneau]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2016', agriculture: 0.234, processing: 0.0212, packaging: 0.172, transport: 0.137, retail: 0.0147}
  proxy: {en: 'Grape juice', fr: 'Jus de raisin'}
  density: 1.08
  packageGrams: 1050
  unitGrams: {bottle: 1050}

- id: mango-juice
  en: [Mango juice, mango nectar, guava juice, passion fruit juice]
  fr: [Nectar de mangue, jus de mangue]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2370', agriculture: 0.0811, processing: 0.119, packaging: 0.178, transport: 0.264, retail: 0.0146}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:mango-nectars]

- id: apricot-nectar
  en: [Apricot nectar, peach nectar, peach juice, pear juice, fruit nectar]
  fr: [Nectar d’abricot, jus d’abricot, nectar de pêche, jus de poire]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2043', agriculture: 0.217, processing: 0.0261, packaging: 0.178, transport: 0.126, retail: 0.0148}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:apricot-nectars, en:banana-nectars, en:peach-nectars, en:pear-nectars]

- id: mixed-fruit-juice
  en: [Mixed fruit juice, fruit juice, tropical juice, multivitamin juice, juice box]
  fr: [Jus multifruit, jus de fruits, jus multivitaminé]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2035', agriculture: 0.229, processing: 0.0894, packaging: 0.172, transport: 0.348, retail: 0.0363}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags:
    - en:fruit-and-vegetable-juices
    - en:fruit-juice-mixed-apple-base-standard
    - en:fruit-juices
    - en:fruit-nectars
    - en:juices-and-nectars
    - en:mixed-fruits-pure-multivitamin-juice
    - en:multifruit-juices
    - en:multifruit-nectars
    - en:multivitamin-mixed-fruits-nectars
    - en:orange-based-mixed-fruits-multivitamin-juice
    - en:squeezed-multifruit-juices

- id: tomato-juice
  en: [Tomato juice, vegetable juice, V8, clamato]
  fr: [Jus de tomate, jus de légumes]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2053', agriculture: 0.158, processing: 0.0589, packaging: 0.172, transport: 0.23, retail: 0.0153}
  density: 1.03
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:pure-tomato-juices, en:tomato-juices, en:vegetable-juices]

- id: carrot-juice
  en: [Carrot juice]
  fr: [Jus de carotte]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '2006', agriculture: 0.124, processing: 0.0235, packaging: 0.172, transport: 0.143, retail: 0.0149}
  density: 1
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:carrot-juices, en:pure-carrot-juices]

- id: beet-juice
  en: [Beet juice]
  gb: [Beetroot juice]
  fr: [Jus de betterave]
  family: juice
  aisle: drinks
  illustration: beverage-box
  agribalyse: {code: '1', agriculture: 0.192, processing: 0.123, packaging: 0.172, transport: 0.264, retail: 0.0152}
  density: 1.05
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:beetroot-juices]

- id: smoothie
  en: [Smoothie, fruit smoothie]
  fr: [Smoothie]
  family: juice
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '2500', agriculture: 0.148, processing: 0.154, packaging: 0.172, transport: 0.221, retail: 0.0363}
  density: 1.05
  packageGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:smoothies]

- id: coconut-water
  en: [Coconut water]
  fr: [Eau de coco]
  family: juice
  aisle: drinks
  illustration: coconut
  agribalyse: {code: '18011', agriculture: 0.514, processing: 0.151, packaging: 0.138, transport: 0.392, retail: 0.0141}
  proxy: {en: 'Coconut drink', fr: 'Boisson à la noix de coco'}
  density: 1.01
  packageGrams: 1050
  unitGrams: {bottle: 1050}
  categoryTags: [en:coconut-waters]

- id: cola
  en: [Cola, coke, coca-cola, pepsi, soda, pop, soft drink, soda pop, dr pepper]
  gb: [Cola, fizzy drink]
  fr: [Cola, coca, coca-cola, soda, boisson gazeuse, pepsi]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18018', agriculture: 0.0902, processing: 0.013, packaging: 0.138, transport: 0.209, retail: 0.0363}
  density: 1.04
  packageGrams: 1500
  unitGrams: {can: 350, bottle: 1500}
  categoryTags:
    - en:carbonated-drinks
    - en:cola-with-sugar
    - en:cola-with-sugar-and-artificial-sweetener
    - en:cola-with-sugar-and-without-caffeine
    - en:colas
    - en:sodas
    - en:soft-drinks

- id: diet-cola
  en: [Diet cola, diet coke, coke zero, diet soda, diet pepsi, pepsi max]
  fr: [Cola sans sucres, coca zéro, coca light, cola light]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18060', agriculture: 0.0902, processing: 0.013, packaging: 0.138, transport: 0.209, retail: 0.0363}
  density: 1
  packageGrams: 1500
  unitGrams: {can: 350, bottle: 1500}
  categoryTags:
    - en:diet-cola-soft-drink
    - en:diet-sodas
    - en:sugar-free-colas-with-artificial-sweeteners-and-without-caffeine

- id: lemon-lime-soda
  en: [Lemon-lime soda, sprite, '7up', '7-up', sparkling lemonade]
  gb: [Lemonade]
  fr: [Limonade, sprite]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18010', agriculture: 0.0902, processing: 0.013, packaging: 0.138, transport: 0.209, retail: 0.0363}
  density: 1.04
  packageGrams: 1500
  unitGrams: {can: 350, bottle: 1500}
  categoryTags:
    - en:lemonade-without-sugar-with-artificial-sweeteners
    - en:lemonades
    - en:lemonades-with-sugar
    - en:lemonades-with-sugar-and-artificial-sweeteners

- id: orange-soda
  en: [Orange soda, fanta, fruit soda, orangeade, grapefruit soda]
  fr: [Soda à l’orange, orangina, fanta, orangeade]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18019', agriculture: 0.00752, processing: 0.0216, packaging: 0.138, transport: 0.199, retail: 0.0363}
  density: 1.04
  packageGrams: 1500
  unitGrams: {can: 350, bottle: 1500}
  categoryTags:
    - en:carbonated-fruit-soft-drink
    - en:carbonated-fruit-soft-drink-with-less-than-10-of-fruit-juice-without-sugar-and-artificial-sweeteners
    - en:carbonated-fruit-soft-drink-with-less-than-10-of-fruit-juice-without-sugar-and-with-artificial-sweeteners
    - en:carbonated-fruit-soft-drink-with-sugar-and-artificial-sweeteners-and-with-less-than-10-of-fruit-juice
    - en:carbonated-fruit-soft-drink-with-sugar-and-less-than-10-of-fruit-juice
    - en:carbonated-fruit-soft-drinks-with-sugar-with-10-50-of-fruit-juice
    - en:carbonated-soft-drinks-without-fruit-juice-with-reduced-sugar
    - en:fruit-sodas

- id: ginger-ale
  en: [Ginger ale, ginger beer]
  fr: [Ginger ale, soda au gingembre, bière de gingembre]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18026', agriculture: 0.0902, processing: 0.013, packaging: 0.138, transport: 0.209, retail: 0.0363}
  density: 1.04
  packageGrams: 1000
  unitGrams: {can: 350, bottle: 1500}
  categoryTags:
    - en:carbonated-soft-drinks-without-fruit-juice
    - en:carbonated-soft-drinks-without-fruit-juice-with-sugar

- id: root-beer
  en: [Root beer, cream soda]
  fr: [Racinette, soda mousse]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18026', agriculture: 0.0902, processing: 0.013, packaging: 0.138, transport: 0.209, retail: 0.0363}
  density: 1.04
  packageGrams: 1500
  unitGrams: {can: 350, bottle: 1500}

- id: tonic-water
  en: [Tonic water, tonic, bitter lemon]
  fr: [Tonic, eau tonique, schweppes]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18344', agriculture: 0.0902, processing: 0.013, packaging: 0.138, transport: 0.209, retail: 0.0364}
  density: 1.04
  packageGrams: 1000
  unitGrams: {can: 350, bottle: 1000}
  categoryTags:
    - en:tonic-drink-with-sugar
    - en:tonic-drink-with-sugar-and-artificial-sweeteners
    - en:tonic-drink-without-sugar-with-artificial-sweeteners
    - en:tonic-water

- id: fruit-drink
  en: [Fruit drink, lemonade, fruit punch, limeade, juice drink, pink lemonade]
  gb: [Fruit drink, still lemonade]
  fr: [Boisson aux fruits, citronnade, punch aux fruits]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18339', agriculture: 0.19, processing: 0.000242, packaging: 0.138, transport: 0.195, retail: 0.0363}
  density: 1.04
  packageGrams: 1500
  unitGrams: {can: 350, bottle: 1500}
  categoryTags:
    - en:fruit-based-beverages
    - en:fruit-soft-drinks
    - en:still-fruit-soft-drink-with-reduced-sugar-and-with-10-50-of-fruit-juice
    - en:still-fruit-soft-drink-with-sugar
    - en:still-fruit-soft-drink-with-sugar-and-with-10-50-of-fruit-juice
    - en:still-fruit-soft-drink-with-sugar-and-with-less-than-10-of-fruit-juice

- id: iced-tea
  en: [Iced tea, ice tea, sweet tea]
  fr: [Thé glacé, ice tea]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18075', agriculture: 0.0425, processing: 0.000321, packaging: 0.138, transport: 0.195, retail: 0.0364}
  density: 1.04
  packageGrams: 1500
  unitGrams: {can: 350, bottle: 1500}
  categoryTags:
    - en:carbonated-soft-drinks-with-tea-extract
    - en:iced-teas
    - en:still-soft-drink-with-tea-extract
    - en:still-soft-drink-with-tea-extract-flavoured-with-sugar
    - en:still-soft-drink-with-tea-extract-flavoured-without-sugar-and-with-artificial-sweeteners
    - en:still-soft-drink-with-tea-extract-with-sugar-and-artificial-sweetener-s
    - en:tea-based-beverages

- id: kombucha
  en: [Kombucha]
  fr: [Kombucha]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18075', agriculture: 0.0425, processing: 0.000321, packaging: 0.138, transport: 0.195, retail: 0.0364}
  proxy: {en: 'Iced tea', fr: 'Thé glacé'}
  density: 1.04
  packageGrams: 450
  unitGrams: {can: 350, bottle: 450}
  categoryTags: [en:kombuchas]

- id: energy-drink
  en: [Energy drink, red bull]
  fr: [Boisson énergisante, red bull]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18352', agriculture: 0.0808, processing: 0.000295, packaging: 0.363, transport: 0.197, retail: 0.0363}
  density: 1.04
  packageGrams: 260
  unitGrams: {can: 260, bottle: 500}
  categoryTags:
    - en:energy-drink-with-sugar
    - en:energy-drink-without-sugar-and-with-artificial-sweeteners
    - en:energy-drinks

- id: sports-drink
  en: [Sports drink, gatorade, electrolyte drink, lucozade, powerade]
  fr: [Boisson isotonique, boisson pour sportifs]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18023', agriculture: 0.19, processing: 0.000242, packaging: 0.138, transport: 0.195, retail: 0.0363}
  proxy: {en: 'Still fruit drink', fr: 'Boisson plate aux fruits'}
  density: 1.04
  packageGrams: 600
  unitGrams: {can: 350, bottle: 600}

- id: drink-syrup
  en: [Drink syrup, cordial, grenadine, elderflower cordial, orange squash, fruit squash, blackcurrant squash, ribena]
  gb: [Cordial]
  fr: [Sirop à diluer, sirop, grenadine, sirop de menthe, sirop de grenadine, sirop de fraise, sirop d’orgeat]
  family: soft-drink
  aisle: drinks
  illustration: cup-with-straw
  agribalyse: {code: '18017', agriculture: 0.412, processing: 0.0194, packaging: 0.241, transport: 0.145, retail: 0.0157}
  density: 1.3
  packageGrams: 900
  unitGrams: {bottle: 900}
  categoryTags: [en:flavoured-syrups, en:syrup-with-sugar-to-be-diluted]

- id: beer
  en: [Beer, lager, pilsner, light beer]
  fr: [Bière, bière blonde]
  family: beer
  aisle: drinks
  illustration: beer-mug
  contains: [gluten]
  agribalyse: {code: '5001', agriculture: 0.0799, processing: 0.273, packaging: 0.621, transport: 0.33, retail: 0.0363}
  density: 1
  packageGrams: 2000
  pieceGrams: 340
  unitGrams: {can: 355, bottle: 330}
  categoryTags: [en:5-beer, en:beers, en:lagers, en:light-beers, en:special-beers]

- id: ale
  en: [Ale, IPA, pale ale, craft beer, wheat beer, brown ale]
  fr: [Bière artisanale, bière ambrée, bière blanche, IPA, bière rousse]
  family: beer
  aisle: drinks
  illustration: beer-mug
  contains: [gluten]
  agribalyse: {code: '5011', agriculture: 0.0799, processing: 0.273, packaging: 0.621, transport: 0.33, retail: 0.0363}
  density: 1
  packageGrams: 2000
  pieceGrams: 340
  unitGrams: {can: 355, bottle: 330}
  categoryTags: [en:abbey-ales, en:regional-beers, en:strong-beers]

- id: stout
  en: [Stout, guinness, porter, dark beer]
  fr: [Bière brune, stout]
  family: beer
  aisle: drinks
  illustration: beer-mug
  contains: [gluten]
  agribalyse: {code: '5000', agriculture: 0.0799, processing: 0.273, packaging: 0.621, transport: 0.33, retail: 0.0363}
  density: 1
  packageGrams: 2000
  pieceGrams: 340
  unitGrams: {can: 355, bottle: 330}
  categoryTags: [en:stouts]

- id: non-alcoholic-beer
  en: [Non-alcoholic beer, alcohol-free beer]
  fr: [Bière sans alcool]
  family: beer
  aisle: drinks
  illustration: beer-mug
  contains: [gluten]
  agribalyse: {code: '5030', agriculture: 0.0799, processing: 0.273, packaging: 0.621, transport: 0.33, retail: 0.0363}
  density: 1
  packageGrams: 2000
  pieceGrams: 340
  unitGrams: {can: 355, bottle: 330}
  categoryTags: [en:non-alcoholic-beers]

- id: shandy
  en: [Shandy, radler]
  fr: [Panaché]
  family: beer
  aisle: drinks
  illustration: beer-mug
  contains: [gluten]
  agribalyse: {code: '5004', agriculture: 0.0854, processing: 0.136, packaging: 0.633, transport: 0.332, retail: 0.0363}
  density: 1
  packageGrams: 2000
  pieceGrams: 340
  unitGrams: {can: 355, bottle: 330}
  categoryTags: [en:shandy, en:shandy-with-less-than-1-of-alcohol]

- id: hard-cider
  en: [Hard cider, cider, dry cider, perry]
  gb: [Cider]
  fr: [Cidre, cidre brut, cidre doux, cidre de poire]
  family: cider
  aisle: drinks
  illustration: beer-mug
  agribalyse: {code: '5006', agriculture: 0.104, processing: 0.116, packaging: 0.694, transport: 0.373, retail: 0.0363}
  density: 1
  packageGrams: 750
  pieceGrams: 340
  unitGrams: {can: 355, bottle: 750}
  categoryTags:
    - en:ciders
    - en:dry-ciders
    - en:half-dry-ciders
    - en:raspberry-flavoured-ciders
    - en:sweet-ciders
    - en:traditional-ciders

- id: hard-seltzer
  en: [Hard seltzer, alcopop, wine cooler]
  fr: [Seltzer alcoolisé]
  family: cider
  aisle: drinks
  illustration: beer-mug
  agribalyse: {code: '1012', agriculture: 0.1, processing: 0.125, packaging: 0.633, transport: 0.217, retail: 0.0153}
  proxy: {en: 'Rum cocktail', fr: 'Cocktail au rhum'}
  density: 1
  packageGrams: 2000
  pieceGrams: 340
  unitGrams: {can: 355, bottle: 330}

- id: red-wine
  en: [Red wine, wine, dry red wine, merlot, cabernet sauvignon, pinot noir, malbec, shiraz, rioja, chianti, burgundy]
  fr: [Vin rouge, vin, bordeaux, bourgogne, côtes-du-rhône, beaujolais]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '5214', agriculture: 0.301, processing: 0.0331, packaging: 0.679, transport: 0.233, retail: 0.0157}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:red-wines, en:wines, en:wines-from-france]

- id: white-wine
  en: [White wine, dry white wine, chardonnay, sauvignon blanc, pinot grigio, riesling, cooking wine]
  fr: [Vin blanc, vin blanc sec, muscadet, riesling, chardonnay, vin jaune]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '5215', agriculture: 0.366, processing: 0.0485, packaging: 0.679, transport: 0.367, retail: 0.0365}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:dry-white-wines, en:white-wines]

- id: rose-wine
  en: [Rosé wine, rosé, blush wine]
  fr: [Vin rosé, rosé]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '5216', agriculture: 0.343, processing: 0.0267, packaging: 0.679, transport: 0.365, retail: 0.0365}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:rose-wines]

- id: sparkling-wine
  en: [Sparkling wine, prosecco, cava, crémant]
  fr: [Vin mousseux, crémant, prosecco, mousseux, vin pétillant]
  family: wine
  aisle: drinks
  illustration: bottle-with-popping-cork
  agribalyse: {code: '5201', agriculture: 0.366, processing: 0.0485, packaging: 1.22, transport: 0.46, retail: 0.0365}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:sparkling-fruit-wine, en:sparkling-white-wine, en:white-sparkling-flavoured-wines]

- id: champagne
  en: [Champagne]
  fr: [Champagne]
  family: wine
  aisle: drinks
  illustration: bottle-with-popping-cork
  agribalyse: {code: '5207', agriculture: 0.366, processing: 0.0484, packaging: 1.3, transport: 0.474, retail: 0.0364}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:champagnes]

- id: dessert-wine
  en: [Dessert wine, sweet wine, sauternes, sweet white wine, moscato]
  fr: [Vin doux, vin moelleux, muscat, sauternes, banyuls]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '1006', agriculture: 0.366, processing: 0.0485, packaging: 0.679, transport: 0.237, retail: 0.0157}
  density: 1.04
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:sweet-wines]

- id: port
  en: [Port, port wine, ruby port, tawny port]
  fr: [Porto]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '1006', agriculture: 0.366, processing: 0.0485, packaging: 0.679, transport: 0.237, retail: 0.0157}
  proxy: {en: 'Sweet wine', fr: 'Vin doux'}
  density: 1.04
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}

- id: sherry
  en: [Sherry, dry sherry, cooking sherry]
  fr: [Xérès, sherry]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '1015', agriculture: 0.301, processing: 0.0333, packaging: 0.633, transport: 0.235, retail: 0.0153}
  proxy: {en: 'Marsala', fr: 'Marsala'}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}

- id: marsala
  en: [Marsala, marsala wine, madeira, madeira wine]
  fr: [Marsala, madère]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '1015', agriculture: 0.301, processing: 0.0333, packaging: 0.633, transport: 0.235, retail: 0.0153}
  density: 1.04
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [hr:vino-marsala]

- id: vermouth
  en: [Vermouth, dry vermouth, sweet vermouth, lillet]
  fr: [Vermouth, martini, noilly prat, pineau]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '1007', agriculture: 0.346, processing: 0.0818, packaging: 0.633, transport: 0.23, retail: 0.0155}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:vermouth, en:wine-based-drinks]

- id: sake
  en: [Sake, rice wine, shaoxing wine, chinese rice wine, shaoxing rice wine, chinese cooking wine, soju]
  fr: [Saké, vin de riz, alcool de riz]
  family: wine
  aisle: drinks
  illustration: sake
  agribalyse: {code: '1026', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0153}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:awamori, en:kasutori-shochu, en:kome-shochu, en:rice-wines, xx:sake]

- id: sangria
  en: [Sangria, mulled wine]
  fr: [Sangria, vin chaud]
  family: wine
  aisle: drinks
  illustration: wine-glass
  agribalyse: {code: '1017', agriculture: 0.245, processing: 0.0684, packaging: 0.633, transport: 0.375, retail: 0.0363}
  density: 0.99
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:sangria]

- id: vodka
  en: [Vodka, liquor, spirits]
  fr: [Vodka]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1008', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0155}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}
  categoryTags: [en:distilled-beverages, en:hard-liquors, en:vodka]

- id: gin
  en: [Gin]
  fr: [Gin]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1002', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0153}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}
  categoryTags: [en:gins]

- id: rum
  en: [Rum, dark rum, white rum, spiced rum, light rum, cachaça]
  fr: [Rhum, rhum ambré, rhum blanc, rhum brun]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1004', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0153}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}
  categoryTags: [en:cachaca, en:rums]

- id: whiskey
  en: [Whiskey, whisky, bourbon, scotch, rye whiskey, scotch whisky, irish whiskey]
  gb: [Whisky]
  fr: [Whisky, bourbon]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1005', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0155}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}
  categoryTags: [en:whisky]

- id: brandy
  en: [Brandy, cognac, armagnac]
  fr: [Cognac, armagnac, brandy]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1023', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0155}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}
  categoryTags: [en:armagnac, en:cognac, fr:eau-de-vie-de-cognac]

- id: fruit-brandy
  en: [Fruit brandy, calvados, kirsch, apple brandy, grappa, schnapps, pisco]
  fr: [Eau-de-vie, calvados, kirsch, calva]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1001', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0153}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}
  categoryTags: [en:eaux-de-vie]

- id: tequila
  en: [Tequila, mezcal]
  fr: [Tequila, mezcal]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1001', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0153}
  proxy: {en: 'Eau-de-vie', fr: 'Eau-de-vie'}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}

- id: pastis
  en: [Pastis, ouzo, pernod, absinthe, sambuca]
  fr: [Pastis, ricard, absinthe]
  family: spirit
  aisle: drinks
  illustration: tumbler-glass
  agribalyse: {code: '1000', agriculture: 0.0062, processing: 0.379, packaging: 0.633, transport: 0.219, retail: 0.0153}
  density: 0.94
  packageGrams: 660
  pieceGrams: 660
  unitGrams: {bottle: 660}
  categoryTags: [en:distilled-anis, en:pastis]

- id: orange-liqueur
  en: [Orange liqueur, triple sec, cointreau, grand marnier, curaçao]
  fr: [Liqueur d’orange, triple sec, cointreau, grand marnier]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  agribalyse: {code: '1003', agriculture: 0.452, processing: 0.193, packaging: 0.633, transport: 0.294, retail: 0.0153}
  density: 1.1
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}

- id: liqueur
  en: [Liqueur, limoncello, elderflower liqueur, crème de menthe, chartreuse, maraschino liqueur, crème de cacao]
  fr: [Liqueur, limoncello, chartreuse]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  agribalyse: {code: '1003', agriculture: 0.452, processing: 0.193, packaging: 0.633, transport: 0.294, retail: 0.0153}
  density: 1.1
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:liqueurs]

- id: coffee-liqueur
  en: [Coffee liqueur, kahlúa, tia maria]
  fr: [Liqueur de café]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  agribalyse: {code: '1003', agriculture: 0.452, processing: 0.193, packaging: 0.633, transport: 0.294, retail: 0.0153}
  density: 1.18
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}

- id: amaretto
  en: [Amaretto, almond liqueur, frangelico, hazelnut liqueur]
  fr: [Amaretto]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  contains: [tree_nuts]
  agribalyse: {code: '1003', agriculture: 0.452, processing: 0.193, packaging: 0.633, transport: 0.294, retail: 0.0153}
  density: 1.1
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}

- id: irish-cream
  en: [Irish cream, baileys, irish cream liqueur, cream liqueur]
  fr: [Crème de whisky, baileys]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  contains: [dairy]
  agribalyse: {code: '1003', agriculture: 0.452, processing: 0.193, packaging: 0.633, transport: 0.294, retail: 0.0153}
  proxy: {en: 'Liqueur', fr: 'Liqueur'}
  density: 1.1
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}

- id: creme-de-cassis
  en: [Crème de cassis, cassis liqueur, blackcurrant liqueur]
  fr: [Crème de cassis, liqueur de cassis]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  agribalyse: {code: '1021', agriculture: 0.828, processing: 0.0354, packaging: 0.633, transport: 0.22, retail: 0.0153}
  density: 1.18
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags: [en:blackcurrant-liqueur]

- id: bitter-aperitif
  en: [Bitter aperitif, aperol, campari, bitters, angostura bitters, orange bitters, pimm's, amaro]
  fr: [Apéritif amer, aperol, campari, angostura]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  agribalyse: {code: '1003', agriculture: 0.452, processing: 0.193, packaging: 0.633, transport: 0.294, retail: 0.0153}
  proxy: {en: 'Liqueur', fr: 'Liqueur'}
  density: 1.05
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}

- id: premixed-cocktail
  en: [Premixed cocktail, cocktail, margarita, mojito, rum punch]
  fr: [Cocktail, punch, mojito]
  family: spirit
  aisle: drinks
  illustration: cocktail-glass
  agribalyse: {code: '1012', agriculture: 0.1, processing: 0.125, packaging: 0.633, transport: 0.217, retail: 0.0153}
  density: 1.03
  packageGrams: 750
  pieceGrams: 750
  unitGrams: {bottle: 750}
  categoryTags:
    - en:alcohol-free-cocktails
    - en:kir
    - en:kir-royal
    - en:premixed-alcoholic-beverages
    - en:punch-cocktail-with-16-alcohol
    - en:punchs
    - en:rum-based-cocktail
    - en:whiskey-based-cocktail
