name: {en: Grapes, fr: Raisin de table}
food: grape
summary:
  en: Light, because they keep long enough to sail.
  fr: Léger, car il se garde assez pour prendre le bateau.
drivers:
  en: Vines are productive and grow outdoors, so chilled transport weighs more than the vineyard. Even winter grapes mostly come by sea.
  fr: 'La vigne est productive et pousse dehors : le transport au froid pèse plus que la culture. Même en hiver, le raisin arrive surtout par la mer.'
serving:
  grams: 125
  label: {en: serving, fr: portion}
  gramsByFood:
    raisin: 30
comparison: [cherry, blueberry, grape, apple, raisin]
widerImpacts:
  - kind: water
    title: {en: Vineyards in arid valleys, fr: Des vignes en vallées arides}
    detail:
      en: Winter grapes come from dry parts of Peru, Chile, India and South Africa.
      fr: Le raisin d’hiver vient de régions sèches du Pérou, du Chili, d’Inde et d’Afrique du Sud.
  - kind: pollution
    title: {en: 'Thin skins, many sprays', fr: 'Peau fine, nombreux traitements'}
    detail:
      en: Table grapes are treated often against mildew and rot.
      fr: Le raisin de table est souvent traité contre le mildiou et la pourriture.
actions:
  - icon: season
    title: {en: Buy them in late summer and autumn, fr: En fin d’été et en automne}
    detail:
      en: That is the northern harvest, with the shortest trip and the most varieties.
      fr: C’est la récolte du Nord, avec le trajet le plus court et le plus de variétés.
  - icon: read
    title: {en: Look for a green stem, fr: Cherchez une rafle verte}
    detail:
      en: A supple stem means a fresh bunch that will last the week in the fridge.
      fr: Une tige souple signale une grappe fraîche, qui tiendra la semaine au frais.
  - icon: cook
    title: {en: Roast the soft ones, fr: Rôtissez les grains mous}
    detail:
      en: They turn jammy in the oven and go well with grains or salad.
      fr: Ils confisent au four et accompagnent bien céréales ou salade.
certifications: [organic, fairtrade, fair-trade-usa, hve]
