- id: apple
  en: [Apples, red apple, gala apple, fuji apple, honeycrisp apple, honeycrisp, pink lady, pink lady apple, golden delicious, golden delicious apple, mcintosh apple, braeburn apple, eating apple, cox apple]
  fr: [Pommes, pomme golden, pomme gala, reinette, pomme rouge]
  family: orchard-fruit
  aisle: produce
  illustration: red-apple
  agribalyse: {code: '13039', agriculture: 0.08355, processing: 0.00008627, packaging: 0, transport: 0.2382, retail: 0.01991}
  density: 0.53
  packageGrams: 1000
  pieceGrams: 202
  unitGrams: {bag: 1360}
  categoryTags: ['en:apples']

- id: green-apple
  en: [Green apples, granny smith, granny smith apple, cooking apple, bramley apple, bramley, tart apple, baking apple]
  fr: [Pommes vertes, granny smith, pomme à cuire]
  family: orchard-fruit
  aisle: produce
  illustration: green-apple
  agribalyse: {code: '13039', agriculture: 0.08355, processing: 0.00008627, packaging: 0, transport: 0.2382, retail: 0.01991}
  density: 0.53
  packageGrams: 1000
  pieceGrams: 202
  categoryTags: ['en:granny-smith-apples']

- id: pear
  en: [Pears, bartlett pear, bosc pear, anjou pear, conference pear, asian pear, comice pear]
  fr: [Poires, poire conférence, poire williams, nashi]
  family: orchard-fruit
  aisle: produce
  illustration: pear
  agribalyse: {code: '13037', agriculture: 0.06273, processing: 0.00001727, packaging: 0, transport: 0.2473, retail: 0.01273}
  density: 0.68
  packageGrams: 800
  pieceGrams: 198
  categoryTags: ['en:pears']

- id: quince
  en: [Quinces]
  fr: [Coings]
  family: orchard-fruit
  aisle: produce
  illustration: pear
  agribalyse: {code: '13010', agriculture: 0.0832, processing: 0.0000172, packaging: 0, transport: 0.2888, retail: 0.01272}
  density: 0.6
  packageGrams: 1000
  pieceGrams: 250
  categoryTags: ['en:quinces']

- id: persimmon
  en: [Persimmons, sharon fruit, kaki]
  fr: [Kakis]
  family: orchard-fruit
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13066', agriculture: 0.3984, processing: 0.0000172, packaging: 0, transport: 0.284, retail: 0.01272}
  density: 0.7
  packageGrams: 400
  pieceGrams: 200
  categoryTags: ['en:kakis', 'en:persimmon-pulp']

- id: fig
  en: [Figs, fresh fig, black fig]
  fr: [Figues]
  family: orchard-fruit
  aisle: produce
  illustration: chestnut
  agribalyse: {code: '13012', agriculture: 0.1432, processing: 0.0000864, packaging: 0, transport: 0.2616, retail: 0.01984}
  density: 0.65
  packageGrams: 300
  pieceGrams: 51
  categoryTags: ['en:figs', 'en:fresh-figs']

- id: pomegranate
  en: [Pomegranates]
  fr: [Grenades]
  family: orchard-fruit
  aisle: produce
  illustration: red-apple
  agribalyse: {code: '13018', agriculture: 0.0832, processing: 0.0000172, packaging: 0, transport: 0.2384, retail: 0.01272}
  density: 0.73
  packageGrams: 500
  pieceGrams: 504
  categoryTags: ['en:pomegranates']

- id: pomegranate-seed
  en: [Pomegranate seeds, pomegranate arils]
  fr: [Graines de grenade, arilles de grenade]
  family: orchard-fruit
  aisle: produce
  illustration: red-apple
  agribalyse: {code: '13018', agriculture: 0.104, processing: 0.0000215, packaging: 0, transport: 0.298, retail: 0.0159}
  density: 0.73
  packageGrams: 150
  categoryTags: ['en:pomegranate-seeds']

- id: rhubarb
  en: [Rhubarb]
  fr: [Rhubarbe]
  family: orchard-fruit
  aisle: produce
  illustration: leafy-green
  agribalyse: {code: '13047', agriculture: 0.2456, processing: 0.0000172, packaging: 0, transport: 0.2384, retail: 0.01272}
  density: 0.52
  packageGrams: 450
  pieceGrams: 65
  unitGrams: {stalk: 65, stick: 65, bunch: 450}
  categoryTags: ['en:rhubarb']

- id: fruit
  en: [Fruit, fresh fruit, mixed fruit, seasonal fruit]
  fr: [Fruits, fruits de saison, fruits frais]
  family: orchard-fruit
  aisle: produce
  illustration: red-apple
  agribalyse: {code: '13039', agriculture: 0.08355, processing: 0.00008627, packaging: 0, transport: 0.2382, retail: 0.01991}
  proxy: {en: 'Apples', fr: 'Pommes'}
  density: 0.53
  packageGrams: 1000
  pieceGrams: 180
  categoryTags: ['en:fresh-fruits', 'en:fruits']

