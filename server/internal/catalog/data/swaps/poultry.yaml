- id: chicken-breast
  options:
    - to: plant-based-chicken
      ratio: 0.8
      tip: {en: 'Brown for 5 minutes, then add to the sauce at the end.', fr: 'Faites dorer 5 minutes, puis ajoutez à la sauce en fin de cuisson.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Press, cube and fry until golden, then add the sauce.', fr: 'Pressez, coupez en dés et faites dorer avant d’ajouter la sauce.'}
      dishes: [stir_fry, sauce, salad]
    - to: canned-chickpeas
      ratio: 1.2
      tip: {en: 'Drain, and add for the last 10 minutes of a curry or stew.', fr: 'Égouttez et ajoutez 10 minutes avant la fin d’un curry ou d’un ragoût.'}
      dishes: [sauce, salad]

- id: chicken-leg
  options:
    - to: plant-based-chicken
      ratio: 0.7
      tip: {en: 'Brown for 5 minutes, then add to the sauce at the end.', fr: 'Faites dorer 5 minutes, puis ajoutez à la sauce en fin de cuisson.'}
    - to: tofu
      ratio: 0.7
      tip: {en: 'Press, cube and fry until golden, then add the sauce.', fr: 'Pressez, coupez en dés et faites dorer avant d’ajouter la sauce.'}
      dishes: [stir_fry, sauce, salad]
    - to: canned-chickpeas
      ratio: 0.9
      tip: {en: 'Drain, and add for the last 10 minutes of a curry or stew.', fr: 'Égouttez et ajoutez 10 minutes avant la fin d’un curry ou d’un ragoût.'}
      dishes: [sauce, salad]

- id: chicken-wing
  options:
    - to: plant-based-nugget
      ratio: 0.6
      tip: {en: 'Bake until crisp, then toss in your wing sauce.', fr: 'Faites dorer au four, puis enrobez de votre sauce.'}
    - to: tofu
      ratio: 0.6
      tip: {en: 'Tear into chunks, dust with cornstarch and bake until crisp.', fr: 'Coupez en morceaux, roulez dans la fécule et dorez au four.'}

- id: whole-bird
  options:
    - to: seitan
      ratio: 0.5
      tip: {en: 'Roast it in one piece for 30 minutes, with the usual trimmings.', fr: 'Rôtissez-le entier 30 minutes, avec la garniture habituelle.'}
      dishes: [none]
    - to: plant-based-chicken
      ratio: 0.5
      tip: {en: 'For pies, curries and salads: brown for 5 minutes, with no carving.', fr: 'Pour tourtes, currys et salades : 5 minutes à la poêle, sans découpe.'}
      dishes: [sauce, stir_fry, salad]

- id: poultry-burger
  options:
    - to: plant-based-burger
      ratio: 1
      tip: {en: 'Fry or grill for 3 to 4 minutes a side, with your usual toppings.', fr: 'Poêlez 3 à 4 minutes par face, avec vos garnitures habituelles.'}
    - to: veggie-burger
      ratio: 1
      tip: {en: 'Softer than meat, so cook in an oiled pan and turn once.', fr: 'Plus tendre que la viande : cuisez à la poêle huilée, en retournant une fois.'}

- id: nugget
  options:
    - to: plant-based-nugget
      ratio: 1
      tip: {en: 'Bake the same way, and serve with the same dips.', fr: 'Même cuisson au four, et mêmes sauces.'}
    - to: falafel
      ratio: 1
      tip: {en: 'Bake for 12 minutes, and serve with a dip.', fr: 'Passez-les 12 minutes au four, et servez avec une sauce.'}

- id: breaded-cutlet
  options:
    - to: plant-based-breaded-cutlet
      ratio: 1
      tip: {en: 'Fry or bake it the same way, and finish with lemon.', fr: 'Même cuisson, à la poêle ou au four, avec un filet de citron.'}
    - to: veggie-burger
      ratio: 1
      tip: {en: 'Softer than meat, so cook in an oiled pan and turn once.', fr: 'Plus tendre que la viande : cuisez à la poêle huilée, en retournant une fois.'}

- id: poultry-deli
  options:
    - to: plant-based-deli-slice
      ratio: 1
      tip: {en: 'Use slice for slice in sandwiches and wraps.', fr: 'Remplacez tranche pour tranche dans les sandwichs et les wraps.'}
    - to: hummus
      ratio: 1
      tip: {en: 'Spread it thickly in sandwiches, with crunchy vegetables.', fr: 'Tartinez généreusement vos sandwichs, avec des crudités.'}
      dishes: [none]

- id: duck-breast
  options:
    - to: pork-tenderloin
      ratio: 1
      tip: {en: 'Sear, finish in the oven, and serve with the same fruity sauce.', fr: 'Saisissez, finissez au four, et servez avec la même sauce fruitée.'}
    - to: chicken-thigh
      ratio: 1
      tip: {en: 'Start skin side down for the same crisp finish; cook it through.', fr: 'Commencez côté peau pour le même croustillant, et cuisez à cœur.'}

- id: whole-duck
  options:
    - to: whole-chicken
      ratio: 1
      tip: {en: 'Roast with orange or five-spice; it needs less time.', fr: 'Rôtissez à l’orange ou aux cinq-épices ; il cuit plus vite.'}

- id: smoked-duck
  options:
    - to: lardon
      ratio: 1
      tip: {en: 'Fry until crisp and scatter over the salad.', fr: 'Faites-les dorer et parsemez-en la salade.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Dice small and fry until crisp, with a pinch of smoked paprika.', fr: 'Coupez en petits dés et faites dorer, avec du paprika fumé.'}

- id: foie-gras
  options:
    - to: chicken-liver-pate
      ratio: 1
      tip: {en: 'Serve chilled on toasted brioche, with fig or onion jam.', fr: 'Servez frais sur une brioche toastée, avec un confit de figue.'}
      dishes: [none]
    - to: vegetable-pate
      ratio: 1
      tip: {en: 'Choose a mushroom or truffle one for a festive toast.', fr: 'Choisissez-le aux cèpes ou à la truffe pour des toasts de fête.'}
      dishes: [none]
