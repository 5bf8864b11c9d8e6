- id: almond
  en: [Almonds, sliced almond, slivered almond, flaked almond, blanched almond, marcona almond]
  fr: [Amandes, amande effilée, amande émondée, amande en bâtonnets]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15000', agriculture: 1.87, processing: 0.196, packaging: 0.188, transport: 0.357, retail: 0.0242}
  density: 0.6
  packageGrams: 200
  pieceGrams: 1.2
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:almonds', 'en:blanched-almonds', 'en:roasted-almonds', 'en:roasted-and-salted-almonds', 'en:salted-almonds', 'en:whole-almonds']

- id: almond-flour
  en: [Almond flour, almond meal, ground almonds]
  gb: [Ground almonds]
  fr: [Poudre d’amande, amandes en poudre, farine d’amande, amandes moulues]
  family: tree-nut
  aisle: baking
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15041', agriculture: 1.87, processing: 0.196, packaging: 0.188, transport: 0.357, retail: 0.0242}
  density: 0.4
  packageGrams: 200
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:almond-peeled-unpeeled-or-blanched', 'en:ground-almonds']

- id: walnut
  en: [Walnuts, walnut halves, walnut pieces, black walnut]
  fr: [Noix, cerneaux de noix, noix de Grenoble]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15005', agriculture: 3.07, processing: 0, packaging: 0.376, transport: 0.296, retail: 0.049}
  density: 0.49
  packageGrams: 200
  pieceGrams: 4
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:walnut-kernels', 'en:walnuts']
  swaps: nut

- id: pecan
  en: [Pecans, pecan halves, pecan nut]
  fr: [Noix de pécan, pacane, pécan]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15026', agriculture: 3.07, processing: 0.196, packaging: 0.188, transport: 0.18, retail: 0.0242}
  density: 0.46
  packageGrams: 200
  pieceGrams: 3
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:pecan-nuts']
  swaps: nut

- id: cashew
  en: [Cashews, cashew nut]
  fr: [Noix de cajou, cajou]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15019', agriculture: 2.65, processing: 0.196, packaging: 0.188, transport: 0.502, retail: 0.0242}
  density: 0.58
  packageGrams: 200
  pieceGrams: 1.6
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:cashew-nuts', 'en:roasted-cashew-nuts']
  swaps: cashew

- id: hazelnut
  en: [Hazelnuts, filbert, cobnut, ground hazelnuts]
  fr: [Noisettes, aveline, poudre de noisette, noisettes en poudre]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15004', agriculture: 4.31, processing: 0.196, packaging: 0, transport: 0.281, retail: 0.0242}
  density: 0.49
  packageGrams: 200
  pieceGrams: 1.4
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:hazelnuts']
  swaps: nut

- id: pistachio
  en: [Pistachios, pistachio nut, pistachio kernel]
  fr: [Pistaches]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15044', agriculture: 5.83, processing: 0.000441, packaging: 0.376, transport: 0.638, retail: 0.0485}
  density: 0.52
  packageGrams: 200
  pieceGrams: 0.7
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:pistachios', 'en:roasted-pistachios']
  swaps: nut

- id: pine-nut
  en: [Pine nuts, pinenut, pignoli, pine kernel]
  fr: [Pignons de pin, pignon, noix de pin]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15025', agriculture: 3.6, processing: 0.196, packaging: 0.188, transport: 0.18, retail: 0.0242}
  density: 0.57
  packageGrams: 100
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:pine-nuts']
  swaps: pine-nut

- id: macadamia-nut
  en: [Macadamia nuts, macadamia]
  fr: [Noix de macadamia, macadamia]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15027', agriculture: 3.07, processing: 0.196, packaging: 0.188, transport: 0.18, retail: 0.0242}
  density: 0.57
  packageGrams: 125
  pieceGrams: 2.5
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:macadamia-nuts']
  swaps: cashew

- id: brazil-nut
  en: [Brazil nuts]
  fr: [Noix du Brésil]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15008', agriculture: 6.24, processing: 0.196, packaging: 0.188, transport: 0.734, retail: 0.0242}
  density: 0.56
  packageGrams: 200
  pieceGrams: 5
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:brazil-nuts']
  swaps: nut

