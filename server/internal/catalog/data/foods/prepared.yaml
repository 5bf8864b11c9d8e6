- id: cheese-pizza
  en: [Cheese pizza, pizza, margherita pizza, frozen pizza, margherita]
  fr: [Pizza margherita, pizza, pizza au fromage, pizza surgelée]
  family: pizza
  aisle: frozen
  illustration: pizza
  contains: [dairy, gluten]
  agribalyse: {code: '25404', agriculture: 0.951, processing: 0.206, packaging: 0.254, transport: 0.276, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:cheese-and-tomato-pizzas, en:cheese-pizzas, en:margherita-pizzas]

- id: four-cheese-pizza
  en: [Four-cheese pizza]
  fr: [Pizza quatre fromages, pizza 4 fromages]
  family: pizza
  aisle: frozen
  illustration: pizza
  contains: [dairy, gluten]
  agribalyse: {code: '25478', agriculture: 2.67, processing: 0.28, packaging: 0.254, transport: 0.259, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:five-cheese-pizza, en:four-cheese-pizza, en:six-cheese-pizza, en:three-cheese-pizza]
  swaps: pizza

- id: vegetable-pizza
  en: [Vegetable pizza, veggie pizza, mushroom pizza]
  fr: [Pizza aux légumes, pizza végétarienne]
  family: pizza
  aisle: frozen
  illustration: pizza
  contains: [dairy, gluten]
  agribalyse: {code: '25472', agriculture: 2.51, processing: 0.242, packaging: 0.254, transport: 0.264, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:cheese-and-mushrooms-pizza, en:vegan-pizzas, en:vegetable-pizza, en:vegetarian-pizzas]

- id: pepperoni-pizza
  en: [Pepperoni pizza, salami pizza]
  fr: [Pizza au pepperoni, pizza au chorizo]
  family: pizza
  aisle: frozen
  illustration: pizza
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25462', agriculture: 1.95, processing: 0.257, packaging: 0.254, transport: 0.27, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:chicken-pizza, en:chorizo-pizzas, en:pizzas]
  swaps: pizza

- id: ham-pizza
  en: [Ham pizza, hawaiian pizza, ham and cheese pizza, calzone]
  fr: [Pizza jambon fromage, pizza reine, pizza royale, pizza au jambon, calzone]
  family: pizza
  aisle: frozen
  illustration: pizza
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25435', agriculture: 2.32, processing: 0.242, packaging: 0.254, transport: 0.274, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags:
    - en:cheese-and-onion-pizza-with-lardoons
    - en:cured-ham-pizza
    - en:goat-cheese-and-bacon-pizzas
    - en:ham-pizzas
    - en:kebab-pizzas
    - en:pizza-with-ham-and-cheese
    - en:pizza-with-raclette-cheese-and-lardoons
    - en:regina-pizza
    - en:speck-pizza
  swaps: pizza

- id: beef-pizza
  en: [Beef pizza, meat pizza, meat feast pizza, meat lovers pizza]
  fr: [Pizza bolognaise, pizza à la viande]
  family: pizza
  aisle: frozen
  illustration: pizza
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25457', agriculture: 7.01, processing: 0.24, packaging: 0.254, transport: 0.28, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:bolognese-pizzas]
  swaps: pizza

- id: tarte-flambee
  en: [Tarte flambée, flammekueche]
  fr: [Flammekueche, tarte flambée]
  family: pizza
  aisle: frozen
  illustration: pizza
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25550', agriculture: 1.87, processing: 0.195, packaging: 0.46, transport: 0.273, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:flammekueche]
  swaps: pizza

- id: quiche-lorraine
  en: [Quiche lorraine, quiche]
  fr: [Quiche lorraine, quiche]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25405', agriculture: 3.43, processing: 0.25, packaging: 0.46, transport: 0.285, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:lorraine-quiche, en:quiches]
  swaps: quiche

- id: cheese-tart
  en: [Cheese tart, cheese and onion quiche, cheese pasty, spanakopita]
  fr: [Tarte au fromage, feuilleté au fromage, tarte chèvre épinards]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25444', agriculture: 2.37, processing: 0.262, packaging: 0.46, transport: 0.277, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:cheese-in-puff-pastry, en:cheese-pies, en:goat-cheese-and-spinach-tart, en:maroilles-tarts]
  swaps: quiche

- id: vegetable-tart
  en: [Vegetable tart, vegetable quiche, leek tart]
  fr: [Tarte aux légumes, tarte aux poireaux, tarte à l’oignon, pissaladière]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25417', agriculture: 1.43, processing: 0.21, packaging: 0.46, transport: 0.307, retail: 0.0418}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags:
    - en:leek-quiche
    - en:onion-tart
    - en:pissaladieres
    - en:provencal-style-tart
    - en:tomatoes-pies
    - en:vegetables-pies

- id: meat-pie
  en: [Meat pie, steak pie, cornish pasty, pasty, tourtière, steak and kidney pie, empanada, beef pie]
  fr: [Tourte à la viande, tourtière, friand à la viande, pâté à la viande, empanada]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25402', agriculture: 13.1, processing: 0.303, packaging: 0.533, transport: 0.305, retail: 0.0417}
  proxy: {en: 'Meat pastry', fr: 'Friand à la viande'}
  packageGrams: 400
  pieceGrams: 200
  unitGrams: {slice: 100}
  categoryTags: [en:meat-in-puff-pastry, en:meat-pies]
  swaps: meat-pie

- id: pork-pie
  en: [Pork pie, pâté en croûte]
  fr: [Pâté en croûte, pâté croûte]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '8391', agriculture: 9.85, processing: 0.183, packaging: 0.969, transport: 0.274, retail: 0.0209}
  packageGrams: 280
  pieceGrams: 140
  unitGrams: {slice: 100}
  categoryTags: [en:pate-in-crust]
  swaps: meat-pie

- id: sausage-roll
  en: [Sausage rolls, pigs in blankets, pigs in a blanket, corn dog]
  fr: [Roulés à la saucisse, feuilleté à la saucisse, pogo]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25508', agriculture: 4.55, processing: 0.282, packaging: 0.533, transport: 0.289, retail: 0.0417}
  proxy: {en: 'Ham and cheese pastry', fr: 'Feuilleté jambon fromage'}
  packageGrams: 260
  pieceGrams: 65
  unitGrams: {slice: 100}
  categoryTags:
    - en:ham-and-cheese-croissants
    - en:ham-croissants
    - en:puff-pastries-with-ham-and-cheese
    - en:sausage-in-a-brioche-crust
  swaps: quiche

- id: chicken-pot-pie
  en: [Chicken pot pie, chicken pie, pot pie, vol-au-vent]
  gb: [Chicken pie]
  fr: [Tourte au poulet, pâté au poulet, bouchée à la reine, vol-au-vent]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25412', agriculture: 3.09, processing: 0.451, packaging: 0.533, transport: 0.507, retail: 0.0418}
  proxy: {en: 'Poultry vol-au-vent', fr: 'Bouchée à la reine'}
  packageGrams: 500
  pieceGrams: 250
  unitGrams: {slice: 100}
  categoryTags: [en:vol-au-vent-with-meat]
  swaps: quiche

- id: filled-crepe
  en: [Ham and cheese crêpes, savory crepe, filled crepe]
  fr: [Crêpes jambon fromage, galette complète, crêpe fourrée]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25410', agriculture: 3.28, processing: 0.269, packaging: 0.366, transport: 0.256, retail: 0.0417}
  packageGrams: 260
  pieceGrams: 130
  unitGrams: {slice: 100}
  categoryTags:
    - en:buckwheat-crepe-filled-with-cheese-ham-and-mushrooms
    - en:buckwheat-crepe-with-cheese-and-ham
    - en:buckwheat-crepe-with-mushrooms
    - en:cooked-crepe-filled-with-mushrooms
    - en:crepe-filled-with-cheese
    - en:crepe-filled-with-cheese-and-bechamel-sauce
    - en:crepe-filled-with-egg-ham-and-cheese
    - en:crepe-filled-with-ham
    - en:crepe-filled-with-scallops
    - en:crepes-filled-with-fish
    - en:crepes-filled-with-seafood
    - en:ham-and-mushroom-pancake-in-cheese-sauce
  swaps: quiche

