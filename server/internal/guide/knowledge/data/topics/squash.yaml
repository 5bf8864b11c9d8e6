name: {en: Squash, fr: Courges}
food: butternut-squash
foods: [pumpkin, acorn-squash, spaghetti-squash, red-kuri-squash]
summary:
  en: Stores itself for months, with no fridge.
  fr: Elle se garde seule des mois, sans frigo.
drivers:
  en: Squash grows in open fields and its hard skin does the job of packaging and refrigeration. Moving its weight is the larger part of a small figure.
  fr: La courge pousse en plein champ, et sa peau dure tient lieu d’emballage et de froid. Déplacer son poids fait la plus grosse part d’un petit chiffre.
serving:
  grams: 200
  label: {en: serving, fr: portion}
comparison: [pumpkin-puree, potato, butternut-squash, carrot, sweet-potato]
widerImpacts:
  - kind: waste
    title: {en: 'Carved, then binned', fr: 'Sculptées, puis jetées'}
    detail:
      en: Most Halloween pumpkins are never eaten, though their flesh and seeds are edible.
      fr: La plupart des citrouilles d’Halloween ne sont jamais mangées, alors que chair et graines sont comestibles.
actions:
  - icon: store
    title: {en: 'Buy it whole, with its stalk', fr: 'Entière, avec son pédoncule'}
    detail:
      en: It waits on a dry shelf for months, while pre-cut cubes last days.
      fr: Elle attend des mois sur une étagère sèche ; en dés, quelques jours.
  - icon: cook
    title: {en: Skip the peeler, fr: Oubliez l’économe}
    detail:
      en: The skin of red kuri and butternut softens when roasted or blended.
      fr: La peau du potimarron et de la butternut fond au four ou en soupe.
  - icon: portion
    title: {en: Toast the seeds, fr: Grillez les graines}
    detail:
      en: Rinsed and salted, they crisp in the oven beside the squash.
      fr: Rincées et salées, elles dorent au four à côté de la courge.
certifications: [organic, leaf-marque, hve]
