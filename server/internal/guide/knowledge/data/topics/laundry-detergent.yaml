name: {en: Laundry detergent, fr: Lessive}
food: laundry-detergent
evidenceCategories: [detergent]
summary:
  en: The wash temperature matters more than the bottle.
  fr: La température compte plus que le bidon.
drivers:
  en: Heating the water and tumble-drying usually outweigh the detergent, so the best one is whichever cleans well in a cool wash.
  fr: 'Chauffer l’eau et sécher en machine pèsent en général plus que la lessive : la meilleure est celle qui lave bien à froid.'
widerImpacts:
  - kind: pollution
    title: {en: What goes down the drain, fr: Ce qui part à l’égout}
    detail:
      en: Some fragrances, brighteners and preservatives pass through treatment plants and harm aquatic life.
      fr: Certains parfums, azurants et conservateurs traversent les stations d’épuration et nuisent à la vie aquatique.
  - kind: deforestation
    title: {en: '“Plant-based” often means palm', fr: '« Végétal » veut souvent dire palme'}
    detail:
      en: Many cleaning agents are made from palm kernel oil.
      fr: Beaucoup de tensioactifs sont tirés de l’huile de palmiste.
actions:
  - icon: water
    title: {en: 'Wash cool, with a full drum', fr: 'À froid, tambour plein'}
    detail:
      en: Enzyme detergents clean everyday clothes at 30 °C (86 °F) or less.
      fr: Les lessives aux enzymes lavent le linge courant à 30 °C ou moins.
  - icon: portion
    title: {en: Measure the dose, fr: Mesurez la dose}
    detail:
      en: A full cap is often more than the label asks for, especially in soft water.
      fr: Un bouchon plein dépasse souvent la dose indiquée, surtout en eau douce.
  - icon: recycle
    title: {en: Go for powder or concentrate, fr: En poudre ou concentrée}
    detail:
      en: 'Compare by the number of washes: a small box can outlast a big jug.'
      fr: 'Comparez au nombre de lavages : un petit carton peut durer plus qu’un gros bidon.'
  - icon: label
    title: {en: Trust a label over a leaf, fr: Un label plutôt qu’une feuille}
    detail:
      en: Official ecolabels test both toxicity and cleaning power; green packaging tests nothing.
      fr: Les écolabels officiels testent la toxicité et l’efficacité ; un emballage vert ne teste rien.
certifications: [eu-ecolabel, safer-choice, nordic-swan, blue-angel, rspo]
