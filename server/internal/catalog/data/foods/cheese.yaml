- id: cheddar
  en: [Cheddar, cheese, cheddar cheese, sharp cheddar, mature cheddar, white cheddar, hard cheese]
  fr: [Cheddar, fromage cheddar, cheddar fort]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12726', agriculture: 5.31, processing: 0.349, packaging: 0.625, transport: 0.265, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:cheddar-cheese, en:cheeses-from-england]
  swaps: melting-cheese

- id: shredded-cheese
  en: [Shredded cheese, grated cheese, mexican cheese blend, mexican blend cheese, cheese blend, italian cheese blend]
  gb: [Grated cheese]
  fr: [Fromage râpé, emmental râpé, gruyère râpé]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12118', agriculture: 5.27, processing: 0.351, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 200
  unitGrams: {slice: 25}
  categoryTags: [en:grated-cheese, en:grated-emmentaler]
  swaps: melting-cheese

- id: emmental
  en: [Emmental, swiss cheese, emmenthal, emmentaler, swiss]
  fr: [Emmental, fromage, emmenthal, fromage suisse]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12115', agriculture: 5.24, processing: 0.354, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.46
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:emmentaler, en:hard-cheese-emmental-type-cheese-reduced-fat]
  swaps: melting-cheese

- id: gruyere
  en: [Gruyère, gruyère cheese]
  fr: [Gruyère]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12114', agriculture: 5.31, processing: 0.349, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.46
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:french-gruyeres, fr:gruyere]
  swaps: melting-cheese

- id: comte
  en: [Comté]
  fr: [Comté]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12110', agriculture: 5.35, processing: 0.345, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.46
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:comte]
  swaps: melting-cheese

- id: beaufort
  en: [Beaufort]
  fr: [Beaufort]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12105', agriculture: 5.21, processing: 0.357, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:beaufort]
  swaps: melting-cheese

- id: abondance
  en: [Abondance, appenzeller]
  fr: [Abondance, appenzell]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12112', agriculture: 5.08, processing: 0.369, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:abondance, fr:tetes-de-moine]
  swaps: melting-cheese

- id: cantal
  en: [Cantal]
  fr: [Cantal, salers, laguiole]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12723', agriculture: 5.01, processing: 0.376, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:cantal, en:laguiole, en:salers-cheese]
  swaps: melting-cheese