- id: spanish-omelet
  en: [Spanish omelet, spanish omelette, tortilla española, omelet, omelette, frittata]
  gb: [Spanish omelette]
  fr: [Tortilla espagnole, omelette]
  family: savory-pastry
  aisle: deli
  illustration: cooking
  contains: [egg]
  agribalyse: {code: '22510', agriculture: 0.571, processing: 0.163, packaging: 0.119, transport: 0.256, retail: 0.0418}
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:herb-omelette, en:omelettes, en:spanish-omelettes]

- id: seafood-pastry
  en: [Seafood pastry, salmon en croûte, salmon quiche]
  fr: [Feuilleté au poisson, feuilleté au saumon, tarte au saumon]
  family: savory-pastry
  aisle: deli
  illustration: pie
  contains: [fish, dairy, egg, gluten]
  agribalyse: {code: '25151', agriculture: 3.28, processing: 0.21, packaging: 0.533, transport: 0.529, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 100}
  categoryTags:
    - en:fish-in-puff-pastry
    - en:salmon-quiches
    - en:scallops-tart
    - en:seafood-in-puff-pastry
    - en:squid-and-spicy-tomato-sauce-pie
  swaps: quiche

- id: quenelle
  en: [Quenelles]
  fr: [Quenelles, quenelle de volaille, quenelle de brochet]
  family: savory-pastry
  aisle: deli
  illustration: dumpling
  contains: [meat, fish, dairy, egg, gluten]
  agribalyse: {code: '8910', agriculture: 4, processing: 0.608, packaging: 0.283, transport: 0.34, retail: 0.0417}
  packageGrams: 240
  pieceGrams: 40
  unitGrams: {slice: 100}
  categoryTags: [en:fish-quenelle, en:fish-quenelle-in-sauce, en:poultry-quenelle, en:poultry-quenelle-in-sauce]

- id: beef-lasagna
  en: [Beef lasagna, lasagna, lasagne, meat lasagna, cannelloni]
  gb: [Beef lasagne]
  fr: [Lasagnes à la bolognaise, lasagnes, cannelloni]
  family: beef-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25081', agriculture: 4.1, processing: 0.702, packaging: 0.915, transport: 0.341, retail: 0.0272}
  packageGrams: 400
  pieceGrams: 400
  categoryTags:
    - en:beef-cannelloni
    - en:bolognese-cannelloni
    - en:bolognese-lasagne
    - en:meat-lasagnas
    - en:prepared-lasagne
  swaps: lasagna

- id: spaghetti-bolognese
  en: [Spaghetti bolognese, pasta bolognese, spaghetti and meatballs]
  fr: [Spaghettis bolognaise, pâtes à la bolognaise]
  family: beef-meal
  aisle: frozen
  illustration: spaghetti
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25085', agriculture: 4.55, processing: 0.554, packaging: 0.915, transport: 0.408, retail: 0.0691}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:bolognese-style-pasta]
  swaps: lasagna

- id: cottage-pie
  en: [Cottage pie, shepherd's pie]
  fr: [Hachis parmentier, pâté chinois]
  family: beef-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25009', agriculture: 11, processing: 0.248, packaging: 0.452, transport: 0.294, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:beef-cottage-pies]
  swaps: lasagna

- id: chili-con-carne
  en: [Chili con carne, chilli con carne, beef chili, canned chili]
  gb: [Chilli con carne]
  fr: [Chili con carne]
  family: beef-meal
  aisle: pantry
  illustration: shallow-pan-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25111', agriculture: 18.5, processing: 0.283, packaging: 0.452, transport: 0.307, retail: 0.0417}
  density: 1.07
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 425}
  categoryTags: [en:chili-con-carne]
  swaps: chili

- id: beef-stew
  en: [Beef stew, beef bourguignon, beef casserole, goulash, beef curry]
  fr: [Bœuf bourguignon, bœuf carottes, ragoût de bœuf, pot-au-feu, carbonade]
  family: beef-meal
  aisle: frozen
  illustration: pot-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25033', agriculture: 24.1, processing: 0.251, packaging: 0.39, transport: 0.312, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags:
    - en:beef-dishes
    - en:beef-in-sauce
    - en:beef-stew-with-carrots
    - en:boeufs-bourguignons
    - en:boiled-meat-with-vegetables
  swaps: beef-meal

- id: veal-blanquette
  en: [Veal blanquette]
  fr: [Blanquette de veau, blanquette]
  family: beef-meal
  aisle: frozen
  illustration: pot-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25001', agriculture: 18.4, processing: 0.25, packaging: 0.39, transport: 0.299, retail: 0.0418}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:osso-buco, en:veal-blanquettes]
  swaps: beef-meal

- id: moussaka
  en: [Moussaka]
  fr: [Moussaka]
  family: beef-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25123', agriculture: 22.6, processing: 0.233, packaging: 0.452, transport: 0.306, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:moussaka]
  swaps: lasagna

- id: lamb-stew
  en: [Lamb stew, lamb tagine, lamb curry, irish stew, lamb hotpot]
  fr: [Tajine d’agneau, navarin d’agneau]
  family: beef-meal
  aisle: frozen
  illustration: pot-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25159', agriculture: 26.8, processing: 0.241, packaging: 0.452, transport: 0.316, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:couscous-with-mutton, en:stewed-lamb-garnished-with-potatoes-and-other-vegetables]
  swaps: beef-meal

- id: cheeseburger
  en: [Cheeseburger, big mac]
  fr: [Cheeseburger, hamburger, burger]
  family: beef-meal
  aisle: frozen
  illustration: hamburger
  contains: [meat, dairy, egg, gluten, sesame]
  agribalyse: {code: '25414', agriculture: 17.4, processing: 0.318, packaging: 0.676, transport: 0.303, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 200
  categoryTags:
    - en:cheeseburgers
    - en:cheeseburgers-from-fast-food-restaurants
    - en:hamburgers
    - en:hamburgers-from-fast-food
  swaps: cheeseburger

- id: burrito
  en: [Burrito, enchilada, taquito, tamale]
  fr: [Burrito, enchilada]
  family: beef-meal
  aisle: frozen
  illustration: burrito
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25459', agriculture: 7.68, processing: 0.249, packaging: 0.367, transport: 0.276, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 200
  categoryTags: [en:burritos]
  swaps: cheeseburger

- id: doner-kebab
  en: [Doner kebab, kebab, gyro, shawarma]
  fr: [Kebab, sandwich grec, shawarma]
  family: beef-meal
  aisle: deli
  illustration: stuffed-flatbread
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25428', agriculture: 11.2, processing: 0.217, packaging: 0.331, transport: 0.265, retail: 0.0417}
  packageGrams: 350
  pieceGrams: 350
  categoryTags: [en:baguette-kebab-with-vegetables, en:doner-kebab]
  swaps: cheeseburger

- id: chicken-curry
  en: [Chicken curry, chicken tikka masala, butter chicken, chicken korma, thai green curry]
  fr: [Poulet au curry, curry de poulet, poulet tikka masala, poulet au beurre]
  family: ready-meal
  aisle: frozen
  illustration: curry-rice
  contains: [meat, dairy, tree_nuts]
  agribalyse: {code: '25174', agriculture: 3.67, processing: 1.21, packaging: 0.39, transport: 0.35, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:chicken-curry, en:chicken-with-curry-and-coconut-milk-sauce]
  swaps: ready-meal

- id: chicken-casserole
  en: [Chicken casserole, chicken stew, coq au vin, chicken tagine]
  fr: [Poulet basquaise, tajine de poulet, coq au vin]
  family: ready-meal
  aisle: frozen
  illustration: pot-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25190', agriculture: 2.72, processing: 0.918, packaging: 0.452, transport: 0.333, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:basque-style-chicken, en:chicken-tajine, en:meals-with-chicken, en:poultry-meals]
  swaps: ready-meal

- id: ready-meal
  en: [Ready meal, frozen dinner, TV dinner, microwave meal, frozen meal]
  fr: [Plat préparé, plat cuisiné, repas surgelé]
  family: ready-meal
  aisle: frozen
  illustration: bento-box
  contains: [meat, dairy, egg, gluten, soy]
  agribalyse: {code: '25184', agriculture: 1.42, processing: 0.166, packaging: 0.945, transport: 0.326, retail: 0.0418}
  proxy: {en: 'Rice with chicken', fr: 'Riz au poulet'}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:meals, en:meals-with-meat, en:rice-dishes]
  swaps: ready-meal

