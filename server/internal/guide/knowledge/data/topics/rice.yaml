name: {en: Rice, fr: Riz}
food: white-rice
foods: [brown-rice, risotto-rice, short-grain-rice, red-rice, basmati-rice, jasmine-rice]
evidenceCategories: [rice]
summary:
  en: Flooded fields give off methane as it grows.
  fr: Les rizières inondées dégagent du méthane.
drivers:
  en: Microbes in flooded paddies release methane, so the field outweighs shipping by far. Basmati and jasmine come out higher than plain long-grain.
  fr: 'Les microbes des rizières inondées libèrent du méthane : le champ pèse bien plus que le transport. Le basmati et le thaï dépassent le riz long ordinaire.'
serving:
  grams: 70
  label: {en: serving, fr: portion}
comparison: [white-rice, basmati-rice, couscous, bulgur, millet, pearl-barley]
widerImpacts:
  - kind: water
    title: {en: A thirsty crop, fr: Une culture assoiffée}
    detail:
      en: Paddies stay flooded for months, and in places such as Punjab the pumps are draining the groundwater.
      fr: Les rizières restent inondées des mois et, au Pendjab par exemple, le pompage épuise les nappes.
  - kind: pollution
    title: {en: Stubble burning, fr: Le brûlage des chaumes}
    detail:
      en: Straw burned after the harvest adds to the winter smog of northern India.
      fr: La paille brûlée après la récolte aggrave le smog hivernal du nord de l’Inde.
actions:
  - icon: swap
    title: {en: Alternate with bulgur or barley, fr: Alternez avec boulgour ou orge}
    detail:
      en: They grow in dry fields, at half the footprint or less, and suit pilafs and risottos.
      fr: Cultivés à sec, ils ont une empreinte au moins deux fois moindre et réussissent en pilaf ou en risotto.
    contains: [gluten]
  - icon: portion
    title: {en: Measure before you boil, fr: Dosez avant de cuire}
    detail:
      en: Rice nearly triples in weight as it cooks, so half a glass feeds one person.
      fr: 'Le riz triple presque de poids à la cuisson : un demi-verre suffit par personne.'
  - icon: read
    title: {en: Look for drained paddies, fr: Repérez les rizières drainées}
    detail:
      en: Packs that mention SRI or alternate wetting and drying come from fields that emit less methane.
      fr: Les mentions SRI ou « irrigation intermittente » signalent des champs qui émettent moins de méthane.
  - icon: store
    title: {en: Fry tomorrow what’s left, fr: Faites sauter les restes}
    detail:
      en: Chill cooked rice within an hour, then reheat it once, until steaming, the next day.
      fr: Mettez le riz cuit au frais dans l’heure, puis réchauffez-le une seule fois, à cœur, le lendemain.
certifications: [fairtrade, organic, regenerative-organic]
