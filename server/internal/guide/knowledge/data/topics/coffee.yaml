name: {en: Coffee, fr: Café}
food: ground-coffee
foods: [coffee-beans, decaf-coffee, coffee-pod, instant-coffee]
evidenceCategories: [coffee]
summary:
  en: Most of its footprint starts on the farm.
  fr: L’essentiel de son empreinte naît à la plantation.
drivers:
  en: Fertiliser and land cleared for coffee trees far outweigh the sea crossing, so the dose in your cup counts more than the origin. The figure for pods leaves out the pod itself.
  fr: 'Les engrais et les terres défrichées pour les caféiers pèsent bien plus que le bateau : la dose compte donc plus que l’origine. Le chiffre des capsules n’inclut pas la capsule elle-même.'
serving:
  grams: 10
  label: {en: cup, fr: tasse}
  gramsByFood:
    instant-coffee: 2
    coffee-pod: 6
    black-tea: 2
    chicory-drink: 3
comparison: [ground-coffee, instant-coffee, chicory-drink, black-tea]
widerImpacts:
  - kind: deforestation
    title: {en: Forest turned to plantation, fr: Des forêts devenues plantations}
    detail:
      en: Full-sun plantations replace the tree canopy that shelters birds and keeps hillside soil in place.
      fr: Les plantations en plein soleil remplacent la canopée qui abrite les oiseaux et retient le sol des pentes.
  - kind: labour
    title: {en: 'Low, unsteady incomes', fr: Des revenus faibles et instables}
    detail:
      en: Most growers are smallholders paid a world price that can fall below their costs.
      fr: La plupart des producteurs sont de petits planteurs, payés à un cours mondial qui peut tomber sous leurs coûts.
actions:
  - icon: portion
    title: {en: Brew just enough, fr: Préparez la juste dose}
    detail:
      en: 'Measure by the cup: coffee left in the pot carries the same farm footprint as the coffee you drink.'
      fr: 'Dosez à la tasse : le café qui reste dans la cafetière a la même empreinte que celui que vous buvez.'
  - icon: swap
    title: {en: Try it with oat milk, fr: Essayez-le à l’avoine}
    detail:
      en: In a latte, the dairy milk outweighs the beans.
      fr: Dans un latte, le lait de vache pèse plus lourd que les grains.
    contains: [gluten]
  - icon: leaf
    title: {en: Choose shade-grown, fr: Choisissez un café d’ombre}
    detail:
      en: Coffee grown under trees keeps a canopy standing; a label is better proof than the words alone.
      fr: Cultivé sous les arbres, il préserve la canopée ; un label le prouve mieux qu’une simple mention.
  - icon: label
    title: {en: Look for a minimum price, fr: Cherchez un prix garanti}
    detail:
      en: Fairtrade sets a floor that protects growers when the coffee market drops.
      fr: Fairtrade Max Havelaar fixe un plancher qui protège les planteurs quand les cours chutent.
  - icon: swap
    title: {en: Keep instant for quick cups, fr: Du soluble pour aller vite}
    detail:
      en: It is heavier per kilo, but a spoonful makes a cup, which comes out lighter than filter.
      fr: 'Plus lourd au kilo, il se dose à la cuillère : la tasse est plus légère qu’un café filtre.'
certifications: [fairtrade, organic, bird-friendly, rainforest-alliance, small-producers-symbol, fair-trade-usa]
