- id: ground-beef
  en: [Ground beef]
  fr: [Bœuf haché]
  family: test
  aisle: pantry
  illustration: ground-beef
  agribalyse: {code: 'test', agriculture: 30}
  packageGrams: 500
  contains: [meat]
  swaps: beef