- id: grape
  en: [Grapes, red grape, green grape, seedless grape, black grape, white grape, concord grape]
  fr: [Raisin, raisin blanc, raisin noir, raisin rouge, raisin vert, chasselas]
  family: orchard-fruit
  aisle: produce
  illustration: grapes
  agribalyse: {code: '13112', agriculture: 0.1545, processing: 0.00008627, packaging: 0, transport: 0.2591, retail: 0.01991}
  density: 0.64
  packageGrams: 500
  pieceGrams: 5
  unitGrams: {bunch: 500, bag: 900, handful: 80}
  categoryTags: ['en:grapes']

- id: peach
  en: [Peaches, white peach, yellow peach, flat peach, donut peach]
  fr: [Pêches, pêche plate, pêche blanche, pêche jaune]
  family: stone-fruit
  aisle: produce
  illustration: peach
  agribalyse: {code: '13043', agriculture: 0.144, processing: 0.0000172, packaging: 0, transport: 0.2512, retail: 0.01272}
  density: 0.65
  packageGrams: 600
  pieceGrams: 156
  categoryTags: ['en:peaches']

- id: nectarine
  en: [Nectarines]
  fr: [Nectarines, brugnon]
  family: stone-fruit
  aisle: produce
  illustration: peach
  agribalyse: {code: '13030', agriculture: 0.1704, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01752}
  density: 0.6
  packageGrams: 600
  pieceGrams: 156
  categoryTags: ['en:nectarines']

- id: apricot
  en: [Apricots]
  fr: [Abricots]
  family: stone-fruit
  aisle: produce
  illustration: peach
  agribalyse: {code: '13000', agriculture: 0.2776, processing: 0.0000864, packaging: 0.5256, transport: 0.2736, retail: 0.01984}
  density: 0.66
  packageGrams: 500
  pieceGrams: 38
  categoryTags: ['en:apricots']

- id: plum
  en: [Plums, damson, pluot, red plum, black plum]
  fr: [Prunes, quetsche, mirabelle]
  family: stone-fruit
  aisle: produce
  illustration: peach
  agribalyse: {code: '13100', agriculture: 0.512, processing: 0.0000172, packaging: 0, transport: 0.2384, retail: 0.01272}
  density: 0.7
  packageGrams: 500
  pieceGrams: 70
  categoryTags: ['en:plums']

- id: greengage
  en: [Greengages]
  fr: [Reines-claudes]
  family: stone-fruit
  aisle: produce
  illustration: peach
  agribalyse: {code: '13041', agriculture: 0.512, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01984}
  density: 0.7
  packageGrams: 500
  pieceGrams: 30
  categoryTags: ['en:greengage-plums']

- id: cherry
  en: [Cherries, sweet cherry, bing cherry, dark cherry, black cherry]
  fr: [Cerises, bigarreau]
  family: stone-fruit
  aisle: produce
  illustration: cherries
  agribalyse: {code: '13008', agriculture: 0.512, processing: 0.0000864, packaging: 0.5256, transport: 0.2736, retail: 0.01984}
  density: 0.65
  packageGrams: 450
  pieceGrams: 9
  categoryTags: ['en:cherries', 'en:pitted-cherries']

- id: sour-cherry
  en: [Sour cherries, tart cherry, morello cherry]
  fr: [Griottes]
  family: stone-fruit
  aisle: produce
  illustration: cherries
  agribalyse: {code: '13110', agriculture: 0.512, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01752}
  density: 0.66
  packageGrams: 450
  pieceGrams: 5
  categoryTags: ['en:morello-cherries']

- id: orange
  en: [Oranges, navel orange, blood orange, valencia orange, seville orange, cara cara orange]
  fr: [Oranges, orange sanguine, orange à jus]
  family: citrus
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13034', agriculture: 0.1584, processing: 0.00006704, packaging: 0, transport: 0.3024, retail: 0.0168}
  density: 0.76
  packageGrams: 1000
  pieceGrams: 180
  unitGrams: {slice: 20, bag: 1800}
  categoryTags: ['en:oranges']

- id: clementine
  en: [Clementines, easy peeler, cuties]
  fr: [Clémentines]
  family: citrus
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13024_2', agriculture: 0.3497, processing: 0.00006719, packaging: 0, transport: 0.2843, retail: 0.01788}
  density: 0.82
  packageGrams: 1000
  pieceGrams: 96
  unitGrams: {bag: 1000}
  categoryTags: ['en:clementines']

- id: mandarin
  en: [Mandarins, mandarin orange, tangerine, satsuma]
  fr: [Mandarines, tangerine]
  family: citrus
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13024_1', agriculture: 0.007536, processing: 0.00006704, packaging: 0, transport: 0.2848, retail: 0.01784}
  density: 0.82
  packageGrams: 1000
  pieceGrams: 119
  unitGrams: {can: 310}
  categoryTags: ['en:mandarins']

- id: lemon
  en: [Lemons, meyer lemon, lemon wedge, unwaxed lemon]
  fr: [Citrons, citron jaune]
  family: citrus
  aisle: produce
  illustration: lemon
  agribalyse: {code: '13009', agriculture: 0.1359, processing: 0.00006709, packaging: 0, transport: 0.2843, retail: 0.01786}
  density: 0.9
  packageGrams: 400
  pieceGrams: 110
  unitGrams: {slice: 10}
  categoryTags: ['en:lemons']

