- id: olive-oil
  en: [Olive oil, extra virgin olive oil, evoo, virgin olive oil, light olive oil]
  fr: [Huile d’olive, huile d’olive vierge extra, huile d’olive extra vierge]
  family: olive-oil
  aisle: pantry
  illustration: olive
  agribalyse: {code: '17270', agriculture: 0.535, processing: 0.0699, packaging: 0.666, transport: 0.337, retail: 0.0179}
  density: 0.91
  packageGrams: 690
  unitGrams: {bottle: 690}
  categoryTags: ['en:extra-virgin-olive-oils', 'en:olive-oils', 'en:virgin-olive-oils']

- id: infused-oil
  en: [Infused oil, truffle oil, garlic oil, lemon oil, basil oil]
  fr: [Huile aromatisée, huile de truffe, huile à l’ail]
  family: olive-oil
  aisle: pantry
  illustration: olive
  agribalyse: {code: '17270', agriculture: 0.535, processing: 0.0699, packaging: 0.666, transport: 0.337, retail: 0.0179}
  proxy: {en: 'Olive oil', fr: 'Huile d’olive'}
  density: 0.91
  packageGrams: 230
  unitGrams: {bottle: 230}

- id: vegetable-oil
  en: [Vegetable oil, oil, cooking oil, neutral oil, salad oil, frying oil, oil for frying]
  fr: [Huile végétale, huile, huile neutre, huile de friture, huile de cuisson]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  agribalyse: {code: '17700', agriculture: 1.94, processing: 0.213, packaging: 0.116, transport: 0.218, retail: 0.0165}
  density: 0.92
  packageGrams: 920
  unitGrams: {bottle: 920}
  categoryTags: ['en:vegetable-oils']
  swaps: everyday-oil

- id: canola-oil
  en: [Canola oil, rapeseed oil, canola]
  gb: [Rapeseed oil]
  fr: [Huile de colza, huile de canola]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  agribalyse: {code: '17130', agriculture: 2.04, processing: 0.14, packaging: 0.116, transport: 0.182, retail: 0.0179}
  density: 0.92
  packageGrams: 920
  unitGrams: {bottle: 920}
  categoryTags: ['en:canola-oils', 'en:rapeseed-oils']
  swaps: everyday-oil

- id: sunflower-oil
  en: [Sunflower oil, sunflower seed oil]
  fr: [Huile de tournesol]
  family: seed-oil
  aisle: pantry
  illustration: sunflower
  agribalyse: {code: '17440', agriculture: 1.76, processing: 0.209, packaging: 0.116, transport: 0.255, retail: 0.0181}
  density: 0.92
  packageGrams: 920
  unitGrams: {bottle: 920}
  categoryTags: ['en:sunflower-oils']

- id: safflower-oil
  en: [Safflower oil]
  fr: [Huile de carthame]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  agribalyse: {code: '17440', agriculture: 1.76, processing: 0.209, packaging: 0.116, transport: 0.255, retail: 0.0181}
  proxy: {en: 'Sunflower oil', fr: 'Huile de tournesol'}
  density: 0.92
  packageGrams: 920
  unitGrams: {bottle: 920}
  categoryTags: ['en:safflower-oils']

- id: corn-oil
  en: [Corn oil]
  fr: [Huile de maïs]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  agribalyse: {code: '17190', agriculture: 2.88, processing: 0.311, packaging: 0.116, transport: 0.199, retail: 0.0179}
  density: 0.92
  packageGrams: 920
  unitGrams: {bottle: 920}
  categoryTags: ['en:corn-oils']
  swaps: neutral-oil

- id: soybean-oil
  en: [Soybean oil, soya oil]
  fr: [Huile de soja]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  contains: [soy]
  agribalyse: {code: '17420', agriculture: 1.55, processing: 0.15, packaging: 1.43, transport: 0.584, retail: 0.0181}
  density: 0.92
  packageGrams: 920
  unitGrams: {bottle: 920}
  categoryTags: ['en:soybean-oils']
  swaps: neutral-oil

