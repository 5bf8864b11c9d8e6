- id: pork-chop
  en: [Pork chops, pork, pork loin chop, pork rib chop]
  fr: [Côtes de porc, côtelette de porc, porc, viande de porc]
  family: pork-cut
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28100', agriculture: 4.856, processing: 0.00005776, packaging: 0.2008, transport: 0.252, retail: 0.04056}
  packageGrams: 600
  pieceGrams: 200
  categoryTags: [en:pork, en:pork-and-its-products, en:pork-ribs]
  swaps: pork-chop

- id: pork-tenderloin
  en: [Pork tenderloin, pork fillet, pork medallion]
  gb: [Pork fillet]
  fr: [Filet mignon de porc, filet mignon, filet de porc, médaillon de porc]
  family: pork-cut
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28204', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  packageGrams: 530
  pieceGrams: 530
  categoryTags: [en:pork-filet-mignon, en:pork-tenderloin-lean]
  swaps: pork-lean

- id: pork-cutlet
  en: [Pork cutlet, pork steak, pork escalope, pork loin steak, pork schnitzel, pork strip]
  gb: [Pork steaks]
  fr: [Escalope de porc, grillade de porc, émincé de porc]
  family: pork-cut
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28460', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  packageGrams: 600
  pieceGrams: 140
  categoryTags: [en:pork-ham-escalope]
  swaps: pork-lean

- id: pork-skewer
  en: [Pork skewers, pork kebab, souvlaki]
  fr: [Brochettes de porc, souvlaki]
  family: pork-cut
  aisle: meat_fish
  illustration: oden
  contains: [meat]
  agribalyse: {code: '25566', agriculture: 3.77, processing: 0.011, packaging: 0.508, transport: 0.306, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 100
  categoryTags: [en:mixed-meat-on-skewer, en:pork-skewers]
  swaps: skewer

- id: pork-loin
  en: [Pork loin, pork roast, pork loin roast, loin of pork, pork leg, porchetta]
  gb: [Pork loin joint, pork joint]
  fr: [Rôti de porc, longe de porc, carré de porc, rouelle de porc]
  family: pork-roast
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28300', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  packageGrams: 1200
  pieceGrams: 1200
  categoryTags: [en:pork-eye-of-shortloin, en:pork-loin, en:pork-roasts, en:pork-round-steak]
  swaps: pork-roast

- id: pork-shoulder
  en: [Pork shoulder, pork butt, boston butt, pulled pork, pork shoulder roast, carnitas]
  fr: [Épaule de porc, palette de porc, porc effiloché]
  family: pork-roast
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28001', agriculture: 4.856, processing: 0.00005776, packaging: 0.2008, transport: 0.252, retail: 0.04056}
  packageGrams: 1200
  pieceGrams: 1800
  categoryTags: [en:pork-shoulders]
  swaps: pork-stew

- id: pork-collar
  en: [Pork collar, pork neck, pork stew meat, pork cheek]
  gb: [Diced pork]
  fr: [Échine de porc, sauté de porc, joue de porc, cubes de porc]
  family: pork-roast
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28302', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  packageGrams: 600
  categoryTags: [fr:echine-de-porc]
  swaps: pork-stew

- id: pork-belly
  en: [Pork belly, belly pork, salt pork, side pork]
  fr: [Poitrine de porc, flanc de porc, lard salé, poitrine demi-sel]
  family: pork-roast
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28002', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  packageGrams: 700
  unitGrams: {slice: 90}
  categoryTags: [en:pork-belly, en:salt-cured-pork-belly]
  swaps: pork-roast

- id: pork-rib
  en: [Pork ribs, rib, spare rib, sparerib, baby back rib, back rib, pork spare rib, country-style rib]
  fr: [Travers de porc, côtes levées]
  family: pork-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '28400', agriculture: 4.856, processing: 0.00005776, packaging: 0.2008, transport: 0.252, retail: 0.04056}
  packageGrams: 1000
  categoryTags: [en:pork-spare-ribs]
  swaps: pork-rib

- id: ham-hock
  en: [Ham hock, pork hock, pork knuckle, pork shank, ham bone]
  fr: [Jarret de porc, jambonneau]
  family: pork-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '28004', agriculture: 4.856, processing: 0.00005776, packaging: 0.2008, transport: 0.252, retail: 0.04056}
  packageGrams: 700
  pieceGrams: 700
  categoryTags: [en:pork-knuckle, en:pork-knuckle-of-ham-without-rind-without-fat-without-bone]
  swaps: pork-stew

