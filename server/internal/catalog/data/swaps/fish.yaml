- id: salmon
  options:
    - to: mackerel
      ratio: 1
      tip: {en: 'Grill skin side up for 5 minutes; lemon balances the richer taste.', fr: 'Grillez 5 minutes côté peau ; le citron équilibre son goût plus marqué.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Glaze with soy or miso, and roast for 20 minutes.', fr: 'Laquez à la sauce soja ou au miso, et rôtissez 20 minutes.'}
      dishes: [stir_fry, salad]

- id: smoked-salmon
  options:
    - to: smoked-mackerel
      ratio: 1
      tip: {en: 'Flake it over bagels, salads or pasta, with lemon.', fr: 'Émiettez-le sur des blinis, une salade ou des pâtes, avec du citron.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Slice very thinly, with lemon, dill and capers.', fr: 'Tranchez très finement, avec citron, aneth et câpres.'}
      dishes: [salad]

- id: smoked-haddock
  options:
    - to: smoked-mackerel
      ratio: 0.8
      tip: {en: 'It is already cooked, so flake it in at the end.', fr: 'Déjà cuit, il s’émiette dans le plat à la fin.'}
    - to: smoked-herring
      ratio: 0.8
      tip: {en: 'Saltier, so poach it briefly and season last.', fr: 'Plus salé : pochez-le brièvement et assaisonnez à la fin.'}

- id: white-fish
  options:
    - to: hake
      ratio: 1
      tip: {en: 'Just as mild and flaky; it cooks a minute or two faster.', fr: 'Tout aussi doux et feuilleté, il cuit une à deux minutes plus vite.'}
    - to: trout
      ratio: 1
      tip: {en: 'Cook it the same way; the flesh is pink and a little richer.', fr: 'Cuisez-la de la même façon ; sa chair est rosée, un peu plus grasse.'}
    - to: mackerel
      ratio: 1
      tip: {en: 'Grill skin side up for 5 minutes; lemon balances the richer taste.', fr: 'Grillez 5 minutes côté peau ; le citron équilibre son goût plus marqué.'}
    - to: mussel
      ratio: 2.5
      tip: {en: 'For stews and pasta: steam for 5 minutes, until the shells open.', fr: 'Pour les marmites et les pâtes : cuisez 5 minutes, jusqu’à ouverture.'}
      dishes: [sauce]

- id: hake
  options:
    - to: trout
      ratio: 1
      tip: {en: 'Cook it the same way; the flesh is pink and a little richer.', fr: 'Cuisez-la de la même façon ; sa chair est rosée, un peu plus grasse.'}
    - to: mackerel
      ratio: 1
      tip: {en: 'Grill skin side up for 5 minutes; lemon balances the richer taste.', fr: 'Grillez 5 minutes côté peau ; le citron équilibre son goût plus marqué.'}

- id: sea-bass
  options:
    - to: trout
      ratio: 1
      tip: {en: 'Bake it whole or pan-fry the fillets, just the same.', fr: 'Entière au four ou en filets à la poêle, de la même façon.'}
    - to: mackerel
      ratio: 1
      tip: {en: 'Grill skin side up for 5 minutes; lemon balances the richer taste.', fr: 'Grillez 5 minutes côté peau ; le citron équilibre son goût plus marqué.'}

- id: mild-fish
  options:
    - to: mackerel
      ratio: 1
      tip: {en: 'Grill skin side up for 5 minutes; lemon balances the richer taste.', fr: 'Grillez 5 minutes côté peau ; le citron équilibre son goût plus marqué.'}
    - to: tofu
      ratio: 1
      tip: {en: 'In curries and tacos, fry cubes until golden first.', fr: 'Pour un curry ou des tacos, faites d’abord dorer les dés.'}
      dishes: [stir_fry, sauce]

- id: large-fish
  options:
    - to: mackerel
      ratio: 1
      tip: {en: 'Grill skin side up for 5 minutes; lemon balances the richer taste.', fr: 'Grillez 5 minutes côté peau ; le citron équilibre son goût plus marqué.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Marinate in soy and lime, then sear in thick slices.', fr: 'Marinez à la sauce soja et au citron vert, puis saisissez en tranches.'}
      dishes: [stir_fry, salad]

- id: canned-tuna
  options:
    - to: canned-sardine
      ratio: 1
      tip: {en: 'Mash with lemon for sandwiches, salads and pasta.', fr: 'Écrasez-les avec du citron pour sandwichs, salades et pâtes.'}
    - to: canned-chickpeas
      ratio: 1.2
      tip: {en: 'Mash with mayonnaise, lemon and capers, like a tuna salad.', fr: 'Écrasez-les avec mayonnaise, citron et câpres, comme du thon.'}
      dishes: [salad]

- id: canned-salmon
  options:
    - to: canned-mackerel
      ratio: 1
      tip: {en: 'Flake it into fish cakes or salads in the same way.', fr: 'Émiettez-le de la même façon dans les croquettes ou les salades.'}
    - to: canned-sardine
      ratio: 1
      tip: {en: 'Stronger in taste, so add lemon and herbs.', fr: 'Leur goût est plus marqué : ajoutez du citron et des herbes.'}

- id: breaded-fish
  options:
    - to: chicken-nugget
      ratio: 1
      tip: {en: 'Bake them the same way, with the same sides.', fr: 'Même cuisson au four, mêmes accompagnements.'}
    - to: plant-based-nugget
      ratio: 1
      tip: {en: 'Bake until crisp, and serve with tartar sauce and lemon.', fr: 'Dorez-les au four, et servez avec sauce tartare et citron.'}

- id: fish-cake
  options:
    - to: vegetable-fritter
      ratio: 1
      tip: {en: 'Crisp them in the oven, and serve with lemon.', fr: 'Faites-les dorer au four, et servez avec du citron.'}
    - to: falafel
      ratio: 1
      tip: {en: 'Bake for 12 minutes, and serve with a lemony dip.', fr: 'Passez-les 12 minutes au four, et servez avec une sauce citronnée.'}

- id: surimi
  options:
    - to: canned-tuna
      ratio: 1
      tip: {en: 'Flake it into salads, sandwiches or sushi rolls.', fr: 'Émiettez-le dans les salades, les sandwichs ou les makis.'}
    - to: smoked-tofu
      ratio: 1
      tip: {en: 'Cut it into sticks for snacks, salads or rolls.', fr: 'Coupez-le en bâtonnets pour l’apéritif, les salades ou les makis.'}
