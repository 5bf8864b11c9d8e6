name: {en: Mushrooms, fr: Champignons}
food: mushroom
foods: [portobello-mushroom, shiitake-mushroom, oyster-mushroom]
summary:
  en: Heavier than most veg, far lighter than meat.
  fr: Plus lourds qu’un légume, bien moins que la viande.
drivers:
  en: Mushrooms grow indoors on heat-treated straw or sawdust, so preparing the beds and controlling the climate are about two thirds. The season makes no difference.
  fr: 'Ils poussent en salle sur de la paille ou de la sciure pasteurisée : le substrat et la climatisation font environ les deux tiers. La saison n’y change rien.'
serving:
  grams: 120
  label: {en: serving, fr: portion}
comparison: [ground-pork, chicken-breast, mushroom, tofu, eggplant]
widerImpacts:
  - kind: soil
    title: {en: Peat on the beds, fr: De la tourbe sur les couches}
    detail:
      en: Button mushrooms are topped with peat, dug from bogs that store carbon.
      fr: Le champignon de Paris pousse sous une couche de tourbe, extraite de tourbières qui stockent du carbone.
actions:
  - icon: swap
    title: {en: Blend them into mince, fr: Mêlez-les à la viande hachée}
    detail:
      en: Finely chopped and browned, they replace a third of a burger unnoticed.
      fr: Hachés et dorés, ils remplacent un tiers d’un steak haché sans que cela se remarque.
  - icon: leaf
    title: {en: Try oyster or shiitake, fr: Essayez pleurotes ou shiitakés}
    detail:
      en: They grow on straw or sawdust, with no peat.
      fr: Ils poussent sur paille ou sciure, sans tourbe.
  - icon: store
    title: {en: Move them to a paper bag, fr: Mettez-les en sac papier}
    detail:
      en: They sweat and turn slimy under film.
      fr: Sous film, ils transpirent et deviennent gluants.
certifications: [organic]