- id: gammon
  en: [Gammon, gammon steak, gammon joint, ham steak, ham joint, spiral ham, baking ham]
  fr: [Jambon à rôtir, jambon à cuire, jambon à l’os]
  family: pork-roast
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28700', agriculture: 6.44, processing: 0.16, packaging: 0.2, transport: 0.263, retail: 0.0406}
  packageGrams: 1000
  categoryTags: [en:braised-ham-on-the-bone, en:pork-ham-intended-to-be-cooked]
  swaps: pork-roast

- id: wild-boar
  en: [Wild boar, boar]
  fr: [Sanglier]
  family: game
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28302', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  proxy: {en: 'Pork collar', fr: 'Échine de porc'}
  packageGrams: 800
  categoryTags: [en:wild-boars]

- id: pig-trotter
  en: [Pig's feet, trotter, pig feet, pork feet]
  gb: [Pig's trotters]
  fr: [Pieds de porc, pattes de porc]
  family: pork-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28540', agriculture: 2.305, processing: 0.00005776, packaging: 0.2008, transport: 0.2331, retail: 0.0406}
  packageGrams: 600
  pieceGrams: 300
  categoryTags: [en:salt-cured-pork-trotters]

- id: pork-liver
  en: [Pork liver, pig's liver, pork kidney]
  fr: [Foie de porc, rognon de porc]
  family: pork-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40119', agriculture: 2.31, processing: 0.0000577, packaging: 0.2, transport: 0.233, retail: 0.0406}
  packageGrams: 400
  categoryTags: [en:pig-heart, en:pork-brain, en:pork-kidney, en:pork-liver, en:pork-tongue, en:salt-cured-pork-ear]

- id: ground-pork
  en: [Ground pork, minced pork]
  gb: [Pork mince]
  fr: [Porc haché]
  family: ground-pork
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28476', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  density: 0.95
  packageGrams: 500
  categoryTags: [en:pork-80-20-trimming, en:pork-90-10-trimming]
  swaps: ground-white-meat

- id: sausage-meat
  en: [Sausage meat, ground sausage, bulk sausage, sausage patty]
  gb: [Sausage meat, sausagemeat]
  fr: [Chair à saucisse, farce, farce à légumes]
  family: ground-pork
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat, gluten]
  agribalyse: {code: '30051', agriculture: 4.74, processing: 0.034, packaging: 0.324, transport: 0.249, retail: 0.0406}
  density: 0.95
  packageGrams: 500
  categoryTags: [en:sausage-meat, en:sausage-meat-with-pork-and-beef, en:sausage-meat-with-pure-pork]
  swaps: ground-white-meat

- id: pork-sausage
  en: [Pork sausages, sausage, breakfast sausage, sausage link, chipolata, cumberland sausage, lincolnshire sausage,
       banger]
  fr: [Saucisses de porc, saucisse, chipolata, chipo, crépinette, saucisse à déjeuner]
  family: sausage
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '30115', agriculture: 4.74, processing: 0.034, packaging: 0.324, transport: 0.249, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 60
  categoryTags: [en:chipolatas, en:pork-sausages, en:sausages]
  swaps: sausage

- id: italian-sausage
  en: [Italian sausage, sweet italian sausage, hot italian sausage, salsiccia]
  fr: [Saucisse italienne]
  family: sausage
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '30115', agriculture: 4.74, processing: 0.034, packaging: 0.324, transport: 0.249, retail: 0.0406}
  proxy: {en: 'Chipolata', fr: 'Chipolata'}
  packageGrams: 400
  pieceGrams: 91
  swaps: sausage

- id: bratwurst
  en: [Bratwurst, brat, german sausage]
  fr: [Bratwurst, saucisse allemande]
  family: sausage
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '30115', agriculture: 4.74, processing: 0.034, packaging: 0.324, transport: 0.249, retail: 0.0406}
  proxy: {en: 'Chipolata', fr: 'Chipolata'}
  packageGrams: 400
  pieceGrams: 85
  swaps: sausage

- id: toulouse-sausage
  en: [Toulouse sausage]
  fr: [Saucisse de Toulouse]
  family: sausage
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '30110', agriculture: 11.4, processing: 0.0113, packaging: 0.327, transport: 0.279, retail: 0.0418}
  packageGrams: 400
  pieceGrams: 125
  categoryTags: [en:toulouse-sausages]
  swaps: sausage

