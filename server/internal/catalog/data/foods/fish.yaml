- id: salmon
  en: [Salmon, salmon fillet, salmon steak, atlantic salmon, sockeye salmon, side of salmon]
  fr: [Saumon, pavé de saumon, filet de saumon, darne de saumon]
  family: salmon-trout
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26036', agriculture: 4.16, processing: 0.0275, packaging: 0.469, transport: 0.853, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 150
  unitGrams: {fillet: 150}
  categoryTags: [en:salmon-carpaccio, en:salmons, en:salmons-from-farming]
  swaps: salmon

- id: trout
  en: [Trout, rainbow trout, steelhead, sea trout]
  fr: [Truite, truite arc-en-ciel, truite saumonée]
  family: salmon-trout
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '27008', agriculture: 4.25, processing: 0, packaging: 0.469, transport: 0.915, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 250
  unitGrams: {fillet: 120}
  categoryTags: [en:farmed-rainbow-trout, en:farmed-trouts, en:salmon-trout, en:trouts]
  swaps: salmon

- id: arctic-char
  en: [Arctic char, char]
  fr: [Omble chevalier, omble]
  family: salmon-trout
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26171', agriculture: 3.9, processing: 0.0000577, packaging: 0.469, transport: 0.984, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 150
  unitGrams: {fillet: 150}
  categoryTags: [en:arctic-char]
  swaps: salmon

- id: smoked-salmon
  en: [Smoked salmon, lox, gravlax, gravadlax]
  fr: [Saumon fumé, gravlax]
  family: smoked-fish
  aisle: deli
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26037', agriculture: 5.5, processing: 0.2975, packaging: 0.9, transport: 1.12, retail: 0.0256}
  packageGrams: 150
  unitGrams: {slice: 25}
  categoryTags: [en:smoked-fishes, en:smoked-salmons]
  swaps: smoked-salmon

- id: smoked-trout
  en: [Smoked trout]
  fr: [Truite fumée]
  family: smoked-fish
  aisle: deli
  illustration: fish
  contains: [fish]
  agribalyse: {code: '27029', agriculture: 5.15, processing: 0.233, packaging: 0.898, transport: 0.664, retail: 0.105}
  packageGrams: 150
  unitGrams: {slice: 25, fillet: 60}
  categoryTags: [en:smoked-farmed-trout, en:smoked-trouts]
  swaps: smoked-salmon

- id: smoked-mackerel
  en: [Smoked mackerel]
  fr: [Maquereau fumé]
  family: smoked-fish
  aisle: deli
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26087', agriculture: 1.15, processing: 0.0000371, packaging: 0.455, transport: 0.97, retail: 0.0272}
  packageGrams: 240
  pieceGrams: 80
  unitGrams: {fillet: 80}
  categoryTags: [en:smoked-mackerels]

- id: smoked-herring
  en: [Smoked herring, kipper]
  gb: [Kippers]
  fr: [Hareng fumé, hareng saur]
  family: smoked-fish
  aisle: deli
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26013', agriculture: 1.18, processing: 0, packaging: 0.9, transport: 1.05, retail: 0.0272}
  packageGrams: 200
  pieceGrams: 100
  unitGrams: {fillet: 70}
  categoryTags:
    - en:plain-smoked-atlantic-herring
    - en:smoked-atlantic-herring-fillet
    - en:smoked-atlantic-herring-in-oil
    - en:smoked-herrings

- id: smoked-haddock
  en: [Smoked haddock, smoked cod, finnan haddie]
  fr: [Haddock, églefin fumé]
  family: smoked-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26090', agriculture: 10.3, processing: 0.0000371, packaging: 0.455, transport: 1.29, retail: 0.0272}
  packageGrams: 300
  pieceGrams: 150
  unitGrams: {fillet: 150}
  categoryTags: [en:smoked-haddock]
  swaps: smoked-haddock

- id: salmon-roe
  en: [Salmon roe, fish roe, roe, caviar, lumpfish roe, tobiko]
  fr: [Œufs de saumon, œufs de lump, œufs de poisson, caviar, œufs de truite]
  family: smoked-fish
  aisle: deli
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26036', agriculture: 4.16, processing: 0.0275, packaging: 0.469, transport: 0.853, retail: 0.0406}
  proxy: {en: 'Farmed salmon', fr: 'Saumon d’élevage'}
  density: 1.08
  packageGrams: 80

