- id: coffee
  options:
    - to: chicory-drink
      ratio: 0.3
      tip: {en: 'Roasty and caffeine-free; a teaspoon makes a cup.', fr: 'Un goût torréfié, sans caféine ; une cuillère à café par tasse.'}
      dishes: [none]
    - to: black-tea
      ratio: 0.3
      tip: {en: 'Swap in a cup of strong tea, which takes about 2 g of leaves.', fr: 'Alternez avec un thé corsé : environ 2 g de feuilles par tasse.'}
      dishes: [none]

- id: instant-coffee
  options:
    - to: chicory-drink
      ratio: 1
      tip: {en: 'Make it the same way; it is roasty and caffeine-free.', fr: 'Même préparation, pour un goût torréfié sans caféine.'}
      dishes: [none]
    - to: black-tea
      ratio: 1
      tip: {en: 'Swap in a cup of strong tea for your afternoon coffee.', fr: 'Remplacez le café de l’après-midi par un thé corsé.'}
      dishes: [none]
