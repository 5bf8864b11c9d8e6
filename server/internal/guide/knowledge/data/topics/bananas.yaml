name: {en: Bananas, fr: Bananes}
food: banana
foods: [plantain]
evidenceCategories: [bananas]
summary:
  en: Light despite the distance; choose for the workers.
  fr: Légère malgré la distance ; pensez aux travailleurs.
drivers:
  en: Bananas grow in the sun and travel green by ship. The refrigerated voyage is the largest part, yet the total stays small.
  fr: La banane pousse au soleil et voyage verte, en bateau. Le trajet réfrigéré pèse le plus, mais le total reste faible.
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    granola-bar: 30
comparison: [blueberry, granola-bar, banana, orange, apple]
widerImpacts:
  - kind: labour
    title: {en: 'Cheap fruit, low wages', fr: 'Fruit bon marché, bas salaires'}
    detail:
      en: Supermarket price wars reach the plantations as long hours and pressure on unions.
      fr: La guerre des prix se traduit dans les plantations par de longues journées et des pressions sur les syndicats.
  - kind: pollution
    title: {en: Spraying from the air, fr: Les épandages aériens}
    detail:
      en: Nearly all export bananas are one variety, kept alive by frequent fungicide spraying.
      fr: Presque toutes les bananes d’export sont d’une seule variété, maintenue à force de fongicides.
actions:
  - icon: label
    title: {en: Take the Fairtrade bunch, fr: Prenez les équitables}
    detail:
      en: For a small difference in price, growers get a minimum price and workers a premium.
      fr: Pour un petit écart de prix, les producteurs ont un prix minimum et les ouvriers une prime.
  - icon: portion
    title: {en: Pick up the singles, fr: Adoptez les bananes seules}
    detail:
      en: Loose ones are the first that shops throw out, and mixed ripeness lasts you the week.
      fr: Ce sont les premières jetées en magasin, et des maturités variées tiennent toute la semaine.
  - icon: freeze
    title: {en: Freeze them when they’re brown, fr: Congelez-les une fois brunes}
    detail:
      en: Peeled first, they are ready for banana bread or a smoothie.
      fr: Épluchées, elles seront prêtes pour un cake ou un smoothie.
  - icon: store
    title: {en: Keep them out of the fruit bowl, fr: À l’écart de la corbeille}
    detail:
      en: The ethylene they give off ripens everything around them.
      fr: L’éthylène qu’elles dégagent fait mûrir tout ce qui les entoure.
certifications: [fairtrade, organic, rainforest-alliance, fair-trade-usa, small-producers-symbol]
