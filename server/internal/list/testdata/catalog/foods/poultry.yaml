- id: ground-chicken
  en: [Ground chicken]
  fr: [Poulet haché]
  family: test
  aisle: pantry
  illustration: ground-chicken
  agribalyse: {code: 'test', agriculture: 6}
  packageGrams: 500
  contains: [meat]
  swaps: chicken
