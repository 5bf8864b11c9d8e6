- id: white-rice
  en: [White rice, rice, long grain rice, long grain white rice, medium grain rice, parboiled rice, instant rice, easy cook rice, converted rice]
  gb: [Rice]
  fr: [Riz, riz blanc, riz long, riz étuvé, riz à grains longs, riz long grain]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9100', agriculture: 1.61, processing: 0.000181, packaging: 0.0381, transport: 0.346, retail: 0.0203}
  density: 0.78
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:long-grain-rices', 'en:parboiled-rices', 'en:parboiled-white-rices', 'en:rices', 'en:white-rices']
  swaps: rice

- id: basmati-rice
  en: [Basmati rice, basmati]
  fr: [Riz basmati, basmati]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9119', agriculture: 2.53, processing: 0.000181, packaging: 0.0381, transport: 0.269, retail: 0.0203}
  density: 0.78
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:basmati-rices']
  swaps: rice

- id: jasmine-rice
  en: [Jasmine rice, thai rice, fragrant rice]
  fr: [Riz thaï, riz au jasmin, riz parfumé]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9119', agriculture: 2.53, processing: 0.000181, packaging: 0.0381, transport: 0.269, retail: 0.0203}
  density: 0.78
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:jasmine-rice']
  swaps: rice

- id: brown-rice
  en: [Brown rice, wholegrain rice, whole grain rice, brown basmati rice]
  fr: [Riz complet, riz brun, riz semi-complet]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9102', agriculture: 1.61, processing: 0.000181, packaging: 0.0381, transport: 0.346, retail: 0.0203}
  density: 0.78
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:brown-basmati-rices', 'en:brown-rices', 'en:mixed-rices', 'en:semi-milled-rices']
  swaps: rice

- id: risotto-rice
  en: [Risotto rice, arborio rice, arborio, carnaroli rice, carnaroli, paella rice, bomba rice]
  fr: [Riz à risotto, riz arborio, riz à paella, riz pour risotto]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9100', agriculture: 1.61, processing: 0.000181, packaging: 0.0381, transport: 0.346, retail: 0.0203}
  density: 0.84
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:arborio-rices', 'en:bomba-rices', 'en:carnaroli-rices']
  swaps: risotto-rice

- id: short-grain-rice
  en: [Short-grain rice, sushi rice, sticky rice, glutinous rice, pudding rice, sweet rice, calrose rice]
  fr: [Riz rond, riz à sushi, riz gluant, riz collant, riz dessert]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9100', agriculture: 1.61, processing: 0.000181, packaging: 0.0381, transport: 0.346, retail: 0.0203}
  density: 0.84
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:calrose-rices', 'en:glutinous-rices', 'en:short-grain-rices', 'en:sushi-rice']
  swaps: risotto-rice

- id: wild-rice
  en: [Wild rice, wild rice blend]
  fr: [Riz sauvage]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9108', agriculture: 1.61, processing: 0, packaging: 0.0381, transport: 0.346, retail: 0.0205}
  density: 0.68
  packageGrams: 450
  unitGrams: {bag: 1000}
  categoryTags: ['en:wild-rice']
  swaps: rice

- id: red-rice
  en: [Red rice, black rice, forbidden rice, camargue rice]
  fr: [Riz rouge, riz noir]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9109', agriculture: 1.61, processing: 0.000181, packaging: 0.0381, transport: 0.346, retail: 0.0203}
  density: 0.78
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:black-rices', 'en:camargue-rices', 'en:red-rices']
  swaps: rice

- id: cooked-rice
  en: [Cooked rice, steamed rice, microwave rice, cooked white rice, cooked brown rice, leftover rice, ready rice, cooked basmati rice, cooked jasmine rice]
  fr: [Riz cuit, riz micro-ondes, riz précuit]
  family: rice
  aisle: pantry
  illustration: cooked-rice
  agribalyse: {code: '9104', agriculture: 0.713, processing: 0.000491, packaging: 0.136, transport: 0.159, retail: 0.009}
  density: 0.67
  packageGrams: 250
  unitGrams: {bag: 250}
  categoryTags: ['en:cooked-brown-rices', 'en:precooked-rices']

- id: bulgur
  en: [Bulgur, bulgur wheat, bulgar, bulgar wheat, cracked wheat, bulghur]
  gb: [Bulgur wheat]
  fr: [Boulgour, boulghour, blé concassé]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9690', agriculture: 0.748, processing: 0, packaging: 0.0381, transport: 0.146, retail: 0.0178}
  density: 0.59
  packageGrams: 500
  categoryTags: ['en:bulgur']

- id: couscous
  en: [Couscous, whole wheat couscous]
  fr: [Semoule de couscous, couscous, graine de couscous]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9681', agriculture: 0.684, processing: 0.604, packaging: 0.051, transport: 0.126, retail: 0.0176}
  density: 0.73
  packageGrams: 500
  categoryTags: ['en:durum-wheat-semolinas-for-couscous']

- id: pearl-couscous
  en: [Pearl couscous, israeli couscous, giant couscous, fregola]
  fr: [Couscous perlé, couscous israélien]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  proxy: {en: 'Dried pasta', fr: 'Pâtes sèches'}
  density: 0.73
  packageGrams: 500

- id: pearl-barley
  en: [Pearl barley, barley, pot barley, pearled barley]
  fr: [Orge perlé, orge, orge mondé]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9321', agriculture: 0.399, processing: 0.000154, packaging: 0.0381, transport: 0.13, retail: 0.0176}
  density: 0.84
  packageGrams: 500
  categoryTags: ['en:pearled-barley', 'en:whole-barley']

- id: farro
  en: [Farro, spelt, emmer, einkorn, spelt berries]
  fr: [Épeautre, petit épeautre, farro]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9001', agriculture: 0.748, processing: 0, packaging: 0.0381, transport: 0.146, retail: 0.0178}
  density: 0.73
  packageGrams: 500
  categoryTags: ['en:spelts']

- id: wheat-berry
  en: [Wheat berries, wheat, whole wheat grain, kamut]
  fr: [Blé, blé précuit, ebly, grains de blé]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9080', agriculture: 0.748, processing: 0, packaging: 0.308, transport: 0.16, retail: 0.0178}
  density: 0.81
  packageGrams: 500
  categoryTags: ['en:pre-cooked-durum-wheat-in-a-microwaveable-bag', 'en:pre-cooked-whole-wheat', 'en:wheats', 'en:whole-durum-wheat']

- id: freekeh
  en: [Freekeh]
  fr: [Frik, freekeh]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '51510', agriculture: 0.684, processing: 0.604, packaging: 0.0381, transport: 0.126, retail: 0.0176}
  density: 0.59
  packageGrams: 500
  categoryTags: ['en:freekeh', 'en:frik']

- id: semolina
  en: [Semolina, semolina flour, cream of wheat, farina, durum flour]
  fr: [Semoule, semoule de blé, semoule fine, crème de blé]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9610', agriculture: 0.684, processing: 0.604, packaging: 0.308, transport: 0.14, retail: 0.0176}
  density: 0.71
  packageGrams: 500
  categoryTags: ['en:cereal-semolinas', 'en:durum-wheat-semolinas']

- id: wheat-bran
  en: [Wheat bran, bran, wheat germ]
  fr: [Son de blé, germe de blé]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9621', agriculture: 0.192, processing: 0.0158, packaging: 0.0204, transport: 0.126, retail: 0.0178}
  density: 0.24
  packageGrams: 250
  categoryTags: ['en:wheat-brans', 'en:wheat-germ']

- id: mixed-grain
  en: [Mixed grains, grain mix, grains]
  fr: [Mélange de céréales, céréales à cuire]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9612', agriculture: 0.229, processing: 0.181, packaging: 0.0414, transport: 0.147, retail: 0.0269}
  density: 0.59
  packageGrams: 500
  categoryTags: ['en:mix-of-cereals-and-legumes']

- id: quinoa
  en: [Quinoa, red quinoa, white quinoa, tricolor quinoa]
  fr: [Quinoa]
  family: quinoa
  aisle: pantry
  illustration: sheaf-of-rice
  agribalyse: {code: '9340_1', agriculture: 5.4, processing: 0.000154, packaging: 0.0381, transport: 0.394, retail: 0.0176}
  density: 0.72
  packageGrams: 500
  categoryTags: ['en:quinoa']
  swaps: quinoa

- id: cooked-quinoa
  en: [Cooked quinoa]
  fr: [Quinoa cuit]
  family: quinoa
  aisle: pantry
  illustration: sheaf-of-rice
  agribalyse: {code: '9341_1', agriculture: 2.39, processing: 0.000479, packaging: 0.0168, transport: 0.175, retail: 0.00778}
  density: 0.78
  packageGrams: 250
  categoryTags: ['en:unsalted-boiled-quinoa']
  swaps: cooked-quinoa

- id: millet
  en: [Millet, teff, fonio]
  fr: [Millet, fonio, teff]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  agribalyse: {code: '9330', agriculture: 0.472, processing: 0.000154, packaging: 0.0381, transport: 0.146, retail: 0.0176}
  density: 0.84
  packageGrams: 500
  categoryTags: ['en:fonio', 'en:millet', 'en:teff']

