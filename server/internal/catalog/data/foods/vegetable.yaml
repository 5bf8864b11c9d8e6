- id: tomato
  en: [Tomatoes, vine tomato, tomatoes on the vine, roma tomato, plum tomato, beefsteak tomato, heirloom tomato, slicing tomato]
  gb: [Tomatoes, beef tomato, salad tomato]
  fr: [Tomates, tomate grappe, tomates en grappe, tomate cœur de bœuf, tomate italienne, tomate ronde, tomate ancienne]
  family: tomato
  aisle: produce
  illustration: tomato
  agribalyse: {code: '20047_1', agriculture: 0.26, processing: 0, packaging: 0, transport: 0.2552, retail: 0.02}
  density: 0.76
  packageGrams: 500
  pieceGrams: 135
  unitGrams: {slice: 20}
  categoryTags: ['en:tomatoes']

- id: cherry-tomato
  en: [Cherry tomatoes, grape tomato, cocktail tomato, baby plum tomato, baby tomato]
  fr: [Tomates cerises, tomate cocktail, tomate raisin]
  family: tomato
  aisle: produce
  illustration: tomato
  agribalyse: {code: '20172', agriculture: 0.1776, processing: 0, packaging: 0, transport: 0.2384, retail: 0.02}
  density: 0.63
  packageGrams: 300
  pieceGrams: 17
  categoryTags: ['en:cherry-tomatoes']

- id: green-tomato
  en: [Green tomatoes]
  fr: [Tomates vertes]
  family: tomato
  aisle: produce
  illustration: tomato
  agribalyse: {code: '20119', agriculture: 0.26, processing: 0, packaging: 0, transport: 0.2552, retail: 0.02}
  density: 0.76
  packageGrams: 500
  pieceGrams: 135
  categoryTags: ['en:green-tomatoes']

- id: tomatillo
  en: [Tomatillos, husk tomato]
  fr: [Tomatilles, tomatillo]
  family: tomato
  aisle: produce
  illustration: tomato
  agribalyse: {code: '20119', agriculture: 0.26, processing: 0, packaging: 0, transport: 0.2552, retail: 0.02}
  proxy: {en: 'Green tomatoes', fr: 'Tomates vertes'}
  density: 0.56
  packageGrams: 500
  pieceGrams: 34

- id: canned-tomatoes
  en: [Canned tomatoes, diced tomatoes, crushed tomatoes, whole peeled tomatoes, peeled tomatoes, stewed tomatoes, fire roasted tomatoes, san marzano tomatoes, canned plum tomatoes, canned diced tomatoes, petite diced tomatoes, tomatoes with green chiles, rotel, canned cherry tomatoes]
  gb: [Tinned tomatoes, chopped tomatoes, tinned plum tomatoes, tinned chopped tomatoes]
  fr: [Tomates en conserve, tomates pelées, tomates concassées, pulpe de tomate, tomates en dés, tomates broyées, tomates en boîte, chair de tomate]
  family: canned-tomato
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20048', agriculture: 0.1254, processing: 0.1179, packaging: 0.2813, transport: 0.272, retail: 0.01653}
  density: 1.01
  packageGrams: 400
  unitGrams: {can: 400}
  categoryTags: ['en:canned-cherry-tomatoes', 'en:canned-tomatoes', 'en:peeled-tomatoes', 'en:tomato-pulps', 'en:whole-peeled-tomatoes-in-tomato-juice']

- id: passata
  en: [Passata, tomato puree, strained tomatoes, tomato sauce, tomato passata]
  gb: [Passata, sieved tomatoes]
  fr: [Coulis de tomate, purée de tomate, passata]
  family: canned-tomato
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20260', agriculture: 0.126, processing: 0.118, packaging: 0.281, transport: 0.272, retail: 0.0165}
  density: 1.06
  packageGrams: 500
  unitGrams: {can: 400, jar: 690, bottle: 690}
  categoryTags: ['en:strained-tomatoes', 'en:tomato-purees']

- id: tomato-paste
  en: [Tomato paste, tomato concentrate, double concentrate tomato paste]
  gb: [Tomato purée]
  fr: [Concentré de tomate, pâte de tomate, double concentré de tomate]
  family: canned-tomato
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20068', agriculture: 1.03, processing: 0.438, packaging: 0.281, transport: 0.649, retail: 0.0165}
  density: 1.12
  packageGrams: 170
  unitGrams: {can: 170}
  categoryTags: ['en:double-concentrate-tomato-paste', 'en:tomato-pastes']

- id: sun-dried-tomato
  en: [Sun-dried tomatoes, sundried tomato, dried tomato, semi-dried tomato, sun-blushed tomato]
  fr: [Tomates séchées, tomate confite]
  family: canned-tomato
  aisle: pantry
  illustration: tomato
  agribalyse: {code: '20189', agriculture: 2.672, processing: 2.592, packaging: 3.112, transport: 0.48, retail: 0.02776}
  density: 0.47
  packageGrams: 200
  pieceGrams: 4
  unitGrams: {can: 400, jar: 280}
  categoryTags: ['en:dried-tomato-in-oil', 'en:dried-tomatoes']
  swaps: sun-dried-tomato

- id: potato
  en: [Potatoes, russet potato, russet, yukon gold potato, yukon gold, red potato, white potato, yellow potato, baking potato, idaho potato, waxy potato, floury potato, gold potato]
  gb: [Potatoes, maris piper, maris piper potato, king edward potato, jacket potato, spud, desiree potato]
  fr: [Pommes de terre, patate, pdt, pomme de terre à chair ferme, bintje]
  family: potato
  aisle: produce
  illustration: potato
  agribalyse: {code: '4008', agriculture: 0.1027, processing: 0.00006045, packaging: 0.4127, transport: 0.1755, retail: 0.01718}
  density: 0.63
  packageGrams: 1500
  pieceGrams: 284
  unitGrams: {bag: 2270}
  categoryTags: ['en:potatoes']

- id: new-potato
  en: [New potatoes, baby potato, fingerling potato, creamer potato]
  gb: [New potatoes, salad potato, jersey royal, charlotte potato]
  fr: [Pommes de terre nouvelles, pomme de terre grenaille, pomme de terre grelot, patate grelot, ratte]
  family: potato
  aisle: produce
  illustration: potato
  agribalyse: {code: '4023', agriculture: 0.102, processing: 0.0000605, packaging: 0.412, transport: 0.175, retail: 0.0172}
  density: 0.63
  packageGrams: 750
  pieceGrams: 45
  unitGrams: {bag: 750}
  categoryTags: ['en:charlotte-potatoes', 'en:new-potatoes']

- id: sweet-potato
  en: [Sweet potatoes, yam, garnet yam, kumara]
  fr: [Patates douces, patate sucrée]
  family: potato
  aisle: produce
  illustration: roasted-sweet-potato
  agribalyse: {code: '4101', agriculture: 0.1027, processing: 0, packaging: 0, transport: 0.1545, retail: 0.01727}
  density: 0.56
  packageGrams: 1000
  pieceGrams: 181
  unitGrams: {bag: 2270}
  categoryTags: ['en:fresh-sweet-potatoes', 'en:sweet-potatoes']

- id: white-yam
  en: [White yam, african yam, ube, purple yam, true yam]
  fr: [Igname]
  family: potato
  aisle: produce
  illustration: roasted-sweet-potato
  agribalyse: {code: '53502', agriculture: 0.1261, processing: 0, packaging: 0, transport: 0.3288, retail: 0.01726}
  density: 0.63
  packageGrams: 1000
  pieceGrams: 900
  unitGrams: {bag: 2270}
  categoryTags: ['en:yam-potatoes']

- id: cassava
  en: [Cassava, yuca, manioc]
  fr: [Manioc]
  family: potato
  aisle: produce
  illustration: potato
  agribalyse: {code: '54031', agriculture: 0.1264, processing: 0.00006045, packaging: 0, transport: 0.3627, retail: 0.01718}
  density: 0.87
  packageGrams: 800
  pieceGrams: 486
  unitGrams: {bag: 2270}
  categoryTags: ['en:cassava-roots']

- id: taro
  en: [Taro, taro root, eddo, dasheen, malanga]
  fr: [Taro, dachine]
  family: potato
  aisle: produce
  illustration: potato
  agribalyse: {code: '53200', agriculture: 0.1264, processing: 0, packaging: 0, transport: 0.344, retail: 0.01728}
  density: 0.44
  packageGrams: 500
  pieceGrams: 250
  unitGrams: {bag: 2270}
  categoryTags: ['en:fresh-taro-tubers']

- id: jerusalem-artichoke
  en: [Jerusalem artichokes, sunchoke]
  fr: [Topinambours]
  family: potato
  aisle: produce
  illustration: potato
  agribalyse: {code: '20196', agriculture: 0.2455, processing: 0.00006045, packaging: 0, transport: 0.1545, retail: 0.01718}
  density: 0.63
  packageGrams: 500
  pieceGrams: 70
  unitGrams: {bag: 2270}
  categoryTags: ['en:jerusalem-artichoke']

- id: instant-mashed-potato
  en: [Instant mashed potatoes, potato flakes, instant potato]
  gb: [Instant mash]
  fr: [Purée en flocons, flocons de pomme de terre, purée instantanée, purée mousline]
  family: potato
  aisle: pantry
  illustration: potato
  agribalyse: {code: '4022', agriculture: 0.435, processing: 0.631, packaging: 1.21, transport: 0.295, retail: 0.0172}
  density: 0.25
  packageGrams: 375
  unitGrams: {bag: 375}
  categoryTags: ['en:dehydrated-potato-flakes-with-milk', 'en:instant-mashed-potatoes', 'en:potato-flakes']

