name: {en: Almonds, fr: Amandes}
food: almond
foods: [almond-flour]
evidenceCategories: [nuts]
summary:
  en: Moderate in carbon, high in water.
  fr: Modérées en carbone, gourmandes en eau.
drivers:
  en: Pumping water and fertilising the orchard make up most of the footprint. Almonds are among the lighter nuts for carbon, but among the thirstiest.
  fr: Le pompage de l’eau et la fertilisation du verger font l’essentiel. L’amande est parmi les fruits à coque les plus légers en carbone, mais les plus gourmands en eau.
serving:
  grams: 30
  label: {en: handful, fr: poignée}
comparison: [pistachio, peanut, walnut, almond, sunflower-seed]
widerImpacts:
  - kind: water
    title: {en: California’s aquifers, fr: Les nappes de Californie}
    detail:
      en: Most of the world’s almonds grow in the Central Valley, where trees must be watered even in drought.
      fr: La plupart des amandes du monde poussent dans la Vallée centrale, où il faut arroser même en sécheresse.
  - kind: biodiversity
    title: {en: Bees by the truckload, fr: Des abeilles par camions}
    detail:
      en: Hives are hauled across the US for the blossom, which exposes them to disease and sprays.
      fr: Des ruches traversent les États-Unis pour la floraison, exposées aux maladies et aux traitements.
actions:
  - icon: read
    title: {en: Look for rain-fed orchards, fr: Cherchez les vergers non irrigués}
    detail:
      en: Traditional Spanish and Italian varieties, such as Marcona or Avola, are often dry-farmed.
      fr: Les variétés traditionnelles d’Espagne et d’Italie, comme Marcona ou Avola, poussent souvent en sec.
  - icon: label
    title: {en: Choose bee-friendly growers, fr: Des vergers accueillants}
    detail:
      en: Bee Better and organic orchards restrict the sprays that harm pollinators.
      fr: Les vergers bio ou Bee Better limitent les traitements nocifs pour les pollinisateurs.
  - icon: swap
    title: {en: Grind sunflower seeds for baking, fr: Du tournesol moulu en pâtisserie}
    detail:
      en: They can replace part of the almond flour, and the crop copes with dry summers.
      fr: Il remplace une part de la poudre d’amande, et la plante supporte les étés secs.
certifications: [bee-better, organic, regenerative-organic]
