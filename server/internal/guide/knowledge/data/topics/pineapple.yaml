name: {en: Pineapple, fr: Ananas}
food: pineapple
summary:
  en: Low in carbon by sea, but heavily sprayed.
  fr: Sobre en carbone par bateau, mais très traité.
drivers:
  en: Most pineapples cross the ocean in refrigerated ships, which is about two thirds of a small figure. Small premium varieties are often flown, and far heavier.
  fr: La plupart traversent l’océan en navire réfrigéré, soit environ deux tiers d’un petit chiffre. Les petites variétés haut de gamme prennent souvent l’avion et pèsent bien plus.
serving:
  grams: 250
  label: {en: serving, fr: portion}
  gramsByFood:
    canned-pineapple: 150
    fruit-salad: 150
    orange: 150
    banana: 150
comparison: [fruit-salad, canned-pineapple, pineapple, banana, orange]
widerImpacts:
  - kind: pollution
    title: {en: Pesticides in village wells, fr: Des pesticides dans les puits}
    detail:
      en: In Costa Rica, the leading exporter, herbicide from plantations has contaminated drinking water.
      fr: Au Costa Rica, premier exportateur, un herbicide des plantations a contaminé l’eau potable.
actions:
  - icon: label
    title: {en: Choose organic or fair trade, fr: Choisissez-le bio ou équitable}
    detail:
      en: Both limit the chemicals that workers and neighbours are exposed to.
      fr: Les deux limitent les produits auxquels ouvriers et riverains sont exposés.
  - icon: read
    title: {en: 'Take the large, ordinary one', fr: 'Prenez le gros, le classique'}
    detail:
      en: Baby Victoria and sugarloaf pineapples are the ones that tend to fly.
      fr: Ce sont les petits Victoria et les pains de sucre qui voyagent le plus en avion.
  - icon: store
    title: {en: Don’t wait for it to ripen, fr: N’attendez pas qu’il mûrisse}
    detail:
      en: It gets no sweeter after picking, so cut it soon and freeze what’s spare.
      fr: 'Il ne se sucre plus une fois cueilli : découpez-le vite et congelez le surplus.'
certifications: [fairtrade, organic, rainforest-alliance]
