name: {en: Turkey, fr: Dinde}
food: whole-turkey
families: [turkey-cut]
foods: [ground-turkey, turkey-burger]
summary:
  en: A light stand-in for beef, best bought to size.
  fr: Elle remplace bien le bœuf, à la bonne taille.
drivers:
  en: Months of grain and soy feed make up about two thirds, and slaughter and cutting most of the rest. The figures are close to those of chicken.
  fr: Des mois de céréales et de soja en font environ les deux tiers, l’abattage et la découpe presque tout le reste. Les chiffres sont proches de ceux du poulet.
serving:
  grams: 125
  label: {en: serving, fr: portion}
  gramsByFood:
    whole-turkey: 180
    turkey-leg: 160
    dry-lentils: 60
comparison: [ground-beef, ground-pork, ground-turkey, plant-based-mince, dry-lentils]
widerImpacts:
  - kind: animal_welfare
    title: {en: Too heavy for their legs, fr: Trop lourdes pour leurs pattes}
    detail:
      en: Broad-breasted turkeys are bred so large that many struggle to walk.
      fr: Les dindes à large poitrine sont sélectionnées si lourdes que beaucoup peinent à marcher.
actions:
  - icon: portion
    title: {en: Size the bird to the table, fr: Une dinde à la taille de la tablée}
    detail:
      en: For a small gathering, a breast roast or a leg leaves nothing to throw away.
      fr: En petit comité, un rôti ou une cuisse ne laisse rien à jeter.
  - icon: swap
    title: {en: Use it where you’d use beef, fr: Prenez-la à la place du bœuf}
    detail:
      en: Minced turkey makes tacos and meatballs for about a sixth of the footprint.
      fr: Hachée, elle fait tacos et boulettes pour environ un sixième de l’empreinte.
    contains: [meat]
  - icon: freeze
    title: {en: Carve and freeze the same day, fr: Découpez et congelez le jour même}
    detail:
      en: Holiday leftovers stay moist frozen in their gravy, in meal-sized boxes.
      fr: Les restes de fête restent moelleux, congelés dans leur jus en portions d’un repas.
  - icon: read
    title: {en: Ask for a traditional breed, fr: Demandez une race rustique}
    detail:
      en: Bronze, black and heritage birds grow more slowly and usually range outdoors.
      fr: Les dindes noires ou bronzées grandissent plus lentement, le plus souvent en plein air.
certifications: [label-rouge, certified-humane, rspca-assured, organic]