- id: potato-chip
  en: [Potato chips, chips, crisps, kettle chips, potato crisps, pringles, salt and vinegar chips, barbecue chips]
  gb: [Crisps]
  fr: [Chips, croustilles, chips de pomme de terre]
  family: savoury-snack
  aisle: snacks
  illustration: potato
  agribalyse: {code: '4004', agriculture: 0.756, processing: 0.233, packaging: 0.174, transport: 0.207, retail: 0.0269}
  density: 0.12
  packageGrams: 200
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:chips-and-fries', 'en:crisps', 'en:old-fashioned-style-potato-crisps', 'en:potato-crisps']

- id: vegetable-chip
  en: [Vegetable chips, veggie chips, plantain chips, sweet potato chips, veggie straws, kale chips]
  gb: [Vegetable crisps]
  fr: [Chips de légumes, croustilles de légumes]
  family: savoury-snack
  aisle: snacks
  illustration: potato
  agribalyse: {code: '4004', agriculture: 0.756, processing: 0.233, packaging: 0.174, transport: 0.207, retail: 0.0269}
  proxy: {en: 'Potato chips', fr: 'Chips'}
  density: 0.12
  packageGrams: 125
  unitGrams: {bag: 125}
  categoryTags: ['en:vegetable-crisps']

- id: carrot
  en: [Carrots, rainbow carrot, chantenay carrot]
  fr: [Carottes]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20009', agriculture: 0.07527, processing: 0.00006045, packaging: 0, transport: 0.2382, retail: 0.01718}
  density: 0.54
  packageGrams: 1000
  pieceGrams: 69
  unitGrams: {bunch: 600, bag: 1000}
  categoryTags: ['en:carrots']

- id: baby-carrot
  en: [Baby carrots, baby-cut carrot, carrot sticks]
  fr: [Mini-carottes, jeunes carottes, petites carottes]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20009', agriculture: 0.07527, processing: 0.00006045, packaging: 0, transport: 0.2382, retail: 0.01718}
  density: 0.54
  packageGrams: 450
  pieceGrams: 10
  unitGrams: {bag: 450}

- id: parsnip
  en: [Parsnips, parsley root]
  fr: [Panais]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20181', agriculture: 0.07528, processing: 0.00006048, packaging: 0, transport: 0.2384, retail: 0.0172}
  density: 0.56
  packageGrams: 500
  pieceGrams: 150
  categoryTags: ['en:parsnip']

- id: turnip
  en: [Turnips, white turnip]
  fr: [Navets, rabiole]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20064', agriculture: 0.07527, processing: 0, packaging: 0, transport: 0.2382, retail: 0.01727}
  density: 0.55
  packageGrams: 500
  pieceGrams: 151
  categoryTags: ['en:turnip']

- id: rutabaga
  en: [Rutabaga, yellow turnip, swede]
  gb: [Swede, neep]
  fr: [Rutabaga, chou-navet]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20201', agriculture: 0.07528, processing: 0.00006048, packaging: 0, transport: 0.2384, retail: 0.0172}
  density: 0.59
  packageGrams: 700
  pieceGrams: 454
  categoryTags: ['en:rutabaga']

- id: beet
  en: [Beets, beetroot, red beet, golden beet, chioggia beet]
  gb: [Beetroot]
  fr: [Betteraves, betterave rouge]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20091', agriculture: 0.08555, processing: 0.00006045, packaging: 0, transport: 0.2382, retail: 0.01718}
  density: 0.57
  packageGrams: 500
  pieceGrams: 120
  unitGrams: {bunch: 500}
  categoryTags: ['en:beetroot', 'en:raw-beetroot']

- id: celery-root
  en: [Celery root, celeriac]
  gb: [Celeriac]
  fr: [Céleri-rave, boule de céleri]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20055', agriculture: 0.07528, processing: 0.00006048, packaging: 0, transport: 0.2384, retail: 0.0172}
  density: 0.66
  packageGrams: 700
  pieceGrams: 700
  unitGrams: {head: 700}
  categoryTags: ['en:celeriac']

- id: radish
  en: [Radishes, red radish, breakfast radish, watermelon radish]
  fr: [Radis, radis rose, radis rouge]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20045', agriculture: 0.1077, processing: 0.00006052, packaging: 0, transport: 0.2386, retail: 0.01717}
  density: 0.49
  packageGrams: 250
  pieceGrams: 10
  unitGrams: {bunch: 250}
  categoryTags: ['en:radishes']

- id: daikon
  en: [Daikon, daikon radish, white radish, mooli, korean radish]
  fr: [Daïkon, radis blanc, radis chinois]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20089', agriculture: 0.1077, processing: 0.00006052, packaging: 0, transport: 0.2386, retail: 0.01717}
  proxy: {en: 'Black radish', fr: 'Radis noir'}
  density: 0.49
  packageGrams: 500
  pieceGrams: 428
  categoryTags: ['en:daikon-radishes']

- id: black-radish
  en: [Black radish]
  fr: [Radis noir]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20089', agriculture: 0.1077, processing: 0.00006052, packaging: 0, transport: 0.2386, retail: 0.01717}
  density: 0.49
  packageGrams: 500
  pieceGrams: 350
  categoryTags: ['en:black-radishes']

- id: kohlrabi
  en: [Kohlrabi]
  fr: [Chou-rave]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20065', agriculture: 0.07528, processing: 0, packaging: 0, transport: 0.2384, retail: 0.01744}
  density: 0.57
  packageGrams: 500
  pieceGrams: 300
  categoryTags: ['en:kohlrabi']

- id: salsify
  en: [Salsify, scorzonera]
  fr: [Salsifis, scorsonère]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20197', agriculture: 0.07528, processing: 0.00006048, packaging: 0, transport: 0.2384, retail: 0.0172}
  density: 0.56
  packageGrams: 500
  pieceGrams: 100
  categoryTags: ['en:salsifis']

- id: jicama
  en: [Jicama, yam bean]
  fr: [Jicama, pois patate]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20064', agriculture: 0.07527, processing: 0, packaging: 0, transport: 0.2382, retail: 0.01727}
  proxy: {en: 'Turnips', fr: 'Navets'}
  density: 0.51
  packageGrams: 500
  pieceGrams: 716

- id: lotus-root
  en: [Lotus root]
  fr: [Racine de lotus]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '53200', agriculture: 0.1264, processing: 0, packaging: 0, transport: 0.344, retail: 0.01728}
  proxy: {en: 'Taro', fr: 'Taro'}
  density: 0.51
  packageGrams: 500
  pieceGrams: 150

- id: onion
  en: [Onions, yellow onion, white onion, sweet onion, brown onion, spanish onion, vidalia onion, cooking onion]
  fr: [Oignons, oignon jaune, oignon blanc, oignon doux, oignon espagnol]
  family: onion
  aisle: produce
  illustration: onion
  agribalyse: {code: '20034', agriculture: 0.09182, processing: 0.00006227, packaging: 0, transport: 0.2436, retail: 0.01736}
  density: 0.68
  packageGrams: 1000
  pieceGrams: 122
  unitGrams: {slice: 14, bag: 1360}
  categoryTags: ['en:onions']

- id: red-onion
  en: [Red onions, purple onion]
  fr: [Oignons rouges]
  family: onion
  aisle: produce
  illustration: onion
  agribalyse: {code: '20034', agriculture: 0.09182, processing: 0.00006227, packaging: 0, transport: 0.2436, retail: 0.01736}
  density: 0.68
  packageGrams: 500
  pieceGrams: 122
  unitGrams: {slice: 14}
  categoryTags: ['en:red-onions']

- id: pearl-onion
  en: [Pearl onions, baby onion, cipollini onion, button onion, boiling onion]
  fr: [Oignons grelots, oignon perlé, petits oignons]
  family: onion
  aisle: produce
  illustration: onion
  agribalyse: {code: '20034', agriculture: 0.09182, processing: 0.00006227, packaging: 0, transport: 0.2436, retail: 0.01736}
  density: 0.68
  packageGrams: 280
  pieceGrams: 15

- id: green-onion
  en: [Green onions, scallion, spring onion, salad onion]
  gb: [Spring onions]
  fr: [Oignons nouveaux, oignon vert, cébette, ciboule, échalote verte, oignon frais]
  family: onion
  aisle: produce
  illustration: onion
  agribalyse: {code: '20034', agriculture: 0.09182, processing: 0.00006227, packaging: 0, transport: 0.2436, retail: 0.01736}
  proxy: {en: 'Onions', fr: 'Oignons'}
  density: 0.42
  packageGrams: 110
  pieceGrams: 16
  unitGrams: {bunch: 110, stalk: 15, sprig: 15}
  categoryTags: ['en:scallions']

- id: shallot
  en: [Shallots, banana shallot, echalion, eschalot]
  fr: [Échalotes, échalote française, échalote grise, échalion]
  family: onion
  aisle: produce
  illustration: onion
  agribalyse: {code: '20097', agriculture: 0.074, processing: 0.00006882, packaging: 0, transport: 0.2382, retail: 0.01618}
  density: 0.68
  packageGrams: 250
  pieceGrams: 35
  categoryTags: ['en:shallots']

