- id: milk
  options:
    - to: oat-milk
      ratio: 1
      tip: {en: 'Use one for one; a barista version is best in coffee.', fr: 'Même quantité ; la version barista est idéale dans le café.'}
    - to: soy-milk
      ratio: 1
      tip: {en: 'The closest to milk in protein; unsweetened suits cooking.', fr: 'La plus proche du lait en protéines ; sans sucres pour cuisiner.'}
    - to: almond-milk
      ratio: 1
      tip: {en: 'Light and nutty, good on cereal and in smoothies.', fr: 'Légère et parfumée, parfaite avec des céréales ou en smoothie.'}

- id: buttermilk
  options:
    - to: soy-milk
      ratio: 1
      tip: {en: 'Stir in 1 tbsp of lemon juice a cup, and wait 5 minutes.', fr: 'Ajoutez 1 c. à soupe de jus de citron par tasse, et patientez 5 minutes.'}
    - to: oat-milk
      ratio: 1
      tip: {en: 'Sour it with a little vinegar; it stays thinner but bakes well.', fr: 'Acidifiez-la d’un peu de vinaigre : plus fluide, elle cuit très bien.'}

- id: flavored-milk
  options:
    - to: chocolate-soy-milk
      ratio: 1
      tip: {en: 'Serve it well chilled, and shake first.', fr: 'Servez bien frais, après avoir agité.'}
    - to: oat-milk
      ratio: 1
      tip: {en: 'Blend with cocoa or fruit for your own shake.', fr: 'Mixez avec du cacao ou des fruits pour une boisson maison.'}

- id: condensed-milk
  options:
    - to: coconut-cream
      ratio: 1
      tip: {en: 'Simmer with half its weight in sugar until thick.', fr: 'Faites réduire avec la moitié de son poids en sucre.'}
      dishes: [none]

- id: evaporated-milk
  options:
    - to: soy-cream
      ratio: 1
      tip: {en: 'Use the same amount in sauces, soups and pies.', fr: 'Même quantité dans les sauces, les soupes et les tartes.'}
    - to: coconut-milk
      ratio: 1
      tip: {en: 'Use the same amount; it adds a light coconut taste.', fr: 'Même quantité ; il apporte un léger goût de coco.'}
