name: {en: Tomatoes, fr: Tomates}
food: tomato
foods: [cherry-tomato, green-tomato]
summary:
  en: Light in summer, heavier from a heated greenhouse.
  fr: Légère en été, plus lourde sous serre chauffée.
drivers:
  en: The typical figure splits about evenly between growing and getting to the shelf. Winter tomatoes from a gas-heated greenhouse can be several times higher, even when they are local.
  fr: Le chiffre type se partage à peu près entre la culture et l’acheminement. En hiver, une tomate de serre chauffée au gaz peut peser plusieurs fois plus, même locale.
serving:
  grams: 120
  label: {en: serving, fr: portion}
comparison: [tomato, cherry-tomato, canned-tomatoes, red-bell-pepper, carrot]
widerImpacts:
  - kind: water
    title: {en: Grown in dry regions, fr: Cultivée en régions sèches}
    detail:
      en: Winter crops in Almería, Morocco’s Souss plain and north-west Mexico depend on strained water supplies.
      fr: Les cultures d’hiver d’Almería, du Souss marocain et du nord-ouest du Mexique dépendent de réserves d’eau sous tension.
  - kind: labour
    title: {en: Pickers’ conditions, fr: Le sort des cueilleurs}
    detail:
      en: Migrant pickers have reported low pay and poor housing in several large tomato regions.
      fr: Des saisonniers migrants ont témoigné de bas salaires et de logements indignes dans plusieurs grandes régions de production.
actions:
  - icon: season
    title: {en: Enjoy them fresh in summer, fr: 'Fraîches, c’est en été'}
    detail:
      en: Sun-ripened tomatoes need no heating, and that is when they taste best.
      fr: Mûries au soleil, elles se passent de chauffage, et c’est là qu’elles ont le plus de goût.
  - icon: swap
    title: {en: Cook with cans in winter, fr: 'En hiver, cuisinez la conserve'}
    detail:
      en: Canning tomatoes are grown outdoors and packed ripe in late summer.
      fr: Les tomates à conserve poussent en plein champ et sont mises en boîte mûres, en fin d’été.
  - icon: read
    title: {en: 'Off season, pick a sunny origin', fr: 'Hors saison, visez le soleil'}
    detail:
      en: A truck from a warm region usually emits less than heating a greenhouse nearby.
      fr: Un camion venu d’une région chaude émet en général moins qu’une serre chauffée près de chez vous.
  - icon: store
    title: {en: Keep them on the counter, fr: Gardez-les hors du frigo}
    detail:
      en: Cold dulls their flavour; roast the ones that go soft into a sauce.
      fr: Le froid éteint leur goût ; rôtissez celles qui ramollissent pour en faire une sauce.
certifications: [organic, fair-trade-usa, hve]
