name: {en: Yogurt, fr: Yaourt}
britishName: Yoghurt
food: plain-yogurt
foods: [greek-yogurt, fruit-yogurt, vanilla-yogurt, skyr, fromage-blanc, petit-suisse, sheep-milk-yogurt, goat-milk-yogurt]
evidenceCategories: [yogurt]
summary:
  en: Milk comes first, and the pot comes second.
  fr: Le lait d’abord, le pot ensuite.
drivers:
  en: Milk is the largest part, and packaging can reach about a fifth, which is a lot for a dairy food. Flavouring changes the figure very little.
  fr: 'Le lait pèse le plus, et l’emballage peut atteindre environ un cinquième : c’est beaucoup pour un laitage. Le parfum change très peu le chiffre.'
serving:
  grams: 125
  label: {en: pot, fr: pot}
comparison: [chocolate-pudding, sheep-milk-yogurt, plain-yogurt, soy-yogurt, applesauce]
widerImpacts:
  - kind: waste
    title: {en: 'Small pots, rarely recycled', fr: Des petits pots peu recyclés}
    detail:
      en: Snap-apart pots are often polystyrene, which few places recycle even when they collect it.
      fr: Les pots sécables sont souvent en polystyrène, peu recyclé même là où il est collecté.
actions:
  - icon: swap
    title: {en: Try soy yogurt, fr: Essayez le yaourt au soja}
    detail:
      en: It is about a third lighter, and the closest plant version for protein.
      fr: Plus léger d’environ un tiers, c’est la version végétale la plus riche en protéines.
    contains: [soy]
  - icon: recycle
    title: {en: Take one big tub, fr: Prenez un grand pot}
    detail:
      en: It needs less plastic per spoonful than a multipack; add your own fruit or jam.
      fr: Il demande moins de plastique par cuillerée qu’un lot ; ajoutez vos fruits ou votre confiture.
  - icon: read
    title: {en: Skip single-use glass, fr: Évitez le verre jetable}
    detail:
      en: A little glass jar weighs many times more than a plastic pot, and pays off only if it is refilled.
      fr: Un petit pot en verre pèse bien plus qu’un pot en plastique, et ne vaut que s’il est consigné.
  - icon: cook
    title: {en: Bake with the last of it, fr: Finissez-le en gâteau}
    detail:
      en: Yogurt near its date is ideal for a cake, flatbreads or a marinade.
      fr: Proche de sa date, il est idéal pour un gâteau, des naans ou une marinade.
certifications: [organic, pasture-for-life, certified-humane]
