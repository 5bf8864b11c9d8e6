- id: chicken-cut
  notes:
    ingredients: {en: 'Mostly the grain and soy that the birds eat', fr: 'Surtout les céréales et le soja des volailles'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Use half the chicken in a curry, and add chickpeas.', fr: 'Dans un curry, mettez moitié moins de poulet et ajoutez des pois chiches.'}
    - {en: 'Use cooked leftovers in wraps, soup or fried rice.', fr: 'Utilisez les restes dans des wraps, une soupe ou du riz sauté.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}

- id: whole-bird
  notes:
    ingredients: {en: 'Mostly the grain and soy that the birds eat', fr: 'Surtout les céréales et le soja des volailles'}
    packaging: {en: 'Bag or tray', fr: 'Sachet ou barquette'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Plucking, dressing and chilling', fr: 'Plumage, préparation et réfrigération'}
  actions:
    - {en: 'Plan two meals: a roast, then a pie or salad.', fr: 'Prévoyez deux repas : un rôti, puis une tourte ou une salade.'}
    - {en: 'Simmer the carcass into stock for soup or risotto.', fr: 'Faites un bouillon de la carcasse, pour une soupe ou un risotto.'}
    - {en: 'Roast the vegetables in the same oven.', fr: 'Faites rôtir les légumes dans le même four.'}

- id: rabbit
  notes:
    ingredients: {en: 'Mostly growing the feed', fr: 'Surtout la culture des aliments'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Braise it with mustard and plenty of carrots.', fr: 'Braisez-le à la moutarde, avec beaucoup de carottes.'}
    - {en: 'Shred leftovers into a pasta sauce.', fr: 'Effilochez les restes dans une sauce pour les pâtes.'}
    - {en: 'Simmer the bones into stock for a soup.', fr: 'Faites mijoter les os pour un bouillon.'}

- id: turkey-cut
  notes:
    ingredients: {en: 'Mostly the grain and soy that the birds eat', fr: 'Surtout les céréales et le soja des volailles'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting and chilling', fr: 'Découpe et réfrigération'}
  actions:
    - {en: 'Use it in place of veal or beef in quick dishes.', fr: 'Utilisez-la à la place du veau ou du bœuf dans les plats rapides.'}
    - {en: 'Cut it into strips and cook with plenty of vegetables.', fr: 'Émincez-la et cuisez-la avec beaucoup de légumes.'}
    - {en: 'Freeze what you won’t cook within two days.', fr: 'Congelez ce que vous ne cuisinerez pas sous deux jours.'}

- id: ground-poultry
  notes:
    ingredients: {en: 'Mostly the grain and soy that the birds eat', fr: 'Surtout les céréales et le soja des volailles'}
    packaging: {en: 'Tray and film', fr: 'Barquette et film'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting, mincing and chilling', fr: 'Découpe, hachage et réfrigération'}
  actions:
    - {en: 'Grated zucchini keeps it juicy and makes it go further.', fr: 'La courgette râpée la garde moelleuse et fait plus de portions.'}
    - {en: 'Add a can of beans to tacos or chilli.', fr: 'Ajoutez une boîte de haricots aux tacos ou au chili.'}
    - {en: 'Freeze it flat in meal-sized bags, so it thaws fast.', fr: 'Congelez à plat, en portions, pour décongeler plus vite.'}

- id: breaded-poultry
  notes:
    ingredients: {en: 'Chicken feed, plus wheat and frying oil', fr: 'L’alimentation du poulet, le blé et l’huile'}
    packaging: {en: 'Box, tray or bag', fr: 'Étui, barquette ou sachet'}
    sourcing: {en: 'Kept chilled or frozen all the way', fr: 'Chaîne du froid de bout en bout'}
    manufacturing: {en: 'Coating, pre-frying and freezing', fr: 'Panure, précuisson et surgélation'}
  actions:
    - {en: 'Mix plant-based ones into the tray, with the same dips.', fr: 'Mêlez-y une version végétale, avec les mêmes sauces.'}
    - {en: 'For a small batch, an air fryer uses less energy than the oven.', fr: 'Pour une petite quantité, la friteuse à air consomme moins que le four.'}
    - {en: 'Take out only what you need, and keep the rest frozen.', fr: 'Ne sortez que le nécessaire, et gardez le reste au congélateur.'}

- id: poultry-deli
  notes:
    ingredients: {en: 'Mostly the grain and soy that the birds eat', fr: 'Surtout les céréales et le soja des volailles'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Brining, cooking and slicing', fr: 'Saumurage, cuisson et tranchage'}
  actions:
    - {en: 'Leftover roast chicken or turkey fills a sandwich just as well.', fr: 'Un reste de volaille rôtie garnit tout aussi bien un sandwich.'}
    - {en: 'Use fewer slices, with hummus and crunchy vegetables.', fr: 'Mettez moins de tranches, avec du houmous et des crudités.'}
    - {en: 'Freeze half the pack if you won’t finish it in a few days.', fr: 'Congelez la moitié du paquet s’il dure plus de quelques jours.'}

- id: duck
  notes:
    ingredients: {en: 'Mostly the grain that the ducks eat', fr: 'Surtout les céréales que mangent les canards'}
    packaging: {en: 'Sealed plastic pack', fr: 'Emballage plastique scellé'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Cutting, and sometimes curing or cooking', fr: 'Découpe, parfois salaison ou cuisson'}
  actions:
    - {en: 'It is rich, so slice it thinly and share.', fr: 'C’est riche : tranchez finement et partagez.'}
    - {en: 'Keep the fat for roasting potatoes.', fr: 'Gardez la graisse pour des pommes de terre sautées.'}
    - {en: 'Scatter leftovers over a lentil salad.', fr: 'Parsemez les restes sur une salade de lentilles.'}

- id: poultry-offal
  notes:
    ingredients: {en: 'A small share of the birds’ feed', fr: 'Une petite part de l’alimentation des volailles'}
    packaging: {en: 'Pot or tub with a lid', fr: 'Pot avec couvercle ou opercule'}
    sourcing: {en: 'Chilled transport and shop fridges', fr: 'Transport réfrigéré et rayon frais'}
    manufacturing: {en: 'Trimming and chilling', fr: 'Parage et réfrigération'}
  actions:
    - {en: 'One of the lightest meats, and it uses the whole bird.', fr: 'Une des viandes les plus légères, qui valorise toute la volaille.'}
    - {en: 'A little gives a lentil ragù real depth.', fr: 'Un peu suffit à corser une sauce aux lentilles.'}
    - {en: 'Use it within a day of opening, or freeze it.', fr: 'À utiliser le jour de l’ouverture, ou à congeler.'}
