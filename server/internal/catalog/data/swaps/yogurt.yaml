- id: yogurt
  options:
    - to: soy-yogurt
      ratio: 1
      tip: {en: 'Use it spoon for spoon, at breakfast or in baking.', fr: 'Cuillère pour cuillère, au petit-déjeuner comme en pâtisserie.'}
    - to: oat-yogurt
      ratio: 1
      tip: {en: 'Mild and creamy, good with fruit or granola.', fr: 'Doux et crémeux, parfait avec des fruits ou du granola.'}
