- id: pork-chop
  options:
    - to: seitan
      ratio: 0.8
      tip: {en: 'Slice and sear for 2 minutes a side; it is already cooked.', fr: 'Tranchez et saisissez 2 minutes par face : il est déjà cuit.'}
    - to: tempeh
      ratio: 0.8
      tip: {en: 'Steam for 10 minutes, then glaze and fry in thick slices.', fr: 'Cuisez 10 minutes à la vapeur, puis laquez et poêlez en tranches.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Press, cube and fry until golden, then add the sauce.', fr: 'Pressez, coupez en dés et faites dorer avant d’ajouter la sauce.'}
      dishes: [stir_fry, sauce, salad]

- id: pork-lean
  options:
    - to: seitan
      ratio: 0.8
      tip: {en: 'Slice and sear for 2 minutes a side; it is already cooked.', fr: 'Tranchez et saisissez 2 minutes par face : il est déjà cuit.'}
    - to: plant-based-chicken
      ratio: 0.8
      tip: {en: 'Brown for 5 minutes, then add to the sauce at the end.', fr: 'Faites dorer 5 minutes, puis ajoutez à la sauce en fin de cuisson.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Press, cube and fry until golden, then add the sauce.', fr: 'Pressez, coupez en dés et faites dorer avant d’ajouter la sauce.'}
      dishes: [stir_fry, sauce, salad]

- id: skewer
  options:
    - to: plant-based-chicken
      ratio: 0.8
      tip: {en: 'Brown for 5 minutes, then add to the sauce at the end.', fr: 'Faites dorer 5 minutes, puis ajoutez à la sauce en fin de cuisson.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Marinate firm cubes, and grill on skewers with peppers.', fr: 'Faites mariner des cubes fermes, et grillez-les avec des poivrons.'}

- id: pork-roast
  options:
    - to: whole-chicken
      ratio: 1
      tip: {en: 'Roast with the same herbs, for about 45 minutes a kilo.', fr: 'Rôtissez avec les mêmes herbes, environ 45 minutes par kilo.'}
    - to: seitan
      ratio: 0.7
      tip: {en: 'Roast it in one piece for 30 minutes, basting with stock.', fr: 'Rôtissez-le entier 30 minutes, en l’arrosant de bouillon.'}

- id: pork-stew
  options:
    - to: seitan
      ratio: 0.7
      tip: {en: 'Brown in chunks, and simmer for the last 20 minutes.', fr: 'Dorez-le en morceaux, et ajoutez-le 20 minutes avant la fin.'}
    - to: canned-white-beans
      ratio: 1
      tip: {en: 'Simmer for 20 minutes, with smoked paprika for depth.', fr: 'Faites mijoter 20 minutes, avec du paprika fumé.'}
      dishes: [sauce]

- id: pork-rib
  options:
    - to: tempeh
      ratio: 0.6
      tip: {en: 'Cut into fingers, coat in barbecue sauce and bake for 25 minutes.', fr: 'Coupez en bâtonnets, nappez de sauce barbecue, 25 minutes au four.'}
    - to: seitan
      ratio: 0.6
      tip: {en: 'Glaze thick strips and grill until sticky.', fr: 'Laquez de grosses lanières et faites-les griller.'}

- id: ground-white-meat
  options:
    - to: plant-based-mince
      ratio: 1
      tip: {en: 'Brown it in a little oil; it cooks in about half the time.', fr: 'Faites-le dorer dans un peu d’huile : il cuit deux fois plus vite.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Crumble it, and fry until golden before seasoning.', fr: 'Émiettez-le et faites-le dorer avant d’assaisonner.'}
      dishes: [stir_fry, sauce]
    - to: dry-lentils
      ratio: 0.5
      tip: {en: 'Simmer in the sauce for 25 minutes, with extra water or stock.', fr: 'Faites mijoter 25 minutes dans la sauce, avec un peu plus d’eau.'}
      dishes: [sauce]

- id: sausage
  options:
    - to: plant-based-sausage
      ratio: 1
      tip: {en: 'Brown gently in oil, and add to stews at the end.', fr: 'Dorez doucement à l’huile, et ajoutez aux plats mijotés à la fin.'}
    - to: canned-white-beans
      ratio: 1
      tip: {en: 'In a casserole, add fennel seed and smoked paprika for the flavour.', fr: 'En cocotte, ajoutez du fenouil et du paprika fumé pour le goût.'}
      dishes: [sauce]

