- id: fresh-herb
  notes:
    ingredients: {en: 'A small crop, grown outdoors or under cover', fr: 'Une petite culture, en plein air ou sous abri'}
    packaging: {en: 'Sold loose, or in a sleeve or small tray', fr: 'En vrac, en sachet ou en petite barquette'}
    sourcing: {en: 'Kept cool, and sometimes flown in', fr: 'Transport au frais, parfois par avion'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Wrap in a damp cloth and keep in the fridge, except basil.', fr: 'Gardez au frigo dans un linge humide, sauf le basilic.'}
    - {en: 'Chop and freeze what is left.', fr: 'Hachez et congelez ce qui reste.'}
    - {en: 'Simmer stems and trimmings in a broth.', fr: 'Faites infuser tiges et parures dans un bouillon.'}

- id: dried-herb
  notes:
    ingredients: {en: 'Many fresh leaves make a small jar', fr: 'Beaucoup de feuilles fraîches pour un petit flacon'}
    packaging: {en: 'A small jar that can outweigh its contents', fr: 'Un flacon parfois plus lourd que son contenu'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Dried and crumbled', fr: 'Séchage et émiettage'}
  actions:
    - {en: 'Use a third as much as you would fresh.', fr: 'Comptez trois fois moins que d’herbes fraîches.'}
    - {en: 'Keep the jar away from light and steam.', fr: 'Gardez le flacon à l’abri de la lumière et de la vapeur.'}
    - {en: 'Top up your jar from a refill pack.', fr: 'Remplissez votre flacon avec une recharge.'}

- id: salt
  notes:
    ingredients: {en: 'Mostly minerals, from the sea or a mine', fr: 'Surtout des minéraux, tirés de la mer ou d’une mine'}
    packaging: {en: 'A box, a bag or a shaker', fr: 'Une boîte, un sachet ou une salière'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Evaporated or crushed, then dried', fr: 'Évaporation ou broyage, puis séchage'}
  actions:
    - {en: 'Refill your shaker or grinder from a large pack.', fr: 'Remplissez salière et moulin avec un grand paquet.'}
    - {en: 'Keep it dry, and it lasts for years.', fr: 'Au sec, il se garde des années.'}
    - {en: 'Break up any lumps: it is still good.', fr: 'Écrasez les blocs : il est encore bon.'}

- id: spice
  notes:
    ingredients: {en: 'Concentrated, so a meal uses very little', fr: 'Un produit concentré : il en faut très peu par repas'}
    packaging: {en: 'A small jar that can outweigh its contents', fr: 'Un flacon parfois plus lourd que son contenu'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Dried, and often ground', fr: 'Séchage, et souvent mouture'}
  actions:
    - {en: 'A pinch adds very little CO₂, so season freely.', fr: 'Une pincée pèse très peu en CO₂ : assaisonnez à votre goût.'}
    - {en: 'Buy small amounts, and keep them away from heat and light.', fr: 'Achetez peu à la fois, et gardez à l’abri de la chaleur et du jour.'}
    - {en: 'Use it to make beans and vegetables the star of a meal.', fr: 'Servez-vous-en pour mettre légumes et légumineuses à l’honneur.'}

- id: baking-aid
  notes:
    ingredients: {en: 'Used by the spoonful, so it adds little', fr: 'Dosé à la cuillère, il pèse peu dans une recette'}
    packaging: {en: 'Small packets, tubs or bottles', fr: 'De petits sachets, pots ou flacons'}
    sourcing: {en: 'Light to carry, and usually not chilled', fr: 'Léger à transporter, rarement réfrigéré'}
    manufacturing: {en: 'Refined, cultured or extracted', fr: 'Raffinage, fermentation ou extraction'}
  actions:
    - {en: 'Check the cupboard first, as one pack lasts a long time.', fr: 'Vérifiez le placard : un paquet dure longtemps.'}
    - {en: 'Close it tightly, and store it as the label says.', fr: 'Refermez bien et conservez comme l’indique l’étiquette.'}
    - {en: 'Write the opening date on the pack.', fr: 'Notez la date d’ouverture sur le paquet.'}

- id: stock
  notes:
    ingredients: {en: 'Salt, with meat, fish or vegetable extracts', fr: 'Du sel et des extraits de viande, poisson ou légumes'}
    packaging: {en: 'A carton, a jar or small wrappers', fr: 'Une brique, un pot ou de petits emballages'}
    sourcing: {en: 'Cubes travel lighter than liquid stock', fr: 'Les cubes voyagent plus léger que le bouillon liquide'}
    manufacturing: {en: 'Simmered, and dried for cubes', fr: 'Cuisson, puis séchage pour les cubes'}
  actions:
    - {en: 'Cubes and pastes need less packaging than cartons.', fr: 'Cubes et pâtes demandent moins d’emballage que les briques.'}
    - {en: 'Freeze leftover stock in an ice cube tray.', fr: 'Congelez le reste de bouillon dans un bac à glaçons.'}
    - {en: 'Simmer vegetable trimmings to make your own.', fr: 'Faites mijoter vos parures de légumes pour un bouillon maison.'}

- id: vinegar
  notes:
    ingredients: {en: 'Made from wine, cider, grain or beet alcohol', fr: 'À base de vin, de cidre, de céréales ou d’alcool'}
    packaging: {en: 'A glass or plastic bottle', fr: 'Une bouteille en verre ou en plastique'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Fermented and filtered', fr: 'Fermentation et filtration'}
  actions:
    - {en: 'It keeps for years, even if it turns cloudy.', fr: 'Il se garde des années, même s’il se trouble.'}
    - {en: 'Shake it with oil and mustard for a quick dressing.', fr: 'Secouez-le avec huile et moutarde pour une vinaigrette minute.'}
    - {en: 'Use it to pickle vegetables that need eating.', fr: 'Faites-en des pickles avec les légumes à finir.'}

- id: table-sauce
  notes:
    ingredients: {en: 'Plants, often with vinegar, sugar and salt', fr: 'Des végétaux, souvent avec vinaigre, sucre et sel'}
    packaging: {en: 'A glass jar or a plastic container', fr: 'Un bocal en verre ou un pot en plastique'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Blended, and often cooked', fr: 'Mélange, et souvent cuisson'}
  actions:
    - {en: 'Keep it in the fridge once opened.', fr: 'Gardez au frigo après ouverture.'}
    - {en: 'Loosen the last of it with vinegar for a marinade.', fr: 'Délayez le fond au vinaigre pour une marinade.'}
    - {en: 'Buy a size that you will finish in a few months.', fr: 'Prenez un format que vous finirez en quelques mois.'}

- id: dressing
  notes:
    ingredients: {en: 'Mostly oil, often with egg or dairy', fr: 'Surtout de l’huile, souvent de l’œuf ou du lait'}
    packaging: {en: 'A glass jar or a plastic container', fr: 'Un bocal en verre ou un pot en plastique'}
    sourcing: {en: 'Trucked, and usually not chilled until opened', fr: 'Par camion, le plus souvent sans réfrigération'}
    manufacturing: {en: 'Blended into an emulsion', fr: 'Mélange en émulsion'}
  actions:
    - {en: 'Make a quick dressing from olive oil, vinegar and mustard.', fr: 'Faites une vinaigrette minute : huile d’olive, vinaigre, moutarde.'}
    - {en: 'Shake the last of the jar with lemon juice for a salad.', fr: 'Secouez le fond du pot avec du citron pour une salade.'}
    - {en: 'Dress only what you will eat, so leftovers keep.', fr: 'N’assaisonnez que ce qui sera mangé : le reste se gardera.'}

- id: asian-sauce
  notes:
    ingredients: {en: 'Soy, grain, fish or spices, used sparingly', fr: 'Soja, céréales, poisson ou épices, à petite dose'}
    packaging: {en: 'A bottle, a jar or a tub', fr: 'Une bouteille, un bocal ou un pot'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Fermented or cooked, then blended', fr: 'Fermentation ou cuisson, puis mélange'}
  actions:
    - {en: 'Use a spoonful to give tofu or vegetables more depth.', fr: 'Une cuillerée suffit à relever du tofu ou des légumes.'}
    - {en: 'Keep it in the fridge once opened to hold its taste.', fr: 'Gardez au frigo après ouverture pour préserver le goût.'}
    - {en: 'Rinse the last drops into a soup or stir-fry.', fr: 'Rincez le fond dans une soupe ou un sauté.'}

- id: cooking-sauce
  notes:
    ingredients: {en: 'Vegetables, herbs and oil; cheese adds more', fr: 'Légumes, herbes et huile ; le fromage pèse en plus'}
    packaging: {en: 'A glass jar or a plastic container', fr: 'Un bocal en verre ou un pot en plastique'}
    sourcing: {en: 'Trucked; only fresh sauces need chilling', fr: 'Par camion ; seules les sauces fraîches vont au froid'}
    manufacturing: {en: 'Blended, heated and sealed', fr: 'Mélange, chauffage et mise en pot'}
  actions:
    - {en: 'Freeze half the jar if you won’t use it this week.', fr: 'Congelez la moitié du pot si elle ne sert pas cette semaine.'}
    - {en: 'Add beans or vegetables to make it a full meal.', fr: 'Ajoutez légumineuses ou légumes pour en faire un plat complet.'}
    - {en: 'Swirl a little water in the jar to get the last of it.', fr: 'Rincez le pot avec un peu d’eau pour ne rien perdre.'}

- id: meat-sauce
  notes:
    ingredients: {en: 'The beef in it makes most of the footprint', fr: 'Le bœuf fait l’essentiel de l’empreinte'}
    packaging: {en: 'A glass jar or a plastic container', fr: 'Un bocal en verre ou un pot en plastique'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Simmered and sealed hot', fr: 'Mijotage et mise en pot à chaud'}
  actions:
    - {en: 'Stretch it with canned tomatoes and lentils.', fr: 'Allongez-la avec des tomates en conserve et des lentilles.'}
    - {en: 'Try a lentil or soy version on the same pasta.', fr: 'Essayez une version aux lentilles ou au soja sur les mêmes pâtes.'}
    - {en: 'Freeze what is left for a quick lunch.', fr: 'Congelez le reste pour un repas rapide.'}

- id: cream-sauce
  notes:
    ingredients: {en: 'Butter, milk, cream or cheese', fr: 'Du beurre, du lait, de la crème ou du fromage'}
    packaging: {en: 'A jar, a pouch or a carton', fr: 'Un bocal, un sachet ou une brique'}
    sourcing: {en: 'Trucked; only fresh sauces need chilling', fr: 'Par camion ; seules les sauces fraîches vont au froid'}
    manufacturing: {en: 'Blended, heated and sealed', fr: 'Mélange, chauffage et conditionnement'}
  actions:
    - {en: 'Loosen it with cooking water so it goes further.', fr: 'Allongez-la d’un peu d’eau de cuisson.'}
    - {en: 'Alternate with tomato sauces during the week.', fr: 'Alternez avec des sauces tomate dans la semaine.'}
    - {en: 'Spoon what is left over vegetables for a gratin.', fr: 'Versez le reste sur des légumes pour un gratin.'}

- id: pickle
  notes:
    ingredients: {en: 'Vegetables or fruit, with salt or vinegar', fr: 'Des légumes ou des fruits, du sel ou du vinaigre'}
    packaging: {en: 'Usually a glass jar', fr: 'Le plus souvent un bocal en verre'}
    sourcing: {en: 'The brine and jar add weight to carry', fr: 'La saumure et le bocal alourdissent le transport'}
    manufacturing: {en: 'Brined, pickled or fermented', fr: 'Saumurage, marinade ou fermentation'}
  actions:
    - {en: 'Keep them under their liquid in the fridge.', fr: 'Gardez-les au frigo, couverts de leur liquide.'}
    - {en: 'Use the brine in dressings and marinades.', fr: 'Utilisez la saumure en vinaigrette ou en marinade.'}
    - {en: 'Keep the jar for storage, or recycle it.', fr: 'Gardez le bocal pour vos provisions, ou triez-le.'}
