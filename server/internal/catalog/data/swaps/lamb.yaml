- id: lamb-chop
  options:
    - to: pork-chop
      ratio: 1
      tip: {en: 'Rub with garlic and rosemary, and cook a few minutes longer.', fr: 'Frottez d’ail et de romarin, et cuisez quelques minutes de plus.'}
    - to: chicken-thigh
      ratio: 1
      tip: {en: 'Use the same marinade, and grill until cooked through.', fr: 'Gardez la même marinade, et grillez jusqu’à cuisson à cœur.'}

- id: lamb-roast
  options:
    - to: pork-shoulder
      ratio: 1
      tip: {en: 'Slow-roast with garlic and rosemary until it pulls apart.', fr: 'Rôtissez doucement, à l’ail et au romarin, jusqu’à ce qu’elle s’effiloche.'}
    - to: whole-chicken
      ratio: 1
      tip: {en: 'Roast with the same herbs, for about 45 minutes a kilo.', fr: 'Rôtissez avec les mêmes herbes, environ 45 minutes par kilo.'}

- id: lamb-stew
  options:
    - to: chicken-thigh
      ratio: 1
      tip: {en: 'Keep the spices, and simmer for just 40 minutes.', fr: 'Gardez les épices, et faites mijoter 40 minutes seulement.'}
    - to: canned-chickpeas
      ratio: 1.2
      tip: {en: 'Drain, and add for the last 10 minutes of a curry or stew.', fr: 'Égouttez et ajoutez 10 minutes avant la fin d’un curry ou d’un ragoût.'}
      dishes: [sauce, salad]