- id: buckwheat
  en: [Buckwheat, buckwheat groats, kasha]
  fr: [Sarrasin, kasha]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  agribalyse: {code: '9380', agriculture: 0.748, processing: 0.000154, packaging: 0.0381, transport: 0.146, retail: 0.0176}
  density: 0.72
  packageGrams: 500
  categoryTags: ['en:buckwheat']

- id: amaranth
  en: [Amaranth]
  fr: [Amarante]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  agribalyse: {code: '9345', agriculture: 0.748, processing: 0.000154, packaging: 0.0381, transport: 0.146, retail: 0.0176}
  density: 0.82
  packageGrams: 500
  categoryTags: ['en:amaranth']

- id: sorghum
  en: [Sorghum]
  fr: [Sorgho]
  family: whole-grain
  aisle: pantry
  illustration: sheaf-of-rice
  agribalyse: {code: '9360', agriculture: 0.225, processing: 0, packaging: 0.0381, transport: 0.146, retail: 0.0178}
  density: 0.81
  packageGrams: 500
  categoryTags: ['en:sorghum']

- id: polenta
  en: [Polenta, cornmeal, corn meal, grits, corn grits, yellow cornmeal, maize meal]
  fr: [Polenta, semoule de maïs]
  family: whole-grain
  aisle: pantry
  illustration: ear-of-corn
  agribalyse: {code: '9614', agriculture: 0.684, processing: 0.604, packaging: 0.0381, transport: 0.126, retail: 0.0176}
  density: 0.66
  packageGrams: 500
  categoryTags: ['en:cornmeal', 'en:dried-pre-cooked-polenta-semolina']

- id: tapioca
  en: [Tapioca, tapioca pearls, sago, boba]
  fr: [Tapioca, perles du Japon]
  family: whole-grain
  aisle: baking
  illustration: sheaf-of-rice
  agribalyse: {code: '4000', agriculture: 0.158, processing: 0, packaging: 0.0253, transport: 0.455, retail: 0.0216}
  density: 0.64
  packageGrams: 250
  categoryTags: ['en:tapioca']

- id: oats
  en: [Oats, rolled oats, oatmeal, porridge oats, old-fashioned oats, quick oats, porridge, oat flakes, jumbo oats, quick-cooking oats]
  gb: [Porridge oats]
  fr: [Flocons d’avoine, avoine, gruau, porridge]
  family: oats
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '9311', agriculture: 0.895, processing: 0.0086, packaging: 0.0186, transport: 0.266, retail: 0.0284}
  density: 0.34
  packageGrams: 750
  categoryTags: ['en:porridge', 'en:rolled-flakes', 'en:rolled-oats']

- id: steel-cut-oats
  en: [Steel-cut oats, irish oats, pinhead oatmeal, oat groats]
  fr: [Avoine épointée, avoine concassée]
  family: oats
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '9310', agriculture: 0.751, processing: 0.000154, packaging: 0.0381, transport: 0.146, retail: 0.0176}
  density: 0.66
  packageGrams: 750
  categoryTags: ['en:oat-groats']

- id: instant-oatmeal
  en: [Instant oatmeal, instant oats, instant porridge]
  gb: [Instant porridge]
  fr: [Gruau instantané, porridge instantané]
  family: oats
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '32140', agriculture: 0.974, processing: 0.163, packaging: 0.107, transport: 0.288, retail: 0.0269}
  density: 0.34
  packageGrams: 350
  pieceGrams: 40
  categoryTags: ['en:pre-cooked-oat-flakes']

- id: oat-bran
  en: [Oat bran]
  fr: [Son d’avoine]
  family: oats
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '9640', agriculture: 0.373, processing: 0.00362, packaging: 0.0186, transport: 0.177, retail: 0.0176}
  density: 0.4
  packageGrams: 500
  categoryTags: ['en:oat-brans']

- id: breakfast-cereal
  en: [Breakfast cereal, cereal, cheerios, cereal hoops, multigrain cereal, special k, chex, honey nut cereal]
  fr: [Céréales, céréales du petit-déjeuner, céréales à déjeuner]
  family: breakfast-cereal
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '32135', agriculture: 2.12, processing: 0.33, packaging: 0.629, transport: 0.287, retail: 0.0269}
  density: 0.12
  packageGrams: 450
  categoryTags: ['en:breakfast-cereals', 'en:breakfast-cereals-diet-with-dried-fruits-fortified-with-vitamins-and-chemical-elements', 'en:breakfast-cereals-filled-with-something-other-than-chocolate-fortified-with-vitamins-and-chemical-elements', 'en:breakfast-cereals-puffed-corn-with-honey-fortified-with-vitamins-and-chemical-elements', 'en:breakfast-cereals-puffed-corn-with-honey-not-fortified-with-vitamins-and-chemical-elements', 'en:cereal-flakes-with-nuts', 'en:diet-breakfast-cereals-plain-fortified-with-vitamins-and-chemical-elements', 'en:diet-breakfast-cereals-with-fruits-fortified-with-vitamins-and-chemical-elements', 'en:diet-breakfast-cereals-with-fruits-not-fortified', 'en:diet-breakfast-cereals-with-honey-fortified-with-vitamins-and-chemical-elements', 'en:plain-diet-breakfast-cereals-not-fortified', 'en:popped-wheat-grain-with-honey-fortified-with-vitamins-and-chemical-elements', 'en:puffed-wheat-with-caramel']
  swaps: cereal

- id: corn-flake
  en: [Corn flakes, cornflakes, frosted flakes, frosties]
  fr: [Pétales de maïs, corn flakes, flocons de maïs]
  family: breakfast-cereal
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '32005', agriculture: 2.12, processing: 0.33, packaging: 0.629, transport: 0.287, retail: 0.0269}
  density: 0.12
  packageGrams: 450
  categoryTags: ['en:corn-flakes', 'en:plain-corn-flakes-fortified-with-vitamins-and-chemical-elements', 'en:plain-corn-flakes-not-fortified-with-vitamins-and-chemical-elements', 'en:sugar-iced-corn-flakes-fortified-with-vitamins-and-chemical-elements', 'en:sugar-iced-corn-flakes-not-fortified-with-vitamins-and-chemical-elements']
  swaps: cereal

- id: bran-flake
  en: [Bran flakes, bran cereal, raisin bran, all-bran, shredded wheat, weetabix, wheat biscuits, shreddies, wheat cereal]
  fr: [Céréales au son, pétales de blé, weetabix]
  family: breakfast-cereal
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '32002', agriculture: 2.12, processing: 0.33, packaging: 0.629, transport: 0.287, retail: 0.0269}
  density: 0.17
  packageGrams: 450
  categoryTags: ['en:breakfast-cereals-rich-in-fibre-with-fruits-fortified-with-vitamins-and-chemical-elements', 'en:breakfast-cereals-rich-in-fibre-without-fruits-fortified-with-vitamins-and-chemical-elements', 'en:breakfast-cereals-very-rich-in-fibre-fortified-with-vitamins-and-chemical-elements']
  swaps: cereal

- id: crisp-rice-cereal
  en: [Crisp rice cereal, rice krispies, puffed rice, rice cereal, crispy rice cereal]
  fr: [Riz soufflé, rice krispies]
  family: breakfast-cereal
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten]
  agribalyse: {code: '32135', agriculture: 2.12, processing: 0.33, packaging: 0.629, transport: 0.287, retail: 0.0269}
  proxy: {en: 'Puffed multigrain cereal', fr: 'Multi-céréales soufflées'}
  density: 0.11
  packageGrams: 450
  categoryTags: ['en:puffed-rice']
  swaps: cereal

- id: chocolate-cereal
  en: [Chocolate cereal, coco pops, cocoa puffs]
  fr: [Céréales au chocolat, chocapic]
  family: breakfast-cereal
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [dairy, gluten, soy]
  agribalyse: {code: '32001', agriculture: 2.12, processing: 0.33, packaging: 0.629, transport: 0.287, retail: 0.0269}
  density: 0.15
  packageGrams: 450
  categoryTags: ['en:breakfast-cereals-filled-with-chocolate', 'en:breakfast-cereals-filled-with-chocolate-hazelnuts', 'en:breakfast-chocolate-cereals-with-wheat-grain-flakes-not-fortified-with-vitamins-and-chemical-elements', 'en:breakfast-chocolate-high-fiber-cereals-fortified-with-vitamins-and-chemical-elements', 'en:chocolate-cereals', 'en:chocolate-puffed-wheat-grains-fortified-with-vitamins-and-chemical-elements', 'en:chocolate-wheat-grain-flakes-fortified-with-vitamins-and-chemical-elements', 'en:diet-chocolate-breakfast-cereals-fortified-with-vitamins-and-chemical-elements', 'en:unfortified-diet-chocolate-breakfast-cereals']
  swaps: cereal

- id: granola
  en: [Granola, crunchy muesli, granola clusters]
  fr: [Granola, muesli croustillant]
  family: breakfast-cereal
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten, tree_nuts]
  agribalyse: {code: '32108', agriculture: 1.6, processing: 0.173, packaging: 0.492, transport: 0.257, retail: 0.0269}
  density: 0.52
  packageGrams: 450
  categoryTags: ['en:crunchy-chocolate-muesli-fortified-with-vitamins-and-chemical-elements', 'en:crunchy-muesli-with-chocolate-not-fortified-with-vitamins-and-chemical-elements', 'en:crunchy-muesli-with-fruits-not-fortified-with-vitamins-and-chemical-elements', 'en:crunchy-mueslis', 'en:crunchy-mueslis-with-fruits', 'en:mueslis-with-chocolate', 'en:mueslis-with-fruits']
  swaps: granola

