name: {en: Avocados, fr: Avocats}
food: avocado
evidenceCategories: [avocados]
summary:
  en: Light on carbon, but thirsty where it grows.
  fr: Sobre en carbone, mais gourmand en eau.
drivers:
  en: The orchard, with its irrigation and fertiliser, weighs more than the journey, because avocados travel by ship or truck and ripen on arrival.
  fr: Le verger, avec son irrigation et ses engrais, pèse plus que le trajet, car l’avocat voyage en bateau ou en camion et mûrit à l’arrivée.
serving:
  grams: 100
  label: {en: serving, fr: portion}
  gramsByFood:
    hummus: 70
    guacamole: 70
comparison: [guacamole, hummus, frozen-pea, tomato]
widerImpacts:
  - kind: water
    title: {en: Orchards in dry valleys, fr: Des vergers en vallées sèches}
    detail:
      en: In central Chile, coastal Peru and southern Spain, avocado orchards draw on water that is already scarce.
      fr: Au centre du Chili, sur la côte du Pérou et dans le sud de l’Espagne, les vergers puisent dans une eau déjà rare.
  - kind: deforestation
    title: {en: Mexico’s pine forests, fr: Les pinèdes du Mexique}
    detail:
      en: In Michoacán and Jalisco, forest has been cleared illegally to plant avocados for export.
      fr: Au Michoacán et au Jalisco, des forêts ont été défrichées illégalement pour planter des avocatiers destinés à l’export.
actions:
  - icon: portion
    title: {en: 'Buy one ripe, one firm', fr: 'Un mûr, un ferme'}
    detail:
      en: Avocados are at their best for only a day or two, so stagger them instead of buying a net.
      fr: 'Un avocat n’est à point qu’un jour ou deux : échelonnez plutôt que de prendre un filet.'
  - icon: store
    title: {en: Chill it once it gives, fr: Au frais dès qu’il est souple}
    detail:
      en: The fridge holds a ripe avocado for a few more days; rub a cut half with lemon and cover it.
      fr: Le réfrigérateur le garde mûr quelques jours de plus ; citronnez et couvrez la moitié entamée.
  - icon: label
    title: {en: Choose audited orchards, fr: Choisissez un verger audité}
    detail:
      en: The country sticker can’t tell you if forest was cleared, but Rainforest Alliance farms are checked for it.
      fr: L’étiquette du pays ne dit rien du défrichement, alors que les fermes Rainforest Alliance sont contrôlées sur ce point.
  - icon: swap
    title: {en: Smash peas on toast, fr: Des petits pois sur la tartine}
    detail:
      en: Crushed with lime and chilli, peas stretch a guacamole and mostly grow on rainfall.
      fr: Écrasés avec citron vert et piment, ils allongent un guacamole et poussent surtout à l’eau de pluie.
certifications: [rainforest-alliance, fair-trade-usa, organic]