- id: cod
  en: [Cod, fish, white fish, whitefish, cod fillet, cod loin, fish fillet, white fish fillet, scrod]
  fr: [Cabillaud, poisson, poisson blanc, dos de cabillaud, filet de poisson, morue fraîche]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26043', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 170
  unitGrams: {fillet: 170}
  categoryTags:
    - en:cods
    - en:common-dentex
    - en:fish-on-skewer
    - en:largehead-hairtail
    - en:lean-fishes
    - en:megrim
    - en:spotted-wolffish
  swaps: white-fish

- id: haddock
  en: [Haddock]
  fr: [Églefin, aiglefin]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26122', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 190
  unitGrams: {fillet: 190}
  categoryTags: [en:haddock]
  swaps: white-fish

- id: pollock
  en: [Pollock, alaska pollock, pollack]
  fr: [Colin d’Alaska, colin, lieu jaune, goberge]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26006', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 120
  unitGrams: {fillet: 120}
  categoryTags: [en:alaska-pollock, en:pollack, en:pollocks]
  swaps: white-fish

- id: whiting
  en: [Whiting]
  fr: [Merlan]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26095', agriculture: 10.3, processing: 0, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 120
  unitGrams: {fillet: 120}
  categoryTags: [en:whiting]
  swaps: white-fish

- id: monkfish
  en: [Monkfish, monkfish tail]
  fr: [Lotte, baudroie, queue de lotte]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26018', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {fillet: 200}
  categoryTags: [en:anglerfish, en:anglers]
  swaps: white-fish

- id: plaice
  en: [Plaice, flounder, dab]
  fr: [Plie, carrelet, limande]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26055', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 160
  unitGrams: {fillet: 130}
  categoryTags: [en:common-dab, en:european-plaice]
  swaps: white-fish

- id: lemon-sole
  en: [Lemon sole]
  fr: [Limande-sole]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26135', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 250
  unitGrams: {fillet: 120}
  categoryTags: [en:lemon-sole]
  swaps: white-fish

- id: skate
  en: [Skate, skate wing, ray wing]
  fr: [Raie, aile de raie]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26052', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 250
  categoryTags: [en:ray]
  swaps: white-fish

- id: ling
  en: [Ling, rock salmon, huss]
  fr: [Lingue, filet de julienne, roussette, saumonette]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26130', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 160
  unitGrams: {fillet: 160}
  categoryTags: [en:blue-ling, en:ling, en:nursehound]
  swaps: white-fish

- id: john-dory
  en: [John dory]
  fr: [Saint-pierre]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26104', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 500
  unitGrams: {fillet: 130}
  categoryTags: [en:john-dory]
  swaps: white-fish

- id: ocean-perch
  en: [Ocean perch, redfish, rockfish]
  fr: [Sébaste, rascasse]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26210', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 130
  unitGrams: {fillet: 130}
  categoryTags: [en:golden-redfish, en:spiny-scorpionfish]
  swaps: white-fish

- id: hoki
  en: [Hoki]
  fr: [Hoki]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26213', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 120
  unitGrams: {fillet: 120}
  categoryTags: [en:grenadier]
  swaps: white-fish

- id: salt-cod
  en: [Salt cod, bacalao, saltfish, salted cod, dried fish]
  fr: [Morue salée, morue]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26098', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  categoryTags: [en:salted-dried-cod]
  swaps: white-fish

- id: hake
  en: [Hake]
  fr: [Merlu]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26044', agriculture: 5.9, processing: 0.0000577, packaging: 0.469, transport: 1.18, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 160
  unitGrams: {fillet: 160}
  categoryTags: [en:blue-grenadier, en:frozen-hake-fillet, en:hake, en:shallow-water-cape-hake]
  swaps: hake

- id: coley
  en: [Coley, saithe]
  fr: [Lieu noir, filet de lieu]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26134', agriculture: 6.49, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 160
  unitGrams: {fillet: 160}
  categoryTags: [en:frozen-saithe, en:saithe]
  swaps: hake

- id: sole
  en: [Sole, dover sole]
  fr: [Sole]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26058', agriculture: 5.82, processing: 0.0000577, packaging: 0.469, transport: 1.14, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 300
  unitGrams: {fillet: 120}
  categoryTags: [en:common-sole, en:tonguesole]
  swaps: hake