- id: muesli
  en: [Muesli, bircher muesli]
  fr: [Muesli, müesli floconneux]
  family: breakfast-cereal
  aisle: breakfast
  illustration: bowl-with-spoon
  contains: [gluten, tree_nuts]
  agribalyse: {code: '32128', agriculture: 1.6, processing: 0.173, packaging: 0.492, transport: 0.257, retail: 0.0269}
  density: 0.36
  packageGrams: 500
  categoryTags: ['en:bircher-style-muesli-flakes-with-fruits-fortified-with-vitamins-and-chemical-elements', 'en:bircher-style-muesli-flakes-with-fruits-not-fortified-with-vitamins-and-chemical-elements', 'en:bircher-style-mueslis', 'en:bircher-style-sugar-free-muesli-flakes-with-fruits', 'en:mueslis']
  swaps: granola

- id: granola-bar
  en: [Granola bars, cereal bar, muesli bar, snack bar, oat bar, flapjack, breakfast bar, fruit bar, nut bar]
  gb: [Cereal bars]
  fr: [Barres de céréales, barre tendre, barre granola]
  family: breakfast-cereal
  aisle: snacks
  illustration: bowl-with-spoon
  contains: [gluten, soy, tree_nuts, peanuts]
  agribalyse: {code: '31113', agriculture: 1.73, processing: 0.178, packaging: 1.09, transport: 0.235, retail: 0.0269}
  packageGrams: 180
  pieceGrams: 30
  unitGrams: {bar: 30}
  categoryTags: ['en:bars', 'en:cereal-bars', 'en:cereal-bars-with-nuts', 'en:fruits-cereal-bars', 'en:nut-bars', 'fr:barres-aux-fruits']
  swaps: cereal-bar

- id: chocolate-granola-bar
  en: [Chocolate granola bars, chocolate cereal bar, chocolate chip granola bar]
  gb: [Chocolate cereal bars]
  fr: [Barres de céréales au chocolat, barre tendre au chocolat]
  family: breakfast-cereal
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, gluten, soy, tree_nuts, peanuts]
  agribalyse: {code: '31106', agriculture: 5.31, processing: 0.209, packaging: 1.09, transport: 0.256, retail: 0.0269}
  packageGrams: 150
  pieceGrams: 25
  unitGrams: {bar: 25}
  categoryTags: ['en:cereal-bar-with-chocolate-fortified-with-vitamins-and-minerals', 'en:chocolate-cereal-bars', 'en:chocolate-covered-bars-with-milk-and-cereals']
  swaps: cereal-bar

- id: protein-bar
  en: [Protein bars, energy bar]
  fr: [Barres protéinées, barre énergétique]
  family: breakfast-cereal
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, gluten, soy, tree_nuts, peanuts]
  agribalyse: {code: '31106', agriculture: 5.31, processing: 0.209, packaging: 1.09, transport: 0.256, retail: 0.0269}
  proxy: {en: 'Chocolate cereal bars', fr: 'Barres de céréales au chocolat'}
  packageGrams: 220
  pieceGrams: 55
  unitGrams: {bar: 55}
  categoryTags: ['en:energy-bars', 'en:protein-bars']
  swaps: cereal-bar

- id: pasta
  en: [Pasta, penne, rigatoni, fusilli, rotini, farfalle, bow tie pasta, pasta shells, conchiglie, orecchiette, ziti, cavatappi, gemelli, casarecce, trofie, paccheri, campanelle, cavatelli, jumbo shells, manicotti, cannelloni tubes, short pasta, dried pasta, penne rigate, pasta shapes]
  fr: [Pâtes, penne, fusilli, farfalle, rigatoni, torsades, pâtes alimentaires, conchiglie, tortis, orecchiette]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  density: 0.42
  packageGrams: 500
  unitGrams: {bag: 500}
  categoryTags: ['en:dry-durum-wheat-pasta', 'en:fusilli', 'en:pastas', 'en:penne', 'en:penne-rigate', 'en:rigatoni']

- id: spaghetti
  en: [Spaghetti, linguine, fettuccine, tagliatelle, pappardelle, bucatini, angel hair, angel hair pasta, capellini, spaghettini, linguini, fettuccini, vermicelli]
  fr: [Spaghettis, tagliatelles, linguine, fettuccine, spaghettini, cheveux d’ange, vermicelles, pappardelle]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  density: 0.42
  packageGrams: 500
  categoryTags: ['en:bucatini', 'en:capellini', 'en:linguine', 'en:spaghetti', 'en:tagliatelle']

- id: macaroni
  en: [Macaroni, elbow macaroni, elbow pasta, ditalini, pastina, soup pasta, acini di pepe]
  fr: [Coquillettes, macaroni, pâtes à potage]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  density: 0.44
  packageGrams: 500

- id: orzo
  en: [Orzo, risoni]
  fr: [Orzo, risoni, langues d’oiseau]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  density: 0.75
  packageGrams: 500

- id: lasagna-sheet
  en: [Lasagna sheets, lasagna noodle, lasagne sheet, no-boil lasagna noodle, pasta sheet]
  gb: [Lasagne sheets]
  fr: [Feuilles de lasagne, pâtes à lasagne, plaques de lasagne]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  packageGrams: 500
  pieceGrams: 22
  unitGrams: {sheet: 22}
  categoryTags: ['en:lasagna-sheets']

- id: whole-wheat-pasta
  en: [Whole wheat pasta, wholewheat pasta, wholemeal pasta, whole wheat spaghetti, whole grain pasta, brown pasta]
  gb: [Wholewheat pasta]
  fr: [Pâtes complètes, pâtes de blé entier, spaghettis complets]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [gluten]
  agribalyse: {code: '9870', agriculture: 0.713, processing: 0.937, packaging: 0.0527, transport: 0.149, retail: 0.0209}
  density: 0.42
  packageGrams: 500

- id: gluten-free-pasta
  en: [Gluten-free pasta, corn pasta, rice pasta, gluten-free spaghetti, chickpea pasta, lentil pasta]
  fr: [Pâtes sans gluten, pâtes de lentilles]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  agribalyse: {code: '9874', agriculture: 0.601, processing: 0.311, packaging: 0.0556, transport: 0.391, retail: 0.0269}
  density: 0.42
  packageGrams: 400
  categoryTags: ['en:chickpea-pasta', 'en:corn-pasta', 'en:gluten-free-pasta', 'en:gluten-free-spaghetti', 'en:lentil-pasta', 'en:rice-pasta']

- id: fresh-pasta
  en: [Fresh pasta, fresh tagliatelle, fresh egg pasta, spaetzle]
  fr: [Pâtes fraîches, spätzle, tagliatelles fraîches]
  family: pasta
  aisle: deli
  illustration: spaghetti
  contains: [egg, gluten]
  agribalyse: {code: '9815', agriculture: 0.698, processing: 0.128, packaging: 0.0527, transport: 0.142, retail: 0.033}
  density: 0.45
  packageGrams: 300
  categoryTags: ['en:fresh-egg-pasta', 'en:fresh-pasta']

- id: cooked-pasta
  en: [Cooked pasta, cooked spaghetti, cooked noodles, cooked macaroni]
  fr: [Pâtes cuites]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [gluten]
  agribalyse: {code: '9811', agriculture: 0.333, processing: 0.438, packaging: 0.0246, transport: 0.069, retail: 0.0119}
  density: 0.59
  packageGrams: 300
  categoryTags: ['en:cooked-unsalted-dried-pasta']

- id: gnocchi
  en: [Gnocchi, potato gnocchi]
  fr: [Gnocchis, gnocchis de pomme de terre]
  family: pasta
  aisle: pantry
  illustration: spaghetti
  contains: [egg, gluten]
  agribalyse: {code: '26264', agriculture: 0.282, processing: 0.013, packaging: 0.346, transport: 0.255, retail: 0.0417}
  density: 0.65
  packageGrams: 500
  categoryTags: ['en:gnocchi', 'en:gnocchi-of-durum-wheat-semolina', 'en:potato-gnocchi']

- id: egg-noodle
  en: [Egg noodles, noodles, egg pasta, chow mein noodles, lo mein noodles, wide egg noodles]
  fr: [Nouilles, nouilles aux œufs, pâtes aux œufs, nouilles chinoises, crozets]
  family: pasta
  aisle: pantry
  illustration: steaming-bowl
  contains: [egg, gluten]
  agribalyse: {code: '9821', agriculture: 0.713, processing: 0.937, packaging: 0.0393, transport: 0.149, retail: 0.0209}
  density: 0.16
  packageGrams: 340
  categoryTags: ['en:dry-egg-pastas', 'en:egg-noodles', 'en:egg-pastas', 'en:noodles']

