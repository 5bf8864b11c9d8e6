name: {en: Pork, fr: Porc}
food: pork-chop
families: [pork-cut, ground-pork]
foods: [pork-loin, pork-collar, pork-belly, pork-shoulder, pork-rib, ham-hock]
evidenceCategories: [pork]
summary:
  en: Far lighter than beef; how it was reared varies.
  fr: Bien plus léger que le bœuf, mais l’élevage varie.
drivers:
  en: Growing the pigs’ grain and soy and storing their slurry make up most of the footprint. Pigs belch little methane, which keeps them well below cattle.
  fr: Les céréales et le soja des porcs, puis le stockage du lisier, font l’essentiel de l’empreinte. Ils rejettent peu de méthane, ce qui les place loin derrière les bovins.
serving:
  grams: 140
  label: {en: serving, fr: portion}
  gramsByFood:
    dry-white-beans: 60
comparison: [beef-steak, pork-chop, chicken-thigh, smoked-tofu, dry-white-beans]
widerImpacts:
  - kind: animal_welfare
    title: {en: Crates and bare floors, fr: Cases et caillebotis}
    detail:
      en: Most pigs live indoors on slats, and many sows give birth in crates too narrow to turn in.
      fr: La plupart des porcs vivent sur caillebotis, et beaucoup de truies mettent bas dans des cases où elles ne peuvent se retourner.
  - kind: pollution
    title: {en: Too much slurry, fr: Trop de lisier}
    detail:
      en: Where pig farms cluster, as in Brittany or North Carolina, nitrates reach rivers and coasts.
      fr: Là où les élevages se concentrent, en Bretagne ou en Caroline du Nord, les nitrates gagnent rivières et côtes.
actions:
  - icon: cook
    title: {en: Make beans the main part, fr: Les haricots en vedette}
    detail:
      en: A little shoulder or hock flavours a whole pot of white beans.
      fr: Un peu d’épaule ou de jarret parfume toute une marmite de haricots blancs.
  - icon: read
    title: {en: Look for straw or outdoor rearing, fr: Sur paille ou en plein air}
    detail:
      en: '“Outdoor reared” says more than “outdoor bred”, which covers only the first weeks.'
      fr: '« Élevé en plein air » en dit plus que « né en plein air », qui ne couvre que les premières semaines.'
  - icon: swap
    title: {en: Glaze tofu like pork, fr: Laquez du tofu}
    detail:
      en: Firm tofu takes a caramel or barbecue glaze just as well.
      fr: Le tofu ferme prend tout aussi bien le caramel ou la sauce barbecue.
    contains: [soy]
  - icon: freeze
    title: {en: Split the family pack, fr: Divisez le format familial}
    detail:
      en: Freeze chops in pairs on the day you buy them, so that none passes its date.
      fr: Congelez les côtes par deux dès l’achat, pour qu’aucune ne dépasse sa date.
certifications: [organic, certified-humane, rspca-assured, label-rouge]
