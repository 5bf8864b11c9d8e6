- id: olive-oil
  notes:
    ingredients: {en: 'Several kilos of olives for each bottle', fr: 'Plusieurs kilos d’olives par bouteille'}
    packaging: {en: 'A glass or plastic bottle, or a tin', fr: 'Une bouteille en verre, en plastique ou un bidon'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Olives crushed and spun to release the oil', fr: 'Broyage des olives, puis extraction de l’huile'}
  actions:
    - {en: 'Use it in place of butter for frying and roasting.', fr: 'Utilisez-la à la place du beurre pour poêler et rôtir.'}
    - {en: 'Keep it away from light and from the stove.', fr: 'Gardez-la à l’abri de la lumière et loin des plaques.'}
    - {en: 'Refill a small bottle from a large tin.', fr: 'Remplissez une petite bouteille à partir d’un grand bidon.'}

- id: seed-oil
  notes:
    ingredients: {en: 'It takes a lot of crop to make a little oil', fr: 'Il faut beaucoup de récolte pour un peu d’huile'}
    packaging: {en: 'A glass or plastic bottle', fr: 'Une bouteille en verre ou en plastique'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Pressed, and often refined', fr: 'Pressage, et souvent raffinage'}
  actions:
    - {en: 'Measure it with a spoon rather than pouring.', fr: 'Dosez à la cuillère plutôt qu’à la bouteille.'}
    - {en: 'Keep it capped in a cool, dark cupboard.', fr: 'Gardez-la bien fermée, au frais et dans le noir.'}
    - {en: 'Take used frying oil to a collection point.', fr: 'Rapportez l’huile de friture usagée à un point de collecte.'}

- id: tropical-oil
  notes:
    ingredients: {en: 'Tropical plantations, some on cleared forest', fr: 'Des plantations tropicales, parfois sur forêt défrichée'}
    packaging: {en: 'A glass jar or a plastic container', fr: 'Un bocal en verre ou un pot en plastique'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Pressed, and often refined', fr: 'Pressage, et souvent raffinage'}
  actions:
    - {en: 'Save it for dishes where its taste matters.', fr: 'Réservez-la aux plats où son goût compte.'}
    - {en: 'Use olive or sunflower oil for everyday frying.', fr: 'Prenez de l’huile d’olive ou de tournesol au quotidien.'}
    - {en: 'Scoop it with a clean, dry spoon so it keeps.', fr: 'Servez-vous avec une cuillère propre et sèche pour la conserver.'}

- id: margarine
  notes:
    ingredients: {en: 'A blend of vegetable oils', fr: 'Un mélange d’huiles végétales'}
    packaging: {en: 'A plastic tub or a wrapper', fr: 'Une barquette en plastique ou un papier'}
    sourcing: {en: 'Kept chilled from the factory to the shelf', fr: 'Chaîne du froid de l’usine au rayon'}
    manufacturing: {en: 'Oils refined, blended and cooled', fr: 'Raffinage, mélange et refroidissement des huiles'}
  actions:
    - {en: 'Use it in place of butter in cakes and pastry.', fr: 'Utilisez-la à la place du beurre dans les gâteaux et les pâtes.'}
    - {en: 'Choose a block for baking, as spreads hold more water.', fr: 'Pour pâtisser, prenez un bloc : les barquettes contiennent plus d’eau.'}
    - {en: 'Freeze a spare pack until you need it.', fr: 'Congelez le paquet d’avance jusqu’au jour voulu.'}

- id: animal-fat
  notes:
    ingredients: {en: 'A by-product that shares the animal’s footprint', fr: 'Un coproduit qui partage l’empreinte de l’animal'}
    packaging: {en: 'A jar, a tub or a wrapper', fr: 'Un bocal, un pot ou un papier'}
    sourcing: {en: 'Trucked, and often kept chilled', fr: 'Transport par camion, souvent au frais'}
    manufacturing: {en: 'Melted and filtered', fr: 'Fonte et filtration'}
  actions:
    - {en: 'Save the fat from a roast for next time.', fr: 'Gardez la graisse d’un rôti pour la prochaine fois.'}
    - {en: 'Mix a spoonful with oil to get the taste with less.', fr: 'Mélangez-en une cuillerée à de l’huile : le goût y sera.'}
    - {en: 'Freeze it in small portions.', fr: 'Congelez-la en petites portions.'}
