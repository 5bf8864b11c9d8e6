name: {en: Sardines, fr: Sardines}
food: canned-sardine
foods: [fresh-sardine, mackerel, herring, canned-mackerel, smoked-mackerel, smoked-herring, pickled-herring]
summary:
  en: Small oily fish are among the lightest seafood.
  fr: Les petits poissons gras sont parmi les plus légers.
drivers:
  en: Sardines, mackerel and herring swim in dense shoals, so netting them takes little fuel. For sardines, the can or the chilled journey weighs more than the fishing.
  fr: 'Sardines, maquereaux et harengs vivent en bancs serrés : les pêcher demande peu de carburant. Pour la sardine, la boîte ou le transport au froid pèse plus que la pêche.'
serving:
  grams: 100
  label: {en: serving, fr: portion}
comparison: [canned-salmon, canned-tuna, canned-mackerel, herring, canned-sardine]
widerImpacts:
  - kind: overfishing
    title: {en: Stocks that swing, fr: Des stocks en dents de scie}
    detail:
      en: Shoals boom and crash, and north-east Atlantic mackerel has been fished above scientific advice for years.
      fr: Les bancs explosent puis s’effondrent, et le maquereau de l’Atlantique Nord-Est est pêché depuis des années au-delà des avis scientifiques.
  - kind: biodiversity
    title: {en: Food for the sea, fr: Le garde-manger de la mer}
    detail:
      en: Seabirds, dolphins and larger fish depend on the same shoals.
      fr: Oiseaux marins, dauphins et grands poissons dépendent des mêmes bancs.
actions:
  - icon: swap
    title: {en: Use them in place of tuna, fr: Prenez-les à la place du thon}
    detail:
      en: Mashed with lemon, they work on toast, in pasta and in salads.
      fr: Écrasées au citron, elles vont sur une tartine, dans les pâtes ou en salade.
    contains: [fish]
  - icon: label
    title: {en: Check the label each time, fr: Revérifiez le label}
    detail:
      en: These fisheries gain and lose MSC status as stocks move, so last year’s pick may have changed.
      fr: 'Ces pêcheries gagnent et perdent le label MSC au gré des stocks : le bon choix de l’an dernier a pu changer.'
  - icon: cook
    title: {en: Cook with the oil in the can, fr: Cuisinez l’huile de la boîte}
    detail:
      en: Soften garlic in it or whisk it into a dressing.
      fr: Faites-y revenir de l’ail ou montez-la en vinaigrette.
  - icon: recycle
    title: {en: Recycle the can and its lid, fr: Triez la boîte et son couvercle}
    detail:
      en: Metal is a large share here, and it can be melted down again and again.
      fr: Le métal pèse lourd ici, et il se refond à l’infini.
certifications: [msc]
