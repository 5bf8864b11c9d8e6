- id: leek
  en: [Leek]
  fr: [Poireau]
  family: test
  aisle: pantry
  illustration: leek
  agribalyse: {code: 'test', agriculture: 0.5}
  packageGrams: 500
  pieceGrams: 200
