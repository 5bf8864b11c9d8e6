- id: oat-milk
  en: [Oat milk, oatmilk, oat drink, oat beverage, plant milk, plant-based milk, non-dairy milk, dairy-free milk,
       vegan milk, barista oat milk]
  fr: [Boisson à l’avoine, lait d’avoine, lait végétal, boisson végétale, boisson d’avoine]
  family: plant-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [gluten]
  agribalyse: {code: '18905', agriculture: 0.208, processing: 0.1, packaging: 0.0964, transport: 0.145, retail: 0.0148}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags:
    - en:cereal-based-drinks
    - en:milk-substitutes
    - en:oat-based-drinks
    - en:plain-oat-based-drinks
    - en:plant-based-milk-alternatives

- id: soy-milk
  en: [Soy milk, soymilk, soy drink, soy beverage]
  gb: [Soya milk, soya drink]
  fr: [Boisson au soja, lait de soja, lait de soya, boisson de soya]
  family: plant-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [soy]
  agribalyse: {code: '18900', agriculture: 0.0874, processing: 0.0934, packaging: 0.0964, transport: 0.135, retail: 0.015}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:legume-based-drinks, en:plain-soy-drink-fortified-with-calcium, en:soy-based-drinks]

- id: chocolate-soy-milk
  en: [Chocolate soy milk, vanilla soy milk]
  gb: [Chocolate soya milk]
  fr: [Boisson au soja aromatisée, lait de soja au chocolat, lait de soja à la vanille]
  family: plant-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [soy]
  agribalyse: {code: '18902', agriculture: 0.0874, processing: 0.0934, packaging: 0.0964, transport: 0.135, retail: 0.0157}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:flavoured-soy-drinks-enriched-in-calcium-with-sugar, en:soy-drinks-flavoured-with-sugar]

- id: almond-milk
  en: [Almond milk, almondmilk, almond drink, nut milk, almond beverage]
  fr: [Boisson à l’amande, lait d’amande]
  family: nut-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [tree_nuts]
  agribalyse: {code: '18107', agriculture: 0.0892, processing: 0.0533, packaging: 0.0964, transport: 0.127, retail: 0.0148}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:almond-based-drinks, en:nut-based-drinks, en:unsweetened-plain-almond-based-drinks]

- id: cashew-milk
  en: [Cashew milk]
  fr: [Boisson à la noix de cajou, lait de cajou]
  family: nut-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [tree_nuts]
  agribalyse: {code: '18107', agriculture: 0.0892, processing: 0.0533, packaging: 0.0964, transport: 0.127, retail: 0.0148}
  proxy: {en: 'Almond milk', fr: 'Boisson à l’amande'}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}

- id: hazelnut-milk
  en: [Hazelnut milk, macadamia milk]
  fr: [Boisson à la noisette, lait de noisette]
  family: nut-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [tree_nuts]
  agribalyse: {code: '18107', agriculture: 0.0892, processing: 0.0533, packaging: 0.0964, transport: 0.127, retail: 0.0148}
  proxy: {en: 'Almond milk', fr: 'Boisson à l’amande'}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}

- id: rice-milk
  en: [Rice milk, rice drink, horchata]
  fr: [Boisson au riz, lait de riz]
  family: plant-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  agribalyse: {code: '18904', agriculture: 0.0892, processing: 0.0532, packaging: 0.0964, transport: 0.127, retail: 0.00876}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:plain-rice-based-drinks, en:rice-based-drinks]

- id: pea-milk
  en: [Pea milk, hemp milk, flax milk]
  fr: [Boisson au pois, lait de chanvre]
  family: plant-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  agribalyse: {code: '18900', agriculture: 0.0874, processing: 0.0934, packaging: 0.0964, transport: 0.135, retail: 0.015}
  proxy: {en: 'Soy milk', fr: 'Boisson au soja'}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}

- id: coconut-drink
  en: [Coconut drink, coconut milk beverage, coconut milk drink]
  fr: [Boisson à la noix de coco, boisson coco]
  family: plant-drink
  aisle: dairy_eggs
  illustration: glass-of-milk
  agribalyse: {code: '18907', agriculture: 0.191, processing: 0.324, packaging: 0.0964, transport: 0.21, retail: 0.0148}
  density: 1.03
  packageGrams: 1030
  unitGrams: {bottle: 1030}
  categoryTags: [en:coconut-based-drinks]

- id: coconut-milk
  en: [Coconut milk, canned coconut milk, light coconut milk, full-fat coconut milk]
  fr: [Lait de coco, lait de noix de coco]
  family: coconut-milk
  aisle: pantry
  illustration: coconut
  agribalyse: {code: '18041', agriculture: 0.0703, processing: 0.0934, packaging: 0.251, transport: 0.227, retail: 0.0336}
  density: 0.96
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:coconut-milks, en:coconut-milks-and-creams]

- id: coconut-cream
  en: [Coconut cream, cream of coconut, creamed coconut]
  fr: [Crème de coco]
  family: coconut-milk
  aisle: pantry
  illustration: coconut
  agribalyse: {code: '18041', agriculture: 0.0703, processing: 0.0934, packaging: 0.251, transport: 0.227, retail: 0.0336}
  density: 1.01
  packageGrams: 400
  unitGrams: {can: 400}