- id: fried-rice
  en: [Fried rice, egg fried rice, biryani, jambalaya]
  fr: [Riz cantonais, riz frit]
  family: ready-meal
  aisle: frozen
  illustration: cooked-rice
  contains: [meat, fish, egg, gluten, soy]
  agribalyse: {code: '25088', agriculture: 1.56, processing: 0.18, packaging: 0.945, transport: 0.356, retail: 0.0417}
  density: 0.58
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:fried-rice, en:white-rice-cooked-with-vegetables-and-meat]
  swaps: ready-meal

- id: paella
  en: [Paella]
  fr: [Paella]
  family: ready-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat, fish]
  agribalyse: {code: '25031', agriculture: 1.97, processing: 0.319, packaging: 0.543, transport: 0.395, retail: 0.0417}
  packageGrams: 900
  pieceGrams: 400
  categoryTags: [en:paella]
  swaps: ready-meal

- id: prepared-risotto
  en: [Risotto, mushroom risotto]
  fr: [Risotto]
  family: ready-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [dairy]
  agribalyse: {code: '25187', agriculture: 1.35, processing: 0.261, packaging: 0.945, transport: 0.655, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags:
    - en:crab-risottos
    - en:risotto-with-cheese
    - en:risotto-with-seafood
    - en:risottos
    - en:shrimp-risottos
    - en:vegetable-risottos
  swaps: ready-meal

- id: couscous-royal
  en: [Couscous royal, chicken couscous]
  fr: [Couscous royal, couscous au poulet]
  family: ready-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25127', agriculture: 2.6, processing: 0.455, packaging: 0.452, transport: 0.282, retail: 0.0417}
  packageGrams: 900
  pieceGrams: 400
  categoryTags: [en:couscous-with-meat, en:prepared-couscous, en:royal-couscous]
  swaps: ready-meal

- id: stir-fried-noodles
  en: [Stir-fried noodles, chow mein, pad thai, lo mein]
  fr: [Nouilles sautées, pad thaï]
  family: ready-meal
  aisle: frozen
  illustration: takeout-box
  contains: [fish, egg, gluten, soy, peanuts, sesame]
  agribalyse: {code: '25183', agriculture: 2.96, processing: 0.535, packaging: 0.915, transport: 0.425, retail: 0.0272}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:sauteed-noodles-with-shrimps]
  swaps: ready-meal

- id: choucroute-garnie
  en: [Choucroute garnie]
  fr: [Choucroute garnie]
  family: ready-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat]
  agribalyse: {code: '25003', agriculture: 1.21, processing: 0.258, packaging: 0.452, transport: 0.259, retail: 0.0417}
  packageGrams: 800
  pieceGrams: 400
  categoryTags: [en:pork-sausage-stew-with-cabbage-carrots-and-potatoes, en:sauerkraut-with-garnish, en:sauerkrauts]

- id: cassoulet
  en: [Cassoulet]
  fr: [Cassoulet]
  family: ready-meal
  aisle: pantry
  illustration: shallow-pan-of-food
  contains: [meat, gluten]
  agribalyse: {code: '25098', agriculture: 1.57, processing: 0.194, packaging: 0.197, transport: 0.143, retail: 0.0165}
  packageGrams: 840
  pieceGrams: 400
  unitGrams: {can: 840}
  categoryTags: [en:cassoulets, en:cassoulets-with-duck-confit, en:pork-cassoulets, en:white-bean-stew-with-goose]

- id: sausages-with-lentils
  en: [Sausages with lentils]
  fr: [Saucisses aux lentilles, petit salé aux lentilles]
  family: ready-meal
  aisle: pantry
  illustration: shallow-pan-of-food
  contains: [meat]
  agribalyse: {code: '25010', agriculture: 1.01, processing: 0.2, packaging: 0.197, transport: 0.23, retail: 0.0175}
  packageGrams: 840
  pieceGrams: 400
  unitGrams: {can: 840}
  categoryTags: [en:salt-cured-pork-belly-with-lentils, en:sausages-with-lentils]

- id: stuffed-vegetables
  en: [Stuffed vegetables, stuffed pepper, stuffed tomato, cabbage roll, stuffed cabbage]
  fr: [Tomates farcies, légumes farcis, chou farci, cigares au chou]
  family: ready-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat, egg, gluten]
  agribalyse: {code: '25103', agriculture: 2.51, processing: 0.156, packaging: 0.452, transport: 0.287, retail: 0.0418}
  packageGrams: 680
  pieceGrams: 170
  categoryTags: [en:stuffed-cabbage, en:stuffed-tomatoes, en:stuffed-vegetables]
  swaps: ready-meal

