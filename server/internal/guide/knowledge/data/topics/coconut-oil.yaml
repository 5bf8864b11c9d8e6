name: {en: Coconut oil, fr: Huile de coco}
food: coconut-oil
evidenceCategories: [coconut oil]
summary:
  en: Heavier than everyday oils, lighter than butter.
  fr: Plus lourde que les huiles courantes, moins que le beurre.
drivers:
  en: Coconut palms give little oil per hectare, so growing is about two thirds. The long journey and the jar share the rest.
  fr: 'Le cocotier donne peu d’huile à l’hectare : la culture fait environ les deux tiers. Le long trajet et le pot se partagent le reste.'
serving:
  grams: 14
  label: {en: tablespoon, fr: cuillère à soupe}
comparison: [butter, palm-oil, coconut-oil, canola-oil, olive-oil]
widerImpacts:
  - kind: labour
    title: {en: 'Poor growers, ageing palms', fr: 'Planteurs pauvres, arbres âgés'}
    detail:
      en: Most coconuts come from smallholders in the Philippines and Indonesia who can’t afford to replant.
      fr: La plupart des noix viennent de petits planteurs philippins et indonésiens qui n’ont pas les moyens de replanter.
  - kind: biodiversity
    title: {en: Island habitats, fr: Des habitats insulaires}
    detail:
      en: Plantations have replaced native forest on islands whose species live nowhere else.
      fr: Les cocoteraies ont remplacé la forêt d’îles dont les espèces ne vivent nulle part ailleurs.
actions:
  - icon: swap
    title: {en: Keep it for solid-fat recipes, fr: Réservez-la aux pâtisseries}
    detail:
      en: It halves the footprint where it replaces butter, but for frying, rapeseed oil is lighter.
      fr: Elle divise l’empreinte par deux à la place du beurre, mais pour la poêle, le colza est plus léger.
  - icon: label
    title: {en: Choose a fair trade jar, fr: Choisissez un pot équitable}
    detail:
      en: '“Virgin” describes the pressing and says nothing about what the grower was paid.'
      fr: '« Vierge » décrit le pressage et ne dit rien de la paie du planteur.'
  - icon: store
    title: {en: Don’t worry if it melts, fr: 'Fondue, elle reste bonne'}
    detail:
      en: It turns liquid in summer and sets again unharmed, and keeps for well over a year.
      fr: Liquide en été, elle refige sans dommage et se garde bien plus d’un an.
certifications: [fair-for-life, fairtrade, regenerative-organic, organic]