- id: garlic
  en: [Garlic, garlic clove, garlic bulb, black garlic, green garlic]
  fr: [Ail, gousse d’ail, tête d’ail, ail rose]
  family: onion
  aisle: produce
  illustration: garlic
  agribalyse: {code: '11000', agriculture: 0.06728, processing: 0.0001544, packaging: 0, transport: 0.1584, retail: 0.01648}
  density: 0.57
  packageGrams: 60
  pieceGrams: 4
  unitGrams: {clove: 3.5, head: 55, jar: 200}
  categoryTags: ['en:fresh-garlics', 'en:garlics', 'en:garlics-and-their-products', 'en:green-garlic']

- id: leek
  en: [Leeks, baby leek]
  fr: [Poireaux, blanc de poireau]
  family: onion
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20039', agriculture: 0.1688, processing: 0.00006224, packaging: 0, transport: 0.2384, retail: 0.01736}
  density: 0.38
  packageGrams: 600
  pieceGrams: 202
  unitGrams: {stalk: 200, bunch: 600}
  categoryTags: ['en:leeks']

- id: lettuce
  en: [Lettuce, green leaf lettuce, red leaf lettuce, leaf lettuce, butter lettuce, butterhead lettuce, boston lettuce, bibb lettuce, oak leaf lettuce]
  gb: [Lettuce, round lettuce]
  fr: [Laitue, salade, salade verte, batavia, feuille de chêne, laitue frisée, laitue boston]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20031', agriculture: 0.1086, processing: 0.0003269, packaging: 0, transport: 0.2382, retail: 0.04475}
  density: 0.15
  packageGrams: 360
  pieceGrams: 360
  unitGrams: {handful: 25, bag: 150, head: 360, leaf: 15}
  categoryTags: ['en:lettuces']

- id: romaine-lettuce
  en: [Romaine lettuce, romaine, romaine heart, cos lettuce, cos, little gem, little gem lettuce, gem lettuce]
  fr: [Laitue romaine, romaine, sucrine, cœur de romaine, cœur de laitue]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20171', agriculture: 0.1086, processing: 0.0003269, packaging: 0, transport: 0.2382, retail: 0.04475}
  density: 0.2
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {handful: 25, bag: 150, head: 500, leaf: 15}
  categoryTags: ['en:romaine-lettuce']

- id: iceberg-lettuce
  en: [Iceberg lettuce, iceberg]
  fr: [Laitue iceberg, salade iceberg]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20200', agriculture: 0.1614, processing: 0.0003269, packaging: 0, transport: 0.2382, retail: 0.04475}
  density: 0.3
  packageGrams: 560
  pieceGrams: 560
  unitGrams: {handful: 25, bag: 150, head: 560, leaf: 12}
  categoryTags: ['en:iceberg-lettuce']

- id: salad-greens
  en: [Salad greens, mixed greens, spring mix, mesclun, salad mix, salad, salad leaves, mixed salad, mixed leaves, baby greens, bagged salad, green salad, greens, salad kit]
  gb: [Salad leaves]
  fr: [Mesclun, jeunes pousses, salade mélangée, salade en sachet, mélange printanier]
  family: salad-leaf
  aisle: produce
  illustration: green-salad
  agribalyse: {code: '20272', agriculture: 0.1086, processing: 0.0001926, packaging: 0, transport: 0.2382, retail: 0.1338}
  density: 0.15
  packageGrams: 150
  unitGrams: {handful: 25, bag: 150}
  categoryTags: ['en:mesclun']

- id: arugula
  en: [Arugula, rocket, wild rocket, rocket leaves, rucola]
  gb: [Rocket]
  fr: [Roquette]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20217', agriculture: 0.1086, processing: 0.0003269, packaging: 0, transport: 0.2382, retail: 0.04475}
  density: 0.09
  packageGrams: 150
  unitGrams: {handful: 25, bag: 150, bunch: 125}
  categoryTags: ['en:rocket']

- id: lambs-lettuce
  en: [Lamb’s lettuce, mache, corn salad greens]
  fr: [Mâche, doucette]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20099', agriculture: 0.1086, processing: 0.0003269, packaging: 0, transport: 0.2382, retail: 0.04475}
  density: 0.24
  packageGrams: 150
  unitGrams: {handful: 25, bag: 150}
  categoryTags: ['en:corn-salad']

- id: watercress
  en: [Watercress]
  fr: [Cresson, cresson de fontaine]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20022', agriculture: 0.1164, processing: 0, packaging: 0, transport: 0.2382, retail: 0.04517}
  density: 0.14
  packageGrams: 100
  unitGrams: {handful: 25, bag: 150, bunch: 120, sprig: 2.5}
  categoryTags: ['en:watercress']

- id: microgreen
  en: [Microgreens, garden cress, cress, pea shoots, mustard cress]
  gb: [Cress]
  fr: [Micropousses, cresson alénois, pousses de pois]
  family: salad-leaf
  aisle: produce
  illustration: seedling
  agribalyse: {code: '20199', agriculture: 0.1086, processing: 0.0003269, packaging: 0, transport: 0.2382, retail: 0.04475}
  density: 0.21
  packageGrams: 50
  unitGrams: {handful: 25, bag: 150}
  categoryTags: ['en:garden-cress']

- id: belgian-endive
  en: [Belgian endive, endive, witloof, chicory]
  gb: [Chicory]
  fr: [Endives, chicon]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20026', agriculture: 0.3408, processing: 0.0003272, packaging: 0, transport: 0.2384, retail: 0.0448}
  density: 0.38
  packageGrams: 500
  pieceGrams: 120
  unitGrams: {handful: 25, bag: 150, head: 120, leaf: 8}
  categoryTags: ['en:belgian-endives']

- id: frisee
  en: [Frisée, curly endive, frisee lettuce]
  fr: [Frisée, chicorée frisée, salade frisée]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20012', agriculture: 0.1088, processing: 0.0003272, packaging: 0, transport: 0.2384, retail: 0.0448}
  density: 0.21
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {handful: 25, bag: 150, head: 400}
  categoryTags: ['en:curly-endives']

- id: escarole
  en: [Escarole]
  fr: [Scarole]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20090', agriculture: 0.1086, processing: 0.0001926, packaging: 0, transport: 0.2382, retail: 0.1338}
  density: 0.21
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {handful: 25, bag: 150, head: 500}
  categoryTags: ['en:endives']

- id: radicchio
  en: [Radicchio, red chicory, treviso]
  fr: [Trévise, radicchio, chicorée rouge]
  family: salad-leaf
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20162', agriculture: 0.1088, processing: 0.0003272, packaging: 0, transport: 0.2384, retail: 0.0448}
  density: 0.17
  packageGrams: 250
  pieceGrams: 250
  unitGrams: {handful: 25, bag: 150, head: 250, leaf: 8}
  categoryTags: ['en:red-endives']

- id: alfalfa-sprout
  en: [Alfalfa sprouts, alfalfa, broccoli sprouts, radish sprouts]
  fr: [Graines germées, luzerne, alfalfa]
  family: salad-leaf
  aisle: produce
  illustration: seedling
  agribalyse: {code: '15029', agriculture: 1.225, processing: 0.0002205, packaging: 0.188, transport: 0.148, retail: 0.02425}
  density: 0.14
  packageGrams: 110
  unitGrams: {handful: 25, bag: 150}
  categoryTags: ['en:alfalfa-sprouts', 'en:sprouted-alfalfa-seeds']

- id: bean-sprout
  en: [Bean sprouts, beansprout, mung bean sprouts, soybean sprouts]
  fr: [Pousses de soja, germes de soja, fèves germées, pousses de haricot mungo]
  family: salad-leaf
  aisle: produce
  illustration: seedling
  agribalyse: {code: '20183', agriculture: 0.553, processing: 0.000142, packaging: 0, transport: 0.238, retail: 0.0257}
  density: 0.44
  packageGrams: 300
  unitGrams: {handful: 25, bag: 300}
  categoryTags: ['en:sprouted-mung-beans']

- id: spinach
  en: [Spinach, spinach leaves, leaf spinach]
  fr: [Épinards, épinards en branches]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20059', agriculture: 0.1164, processing: 0, packaging: 0, transport: 0.2386, retail: 0.0452}
  density: 0.13
  packageGrams: 300
  unitGrams: {handful: 30, bag: 280, bunch: 340, leaf: 10}
  categoryTags: ['en:fresh-spinachs', 'en:spinachs']

- id: baby-spinach
  en: [Baby spinach, baby spinach leaves, baby leaf spinach]
  fr: [Pousses d’épinard, jeunes épinards, bébés épinards]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20270', agriculture: 0.1164, processing: 0, packaging: 0, transport: 0.2386, retail: 0.0452}
  density: 0.13
  packageGrams: 150
  unitGrams: {handful: 30, bag: 150, bunch: 300}
  categoryTags: ['en:spinach-young-leaves']

- id: kale
  en: [Kale, curly kale, lacinato kale, tuscan kale, cavolo nero, dinosaur kale, baby kale]
  fr: [Chou kale, kale, chou frisé]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20218', agriculture: 0.2456, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.022}
  density: 0.28
  packageGrams: 300
  unitGrams: {handful: 30, bag: 280, bunch: 300, leaf: 20}
  categoryTags: ['en:curly-kale']