- id: fish-pie
  en: [Fish pie, fisherman's pie, brandade]
  fr: [Parmentier de poisson, brandade de morue, brandade, gratin de poisson]
  family: fish-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [fish, dairy, egg, gluten]
  agribalyse: {code: '25154', agriculture: 7.83, processing: 0.187, packaging: 0.543, transport: 0.989, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags:
    - en:cod-brandade
    - en:fish-brandade
    - en:fish-gratin
    - en:meals-with-cooked-white-fish
    - en:seafood-au-gratin
    - fr:brandades-de-morue-parmentiere
    - fr:cassolette-de-fruits-de-mer
    - fr:cassolette-de-fruits-de-mer-a-cuire
    - fr:cassolette-de-poissons
  swaps: fish-meal

- id: fish-in-sauce
  en: [Fish in sauce, cod in parsley sauce]
  fr: [Poisson en sauce, poisson à la bordelaise]
  family: fish-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [fish, dairy, gluten]
  agribalyse: {code: '26054', agriculture: 7.54, processing: 0.618, packaging: 0.525, transport: 0.953, retail: 0.0665}
  packageGrams: 400
  pieceGrams: 400
  categoryTags:
    - en:fish-with-bordelaise-sauce
    - en:frozen-fish-in-sauce
    - en:white-fish-with-florentine-sauce
    - en:white-fish-with-mustard-sauce
    - en:white-fish-with-parisian-style-sauce
    - en:white-fish-with-provencal-sauce
    - en:white-fish-with-sorrel-sauce
    - en:white-fish-with-tarragon-sauce
    - fr:poisson-blanc-a-la-mariniere
  swaps: fish-meal

- id: mussels-in-white-wine
  en: [Mussels in white wine, moules marinière]
  fr: [Moules marinières, moules farcies]
  family: fish-meal
  aisle: frozen
  illustration: oyster
  contains: [fish, dairy, gluten]
  agribalyse: {code: '10082', agriculture: 2.07, processing: 0.768, packaging: 0.208, transport: 0.371, retail: 0.0417}
  packageGrams: 900
  pieceGrams: 400
  categoryTags: [en:filled-mussels, en:mussels-in-a-shallot-and-white-wine-broth]

- id: sushi
  en: [Sushi, maki, sushi roll, california roll, poke bowl]
  fr: [Sushis, maki, poke bowl]
  family: fish-meal
  aisle: deli
  illustration: sushi
  contains: [fish, egg, gluten, soy, sesame]
  agribalyse: {code: '25456', agriculture: 1.65, processing: 0.0281, packaging: 0.543, transport: 0.388, retail: 0.0418}
  packageGrams: 250
  pieceGrams: 30
  categoryTags:
    - en:avocado-and-salmon-sushis
    - en:californian-makis
    - en:salmon-sushis
    - en:shrimp-sushis
    - en:sushi-and-maki
    - en:sushi-medley
    - en:sushi-with-seafood-products
    - en:tuna-sushis

- id: macaroni-and-cheese
  en: [Macaroni and cheese, mac and cheese, mac n cheese, mac & cheese, kraft dinner, pasta bake, KD]
  gb: [Macaroni cheese]
  fr: [Gratin de pâtes, macaroni au fromage]
  family: pasta-meal
  aisle: frozen
  illustration: spaghetti
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25122', agriculture: 1.63, processing: 0.718, packaging: 0.915, transport: 0.298, retail: 0.0272}
  density: 0.85
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:instant-pasta-with-cheese, en:pasta-dishes, en:pasta-gratin, en:pasta-with-cheese-sauce]
  swaps: pasta-meal

- id: pasta-carbonara
  en: [Pasta carbonara, spaghetti carbonara]
  fr: [Pâtes à la carbonara]
  family: pasta-meal
  aisle: frozen
  illustration: spaghetti
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25135', agriculture: 1.69, processing: 0.611, packaging: 0.915, transport: 0.339, retail: 0.0272}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:carbonara-style-pasta]
  swaps: pasta-meal

- id: vegetable-lasagna
  en: [Vegetable lasagna, veggie lasagna, spinach lasagna]
  gb: [Vegetable lasagne]
  fr: [Lasagnes aux légumes, lasagnes végétariennes]
  family: pasta-meal
  aisle: frozen
  illustration: spaghetti
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25131', agriculture: 1.5, processing: 0.449, packaging: 0.915, transport: 0.316, retail: 0.0272}
  packageGrams: 400
  pieceGrams: 400
  categoryTags:
    - en:cannelloni-with-cooked-vegetables
    - en:cannelloni-with-cooked-vegetables-and-goat-cheese
    - en:cannelloni-with-goat-cheese-and-spinach
    - en:cannelloni-with-vegetables
    - en:lasagna-with-cooked-vegetables
    - en:lasagna-with-cooked-vegetables-and-goat-cheese
    - en:lasagne-with-goat-cheese-and-spinach
    - en:ravioli-with-ricotta-and-spinach
    - en:vegetable-lasagnas
    - en:vegetarian-cannelloni
  swaps: pasta-meal

- id: cheese-ravioli
  en: [Cheese ravioli, ravioli, tortellini, cheese tortellini, tortelloni, stuffed pasta, filled pasta,
       spinach and ricotta ravioli]
  fr: [Raviolis au fromage, ravioli, tortellini, ravioles, pâtes farcies]
  family: pasta-meal
  aisle: deli
  illustration: spaghetti
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25181', agriculture: 2.09, processing: 0.249, packaging: 0.915, transport: 0.308, retail: 0.0272}
  density: 0.45
  packageGrams: 250
  categoryTags:
    - en:cooked-fresh-pasta-stuffed-with-cheese-and-vegetables
    - en:cooked-ravioles-du-dauphine
    - en:fresh-pasta-stuffed-with-cheese
    - en:fresh-pasta-stuffed-with-cheese-and-vegetables
    - en:pasta-stuffed-with-cheese
    - en:ravioles-du-dauphine
    - en:stuffed-pastas
  swaps: cheese-ravioli

- id: vegetable-ravioli
  en: [Vegetable ravioli, mushroom ravioli, pumpkin ravioli, butternut squash ravioli]
  fr: [Raviolis aux légumes, raviolis aux champignons]
  family: pasta-meal
  aisle: deli
  illustration: spaghetti
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25203', agriculture: 1.12, processing: 0.253, packaging: 0.915, transport: 0.312, retail: 0.0272}
  density: 0.45
  packageGrams: 250
  categoryTags:
    - en:canned-vegetable-raviolis-in-tomato-sauce
    - en:cooked-fresh-pasta-stuffed-with-vegetables
    - en:fresh-pasta-stuffed-with-vegetables
    - en:pasta-stuffed-with-vegetables
    - en:ravioli-with-vegetables

- id: meat-ravioli
  en: [Meat ravioli, beef ravioli, meat tortellini, beef tortellini]
  fr: [Raviolis à la viande, raviolis au bœuf]
  family: pasta-meal
  aisle: deli
  illustration: spaghetti
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25157', agriculture: 13.5, processing: 0.287, packaging: 0.915, transport: 0.334, retail: 0.0272}
  density: 0.45
  packageGrams: 250
  categoryTags: [en:cooked-fresh-pasta-stuffed-with-meat, en:fresh-pasta-stuffed-with-meat, en:pasta-stuffed-with-meat]
  swaps: meat-ravioli

- id: canned-ravioli
  en: [Canned ravioli, spaghetti hoops, spaghettios, canned pasta]
  gb: [Tinned ravioli]
  fr: [Raviolis en conserve, raviolis en boîte]
  family: pasta-meal
  aisle: pantry
  illustration: canned-food
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25019', agriculture: 2.74, processing: 0.214, packaging: 0.902, transport: 0.22, retail: 0.0175}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:canned-meat-raviolis-in-tomato-sauce, en:canned-raviolis, en:meat-ravioli]
  swaps: pasta-meal

- id: ratatouille
  en: [Ratatouille, caponata]
  fr: [Ratatouille, piperade, caponata]
  family: vegetable-meal
  aisle: pantry
  illustration: pot-of-food
  agribalyse: {code: '25018', agriculture: 0.257, processing: 0.171, packaging: 0.482, transport: 0.3, retail: 0.0417}
  density: 1
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags:
    - en:basque-style-piperade
    - en:prepared-zucchini
    - en:ratatouille
    - en:riste-with-eggplant-and-tomatoes-and-onions

- id: vegetable-curry
  en: [Vegetable curry, vegetarian curry, chana masala, vegetable tagine]
  fr: [Curry de légumes, couscous de légumes, tajine de légumes]
  family: vegetable-meal
  aisle: frozen
  illustration: curry-rice
  contains: [dairy, gluten, tree_nuts]
  agribalyse: {code: '25150', agriculture: 0.164, processing: 0.235, packaging: 0.945, transport: 0.312, retail: 0.0417}
  proxy: {en: 'Vegetable couscous', fr: 'Couscous de légumes'}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:couscous-with-vegetables, en:plant-based-meals]

- id: bean-chili
  en: [Bean chili, vegetarian chili, veggie chili, chili sin carne]
  gb: [Bean chilli]
  fr: [Chili végétarien, chili sin carne]
  family: vegetable-meal
  aisle: pantry
  illustration: pot-of-food
  contains: [soy]
  agribalyse: {code: '20194', agriculture: 0.0836, processing: 0.19, packaging: 0.288, transport: 0.155, retail: 0.0163}
  proxy: {en: 'Baked beans', fr: 'Haricots blancs à la tomate'}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:bean-dishes]

- id: lentil-dal
  en: [Lentil dal, dal, dhal, dahl, daal]
  fr: [Dahl de lentilles, dahl, dal]
  family: vegetable-meal
  aisle: pantry
  illustration: curry-rice
  contains: [dairy]
  agribalyse: {code: '20510', agriculture: 0.0941, processing: 0.1299, packaging: 0.2883, transport: 0.2134, retail: 0.0163}
  proxy: {en: 'Canned cooked lentils', fr: 'Lentilles cuisinées en conserve'}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:lentil-dishes]