- id: udon-noodle
  en: [Udon noodles, udon, wheat noodles, somen]
  fr: [Nouilles udon, udon, nouilles de blé]
  family: pasta
  aisle: pantry
  illustration: steaming-bowl
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  proxy: {en: 'Dried pasta', fr: 'Pâtes sèches'}
  density: 0.42
  packageGrams: 300
  categoryTags: ['en:udon']

- id: soba-noodle
  en: [Soba noodles, soba, buckwheat noodles]
  fr: [Nouilles soba, soba]
  family: pasta
  aisle: pantry
  illustration: steaming-bowl
  contains: [gluten]
  agribalyse: {code: '9810', agriculture: 0.752, processing: 0.989, packaging: 0.0556, transport: 0.156, retail: 0.0269}
  proxy: {en: 'Dried pasta', fr: 'Pâtes sèches'}
  density: 0.42
  packageGrams: 250
  categoryTags: ['en:soba']

- id: instant-noodle
  en: [Instant noodles, ramen, ramen noodles, instant ramen, cup noodles, pot noodle]
  fr: [Nouilles instantanées, ramen, nouilles ramen]
  family: pasta
  aisle: pantry
  illustration: steaming-bowl
  contains: [egg, gluten, soy]
  agribalyse: {code: '9863', agriculture: 0.716, processing: 0.249, packaging: 0.513, transport: 0.181, retail: 0.0209}
  density: 0.3
  packageGrams: 255
  pieceGrams: 85
  categoryTags: ['en:flavoured-dehydrated-asian-noodles', 'en:instant-noodles', 'en:pot-noodles']

- id: rice-noodle
  en: [Rice noodles, rice vermicelli, pad thai noodles, rice stick noodles, vermicelli noodles]
  fr: [Nouilles de riz, vermicelles de riz]
  family: rice
  aisle: pantry
  illustration: steaming-bowl
  agribalyse: {code: '9900', agriculture: 0.63, processing: 0.0494, packaging: 0.513, transport: 0.35, retail: 0.0141}
  density: 0.35
  packageGrams: 250
  categoryTags: ['en:dried-rice-noodles', 'en:rice-vermicelli']

- id: glass-noodle
  en: [Glass noodles, cellophane noodles, bean thread noodles, sweet potato noodles, shirataki noodles, konjac noodles]
  fr: [Vermicelles de soja, vermicelles chinois, konjac]
  family: pasta
  aisle: pantry
  illustration: steaming-bowl
  agribalyse: {code: '9900', agriculture: 0.63, processing: 0.0494, packaging: 0.513, transport: 0.35, retail: 0.0141}
  proxy: {en: 'Rice noodles', fr: 'Nouilles de riz'}
  density: 0.59
  packageGrams: 250
  categoryTags: ['en:cellophane-noodles']

- id: rice-paper
  en: [Rice paper, rice paper wrapper, rice wrapper]
  fr: [Galettes de riz pour nems, feuilles de riz, papier de riz]
  family: rice
  aisle: pantry
  illustration: flatbread
  agribalyse: {code: '9900', agriculture: 0.63, processing: 0.0494, packaging: 0.513, transport: 0.35, retail: 0.0141}
  proxy: {en: 'Rice noodles', fr: 'Nouilles de riz'}
  packageGrams: 200
  pieceGrams: 9
  unitGrams: {sheet: 9}
  categoryTags: ['en:rice-paper']

- id: all-purpose-flour
  en: [All-purpose flour, flour, plain flour, white flour, wheat flour, ap flour, unbleached flour]
  gb: [Plain flour]
  fr: [Farine, farine de blé, farine tout usage, farine T55, farine blanche, farine de froment]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9436', agriculture: 0.556, processing: 0.0379, packaging: 0.0188, transport: 0.15, retail: 0.0287}
  density: 0.53
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:flours', 'en:semi-polished-wheat-flours', 'en:wheat-flour-type-55-for-bread', 'en:wheat-flours', 'en:white-common-wheat-flours']

- id: bread-flour
  en: [Bread flour, strong flour, strong white flour, strong white bread flour, 00 flour, pizza flour, high gluten flour]
  gb: [Strong white flour]
  fr: [Farine à pain, farine T65, farine de gruau, farine à pizza]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9435', agriculture: 0.556, processing: 0.0379, packaging: 0.0188, transport: 0.15, retail: 0.0287}
  density: 0.58
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:bread-flours', 'en:wheat-flour-type-65', 'fr:farines-de-froment-t65']

- id: cake-flour
  en: [Cake flour, pastry flour, sponge flour]
  fr: [Farine à pâtisserie, farine T45, farine fluide]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9440', agriculture: 0.556, processing: 0.0379, packaging: 0.0188, transport: 0.15, retail: 0.0287}
  density: 0.58
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:wheat-flour-t405']

- id: self-rising-flour
  en: [Self-rising flour, self-raising flour]
  gb: [Self-raising flour]
  fr: [Farine à gâteaux, farine avec levure incorporée, farine autolevante]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9437', agriculture: 0.556, processing: 0.0379, packaging: 0.0188, transport: 0.15, retail: 0.0287}
  density: 0.53
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:self-raising-wheat-flour']

- id: whole-wheat-flour
  en: [Whole wheat flour, wholemeal flour, wholewheat flour, whole grain flour, atta, chapati flour, graham flour]
  gb: [Wholemeal flour]
  fr: [Farine complète, farine de blé entier, farine semi-complète, farine T150]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9415', agriculture: 0.556, processing: 0.0379, packaging: 0.0188, transport: 0.15, retail: 0.0287}
  density: 0.51
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:wheat-flour-t110', 'en:whole-wheat-flours']

- id: rye-flour
  en: [Rye flour, rye]
  fr: [Farine de seigle, seigle]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9532', agriculture: 0.395, processing: 0.0086, packaging: 0.0186, transport: 0.266, retail: 0.0284}
  density: 0.43
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:rye-flours']

- id: spelt-flour
  en: [Spelt flour]
  fr: [Farine d’épeautre]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9480', agriculture: 0.89, processing: 0.00834, packaging: 0.0186, transport: 0.266, retail: 0.0287}
  density: 0.51
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:spelt-flours']

- id: oat-flour
  en: [Oat flour]
  fr: [Farine d’avoine]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9311', agriculture: 0.895, processing: 0.0086, packaging: 0.0186, transport: 0.266, retail: 0.0284}
  proxy: {en: 'Oats', fr: 'Flocons d’avoine'}
  density: 0.44
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:oat-flours']

- id: barley-flour
  en: [Barley flour, malt powder, malted barley]
  fr: [Farine d’orge, malt]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9550', agriculture: 0.476, processing: 0.0086, packaging: 0.0186, transport: 0.247, retail: 0.0284}
  density: 0.63
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:barley-flours']

- id: buckwheat-flour
  en: [Buckwheat flour]
  fr: [Farine de sarrasin, farine de blé noir]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  agribalyse: {code: '9540', agriculture: 0.89, processing: 0.0086, packaging: 0.0186, transport: 0.266, retail: 0.0284}
  density: 0.51
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:buckwheat-flours']

- id: rice-flour
  en: [Rice flour, glutinous rice flour, brown rice flour, sweet rice flour]
  fr: [Farine de riz]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  agribalyse: {code: '9520', agriculture: 1.92, processing: 0.0086, packaging: 0.0186, transport: 0.503, retail: 0.0284}
  density: 0.67
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:rice-flours']
  swaps: rice-flour

- id: masa-harina
  en: [Masa harina, corn flour, masa, maize flour, arepa flour]
  fr: [Farine de maïs, masa harina]
  family: flour
  aisle: baking
  illustration: ear-of-corn
  agribalyse: {code: '9545', agriculture: 0.433, processing: 0.0086, packaging: 0.124, transport: 0.272, retail: 0.0284}
  density: 0.48
  packageGrams: 1000
  unitGrams: {bag: 1000}

- id: chickpea-flour
  en: [Chickpea flour, gram flour, besan, garbanzo flour]
  gb: [Gram flour]
  fr: [Farine de pois chiche]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  agribalyse: {code: '9580', agriculture: 0.477, processing: 0.0086, packaging: 0.0186, transport: 0.442, retail: 0.0284}
  density: 0.39
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:chickpea-flours']

- id: millet-flour
  en: [Millet flour, sorghum flour, teff flour]
  fr: [Farine de millet, farine de sorgho]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  agribalyse: {code: '9555', agriculture: 0.562, processing: 0.0086, packaging: 0.0186, transport: 0.266, retail: 0.0284}
  density: 0.5
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:millet-flours', 'en:sorghum-flours', 'en:teff-flours']

- id: chestnut-flour
  en: [Chestnut flour]
  fr: [Farine de châtaigne]
  family: flour
  aisle: baking
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '9570', agriculture: 2.03, processing: 0.0345, packaging: 0.0186, transport: 0.283, retail: 0.0242}
  density: 0.45
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:chestnut-flours']

- id: gluten-free-flour
  en: [Gluten-free flour, gluten-free flour blend, gluten-free all-purpose flour, gluten-free plain flour]
  fr: [Farine sans gluten]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  proxy: {en: 'Cornstarch', fr: 'Fécule de maïs'}
  density: 0.67
  packageGrams: 1000
  unitGrams: {bag: 1000}

