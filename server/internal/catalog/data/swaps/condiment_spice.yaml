- id: mayonnaise
  options:
    - to: yogurt-dressing
      ratio: 1
      tip: {en: 'Tangier and thinner: good in slaw and potato salad.', fr: 'Plus acidulée et plus fluide : idéale en salade de chou ou piémontaise.'}
      dishes: [salad]
    - to: hummus
      ratio: 1
      tip: {en: 'Spread it in sandwiches and wraps.', fr: 'Tartinez-le dans les sandwichs et les wraps.'}
      dishes: [none]

- id: creamy-dressing
  options:
    - to: yogurt-dressing
      ratio: 1
      tip: {en: 'Just as creamy, and a little tangier.', fr: 'Tout aussi crémeuse, un peu plus acidulée.'}
    - to: salsa
      ratio: 1
      tip: {en: 'A fresher, spicier dip or topping.', fr: 'Plus fraîche et plus relevée, en trempette ou en garniture.'}
      dishes: [none]

- id: meat-sauce
  options:
    - to: vegetarian-bolognese-sauce
      ratio: 1
      tip: {en: 'Heat and serve the same way, with a similar texture.', fr: 'Se réchauffe et se sert de même, avec une texture proche.'}
    - to: pasta-sauce
      ratio: 1
      tip: {en: 'Add a can of lentils to make it just as filling.', fr: 'Ajoutez une boîte de lentilles pour un plat aussi copieux.'}

- id: pesto
  options:
    - to: tapenade
      ratio: 0.7
      tip: {en: 'Use a little less, loosened with pasta water or oil.', fr: 'Mettez-en un peu moins, délayée d’eau de cuisson ou d’huile.'}

- id: cream-sauce
  options:
    - to: bechamel-sauce
      ratio: 1
      tip: {en: 'Season with garlic, pepper and nutmeg; it is just as creamy.', fr: 'Relevez-la d’ail, de poivre et de muscade ; elle est aussi crémeuse.'}
    - to: pasta-sauce
      ratio: 1
      tip: {en: 'Heat it the same way, for a tomato version of the dish.', fr: 'Réchauffez-la de même, pour une version à la tomate.'}

- id: butter-sauce
  options:
    - to: bechamel-sauce
      ratio: 1
      tip: {en: 'Sharpen it with lemon or tarragon and serve warm.', fr: 'Relevez-la de citron ou d’estragon et servez chaud.'}
    - to: aioli
      ratio: 1
      tip: {en: 'Serve it cold with fish, asparagus or potatoes.', fr: 'Servez-le froid avec poisson, asperges ou pommes de terre.'}
