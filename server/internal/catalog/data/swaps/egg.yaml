- id: egg
  options:
    - to: ground-flaxseed
      ratio: 0.125
      tip: {en: 'In baking, soak 1 tbsp in 3 tbsp of water for each egg.', fr: 'En pâtisserie, comptez 1 c. à soupe dans 3 c. à soupe d’eau par œuf.'}
      dishes: [baking]
