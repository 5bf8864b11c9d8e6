name: {en: Salmon, fr: Saumon}
food: salmon
foods: [smoked-salmon]
evidenceCategories: [salmon]
summary:
  en: Mostly farmed, and its feed makes the footprint.
  fr: 'Surtout d’élevage : son aliment fait l’empreinte.'
drivers:
  en: Farmed salmon eat pellets of soy, grain and wild fish, which are the largest part. The figure can be much higher for fresh fillets that were flown in.
  fr: Le saumon d’élevage mange des granulés de soja, de céréales et de poissons sauvages, qui pèsent le plus. Un filet frais venu par avion peut dépasser de loin ce chiffre.
serving:
  grams: 130
  label: {en: serving, fr: portion}
  gramsByFood:
    smoked-salmon: 50
    mussel: 400
comparison: [cod, salmon, trout, mussel, mackerel, herring]
widerImpacts:
  - kind: pollution
    title: {en: Open-net pens, fr: Des cages ouvertes}
    detail:
      en: Waste, sea lice and escaped fish pass from the pens to wild salmon runs.
      fr: Déjections, poux de mer et poissons évadés passent des cages aux saumons sauvages.
  - kind: overfishing
    title: {en: Wild fish as feed, fr: Des poissons sauvages en granulés}
    detail:
      en: Anchovy and sardinella are caught for fish oil, some off West Africa where people rely on them.
      fr: Anchois et sardinelles sont pêchés pour leur huile, parfois au large de l’Afrique de l’Ouest, où l’on en vit.
actions:
  - icon: swap
    title: {en: Try mackerel or herring, fr: Essayez maquereau ou hareng}
    detail:
      en: They are as rich in omega-3, with about half the footprint.
      fr: Aussi riches en oméga-3, ils ont environ moitié moins d’empreinte.
    contains: [fish]
  - icon: freeze
    title: {en: 'From far away, buy frozen', fr: 'S’il vient de loin, surgelé'}
    detail:
      en: Frozen salmon goes by ship, while fresh from another continent usually flies.
      fr: Le surgelé prend le bateau, alors que le frais d’un autre continent prend en général l’avion.
  - icon: label
    title: {en: Match the label to the fish, fr: À chaque saumon son label}
    detail:
      en: '“Atlantic” almost always means farmed, so look for ASC; for wild Pacific salmon, look for MSC.'
      fr: '« Atlantique » veut presque toujours dire élevage : cherchez ASC. Pour le sauvage du Pacifique, cherchez MSC.'
  - icon: portion
    title: {en: Use trimmings for pasta, fr: Des chutes pour les pâtes}
    detail:
      en: Offcuts cost less and go further in a quiche or fishcakes than whole slices.
      fr: Moins chères, elles vont plus loin que des tranches dans une quiche ou des croquettes.
certifications: [asc, msc, best-aquaculture-practices, rspca-assured, label-rouge, naturland]