- id: vegetable-gratin
  en: [Vegetable gratin, cauliflower cheese, eggplant parmesan, creamed spinach]
  fr: [Gratin de légumes, gratin de chou-fleur, épinards à la crème]
  family: vegetable-meal
  aisle: frozen
  illustration: pot-of-food
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25162', agriculture: 0.919, processing: 0.209, packaging: 0.482, transport: 0.269, retail: 0.0418}
  packageGrams: 400
  pieceGrams: 400
  categoryTags:
    - en:cauliflower-gratins
    - en:eggplant-gratin
    - en:gratins
    - en:spinach-with-cream-sauce
    - en:vegetable-gratins
    - en:vegetables-au-gratin-in-bechamel-sauce

- id: vegetable-fritter
  en: [Vegetable fritters, onion ring, onion bhaji, pakora, bhaji]
  fr: [Beignets de légumes, rondelles d’oignon, oignons frits en beignet]
  family: vegetable-meal
  aisle: frozen
  illustration: falafel
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25556', agriculture: 0.578, processing: 0.177, packaging: 0.482, transport: 0.278, retail: 0.0418}
  packageGrams: 400
  pieceGrams: 30
  categoryTags: [en:breaded-vegetables, en:vegetable-fritters]

- id: french-fries
  en: [French fries, fries, frozen fries, oven fries, potato wedge, curly fries, sweet potato fries]
  gb: [Oven chips, chips, frozen chips]
  fr: [Frites, frites surgelées, frites au four, potatoes]
  family: potato-side
  aisle: frozen
  illustration: french-fries
  agribalyse: {code: '4044', agriculture: 0.106, processing: 0.0872, packaging: 0.173, transport: 0.254, retail: 0.117}
  packageGrams: 750
  unitGrams: {bag: 750}
  categoryTags:
    - en:frozen-deep-fried-french-fries
    - en:frozen-french-fries-to-deep-fry
    - en:frozen-french-fries-to-roast
    - en:frozen-fried-potatoes
    - en:frozen-microwave-fries
    - en:frozen-roasted-french-fries
    - en:microwave-potato-fries
    - en:potato-fries

- id: hash-browns
  en: [Hash browns, hashbrown, tater tot, rösti, potato waffle, latke, potato pancake]
  fr: [Röstis, galette de pommes de terre, pommes de terre rissolées]
  family: potato-side
  aisle: frozen
  illustration: french-fries
  agribalyse: {code: '4039', agriculture: 0.268, processing: 0.153, packaging: 0.164, transport: 0.256, retail: 0.0417}
  density: 0.89
  packageGrams: 600
  pieceGrams: 60
  categoryTags:
    - en:fried-potato-cubes
    - en:frozen-cooked-pre-fried-potato-cubes
    - en:frozen-fried-potato-cubes
    - en:frozen-mashed-potatoes
    - en:rostis

- id: potato-croquette
  en: [Potato croquettes, duchess potato, croquette]
  fr: [Pommes duchesse, pommes dauphine, pommes noisettes, croquettes de pommes de terre]
  family: potato-side
  aisle: frozen
  illustration: french-fries
  contains: [dairy, egg, gluten]
  agribalyse: {code: '4042', agriculture: 0.89, processing: 0.0867, packaging: 0.173, transport: 0.282, retail: 0.117}
  packageGrams: 600
  pieceGrams: 20
  categoryTags:
    - en:duchesse-potatoes
    - en:frozen-baked-potatoes
    - en:frozen-duchesse-potatoes
    - en:frozen-pommes-dauphines
    - en:frozen-pommes-noisettes
    - xx:pommes-dauphines
    - xx:pommes-noisettes

- id: mashed-potatoes
  en: [Mashed potatoes, mash]
  fr: [Purée de pommes de terre, purée, patates pilées]
  family: potato-side
  aisle: deli
  illustration: potato
  contains: [dairy]
  agribalyse: {code: '4018', agriculture: 0.829, processing: 0.182, packaging: 0.448, transport: 0.191, retail: 0.0269}
  density: 0.89
  packageGrams: 450
  categoryTags: [en:mashed-potatoes, en:unsalted-potato-puree-with-milk-and-butter]

- id: potato-gratin
  en: [Potato gratin, scalloped potatoes, dauphinoise potatoes, potatoes au gratin]
  fr: [Gratin dauphinois, gratin de pommes de terre]
  family: potato-side
  aisle: frozen
  illustration: potato
  contains: [dairy, gluten]
  agribalyse: {code: '25056', agriculture: 0.986, processing: 0.209, packaging: 0.482, transport: 0.266, retail: 0.0417}
  packageGrams: 450
  categoryTags: [en:dauphine-style-creamed-potatoes-au-gratin, en:potato-gratin]

- id: tartiflette
  en: [Tartiflette, aligot, poutine]
  fr: [Tartiflette, aligot, poutine, truffade]
  family: cheese-meal
  aisle: frozen
  illustration: shallow-pan-of-food
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25137', agriculture: 1.98, processing: 0.223, packaging: 0.945, transport: 0.32, retail: 0.0418}
  packageGrams: 450
  categoryTags: [en:aligots, en:tartiflettes]
  swaps: tartiflette

- id: cheese-fondue
  en: [Cheese fondue, fondue]
  fr: [Fondue savoyarde, fondue au fromage]
  family: cheese-meal
  aisle: frozen
  illustration: fondue
  contains: [dairy, gluten]
  agribalyse: {code: '25509', agriculture: 2.99, processing: 0.339, packaging: 0.945, transport: 0.302, retail: 0.0417}
  packageGrams: 450
  categoryTags: [en:preparations-for-fondue]
  swaps: tartiflette

- id: mozzarella-stick
  en: [Mozzarella sticks, breaded cheese, jalapeño popper]
  fr: [Bâtonnets de mozzarella, fromage pané]
  family: cheese-meal
  aisle: frozen
  illustration: cheese-wedge
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25546', agriculture: 4.24, processing: 0.423, packaging: 0.945, transport: 0.311, retail: 0.0417}
  proxy: {en: 'Breaded cheese with ham', fr: 'Fromage pané au jambon'}
  packageGrams: 300
  pieceGrams: 25
  categoryTags: [en:breaded-cheeses]
  swaps: party-bite

- id: dumpling
  en: [Dumplings, gyoza, potsticker, dim sum, wonton, bao, pork dumpling]
  fr: [Raviolis chinois, gyoza, bouchées vapeur, dim sum, dumpling]
  family: dumpling
  aisle: frozen
  illustration: dumpling
  contains: [meat, fish, egg, gluten, soy, sesame]
  agribalyse: {code: '25169', agriculture: 9.68, processing: 0.563, packaging: 0.352, transport: 0.648, retail: 0.0417}
  packageGrams: 350
  pieceGrams: 25
  categoryTags: [en:chinese-dumplings, en:chinese-shrimp-dumplings]
  swaps: dumpling

- id: spring-roll
  en: [Spring rolls, egg roll, summer roll]
  fr: [Nems, pâté impérial, rouleau de printemps, rouleau impérial]
  family: dumpling
  aisle: frozen
  illustration: dumpling
  contains: [meat, fish, egg, gluten, soy, sesame]
  agribalyse: {code: '25420', agriculture: 1.77, processing: 0.362, packaging: 0.352, transport: 0.294, retail: 0.0417}
  packageGrams: 350
  pieceGrams: 45
  categoryTags:
    - en:chicken-nems
    - en:egg-roll-with-cooked-crab
    - en:egg-roll-with-cooked-shrimp
    - en:nems
    - en:pork-nems
    - en:spring-rolls
  swaps: party-bite

