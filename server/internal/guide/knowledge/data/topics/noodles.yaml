name: {en: Instant noodles, fr: Nouilles instantanées}
food: instant-noodle
evidenceCategories: [noodles]
summary:
  en: Light in carbon; the frying oil is the catch.
  fr: Légères en carbone ; reste l’huile de friture.
drivers:
  en: Wheat flour and the factory that steams and dries the block make a modest figure. Most instant noodles are fried in palm oil, whose origin matters more than the carbon shown here.
  fr: La farine de blé et l’usine qui cuit et sèche le bloc donnent un chiffre modeste. La plupart sont frites à l’huile de palme, dont l’origine compte plus que le carbone affiché ici.
serving:
  grams: 85
  label: {en: serving, fr: portion}
comparison: [soba-noodle, egg-noodle, instant-noodle, rice-noodle, glass-noodle]
widerImpacts:
  - kind: deforestation
    title: {en: Palm oil in every block, fr: De la palme dans chaque bloc}
    detail:
      en: Noodle makers are large buyers of palm oil, a driver of forest and peat loss in Indonesia.
      fr: Les fabricants de nouilles achètent beaucoup d’huile de palme, cause du recul des forêts et des tourbières en Indonésie.
  - kind: waste
    title: {en: Cups and sachets, fr: Gobelets et sachets}
    detail:
      en: Foam cups and foil flavour sachets are seldom recycled.
      fr: Les gobelets en polystyrène et les sachets d’assaisonnement sont rarement recyclés.
actions:
  - icon: read
    title: {en: Look for “air-dried”, fr: Cherchez « non frites »}
    detail:
      en: Non-fried noodles need little or no palm oil, and cook almost as fast.
      fr: Séchées à l’air, elles se passent presque de palme et cuisent à peine moins vite.
  - icon: recycle
    title: {en: Packets before cups, fr: Le sachet avant le gobelet}
    detail:
      en: Your own bowl replaces a cup, a lid and a plastic fork.
      fr: Votre bol remplace un gobelet, un opercule et une fourchette en plastique.
  - icon: cook
    title: {en: Add what needs using up, fr: Ajoutez ce qui traîne}
    detail:
      en: Frozen peas, tired greens and the end of a carrot cook in the same three minutes.
      fr: Petits pois, feuilles fatiguées et bout de carotte cuisent dans les mêmes trois minutes.
certifications: [rspo, organic]