- id: smoked-sausage
  en: [Smoked sausage, kielbasa, polish sausage, andouille sausage, andouille, linguica]
  fr: [Saucisse fumée, saucisse de Montbéliard, saucisse de Morteau, diot, saucisse polonaise]
  family: sausage
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '30105', agriculture: 4.63, processing: 0.146, packaging: 0.216, transport: 0.241, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 350
  categoryTags:
    - en:landjager-sausages
    - en:montbeliard-sausages
    - en:morteau-sausages
    - en:sausage-from-savoy
    - en:smoked-sausages
  swaps: sausage

- id: hot-dog
  en: [Hot dogs, hotdog, frankfurter, wiener, frank, hot dog sausage]
  fr: [Saucisses de Francfort, saucisse à hot-dog, hot-dog]
  family: sausage
  aisle: deli
  illustration: hot-dog
  contains: [meat, dairy, gluten, soy]
  agribalyse: {code: '30134', agriculture: 4.79, processing: 0.0344, packaging: 0.178, transport: 0.242, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 52
  categoryTags: [en:frankfurter-sausages]
  swaps: hot-dog

- id: strasbourg-sausage
  en: [Strasbourg sausages, cocktail sausage, vienna sausage, knackwurst, saveloy]
  fr: [Saucisses de Strasbourg, knack, saucisse cocktail]
  family: sausage
  aisle: deli
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '30742', agriculture: 11.7, processing: 0.187, packaging: 0.178, transport: 0.251, retail: 0.0418}
  packageGrams: 350
  pieceGrams: 35
  categoryTags: [en:strasbourg-sausages, en:viennese-pork-and-veal-sausages, fr:saucisses-cocktail]
  swaps: hot-dog

- id: black-pudding
  en: [Black pudding, blood sausage, morcilla]
  fr: [Boudin noir, boudin]
  family: pork-offal
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, dairy, gluten]
  agribalyse: {code: '8703', agriculture: 1.14, processing: 0.169, packaging: 0.401, transport: 0.263, retail: 0.0417}
  packageGrams: 250
  pieceGrams: 125
  categoryTags: [en:black-pudding, en:refrigerated-black-pudding, fr:boudins]

- id: white-pudding
  en: [White pudding, boudin blanc]
  fr: [Boudin blanc]
  family: sausage
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '8803', agriculture: 11.4, processing: 0.0113, packaging: 0.401, transport: 0.294, retail: 0.0418}
  packageGrams: 250
  pieceGrams: 125
  categoryTags: [en:truffled-white-pudding, fr:boudins-blancs]
  swaps: sausage

- id: andouillette
  en: [Andouillette, chitterlings]
  fr: [Andouillette, andouille]
  family: sausage
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '8550', agriculture: 11.4, processing: 0.0113, packaging: 0.115, transport: 0.265, retail: 0.0417}
  packageGrams: 300
  pieceGrams: 150
  categoryTags:
    - en:chitterling-sausage
    - en:chitterling-sausage-from-guemene
    - en:chitterling-sausage-from-vire
    - fr:andouillettes
    - fr:andouillettes-de-troyes
  swaps: sausage

- id: bacon
  en: [Bacon, streaky bacon, smoked bacon, bacon rasher, rasher, bacon strip]
  fr: [Bacon, poitrine fumée, lard, lard fumé]
  family: bacon
  aisle: meat_fish
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28502', agriculture: 6.06, processing: 0.0000577, packaging: 0.2, transport: 0.26, retail: 0.0406}
  density: 0.95
  packageGrams: 300
  pieceGrams: 28
  unitGrams: {slice: 28, rasher: 25}
  categoryTags: [en:bacon, en:smoked-pork-belly]
  swaps: bacon

- id: back-bacon
  en: [Back bacon, canadian bacon, peameal bacon, bacon medallion]
  fr: [Filet de bacon, bacon de dos]
  family: bacon
  aisle: meat_fish
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28727', agriculture: 6.88, processing: 0.0000577, packaging: 1.1, transport: 0.323, retail: 0.0406}
  packageGrams: 300
  pieceGrams: 30
  unitGrams: {slice: 28, rasher: 30}
  categoryTags: [en:back-bacon]
  swaps: bacon

- id: lardon
  en: [Lardons, bacon lardon, bacon bits]
  fr: [Lardons, lardon fumé, allumettes de lardons]
  family: bacon
  aisle: meat_fish
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28501', agriculture: 6.06, processing: 0.0000577, packaging: 0.718, transport: 0.286, retail: 0.0406}
  density: 0.6
  packageGrams: 200
  categoryTags: [en:lardons, en:plain-lardons, en:smoked-lardons, fr:allumettes-de-porc]
  swaps: lardon