- id: meat-samosa
  en: [Meat samosas, beef samosa, lamb samosa]
  fr: [Samoussas à la viande, samoussa au bœuf]
  family: dumpling
  aisle: frozen
  illustration: dumpling
  contains: [meat, fish, egg, gluten, soy, sesame]
  agribalyse: {code: '25108', agriculture: 23.7, processing: 0.332, packaging: 0.352, transport: 0.301, retail: 0.0417}
  packageGrams: 350
  pieceGrams: 40
  categoryTags: [en:samosas]
  swaps: dumpling

- id: vegetable-samosa
  en: [Vegetable samosas, samosa]
  fr: [Samoussas aux légumes, samoussa, samosa]
  family: dumpling
  aisle: frozen
  illustration: dumpling
  contains: [dairy, gluten]
  agribalyse: {code: '25559', agriculture: 1.77, processing: 0.362, packaging: 0.533, transport: 0.304, retail: 0.0417}
  proxy: {en: 'Potato brik pastry', fr: 'Brick à la pomme de terre'}
  packageGrams: 350
  pieceGrams: 40
  categoryTags: [en:vegetable-samosas]
  swaps: party-bite

- id: pierogi
  en: [Pierogi, perogy]
  fr: [Pierogis, pérogies]
  family: dumpling
  aisle: frozen
  illustration: dumpling
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25203', agriculture: 1.12, processing: 0.253, packaging: 0.915, transport: 0.312, retail: 0.0272}
  proxy: {en: 'Fresh vegetable ravioli', fr: 'Raviolis frais aux légumes'}
  packageGrams: 450
  pieceGrams: 38

- id: vegetable-soup
  en: [Vegetable soup, soup, canned soup, broccoli soup]
  fr: [Soupe de légumes, soupe, potage, velouté de légumes, velouté]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [dairy, gluten]
  agribalyse: {code: '25903', agriculture: 0.0874, processing: 0.151, packaging: 0.0964, transport: 0.142, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:reheatable-mixed-vegetables-soup, en:soups, en:vegetable-soups]

- id: tomato-soup
  en: [Tomato soup, cream of tomato soup, condensed tomato soup]
  fr: [Soupe à la tomate, velouté de tomate, crème de tomate]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [dairy, gluten]
  agribalyse: {code: '25914', agriculture: 0.0334, processing: 0.142, packaging: 0.0964, transport: 0.128, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:reheatable-tomato-soup, en:reheatable-tomatoes-and-vermicelli-soup, en:tomato-soups]

- id: chicken-soup
  en: [Chicken soup, chicken noodle soup, cream of chicken soup, condensed cream of chicken soup]
  fr: [Soupe au poulet, soupe poulet et nouilles, crème de poulet]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25908', agriculture: 0.371, processing: 0.249, packaging: 0.0964, transport: 0.166, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 300}
  categoryTags: [en:chicken-and-vegetables-soup, en:reheatable-chicken-and-vermicelli-soup]

- id: mushroom-soup
  en: [Mushroom soup, cream of mushroom soup, condensed cream of mushroom soup]
  fr: [Velouté de champignons, soupe aux champignons, crème de champignons]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [dairy, gluten]
  agribalyse: {code: '25912', agriculture: 2.92, processing: 0.233, packaging: 0.0964, transport: 0.412, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 300}
  categoryTags: [en:mushroom-soups]
  swaps: soup

- id: leek-and-potato-soup
  en: [Leek and potato soup, potato soup, cream of celery soup, cream of potato soup]
  fr: [Soupe poireaux pommes de terre, soupe de poireaux, crème de céleri]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [dairy, gluten]
  agribalyse: {code: '25907', agriculture: 0.0432, processing: 0.146, packaging: 0.0964, transport: 0.128, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:reheatable-leek-and-potato-soups]

- id: pumpkin-soup
  en: [Pumpkin soup, butternut squash soup, squash soup]
  fr: [Soupe de potiron, velouté de potiron, soupe à la courge]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [dairy, gluten]
  agribalyse: {code: '25945', agriculture: 0.317, processing: 0.186, packaging: 0.0964, transport: 0.147, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:reheatable-pumpkin-soups]

- id: carrot-soup
  en: [Carrot soup, carrot and coriander soup]
  fr: [Soupe de carottes, velouté de carottes]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [dairy, gluten]
  agribalyse: {code: '25913', agriculture: 0.0528, processing: 0.147, packaging: 0.0964, transport: 0.137, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:carrot-soups, en:reheatable-carrot-soups]

- id: lentil-soup
  en: [Lentil soup, bean soup]
  fr: [Soupe de lentilles]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [gluten]
  agribalyse: {code: '25900', agriculture: 0.0453, processing: 0.142, packaging: 0.0964, transport: 0.14, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:lentil-soups, en:reheatable-lentil-soups]

- id: split-pea-soup
  en: [Split pea soup, pea soup, pea and ham soup]
  fr: [Soupe de pois cassés, soupe aux pois]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [meat, gluten]
  agribalyse: {code: '25965', agriculture: 0.0453, processing: 0.142, packaging: 0.0964, transport: 0.14, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:reheatable-split-peas-soup]

- id: minestrone
  en: [Minestrone, minestrone soup]
  fr: [Minestrone]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [dairy, gluten]
  agribalyse: {code: '25916', agriculture: 0.853, processing: 0.281, packaging: 0.0964, transport: 0.416, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:reheatable-minestrone-soup]

- id: onion-soup
  en: [Onion soup, french onion soup]
  fr: [Soupe à l’oignon]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [meat, dairy, gluten]
  agribalyse: {code: '25910', agriculture: 1.43, processing: 0.273, packaging: 0.0964, transport: 0.49, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:heatable-onion-soup]

- id: fish-soup
  en: [Fish soup, clam chowder, chowder, lobster bisque, bisque]
  fr: [Soupe de poisson, bisque de homard, bisque, chaudrée]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [fish, dairy, gluten]
  agribalyse: {code: '25904', agriculture: 7.19, processing: 0.192, packaging: 0.0964, transport: 1.49, retail: 0.0167}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:fish-soups, fr:soupes-de-crustaces]
  swaps: soup

- id: gazpacho
  en: [Gazpacho]
  fr: [Gaspacho]
  family: soup
  aisle: deli
  illustration: steaming-bowl
  contains: [gluten]
  agribalyse: {code: '25967', agriculture: 0.0334, processing: 0.142, packaging: 0.0964, transport: 0.128, retail: 0.0167}
  density: 1.03
  packageGrams: 1000
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:gazpacho]

- id: miso-soup
  en: [Miso soup]
  fr: [Soupe miso]
  family: soup
  aisle: pantry
  illustration: steaming-bowl
  contains: [fish, gluten, soy]
  agribalyse: {code: '25903', agriculture: 0.0874, processing: 0.151, packaging: 0.0964, transport: 0.142, retail: 0.0167}
  proxy: {en: 'Vegetable soup', fr: 'Soupe de légumes'}
  density: 1.03
  packageGrams: 500
  pieceGrams: 400
  unitGrams: {can: 400}

- id: hummus
  en: [Hummus, houmous, hommus, bean dip]
  gb: [Houmous]
  fr: [Houmous, hoummos, hummus]
  family: dip
  aisle: deli
  illustration: bowl-with-spoon
  contains: [sesame]
  agribalyse: {code: '25621', agriculture: 0.316, processing: 0.158, packaging: 0.293, transport: 0.297, retail: 0.0417}
  density: 1.04
  packageGrams: 200
  pieceGrams: 200
  categoryTags: [en:hummus]

- id: guacamole
  en: [Guacamole, guac]
  fr: [Guacamole]
  family: dip
  aisle: deli
  illustration: avocado
  agribalyse: {code: '25620', agriculture: 0.685, processing: 0.23, packaging: 0.293, transport: 0.384, retail: 0.0417}
  density: 0.98
  packageGrams: 200
  pieceGrams: 200
  categoryTags: [en:guacamoles]