- id: mixed-nut
  en: [Mixed nuts, nuts, nut mix]
  fr: [Mélange de noix, noix mélangées, fruits à coque, oléagineux]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts, peanuts]
  agribalyse: {code: '15048', agriculture: 1.96, processing: 0.118, packaging: 0.205, transport: 0.297, retail: 0.0338}
  density: 0.55
  packageGrams: 200
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:mixed-nuts', 'en:nuts']

- id: trail-mix
  en: [Trail mix, fruit and nut mix]
  fr: [Mélange de fruits secs, mélange du randonneur, mélange montagnard, mélange étudiant]
  family: tree-nut
  aisle: snacks
  illustration: chestnut
  contains: [tree_nuts, peanuts]
  agribalyse: {code: '15048', agriculture: 1.96, processing: 0.118, packaging: 0.205, transport: 0.297, retail: 0.0338}
  density: 0.63
  packageGrams: 200
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:mix-of-grains-and-dried-fruit', 'en:mix-of-grains-and-raisins']

- id: chestnut
  en: [Chestnuts, cooked chestnut, chestnut puree]
  fr: [Châtaignes, marron, purée de marrons]
  family: tree-nut
  aisle: pantry
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15039', agriculture: 1.05, processing: 0.127, packaging: 0.54, transport: 0.204, retail: 0.0163}
  density: 0.6
  packageGrams: 200
  pieceGrams: 9
  unitGrams: {handful: 30, bag: 200}
  categoryTags: ['en:chestnuts']

- id: shredded-coconut
  en: [Shredded coconut, desiccated coconut, coconut flakes, flaked coconut, coconut, dried coconut, coconut chips]
  gb: [Desiccated coconut]
  fr: [Noix de coco râpée, noix de coco, coco râpée, coco, flocons de noix de coco]
  family: coconut
  aisle: baking
  illustration: coconut
  contains: [tree_nuts]
  agribalyse: {code: '15007', agriculture: 1.14, processing: 0.000441, packaging: 0.376, transport: 0.523, retail: 0.0485}
  density: 0.39
  packageGrams: 200
  categoryTags: ['en:dried-coconut-kernel', 'en:dried-coconuts']

- id: fresh-coconut
  en: [Fresh coconut, whole coconut]
  fr: [Noix de coco fraîche, noix de coco entière]
  family: coconut
  aisle: produce
  illustration: coconut
  contains: [tree_nuts]
  agribalyse: {code: '15006', agriculture: 0.57, processing: 0.0002205, packaging: 0.188, transport: 0.2615, retail: 0.02425}
  density: 0.34
  packageGrams: 760
  pieceGrams: 760
  categoryTags: ['en:fresh-ripe-coconut-kernel']

- id: coconut-flour
  en: [Coconut flour]
  fr: [Farine de coco, farine de noix de coco]
  family: coconut
  aisle: baking
  illustration: coconut
  contains: [tree_nuts]
  agribalyse: {code: '15007', agriculture: 1.14, processing: 0.000441, packaging: 0.376, transport: 0.523, retail: 0.0485}
  proxy: {en: 'Shredded coconut', fr: 'Noix de coco râpée'}
  density: 0.47
  packageGrams: 450

- id: peanut
  en: [Peanuts, groundnut, monkey nuts, dry roasted peanut]
  fr: [Cacahuètes, arachide, cacahouète, pinotte]
  family: peanut
  aisle: snacks
  illustration: peanuts
  contains: [peanuts]
  agribalyse: {code: '15002', agriculture: 3.6, processing: 0.196, packaging: 0.188, transport: 0.18, retail: 0.0242}
  density: 0.62
  packageGrams: 300
  unitGrams: {handful: 30, bag: 300}
  categoryTags: ['en:coated-peanuts', 'en:peanut-grilled-salted', 'en:peanuts', 'en:roasted-peanuts']
  swaps: peanut