- id: pancetta
  en: [Pancetta, guanciale]
  fr: [Pancetta, guanciale, ventrèche]
  family: bacon
  aisle: meat_fish
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28858', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  density: 0.6
  packageGrams: 130
  unitGrams: {slice: 10, rasher: 10}
  categoryTags: [en:pancetta]
  swaps: pancetta

- id: ham
  en: [Ham, cooked ham, deli ham, smoked ham, black forest ham, honey ham, honey roast ham, deli meat, lunch meat, sandwich meat,
       cold cuts]
  fr: [Jambon blanc, jambon, jambon cuit, jambon de Paris, dés de jambon, jambon fumé, viandes froides]
  family: ham
  aisle: deli
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '28925', agriculture: 6.44, processing: 0.16, packaging: 0.701, transport: 0.291, retail: 0.0406}
  density: 0.59
  packageGrams: 200
  unitGrams: {slice: 28}
  categoryTags:
    - en:cooked-ham-choice
    - en:cooked-ham-of-superior-quality
    - en:cooked-ham-superior-quality-reduced-salt
    - en:cooked-ham-with-rind-of-superior-quality
    - en:cooked-pork-shoulder-choice
    - en:diced-ham
    - en:hams
    - en:pork-ham-with-parsley-and-jelly
    - en:prepared-meats
    - en:prepared-pork-meats
    - en:rind-less-and-fatless-cooked-ham-of-superior-quality
    - en:rind-less-cooked-ham-of-superior-quality
    - en:standard-rindless-and-fatless-cooked-pork-shoulder
    - en:white-hams
    - en:white-smoked-hams
  swaps: ham

- id: luncheon-meat
  en: [Luncheon meat, spam, canned ham, canned meat]
  fr: [Jambon en conserve, viande en conserve]
  family: ham
  aisle: pantry
  illustration: canned-food
  contains: [meat]
  agribalyse: {code: '28924', agriculture: 6.44, processing: 0.16, packaging: 0.701, transport: 0.291, retail: 0.0406}
  proxy: {en: 'Cooked pork shoulder', fr: 'Épaule de porc cuite'}
  packageGrams: 340
  unitGrams: {can: 340}
  categoryTags: [en:canned-meats]
  swaps: ham

- id: mortadella
  en: [Mortadella, bologna, baloney]
  fr: [Mortadelle, saucisson de Bologne, cervelas]
  family: ham
  aisle: deli
  illustration: meat-on-bone
  contains: [meat, dairy, tree_nuts]
  agribalyse: {code: '30789', agriculture: 5.54, processing: 0.146, packaging: 0.789, transport: 0.294, retail: 0.0417}
  packageGrams: 200
  unitGrams: {slice: 23}
  categoryTags:
    - de:bernerwurst
    - en:cervelat
    - en:mortadella
    - en:mortadella-pure-pork
    - en:mortadella-with-pistachios-pure-pork
    - en:pork-and-beef-mortadella
    - en:pure-pork-saveloy-with-garlic
    - en:saveloy-from-obernai-alsace
    - en:swiss-sausages-to-cook
  swaps: salami

- id: prosciutto
  en: [Prosciutto, parma ham, cured ham, prosciutto di parma, speck, country ham]
  gb: [Parma ham]
  fr: [Jambon cru, jambon sec, jambon de Parme, jambon de Bayonne, prosciutto, speck]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28800', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  packageGrams: 100
  unitGrams: {slice: 15}
  categoryTags:
    - en:bayonne-ham
    - en:cured-hams
    - en:dried-hams
    - en:dry-cured-ham-with-fat-and-rind-removed
    - en:parma-ham
    - en:smoked-cured-hams
  swaps: cured-ham

- id: serrano-ham
  en: [Serrano ham, jamon, iberico ham, jamon serrano]
  fr: [Jambon serrano, jambon ibérique]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28845', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  packageGrams: 100
  unitGrams: {slice: 15}
  categoryTags: [en:serrano-ham]
  swaps: cured-ham

- id: coppa
  en: [Coppa, capicola, capocollo]
  fr: [Coppa, capicollo, lonzo]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28850', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  packageGrams: 100
  unitGrams: {slice: 10}
  categoryTags: [en:coppa]
  swaps: cured-ham

