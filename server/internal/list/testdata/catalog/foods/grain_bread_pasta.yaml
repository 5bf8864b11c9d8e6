- id: white-rice
  en: [Rice]
  fr: [Riz]
  family: test
  aisle: pantry
  illustration: white-rice
  agribalyse: {code: 'test', agriculture: 2}
  packageGrams: 500
