name: {en: Ice cream, fr: Crème glacée}
food: ice-cream
foods: [frozen-yogurt, ice-cream-bar, ice-cream-cake]
evidenceCategories: [ice cream]
summary:
  en: Cream and wrapping matter more than the cold.
  fr: La crème et l’emballage comptent plus que le froid.
drivers:
  en: Milk, cream and sugar are the largest part, ahead of packaging and frozen transport. In individually wrapped bars, packaging nearly catches up with the ingredients.
  fr: Le lait, la crème et le sucre pèsent le plus, devant l’emballage et le transport surgelé. Pour les bâtonnets, l’emballage rattrape presque les ingrédients.
serving:
  grams: 70
  label: {en: serving, fr: portion}
comparison: [chocolate-mousse, ice-cream-bar, ice-cream, ice-pop, sorbet]
widerImpacts:
  - kind: labour
    title: {en: Vanilla and cocoa, fr: La vanille et le cacao}
    detail:
      en: Both favourite flavours come from smallholdings where poverty and child labour are documented.
      fr: Ces deux parfums favoris viennent de petites fermes où pauvreté et travail des enfants sont documentés.
  - kind: deforestation
    title: {en: Palm oil in place of cream, fr: De la palme au lieu de crème}
    detail:
      en: Cheaper tubs and chocolate coatings often use palm or coconut fat.
      fr: Les bacs bon marché et les enrobages utilisent souvent de la graisse de palme ou de coco.
actions:
  - icon: swap
    title: {en: Make one scoop a sorbet, fr: Une boule de sorbet sur deux}
    detail:
      en: Fruit, sugar and water come out about a third lighter.
      fr: 'Fruits, sucre et eau : c’est environ un tiers de moins.'
  - icon: recycle
    title: {en: Choose a tub over sticks, fr: Un bac plutôt que des bâtonnets}
    detail:
      en: One container replaces a box and all its wrappers, and is handy afterwards.
      fr: Un seul contenant remplace la boîte et tous ses sachets, et resservira ensuite.
  - icon: label
    title: {en: Find fair vanilla and cocoa, fr: Vanille et cacao équitables}
    detail:
      en: The ingredient list shows which of them the fair trade mark covers.
      fr: La liste des ingrédients indique lesquels le label équitable couvre.
  - icon: freeze
    title: {en: Churn overripe bananas, fr: Glacez les bananes trop mûres}
    detail:
      en: Frozen in slices and blended, they turn into soft ice cream.
      fr: Congelées en rondelles puis mixées, elles donnent une glace onctueuse.
certifications: [fairtrade, rainforest-alliance, organic]