- id: peanut-butter
  en: [Peanut butter, pb, crunchy peanut butter, smooth peanut butter, creamy peanut butter, peanut butter powder]
  fr: [Beurre de cacahuète, beurre d’arachide, pâte d’arachide, purée de cacahuète, beurre de pinotte]
  family: peanut
  aisle: breakfast
  illustration: peanuts
  contains: [peanuts]
  agribalyse: {code: '15202', agriculture: 1.86, processing: 0.472, packaging: 0.99, transport: 0.383, retail: 0.0351}
  density: 1.09
  packageGrams: 450
  unitGrams: {jar: 450}
  categoryTags: ['en:creamy-peanut-butters', 'en:crunchy-peanut-butters', 'en:peanut-butters']
  swaps: peanut-butter

- id: almond-butter
  en: [Almond butter, nut butter]
  fr: [Purée d’amande, beurre d’amande]
  family: tree-nut
  aisle: breakfast
  illustration: jar
  contains: [tree_nuts]
  agribalyse: {code: '15041', agriculture: 1.87, processing: 0.196, packaging: 0.188, transport: 0.357, retail: 0.0242}
  proxy: {en: 'Blanched almonds', fr: 'Amandes émondées'}
  density: 1.06
  packageGrams: 340
  unitGrams: {jar: 340}
  categoryTags: ['en:almond-butters', 'en:almond-spreads']

- id: cashew-butter
  en: [Cashew butter]
  fr: [Purée de noix de cajou, beurre de cajou]
  family: tree-nut
  aisle: breakfast
  illustration: jar
  contains: [tree_nuts]
  agribalyse: {code: '15019', agriculture: 2.65, processing: 0.196, packaging: 0.188, transport: 0.502, retail: 0.0242}
  proxy: {en: 'Cashews', fr: 'Noix de cajou'}
  density: 1.08
  packageGrams: 340
  unitGrams: {jar: 340}
  categoryTags: ['en:cashew-butters']
  swaps: peanut-butter

- id: hazelnut-butter
  en: [Hazelnut butter, praline paste, hazelnut paste]
  fr: [Purée de noisette, pralin, praliné]
  family: tree-nut
  aisle: breakfast
  illustration: jar
  contains: [tree_nuts]
  agribalyse: {code: '15033', agriculture: 4.31, processing: 0.196, packaging: 0.188, transport: 0.286, retail: 0.0242}
  proxy: {en: 'Roasted hazelnuts', fr: 'Noisettes grillées'}
  density: 1.06
  packageGrams: 250
  unitGrams: {jar: 250}
  categoryTags: ['en:hazelnut-butters']
  swaps: peanut-butter

- id: sunflower-seed
  en: [Sunflower seeds, sunflower kernel]
  fr: [Graines de tournesol]
  family: seed
  aisle: pantry
  illustration: sunflower
  agribalyse: {code: '15011', agriculture: 1.8, processing: 0.0168, packaging: 0.376, transport: 0.347, retail: 0.049}
  density: 0.59
  packageGrams: 250
  unitGrams: {handful: 30}
  categoryTags: ['en:sunflower-seed-grilled-and-salted', 'en:sunflower-seeds']

- id: sunflower-seed-butter
  en: [Sunflower seed butter, sunflower butter, sunbutter, seed butter]
  fr: [Beurre de tournesol, purée de graines de tournesol]
  family: seed
  aisle: breakfast
  illustration: sunflower
  agribalyse: {code: '15011', agriculture: 1.8, processing: 0.0168, packaging: 0.376, transport: 0.347, retail: 0.049}
  proxy: {en: 'Sunflower seeds', fr: 'Graines de tournesol'}
  density: 1.08
  packageGrams: 450
  unitGrams: {handful: 30, jar: 450}
  categoryTags: ['en:sunflower-seed-butters']

- id: pumpkin-seed
  en: [Pumpkin seeds, pepita]
  fr: [Graines de courge, graines de citrouille]
  family: seed
  aisle: pantry
  illustration: seedling
  agribalyse: {code: '15028', agriculture: 2.45, processing: 0.000441, packaging: 0.376, transport: 0.296, retail: 0.0485}
  density: 0.55
  packageGrams: 250
  unitGrams: {handful: 30}
  categoryTags: ['en:cucurbitacea-seeds', 'en:pumpkin-seeds']
  swaps: sprinkling-seed