- id: red-mullet
  en: [Red mullet, mullet]
  fr: [Rouget, rouget-barbet]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26085', agriculture: 5.82, processing: 0, packaging: 0.469, transport: 1.14, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 180
  unitGrams: {fillet: 70}
  categoryTags:
    - en:frozen-surmullet-with-skin
    - en:frozen-surmullet-with-skin-from-senegal
    - en:frozen-surmullet-with-skin-from-thailand
    - en:surmullet
  swaps: hake

- id: gurnard
  en: [Gurnard]
  fr: [Grondin]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26106', agriculture: 5.82, processing: 0.0000577, packaging: 0.469, transport: 1.14, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 300
  unitGrams: {fillet: 110}
  categoryTags: [en:red-gurnard]
  swaps: hake

- id: sea-bass
  en: [Sea bass, seabass, bass, branzino, striped bass, barramundi]
  fr: [Bar, loup de mer, filet de bar]
  family: farmed-white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26072', agriculture: 10.7, processing: 0.0000577, packaging: 0.469, transport: 1.09, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 350
  unitGrams: {fillet: 129}
  categoryTags: [en:american-bass, en:atlantic-bass, en:european-bass, en:farmed-mediterranean-bass]
  swaps: sea-bass

- id: sea-bream
  en: [Sea bream, bream, dorade, porgy]
  fr: [Dorade, daurade, dorade royale]
  family: farmed-white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26088', agriculture: 10.7, processing: 0.0000577, packaging: 0.469, transport: 1.09, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 350
  unitGrams: {fillet: 120}
  categoryTags: [en:black-seabream, en:blackspot-seabream, en:farmed-gilthead-seabream, en:salema]
  swaps: sea-bass

- id: turbot
  en: [Turbot, brill]
  fr: [Turbot, barbue]
  family: farmed-white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26174', agriculture: 10.7, processing: 0, packaging: 0.469, transport: 1.09, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 1000
  unitGrams: {fillet: 160}
  categoryTags: [en:farmed-turbot, en:turbot]
  swaps: sea-bass

- id: catfish
  en: [Catfish, basa, pangasius, swai, river cobbler]
  fr: [Pangasius, panga, poisson-chat, basa]
  family: farmed-white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '27017', agriculture: 10.7, processing: 0.0000577, packaging: 0.469, transport: 1.09, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 160
  unitGrams: {fillet: 160}
  categoryTags: [en:brown-bullhead, en:catfish, en:iridescent-shark]
  swaps: white-fish

- id: tilapia
  en: [Tilapia]
  fr: [Tilapia]
  family: farmed-white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '27025', agriculture: 4.67, processing: 0.0000577, packaging: 0.469, transport: 0.984, retail: 0.0406}
  proxy: {en: 'Nile perch', fr: 'Perche du Nil'}
  packageGrams: 400
  pieceGrams: 116
  unitGrams: {fillet: 116}
  swaps: mild-fish

- id: perch
  en: [Perch, walleye, pike, zander, pickerel]
  fr: [Perche, sandre, brochet, filet de doré]
  family: farmed-white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '27010', agriculture: 3.9, processing: 0.0000577, packaging: 0.469, transport: 0.984, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 120
  unitGrams: {fillet: 120}
  categoryTags: [en:european-perch, en:nile-perch]
  swaps: mild-fish

- id: eel
  en: [Eel, conger eel]
  fr: [Anguille, congre]
  family: white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26127', agriculture: 10.3, processing: 0.0000577, packaging: 0.469, transport: 1.27, retail: 0.0406}
  proxy: {en: 'Conger eel', fr: 'Congre'}
  packageGrams: 400
  unitGrams: {fillet: 200}
  categoryTags: [en:eels]
  swaps: mild-fish

- id: carp
  en: [Carp]
  fr: [Carpe]
  family: farmed-white-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '27003', agriculture: 4.67, processing: 0.0000577, packaging: 0.469, transport: 0.984, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 1200
  unitGrams: {fillet: 218}
  categoryTags: [en:carp, en:farmed-carp]
  swaps: mild-fish

- id: tuna-steak
  en: [Tuna steak, ahi tuna, ahi, yellowfin tuna, tuna fillet, fresh tuna, sushi tuna]
  fr: [Steak de thon, thon frais, thon rouge, pavé de thon, thon albacore]
  family: large-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26053', agriculture: 3.61, processing: 0, packaging: 0.469, transport: 0.857, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 170
  unitGrams: {fillet: 170}
  categoryTags: [en:raw-tunas, en:yellowfin-tunas]
  swaps: large-fish

