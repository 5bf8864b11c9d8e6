name: {en: Nuts, fr: Fruits à coque}
food: mixed-nut
foods: [walnut, pecan, hazelnut, pistachio, cashew, macadamia-nut, brazil-nut, trail-mix]
evidenceCategories: [nuts]
summary:
  en: Small portions, with water and labour to watch.
  fr: De petites portions ; l’eau et le travail à surveiller.
drivers:
  en: The orchard is most of the figure, since a tree gives few kernels for its water and fertiliser. Nuts keep well and travel by sea, so distance adds little.
  fr: 'Le verger fait l’essentiel, car un arbre donne une petite récolte pour l’eau et l’engrais reçus. Ces fruits se gardent bien et voyagent en bateau : la distance ajoute peu.'
serving:
  grams: 30
  label: {en: handful, fr: poignée}
comparison: [pistachio, hazelnut, walnut, cashew, almond, sunflower-seed]
widerImpacts:
  - kind: water
    title: {en: Orchards in drylands, fr: Des vergers en terres arides}
    detail:
      en: Pistachios and walnuts from California or Iran depend on falling groundwater.
      fr: Pistaches et noix de Californie ou d’Iran dépendent de nappes en baisse.
  - kind: labour
    title: {en: Shelling cashews, fr: Le décorticage des cajous}
    detail:
      en: The shell holds a caustic oil that burns the hands of workers without protection.
      fr: La coque contient une huile caustique qui brûle les mains des ouvrières sans protection.
actions:
  - icon: read
    title: {en: Favour nuts from rainy places, fr: Préférez les régions arrosées}
    detail:
      en: Walnuts, hazelnuts and chestnuts from temperate regions need much less irrigation.
      fr: Noix, noisettes et châtaignes des régions tempérées demandent bien moins d’irrigation.
  - icon: label
    title: {en: Buy cashews fair trade, fr: Des cajous équitables}
    detail:
      en: It is the nut for which audited working conditions make the most difference.
      fr: C’est le fruit pour lequel des conditions de travail auditées changent le plus de choses.
  - icon: swap
    title: {en: Stretch the mix with seeds, fr: Complétez avec des graines}
    detail:
      en: Sunflower and pumpkin seeds give the same crunch for less money.
      fr: Tournesol et courge apportent le même croquant pour moins cher.
  - icon: freeze
    title: {en: Keep big bags in the freezer, fr: Le grand sachet au congélateur}
    detail:
      en: Their oils go rancid within months in a warm cupboard.
      fr: Leurs huiles rancissent en quelques mois dans un placard tiède.
certifications: [fairtrade, organic, bee-better, rainforest-alliance]
