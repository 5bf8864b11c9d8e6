name: {en: Cucumbers, fr: Concombres}
food: cucumber
foods: [mini-cucumber]
summary:
  en: Mostly water, and light unless it’s heated.
  fr: Surtout de l’eau, et léger s’il n’est pas chauffé.
drivers:
  en: In summer the journey is the larger part of a small figure. Long cucumbers are nearly all grown under cover, and in cold months the heating can outweigh everything else.
  fr: En été, le trajet fait la plus grosse part d’un petit chiffre. Presque tous poussent sous abri et, aux mois froids, le chauffage peut dépasser tout le reste.
serving:
  grams: 100
  label: {en: serving, fr: portion}
comparison: [pickle, fennel, cucumber, radish, carrot]
widerImpacts:
  - kind: waste
    title: {en: The plastic sleeve, fr: Le film plastique}
    detail:
      en: It is rarely recycled, but it slows drying on a long journey and so saves cucumbers.
      fr: Rarement recyclé, il freine pourtant le dessèchement sur un long trajet et sauve des concombres.
actions:
  - icon: season
    title: {en: 'In winter, get crunch elsewhere', fr: 'En hiver, croquez autre chose'}
    detail:
      en: Radish, kohlrabi and carrot sticks fill the same lunchbox without a heated greenhouse.
      fr: Radis noir, chou-rave et carotte se croquent aussi bien, sans serre chauffée.
  - icon: store
    title: {en: Keep it from the coldest shelf, fr: Évitez le fond du frigo}
    detail:
      en: Too much cold makes it watery; the door or the drawer suits it.
      fr: Trop de froid le rend aqueux ; la porte ou le bac lui convient.
  - icon: cook
    title: {en: Quick-pickle the other half, fr: Marinez l’autre moitié}
    detail:
      en: Slices in vinegar, salt and sugar keep for another week in the fridge.
      fr: En rondelles dans vinaigre, sel et sucre, il tient une semaine de plus au frais.
certifications: [organic, fair-trade-usa, leaf-marque, hve]
