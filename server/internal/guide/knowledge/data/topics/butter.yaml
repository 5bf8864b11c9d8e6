name: {en: Butter, fr: Beurre}
food: butter
foods: [salted-butter, garlic-butter, ghee, spreadable-butter]
evidenceCategories: [butter]
summary:
  en: The most concentrated thing in the dairy aisle.
  fr: Le plus concentré des produits laitiers frais.
drivers:
  en: It takes the cream of some twenty litres of milk to churn a kilo, so nine tenths of the footprint is on the dairy farm. The wrapper hardly counts.
  fr: 'Il faut la crème d’une vingtaine de litres de lait pour en baratter un kilo : neuf dixièmes de l’empreinte sont à la ferme. L’emballage compte à peine.'
serving:
  grams: 15
  label: {en: tablespoon, fr: cuillère à soupe}
  gramsByFood:
    olive-oil: 12
    canola-oil: 12
comparison: [butter, spreadable-butter, margarine, canola-oil, olive-oil]
widerImpacts:
  - kind: deforestation
    title: {en: What the cows eat, fr: Ce que mangent les vaches}
    detail:
      en: Dairy rations can include soy or palm kernel, even when the pack says grass-fed.
      fr: La ration peut contenir du soja ou du palmiste, même quand l’emballage parle d’herbe.
actions:
  - icon: swap
    title: {en: Fry in oil, fr: Cuisez à l’huile}
    detail:
      en: Olive or rapeseed oil has a third of the footprint or less, and doesn’t burn as quickly.
      fr: L’huile d’olive ou de colza a une empreinte au moins trois fois moindre, et brûle moins vite.
  - icon: cook
    title: {en: Bake oil-based cakes, fr: Des gâteaux à l’huile}
    detail:
      en: Carrot, banana and lemon cakes stay moister without butter.
      fr: Aux carottes, à la banane ou au citron, ils restent plus moelleux sans beurre.
  - icon: portion
    title: {en: Keep it for where it shows, fr: Gardez-le là où il se goûte}
    detail:
      en: Softened butter spreads thinner on toast, and a knob at the end flavours a whole pan.
      fr: Ramolli, il s’étale plus finement, et une noisette en fin de cuisson parfume toute la poêle.
  - icon: read
    title: {en: Check a spread’s oils, fr: Lisez les huiles d’une margarine}
    detail:
      en: Choose one based on rapeseed or sunflower, with certified palm oil if it has any.
      fr: Prenez-la au colza ou au tournesol et, s’il y a de la palme, certifiée.
certifications: [organic, pasture-for-life, agri-ethique]
