- id: plant-drink
  notes:
    ingredients: {en: 'Mostly water, with a little of the crop', fr: 'Surtout de l’eau, et un peu de plante'}
    packaging: {en: 'Carton', fr: 'Brique'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Soaking, blending and heat treatment', fr: 'Trempage, broyage et traitement thermique'}
  actions:
    - {en: 'Use it one for one in porridge, pancakes and sauces.', fr: 'Utilisez-la comme le lait dans le porridge, les crêpes et les sauces.'}
    - {en: 'Pick one with added calcium if it replaces milk.', fr: 'Choisissez une version enrichie en calcium si elle remplace le lait.'}
    - {en: 'Shake it well, and check the label for how long it keeps open.', fr: 'Agitez bien, et vérifiez la durée de conservation après ouverture.'}

- id: nut-drink
  notes:
    ingredients: {en: 'Few nuts per litre, though orchards need water', fr: 'Peu de fruits par litre, mais des vergers à irriguer'}
    packaging: {en: 'Carton', fr: 'Brique'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Soaking, blending and heat treatment', fr: 'Trempage, broyage et traitement thermique'}
  actions:
    - {en: 'Unsweetened works best in savoury dishes.', fr: 'Sans sucres, elle convient mieux aux plats salés.'}
    - {en: 'Pick one with added calcium if it replaces milk.', fr: 'Choisissez une version enrichie en calcium si elle remplace le lait.'}
    - {en: 'Shake it well, and check the label for how long it keeps open.', fr: 'Agitez bien, et vérifiez la durée de conservation après ouverture.'}

- id: coconut-milk
  notes:
    ingredients: {en: 'Coconut palms need few inputs', fr: 'Le cocotier demande peu d’intrants'}
    packaging: {en: 'Can or carton', fr: 'Boîte ou brique'}
    sourcing: {en: 'Shipped from the tropics, mostly by sea', fr: 'Venu des tropiques, surtout par bateau'}
    manufacturing: {en: 'Grating, pressing and sterilising', fr: 'Râpage, pressage et stérilisation'}
  actions:
    - {en: 'Freeze what is left in an ice cube tray.', fr: 'Congelez le reste dans un bac à glaçons.'}
    - {en: 'Use it in place of cream in soups and curries.', fr: 'Utilisez-le à la place de la crème dans les soupes et les currys.'}
    - {en: 'Chill a full-fat can, and whip the thick part.', fr: 'Mettez la boîte au frais et fouettez la partie épaisse.'}

- id: plant-cream
  notes:
    ingredients: {en: 'Soy or oats, with vegetable oil', fr: 'Du soja ou de l’avoine, et de l’huile végétale'}
    packaging: {en: 'Small carton', fr: 'Petite brique'}
    sourcing: {en: 'Travels and keeps without a fridge', fr: 'Voyage et se garde sans réfrigération'}
    manufacturing: {en: 'Soaking, blending and heat treatment', fr: 'Trempage, broyage et traitement thermique'}
  actions:
    - {en: 'Use it one for one in sauces, quiches and gratins.', fr: 'Utilisez-la comme la crème dans les sauces, quiches et gratins.'}
    - {en: 'Add it at the end, and simmer gently.', fr: 'Ajoutez-la en fin de cuisson, à feu doux.'}
    - {en: 'For desserts, pick one that is made for whipping.', fr: 'Pour les desserts, choisissez une version à fouetter.'}

- id: plant-yogurt
  notes:
    ingredients: {en: 'Soy, oats or nuts, and water', fr: 'Du soja, de l’avoine ou des fruits à coque, et de l’eau'}
    packaging: {en: 'Pot or tub with a lid', fr: 'Pot avec couvercle ou opercule'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Blending and culturing', fr: 'Broyage et fermentation'}
  actions:
    - {en: 'Plain and unsweetened works in dips and marinades.', fr: 'Nature et sans sucres, il convient aux sauces et marinades.'}
    - {en: 'One big pot needs less packaging than several small ones.', fr: 'Un grand pot demande moins d’emballage que plusieurs petits.'}
    - {en: 'Use it one for one in cakes.', fr: 'Utilisez-le comme un yaourt dans les gâteaux.'}

- id: plant-cheese
  notes:
    ingredients: {en: 'Vegetable oil, starch, nuts or soy', fr: 'Huile végétale, amidon, fruits à coque ou soja'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Blending, heating and setting', fr: 'Mélange, chauffage et moulage'}
  actions:
    - {en: 'In hot dishes, cover the pan to help it melt.', fr: 'Dans les plats chauds, couvrez pour l’aider à fondre.'}
    - {en: 'Start with half and half in a familiar dish.', fr: 'Commencez par moitié-moitié dans un plat familier.'}
    - {en: 'Reseal it well, and use it within a week.', fr: 'Refermez bien, et utilisez-le dans la semaine.'}
