name: {en: Strawberries, fr: Fraises}
food: strawberry
summary:
  en: Light in season, a different story in winter.
  fr: Légères en saison, bien moins en hiver.
drivers:
  en: The typical figure is split between the field and a fast, chilled journey. Out of season, heated greenhouses or air freight can multiply it several times.
  fr: Le chiffre type se partage entre le champ et un trajet rapide au froid. Hors saison, la serre chauffée ou l’avion peut le multiplier plusieurs fois.
serving:
  grams: 125
  label: {en: serving, fr: portion}
comparison: [raspberry, frozen-strawberry, strawberry, rhubarb, apple]
widerImpacts:
  - kind: water
    title: {en: Wells beside a wetland, fr: Des puits au bord d’un marais}
    detail:
      en: Berry farms in Huelva, some with illegal wells, have drained the aquifer of Spain’s Doñana reserve.
      fr: Les fraiseraies de Huelva, parfois aux puits illégaux, ont épuisé la nappe de la réserve espagnole de Doñana.
  - kind: labour
    title: {en: 'Picked by hand, bent double', fr: 'Cueillies à la main, dos courbé'}
    detail:
      en: Seasonal pickers in Spain, Mexico and California have reported unpaid wages and harassment.
      fr: Des saisonnières en Espagne, au Mexique et en Californie ont dénoncé salaires impayés et harcèlement.
actions:
  - icon: season
    title: {en: Wait for the outdoor crop, fr: Attendez la pleine saison}
    detail:
      en: The first local punnets of spring may come from heated glass; a few weeks later the sun does the work.
      fr: Les toutes premières barquettes locales viennent parfois de serres chauffées ; quelques semaines après, le soleil suffit.
  - icon: freeze
    title: {en: 'In winter, buy frozen', fr: 'En hiver, prenez-les surgelées'}
    detail:
      en: They weigh more than summer’s fresh ones, but less than berries that were flown in.
      fr: Elles pèsent plus que les fraîches d’été, mais moins que des fraises venues par avion.
  - icon: store
    title: {en: Wash only as you eat, fr: Lavez-les au dernier moment}
    detail:
      en: Kept dry and cold with their stalks on, they last a couple of days longer.
      fr: Au sec et au frais, avec leur queue, elles tiennent deux jours de plus.
certifications: [organic, fair-trade-usa, leaf-marque, hve]
