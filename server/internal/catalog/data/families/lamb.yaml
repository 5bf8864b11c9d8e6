- id: lamb-chop
  notes:
    ingredients: {en: 'Methane from sheep and goats, plus their feed', fr: 'Le méthane des ovins et caprins, et leur alimentation'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Serve a smaller portion with white beans or couscous.', fr: 'Servez une portion plus petite, avec des flageolets ou de la semoule.'}
    - {en: 'The same garlic and rosemary marinade suits pork or chicken.', fr: 'La même marinade ail et romarin va au porc et au poulet.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}

- id: lamb-roast
  notes:
    ingredients: {en: 'Methane from sheep and goats, plus their feed', fr: 'Le méthane des ovins et caprins, et leur alimentation'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Pair it with chickpeas or beans, and buy a smaller piece.', fr: 'Accompagnez de pois chiches ou de haricots, et prenez une pièce plus petite.'}
    - {en: 'Turn leftovers into shepherd’s pie or a curry.', fr: 'Transformez les restes en parmentier ou en curry.'}
    - {en: 'Simmer the bones into stock for a soup.', fr: 'Faites mijoter les os pour un bouillon.'}

- id: ground-lamb
  notes:
    ingredients: {en: 'Methane from sheep or cattle, plus their feed', fr: 'Le méthane des ovins ou bovins et leur alimentation'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting, mincing and chilling', fr: 'Découpe, hachage et réfrigération'}
  actions:
    - {en: 'Stretch it with bulgur, lentils or chickpeas.', fr: 'Complétez avec du boulgour, des lentilles ou des pois chiches.'}
    - {en: 'Cumin, mint and harissa bring the same warmth to poultry.', fr: 'Cumin, menthe et harissa donnent le même caractère à la volaille.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}
