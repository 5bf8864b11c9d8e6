- id: butter
  options:
    - to: margarine
      ratio: 1
      tip: {en: 'Use the same amount; choose a block for pastry and biscuits.', fr: 'Même quantité ; prenez-la en plaquette pour les pâtes et les biscuits.'}
    - to: olive-oil
      ratio: 0.75
      tip: {en: 'For frying and sauces, use three quarters of the amount.', fr: 'Pour poêler et pour les sauces, mettez les trois quarts du poids.'}
      dishes: [sauce, stir_fry]

- id: ghee
  options:
    - to: canola-oil
      ratio: 1
      tip: {en: 'It takes high heat too; toast the spices in it as usual.', fr: 'Elle supporte aussi la chaleur ; faites-y revenir les épices.'}
    - to: margarine
      ratio: 1
      tip: {en: 'Use the same amount; choose a block for pastry and biscuits.', fr: 'Même quantité ; prenez-la en plaquette pour les pâtes et les biscuits.'}

- id: heavy-cream
  options:
    - to: soy-cream
      ratio: 1
      tip: {en: 'Use the same amount in sauces, soups and quiches; it won’t whip.', fr: 'Même quantité dans les sauces, soupes et quiches ; elle ne se fouette pas.'}
      dishes: [sauce]
    - to: oat-cream
      ratio: 1
      tip: {en: 'Mild and smooth in sauces and gratins; it won’t whip.', fr: 'Douce et onctueuse dans les sauces et gratins ; elle ne se fouette pas.'}
      dishes: [sauce]
    - to: coconut-cream
      ratio: 1
      tip: {en: 'Good in curries and desserts; chill it overnight to whip.', fr: 'Pour currys et desserts ; une nuit au frais, et elle se fouette.'}

- id: light-cream
  options:
    - to: oat-cream
      ratio: 1
      tip: {en: 'Mild and smooth in sauces and gratins; it won’t whip.', fr: 'Douce et onctueuse dans les sauces et gratins ; elle ne se fouette pas.'}
    - to: soy-cream
      ratio: 1
      tip: {en: 'Use the same amount in sauces, soups and quiches; it won’t whip.', fr: 'Même quantité dans les sauces, soupes et quiches ; elle ne se fouette pas.'}
    - to: coconut-milk
      ratio: 1
      tip: {en: 'Good in soups and curries, with a light coconut taste.', fr: 'Parfait dans les soupes et les currys, avec un léger goût de coco.'}
      dishes: [sauce]

- id: coffee-cream
  options:
    - to: oat-cream
      ratio: 1
      tip: {en: 'Smooth in coffee and in sauces, in the same amount.', fr: 'Onctueuse dans le café comme dans les sauces, en même quantité.'}
    - to: oat-milk
      ratio: 1
      tip: {en: 'A barista version won’t split in hot coffee.', fr: 'La version barista ne tranche pas dans le café chaud.'}
      dishes: [none]

- id: creme-fraiche
  options:
    - to: greek-yogurt
      ratio: 1
      tip: {en: 'Stir it in off the heat, so it doesn’t split.', fr: 'Incorporez-le hors du feu pour qu’il ne tranche pas.'}
    - to: soy-cream
      ratio: 1
      tip: {en: 'Add a squeeze of lemon for the tang; it is a little thinner.', fr: 'Ajoutez un filet de citron ; elle est un peu plus fluide.'}

- id: sour-cream
  options:
    - to: greek-yogurt
      ratio: 1
      tip: {en: 'Stir it in off the heat, so it doesn’t split.', fr: 'Incorporez-le hors du feu pour qu’il ne tranche pas.'}
    - to: soy-yogurt
      ratio: 1
      tip: {en: 'Choose unsweetened, and add a squeeze of lemon.', fr: 'Choisissez-le sans sucres, avec un filet de citron.'}
