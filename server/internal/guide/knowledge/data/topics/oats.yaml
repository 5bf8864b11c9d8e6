name: {en: Oats, fr: Flocons d’avoine}
food: oats
foods: [steel-cut-oats, instant-oatmeal, oat-bran]
evidenceCategories: [oats]
summary:
  en: One of the lightest breakfasts there is.
  fr: L’un des petits déjeuners les plus légers.
drivers:
  en: Oats grow on rain in cool climates and are only steamed and rolled, so the field is most of a small figure.
  fr: 'L’avoine pousse à l’eau de pluie sous climat frais, puis est seulement étuvée et aplatie : le champ fait l’essentiel d’un petit chiffre.'
serving:
  grams: 45
  label: {en: bowl, fr: bol}
comparison: [corn-flake, granola, instant-oatmeal, oats, steel-cut-oats]
widerImpacts:
  - kind: soil
    title: {en: An undemanding crop, fr: Une culture peu exigeante}
    detail:
      en: Oats smother weeds and need less fertiliser than wheat, which makes them useful in a rotation.
      fr: 'L’avoine étouffe les mauvaises herbes et demande moins d’engrais que le blé : elle est précieuse en rotation.'
actions:
  - icon: cook
    title: {en: 'Simmer in water, finish with milk', fr: 'Cuisez à l’eau, finissez au lait'}
    detail:
      en: Porridge made wholly with dairy milk owes most of its footprint to the milk.
      fr: Un porridge tout au lait de vache doit l’essentiel de son empreinte au lait.
  - icon: portion
    title: {en: Take the big bag, fr: Prenez le grand sachet}
    detail:
      en: Sachets hold the same oats cut finer, with a wrapper for every bowl.
      fr: Les dosettes contiennent la même avoine coupée plus fin, avec un emballage par bol.
  - icon: label
    title: {en: Organic rules out harvest sprays, fr: Le bio exclut la dessiccation}
    detail:
      en: Conventional oats may be dried with herbicide in Canada and the UK.
      fr: L’avoine conventionnelle peut être desséchée à l’herbicide au Canada et au Royaume-Uni.
certifications: [organic, regenerative-organic]
