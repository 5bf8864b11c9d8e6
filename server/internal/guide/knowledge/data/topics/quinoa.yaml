name: {en: Quinoa, fr: Quinoa}
food: quinoa
foods: [cooked-quinoa]
summary:
  en: Heavier than most grains, lighter than meat.
  fr: Plus lourd que les céréales, plus léger que la viande.
drivers:
  en: Harvests per hectare are small, so the field is nine tenths of the figure. The sea journey from the Andes adds little.
  fr: 'Les rendements à l’hectare sont faibles : le champ fait neuf dixièmes du chiffre. La traversée depuis les Andes ajoute peu.'
serving:
  grams: 60
  label: {en: serving, fr: portion}
  gramsByFood:
    cooked-quinoa: 150
comparison: [quinoa, white-rice, buckwheat, bulgur, millet, green-lentils]
widerImpacts:
  - kind: soil
    title: {en: Tired highland soils, fr: Des hauts plateaux épuisés}
    detail:
      en: The export boom shortened fallows on Bolivia’s altiplano, leaving soil to the wind.
      fr: Le boom des exportations a raccourci les jachères de l’altiplano bolivien, livrant les sols au vent.
  - kind: labour
    title: {en: Boom and bust, fr: 'Flambée, puis chute des prix'}
    detail:
      en: Andean growers gained when prices soared, then lost much of it as new producers joined in.
      fr: Les producteurs andins ont profité de la flambée des cours, puis beaucoup perdu avec l’arrivée de concurrents.
actions:
  - icon: swap
    title: {en: Try millet or buckwheat, fr: Essayez millet ou sarrasin}
    detail:
      en: Both are gluten-free too, with a fraction of the footprint.
      fr: Sans gluten eux aussi, ils n’ont qu’une fraction de son empreinte.
  - icon: cook
    title: {en: Cook it with lentils, fr: Cuisez-le avec des lentilles}
    detail:
      en: Half and half makes a salad with more protein and much less carbon.
      fr: Moitié-moitié, la salade gagne en protéines et perd beaucoup de carbone.
  - icon: label
    title: {en: 'From the Andes, go fair trade', fr: 'Des Andes, prenez-le équitable'}
    detail:
      en: A guaranteed price helps co-operatives afford to rest their land.
      fr: Un prix garanti aide les coopératives à laisser reposer leurs terres.
certifications: [fairtrade, small-producers-symbol, organic]
