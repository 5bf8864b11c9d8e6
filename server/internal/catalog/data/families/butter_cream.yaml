- id: butter
  notes:
    ingredients: {en: 'It takes the cream of about 20 litres of milk a kilo', fr: 'La crème d’environ 20 litres de lait par kilo'}
    packaging: {en: 'Wrapper, tub or jar', fr: 'Papier, barquette ou pot'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Separating the cream and churning', fr: 'Écrémage et barattage'}
  actions:
    - {en: 'Cook with oil, and save butter for where you taste it.', fr: 'Cuisez à l’huile, et gardez le beurre là où on le goûte.'}
    - {en: 'Oil makes moist cakes: use three quarters of the amount.', fr: 'L’huile fait des gâteaux moelleux : mettez les trois quarts du poids.'}
    - {en: 'Butter freezes well for months.', fr: 'Le beurre se congèle très bien, pendant des mois.'}

- id: cream
  notes:
    ingredients: {en: 'Methane from dairy herds, plus their feed', fr: 'Le méthane des troupeaux laitiers et leur fourrage'}
    packaging: {en: 'Carton or pot', fr: 'Brique ou pot'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Separating and pasteurising', fr: 'Écrémage et pasteurisation'}
  actions:
    - {en: 'Blended white beans or potato make soup creamy too.', fr: 'Des haricots blancs ou une pomme de terre mixés veloutent aussi la soupe.'}
    - {en: 'Loosen sauces with pasta water, and use half the cream.', fr: 'Allongez la sauce à l’eau des pâtes, avec moitié moins de crème.'}
    - {en: 'Use what is left in a quiche or mashed potatoes.', fr: 'Finissez le pot dans une quiche ou une purée.'}
