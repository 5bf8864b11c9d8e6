name: {en: Cream, fr: Crème}
food: heavy-cream
foods: [light-cream, half-and-half, creme-fraiche, sour-cream, light-creme-fraiche, clotted-cream]
evidenceCategories: [milk]
summary:
  en: The richer the cream, the more milk behind it.
  fr: Plus elle est riche, plus elle a demandé de lait.
drivers:
  en: Cream is the fat skimmed from several times its volume of milk, so the footprint follows the fat content and sits mostly on the farm.
  fr: 'La crème est le gras de plusieurs fois son volume de lait : l’empreinte suit le taux de matière grasse et se joue surtout à la ferme.'
serving:
  grams: 50
  label: {en: serving, fr: portion}
comparison: [heavy-cream, light-cream, greek-yogurt, oat-cream, coconut-milk]
widerImpacts:
  - kind: waste
    title: {en: The half-used pot, fr: Le pot entamé}
    detail:
      en: Recipes call for a few spoonfuls, and the rest often turns before the next one.
      fr: Les recettes en demandent quelques cuillerées, et le reste tourne souvent avant la suivante.
actions:
  - icon: swap
    title: {en: Cook with oat cream, fr: Cuisinez à la crème d’avoine}
    detail:
      en: In soups and pasta sauces it does the same job for a third of the footprint of heavy cream.
      fr: En soupe ou en sauce, elle fait le même effet pour un tiers de l’empreinte de la crème entière.
    contains: [gluten]
  - icon: read
    title: {en: Go full-fat only for whipping, fr: 'L’entière, pour la chantilly'}
    detail:
      en: A lighter cream is enough for quiche, coffee and most sauces.
      fr: Une crème légère suffit pour la quiche, le café et la plupart des sauces.
  - icon: cook
    title: {en: Blend in a potato, fr: Mixez une pomme de terre}
    detail:
      en: Potato or white beans make a soup velvety before any cream goes in.
      fr: Pomme de terre ou haricots blancs rendent une soupe veloutée avant toute crème.
  - icon: freeze
    title: {en: Freeze the rest in cubes, fr: Congelez le reste en glaçons}
    detail:
      en: Drop them straight into a hot sauce and whisk.
      fr: Jetez-les directement dans une sauce chaude et fouettez.
certifications: [organic, pasture-for-life, certified-humane]
