- id: rice
  notes:
    ingredients: {en: 'Flooded paddies release methane', fr: 'Les rizières inondées émettent du méthane'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Dried, husked and milled', fr: 'Séchage, décorticage et usinage'}
  actions:
    - {en: 'Alternate with bulgur or barley during the week.', fr: 'Alternez avec du boulgour ou de l’orge dans la semaine.'}
    - {en: 'Measure about 75 g of dry rice a person.', fr: 'Comptez environ 75 g de riz sec par personne.'}
    - {en: 'Chill leftovers within an hour, and fry them the next day.', fr: 'Réfrigérez les restes dans l’heure et faites-les sauter le lendemain.'}

- id: whole-grain
  notes:
    ingredients: {en: 'A field crop, grown without flooding', fr: 'Une grande culture, sans inondation des champs'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Cleaned, then hulled, cracked or milled', fr: 'Nettoyage, puis décorticage, concassage ou mouture'}
  actions:
    - {en: 'Serve it where you would usually have rice.', fr: 'Servez-en là où vous mettriez du riz.'}
    - {en: 'Cook a batch for salads and soups through the week.', fr: 'Cuisez-en d’avance pour les salades et soupes de la semaine.'}
    - {en: 'Store it in a sealed jar to keep moths out.', fr: 'Gardez-en dans un bocal fermé, à l’abri des mites.'}

- id: quinoa
  notes:
    ingredients: {en: 'A low-yield crop; this figure is likely high', fr: 'Un faible rendement ; chiffre sans doute surestimé'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Cleaned and polished to remove bitterness', fr: 'Nettoyage et polissage pour ôter l’amertume'}
  actions:
    - {en: 'Mix it half and half with bulgur or millet.', fr: 'Mélangez-le à parts égales avec du boulgour ou du millet.'}
    - {en: 'Pair it with beans for a meal without meat.', fr: 'Associez-le à des légumineuses pour un repas sans viande.'}
    - {en: 'Freeze cooked quinoa in portions.', fr: 'Congelez le quinoa cuit en portions.'}

- id: oats
  notes:
    ingredients: {en: 'A hardy cereal, mostly rain-fed', fr: 'Une céréale rustique, rarement irriguée'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Hulled, steamed, then rolled or cut', fr: 'Décorticage, étuvage, puis aplatissage ou coupe'}
  actions:
    - {en: 'Soak them overnight for a breakfast with no cooking.', fr: 'Faites-les tremper la nuit pour un petit-déjeuner sans cuisson.'}
    - {en: 'Make porridge with oat or soy drink.', fr: 'Préparez le porridge avec une boisson à l’avoine ou au soja.'}
    - {en: 'Add a handful to stretch burgers or meatballs.', fr: 'Ajoutez-en une poignée pour allonger burgers et boulettes.'}

- id: breakfast-cereal
  notes:
    ingredients: {en: 'Grains and sugar, sometimes nuts or cocoa', fr: 'Céréales et sucre, parfois fruits secs ou cacao'}
    packaging: {en: 'A box with an inner bag or wrappers', fr: 'Une boîte avec un ou plusieurs sachets'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Cooked, shaped and toasted', fr: 'Cuisson, mise en forme et grillage'}
  actions:
    - {en: 'Mix in plain oats to make the box last longer.', fr: 'Ajoutez des flocons d’avoine pour faire durer la boîte.'}
    - {en: 'Try it with oat or soy drink.', fr: 'Essayez avec une boisson à l’avoine ou au soja.'}
    - {en: 'Use the crumbs to top fruit or a crumble.', fr: 'Parsemez les miettes sur des fruits ou un crumble.'}

- id: pasta
  notes:
    ingredients: {en: 'Growing the grain, plus eggs in some kinds', fr: 'La culture des céréales, et parfois des œufs'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Trucked; only fresh kinds need chilling', fr: 'Par camion ; seul le frais demande du froid'}
    manufacturing: {en: 'Milled, shaped and usually dried', fr: 'Mouture, façonnage et le plus souvent séchage'}
  actions:
    - {en: 'The sauce often counts most: try tomato or lentil.', fr: 'La sauce compte souvent le plus : essayez tomate ou lentilles.'}
    - {en: 'Bring the water to the boil with a lid on.', fr: 'Portez l’eau à ébullition avec un couvercle.'}
    - {en: 'Turn leftovers into a bake, a stir-fry or a salad.', fr: 'Transformez les restes en gratin, en poêlée ou en salade.'}

- id: flour
  notes:
    ingredients: {en: 'Growing and fertilizing the crop', fr: 'La culture et sa fertilisation'}
    packaging: {en: 'Usually a paper bag or a box', fr: 'Le plus souvent un sac en papier ou une boîte'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Cleaned, milled and sifted', fr: 'Nettoyage, mouture et tamisage'}
  actions:
    - {en: 'Keep it airtight, somewhere cool and dry.', fr: 'Gardez-la dans une boîte hermétique, au frais et au sec.'}
    - {en: 'Bake several things while the oven is hot.', fr: 'Enchaînez les cuissons tant que le four est chaud.'}
    - {en: 'In baking, butter often counts more: try oil or margarine.', fr: 'En pâtisserie, le beurre pèse souvent plus : essayez l’huile.'}

- id: bread
  notes:
    ingredients: {en: 'Mostly flour and water', fr: 'Surtout de la farine et de l’eau'}
    packaging: {en: 'A paper or plastic bag', fr: 'Un sac en papier ou en plastique'}
    sourcing: {en: 'Delivered often, as it is best fresh', fr: 'Des livraisons fréquentes, pour la fraîcheur'}
    manufacturing: {en: 'Kneaded and baked in hot ovens', fr: 'Pétrissage et cuisson au four'}
  actions:
    - {en: 'Freeze what you won’t eat in two days, and toast from frozen.', fr: 'Congelez ce qui ne sera pas mangé sous deux jours, puis grillez-le.'}
    - {en: 'Keep it out of the fridge, where it goes stale faster.', fr: 'Évitez le frigo, où le pain rassit plus vite.'}
    - {en: 'Turn stale pieces into croutons or crumbs.', fr: 'Transformez les morceaux rassis en croûtons ou en chapelure.'}

- id: pastry
  notes:
    ingredients: {en: 'Flour, often with butter, milk and eggs', fr: 'De la farine, souvent du beurre, du lait et des œufs'}
    packaging: {en: 'A paper bag, or film and a tray', fr: 'Un sac en papier, ou un film et une barquette'}
    sourcing: {en: 'Delivered fresh or frozen', fr: 'Livraison en frais ou en surgelé'}
    manufacturing: {en: 'Mixed, shaped and baked', fr: 'Mélange, façonnage et cuisson'}
  actions:
    - {en: 'Freeze extras on the day you buy them.', fr: 'Congelez le surplus le jour de l’achat.'}
    - {en: 'Warm day-old ones for a few minutes to refresh them.', fr: 'Réchauffez quelques minutes ceux de la veille.'}
    - {en: 'Plain or fruit versions are usually lighter than chocolate.', fr: 'Les versions nature ou aux fruits pèsent souvent moins que le chocolat.'}

- id: dough
  notes:
    ingredients: {en: 'Flour, and the butter or oil in it', fr: 'La farine, et le beurre ou l’huile qu’elle contient'}
    packaging: {en: 'Paper and film, sometimes a box', fr: 'Du papier et un film, parfois un étui'}
    sourcing: {en: 'Kept chilled from the factory to the shelf', fr: 'Chaîne du froid de l’usine au rayon'}
    manufacturing: {en: 'Mixed and rolled out', fr: 'Pétrissage et laminage'}
  actions:
    - {en: 'Fill it with vegetables that need using up.', fr: 'Garnissez-la des légumes à finir.'}
    - {en: 'Bake the trimmings as twists or crackers.', fr: 'Cuisez les chutes en torsades ou en crackers.'}
    - {en: 'Freeze it before its date if plans change.', fr: 'Congelez-la avant sa date si le menu change.'}

- id: savoury-snack
  notes:
    ingredients: {en: 'Grain or potatoes, with oil and salt', fr: 'Céréales ou pommes de terre, huile et sel'}
    packaging: {en: 'A sealed bag that keeps it crisp', fr: 'Un sachet étanche qui garde le croustillant'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Baked, fried or puffed', fr: 'Cuisson au four, friture ou soufflage'}
  actions:
    - {en: 'One large bag uses less wrapping than a multipack.', fr: 'Un grand sachet demande moins d’emballage qu’un lot de petits.'}
    - {en: 'Clip the bag shut to keep it crisp.', fr: 'Fermez le sachet avec une pince pour garder le croustillant.'}
    - {en: 'Crush the last pieces over a bake or a salad.', fr: 'Émiettez les derniers morceaux sur un gratin ou une salade.'}
