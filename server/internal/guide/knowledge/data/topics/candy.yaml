name: {en: Candy, fr: Bonbons}
britishName: Sweets
food: candy
foods: [gummy-candy, hard-candy, licorice, marshmallow, toffee, fruit-jelly]
evidenceCategories: [candy]
summary:
  en: A much lighter treat than chocolate.
  fr: Une douceur bien plus légère que le chocolat.
drivers:
  en: Sugar and glucose syrup are the largest part, followed by boiling and wrapping. With no cocoa, sweets stay far below chocolate.
  fr: Le sucre et le sirop de glucose pèsent le plus, devant la cuisson et l’emballage. Sans cacao, les bonbons restent loin derrière le chocolat.
serving:
  grams: 30
  label: {en: handful, fr: poignée}
comparison: [chocolate-candy, candy-bar, toffee, gummy-candy, fruit-jelly, raisin]
widerImpacts:
  - kind: waste
    title: {en: Wrappers too small to sort, fr: Des papiers trop petits à trier}
    detail:
      en: Twist wraps fall through the screens of sorting plants and blow away outdoors.
      fr: Les papillotes passent à travers les cribles des centres de tri et s’envolent dehors.
actions:
  - icon: recycle
    title: {en: Choose them unwrapped, fr: Prenez-les sans papillote}
    detail:
      en: A tin, a box or pick-and-mix avoids a wrapper for every sweet.
      fr: Une boîte ou le vrac évite un papier par bonbon.
  - icon: swap
    title: {en: Fill party bags with fruit sweets, fr: Des bonbons aux fruits à la fête}
    detail:
      en: For Halloween or a birthday, they have a fraction of the footprint of mini chocolate bars.
      fr: Pour Halloween ou un anniversaire, ils n’ont qu’une fraction de l’empreinte des mini-barres chocolatées.
  - icon: read
    title: {en: 'Pectin or gelatin?', fr: 'Pectine ou gélatine ?'}
    detail:
      en: Gelatin comes from pigs or cattle, while pectin is made from peel left over from juicing.
      fr: La gélatine vient du porc ou du bœuf ; la pectine, des écorces et du marc laissés par les jus.
certifications: [fairtrade, organic]
