- id: everyday-oil
  options:
    - to: olive-oil
      ratio: 1
      tip: {en: 'Use a mild one for frying, roasting and most cakes.', fr: 'Prenez-la douce pour poêler, rôtir et pour la plupart des gâteaux.'}
    - to: grapeseed-oil
      ratio: 1
      tip: {en: 'Just as neutral, and takes high heat well.', fr: 'Tout aussi neutre, elle supporte bien la chaleur.'}

- id: neutral-oil
  options:
    - to: sunflower-oil
      ratio: 1
      tip: {en: 'Neutral in taste, and good for frying and baking.', fr: 'Neutre en goût, elle convient à la friture et à la pâtisserie.'}
    - to: olive-oil
      ratio: 1
      tip: {en: 'Use for dressings, roasting and frying over medium heat.', fr: 'Pour les vinaigrettes, le four et la poêle à feu moyen.'}

- id: dressing-oil
  options:
    - to: canola-oil
      ratio: 1
      tip: {en: 'Choose cold-pressed for a nutty taste in dressings.', fr: 'Choisissez-la vierge pour un goût de noisette en vinaigrette.'}
    - to: olive-oil
      ratio: 1
      tip: {en: 'Use the same amount; the dressing will be fruitier.', fr: 'Gardez la même quantité ; la vinaigrette sera plus fruitée.'}

- id: solid-oil
  options:
    - to: sunflower-oil
      ratio: 1
      tip: {en: 'Use wherever the coconut oil would be melted; it won’t set.', fr: 'Remplace l’huile de coco fondue ; elle ne fige pas.'}
    - to: margarine
      ratio: 1
      tip: {en: 'Use a firm block where the fat needs to set.', fr: 'Prenez un bloc ferme quand la matière grasse doit figer.'}
      dishes: [baking]
    - to: olive-oil
      ratio: 1
      tip: {en: 'Use a mild one for frying and roasting.', fr: 'Prenez-la douce pour poêler et rôtir.'}
      dishes: [sauce, stir_fry, salad, patty]

- id: cocoa-butter
  options:
    - to: coconut-oil
      ratio: 1
      tip: {en: 'Melt it the same way; it sets softer, so chill the result.', fr: 'Faites-la fondre de même ; elle fige moins, gardez donc au frais.'}

- id: animal-fat
  options:
    - to: olive-oil
      ratio: 1
      tip: {en: 'Use for roasting and frying; pastry still needs a solid fat.', fr: 'Pour rôtir et poêler ; une pâte demande toujours un gras solide.'}
      dishes: [sauce, stir_fry, patty, salad]
