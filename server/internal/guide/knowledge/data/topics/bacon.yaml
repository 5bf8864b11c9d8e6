name: {en: Bacon, fr: Bacon}
food: bacon
foods: [back-bacon, lardon, pancetta]
evidenceCategories: [pork]
summary:
  en: 'Best as a seasoning: a little goes a long way.'
  fr: 'Idéal en assaisonnement : un peu suffit.'
drivers:
  en: Feed and slurry on the pig farm account for most of the figure, and curing adds little. Air-dried pancetta is about twice as heavy per kilo.
  fr: L’aliment et le lisier de l’élevage font l’essentiel du chiffre, la salaison ajoute peu. La pancetta, séchée, pèse environ le double au kilo.
serving:
  grams: 50
  label: {en: serving, fr: portion}
comparison: [pancetta, bacon, turkey-bacon, plant-based-bacon, smoked-tofu, mushroom]
widerImpacts:
  - kind: animal_welfare
    title: {en: Sow stalls, fr: Les cages de gestation}
    detail:
      en: Stalls for pregnant sows are banned in the UK, limited in the EU and still common in North America.
      fr: Interdites au Royaume-Uni et limitées dans l’UE, elles restent courantes en Amérique du Nord.
actions:
  - icon: portion
    title: {en: Scatter it over the dish, fr: Parsemez-en le plat}
    detail:
      en: A little, fried crisp and added last, tastes of more than a whole pack lost in the sauce.
      fr: Un peu, bien grillé et ajouté à la fin, a plus de goût qu’un paquet noyé dans la sauce.
  - icon: swap
    title: {en: Get the smoke from paprika, fr: Le fumé vient du paprika}
    detail:
      en: Mushrooms browned hard with smoked paprika work in pasta and quiche.
      fr: Des champignons bien dorés au paprika fumé font merveille dans les pâtes et la quiche.
  - icon: freeze
    title: {en: Freeze it in small portions, fr: Congelez en petites portions}
    detail:
      en: Rolled rashers and loose lardons go straight from the freezer to the pan.
      fr: Tranches roulées et lardons passent directement du congélateur à la poêle.
  - icon: label
    title: {en: Look for crate-free pork, fr: Un porc élevé sans cages}
    detail:
      en: Welfare labels apply to bacon too, while “natural” and “uncured” say nothing about the pig.
      fr: Les labels de bien-être valent aussi pour le lard ; « naturel » ou « sans nitrite » ne dit rien de l’élevage.
certifications: [certified-humane, rspca-assured, organic, label-rouge]
