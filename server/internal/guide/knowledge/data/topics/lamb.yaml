name: {en: Lamb, fr: Agneau}
food: leg-of-lamb
families: [lamb-chop]
foods: [lamb-shoulder, lamb-shank, stewing-lamb, mutton, ground-lamb]
evidenceCategories: [lamb]
summary:
  en: As heavy as beef, wherever it grazed.
  fr: Aussi lourd que le bœuf, d’où qu’il vienne.
drivers:
  en: Sheep belch methane, and a ewe is kept all year for one or two lambs. The farm is nearly the whole figure, so a ship from New Zealand changes little.
  fr: 'Les moutons rejettent du méthane, et une brebis est nourrie toute l’année pour un ou deux agneaux. La ferme fait presque tout : un bateau venu de Nouvelle-Zélande y change peu.'
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    canned-chickpeas: 200
comparison: [leg-of-lamb, beef-roast, pork-shoulder, chicken-thigh, canned-chickpeas]
widerImpacts:
  - kind: biodiversity
    title: {en: Hills grazed bare, fr: Des collines broutées à ras}
    detail:
      en: Dense flocks stop trees and heather from growing back, while light grazing keeps flowery slopes open.
      fr: Les troupeaux denses empêchent arbres et bruyères de repousser ; un pâturage léger entretient les pentes fleuries.
  - kind: animal_welfare
    title: {en: Tail docking, fr: La coupe de la queue}
    detail:
      en: Lambs mostly live outdoors, but are often docked and castrated without pain relief.
      fr: Même élevés dehors, les agneaux sont souvent castrés et écourtés sans antidouleur.
actions:
  - icon: portion
    title: {en: Save it for a feast, fr: Gardez-le pour les fêtes}
    detail:
      en: A roast at Easter or Eid counts for little over a year; weekly chops add up.
      fr: Un gigot à Pâques ou à l’Aïd pèse peu sur l’année ; des côtelettes chaque semaine, bien plus.
  - icon: swap
    title: {en: Put chicken thighs in the tagine, fr: Un tajine aux cuisses de poulet}
    detail:
      en: They take the same spices and slow cooking for a fraction of the footprint.
      fr: Elles aiment les mêmes épices et la même cuisson lente, pour une fraction de l’empreinte.
    contains: [meat]
  - icon: cook
    title: {en: Let chickpeas carry the flavour, fr: Misez sur les pois chiches}
    detail:
      en: Lamb is strong enough that a little seasons a whole pot of harira or curry.
      fr: L’agneau a tant de goût qu’un petit morceau parfume toute une harira ou un curry.
  - icon: store
    title: {en: Get two meals from the roast, fr: 'Un gigot, deux repas'}
    detail:
      en: Mince what’s left for a shepherd’s pie and simmer the bone for broth.
      fr: Hachez les restes pour un parmentier et faites un bouillon avec l’os.
certifications: [pasture-for-life, organic, label-rouge]