- id: lime
  en: [Limes, key lime, lime wedge]
  fr: [Citrons verts, lime, limette]
  family: citrus
  aisle: produce
  illustration: lime
  agribalyse: {code: '13067', agriculture: 0.1352, processing: 0.00006704, packaging: 0, transport: 0.2384, retail: 0.01784}
  density: 0.9
  packageGrams: 250
  pieceGrams: 80
  unitGrams: {slice: 8}
  categoryTags: ['en:limes']

- id: grapefruit
  en: [Grapefruit, pink grapefruit, ruby red grapefruit]
  fr: [Pamplemousses, pomelo, pamplemousse rose]
  family: citrus
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13040', agriculture: 0.18, processing: 0.00006709, packaging: 0, transport: 0.3536, retail: 0.01786}
  density: 0.97
  packageGrams: 1000
  pieceGrams: 500
  categoryTags: ['en:grapefruits']

- id: pomelo
  en: [Pomelo, pummelo]
  fr: [Pamplemousse chinois]
  family: citrus
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13614', agriculture: 0.3136, processing: 0.00006704, packaging: 0, transport: 0.2384, retail: 0.01784}
  density: 0.8
  packageGrams: 1000
  pieceGrams: 1000
  categoryTags: ['en:pomelos']

- id: kumquat
  en: [Kumquats]
  fr: [Kumquats]
  family: citrus
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13549', agriculture: 0.1408, processing: 0.00006704, packaging: 0, transport: 0.2384, retail: 0.01784}
  density: 0.65
  packageGrams: 250
  pieceGrams: 20
  categoryTags: ['en:kumquats']

- id: lemon-zest
  en: [Lemon zest, lemon peel, lemon rind, lemon twist, citrus zest]
  fr: [Zeste de citron, écorce de citron]
  family: citrus
  aisle: produce
  illustration: lemon
  agribalyse: {code: '13125', agriculture: 0.1356, processing: 0.00006719, packaging: 0, transport: 0.2843, retail: 0.01788}
  density: 0.41
  packageGrams: 6
  pieceGrams: 6
  categoryTags: ['en:lemon-zest']

- id: lime-zest
  en: [Lime zest, lime peel, lime rind]
  fr: [Zeste de citron vert, zeste de lime]
  family: citrus
  aisle: produce
  illustration: lime
  agribalyse: {code: '13125', agriculture: 0.1356, processing: 0.00006719, packaging: 0, transport: 0.2843, retail: 0.01788}
  proxy: {en: 'Lemon zest', fr: 'Zeste de citron'}
  density: 0.41
  packageGrams: 4
  pieceGrams: 4

- id: orange-zest
  en: [Orange zest, orange peel, orange rind, orange twist]
  fr: [Zeste d’orange, écorce d’orange]
  family: citrus
  aisle: produce
  illustration: tangerine
  agribalyse: {code: '13125', agriculture: 0.1356, processing: 0.00006719, packaging: 0, transport: 0.2843, retail: 0.01788}
  proxy: {en: 'Lemon zest', fr: 'Zeste de citron'}
  density: 0.41
  packageGrams: 10
  pieceGrams: 10

- id: lemon-juice
  en: [Lemon juice]
  fr: [Jus de citron]
  family: citrus
  aisle: produce
  illustration: lemon
  agribalyse: {code: '2028', agriculture: 0.322, processing: 0.1, packaging: 0.172, transport: 0.227, retail: 0.0151}
  density: 1.03
  packageGrams: 250
  pieceGrams: 48
  unitGrams: {bottle: 250}
  categoryTags: ['en:lemon-juice']

- id: lime-juice
  en: [Lime juice, key lime juice]
  fr: [Jus de citron vert, jus de lime]
  family: citrus
  aisle: produce
  illustration: lime
  agribalyse: {code: '2028', agriculture: 0.322, processing: 0.1, packaging: 0.172, transport: 0.227, retail: 0.0151}
  proxy: {en: 'Lemon juice', fr: 'Jus de citron'}
  density: 1.02
  packageGrams: 125
  pieceGrams: 30
  unitGrams: {bottle: 125}
  categoryTags: ['en:lime-juices']

- id: strawberry
  en: [Strawberries]
  fr: [Fraises, gariguette, fraise des bois]
  family: berry
  aisle: produce
  illustration: strawberry
  agribalyse: {code: '13014_1', agriculture: 0.2328, processing: 0, packaging: 0, transport: 0.2619, retail: 0.01271}
  density: 0.64
  packageGrams: 450
  pieceGrams: 13
  unitGrams: {handful: 60}
  categoryTags: ['en:strawberries']

- id: blueberry
  en: [Blueberries, wild blueberry, bilberry, huckleberry]
  fr: [Myrtilles, bleuet]
  family: berry
  aisle: produce
  illustration: blueberries
  agribalyse: {code: '13028', agriculture: 0.6256, processing: 0.00008623, packaging: 0, transport: 0.2386, retail: 0.01988}
  density: 0.63
  packageGrams: 250
  pieceGrams: 1.4
  unitGrams: {handful: 60}
  categoryTags: ['en:bilberries', 'en:blueberries']