- id: swiss-chard
  en: [Swiss chard, chard, rainbow chard, silverbeet, beet greens]
  fr: [Blettes, bette, bette à carde]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20004', agriculture: 0.1168, processing: 0, packaging: 0, transport: 0.2384, retail: 0.0452}
  density: 0.15
  packageGrams: 400
  unitGrams: {handful: 30, bag: 280, bunch: 300, leaf: 48, stalk: 48}
  categoryTags: ['en:chards']

- id: collard-greens
  en: [Collard greens, collard, spring greens, mustard greens, turnip greens, leafy greens]
  fr: [Chou cavalier, feuilles de moutarde, légumes-feuilles]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20218', agriculture: 0.2456, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.022}
  proxy: {en: 'Kale', fr: 'Chou kale'}
  density: 0.15
  packageGrams: 300
  unitGrams: {handful: 30, bag: 280, bunch: 300, leaf: 30}
  categoryTags: ['en:collard-greens', 'en:mustard-greens']

- id: bok-choy
  en: [Bok choy, pak choi, baby bok choy, choy sum, tatsoi]
  gb: [Pak choi]
  fr: [Pak-choï, bok choy, chou pak-choï]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20167', agriculture: 0.2456, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.022}
  density: 0.3
  packageGrams: 300
  pieceGrams: 150
  unitGrams: {handful: 30, bag: 280, bunch: 300, head: 300}
  categoryTags: ['en:bok-choy']

- id: sorrel
  en: [Sorrel]
  fr: [Oseille]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20111', agriculture: 0.1088, processing: 0, packaging: 0, transport: 0.2384, retail: 0.0452}
  density: 0.56
  packageGrams: 100
  unitGrams: {handful: 30, bag: 280, bunch: 100}
  categoryTags: ['en:fresh-sorrel', 'en:sorrel']

- id: dandelion-greens
  en: [Dandelion greens, dandelion]
  fr: [Pissenlit]
  family: cooking-greens
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20038', agriculture: 0.1086, processing: 0.0003269, packaging: 0, transport: 0.2382, retail: 0.04475}
  density: 0.23
  packageGrams: 300
  unitGrams: {handful: 30, bag: 280, bunch: 300}

- id: samphire
  en: [Samphire, sea beans, sea asparagus]
  fr: [Salicorne]
  family: cooking-greens
  aisle: produce
  illustration: herb
  agribalyse: {code: '20283', agriculture: 0.5384, processing: 0.0001928, packaging: 0, transport: 0.2384, retail: 0.1336}
  density: 0.5
  packageGrams: 100
  unitGrams: {handful: 30, bag: 280, bunch: 300}
  categoryTags: ['en:glasswort']

- id: cabbage
  en: [Cabbage, green cabbage, white cabbage, pointed cabbage, sweetheart cabbage, hispi cabbage]
  fr: [Chou, chou blanc, chou pointu, chou cabus]
  family: brassica
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20116', agriculture: 0.2848, processing: 0, packaging: 0, transport: 0.2384, retail: 0.02208}
  density: 0.38
  packageGrams: 900
  pieceGrams: 1100
  unitGrams: {head: 1100, leaf: 23}
  categoryTags: ['en:cabbages']

- id: savoy-cabbage
  en: [Savoy cabbage]
  fr: [Chou vert, chou de Milan, chou de Savoie]
  family: brassica
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20069', agriculture: 0.2456, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.022}
  density: 0.3
  packageGrams: 900
  pieceGrams: 900
  unitGrams: {head: 900, leaf: 23}

- id: red-cabbage
  en: [Red cabbage, purple cabbage]
  fr: [Chou rouge]
  family: brassica
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20014', agriculture: 0.2992, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.022}
  density: 0.38
  packageGrams: 900
  pieceGrams: 1000
  unitGrams: {head: 1000, leaf: 23}
  categoryTags: ['en:red-cabbage']

- id: napa-cabbage
  en: [Napa cabbage, chinese cabbage, chinese leaf, wombok]
  gb: [Chinese leaf]
  fr: [Chou chinois, chou nappa, pé-tsaï]
  family: brassica
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20167', agriculture: 0.2456, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.022}
  density: 0.32
  packageGrams: 900
  pieceGrams: 900
  unitGrams: {head: 900, leaf: 30}
  categoryTags: ['en:chinese-cabbage']

- id: coleslaw-mix
  en: [Coleslaw mix, slaw mix, broccoli slaw]
  fr: [Mélange pour salade de chou]
  family: brassica
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20116', agriculture: 0.2848, processing: 0, packaging: 0, transport: 0.2384, retail: 0.02208}
  proxy: {en: 'Cabbage', fr: 'Chou'}
  density: 0.38
  packageGrams: 400
  unitGrams: {bag: 400}

- id: brussels-sprout
  en: [Brussels sprouts, sprouts]
  fr: [Choux de Bruxelles]
  family: brassica
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20058', agriculture: 0.2455, processing: 0.0001064, packaging: 0, transport: 0.2382, retail: 0.022}
  density: 0.37
  packageGrams: 500
  pieceGrams: 21
  unitGrams: {bag: 500}
  categoryTags: ['en:brussels-sprouts']

- id: broccoli
  en: [Broccoli, broccoli floret, broccoli crown, calabrese]
  fr: [Brocoli, fleurettes de brocoli]
  family: brassica
  aisle: produce
  illustration: broccoli
  agribalyse: {code: '20057', agriculture: 0.4296, processing: 0.000164, packaging: 0, transport: 0.2384, retail: 0.02792}
  density: 0.39
  packageGrams: 450
  pieceGrams: 450
  unitGrams: {head: 450, bunch: 600, stalk: 150}
  categoryTags: ['en:broccoli']

- id: broccolini
  en: [Broccolini, tenderstem broccoli, tenderstem, sprouting broccoli, purple sprouting broccoli, broccoli rabe, rapini, chinese broccoli, gai lan]
  gb: [Tenderstem broccoli]
  fr: [Broccolini, rapini, brocoli chinois]
  family: brassica
  aisle: produce
  illustration: broccoli
  agribalyse: {code: '20057', agriculture: 0.4296, processing: 0.000164, packaging: 0, transport: 0.2384, retail: 0.02792}
  proxy: {en: 'Broccoli', fr: 'Brocoli'}
  density: 0.17
  packageGrams: 220
  pieceGrams: 20
  unitGrams: {bunch: 220, stalk: 20}

- id: cauliflower
  en: [Cauliflower, cauliflower floret, cauliflower rice, riced cauliflower]
  fr: [Chou-fleur, riz de chou-fleur]
  family: brassica
  aisle: produce
  illustration: broccoli
  agribalyse: {code: '20016', agriculture: 0.2456, processing: 0.000164, packaging: 0, transport: 0.2384, retail: 0.02792}
  density: 0.45
  packageGrams: 850
  pieceGrams: 850
  unitGrams: {head: 850}
  categoryTags: ['en:cauliflowers']

- id: romanesco
  en: [Romanesco, romanesco broccoli, romanesco cauliflower]
  fr: [Chou romanesco, romanesco]
  family: brassica
  aisle: produce
  illustration: broccoli
  agribalyse: {code: '20280', agriculture: 0.2456, processing: 0.000164, packaging: 0, transport: 0.2384, retail: 0.02792}
  density: 0.27
  packageGrams: 700
  pieceGrams: 700
  unitGrams: {head: 700}
  categoryTags: ['en:romanesco']

- id: bell-pepper
  en: [Bell peppers, sweet pepper, capsicum, mixed peppers, mini pepper, mini sweet pepper, romano pepper, pointed pepper]
  fr: [Poivrons, mini-poivron, piment doux]
  family: summer-vegetable
  aisle: produce
  illustration: bell-pepper
  agribalyse: {code: '20041', agriculture: 0.1976, processing: 0, packaging: 0, transport: 0.2856, retail: 0.02464}
  density: 0.63
  packageGrams: 450
  pieceGrams: 145
  categoryTags: ['en:sweet-peppers']

- id: red-bell-pepper
  en: [Red bell peppers, red pepper, sweet red pepper, red capsicum]
  gb: [Red peppers]
  fr: [Poivrons rouges]
  family: summer-vegetable
  aisle: produce
  illustration: bell-pepper
  agribalyse: {code: '20087', agriculture: 0.1976, processing: 0, packaging: 0, transport: 0.2856, retail: 0.02464}
  density: 0.63
  packageGrams: 300
  pieceGrams: 145
  categoryTags: ['en:red-bell-peppers', 'en:red-peppers']

- id: green-bell-pepper
  en: [Green bell peppers, green pepper, green capsicum]
  gb: [Green peppers]
  fr: [Poivrons verts]
  family: summer-vegetable
  aisle: produce
  illustration: bell-pepper
  agribalyse: {code: '20085', agriculture: 0.1976, processing: 0, packaging: 0, transport: 0.2856, retail: 0.02464}
  density: 0.63
  packageGrams: 300
  pieceGrams: 145
  categoryTags: ['en:green-peppers', 'en:green-sweet-peppers']

- id: yellow-bell-pepper
  en: [Yellow bell peppers, yellow pepper, orange bell pepper, orange pepper]
  gb: [Yellow peppers]
  fr: [Poivrons jaunes, poivron orange]
  family: summer-vegetable
  aisle: produce
  illustration: bell-pepper
  agribalyse: {code: '20168', agriculture: 0.1976, processing: 0, packaging: 0, transport: 0.2856, retail: 0.02464}
  density: 0.63
  packageGrams: 300
  pieceGrams: 145
  categoryTags: ['en:yellow-sweet-peppers']

