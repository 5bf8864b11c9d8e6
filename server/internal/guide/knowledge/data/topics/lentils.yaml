name: {en: Lentils, fr: Lentilles}
food: dry-lentils
foods: [green-lentils, red-lentils, canned-lentils]
evidenceCategories: [pulses]
summary:
  en: About the lightest protein in the shop.
  fr: L’une des protéines les plus légères du magasin.
drivers:
  en: Lentils draw nitrogen from the air and grow on rain, so the field counts for little. Transport and packaging make up much of a very small figure.
  fr: 'Les lentilles tirent l’azote de l’air et poussent à l’eau de pluie : le champ pèse peu. Transport et emballage font une bonne part d’un tout petit chiffre.'
serving:
  grams: 60
  label: {en: serving, fr: portion}
  gramsByFood:
    canned-lentils: 150
    chicken-breast: 125
    tofu: 125
    egg: 110
comparison: [chicken-breast, egg, tofu, canned-lentils, dry-lentils]
widerImpacts:
  - kind: soil
    title: {en: Good for the next crop, fr: Un cadeau pour la culture suivante}
    detail:
      en: Their roots leave nitrogen behind, so the wheat that follows needs less fertiliser.
      fr: 'Leurs racines laissent de l’azote : le blé qui suit demande moins d’engrais.'
  - kind: pollution
    title: {en: Sprayed before harvest, fr: Traitées avant récolte}
    detail:
      en: In North America, crops are often dried down with herbicide, which organic rules forbid.
      fr: En Amérique du Nord, elles sont souvent desséchées à l’herbicide, ce que le bio interdit.
actions:
  - icon: swap
    title: {en: Use them as mince, fr: Prenez-les comme du haché}
    detail:
      en: Green or brown lentils hold their shape in a ragù or under mashed potato.
      fr: Vertes ou blondes, elles se tiennent dans une bolognaise ou sous une purée.
  - icon: cook
    title: {en: Pick red for speed, fr: Corail pour aller vite}
    detail:
      en: They need no soaking and melt into dal or soup in a quarter of an hour.
      fr: Sans trempage, elles fondent en dal ou en soupe en un quart d’heure.
  - icon: portion
    title: {en: 'Buy dry, keep a can for backup', fr: 'Sèches, et une boîte en secours'}
    detail:
      en: A bag makes many more meals for its packaging, but either is far below any meat.
      fr: Un sachet fait bien plus de repas pour son emballage, mais les deux restent loin de toute viande.
certifications: [organic]
