- id: hard-cheese
  notes:
    ingredients: {en: 'It takes many litres of milk to make a kilo', fr: 'Il faut plusieurs litres de lait pour un kilo'}
    packaging: {en: 'Paper or plastic wrap', fr: 'Papier ou film plastique'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curdling, draining and ripening', fr: 'Caillage, égouttage et affinage'}
  actions:
    - {en: 'Choose a stronger cheese and grate it finely: you’ll need less.', fr: 'Choisissez-le plus affiné et râpez-le fin : il en faudra moins.'}
    - {en: 'Grate and freeze the ends for gratins.', fr: 'Râpez et congelez les restes pour les gratins.'}
    - {en: 'Wrap it in wax paper, so it keeps without sweating.', fr: 'Emballez-le dans du papier à fromage : il se gardera mieux.'}

- id: grating-cheese
  notes:
    ingredients: {en: 'It takes many litres of milk to make a kilo', fr: 'Il faut plusieurs litres de lait pour un kilo'}
    packaging: {en: 'Paper or plastic wrap', fr: 'Papier ou film plastique'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Pressing, salting and long ageing', fr: 'Pressage, salage et long affinage'}
  actions:
    - {en: 'Grate it finely at the table, where you taste it most.', fr: 'Râpez-le fin à table, là où on le goûte le mieux.'}
    - {en: 'Simmer the rind in soup or risotto.', fr: 'Faites mijoter la croûte dans une soupe ou un risotto.'}
    - {en: 'Mix it with toasted breadcrumbs for a crunchy topping.', fr: 'Mêlez-le à de la chapelure grillée pour un dessus croustillant.'}

- id: soft-cheese
  notes:
    ingredients: {en: 'It takes many litres of milk to make a kilo', fr: 'Il faut plusieurs litres de lait pour un kilo'}
    packaging: {en: 'Paper wrap, often boxed', fr: 'Papier, souvent dans une boîte'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curdling, draining and ripening', fr: 'Caillage, égouttage et affinage'}
  actions:
    - {en: 'Buy a small piece that you’ll finish at its best.', fr: 'Prenez un petit morceau, à finir quand il est à point.'}
    - {en: 'Melt very ripe pieces over potatoes or toast.', fr: 'Faites fondre les morceaux bien faits sur des pommes de terre.'}
    - {en: 'Fill out the board with fruit, nuts and good bread.', fr: 'Complétez le plateau de fruits, de noix et de bon pain.'}

- id: blue-cheese
  notes:
    ingredients: {en: 'It takes many litres of milk to make a kilo', fr: 'Il faut plusieurs litres de lait pour un kilo'}
    packaging: {en: 'Foil or tray', fr: 'Papier d’aluminium ou barquette'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curdling, piercing and ripening', fr: 'Caillage, piquage et affinage'}
  actions:
    - {en: 'Crumble it: a little flavours a whole salad.', fr: 'Émiettez-le : un peu parfume toute une salade.'}
    - {en: 'Freeze leftovers to melt into sauces and soups.', fr: 'Congelez les restes pour les sauces et les soupes.'}
    - {en: 'Buy a small piece that you’ll finish at its best.', fr: 'Prenez un petit morceau, à finir quand il est à point.'}

- id: goat-cheese
  notes:
    ingredients: {en: 'Milk from goats or ewes, and their methane', fr: 'Le lait de chèvre ou de brebis, et le méthane'}
    packaging: {en: 'Paper or plastic wrap', fr: 'Papier ou film plastique'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curdling, draining and salting', fr: 'Caillage, égouttage et salage'}
  actions:
    - {en: 'Scatter it over lentils or roast vegetables for a full meal.', fr: 'Sur des lentilles ou des légumes rôtis, il fait un repas complet.'}
    - {en: 'Bake the last pieces in a tart or omelette.', fr: 'Glissez les derniers morceaux dans une tarte ou une omelette.'}
    - {en: 'Keep it well covered, in its brine if it came in one.', fr: 'Gardez-le bien couvert, dans sa saumure s’il en a une.'}

- id: fresh-cheese
  notes:
    ingredients: {en: 'Milk, concentrated into curds', fr: 'Du lait, concentré en caillé'}
    packaging: {en: 'Tub or pouch', fr: 'Pot ou sachet'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curdling and draining', fr: 'Caillage et égouttage'}
  actions:
    - {en: 'Buy a size you’ll finish within a few days of opening.', fr: 'Prenez un format à finir en quelques jours après ouverture.'}
    - {en: 'Add what is left to pasta, a tart or a bake.', fr: 'Ajoutez le reste à des pâtes, une tarte ou un gratin.'}
    - {en: 'Use a little less, with more herbs and vegetables.', fr: 'Mettez-en un peu moins, avec plus d’herbes et de légumes.'}

- id: processed-cheese
  notes:
    ingredients: {en: 'Cheese, butter and milk', fr: 'Du fromage, du beurre et du lait'}
    packaging: {en: 'Often wrapped portion by portion', fr: 'Souvent emballé portion par portion'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Melting, blending and shaping', fr: 'Fonte, mélange et moulage'}
  actions:
    - {en: 'One portion melted in makes a whole soup creamy.', fr: 'Une seule portion fondue rend toute une soupe onctueuse.'}
    - {en: 'Reseal the pack, so the rest doesn’t dry out.', fr: 'Refermez le paquet pour que le reste ne sèche pas.'}
    - {en: 'Plant-based versions work well in burgers and toasties.', fr: 'Les versions végétales vont bien dans les burgers et les croques.'}
