- id: lamb-chop
  en: [Lamb chops, lamb cutlet, lamb loin chop, lamb steak, lamb loin, lamb rump, lamb fillet]
  fr: [Côtelettes d’agneau, côte d’agneau, filet d’agneau, selle d’agneau]
  family: lamb-chop
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21500', agriculture: 32.48, processing: 0.0536, packaging: 0.2008, transport: 0.2944, retail: 0.04056}
  packageGrams: 500
  pieceGrams: 120
  categoryTags: [en:lamb-chop, en:lamb-chop-fillet, en:lamb-cutlet, en:lamb-saddle]
  swaps: lamb-chop

- id: rack-of-lamb
  en: [Rack of lamb, lamb rack, lamb rib]
  fr: [Carré d’agneau]
  family: lamb-chop
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21517', agriculture: 32.48, processing: 0.0536, packaging: 0.2008, transport: 0.2944, retail: 0.04056}
  packageGrams: 600
  pieceGrams: 600
  categoryTags: [en:lamb-rib-chop]
  swaps: lamb-chop

- id: lamb-skewer
  en: [Lamb skewers, lamb kebab, lamb kofta, kofta]
  fr: [Brochettes d’agneau, kefta]
  family: lamb-chop
  aisle: meat_fish
  illustration: oden
  contains: [meat]
  agribalyse: {code: '25541', agriculture: 40.62, processing: 0.1172, packaging: 0.5028, transport: 0.3246, retail: 0.04062}
  packageGrams: 500
  pieceGrams: 100
  categoryTags: [en:lamb-on-skewer]
  swaps: beef-strips

- id: leg-of-lamb
  en: [Leg of lamb, lamb leg, lamb, lamb roast, lamb joint]
  fr: [Gigot d’agneau, gigot, agneau, rôti d’agneau]
  family: lamb-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21502', agriculture: 32.48, processing: 0.0536, packaging: 0.2008, transport: 0.2944, retail: 0.04056}
  packageGrams: 1000
  pieceGrams: 2000
  categoryTags: [en:lamb-leg, en:lamb-meat]
  swaps: lamb-roast

- id: lamb-shoulder
  en: [Lamb shoulder, shoulder of lamb, lamb breast]
  fr: [Épaule d’agneau, poitrine d’agneau]
  family: lamb-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21504', agriculture: 32.5, processing: 0.0536, packaging: 0.2, transport: 0.294, retail: 0.0406}
  packageGrams: 1500
  pieceGrams: 1500
  categoryTags: [en:lamb-shoulder]
  swaps: lamb-roast

- id: lamb-shank
  en: [Lamb shank]
  fr: [Souris d’agneau, jarret d’agneau]
  family: lamb-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21502', agriculture: 32.48, processing: 0.0536, packaging: 0.2008, transport: 0.2944, retail: 0.04056}
  proxy: {en: 'Leg of lamb', fr: 'Gigot d’agneau'}
  packageGrams: 800
  pieceGrams: 400
  swaps: lamb-stew

- id: stewing-lamb
  en: [Stewing lamb, lamb stew meat, lamb neck, lamb neck fillet]
  gb: [Diced lamb]
  fr: [Sauté d’agneau, collier d’agneau, cubes d’agneau]
  family: lamb-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21514', agriculture: 32.48, processing: 0.0536, packaging: 0.2008, transport: 0.2944, retail: 0.04056}
  packageGrams: 600
  categoryTags: [en:lamb-neck]
  swaps: lamb-stew

- id: mutton
  en: [Mutton]
  fr: [Mouton]
  family: lamb-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21001', agriculture: 32.5, processing: 0.0536, packaging: 0.2, transport: 0.294, retail: 0.0406}
  packageGrams: 600
  categoryTags: [en:mutton-leg, en:mutton-shoulder, en:sheep-meat]
  swaps: lamb-stew

- id: goat-meat
  en: [Goat meat, goat, kid goat]
  fr: [Chevreau, viande de chèvre, cabri]
  family: lamb-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '21800', agriculture: 32.48, processing: 0.05376, packaging: 0.2008, transport: 0.2944, retail: 0.04064}
  packageGrams: 600
  categoryTags: [en:goat-meat, en:young-goat]
  swaps: lamb-stew

- id: ground-lamb
  en: [Ground lamb, minced lamb, lamb burger]
  gb: [Lamb mince]
  fr: [Agneau haché]
  family: ground-lamb
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '21505', agriculture: 32.5, processing: 0.0536, packaging: 0.2, transport: 0.294, retail: 0.0406}
  proxy: {en: 'Lean lamb shoulder', fr: 'Épaule d’agneau maigre'}
  density: 0.95
  packageGrams: 500
  swaps: ground-red-meat

- id: merguez
  en: [Merguez, lamb sausage, merguez sausage]
  fr: [Merguez, saucisse d’agneau]
  family: ground-lamb
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat]
  agribalyse: {code: '30150', agriculture: 23.2, processing: 0.0773, packaging: 0.327, transport: 0.301, retail: 0.0417}
  packageGrams: 330
  pieceGrams: 55
  categoryTags: [en:pork-and-beef-merguez-sausage, fr:merguez]
  swaps: red-meat-sausage

- id: lamb-liver
  en: [Lamb liver, lamb's liver]
  fr: [Foie d’agneau]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40102', agriculture: 21.1, processing: 0.0348, packaging: 0.2, transport: 0.267, retail: 0.0406}
  packageGrams: 400
  categoryTags: [en:lamb-brain, en:lamb-heart, en:lamb-liver, en:lamb-sweetbread]
  swaps: red-liver

- id: lamb-kidney
  en: [Lamb kidney, lamb's kidney]
  fr: [Rognons d’agneau]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40407', agriculture: 21.1, processing: 0.0348, packaging: 0.2, transport: 0.267, retail: 0.0406}
  packageGrams: 250
  pieceGrams: 60
  categoryTags: [en:lamb-kidneys]
  swaps: red-kidney

- id: haggis
  en: [Haggis]
  fr: [Haggis, panse de brebis farcie]
  family: red-offal
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat, gluten]
  agribalyse: {code: '40058', agriculture: 21.1, processing: 0.0348, packaging: 0.2, transport: 0.267, retail: 0.0406}
  proxy: {en: 'Lamb heart', fr: 'Cœur d’agneau'}
  packageGrams: 450
  pieceGrams: 450
