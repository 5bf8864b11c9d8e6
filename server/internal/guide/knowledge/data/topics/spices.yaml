name: {en: Spices, fr: Épices}
food: spice-blend
foods: [black-pepper, white-pepper, cinnamon, cinnamon-stick, cumin, paprika, smoked-paprika, cayenne-pepper, chili-powder, turmeric, clove, cardamom, saffron, curry-powder, garam-masala, ras-el-hanout, allspice, five-spice-powder]
evidenceCategories: [spices]
summary:
  en: A pinch weighs almost nothing, so use plenty.
  fr: 'Une pincée ne pèse presque rien : n’hésitez pas.'
drivers:
  en: Drying shrinks a harvest to very little, so spices look heavy per kilo, mostly from the farm. At a teaspoon a dish, they barely register.
  fr: 'Le séchage réduit beaucoup la récolte : au kilo, les épices semblent lourdes, surtout à cause du champ. À une cuillère par plat, elles comptent à peine.'
serving:
  grams: 2
  label: {en: teaspoon, fr: cuillère à café}
  gramsByFood:
    saffron: 0.7
comparison: [black-pepper, spice-blend, oregano, ground-coriander, ground-ginger]
widerImpacts:
  - kind: labour
    title: {en: 'Long chains, small farms', fr: 'Longues filières, petites fermes'}
    detail:
      en: Pepper, cinnamon and turmeric pass through many traders, and little of the price reaches the grower.
      fr: Poivre, cannelle et curcuma passent par de nombreux intermédiaires, et peu du prix revient au producteur.
actions:
  - icon: cook
    title: {en: Spend them on beans and veg, fr: Mettez-les sur les légumes secs}
    detail:
      en: Their real saving is in making a meal with less meat taste complete.
      fr: 'Leur vrai gain : rendre savoureux un repas avec moins de viande.'
  - icon: recycle
    title: {en: Refill the jar, fr: Rechargez le flacon}
    detail:
      en: The glass weighs more than the spice in it, so buy pouches or loose.
      fr: 'Le verre pèse plus que l’épice qu’il contient : prenez des recharges ou du vrac.'
  - icon: store
    title: {en: 'Buy whole, grind as needed', fr: 'Entières, à moudre au besoin'}
    detail:
      en: Seeds and bark keep their scent for years, while powders fade in months.
      fr: Graines et écorces gardent leur parfum des années, les poudres quelques mois.
  - icon: label
    title: {en: Fair trade costs little here, fr: L’équitable coûte peu ici}
    detail:
      en: A jar lasts so long that paying the grower properly adds next to nothing to a meal.
      fr: Un flacon dure si longtemps que bien payer le producteur n’ajoute presque rien au repas.
certifications: [fairtrade, fair-for-life, organic, rainforest-alliance]
