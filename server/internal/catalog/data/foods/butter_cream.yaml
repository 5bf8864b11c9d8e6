- id: butter
  en: [Butter, unsalted butter, sweet cream butter]
  fr: [Beurre, beurre doux, beurre non salé]
  family: butter
  aisle: dairy_eggs
  illustration: butter
  contains: [dairy]
  agribalyse: {code: '16400', agriculture: 7.32, processing: 0.0496, packaging: 0.124, transport: 0.407, retail: 0.0403}
  density: 0.96
  packageGrams: 250
  unitGrams: {stick: 113}
  categoryTags:
    - en:butters
    - en:easy-to-spread-unsalted-butter-with-82-fat
    - en:unsalted-butter-with-82-fat
    - en:unsalted-butters
  swaps: butter

- id: salted-butter
  en: [Salted butter]
  fr: [Beurre demi-sel, beurre salé]
  family: butter
  aisle: dairy_eggs
  illustration: butter
  contains: [dairy]
  agribalyse: {code: '16403', agriculture: 7.25, processing: 0.0508, packaging: 0.124, transport: 0.407, retail: 0.0403}
  density: 0.96
  packageGrams: 250
  unitGrams: {stick: 113}
  categoryTags: [en:half-salted-butter, en:lightly-salted-butter-with-80-fat, en:salted-butters]
  swaps: butter

- id: spreadable-butter
  en: [Spreadable butter, light butter, whipped butter]
  fr: [Beurre allégé, beurre tendre, beurre léger]
  family: butter
  aisle: dairy_eggs
  illustration: butter
  contains: [dairy]
  agribalyse: {code: '16410', agriculture: 6.64, processing: 0.0607, packaging: 0.124, transport: 0.406, retail: 0.0403}
  density: 0.96
  packageGrams: 250
  categoryTags:
    - en:dairy-fat-20-fat-light-spreadable-unsalted
    - en:dairy-fat-25-fat-light-spreadable-unsalted
    - en:light-butter
    - en:light-unsalted-butter-with-60-62-fat
    - en:lightly-salted-light-butter-with-60-62-fat
    - en:unsalted-light-butter-with-39-41-fat
  swaps: butter

- id: garlic-butter
  en: [Garlic butter, herb butter]
  fr: [Beurre à l’ail, beurre persillé]
  family: butter
  aisle: dairy_eggs
  illustration: butter
  contains: [dairy]
  agribalyse: {code: '16403', agriculture: 7.25, processing: 0.0508, packaging: 0.124, transport: 0.407, retail: 0.0403}
  proxy: {en: 'Salted butter', fr: 'Beurre salé'}
  density: 0.96
  packageGrams: 100
  swaps: butter

- id: ghee
  en: [Ghee, clarified butter]
  fr: [Ghee, beurre clarifié]
  family: butter
  aisle: pantry
  illustration: butter
  contains: [dairy]
  agribalyse: {code: '16401', agriculture: 7.32, processing: 0.0496, packaging: 0.124, transport: 0.407, retail: 0.0399}
  density: 0.87
  packageGrams: 300
  unitGrams: {jar: 300}
  categoryTags: [en:butter-oil-or-concentrated-butter]
  swaps: ghee

- id: heavy-cream
  en: [Heavy cream, cream, whipping cream, heavy whipping cream, thickened cream, '35% cream']
  gb: [Double cream]
  fr: [Crème liquide entière, crème, crème liquide, crème entière, crème fleurette, crème à fouetter, crème 35%,
       crème fraîche liquide]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19415', agriculture: 3.11, processing: 0.183, packaging: 0.25, transport: 0.186, retail: 0.0162}
  density: 1.01
  packageGrams: 300
  categoryTags: [en:liquid-30-fat-uht-cream, en:uht-creams]
  swaps: heavy-cream

- id: light-cream
  en: [Light cream, table cream, cooking cream, pouring cream]
  gb: [Single cream]
  fr: [Crème légère, crème liquide légère, crème à cuisson, crème 15%, crème allégée]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19430', agriculture: 2, processing: 0.171, packaging: 0.25, transport: 0.163, retail: 0.0162}
  density: 1.01
  packageGrams: 300
  categoryTags: [en:creams, en:liquid-15-20-fat-light-cream-uht]
  swaps: light-cream

- id: half-and-half
  en: [Half-and-half, half & half, half n half, coffee cream]
  fr: [Crème à café, crème 10%, demi-crème]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19433', agriculture: 1.45, processing: 0.149, packaging: 0.25, transport: 0.238, retail: 0.0362}
  proxy: {en: 'Extra-light cream', fr: 'Crème légère à 8 %'}
  density: 1.02
  packageGrams: 480
  categoryTags: [en:uht-compound-dairy-creams-with-4-to-8-fat]
  swaps: coffee-cream

- id: coffee-creamer
  en: [Coffee creamer, creamer]
  fr: [Colorant à café, rehausseur de café]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy, soy]
  agribalyse: {code: '19433', agriculture: 1.45, processing: 0.149, packaging: 0.25, transport: 0.238, retail: 0.0362}
  proxy: {en: 'Extra-light cream', fr: 'Crème légère à 8 %'}
  density: 1.02
  packageGrams: 950
  swaps: coffee-cream

- id: creme-fraiche
  en: [Crème fraîche]
  fr: [Crème fraîche, crème fraîche épaisse, crème épaisse]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19410', agriculture: 3.11, processing: 0.148, packaging: 0.25, transport: 0.272, retail: 0.0374}
  density: 0.97
  packageGrams: 200
  categoryTags: [en:refrigerated-30-fat-thick-cream]
  swaps: creme-fraiche

- id: sour-cream
  en: [Sour cream, crema, mexican crema]
  gb: [Soured cream]
  fr: [Crème aigre, crème sure]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19431', agriculture: 2, processing: 0.148, packaging: 0.25, transport: 0.249, retail: 0.0369}
  proxy: {en: 'Light crème fraîche', fr: 'Crème fraîche légère'}
  density: 0.97
  packageGrams: 300
  swaps: sour-cream

- id: light-creme-fraiche
  en: [Light crème fraîche, half-fat crème fraîche]
  fr: [Crème fraîche légère, crème épaisse légère]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19431', agriculture: 2, processing: 0.148, packaging: 0.25, transport: 0.249, retail: 0.0369}
  density: 0.97
  packageGrams: 200
  categoryTags: [en:refrigerated-15-20-fat-light-thick-cream, xx:mileram]
  swaps: sour-cream

- id: clotted-cream
  en: [Clotted cream]
  fr: [Crème caillée, crème double]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19410', agriculture: 3.11, processing: 0.148, packaging: 0.25, transport: 0.272, retail: 0.0374}
  proxy: {en: 'Crème fraîche', fr: 'Crème fraîche'}
  density: 1.01
  packageGrams: 225
  swaps: creme-fraiche

- id: whipped-cream
  en: [Whipped cream, whipped topping, cool whip, squirty cream, aerosol cream]
  fr: [Crème chantilly, chantilly, crème fouettée]
  family: cream
  aisle: dairy_eggs
  illustration: glass-of-milk
  contains: [dairy]
  agribalyse: {code: '19420', agriculture: 1.39, processing: 0.142, packaging: 0.261, transport: 0.154, retail: 0.0214}
  density: 0.25
  packageGrams: 250
  unitGrams: {can: 250}
  categoryTags: [en:squirty-creams, en:whipped-cream-under-pressure-uht, en:whipped-creams]
