name: {en: Tuna, fr: Thon}
food: canned-tuna
foods: [tuna-in-oil, tuna-steak]
evidenceCategories: [tuna]
summary:
  en: The species and the catch method matter most.
  fr: L’espèce et la méthode de pêche font la différence.
drivers:
  en: Diesel burned by the fishing fleet is the largest part. Shipping comes next, with cooking and the can for canned tuna.
  fr: Le gazole des thoniers pèse le plus. Viennent ensuite le transport et, pour les conserves, la cuisson et la boîte.
serving:
  grams: 100
  label: {en: serving, fr: portion}
  gramsByFood:
    tuna-steak: 130
comparison: [canned-tuna, canned-salmon, canned-mackerel, canned-sardine, canned-chickpeas]
widerImpacts:
  - kind: overfishing
    title: {en: Young fish and bycatch, fr: Juvéniles et prises accessoires}
    detail:
      en: Nets set around floating rafts, called FADs, also take young yellowfin and bigeye, sharks and turtles.
      fr: Les filets posés autour de radeaux flottants, les DCP, prennent aussi de jeunes albacores et thons obèses, des requins et des tortues.
  - kind: labour
    title: {en: Months at sea, fr: Des mois en mer}
    detail:
      en: Forced labour has been documented on distant-water tuna vessels that rarely come to port.
      fr: Du travail forcé a été documenté sur des thoniers hauturiers qui rentrent rarement au port.
actions:
  - icon: read
    title: {en: Look for “pole and line”, fr: Cherchez « pêché à la canne »}
    detail:
      en: Fish are caught one by one, with little bycatch; “FAD-free” is the next best wording.
      fr: Les poissons sont pris un à un, avec peu de prises accessoires ; à défaut, cherchez « sans DCP ».
  - icon: read
    title: {en: Choose skipjack, fr: Choisissez le listao}
    detail:
      en: It breeds young and fast, so its stocks stand up to fishing better than bluefin or bigeye.
      fr: 'Il se reproduit tôt et vite : ses stocks résistent mieux que ceux du thon rouge ou du thon obèse.'
  - icon: swap
    title: {en: Open sardines instead, fr: Ouvrez plutôt des sardines}
    detail:
      en: A can has about half the footprint of tuna, and less mercury.
      fr: La boîte a environ deux fois moins d’empreinte que le thon, et moins de mercure.
    contains: [fish]
  - icon: swap
    title: {en: Mash chickpeas for sandwiches, fr: Des pois chiches en sandwich}
    detail:
      en: With lemon, capers and your usual dressing, they make a good stand-in for tuna salad.
      fr: Écrasés avec citron, câpres et votre sauce habituelle, ils remplacent bien le thon mayonnaise.
certifications: [msc, fair-trade-usa]
