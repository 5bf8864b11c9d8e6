name: {en: Breakfast cereal, fr: Céréales}
food: breakfast-cereal
foods: [corn-flake, bran-flake, crisp-rice-cereal, chocolate-cereal, granola, muesli]
evidenceCategories: [cereal]
summary:
  en: The plainer the grain, the lighter the bowl.
  fr: Plus le grain est simple, plus le bol est léger.
drivers:
  en: Grain, sugar and extras are about three fifths, and the bag and box about a fifth. The dairy milk poured on top usually weighs more than the cereal.
  fr: Le grain, le sucre et les ajouts font environ trois cinquièmes, le sachet et la boîte un cinquième. Le lait de vache versé dessus pèse en général plus que les céréales.
serving:
  grams: 40
  label: {en: bowl, fr: bol}
comparison: [breakfast-cereal, granola-bar, muesli, instant-oatmeal, oats]
widerImpacts:
  - kind: pollution
    title: {en: Sprays on grain, fr: Des grains traités}
    detail:
      en: In some countries, wheat and oats are dried with glyphosate just before harvest.
      fr: Dans certains pays, le blé et l’avoine sont desséchés au glyphosate juste avant la récolte.
  - kind: deforestation
    title: {en: Cocoa and palm oil, fr: Cacao et huile de palme}
    detail:
      en: Chocolate shapes and crunchy clusters bring tropical crops into the box.
      fr: Les versions chocolatées et les pépites croustillantes font entrer des cultures tropicales dans la boîte.
actions:
  - icon: swap
    title: {en: Change the milk first, fr: Changez d’abord le lait}
    detail:
      en: A soy drink in the bowl saves more than any change of cereal.
      fr: Une boisson au soja dans le bol fait gagner plus que tout changement de céréales.
    contains: [soy]
  - icon: swap
    title: {en: Mix in plain oats, fr: Coupez avec des flocons d’avoine}
    detail:
      en: They have about a third of the footprint and make a sweet box last longer.
      fr: Avec environ un tiers de l’empreinte, ils font durer une boîte sucrée.
    contains: [gluten]
  - icon: recycle
    title: {en: Skip the mini boxes, fr: Évitez les mini-boîtes}
    detail:
      en: A large bag carries the same breakfasts with much less card.
      fr: Un grand sachet contient autant de petits déjeuners avec bien moins de carton.
  - icon: store
    title: {en: Open one box at a time, fr: Une boîte ouverte à la fois}
    detail:
      en: Clip the inner bag shut, and crisp soft flakes for a few minutes in a cooling oven.
      fr: Pincez le sachet, et rendez leur croquant aux pétales ramollis dans un four encore chaud.
  - icon: read
    title: {en: Check the clusters’ oil, fr: Vérifiez l’huile des pépites}
    detail:
      en: Sunflower or rapeseed does the same job as palm in a granola.
      fr: Le tournesol ou le colza fait aussi bien que la palme dans un granola.
certifications: [organic, regenerative-organic, rainforest-alliance, rspo, upcycled]
