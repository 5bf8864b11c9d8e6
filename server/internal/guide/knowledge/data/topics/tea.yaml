name: {en: Tea, fr: Thé}
food: black-tea
foods: [green-tea, oolong-tea, matcha]
evidenceCategories: [tea]
summary:
  en: The leaf is light; the kettle and the milk aren’t.
  fr: La feuille pèse peu, la bouilloire et le lait plus.
drivers:
  en: Growing the leaf is the largest part and the box comes next, but a cup takes so little that milk and boiling water, not counted here, usually outweigh it.
  fr: La culture pèse le plus, puis la boîte. Mais une tasse en demande si peu que le lait et l’eau bouillie, non comptés ici, pèsent en général davantage.
serving:
  grams: 2
  label: {en: cup, fr: tasse}
  gramsByFood:
    ground-coffee: 10
    hot-chocolate-mix: 20
    iced-tea: 250
comparison: [hot-chocolate-mix, iced-tea, ground-coffee, instant-coffee, black-tea]
widerImpacts:
  - kind: labour
    title: {en: Life on the estates, fr: La vie dans les plantations}
    detail:
      en: Pickers, mostly women, often depend on the estate for low wages, housing and health care.
      fr: Les cueilleuses dépendent souvent de la plantation pour un maigre salaire, le logement et les soins.
  - kind: waste
    title: {en: Plastic in the bag, fr: Du plastique dans le sachet}
    detail:
      en: Many tea bags are sealed with plastic, and silky pyramids are often made of it.
      fr: Beaucoup de sachets sont scellés au plastique, et les pyramides soyeuses en sont souvent faites.
actions:
  - icon: water
    title: {en: Boil only a cupful, fr: Ne chauffez qu’une tasse}
    detail:
      en: Fill the kettle from your mug, so that you heat no water just to let it cool.
      fr: Remplissez la bouilloire avec votre tasse, pour ne pas chauffer d’eau qui refroidira.
  - icon: label
    title: {en: Choose tea that pays a premium, fr: Un thé qui verse une prime}
    detail:
      en: With Fairtrade, the workers decide how the extra money is spent.
      fr: Avec Fairtrade Max Havelaar, les travailleurs décident de l’emploi de cette somme.
  - icon: recycle
    title: {en: Go loose-leaf, fr: Passez au vrac}
    detail:
      en: There is no bag or envelope, the leaves compost, and good ones infuse twice.
      fr: 'Ni sachet ni enveloppe : les feuilles se compostent, et les bonnes s’infusent deux fois.'
  - icon: swap
    title: {en: Make your own iced tea, fr: Faites votre thé glacé}
    detail:
      en: Leaves left overnight in cold water replace a bottle and its journey.
      fr: Des feuilles laissées une nuit dans l’eau froide remplacent une bouteille et son transport.
certifications: [fairtrade, rainforest-alliance, organic, fair-for-life, fair-trade-usa]
