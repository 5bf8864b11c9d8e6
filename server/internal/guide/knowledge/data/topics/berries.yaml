name: {en: Berries, fr: Petits fruits}
aliases: [fruits rouges]
food: mixed-berry
foods: [blueberry, raspberry, blackberry, redcurrant, blackcurrant]
summary:
  en: 'Fragile fruit: check how far it had to hurry.'
  fr: 'Des fruits fragiles : voyez d’où ils accourent.'
drivers:
  en: Bushes give a small crop for the land and care they take, so the farm leads. The figure leaves out air freight, which is common for fresh berries from another continent.
  fr: 'Les arbustes donnent peu pour la surface et les soins demandés : la culture domine. Le chiffre n’inclut pas l’avion, courant pour les baies fraîches d’un autre continent.'
serving:
  grams: 80
  label: {en: serving, fr: portion}
comparison: [frozen-berry, raspberry, blackberry, blueberry, strawberry, grape]
widerImpacts:
  - kind: water
    title: {en: Blueberries in the desert, fr: Des myrtilles dans le désert}
    detail:
      en: Peru’s export fields are irrigated with water diverted from the Andes.
      fr: Les champs d’export du Pérou sont irrigués avec de l’eau détournée des Andes.
  - kind: waste
    title: {en: A box for every handful, fr: Une barquette par poignée}
    detail:
      en: Few foods come with as much rigid plastic for their weight.
      fr: Peu d’aliments ont autant de plastique rigide pour leur poids.
actions:
  - icon: read
    title: {en: Read the origin on the lid, fr: Lisez l’origine sur le couvercle}
    detail:
      en: Raspberries last only days, so any from overseas have almost certainly flown.
      fr: 'La framboise ne tient que quelques jours : venue d’outre-mer, elle a presque sûrement pris l’avion.'
  - icon: freeze
    title: {en: Use frozen for cooking, fr: Surgelés pour cuisiner}
    detail:
      en: For porridge, smoothies and crumbles they travel by ship and never go mouldy.
      fr: Pour un smoothie ou un crumble, ils voyagent en bateau et ne moisissent jamais.
  - icon: season
    title: {en: Stock up in high summer, fr: Faites le plein en été}
    detail:
      en: Freeze them spread on a tray, then bag them, and they stay separate.
      fr: 'Congelez-les étalés sur une plaque, puis ensachez-les : ils ne collent pas.'
certifications: [organic, bee-better, fair-trade-usa, leaf-marque]
