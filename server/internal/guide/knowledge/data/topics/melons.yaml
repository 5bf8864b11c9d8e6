name: {en: Melons, fr: Melons}
food: cantaloupe
foods: [honeydew-melon, watermelon]
evidenceCategories: [melons]
summary:
  en: Light to grow, heavy to carry.
  fr: Léger à cultiver, lourd à transporter.
drivers:
  en: Melons grow quickly in open fields and are mostly water, so hauling them weighs more than growing them.
  fr: 'Le melon pousse vite en plein champ et contient surtout de l’eau : le transporter pèse plus que le cultiver.'
serving:
  grams: 250
  label: {en: serving, fr: portion}
  gramsByFood:
    fruit-salad: 150
    peach: 150
comparison: [fruit-salad, pineapple, watermelon, cantaloupe, peach]
widerImpacts:
  - kind: water
    title: {en: Water exported from dry land, fr: De l’eau exportée de terres sèches}
    detail:
      en: Early melons come from Morocco, Murcia, Arizona and north-east Brazil, all short of water.
      fr: Les melons précoces viennent du Maroc, de Murcie, d’Arizona ou du Nordeste brésilien, tous en manque d’eau.
  - kind: labour
    title: {en: Winter plantations, fr: Les plantations d’hiver}
    detail:
      en: Workers on Central American export farms have reported unpaid wages and barriers to unions.
      fr: Des ouvriers de fermes d’export d’Amérique centrale ont dénoncé salaires impayés et entraves syndicales.
actions:
  - icon: season
    title: {en: Keep melon for summer, fr: Gardez le melon pour l’été}
    detail:
      en: It comes from closer by and is picked riper.
      fr: Il vient de moins loin et se cueille plus mûr.
  - icon: portion
    title: {en: 'Buy it whole, in your size', fr: 'Entier, et à votre taille'}
    detail:
      en: Pre-cut chunks add a tub and last only a day or two.
      fr: Prédécoupé, il ajoute une barquette et ne tient qu’un jour ou deux.
  - icon: read
    title: {en: Choose a heavy one, fr: Choisissez-le lourd}
    detail:
      en: Weight for its size is the best guard against a bland melon that nobody finishes.
      fr: Un fruit lourd pour sa taille évite le melon fade que personne ne finit.
certifications: [organic, fair-trade-usa, rainforest-alliance, hve]
