name: {en: Bread, fr: Pain}
food: bread
foods: [whole-wheat-bread, multigrain-bread, country-bread, whole-wheat-bakery-loaf, baguette, bread-roll, sourdough-bread, rye-bread, ciabatta]
evidenceCategories: [bread]
summary:
  en: Light to make, and too often thrown away.
  fr: Léger à produire, mais trop souvent jeté.
drivers:
  en: The ingredients, mainly wheat and its fertiliser, are the largest part. A plain bakery loaf comes out at about half of sliced sandwich bread, which has added fat, sugar and a bag.
  fr: Les ingrédients, surtout le blé et ses engrais, pèsent le plus. Un pain de boulangerie fait environ la moitié d’un pain de mie, qui ajoute gras, sucre et sachet.
serving:
  grams: 70
  label: {en: serving, fr: portion}
comparison: [brioche, bread, bagel, baguette, sourdough-bread, rye-bread]
widerImpacts:
  - kind: waste
    title: {en: Among the most binned foods, fr: Parmi les aliments les plus jetés}
    detail:
      en: Loaves go stale or mouldy faster than a small household eats them.
      fr: Un pain rassit ou moisit plus vite qu’un petit foyer ne le mange.
  - kind: pollution
    title: {en: Nitrogen for wheat, fr: L’azote du blé}
    detail:
      en: Bread wheat is heavily fertilised for its protein, and the surplus seeps into groundwater.
      fr: Le blé panifiable est très fertilisé pour sa protéine, et le surplus s’infiltre dans les nappes.
actions:
  - icon: freeze
    title: {en: Slice it and freeze half, fr: 'Tranchez, congelez la moitié'}
    detail:
      en: Slices go straight from the freezer into the toaster.
      fr: Les tranches passent directement du congélateur au grille-pain.
  - icon: read
    title: {en: Choose a short ingredient list, fr: Une liste d’ingrédients courte}
    detail:
      en: Flour, water, salt and leaven make the lightest loaf, and sourdough keeps for days.
      fr: Farine, eau, sel et levain font le pain le plus léger, et il se garde des jours.
  - icon: store
    title: {en: Keep it out of the fridge, fr: Pas de réfrigérateur}
    detail:
      en: Cold makes bread go stale faster; a cloth or a bread box is better.
      fr: Le froid le fait rassir plus vite ; préférez un torchon ou une huche.
  - icon: cook
    title: {en: Give stale bread a second go, fr: Cuisinez le pain rassis}
    detail:
      en: Dampen it and warm it in the oven, or turn it into croutons and crumbs.
      fr: Humectez-le et passez-le au four, ou faites-en croûtons et chapelure.
certifications: [organic, agri-ethique, label-rouge]
