name: {en: Baby food, fr: Petits pots}
food: vegetable-baby-food
foods: [fruit-baby-food, baby-meal]
evidenceCategories: [baby food]
summary:
  en: Tiny portions mean a lot of packaging.
  fr: De toutes petites portions, donc beaucoup d’emballage.
drivers:
  en: For fruit and vegetable purées, the jar or pouch weighs more than what’s inside. Meals with meat or fish are higher, and your baby’s needs come first.
  fr: Pour les purées de fruits et de légumes, le pot ou la gourde pèse plus que le contenu. Les plats avec viande ou poisson pèsent davantage, et les besoins de bébé passent d’abord.
serving:
  grams: 130
  label: {en: jar, fr: pot}
comparison: [baby-meal, fruit-baby-food, vegetable-baby-food, banana, carrot]
widerImpacts:
  - kind: waste
    title: {en: Pouches, fr: Les gourdes}
    detail:
      en: Their layers of plastic and foil can’t go in most recycling streams, unlike glass jars.
      fr: Leurs couches de plastique et d’aluminium se recyclent mal, contrairement aux pots en verre.
actions:
  - icon: cook
    title: {en: Mash some of your own meal, fr: Écrasez un peu de votre repas}
    detail:
      en: Set vegetables aside before salting, and blend them to suit your baby’s age.
      fr: Prélevez des légumes avant de saler, et mixez-les selon l’âge de bébé.
  - icon: portion
    title: {en: Spoon it into a bowl first, fr: Servez dans une coupelle}
    detail:
      en: What the feeding spoon hasn’t touched keeps in the fridge, for as long as the label says.
      fr: Ce que la cuillère de bébé n’a pas touché se garde au frais, le temps indiqué sur l’étiquette.
  - icon: recycle
    title: {en: Save pouches for outings, fr: Les gourdes pour les sorties}
    detail:
      en: At home, a larger jar of plain unsweetened purée does several meals.
      fr: À la maison, un grand pot de purée nature sans sucre ajouté fait plusieurs repas.
certifications: [organic, demeter, b-corp]