- id: soy-cream
  en: [Soy cream, plant cream, vegan cream, dairy-free cream, non-dairy creamer, soy creamer]
  gb: [Soya cream]
  fr: [Crème de soja, soja cuisine, crème végétale, crème de soya]
  family: plant-cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [soy]
  agribalyse: {code: '11214', agriculture: 0.43, processing: 0.255, packaging: 0.238, transport: 0.223, retail: 0.0271}
  density: 1.01
  packageGrams: 250
  categoryTags: [en:plant-based-creams, en:soy-based-creams-for-cooking]

- id: oat-cream
  en: [Oat cream, oat creamer, oat crème fraîche]
  fr: [Crème d’avoine, avoine cuisine]
  family: plant-cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [gluten]
  agribalyse: {code: '11214', agriculture: 0.43, processing: 0.255, packaging: 0.238, transport: 0.223, retail: 0.0271}
  proxy: {en: 'Soy cream', fr: 'Crème de soja'}
  density: 1.01
  packageGrams: 250

- id: soy-yogurt
  en: [Soy yogurt, vegan yogurt, dairy-free yogurt, plant-based yogurt, non-dairy yogurt]
  gb: [Soya yogurt]
  fr: [Dessert au soja nature, yaourt au soja, yaourt végétal, yaourt de soja, yogourt de soya]
  family: plant-yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [soy]
  agribalyse: {code: '19693', agriculture: 0.152, processing: 0.235, packaging: 0.518, transport: 0.254, retail: 0.0418}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125
  categoryTags:
    - en:flavoured-soy-dessert
    - en:fruit-soy-yogurts
    - en:non-dairy-desserts
    - en:non-dairy-yogurts
    - en:plain-soy-yogurts
    - en:soy-dessert-with-fruits
    - en:soy-desserts
    - en:soy-milk-yogurts

- id: coconut-yogurt
  en: [Coconut yogurt]
  fr: [Dessert végétal à la noix de coco, yaourt au lait de coco]
  family: plant-yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  agribalyse: {code: '19693', agriculture: 0.152, processing: 0.235, packaging: 0.518, transport: 0.254, retail: 0.0418}
  proxy: {en: 'Soy yogurt', fr: 'Dessert au soja'}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125
  categoryTags: [en:coconutmilk-yogurts]

- id: oat-yogurt
  en: [Oat yogurt, oatgurt]
  fr: [Dessert végétal à l’avoine, yaourt à l’avoine]
  family: plant-yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '19693', agriculture: 0.152, processing: 0.235, packaging: 0.518, transport: 0.254, retail: 0.0418}
  proxy: {en: 'Soy yogurt', fr: 'Dessert au soja'}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125

- id: almond-yogurt
  en: [Almond yogurt, almond milk yogurt]
  fr: [Dessert végétal à l’amande, yaourt au lait d’amande]
  family: plant-yogurt
  aisle: dairy_eggs
  illustration: bowl-with-spoon
  contains: [tree_nuts]
  agribalyse: {code: '19693', agriculture: 0.152, processing: 0.235, packaging: 0.518, transport: 0.254, retail: 0.0418}
  proxy: {en: 'Soy yogurt', fr: 'Dessert au soja'}
  density: 1.04
  packageGrams: 500
  pieceGrams: 125

- id: plant-based-shredded-cheese
  en: [Plant-based shredded cheese, vegan cheese, dairy-free cheese, plant-based cheese, vegan mozzarella,
       vegan cheddar, vegan parmesan]
  gb: [Plant-based grated cheese]
  fr: [Râpé végétal, fromage végétal, fromage vegan, fauxmage]
  family: plant-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [tree_nuts]
  agribalyse: {code: '1029_2', agriculture: 0.871, processing: 0.15, packaging: 0.784, transport: 0.628, retail: 0.0368}
  density: 0.47
  packageGrams: 200
  pieceGrams: 200
  categoryTags: [en:cheese-substitutes, en:shredded-cheese-substitutes]

- id: plant-based-cheese-slice
  en: [Plant-based cheese slices, vegan cheese slice]
  fr: [Tranches végétales, fromage végétal en tranches]
  family: plant-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [tree_nuts]
  agribalyse: {code: '1029_1', agriculture: 0.871, processing: 0.149, packaging: 0.784, transport: 0.628, retail: 0.0368}
  density: 0.47
  packageGrams: 200
  pieceGrams: 20
  unitGrams: {slice: 20}
  categoryTags: [en:sliced-cheese-substitutes]

- id: plant-based-cream-cheese
  en: [Plant-based cream cheese, vegan cream cheese, dairy-free cream cheese]
  fr: [Tartinade végétale, fromage végétal à tartiner]
  family: plant-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [soy, tree_nuts]
  agribalyse: {code: '1027', agriculture: 0.322, processing: 0.251, packaging: 0.784, transport: 0.47, retail: 0.0368}
  density: 0.98
  packageGrams: 150
  pieceGrams: 150
  categoryTags: [en:cheese-spreads-substitutes, en:soy-based-cheese-spread-substitutes, en:soy-based-paneer]
