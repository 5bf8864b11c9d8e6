name: {en: Flour, fr: Farine}
food: all-purpose-flour
foods: [bread-flour, cake-flour, self-rising-flour, whole-wheat-flour, rye-flour, spelt-flour]
summary:
  en: Rarely the heavy part of a bake.
  fr: Rarement ce qui pèse dans un gâteau.
drivers:
  en: Fertiliser on the grain is most of it, and milling and the paper bag add little. In a cake, the butter and chocolate weigh many times more.
  fr: L’engrais du champ fait l’essentiel ; la mouture et le sac en papier ajoutent peu. Dans un gâteau, le beurre et le chocolat pèsent bien davantage.
serving:
  grams: 100
  label: {en: '100 g', fr: '100 g'}
comparison: [almond-flour, rice-flour, gluten-free-flour, chickpea-flour, all-purpose-flour, rye-flour]
widerImpacts:
  - kind: biodiversity
    title: {en: Quiet wheat fields, fr: Des plaines silencieuses}
    detail:
      en: Large sprayed fields without hedges leave little for skylarks, partridges and insects.
      fr: Les grandes parcelles traitées et sans haies laissent peu de place aux alouettes, aux perdrix et aux insectes.
actions:
  - icon: leaf
    title: {en: Use some wholemeal, fr: Mettez une part de complète}
    detail:
      en: It keeps the bran and germ, so more of the harvest ends up as food.
      fr: 'Elle garde le son et le germe : une plus grande part de la récolte est mangée.'
  - icon: store
    title: {en: Move it to a sealed jar, fr: Transvasez-la en bocal}
    detail:
      en: That keeps pantry moths out; wholemeal turns rancid in months, so buy it small.
      fr: Les mites n’y entrent pas ; la complète rancit en quelques mois, prenez-la en petit format.
  - icon: cook
    title: {en: Fill the oven, fr: Remplissez le four}
    detail:
      en: Heating it for one loaf can outweigh the flour, so bake two.
      fr: 'Le chauffer pour un seul pain peut peser plus que la farine : cuisez-en deux.'
certifications: [organic, agri-ethique, regenerative-organic, label-rouge]
