- id: dry-lentils
  en: [Lentils]
  fr: [Lentilles]
  family: test
  aisle: pantry
  illustration: dry-lentils
  agribalyse: {code: 'test', agriculture: 1}
  packageGrams: 500
  unitGrams: {can: 400}
- id: tofu
  en: [Tofu]
  fr: [Tofu]
  family: test
  aisle: pantry
  illustration: tofu
  agribalyse: {code: 'test', agriculture: 2}
  packageGrams: 500
  contains: [soy]
