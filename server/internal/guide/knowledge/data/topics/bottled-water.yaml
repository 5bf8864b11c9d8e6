name: {en: Bottled water, fr: Eau en bouteille}
food: bottled-water
foods: [sparkling-water, flavored-water]
evidenceCategories: [bottled water]
summary:
  en: It’s all bottle and truck.
  fr: Tout vient de la bouteille et du camion.
drivers:
  en: 'The water itself counts for almost nothing: making the bottle and hauling it are the whole footprint, hundreds of times that of tap water.'
  fr: 'L’eau elle-même ne pèse presque rien : fabriquer la bouteille et la transporter fait toute l’empreinte, des centaines de fois celle du robinet.'
serving:
  grams: 1000
  label: {en: litre, fr: litre}
comparison: [cola, flavored-water, bottled-water, tap-water]
widerImpacts:
  - kind: waste
    title: {en: Bottles that get away, fr: Des bouteilles dans la nature}
    detail:
      en: Drink bottles and caps are among the most common finds in beach clean-ups.
      fr: Bouteilles et bouchons sont parmi les déchets les plus ramassés sur les plages.
  - kind: water
    title: {en: Pressure on springs, fr: Des sources sous pression}
    detail:
      en: Bottlers can keep pumping from aquifers that nearby towns need in a drought.
      fr: Des embouteilleurs continuent parfois de pomper des nappes dont les communes voisines ont besoin en sécheresse.
actions:
  - icon: water
    title: {en: Use the tap where it’s safe, fr: 'Le robinet, s’il est potable'}
    detail:
      en: An hour in a jug in the fridge takes away most of the chlorine taste.
      fr: Une heure en carafe au réfrigérateur atténue nettement le goût de chlore.
  - icon: swap
    title: {en: Make your own bubbles, fr: Faites vos bulles}
    detail:
      en: A soda maker with exchangeable cylinders pays off if you drink sparkling water most days.
      fr: Un gazéificateur à cartouches consignées vaut le coup si vous en buvez presque tous les jours.
  - icon: read
    title: {en: Go big and nearby, fr: 'Grand format, source proche'}
    detail:
      en: Large bottles use less plastic per litre, and for something this heavy, distance does count.
      fr: Les grandes bouteilles demandent moins de plastique au litre et, pour un produit si lourd, la distance compte.
  - icon: recycle
    title: {en: Glass only if it goes back, fr: 'Le verre, seulement consigné'}
    detail:
      en: A single-use glass bottle has a larger footprint than a plastic one.
      fr: Une bouteille en verre jetable a une empreinte plus forte qu’en plastique.
certifications: [b-corp, carbon-trust]
