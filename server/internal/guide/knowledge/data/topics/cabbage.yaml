name: {en: Cabbage, fr: Chou}
food: cabbage
foods: [savoy-cabbage, red-cabbage, napa-cabbage, brussels-sprout]
summary:
  en: Fresh from the field when little else is.
  fr: Frais du champ quand presque rien ne pousse.
drivers:
  en: Cabbages stand through the cold outdoors and store for months. Fertiliser and transport share a small figure about equally.
  fr: Le chou résiste au froid en plein champ et se garde des mois. Engrais et transport se partagent à peu près un petit chiffre.
serving:
  grams: 120
  label: {en: serving, fr: portion}
comparison: [sauerkraut, coleslaw, broccoli, cabbage, carrot]
widerImpacts:
  - kind: biodiversity
    title: {en: Caterpillar sprays, fr: Les traitements anti-chenilles}
    detail:
      en: Insecticides aimed at cabbage pests hit other insects too, which nets avoid.
      fr: Les insecticides visant les ravageurs du chou touchent aussi d’autres insectes, ce qu’évitent les filets.
actions:
  - icon: season
    title: {en: Make it your winter salad, fr: Votre salade d’hiver}
    detail:
      en: Shredded thin and salted for ten minutes, it turns as tender as lettuce.
      fr: Émincé fin et salé dix minutes, il devient tendre comme une laitue.
  - icon: store
    title: {en: Peel leaves instead of cutting, fr: Effeuillez au lieu de couper}
    detail:
      en: An uncut heart keeps for weeks in the fridge.
      fr: Un cœur non entamé se garde des semaines au réfrigérateur.
  - icon: cook
    title: {en: Roast the last wedge, fr: Rôtissez le dernier quartier}
    detail:
      en: High heat makes it sweet, with none of the boiled smell.
      fr: À feu vif, il devient doux, sans l’odeur du chou bouilli.
certifications: [organic, leaf-marque, hve]
