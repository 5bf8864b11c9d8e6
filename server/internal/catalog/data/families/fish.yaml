- id: salmon-trout
  notes:
    ingredients: {en: 'Mostly the feed for farmed fish', fr: 'Surtout l’alimentation des poissons d’élevage'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Kept on ice or frozen from the port', fr: 'Sous glace ou surgelé depuis le port'}
    manufacturing: {en: 'Little more than cleaning and filleting', fr: 'Guère plus que le nettoyage et le filetage'}
  actions:
    - {en: 'Frozen fillets let you cook only what you need.', fr: 'Les pavés surgelés permettent de ne cuire que le nécessaire.'}
    - {en: 'Flake leftovers into pasta or fish cakes.', fr: 'Émiettez les restes dans des pâtes ou des croquettes.'}
    - {en: 'Try mackerel or sardines for your oily fish some weeks.', fr: 'Certaines semaines, essayez le maquereau ou la sardine.'}

- id: smoked-fish
  notes:
    ingredients: {en: 'Catching the fish, or feeding it on farms', fr: 'La pêche, ou l’alimentation en élevage'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Salting, and often smoking', fr: 'Salage, et souvent fumage'}
  actions:
    - {en: 'A little flavours a whole dish of pasta or eggs.', fr: 'Un peu suffit à parfumer des pâtes ou des œufs.'}
    - {en: 'Blend the last of it into a spread for toast.', fr: 'Mixez ce qui reste en tartinade.'}
    - {en: 'Check the date, and buy it close to the day you’ll serve it.', fr: 'Vérifiez la date, et achetez-le peu avant de le servir.'}

- id: white-fish
  notes:
    ingredients: {en: 'Mostly fuel for the fishing boats', fr: 'Surtout le carburant des bateaux de pêche'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Kept on ice or frozen from the port', fr: 'Sous glace ou surgelé depuis le port'}
    manufacturing: {en: 'Little more than cleaning and filleting', fr: 'Guère plus que le nettoyage et le filetage'}
  actions:
    - {en: 'Ask what is in season: most white fish cook alike.', fr: 'Demandez ce qui est de saison : les poissons blancs se cuisinent pareil.'}
    - {en: 'Make it go further in a chowder with potatoes and mussels.', fr: 'Faites-en une marmite avec des pommes de terre et des moules.'}
    - {en: 'Cook it within a day, or freeze it when you get home.', fr: 'Cuisinez-le dans la journée, ou congelez-le en rentrant.'}

- id: farmed-white-fish
  notes:
    ingredients: {en: 'Mostly the feed for farmed fish', fr: 'Surtout l’alimentation des poissons d’élevage'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Kept on ice or frozen from the port', fr: 'Sous glace ou surgelé depuis le port'}
    manufacturing: {en: 'Little more than cleaning and filleting', fr: 'Guère plus que le nettoyage et le filetage'}
  actions:
    - {en: 'Bake it over potatoes and fennel, so one fish feeds two.', fr: 'Cuit sur un lit de pommes de terre et de fenouil, il régale deux convives.'}
    - {en: 'Look for a label that certifies the fishery or farm.', fr: 'Cherchez un label qui certifie la pêcherie ou l’élevage.'}
    - {en: 'Cook it within a day, or freeze it when you get home.', fr: 'Cuisinez-le dans la journée, ou congelez-le en rentrant.'}

- id: large-fish
  notes:
    ingredients: {en: 'Mostly fuel for the fishing boats', fr: 'Surtout le carburant des bateaux de pêche'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Kept on ice or frozen from the port', fr: 'Sous glace ou surgelé depuis le port'}
    manufacturing: {en: 'Little more than cleaning and filleting', fr: 'Guère plus que le nettoyage et le filetage'}
  actions:
    - {en: 'Cut it into cubes for skewers with vegetables.', fr: 'Coupez-le en cubes pour des brochettes avec des légumes.'}
    - {en: 'Frozen-at-sea fish usually travels by ship, not by plane.', fr: 'Le poisson surgelé en mer voyage en général par bateau, pas par avion.'}
    - {en: 'Look for a label that certifies the fishery or farm.', fr: 'Cherchez un label qui certifie la pêcherie ou l’élevage.'}

- id: small-oily-fish
  notes:
    ingredients: {en: 'Shoals are netted with little fuel', fr: 'Les bancs se pêchent avec peu de carburant'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Kept on ice or frozen from the port', fr: 'Sous glace ou surgelé depuis le port'}
    manufacturing: {en: 'Cleaning, and sometimes marinating', fr: 'Nettoyage, parfois marinade'}
  actions:
    - {en: 'Its footprint is among the lightest of any fish.', fr: 'Son empreinte est parmi les plus légères des poissons.'}
    - {en: 'Lemon, mustard or pickled onion balances the richness.', fr: 'Citron, moutarde ou oignon mariné en équilibrent le gras.'}
    - {en: 'Keep it very cold, and eat it soon.', fr: 'Gardez-le bien au froid et mangez-le sans tarder.'}

- id: canned-tuna
  notes:
    ingredients: {en: 'Mostly fuel for the fishing boats', fr: 'Surtout le carburant des bateaux de pêche'}
    packaging: {en: 'Metal can', fr: 'Boîte métallique'}
    sourcing: {en: 'Shipped from distant canneries', fr: 'Expédié depuis des conserveries lointaines'}
    manufacturing: {en: 'Cooking and sterilising', fr: 'Cuisson et stérilisation'}
  actions:
    - {en: 'Mash in white beans or chickpeas to double a tuna salad.', fr: 'Écrasez-y des haricots blancs ou des pois chiches pour doubler la salade.'}
    - {en: 'Try canned sardines or mackerel in the same recipes.', fr: 'Essayez les sardines ou le maquereau dans les mêmes recettes.'}
    - {en: 'Empty and recycle the can: metal can be recycled again and again.', fr: 'Videz et triez la boîte : le métal se recycle encore et encore.'}

- id: canned-fish
  notes:
    ingredients: {en: 'Catching or farming the fish', fr: 'La pêche ou l’élevage du poisson'}
    packaging: {en: 'Jar, can or tub', fr: 'Bocal, boîte ou pot'}
    sourcing: {en: 'Shipped from the cannery', fr: 'Expédié depuis la conserverie'}
    manufacturing: {en: 'Cooking or salting, then sealing', fr: 'Cuisson ou salage, puis mise en boîte'}
  actions:
    - {en: 'Serve it on toast or with pasta for a quick meal.', fr: 'Sur du pain grillé ou avec des pâtes, voilà un repas rapide.'}
    - {en: 'Move leftovers to a covered dish and use them in two days.', fr: 'Gardez les restes dans un récipient fermé, deux jours au plus.'}
    - {en: 'Empty and recycle the can or jar.', fr: 'Videz et triez la boîte ou le bocal.'}

- id: breaded-fish
  notes:
    ingredients: {en: 'Mostly fuel for the fishing boats', fr: 'Surtout le carburant des bateaux de pêche'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Filleting, shaping and cooking', fr: 'Filetage, formage et cuisson'}
  actions:
    - {en: 'Tuck a few into wraps with slaw to feed more people.', fr: 'Glissez-en dans des wraps avec du chou pour nourrir plus de monde.'}
    - {en: 'Look for a label that certifies the fishery or farm.', fr: 'Cherchez un label qui certifie la pêcherie ou l’élevage.'}
    - {en: 'Use up an open pack first, or freeze it.', fr: 'Finissez d’abord le paquet entamé, ou congelez-le.'}