- id: tzatziki
  en: [Tzatziki, raita, yogurt dip]
  fr: [Tzatziki, raïta]
  family: dip
  aisle: deli
  illustration: bowl-with-spoon
  contains: [dairy]
  agribalyse: {code: '19860', agriculture: 1.03, processing: 0.152, packaging: 0.422, transport: 0.247, retail: 0.0369}
  proxy: {en: 'Greek yogurt', fr: 'Yaourt à la grecque'}
  density: 1.02
  packageGrams: 200
  pieceGrams: 200
  categoryTags: [en:tzatzikis]

- id: baba-ganoush
  en: [Baba ganoush, eggplant dip, baba ghanoush]
  gb: [Baba ganoush, aubergine dip]
  fr: [Caviar d’aubergine, baba ganoush]
  family: dip
  aisle: deli
  illustration: bowl-with-spoon
  contains: [dairy, sesame]
  agribalyse: {code: '25196', agriculture: 0.257, processing: 0.171, packaging: 0.482, transport: 0.3, retail: 0.0417}
  proxy: {en: 'Stewed eggplant', fr: 'Riste d’aubergines'}
  density: 1.02
  packageGrams: 200
  pieceGrams: 200

- id: sour-cream-dip
  en: [Sour cream dip, dip, onion dip, spinach dip, ranch dip, queso dip]
  fr: [Sauce apéritive à la crème, trempette]
  family: dip
  aisle: deli
  illustration: bowl-with-spoon
  contains: [dairy, egg]
  agribalyse: {code: '19431', agriculture: 2, processing: 0.148, packaging: 0.25, transport: 0.249, retail: 0.0369}
  proxy: {en: 'Light crème fraîche', fr: 'Crème fraîche légère'}
  density: 1.02
  packageGrams: 300
  pieceGrams: 200
  swaps: dip

- id: taramasalata
  en: [Taramasalata, tarama]
  fr: [Tarama]
  family: dip
  aisle: deli
  illustration: bowl-with-spoon
  contains: [fish, dairy, egg, gluten]
  agribalyse: {code: '8293', agriculture: 0.895, processing: 0.205, packaging: 0.564, transport: 0.243, retail: 0.0418}
  density: 1.02
  packageGrams: 200
  pieceGrams: 200
  categoryTags: [en:taramasalata]

- id: vegetable-pate
  en: [Vegetable pâté, mushroom pâté, vegan pâté, veggie pâté]
  fr: [Pâté végétal, végé-pâté, terrine végétale]
  family: dip
  aisle: deli
  illustration: bowl-with-spoon
  contains: [gluten, soy, tree_nuts]
  agribalyse: {code: '1031', agriculture: 2.21, processing: 0.455, packaging: 0.959, transport: 0.272, retail: 0.0362}
  density: 1.02
  packageGrams: 125
  pieceGrams: 125
  categoryTags: [en:plant-based-pates]
  swaps: liver-pate

- id: coleslaw
  en: [Coleslaw, slaw]
  fr: [Coleslaw, salade de chou]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [dairy, egg]
  agribalyse: {code: '26259', agriculture: 0.451, processing: 0.0745, packaging: 0.404, transport: 0.268, retail: 0.0172}
  density: 0.8
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:coleslaw]

- id: celeriac-remoulade
  en: [Celeriac remoulade, celery root remoulade]
  fr: [Céleri rémoulade]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [dairy, egg]
  agribalyse: {code: '25600', agriculture: 0.399, processing: 0.0793, packaging: 0.404, transport: 0.277, retail: 0.0172}
  density: 0.9
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:celeriac-in-remoulade-sauce]

- id: tabbouleh
  en: [Tabbouleh, tabouli, couscous salad]
  fr: [Taboulé]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [gluten]
  agribalyse: {code: '25608', agriculture: 0.358, processing: 0.157, packaging: 0.404, transport: 0.252, retail: 0.0172}
  density: 0.68
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:savory-semolina-dishes, en:tabbouleh]

- id: lentil-salad
  en: [Lentil salad, bean salad, three bean salad, quinoa salad]
  fr: [Salade de lentilles, salade de haricots, salade de quinoa]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [gluten]
  agribalyse: {code: '25608', agriculture: 0.358, processing: 0.157, packaging: 0.404, transport: 0.252, retail: 0.0172}
  proxy: {en: 'Tabbouleh', fr: 'Taboulé'}
  density: 0.9
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:lentil-salads]

- id: potato-salad
  en: [Potato salad]
  fr: [Salade de pommes de terre, salade piémontaise, piémontaise, salade de patates]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [meat, dairy, egg]
  agribalyse: {code: '25609', agriculture: 2.11, processing: 0.216, packaging: 1.42, transport: 0.365, retail: 0.0172}
  density: 1.06
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:piemontese-salads, en:potato-salads, en:prepared-potatoes-salad-home-made]
  swaps: deli-salad

- id: pasta-salad
  en: [Pasta salad, macaroni salad, rice salad]
  fr: [Salade de pâtes, salade de riz, salade de macaroni]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [dairy, egg, gluten]
  agribalyse: {code: '25615', agriculture: 0.517, processing: 0.575, packaging: 1.42, transport: 0.365, retail: 0.0172}
  density: 0.9
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:pasta-salads, en:prepared-salads, en:rice-salads, en:vegetarian-pasta-salads]
  swaps: deli-salad

- id: caesar-salad
  en: [Caesar salad, chicken salad, chicken caesar salad]
  fr: [Salade César, salade de poulet]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [meat, fish, dairy, egg, gluten]
  agribalyse: {code: '25628', agriculture: 1.78, processing: 0.336, packaging: 1.39, transport: 0.369, retail: 0.0417}
  density: 0.9
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:caesar-salads, en:pasta-salad-with-fish, en:pasta-salad-with-meat]
  swaps: deli-salad

- id: tuna-salad
  en: [Tuna salad, tuna mayo, salade niçoise]
  fr: [Salade de thon, salade niçoise]
  family: deli-salad
  aisle: deli
  illustration: green-salad
  contains: [fish, egg]
  agribalyse: {code: '25601', agriculture: 2.27, processing: 0.337, packaging: 1.33, transport: 0.567, retail: 0.0163}
  density: 0.9
  packageGrams: 300
  pieceGrams: 300
  categoryTags: [en:canned-prepared-mixed-tuna-and-vegetable-salad, en:salads-with-fish, en:tuna-salads]
  swaps: deli-salad

- id: sandwich
  en: [Sandwich, club sandwich, egg sandwich, BLT]
  fr: [Sandwich, sandwich club]
  family: sandwich
  aisle: deli
  illustration: sandwich
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25544', agriculture: 1.73, processing: 0.209, packaging: 0.331, transport: 0.249, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 200
  categoryTags:
    - en:baguette-sandwiches-with-egg-and-vegetables-and-mayonnaise
    - en:sandwich-made-with-loaf-bread-and-various-fillings
    - en:sandwich-made-with-wholemeal-loaf-bread-and-ham-and-vegetables-and-cheese
    - en:sandwich-with-ham-and-vegetables-and-cheese
    - en:sandwiches
  swaps: sandwich

