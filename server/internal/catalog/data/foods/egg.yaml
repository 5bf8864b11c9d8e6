- id: egg
  en: [Eggs, whole egg, hen egg, chicken egg, free-range egg, egg wash]
  fr: [Œufs, œuf entier, œuf de poule]
  family: egg
  aisle: dairy_eggs
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22000', agriculture: 1.192, processing: 0.00006424, packaging: 0.0872, transport: 0.1512, retail: 0.007464}
  density: 1.03
  packageGrams: 684
  pieceGrams: 57
  categoryTags: [en:chicken-eggs, en:eggs]
  swaps: egg

- id: egg-white
  en: [Egg whites, liquid egg white]
  fr: [Blancs d’œufs, blanc en neige]
  family: egg
  aisle: dairy_eggs
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22001', agriculture: 1.65, processing: 0.027, packaging: 0.109, transport: 0.194, retail: 0.00933}
  density: 1.03
  packageGrams: 500
  pieceGrams: 33
  categoryTags: [en:egg-white]

- id: egg-yolk
  en: [Egg yolks, yolk]
  fr: [Jaunes d’œufs]
  family: egg
  aisle: dairy_eggs
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22002', agriculture: 1.65, processing: 0.027, packaging: 0.109, transport: 0.194, retail: 0.00933}
  density: 1.03
  packageGrams: 100
  pieceGrams: 17
  categoryTags: [en:egg-yolk]

- id: liquid-egg
  en: [Liquid egg, egg substitute]
  fr: [Œufs liquides]
  family: egg
  aisle: dairy_eggs
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22000', agriculture: 1.49, processing: 0.0000803, packaging: 0.109, transport: 0.189, retail: 0.00933}
  density: 1.03
  packageGrams: 500

- id: hard-boiled-egg
  en: [Hard-boiled eggs, boiled egg, hard-cooked egg, soft-boiled egg]
  fr: [Œufs durs, œuf mollet, œuf à la coque]
  family: egg
  aisle: dairy_eggs
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22010', agriculture: 1.193, processing: 0.001161, packaging: 0.2853, transport: 0.2408, retail: 0.0615}
  density: 0.57
  packageGrams: 340
  pieceGrams: 57
  categoryTags: [en:fried-egg, en:hard-boiled-egg, en:poached-eggs, en:soft-boiled-eggs]

- id: duck-egg
  en: [Duck eggs]
  fr: [Œufs de cane]
  family: egg
  aisle: dairy_eggs
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22060', agriculture: 1.192, processing: 0.00006424, packaging: 0.0872, transport: 0.1512, retail: 0.007464}
  packageGrams: 480
  pieceGrams: 80
  categoryTags: [en:century-egg, en:duck-eggs]
  swaps: egg

- id: quail-egg
  en: [Quail eggs, quail's egg]
  fr: [Œufs de caille]
  family: egg
  aisle: dairy_eggs
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22000', agriculture: 1.192, processing: 0.00006424, packaging: 0.0872, transport: 0.1512, retail: 0.007464}
  proxy: {en: 'Hen’s eggs', fr: 'Œufs de poule'}
  packageGrams: 120
  pieceGrams: 10

- id: egg-powder
  en: [Egg powder, dried egg, meringue powder]
  fr: [Œuf en poudre]
  family: egg
  aisle: baking
  illustration: egg
  contains: [egg]
  agribalyse: {code: '22013', agriculture: 5.39, processing: 0.625, packaging: 0.353, transport: 0.279, retail: 0.00746}
  density: 0.36
  packageGrams: 200
  categoryTags: [en:egg-powder, en:egg-white-powder, en:egg-yolk-powder]
