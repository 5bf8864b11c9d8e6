name: {en: Peanut butter, fr: Beurre de cacahuète}
aliases: [nut butter]
food: peanut-butter
foods: [almond-butter, cashew-butter, hazelnut-butter]
evidenceCategories: [nut butter]
summary:
  en: A light sandwich filling, best kept simple.
  fr: Une garniture légère, meilleure toute simple.
drivers:
  en: Growing the nuts is the largest part, and for peanut butter the jar is about a quarter. A serving is well below one of ham or cheese.
  fr: La culture pèse le plus et, pour le beurre de cacahuète, le pot fait environ un quart. Une portion reste bien en dessous du jambon ou du fromage.
serving:
  grams: 30
  label: {en: sandwich, fr: sandwich}
  gramsByFood:
    ham: 50
    cheddar: 40
comparison: [ham, chocolate-hazelnut-spread, cheddar, peanut-butter, almond-butter, sunflower-seed-butter]
widerImpacts:
  - kind: water
    title: {en: Peanuts need less water, fr: L’arachide boit moins}
    detail:
      en: Peanuts grow largely on rain, while almond orchards are irrigated all summer.
      fr: L’arachide pousse en grande partie à l’eau de pluie, quand les amandiers sont irrigués tout l’été.
  - kind: deforestation
    title: {en: Palm oil in no-stir jars, fr: De la palme pour l’onctuosité}
    detail:
      en: It is added only to stop the natural oil from separating.
      fr: Elle n’est ajoutée que pour empêcher l’huile naturelle de remonter.
actions:
  - icon: read
    title: {en: Look for nuts and salt only, fr: Rien que le fruit et du sel}
    detail:
      en: Store the jar upside down and the oil mixes itself back in.
      fr: 'Rangez le pot à l’envers : l’huile se remélange toute seule.'
  - icon: portion
    title: {en: Buy the large tub, fr: Prenez le grand pot}
    detail:
      en: It keeps for months and needs much less packaging per spoonful than small glass jars.
      fr: Il se garde des mois et demande bien moins d’emballage par cuillerée que les petits pots en verre.
  - icon: cook
    title: {en: Shake a sauce in the empty jar, fr: Une sauce dans le pot vide}
    detail:
      en: Hot water, lime and chilli turn the scrapings into satay and leave it clean for recycling.
      fr: Eau chaude, citron vert et piment changent le fond en sauce satay et laissent le pot prêt à trier.
certifications: [organic, rspo, fairtrade]
