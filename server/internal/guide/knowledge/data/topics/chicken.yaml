name: {en: Chicken, fr: Poulet}
food: chicken-breast
families: [chicken-cut]
foods: [whole-chicken, rotisserie-chicken, cornish-hen, ground-chicken]
evidenceCategories: [chicken]
summary:
  en: Among the lightest meats; welfare is the real choice.
  fr: Une viande légère ; le vrai choix, c’est l’élevage.
drivers:
  en: Growing the birds’ maize, wheat and soy is the largest part, followed by slaughter and cutting. Slower-growing birds live better but eat more, so they aren’t lower in carbon.
  fr: 'Le maïs, le blé et le soja des volailles pèsent le plus, devant l’abattage et la découpe. Un poulet à croissance lente vit mieux mais mange plus : il n’émet pas moins.'
serving:
  grams: 125
  label: {en: serving, fr: portion}
  gramsByFood:
    whole-chicken: 180
    rotisserie-chicken: 180
    cornish-hen: 180
    chicken-wing: 180
    chicken-thigh: 160
    chicken-leg: 160
    chicken-drumstick: 160
    canned-chickpeas: 150
comparison: [pork-tenderloin, chicken-breast, canned-chickpeas, plant-based-chicken, tofu]
widerImpacts:
  - kind: animal_welfare
    title: {en: Bred to grow too fast, fr: Une croissance trop rapide}
    detail:
      en: Standard birds reach their weight in about six weeks in crowded sheds, and many go lame.
      fr: Le poulet standard atteint son poids en six semaines environ, en bâtiment dense, et beaucoup boitent.
  - kind: deforestation
    title: {en: Soy for feed, fr: Le soja de l’alimentation}
    detail:
      en: Poultry is a leading user of soy, which drives clearing in Brazil’s Cerrado.
      fr: La volaille est l’un des premiers débouchés du soja, qui fait reculer le Cerrado brésilien.
actions:
  - icon: swap
    title: {en: Make the curry with chickpeas, fr: Un curry aux pois chiches}
    detail:
      en: In saucy dishes the spices do the work, so swap all of the chicken or just half.
      fr: 'Dans un plat en sauce, les épices font tout : remplacez le poulet en entier ou à moitié.'
  - icon: read
    title: {en: Look for a slower-growing breed, fr: Cherchez la croissance lente}
    detail:
      en: It matters more to the bird than “corn-fed” or “cage-free”, since meat chickens are rarely caged.
      fr: Pour l’animal, cela compte plus que « nourri au maïs » ou « certifié ».
  - icon: cook
    title: {en: Use the whole bird, fr: Cuisinez le poulet entier}
    detail:
      en: 'A roast, then sandwiches, then stock: it costs less than fillets and pays for a better-reared bird.'
      fr: 'Rôti, puis en sandwich, puis en bouillon : moins cher que les filets, il permet un meilleur élevage.'
  - icon: freeze
    title: {en: Freeze fillets straight away, fr: Congelez les filets sans tarder}
    detail:
      en: Raw chicken keeps only a day or two once opened; bag it in its marinade.
      fr: Ouvert, le poulet cru ne tient qu’un jour ou deux ; ensachez-le dans sa marinade.
certifications: [label-rouge, certified-humane, rspca-assured, organic]
