- id: shrimp
  options:
    - to: squid
      ratio: 0.7
      tip: {en: 'Cut into rings, and cook on high heat for 2 minutes.', fr: 'Coupez en anneaux, et saisissez 2 minutes à feu vif.'}
    - to: mussel
      ratio: 2
      tip: {en: 'Steam for 5 minutes, until they open; good with garlic and pasta.', fr: 'Cuisez 5 minutes, jusqu’à ouverture ; parfaites avec ail et pâtes.'}
    - to: tofu
      ratio: 0.7
      tip: {en: 'Press, cube and fry until golden, then add the sauce.', fr: 'Pressez, coupez en dés et faites dorer avant d’ajouter la sauce.'}
      dishes: [stir_fry, sauce]

- id: peeled-shrimp
  options:
    - to: squid
      ratio: 1
      tip: {en: 'Cut into rings, and cook on high heat for 2 minutes.', fr: 'Coupez en anneaux, et saisissez 2 minutes à feu vif.'}
    - to: shelled-mussel
      ratio: 1
      tip: {en: 'Already cooked: warm them through at the very end.', fr: 'Déjà cuites, elles se réchauffent au tout dernier moment.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Press, cube and fry until golden, then add the sauce.', fr: 'Pressez, coupez en dés et faites dorer avant d’ajouter la sauce.'}
      dishes: [stir_fry, sauce, salad]

- id: breaded-shrimp
  options:
    - to: vegetable-fritter
      ratio: 1
      tip: {en: 'Crisp them in the oven, and serve with the same dip.', fr: 'Faites-les dorer au four, et servez avec la même sauce.'}
    - to: plant-based-nugget
      ratio: 1
      tip: {en: 'Bake the same way, and serve with the same dips.', fr: 'Même cuisson au four, et mêmes sauces.'}

- id: crustacean
  options:
    - to: mussel
      ratio: 1.5
      tip: {en: 'Steam with white wine and garlic for a hands-on feast.', fr: 'Cuisez-les au vin blanc et à l’ail, pour un festin à partager.'}
    - to: oyster
      ratio: 1.5
      tip: {en: 'Serve on ice with lemon, as the centre of the platter.', fr: 'Servez-les sur glace avec du citron, au centre du plateau.'}
      dishes: [none]

- id: crab-meat
  options:
    - to: surimi
      ratio: 1
      tip: {en: 'Shred it into salads, rolls or cakes; it is already cooked.', fr: 'Effilochez-le dans les salades ou les croquettes : il est déjà cuit.'}
    - to: shelled-mussel
      ratio: 1
      tip: {en: 'Stir into pasta or chowder at the very end.', fr: 'Ajoutez-les aux pâtes ou à la soupe au dernier moment.'}
      dishes: [sauce]

- id: scallop
  options:
    - to: squid
      ratio: 1
      tip: {en: 'Score it, and sear for a minute a side in garlic butter.', fr: 'Quadrillez-le et saisissez-le une minute par face, au beurre d’ail.'}
    - to: mussel
      ratio: 3
      tip: {en: 'Steam, shell, and warm in the same sauce.', fr: 'Ouvrez-les à la vapeur, décortiquez et réchauffez dans la même sauce.'}

- id: squid
  options:
    - to: mussel
      ratio: 2.5
      tip: {en: 'Steam for 5 minutes, until they open; good in paella and pasta.', fr: 'Cuisez 5 minutes, jusqu’à ouverture ; parfaites en paella ou avec des pâtes.'}
    - to: tofu
      ratio: 1
      tip: {en: 'Dust with salt, pepper and cornstarch, and fry until crisp.', fr: 'Roulez dans la fécule, salez, poivrez et faites dorer.'}
      dishes: [stir_fry]