- id: cornstarch
  en: [Cornstarch, corn starch, cornflour, starch]
  gb: [Cornflour, corn flour]
  fr: [Fécule de maïs, maïzena, amidon de maïs, fécule]
  family: flour
  aisle: baking
  illustration: ear-of-corn
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  density: 0.54
  packageGrams: 400
  unitGrams: {bag: 1000}
  categoryTags: ['en:corn-starch']

- id: potato-starch
  en: [Potato starch, potato flour]
  fr: [Fécule de pomme de terre]
  family: flour
  aisle: baking
  illustration: potato
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  proxy: {en: 'Cornstarch', fr: 'Fécule de maïs'}
  density: 0.68
  packageGrams: 250
  unitGrams: {bag: 1000}
  categoryTags: ['en:potato-flours', 'en:potato-starches']

- id: tapioca-starch
  en: [Tapioca starch, tapioca flour, arrowroot, arrowroot powder, cassava flour, arrowroot starch]
  fr: [Fécule de tapioca, arrow-root, farine de manioc]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  proxy: {en: 'Cornstarch', fr: 'Fécule de maïs'}
  density: 0.54
  packageGrams: 400
  unitGrams: {bag: 1000}
  categoryTags: ['en:cassava-flour', 'en:tapioca-flours']

- id: pancake-mix
  en: [Pancake mix, baking mix, waffle mix, bisquick, biscuit mix, cornbread mix, corn muffin mix, batter mix, bread mix]
  fr: [Préparation pour crêpes, mélange à crêpes, préparation pour pancakes]
  family: flour
  aisle: baking
  illustration: pancakes
  contains: [dairy, egg, gluten]
  agribalyse: {code: '9437', agriculture: 0.556, processing: 0.0379, packaging: 0.0188, transport: 0.15, retail: 0.0287}
  proxy: {en: 'Self-rising flour', fr: 'Farine à gâteaux'}
  density: 0.53
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:pancake-mixes']

- id: vital-wheat-gluten
  en: [Vital wheat gluten, wheat gluten, gluten flour]
  fr: [Gluten de blé, farine de gluten]
  family: flour
  aisle: baking
  illustration: sheaf-of-rice
  contains: [gluten]
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  proxy: {en: 'Cornstarch', fr: 'Fécule de maïs'}
  density: 0.55
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:gluten-flours']

- id: sourdough-starter
  en: [Sourdough starter, levain]
  fr: [Levain]
  family: flour
  aisle: baking
  illustration: jar
  contains: [gluten]
  agribalyse: {code: '9435', agriculture: 0.556, processing: 0.0379, packaging: 0.0188, transport: 0.15, retail: 0.0287}
  proxy: {en: 'Bread flour', fr: 'Farine à pain'}
  density: 1
  packageGrams: 200
  unitGrams: {bag: 1000}

- id: bread
  en: [Bread, white bread, sandwich bread, sliced bread, loaf, toast, sandwich loaf, white loaf, toastie bread, texas toast, potato bread]
  fr: [Pain de mie, pain tranché, pain blanc, pain à sandwich, toast, PDM]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten, soy]
  agribalyse: {code: '7200', agriculture: 1.09, processing: 0.184, packaging: 0.11, transport: 0.163, retail: 0.0121}
  density: 0.19
  packageGrams: 600
  pieceGrams: 600
  unitGrams: {slice: 30, loaf: 600}
  categoryTags: ['en:sliced-breads', 'en:white-breads']

- id: whole-wheat-bread
  en: [Whole wheat bread, wholemeal bread, brown bread, wheat bread, whole grain bread, wholemeal loaf, wholegrain bread]
  gb: [Wholemeal bread]
  fr: [Pain de mie complet, pain de blé entier, pain brun]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten, soy]
  agribalyse: {code: '7111', agriculture: 1.09, processing: 0.184, packaging: 0.11, transport: 0.163, retail: 0.0121}
  density: 0.19
  packageGrams: 600
  pieceGrams: 600
  unitGrams: {slice: 32, loaf: 600}
  categoryTags: ['en:bran-sliced-breads', 'en:wholemeal-sliced-breads']

- id: multigrain-bread
  en: [Multigrain bread, seeded bread, granary bread, seeded loaf, sprouted bread]
  fr: [Pain aux céréales, pain multigrain, pain aux graines, pain multicéréales]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten, soy, sesame]
  agribalyse: {code: '7113', agriculture: 0.89, processing: 0.195, packaging: 0.11, transport: 0.174, retail: 0.0121}
  density: 0.19
  packageGrams: 600
  pieceGrams: 600
  unitGrams: {slice: 35, loaf: 600}
  categoryTags: ['en:breads-with-seeds', 'en:multigrain-sliced-breads']

- id: country-bread
  en: [Country bread, crusty bread, rustic bread, italian bread, artisan bread, farmhouse loaf, bloomer, tiger bread, soda bread]
  fr: [Pain, pain de campagne, miche, boule de pain, pain de ménage, pain rassis]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7100', agriculture: 0.389, processing: 0.181, packaging: 0.0486, transport: 0.148, retail: 0.0121}
  density: 0.19
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 40, loaf: 500}
  categoryTags: ['en:breads', 'en:country-style-french-baguette-breads', 'en:home-made-bread-with-flour-for-home-made-bread-preparation', 'en:wheat-breads']

- id: whole-wheat-bakery-loaf
  en: [Whole wheat bakery loaf, crusty whole wheat bread, bran bread]
  gb: [Wholemeal bakery loaf]
  fr: [Pain complet, pain intégral, pain au son, pain bis]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7110', agriculture: 0.389, processing: 0.181, packaging: 0.0486, transport: 0.148, retail: 0.0121}
  density: 0.19
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 40, loaf: 500}
  categoryTags: ['en:bran-bread', 'en:wholemeal-breads']

- id: baguette
  en: [Baguette, french bread, french stick, french loaf]
  fr: [Baguette, baguette tradition, ficelle, pain baguette, baguette de pain]
  family: bread
  aisle: bakery
  illustration: baguette-bread
  contains: [gluten]
  agribalyse: {code: '7001', agriculture: 0.387, processing: 0.181, packaging: 0.0486, transport: 0.148, retail: 0.0121}
  density: 0.19
  packageGrams: 250
  pieceGrams: 250
  unitGrams: {slice: 20, loaf: 250}
  categoryTags: ['en:baguettes']

- id: sourdough-bread
  en: [Sourdough bread, sourdough, sourdough loaf]
  fr: [Pain au levain]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7002', agriculture: 0.354, processing: 0.177, packaging: 0.0486, transport: 0.157, retail: 0.0121}
  density: 0.19
  packageGrams: 600
  pieceGrams: 600
  unitGrams: {slice: 50, loaf: 600}
  categoryTags: ['en:sourdough-baguettes', 'en:sourdough-breads']

- id: rye-bread
  en: [Rye bread, pumpernickel, pumpernickel bread]
  fr: [Pain de seigle, pumpernickel, pain noir]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7125', agriculture: 0.342, processing: 0.172, packaging: 0.0485, transport: 0.186, retail: 0.0121}
  density: 0.19
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 32, loaf: 500}
  categoryTags: ['en:pumpernickel', 'en:rye-breads']

- id: gluten-free-bread
  en: [Gluten-free bread]
  fr: [Pain sans gluten]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [egg]
  agribalyse: {code: '7130', agriculture: 0.423, processing: 0.914, packaging: 0.0485, transport: 0.304, retail: 0.0121}
  density: 0.19
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {slice: 30, loaf: 400}
  categoryTags: ['en:gluten-free-breads']

- id: ciabatta
  en: [Ciabatta, focaccia, panini roll, ciabatta roll]
  fr: [Ciabatta, focaccia, fougasse, pain panini]
  family: bread
  aisle: bakery
  illustration: baguette-bread
  contains: [gluten]
  agribalyse: {code: '7170', agriculture: 0.541, processing: 0.183, packaging: 0.333, transport: 0.161, retail: 0.0121}
  packageGrams: 270
  pieceGrams: 270
  unitGrams: {slice: 30, loaf: 270}
  categoryTags: ['en:ciabattas', 'en:focaccia', 'en:panini-breads']

- id: bread-roll
  en: [Bread rolls, roll, dinner roll, bun, sub roll, hoagie roll, kaiser roll, sandwich roll, bap, hawaiian roll]
  fr: [Petits pains, pain à sous-marin, pain kaiser]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [dairy, gluten]
  agribalyse: {code: '7012', agriculture: 0.387, processing: 0.181, packaging: 0.0486, transport: 0.148, retail: 0.0121}
  proxy: {en: 'French bread', fr: 'Pain courant'}
  packageGrams: 330
  pieceGrams: 55
  categoryTags: ['en:bread-rolls']

- id: burger-bun
  en: [Burger buns, hamburger bun, brioche bun, slider bun, burger roll, hamburger roll]
  fr: [Pains à burger, pain à hamburger, pain burger, pain hamburger, bun]
  family: bread
  aisle: bakery
  illustration: hamburger
  contains: [dairy, egg, gluten, sesame]
  agribalyse: {code: '7259', agriculture: 1.32, processing: 0.187, packaging: 0.11, transport: 0.175, retail: 0.0121}
  packageGrams: 330
  pieceGrams: 55
  categoryTags: ['en:hamburger-buns']

