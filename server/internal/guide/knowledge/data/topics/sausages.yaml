name: {en: Sausages, fr: Saucisses}
food: pork-sausage
foods: [italian-sausage, bratwurst, smoked-sausage, hot-dog, toulouse-sausage, strasbourg-sausage]
evidenceCategories: [pork]
summary:
  en: The meat inside decides the footprint.
  fr: C’est la viande qui décide de l’empreinte.
drivers:
  en: Nearly everything comes from rearing the animals, not from mincing or casing. A beef or lamb sausage is several times heavier than a plain pork one.
  fr: Presque tout vient de l’élevage, pas du hachage ni du boyau. Une saucisse de bœuf ou d’agneau pèse plusieurs fois plus qu’une chipolata.
serving:
  grams: 120
  label: {en: serving, fr: portion}
comparison: [beef-sausage, merguez, pork-sausage, chicken-sausage, plant-based-sausage]
widerImpacts:
  - kind: deforestation
    title: {en: Soy in the trough, fr: Du soja dans l’auge}
    detail:
      en: Pig feed often includes South American soy, some of it grown on cleared savanna.
      fr: L’aliment des porcs contient souvent du soja sud-américain, en partie cultivé sur de la savane défrichée.
actions:
  - icon: swap
    title: {en: Try a plant-based sausage, fr: Essayez la saucisse végétale}
    detail:
      en: Seasoning makes a sausage, so this is one of the easiest meats to swap.
      fr: 'L’assaisonnement fait la saucisse : c’est l’une des viandes les plus faciles à remplacer.'
    contains: [soy, gluten]
  - icon: read
    title: {en: Check the first ingredients, fr: Lisez les premiers ingrédients}
    detail:
      en: Hot dogs and barbecue packs often mix in beef without saying so on the front.
      fr: Les assortiments à griller contiennent souvent du bœuf sans l’annoncer en façade.
  - icon: cook
    title: {en: Slice them into lentils, fr: En rondelles dans les lentilles}
    detail:
      en: One sausage a person is plenty once it is simmered in a stew.
      fr: Une seule par personne suffit quand elle mijote dans un plat.
  - icon: portion
    title: {en: Grill in rounds, fr: Grillez en plusieurs fois}
    detail:
      en: Keep the second batch in the fridge until someone wants it; uncooked, it can still be frozen.
      fr: 'Laissez la seconde fournée au frais tant que personne n’en veut : crue, elle peut encore se congeler.'
certifications: [organic, certified-humane, rspca-assured, label-rouge]
