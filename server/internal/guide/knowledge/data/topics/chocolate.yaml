name: {en: Chocolate, fr: Chocolat}
food: milk-chocolate
foods: [dark-chocolate, white-chocolate, nut-chocolate, dark-chocolate-with-nut, baking-chocolate, chocolate-chip, cocoa-powder, chocolate-truffle, candy-bar, chocolate-candy]
evidenceCategories: [chocolate]
summary:
  en: It comes down to where the cocoa was grown.
  fr: Tout se joue là où pousse le cacao.
drivers:
  en: 'Tropical forest cleared for cocoa drives most of the footprint, so the more cocoa, the higher the figure: dark comes out above milk. The wrapper and the voyage add little.'
  fr: 'La forêt tropicale défrichée pour le cacao fait l’essentiel de l’empreinte : plus il y a de cacao, plus le chiffre monte, et le noir dépasse le lait. L’emballage et le voyage ajoutent peu.'
serving:
  grams: 25
  label: {en: serving, fr: portion}
  gramsByFood:
    cocoa-powder: 8
comparison: [dark-chocolate, milk-chocolate, nut-chocolate, candy-bar, chocolate-chip-cookie, dried-apricot]
widerImpacts:
  - kind: deforestation
    title: {en: West Africa’s forests, fr: Les forêts d’Afrique de l’Ouest}
    detail:
      en: Cocoa has been a leading cause of forest loss in Côte d’Ivoire and Ghana, even inside protected areas.
      fr: Le cacao est l’une des premières causes du recul des forêts en Côte d’Ivoire et au Ghana, jusque dans les aires protégées.
  - kind: labour
    title: {en: Child labour, fr: Le travail des enfants}
    detail:
      en: Many cocoa families earn less than a living income, and children often do hazardous work on the farm.
      fr: Beaucoup de familles de planteurs n’ont pas un revenu décent, et les enfants font souvent des travaux dangereux.
actions:
  - icon: read
    title: {en: Pick a bar that names its source, fr: Une tablette à l’origine tracée}
    detail:
      en: A named co-operative or estate means that the cocoa can be checked against forest maps.
      fr: Quand la coopérative ou le domaine est nommé, le cacao peut être vérifié sur les cartes forestières.
  - icon: portion
    title: {en: Savour a few squares, fr: Savourez quelques carrés}
    detail:
      en: Chocolate is heavy per kilo, so a small bar that you love beats a large one that you don’t notice.
      fr: 'Le chocolat pèse lourd au kilo : mieux vaut une petite tablette qu’on adore qu’une grande qu’on grignote sans y penser.'
  - icon: label
    title: {en: Prefer an independent label, fr: Préférez un label indépendant}
    detail:
      en: A maker’s own cocoa programme sets its own rules; an outside label publishes them and audits the farms.
      fr: Le programme cacao d’un fabricant fixe ses propres règles ; un label extérieur les publie et audite les fermes.
  - icon: swap
    title: {en: Go for nuts in the bar, fr: Optez pour les noisettes}
    detail:
      en: Hazelnuts or almonds take the place of some cocoa, which lowers the footprint of each square.
      fr: Noisettes ou amandes remplacent une part du cacao, ce qui allège chaque carré.
    contains: [tree_nuts]
certifications: [fairtrade, rainforest-alliance, organic, small-producers-symbol, fair-for-life, fair-trade-usa]
