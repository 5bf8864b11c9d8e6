- id: whole-milk
  en: [Milk]
  fr: [Lait]
  family: test
  aisle: pantry
  illustration: whole-milk
  agribalyse: {code: 'test', agriculture: 1}
  packageGrams: 500
  density: 1
