name: {en: Veggie burgers, fr: Galettes végétales}
aliases: [meat alternatives, meat substitutes, fake meat, substituts de viande, simili-carné]
food: veggie-burger
foods: [plant-based-burger, plant-based-mince, plant-based-sausage, plant-based-meatball, plant-based-nugget, plant-based-chicken, plant-based-breaded-cutlet, plant-based-hot-dog]
evidenceCategories: [meat alternatives]
summary:
  en: Processed, yet far lighter than the meat it replaces.
  fr: Transformé, mais bien plus léger que la viande.
drivers:
  en: Pea, soy or wheat protein needs little land. Even with the factory, the tray and chilled transport, a plant patty is a small fraction of a beef one.
  fr: Les protéines de pois, de soja ou de blé demandent peu de terres. Même avec l’usine, la barquette et le froid, une galette végétale ne pèse qu’une petite fraction d’un steak haché.
serving:
  grams: 110
  label: {en: serving, fr: portion}
comparison: [beef-burger, turkey-burger, plant-based-burger, falafel, canned-black-beans]
widerImpacts:
  - kind: deforestation
    title: {en: Tropical fats, fr: Des graisses tropicales}
    detail:
      en: Some recipes get their juiciness from palm or coconut oil; others use rapeseed or sunflower.
      fr: Certaines recettes doivent leur moelleux à la palme ou au coco ; d’autres utilisent colza ou tournesol.
actions:
  - icon: swap
    title: {en: Replace beef first, fr: Remplacez d’abord le bœuf}
    detail:
      en: The saving on a burger or a bolognese is many times that on a nugget.
      fr: Le gain sur un burger ou une bolognaise dépasse de loin celui sur un nugget.
  - icon: read
    title: {en: Compare protein and salt, fr: Comparez protéines et sel}
    detail:
      en: Brands differ little in carbon but a lot in how well they fill you up.
      fr: Les marques diffèrent peu en carbone, mais beaucoup par leur pouvoir rassasiant.
  - icon: freeze
    title: {en: Shop the freezer aisle, fr: Passez au rayon surgelé}
    detail:
      en: A bag needs less plastic than trays of two, and has no short date.
      fr: Un sachet demande moins de plastique que des barquettes de deux, sans date courte.
  - icon: cook
    title: {en: Shape your own from beans, fr: Façonnez-les aux haricots}
    detail:
      en: A mashed can of black beans with onion and cumin makes a few patties for the price of one.
      fr: 'Une boîte de haricots noirs écrasés, oignon et cumin : plusieurs galettes pour le prix d’une.'
certifications: [organic, rspo]
