name: {en: Beans, fr: Haricots en grains}
food: canned-kidney-beans
foods: [canned-black-beans, canned-pinto-beans, canned-white-beans, canned-butter-beans, canned-black-eyed-peas, canned-flageolet-beans, baked-beans, dry-black-beans, dry-kidney-beans, dry-pinto-beans, dry-white-beans, dry-chickpeas, canned-chickpeas]
evidenceCategories: [pulses]
summary:
  en: Dry or canned, they are a very light meal.
  fr: Secs ou en boîte, un repas très léger en carbone.
drivers:
  en: Beans and chickpeas need little fertiliser. With cans, the steel and the weight of water are a large share; dried ones move the cooking to your kitchen, which isn’t counted here.
  fr: Haricots et pois chiches demandent peu d’engrais. En conserve, l’acier et le poids de l’eau comptent beaucoup ; secs, ils reportent la cuisson chez vous, ce qui n’est pas compté ici.
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    dry-black-beans: 65
    dry-kidney-beans: 65
    dry-pinto-beans: 65
    dry-white-beans: 65
    dry-chickpeas: 65
    ground-pork: 125
comparison: [ground-pork, canned-chickpeas, canned-kidney-beans, canned-white-beans, dry-kidney-beans]
widerImpacts:
  - kind: biodiversity
    title: {en: A break for the fields, fr: Une pause pour les champs}
    detail:
      en: A year of beans between cereals interrupts pests, and the flowers feed bees.
      fr: Une année de légumineuses entre deux céréales freine les ravageurs, et leurs fleurs nourrissent les abeilles.
actions:
  - icon: swap
    title: {en: Double the beans in a chilli, fr: Doublez les haricots du chili}
    detail:
      en: Each can that replaces meat saves far more than the choice between dry and canned.
      fr: Chaque boîte qui remplace de la viande fait gagner bien plus que le choix entre sec et conserve.
  - icon: cook
    title: {en: 'Soak, then cook a big batch', fr: 'Trempez, puis cuisez en quantité'}
    detail:
      en: Boil them hard for ten minutes, finish under a lid or pressure, and freeze in can-sized portions.
      fr: Faites bouillir dix minutes, finissez à couvert ou en autocuiseur, et congelez en portions.
  - icon: recycle
    title: {en: Prefer a can or carton to a jar, fr: Boîte ou brique plutôt que bocal}
    detail:
      en: Glass is the heaviest way to carry beans and water.
      fr: Le verre est la façon la plus lourde de transporter des haricots et de l’eau.
  - icon: store
    title: {en: Keep the liquid, fr: Gardez le jus}
    detail:
      en: It thickens a stew, and chickpea water whips up like egg white.
      fr: Il lie un ragoût, et celui des pois chiches monte en neige.
certifications: [organic]
