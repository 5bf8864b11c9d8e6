- id: tree-nut
  notes:
    ingredients: {en: 'Orchards with a small yield of kernels', fr: 'Des vergers au faible rendement une fois décortiqué'}
    packaging: {en: 'A light bag or a jar', fr: 'Un sachet léger ou un bocal'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Shelled and dried, sometimes roasted', fr: 'Décorticage et séchage, parfois torréfaction'}
  actions:
    - {en: 'Keep them in the fridge or freezer so they stay fresh.', fr: 'Gardez-les au frigo ou au congélateur pour éviter qu’ils rancissent.'}
    - {en: 'Toast them first: you get more taste from fewer.', fr: 'Faites-les griller : il en faut moins pour autant de goût.'}
    - {en: 'Try them on a salad in place of bacon or cheese.', fr: 'Essayez-les en salade à la place des lardons ou du fromage.'}

- id: coconut
  notes:
    ingredients: {en: 'Palms grown in the tropics', fr: 'Des palmiers cultivés sous les tropiques'}
    packaging: {en: 'A light bag, or just the shell', fr: 'Un sachet léger, ou la coque seule'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Husked, and often grated and dried', fr: 'Débourrage, puis souvent râpage et séchage'}
  actions:
    - {en: 'Freeze an opened pack to keep it fresh.', fr: 'Congelez le paquet entamé pour le garder frais.'}
    - {en: 'Toast it lightly for more taste.', fr: 'Faites-la légèrement dorer pour plus de goût.'}
    - {en: 'Sprinkle what is left over oats or curry.', fr: 'Parsemez le reste sur un porridge ou un curry.'}

- id: peanut
  notes:
    ingredients: {en: 'A legume grown in warm regions', fr: 'Une légumineuse cultivée en région chaude'}
    packaging: {en: 'A bag or a jar', fr: 'Un sachet ou un pot'}
    sourcing: {en: 'Usually shipped by sea, then trucked', fr: 'Le plus souvent par bateau, puis par camion'}
    manufacturing: {en: 'Shelled and roasted, then ground for butter', fr: 'Décorticage, grillage, puis broyage pour le beurre'}
  actions:
    - {en: 'Use peanuts as the protein in a noodle dish.', fr: 'Faites-en la protéine d’un plat de nouilles.'}
    - {en: 'Close the pack well and keep it away from heat.', fr: 'Refermez bien et gardez à l’abri de la chaleur.'}
    - {en: 'Turn the last spoonfuls into a satay sauce.', fr: 'Transformez les dernières cuillerées en sauce satay.'}

- id: seed
  notes:
    ingredients: {en: 'Field crops with a modest yield', fr: 'Des cultures de plein champ au rendement modeste'}
    packaging: {en: 'A light bag or a jar', fr: 'Un sachet léger ou un bocal'}
    sourcing: {en: 'Travels and keeps without refrigeration', fr: 'Transport et stockage sans réfrigération'}
    manufacturing: {en: 'Cleaned, and sometimes hulled or ground', fr: 'Nettoyage, parfois décorticage ou broyage'}
  actions:
    - {en: 'Keep ground seeds and pastes cool once opened.', fr: 'Gardez les graines moulues et les purées au frais après ouverture.'}
    - {en: 'Toast whole seeds in a dry pan for more taste.', fr: 'Grillez les graines entières à sec pour plus de goût.'}
    - {en: 'Sprinkle them on soup or pasta in place of cheese.', fr: 'Parsemez-en soupes et pâtes à la place du fromage.'}