- id: raspberry
  en: [Raspberries]
  fr: [Framboises]
  family: berry
  aisle: produce
  illustration: strawberry
  agribalyse: {code: '13015', agriculture: 1.009, processing: 0.00001726, packaging: 0, transport: 0.4656, retail: 0.01271}
  density: 0.52
  packageGrams: 170
  pieceGrams: 2
  unitGrams: {handful: 60}
  categoryTags: ['en:raspberries']

- id: blackberry
  en: [Blackberries, boysenberry, bramble, mulberry]
  fr: [Mûres]
  family: berry
  aisle: produce
  illustration: blueberries
  agribalyse: {code: '13029', agriculture: 0.6751, processing: 0.00008623, packaging: 0, transport: 0.2386, retail: 0.01988}
  density: 0.61
  packageGrams: 170
  pieceGrams: 5
  unitGrams: {handful: 60}
  categoryTags: ['en:blackberries']

- id: cranberry
  en: [Cranberries, lingonberry]
  fr: [Canneberges, cranberry, airelle, atoca]
  family: berry
  aisle: produce
  illustration: cherries
  agribalyse: {code: '13113', agriculture: 0.8, processing: 0.0000864, packaging: 0, transport: 0.4176, retail: 0.01984}
  density: 0.47
  packageGrams: 340
  unitGrams: {handful: 60, bag: 340}
  categoryTags: ['en:cranberries', 'en:lingonberries']

- id: redcurrant
  en: [Redcurrants, red currant]
  fr: [Groseilles, gadelle]
  family: berry
  aisle: produce
  illustration: cherries
  agribalyse: {code: '13019', agriculture: 1.2, processing: 0.0000172, packaging: 0, transport: 0.2384, retail: 0.01272}
  density: 0.47
  packageGrams: 125
  unitGrams: {handful: 60}
  categoryTags: ['en:redcurrants']

- id: blackcurrant
  en: [Blackcurrants, black currant]
  fr: [Cassis]
  family: berry
  aisle: produce
  illustration: blueberries
  agribalyse: {code: '13007', agriculture: 1.2, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01984}
  density: 0.47
  packageGrams: 125
  unitGrams: {handful: 60}
  categoryTags: ['en:blackcurrants']

- id: gooseberry
  en: [Gooseberries]
  fr: [Groseilles à maquereau]
  family: berry
  aisle: produce
  illustration: grapes
  agribalyse: {code: '13020', agriculture: 0.8727, processing: 0.00008627, packaging: 0, transport: 0.35, retail: 0.01991}
  density: 0.63
  packageGrams: 250
  unitGrams: {handful: 60}
  categoryTags: ['en:gooseberries']

- id: elderberry
  en: [Elderberries]
  fr: [Baies de sureau]
  family: berry
  aisle: produce
  illustration: blueberries
  agribalyse: {code: '13126', agriculture: 0.4128, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01984}
  density: 0.61
  packageGrams: 250
  unitGrams: {handful: 60}
  categoryTags: ['en:elderberries']

- id: mixed-berry
  en: [Mixed berries, berries, summer fruits, red berries, summer berries, forest fruits]
  fr: [Fruits rouges, petits fruits, baies, fruits des bois]
  family: berry
  aisle: produce
  illustration: blueberries
  agribalyse: {code: '13997', agriculture: 1.009, processing: 0.00001726, packaging: 0, transport: 0.4656, retail: 0.01271}
  density: 0.63
  packageGrams: 300
  unitGrams: {handful: 60}
  categoryTags: ['en:berries']

- id: frozen-berry
  en: [Frozen berries, frozen mixed berries, frozen fruit, frozen raspberries, smoothie mix, acai, acai puree]
  fr: [Fruits rouges surgelés, framboises surgelées, fruits surgelés, petits fruits surgelés, açaï]
  family: berry
  aisle: frozen
  illustration: blueberries
  agribalyse: {code: '13136', agriculture: 1.04, processing: 0.00657, packaging: 0.0968, transport: 0.483, retail: 0.162}
  density: 0.66
  packageGrams: 500
  unitGrams: {handful: 60, bag: 500}
  categoryTags: ['en:frozen-blackberries', 'en:frozen-fruits', 'en:frozen-raspberries']

- id: frozen-blueberry
  en: [Frozen blueberries]
  fr: [Myrtilles surgelées, bleuets surgelés]
  family: berry
  aisle: frozen
  illustration: blueberries
  agribalyse: {code: '13132', agriculture: 0.645, processing: 0.00657, packaging: 0.0968, transport: 0.249, retail: 0.162}
  density: 0.66
  packageGrams: 500
  unitGrams: {handful: 60, bag: 500}
  categoryTags: ['en:frozen-blueberries']

- id: frozen-strawberry
  en: [Frozen strawberries]
  fr: [Fraises surgelées]
  family: berry
  aisle: frozen
  illustration: strawberry
  agribalyse: {code: '13150', agriculture: 0.695, processing: 0.00657, packaging: 0.0968, transport: 0.249, retail: 0.162}
  proxy: {en: 'Frozen blackberries', fr: 'Mûres surgelées'}
  density: 0.93
  packageGrams: 500
  unitGrams: {handful: 60, bag: 500}
  categoryTags: ['en:frozen-strawberries']

