name: {en: Lemons, fr: Citrons}
food: lemon
foods: [lime]
summary:
  en: Tiny footprint; the trick is using all of it.
  fr: Une empreinte minime ; l’astuce est de tout utiliser.
drivers:
  en: Lemons and limes travel by truck or ship, and that journey is most of a small figure. Bottled juice is about twice as heavy per kilo, but a kilo goes much further.
  fr: Citrons jaunes et verts voyagent en camion ou en bateau, et ce trajet fait l’essentiel d’un petit chiffre. Le jus en bouteille pèse le double au kilo, mais on en met bien moins.
serving:
  grams: 100
  label: {en: fruit, fr: fruit}
  gramsByFood:
    lemon-juice: 40
    apple-cider-vinegar: 40
    lime: 70
comparison: [lemon, lime, lemon-juice, apple-cider-vinegar]
widerImpacts:
  - kind: pollution
    title: {en: Treated peel, fr: Une écorce traitée}
    detail:
      en: Conventional citrus is often coated with wax and fungicide after picking.
      fr: Les agrumes conventionnels sont souvent enrobés de cire et de fongicide après récolte.
actions:
  - icon: label
    title: {en: 'For zest, go organic', fr: 'Pour le zeste, prenez du bio'}
    detail:
      en: Organic rules don’t allow synthetic fungicides on the peel.
      fr: Le bio n’autorise pas de fongicide de synthèse sur l’écorce.
  - icon: freeze
    title: {en: Zest before you squeeze, fr: Zestez avant de presser}
    detail:
      en: Freeze the zest in a jar and spare juice in an ice tray.
      fr: Congelez le zeste en bocal et le jus en trop dans un bac à glaçons.
  - icon: store
    title: {en: Box them in the fridge, fr: 'En boîte, au réfrigérateur'}
    detail:
      en: Sealed, they stay juicy for about a month instead of drying out in a week.
      fr: À l’abri de l’air, ils restent juteux près d’un mois au lieu de sécher en une semaine.
certifications: [organic, fairtrade]
