- id: bottled-water
  notes:
    ingredients: {en: 'The water itself adds almost nothing', fr: 'L’eau elle-même ne pèse presque rien'}
    packaging: {en: 'Making the bottle', fr: 'La fabrication de la bouteille'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Pumping and bottling', fr: 'Pompage et embouteillage'}
  actions:
    - {en: 'Where tap water is safe, keep a jug in the fridge.', fr: 'Si l’eau du robinet est potable, gardez une carafe au frais.'}
    - {en: 'Take a refillable bottle when you go out.', fr: 'Emportez une gourde quand vous sortez.'}
    - {en: 'Large bottles use less plastic per litre.', fr: 'Les grandes bouteilles utilisent moins de plastique par litre.'}

- id: tap-water
  notes:
    ingredients: {en: 'Nothing to grow', fr: 'Rien à cultiver'}
    packaging: {en: 'None from the tap', fr: 'Aucun, au robinet'}
    sourcing: {en: 'Arrives by pipe', fr: 'Arrive par les canalisations'}
    manufacturing: {en: 'Treatment and pumping', fr: 'Traitement et pompage'}
  actions:
    - {en: 'Keep a jug in the fridge for a fresher taste.', fr: 'Gardez une carafe au frais pour un meilleur goût.'}
    - {en: 'Heat only what you need, with the lid on.', fr: 'Ne chauffez que le nécessaire, à couvert.'}
    - {en: 'Add lemon, mint or cucumber for a change.', fr: 'Ajoutez du citron, de la menthe ou du concombre pour varier.'}

- id: juice
  notes:
    ingredients: {en: 'Growing the fruit or vegetables', fr: 'La culture des fruits ou des légumes'}
    packaging: {en: 'Carton or bottle', fr: 'Brique ou bouteille'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Pressing and pasteurising', fr: 'Pressage et pasteurisation'}
  actions:
    - {en: 'A large carton needs less packaging than small ones.', fr: 'Une grande brique demande moins d’emballage que des briquettes.'}
    - {en: 'Top it up with water for a longer drink.', fr: 'Allongez-le d’eau pour une boisson plus légère.'}
    - {en: 'Freeze the last of it as ice cubes or pops.', fr: 'Congelez le reste en glaçons ou en bâtonnets.'}

- id: soft-drink
  notes:
    ingredients: {en: 'Water, sugar or sweetener, and flavourings', fr: 'De l’eau, du sucre ou un édulcorant, et des arômes'}
    packaging: {en: 'Bottle or can', fr: 'Bouteille ou canette'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Mixing and bottling', fr: 'Mélange et embouteillage'}
  actions:
    - {en: 'Choose a size you’ll finish while it is at its best.', fr: 'Choisissez un format que vous finirez à temps.'}
    - {en: 'Syrup with tap water makes many glasses from one bottle.', fr: 'Avec l’eau du robinet, une bouteille de sirop fait beaucoup de verres.'}
    - {en: 'Return or recycle bottles and cans.', fr: 'Rapportez ou triez bouteilles et canettes.'}

- id: beer
  notes:
    ingredients: {en: 'Barley, hops and water', fr: 'De l’orge, du houblon et de l’eau'}
    packaging: {en: 'Bottles and cans weigh most here', fr: 'Bouteilles et canettes pèsent le plus ici'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Malting, brewing and chilling', fr: 'Maltage, brassage et refroidissement'}
  actions:
    - {en: 'Choose returnable bottles or a refill where you can.', fr: 'Choisissez des bouteilles consignées quand c’est possible.'}
    - {en: 'Flat beer is good in batter, bread or stew.', fr: 'Une bière éventée est parfaite en pâte à beignets ou en ragoût.'}
    - {en: 'Return or recycle bottles and cans.', fr: 'Rapportez ou triez bouteilles et canettes.'}

- id: cider
  notes:
    ingredients: {en: 'Fruit or sugar, and water', fr: 'Des fruits ou du sucre, et de l’eau'}
    packaging: {en: 'Bottle or can', fr: 'Bouteille ou canette'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Fermenting and bottling', fr: 'Fermentation et embouteillage'}
  actions:
    - {en: 'Use a stopper to keep the fizz for another day.', fr: 'Un bouchon hermétique garde les bulles un jour de plus.'}
    - {en: 'Use what is left in a batter or a sauce.', fr: 'Utilisez le reste dans une pâte à crêpes ou une sauce.'}
    - {en: 'Return or recycle bottles and cans.', fr: 'Rapportez ou triez bouteilles et canettes.'}

- id: wine
  notes:
    ingredients: {en: 'Growing the grapes, or rice for sake', fr: 'La culture de la vigne, ou du riz pour le saké'}
    packaging: {en: 'Glass takes a lot of heat to make', fr: 'Fabriquer le verre demande beaucoup de chaleur'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Pressing, fermenting and ageing', fr: 'Pressurage, fermentation et élevage'}
  actions:
    - {en: 'A box or a lighter bottle cuts the packaging’s share.', fr: 'Un cubi ou une bouteille allégée réduit la part de l’emballage.'}
    - {en: 'Freeze leftovers in cubes for sauces.', fr: 'Congelez les fonds de bouteille en glaçons pour les sauces.'}
    - {en: 'Return or recycle the bottle.', fr: 'Rapportez ou triez la bouteille.'}

- id: spirit
  notes:
    ingredients: {en: 'Grain, cane or fruit for fermenting', fr: 'Des céréales, de la canne ou des fruits à fermenter'}
    packaging: {en: 'Glass takes a lot of heat to make', fr: 'Fabriquer le verre demande beaucoup de chaleur'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Fermenting, distilling and blending', fr: 'Fermentation, distillation et assemblage'}
  actions:
    - {en: 'For one recipe, a miniature is often enough.', fr: 'Pour une seule recette, une mignonnette suffit souvent.'}
    - {en: 'Keep it tightly closed and away from light.', fr: 'Gardez la bouteille bien fermée, à l’abri de la lumière.'}
    - {en: 'Return or recycle the bottle.', fr: 'Rapportez ou triez la bouteille.'}