- id: banana
  en: [Bananas]
  fr: [Bananes]
  family: banana
  aisle: produce
  illustration: banana
  agribalyse: {code: '13005', agriculture: 0.2066, processing: 0.00008613, packaging: 0, transport: 0.313, retail: 0.01989}
  density: 0.63
  packageGrams: 900
  pieceGrams: 184
  unitGrams: {bunch: 1000}
  categoryTags: ['en:banana-pulp', 'en:bananas']

- id: plantain
  en: [Plantains, green plantain, green banana]
  fr: [Bananes plantains, plantain]
  family: banana
  aisle: produce
  illustration: banana
  agribalyse: {code: '53100', agriculture: 0.1648, processing: 0.00006048, packaging: 0, transport: 0.3608, retail: 0.0172}
  density: 0.63
  packageGrams: 550
  pieceGrams: 275
  categoryTags: ['en:plantain-bananas']

- id: avocado
  en: [Avocados, hass avocado, avo]
  fr: [Avocats]
  family: avocado
  aisle: produce
  illustration: avocado
  agribalyse: {code: '13004', agriculture: 0.6148, processing: 0.00008613, packaging: 0, transport: 0.3557, retail: 0.01989}
  density: 0.63
  packageGrams: 400
  pieceGrams: 200
  categoryTags: ['en:avocados']

- id: mango
  en: [Mangoes, ataulfo mango, green mango]
  fr: [Mangues]
  family: tropical-fruit
  aisle: produce
  illustration: mango
  agribalyse: {code: '13025_1', agriculture: 0.12, processing: 0.0000864, packaging: 0, transport: 0.3776, retail: 0.01984}
  density: 0.7
  packageGrams: 400
  pieceGrams: 400
  categoryTags: ['en:mangoes']

- id: pineapple
  en: [Pineapple, pineapple chunks]
  fr: [Ananas]
  family: tropical-fruit
  aisle: produce
  illustration: pineapple
  agribalyse: {code: '13002', agriculture: 0.184, processing: 0.00001725, packaging: 0, transport: 0.3225, retail: 0.0127}
  density: 0.7
  packageGrams: 1600
  pieceGrams: 1600
  unitGrams: {slice: 84, can: 560}
  categoryTags: ['en:pineapples']

- id: kiwi
  en: [Kiwis, kiwi fruit, kiwifruit, golden kiwi]
  fr: [Kiwis]
  family: tropical-fruit
  aisle: produce
  illustration: kiwi-fruit
  agribalyse: {code: '13021', agriculture: 0.3832, processing: 0.01136, packaging: 0, transport: 0.3312, retail: 0.01096}
  density: 0.76
  packageGrams: 500
  pieceGrams: 90
  categoryTags: ['en:kiwifruits']

- id: papaya
  en: [Papayas, pawpaw, green papaya]
  fr: [Papayes]
  family: tropical-fruit
  aisle: produce
  illustration: mango
  agribalyse: {code: '13035', agriculture: 0.14, processing: 0.0000864, packaging: 0, transport: 0.5184, retail: 0.01752}
  density: 0.61
  packageGrams: 600
  pieceGrams: 600
  categoryTags: ['en:papaya-pulp', 'en:papayas']

- id: passion-fruit
  en: [Passion fruit, passionfruit, maracuja]
  fr: [Fruits de la passion, maracuja]
  family: tropical-fruit
  aisle: produce
  illustration: mango
  agribalyse: {code: '13016', agriculture: 0.4296, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01752}
  density: 1
  packageGrams: 140
  pieceGrams: 35
  categoryTags: ['en:passion-fruit-pulp-and-pips', 'en:passion-fruits']

- id: lychee
  en: [Lychees, litchi, rambutan, longan]
  fr: [Litchis, ramboutan]
  family: tropical-fruit
  aisle: produce
  illustration: cherries
  agribalyse: {code: '13023', agriculture: 0.12, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01984}
  density: 0.8
  packageGrams: 400
  pieceGrams: 16
  categoryTags: ['en:lychee-pulp', 'en:lychees']

- id: guava
  en: [Guavas]
  fr: [Goyaves]
  family: tropical-fruit
  aisle: produce
  illustration: pear
  agribalyse: {code: '13083', agriculture: 0.4296, processing: 0.0000864, packaging: 0, transport: 0.4376, retail: 0.01984}
  density: 0.7
  packageGrams: 400
  pieceGrams: 70
  categoryTags: ['en:guava-pulp', 'en:guavas']

- id: star-fruit
  en: [Star fruit, starfruit, carambola]
  fr: [Caramboles]
  family: tropical-fruit
  aisle: produce
  illustration: star
  agribalyse: {code: '13054', agriculture: 0.12, processing: 0.0000864, packaging: 0, transport: 0.2384, retail: 0.01984}
  density: 0.56
  packageGrams: 200
  pieceGrams: 94

- id: dragon-fruit
  en: [Dragon fruit, dragonfruit, pitaya]
  fr: [Fruits du dragon, pitaya]
  family: tropical-fruit
  aisle: produce
  illustration: mango
  agribalyse: {code: '13063', agriculture: 0.06273, processing: 0.00001727, packaging: 0, transport: 0.2473, retail: 0.01273}
  proxy: {en: 'Prickly pears', fr: 'Figues de Barbarie'}
  density: 0.75
  packageGrams: 400
  pieceGrams: 400
  categoryTags: ['en:pitayas']