- id: hot-dog-bun
  en: [Hot dog buns, hot dog roll, hotdog bun, finger roll]
  gb: [Hot dog rolls]
  fr: [Pains à hot-dog, pain hot-dog]
  family: bread
  aisle: bakery
  illustration: hot-dog
  contains: [dairy, gluten]
  agribalyse: {code: '7259', agriculture: 1.32, processing: 0.187, packaging: 0.11, transport: 0.175, retail: 0.0121}
  packageGrams: 380
  pieceGrams: 48
  categoryTags: ['en:hot-dog-buns']

- id: bagel
  en: [Bagels, everything bagel, bagel thins]
  fr: [Bagels]
  family: bread
  aisle: bakery
  illustration: bagel
  contains: [gluten, sesame]
  agribalyse: {code: '7258', agriculture: 0.451, processing: 0.182, packaging: 0.333, transport: 0.158, retail: 0.0121}
  packageGrams: 450
  pieceGrams: 95
  categoryTags: ['en:bagel-breads']

- id: english-muffin
  en: [English muffins, breakfast muffin]
  fr: [Muffins anglais]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [dairy, gluten, soy]
  agribalyse: {code: '7257', agriculture: 1.32, processing: 0.187, packaging: 0.333, transport: 0.18, retail: 0.0121}
  packageGrams: 340
  pieceGrams: 57
  categoryTags: ['en:english-muffins']

- id: crumpet
  en: [Crumpets, pikelet]
  fr: [Crumpets]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7257', agriculture: 1.32, processing: 0.187, packaging: 0.333, transport: 0.18, retail: 0.0121}
  proxy: {en: 'English muffins', fr: 'Muffins anglais'}
  packageGrams: 330
  pieceGrams: 55
  categoryTags: ['en:crumpets']

- id: pita-bread
  en: [Pita bread, pita, pitta, pitta bread, pita pocket]
  gb: [Pitta bread]
  fr: [Pain pita, pita, pain libanais]
  family: bread
  aisle: bakery
  illustration: flatbread
  contains: [gluten]
  agribalyse: {code: '7180', agriculture: 0.398, processing: 0.183, packaging: 0.333, transport: 0.158, retail: 0.0121}
  packageGrams: 360
  pieceGrams: 60
  categoryTags: ['en:flatbreads', 'en:pitas']

- id: naan
  en: [Naan, naan bread, flatbread, flat bread, lavash, roti, chapati, paratha]
  fr: [Naan, pain naan, pain plat, chapati]
  family: bread
  aisle: bakery
  illustration: flatbread
  contains: [dairy, gluten]
  agribalyse: {code: '7180', agriculture: 0.398, processing: 0.183, packaging: 0.333, transport: 0.158, retail: 0.0121}
  proxy: {en: 'Pita bread', fr: 'Pain pita'}
  packageGrams: 360
  pieceGrams: 90
  categoryTags: ['en:naans', 'en:paratha']

- id: flour-tortilla
  en: [Flour tortillas, tortilla, wrap, tortilla wrap, whole wheat tortilla, burrito wrap]
  gb: [Tortilla wraps]
  fr: [Tortillas de blé, tortilla, wrap, galette de blé]
  family: bread
  aisle: bakery
  illustration: flatbread
  contains: [gluten]
  agribalyse: {code: '7815_1', agriculture: 0.552, processing: 0.176, packaging: 0.333, transport: 0.162, retail: 0.0121}
  packageGrams: 400
  pieceGrams: 49
  categoryTags: ['en:wheat-flatbreads']

- id: corn-tortilla
  en: [Corn tortillas]
  fr: [Tortillas de maïs, galette de maïs]
  family: bread
  aisle: bakery
  illustration: flatbread
  agribalyse: {code: '7813', agriculture: 0.552, processing: 0.199, packaging: 0.11, transport: 0.157, retail: 0.0121}
  packageGrams: 320
  pieceGrams: 26
  categoryTags: ['en:corn-flatbreads']

- id: garlic-bread
  en: [Garlic bread, garlic baguette]
  fr: [Pain à l’ail]
  family: bread
  aisle: frozen
  illustration: baguette-bread
  contains: [dairy, gluten]
  agribalyse: {code: '7225', agriculture: 1.4, processing: 0.185, packaging: 0.135, transport: 0.171, retail: 0.0121}
  proxy: {en: 'Vienna bread', fr: 'Pain viennois'}
  packageGrams: 300
  pieceGrams: 200
  unitGrams: {slice: 30}
  categoryTags: ['en:garlic-baguettes', 'en:garlic-breads']

- id: cornbread
  en: [Cornbread, corn bread]
  fr: [Pain de maïs]
  family: bread
  aisle: bakery
  illustration: bread
  contains: [dairy, egg, gluten]
  agribalyse: {code: '7225', agriculture: 1.4, processing: 0.185, packaging: 0.135, transport: 0.171, retail: 0.0121}
  proxy: {en: 'Vienna bread', fr: 'Pain viennois'}
  density: 0.4
  packageGrams: 450
  pieceGrams: 60

- id: breadcrumb
  en: [Breadcrumbs, bread crumbs, panko, panko breadcrumbs, panko bread crumbs, italian breadcrumbs, matzo meal]
  fr: [Chapelure, panko, panure]
  family: bread
  aisle: pantry
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7300', agriculture: 0.473, processing: 0.185, packaging: 0.608, transport: 0.163, retail: 0.0121}
  proxy: {en: 'Rusks', fr: 'Biscottes'}
  density: 0.46
  packageGrams: 250
  categoryTags: ['en:bread-crumbs', 'en:panko']

- id: stuffing-mix
  en: [Stuffing mix, stuffing, sage and onion stuffing]
  fr: [Mélange à farce]
  family: bread
  aisle: pantry
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7432', agriculture: 0.498, processing: 0.211, packaging: 0.102, transport: 0.24, retail: 0.0121}
  proxy: {en: 'Croutons', fr: 'Croûtons'}
  density: 0.25
  packageGrams: 170

- id: crouton
  en: [Croutons]
  fr: [Croûtons]
  family: bread
  aisle: pantry
  illustration: bread
  contains: [dairy, gluten]
  agribalyse: {code: '7432', agriculture: 0.498, processing: 0.211, packaging: 0.102, transport: 0.24, retail: 0.0121}
  density: 0.13
  packageGrams: 140
  categoryTags: ['en:croutons', 'en:croutons-with-garlic', 'en:plain-croutons']

- id: croissant
  en: [Croissants, butter croissant]
  fr: [Croissants, viennoiserie]
  family: pastry
  aisle: bakery
  illustration: croissant
  contains: [dairy, egg, gluten]
  agribalyse: {code: '7620', agriculture: 2.02, processing: 0.182, packaging: 0.536, transport: 0.193, retail: 0.0121}
  packageGrams: 230
  pieceGrams: 57
  categoryTags: ['en:butter-croissants', 'en:croissants']
  swaps: breakfast-pastry

- id: chocolate-croissant
  en: [Chocolate croissants, pain au chocolat]
  gb: [Pains au chocolat]
  fr: [Pains au chocolat, chocolatine]
  family: pastry
  aisle: bakery
  illustration: croissant
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '7730', agriculture: 4.75, processing: 0.212, packaging: 0.536, transport: 0.219, retail: 0.0121}
  packageGrams: 260
  pieceGrams: 65
  categoryTags: ['en:brioche-filled-with-chocolate', 'en:chocolate-croissant', 'en:chocolate-croissant-prepacked']
  swaps: chocolate-pastry

- id: danish-pastry
  en: [Danish pastries, danish, pastry, cinnamon roll, cinnamon bun, pain aux raisins, cinnamon swirl]
  fr: [Pains aux raisins, brioche à la cannelle, danoise]
  family: pastry
  aisle: bakery
  illustration: croissant
  contains: [dairy, egg, gluten]
  agribalyse: {code: '7720', agriculture: 2.05, processing: 0.181, packaging: 0.135, transport: 0.186, retail: 0.0121}
  packageGrams: 300
  pieceGrams: 90
  categoryTags: ['en:breads-with-raisins', 'en:viennoiseries']
  swaps: breakfast-pastry

- id: brioche
  en: [Brioche, brioche loaf, challah, brioche bread, panettone]
  fr: [Brioche, brioche tranchée, gâche, panettone]
  family: pastry
  aisle: bakery
  illustration: bread
  contains: [dairy, egg, gluten]
  agribalyse: {code: '7741', agriculture: 2.42, processing: 0.188, packaging: 0.135, transport: 0.196, retail: 0.0121}
  density: 0.19
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 35, loaf: 500}
  categoryTags: ['en:brioche-filled-with-chocolate-drops', 'en:brioches', 'en:panettone', 'en:pure-butter-brioche']
  swaps: brioche

- id: milk-roll
  en: [Milk rolls, milk bread, brioche roll]
  fr: [Pains au lait, pain viennois]
  family: pastry
  aisle: bakery
  illustration: bread
  contains: [dairy, egg, gluten]
  agribalyse: {code: '7711', agriculture: 1.8, processing: 0.187, packaging: 0.135, transport: 0.181, retail: 0.0121}
  packageGrams: 350
  pieceGrams: 35
  categoryTags: ['en:milk-bread-rolls']