- id: chili-pepper
  en: [Chili peppers, chile, chilli, chili, chile pepper, chilli pepper, hot pepper, red chili, red chilli, red chile, green chili, green chilli, green chile, red chili pepper, green chili pepper, green chile pepper, thai chili, thai chile, bird’s eye chilli, bird’s eye chili, serrano, serrano pepper, serrano chile, fresno chile, habanero, habanero pepper, scotch bonnet, scotch bonnet pepper]
  gb: [Chillies]
  fr: [Piments, piment rouge, piment vert, piment oiseau, piment fort, piment antillais]
  family: summer-vegetable
  aisle: produce
  illustration: hot-pepper
  agribalyse: {code: '20151', agriculture: 0.1976, processing: 0.0001304, packaging: 0, transport: 0.2856, retail: 0.02448}
  density: 0.63
  packageGrams: 60
  pieceGrams: 15

- id: jalapeno
  en: [Jalapeños, jalapeño pepper, jalapeño chile]
  fr: [Jalapeños, piment jalapeño]
  family: summer-vegetable
  aisle: produce
  illustration: hot-pepper
  agribalyse: {code: '20151', agriculture: 0.1976, processing: 0.0001304, packaging: 0, transport: 0.2856, retail: 0.02448}
  density: 0.38
  packageGrams: 100
  pieceGrams: 15
  categoryTags: ['en:jalapenos']

- id: poblano-pepper
  en: [Poblano peppers, poblano, poblano chile, anaheim pepper, anaheim chile, banana pepper, cubanelle pepper, hatch chile]
  fr: [Piments poblano, poblano, piment banane]
  family: summer-vegetable
  aisle: produce
  illustration: hot-pepper
  agribalyse: {code: '20151', agriculture: 0.1976, processing: 0.0001304, packaging: 0, transport: 0.2856, retail: 0.02448}
  density: 0.63
  packageGrams: 300
  pieceGrams: 100

- id: shishito-pepper
  en: [Shishito peppers, shishito, padrón pepper]
  gb: [Padrón peppers]
  fr: [Piments de Padrón, piment shishito]
  family: summer-vegetable
  aisle: produce
  illustration: hot-pepper
  agribalyse: {code: '20151', agriculture: 0.1976, processing: 0.0001304, packaging: 0, transport: 0.2856, retail: 0.02448}
  density: 0.63
  packageGrams: 200
  pieceGrams: 10

- id: cucumber
  en: [Cucumber, english cucumber, seedless cucumber, field cucumber]
  fr: [Concombre, concombre anglais]
  family: summer-vegetable
  aisle: produce
  illustration: cucumber
  agribalyse: {code: '20019', agriculture: 0.1782, processing: 0.00008627, packaging: 0, transport: 0.2382, retail: 0.01991}
  density: 0.44
  packageGrams: 310
  pieceGrams: 310
  unitGrams: {slice: 7}
  categoryTags: ['en:cucumbers']

- id: mini-cucumber
  en: [Mini cucumbers, persian cucumber, baby cucumber, lebanese cucumber, kirby cucumber, pickling cucumber]
  fr: [Mini-concombres, concombre libanais]
  family: summer-vegetable
  aisle: produce
  illustration: cucumber
  agribalyse: {code: '20019', agriculture: 0.1782, processing: 0.00008627, packaging: 0, transport: 0.2382, retail: 0.01991}
  density: 0.44
  packageGrams: 400
  pieceGrams: 85

- id: zucchini
  en: [Zucchini, courgette, zucchini noodles, zoodles, courgetti]
  gb: [Courgettes, marrow]
  fr: [Courgettes, zucchini]
  family: summer-vegetable
  aisle: produce
  illustration: cucumber
  agribalyse: {code: '20020', agriculture: 0.1645, processing: 0.00009727, packaging: 0, transport: 0.2382, retail: 0.021}
  density: 0.52
  packageGrams: 600
  pieceGrams: 206
  categoryTags: ['en:zucchini']

- id: yellow-squash
  en: [Yellow squash, summer squash, crookneck squash, pattypan squash]
  fr: [Courgettes jaunes, pâtisson]
  family: summer-vegetable
  aisle: produce
  illustration: cucumber
  agribalyse: {code: '20020', agriculture: 0.1645, processing: 0.00009727, packaging: 0, transport: 0.2382, retail: 0.021}
  proxy: {en: 'Zucchini', fr: 'Courgettes'}
  density: 0.48
  packageGrams: 450
  pieceGrams: 206
  categoryTags: ['en:pattypan-squash']

- id: eggplant
  en: [Eggplant, aubergine, japanese eggplant, brinjal, chinese eggplant]
  gb: [Aubergines]
  fr: [Aubergines]
  family: summer-vegetable
  aisle: produce
  illustration: eggplant
  agribalyse: {code: '20053', agriculture: 0.1645, processing: 0.00009727, packaging: 0, transport: 0.2382, retail: 0.021}
  density: 0.35
  packageGrams: 450
  pieceGrams: 400
  categoryTags: ['en:aubergines']

- id: okra
  en: [Okra, bhindi]
  fr: [Gombos, okra]
  family: summer-vegetable
  aisle: produce
  illustration: cucumber
  agribalyse: {code: '58103', agriculture: 0.3986, processing: 0.0002733, packaging: 0.4123, transport: 0.4178, retail: 0.02568}
  density: 0.42
  packageGrams: 250
  pieceGrams: 12
  categoryTags: ['en:okra-cooked-without-salt', 'en:okras']

- id: nopale
  en: [Nopales, nopal, cactus paddle]
  fr: [Nopal]
  family: summer-vegetable
  aisle: produce
  illustration: cactus
  agribalyse: {code: '13063', agriculture: 0.06273, processing: 0.00001727, packaging: 0, transport: 0.2473, retail: 0.01273}
  proxy: {en: 'Prickly pears', fr: 'Figues de Barbarie'}
  density: 0.36
  packageGrams: 450
  pieceGrams: 100

- id: chayote
  en: [Chayote, christophine, mirliton]
  fr: [Chayote, christophine, chouchou]
  family: summer-vegetable
  aisle: produce
  illustration: pear
  agribalyse: {code: '20020', agriculture: 0.1645, processing: 0.00009727, packaging: 0, transport: 0.2382, retail: 0.021}
  proxy: {en: 'Zucchini', fr: 'Courgettes'}
  density: 0.56
  packageGrams: 450
  pieceGrams: 200

- id: bitter-melon
  en: [Bitter melon, bitter gourd, karela]
  fr: [Margose, melon amer]
  family: summer-vegetable
  aisle: produce
  illustration: cucumber
  agribalyse: {code: '20020', agriculture: 0.1645, processing: 0.00009727, packaging: 0, transport: 0.2382, retail: 0.021}
  proxy: {en: 'Zucchini', fr: 'Courgettes'}
  density: 0.39
  packageGrams: 450
  pieceGrams: 150

- id: corn-on-the-cob
  en: [Corn on the cob, corn cob, ear of corn, sweetcorn cob, fresh corn]
  fr: [Épis de maïs, maïs en épi, blé d’Inde]
  family: summer-vegetable
  aisle: produce
  illustration: ear-of-corn
  agribalyse: {code: '20108', agriculture: 0.447, processing: 0.121, packaging: 0.12, transport: 0.211, retail: 0.0665}
  proxy: {en: 'Frozen corn on the cob', fr: 'Épis de maïs surgelés'}
  density: 0.61
  packageGrams: 1000
  pieceGrams: 250
  unitGrams: {ear: 250}
  categoryTags: ['en:corn-on-the-cob', 'en:fresh-corn']

- id: baby-corn
  en: [Baby corn, baby sweetcorn]
  fr: [Mini-épis de maïs, mini-maïs]
  family: summer-vegetable
  aisle: produce
  illustration: ear-of-corn
  agribalyse: {code: '20108', agriculture: 0.447, processing: 0.121, packaging: 0.12, transport: 0.211, retail: 0.0665}
  proxy: {en: 'Frozen corn on the cob', fr: 'Épis de maïs surgelés'}
  density: 0.61
  packageGrams: 175
  pieceGrams: 10

- id: butternut-squash
  en: [Butternut squash, butternut, squash, winter squash]
  fr: [Courge butternut, butternut, courge, doubeurre, courge musquée]
  family: winter-squash
  aisle: produce
  illustration: jack-o-lantern
  agribalyse: {code: '20138', agriculture: 0.164, processing: 0, packaging: 0, transport: 0.26, retail: 0.02208}
  density: 0.59
  packageGrams: 1200
  pieceGrams: 1200
  categoryTags: ['en:butternut-squashes', 'en:squash']

- id: pumpkin
  en: [Pumpkin, pie pumpkin, sugar pumpkin]
  fr: [Potiron, citrouille]
  family: winter-squash
  aisle: produce
  illustration: jack-o-lantern
  agribalyse: {code: '20044', agriculture: 0.164, processing: 0.0001064, packaging: 0, transport: 0.26, retail: 0.022}
  density: 0.49
  packageGrams: 2000
  pieceGrams: 2000
  categoryTags: ['en:pumpkins']

