- id: lentil
  notes:
    ingredients: {en: 'Pulses need little or no nitrogen fertiliser', fr: 'Les légumineuses se passent presque d’engrais azoté'}
    packaging: {en: 'A light bag or box', fr: 'Un sachet ou un étui léger'}
    sourcing: {en: 'Travels and keeps without a fridge', fr: 'Voyage et se garde sans réfrigération'}
    manufacturing: {en: 'Just cleaning, drying and sorting', fr: 'Un simple nettoyage, séchage et tri'}
  actions:
    - {en: 'Use 250 g in place of 500 g of mince in a sauce.', fr: 'Dans une sauce, 250 g remplacent 500 g de viande hachée.'}
    - {en: 'No soaking needed: rinse and simmer with the lid on.', fr: 'Pas besoin de trempage : rincez et faites mijoter à couvert.'}
    - {en: 'Cook a big batch and freeze it in portions.', fr: 'Cuisinez en grande quantité et congelez en portions.'}

- id: dry-bean
  notes:
    ingredients: {en: 'Pulses need little or no nitrogen fertiliser', fr: 'Les légumineuses se passent presque d’engrais azoté'}
    packaging: {en: 'A light bag or box', fr: 'Un sachet ou un étui léger'}
    sourcing: {en: 'Travels and keeps without a fridge', fr: 'Voyage et se garde sans réfrigération'}
    manufacturing: {en: 'Just cleaning, drying and sorting', fr: 'Un simple nettoyage, séchage et tri'}
  actions:
    - {en: 'Soak overnight, then boil hard for 10 minutes before simmering.', fr: 'Faites tremper une nuit, puis bouillir 10 minutes avant de mijoter.'}
    - {en: 'A pressure cooker cuts the cooking time by more than half.', fr: 'L’autocuiseur divise le temps de cuisson par plus de deux.'}
    - {en: 'Cook the whole bag and freeze it in can-sized portions.', fr: 'Cuisez tout le sachet et congelez en portions.'}

- id: canned-pulse
  notes:
    ingredients: {en: 'Pulses need little or no nitrogen fertiliser', fr: 'Les légumineuses se passent presque d’engrais azoté'}
    packaging: {en: 'Metal can', fr: 'Boîte métallique'}
    sourcing: {en: 'Heavier to move than dry pulses', fr: 'Plus lourds à transporter que les légumes secs'}
    manufacturing: {en: 'Cooking and sterilising', fr: 'Cuisson et stérilisation'}
  actions:
    - {en: 'Add a can to a meat dish to make it feed two more.', fr: 'Une boîte dans un plat de viande, et voilà deux parts de plus.'}
    - {en: 'Freeze what is left, out of the can.', fr: 'Congelez le reste, hors de la boîte.'}
    - {en: 'Empty and recycle the can: metal can be recycled again and again.', fr: 'Videz et triez la boîte : le métal se recycle encore et encore.'}

- id: green-pulse
  notes:
    ingredients: {en: 'Pulses need little or no nitrogen fertiliser', fr: 'Les légumineuses se passent presque d’engrais azoté'}
    packaging: {en: 'A light bag or box', fr: 'Un sachet ou un étui léger'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Shelling, blanching and freezing', fr: 'Écossage, blanchiment et surgélation'}
  actions:
    - {en: 'Toss them into rice or noodles for easy protein.', fr: 'Ajoutez-les au riz ou aux nouilles pour un plat complet.'}
    - {en: 'Mash with lemon and mint for a spread.', fr: 'Écrasez-les avec du citron et de la menthe pour une tartinade.'}
    - {en: 'Take out only what you need, and keep the rest frozen.', fr: 'Ne sortez que le nécessaire, et gardez le reste au congélateur.'}

- id: tofu
  notes:
    ingredients: {en: 'Soybeans, eaten directly instead of as feed', fr: 'Du soja, mangé directement plutôt que par le bétail'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cooking, then setting or fermenting', fr: 'Cuisson, puis caillage ou fermentation'}
  actions:
    - {en: 'Pat firm pieces dry, and fry them hot for a crisp crust.', fr: 'Épongez les morceaux fermes et saisissez-les pour les dorer.'}
    - {en: 'Soy sauce, garlic and ginger make a quick marinade.', fr: 'Sauce soja, ail et gingembre font une marinade express.'}
    - {en: 'Freeze what is left: it turns pleasantly chewy.', fr: 'Congelez le reste : sa texture n’en sera que plus ferme.'}

- id: meat-substitute
  notes:
    ingredients: {en: 'Soy, pea or wheat protein, and oil', fr: 'Protéines de soja, de pois ou de blé, et huile'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Usually kept chilled or frozen', fr: 'En général réfrigéré ou surgelé'}
    manufacturing: {en: 'Texturing, seasoning and shaping', fr: 'Texturation, assaisonnement et formage'}
  actions:
    - {en: 'Start with a dish you know, and season it as usual.', fr: 'Commencez par un plat familier, assaisonné comme d’habitude.'}
    - {en: 'It cooks faster than meat, so keep an eye on it.', fr: 'La cuisson est plus rapide que pour la viande : surveillez-la.'}
    - {en: 'Keep a pack in reserve for quick dinners.', fr: 'Gardez-en un paquet d’avance pour les dîners pressés.'}

- id: falafel
  notes:
    ingredients: {en: 'Chickpeas or fava beans, and frying oil', fr: 'Des pois chiches ou des fèves, et de l’huile de friture'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Grinding, shaping and frying', fr: 'Broyage, formage et friture'}
  actions:
    - {en: 'Use them in place of meatballs in a pita or a bowl.', fr: 'Ils remplacent les boulettes de viande dans un pita ou un bol.'}
    - {en: 'For a small batch, an air fryer uses less energy than the oven.', fr: 'Pour une petite quantité, la friteuse à air consomme moins que le four.'}
    - {en: 'Crumble leftovers over a salad.', fr: 'Émiettez les restes sur une salade.'}
