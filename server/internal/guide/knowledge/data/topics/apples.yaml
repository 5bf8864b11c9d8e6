name: {en: Apples, fr: Pommes}
food: apple
foods: [green-apple, pear]
summary:
  en: One of the lightest snacks, nearly all year.
  fr: L’un des en-cas les plus légers, presque toute l’année.
drivers:
  en: An orchard gives a big crop for decades, so growing is only about a quarter or less. Getting the fruit to the shelf is the rest of a very small figure.
  fr: 'Un verger donne beaucoup pendant des décennies : la culture ne fait qu’un quart environ, ou moins. L’acheminement fait le reste d’un tout petit chiffre.'
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    applesauce: 100
comparison: [applesauce, grape, banana, apple, pear]
widerImpacts:
  - kind: pollution
    title: {en: Many sprays a season, fr: De nombreux traitements}
    detail:
      en: Keeping skins free of scab makes apples and pears some of the most treated fruit.
      fr: Pour une peau sans tavelure, pommes et poires comptent parmi les fruits les plus traités.
actions:
  - icon: leaf
    title: {en: Try a scab-resistant variety, fr: Osez une variété résistante}
    detail:
      en: Topaz, Ariane or Goldrush need fewer fungicides than Gala or Golden.
      fr: Topaz, Ariane ou Goldrush demandent moins de fongicides que Gala ou Golden.
  - icon: portion
    title: {en: Take the small and the russeted, fr: Prenez les petites et les tachées}
    detail:
      en: They taste the same, and buying them keeps more of the crop on sale.
      fr: Elles ont le même goût, et les acheter garde une plus grande part de la récolte en rayon.
  - icon: store
    title: {en: Keep them in the fridge, fr: Gardez-les au frais}
    detail:
      en: They stay crisp for weeks there, against about a week in a bowl.
      fr: Elles y restent croquantes des semaines, contre une environ dans la corbeille.
  - icon: cook
    title: {en: Stew the wrinkled ones, fr: En compote quand elles se rident}
    detail:
      en: Ten minutes in a pan replaces a pack of pouches.
      fr: Dix minutes à la casserole remplacent un lot de gourdes.
certifications: [organic, leaf-marque, hve, bee-better, salmon-safe]
