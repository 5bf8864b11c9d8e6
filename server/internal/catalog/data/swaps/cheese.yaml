- id: melting-cheese
  options:
    - to: mozzarella
      ratio: 1
      tip: {en: 'It melts just as well; add mustard or pepper for more bite.', fr: 'Elle fond tout aussi bien ; relevez de moutarde ou de poivre.'}
    - to: plant-based-shredded-cheese
      ratio: 1
      tip: {en: 'For toppings and sauces; cover the dish to help it melt.', fr: 'Pour les gratins et les sauces ; couvrez le plat pour l’aider à fondre.'}

- id: semi-soft-cheese
  options:
    - to: plant-based-cheese-slice
      ratio: 1
      tip: {en: 'For sandwiches and melting; cover the pan to help it soften.', fr: 'En sandwich ou à fondre ; couvrez pour l’aider à ramollir.'}

- id: table-cheese
  options:
    - to: mozzarella
      ratio: 1
      tip: {en: 'For melting: it is milder, so season the dish well.', fr: 'À faire fondre : plus douce, elle demande un bon assaisonnement.'}
    - to: plant-based-cream-cheese
      ratio: 1
      tip: {en: 'Milder and softer: serve on good bread with walnuts and pepper.', fr: 'Plus doux et plus tendre : servez sur du bon pain, avec des noix.'}
      dishes: [none]

- id: grating-cheese
  options:
    - to: plant-based-shredded-cheese
      ratio: 1
      tip: {en: 'Choose a parmesan-style one, and add it at the table.', fr: 'Choisissez-le façon parmesan, et ajoutez-le à table.'}
    - to: nutritional-yeast
      ratio: 0.4
      tip: {en: 'Savoury and cheesy; sprinkle a spoonful over pasta or soup.', fr: 'Un goût de fromage ; saupoudrez-en une cuillerée sur pâtes ou soupe.'}
    - to: almond
      ratio: 0.7
      tip: {en: 'Toast, then grind with salt and garlic to sprinkle on top.', fr: 'Grillez-les, puis mixez avec du sel et de l’ail, à saupoudrer.'}
      dishes: [sauce, salad]

- id: soft-cheese
  options:
    - to: plant-based-cream-cheese
      ratio: 1
      tip: {en: 'Milder and softer: serve on good bread with walnuts and pepper.', fr: 'Plus doux et plus tendre : servez sur du bon pain, avec des noix.'}
      dishes: [none]

- id: blue-cheese
  options:
    - to: plant-based-cream-cheese
      ratio: 1
      tip: {en: 'For sauces and dressings; a little miso adds the savoury depth.', fr: 'Pour les sauces ; un peu de miso apporte du caractère.'}
      dishes: [sauce, salad]

- id: goat-cheese
  options:
    - to: plant-based-cream-cheese
      ratio: 1
      tip: {en: 'Add lemon zest and thyme, and dot it over tarts or salads.', fr: 'Ajoutez zeste de citron et thym, et parsemez tartes ou salades.'}
    - to: hummus
      ratio: 1
      tip: {en: 'Serve on toast or crackers, with a drizzle of olive oil.', fr: 'Servez sur du pain grillé, avec un filet d’huile d’olive.'}
      dishes: [none]

- id: feta
  options:
    - to: plant-based-cream-cheese
      ratio: 1
      tip: {en: 'Sharpen with lemon and salt, and dot it over the dish.', fr: 'Relevez de citron et de sel, et parsemez-en le plat.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Crumble, and marinate in lemon, salt and oregano for an hour.', fr: 'Émiettez et marinez une heure avec citron, sel et origan.'}
      dishes: [salad]

- id: paneer
  options:
    - to: tofu
      ratio: 1
      tip: {en: 'Press, salt and fry until golden; it holds its shape just as well.', fr: 'Pressez, salez et faites dorer : il se tient tout aussi bien.'}

- id: mozzarella
  options:
    - to: plant-based-shredded-cheese
      ratio: 1
      tip: {en: 'For toppings and sauces; cover the dish to help it melt.', fr: 'Pour les gratins et les sauces ; couvrez le plat pour l’aider à fondre.'}
    - to: avocado
      ratio: 1
      tip: {en: 'Slice it with tomatoes, basil and olive oil.', fr: 'Tranchez-le avec des tomates, du basilic et de l’huile d’olive.'}
      dishes: [salad]

- id: ricotta
  options:
    - to: cottage-cheese
      ratio: 1
      tip: {en: 'Drain and blend it for a smooth filling.', fr: 'Égouttez-le et mixez-le pour une farce bien lisse.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Mash with lemon, salt and olive oil for lasagna or stuffed pasta.', fr: 'Écrasez avec citron, sel et huile d’olive pour lasagnes et farces.'}
      dishes: [sauce]

- id: cream-cheese
  options:
    - to: plant-based-cream-cheese
      ratio: 1
      tip: {en: 'Spread it or stir it into sauces in the same amount.', fr: 'À tartiner ou à fondre dans une sauce, en même quantité.'}
    - to: hummus
      ratio: 1
      tip: {en: 'Serve on toast or crackers, with a drizzle of olive oil.', fr: 'Servez sur du pain grillé, avec un filet d’huile d’olive.'}
      dishes: [none]

- id: mascarpone
  options:
    - to: greek-yogurt
      ratio: 1
      tip: {en: 'Strain it overnight; the result is lighter and tangier.', fr: 'Égouttez-le une nuit : le résultat est plus léger et acidulé.'}
    - to: plant-based-cream-cheese
      ratio: 1
      tip: {en: 'Choose a plain one, and beat it until smooth.', fr: 'Choisissez-la nature, et fouettez-la pour la lisser.'}

- id: cheese-slice
  options:
    - to: plant-based-cheese-slice
      ratio: 1
      tip: {en: 'Cover the pan for a minute to help it melt.', fr: 'Couvrez la poêle une minute pour l’aider à fondre.'}