- id: ground-flaxseed
  en: [Ground flaxseed, flaxseed meal, flax meal, ground flax, milled flaxseed, ground linseed, ground flax seed, flax egg]
  gb: [Milled linseed]
  fr: [Graines de lin moulues, lin moulu]
  family: seed
  aisle: pantry
  illustration: seedling
  agribalyse: {code: '15034', agriculture: 0.894, processing: 1.48, packaging: 0.376, transport: 0.411, retail: 0.0485}
  density: 0.47
  packageGrams: 250
  unitGrams: {handful: 30}
  categoryTags: ['en:ground-flax-seeds']

- id: flaxseed
  en: [Flaxseed, flax seed, linseed, flax]
  gb: [Linseed]
  fr: [Graines de lin, lin]
  family: seed
  aisle: pantry
  illustration: seedling
  agribalyse: {code: '15034', agriculture: 0.894, processing: 1.48, packaging: 0.376, transport: 0.411, retail: 0.0485}
  density: 0.71
  packageGrams: 250
  unitGrams: {handful: 30}
  categoryTags: ['en:flax-seeds']

- id: chia-seed
  en: [Chia seeds, chia]
  fr: [Graines de chia, chia]
  family: seed
  aisle: pantry
  illustration: seedling
  agribalyse: {code: '15047', agriculture: 2.45, processing: 0.000441, packaging: 0.376, transport: 0.296, retail: 0.0485}
  density: 0.7
  packageGrams: 250
  unitGrams: {handful: 30}
  categoryTags: ['en:chia']

- id: hemp-seed
  en: [Hemp seeds, hemp hearts]
  fr: [Graines de chanvre, chanvre]
  family: seed
  aisle: pantry
  illustration: seedling
  agribalyse: {code: '15034', agriculture: 0.894, processing: 1.48, packaging: 0.376, transport: 0.411, retail: 0.0485}
  proxy: {en: 'Ground flaxseed', fr: 'Graines de lin moulues'}
  density: 0.68
  packageGrams: 250
  unitGrams: {handful: 30}
  categoryTags: ['en:hemp-seeds']
  swaps: sprinkling-seed

- id: sesame-seed
  en: [Sesame seeds, sesame, black sesame, white sesame seed, black sesame seed]
  fr: [Graines de sésame, sésame, gomasio]
  family: seed
  aisle: pantry
  illustration: seedling
  contains: [sesame]
  agribalyse: {code: '15010', agriculture: 1.95, processing: 0.00022, packaging: 0.188, transport: 0.282, retail: 0.0242}
  density: 0.61
  packageGrams: 100
  unitGrams: {handful: 30}
  categoryTags: ['en:black-sesame', 'en:gomasio', 'en:husked-sesame-seed', 'en:toasted-sesame']

- id: tahini
  en: [Tahini, tahini paste, sesame paste, tahina]
  fr: [Tahini, tahin, purée de sésame, crème de sésame, beurre de sésame]
  family: seed
  aisle: pantry
  illustration: jar
  contains: [sesame]
  agribalyse: {code: '15203', agriculture: 2.15, processing: 0.188, packaging: 0.205, transport: 0.281, retail: 0.0271}
  density: 1.01
  packageGrams: 300
  unitGrams: {handful: 30, jar: 300}
  categoryTags: ['en:tahini']

- id: poppy-seed
  en: [Poppy seeds, poppyseed]
  fr: [Graines de pavot, pavot]
  family: seed
  aisle: pantry
  illustration: seedling
  agribalyse: {code: '11061', agriculture: 1.21, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.57
  packageGrams: 75
  unitGrams: {handful: 30}
  categoryTags: ['en:papaver-seeds']

- id: mixed-seed
  en: [Mixed seeds, seeds, seed mix]
  fr: [Mélange de graines, graines]
  family: seed
  aisle: pantry
  illustration: seedling
  contains: [sesame]
  agribalyse: {code: '15011', agriculture: 1.8, processing: 0.0168, packaging: 0.376, transport: 0.347, retail: 0.049}
  proxy: {en: 'Sunflower seeds', fr: 'Graines de tournesol'}
  density: 0.59
  packageGrams: 250
  unitGrams: {handful: 30}
  categoryTags: ['en:mixed-seeds']
