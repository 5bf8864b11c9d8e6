name: {en: Fresh herbs, fr: Herbes fraîches}
food: fresh-herb
foods: [basil, mint, dill, rosemary, thyme, sage, tarragon, chervil, fresh-oregano, parsley, cilantro, chive]
summary:
  en: A few sprigs weigh little, if you use the bunch.
  fr: Quelques brins pèsent peu, si la botte y passe.
drivers:
  en: So little is used that the sleeve and the journey count about as much as the plant, or more. Winter basil may be flown in or grown with heat, which the figure leaves out.
  fr: On en met si peu que sachet et trajet comptent à peu près autant que la plante, voire plus. En hiver, le basilic vient parfois par avion ou de serre chauffée, ce que le chiffre n’inclut pas.
serving:
  grams: 10
  label: {en: handful, fr: poignée}
  gramsByFood:
    dried-basil: 2
    dried-parsley: 2
comparison: [parsley, cilantro, dried-parsley, basil, dried-basil]
widerImpacts:
  - kind: waste
    title: {en: A bunch for one recipe, fr: Une botte pour une recette}
    detail:
      en: Most dishes need a few sprigs, and the rest wilts in its plastic sleeve.
      fr: La plupart des plats demandent quelques brins, et le reste fane dans son sachet.
actions:
  - icon: store
    title: {en: Treat them like flowers, fr: Traitez-les en bouquet}
    detail:
      en: Stems in a glass of water last a week or more; basil stays out of the fridge.
      fr: Les tiges dans un verre d’eau tiennent une semaine ou plus ; le basilic reste hors du frigo.
  - icon: leaf
    title: {en: Grow the hardy ones, fr: Cultivez les plus rustiques}
    detail:
      en: Thyme, rosemary, mint and chives live for years in a pot.
      fr: Thym, romarin, menthe et ciboulette vivent des années en pot.
  - icon: freeze
    title: {en: 'Chop and freeze, stems too', fr: 'Ciselez et congelez, tiges aussi'}
    detail:
      en: Parsley and coriander stalks have as much flavour as the leaves.
      fr: Les tiges de persil et de coriandre ont autant de goût que les feuilles.
certifications: [organic, leaf-marque]
