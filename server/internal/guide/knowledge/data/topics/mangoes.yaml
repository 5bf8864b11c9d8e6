name: {en: Mangoes, fr: Mangues}
aliases: [tropical fruit, exotic fruit, fruits exotiques]
food: mango
foods: [papaya, passion-fruit]
summary:
  en: By ship or by plane? That’s the whole question.
  fr: En bateau ou en avion ? Tout est là.
drivers:
  en: The figure is for fruit that came by sea, and it is small. The same fruit by air is many times heavier.
  fr: Le chiffre vaut pour un fruit venu par la mer, et il est faible. Le même fruit par avion pèse bien des fois plus.
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    dried-mango: 30
comparison: [fruit-salad, dried-mango, kiwi, papaya, mango, pineapple]
widerImpacts:
  - kind: water
    title: {en: Orchards on dry coasts, fr: Des vergers sur des côtes sèches}
    detail:
      en: Export orchards in northern Peru, north-east Brazil and southern Spain rely on irrigation.
      fr: Les vergers d’export du nord du Pérou, du Nordeste brésilien et du sud de l’Espagne dépendent de l’irrigation.
actions:
  - icon: read
    title: {en: Pass on “by air”, fr: Laissez le « par avion »}
    detail:
      en: '“Tree-ripened” fruit and pre-cut tubs from overseas have often flown too.'
      fr: Les fruits « mûris sur l’arbre » et les barquettes découpées outre-mer ont souvent volé aussi.
  - icon: store
    title: {en: Buy firm and ripen at home, fr: Faites-la mûrir chez vous}
    detail:
      en: A firm mango most likely sailed, and a few days in a paper bag will soften it.
      fr: Une mangue ferme a sans doute pris le bateau ; quelques jours dans un sac en papier l’attendrissent.
  - icon: freeze
    title: {en: Use frozen chunks for smoothies, fr: Des dés surgelés en smoothie}
    detail:
      en: They are cut ripe near the orchard and shipped without stone or peel.
      fr: Découpés mûrs près du verger, ils voyagent en bateau sans noyau ni peau.
certifications: [fairtrade, organic, rainforest-alliance, fair-trade-usa]
