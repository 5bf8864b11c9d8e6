name: {en: Soft drinks, fr: Sodas}
food: cola
foods: [diet-cola, lemon-lime-soda, ginger-ale, root-beer, tonic-water, orange-soda, energy-drink, sports-drink]
evidenceCategories: [soft drinks]
summary:
  en: Mostly water, so delivery and packaging lead.
  fr: 'Surtout de l’eau : transport et emballage dominent.'
drivers:
  en: Moving and stocking a heavy liquid, then the bottle or can, weigh more than the sugar and flavourings.
  fr: Transporter et stocker un liquide lourd, puis fabriquer la bouteille ou la canette, pèse plus que le sucre et les arômes.
serving:
  grams: 330
  label: {en: glass, fr: verre}
  gramsByFood:
    drink-syrup: 40
comparison: [orange-juice, energy-drink, cola, sparkling-water, drink-syrup, tap-water]
widerImpacts:
  - kind: waste
    title: {en: Top of the litter counts, fr: En tête des déchets ramassés}
    detail:
      en: Soft drink makers lead worldwide audits of branded plastic litter.
      fr: Les fabricants de sodas arrivent en tête des audits mondiaux de déchets plastiques de marque.
  - kind: water
    title: {en: Water behind the sugar, fr: L’eau cachée du sucre}
    detail:
      en: Growing the sweetener takes far more water than goes into the bottle.
      fr: Cultiver le sucre demande bien plus d’eau que n’en contient la bouteille.
actions:
  - icon: swap
    title: {en: Mix syrup at home, fr: Passez au sirop}
    detail:
      en: One small bottle makes litres, with the water coming from your tap.
      fr: Une petite bouteille en fait des litres, avec l’eau de votre robinet.
  - icon: portion
    title: {en: Share a large bottle, fr: Partagez une grande bouteille}
    detail:
      en: It needs the least packaging per glass, as long as it’s finished before it goes flat.
      fr: Elle demande le moins d’emballage par verre, à condition de la finir avant qu’elle s’évente.
  - icon: recycle
    title: {en: Get every can back, fr: Rapportez chaque canette}
    detail:
      en: Remelting aluminium takes a small fraction of the energy of making it new.
      fr: Refondre l’aluminium demande une petite fraction de l’énergie du métal neuf.
certifications: [fairtrade, organic, b-corp]
