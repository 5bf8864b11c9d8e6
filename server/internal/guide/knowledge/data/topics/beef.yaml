name: {en: Beef, fr: Bœuf}
food: beef-steak
families: [beef-steak, beef-slow-cook, beef-roast]
foods: [ground-beef, beef-burger, beef-meatball, beef-sausage, corned-beef]
evidenceCategories: [beef]
summary:
  en: The swap that saves the most in any basket.
  fr: Le changement qui compte le plus dans un panier.
drivers:
  en: Cattle belch methane and need a lot of land and feed, so nearly all of the footprint is made on the farm. Packaging and distance barely move it, even for local beef.
  fr: 'Les bovins rejettent du méthane et demandent beaucoup de terres et de fourrage : presque tout se joue à la ferme. L’emballage et la distance n’y changent presque rien, même pour un bœuf local.'
serving:
  grams: 125
  label: {en: serving, fr: portion}
  gramsByFood:
    dry-lentils: 60
comparison: [pork-chop, chicken-breast, plant-based-mince, tofu, dry-lentils]
widerImpacts:
  - kind: deforestation
    title: {en: Forest cleared for pasture, fr: La forêt cède aux pâturages}
    detail:
      en: Cattle ranching is the leading cause of forest loss in the Amazon.
      fr: L’élevage bovin est la première cause de déforestation en Amazonie.
  - kind: pollution
    title: {en: Manure in rivers, fr: Du lisier dans les rivières}
    detail:
      en: Run-off from feedlots and feed crops feeds the algae that starve water of oxygen.
      fr: Le ruissellement des parcs d’engraissement et des cultures fourragères nourrit des algues qui asphyxient l’eau.
  - kind: biodiversity
    title: {en: Grazing cuts both ways, fr: 'Le pâturage, à double tranchant'}
    detail:
      en: Light grazing keeps old meadows rich in flowers and birds, while overgrazing strips them.
      fr: Un pâturage léger garde les vieilles prairies riches en fleurs et en oiseaux ; le surpâturage les appauvrit.
actions:
  - icon: swap
    title: {en: Go half lentils, fr: 'Moitié bœuf, moitié lentilles'}
    detail:
      en: In a chilli, a bolognese or a stew, the flavour stays and the meat’s footprint almost halves.
      fr: Dans un chili, une bolognaise ou un ragoût, le goût reste et l’empreinte de la viande baisse presque de moitié.
  - icon: swap
    title: {en: Cook chicken or pork instead, fr: Passez au poulet ou au porc}
    detail:
      en: The same portion has about a quarter of the footprint of beef, or less.
      fr: À portion égale, l’empreinte tombe à environ un quart de celle du bœuf, voire moins.
    contains: [meat]
  - icon: portion
    title: {en: Slice one steak for two, fr: Une pièce tranchée pour deux}
    detail:
      en: Thin slices over a stir-fry or a salad make a small piece feel generous.
      fr: En fines tranches sur un wok ou une salade, un petit morceau paraît généreux.
  - icon: read
    title: {en: Check where it was raised, fr: Vérifiez le pays d’élevage}
    detail:
      en: Origin says little about carbon but a lot about forests; check corned beef and jerky too.
      fr: L’origine en dit peu sur le carbone, mais beaucoup sur les forêts ; regardez aussi le corned-beef et le bœuf séché.
  - icon: label
    title: {en: Read “grass-fed” with care, fr: '« À l’herbe » : à bien lire'}
    detail:
      en: It can be better for the animals and the meadows, but it doesn’t make beef low in carbon.
      fr: C’est parfois mieux pour les bêtes et les prairies, mais le bœuf n’en devient pas sobre en carbone.
certifications: [pasture-for-life, audubon, organic, certified-humane, label-rouge]
