name: {en: Cooking oil, fr: Huile de cuisine}
food: vegetable-oil
foods: [canola-oil, sunflower-oil, safflower-oil, corn-oil, peanut-oil]
evidenceCategories: [cooking oil]
summary:
  en: Rapeseed and sunflower are the lighter seed oils.
  fr: Colza et tournesol sont parmi les plus légères.
drivers:
  en: A litre takes a few kilos of seed, so the field and its fertiliser are most of the footprint. Soybean, corn and peanut oils come out higher.
  fr: 'Un litre demande quelques kilos de graines : le champ et ses engrais font l’essentiel. Les huiles de soja, de maïs et d’arachide pèsent davantage.'
serving:
  grams: 14
  label: {en: tablespoon, fr: cuillère à soupe}
comparison: [palm-oil, peanut-oil, soybean-oil, canola-oil, sunflower-oil, olive-oil]
widerImpacts:
  - kind: deforestation
    title: {en: What “vegetable” hides, fr: Ce que cache « végétale »}
    detail:
      en: Blends can contain soybean or palm oil, the two oil crops most tied to forest clearing.
      fr: Les mélanges peuvent contenir du soja ou de la palme, les deux oléagineux les plus liés à la déforestation.
  - kind: pollution
    title: {en: Oil down the drain, fr: L’huile dans l’évier}
    detail:
      en: It clogs sewers, which then overflow into rivers.
      fr: Elle bouche les égouts, qui débordent ensuite dans les rivières.
actions:
  - icon: read
    title: {en: Pick an oil that names its plant, fr: Une huile qui nomme sa plante}
    detail:
      en: 'The back label tells you: “vegetable oil” is usually soybean in the US and rapeseed in the UK.'
      fr: 'Lisez le dos : « huile végétale » désigne souvent du soja aux États-Unis et du colza au Royaume-Uni.'
  - icon: cook
    title: {en: Roast rather than deep-fry, fr: Rôtissez au lieu de frire}
    detail:
      en: A spoonful coats a tray of potatoes that would need a litre in the fryer.
      fr: Une cuillerée enrobe une plaque de pommes de terre qui demanderait un litre en friteuse.
  - icon: recycle
    title: {en: Bottle used oil for collection, fr: Rapportez l’huile usagée}
    detail:
      en: Many recycling centres take it to make fuel.
      fr: Beaucoup de déchèteries la reprennent pour en faire du carburant.
certifications: [organic, regenerative-organic]
