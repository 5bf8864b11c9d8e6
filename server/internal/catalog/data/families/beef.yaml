- id: ground-beef
  notes:
    ingredients: {en: 'Methane from cattle, plus their feed', fr: 'Le méthane des bovins et leur alimentation'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting, mincing and chilling', fr: 'Découpe, hachage et réfrigération'}
  actions:
    - {en: 'Use half, and top up with finely chopped mushrooms.', fr: 'Utilisez-en moitié moins et complétez avec des champignons hachés.'}
    - {en: 'Stir lentils into bolognese or chilli to double the batch.', fr: 'Ajoutez des lentilles à la bolognaise ou au chili pour doubler le plat.'}
    - {en: 'Freeze it flat in meal-sized bags, so it thaws fast.', fr: 'Congelez à plat, en portions, pour décongeler plus vite.'}

- id: beef-burger
  notes:
    ingredients: {en: 'Methane from cattle, plus their feed', fr: 'Le méthane des bovins et leur alimentation'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Mincing, shaping and chilling', fr: 'Hachage, formage et réfrigération'}
  actions:
    - {en: 'Go for smaller portions of meat, with generous toppings or sides.', fr: 'Misez sur moins de viande et des garnitures généreuses.'}
    - {en: 'Make your own with one third mashed beans or mushrooms.', fr: 'Faites-les maison, avec un tiers de haricots écrasés ou de champignons.'}
    - {en: 'Freeze them apart, so you can cook just the number you need.', fr: 'Congelez-les séparément pour ne cuire que le nombre voulu.'}

- id: beef-steak
  notes:
    ingredients: {en: 'Methane from cattle, plus their feed', fr: 'Le méthane des bovins et leur alimentation'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Slice one steak thinly to share between two plates.', fr: 'Tranchez finement un steak pour garnir deux assiettes.'}
    - {en: 'Save it for a favourite meal, and enjoy it all the more.', fr: 'Gardez-le pour un repas de fête : il n’en sera que meilleur.'}
    - {en: 'Turn leftovers into tomorrow’s salad or sandwich.', fr: 'Glissez les restes dans la salade ou le sandwich du lendemain.'}

- id: game
  notes:
    ingredients: {en: 'Based on farmed meat; wild game can differ a lot', fr: 'Calculé sur l’élevage ; le gibier sauvage diffère'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Game is lean, so braise it gently or cook it briefly.', fr: 'Le gibier est maigre : braisez-le doucement ou saisissez-le.'}
    - {en: 'Its strong flavour goes far in a stew with mushrooms.', fr: 'Son goût puissant parfume tout un ragoût aux champignons.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}

- id: beef-slow-cook
  notes:
    ingredients: {en: 'Methane from cattle, plus their feed', fr: 'Le méthane des bovins et leur alimentation'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Replace a third of the meat with beans or root vegetables.', fr: 'Remplacez un tiers de la viande par des haricots ou des carottes.'}
    - {en: 'A pressure cooker makes it tender in a third of the time.', fr: 'L’autocuiseur l’attendrit en trois fois moins de temps.'}
    - {en: 'Cook a big batch and freeze it in portions.', fr: 'Cuisinez en grande quantité et congelez en portions.'}

- id: beef-roast
  notes:
    ingredients: {en: 'Methane from cattle, plus their feed', fr: 'Le méthane des bovins et leur alimentation'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Allow about 150 g of boneless meat a person.', fr: 'Comptez environ 150 g de viande sans os par personne.'}
    - {en: 'Rest it, then carve thinly: it will serve more people.', fr: 'Laissez reposer, puis tranchez finement pour servir plus de convives.'}
    - {en: 'Plan a second meal, such as hash or cottage pie.', fr: 'Prévoyez un second repas, comme un hachis parmentier.'}

- id: veal
  notes:
    ingredients: {en: 'Rearing the calf: milk, feed and methane', fr: 'L’élevage du veau : lait, aliments et méthane'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Turkey or pork works in most veal recipes.', fr: 'La dinde ou le porc conviennent à la plupart des recettes de veau.'}
    - {en: 'Add plenty of mushrooms and carrots to the sauce.', fr: 'Ajoutez à la sauce beaucoup de champignons et de carottes.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}

- id: beef-deli
  notes:
    ingredients: {en: 'Methane from cattle, plus their feed', fr: 'Le méthane des bovins et leur alimentation'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curing, then cooking or drying', fr: 'Salaison, puis cuisson ou séchage'}
  actions:
    - {en: 'Buy just the slices you need at the counter.', fr: 'Achetez à la coupe, juste les tranches qu’il vous faut.'}
    - {en: 'A little goes a long way with pickles and mustard.', fr: 'Un peu suffit, avec des cornichons et de la moutarde.'}
    - {en: 'Chop the last pieces into a potato hash.', fr: 'Faites sauter les derniers morceaux avec des pommes de terre.'}

- id: red-offal
  notes:
    ingredients: {en: 'A share of the methane and feed of the herd', fr: 'Une part du méthane et de l’alimentation du troupeau'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Trimming and chilling', fr: 'Parage et réfrigération'}
  actions:
    - {en: 'Cooking offal and bones helps use the whole animal.', fr: 'Cuisiner abats et os aide à utiliser tout l’animal.'}
    - {en: 'It is rich, so a small portion with onions is plenty.', fr: 'C’est riche : une petite portion avec des oignons suffit.'}
    - {en: 'Cook it within a day, or freeze it.', fr: 'À cuisiner dans la journée, ou à congeler.'}