- id: raisin-bread
  en: [Raisin bread, fruit loaf, hot cross bun, teacake, malt loaf, cinnamon raisin bread]
  gb: [Fruit loaf]
  fr: [Pain brioché, pain brioché aux raisins]
  family: pastry
  aisle: bakery
  illustration: bread
  contains: [dairy, egg, gluten]
  agribalyse: {code: '7225', agriculture: 1.4, processing: 0.185, packaging: 0.135, transport: 0.171, retail: 0.0121}
  packageGrams: 400
  pieceGrams: 65
  unitGrams: {slice: 30, loaf: 400}
  categoryTags: ['en:brioche-sandwich-bread', 'en:vienna-bread']

- id: scone
  en: [Scones, buttermilk biscuit, refrigerated biscuit, biscuit dough]
  fr: [Scones]
  family: pastry
  aisle: bakery
  illustration: bread
  contains: [dairy, egg, gluten]
  agribalyse: {code: '7711', agriculture: 1.8, processing: 0.187, packaging: 0.135, transport: 0.181, retail: 0.0121}
  proxy: {en: 'Milk rolls', fr: 'Pains au lait'}
  packageGrams: 300
  pieceGrams: 60
  categoryTags: ['en:scones']

- id: pancake
  en: [Pancakes, scotch pancake, crepe]
  fr: [Crêpes, pancake]
  family: pastry
  aisle: bakery
  illustration: pancakes
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23799', agriculture: 0.977, processing: 0.177, packaging: 0.168, transport: 0.153, retail: 0.0269}
  packageGrams: 300
  pieceGrams: 40
  categoryTags: ['en:crepe-filled-with-strawberries', 'en:crepes', 'en:crepes-and-galettes', 'en:crepes-filled-with-sugar', 'en:pancakes', 'en:plain-crepes']

- id: chocolate-filled-crepe
  en: [Chocolate-filled crepes]
  fr: [Crêpes fourrées au chocolat, crêpe au chocolat]
  family: pastry
  aisle: bakery
  illustration: pancakes
  contains: [dairy, egg, gluten, soy, tree_nuts]
  agribalyse: {code: '23829', agriculture: 3.55, processing: 0.205, packaging: 0.566, transport: 0.181, retail: 0.0269}
  packageGrams: 300
  pieceGrams: 32
  categoryTags: ['en:filled-crepes-with-chocolate']
  swaps: chocolate-pastry

- id: buckwheat-crepe
  en: [Buckwheat crepes, buckwheat galette]
  fr: [Galettes de sarrasin, galette de blé noir, galette bretonne]
  family: pastry
  aisle: bakery
  illustration: pancakes
  agribalyse: {code: '23801', agriculture: 0.297, processing: 0.157, packaging: 0.168, transport: 0.174, retail: 0.0269}
  packageGrams: 300
  pieceGrams: 50
  categoryTags: ['en:plain-buckwheat-crepes']

- id: blini
  en: [Blinis]
  fr: [Blinis]
  family: pastry
  aisle: deli
  illustration: pancakes
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23805', agriculture: 0.977, processing: 0.177, packaging: 0.289, transport: 0.156, retail: 0.0121}
  packageGrams: 135
  pieceGrams: 15
  categoryTags: ['fr:blinis']

- id: waffle
  en: [Waffles, frozen waffle, belgian waffle, toaster waffle]
  fr: [Gaufres]
  family: pastry
  aisle: bakery
  illustration: waffle
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '23851', agriculture: 1.89, processing: 0.181, packaging: 0.168, transport: 0.178, retail: 0.0269}
  packageGrams: 300
  pieceGrams: 38
  categoryTags: ['en:plain-waffles', 'en:waffles']
  swaps: breakfast-pastry

- id: yorkshire-pudding
  en: [Yorkshire puddings, popover]
  fr: [Yorkshire puddings]
  family: pastry
  aisle: frozen
  illustration: pie
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23799', agriculture: 0.977, processing: 0.177, packaging: 0.168, transport: 0.153, retail: 0.0269}
  proxy: {en: 'Pancakes', fr: 'Crêpes'}
  packageGrams: 230
  pieceGrams: 20

- id: puff-pastry
  en: [Puff pastry, puff pastry sheet, all-butter puff pastry, crescent roll, crescent dough, vol-au-vent case]
  fr: [Pâte feuilletée, pâte à croissants]
  family: dough
  aisle: dairy_eggs
  illustration: pie
  contains: [dairy, gluten]
  agribalyse: {code: '23424', agriculture: 2.83, processing: 0.18, packaging: 0.477, transport: 0.302, retail: 0.0417}
  packageGrams: 320
  pieceGrams: 245
  unitGrams: {sheet: 245}
  categoryTags: ['en:puff-pastry-sheets', 'en:puff-pastry-with-vegetable-fat', 'en:pure-butter-puff-pastry']
  swaps: puff-pastry

- id: pie-crust
  en: [Pie crust, shortcrust pastry, pie dough, pie shell, pastry case, pie pastry, tart shell, pastry dough, shortcrust]
  gb: [Shortcrust pastry]
  fr: [Pâte brisée, pâte à tarte, fond de tarte, abaisse, croûte à tarte, pâte]
  family: dough
  aisle: dairy_eggs
  illustration: pie
  contains: [dairy, gluten]
  agribalyse: {code: '23410', agriculture: 2.5, processing: 0.183, packaging: 0.477, transport: 0.296, retail: 0.0417}
  packageGrams: 230
  pieceGrams: 230
  unitGrams: {sheet: 230}
  categoryTags: ['en:pie-dough', 'en:shortcrust-pastry', 'en:shortcrust-pastry-with-pure-butter']
  swaps: pie-crust

- id: sweet-pastry
  en: [Sweet pastry, sweet shortcrust pastry, graham cracker crust, cookie crust]
  fr: [Pâte sablée, pâte sucrée]
  family: dough
  aisle: dairy_eggs
  illustration: pie
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23440', agriculture: 2.37, processing: 0.18, packaging: 0.477, transport: 0.288, retail: 0.0417}
  packageGrams: 230
  pieceGrams: 230
  unitGrams: {sheet: 230}
  categoryTags: ['en:frozen-shortbread-dough-with-pure-butter', 'en:shortbread-dough']
  swaps: sweet-pastry

- id: phyllo-dough
  en: [Phyllo dough, filo pastry, phyllo, filo, phyllo pastry, fillo dough, filo sheet, phyllo sheet]
  gb: [Filo pastry]
  fr: [Pâte filo, pâte phyllo, feuille de filo]
  family: dough
  aisle: dairy_eggs
  illustration: pie
  contains: [gluten]
  agribalyse: {code: '23445', agriculture: 0.8, processing: 0.223, packaging: 0.477, transport: 0.263, retail: 0.0417}
  packageGrams: 270
  pieceGrams: 20
  unitGrams: {sheet: 20}
  categoryTags: ['en:phyllo-dough']

- id: brick-pastry
  en: [Brick pastry, spring roll wrapper, egg roll wrapper, brik pastry]
  fr: [Feuilles de brick, brick, pâte à rouleaux impériaux]
  family: dough
  aisle: dairy_eggs
  illustration: pie
  contains: [gluten]
  agribalyse: {code: '51550', agriculture: 0.218, processing: 0.178, packaging: 0.477, transport: 0.227, retail: 0.0417}
  packageGrams: 170
  pieceGrams: 17
  unitGrams: {sheet: 17}

- id: wonton-wrapper
  en: [Wonton wrappers, dumpling wrapper, gyoza wrapper, wonton skin]
  fr: [Pâte à wonton, feuilles à raviolis]
  family: dough
  aisle: dairy_eggs
  illustration: dumpling
  contains: [egg, gluten]
  agribalyse: {code: '9815', agriculture: 0.698, processing: 0.128, packaging: 0.0527, transport: 0.142, retail: 0.033}
  proxy: {en: 'Fresh pasta', fr: 'Pâtes fraîches'}
  packageGrams: 340
  pieceGrams: 8
  unitGrams: {sheet: 8}

- id: pizza-dough
  en: [Pizza dough, pizza crust, pizza base, bread dough, dough]
  gb: [Pizza base]
  fr: [Pâte à pizza, pâte à pain]
  family: dough
  aisle: dairy_eggs
  illustration: pizza
  contains: [gluten]
  agribalyse: {code: '37001', agriculture: 0.368, processing: 0.173, packaging: 0.477, transport: 0.243, retail: 0.0417}
  packageGrams: 400
  pieceGrams: 400
  categoryTags: ['en:pizza-dough', 'en:thin-crust-pizza-shell']

- id: cracker
  en: [Crackers, saltine, saltine cracker, cream cracker, water biscuit, water cracker, ritz cracker, butter cracker, wheat cracker, savoury biscuit, matzo, oyster cracker, oatcake]
  fr: [Crackers, biscuit apéritif, craquelin, biscuit salé, gâteau apéritif, biscuit soda, gâteau apéro]
  family: savoury-snack
  aisle: snacks
  illustration: pretzel
  contains: [gluten]
  agribalyse: {code: '38402', agriculture: 0.917, processing: 0.228, packaging: 0.183, transport: 0.182, retail: 0.0269}
  density: 0.3
  packageGrams: 200
  pieceGrams: 4
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:appetizers', 'en:crackers-appetizers', 'en:plain-salty-snacks', 'en:salty-snacks', 'en:salty-snacks-with-reduced-fat', 'en:stacked-extruded-potato-crisps', 'en:wheat-crackers']

