- id: chocolate
  notes:
    ingredients: {en: 'Cocoa, often grown on cleared forest land', fr: 'Du cacao, souvent cultivé sur des terres déboisées'}
    packaging: {en: 'A wrapper, a box or a jar', fr: 'Un emballage, une boîte ou un pot'}
    sourcing: {en: 'Cocoa is shipped by sea from the tropics', fr: 'Le cacao arrive des tropiques par bateau'}
    manufacturing: {en: 'Beans roasted, ground and blended', fr: 'Torréfaction, broyage et mélange des fèves'}
  actions:
    - {en: 'Look for cocoa traced to farms that clear no forest.', fr: 'Cherchez un cacao tracé jusqu’à des plantations sans déforestation.'}
    - {en: 'Pair it with fruit or nuts, so a little goes further.', fr: 'Associez-le à des fruits ou des noix : il en faut moins.'}
    - {en: 'Chocolate that has turned pale is still good for baking.', fr: 'Un chocolat qui a blanchi reste bon en pâtisserie.'}

- id: sugar
  notes:
    ingredients: {en: 'Most sugar comes from beet or cane', fr: 'Le sucre vient surtout de la betterave ou de la canne'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Extracted, purified and crystallized', fr: 'Extraction, purification et cristallisation'}
  actions:
    - {en: 'Keep it dry and sealed, and it lasts for years.', fr: 'Au sec et bien fermé, il se garde des années.'}
    - {en: 'Break up hardened sugar: it is still good.', fr: 'Écrasez le sucre qui a durci : il est encore bon.'}
    - {en: 'Choose a bag over individual packets.', fr: 'Préférez un paquet aux sachets individuels.'}

- id: syrup
  notes:
    ingredients: {en: 'Nectar, sap or plant sugars, concentrated', fr: 'Du nectar, de la sève ou des sucres concentrés'}
    packaging: {en: 'A glass jar or a plastic container', fr: 'Un bocal en verre ou un pot en plastique'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Filtered, and boiled down for syrups', fr: 'Filtration, et évaporation pour les sirops'}
  actions:
    - {en: 'If it crystallizes, stand the jar in warm water.', fr: 'S’il cristallise, placez le pot dans de l’eau chaude.'}
    - {en: 'Rinse out the last of it with tea or a dressing.', fr: 'Récupérez le fond du pot avec un thé ou une vinaigrette.'}
    - {en: 'Oil the spoon first, so that none sticks to it.', fr: 'Huilez la cuillère pour que rien n’y reste collé.'}

- id: jam
  notes:
    ingredients: {en: 'Sugar, and usually fruit', fr: 'Du sucre, et le plus souvent des fruits'}
    packaging: {en: 'A glass jar with a metal lid', fr: 'Un pot en verre et un couvercle en métal'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Cooked and sealed hot', fr: 'Cuisson et mise en pot à chaud'}
  actions:
    - {en: 'Use a clean spoon each time, so it keeps longer.', fr: 'Prenez une cuillère propre à chaque fois : le pot se gardera mieux.'}
    - {en: 'Stir the last spoonful into oats or yogurt.', fr: 'Mélangez la dernière cuillerée à un porridge ou un yaourt.'}
    - {en: 'Keep the jar for leftovers, or recycle it.', fr: 'Gardez le pot pour vos restes, ou triez-le.'}

- id: candy
  notes:
    ingredients: {en: 'Mostly sugar and syrup', fr: 'Surtout du sucre et du sirop'}
    packaging: {en: 'A bag or tub, sometimes single wrappers', fr: 'Un sachet ou un pot, parfois des papillotes'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Cooked, shaped and cooled', fr: 'Cuisson, mise en forme et refroidissement'}
  actions:
    - {en: 'Choose packs without individual wrappers.', fr: 'Choisissez des paquets sans emballages individuels.'}
    - {en: 'Keep it airtight so it doesn’t dry out or stick.', fr: 'Gardez le tout dans une boîte hermétique, à l’abri de l’humidité.'}
    - {en: 'Use party leftovers to decorate a cake.', fr: 'Décorez un gâteau avec les restes d’une fête.'}

- id: cookie
  notes:
    ingredients: {en: 'Mostly flour, sugar and fat; cocoa adds more', fr: 'Farine, sucre et gras ; le cacao alourdit le bilan'}
    packaging: {en: 'Film, often with a tray or a box', fr: 'Un film, souvent avec une barquette ou un étui'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Mixed, shaped and baked', fr: 'Mélange, façonnage et cuisson'}
  actions:
    - {en: 'Plain or fruit kinds are usually lighter than chocolate.', fr: 'Nature ou aux fruits, ils pèsent souvent moins qu’au chocolat.'}
    - {en: 'Keep them in a tin so they stay fresh.', fr: 'Gardez-les dans une boîte en métal pour qu’ils restent frais.'}
    - {en: 'Crush broken ones for a dessert base.', fr: 'Écrasez les biscuits cassés pour un fond de dessert.'}

- id: cake
  notes:
    ingredients: {en: 'Flour, sugar, eggs and fat; cocoa adds more', fr: 'Farine, sucre, œufs et gras ; le cacao pèse en plus'}
    packaging: {en: 'A box, or a tray and film', fr: 'Une boîte, ou une barquette et un film'}
    sourcing: {en: 'Trucked, and chilled if it holds cream', fr: 'Par camion, au frais s’il y a de la crème'}
    manufacturing: {en: 'Mixed and baked', fr: 'Mélange et cuisson'}
  actions:
    - {en: 'Fruit cakes and tarts are usually lighter than chocolate.', fr: 'Aux fruits, un gâteau pèse souvent moins qu’au chocolat.'}
    - {en: 'Choose a size that matches the number of guests.', fr: 'Choisissez la taille selon le nombre d’invités.'}
    - {en: 'Freeze spare slices one by one.', fr: 'Congelez les parts restantes une par une.'}

- id: chilled-dessert
  notes:
    ingredients: {en: 'Usually milk and sugar; cocoa adds more', fr: 'Souvent du lait et du sucre ; le cacao pèse en plus'}
    packaging: {en: 'Small pots, or a box for mixes', fr: 'De petits pots, ou un étui pour les préparations'}
    sourcing: {en: 'Kept chilled, unless canned or powdered', fr: 'Au frais, sauf en conserve ou en poudre'}
    manufacturing: {en: 'Cooked or blended, then packed', fr: 'Cuisson ou mélange, puis conditionnement'}
  actions:
    - {en: 'Vanilla and caramel are usually lighter than chocolate.', fr: 'Vanille et caramel pèsent souvent moins que le chocolat.'}
    - {en: 'One large pot uses less packaging than several small ones.', fr: 'Un grand pot demande moins d’emballage que plusieurs petits.'}
    - {en: 'Put the shortest dates at the front of the fridge.', fr: 'Placez les dates les plus courtes à l’avant du frigo.'}

- id: ice-cream
  notes:
    ingredients: {en: 'Sugar, with milk and cream or with fruit', fr: 'Du sucre, avec du lait et de la crème ou des fruits'}
    packaging: {en: 'A tub, or wrappers in a box', fr: 'Un bac, ou des sachets dans une boîte'}
    sourcing: {en: 'Kept frozen from the factory to the store', fr: 'Froid négatif de l’usine au magasin'}
    manufacturing: {en: 'Blended and frozen', fr: 'Mélange et congélation'}
  actions:
    - {en: 'Fruit sorbet is usually lighter than ice cream.', fr: 'Un sorbet pèse souvent moins qu’une crème glacée.'}
    - {en: 'Pick it up last, and carry it in a cool bag.', fr: 'Prenez-la en dernier et transportez-la en sac isotherme.'}
    - {en: 'Keep it at the back of the freezer, tightly closed.', fr: 'Gardez-la bien fermée au fond du congélateur.'}