- id: prickly-pear
  en: [Prickly pears, cactus pear]
  fr: [Figues de Barbarie]
  family: tropical-fruit
  aisle: produce
  illustration: cactus
  agribalyse: {code: '13063', agriculture: 0.06273, processing: 0.00001727, packaging: 0, transport: 0.2473, retail: 0.01273}
  density: 0.63
  packageGrams: 400
  pieceGrams: 140
  categoryTags: ['en:prickly-pears']

- id: jackfruit
  en: [Jackfruit, young jackfruit, green jackfruit]
  fr: [Jacquier, fruit du jacquier]
  family: tropical-fruit
  aisle: pantry
  illustration: melon
  agribalyse: {code: '54500', agriculture: 0.12, processing: 0.00006048, packaging: 0, transport: 0.1544, retail: 0.0172}
  proxy: {en: 'Breadfruit', fr: 'Fruit à pain'}
  density: 0.7
  packageGrams: 400
  unitGrams: {can: 400}
  categoryTags: ['en:jackfruit']

- id: breadfruit
  en: [Breadfruit]
  fr: [Fruit à pain]
  family: tropical-fruit
  aisle: produce
  illustration: melon
  agribalyse: {code: '54500', agriculture: 0.12, processing: 0.00006048, packaging: 0, transport: 0.1544, retail: 0.0172}
  density: 0.93
  packageGrams: 1200
  pieceGrams: 1200
  categoryTags: ['en:breadfruit']

- id: physalis
  en: [Physalis, cape gooseberry, ground cherry, goldenberry]
  fr: [Physalis, cerise de terre]
  family: tropical-fruit
  aisle: produce
  illustration: cherries
  agribalyse: {code: '20172', agriculture: 0.1776, processing: 0, packaging: 0, transport: 0.2384, retail: 0.02}
  proxy: {en: 'Cherry tomatoes', fr: 'Tomates cerises'}
  density: 0.59
  packageGrams: 100
  pieceGrams: 5

- id: fruit-salad
  en: [Fruit salad, cut fruit, fruit platter]
  fr: [Salade de fruits]
  family: tropical-fruit
  aisle: deli
  illustration: watermelon
  agribalyse: {code: '13134', agriculture: 0.3096, processing: 0.104, packaging: 0.5256, transport: 0.2872, retail: 0.01496}
  density: 0.75
  packageGrams: 400
  categoryTags: ['en:fruit-salads']

- id: cantaloupe
  en: [Cantaloupe, melon, muskmelon, cantaloupe melon, rockmelon, charentais melon]
  gb: [Melon]
  fr: [Melon, cantaloup, melon charentais]
  family: melon
  aisle: produce
  illustration: melon
  agribalyse: {code: '13026', agriculture: 0.1908, processing: 0.00008578, packaging: 0, transport: 0.2496, retail: 0.01752}
  density: 0.68
  packageGrams: 1200
  pieceGrams: 1082
  unitGrams: {slice: 135}
  categoryTags: ['en:melons']

- id: honeydew-melon
  en: [Honeydew melon, honeydew, galia melon]
  fr: [Melon miel, melon jaune, melon vert]
  family: melon
  aisle: produce
  illustration: melon
  agribalyse: {code: '13742', agriculture: 0.1908, processing: 0.00008578, packaging: 0, transport: 0.2496, retail: 0.01752}
  density: 0.72
  packageGrams: 2000
  pieceGrams: 2000
  unitGrams: {slice: 250}
  categoryTags: ['en:galia-melons', 'en:honeydew-melon-pulp', 'en:honeydew-melons']

- id: watermelon
  en: [Watermelon, seedless watermelon, mini watermelon]
  fr: [Pastèque, melon d’eau]
  family: melon
  aisle: produce
  illustration: watermelon
  agribalyse: {code: '13036', agriculture: 0.1912, processing: 0, packaging: 0, transport: 0.276, retail: 0.01272}
  density: 0.64
  packageGrams: 4000
  pieceGrams: 4000
  unitGrams: {slice: 550}
  categoryTags: ['en:watermelon-pulp', 'en:watermelons']

- id: raisin
  en: [Raisins, sultana, golden raisin, currants, dried currant, zante currant]
  fr: [Raisins secs, raisins de Corinthe, raisins de Smyrne]
  family: dried-fruit
  aisle: snacks
  illustration: grapes
  agribalyse: {code: '13046', agriculture: 0.668, processing: 0.00016, packaging: 0.346, transport: 0.198, retail: 0.0225}
  density: 0.7
  packageGrams: 375
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:raisins']

- id: date
  en: [Dates, medjool date, deglet noor date, date paste]
  fr: [Dattes, datte medjool, pâte de dattes]
  family: dried-fruit
  aisle: snacks
  illustration: palm-tree
  agribalyse: {code: '13011', agriculture: 2.32, processing: 0.000161, packaging: 0.346, transport: 0.199, retail: 0.0276}
  density: 0.62
  packageGrams: 250
  pieceGrams: 15
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:date-pastes', 'en:dates', 'en:deglet-noor-dates', 'en:dried-dates', 'en:medjool-dates']
  swaps: dried-fruit