- id: cheese-cracker
  en: [Cheese crackers, goldfish cracker, cheez-it, cheese straw, cheese biscuit, goldfish]
  fr: [Crackers au fromage, craquelins au fromage]
  family: savoury-snack
  aisle: snacks
  illustration: pretzel
  contains: [dairy, gluten]
  agribalyse: {code: '38401', agriculture: 0.917, processing: 0.228, packaging: 0.183, transport: 0.182, retail: 0.0269}
  density: 0.26
  packageGrams: 200
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:salted-crispy-crepe-with-cheese', 'en:salty-snacks-crackers-garnished-with-cheese']

- id: crispbread
  en: [Crispbread, rye crispbread, ryvita]
  fr: [Pain suédois, tartine craquante, cracotte, krisprolls]
  family: savoury-snack
  aisle: snacks
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7410', agriculture: 0.866, processing: 0.196, packaging: 0.608, transport: 0.174, retail: 0.0121}
  packageGrams: 250
  pieceGrams: 10
  unitGrams: {bag: 200, handful: 28, slice: 10}
  categoryTags: ['en:crispbreads', 'en:extruded-and-grilled-crispbread', 'en:extruded-crispbreads']

- id: rusk
  en: [Rusks, melba toast, crostini, zwieback]
  fr: [Biscottes, pain grillé, toast melba]
  family: savoury-snack
  aisle: breakfast
  illustration: bread
  contains: [gluten]
  agribalyse: {code: '7300', agriculture: 0.473, processing: 0.185, packaging: 0.608, transport: 0.163, retail: 0.0121}
  packageGrams: 300
  pieceGrams: 9
  unitGrams: {bag: 200, handful: 28, slice: 9}
  categoryTags: ['en:multigrain-rusks', 'en:rusks', 'en:rusks-without-salt', 'en:toasted-bread-rolls', 'en:toasts', 'en:wheat-rusk-slices', 'en:wholemeal-rusks']

- id: breadstick
  en: [Breadsticks, grissini, bread stick]
  fr: [Gressins]
  family: savoury-snack
  aisle: snacks
  illustration: baguette-bread
  contains: [gluten]
  agribalyse: {code: '7525', agriculture: 0.404, processing: 0.185, packaging: 0.608, transport: 0.172, retail: 0.0121}
  packageGrams: 125
  pieceGrams: 6
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:breadsticks']

- id: pretzel
  en: [Pretzels, pretzel stick]
  fr: [Bretzels]
  family: savoury-snack
  aisle: snacks
  illustration: pretzel
  contains: [gluten]
  agribalyse: {code: '38107', agriculture: 0.917, processing: 0.228, packaging: 0.183, transport: 0.182, retail: 0.0269}
  density: 0.19
  packageGrams: 200
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:pretzel']

- id: pita-chip
  en: [Pita chips, bagel chips]
  fr: [Chips de pita]
  family: savoury-snack
  aisle: snacks
  illustration: pretzel
  contains: [gluten]
  agribalyse: {code: '38402', agriculture: 0.917, processing: 0.228, packaging: 0.183, transport: 0.182, retail: 0.0269}
  proxy: {en: 'Crackers', fr: 'Crackers'}
  density: 0.15
  packageGrams: 200
  unitGrams: {bag: 200, handful: 28}

- id: tortilla-chip
  en: [Tortilla chips, corn chips, nacho chips, doritos, fritos, tortilla strips]
  fr: [Chips de maïs, chips tortilla, croustilles de maïs]
  family: savoury-snack
  aisle: snacks
  illustration: ear-of-corn
  agribalyse: {code: '38105', agriculture: 0.756, processing: 0.233, packaging: 1.09, transport: 0.23, retail: 0.0269}
  density: 0.12
  packageGrams: 280
  unitGrams: {bag: 280, handful: 28}
  categoryTags: ['en:corn-chips']

- id: taco-shell
  en: [Taco shells, tostada, tostada shell, hard taco shell]
  fr: [Coquilles à tacos]
  family: savoury-snack
  aisle: snacks
  illustration: taco
  agribalyse: {code: '38105', agriculture: 0.756, processing: 0.233, packaging: 1.09, transport: 0.23, retail: 0.0269}
  proxy: {en: 'Tortilla chips', fr: 'Chips de maïs'}
  packageGrams: 150
  pieceGrams: 13
  unitGrams: {bag: 200, handful: 28}

- id: cheese-puff
  en: [Cheese puffs, corn puffs, cheetos, wotsits, cheese curls]
  fr: [Soufflés au fromage, crottes de fromage]
  family: savoury-snack
  aisle: snacks
  illustration: ear-of-corn
  contains: [dairy]
  agribalyse: {code: '38400', agriculture: 0.917, processing: 0.228, packaging: 0.183, transport: 0.182, retail: 0.0269}
  density: 0.1
  packageGrams: 150
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:puffed-salty-snacks-made-from-maize', 'en:puffed-salty-snacks-made-from-maize-with-peanuts', 'en:puffed-salty-snacks-made-from-potato', 'en:puffed-salty-snacks-made-from-potato-and-soy']

- id: popcorn
  en: [Popcorn, microwave popcorn, kettle corn, popped popcorn, caramel corn]
  fr: [Pop-corn, popcorn, maïs soufflé, maïs éclaté]
  family: savoury-snack
  aisle: snacks
  illustration: popcorn
  contains: [dairy]
  agribalyse: {code: '9230', agriculture: 0.497, processing: 0.0468, packaging: 0.121, transport: 0.16, retail: 0.0269}
  density: 0.045
  packageGrams: 200
  unitGrams: {bag: 200, handful: 8}
  categoryTags: ['en:popcorn', 'en:salted-popcorn']

- id: popcorn-kernel
  en: [Popcorn kernels, popping corn]
  fr: [Maïs à pop-corn, maïs à éclater]
  family: savoury-snack
  aisle: snacks
  illustration: popcorn
  agribalyse: {code: '9200', agriculture: 0.363, processing: 0.000193, packaging: 0.0381, transport: 0.146, retail: 0.0215}
  density: 0.7
  packageGrams: 500
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:corn-grain']

- id: rice-cake
  en: [Rice cakes, rice cracker]
  fr: [Galettes de riz, galette de riz soufflé, craquelins de riz]
  family: savoury-snack
  aisle: snacks
  illustration: rice-cracker
  agribalyse: {code: '7352', agriculture: 0.614, processing: 0.154, packaging: 0.084, transport: 0.205, retail: 0.0121}
  packageGrams: 130
  pieceGrams: 9
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:puffed-rice-cakes', 'en:puffed-wholegrain-rice-cakes', 'en:rice-crackers']

- id: corn-cake
  en: [Corn cakes, corn thins, multigrain cake]
  fr: [Galettes de maïs soufflé, galettes multicéréales]
  family: savoury-snack
  aisle: snacks
  illustration: rice-cracker
  contains: [gluten]
  agribalyse: {code: '7353', agriculture: 0.614, processing: 0.154, packaging: 0.084, transport: 0.205, retail: 0.0121}
  packageGrams: 130
  pieceGrams: 7
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:puffed-buckwheat-cakes', 'en:puffed-cereal-cakes', 'en:puffed-corn-cakes', 'en:puffed-lentil-cakes', 'en:puffed-multigrain-cakes']

- id: prawn-cracker
  en: [Prawn crackers, shrimp chips]
  fr: [Chips de crevette, chips à la crevette]
  family: savoury-snack
  aisle: snacks
  illustration: rice-cracker
  contains: [fish]
  agribalyse: {code: '38104', agriculture: 4.34, processing: 0.397, packaging: 0.182, transport: 0.503, retail: 0.0269}
  density: 0.06
  packageGrams: 80
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:prawn-crackers']
  swaps: prawn-cracker

- id: poppadom
  en: [Poppadoms, papadum, papad, poppadum]
  fr: [Papadums]
  family: savoury-snack
  aisle: snacks
  illustration: flatbread
  agribalyse: {code: '38402', agriculture: 0.917, processing: 0.228, packaging: 0.183, transport: 0.182, retail: 0.0269}
  proxy: {en: 'Crackers', fr: 'Crackers'}
  packageGrams: 100
  pieceGrams: 10
  unitGrams: {bag: 200, handful: 28}
  categoryTags: ['en:papadum']

- id: snack-mix
  en: [Snack mix, bombay mix, party mix, snacks, chex mix]
  fr: [Mélange apéritif, grignotines, collations]
  family: savoury-snack
  aisle: snacks
  illustration: pretzel
  contains: [dairy, gluten, tree_nuts, peanuts]
  agribalyse: {code: '38402', agriculture: 0.917, processing: 0.228, packaging: 0.183, transport: 0.182, retail: 0.0269}
  proxy: {en: 'Crackers', fr: 'Crackers'}
  density: 0.25
  packageGrams: 200
  unitGrams: {bag: 200, handful: 28}
