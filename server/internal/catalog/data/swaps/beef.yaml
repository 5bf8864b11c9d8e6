- id: ground-red-meat
  options:
    - to: ground-chicken
      ratio: 1
      tip: {en: 'Brown it in a little oil, as it is leaner, and cook it through.', fr: 'Plus maigre, il se dore dans un peu d’huile ; cuisez-le à cœur.'}
    - to: plant-based-mince
      ratio: 1
      tip: {en: 'Brown it in a little oil; it cooks in about half the time.', fr: 'Faites-le dorer dans un peu d’huile : il cuit deux fois plus vite.'}
    - to: dry-lentils
      ratio: 0.5
      tip: {en: 'Simmer in the sauce for 25 minutes, with extra water or stock.', fr: 'Faites mijoter 25 minutes dans la sauce, avec un peu plus d’eau.'}
      dishes: [sauce]

- id: beef-burger
  options:
    - to: turkey-burger
      ratio: 1
      tip: {en: 'Season well, oil the pan and cook right through.', fr: 'Assaisonnez bien, huilez la poêle et cuisez à cœur.'}
    - to: plant-based-burger
      ratio: 1
      tip: {en: 'Fry or grill for 3 to 4 minutes a side, with your usual toppings.', fr: 'Poêlez 3 à 4 minutes par face, avec vos garnitures habituelles.'}
    - to: veggie-burger
      ratio: 1
      tip: {en: 'Softer than meat, so cook in an oiled pan and turn once.', fr: 'Plus tendre que la viande : cuisez à la poêle huilée, en retournant une fois.'}

- id: beef-meatball
  options:
    - to: ground-turkey
      ratio: 1
      tip: {en: 'Roll your own with breadcrumbs and herbs; bake for 20 minutes.', fr: 'Roulez-les avec chapelure et herbes, puis 20 minutes au four.'}
    - to: plant-based-meatball
      ratio: 1
      tip: {en: 'Brown them first, then warm through in the sauce.', fr: 'Faites-les dorer, puis réchauffez-les dans la sauce.'}

- id: red-meat-sausage
  options:
    - to: chicken-sausage
      ratio: 1
      tip: {en: 'Grill the same way; harissa or mustard adds the kick.', fr: 'Même cuisson ; la harissa ou la moutarde apporte le piquant.'}
    - to: plant-based-sausage
      ratio: 1
      tip: {en: 'Brown gently in oil, and add to stews at the end.', fr: 'Dorez doucement à l’huile, et ajoutez aux plats mijotés à la fin.'}

- id: beef-steak
  options:
    - to: pork-chop
      ratio: 1
      tip: {en: 'Sear it like a steak, then cook it a little longer and rest it.', fr: 'Saisissez-la comme un steak, cuisez un peu plus et laissez reposer.'}
    - to: tuna-steak
      ratio: 0.8
      tip: {en: 'Sear for 1 to 2 minutes a side, with plenty of pepper.', fr: 'Saisissez 1 à 2 minutes par face, avec beaucoup de poivre.'}
    - to: seitan
      ratio: 0.8
      tip: {en: 'Slice and sear for 2 minutes a side; it is already cooked.', fr: 'Tranchez et saisissez 2 minutes par face : il est déjà cuit.'}

- id: beef-strips
  options:
    - to: chicken-breast
      ratio: 1
      tip: {en: 'Use the same marinade, and cook it right through.', fr: 'Gardez la même marinade, et cuisez à cœur.'}
    - to: seitan
      ratio: 0.8
      tip: {en: 'Slice and sear for 2 minutes a side; it is already cooked.', fr: 'Tranchez et saisissez 2 minutes par face : il est déjà cuit.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Press, cube and fry until golden, then add the sauce.', fr: 'Pressez, coupez en dés et faites dorer avant d’ajouter la sauce.'}
      dishes: [stir_fry, sauce, salad]

- id: beef-stew
  options:
    - to: pork-shoulder
      ratio: 1.2
      tip: {en: 'Braise it the same way; it is tender in about 2 hours.', fr: 'Braisez-la de la même façon : elle est fondante en 2 heures environ.'}
    - to: chicken-thigh
      ratio: 1.2
      tip: {en: 'Brown well, then simmer for just 40 minutes.', fr: 'Faites bien dorer, puis mijoter 40 minutes seulement.'}
    - to: canned-kidney-beans
      ratio: 1.2
      tip: {en: 'Add with browned mushrooms, and simmer for 20 minutes.', fr: 'Ajoutez-les avec des champignons dorés, et mijotez 20 minutes.'}
      dishes: [sauce]

- id: beef-roast
  options:
    - to: pork-loin
      ratio: 1
      tip: {en: 'Roast to 63 °C (145 °F) inside, then rest for 10 minutes.', fr: 'Rôtissez jusqu’à 63 °C à cœur, puis laissez reposer 10 minutes.'}
    - to: whole-chicken
      ratio: 1.2
      tip: {en: 'Roast with the same herbs, for about 45 minutes a kilo.', fr: 'Rôtissez avec les mêmes herbes, environ 45 minutes par kilo.'}

- id: veal-cutlet
  options:
    - to: turkey-breast
      ratio: 1
      tip: {en: 'Flatten and cook it the same way, right through.', fr: 'Aplatissez-la et cuisez-la de la même façon, à cœur.'}
    - to: pork-cutlet
      ratio: 1
      tip: {en: 'Just as good breaded or in a cream sauce.', fr: 'Tout aussi bonne panée ou à la crème.'}
    - to: seitan
      ratio: 0.8
      tip: {en: 'Slice and sear for 2 minutes a side; it is already cooked.', fr: 'Tranchez et saisissez 2 minutes par face : il est déjà cuit.'}

- id: beef-deli
  options:
    - to: deli-turkey
      ratio: 1
      tip: {en: 'Choose smoked or peppered, and add mustard and pickles.', fr: 'Choisissez-la fumée ou poivrée, avec moutarde et cornichons.'}
    - to: plant-based-deli-slice
      ratio: 1
      tip: {en: 'Use slice for slice in sandwiches and wraps.', fr: 'Remplacez tranche pour tranche dans les sandwichs et les wraps.'}

- id: red-liver
  options:
    - to: chicken-liver
      ratio: 1
      tip: {en: 'Milder and more tender; fry for about 5 minutes, until cooked through.', fr: 'Plus doux et plus tendres : poêlez-les environ 5 minutes, à cœur.'}
    - to: pork-liver
      ratio: 1
      tip: {en: 'Soak it in milk for an hour to soften the flavour.', fr: 'Faites-le tremper une heure dans du lait pour l’adoucir.'}

- id: red-kidney
  options:
    - to: chicken-liver
      ratio: 1
      tip: {en: 'Good in the same mustard sauce, and quicker to cook.', fr: 'Très bons dans la même sauce moutarde, et plus vite cuits.'}
    - to: mushroom
      ratio: 1
      tip: {en: 'Brown them hard, and add a dash of soy sauce for depth.', fr: 'Faites-les bien dorer, avec un trait de sauce soja.'}
      dishes: [sauce]