- id: dried-apricot
  en: [Dried apricots]
  fr: [Abricots secs, abricots séchés]
  family: dried-fruit
  aisle: snacks
  illustration: peach
  agribalyse: {code: '13001', agriculture: 2.03, processing: 0.311, packaging: 0.346, transport: 0.393, retail: 0.0276}
  density: 0.55
  packageGrams: 250
  pieceGrams: 7
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-apricots', 'en:pitted-dried-apricots']
  swaps: dried-fruit

- id: prune
  en: [Prunes, dried plum]
  fr: [Pruneaux]
  family: dried-fruit
  aisle: snacks
  illustration: grapes
  agribalyse: {code: '13042', agriculture: 2.56, processing: 0.00016, packaging: 0.346, transport: 0.177, retail: 0.0225}
  density: 0.73
  packageGrams: 250
  pieceGrams: 9.5
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-prunes']
  swaps: dried-fruit

- id: dried-fig
  en: [Dried figs]
  fr: [Figues sèches, figues séchées]
  family: dried-fruit
  aisle: snacks
  illustration: grapes
  agribalyse: {code: '13013', agriculture: 0.504, processing: 0.000161, packaging: 0.346, transport: 0.2, retail: 0.0276}
  density: 0.63
  packageGrams: 250
  pieceGrams: 15
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-figs']

- id: dried-cranberry
  en: [Dried cranberries, craisins]
  fr: [Canneberges séchées, cranberries séchées]
  family: dried-fruit
  aisle: snacks
  illustration: cherries
  agribalyse: {code: '13046', agriculture: 0.668, processing: 0.00016, packaging: 0.346, transport: 0.198, retail: 0.0225}
  proxy: {en: 'Raisins', fr: 'Raisins secs'}
  density: 0.68
  packageGrams: 170
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-cranberries']

- id: dried-cherry
  en: [Dried cherries, dried blueberries, goji berries, dried berries, barberries, freeze-dried strawberries]
  fr: [Baies séchées, baies de goji, cerises séchées]
  family: dried-fruit
  aisle: snacks
  illustration: cherries
  agribalyse: {code: '13042', agriculture: 2.56, processing: 0.00016, packaging: 0.346, transport: 0.177, retail: 0.0225}
  proxy: {en: 'Prunes', fr: 'Pruneaux'}
  density: 0.68
  packageGrams: 150
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-cherries']
  swaps: dried-fruit

- id: dried-mango
  en: [Dried mango, dried pineapple, dried papaya, dried peach]
  fr: [Mangue séchée, ananas séché]
  family: dried-fruit
  aisle: snacks
  illustration: mango
  agribalyse: {code: '13118', agriculture: 1.57, processing: 1.53, packaging: 0.346, transport: 0.19, retail: 0.0225}
  proxy: {en: 'Dried peaches', fr: 'Pêches séchées'}
  density: 0.55
  packageGrams: 125
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-mangoes', 'en:dried-papayas', 'en:dried-peaches', 'en:dried-pineapple']
  swaps: dried-fruit

- id: dried-apple
  en: [Dried apples, apple chips, apple rings]
  fr: [Pommes séchées]
  family: dried-fruit
  aisle: snacks
  illustration: red-apple
  agribalyse: {code: '13111', agriculture: 0.39, processing: 0.704, packaging: 0.346, transport: 0.177, retail: 0.0276}
  density: 0.36
  packageGrams: 100
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-apples']

- id: banana-chip
  en: [Banana chips, dried banana]
  fr: [Bananes séchées, chips de banane]
  family: dried-fruit
  aisle: snacks
  illustration: banana
  agribalyse: {code: '13089', agriculture: 0.947, processing: 0.669, packaging: 0.346, transport: 0.205, retail: 0.0276}
  density: 0.35
  packageGrams: 150
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-bananas']

- id: dried-fruit
  en: [Dried fruit, mixed dried fruit]
  fr: [Fruits secs, fruits séchés]
  family: dried-fruit
  aisle: snacks
  illustration: grapes
  agribalyse: {code: '13046', agriculture: 0.668, processing: 0.00016, packaging: 0.346, transport: 0.198, retail: 0.0225}
  proxy: {en: 'Raisins', fr: 'Raisins secs'}
  density: 0.7
  packageGrams: 250
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:dried-fruits', 'en:mixed-dried-fruits']

- id: candied-fruit
  en: [Candied fruit, candied peel, mixed peel, glacé cherries, candied cherries, maraschino cherries, candied orange peel, candied ginger, crystallized ginger, crystallised ginger, stem ginger, cocktail cherries]
  fr: [Fruits confits, cerise confite, orange confite, gingembre confit, cerise au marasquin]
  family: dried-fruit
  aisle: baking
  illustration: cherries
  agribalyse: {code: '31014', agriculture: 0.622, processing: 0.314, packaging: 0.231, transport: 0.199, retail: 0.0209}
  proxy: {en: 'Fruit jellies', fr: 'Pâtes de fruits'}
  density: 0.7
  packageGrams: 200
  pieceGrams: 5
  unitGrams: {handful: 40, bag: 250}
  categoryTags: ['en:candied-fruits', 'en:crystallized-ginger']

