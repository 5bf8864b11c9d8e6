- id: dried-fruit
  options:
    - to: dried-fig
      ratio: 1
      tip: {en: 'Trim the stems and use the same amount, whole or chopped.', fr: 'Ôtez la queue et gardez la même quantité, entières ou hachées.'}
    - to: raisin
      ratio: 1
      tip: {en: 'Use the same amount, with no chopping needed.', fr: 'Gardez la même quantité, sans rien couper.'}
