name: {en: Ham, fr: Jambon}
food: ham
foods: [prosciutto, serrano-ham, coppa, gammon]
evidenceCategories: [pork]
summary:
  en: Dry-cured weighs about twice as much as cooked.
  fr: Le jambon sec pèse près du double du jambon cuit.
drivers:
  en: Rearing the pig is most of it. Dry-cured ham loses water for months, so each kilo takes more pork, and the tray of a sliced pack adds a little.
  fr: 'L’élevage du porc fait l’essentiel. Le jambon sec perd son eau pendant des mois : chaque kilo demande plus de viande, et la barquette ajoute un peu.'
serving:
  grams: 50
  label: {en: serving, fr: portion}
  gramsByFood:
    gammon: 140
comparison: [prosciutto, ham, deli-chicken, plant-based-deli-slice, hummus]
widerImpacts:
  - kind: animal_welfare
    title: {en: A place name isn’t a welfare label, fr: Le terroir ne dit pas l’élevage}
    detail:
      en: A protected origin sets how a ham is cured, and often allows pigs raised wholly indoors.
      fr: Une origine protégée encadre l’affinage, et admet souvent des porcs élevés entièrement en bâtiment.
  - kind: waste
    title: {en: Layered trays, fr: Des barquettes multicouches}
    detail:
      en: Packs for sliced meat bond several plastics that few plants can separate.
      fr: Les barquettes de charcuterie associent plusieurs plastiques que peu d’usines savent séparer.
actions:
  - icon: swap
    title: {en: Rotate the lunch sandwich, fr: Variez le sandwich du midi}
    detail:
      en: Hummus with roasted vegetables fills the same bread for far less.
      fr: Houmous et légumes rôtis garnissent le même pain pour bien moins.
    contains: [sesame]
  - icon: portion
    title: {en: Buy by the slice, fr: Achetez à la tranche}
    detail:
      en: An opened pack lasts only a few days, and the counter sells just what you need.
      fr: Un paquet ouvert ne tient que quelques jours ; à la coupe, vous prenez le juste nécessaire.
  - icon: read
    title: {en: Find where the pig was raised, fr: Cherchez l’origine du porc}
    detail:
      en: '“Made in” can mean only that imported pork was cured or sliced there.'
      fr: '« Fabriqué en » peut seulement signifier qu’un porc importé y a été salé ou tranché.'
  - icon: cook
    title: {en: Use the ends, fr: Cuisinez le talon}
    detail:
      en: Offcuts are cheaper and just right for pea soup or a gratin.
      fr: Moins cher, il est parfait dans une soupe de pois cassés ou un gratin.
certifications: [organic, certified-humane, rspca-assured, label-rouge]
