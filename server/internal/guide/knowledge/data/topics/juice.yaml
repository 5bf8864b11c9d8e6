name: {en: Fruit juice, fr: Jus de fruits}
food: orange-juice
foods: [apple-juice, grape-juice, grapefruit-juice, pineapple-juice, cranberry-juice, pomegranate-juice, mango-juice, mixed-fruit-juice, apricot-nectar, smoothie]
evidenceCategories: [juice]
summary:
  en: Most of its footprint comes after the orchard.
  fr: L’essentiel de son empreinte vient après le verger.
drivers:
  en: Transport, pressing and the container together outweigh the orchard. Apple juice comes out about a third lighter than orange.
  fr: Le transport, le pressage et le contenant pèsent ensemble plus que le verger. Le jus de pomme est plus léger d’environ un tiers que le jus d’orange.
serving:
  grams: 200
  label: {en: glass, fr: verre}
  gramsByFood:
    orange: 150
    apple: 150
comparison: [grapefruit-juice, orange-juice, apple-juice, orange, apple]
widerImpacts:
  - kind: labour
    title: {en: Paid by the sack, fr: Payés au sac}
    detail:
      en: Most exported orange juice comes from Brazil, where inspectors have found pickers in abusive conditions.
      fr: L’essentiel du jus d’orange exporté vient du Brésil, où l’inspection du travail a relevé des abus envers les cueilleurs.
  - kind: pollution
    title: {en: Heavily sprayed groves, fr: Des vergers très traités}
    detail:
      en: The fight against citrus greening disease relies on frequent insecticide spraying.
      fr: La lutte contre la maladie du dragon jaune repose sur des insecticides fréquents.
actions:
  - icon: swap
    title: {en: Eat the fruit instead, fr: Croquez le fruit}
    detail:
      en: A glass takes two or three oranges, while one fills you up.
      fr: Un verre demande deux ou trois oranges, alors qu’une seule rassasie.
  - icon: read
    title: {en: Concentrate is fine, fr: Le concentré convient}
    detail:
      en: It crosses the ocean without its water and needs no fridge until it is opened.
      fr: Il traverse l’océan sans son eau et se passe de froid jusqu’à l’ouverture.
  - icon: recycle
    title: {en: Take the carton, fr: Prenez la brique}
    detail:
      en: It is much lighter to make and to carry than a single-use glass bottle.
      fr: Elle est bien plus légère à fabriquer et à transporter qu’une bouteille en verre jetable.
  - icon: water
    title: {en: Top it up with water, fr: Allongez-le d’eau}
    detail:
      en: Half juice and half sparkling water makes a carton last twice as long.
      fr: 'Moitié jus, moitié eau gazeuse : la brique dure deux fois plus.'
certifications: [fairtrade, rainforest-alliance, organic]
