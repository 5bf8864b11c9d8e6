- id: pizza
  options:
    - to: cheese-pizza
      ratio: 1
      tip: {en: 'Add mushrooms, peppers or olives before baking.', fr: 'Ajoutez champignons, poivrons ou olives avant d’enfourner.'}

- id: quiche
  options:
    - to: vegetable-tart
      ratio: 1
      tip: {en: 'Warm it the same way, and serve with salad.', fr: 'Réchauffez-la de la même façon, et servez avec une salade.'}
    - to: spanish-omelet
      ratio: 1
      tip: {en: 'Good warm or cold, in wedges with salad.', fr: 'Bonne tiède ou froide, en parts avec une salade.'}

- id: meat-pie
  options:
    - to: chicken-pot-pie
      ratio: 1
      tip: {en: 'Bake it the same way, with the same sides.', fr: 'Même cuisson, mêmes accompagnements.'}
    - to: vegetable-tart
      ratio: 1
      tip: {en: 'Warm it the same way, and serve with salad.', fr: 'Réchauffez-la de la même façon, et servez avec une salade.'}

- id: lasagna
  options:
    - to: vegetable-lasagna
      ratio: 1
      tip: {en: 'Bake it the same way, and serve with a green salad.', fr: 'Même cuisson, à servir avec une salade verte.'}
    - to: bean-chili
      ratio: 1
      tip: {en: 'Just as hearty over rice or a baked potato.', fr: 'Tout aussi nourrissant, avec du riz ou une pomme de terre au four.'}

- id: chili
  options:
    - to: bean-chili
      ratio: 1
      tip: {en: 'Just as hearty over rice or a baked potato.', fr: 'Tout aussi nourrissant, avec du riz ou une pomme de terre au four.'}
    - to: lentil-dal
      ratio: 1
      tip: {en: 'Just as warming; serve with rice or flatbread.', fr: 'Tout aussi réconfortant, avec du riz ou un pain plat.'}

- id: beef-meal
  options:
    - to: chicken-casserole
      ratio: 1
      tip: {en: 'Just as comforting with potatoes, rice or pasta.', fr: 'Tout aussi réconfortant, avec pommes de terre, riz ou pâtes.'}
    - to: vegetable-curry
      ratio: 1
      tip: {en: 'Heat it the same way, and add chickpeas if you’re hungry.', fr: 'Même réchauffage ; ajoutez des pois chiches pour les grandes faims.'}
    - to: bean-chili
      ratio: 1
      tip: {en: 'Just as hearty over rice or a baked potato.', fr: 'Tout aussi nourrissant, avec du riz ou une pomme de terre au four.'}

- id: cheeseburger
  options:
    - to: chicken-sandwich
      ratio: 1
      tip: {en: 'Add the same sauce and pickles.', fr: 'Ajoutez la même sauce et des cornichons.'}
    - to: veggie-wrap
      ratio: 1
      tip: {en: 'Pick falafel or hummus for a filling lunch.', fr: 'Choisissez falafel ou houmous pour un déjeuner qui cale.'}

- id: ready-meal
  options:
    - to: vegetable-curry
      ratio: 1
      tip: {en: 'Heat it the same way, and add chickpeas if you’re hungry.', fr: 'Même réchauffage ; ajoutez des pois chiches pour les grandes faims.'}
    - to: lentil-dal
      ratio: 1
      tip: {en: 'Just as warming; serve with rice or flatbread.', fr: 'Tout aussi réconfortant, avec du riz ou un pain plat.'}

- id: fish-meal
  options:
    - to: paella
      ratio: 1
      tip: {en: 'Still a taste of the sea; add a squeeze of lemon.', fr: 'Toujours un goût de mer ; ajoutez un filet de citron.'}
    - to: vegetable-lasagna
      ratio: 1
      tip: {en: 'Bake it the same way, and serve with a green salad.', fr: 'Même cuisson, à servir avec une salade verte.'}

- id: pasta-meal
  options:
    - to: vegetable-gratin
      ratio: 1
      tip: {en: 'Just as creamy and golden; bake it the same way.', fr: 'Tout aussi crémeux et doré, avec la même cuisson.'}
    - to: bean-chili
      ratio: 1
      tip: {en: 'Just as hearty over rice or a baked potato.', fr: 'Tout aussi nourrissant, avec du riz ou une pomme de terre au four.'}

- id: cheese-ravioli
  options:
    - to: vegetable-ravioli
      ratio: 1
      tip: {en: 'Cook them the same way, and finish with sage or black pepper.', fr: 'Même cuisson, avec de la sauge ou du poivre pour finir.'}

- id: meat-ravioli
  options:
    - to: cheese-ravioli
      ratio: 1
      tip: {en: 'Cook them the same way; a tomato sauce suits them well.', fr: 'Même cuisson ; une sauce tomate leur va très bien.'}
    - to: vegetable-ravioli
      ratio: 1
      tip: {en: 'Mushroom ones have the most savoury depth.', fr: 'Ceux aux champignons ont le plus de caractère.'}

- id: tartiflette
  options:
    - to: potato-gratin
      ratio: 1
      tip: {en: 'Just as creamy; add fried onions and a green salad.', fr: 'Tout aussi fondant, avec des oignons dorés et une salade.'}

- id: party-bite
  options:
    - to: vegetable-fritter
      ratio: 1
      tip: {en: 'Crisp them in the oven, and serve with the same dip.', fr: 'Faites-les dorer au four, et servez avec la même sauce.'}
    - to: falafel
      ratio: 1
      tip: {en: 'Bake for 12 minutes, and serve with a dip.', fr: 'Passez-les 12 minutes au four, et servez avec une sauce.'}

- id: dumpling
  options:
    - to: vegetable-samosa
      ratio: 1
      tip: {en: 'Bake until crisp, and serve with chutney or chilli sauce.', fr: 'Dorez-les au four, et servez avec un chutney ou une sauce pimentée.'}
    - to: spring-roll
      ratio: 1
      tip: {en: 'Crisp them in the oven, and serve with the same sauce.', fr: 'Faites-les dorer au four, et servez avec la même sauce.'}

- id: soup
  options:
    - to: leek-and-potato-soup
      ratio: 1
      tip: {en: 'Just as smooth and warming; add croutons.', fr: 'Tout aussi veloutée et réconfortante, avec des croûtons.'}

- id: dip
  options:
    - to: hummus
      ratio: 1
      tip: {en: 'Serve with the same chips and vegetable sticks.', fr: 'Servez avec les mêmes chips et bâtonnets de légumes.'}

- id: deli-salad
  options:
    - to: tabbouleh
      ratio: 1
      tip: {en: 'Fresh and filling; add chickpeas to make it a meal.', fr: 'Frais et nourrissant ; avec des pois chiches, c’est un repas.'}
    - to: lentil-salad
      ratio: 1
      tip: {en: 'It keeps you full, and travels well in a lunch box.', fr: 'Elle cale bien, et s’emporte facilement.'}

- id: sandwich
  options:
    - to: veggie-wrap
      ratio: 1
      tip: {en: 'Pick falafel or hummus for a filling lunch.', fr: 'Choisissez falafel ou houmous pour un déjeuner qui cale.'}
