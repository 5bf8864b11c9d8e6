name: {en: Onions, fr: Oignons}
food: onion
foods: [red-onion, shallot, garlic, pearl-onion]
summary:
  en: Lots of flavour for almost no footprint.
  fr: Beaucoup de goût pour presque aucune empreinte.
drivers:
  en: Onions, shallots and garlic are field crops that dry in their own skins and keep for months. Transport is most of a very small figure.
  fr: Oignon, échalote et ail poussent en plein champ, sèchent dans leur peau et se gardent des mois. Le transport fait l’essentiel d’un tout petit chiffre.
serving:
  grams: 100
  label: {en: '100 g', fr: '100 g'}
comparison: [pickled-onion, leek, onion, shallot, garlic]
widerImpacts:
  - kind: pollution
    title: {en: Poor at fighting weeds, fr: Démunis face aux herbes}
    detail:
      en: Their thin leaves shade nothing, so conventional fields rely on repeated herbicides.
      fr: 'Leurs feuilles fines n’ombragent rien : les champs conventionnels reposent sur des herbicides répétés.'
actions:
  - icon: store
    title: {en: Give them air, fr: Laissez-les à l’air}
    detail:
      en: A basket in a dry, dark spot keeps them for weeks, while a plastic bag rots them.
      fr: Un panier au sec et à l’ombre les garde des semaines ; un sac plastique les fait pourrir.
  - icon: freeze
    title: {en: 'Chop it all, freeze half', fr: 'Émincez tout, congelez la moitié'}
    detail:
      en: It goes into the pan from frozen, and no half is forgotten in the fridge.
      fr: Il passe à la poêle sans décongeler, et aucune moitié ne s’oublie au frigo.
  - icon: cook
    title: {en: Brown them slowly, fr: Faites-les dorer longtemps}
    detail:
      en: Deeply cooked onion gives beans and lentils the savoury depth of meat.
      fr: Bien confit, l’oignon donne aux légumes secs la profondeur de goût de la viande.
certifications: [organic, leaf-marque, hve]
