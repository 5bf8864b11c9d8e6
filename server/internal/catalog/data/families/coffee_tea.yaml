- id: coffee
  notes:
    ingredients: {en: 'Fertiliser, and land cleared for coffee trees', fr: 'Les engrais et les terres défrichées pour les caféiers'}
    packaging: {en: 'Sealed bag, can or bottle', fr: 'Paquet, boîte ou bouteille'}
    sourcing: {en: 'Shipped from the tropics, mostly by sea', fr: 'Venu des tropiques, surtout par bateau'}
    manufacturing: {en: 'Roasting and grinding', fr: 'Torréfaction et mouture'}
  actions:
    - {en: 'Brew only what you’ll drink: about 7 g for a small cup.', fr: 'Ne préparez que ce que vous boirez : environ 7 g par tasse.'}
    - {en: 'Chill leftover coffee to drink over ice.', fr: 'Gardez le reste au frais pour un café glacé.'}
    - {en: 'Use a flask instead of leaving the hot plate on.', fr: 'Préférez un thermos à la plaque chauffante.'}

- id: coffee-pod
  notes:
    ingredients: {en: 'Fertiliser, and land cleared for coffee trees', fr: 'Les engrais et les terres défrichées pour les caféiers'}
    packaging: {en: 'Counted as a bag; the pods add more', fr: 'Compté comme un paquet ; les capsules s’y ajoutent'}
    sourcing: {en: 'Shipped from the tropics, mostly by sea', fr: 'Venu des tropiques, surtout par bateau'}
    manufacturing: {en: 'Roasting and grinding', fr: 'Torréfaction et mouture'}
  actions:
    - {en: 'Take used pods to a collection point.', fr: 'Rapportez les capsules usagées à un point de collecte.'}
    - {en: 'Try a refillable pod with your favourite coffee.', fr: 'Essayez une capsule rechargeable avec votre café préféré.'}
    - {en: 'Switch the machine off between cups.', fr: 'Éteignez la machine entre deux tasses.'}

- id: instant-coffee
  notes:
    ingredients: {en: 'A concentrate: each kilo takes much more crop', fr: 'Un concentré : il faut bien plus d’un kilo de récolte'}
    packaging: {en: 'Jar or can', fr: 'Bocal ou boîte'}
    sourcing: {en: 'Travels and keeps without a fridge', fr: 'Voyage et se garde sans réfrigération'}
    manufacturing: {en: 'Roasting, brewing and drying', fr: 'Torréfaction, extraction et séchage'}
  actions:
    - {en: 'A cup takes only about 2 g, so a jar goes a long way.', fr: 'Une tasse ne demande qu’environ 2 g : un pot dure longtemps.'}
    - {en: 'Boil only the water you need.', fr: 'Ne faites chauffer que l’eau nécessaire.'}
    - {en: 'Buy a refill pouch and keep the jar.', fr: 'Achetez une recharge et gardez le bocal.'}

- id: tea
  notes:
    ingredients: {en: 'Growing the leaves, at about 2 g a cup', fr: 'La culture des feuilles, environ 2 g par tasse'}
    packaging: {en: 'Box, bags or bottle', fr: 'Boîte, sachets ou bouteille'}
    sourcing: {en: 'Light to ship, and needs no fridge', fr: 'Léger à transporter, sans réfrigération'}
    manufacturing: {en: 'Withering and drying', fr: 'Flétrissage et séchage'}
  actions:
    - {en: 'Boil only the water you need.', fr: 'Ne faites chauffer que l’eau nécessaire.'}
    - {en: 'Whole leaves can often be brewed twice.', fr: 'Les feuilles entières s’infusent souvent deux fois.'}
    - {en: 'Chill leftover tea with lemon for iced tea.', fr: 'Mettez le reste au frais avec du citron pour un thé glacé.'}
