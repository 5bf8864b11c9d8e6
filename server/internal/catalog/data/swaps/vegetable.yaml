- id: sun-dried-tomato
  options:
    - to: roasted-red-pepper
      ratio: 1.5
      tip: {en: 'Drain and slice: just as sweet, and a little softer.', fr: 'Égouttez et émincez : aussi doux, un peu plus fondant.'}
    - to: black-olive
      ratio: 1
      tip: {en: 'Chop them in for the same salty depth, and add less salt.', fr: 'Hachez-les pour un goût aussi corsé, et salez moins.'}

- id: morel
  options:
    - to: oyster-mushroom
      ratio: 1
      tip: {en: 'Tear into strips and brown well before adding to the sauce.', fr: 'Effilochez-les et faites-les bien dorer avant de les mettre en sauce.'}
    - to: shiitake-mushroom
      ratio: 1
      tip: {en: 'Slice the caps and cook the same way, for a woodsy taste.', fr: 'Émincez les chapeaux et cuisez-les de même, pour un goût boisé.'}
