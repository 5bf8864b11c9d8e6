- id: shrimp
  notes:
    ingredients: {en: 'Feed and energy for ponds, or fuel for trawlers', fr: 'Aliments et énergie des bassins, ou carburant'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Shipped frozen, often from far away', fr: 'Expédiées surgelées, souvent de loin'}
    manufacturing: {en: 'Sorting, freezing and often peeling', fr: 'Tri, surgélation et souvent décorticage'}
  actions:
    - {en: 'Halve them lengthways, so every bite gets some.', fr: 'Coupez-les en deux dans la longueur : chaque bouchée en aura.'}
    - {en: 'Use half, and add mussels or tofu.', fr: 'Mettez-en moitié moins, et ajoutez des moules ou du tofu.'}
    - {en: 'Take out only what you need, and keep the rest frozen.', fr: 'Ne sortez que le nécessaire, et gardez le reste au congélateur.'}

- id: crustacean
  notes:
    ingredients: {en: 'Boats burn a lot of fuel for a small catch', fr: 'Beaucoup de carburant pour de petites prises'}
    packaging: {en: 'Sold loose or in a light pack', fr: 'Vendu en vrac ou sous emballage léger'}
    sourcing: {en: 'Carried live, on ice or frozen', fr: 'Transporté vivant, sous glace ou surgelé'}
    manufacturing: {en: 'Cooking, and sometimes shelling', fr: 'Cuisson, et parfois décorticage'}
  actions:
    - {en: 'Fold it into pasta or risotto, so a little serves many.', fr: 'Dans des pâtes ou un risotto, un peu régale toute la table.'}
    - {en: 'Simmer the shells into a bisque.', fr: 'Faites une bisque avec les carapaces.'}
    - {en: 'Fill out a seafood platter with mussels and oysters.', fr: 'Complétez le plateau de fruits de mer avec des moules et des huîtres.'}

- id: bivalve
  notes:
    ingredients: {en: 'They need no feed, only boats and gear', fr: 'Aucun aliment à fournir, juste bateaux et matériel'}
    packaging: {en: 'Net, tray or can', fr: 'Filet, barquette ou boîte'}
    sourcing: {en: 'Carried from the coast, often in the shell', fr: 'Transportés depuis la côte, souvent en coquille'}
    manufacturing: {en: 'Rinsing and sorting, or cooking if shelled', fr: 'Lavage et tri, ou cuisson s’ils sont décortiqués'}
  actions:
    - {en: 'Keep live shellfish cold under a damp cloth, never in water.', fr: 'Gardez les coquillages vivants au frais sous un linge, jamais dans l’eau.'}
    - {en: 'Save the juices for a soup or pasta sauce.', fr: 'Gardez le jus pour une soupe ou une sauce.'}
    - {en: 'Use them in place of shrimp in pasta or paella.', fr: 'Utilisez-les à la place des crevettes dans les pâtes ou la paella.'}

- id: scallop-squid
  notes:
    ingredients: {en: 'Mostly fuel for the fishing boats', fr: 'Surtout le carburant des bateaux de pêche'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept on ice or frozen from the port', fr: 'Sous glace ou surgelé depuis le port'}
    manufacturing: {en: 'Shelling or cleaning, then chilling', fr: 'Décorticage ou nettoyage, puis réfrigération'}
  actions:
    - {en: 'Serve a small portion on risotto or leeks.', fr: 'Servez une petite portion sur un risotto ou des poireaux.'}
    - {en: 'Add mussels to make a seafood dish go further.', fr: 'Ajoutez des moules pour un plat de la mer plus copieux.'}
    - {en: 'Buy frozen, and thaw only what you need.', fr: 'Achetez surgelé et ne décongelez que le nécessaire.'}

- id: snail
  notes:
    ingredients: {en: 'The snails and their garlic butter', fr: 'Les escargots et leur beurre persillé'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Cooking, then chilling or freezing', fr: 'Cuisson, puis réfrigération ou surgélation'}
  actions:
    - {en: 'Mop up the garlic butter with bread.', fr: 'Saucez le beurre persillé avec du pain.'}
    - {en: 'Bake mushrooms in the same butter to fill the dish.', fr: 'Complétez le plat de champignons cuits dans le même beurre.'}
    - {en: 'Take out only what you need, and keep the rest frozen.', fr: 'Ne sortez que le nécessaire, et gardez le reste au congélateur.'}
