name: {en: Milk, fr: Lait}
food: semi-skimmed-milk
foods: [whole-milk, skim-milk, lactose-free-milk, buttermilk, chocolate-milk]
evidenceCategories: [milk]
summary:
  en: Modest by the glass, but it adds up every day.
  fr: Modeste au verre, mais il s’additionne chaque jour.
drivers:
  en: Methane from the cows, their manure and their feed make up about three quarters. Getting it to the shelf matters more than the bottle, and skimmed is a little lighter than whole.
  fr: Le méthane des vaches, leur fumier et leur alimentation en font environ les trois quarts. L’acheminement pèse plus que la bouteille, et l’écrémé un peu moins que l’entier.
serving:
  grams: 250
  label: {en: glass, fr: verre}
comparison: [whole-milk, skim-milk, oat-milk, soy-milk, almond-milk]
widerImpacts:
  - kind: animal_welfare
    title: {en: Cows that never graze, fr: Des vaches sans pâturage}
    detail:
      en: Many herds are housed all year, whatever the picture on the carton.
      fr: Beaucoup de troupeaux restent à l’étable toute l’année, quelle que soit l’image sur la brique.
  - kind: pollution
    title: {en: Slurry and rivers, fr: Lisier et rivières}
    detail:
      en: Spills and run-off from dairy farms are a common cause of river pollution.
      fr: Les fuites et le ruissellement des fermes laitières sont une cause fréquente de pollution des rivières.
actions:
  - icon: swap
    title: {en: Pour soy on your cereal, fr: Du soja dans le bol}
    detail:
      en: It has about a third of the footprint and similar protein; pick one with added calcium.
      fr: Son empreinte est trois fois moindre, pour autant de protéines ; prenez-le enrichi en calcium.
    contains: [soy]
  - icon: portion
    title: {en: Buy the size you finish, fr: Le format que vous finissez}
    detail:
      en: Milk is among the most poured-away foods; long-life or filtered milk suits a slow week.
      fr: Le lait est l’un des aliments les plus jetés ; les petites bouteilles UHT conviennent aux semaines calmes.
  - icon: label
    title: {en: Look for a grazing promise, fr: Cherchez un lait de pâturage}
    detail:
      en: Organic rules require time on pasture, and some brands print the number of days.
      fr: Le bio impose le pâturage, et certaines marques en indiquent le nombre de jours.
  - icon: freeze
    title: {en: Freeze it before a trip, fr: Congelez-le avant de partir}
    detail:
      en: Leave room in the bottle, thaw it in the fridge and shake well.
      fr: Laissez du vide dans la bouteille, décongelez au frais et secouez bien.
certifications: [organic, pasture-for-life, certified-humane, agri-ethique, regenerative-organic]