- id: salami
  en: [Salami, genoa salami, soppressata, charcuterie, cured meat]
  fr: [Salami, rosette, charcuterie]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat, dairy]
  agribalyse: {code: '30350', agriculture: 6.58, processing: 0.348, packaging: 0.957, transport: 0.316, retail: 0.0406}
  packageGrams: 150
  unitGrams: {slice: 10}
  categoryTags: [en:pork-salami, en:rosette-dry-sausage, en:salami]
  swaps: salami

- id: pepperoni
  en: [Pepperoni]
  fr: [Pepperoni]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '30350', agriculture: 6.58, processing: 0.348, packaging: 0.957, transport: 0.316, retail: 0.0406}
  proxy: {en: 'Salami', fr: 'Salami'}
  density: 0.58
  packageGrams: 150
  unitGrams: {slice: 2}
  swaps: salami

- id: chorizo
  en: [Chorizo, chorizo sausage, spanish chorizo, cooking chorizo, nduja]
  fr: [Chorizo, soubressade]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat, dairy]
  agribalyse: {code: '30315', agriculture: 6.58, processing: 0.348, packaging: 0.103, transport: 0.252, retail: 0.0406}
  packageGrams: 225
  pieceGrams: 225
  unitGrams: {slice: 5}
  categoryTags:
    - en:chorizo
    - en:dry-spicy-pork-sausage-with-red-pepper
    - en:spicy-pork-sausage-in-large-slices
    - en:spicy-pork-sausage-with-red-pepper-in-large-slices
  swaps: chorizo

- id: dry-sausage
  en: [Dry sausage, saucisson, saucisson sec, summer sausage, fuet]
  gb: [Saucisson]
  fr: [Saucisson sec, saucisson, saucisse sèche, fuet]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat, dairy]
  agribalyse: {code: '30300', agriculture: 6.58, processing: 0.348, packaging: 0.103, transport: 0.252, retail: 0.0406}
  packageGrams: 250
  pieceGrams: 250
  unitGrams: {slice: 5}
  categoryTags: [en:cured-sausages, en:dry-sausage-pure-pork, en:dry-sausages, fr:saucisses-seches]
  swaps: salami

- id: garlic-sausage
  en: [Garlic sausage]
  fr: [Saucisson à l’ail]
  family: cured-pork
  aisle: deli
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '30700', agriculture: 8.77, processing: 0.163, packaging: 0.104, transport: 0.253, retail: 0.0417}
  packageGrams: 250
  unitGrams: {slice: 15}
  categoryTags:
    - en:garlic-sausage
    - en:sausage-from-paris
    - en:sausage-from-paris-smoked
    - fr:saucissons-cuits
    - fr:saucissons-cuits-pur-porc
  swaps: salami

- id: country-pate
  en: [Country pâté, pâté, terrine, ardennes pâté, pork pâté]
  fr: [Pâté de campagne, pâté, terrine, terrine de campagne, fromage de tête]
  family: pate
  aisle: deli
  illustration: canned-food
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '8211', agriculture: 3.34, processing: 0.149, packaging: 0.969, transport: 0.24, retail: 0.0209}
  packageGrams: 180
  categoryTags:
    - en:breton-pate
    - en:country-style-pate-with-mushrooms
    - en:country-style-pates
    - en:game-pates
    - en:meat-spreads
    - en:pate
    - en:pate-with-green-pepper
    - en:rabbit-pates
    - en:rabbit-terrines
  swaps: pate

- id: liver-pate
  en: [Liver pâté, liverwurst, brussels pâté, liver sausage]
  fr: [Pâté de foie, mousse de foie]
  family: pate
  aisle: deli
  illustration: canned-food
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '8305', agriculture: 1.43, processing: 0.149, packaging: 0.969, transport: 0.226, retail: 0.0209}
  packageGrams: 180
  categoryTags:
    - en:liver-pates
    - en:pork-liver-mousse
    - en:pork-liver-mousse-superior-quality
    - en:pork-liver-pate-superior-quality
    - en:pork-liver-pates
    - en:preserved-pork-liver
    - xx:liverwurst
  swaps: liver-pate

- id: pork-rillettes
  en: [Pork rillettes, rillettes, cretons]
  fr: [Rillettes de porc, rillettes, rillettes du Mans, cretons]
  family: pate
  aisle: deli
  illustration: canned-food
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '8000', agriculture: 6.5, processing: 0.148, packaging: 0.561, transport: 0.187, retail: 0.0209}
  packageGrams: 180
  categoryTags:
    - en:french-rillettes
    - en:pork-rillettes
    - en:rillettes-from-mans
    - en:rillettes-pure-pork
    - fr:rillettes-de-tours
  swaps: pate