- id: peanut-oil
  en: [Peanut oil, groundnut oil]
  gb: [Groundnut oil]
  fr: [Huile d’arachide]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  contains: [peanuts]
  agribalyse: {code: '17040', agriculture: 3.02, processing: 0.876, packaging: 0.116, transport: 0.245, retail: 0.0179}
  density: 0.91
  packageGrams: 920
  unitGrams: {bottle: 920}
  categoryTags: ['en:peanut-oils']
  swaps: neutral-oil

- id: grapeseed-oil
  en: [Grapeseed oil, grape seed oil]
  fr: [Huile de pépins de raisin]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  agribalyse: {code: '17350', agriculture: 0, processing: 0.493, packaging: 0.539, transport: 0.76, retail: 0.0179}
  density: 0.92
  packageGrams: 690
  unitGrams: {bottle: 690}
  categoryTags: ['en:grape-seed-oils']

- id: rice-bran-oil
  en: [Rice bran oil]
  fr: [Huile de son de riz]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  agribalyse: {code: '17700', agriculture: 1.94, processing: 0.213, packaging: 0.116, transport: 0.218, retail: 0.0165}
  proxy: {en: 'Vegetable oil', fr: 'Huile végétale'}
  density: 0.92
  packageGrams: 460
  unitGrams: {bottle: 460}
  categoryTags: ['en:rice-bran-oils']
  swaps: everyday-oil

- id: avocado-oil
  en: [Avocado oil]
  fr: [Huile d’avocat]
  family: seed-oil
  aisle: pantry
  illustration: avocado
  agribalyse: {code: '17100', agriculture: 3.97, processing: 0.0411, packaging: 1.43, transport: 0.388, retail: 0.0179}
  density: 0.92
  packageGrams: 460
  unitGrams: {bottle: 460}
  categoryTags: ['en:avocado-oils']
  swaps: neutral-oil

- id: sesame-oil
  en: [Sesame oil, toasted sesame oil, sesame seed oil]
  fr: [Huile de sésame]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  contains: [sesame]
  agribalyse: {code: '17400', agriculture: 2.04, processing: 0.14, packaging: 1.43, transport: 0.314, retail: 0.0179}
  density: 0.92
  packageGrams: 230
  unitGrams: {bottle: 230}
  categoryTags: ['en:sesame-oils']

- id: chili-oil
  en: [Chili oil, chilli oil, chili crisp, chile oil, chili crunch]
  gb: [Chilli oil]
  fr: [Huile pimentée, huile piquante]
  family: seed-oil
  aisle: pantry
  illustration: hot-pepper
  contains: [soy, peanuts, sesame]
  agribalyse: {code: '17700', agriculture: 1.94, processing: 0.213, packaging: 0.116, transport: 0.218, retail: 0.0165}
  proxy: {en: 'Vegetable oil', fr: 'Huile végétale'}
  density: 0.92
  packageGrams: 200
  unitGrams: {bottle: 200}

- id: walnut-oil
  en: [Walnut oil]
  fr: [Huile de noix]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  contains: [tree_nuts]
  agribalyse: {code: '17210', agriculture: 7.61, processing: 0.363, packaging: 1.43, transport: 0.41, retail: 0.0179}
  proxy: {en: 'Hazelnut oil', fr: 'Huile de noisette'}
  density: 0.92
  packageGrams: 230
  unitGrams: {bottle: 230}
  categoryTags: ['en:walnut-oils']
  swaps: dressing-oil

- id: hazelnut-oil
  en: [Hazelnut oil, almond oil]
  fr: [Huile de noisette]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  contains: [tree_nuts]
  agribalyse: {code: '17210', agriculture: 7.61, processing: 0.363, packaging: 1.43, transport: 0.41, retail: 0.0179}
  density: 0.92
  packageGrams: 230
  unitGrams: {bottle: 230}
  categoryTags: ['en:almond-oils', 'en:hazelnut-oils']
  swaps: dressing-oil

