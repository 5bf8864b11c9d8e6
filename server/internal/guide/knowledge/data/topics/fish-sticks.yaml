name: {en: Fish sticks, fr: Bâtonnets de poisson}
britishName: Fish fingers
food: fish-stick
foods: [breaded-fish, fish-cake, surimi]
evidenceCategories: [seafood, breaded fish]
summary:
  en: The fish inside outweighs the crumb and the box.
  fr: Le poisson pèse bien plus que la panure et la boîte.
drivers:
  en: Fuel for the trawlers is the largest part. Some of the catch is frozen, filleted in Asia and shipped back, which adds less than the fishing itself.
  fr: Le carburant des chalutiers pèse le plus. Une partie de la pêche est congelée, filetée en Asie puis renvoyée, ce qui ajoute moins que la pêche elle-même.
serving:
  grams: 110
  label: {en: serving, fr: portion}
comparison: [fish-stick, fish-cake, chicken-nugget, plant-based-nugget, falafel]
widerImpacts:
  - kind: labour
    title: {en: Out-of-sight processing, fr: Une transformation hors de vue}
    detail:
      en: Investigations have reported forced labour in some Chinese plants that fillet white fish for export.
      fr: Des enquêtes ont fait état de travail forcé dans des usines chinoises qui filètent du poisson blanc pour l’export.
actions:
  - icon: swap
    title: {en: Alternate with veggie nuggets, fr: Alternez avec des panés végétaux}
    detail:
      en: They have the same crunch and oven time, at about a fifth of the footprint.
      fr: Même croustillant, même cuisson, pour environ un cinquième de l’empreinte.
    contains: [soy, gluten]
  - icon: read
    title: {en: Find the species on the box, fr: Cherchez l’espèce sur la boîte}
    detail:
      en: A named fish and catch area can be checked; “white fish” can’t.
      fr: Une espèce et une zone de pêche se vérifient ; « poisson blanc », non.
  - icon: label
    title: {en: Take the certified box, fr: Prenez la boîte certifiée}
    detail:
      en: MSC is common in this freezer, store brands included, so it rarely costs more.
      fr: Le label MSC est courant dans ce rayon, marques de distributeur comprises, et coûte rarement plus.
  - icon: portion
    title: {en: Minced fish is fine, fr: La chair hachée convient}
    detail:
      en: It uses the trimmings left over from filleting.
      fr: Elle valorise les chutes du filetage.
certifications: [msc, asc]