- id: swordfish
  en: [Swordfish, swordfish steak]
  fr: [Espadon]
  family: large-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26082', agriculture: 3.32, processing: 0, packaging: 0.469, transport: 0.857, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 170
  unitGrams: {fillet: 170}
  categoryTags: [en:swordfish]
  swaps: large-fish

- id: halibut
  en: [Halibut, halibut steak]
  fr: [Flétan]
  family: large-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26009', agriculture: 3.32, processing: 0.0000577, packaging: 0.469, transport: 0.857, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 170
  unitGrams: {fillet: 170}
  categoryTags: [en:atlantic-halibut]
  swaps: large-fish

- id: red-snapper
  en: [Red snapper, snapper]
  fr: [Vivaneau]
  family: large-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26146', agriculture: 3.32, processing: 0.0000577, packaging: 0.469, transport: 0.857, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 450
  unitGrams: {fillet: 218}
  categoryTags: [en:snapper]
  swaps: large-fish

- id: grouper
  en: [Grouper]
  fr: [Mérou]
  family: large-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26178', agriculture: 3.32, processing: 0.0000577, packaging: 0.469, transport: 0.857, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 200
  unitGrams: {fillet: 259}
  categoryTags: [en:grouper]
  swaps: large-fish

- id: mahi-mahi
  en: [Mahi-mahi, mahi]
  fr: [Mahi-mahi, dorade coryphène]
  family: large-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26082', agriculture: 3.32, processing: 0, packaging: 0.469, transport: 0.857, retail: 0.0406}
  proxy: {en: 'Swordfish', fr: 'Espadon'}
  packageGrams: 400
  pieceGrams: 170
  unitGrams: {fillet: 200}
  swaps: large-fish

- id: mackerel
  en: [Mackerel]
  fr: [Maquereau]
  family: small-oily-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26051', agriculture: 1.15, processing: 0.0000577, packaging: 0.469, transport: 0.954, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 300
  unitGrams: {fillet: 112}
  categoryTags:
    - en:atlantic-chub-mackerel
    - en:bigeye-scad
    - en:horse-mackerel
    - en:lean-horse-mackerel
    - en:mackerel
    - en:mackerels
    - en:marinated-mackerel
    - en:oily-horse-mackerel

- id: fresh-sardine
  en: [Fresh sardines, whole sardine]
  fr: [Sardines fraîches]
  family: small-oily-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26065', agriculture: 0.776, processing: 0.0000577, packaging: 0.469, transport: 0.984, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 60
  unitGrams: {fillet: 30}
  categoryTags: [en:european-pilchard]

- id: herring
  en: [Herring]
  fr: [Hareng]
  family: small-oily-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26011', agriculture: 1.18, processing: 0.0000577, packaging: 0.469, transport: 0.984, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 200
  unitGrams: {fillet: 100}
  categoryTags: [en:atlantic-herring]

- id: smelt
  en: [Smelt, whitebait, sprat]
  fr: [Éperlan, petite friture, sprat]
  family: small-oily-fish
  aisle: meat_fish
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26083', agriculture: 0.776, processing: 0.0000577, packaging: 0.469, transport: 0.984, retail: 0.0406}
  packageGrams: 400
  categoryTags: [en:big-scale-sand-smelt-to-fry, en:bogue, en:european-sprat, en:garfish, en:pond-smelt]

- id: pickled-herring
  en: [Pickled herring, rollmop]
  fr: [Hareng mariné, rollmops]
  family: small-oily-fish
  aisle: deli
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26010', agriculture: 1.18, processing: 0.0000577, packaging: 0.558, transport: 0.988, retail: 0.0406}
  packageGrams: 250
  unitGrams: {jar: 250}
  categoryTags: [en:herring, en:marinated-atlantic-rollmops, en:pickled-herring, en:rollmops]

- id: marinated-anchovy
  en: [Marinated anchovies, white anchovy, boquerones]
  fr: [Anchois marinés]
  family: small-oily-fish
  aisle: deli
  illustration: fish
  contains: [fish]
  agribalyse: {code: '26187', agriculture: 0.807, processing: 0.169, packaging: 0.611, transport: 0.599, retail: 0.0417}
  packageGrams: 150
  pieceGrams: 5
  unitGrams: {fillet: 5}
  categoryTags:
    - en:anchovy-fillets-rolled-with-capers
    - en:common-anchovy
    - en:marinated-anchovy-fillets
    - en:marinated-common-anchovy
    - en:semi-preserved-anchovy-in-salt