- id: red-kuri-squash
  en: [Red kuri squash, kabocha, kabocha squash, hokkaido squash, onion squash]
  fr: [Potimarron, courge kabocha]
  family: winter-squash
  aisle: produce
  illustration: jack-o-lantern
  agribalyse: {code: '20132', agriculture: 0.164, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.022}
  density: 0.49
  packageGrams: 1200
  pieceGrams: 1200
  categoryTags: ['en:kabocha-squashes', 'en:red-kuri-squash']

- id: acorn-squash
  en: [Acorn squash, delicata squash]
  fr: [Courge poivrée, courgeron, courge delicata]
  family: winter-squash
  aisle: produce
  illustration: jack-o-lantern
  agribalyse: {code: '20139', agriculture: 0.164, processing: 0, packaging: 0, transport: 0.26, retail: 0.02208}
  density: 0.59
  packageGrams: 570
  pieceGrams: 570

- id: spaghetti-squash
  en: [Spaghetti squash]
  fr: [Courge spaghetti]
  family: winter-squash
  aisle: produce
  illustration: jack-o-lantern
  agribalyse: {code: '20145', agriculture: 0.164, processing: 0, packaging: 0, transport: 0.26, retail: 0.02208}
  density: 0.43
  packageGrams: 1200
  pieceGrams: 1300
  categoryTags: ['en:spaghetti-squash-pulp', 'en:spaghetti-squashes']

- id: celery
  en: [Celery, celery stalk, celery rib, celery stick, celery heart, celery leaves]
  fr: [Céleri, céleri branche, branche de céleri, pied de céleri]
  family: stem-vegetable
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20023', agriculture: 0.4287, processing: 0.00006052, packaging: 0, transport: 0.2386, retail: 0.01717}
  density: 0.43
  packageGrams: 450
  pieceGrams: 45
  unitGrams: {stalk: 45, stick: 45, head: 550, bunch: 550}
  categoryTags: ['en:celery']

- id: fennel
  en: [Fennel, fennel bulb, fennel frond]
  fr: [Fenouil, bulbe de fenouil]
  family: stem-vegetable
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20028', agriculture: 0.3992, processing: 0.0001064, packaging: 0, transport: 0.3288, retail: 0.022}
  density: 0.37
  packageGrams: 450
  pieceGrams: 320
  unitGrams: {head: 320}
  categoryTags: ['en:fennel']

- id: asparagus
  en: [Asparagus, asparagus spear, asparagus tips, green asparagus]
  fr: [Asperges, asperge verte]
  family: stem-vegetable
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20279', agriculture: 0.5808, processing: 0.0001066, packaging: 0, transport: 0.2497, retail: 0.02198}
  density: 0.57
  packageGrams: 450
  pieceGrams: 25
  unitGrams: {bunch: 450, stalk: 25}
  categoryTags: ['en:green-asparagus']

- id: white-asparagus
  en: [White asparagus]
  fr: [Asperges blanches]
  family: stem-vegetable
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20282', agriculture: 0.5808, processing: 0.0001066, packaging: 0, transport: 0.2497, retail: 0.02198}
  density: 0.57
  packageGrams: 450
  pieceGrams: 45
  unitGrams: {bunch: 500, stalk: 45}
  categoryTags: ['en:white-asparagus']

- id: artichoke
  en: [Artichokes, globe artichoke, baby artichoke]
  fr: [Artichauts, artichaut poivrade]
  family: stem-vegetable
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '20052', agriculture: 0.246, processing: 0.0001064, packaging: 0, transport: 0.2384, retail: 0.02196}
  density: 0.71
  packageGrams: 640
  pieceGrams: 320
  unitGrams: {head: 320}
  categoryTags: ['en:artichokes']

- id: fiddlehead
  en: [Fiddleheads, fiddlehead fern]
  fr: [Têtes de violon, crosses de fougère]
  family: stem-vegetable
  aisle: produce
  illustration: herb
  agribalyse: {code: '20279', agriculture: 0.5808, processing: 0.0001066, packaging: 0, transport: 0.2497, retail: 0.02198}
  proxy: {en: 'Asparagus', fr: 'Asperges'}
  density: 0.55
  packageGrams: 225

- id: green-bean
  en: [Green beans, string bean, french bean, fine bean, snap bean, haricots verts, long bean]
  fr: [Haricots verts, fèves vertes]
  family: green-bean
  aisle: produce
  illustration: pea-pod
  agribalyse: {code: '20061_1', agriculture: 0.1064, processing: 0.0001427, packaging: 0, transport: 0.2382, retail: 0.02564}
  density: 0.42
  packageGrams: 400
  pieceGrams: 6
  unitGrams: {handful: 60, bag: 340}
  categoryTags: ['en:green-beans']

- id: wax-bean
  en: [Wax beans, yellow bean]
  fr: [Haricots beurre, haricot jaune, fèves jaunes]
  family: green-bean
  aisle: produce
  illustration: pea-pod
  agribalyse: {code: '20195', agriculture: 0.1064, processing: 0.0001424, packaging: 0, transport: 0.2384, retail: 0.02568}
  density: 0.42
  packageGrams: 400
  unitGrams: {handful: 60}

- id: runner-bean
  en: [Runner beans, flat bean]
  fr: [Haricots plats]
  family: green-bean
  aisle: produce
  illustration: pea-pod
  agribalyse: {code: '20269', agriculture: 0.1064, processing: 0.0001424, packaging: 0, transport: 0.2384, retail: 0.02568}
  density: 0.42
  packageGrams: 400
  unitGrams: {handful: 60}
  categoryTags: ['en:flat-beans']

- id: snow-pea
  en: [Snow peas, mangetout, mange tout, pea pod]
  gb: [Mangetout]
  fr: [Pois gourmands, pois mange-tout, mange-tout]
  family: green-bean
  aisle: produce
  illustration: pea-pod
  agribalyse: {code: '20173', agriculture: 0.436, processing: 0.0001608, packaging: 0, transport: 0.2384, retail: 0.0276}
  density: 0.41
  packageGrams: 200
  pieceGrams: 3.5
  unitGrams: {handful: 60}
  categoryTags: ['en:snow-peas']

- id: sugar-snap-pea
  en: [Sugar snap peas, snap pea, sugar snap]
  fr: [Pois sucrés, pois croquants]
  family: green-bean
  aisle: produce
  illustration: pea-pod
  agribalyse: {code: '20173', agriculture: 0.436, processing: 0.0001608, packaging: 0, transport: 0.2384, retail: 0.0276}
  density: 0.41
  packageGrams: 225
  pieceGrams: 4
  unitGrams: {handful: 60}

- id: fresh-pea
  en: [Fresh peas, shelling pea, english pea, peas in the pod]
  fr: [Petits pois frais, petits pois à écosser]
  family: green-bean
  aisle: produce
  illustration: pea-pod
  agribalyse: {code: '20072', agriculture: 0.436, processing: 0.000161, packaging: 0, transport: 0.238, retail: 0.0276}
  density: 0.61
  packageGrams: 400
  unitGrams: {handful: 60}
  categoryTags: ['en:fresh-green-peas']

- id: mushroom
  en: [Mushrooms, button mushroom, white mushroom, cremini mushroom, cremini, crimini mushroom, baby bella mushroom, baby bella, brown mushroom, chestnut mushroom, closed cup mushroom, mixed mushrooms]
  fr: [Champignons de Paris, champignon, champignon blanc, champignon brun, champignon café]
  family: mushroom
  aisle: produce
  illustration: brown-mushroom
  agribalyse: {code: '20101', agriculture: 0.949, processing: 0.102, packaging: 0.12, transport: 0.224, retail: 0.0664}
  proxy: {en: 'Frozen mixed vegetables', fr: 'Mélange de légumes surgelés'}
  density: 0.3
  packageGrams: 250
  pieceGrams: 19
  unitGrams: {handful: 50, can: 200}
  categoryTags: ['en:chestnut-mushrooms', 'en:cremini', 'en:mushrooms']

- id: portobello-mushroom
  en: [Portobello mushrooms, portobello, portabella mushroom, flat mushroom, field mushroom, portobello cap]
  fr: [Champignons portobello, portobello]
  family: mushroom
  aisle: produce
  illustration: brown-mushroom
  agribalyse: {code: '20101', agriculture: 0.949, processing: 0.102, packaging: 0.12, transport: 0.224, retail: 0.0664}
  proxy: {en: 'Frozen mixed vegetables', fr: 'Mélange de légumes surgelés'}
  density: 0.36
  packageGrams: 250
  pieceGrams: 85
  unitGrams: {handful: 50}
  categoryTags: ['en:field-mushrooms']

- id: shiitake-mushroom
  en: [Shiitake mushrooms, shiitake]
  fr: [Shiitakés, champignon shiitaké]
  family: mushroom
  aisle: produce
  illustration: brown-mushroom
  agribalyse: {code: '20101', agriculture: 0.949, processing: 0.102, packaging: 0.12, transport: 0.224, retail: 0.0664}
  proxy: {en: 'Frozen mixed vegetables', fr: 'Mélange de légumes surgelés'}
  density: 0.3
  packageGrams: 150
  pieceGrams: 19
  unitGrams: {handful: 50}
  categoryTags: ['en:shiitake-mushrooms']