- id: monterey-jack
  en: [Monterey jack, jack cheese, pepper jack, monterey jack cheese, pepper jack cheese]
  fr: [Monterey jack]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12726', agriculture: 5.31, processing: 0.349, packaging: 0.625, transport: 0.265, retail: 0.0368}
  proxy: {en: 'Cheddar', fr: 'Cheddar'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: melting-cheese

- id: colby
  en: [Colby, colby jack, colby jack cheese, marble cheese]
  fr: [Colby, fromage marbré]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12726', agriculture: 5.31, processing: 0.349, packaging: 0.625, transport: 0.265, retail: 0.0368}
  proxy: {en: 'Cheddar', fr: 'Cheddar'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: melting-cheese

- id: red-leicester
  en: [Red leicester, double gloucester]
  fr: [Red leicester]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12726', agriculture: 5.31, processing: 0.349, packaging: 0.625, transport: 0.265, retail: 0.0368}
  proxy: {en: 'Cheddar', fr: 'Cheddar'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: melting-cheese

- id: wensleydale
  en: [Wensleydale, cheshire cheese, lancashire cheese, caerphilly]
  fr: [Wensleydale]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12726', agriculture: 5.31, processing: 0.349, packaging: 0.625, transport: 0.265, retail: 0.0368}
  proxy: {en: 'Cheddar', fr: 'Cheddar'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: melting-cheese

- id: gouda
  en: [Gouda, smoked gouda]
  fr: [Gouda]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12736', agriculture: 4.99, processing: 0.377, packaging: 0.625, transport: 0.265, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:gouda]
  swaps: melting-cheese

- id: edam
  en: [Edam, babybel]
  fr: [Édam, babybel]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12729', agriculture: 4.97, processing: 0.379, packaging: 0.625, transport: 0.265, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:edam]
  swaps: melting-cheese

- id: mimolette
  en: [Mimolette]
  fr: [Mimolette]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12740', agriculture: 4.78, processing: 0.395, packaging: 0.625, transport: 0.265, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags:
    - en:extra-old-mimolettes
    - en:half-aged-mimolettes
    - en:mimolette-cheese
    - en:old-mimolettes
    - en:young-mimolettes
  swaps: melting-cheese

- id: maasdam
  en: [Maasdam, jarlsberg, leerdammer]
  fr: [Maasdam, leerdammer]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12741', agriculture: 4.83, processing: 0.39, packaging: 0.625, transport: 0.265, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:firm-cheese-around-27-fat-maasdam-type-cheese]
  swaps: melting-cheese

- id: provolone
  en: [Provolone]
  fr: [Provolone]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12716', agriculture: 4.93, processing: 0.383, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:provolone]
  swaps: melting-cheese

- id: raclette
  en: [Raclette, raclette cheese]
  fr: [Fromage à raclette, raclette]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12749', agriculture: 4.95, processing: 0.381, packaging: 0.625, transport: 0.265, retail: 0.0368}
  density: 0.48
  packageGrams: 400
  unitGrams: {slice: 25}
  categoryTags: [en:cow-raclette]
  swaps: semi-soft-cheese

- id: morbier
  en: [Morbier]
  fr: [Morbier]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12743', agriculture: 4.97, processing: 0.379, packaging: 0.625, transport: 0.265, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:morbier]
  swaps: table-cheese

- id: manchego
  en: [Manchego]
  fr: [Manchego]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12827', agriculture: 4.23, processing: 0.351, packaging: 0.625, transport: 0.265, retail: 0.0368}
  proxy: {en: 'Pressed sheep’s milk cheese', fr: 'Fromage de brebis à pâte pressée'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: semi-soft-cheese

- id: ossau-iraty
  en: [Ossau-iraty, sheep's milk cheese, sheep cheese]
  fr: [Ossau-iraty, fromage de brebis, tomme de brebis]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12119', agriculture: 4.82, processing: 0.285, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags:
    - en:ossau-iraty-cheeses
    - en:pyrenees-cheeses
    - en:semi-hard-cheeses-from-ewe-s-milk
    - en:sheep-s-milk-cheeses
  swaps: semi-soft-cheese

- id: assorted-cheese
  en: [Assorted cheese, cheese board, cheese platter, cheese selection]
  fr: [Fromages assortis, plateau de fromages]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12758', agriculture: 4.94, processing: 0.246, packaging: 0.338, transport: 0.24, retail: 0.0369}
  proxy: {en: 'Tomme', fr: 'Tomme'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:cheeses]
  swaps: semi-soft-cheese

- id: tomme
  en: [Tomme]
  fr: [Tomme, tomme de Savoie, tome]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12758', agriculture: 4.94, processing: 0.246, packaging: 0.338, transport: 0.24, retail: 0.0369}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags:
    - en:tomme-cheese-from-cow-s-milk
    - en:tomme-cheese-from-savoy
    - en:tomme-cheese-from-the-french-bauges-mountains
  swaps: semi-soft-cheese

- id: saint-nectaire
  en: [Saint-nectaire]
  fr: [Saint-nectaire]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12752', agriculture: 4.42, processing: 0.428, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags:
    - en:saint-nectaire
    - en:saint-nectaire-cheese-from-milk-collected-in-an-unique-farm
    - en:saint-nectaire-from-milks-collected-in-many-farms
  swaps: semi-soft-cheese

- id: havarti
  en: [Havarti, muenster, muenster cheese]
  fr: [Havarti]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12755', agriculture: 4.72, processing: 0.401, packaging: 0.338, transport: 0.24, retail: 0.0368}
  proxy: {en: 'Saint-Paulin', fr: 'Saint-paulin'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: semi-soft-cheese

- id: saint-paulin
  en: [Saint-paulin, port salut, oka]
  fr: [Saint-paulin, port-salut, oka]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12755', agriculture: 4.72, processing: 0.401, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:saint-paulin-cheese, en:trappista, en:uncooked-pressed-cheeses]
  swaps: semi-soft-cheese

- id: fontina
  en: [Fontina]
  fr: [Fontina]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12121', agriculture: 4.41, processing: 0.22, packaging: 0.338, transport: 0.33, retail: 0.0368}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:fontina]
  swaps: semi-soft-cheese

- id: cheese-curd
  en: [Cheese curds]
  fr: [Fromage en grains, fromage à poutine]
  family: hard-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12726', agriculture: 5.31, processing: 0.349, packaging: 0.625, transport: 0.265, retail: 0.0368}
  proxy: {en: 'Cheddar', fr: 'Cheddar'}
  density: 0.48
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: melting-cheese

- id: parmesan
  en: [Parmesan, parmesan cheese, parmigiano reggiano, parmigiano, parm, parmesan rind]
  fr: [Parmesan, parmigiano reggiano]
  family: grating-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12120', agriculture: 5.23, processing: 0.355, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.42
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:parmigiano-reggiano]
  swaps: grating-cheese

- id: grana-padano
  en: [Grana padano]
  fr: [Grana padano]
  family: grating-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12123', agriculture: 5.19, processing: 0.359, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.42
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:grana-padano]
  swaps: grating-cheese

- id: pecorino
  en: [Pecorino, pecorino romano, romano cheese, romano]
  fr: [Pecorino, romano]
  family: grating-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12827', agriculture: 4.23, processing: 0.351, packaging: 0.625, transport: 0.265, retail: 0.0368}
  proxy: {en: 'Pressed sheep’s milk cheese', fr: 'Fromage de brebis à pâte pressée'}
  density: 0.42
  packageGrams: 150
  unitGrams: {slice: 25}
  swaps: grating-cheese

- id: asiago
  en: [Asiago]
  fr: [Asiago]
  family: grating-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12761', agriculture: 4.98, processing: 0.377, packaging: 0.338, transport: 0.24, retail: 0.0368}
  density: 0.42
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:asiago]
  swaps: grating-cheese

- id: cotija
  en: [Cotija, ricotta salata]
  fr: [Cotija]
  family: grating-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12060', agriculture: 4.33, processing: 0.224, packaging: 0.648, transport: 0.258, retail: 0.0368}
  proxy: {en: 'Feta-style cow’s milk cheese', fr: 'Fromage type feta au lait de vache'}
  density: 0.51
  packageGrams: 150
  unitGrams: {slice: 25}
  swaps: grating-cheese

- id: brie
  en: [Brie]
  fr: [Brie, brie de Meaux]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12020', agriculture: 4.46, processing: 0.218, packaging: 0.213, transport: 0.247, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:brie-de-meaux-cheeses, en:brie-de-melun, en:bries]
  swaps: soft-cheese

- id: camembert
  en: [Camembert]
  fr: [Camembert]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12001', agriculture: 4.42, processing: 0.22, packaging: 0.213, transport: 0.247, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  pieceGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:camemberts, en:camemberts-from-raw-cow-milk, en:soft-ripened-cheese-with-bloomy-rind]
  swaps: soft-cheese

- id: coulommiers
  en: [Coulommiers]
  fr: [Coulommiers]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12010', agriculture: 4.67, processing: 0.208, packaging: 0.213, transport: 0.247, retail: 0.0368}
  density: 0.61
  packageGrams: 350
  pieceGrams: 350
  unitGrams: {slice: 25}
  categoryTags: [en:coulommiers]
  swaps: soft-cheese

- id: reblochon
  en: [Reblochon]
  fr: [Reblochon, fromage à tartiflette]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12045', agriculture: 4.55, processing: 0.214, packaging: 0.117, transport: 0.237, retail: 0.0368}
  density: 0.61
  packageGrams: 450
  pieceGrams: 450
  unitGrams: {slice: 25}
  categoryTags: [en:reblochon]
  swaps: semi-soft-cheese

- id: munster
  en: [Munster]
  fr: [Munster]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12039', agriculture: 4.52, processing: 0.215, packaging: 0.117, transport: 0.237, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:munster]
  swaps: soft-cheese

- id: maroilles
  en: [Maroilles]
  fr: [Maroilles]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12036', agriculture: 4.67, processing: 0.208, packaging: 0.218, transport: 0.247, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:maroilles, en:maroilles-fermier-cheese, en:maroilles-laitier-cheese]
  swaps: soft-cheese

- id: epoisses
  en: [Époisses]
  fr: [Époisses, langres]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12038', agriculture: 4.22, processing: 0.229, packaging: 0.213, transport: 0.247, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:epoisses-de-bourgogne]
  swaps: soft-cheese

- id: pont-l-eveque
  en: [Pont-l'évêque]
  fr: [Pont-l’évêque, livarot]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12042', agriculture: 4.59, processing: 0.212, packaging: 0.213, transport: 0.247, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:livarot, en:pont-l-eveque]
  swaps: soft-cheese

- id: mont-d-or
  en: [Mont d'or, vacherin]
  fr: [Mont d’or, vacherin mont d’or]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12051', agriculture: 4.36, processing: 0.281, packaging: 0.146, transport: 0.294, retail: 0.0369}
  density: 0.61
  packageGrams: 450
  pieceGrams: 450
  unitGrams: {slice: 25}
  categoryTags: [en:mont-d-or]
  swaps: soft-cheese

- id: saint-marcellin
  en: [Saint-marcellin]
  fr: [Saint-marcellin, saint-félicien]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12049', agriculture: 3.9, processing: 0.244, packaging: 0.596, transport: 0.27, retail: 0.0368}
  density: 0.61
  packageGrams: 160
  pieceGrams: 80
  unitGrams: {slice: 25}
  categoryTags: [en:saint-felicien-cheese, en:saint-marcellin]
  swaps: soft-cheese

- id: chaource
  en: [Chaource]
  fr: [Chaource, neufchâtel]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12028', agriculture: 4.13, processing: 0.245, packaging: 0.218, transport: 0.247, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:chaource, en:neufchatel-cheese-from-cow-s-milk]
  swaps: soft-cheese

- id: triple-cream-cheese
  en: [Triple-cream cheese, brillat-savarin]
  fr: [Fromage triple crème, brillat-savarin]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12033', agriculture: 4.41, processing: 0.22, packaging: 0.596, transport: 0.361, retail: 0.0368}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  categoryTags: [en:soft-ripened-cheese-double-cream-around-30-fat, en:soft-ripened-cheese-triple-cream-around-40-fat]
  swaps: soft-cheese

- id: taleggio
  en: [Taleggio]
  fr: [Taleggio]
  family: soft-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12047', agriculture: 4.61, processing: 0.21, packaging: 0.596, transport: 0.27, retail: 0.0368}
  proxy: {en: 'Washed-rind soft cheese', fr: 'Fromage à pâte molle et croûte lavée'}
  density: 0.61
  packageGrams: 250
  unitGrams: {slice: 25}
  swaps: soft-cheese

- id: blue-cheese
  en: [Blue cheese, bleu cheese, danish blue, blue cheese crumbles]
  fr: [Bleu, fromage bleu, bleu d’Auvergne, bleu de Bresse]
  family: blue-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12520', agriculture: 4.55, processing: 0.214, packaging: 0.69, transport: 0.264, retail: 0.0368}
  density: 0.57
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags:
    - en:auvergne-blue-cheese-from-cow-s-milk
    - en:bresse-blue-cheese-from-cow-s-milk
    - en:causses-blue-cheeses
    - en:french-blue-veined-cheeses
  swaps: blue-cheese

- id: roquefort
  en: [Roquefort]
  fr: [Roquefort]
  family: blue-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12500', agriculture: 5.71, processing: 0.246, packaging: 0.69, transport: 0.264, retail: 0.0368}
  density: 0.57
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:roquefort-cheeses]
  swaps: blue-cheese

- id: gorgonzola
  en: [Gorgonzola, dolcelatte]
  fr: [Gorgonzola]
  family: blue-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12524', agriculture: 4.44, processing: 0.219, packaging: 0.69, transport: 0.264, retail: 0.0368}
  density: 0.57
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:gorgonzolas]
  swaps: blue-cheese

- id: stilton
  en: [Stilton]
  fr: [Stilton]
  family: blue-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12520', agriculture: 4.55, processing: 0.214, packaging: 0.69, transport: 0.264, retail: 0.0368}
  proxy: {en: 'Blue cheese', fr: 'Fromage bleu'}
  density: 0.57
  packageGrams: 150
  unitGrams: {slice: 25}
  swaps: blue-cheese

- id: fourme-d-ambert
  en: [Fourme d'Ambert]
  fr: [Fourme d’Ambert, fourme]
  family: blue-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12522', agriculture: 4.68, processing: 0.207, packaging: 0.12, transport: 0.239, retail: 0.0368}
  density: 0.57
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:fourme-d-ambert-cheese-from-cow-s-milk]
  swaps: blue-cheese

- id: goat-cheese
  en: [Goat cheese, goat's cheese, chèvre, goat cheese log]
  gb: [Goat's cheese]
  fr: [Fromage de chèvre, chèvre, bûche de chèvre, bûchette de chèvre]
  family: goat-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12812', agriculture: 5.2, processing: 0.246, packaging: 0.117, transport: 0.237, retail: 0.0368}
  density: 0.63
  packageGrams: 150
  pieceGrams: 180
  unitGrams: {slice: 25}
  categoryTags: [en:goat-cheeses, es:rulo-de-cabra]
  swaps: goat-cheese

- id: soft-goat-cheese
  en: [Soft goat cheese]
  gb: [Soft goat's cheese]
  fr: [Chèvre frais, fromage de chèvre frais]
  family: goat-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12805', agriculture: 5.28, processing: 0.246, packaging: 0.648, transport: 0.258, retail: 0.0368}
  density: 0.63
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:cheese-from-goat-s-milk-fresh, en:cheese-from-goat-s-milk-fresh-from-raw-milk, en:fresh-goat-cheese]
  swaps: goat-cheese

- id: crottin
  en: [Crottin, aged goat cheese]
  fr: [Crottin de chèvre, crottin, crottin de Chavignol, rocamadour, cabécou, picodon, chabichou, sainte-maure]
  family: goat-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12834', agriculture: 6.46, processing: 0.246, packaging: 0.596, transport: 0.27, retail: 0.0368}
  density: 0.63
  packageGrams: 120
  pieceGrams: 60
  unitGrams: {slice: 25}
  categoryTags:
    - en:crottin-cheese-from-goat-s-milk
    - en:crottin-de-chavignol-cheese
    - en:picodon
    - en:rocamadour
    - en:sainte-maure-de-touraine
    - en:selles-sur-cher
    - en:soft-ripened-cheese-with-bloomy-rind-from-goat-s-milk
    - en:valencay-cheese
    - fr:chabichous-du-poitou
    - fr:pelardon
  swaps: goat-cheese

- id: feta
  en: [Feta, feta cheese, greek cheese, salad cheese]
  fr: [Feta, fromage feta]
  family: goat-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12061', agriculture: 5.11, processing: 0.246, packaging: 0.648, transport: 0.258, retail: 0.0368}
  density: 0.63
  packageGrams: 200
  unitGrams: {slice: 25}
  categoryTags:
    - en:feta
    - en:feta-type-cheese
    - en:feta-type-cheese-from-cow-s-milk
    - en:feta-type-cheese-from-cow-s-milk-in-oil-and-spices
  swaps: feta

- id: halloumi
  en: [Halloumi, grilling cheese]
  fr: [Halloumi, fromage à griller]
  family: goat-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12061', agriculture: 5.11, processing: 0.246, packaging: 0.648, transport: 0.258, retail: 0.0368}
  proxy: {en: 'Feta', fr: 'Feta'}
  density: 0.63
  packageGrams: 225
  pieceGrams: 225
  unitGrams: {slice: 25}
  swaps: paneer

- id: mozzarella
  en: [Mozzarella, mozzarella cheese, mozzarella ball, bocconcini, pizza cheese, buffalo mozzarella, mozzarella pearl,
       scamorza]
  fr: [Mozzarella, mozza, bocconcini, mozzarella di bufala, boule de mozzarella]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19590', agriculture: 3.82, processing: 0.249, packaging: 0.35, transport: 0.252, retail: 0.0368}
  density: 0.47
  packageGrams: 225
  pieceGrams: 125
  unitGrams: {slice: 28}
  categoryTags: [en:mozzarella]
  swaps: mozzarella

- id: burrata
  en: [Burrata, stracciatella]
  fr: [Burrata]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19590', agriculture: 3.82, processing: 0.249, packaging: 0.35, transport: 0.252, retail: 0.0368}
  proxy: {en: 'Mozzarella', fr: 'Mozzarella'}
  density: 0.47
  packageGrams: 125
  pieceGrams: 125
  swaps: mozzarella

- id: string-cheese
  en: [String cheese, cheese stick, cheese string]
  fr: [Fromage ficelle, bâtonnet de fromage]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19590', agriculture: 3.82, processing: 0.249, packaging: 0.35, transport: 0.252, retail: 0.0368}
  density: 0.47
  packageGrams: 225
  pieceGrams: 28
  unitGrams: {stick: 28}

- id: paneer
  en: [Paneer]
  fr: [Paneer, panir]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19590', agriculture: 3.82, processing: 0.249, packaging: 0.35, transport: 0.252, retail: 0.0368}
  proxy: {en: 'Mozzarella', fr: 'Mozzarella'}
  density: 0.6
  packageGrams: 225
  swaps: paneer

- id: queso-fresco
  en: [Queso fresco, queso blanco, oaxaca cheese, panela cheese]
  fr: [Queso fresco]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19590', agriculture: 3.82, processing: 0.249, packaging: 0.35, transport: 0.252, retail: 0.0368}
  proxy: {en: 'Mozzarella', fr: 'Mozzarella'}
  density: 0.52
  packageGrams: 225
  swaps: feta

- id: ricotta
  en: [Ricotta, ricotta cheese]
  fr: [Ricotta, brousse, brocciu]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19641', agriculture: 4.41, processing: 0.22, packaging: 0.241, transport: 0.333, retail: 0.0368}
  proxy: {en: 'Faisselle curd cheese', fr: 'Faisselle'}
  density: 1.04
  packageGrams: 250
  swaps: ricotta

- id: faisselle
  en: [Faisselle, curd cheese, farmer cheese]
  fr: [Faisselle]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19641', agriculture: 4.41, processing: 0.22, packaging: 0.241, transport: 0.333, retail: 0.0368}
  density: 1.04
  packageGrams: 500
  categoryTags: [en:faisselles]
  swaps: ricotta

- id: cottage-cheese
  en: [Cottage cheese]
  fr: [Cottage cheese, fromage cottage]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19649', agriculture: 1.66, processing: 0.149, packaging: 0.241, transport: 0.246, retail: 0.0368}
  proxy: {en: 'Whole-milk fromage blanc', fr: 'Fromage blanc entier'}
  density: 0.95
  packageGrams: 450
  categoryTags: [en:cottage-cheeses]

- id: cream-cheese
  en: [Cream cheese, soft cheese, philadelphia, neufchatel cheese, cheese spread]
  gb: [Cream cheese]
  fr: [Fromage frais à tartiner, fromage à la crème, fromage frais, fromage à tartiner, cream cheese, philadelphia,
       st môret]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12315', agriculture: 4.15, processing: 0.293, packaging: 0.431, transport: 0.246, retail: 0.0369}
  density: 0.98
  packageGrams: 225
  categoryTags:
    - en:cheese-spreads
    - en:cream-cheeses
    - en:uncured-soft-cheese-spreadable-with-around-20-fat
    - en:uncured-soft-cheese-spreadable-with-around-25-fat
  swaps: cream-cheese

- id: garlic-and-herb-cheese
  en: [Garlic and herb cheese, boursin, herb cream cheese]
  fr: [Fromage ail et fines herbes, boursin]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '19530', agriculture: 4.15, processing: 0.293, packaging: 0.431, transport: 0.246, retail: 0.0369}
  density: 0.98
  packageGrams: 150
  categoryTags: [en:flavoured-uncured-soft-cheese-spreadable-with-around-30-40-fat]
  swaps: cream-cheese

- id: mascarpone
  en: [Mascarpone, mascarpone cheese]
  fr: [Mascarpone]
  family: fresh-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12315', agriculture: 4.15, processing: 0.293, packaging: 0.431, transport: 0.246, retail: 0.0369}
  proxy: {en: 'Cream cheese', fr: 'Fromage frais à tartiner'}
  density: 0.98
  packageGrams: 250
  swaps: mascarpone

- id: american-cheese
  en: [American cheese, cheese slice, processed cheese, cheese single, velveeta, sliced cheese]
  gb: [Cheese slices]
  fr: [Fromage fondu en tranches, fromage à burger, fromage en tranches, toastinette]
  family: processed-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12300', agriculture: 4.41, processing: 0.22, packaging: 0.216, transport: 0.329, retail: 0.0368}
  density: 0.47
  packageGrams: 200
  pieceGrams: 21
  unitGrams: {slice: 21}
  categoryTags: [en:processed-cheese-in-slices, en:processed-cheeses, en:sliced-cheeses]
  swaps: cheese-slice

- id: cheese-triangle
  en: [Cheese triangles, laughing cow, dairylea]
  fr: [Fromage fondu en portions, fromage fondu, vache qui rit, kiri, cancoillotte]
  family: processed-cheese
  aisle: dairy_eggs
  illustration: cheese-wedge
  contains: [dairy]
  agribalyse: {code: '12310', agriculture: 4.41, processing: 0.22, packaging: 0.624, transport: 0.352, retail: 0.0368}
  density: 0.47
  packageGrams: 200
  pieceGrams: 17
  categoryTags:
    - en:cubed-appetizer-cheese
    - en:processed-cheese-around-20-fat-in-wedges
    - en:processed-cheese-double-cream-around-31-fat
    - en:processed-cheese-with-fresh-cream-cheese-and-walnuts
  swaps: cream-cheese
