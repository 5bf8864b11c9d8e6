- id: pizza
  notes:
    ingredients: {en: 'Mostly the cheese, and any meat', fr: 'Surtout le fromage, et la viande s’il y en a'}
    packaging: {en: 'Box and film', fr: 'Étui et film'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Making the dough, topping and baking', fr: 'Pétrissage, garnissage et cuisson'}
  actions:
    - {en: 'Start from a margherita and add your own vegetables.', fr: 'Partez d’une margherita et ajoutez vos légumes.'}
    - {en: 'Bake two at once while the oven is hot.', fr: 'Enfournez-en deux à la fois pendant que le four est chaud.'}
    - {en: 'Reheat leftover slices in a frying pan.', fr: 'Réchauffez les parts restantes à la poêle.'}

- id: savory-pastry
  notes:
    ingredients: {en: 'Butter, eggs, and any cheese or meat', fr: 'Le beurre, les œufs, et le fromage ou la viande'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Shaping, filling and baking', fr: 'Façonnage, garnissage et cuisson'}
  actions:
    - {en: 'Vegetable fillings are usually the lightest.', fr: 'Les garnitures aux légumes sont en général les plus légères.'}
    - {en: 'Serve a smaller portion with a big salad.', fr: 'Servez une part plus petite avec une grande salade.'}
    - {en: 'Freeze spare portions for lunches.', fr: 'Congelez les parts en trop pour vos déjeuners.'}

- id: beef-meal
  notes:
    ingredients: {en: 'The red meat accounts for most of it', fr: 'La viande rouge en représente l’essentiel'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Cooking, then chilling or freezing', fr: 'Cuisson, puis réfrigération ou surgélation'}
  actions:
    - {en: 'Try the chicken, bean or vegetable version.', fr: 'Essayez la version au poulet, aux haricots ou aux légumes.'}
    - {en: 'Add a side of vegetables to make it go further.', fr: 'Ajoutez des légumes pour en faire un repas plus copieux.'}
    - {en: 'Reheat it in the microwave, which uses less energy than the oven.', fr: 'Réchauffez au micro-ondes, plus sobre que le four.'}

- id: ready-meal
  notes:
    ingredients: {en: 'Mostly any meat, cheese and rice in it', fr: 'Surtout la viande, le fromage et le riz du plat'}
    packaging: {en: 'Tray or can', fr: 'Barquette ou boîte'}
    sourcing: {en: 'Often kept chilled or frozen', fr: 'Souvent réfrigéré ou surgelé'}
    manufacturing: {en: 'Cooking and packing', fr: 'Cuisson et conditionnement'}
  actions:
    - {en: 'Add a side of vegetables to make it go further.', fr: 'Ajoutez des légumes pour en faire un repas plus copieux.'}
    - {en: 'Reheat it in the microwave, which uses less energy than the oven.', fr: 'Réchauffez au micro-ondes, plus sobre que le four.'}
    - {en: 'Freeze a chilled meal before its date if plans change.', fr: 'Si vos plans changent, congelez le plat avant sa date limite.'}

- id: fish-meal
  notes:
    ingredients: {en: 'Mostly catching or farming the fish', fr: 'Surtout la pêche ou l’élevage du poisson'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Preparing, assembling and chilling', fr: 'Préparation, assemblage et réfrigération'}
  actions:
    - {en: 'Add peas or edamame to make it a fuller meal.', fr: 'Ajoutez des petits pois ou des edamame pour un repas complet.'}
    - {en: 'Buy chilled dishes on the day you’ll eat them.', fr: 'Achetez les plats frais le jour où vous les mangez.'}
    - {en: 'Look for a label that certifies the fishery or farm.', fr: 'Cherchez un label qui certifie la pêcherie ou l’élevage.'}

- id: pasta-meal
  notes:
    ingredients: {en: 'Cheese, cream and any meat, more than the pasta', fr: 'Le fromage, la crème et la viande, plus que les pâtes'}
    packaging: {en: 'Tray, box or can', fr: 'Barquette, étui ou boîte'}
    sourcing: {en: 'Often kept chilled or frozen', fr: 'Souvent réfrigéré ou surgelé'}
    manufacturing: {en: 'Cooking and packing', fr: 'Cuisson et conditionnement'}
  actions:
    - {en: 'Stir in peas, spinach or broccoli to make it go further.', fr: 'Ajoutez petits pois, épinards ou brocoli pour un plat plus copieux.'}
    - {en: 'Reheat it in the microwave, which uses less energy than the oven.', fr: 'Réchauffez au micro-ondes, plus sobre que le four.'}
    - {en: 'Keep leftovers for tomorrow’s lunch.', fr: 'Gardez les restes pour le déjeuner du lendemain.'}

- id: vegetable-meal
  notes:
    ingredients: {en: 'Vegetables, pulses and oil, with any dairy', fr: 'Légumes, légumineuses, huile, parfois des laitages'}
    packaging: {en: 'Tray or can', fr: 'Barquette ou boîte'}
    sourcing: {en: 'Trucked from the kitchen to the shop', fr: 'Acheminé de l’atelier au magasin'}
    manufacturing: {en: 'Cooking and packing', fr: 'Cuisson et conditionnement'}
  actions:
    - {en: 'Add an egg, beans or bread to make it a full meal.', fr: 'Avec un œuf, des haricots ou du pain, c’est un repas complet.'}
    - {en: 'Reheat it in the microwave, which uses less energy than the oven.', fr: 'Réchauffez au micro-ondes, plus sobre que le four.'}
    - {en: 'Tuck leftovers into a wrap or a baked potato.', fr: 'Garnissez un wrap ou une pomme de terre au four avec les restes.'}

- id: potato-side
  notes:
    ingredients: {en: 'Potatoes, with oil or dairy', fr: 'Des pommes de terre, avec de l’huile ou du lait'}
    packaging: {en: 'Bag or tray', fr: 'Sachet ou barquette'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Peeling, cooking and chilling', fr: 'Épluchage, cuisson et refroidissement'}
  actions:
    - {en: 'For a small batch, an air fryer uses less energy than the oven.', fr: 'Pour une petite quantité, la friteuse à air consomme moins que le four.'}
    - {en: 'Cook them in the same oven as the main dish.', fr: 'Cuisez-les dans le même four que le plat principal.'}
    - {en: 'Fry leftovers with an egg the next day.', fr: 'Poêlez les restes avec un œuf le lendemain.'}

- id: cheese-meal
  notes:
    ingredients: {en: 'Mostly the milk behind the cheese', fr: 'Surtout le lait qui fait le fromage'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Cooking, then chilling or freezing', fr: 'Cuisson, puis réfrigération ou surgélation'}
  actions:
    - {en: 'Serve a smaller portion with a crisp green salad.', fr: 'Servez une part plus petite avec une salade croquante.'}
    - {en: 'Add mushrooms, broccoli or apple on the side.', fr: 'Accompagnez de champignons, de brocoli ou de pomme.'}
    - {en: 'Reheat leftovers for lunch the next day.', fr: 'Réchauffez les restes pour le déjeuner du lendemain.'}

- id: dumpling
  notes:
    ingredients: {en: 'Mostly the filling, above all any meat', fr: 'Surtout la farce, et d’abord la viande'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Filling, folding and cooking', fr: 'Garnissage, pliage et cuisson'}
  actions:
    - {en: 'Vegetable fillings are usually the lightest.', fr: 'Les farces aux légumes sont en général les plus légères.'}
    - {en: 'Serve a few with greens or broth for a full meal.', fr: 'Servez-en quelques-uns avec des légumes ou un bouillon.'}
    - {en: 'Take out only what you need, and keep the rest frozen.', fr: 'Ne sortez que le nécessaire, et gardez le reste au congélateur.'}

- id: soup
  notes:
    ingredients: {en: 'Mostly vegetables, with any cream, meat or fish', fr: 'Des légumes, parfois crème, viande ou poisson'}
    packaging: {en: 'Can, carton or pot', fr: 'Boîte, brique ou pot'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Cooking and sterilising', fr: 'Cuisson et stérilisation'}
  actions:
    - {en: 'Add beans or stale-bread croutons to make it a meal.', fr: 'Avec des haricots ou des croûtons de pain rassis, c’est un repas.'}
    - {en: 'Heat just the bowl you need.', fr: 'Ne réchauffez que le bol qu’il vous faut.'}
    - {en: 'Freeze what is left, or use it as a sauce.', fr: 'Congelez le reste, ou servez-vous-en comme sauce.'}

- id: dip
  notes:
    ingredients: {en: 'The main ingredient, plus oil', fr: 'L’ingrédient principal, et de l’huile'}
    packaging: {en: 'Pot or tub with a lid', fr: 'Pot avec couvercle ou opercule'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Blending and chilling', fr: 'Mixage et réfrigération'}
  actions:
    - {en: 'Use it in sandwiches in place of deli meat.', fr: 'Dans un sandwich, il remplace la charcuterie.'}
    - {en: 'Serve it with vegetables that need using up.', fr: 'Servez-le avec les légumes à finir.'}
    - {en: 'Keep it covered, and finish it within a few days.', fr: 'Gardez-le couvert, et finissez-le en quelques jours.'}

- id: deli-salad
  notes:
    ingredients: {en: 'The dressing, and any meat, fish or cheese', fr: 'La sauce, et la viande, le poisson ou le fromage'}
    packaging: {en: 'Pot or tub with a lid', fr: 'Pot avec couvercle ou opercule'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Chopping, mixing and chilling', fr: 'Découpe, mélange et réfrigération'}
  actions:
    - {en: 'Stir in chickpeas or extra vegetables to stretch it.', fr: 'Ajoutez des pois chiches ou des crudités pour plus de parts.'}
    - {en: 'Buy a size you’ll finish in two days.', fr: 'Prenez un format à finir en deux jours.'}
    - {en: 'Keep it in a cool bag on picnics, so leftovers last.', fr: 'En pique-nique, gardez-la dans une glacière.'}

- id: sandwich
  notes:
    ingredients: {en: 'Mostly the filling, not the bread', fr: 'Surtout la garniture, plus que le pain'}
    packaging: {en: 'Wrapper or box', fr: 'Sachet ou étui'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Assembling and chilling', fr: 'Assemblage et réfrigération'}
  actions:
    - {en: 'Falafel, hummus or egg fillings are among the lightest.', fr: 'Falafel, houmous ou œuf comptent parmi les garnitures les plus légères.'}
    - {en: 'Make your own from last night’s leftovers.', fr: 'Faites le vôtre avec les restes de la veille.'}
    - {en: 'Buy it on the day you’ll eat it.', fr: 'Achetez-le le jour où vous le mangez.'}

- id: baby-food
  notes:
    ingredients: {en: 'Fruit, vegetables or grains, and any meat or milk', fr: 'Fruits, légumes ou céréales, parfois viande ou lait'}
    packaging: {en: 'Small jars, pouches or boxes', fr: 'Petits pots, gourdes ou boîtes'}
    sourcing: {en: 'Travels and keeps without a fridge', fr: 'Voyage et se garde sans réfrigération'}
    manufacturing: {en: 'Cooking, then sterilising or drying', fr: 'Cuisson, puis stérilisation ou séchage'}
  actions:
    - {en: 'Serve a little in a bowl, so the rest stays clean for later.', fr: 'Servez un peu dans un bol pour garder le reste intact.'}
    - {en: 'Try one pack of a new flavour before stocking up.', fr: 'Testez une nouvelle saveur avant d’en faire provision.'}
    - {en: 'Reuse or recycle the jars and boxes.', fr: 'Réutilisez ou triez les pots et les boîtes.'}
