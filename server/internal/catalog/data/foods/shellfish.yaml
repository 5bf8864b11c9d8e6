- id: shrimp
  en: [Shrimp, jumbo shrimp, shell-on shrimp, tiger shrimp, tiger prawn]
  gb: [Shell-on prawns]
  fr: [Crevettes, gambas, crevette rose, crevette grise, crevette tigrée]
  family: shrimp
  aisle: meat_fish
  illustration: shrimp
  contains: [fish]
  agribalyse: {code: '10021', agriculture: 8.056, processing: 0.00005761, packaging: 0.3083, transport: 0.5671, retail: 0.04055}
  density: 0.6
  packageGrams: 450
  pieceGrams: 20
  categoryTags:
    - en:cooked-prawns
    - en:cooked-shrimps
    - en:deep-water-pink-shrimps
    - en:frozen-cooked-shrimps
    - en:prawns
    - en:shrimps
  swaps: shrimp

- id: peeled-shrimp
  en: [Peeled shrimp, prawn, king prawn, cooked shrimp, salad shrimp, cocktail shrimp]
  gb: [Prawns, peeled prawn]
  fr: [Crevettes décortiquées, queues de crevettes, crevette nordique]
  family: shrimp
  aisle: meat_fish
  illustration: shrimp
  contains: [fish]
  agribalyse: {code: '10038', agriculture: 17.9, processing: 0.772, packaging: 0.117, transport: 0.995, retail: 0.0705}
  density: 0.6
  packageGrams: 250
  pieceGrams: 12
  categoryTags: [en:frozen-shrimps]
  swaps: peeled-shrimp

- id: breaded-shrimp
  en: [Breaded shrimp, scampi, popcorn shrimp, tempura shrimp, breaded scampi]
  gb: [Breaded scampi, tempura prawn]
  fr: [Beignets de crevette, crevette panée]
  family: shrimp
  aisle: frozen
  illustration: fried-shrimp
  contains: [fish, egg, gluten]
  agribalyse: {code: '10023', agriculture: 7.81, processing: 0.48, packaging: 0.607, transport: 0.57, retail: 0.0417}
  packageGrams: 300
  pieceGrams: 20
  categoryTags: [en:shrimp-fritters]
  swaps: breaded-shrimp

- id: lobster
  en: [Lobster, whole lobster]
  fr: [Homard, langouste]
  family: crustacean
  aisle: meat_fish
  illustration: lobster
  contains: [fish]
  agribalyse: {code: '10009', agriculture: 7.393, processing: 0.0522, packaging: 0, transport: 3.837, retail: 0.04063}
  packageGrams: 600
  pieceGrams: 600
  categoryTags: [en:boiled-lobster, en:frozen-lobsters, en:lobsters, en:spiny-lobsters]
  swaps: crustacean

- id: lobster-meat
  en: [Lobster meat, lobster tail]
  fr: [Chair de homard, queue de homard, queue de langouste]
  family: crustacean
  aisle: meat_fish
  illustration: lobster
  contains: [fish]
  agribalyse: {code: '10009', agriculture: 26.2, processing: 0.185, packaging: 0, transport: 13.6, retail: 0.144}
  density: 0.61
  packageGrams: 220
  pieceGrams: 110
  swaps: crab-meat

- id: langoustine
  en: [Langoustines, dublin bay prawn]
  fr: [Langoustines]
  family: crustacean
  aisle: meat_fish
  illustration: lobster
  contains: [fish]
  agribalyse: {code: '10024', agriculture: 7.381, processing: 0.05221, packaging: 0.309, transport: 3.84, retail: 0.0405}
  packageGrams: 450
  pieceGrams: 50
  categoryTags: [en:jumbo-shrimps, en:small-spiny-lobsters]
  swaps: crustacean

- id: crayfish
  en: [Crayfish, crawfish]
  fr: [Écrevisses]
  family: crustacean
  aisle: meat_fish
  illustration: lobster
  contains: [fish]
  agribalyse: {code: '10024', agriculture: 7.381, processing: 0.05221, packaging: 0.309, transport: 3.84, retail: 0.0405}
  proxy: {en: 'Langoustines', fr: 'Langoustines'}
  packageGrams: 450
  pieceGrams: 30
  categoryTags: [en:crayfish]
  swaps: crustacean