- id: applesauce
  en: [Applesauce, apple sauce, apple puree, apple butter]
  gb: [Apple sauce]
  fr: [Compote de pommes, purée de pommes]
  family: canned-fruit
  aisle: pantry
  illustration: red-apple
  agribalyse: {code: '13038', agriculture: 0.154, processing: 0.161, packaging: 0.553, transport: 0.251, retail: 0.0417}
  density: 1.03
  packageGrams: 680
  unitGrams: {can: 410, jar: 680}
  categoryTags: ['en:apple-compotes', 'en:applesauces']

- id: fruit-compote
  en: [Fruit compote, compote, fruit puree, fruit pouch, fruit cup, mango puree, mango pulp]
  fr: [Compote, compote de fruits, purée de fruits, compote à boire, gourde de compote, pom’potes]
  family: canned-fruit
  aisle: pantry
  illustration: red-apple
  agribalyse: {code: '13108', agriculture: 0.07, processing: 0.165, packaging: 0.553, transport: 0.261, retail: 0.0417}
  density: 1.03
  packageGrams: 410
  pieceGrams: 100
  unitGrams: {can: 410}
  categoryTags: ['en:compotes', 'en:fruits-compote-with-reduced-sugar', 'en:fruits-desserts', 'en:fruits-puree-without-sugar-added', 'en:refrigerated-fruits-compote-with-reduced-sugar']

- id: canned-peach
  en: [Canned peaches, peaches in syrup, peach halves]
  gb: [Tinned peaches]
  fr: [Pêches au sirop, pêches en conserve]
  family: canned-fruit
  aisle: pantry
  illustration: peach
  agribalyse: {code: '13731', agriculture: 0.102, processing: 0.235, packaging: 0.255, transport: 0.165, retail: 0.0163}
  density: 1.06
  packageGrams: 410
  unitGrams: {can: 410}
  categoryTags: ['en:canned-peaches']

- id: canned-pineapple
  en: [Canned pineapple, crushed pineapple, pineapple rings, pineapple tidbits]
  gb: [Tinned pineapple]
  fr: [Ananas au sirop, ananas en conserve, ananas broyé]
  family: canned-fruit
  aisle: pantry
  illustration: pineapple
  agribalyse: {code: '13717', agriculture: 0.208, processing: 0.235, packaging: 0.255, transport: 0.266, retail: 0.0163}
  density: 1.05
  packageGrams: 560
  unitGrams: {can: 560, slice: 47}
  categoryTags: ['en:canned-pineapples', 'en:canned-pineapples-in-syrup']

- id: canned-pear
  en: [Canned pears, pears in syrup]
  gb: [Tinned pears]
  fr: [Poires au sirop, poires en conserve]
  family: canned-fruit
  aisle: pantry
  illustration: pear
  agribalyse: {code: '13735', agriculture: 0.0391, processing: 0.126, packaging: 0.255, transport: 0.159, retail: 0.0163}
  density: 1.06
  packageGrams: 410
  unitGrams: {can: 410}
  categoryTags: ['en:pears-in-syrup']

- id: canned-apricot
  en: [Canned apricots]
  gb: [Tinned apricots]
  fr: [Abricots au sirop, oreillons d’abricot]
  family: canned-fruit
  aisle: pantry
  illustration: peach
  agribalyse: {code: '13713', agriculture: 0.197, processing: 0.144, packaging: 0.255, transport: 0.156, retail: 0.0163}
  density: 1.07
  packageGrams: 410
  unitGrams: {can: 410}
  categoryTags: ['en:canned-apricots-in-light-syrup-not-drained', 'en:canned-apricots-in-syrup', 'en:canned-drained-apricot-in-syrup', 'en:canned-drained-apricots-in-light-syrup']

- id: fruit-cocktail
  en: [Fruit cocktail, canned fruit, canned mandarins]
  gb: [Tinned fruit]
  fr: [Fruits au sirop, cocktail de fruits, fruits en conserve]
  family: canned-fruit
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '13709', agriculture: 0.0879, processing: 0.196, packaging: 0.255, transport: 0.17, retail: 0.0163}
  density: 1.02
  packageGrams: 410
  unitGrams: {can: 410}
  categoryTags: ['en:canned-drained-fruit-cocktail-in-light-syrup', 'en:canned-drained-fruit-cocktail-in-syrup', 'en:canned-fruit-cocktail-in-light-syrup', 'en:canned-fruit-cocktail-in-syrup-not-drained', 'en:canned-fruits']

- id: pie-filling
  en: [Pie filling, cherry pie filling, apple pie filling, blueberry pie filling]
  fr: [Garniture à tarte]
  family: canned-fruit
  aisle: baking
  illustration: pie
  agribalyse: {code: '13108', agriculture: 0.07, processing: 0.165, packaging: 0.553, transport: 0.261, retail: 0.0417}
  proxy: {en: 'Fruit compote', fr: 'Compote'}
  density: 1.1
  packageGrams: 595
  unitGrams: {can: 595}
