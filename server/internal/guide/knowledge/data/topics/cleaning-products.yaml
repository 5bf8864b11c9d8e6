name: {en: Cleaning products, fr: Produits ménagers}
food: all-purpose-cleaner
foods: [glass-cleaner, bathroom-cleaner, toilet-cleaner, floor-cleaner, disinfecting-wipe]
evidenceCategories: [cleaning products]
summary:
  en: Most of a spray bottle is water.
  fr: Un spray, c’est surtout de l’eau.
drivers:
  en: Ready-to-use cleaners are mostly water, so the bottle, the trigger and the trucking count for much of their impact.
  fr: 'Un nettoyant prêt à l’emploi contient surtout de l’eau : flacon, pistolet et transport font une grande part de son impact.'
widerImpacts:
  - kind: pollution
    title: {en: Indoor air and rivers, fr: L’air intérieur et les rivières}
    detail:
      en: Sprays release solvents and fragrance into the room, and disinfectants persist in waste water.
      fr: Les sprays libèrent solvants et parfums dans la pièce, et les désinfectants persistent dans les eaux usées.
  - kind: waste
    title: {en: Wipes, fr: Les lingettes}
    detail:
      en: Most contain plastic, and flushed ones block sewers.
      fr: La plupart contiennent du plastique et, jetées aux toilettes, bouchent les égouts.
actions:
  - icon: recycle
    title: {en: 'Keep the trigger, buy concentrate', fr: 'Gardez le spray, rechargez-le'}
    detail:
      en: A tablet or a capful with tap water refills the bottle you already own.
      fr: Une pastille ou un bouchon de concentré dans l’eau du robinet remplit le flacon que vous avez.
  - icon: portion
    title: {en: Two products cover the house, fr: Deux produits suffisent}
    detail:
      en: An all-purpose cleaner for grease and an acid one for limescale; never mix either with bleach.
      fr: Un multi-usage pour le gras, un acide pour le calcaire ; ne les mélangez jamais à l’eau de Javel.
  - icon: swap
    title: {en: Disinfect only when it’s needed, fr: Désinfectez au besoin seulement}
    detail:
      en: Keep it for illness and raw meat, and use a washable cloth with detergent otherwise.
      fr: Réservez-le aux maladies et à la viande crue ; sinon, chiffon lavable et détergent.
certifications: [eu-ecolabel, safer-choice, green-seal, blue-angel, nordic-swan]
