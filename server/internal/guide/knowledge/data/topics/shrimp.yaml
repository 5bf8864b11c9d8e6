name: {en: Shrimp, fr: Crevettes}
britishName: Prawns
food: shrimp
foods: [peeled-shrimp, breaded-shrimp]
evidenceCategories: [shrimp]
summary:
  en: One of the heaviest things at the fish counter.
  fr: Parmi les produits les plus lourds de l’étal.
drivers:
  en: Feed and pond aerators for farmed shrimp, or trawler fuel for wild, make up most of it. Peeled shrimp weigh more per kilo because the heads and shells are already gone.
  fr: L’aliment et l’aération des bassins, ou le gazole des chalutiers, font l’essentiel. Décortiquées, elles pèsent plus au kilo, car têtes et carapaces sont déjà retirées.
serving:
  grams: 100
  label: {en: serving, fr: portion}
  gramsByFood:
    shrimp: 200
    mussel: 400
    squid: 130
    tofu: 125
comparison: [peeled-shrimp, scallop, squid, mussel, tofu]
widerImpacts:
  - kind: deforestation
    title: {en: Mangroves dug into ponds, fr: Des mangroves devenues bassins}
    detail:
      en: Shrimp ponds have replaced coastal forests that store carbon and shelter young fish.
      fr: Les bassins ont remplacé des forêts côtières qui stockent du carbone et abritent les jeunes poissons.
  - kind: overfishing
    title: {en: Heavy bycatch, fr: De lourdes prises accessoires}
    detail:
      en: Tropical shrimp trawls can haul up more other sea life than shrimp, turtles included.
      fr: Les chaluts tropicaux remontent parfois plus d’autres animaux que de crevettes, tortues comprises.
  - kind: labour
    title: {en: Peeling sheds, fr: Les ateliers de décorticage}
    detail:
      en: Debt bondage has been reported in shrimp processing in Thailand and India.
      fr: Des cas de servitude pour dettes ont été signalés dans la filière en Thaïlande et en Inde.
actions:
  - icon: swap
    title: {en: Steam mussels instead, fr: Préférez les moules}
    detail:
      en: They bring the same taste of the sea to pasta or paella, and need no feed.
      fr: Elles donnent le même goût de mer aux pâtes ou à la paella, sans aucun aliment.
    contains: [fish]
  - icon: label
    title: {en: 'If farmed, choose certified', fr: 'D’élevage, mais certifiées'}
    detail:
      en: ASC bars farms built on recently cleared mangrove.
      fr: L’ASC exclut les fermes installées sur des mangroves récemment défrichées.
  - icon: read
    title: {en: 'If wild, go cold-water', fr: 'Sauvages, mais nordiques'}
    detail:
      en: Small northern shrimp are caught with sorting grids that let most fish escape.
      fr: Les petites crevettes nordiques sont pêchées avec des grilles qui laissent filer la plupart des poissons.
  - icon: portion
    title: {en: Halve them lengthwise, fr: Coupez-les dans la longueur}
    detail:
      en: They curl up as they cook, and a handful fills a stir-fry.
      fr: Elles s’enroulent à la cuisson, et une poignée garnit tout un wok.
certifications: [asc, msc, best-aquaculture-practices, naturland]
