- id: bottled-water
  options:
    - to: tap-water
      ratio: 1
      tip: {en: 'Where it is safe to drink, chill it in a jug or refillable bottle.', fr: 'Si elle est potable, gardez-la au frais en carafe ou en gourde.'}

- id: sparkling-water
  options:
    - to: tap-water
      ratio: 1
      tip: {en: 'Where it is safe to drink, chill it well or add fizz with a soda maker.', fr: 'Si elle est potable, servez-la bien fraîche ou gazéifiez-la vous-même.'}
      dishes: [none]

- id: flavored-water
  options:
    - to: tap-water
      ratio: 1
      tip: {en: 'Where it is safe to drink, chill it with lemon, mint or berries.', fr: 'Si elle est potable, parfumez-la de citron, de menthe ou de fruits.'}