- id: canned-tuna
  en: [Canned tuna, tuna, tuna fish, tuna in water, tuna chunk, albacore tuna, tuna in brine, chunk light tuna, canned fish]
  gb: [Tinned tuna]
  fr: [Thon en conserve, thon, thon en boîte, thon au naturel, miettes de thon, poisson en conserve]
  family: canned-tuna
  aisle: pantry
  illustration: canned-food
  contains: [fish]
  agribalyse: {code: '26039', agriculture: 2.491, processing: 0.529, packaging: 0.4962, transport: 0.5885, retail: 0.01652}
  density: 0.65
  packageGrams: 145
  pieceGrams: 145
  unitGrams: {can: 145}
  categoryTags: [en:canned-tunas, en:tunas, en:tunas-in-brine, fr:thons-albacore-au-naturel]
  swaps: canned-tuna

- id: tuna-in-oil
  en: [Tuna in oil, tuna in olive oil, oil-packed tuna]
  fr: [Thon à l’huile, thon à l’huile d’olive]
  family: canned-tuna
  aisle: pantry
  illustration: canned-food
  contains: [fish]
  agribalyse: {code: '26180', agriculture: 2.568, processing: 0.5442, packaging: 0.4967, transport: 0.5754, retail: 0.01651}
  density: 0.65
  packageGrams: 145
  pieceGrams: 145
  unitGrams: {can: 145}
  categoryTags:
    - en:canned-albacore-in-olive-oil
    - en:tuna-chunks
    - en:tuna-flakes-in-oil
    - en:tuna-flakes-in-tomato-sauce
    - en:tuna-in-catalan-style
    - en:tuna-in-olive-oil
  swaps: canned-tuna

- id: canned-salmon
  en: [Canned salmon, pink salmon]
  gb: [Tinned salmon]
  fr: [Saumon en conserve, saumon en boîte]
  family: canned-fish
  aisle: pantry
  illustration: canned-food
  contains: [fish]
  agribalyse: {code: '26119', agriculture: 4.064, processing: 0.92, packaging: 1.44, transport: 0.7704, retail: 0.01632}
  density: 0.65
  packageGrams: 210
  unitGrams: {can: 210}
  categoryTags: [en:canned-salmons]
  swaps: canned-salmon

- id: canned-sardine
  en: [Canned sardines, sardine, pilchard, sardines in oil]
  gb: [Tinned sardines]
  fr: [Sardines en boîte, sardine, sardines à l’huile, sardines en conserve]
  family: canned-fish
  aisle: pantry
  illustration: canned-food
  contains: [fish]
  agribalyse: {code: '26034', agriculture: 0.6024, processing: 0.2555, packaging: 0.8234, transport: 0.1844, retail: 0.01654}
  packageGrams: 120
  pieceGrams: 25
  unitGrams: {can: 120}
  categoryTags:
    - en:canned-european-pilchard-in-olive-oil
    - en:canned-fishes
    - en:canned-pilchard-in-tomato-sauce
    - en:canned-sardines
    - en:sardine-fillets-in-olive-oil
    - en:sardines
    - en:sardines-in-oil
    - en:sardines-in-olive-oil
    - en:sardines-in-tomato-sauce

- id: canned-mackerel
  en: [Canned mackerel]
  gb: [Tinned mackerel]
  fr: [Maquereau en boîte, maquereau en conserve, maquereau au vin blanc]
  family: canned-fish
  aisle: pantry
  illustration: canned-food
  contains: [fish]
  agribalyse: {code: '26123', agriculture: 1.168, processing: 0.3209, packaging: 0.8374, transport: 0.8586, retail: 0.01633}
  packageGrams: 125
  unitGrams: {can: 125}
  categoryTags:
    - en:mackerel-fillets
    - en:mackerel-fillets-in-mustard-sauce
    - en:mackerel-fillets-in-white-wine-and-herbs
    - en:mackerel-fillets-with-tomato-sauce
    - en:tinned-mackerels

