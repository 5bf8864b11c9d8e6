name: {en: Oranges, fr: Oranges}
aliases: [citrus, citrus fruit, agrumes]
food: orange
foods: [clementine, mandarin, grapefruit, pomelo]
summary:
  en: Winter’s light fruit, in its own wrapper.
  fr: Le fruit léger de l’hiver, déjà emballé.
drivers:
  en: Citrus grows outdoors and keeps well enough to go by truck or ship. The grove and the journey share a small figure, with the journey usually ahead.
  fr: Les agrumes poussent dehors et se gardent assez pour voyager en camion ou en bateau. Verger et trajet se partagent un petit chiffre, le trajet souvent en tête.
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    orange-juice: 200
comparison: [orange-juice, kiwi, clementine, orange, apple]
widerImpacts:
  - kind: water
    title: {en: Groves in dry country, fr: Des vergers en pays sec}
    detail:
      en: Citrus from Spain, Morocco, Egypt and California is irrigated from shrinking rivers and aquifers.
      fr: En Espagne, au Maroc, en Égypte et en Californie, l’irrigation puise dans des rivières et des nappes en baisse.
  - kind: labour
    title: {en: Seasonal pickers, fr: Les cueilleurs saisonniers}
    detail:
      en: Migrant workers in southern Italy’s citrus harvest have been found living in shanty camps.
      fr: Dans le sud de l’Italie, des saisonniers migrants des agrumes vivent dans des campements de fortune.
actions:
  - icon: season
    title: {en: Make the most of winter, fr: Profitez de l’hiver}
    detail:
      en: Northern groves are picked from November to April; summer fruit mostly crosses the equator.
      fr: L’hémisphère Nord récolte de novembre à avril ; les fruits d’été traversent le plus souvent l’équateur.
  - icon: recycle
    title: {en: Choose loose over the net, fr: En vrac plutôt qu’en filet}
    detail:
      en: Nets jam recycling machines and often hide one soft fruit.
      fr: Les filets bloquent les machines de tri et cachent souvent un fruit abîmé.
  - icon: store
    title: {en: Spread them out somewhere cool, fr: Étalez-les au frais}
    detail:
      en: Mould jumps between fruits that touch, so take out any with a soft spot.
      fr: 'La moisissure passe d’un fruit à l’autre : retirez ceux qui mollissent.'
certifications: [organic, fairtrade, rainforest-alliance]
