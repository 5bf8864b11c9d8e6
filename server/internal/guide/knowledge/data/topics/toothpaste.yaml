name: {en: Toothpaste, fr: Dentifrice}
food: toothpaste
evidenceCategories: [toothpaste]
summary:
  en: Keep the fluoride, and lose the extra packaging.
  fr: Gardez le fluor, allégez l’emballage.
drivers:
  en: 'A tube lasts for months, so its impact is small: mainly the tube, its box and the water left running while you brush.'
  fr: 'Un tube dure des mois, donc son impact est faible : surtout le tube, son étui et l’eau qui coule pendant le brossage.'
widerImpacts:
  - kind: waste
    title: {en: Layered tubes, fr: Des tubes multicouches}
    detail:
      en: Older tubes bond plastic to aluminium, and even single-plastic ones aren’t accepted everywhere.
      fr: Les anciens tubes collent plastique et aluminium, et même ceux en un seul plastique ne sont pas acceptés partout.
actions:
  - icon: portion
    title: {en: A pea is enough, fr: Un petit pois suffit}
    detail:
      en: The long stripe in the adverts is several times what dentists advise.
      fr: Le long ruban des publicités fait plusieurs fois la dose conseillée par les dentistes.
  - icon: recycle
    title: {en: Pick a plain tube over a pump, fr: 'Un tube simple, pas une pompe'}
    detail:
      en: A large tube without a box is the least packaging for each brushing.
      fr: Un grand tube sans étui, c’est le moins d’emballage par brossage.
  - icon: read
    title: {en: Check tablets for fluoride, fr: 'Du fluor dans les pastilles ?'}
    detail:
      en: Plastic-free tablets and powders often leave it out, and it is what prevents decay.
      fr: Pastilles et poudres sans plastique en sont souvent dépourvues, alors qu’il prévient les caries.
certifications: [cosmos-organic, natrue, rspo]