- id: oyster-mushroom
  en: [Oyster mushrooms, king oyster mushroom, enoki, enoki mushroom, maitake, maitake mushroom, shimeji, king trumpet mushroom]
  fr: [Pleurotes, enoki]
  family: mushroom
  aisle: produce
  illustration: brown-mushroom
  agribalyse: {code: '20101', agriculture: 0.949, processing: 0.102, packaging: 0.12, transport: 0.224, retail: 0.0664}
  proxy: {en: 'Frozen mixed vegetables', fr: 'Mélange de légumes surgelés'}
  density: 0.36
  packageGrams: 150
  pieceGrams: 20
  unitGrams: {handful: 50}
  categoryTags: ['en:king-trumpet-mushrooms', 'en:oyster-mushrooms']

- id: wild-mushroom
  en: [Wild mushrooms, chanterelle, chanterelle mushroom, girolle, cep, fresh porcini]
  fr: [Champignons des bois, girolle, cèpe, chanterelle, champignon sauvage, trompette de la mort, bolet]
  family: mushroom
  aisle: produce
  illustration: brown-mushroom
  agribalyse: {code: '20101', agriculture: 0.949, processing: 0.102, packaging: 0.12, transport: 0.224, retail: 0.0664}
  proxy: {en: 'Frozen mixed vegetables', fr: 'Mélange de légumes surgelés'}
  density: 0.23
  packageGrams: 200
  pieceGrams: 15
  unitGrams: {handful: 50}
  categoryTags: ['en:chanterelles', 'en:porcini-mushrooms']

- id: morel
  en: [Morels, morel mushroom]
  fr: [Morilles]
  family: mushroom
  aisle: produce
  illustration: brown-mushroom
  agribalyse: {code: '20105', agriculture: 4.592, processing: 0.0003272, packaging: 0, transport: 0.2384, retail: 0.0448}
  density: 0.28
  packageGrams: 100
  pieceGrams: 13
  unitGrams: {handful: 50}
  categoryTags: ['en:morel']
  swaps: morel

- id: dried-mushroom
  en: [Dried mushrooms, dried porcini, porcini, porcini mushroom, dried shiitake, dried shiitake mushroom, wood ear mushroom]
  fr: [Champignons séchés, cèpes séchés, champignon noir]
  family: mushroom
  aisle: pantry
  illustration: brown-mushroom
  agribalyse: {code: '20105', agriculture: 4.592, processing: 0.0003272, packaging: 0, transport: 0.2384, retail: 0.0448}
  proxy: {en: 'Morels', fr: 'Morilles'}
  density: 0.15
  packageGrams: 30
  pieceGrams: 4
  unitGrams: {handful: 10}
  categoryTags: ['en:dried-mushrooms', 'en:dried-shiitake-mushrooms']

- id: truffle
  en: [Truffle, black truffle, white truffle]
  fr: [Truffe, truffe noire]
  family: mushroom
  aisle: produce
  illustration: brown-mushroom
  agribalyse: {code: '20105', agriculture: 4.592, processing: 0.0003272, packaging: 0, transport: 0.2384, retail: 0.0448}
  proxy: {en: 'Morels', fr: 'Morilles'}
  density: 0.5
  packageGrams: 25
  pieceGrams: 25
  unitGrams: {handful: 50}
  categoryTags: ['en:truffles']

- id: frozen-pea
  en: [Frozen peas, peas, green peas, garden peas, petits pois, sweet peas, baby peas]
  fr: [Petits pois surgelés, petits pois, pois verts, pois]
  family: frozen-vegetable
  aisle: frozen
  illustration: pea-pod
  agribalyse: {code: '20084', agriculture: 0.319, processing: 0.0728, packaging: 0.12, transport: 0.205, retail: 0.0664}
  density: 0.57
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:green-peas', 'en:peas']

- id: frozen-mixed-vegetable
  en: [Frozen mixed vegetables, mixed vegetables, frozen vegetables, frozen veg, mixed veg, vegetable medley, frozen veggies]
  fr: [Légumes surgelés, mélange de légumes, macédoine surgelée, julienne de légumes, jardinière de légumes, légumes congelés]
  family: frozen-vegetable
  aisle: frozen
  illustration: broccoli
  agribalyse: {code: '20101', agriculture: 0.949, processing: 0.102, packaging: 0.12, transport: 0.224, retail: 0.0664}
  density: 0.77
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:frozen-mixed-vegetables', 'en:frozen-vegetables', 'en:mixed-vegetables']

- id: stir-fry-vegetable
  en: [Stir-fry vegetables, stir-fry mix, stir-fry veg, wok vegetables]
  fr: [Poêlée de légumes, légumes pour wok, légumes à sauté]
  family: frozen-vegetable
  aisle: frozen
  illustration: broccoli
  agribalyse: {code: '20273', agriculture: 0.187, processing: 0.229, packaging: 0.153, transport: 0.26, retail: 0.0666}
  density: 0.77
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:frozen-pan-fried-asian-style-vegetables', 'en:frozen-pan-fried-mediterranean-style-grilled-vegetables', 'en:frozen-pan-fried-vegetables-with-mushrooms-country-style', 'en:frozen-pan-fried-vegetables-without-mushrooms']

- id: frozen-spinach
  en: [Frozen spinach, frozen chopped spinach]
  fr: [Épinards surgelés, épinards hachés]
  family: frozen-vegetable
  aisle: frozen
  illustration: leafy-green
  agribalyse: {code: '20083', agriculture: 0.109, processing: 0.0786, packaging: 0.12, transport: 0.231, retail: 0.0665}
  density: 0.66
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:frozen-spinachs']

- id: frozen-broccoli
  en: [Frozen broccoli]
  fr: [Brocoli surgelé]
  family: frozen-vegetable
  aisle: frozen
  illustration: broccoli
  agribalyse: {code: '20204', agriculture: 0.486, processing: 0.121, packaging: 0.12, transport: 0.238, retail: 0.0664}
  density: 0.66
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:frozen-broccolis']

- id: frozen-cauliflower
  en: [Frozen cauliflower]
  fr: [Chou-fleur surgelé]
  family: frozen-vegetable
  aisle: frozen
  illustration: broccoli
  agribalyse: {code: '20082', agriculture: 0.278, processing: 0.121, packaging: 0.12, transport: 0.238, retail: 0.0664}
  density: 0.56
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:frozen-cauliflower-florets']

- id: frozen-green-bean
  en: [Frozen green beans]
  fr: [Haricots verts surgelés]
  family: frozen-vegetable
  aisle: frozen
  illustration: pea-pod
  agribalyse: {code: '20070', agriculture: 0.121, processing: 0.121, packaging: 0.12, transport: 0.206, retail: 0.174}
  density: 0.51
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:frozen-green-beans']

- id: frozen-corn
  en: [Frozen corn, frozen sweetcorn, frozen corn kernels]
  gb: [Frozen sweetcorn]
  fr: [Maïs surgelé]
  family: frozen-vegetable
  aisle: frozen
  illustration: ear-of-corn
  agribalyse: {code: '20233', agriculture: 0.358, processing: 0.0728, packaging: 0.12, transport: 0.209, retail: 0.0665}
  density: 0.57
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:frozen-corn']

- id: peas-and-carrot
  en: [Peas and carrots]
  fr: [Petits pois carottes, pois et carottes]
  family: frozen-vegetable
  aisle: frozen
  illustration: pea-pod
  agribalyse: {code: '20214', agriculture: 0.17, processing: 0.231, packaging: 0.12, transport: 0.222, retail: 0.0664}
  density: 0.59
  packageGrams: 500
  unitGrams: {bag: 500, handful: 60, can: 400}
  categoryTags: ['en:frozen-peas-and-carrots']

- id: vegetable
  en: [Vegetables, veggies, veg, soup vegetables, root vegetables, crudités, mirepoix, soffritto, seasonal vegetables, roasting vegetables]
  fr: [Légumes, légumes de saison, légumes pour soupe, légumes racines, crudités]
  family: summer-vegetable
  aisle: produce
  illustration: broccoli
  agribalyse: {code: '20266', agriculture: 0.141, processing: 0.093, packaging: 0.12, transport: 0.253, retail: 0.0664}
  proxy: {en: 'Frozen ratatouille vegetables', fr: 'Légumes pour ratatouille surgelés'}
  density: 0.77
  packageGrams: 1000
  unitGrams: {bag: 500, handful: 60}
  categoryTags: ['en:fresh-vegetables', 'en:root-vegetables', 'en:vegetables']

- id: canned-corn
  en: [Canned corn, corn, sweetcorn, sweet corn, corn kernels, whole kernel corn, creamed corn, cream-style corn]
  gb: [Sweetcorn]
  fr: [Maïs, maïs doux, maïs en conserve, maïs en grains, maïs en crème]
  family: canned-vegetable
  aisle: pantry
  illustration: ear-of-corn
  agribalyse: {code: '20066', agriculture: 0.3016, processing: 0.1232, packaging: 0.2813, transport: 0.2519, retail: 0.01721}
  density: 0.69
  packageGrams: 340
  unitGrams: {can: 340, jar: 340, ear: 250}
  categoryTags: ['en:canned-corn', 'en:canned-sweet-corn', 'en:sweet-corn']

- id: hominy
  en: [Hominy, pozole corn]
  fr: [Maïs hominy]
  family: canned-vegetable
  aisle: pantry
  illustration: ear-of-corn
  agribalyse: {code: '20066', agriculture: 0.3016, processing: 0.1232, packaging: 0.2813, transport: 0.2519, retail: 0.01721}
  proxy: {en: 'Canned corn', fr: 'Maïs en conserve'}
  density: 0.7
  packageGrams: 400
  unitGrams: {can: 400, jar: 340}