- id: ham-sandwich
  en: [Ham sandwich, ham and cheese sandwich, panini]
  fr: [Sandwich au jambon, jambon-beurre, panini]
  family: sandwich
  aisle: deli
  illustration: sandwich
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25576', agriculture: 3.87, processing: 0.286, packaging: 0.331, transport: 0.254, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 200
  categoryTags:
    - en:baguette-sandwich-with-merguez-sausage
    - en:baguette-sandwiches-with-camembert-cheese
    - en:baguette-sandwiches-with-dry-sausage-and-butter
    - en:baguette-sandwiches-with-ham-and-butter
    - en:baguette-sandwiches-with-ham-and-emmental-cheese
    - en:baguette-sandwiches-with-ham-emmental-cheese-and-butter
    - en:baguette-sandwiches-with-salami-and-butter
    - en:cheese-sandwiches
    - en:coppa-sandwiches
    - en:ham-and-butter-sandwiches
    - en:ham-and-cheese-sandwiches
    - en:panini-with-cured-ham-mozzarella-cheese-and-tomato
    - en:rosette-sandwiches
    - en:sandwich-made-with-wholemeal-loaf-bread-ham-and-cheese
    - en:sandwiches-with-camembert-cheese
    - en:sandwiches-with-ham-and-emmental-cheese
    - en:sandwiches-with-ham-and-emmental-cheese-and-butter
  swaps: sandwich

- id: chicken-sandwich
  en: [Chicken sandwich, chicken wrap, turkey sandwich]
  fr: [Sandwich au poulet, wrap au poulet]
  family: sandwich
  aisle: deli
  illustration: sandwich
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25577', agriculture: 1.82, processing: 0.59, packaging: 0.331, transport: 0.287, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 200
  categoryTags:
    - en:baguette-sandwiches-with-and-chicken-and-vegetables-and-mayonnaise
    - en:baguette-sandwiches-with-and-turkey-and-vegetables-and-mayonnaise
    - en:chicken-hamburgers
    - en:chicken-sandwiches
    - en:sandwich-made-with-wholemeal-loaf-bread-and-chicken-and-vegetables-and-mayonnaise
    - en:turkey-sandwiches
  swaps: sandwich

- id: tuna-sandwich
  en: [Tuna sandwich]
  fr: [Sandwich au thon, pan bagnat]
  family: sandwich
  aisle: deli
  illustration: sandwich
  contains: [fish, dairy, egg, gluten]
  agribalyse: {code: '25575', agriculture: 1.66, processing: 0.192, packaging: 0.331, transport: 0.461, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 200
  categoryTags:
    - en:baguette-sandwich-with-smoked-salmon
    - en:baguette-sandwiches-with-tuna-and-sweet-corn-and-vegetables
    - en:baguette-sandwiches-with-tuna-and-vegetables-and-mayonnaise
    - en:salmon-sandwiches
    - en:sandwich-made-with-wholemeal-loaf-bread-and-tuna-and-vegetables-and-mayonnaise
    - en:sandwich-with-tuna-and-vegetables
    - en:tuna-sandwiches
  swaps: sandwich

- id: croque-monsieur
  en: [Croque-monsieur, grilled cheese, cheese toastie]
  fr: [Croque-monsieur, croque]
  family: sandwich
  aisle: deli
  illustration: sandwich
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '25547', agriculture: 3.55, processing: 0.274, packaging: 0.331, transport: 0.256, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 105
  categoryTags:
    - en:grilled-cheese-ham-sandwich-prepacked
    - en:toasted-ham-sandwich-topped-with-grated-cheese
    - en:toasted-ham-sandwich-topped-with-grated-cheese-and-a-fried-egg
  swaps: sandwich

- id: veggie-wrap
  en: [Veggie wrap, falafel wrap, vegetarian sandwich]
  fr: [Wrap végétarien, sandwich végétarien]
  family: sandwich
  aisle: deli
  illustration: burrito
  contains: [dairy, gluten, sesame]
  agribalyse: {code: '7815_2', agriculture: 0.604, processing: 0.381, packaging: 0.263, transport: 0.257, retail: 0.0418}
  packageGrams: 200
  pieceGrams: 200
  categoryTags: [en:vegetarian-wraps]

- id: vegetable-baby-food
  en: [Vegetable baby food, baby food, baby purée]
  fr: [Petit pot de légumes, petit pot, purée pour bébé, nourriture pour bébé]
  family: baby-food
  aisle: baby
  illustration: baby-bottle
  agribalyse: {code: '20246', agriculture: 0.318, processing: 0.184, packaging: 0.491, transport: 0.179, retail: 0.0269}
  packageGrams: 260
  pieceGrams: 130
  unitGrams: {jar: 130}
  categoryTags:
    - en:baby-food-jar-with-vegetables-and-starch-from-4-6-months
    - en:baby-food-jar-with-vegetables-from-4-6-months
    - en:baby-foods
    - en:vegetable-dish-for-baby-from-6-months-with-starch
    - en:vegetable-dish-for-baby-with-milk-and-starch-from-12-months
    - en:vegetable-dish-for-baby-with-milk-and-starch-from-18-months
    - en:vegetable-dish-for-baby-with-milk-and-starch-from-6-months
    - en:vegetable-dish-for-baby-with-milk-and-starch-from-8-months

- id: fruit-baby-food
  en: [Fruit baby food, baby food pouch, baby fruit purée]
  fr: [Petit pot de fruits, compote pour bébé]
  family: baby-food
  aisle: baby
  illustration: baby-bottle
  agribalyse: {code: '13158', agriculture: 0.163, processing: 0.17, packaging: 1.04, transport: 0.17, retail: 0.0269}
  packageGrams: 260
  pieceGrams: 130
  unitGrams: {jar: 130}
  categoryTags: [en:baby-food-jar-with-banana, en:baby-food-jar-without-banana]

- id: baby-meal
  en: [Baby meal, toddler meal]
  fr: [Repas pour bébé, plat pour bébé]
  family: baby-food
  aisle: baby
  illustration: baby-bottle
  contains: [meat, fish, dairy, gluten]
  agribalyse: {code: '42604', agriculture: 1.28, processing: 0.167, packaging: 0.491, transport: 0.271, retail: 0.0271}
  packageGrams: 400
  pieceGrams: 200
  unitGrams: {jar: 130}
  categoryTags:
    - en:dairy-dessert-for-baby-with-custard
    - en:dairy-dessert-for-baby-with-rice
    - en:dairy-dessert-for-baby-with-semolina
    - en:dairy-dessert-for-baby-with-sugar
    - en:plain-dairy-dessert-for-baby
    - en:plain-dairy-dessert-for-baby-with-fruits
    - en:vegetable-dish-for-babies-from-12-months-with-starch-and-fish
    - en:vegetable-dish-for-babies-from-12-months-with-starch-and-meat
    - en:vegetable-dish-for-babies-from-18-months-with-starch-and-fish
    - en:vegetable-dish-for-babies-from-18-months-with-starch-and-meat
    - en:vegetable-dish-for-babies-from-6-months-with-starch-and-fish
    - en:vegetable-dish-for-babies-from-6-months-with-starch-and-meat
    - en:vegetable-dish-for-babies-from-8-months-with-starch-and-fish
    - en:vegetable-dish-for-babies-from-8-months-with-starch-and-meat

- id: baby-cereal
  en: [Baby cereal, baby rice, infant cereal, baby porridge]
  fr: [Céréales pour bébé, céréales infantiles]
  family: baby-food
  aisle: baby
  illustration: baby-bottle
  contains: [dairy, gluten]
  agribalyse: {code: '13167_1', agriculture: 1.08, processing: 0.0191, packaging: 0.726, transport: 0.343, retail: 0.0269}
  packageGrams: 250
  pieceGrams: 250
  categoryTags: [en:cereals-for-babies]

- id: baby-biscuit
  en: [Baby biscuits, teething biscuit, baby snack, baby rusk]
  fr: [Biscuits pour bébé]
  family: baby-food
  aisle: baby
  illustration: baby-bottle
  contains: [dairy, egg, gluten]
  agribalyse: {code: '24689', agriculture: 0.951, processing: 0.172, packaging: 1.7, transport: 0.185, retail: 0.0269}
  packageGrams: 150
  pieceGrams: 8
  categoryTags: [en:biscuits-for-babies]
