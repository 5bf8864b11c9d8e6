name: {en: Mussels, fr: Moules}
aliases: [coquillages]
food: mussel
foods: [oyster, clam]
summary:
  en: Seafood that feeds itself.
  fr: Des fruits de mer qui se nourrissent seuls.
drivers:
  en: Mussels, oysters and clams filter their food from the sea, so there is no feed to grow. The boats are under half of a small figure; packaging and chilled transport are the rest.
  fr: 'Moules, huîtres et palourdes filtrent leur nourriture : aucun aliment à produire. Les bateaux font moins de la moitié d’un petit chiffre ; le reste vient de l’emballage et du transport au froid.'
serving:
  grams: 400
  label: {en: serving, fr: portion}
  gramsByFood:
    shrimp: 200
    scallop: 130
    salmon: 130
    cod: 130
comparison: [shrimp, cod, scallop, salmon, mussel]
widerImpacts:
  - kind: water
    title: {en: Clearer water, fr: Une eau plus claire}
    detail:
      en: Shellfish farms take up the excess nutrients that rivers bring to the coast.
      fr: Les élevages de coquillages absorbent l’excès de nutriments que les rivières apportent à la côte.
  - kind: biodiversity
    title: {en: Dredging, fr: La drague}
    detail:
      en: Shellfish dredged from wild beds disturb the seabed, unlike those grown on ropes, poles or racks.
      fr: La drague des gisements sauvages remue les fonds, contrairement à l’élevage sur cordes, pieux ou tables.
actions:
  - icon: read
    title: {en: Choose rope-grown, fr: De corde ou de bouchot}
    detail:
      en: Here farmed is the better pick, and the shells hold less grit.
      fr: Ici, l’élevage est le meilleur choix, et les coquilles sont moins sableuses.
  - icon: store
    title: {en: Keep them cold and breathing, fr: 'Au frais, sans les étouffer'}
    detail:
      en: 'They are alive: use a bowl under a damp cloth, never water, and cook them within a day or two.'
      fr: 'Elles sont vivantes : un saladier sous un linge humide, jamais dans l’eau, et cuisez-les sous un jour ou deux.'
  - icon: freeze
    title: {en: Save the cooking juices, fr: Gardez le jus de cuisson}
    detail:
      en: Strained and frozen, they are a ready stock for risotto or chowder.
      fr: Filtré et congelé, c’est un fumet tout prêt pour un risotto ou une soupe.
certifications: [asc, msc, best-aquaculture-practices]
