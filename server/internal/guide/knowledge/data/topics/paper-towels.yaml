name: {en: Paper towels, fr: Essuie-tout}
britishName: Kitchen roll
food: paper-towel
foods: [tissue, paper-napkin]
evidenceCategories: [paper towels]
summary:
  en: The best sheet is the one a cloth replaced.
  fr: La meilleure feuille est celle qu’un chiffon remplace.
drivers:
  en: Pulping wood and drying the sheet with hot air take most of the energy, and used sheets can’t be recycled.
  fr: Réduire le bois en pâte et sécher la feuille à l’air chaud demande l’essentiel de l’énergie, et une feuille usagée ne se recycle pas.
widerImpacts:
  - kind: deforestation
    title: {en: Long fibres from old forests, fr: Les fibres des vieilles forêts}
    detail:
      en: Strength when wet comes from northern softwood, some of it cut from forest never logged before.
      fr: La résistance à l’eau vient de résineux du Nord, parfois coupés dans des forêts jusque-là intactes.
actions:
  - icon: swap
    title: {en: Keep cloths within reach, fr: Des chiffons à portée de main}
    detail:
      en: A stack of cut-up towels by the sink handles most spills and joins the usual wash.
      fr: Une pile de vieux torchons près de l’évier éponge presque tout et rejoint la lessive habituelle.
  - icon: recycle
    title: {en: Buy recycled and unbleached, fr: Recyclé et non blanchi}
    detail:
      en: A brown or grey sheet wipes a pan just as well.
      fr: Une feuille brune ou grise essuie une poêle tout aussi bien.
  - icon: portion
    title: {en: Choose half-size sheets, fr: Choisissez les demi-feuilles}
    detail:
      en: Most jobs need only half, so the roll lasts much longer.
      fr: Une moitié suffit le plus souvent, et le rouleau dure bien plus.
certifications: [fsc, eu-ecolabel, blue-angel, green-seal, pefc]