- id: hot-dog
  options:
    - to: plant-based-hot-dog
      ratio: 1
      tip: {en: 'Heat it the same way, with all the usual toppings.', fr: 'Même cuisson, et toutes les garnitures habituelles.'}

- id: bacon
  options:
    - to: plant-based-bacon
      ratio: 1
      tip: {en: 'Fry in a little oil for 2 to 3 minutes; it crisps quickly.', fr: 'Poêlez 2 à 3 minutes dans un peu d’huile : il dore vite.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Slice thinly and fry until crisp, with a little soy sauce.', fr: 'Tranchez finement et faites dorer, avec un peu de sauce soja.'}

- id: lardon
  options:
    - to: plant-based-bacon
      ratio: 1
      tip: {en: 'Fry in a little oil for 2 to 3 minutes; it crisps quickly.', fr: 'Poêlez 2 à 3 minutes dans un peu d’huile : il dore vite.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Dice small and fry until crisp, with a pinch of smoked paprika.', fr: 'Coupez en petits dés et faites dorer, avec du paprika fumé.'}

- id: pancetta
  options:
    - to: plant-based-bacon
      ratio: 1
      tip: {en: 'Fry in a little oil for 2 to 3 minutes; it crisps quickly.', fr: 'Poêlez 2 à 3 minutes dans un peu d’huile : il dore vite.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Dice small and fry until crisp, with a pinch of smoked paprika.', fr: 'Coupez en petits dés et faites dorer, avec du paprika fumé.'}

- id: ham
  options:
    - to: deli-turkey
      ratio: 1
      tip: {en: 'Choose smoked or peppered, and add mustard and pickles.', fr: 'Choisissez-la fumée ou poivrée, avec moutarde et cornichons.'}
    - to: plant-based-deli-slice
      ratio: 1
      tip: {en: 'Use slice for slice in sandwiches and wraps.', fr: 'Remplacez tranche pour tranche dans les sandwichs et les wraps.'}
    - to: hummus
      ratio: 1
      tip: {en: 'Spread it thickly in sandwiches, with crunchy vegetables.', fr: 'Tartinez généreusement vos sandwichs, avec des crudités.'}
      dishes: [none]

- id: salami
  options:
    - to: plant-based-deli-slice
      ratio: 1
      tip: {en: 'Use slice for slice in sandwiches and wraps.', fr: 'Remplacez tranche pour tranche dans les sandwichs et les wraps.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Slice thinly, with smoked paprika, for pizza or sandwiches.', fr: 'En fines tranches, avec du paprika fumé, sur une pizza ou en sandwich.'}

- id: cured-ham
  options:
    - to: deli-turkey
      ratio: 1
      tip: {en: 'Choose smoked or peppered, and add mustard and pickles.', fr: 'Choisissez-la fumée ou poivrée, avec moutarde et cornichons.'}
    - to: plant-based-deli-slice
      ratio: 1
      tip: {en: 'Use slice for slice in sandwiches and wraps.', fr: 'Remplacez tranche pour tranche dans les sandwichs et les wraps.'}

- id: chorizo
  options:
    - to: plant-based-sausage
      ratio: 1
      tip: {en: 'Choose a spicy one, or fry it with smoked paprika and garlic.', fr: 'Prenez-la épicée, ou poêlez-la avec du paprika fumé et de l’ail.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Dice small and fry until crisp, with a pinch of smoked paprika.', fr: 'Coupez en petits dés et faites dorer, avec du paprika fumé.'}

- id: pate
  options:
    - to: chicken-liver-pate
      ratio: 1
      tip: {en: 'Smoother, and just as good with toast and pickles.', fr: 'Plus lisse, et tout aussi bon avec du pain grillé et des cornichons.'}
    - to: hummus
      ratio: 1
      tip: {en: 'Serve on toast or crackers, with a drizzle of olive oil.', fr: 'Servez sur du pain grillé, avec un filet d’huile d’olive.'}
      dishes: [none]

- id: liver-pate
  options:
    - to: hummus
      ratio: 1
      tip: {en: 'Serve on toast or crackers, with a drizzle of olive oil.', fr: 'Servez sur du pain grillé, avec un filet d’huile d’olive.'}
      dishes: [none]
