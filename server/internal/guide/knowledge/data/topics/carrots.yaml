name: {en: Carrots, fr: Carottes}
food: carrot
foods: [parsnip, turnip, rutabaga, celery-root, beet, baby-carrot]
summary:
  en: About as light as food gets, in any month.
  fr: Difficile de faire plus léger, en toute saison.
drivers:
  en: Roots grow outdoors, yield heavily and store for months without heating. Trucking and shelving them is about three quarters of a tiny figure.
  fr: Les racines poussent dehors, rendent beaucoup et se gardent des mois sans chauffage. Transport et mise en rayon font environ trois quarts d’un chiffre minuscule.
serving:
  grams: 120
  label: {en: serving, fr: portion}
comparison: [canned-carrot, cooked-beet, broccoli, tomato, carrot]
widerImpacts:
  - kind: waste
    title: {en: Rejected for their shape, fr: Écartées pour leur forme}
    detail:
      en: Forked and bent roots are graded out before they reach the shop.
      fr: Les racines fourchues ou tordues sont écartées avant d’arriver en magasin.
actions:
  - icon: season
    title: {en: Lean on them in winter, fr: Misez dessus en hiver}
    detail:
      en: Grated roots make a salad when tomatoes and cucumbers come from heated glass.
      fr: Râpées, elles font une salade quand tomates et concombres sortent de serres chauffées.
  - icon: portion
    title: {en: Choose the wonky bag, fr: Prenez les biscornues}
    detail:
      en: They cost less and are identical once chopped.
      fr: Moins chères, elles sont identiques une fois coupées.
  - icon: store
    title: {en: Twist off the tops, fr: Retirez les fanes}
    detail:
      en: Leaves draw water out of the root; a limp carrot firms up again in cold water.
      fr: Elles pompent l’eau de la racine ; une carotte molle se raffermit dans l’eau froide.
certifications: [organic, leaf-marque, hve]
