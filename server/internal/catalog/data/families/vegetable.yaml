- id: tomato
  notes:
    ingredients: {en: 'Grown in fields or in greenhouses, some heated', fr: 'Culture en plein champ ou sous serre, parfois chauffée'}
    packaging: {en: 'Sold loose, or in a light bag or tray', fr: 'En vrac, en sachet léger ou en barquette'}
    sourcing: {en: 'Trucked from the grower, then kept cool', fr: 'Transport par camion, puis stockage au frais'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Enjoy them fresh in summer, when greenhouses need little heating.', fr: 'Savourez-les en été, quand les serres sont peu chauffées.'}
    - {en: 'In winter, use canned tomatoes for sauces and soups.', fr: 'En hiver, prenez des tomates en conserve pour les sauces et les soupes.'}
    - {en: 'Roast the soft ones into a quick sauce.', fr: 'Rôtissez les plus mûres pour en faire une sauce rapide.'}

- id: canned-tomato
  notes:
    ingredients: {en: 'Field tomatoes, picked ripe in summer', fr: 'Des tomates de plein champ, cueillies mûres en été'}
    packaging: {en: 'A steel can or a glass jar', fr: 'Une boîte en acier ou un bocal en verre'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Cooked, and reduced or dried for some', fr: 'Cuisson, parfois concentration ou séchage'}
  actions:
    - {en: 'Freeze leftover paste or sauce in an ice cube tray.', fr: 'Congelez le reste de concentré ou de coulis dans un bac à glaçons.'}
    - {en: 'Swirl a little water in the can and add it to the pan.', fr: 'Rincez la boîte avec un peu d’eau et versez-la dans la casserole.'}
    - {en: 'Recycle the can or jar once it is empty.', fr: 'Triez la boîte ou le bocal une fois vide.'}

- id: potato
  notes:
    ingredients: {en: 'A field crop with a high yield', fr: 'Une culture de plein champ à haut rendement'}
    packaging: {en: 'Usually a paper or plastic bag', fr: 'Souvent un sac en papier ou en plastique'}
    sourcing: {en: 'Stored after harvest, then trucked', fr: 'Stockage après récolte, puis transport par camion'}
    manufacturing: {en: 'Little processing, unless dried or fried', fr: 'Peu de transformation, sauf séchage ou friture'}
  actions:
    - {en: 'Keep them somewhere cool, dark and dry.', fr: 'Gardez-les au frais, au sec et à l’abri de la lumière.'}
    - {en: 'Boil them with a lid on, in just enough water.', fr: 'Cuisez-les à couvert, dans juste assez d’eau.'}
    - {en: 'Turn leftovers into hash, soup or fritters.', fr: 'Transformez les restes en poêlée, en soupe ou en galettes.'}

- id: root-vegetable
  notes:
    ingredients: {en: 'Grown outdoors, with a high yield', fr: 'Culture de plein champ à haut rendement'}
    packaging: {en: 'Sold loose, or in a light bag or tray', fr: 'En vrac, en sachet léger ou en barquette'}
    sourcing: {en: 'Trucked from the grower, then kept cool', fr: 'Transport par camion, puis stockage au frais'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Cut off the leafy tops so the roots stay firm.', fr: 'Coupez les fanes pour que les racines restent fermes.'}
    - {en: 'Revive limp ones in a bowl of cold water.', fr: 'Raffermissez-les dans un bol d’eau froide.'}
    - {en: 'Roast a big tray and use it in several meals.', fr: 'Rôtissez-en une grande plaque pour plusieurs repas.'}

- id: onion
  notes:
    ingredients: {en: 'A field crop that needs no heating', fr: 'Une culture de plein champ, sans chauffage'}
    packaging: {en: 'Sold loose, bunched or in a net', fr: 'En vrac, en botte ou en filet'}
    sourcing: {en: 'Stored after harvest, then trucked', fr: 'Stockage après récolte, puis transport par camion'}
    manufacturing: {en: 'Only trimmed and sorted', fr: 'Simple parage et tri'}
  actions:
    - {en: 'Keep dry bulbs in an airy spot, and green ones in the fridge.', fr: 'Gardez les bulbes secs à l’air, et les tiges vertes au frigo.'}
    - {en: 'Chop and freeze what you won’t use this week.', fr: 'Émincez et congelez ce qui ne servira pas cette semaine.'}
    - {en: 'Save the trimmings for stock.', fr: 'Gardez les parures pour un bouillon.'}

- id: salad-leaf
  notes:
    ingredients: {en: 'A quick crop, grown outdoors or under cover', fr: 'Une culture rapide, en plein air ou sous abri'}
    packaging: {en: 'Sold whole, or in a bag or tub', fr: 'À la pièce, en sachet ou en barquette'}
    sourcing: {en: 'Delicate, so kept cool all the way', fr: 'Un produit fragile, gardé au frais tout du long'}
    manufacturing: {en: 'Trimmed, and washed if sold ready to eat', fr: 'Parage, et lavage pour le prêt à l’emploi'}
  actions:
    - {en: 'Store in a box with a clean cloth to keep them crisp.', fr: 'Rangez-les dans une boîte avec un linge propre pour garder leur croquant.'}
    - {en: 'Plan salads for the first days after shopping.', fr: 'Prévoyez les salades dans les jours qui suivent les courses.'}
    - {en: 'Perk up wilted leaves in ice water for ten minutes.', fr: 'Ravivez les feuilles flétries dix minutes dans l’eau glacée.'}

- id: cooking-greens
  notes:
    ingredients: {en: 'Leaves grown mostly in open fields', fr: 'Des feuilles cultivées surtout en plein champ'}
    packaging: {en: 'Sold bunched or in a light bag', fr: 'En botte ou en sachet léger'}
    sourcing: {en: 'Trucked from the grower, then kept cool', fr: 'Transport par camion, puis stockage au frais'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Slice the stems thinly and cook them first.', fr: 'Émincez les tiges et faites-les cuire en premier.'}
    - {en: 'Stir tired leaves into a soup, curry or omelette.', fr: 'Glissez les feuilles fatiguées dans une soupe, un curry ou une omelette.'}
    - {en: 'Blanch and freeze what you can’t finish.', fr: 'Blanchissez et congelez le surplus.'}

- id: brassica
  notes:
    ingredients: {en: 'A hardy crop, grown outdoors', fr: 'Une culture rustique de plein champ'}
    packaging: {en: 'Sold loose or in a thin film', fr: 'En vrac ou sous un film fin'}
    sourcing: {en: 'Trucked from the grower, then kept cool', fr: 'Transport par camion, puis stockage au frais'}
    manufacturing: {en: 'Only trimmed and cooled', fr: 'Simple parage et refroidissement'}
  actions:
    - {en: 'Cook the stalks and outer leaves too.', fr: 'Cuisinez aussi les tiges et les feuilles extérieures.'}
    - {en: 'Keep it whole in the fridge and cut as you go.', fr: 'Gardez-le entier au frigo et coupez-le au fur et à mesure.'}
    - {en: 'Roast it with spices as the main dish.', fr: 'Rôtissez-le aux épices pour en faire le plat principal.'}

- id: summer-vegetable
  notes:
    ingredients: {en: 'Grown outdoors or under cover', fr: 'Culture en plein air ou sous abri'}
    packaging: {en: 'Sold loose, or in a light bag or tray', fr: 'En vrac, en sachet léger ou en barquette'}
    sourcing: {en: 'Trucked from the grower, then kept cool', fr: 'Transport par camion, puis stockage au frais'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Make the most of summer, when greenhouses need little heating.', fr: 'Profitez de l’été, quand les serres sont peu chauffées.'}
    - {en: 'Keep them dry in the crisper drawer and use within the week.', fr: 'Gardez-les au sec dans le bac à légumes, une semaine au plus.'}
    - {en: 'Add the ones going soft to a sauce, soup or stir-fry.', fr: 'Ajoutez ceux qui ramollissent à une sauce, une soupe ou une poêlée.'}

- id: winter-squash
  notes:
    ingredients: {en: 'A field crop, harvested in autumn', fr: 'Une culture de plein champ, récoltée en automne'}
    packaging: {en: 'Its skin is usually all it needs', fr: 'Sa peau lui suffit le plus souvent'}
    sourcing: {en: 'Keeps for months without chilling', fr: 'Se garde des mois sans réfrigération'}
    manufacturing: {en: 'Only cured and sorted', fr: 'Simple séchage et tri'}
  actions:
    - {en: 'Keep it whole in a cool, dry room for weeks.', fr: 'Gardez-la entière des semaines dans une pièce fraîche et sèche.'}
    - {en: 'Roast the seeds for a snack.', fr: 'Grillez les graines pour l’apéritif.'}
    - {en: 'Freeze spare cubes for soup.', fr: 'Congelez les dés en trop pour une soupe.'}

- id: stem-vegetable
  notes:
    ingredients: {en: 'Grown outdoors, and often cut by hand', fr: 'Culture de plein champ, souvent récoltée à la main'}
    packaging: {en: 'Sold loose, bunched or in a sleeve', fr: 'En vrac, en botte ou en sachet'}
    sourcing: {en: 'By road; asparagus may fly out of season', fr: 'Par camion ; hors saison, l’asperge peut prendre l’avion'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Stand the stems in a little water in the fridge.', fr: 'Placez les tiges dans un peu d’eau au frigo.'}
    - {en: 'Use the leaves and tough ends in soup or stock.', fr: 'Mettez les feuilles et les parties dures dans une soupe ou un bouillon.'}
    - {en: 'Buy in season, when air freight is least likely.', fr: 'Achetez en saison, quand le transport par avion est le plus rare.'}

- id: green-bean
  notes:
    ingredients: {en: 'A legume that needs little fertilizer', fr: 'Une légumineuse qui demande peu d’engrais'}
    packaging: {en: 'Sold loose, or in a light bag or tray', fr: 'En vrac, en sachet léger ou en barquette'}
    sourcing: {en: 'By road in season, sometimes by air in winter', fr: 'Par camion en saison, parfois par avion en hiver'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Choose frozen in winter, when fresh pods may be flown in.', fr: 'En hiver, préférez le surgelé : le frais peut venir par avion.'}
    - {en: 'Steam them briefly with the lid on.', fr: 'Cuisez-les brièvement à la vapeur, à couvert.'}
    - {en: 'Toss leftovers into a salad the next day.', fr: 'Servez les restes en salade le lendemain.'}

- id: mushroom
  notes:
    ingredients: {en: 'Grown indoors on compost, or gathered wild', fr: 'Culture en salle sur compost, ou cueillette'}
    packaging: {en: 'A light tray or a paper bag', fr: 'Une barquette légère ou un sac en papier'}
    sourcing: {en: 'Trucked from the grower, then kept cool', fr: 'Transport par camion, puis stockage au frais'}
    manufacturing: {en: 'Only trimmed, unless dried', fr: 'Simple parage, parfois séchage'}
  actions:
    - {en: 'Keep fresh ones in a paper bag in the fridge.', fr: 'Gardez les champignons frais au frigo, dans un sac en papier.'}
    - {en: 'Chop them finely to replace half the meat in a sauce.', fr: 'Hachez-les pour remplacer la moitié de la viande d’une sauce.'}
    - {en: 'Cook and freeze any that you won’t use in time.', fr: 'Poêlez et congelez ceux qui ne serviront pas à temps.'}

- id: frozen-vegetable
  notes:
    ingredients: {en: 'Field vegetables, picked in season', fr: 'Des légumes de plein champ, récoltés en saison'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Kept frozen from the factory to the store', fr: 'Froid négatif de l’usine au magasin'}
    manufacturing: {en: 'Blanched and frozen soon after picking', fr: 'Blanchiment et surgélation peu après la récolte'}
  actions:
    - {en: 'Pour out what you need and reseal the bag.', fr: 'Prenez juste ce qu’il faut et refermez le sachet.'}
    - {en: 'Cook from frozen, with very little water.', fr: 'Cuisez sans décongeler, avec très peu d’eau.'}
    - {en: 'Add a handful to stretch a meat dish further.', fr: 'Ajoutez-en une poignée pour allonger un plat de viande.'}

- id: canned-vegetable
  notes:
    ingredients: {en: 'Vegetables picked for canning', fr: 'Des légumes récoltés pour la conserve'}
    packaging: {en: 'A steel can or a glass jar', fr: 'Une boîte en acier ou un bocal en verre'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Heat-treated so that they keep', fr: 'Traitement thermique pour la conservation'}
  actions:
    - {en: 'Move leftovers to a covered dish in the fridge.', fr: 'Mettez les restes au frigo dans un récipient fermé.'}
    - {en: 'They are already cooked, so just warm them through.', fr: 'Ils sont déjà cuits : il suffit de les réchauffer.'}
    - {en: 'Recycle the can or jar once it is empty.', fr: 'Triez la boîte ou le bocal une fois vide.'}

- id: seaweed
  notes:
    ingredients: {en: 'Grown in water, with no farmland', fr: 'Culture dans l’eau, sans terre agricole'}
    packaging: {en: 'A sealed pack that keeps moisture out', fr: 'Un sachet étanche contre l’humidité'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Dried, so a little goes a long way', fr: 'Séchage : il en faut très peu'}
  actions:
    - {en: 'Reseal the pack tightly to keep it dry.', fr: 'Refermez bien le sachet pour le garder au sec.'}
    - {en: 'Use a little to give meat-free broths more depth.', fr: 'Mettez-en un peu pour corser un bouillon sans viande.'}
    - {en: 'Choose one large pack over single servings.', fr: 'Préférez un grand paquet aux portions individuelles.'}
