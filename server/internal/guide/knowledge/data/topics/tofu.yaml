name: {en: Tofu, fr: Tofu}
food: tofu
foods: [silken-tofu, smoked-tofu, tempeh]
evidenceCategories: [tofu]
summary:
  en: So light that the pack outweighs the beans.
  fr: Si léger que l’emballage pèse plus que le soja.
drivers:
  en: Soybeans fix their own nitrogen and are eaten directly instead of through an animal. The tray, the chilled journey and processing make up most of a small figure.
  fr: Le soja fixe son azote et se mange directement, sans passer par un animal. La barquette, le transport au froid et la fabrication font l’essentiel d’un petit chiffre.
serving:
  grams: 125
  label: {en: serving, fr: portion}
comparison: [beef-steak, chicken-breast, tempeh, seitan, tofu]
widerImpacts:
  - kind: deforestation
    title: {en: Not the soy that clears forests, fr: Pas le soja de la déforestation}
    detail:
      en: About three quarters of the world’s soy feeds livestock; only a small share becomes tofu.
      fr: Environ trois quarts du soja mondial nourrissent le bétail ; une petite part seulement devient du tofu.
actions:
  - icon: read
    title: {en: Match the firmness to the dish, fr: La bonne texture pour le plat}
    detail:
      en: Extra-firm is for frying and silken is for sauces and desserts; the wrong one is why people give up.
      fr: 'Ferme pour la poêle, soyeux pour sauces et desserts : c’est souvent l’erreur qui en détourne.'
  - icon: cook
    title: {en: 'Press, starch, then fry', fr: 'Pressez, enrobez, dorez'}
    detail:
      en: Dry cubes tossed in cornstarch turn crisp enough to take the place of meat.
      fr: Bien épongés et roulés dans la fécule, les dés croustillent assez pour remplacer la viande.
  - icon: freeze
    title: {en: Freeze the other half, fr: Congelez l’autre moitié}
    detail:
      en: It thaws chewier and soaks up more marinade.
      fr: Décongelé, il est plus ferme et boit mieux la marinade.
  - icon: label
    title: {en: See where the beans grew, fr: Regardez l’origine du soja}
    detail:
      en: Many packs name European or North American farms, far from any tropical forest.
      fr: Beaucoup d’emballages citent des fermes d’Europe ou d’Amérique du Nord, loin de toute forêt tropicale.
certifications: [organic]
