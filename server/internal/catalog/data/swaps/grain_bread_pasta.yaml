- id: rice
  options:
    - to: bulgur
      ratio: 1
      tip: {en: 'Simmer for 12 minutes in twice its volume of water.', fr: 'Cuisez-le 12 minutes dans deux fois son volume d’eau.'}
    - to: pearl-barley
      ratio: 1
      tip: {en: 'Simmer for about 30 minutes; it stays pleasantly chewy.', fr: 'Cuisez-le environ 30 minutes ; il reste agréablement ferme.'}
    - to: millet
      ratio: 1
      tip: {en: 'Toast, then simmer for 20 minutes; it has no gluten.', fr: 'Dorez-le, puis cuisez-le 20 minutes ; il est sans gluten.'}

- id: risotto-rice
  options:
    - to: pearl-barley
      ratio: 1
      tip: {en: 'Cook it like risotto for about 35 minutes; it won’t do for sushi.', fr: 'Cuisez-le en risotto environ 35 minutes ; il ne convient pas aux sushis.'}
      dishes: [sauce, salad]
    - to: farro
      ratio: 1
      tip: {en: 'Use pearled farro for a nutty risotto or a grain bowl.', fr: 'Prenez-le perlé, pour un risotto ou un bol au goût de noisette.'}
      dishes: [sauce, salad]

- id: quinoa
  options:
    - to: bulgur
      ratio: 1
      tip: {en: 'Cooks in about the same time, and suits the same salads.', fr: 'Cuit à peu près aussi vite et convient aux mêmes salades.'}
    - to: millet
      ratio: 1
      tip: {en: 'Simmer for 20 minutes and fluff; it has no gluten either.', fr: 'Cuisez-le 20 minutes et égrainez ; il est aussi sans gluten.'}

- id: cooked-quinoa
  options:
    - to: bulgur
      ratio: 0.4
      tip: {en: 'Simmer for 12 minutes; it swells to the same amount.', fr: 'Cuisez-le 12 minutes ; il gonfle jusqu’à la même quantité.'}
    - to: millet
      ratio: 0.4
      tip: {en: 'Simmer for 20 minutes and fluff; it has no gluten either.', fr: 'Cuisez-le 20 minutes et égrainez ; il est aussi sans gluten.'}

- id: cereal
  options:
    - to: muesli
      ratio: 1
      tip: {en: 'Pour it the same way; it is chewier and more filling.', fr: 'Servez-le de même ; il a plus de mâche et cale mieux.'}
      dishes: [none]
    - to: oats
      ratio: 1
      tip: {en: 'Cook as porridge or soak overnight, and add fruit.', fr: 'En porridge ou trempés la nuit, avec des fruits.'}
      dishes: [none]

- id: granola
  options:
    - to: oats
      ratio: 1
      tip: {en: 'Toast in a pan with a little honey, or soak overnight with fruit.', fr: 'Dorez-les à la poêle avec du miel, ou trempez-les avec des fruits.'}

- id: cereal-bar
  options:
    - to: trail-mix
      ratio: 0.9
      tip: {en: 'Pack a handful in a small box for the same kind of snack.', fr: 'Emportez-en une poignée dans une petite boîte.'}
      dishes: [none]
    - to: dried-fig
      ratio: 1
      tip: {en: 'Two or three make a sweet snack that travels well.', fr: 'Deux ou trois font un en-cas sucré facile à emporter.'}
      dishes: [none]

- id: rice-flour
  options:
    - to: millet-flour
      ratio: 1
      tip: {en: 'Use the same weight in gluten-free cakes; it won’t do for mochi.', fr: 'Même poids dans les gâteaux sans gluten ; pas pour les mochis.'}
      dishes: [baking]

- id: breakfast-pastry
  options:
    - to: raisin-bread
      ratio: 1
      tip: {en: 'Toast it for a soft, sweet breakfast.', fr: 'Faites-le griller pour un petit-déjeuner moelleux.'}
      dishes: [none]
    - to: bagel
      ratio: 1
      tip: {en: 'Toast and spread with jam.', fr: 'Faites-le griller et tartinez-le de confiture.'}
      dishes: [none]

- id: chocolate-pastry
  options:
    - to: croissant
      ratio: 1
      tip: {en: 'The same flaky pastry, good with jam.', fr: 'Le même feuilletage, très bon avec de la confiture.'}
      dishes: [none]
    - to: raisin-bread
      ratio: 1
      tip: {en: 'Toast it for a soft, sweet breakfast.', fr: 'Faites-le griller pour un petit-déjeuner moelleux.'}
      dishes: [none]

- id: brioche
  options:
    - to: milk-roll
      ratio: 1
      tip: {en: 'Just as soft, with less butter.', fr: 'Tout aussi moelleux, avec moins de beurre.'}
    - to: bread
      ratio: 1
      tip: {en: 'Slice it thick for toast, French toast or pudding.', fr: 'En tranches épaisses, à griller ou en pain perdu.'}

- id: puff-pastry
  options:
    - to: phyllo-dough
      ratio: 0.7
      tip: {en: 'Layer the sheets with a little oil; it bakes crisper and faster.', fr: 'Superposez les feuilles huilées ; c’est plus croustillant et plus rapide.'}

- id: pie-crust
  options:
    - to: phyllo-dough
      ratio: 0.7
      tip: {en: 'Line the dish with four oiled sheets, and bake a little less.', fr: 'Foncez le moule de quatre feuilles huilées et cuisez un peu moins.'}
    - to: pizza-dough
      ratio: 1
      tip: {en: 'Roll it thin for a vegetable tart with a bready crust.', fr: 'Étalez-la finement pour une tarte salée façon fougasse.'}
      dishes: [none]

- id: sweet-pastry
  options:
    - to: phyllo-dough
      ratio: 0.7
      tip: {en: 'Layer with oil and sugar for a crisp fruit tart.', fr: 'Superposez avec huile et sucre pour une tarte aux fruits croustillante.'}

- id: prawn-cracker
  options:
    - to: rice-cake
      ratio: 1
      tip: {en: 'Choose mini ones for the same light crunch.', fr: 'Prenez des minis pour le même croquant léger.'}
    - to: poppadom
      ratio: 1
      tip: {en: 'Serve with the same dipping sauces.', fr: 'Servez-les avec les mêmes sauces.'}
