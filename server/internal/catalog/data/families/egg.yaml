- id: egg
  notes:
    ingredients: {en: 'Mostly the grain and soy that the hens eat', fr: 'Surtout les céréales et le soja des poules'}
    packaging: {en: 'Light carton', fr: 'Boîte légère'}
    sourcing: {en: 'Trucked from the packing centre', fr: 'Acheminés depuis le centre d’emballage'}
    manufacturing: {en: 'Mostly grading and packing', fr: 'Surtout le calibrage et l’emballage'}
  actions:
    - {en: 'An omelette is an easy stand-in for a meat dinner.', fr: 'Une omelette remplace très bien la viande au dîner.'}
    - {en: 'Freeze spare whites for meringues.', fr: 'Congelez les blancs en trop pour des meringues.'}
    - {en: 'Turn leftover vegetables into a frittata.', fr: 'Transformez les restes de légumes en frittata.'}
