name: {en: Asparagus, fr: Asperges}
food: asparagus
foods: [white-asparagus]
summary:
  en: A spring treat that flies the rest of the year.
  fr: Un plaisir de printemps, en avion le reste de l’année.
drivers:
  en: A bed is tended all year for a few weeks of spears, so the field leads in this figure. Out of season it is often flown from Peru, which makes it many times heavier.
  fr: 'Une aspergeraie s’entretient toute l’année pour quelques semaines de récolte : le champ domine. Hors saison, l’asperge vient souvent du Pérou en avion, et pèse bien des fois plus.'
serving:
  grams: 125
  label: {en: serving, fr: portion}
comparison: [canned-asparagus, asparagus, broccoli, leek, green-bean]
widerImpacts:
  - kind: water
    title: {en: Peru’s Ica valley, fr: 'La vallée d’Ica, au Pérou'}
    detail:
      en: Export asparagus grown in the desert has lowered the aquifer that local people drink from.
      fr: L’asperge d’export cultivée dans le désert a fait baisser la nappe où boivent les habitants.
actions:
  - icon: season
    title: {en: Eat your fill in spring, fr: Faites-en une cure au printemps}
    detail:
      en: This is one of the few vegetables for which buying nearby really changes the footprint.
      fr: C’est l’un des rares légumes pour lesquels acheter près de chez soi change vraiment l’empreinte.
  - icon: swap
    title: {en: 'In winter, roast leeks', fr: 'En hiver, rôtissez des poireaux'}
    detail:
      en: Slim leeks take the same vinaigrette and grow through the frost.
      fr: Les jeunes poireaux aiment la même vinaigrette et poussent malgré le gel.
  - icon: store
    title: {en: Stand it in water, fr: Debout dans un verre d’eau}
    detail:
      en: Spears stay firm for days in the fridge, and the woody ends make stock.
      fr: Les asperges restent fermes plusieurs jours au frais, et les talons font un bouillon.
certifications: [organic, leaf-marque, hve]
