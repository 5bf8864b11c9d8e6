- id: pork-cut
  notes:
    ingredients: {en: 'Growing pig feed and storing manure', fr: 'La culture des aliments du porc et le lisier'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Slice it thinly into a stir-fry to feed more people.', fr: 'Émincez-le dans un wok de légumes pour nourrir plus de monde.'}
    - {en: 'Roast apples and onions alongside to fill the plate.', fr: 'Faites rôtir pommes et oignons à côté pour garnir l’assiette.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}

- id: pork-roast
  notes:
    ingredients: {en: 'Growing pig feed and storing manure', fr: 'La culture des aliments du porc et le lisier'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Cook it with beans or lentils, which soak up the flavour.', fr: 'Cuisez-le avec des haricots ou des lentilles, qui en prennent le goût.'}
    - {en: 'Shred leftovers for tacos, fried rice or sandwiches.', fr: 'Effilochez les restes pour des tacos, du riz sauté ou des sandwichs.'}
    - {en: 'Fill the oven with vegetables while it is on.', fr: 'Profitez du four allumé pour y rôtir des légumes.'}

- id: pork-offal
  notes:
    ingredients: {en: 'A small share of the pig’s feed and manure', fr: 'Une petite part de l’élevage du porc'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Trimming, and cooking or salting', fr: 'Parage, puis cuisson ou salaison'}
  actions:
    - {en: 'A light choice among meats, and it uses the whole animal.', fr: 'Un choix léger parmi les viandes, qui valorise tout l’animal.'}
    - {en: 'Serve it with apples, onions or lentils.', fr: 'Servez avec des pommes, des oignons ou des lentilles.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}

- id: ground-pork
  notes:
    ingredients: {en: 'Growing pig feed and storing manure', fr: 'La culture des aliments du porc et le lisier'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting, mincing and chilling', fr: 'Découpe, hachage et réfrigération'}
  actions:
    - {en: 'Mix in crumbled tofu or cabbage for dumplings and stir-fries.', fr: 'Ajoutez du tofu émietté ou du chou dans les farces et les woks.'}
    - {en: 'Breadcrumbs and grated vegetables make meatballs go further.', fr: 'Chapelure et légumes râpés donnent plus de boulettes.'}
    - {en: 'Freeze it flat in meal-sized bags, so it thaws fast.', fr: 'Congelez à plat, en portions, pour décongeler plus vite.'}

- id: sausage
  notes:
    ingredients: {en: 'Raising the animals, mostly their feed', fr: 'L’élevage, surtout l’alimentation des animaux'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Mincing, seasoning and filling', fr: 'Hachage, assaisonnement et embossage'}
  actions:
    - {en: 'Slice two into a bean stew to flavour the whole pot.', fr: 'Deux saucisses en rondelles parfument toute une cocotte de haricots.'}
    - {en: 'Put a few veggie sausages on the grill alongside.', fr: 'Glissez quelques saucisses végétales sur le gril.'}
    - {en: 'Freeze them in pairs, and thaw only what you need.', fr: 'Congelez-les par deux pour ne sortir que le nécessaire.'}

- id: bacon
  notes:
    ingredients: {en: 'Raising the animals, mostly their feed', fr: 'L’élevage, surtout l’alimentation des animaux'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curing, then smoking or drying', fr: 'Salaison, puis fumage ou séchage'}
  actions:
    - {en: 'Chop it small and crisp it, so a little flavours the dish.', fr: 'Coupez-le fin et faites-le dorer : un peu parfume tout le plat.'}
    - {en: 'Smoked paprika adds the same smoky note to soups.', fr: 'Le paprika fumé apporte la même note fumée aux soupes.'}
    - {en: 'Freeze half the pack if you won’t finish it in a few days.', fr: 'Congelez la moitié du paquet s’il dure plus de quelques jours.'}

- id: ham
  notes:
    ingredients: {en: 'Growing pig feed and storing manure', fr: 'La culture des aliments du porc et le lisier'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Brining, cooking and slicing', fr: 'Saumurage, cuisson et tranchage'}
  actions:
    - {en: 'Buy just the slices you need at the counter.', fr: 'Achetez à la coupe, juste les tranches qu’il vous faut.'}
    - {en: 'Dice the last slices into an omelette or pasta.', fr: 'Coupez les dernières tranches dans une omelette ou des pâtes.'}
    - {en: 'Alternate with egg or hummus in the week’s sandwiches.', fr: 'Alternez avec de l’œuf ou du houmous dans les sandwichs de la semaine.'}

- id: cured-pork
  notes:
    ingredients: {en: 'Drying takes more than a kilo of pork per kilo', fr: 'Il faut plus d’un kilo de porc par kilo séché'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Curing, then smoking or drying', fr: 'Salaison, puis fumage ou séchage'}
  actions:
    - {en: 'Slice it very thinly: the flavour goes further.', fr: 'Tranchez très finement : le goût n’en sera que meilleur.'}
    - {en: 'Fill out the board with olives, nuts and roasted peppers.', fr: 'Complétez la planche d’olives, de noix et de poivrons grillés.'}
    - {en: 'Crisp the dry ends to top a soup or pasta.', fr: 'Faites griller les entames pour garnir une soupe ou des pâtes.'}

- id: pate
  notes:
    ingredients: {en: 'Raising the animals for meat, fat and liver', fr: 'L’élevage, pour la viande, le gras et le foie'}
    packaging: {en: 'Jar, can or tub', fr: 'Bocal, boîte ou pot'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Mincing and slow cooking', fr: 'Hachage et cuisson lente'}
  actions:
    - {en: 'Choose a small jar, as it keeps only days once open.', fr: 'Prenez un petit pot : ouvert, il ne se garde que quelques jours.'}
    - {en: 'Serve it beside a mushroom or bean spread.', fr: 'Servez-le à côté d’une tartinade de champignons ou de haricots.'}
    - {en: 'Freeze spare slices, well wrapped.', fr: 'Congelez les tranches en trop, bien emballées.'}
