name: {en: Pasta, fr: Pâtes}
food: pasta
foods: [spaghetti, macaroni, orzo, lasagna-sheet, whole-wheat-pasta]
evidenceCategories: [pasta]
summary:
  en: The sauce decides the footprint of the plate.
  fr: C’est la sauce qui fait l’empreinte de l’assiette.
drivers:
  en: Milling, shaping and drying are about half, ahead of growing the durum wheat. A serving of beef sauce still weighs about ten times the pasta under it.
  fr: La mouture, le façonnage et le séchage en font environ la moitié, devant la culture du blé dur. Une portion de bolognaise pèse pourtant près de dix fois les pâtes qu’elle nappe.
serving:
  grams: 85
  label: {en: serving, fr: portion}
  gramsByFood:
    fresh-pasta: 130
    gnocchi: 180
    meat-ravioli: 130
    cheese-ravioli: 130
comparison: [meat-ravioli, cheese-ravioli, pasta, gnocchi, fresh-pasta, bulgur]
widerImpacts:
  - kind: soil
    title: {en: Wheat after wheat, fr: Blé sur blé}
    detail:
      en: Durum grown year after year tires dry soils, while rotation with pulses restores them.
      fr: Le blé dur cultivé d’année en année épuise les sols secs ; la rotation avec des légumineuses les restaure.
actions:
  - icon: swap
    title: {en: Top it with tomato or lentils, fr: Sauce tomate ou lentilles}
    detail:
      en: Changing the sauce saves more than any choice of pasta can.
      fr: Changer de sauce fait gagner plus que n’importe quel choix de pâtes.
  - icon: portion
    title: {en: Weigh it once, fr: Pesez-les une fois}
    detail:
      en: See what a portion looks like in your bowl, since dry pasta more than doubles.
      fr: Repérez ce que donne une portion dans votre bol, car les pâtes sèches font plus que doubler.
  - icon: cook
    title: {en: 'Less water, lid on', fr: 'Moins d’eau, un couvercle'}
    detail:
      en: 'Boil for two minutes, then cover and turn off the heat: it cooks in only a little longer.'
      fr: 'Faites bouillir deux minutes, couvrez et coupez le feu : la cuisson est à peine plus longue.'
certifications: [organic, agri-ethique, regenerative-organic]
