name: {en: Spinach, fr: Épinards}
food: spinach
foods: [baby-spinach, swiss-chard, kale, collard-greens]
summary:
  en: Cool-weather greens that need no greenhouse.
  fr: Des feuilles de temps frais, sans serre chauffée.
drivers:
  en: These leaves grow outdoors in spring and autumn, and keeping them cold on the way weighs as much as the field or more. Frozen is higher per kilo, but has already shrunk.
  fr: Ces feuilles poussent dehors au printemps et en automne, et leur transport au froid pèse autant que le champ, voire plus. Surgelées, elles pèsent plus au kilo, mais ont déjà réduit.
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    frozen-spinach: 100
    canned-spinach: 100
comparison: [broccoli, kale, canned-spinach, frozen-spinach, spinach]
widerImpacts:
  - kind: pollution
    title: {en: Hungry for nitrogen, fr: Gourmands en azote}
    detail:
      en: Fast leafy crops get a lot of fertiliser, and their shallow roots let some wash into groundwater.
      fr: Ces cultures rapides reçoivent beaucoup d’engrais, et leurs racines courtes en laissent filer vers les nappes.
actions:
  - icon: freeze
    title: {en: 'For cooking, buy frozen', fr: 'À cuire, prenez-les surgelés'}
    detail:
      en: A few portions equal a whole bag of fresh, and none turns slimy.
      fr: Quelques galets valent tout un sachet de frais, et rien ne s’abîme.
  - icon: cook
    title: {en: Wilt the rest of the bag, fr: Faites tomber le reste}
    detail:
      en: Tired leaves disappear into a dal, a soup or a pasta sauce.
      fr: Les feuilles fatiguées disparaissent dans un dal, une soupe ou une sauce.
  - icon: portion
    title: {en: Eat the stalks too, fr: Mangez aussi les côtes}
    detail:
      en: Slice them thinly and give them a few minutes’ head start in the pan.
      fr: Émincez-les et donnez-leur quelques minutes d’avance dans la poêle.
certifications: [organic, leaf-marque, hve]
