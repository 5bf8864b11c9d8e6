name: {en: Toilet paper, fr: Papier toilette}
food: toilet-paper
evidenceCategories: [toilet paper]
summary:
  en: Recycled fibre leaves the trees standing.
  fr: La fibre recyclée laisse les arbres debout.
drivers:
  en: 'The fibre matters most: new pulp takes trees, water and energy for a sheet that is used once and can never be recycled.'
  fr: 'La fibre compte avant tout : la pâte vierge demande des arbres, de l’eau et de l’énergie pour une feuille qui sert une fois et ne sera jamais recyclée.'
widerImpacts:
  - kind: deforestation
    title: {en: Boreal forest for pulp, fr: La forêt boréale en pâte}
    detail:
      en: Some soft tissue is made from clear-cut northern forest that stores carbon and shelters caribou.
      fr: Certains papiers très doux viennent de coupes à blanc dans des forêts du Nord qui stockent du carbone et abritent le caribou.
  - kind: pollution
    title: {en: Bleaching, fr: Le blanchiment}
    detail:
      en: Whitening new pulp uses chlorine compounds that mills must treat before discharge.
      fr: Blanchir la pâte vierge demande des composés chlorés que les usines doivent traiter avant rejet.
actions:
  - icon: recycle
    title: {en: Choose 100% recycled, fr: Choisissez le 100 % recyclé}
    detail:
      en: Check that the claim describes the paper and not just the wrapper or the tube.
      fr: Vérifiez que la mention concerne bien le papier, et pas seulement l’emballage ou le tube.
  - icon: label
    title: {en: Read the word under FSC, fr: Lisez le mot sous le logo FSC}
    detail:
      en: '“Recycled” means no new trees, while “Mix” is often mostly new pulp.'
      fr: '« Recyclé » signifie sans bois neuf ; « Mixte » désigne souvent une majorité de pâte vierge.'
  - icon: portion
    title: {en: Two plies are enough, fr: Deux épaisseurs suffisent}
    detail:
      en: Quilted and ultra-soft rolls use more fibre for each sheet.
      fr: Les rouleaux molletonnés ou ultra-doux consomment plus de fibres par feuille.
  - icon: read
    title: {en: Ask proof of bamboo, fr: 'Bambou : exigez une preuve'}
    detail:
      en: It is a second choice after recycled, and tests have found wood in some rolls sold as bamboo.
      fr: C’est un second choix après le recyclé, et des tests ont trouvé du bois dans des rouleaux vendus comme du bambou.
certifications: [fsc, eu-ecolabel, blue-angel, nordic-swan, green-seal, pefc]
