- id: nut
  options:
    - to: almond
      ratio: 1
      tip: {en: 'Toast and chop them the same way; they are a little firmer.', fr: 'Grillez-les et hachez-les de même ; elles sont un peu plus fermes.'}
    - to: sunflower-seed
      ratio: 1
      tip: {en: 'Toast for three minutes for the same crunch, without nuts.', fr: 'Grillez-les trois minutes : le même croquant, sans fruits à coque.'}

- id: cashew
  options:
    - to: almond
      ratio: 1
      tip: {en: 'Use blanched ones, and soak them longer for a creamy sauce.', fr: 'Prenez-les émondées, et trempez-les plus longtemps pour une sauce.'}

- id: pine-nut
  options:
    - to: sunflower-seed
      ratio: 1
      tip: {en: 'Toast lightly, then use in pesto or salads as usual.', fr: 'Dorez-les, puis utilisez-les en pesto ou en salade comme d’habitude.'}
    - to: almond
      ratio: 1
      tip: {en: 'Use slivered almonds, toasted until golden.', fr: 'Prenez des amandes effilées, grillées jusqu’à ce qu’elles dorent.'}

- id: sprinkling-seed
  options:
    - to: sesame-seed
      ratio: 1
      tip: {en: 'Toast and sprinkle over salads, soups or bread.', fr: 'Grillez-les et parsemez-en salades, soupes ou pains.'}

- id: peanut
  options:
    - to: almond
      ratio: 1
      tip: {en: 'Roast with a pinch of salt, to snack on or chop over a dish.', fr: 'Grillez-les avec une pincée de sel, à grignoter ou à concasser.'}
    - to: sunflower-seed
      ratio: 1
      tip: {en: 'Toast and salt them for the same crunch, without nuts.', fr: 'Grillez-les et salez-les : le même croquant, sans fruits à coque.'}

- id: peanut-butter
  options:
    - to: almond-butter
      ratio: 1
      tip: {en: 'Stir well, then spread or bake with it as usual.', fr: 'Mélangez bien, puis tartinez ou pâtissez comme d’habitude.'}
    - to: sunflower-seed-butter
      ratio: 1
      tip: {en: 'Spreads the same way; it can tint baking green, harmlessly.', fr: 'Se tartine de même ; il peut verdir les gâteaux, sans danger.'}
