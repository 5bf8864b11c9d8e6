name: {en: Honey, fr: Miel}
food: honey
summary:
  en: Knowing the beekeeper is the best guarantee.
  fr: Connaître l’apiculteur reste la meilleure garantie.
drivers:
  en: Tending, moving and feeding the hives is a little over half, and the jar about a quarter.
  fr: Soigner, déplacer et nourrir les ruches fait un peu plus de la moitié, et le pot environ un quart.
serving:
  grams: 20
  label: {en: spoonful, fr: cuillerée}
comparison: [agave-syrup, maple-syrup, jam, honey, golden-syrup]
widerImpacts:
  - kind: biodiversity
    title: {en: Hives aren’t wild bees, fr: Les ruches ne sont pas tout}
    detail:
      en: Honeybees are livestock, and dense hives compete with wild pollinators for flowers.
      fr: L’abeille domestique est un animal d’élevage, et trop de ruches concurrencent les pollinisateurs sauvages.
  - kind: labour
    title: {en: Undercut by syrup, fr: Concurrencé par le sirop}
    detail:
      en: Cheap imports stretched with sugar syrup push prices below what beekeepers can live on.
      fr: Des importations coupées au sirop de sucre tirent les prix sous ce qui fait vivre un apiculteur.
actions:
  - icon: read
    title: {en: Choose a single origin, fr: Choisissez une seule origine}
    detail:
      en: A named apiary or region is easier to trust than a blend from several continents.
      fr: Un rucher ou un terroir nommé inspire plus confiance qu’un mélange de plusieurs continents.
  - icon: store
    title: {en: Crystals are normal, fr: 'Cristallisé, il est bon'}
    detail:
      en: Stand the jar in warm water and it runs again.
      fr: 'Posez le pot dans de l’eau tiède : il redevient liquide.'
  - icon: recycle
    title: {en: Take the jar back, fr: Rapportez le pot}
    detail:
      en: Many beekeepers at markets are glad to refill it.
      fr: Au marché, bien des apiculteurs le reprennent volontiers.
certifications: [organic, fairtrade]