- id: flaxseed-oil
  en: [Flaxseed oil, linseed oil, flax oil, hemp oil]
  fr: [Huile de lin, huile de chanvre]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  agribalyse: {code: '17180', agriculture: 1.93, processing: 1.13, packaging: 1.43, transport: 0.513, retail: 0.0179}
  density: 0.92
  packageGrams: 230
  unitGrams: {bottle: 230}
  categoryTags: ['en:hemp-oils', 'en:linseed-oils']
  swaps: dressing-oil

- id: cooking-spray
  en: [Cooking spray, nonstick spray, nonstick cooking spray, non-stick cooking spray, oil spray, spray oil, baking spray, olive oil spray, pam]
  fr: [Huile en spray, enduit à cuisson, spray de cuisson]
  family: seed-oil
  aisle: pantry
  illustration: pouring-liquid
  contains: [soy]
  agribalyse: {code: '17130', agriculture: 2.04, processing: 0.14, packaging: 0.116, transport: 0.182, retail: 0.0179}
  proxy: {en: 'Canola oil', fr: 'Huile de colza'}
  density: 0.92
  packageGrams: 170
  unitGrams: {bottle: 170, can: 170}
  categoryTags: ['en:olive-oil-sprays']

- id: coconut-oil
  en: [Coconut oil, virgin coconut oil, mct oil]
  fr: [Huile de coco, huile de noix de coco]
  family: tropical-oil
  aisle: pantry
  illustration: coconut
  agribalyse: {code: '6', agriculture: 2.56, processing: 0, packaging: 0.661, transport: 0.785, retail: 0.0181}
  density: 0.92
  packageGrams: 400
  unitGrams: {jar: 400}
  categoryTags: ['en:coconut-oils', 'en:mct-oils', 'en:virgin-coconut-oils']
  swaps: solid-oil

- id: palm-oil
  en: [Palm oil, red palm oil]
  fr: [Huile de palme]
  family: tropical-oil
  aisle: pantry
  illustration: palm-tree
  agribalyse: {code: '16129', agriculture: 5.02, processing: 0.0306, packaging: 0.661, transport: 0.386, retail: 0.0179}
  density: 0.91
  packageGrams: 400
  unitGrams: {jar: 400}
  categoryTags: ['en:palm-oil-refined', 'en:palm-oils']
  swaps: neutral-oil

- id: cocoa-butter
  en: [Cocoa butter, cacao butter]
  fr: [Beurre de cacao]
  family: chocolate
  aisle: baking
  illustration: chocolate-bar
  agribalyse: {code: '16030', agriculture: 25.9, processing: 0.214, packaging: 0.661, transport: 0.531, retail: 0.0165}
  density: 0.92
  packageGrams: 200
  unitGrams: {jar: 400}
  categoryTags: ['en:cocoa-butter']
  swaps: cocoa-butter

- id: margarine
  en: [Margarine, plant butter, vegan butter, plant-based butter, dairy-free butter, dairy-free spread, vegetable spread, olive oil spread, sunflower spread, marge, oleo, baking spread, buttery spread, non-dairy butter]
  fr: [Margarine, beurre végétal, margarine végétale, beurre végan]
  family: margarine
  aisle: dairy_eggs
  illustration: butter
  contains: [soy]
  agribalyse: {code: '16615', agriculture: 1.49, processing: 0.233, packaging: 0.28, transport: 0.312, retail: 0.0384}
  density: 0.96
  packageGrams: 450
  unitGrams: {stick: 113}
  categoryTags: ['en:30-40-fat-lightly-salted-vegetable-fat', 'en:30-40-fat-unsalted-vegetable-fat', 'en:30-40-fat-unsalted-vegetable-fat-high-in-omega-3', 'en:30-40-lightly-salted-vegetable-fat-with-plant-sterols-esters', 'en:50-63-fat-lightly-salted-vegetable-fat', 'en:50-63-lightly-salted-vegetable-fat-high-in-omega-3', 'en:50-63-unsalted-vegetable-fat', 'en:50-63-unsalted-vegetable-fat-high-in-omega-3', 'en:50-63-unsalted-vegetable-fat-with-plant-sterols-esters', 'en:60-unsalted-vegetable-fat-with-sunflowerseed', 'en:70-unsalted-vegetable-fat', 'en:80-salted-vegetable-fat', 'en:80-unsalted-vegetable-fat', 'en:margarines']