- id: canned-green-bean
  en: [Canned green beans]
  gb: [Tinned green beans]
  fr: [Haricots verts en conserve]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20062', agriculture: 0.07426, processing: 0.1573, packaging: 0.2816, transport: 0.2338, retail: 0.017}
  density: 0.57
  packageGrams: 400
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-green-beans']

- id: canned-spinach
  en: [Canned spinach]
  gb: [Tinned spinach]
  fr: [Épinards en conserve]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20060', agriculture: 0.07741, processing: 0.1332, packaging: 0.2803, transport: 0.2497, retail: 0.01646}
  density: 0.91
  packageGrams: 400
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-spinachs']

- id: canned-asparagus
  en: [Canned asparagus]
  gb: [Tinned asparagus]
  fr: [Asperges en conserve, asperges en bocal]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20076', agriculture: 0.5506, processing: 0.2106, packaging: 0.2812, transport: 0.2712, retail: 0.01631}
  density: 1.02
  packageGrams: 400
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-asparagus']

- id: canned-pea
  en: [Canned peas, mushy peas]
  gb: [Tinned peas]
  fr: [Petits pois en conserve]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20036', agriculture: 0.275, processing: 0.1533, packaging: 0.2813, transport: 0.2351, retail: 0.017}
  density: 0.74
  packageGrams: 400
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-peas']

- id: canned-carrot
  en: [Canned carrots]
  gb: [Tinned carrots]
  fr: [Carottes en conserve]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20007', agriculture: 0.05162, processing: 0.2247, packaging: 0.2816, transport: 0.2505, retail: 0.0163}
  density: 0.62
  packageGrams: 400
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-carrots']

- id: canned-mixed-vegetable
  en: [Canned mixed vegetables, canned vegetables]
  gb: [Tinned vegetables]
  fr: [Macédoine de légumes, macédoine, légumes en conserve]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20051', agriculture: 0.06581, processing: 0.1412, packaging: 0.2816, transport: 0.2452, retail: 0.0163}
  density: 0.69
  packageGrams: 400
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-brussels-sprouts', 'en:canned-celery-stalks', 'en:canned-diced-mixed-vegetables', 'en:canned-peas-and-carrots', 'en:canned-vegetables', 'en:vegetables-macedoines']

- id: artichoke-heart
  en: [Artichoke hearts, marinated artichoke, canned artichoke, artichoke bottom]
  fr: [Cœurs d’artichaut, fond d’artichaut, artichaut mariné]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20155', agriculture: 0.3359, processing: 0.3035, packaging: 0.2819, transport: 0.2747, retail: 0.01638}
  density: 0.71
  packageGrams: 400
  pieceGrams: 30
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:artichoke-hearts', 'en:canned-artichokes']

- id: hearts-of-palm
  en: [Hearts of palm, palm heart]
  fr: [Cœurs de palmier]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20018', agriculture: 0.3636, processing: 0.1562, packaging: 0.2816, transport: 0.2492, retail: 0.01634}
  density: 0.62
  packageGrams: 400
  pieceGrams: 33
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-palm-hearts', 'en:hearts-of-palm']

- id: bamboo-shoot
  en: [Bamboo shoots]
  fr: [Pousses de bambou]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20188', agriculture: 0.3492, processing: 0.155, packaging: 0.2815, transport: 0.2481, retail: 0.0163}
  density: 0.55
  packageGrams: 225
  unitGrams: {can: 225, jar: 340}
  categoryTags: ['en:bamboo-shoots']

- id: water-chestnut
  en: [Water chestnuts]
  fr: [Châtaignes d’eau]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20188', agriculture: 0.3492, processing: 0.155, packaging: 0.2815, transport: 0.2481, retail: 0.0163}
  proxy: {en: 'Bamboo shoots', fr: 'Pousses de bambou'}
  density: 0.59
  packageGrams: 225
  pieceGrams: 7
  unitGrams: {can: 225, jar: 340}

- id: roasted-red-pepper
  en: [Roasted red peppers, roasted pepper, pimiento, pimento, piquillo pepper, jarred pepper]
  fr: [Poivrons grillés, poivron rôti, poivron mariné, piquillo]
  family: canned-vegetable
  aisle: pantry
  illustration: bell-pepper
  agribalyse: {code: '20275', agriculture: 0.1204, processing: 0.1326, packaging: 0.2807, transport: 0.2762, retail: 0.01648}
  density: 0.81
  packageGrams: 340
  pieceGrams: 80
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:canned-sweet-red-peppers', 'en:grilled-peppers', 'en:piquillo-pepper']

- id: canned-green-chile
  en: [Canned green chiles, diced green chiles, diced green chilies]
  fr: [Piments verts en conserve]
  family: canned-vegetable
  aisle: pantry
  illustration: hot-pepper
  agribalyse: {code: '20275', agriculture: 0.1204, processing: 0.1326, packaging: 0.2807, transport: 0.2762, retail: 0.01648}
  proxy: {en: 'Roasted red peppers', fr: 'Poivrons grillés'}
  density: 0.59
  packageGrams: 113
  unitGrams: {can: 113, jar: 340}

- id: pumpkin-puree
  en: [Pumpkin purée, canned pumpkin, pure pumpkin, pumpkin pie filling]
  fr: [Purée de citrouille, purée de potiron]
  family: canned-vegetable
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20043', agriculture: 0.1183, processing: 0.1603, packaging: 0.2818, transport: 0.268, retail: 0.01634}
  density: 1.04
  packageGrams: 425
  unitGrams: {can: 425, jar: 340}
  categoryTags: ['en:canned-pumpkin']

- id: cooked-beet
  en: [Cooked beets, cooked beetroot, canned beets]
  gb: [Cooked beetroot]
  fr: [Betteraves cuites]
  family: root-vegetable
  aisle: produce
  illustration: carrot
  agribalyse: {code: '20003', agriculture: 0.08552, processing: 0.000208, packaging: 0.4122, transport: 0.2743, retail: 0.01718}
  density: 0.66
  packageGrams: 250
  pieceGrams: 80
  unitGrams: {can: 400, jar: 340}
  categoryTags: ['en:cooked-beetroots']

- id: sauerkraut
  en: [Sauerkraut]
  fr: [Choucroute crue, chou à choucroute, choucroute nature]
  family: pickle
  aisle: pantry
  illustration: jar
  agribalyse: {code: '25220', agriculture: 0.394, processing: 0.205, packaging: 0.482, transport: 0.272, retail: 0.0417}
  density: 0.6
  packageGrams: 500
  unitGrams: {can: 400, jar: 680}
  categoryTags: ['en:cooked-sauerkrauts-without-garnish']

- id: kimchi
  en: [Kimchi]
  fr: [Kimchi]
  family: pickle
  aisle: deli
  illustration: jar
  contains: [fish, soy]
  agribalyse: {code: '25220', agriculture: 0.394, processing: 0.205, packaging: 0.482, transport: 0.272, retail: 0.0417}
  proxy: {en: 'Sauerkraut', fr: 'Choucroute crue'}
  density: 0.63
  packageGrams: 400
  unitGrams: {can: 400, jar: 400}
  categoryTags: ['en:kimchi']

- id: grape-leaf
  en: [Grape leaves, vine leaves]
  gb: [Vine leaves]
  fr: [Feuilles de vigne]
  family: canned-vegetable
  aisle: pantry
  illustration: leafy-green
  agribalyse: {code: '20060', agriculture: 0.07741, processing: 0.1332, packaging: 0.2803, transport: 0.2497, retail: 0.01646}
  proxy: {en: 'Canned spinach', fr: 'Épinards en conserve'}
  packageGrams: 400
  pieceGrams: 4
  unitGrams: {can: 400, jar: 340, leaf: 4}

- id: nori
  en: [Nori, seaweed, nori sheet, seaweed snack, roasted seaweed, sushi nori, dried seaweed]
  fr: [Nori, algue, feuille de nori, algue nori]
  family: seaweed
  aisle: pantry
  illustration: herb
  agribalyse: {code: '20987', agriculture: 4.53, processing: 1.426, packaging: 4.927, transport: 0.5131, retail: 0.02687}
  density: 0.1
  packageGrams: 25
  pieceGrams: 2.5
  unitGrams: {sheet: 2.5}
  categoryTags: ['en:dried-seaweeds', 'en:seaweed-products']

- id: kombu
  en: [Kombu, kelp, dried kelp]
  fr: [Kombu]
  family: seaweed
  aisle: pantry
  illustration: herb
  agribalyse: {code: '20990', agriculture: 4.53, processing: 1.426, packaging: 4.927, transport: 0.5131, retail: 0.02687}
  density: 0.2
  packageGrams: 50
  pieceGrams: 10
  unitGrams: {sheet: 10}
  categoryTags: ['en:kombu-seaweeds']

- id: wakame
  en: [Wakame, dulse, hijiki, arame]
  fr: [Wakamé, dulse]
  family: seaweed
  aisle: pantry
  illustration: herb
  agribalyse: {code: '20984', agriculture: 4.53, processing: 1.426, packaging: 4.927, transport: 0.5131, retail: 0.02706}
  density: 0.2
  packageGrams: 50
  categoryTags: ['en:wakame-seaweeds']