- id: crab
  en: [Crab, crab leg, king crab, snow crab, dungeness crab, crab claw, blue crab]
  fr: [Crabe, tourteau, araignée de mer, pince de crabe, crabe des neiges]
  family: crustacean
  aisle: meat_fish
  illustration: crab
  contains: [fish]
  agribalyse: {code: '10025', agriculture: 3.575, processing: 2.939, packaging: 0, transport: 0.2719, retail: 0.04057}
  packageGrams: 700
  pieceGrams: 700
  categoryTags: [en:boiled-crab, en:crab]
  swaps: crustacean

- id: crab-meat
  en: [Crab meat, crabmeat, lump crab meat, lump crabmeat, canned crab, white crab meat]
  fr: [Chair de crabe, miettes de crabe]
  family: crustacean
  aisle: meat_fish
  illustration: crab
  contains: [fish]
  agribalyse: {code: '10025', agriculture: 16.3, processing: 13.4, packaging: 0, transport: 1.24, retail: 0.185}
  density: 0.57
  packageGrams: 200
  unitGrams: {can: 170}
  swaps: crab-meat

- id: mussel
  en: [Mussels]
  fr: [Moules, moule de bouchot]
  family: bivalve
  aisle: meat_fish
  illustration: oyster
  contains: [fish]
  agribalyse: {code: '10014', agriculture: 0.495, processing: 0.00005775, packaging: 0.3075, transport: 0.2402, retail: 0.0405}
  density: 0.7
  packageGrams: 1000
  pieceGrams: 20
  categoryTags: [en:boiled-mussels, en:common-mussels, en:mediterranean-mussels, en:mussels]

- id: shelled-mussel
  en: [Shelled mussels, mussel meat, smoked mussel, smoked oyster]
  fr: [Moules décortiquées, huître fumée]
  family: bivalve
  aisle: meat_fish
  illustration: oyster
  contains: [fish]
  agribalyse: {code: '10028', agriculture: 1.96, processing: 1.384, packaging: 1.864, transport: 0.328, retail: 0.01632}
  density: 0.63
  packageGrams: 200
  unitGrams: {can: 85}
  categoryTags: [en:canned-mussels, en:canned-mussels-in-catalan-sauce, en:mussels-with-escabeche]

- id: oyster
  en: [Oysters]
  fr: [Huîtres]
  family: bivalve
  aisle: meat_fish
  illustration: oyster
  contains: [fish]
  agribalyse: {code: '10011', agriculture: 0.495, processing: 0.00005775, packaging: 0.3075, transport: 0.2402, retail: 0.0405}
  packageGrams: 1000
  pieceGrams: 85
  categoryTags: [en:european-oysters, en:oysters, en:pacific-oysters]

- id: clam
  en: [Clams, littleneck clam, cockle, razor clam, manila clam]
  fr: [Palourdes, coque, praire, mye]
  family: bivalve
  aisle: meat_fish
  illustration: oyster
  contains: [fish]
  agribalyse: {code: '10014', agriculture: 0.495, processing: 0.00005775, packaging: 0.3075, transport: 0.2402, retail: 0.0405}
  proxy: {en: 'Mussels', fr: 'Moules'}
  packageGrams: 1000
  pieceGrams: 30

- id: canned-clam
  en: [Canned clams, clam meat, chopped clam, minced clam]
  gb: [Tinned clams]
  fr: [Palourdes en conserve]
  family: bivalve
  aisle: pantry
  illustration: oyster
  contains: [fish]
  agribalyse: {code: '10028', agriculture: 1.96, processing: 1.384, packaging: 1.864, transport: 0.328, retail: 0.01632}
  proxy: {en: 'Canned mussels', fr: 'Moules en conserve'}
  density: 0.68
  packageGrams: 185
  unitGrams: {can: 185}

