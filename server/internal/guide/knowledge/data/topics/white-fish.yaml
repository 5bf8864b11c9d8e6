name: {en: White fish, fr: Poisson blanc}
aliases: [produits de la mer]
food: cod
foods: [haddock, pollock, whiting, hake, coley, plaice, lemon-sole, sole, hoki, ling, monkfish, smoked-haddock, salt-cod]
evidenceCategories: [seafood]
summary:
  en: How it was caught counts more than how far it came.
  fr: La méthode de pêche compte plus que la distance.
drivers:
  en: Dragging a trawl burns a lot of diesel, and less than half of each fish ends up as fillet. That puts most white fish above chicken per kilo.
  fr: Tirer un chalut brûle beaucoup de gazole, et moins de la moitié du poisson finit en filet. La plupart des poissons blancs dépassent ainsi le poulet au kilo.
serving:
  grams: 130
  label: {en: serving, fr: portion}
  gramsByFood:
    mussel: 400
    salt-cod: 80
comparison: [cod, coley, hake, tilapia, mussel, mackerel]
widerImpacts:
  - kind: overfishing
    title: {en: 'One species, many stocks', fr: 'Une espèce, plusieurs stocks'}
    detail:
      en: Cod can be well managed in one sea and depleted in the next, so the catch area matters.
      fr: 'Le cabillaud peut être bien géré dans une mer et épuisé dans la voisine : la zone de pêche compte.'
  - kind: biodiversity
    title: {en: Bottom trawling, fr: Le chalut de fond}
    detail:
      en: Heavy gear flattens sponges, corals and nursery grounds on the seabed.
      fr: Les engins lourds rasent éponges, coraux et nourriceries des fonds marins.
actions:
  - icon: read
    title: {en: Look for “line-caught”, fr: Cherchez « de ligne »}
    detail:
      en: Hooks leave the seabed intact and generally need less fuel than a bottom trawl.
      fr: Les hameçons laissent les fonds intacts et demandent en général moins de carburant que le chalut.
  - icon: swap
    title: {en: Ask for hake or coley, fr: Demandez du merlu ou du lieu noir}
    detail:
      en: They flake like cod, with about a third less footprint.
      fr: Ils s’effeuillent comme le cabillaud, avec environ un tiers d’empreinte en moins.
    contains: [fish]
  - icon: label
    title: {en: Check the stock with MSC, fr: 'Le stock, vérifié par MSC'}
    detail:
      en: The blue label means that this fishery’s stock was assessed, though it may still be trawled.
      fr: Le label bleu signifie que le stock a été évalué, même si la pêche peut se faire au chalut.
  - icon: freeze
    title: {en: Stock frozen fillets, fr: Ayez des filets surgelés}
    detail:
      en: Counter fish has often been thawed and lasts a day; frozen lets you take out one at a time.
      fr: À l’étal, le poisson est parfois décongelé et ne tient qu’un jour ; surgelé, il se sort filet par filet.
certifications: [msc]
