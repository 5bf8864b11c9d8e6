name: {en: Potato chips, fr: Chips}
britishName: Crisps
aliases: [salty snacks, savoury snacks]
food: potato-chip
foods: [vegetable-chip, cheese-puff, snack-mix, pita-chip, pretzel]
evidenceCategories: [snacks]
summary:
  en: Modest in carbon, awkward to recycle.
  fr: Modestes en carbone, difficiles à recycler.
drivers:
  en: The potatoes or grain and the oil are the largest part. Frying and trucking bags that are mostly air make up much of the rest.
  fr: Les pommes de terre ou le grain, et l’huile, pèsent le plus. La cuisson et le transport de sachets pleins d’air font une bonne part du reste.
serving:
  grams: 30
  label: {en: handful, fr: poignée}
comparison: [prawn-cracker, peanut, tortilla-chip, potato-chip, popcorn-kernel]
widerImpacts:
  - kind: waste
    title: {en: A bag that lasts decades, fr: Un sachet qui dure des décennies}
    detail:
      en: Plastic bonded to a film of aluminium is rarely recycled and is a frequent find in litter picks.
      fr: Le plastique doublé d’aluminium est rarement recyclé et se retrouve souvent dans la nature.
actions:
  - icon: swap
    title: {en: Pop your own corn, fr: Faites votre pop-corn}
    detail:
      en: A small bag of kernels makes many bowls, with almost no packaging.
      fr: Un petit sachet de maïs donne de nombreux saladiers, presque sans emballage.
  - icon: portion
    title: {en: One big bag and a clip, fr: Un grand sachet et une pince}
    detail:
      en: Multipacks wrap every handful, then wrap the lot again.
      fr: Les lots emballent chaque poignée, puis emballent encore le tout.
  - icon: read
    title: {en: See what they’re fried in, fr: Regardez l’huile de friture}
    detail:
      en: Many use sunflower or rapeseed; extruded puffs are the likeliest to contain palm oil.
      fr: Beaucoup sont au tournesol ou au colza ; les soufflés contiennent plus souvent de la palme.
certifications: [organic, rspo, upcycled]