- id: vegetable-shortening
  en: [Vegetable shortening, shortening, crisco, vegetable fat, vegetable suet]
  gb: [White vegetable fat, trex]
  fr: [Graisse végétale, shortening, végétaline]
  family: margarine
  aisle: baking
  illustration: butter
  contains: [soy]
  agribalyse: {code: '16080', agriculture: 1.7, processing: 0.251, packaging: 0.281, transport: 0.307, retail: 0.0388}
  density: 0.87
  packageGrams: 450
  unitGrams: {stick: 113}
  categoryTags: ['en:solid-vegetable-fat-for-frying']
  swaps: animal-fat

- id: lard
  en: [Lard, pork fat, bacon fat, bacon grease, bacon drippings]
  fr: [Saindoux, graisse de porc, gras de bacon]
  family: animal-fat
  aisle: pantry
  illustration: jar
  contains: [meat]
  agribalyse: {code: '16520', agriculture: 1.22, processing: 0.0000628, packaging: 0.93, transport: 0.358, retail: 0.0405}
  density: 0.87
  packageGrams: 300
  unitGrams: {jar: 300}
  categoryTags: ['en:lards', 'en:pork-fat']
  swaps: animal-fat

- id: duck-fat
  en: [Duck fat]
  fr: [Graisse de canard, gras de canard]
  family: animal-fat
  aisle: pantry
  illustration: jar
  contains: [meat]
  agribalyse: {code: '16550', agriculture: 0.928, processing: 0.346, packaging: 0.93, transport: 0.355, retail: 0.0405}
  density: 0.87
  packageGrams: 300
  unitGrams: {jar: 300}
  categoryTags: ['en:duck-fat']
  swaps: animal-fat

- id: goose-fat
  en: [Goose fat]
  fr: [Graisse d’oie]
  family: animal-fat
  aisle: pantry
  illustration: jar
  contains: [meat]
  agribalyse: {code: '16560', agriculture: 0.777, processing: 0.215, packaging: 0.93, transport: 0.362, retail: 0.0405}
  density: 0.87
  packageGrams: 300
  unitGrams: {jar: 300}
  categoryTags: ['en:goose-fats']

- id: chicken-fat
  en: [Chicken fat, schmaltz]
  fr: [Graisse de poulet]
  family: animal-fat
  aisle: pantry
  illustration: jar
  contains: [meat]
  agribalyse: {code: '16540', agriculture: 0.777, processing: 0.215, packaging: 0.93, transport: 0.362, retail: 0.0405}
  density: 0.87
  packageGrams: 300
  unitGrams: {jar: 300}
  categoryTags: ['en:chicken-fat']

- id: beef-tallow
  en: [Beef tallow, tallow, suet, beef dripping, dripping, beef suet]
  gb: [Beef dripping]
  fr: [Graisse de bœuf, suif, blanc de bœuf]
  family: animal-fat
  aisle: pantry
  illustration: jar
  contains: [meat]
  agribalyse: {code: '16520', agriculture: 1.22, processing: 0.0000628, packaging: 0.93, transport: 0.358, retail: 0.0405}
  proxy: {en: 'Lard', fr: 'Saindoux'}
  density: 0.87
  packageGrams: 300
  unitGrams: {jar: 300}
  swaps: animal-fat
