name: {en: Shampoo, fr: Shampoing}
food: shampoo
foods: [conditioner]
evidenceCategories: [shampoo]
summary:
  en: The shower outweighs the shampoo.
  fr: La douche pèse plus que le shampoing.
drivers:
  en: Heating the water to rinse takes far more energy than making the product. After that come the bottle and the palm- or oil-based cleansers.
  fr: Chauffer l’eau du rinçage demande bien plus d’énergie que fabriquer le produit. Viennent ensuite le flacon et les tensioactifs, tirés de la palme ou du pétrole.
widerImpacts:
  - kind: pollution
    title: {en: Slow to break down, fr: Lents à se dégrader}
    detail:
      en: Some silicones and conditioning polymers persist in water and sewage sludge.
      fr: Certains silicones et polymères démêlants persistent dans l’eau et les boues d’épuration.
actions:
  - icon: water
    title: {en: Turn it off while you lather, fr: Coupez l’eau pour shampouiner}
    detail:
      en: A minute less of hot water saves more than a change of brand.
      fr: Une minute d’eau chaude en moins fait gagner plus qu’un changement de marque.
  - icon: portion
    title: {en: Lather once, fr: Un seul shampoing suffit}
    detail:
      en: A small amount at the roots is enough, and the lengths get clean as you rinse.
      fr: Une noisette aux racines, et les longueurs se lavent au rinçage.
  - icon: swap
    title: {en: Try a shampoo bar, fr: Essayez le shampoing solide}
    detail:
      en: Pick a true shampoo rather than a soap, which leaves hair dull in hard water.
      fr: Prenez un vrai shampoing plutôt qu’un savon, qui ternit les cheveux en eau calcaire.
  - icon: recycle
    title: {en: Refill your travel bottle, fr: Rechargez le flacon de voyage}
    detail:
      en: Minis and sachets are too small for most sorting plants.
      fr: Miniatures et dosettes sont trop petites pour la plupart des centres de tri.
certifications: [eu-ecolabel, cosmos-organic, natrue, nordic-swan, rspo]