- id: anchovy
  en: [Anchovies, anchovy fillet, anchovy paste, anchovies in oil]
  fr: [Anchois, filet d’anchois, anchois à l’huile, crème d’anchois]
  family: canned-fish
  aisle: pantry
  illustration: canned-food
  contains: [fish]
  agribalyse: {code: '26000', agriculture: 1.99, processing: 4.46, packaging: 1.07, transport: 1.99, retail: 0.0871}
  density: 1
  packageGrams: 50
  pieceGrams: 4
  unitGrams: {can: 45, jar: 90, fillet: 4}
  categoryTags: [en:anchovy, en:anchovy-fillets, en:semi-preserved-anchovy-fillets-in-oil]

- id: fish-rillettes
  en: [Fish rillettes, tuna pâté, fish pâté, mackerel pâté]
  fr: [Rillettes de poisson, rillettes de thon, rillettes de sardine]
  family: canned-fish
  aisle: pantry
  illustration: canned-food
  contains: [fish, dairy, egg]
  agribalyse: {code: '8080', agriculture: 2.23, processing: 0.236, packaging: 0.618, transport: 0.44, retail: 0.0209}
  packageGrams: 125
  categoryTags: [en:crustacean-rillettes, en:fish-rillettes, en:fish-spreads, en:tuna-rillettes]
  swaps: liver-pate

- id: salmon-pate
  en: [Salmon pâté, salmon spread, fish terrine]
  fr: [Rillettes de saumon, terrine de poisson]
  family: canned-fish
  aisle: deli
  illustration: canned-food
  contains: [fish, dairy, egg]
  agribalyse: {code: '8081', agriculture: 6.32, processing: 0.202, packaging: 0.618, transport: 0.788, retail: 0.0209}
  packageGrams: 125
  categoryTags:
    - en:fish-terrines
    - en:mackerel-rillettes
    - en:salmon-rillettes
    - en:seafood-terrine
    - en:seafood-terrine-with-fish
    - en:seafood-terrine-without-fish
  swaps: pate

- id: fish-stick
  en: [Fish sticks, fish finger, fish nugget]
  gb: [Fish fingers]
  fr: [Bâtonnets de poisson, croquettes de poisson]
  family: breaded-fish
  aisle: frozen
  illustration: fish
  contains: [fish, dairy, egg, gluten]
  agribalyse: {code: '26029', agriculture: 7.08, processing: 0.593, packaging: 0.063, transport: 0.92, retail: 0.0665}
  packageGrams: 400
  pieceGrams: 28
  unitGrams: {stick: 28}
  categoryTags: [en:fried-fish-croquette, en:frozen-breaded-fish]
  swaps: breaded-fish

- id: breaded-fish
  en: [Breaded fish, battered fish, breaded cod, battered cod, breaded haddock, fish and chips]
  fr: [Poisson pané, colin pané, cabillaud pané]
  family: breaded-fish
  aisle: frozen
  illustration: fish
  contains: [fish, dairy, egg, gluten]
  agribalyse: {code: '26030', agriculture: 7.41, processing: 0.154, packaging: 0.564, transport: 0.971, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 125
  unitGrams: {fillet: 125}
  categoryTags: [en:breaded-fish]
  swaps: breaded-fish

- id: fish-cake
  en: [Fish cakes, fishcake, salmon cake, crab cake]
  gb: [Fishcakes]
  fr: [Galettes de poisson, accras, accras de morue]
  family: breaded-fish
  aisle: frozen
  illustration: fish
  contains: [fish, dairy, egg, gluten]
  agribalyse: {code: '25433', agriculture: 4.4, processing: 0.164, packaging: 0.564, transport: 0.656, retail: 0.0417}
  proxy: {en: 'Fish fritters', fr: 'Accras de poisson'}
  packageGrams: 270
  pieceGrams: 100
  categoryTags: [en:cod-acras]
  swaps: fish-cake

- id: surimi
  en: [Surimi, imitation crab, crab stick, seafood stick, imitation crab meat]
  fr: [Surimi, bâtonnets de crabe, simili-crabe]
  family: breaded-fish
  aisle: deli
  illustration: fish-cake-with-swirl
  contains: [fish, egg, gluten, soy]
  agribalyse: {code: '26046', agriculture: 5.74, processing: 0.152, packaging: 0.837, transport: 0.795, retail: 0.0418}
  packageGrams: 250
  pieceGrams: 17
  unitGrams: {stick: 17}
  categoryTags: [en:grated-surimi, en:surimi, en:surimi-filled-with-cheese, en:surimi-in-slices, en:surimi-on-sticks]
  swaps: surimi
