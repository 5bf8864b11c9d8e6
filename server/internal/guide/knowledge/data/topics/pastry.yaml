name: {en: Ready-made pastry, fr: Pâte à tarte}
aliases: [pastry dough, pastry sheets]
food: pie-crust
foods: [puff-pastry, sweet-pastry]
evidenceCategories: [pastry]
summary:
  en: It’s a choice between two fats.
  fr: Tout est dans le choix du gras.
drivers:
  en: The ingredients are about three quarters, and the fat weighs far more than the flour. Butter is high in carbon, while the vegetable fat that replaces it is often palm oil.
  fr: Les ingrédients font environ les trois quarts, et le gras pèse bien plus que la farine. Le beurre est lourd en carbone ; la graisse végétale qui le remplace est souvent de la palme.
serving:
  grams: 40
  label: {en: slice, fr: part}
comparison: [puff-pastry, pie-crust, phyllo-dough, pizza-dough, brick-pastry]
widerImpacts:
  - kind: deforestation
    title: {en: Palm oil for flakiness, fr: De la palme pour le feuilleté}
    detail:
      en: It stays solid at room temperature, which is why most pastry without butter relies on it.
      fr: Solide à température ambiante, elle entre dans la plupart des pâtes sans beurre.
actions:
  - icon: swap
    title: {en: Try filo, fr: Essayez la pâte filo}
    detail:
      en: A few sheets brushed with oil make a crisp crust at half the footprint.
      fr: Quelques feuilles huilées font une croûte craquante pour moitié moins d’empreinte.
    contains: [gluten]
  - icon: label
    title: {en: 'Not all-butter? Check the palm', fr: 'Sans beurre ? Vérifiez la palme'}
    detail:
      en: Look for certified palm oil, or a recipe with sunflower and shea.
      fr: Cherchez une palme certifiée, ou une recette au tournesol et au karité.
  - icon: portion
    title: {en: One crust is enough, fr: Une seule abaisse suffit}
    detail:
      en: An open tart or a pot pie with just a lid uses half the pastry.
      fr: Une tarte ouverte demande moitié moins de pâte qu’une tourte.
  - icon: cook
    title: {en: Bake the trimmings, fr: Enfournez les chutes}
    detail:
      en: Twisted with herbs or cinnamon, they cook alongside the tart.
      fr: Torsadées aux herbes ou à la cannelle, elles cuisent à côté de la tarte.
certifications: [rspo, organic]