- id: whelk
  en: [Whelks, winkle, conch]
  fr: [Bulots, bigorneau]
  family: bivalve
  aisle: meat_fish
  illustration: spiral-shell
  contains: [fish]
  agribalyse: {code: '10014', agriculture: 0.495, processing: 0.00005775, packaging: 0.3075, transport: 0.2402, retail: 0.0405}
  proxy: {en: 'Mussels', fr: 'Moules'}
  packageGrams: 500

- id: scallop
  en: [Scallops, sea scallop, bay scallop, king scallop]
  fr: [Noix de Saint-Jacques, Saint-Jacques, coquille Saint-Jacques, pétoncle]
  family: scallop-squid
  aisle: meat_fish
  illustration: oyster
  contains: [fish]
  agribalyse: {code: '10045', agriculture: 5.38, processing: 1.2, packaging: 0.309, transport: 2.91, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 30
  categoryTags:
    - en:american-sea-scallop-without-coral
    - en:cooked-scallops-with-coral
    - en:peru-sea-scallop-without-coral
    - en:scallop
    - en:scallops-coral
    - en:scallops-with-coral
    - en:scallops-without-coral
  swaps: scallop

- id: squid
  en: [Squid, calamari, squid ring, squid tube]
  fr: [Calamars, calmar, encornet]
  family: scallop-squid
  aisle: meat_fish
  illustration: squid
  contains: [fish]
  agribalyse: {code: '10001', agriculture: 4.66, processing: 0, packaging: 0.309, transport: 0.691, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 120
  categoryTags: [en:calamari, en:fried-squid, en:squid, en:squid-boiled-in-water]
  swaps: squid

- id: octopus
  en: [Octopus]
  fr: [Poulpe, pieuvre]
  family: scallop-squid
  aisle: meat_fish
  illustration: octopus
  contains: [fish]
  agribalyse: {code: '10001', agriculture: 4.66, processing: 0, packaging: 0.309, transport: 0.691, retail: 0.0406}
  proxy: {en: 'Squid', fr: 'Calamar'}
  packageGrams: 800
  pieceGrams: 1000
  swaps: squid

- id: cuttlefish
  en: [Cuttlefish]
  fr: [Seiche, blanc de seiche]
  family: scallop-squid
  aisle: meat_fish
  illustration: squid
  contains: [fish]
  agribalyse: {code: '10001', agriculture: 4.66, processing: 0, packaging: 0.309, transport: 0.691, retail: 0.0406}
  proxy: {en: 'Squid', fr: 'Calamar'}
  packageGrams: 400
  pieceGrams: 250
  categoryTags: [en:cuttlefish]
  swaps: squid

- id: fried-calamari
  en: [Fried calamari, battered squid]
  fr: [Calamars à la romaine, beignets de calamar]
  family: scallop-squid
  aisle: frozen
  illustration: squid
  contains: [fish, egg, gluten]
  agribalyse: {code: '10002', agriculture: 4.71, processing: 0, packaging: 0.564, transport: 0.705, retail: 0.0418}
  packageGrams: 400
  categoryTags: [en:squid-fritter-roman-style]
  swaps: breaded-shrimp

- id: seafood-mix
  en: [Seafood mix, seafood, mixed seafood, shellfish, seafood medley]
  fr: [Fruits de mer, cocktail de fruits de mer]
  family: scallop-squid
  aisle: frozen
  illustration: shrimp
  contains: [fish]
  agribalyse: {code: '10001', agriculture: 4.66, processing: 0, packaging: 0.309, transport: 0.691, retail: 0.0406}
  proxy: {en: 'Squid', fr: 'Calamar'}
  packageGrams: 400
  swaps: squid

- id: escargot
  en: [Escargots, snail]
  fr: [Escargots, escargot de Bourgogne]
  family: snail
  aisle: frozen
  illustration: snail
  contains: [meat, fish, dairy]
  agribalyse: {code: '10042', agriculture: 2.438, processing: 0.3423, packaging: 0.06296, transport: 0.2679, retail: 0.06651}
  packageGrams: 125
  pieceGrams: 10
  categoryTags:
    - en:cooked-snails-in-parsley-butter
    - en:frozen-snails-in-parsley-butter
    - en:snails
    - en:snails-preparations
