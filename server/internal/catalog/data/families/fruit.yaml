- id: orchard-fruit
  notes:
    ingredients: {en: 'Perennial plants that crop for many years', fr: 'Des plantes vivaces, productives des années'}
    packaging: {en: 'Sold loose, or in a light bag or tray', fr: 'En vrac, en sachet léger ou en barquette'}
    sourcing: {en: 'Often cold-stored, then trucked', fr: 'Souvent en chambre froide, puis par camion'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Keep ripe fruit in the fridge to make it last.', fr: 'Gardez les fruits mûrs au frigo pour les faire durer.'}
    - {en: 'Stew or bake any that are going soft.', fr: 'Faites compoter ou rôtir ceux qui ramollissent.'}
    - {en: 'Keep a few in sight, so they get eaten first.', fr: 'Laissez-en quelques-uns en vue, pour les manger en premier.'}

- id: stone-fruit
  notes:
    ingredients: {en: 'Summer fruit from orchards', fr: 'Des fruits d’été, cultivés en verger'}
    packaging: {en: 'Sold loose, or in a light bag or tray', fr: 'En vrac, en sachet léger ou en barquette'}
    sourcing: {en: 'By road in summer, by sea or air in winter', fr: 'Par camion en été, par bateau ou avion en hiver'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Enjoy them in summer, as winter fruit may be flown in.', fr: 'Savourez-les en été : en hiver, ils peuvent venir par avion.'}
    - {en: 'Move them to the fridge as soon as they are ripe.', fr: 'Mettez-les au frigo dès qu’ils sont mûrs.'}
    - {en: 'Pit and freeze extras for crumbles.', fr: 'Dénoyautez et congelez le surplus pour un crumble.'}

- id: citrus
  notes:
    ingredients: {en: 'Irrigated groves in warm regions', fr: 'Des vergers irrigués en région chaude'}
    packaging: {en: 'Loose or in a net; bottled for juice', fr: 'En vrac ou en filet ; en bouteille pour le jus'}
    sourcing: {en: 'Trucked or shipped from warm regions', fr: 'Par camion ou par bateau depuis les régions chaudes'}
    manufacturing: {en: 'Washed and sorted, or pressed for juice', fr: 'Lavage et tri, ou pressage pour le jus'}
  actions:
    - {en: 'Whole citrus keeps for weeks in the fridge.', fr: 'Les agrumes entiers se gardent des semaines au frigo.'}
    - {en: 'Grate and freeze the zest before you squeeze.', fr: 'Râpez et congelez le zeste avant de presser.'}
    - {en: 'Freeze spare juice in an ice cube tray.', fr: 'Congelez le jus en trop dans un bac à glaçons.'}

- id: berry
  notes:
    ingredients: {en: 'Grown in fields or under tunnels', fr: 'Culture en plein champ ou sous tunnel'}
    packaging: {en: 'A light punnet or bag', fr: 'Une barquette ou un sachet léger'}
    sourcing: {en: 'Kept cold; fresh ones may fly out of season', fr: 'Au froid ; hors saison, le frais peut prendre l’avion'}
    manufacturing: {en: 'Sorted, then cooled or frozen', fr: 'Tri, puis refroidissement ou surgélation'}
  actions:
    - {en: 'Choose frozen out of season, when fresh may be flown in.', fr: 'Hors saison, préférez le surgelé : le frais peut venir par avion.'}
    - {en: 'Rinse fresh berries only just before eating.', fr: 'Ne rincez les fruits frais qu’au moment de les manger.'}
    - {en: 'Blend soft ones into a smoothie or a sauce.', fr: 'Mixez les plus mûrs en smoothie ou en coulis.'}

- id: banana
  notes:
    ingredients: {en: 'Grown outdoors all year in the tropics', fr: 'Culture tropicale en plein air, toute l’année'}
    packaging: {en: 'The peel does most of the job', fr: 'La peau fait presque tout le travail'}
    sourcing: {en: 'Shipped by sea in cooled holds', fr: 'Transport par bateau réfrigéré'}
    manufacturing: {en: 'Ripened in rooms near the stores', fr: 'Mûrissage près des magasins'}
  actions:
    - {en: 'Buy a mix of green and yellow to last the week.', fr: 'Mélangez vertes et jaunes pour tenir la semaine.'}
    - {en: 'Keep them away from other fruit, which they ripen.', fr: 'Éloignez-les des autres fruits, qu’elles font mûrir.'}
    - {en: 'Freeze very ripe ones for baking or smoothies.', fr: 'Congelez les plus mûres pour un gâteau ou un smoothie.'}

- id: avocado
  notes:
    ingredients: {en: 'Orchards that often need irrigation', fr: 'Des vergers souvent irrigués'}
    packaging: {en: 'Sold loose or in a net', fr: 'En vrac ou en filet'}
    sourcing: {en: 'Shipped or trucked, and kept cool', fr: 'Par bateau ou par camion, au frais'}
    manufacturing: {en: 'Sorted, and often ripened before sale', fr: 'Tri, et souvent mûrissage avant la vente'}
  actions:
    - {en: 'Buy them at different stages of ripeness.', fr: 'Achetez-les à différents stades de maturité.'}
    - {en: 'Put ripe ones in the fridge to gain a few days.', fr: 'Mettez-les au frigo une fois mûrs pour gagner quelques jours.'}
    - {en: 'Cover a cut half with lemon juice and keep it sealed.', fr: 'Citronnez la moitié entamée et gardez-la dans une boîte.'}

- id: tropical-fruit
  notes:
    ingredients: {en: 'Grown outdoors in warm climates', fr: 'Culture en plein air sous climat chaud'}
    packaging: {en: 'Sold loose, or in a light bag or tray', fr: 'En vrac, en sachet léger ou en barquette'}
    sourcing: {en: 'Mostly by sea; delicate fruit may be flown', fr: 'Surtout par bateau ; par avion pour les plus fragiles'}
    manufacturing: {en: 'Only washed, sorted and packed', fr: 'Simple lavage, tri et emballage'}
  actions:
    - {en: 'Look for fruit shipped by sea: air freight emits far more.', fr: 'Cherchez les fruits venus par bateau : l’avion émet bien plus.'}
    - {en: 'Ripen on the counter, then move to the fridge.', fr: 'Laissez mûrir à l’air libre, puis mettez au frigo.'}
    - {en: 'Freeze spare chunks for smoothies.', fr: 'Congelez les morceaux en trop pour des smoothies.'}

- id: melon
  notes:
    ingredients: {en: 'A summer crop, usually irrigated', fr: 'Une culture d’été, le plus souvent irriguée'}
    packaging: {en: 'The rind is all it needs', fr: 'Son écorce lui suffit'}
    sourcing: {en: 'Heavy to move, by road or by sea', fr: 'Un fruit lourd, transporté par camion ou par bateau'}
    manufacturing: {en: 'Only sorted', fr: 'Simple tri'}
  actions:
    - {en: 'Pick a size that you can finish in three days.', fr: 'Choisissez une taille que vous finirez en trois jours.'}
    - {en: 'Cover cut melon and keep it in the fridge.', fr: 'Couvrez le melon entamé et gardez-le au frigo.'}
    - {en: 'Freeze spare cubes for drinks.', fr: 'Congelez les dés en trop pour vos boissons.'}

- id: dried-fruit
  notes:
    ingredients: {en: 'Several kilos of fresh fruit make one dried', fr: 'Plusieurs kilos de fruits frais pour un kilo de secs'}
    packaging: {en: 'A light bag or a cardboard box', fr: 'Un sachet léger ou une boîte en carton'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Dried in the sun or with warm air', fr: 'Séchage au soleil ou à l’air chaud'}
  actions:
    - {en: 'Keep it in an airtight jar so it stays soft.', fr: 'Gardez-les en bocal hermétique pour qu’ils restent moelleux.'}
    - {en: 'Soak hardened fruit in hot tea to plump it up.', fr: 'Faites gonfler les fruits durcis dans du thé chaud.'}
    - {en: 'Buy one big bag and fill your own snack boxes.', fr: 'Achetez un grand sachet et remplissez vos boîtes à goûter.'}

- id: canned-fruit
  notes:
    ingredients: {en: 'Fruit picked ripe, sometimes with sugar', fr: 'Des fruits cueillis mûrs, parfois sucrés'}
    packaging: {en: 'A can, a jar or single-serving cups', fr: 'Une boîte, un bocal ou des portions individuelles'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Peeled, cooked and sealed', fr: 'Épluchage, cuisson et mise en conserve'}
  actions:
    - {en: 'Choose one large jar or can over single servings.', fr: 'Préférez un grand format aux portions individuelles.'}
    - {en: 'Keep leftovers covered in the fridge, or freeze them.', fr: 'Gardez les restes couverts au frigo, ou congelez-les.'}
    - {en: 'Spoon the last of it over oats or into a cake.', fr: 'Finissez le pot dans un porridge ou un gâteau.'}
