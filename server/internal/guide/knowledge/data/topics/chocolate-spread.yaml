name: {en: Chocolate spread, fr: Pâte à tartiner}
aliases: [spreads]
food: chocolate-hazelnut-spread
evidenceCategories: [spreads]
summary:
  en: Three sensitive crops in one jar.
  fr: Trois cultures sensibles dans un seul pot.
drivers:
  en: 'The ingredients are most of it: cocoa, palm oil, hazelnuts and milk powder put it at several times the footprint of jam.'
  fr: 'Les ingrédients font l’essentiel : cacao, huile de palme, noisettes et lait en poudre lui donnent plusieurs fois l’empreinte de la confiture.'
serving:
  grams: 20
  label: {en: spoonful, fr: cuillerée}
comparison: [chocolate-hazelnut-spread, hazelnut-butter, peanut-butter, chestnut-spread, jam, honey]
widerImpacts:
  - kind: deforestation
    title: {en: Palm oil and cocoa, fr: Palme et cacao}
    detail:
      en: Both grow where rainforest stood, so traceability to the plantation matters.
      fr: Tous deux poussent là où était la forêt tropicale, d’où l’importance de remonter à la plantation.
  - kind: labour
    title: {en: The hazelnut harvest, fr: La récolte des noisettes}
    detail:
      en: Most hazelnuts come from Turkey, where migrant families, children included, pick them by hand.
      fr: La plupart viennent de Turquie, où des familles de saisonniers, enfants compris, les ramassent à la main.
actions:
  - icon: swap
    title: {en: Alternate with jam, fr: Alternez avec la confiture}
    detail:
      en: The same spoonful has about a fifth of the footprint.
      fr: La même cuillerée a environ cinq fois moins d’empreinte.
  - icon: read
    title: {en: Look for nuts listed first, fr: Les noisettes en tête de liste}
    detail:
      en: In many jars, sugar and oil come well before the hazelnuts.
      fr: Dans bien des pots, le sucre et l’huile passent loin devant les noisettes.
  - icon: label
    title: {en: Palm-free isn’t the whole story, fr: '« Sans palme » ne dit pas tout'}
    detail:
      en: Other oils need more land, so segregated certified palm oil with fair trade cocoa is a sound pick too.
      fr: 'Les autres huiles demandent plus de terres : une palme certifiée ségréguée et un cacao équitable sont aussi un bon choix.'
certifications: [rspo, fairtrade, rainforest-alliance, organic]
