- id: yogurt
  notes:
    ingredients: {en: 'Methane from dairy herds, plus their feed', fr: 'Le méthane des troupeaux laitiers et leur fourrage'}
    packaging: {en: 'Pot or tub with a lid', fr: 'Pot avec couvercle ou opercule'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Heating and culturing', fr: 'Chauffage et fermentation'}
  actions:
    - {en: 'One big pot needs less packaging than several small ones.', fr: 'Un grand pot demande moins d’emballage que plusieurs petits.'}
    - {en: 'Use the last spoonfuls in a cake or a smoothie.', fr: 'Utilisez les dernières cuillerées dans un gâteau ou un smoothie.'}
    - {en: 'Try a soy version with fruit or granola.', fr: 'Essayez une version au soja avec des fruits ou du granola.'}

- id: cultured-drink
  notes:
    ingredients: {en: 'Methane from dairy herds, plus their feed', fr: 'Le méthane des troupeaux laitiers et leur fourrage'}
    packaging: {en: 'Plastic bottle', fr: 'Bouteille en plastique'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Heating and culturing', fr: 'Chauffage et fermentation'}
  actions:
    - {en: 'A large bottle needs less plastic than mini ones.', fr: 'Une grande bouteille demande moins de plastique que des mini-formats.'}
    - {en: 'Use the last of it in pancakes.', fr: 'Finissez la bouteille dans des pancakes.'}
    - {en: 'Freeze it with fruit as ice pops.', fr: 'Congelez-le avec des fruits, en bâtonnets glacés.'}
