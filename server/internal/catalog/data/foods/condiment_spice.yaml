- id: basil
  en: [Basil, fresh basil, basil leaves, sweet basil, thai basil, holy basil]
  fr: [Basilic, basilic frais, feuilles de basilic, basilic thaï]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11033', agriculture: 0.1792, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  density: 0.12
  packageGrams: 30
  pieceGrams: 30
  unitGrams: {bunch: 30, sprig: 2.5, handful: 15, stalk: 3, leaf: 0.5}
  categoryTags: ['en:basils']

- id: parsley
  en: [Parsley, fresh parsley, flat-leaf parsley, italian parsley, curly parsley, parsley leaves, flatleaf parsley]
  fr: [Persil, persil plat, persil frisé, persil frais]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11014', agriculture: 0.5345, processing: 0.0001545, packaging: 0.2927, transport: 0.15, retail: 0.01655}
  density: 0.25
  packageGrams: 60
  pieceGrams: 30
  unitGrams: {bunch: 60, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:fresh-parsley', 'en:parsley']

- id: cilantro
  en: [Cilantro, fresh coriander, coriander leaves, fresh cilantro, cilantro leaves, culantro]
  gb: [Fresh coriander, coriander]
  fr: [Coriandre, coriandre fraîche, feuilles de coriandre]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11094', agriculture: 0.3627, processing: 0.0001545, packaging: 0.2927, transport: 0.2327, retail: 0.01655}
  density: 0.07
  packageGrams: 60
  pieceGrams: 30
  unitGrams: {bunch: 60, sprig: 2, handful: 15, stalk: 3}
  categoryTags: ['en:coriander-leaves']

- id: mint
  en: [Mint, fresh mint, mint leaves, spearmint, peppermint]
  fr: [Menthe, menthe fraîche, feuilles de menthe]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11027', agriculture: 0.1791, processing: 0.0001545, packaging: 0.2927, transport: 0.15, retail: 0.01655}
  density: 0.15
  packageGrams: 30
  pieceGrams: 30
  unitGrams: {bunch: 30, sprig: 1, handful: 15, stalk: 3, leaf: 0.15}
  categoryTags: ['en:mint']

- id: dill
  en: [Dill, fresh dill, dill weed, dill fronds]
  fr: [Aneth, aneth frais]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11093', agriculture: 0.1792, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  density: 0.15
  packageGrams: 30
  pieceGrams: 30
  unitGrams: {bunch: 30, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:dill']

- id: chive
  en: [Chives, fresh chives, garlic chives]
  fr: [Ciboulette]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11003', agriculture: 0.06728, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  density: 0.2
  packageGrams: 30
  pieceGrams: 30
  unitGrams: {bunch: 30, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:chives']

- id: rosemary
  en: [Rosemary, fresh rosemary, rosemary leaves]
  fr: [Romarin, romarin frais]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11068', agriculture: 0.1792, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  density: 0.14
  packageGrams: 20
  pieceGrams: 30
  unitGrams: {bunch: 20, sprig: 2, handful: 15, stalk: 3}
  categoryTags: ['en:rosemary']

- id: thyme
  en: [Thyme, fresh thyme, thyme leaves, lemon thyme]
  fr: [Thym, thym frais, thym citron]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11070', agriculture: 0.1792, processing: 0, packaging: 0.2928, transport: 0.1504, retail: 0.01672}
  density: 0.16
  packageGrams: 20
  pieceGrams: 30
  unitGrams: {bunch: 20, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:thyme']

- id: sage
  en: [Sage, fresh sage, sage leaves]
  fr: [Sauge, sauge fraîche]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11069', agriculture: 0.1792, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  density: 0.14
  packageGrams: 20
  pieceGrams: 30
  unitGrams: {bunch: 20, sprig: 1, handful: 15, stalk: 3, leaf: 0.5}
  categoryTags: ['en:sage']

- id: tarragon
  en: [Tarragon, fresh tarragon]
  fr: [Estragon]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11092', agriculture: 0.1791, processing: 0, packaging: 0.2927, transport: 0.15, retail: 0.01673}
  density: 0.14
  packageGrams: 20
  pieceGrams: 30
  unitGrams: {bunch: 20, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:tarragon']

- id: chervil
  en: [Chervil]
  fr: [Cerfeuil]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11002', agriculture: 0.1792, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  density: 0.14
  packageGrams: 30
  pieceGrams: 30
  unitGrams: {bunch: 30, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:fresh-chervil']

- id: fresh-oregano
  en: [Fresh oregano, fresh marjoram, fresh oregano leaves]
  fr: [Origan frais]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11070', agriculture: 0.1792, processing: 0, packaging: 0.2928, transport: 0.1504, retail: 0.01672}
  proxy: {en: 'Thyme', fr: 'Thym'}
  density: 0.16
  packageGrams: 20
  pieceGrams: 30
  unitGrams: {bunch: 20, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:fresh-oregano']

- id: fresh-herb
  en: [Fresh herbs, herbs, soft herbs, shiso, lovage, lemon balm, lemon verbena]
  fr: [Herbes fraîches, herbes, fines herbes, herbes aromatiques, mélisse, shiso]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11014', agriculture: 0.5345, processing: 0.0001545, packaging: 0.2927, transport: 0.15, retail: 0.01655}
  proxy: {en: 'Parsley', fr: 'Persil'}
  density: 0.25
  packageGrams: 30
  pieceGrams: 30
  unitGrams: {bunch: 30, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:lemon-balm', 'en:lemon-verbena']

- id: wild-garlic
  en: [Wild garlic, ramps, garlic scapes]
  fr: [Ail des ours, fleur d’ail]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11003', agriculture: 0.06728, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  proxy: {en: 'Chives', fr: 'Ciboulette'}
  density: 0.2
  packageGrams: 60
  pieceGrams: 30
  unitGrams: {bunch: 60, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:wild-garlic']

- id: lemongrass
  en: [Lemongrass, lemon grass, lemongrass paste]
  fr: [Citronnelle]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11003', agriculture: 0.06728, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  proxy: {en: 'Chives', fr: 'Ciboulette'}
  density: 0.28
  packageGrams: 60
  pieceGrams: 20
  unitGrams: {bunch: 30, sprig: 1, handful: 15, stalk: 20, stick: 20}
  categoryTags: ['en:lemon-grass']

- id: makrut-lime-leaf
  en: [Makrut lime leaves, kaffir lime leaves, lime leaves, curry leaves, pandan leaves]
  fr: [Feuilles de combava, combava, feuilles de curry, feuilles de lime kaffir]
  family: fresh-herb
  aisle: produce
  illustration: herb
  agribalyse: {code: '11053', agriculture: 0.179, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Bay leaves', fr: 'Laurier'}
  density: 0.1
  packageGrams: 5
  pieceGrams: 0.4
  unitGrams: {bunch: 10, sprig: 1, handful: 3, stalk: 3, leaf: 0.4}

- id: edible-flower
  en: [Edible flowers, rose petals, lavender, dried lavender, squash blossoms, hibiscus flowers]
  fr: [Fleurs comestibles, lavande, pétales de rose, fleurs de courgette]
  family: fresh-herb
  aisle: produce
  illustration: blossom
  agribalyse: {code: '11033', agriculture: 0.1792, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  proxy: {en: 'Basil', fr: 'Basilic'}
  density: 0.12
  packageGrams: 15
  pieceGrams: 1
  unitGrams: {bunch: 30, sprig: 1, handful: 15, stalk: 3}
  categoryTags: ['en:edible-flowers']

- id: ginger
  en: [Ginger, fresh ginger, ginger root, root ginger, gingerroot, ginger paste]
  fr: [Gingembre, gingembre frais, racine de gingembre]
  family: fresh-herb
  aisle: produce
  illustration: ginger-root
  agribalyse: {code: '11074', agriculture: 0.165, processing: 0.000154, packaging: 0, transport: 0.313, retail: 0.0165}
  density: 0.41
  packageGrams: 100
  pieceGrams: 30
  unitGrams: {slice: 2.2}
  categoryTags: ['en:fresh-ginger-rhizomes']

- id: galangal
  en: [Galangal, fresh turmeric, turmeric root]
  fr: [Galanga, curcuma frais]
  family: fresh-herb
  aisle: produce
  illustration: ginger-root
  agribalyse: {code: '11074', agriculture: 0.165, processing: 0.000154, packaging: 0, transport: 0.313, retail: 0.0165}
  proxy: {en: 'Ginger', fr: 'Gingembre'}
  density: 0.41
  packageGrams: 100
  pieceGrams: 25
  unitGrams: {slice: 2.2}
  categoryTags: ['en:galangal']

- id: oregano
  en: [Oregano, dried oregano, mexican oregano, ground oregano]
  fr: [Origan, origan séché]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11035', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.2
  packageGrams: 20
  unitGrams: {jar: 20, sprig: 0.3}
  categoryTags: ['en:oregano']

- id: dried-basil
  en: [Dried basil]
  fr: [Basilic séché]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11032', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.14
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-basils']

- id: dried-thyme
  en: [Dried thyme, ground thyme]
  fr: [Thym séché]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11038', agriculture: 0.887, processing: 0, packaging: 1.4, transport: 0.269, retail: 0.0167}
  density: 0.2
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-thyme']

- id: dried-rosemary
  en: [Dried rosemary]
  fr: [Romarin séché]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11036', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.24
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-rosemary']

- id: dried-sage
  en: [Dried sage, ground sage, rubbed sage]
  fr: [Sauge séchée]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11037', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.14
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-sage']

- id: dried-parsley
  en: [Dried parsley, parsley flakes]
  fr: [Persil séché, persillade]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11024', agriculture: 2.65, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.1
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-parsley']

- id: dried-dill
  en: [Dried dill, dried dill weed]
  fr: [Aneth séché]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11032', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Dried basil', fr: 'Basilic séché'}
  density: 0.2
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-dill']

- id: dried-chive
  en: [Dried chives]
  fr: [Ciboulette séchée]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11032', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Dried basil', fr: 'Basilic séché'}
  density: 0.05
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-chives']

- id: dried-cilantro
  en: [Dried cilantro, dried coriander leaves]
  fr: [Coriandre séchée]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11032', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Dried basil', fr: 'Basilic séché'}
  density: 0.12
  packageGrams: 20
  unitGrams: {jar: 20}

- id: dried-mint
  en: [Dried mint]
  fr: [Menthe séchée]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11032', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Dried basil', fr: 'Basilic séché'}
  density: 0.1
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-mint']

- id: dried-tarragon
  en: [Dried tarragon]
  fr: [Estragon séché]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11032', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Dried basil', fr: 'Basilic séché'}
  density: 0.12
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:dried-tarragon']

- id: marjoram
  en: [Marjoram, dried marjoram]
  fr: [Marjolaine]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11034', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.12
  packageGrams: 20
  unitGrams: {jar: 20, sprig: 0.3}
  categoryTags: ['en:dried-marjoram', 'en:marjoram']

- id: summer-savory
  en: [Summer savory, savory, winter savory]
  fr: [Sarriette]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11062', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.28
  packageGrams: 20
  unitGrams: {jar: 20, sprig: 0.3}
  categoryTags: ['en:savory']

- id: bay-leaf
  en: [Bay leaves, bay, laurel leaf, dried bay leaf]
  fr: [Laurier, feuilles de laurier]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11053', agriculture: 0.179, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.12
  packageGrams: 10
  pieceGrams: 0.2
  unitGrams: {jar: 10, leaf: 0.2, sprig: 1}
  categoryTags: ['en:bay-laurel']

- id: herbes-de-provence
  en: [Herbes de Provence, mixed herbs, dried herbs, dried mixed herbs, herbs de provence]
  gb: [Mixed herbs]
  fr: [Herbes de Provence, herbes séchées]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11060', agriculture: 0.896, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  density: 0.2
  packageGrams: 20
  unitGrams: {jar: 20}
  categoryTags: ['en:mixed-herbs']

- id: italian-seasoning
  en: [Italian seasoning, italian herbs, poultry seasoning, greek seasoning, herb seasoning]
  fr: [Assaisonnement italien, herbes italiennes]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11060', agriculture: 0.896, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Herbes de Provence', fr: 'Herbes de Provence'}
  density: 0.2
  packageGrams: 20
  unitGrams: {jar: 20}

- id: bouquet-garni
  en: [Bouquet garni]
  fr: [Bouquet garni]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11060', agriculture: 0.896, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Herbes de Provence', fr: 'Herbes de Provence'}
  packageGrams: 20
  pieceGrams: 3
  unitGrams: {jar: 20}
  categoryTags: ['en:bouquet-garni']

- id: zaatar
  en: [Za’atar, zatar, dukkah]
  fr: [Zaatar, dukkah]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  contains: [gluten, tree_nuts, sesame]
  agribalyse: {code: '11060', agriculture: 0.896, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Herbes de Provence', fr: 'Herbes de Provence'}
  density: 0.45
  packageGrams: 50
  unitGrams: {jar: 50}

- id: dried-fenugreek-leaf
  en: [Dried fenugreek leaves, kasuri methi, methi]
  fr: [Feuilles de fenugrec]
  family: dried-herb
  aisle: spices_sauces
  illustration: herb
  agribalyse: {code: '11032', agriculture: 0.887, processing: 0.000154, packaging: 1.4, transport: 0.269, retail: 0.0165}
  proxy: {en: 'Dried basil', fr: 'Basilic séché'}
  density: 0.12
  packageGrams: 20
  unitGrams: {jar: 20}

- id: salt
  en: [Salt, table salt, fine salt, iodized salt, cooking salt, salt and pepper, salt and black pepper, salt and ground black pepper, salt and freshly ground black pepper, seasoning]
  fr: [Sel, sel fin, sel de table, sel et poivre, sel poivre]
  family: salt
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11058', agriculture: 0.302, processing: 0.000154, packaging: 0.167, transport: 0.136, retail: 0.0269}
  density: 1.23
  packageGrams: 500
  categoryTags: ['en:salts', 'en:sea-igneous-white-salt-for-human-consumption-with-added-iodine']

- id: sea-salt
  en: [Sea salt, fine sea salt, coarse salt, rock salt, himalayan salt, pink salt, pickling salt, coarse sea salt]
  fr: [Gros sel, sel de mer, sel marin, sel de Guérande, sel rose]
  family: salt
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11083', agriculture: 0.302, processing: 0.000154, packaging: 0.167, transport: 0.136, retail: 0.0269}
  density: 1.23
  packageGrams: 500
  categoryTags: ['en:rock-salts', 'en:sea-salts']

- id: kosher-salt
  en: [Kosher salt]
  fr: [Sel casher, sel kasher]
  family: salt
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11017', agriculture: 0.302, processing: 0.000154, packaging: 0.167, transport: 0.136, retail: 0.0269}
  density: 0.8
  packageGrams: 1000
  categoryTags: ['en:sea-igneous-white-salt-for-human-consumption-without-enrichment']

- id: flaky-salt
  en: [Flaky salt, flaky sea salt, sea salt flakes, fleur de sel, maldon salt, salt flakes, smoked salt]
  fr: [Fleur de sel]
  family: salt
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11082', agriculture: 0.302, processing: 0.000154, packaging: 0.167, transport: 0.136, retail: 0.0269}
  density: 0.6
  packageGrams: 125
  categoryTags: ['en:fleurs-de-sel', 'en:pure-sea-salt-without-enrichment']

- id: seasoned-salt
  en: [Seasoned salt, celery salt, garlic salt, onion salt, seasoning salt]
  fr: [Sel de céleri, sel d’ail, sel assaisonné]
  family: salt
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11044', agriculture: 0.302, processing: 0.000154, packaging: 0.167, transport: 0.136, retail: 0.0269}
  density: 1
  packageGrams: 100
  categoryTags: ['en:celery-salts']

- id: msg
  en: [MSG, monosodium glutamate]
  fr: [Glutamate]
  family: salt
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11507', agriculture: 1.27, processing: 0.000154, packaging: 0.194, transport: 0.124, retail: 0.0176}
  proxy: {en: 'Baking soda', fr: 'Bicarbonate de soude'}
  density: 0.85
  packageGrams: 100
  categoryTags: ['en:monosodium-glutamate']

- id: black-pepper
  en: [Black pepper, pepper, ground black pepper, peppercorn, black peppercorn, ground pepper, cracked pepper, cracked black pepper]
  fr: [Poivre, poivre noir, poivre du moulin, poivre en grains, poivre moulu]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11015', agriculture: 7.1, processing: 0.435, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.47
  packageGrams: 45
  pieceGrams: 0.05
  unitGrams: {jar: 45}
  categoryTags: ['en:peppers']

- id: white-pepper
  en: [White pepper, white peppercorn]
  fr: [Poivre blanc]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11019', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0167}
  density: 0.49
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:ground-white-peppers', 'en:white-peppercorns', 'en:white-peppers']

- id: pink-peppercorn
  en: [Pink peppercorns, green peppercorn, mixed peppercorns]
  fr: [Baies roses, poivre vert, poivre rose, cinq baies]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11015', agriculture: 7.1, processing: 0.435, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Black pepper', fr: 'Poivre'}
  density: 0.47
  packageGrams: 45
  pieceGrams: 0.05
  unitGrams: {jar: 45}
  categoryTags: ['en:green-peppercorns']

- id: sichuan-pepper
  en: [Sichuan pepper, sichuan peppercorn, szechuan pepper, szechuan peppercorn]
  fr: [Poivre du Sichuan, poivre de Sichuan]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11015', agriculture: 7.1, processing: 0.435, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Black pepper', fr: 'Poivre'}
  density: 0.35
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:sichuan-pepper']

- id: lemon-pepper
  en: [Lemon pepper, lemon pepper seasoning]
  fr: [Poivre au citron]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11015', agriculture: 7.1, processing: 0.435, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Black pepper', fr: 'Poivre'}
  density: 0.6
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:lemon-peppers']

- id: cinnamon
  en: [Cinnamon, ground cinnamon, cinnamon powder]
  fr: [Cannelle, cannelle en poudre, cannelle moulue]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11025', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.53
  packageGrams: 45
  unitGrams: {jar: 45, stick: 3}
  categoryTags: ['en:cinnamon']

- id: cinnamon-stick
  en: [Cinnamon sticks, cassia bark, cinnamon quill]
  fr: [Bâtons de cannelle]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11025', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.53
  packageGrams: 25
  pieceGrams: 3
  unitGrams: {jar: 45, stick: 3}
  categoryTags: ['en:cinnamon-sticks']

- id: cumin
  en: [Cumin, ground cumin, cumin seed, cumin powder, jeera]
  fr: [Cumin, graines de cumin, cumin moulu]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11042', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.43
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:cumin', 'en:cumin-powders']

- id: ground-coriander
  en: [Ground coriander, coriander, coriander seed, coriander powder]
  gb: [Ground coriander]
  fr: [Coriandre moulue, graines de coriandre, coriandre en poudre]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11026', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  density: 0.36
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:coriander-seeds']

- id: paprika
  en: [Paprika, sweet paprika, hungarian paprika, hot paprika]
  fr: [Paprika, paprika doux]
  family: spice
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11049', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.47
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:paprika']

- id: smoked-paprika
  en: [Smoked paprika, pimentón, spanish paprika]
  fr: [Paprika fumé, pimentón]
  family: spice
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11049', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.47
  packageGrams: 45
  unitGrams: {jar: 45}

- id: cayenne-pepper
  en: [Cayenne pepper, cayenne, ground red pepper, ground cayenne]
  fr: [Piment de Cayenne, poivre de Cayenne, cayenne]
  family: spice
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11088', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.36
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:cayenne-peppers']

- id: chili-powder
  en: [Chili powder, chilli powder, chile powder, ancho chile powder, chipotle powder, kashmiri chili powder, ancho chili powder, chipotle chili powder, red chili powder, tajin]
  gb: [Chilli powder]
  fr: [Piment en poudre, poudre de chili, piment moulu, assaisonnement au chili]
  family: spice
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11088', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Cayenne pepper', fr: 'Piment de Cayenne'}
  density: 0.55
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:chili-powders']

- id: red-pepper-flake
  en: [Red pepper flakes, crushed red pepper, chili flakes, chilli flakes, chile flakes, crushed red pepper flakes, red chili flakes, crushed chillies, aleppo pepper, gochugaru, espelette pepper, pepper flakes]
  gb: [Chilli flakes]
  fr: [Flocons de piment, piment d’Espelette, piment broyé]
  family: spice
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11088', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Cayenne pepper', fr: 'Piment de Cayenne'}
  density: 0.36
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:chili-flakes']

- id: dried-chile
  en: [Dried chiles, dried chili, dried chilli, ancho chile, guajillo chile, chile de arbol, dried red chili, dried red chilli, pasilla chile, ancho, guajillo]
  fr: [Piments séchés, piment sec]
  family: spice
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11088', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Cayenne pepper', fr: 'Piment de Cayenne'}
  density: 0.16
  packageGrams: 60
  pieceGrams: 5
  unitGrams: {jar: 45}

- id: turmeric
  en: [Turmeric, ground turmeric, turmeric powder, haldi]
  fr: [Curcuma]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11089', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0167}
  density: 0.61
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:turmeric']

- id: ground-ginger
  en: [Ground ginger, ginger powder, dried ginger, powdered ginger]
  fr: [Gingembre moulu, gingembre en poudre]
  family: spice
  aisle: spices_sauces
  illustration: ginger-root
  agribalyse: {code: '11006', agriculture: 0.165, processing: 0.000154, packaging: 1.4, transport: 0.439, retail: 0.0165}
  density: 0.36
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:ginger-powder']

- id: nutmeg
  en: [Nutmeg, ground nutmeg, whole nutmeg]
  fr: [Noix de muscade, muscade]
  family: spice
  aisle: spices_sauces
  illustration: chestnut
  agribalyse: {code: '11048', agriculture: 0.362, processing: 0.000154, packaging: 1.4, transport: 0.451, retail: 0.0165}
  density: 0.45
  packageGrams: 45
  pieceGrams: 5
  unitGrams: {jar: 45}
  categoryTags: ['en:nutmeg']

- id: mace
  en: [Mace, ground mace]
  fr: [Macis]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11048', agriculture: 0.362, processing: 0.000154, packaging: 1.4, transport: 0.451, retail: 0.0165}
  proxy: {en: 'Nutmeg', fr: 'Noix de muscade'}
  density: 0.34
  packageGrams: 45
  pieceGrams: 0.5
  unitGrams: {jar: 45}
  categoryTags: ['en:mace']

- id: clove
  en: [Cloves, ground cloves, whole cloves]
  fr: [Clous de girofle, girofle]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11052', agriculture: 7.1, processing: 0.433, packaging: 1.4, transport: 0.444, retail: 0.0165}
  density: 0.43
  packageGrams: 45
  pieceGrams: 0.1
  unitGrams: {jar: 45, clove: 0.1}
  categoryTags: ['en:cloves']

- id: cardamom
  en: [Cardamom, cardamom pod, ground cardamom, green cardamom, cardamom seed, black cardamom]
  fr: [Cardamome]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11075', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.41
  packageGrams: 45
  pieceGrams: 0.2
  unitGrams: {jar: 45}
  categoryTags: ['en:cardamom']

- id: allspice
  en: [Allspice, allspice berry, ground allspice]
  fr: [Piment de la Jamaïque, toute-épice]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11056', agriculture: 4.29, processing: 0.256, packaging: 1.4, transport: 0.444, retail: 0.0165}
  proxy: {en: 'Mixed spice', fr: 'Quatre-épices'}
  density: 0.39
  packageGrams: 45
  pieceGrams: 0.1
  unitGrams: {jar: 45}

- id: star-anise
  en: [Star anise]
  fr: [Badiane, anis étoilé, étoile de badiane]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11066', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  proxy: {en: 'Fennel seeds', fr: 'Graines de fenouil'}
  density: 0.43
  packageGrams: 20
  pieceGrams: 1
  unitGrams: {jar: 45}
  categoryTags: ['en:star-anise']

- id: anise-seed
  en: [Anise seed, aniseed, anise]
  fr: [Anis, anis vert, graines d’anis]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11066', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  proxy: {en: 'Fennel seeds', fr: 'Graines de fenouil'}
  density: 0.43
  packageGrams: 45
  unitGrams: {jar: 45}

- id: fennel-seed
  en: [Fennel seeds, ground fennel, fennel pollen]
  fr: [Graines de fenouil]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11066', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  density: 0.41
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:fennel-seeds']

- id: caraway-seed
  en: [Caraway seeds, caraway, ajwain]
  fr: [Carvi, graines de carvi]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11064', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.43
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:caraway-seeds']

- id: celery-seed
  en: [Celery seeds, dill seed]
  fr: [Graines de céleri]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11066', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  proxy: {en: 'Fennel seeds', fr: 'Graines de fenouil'}
  density: 0.41
  packageGrams: 45
  unitGrams: {jar: 45}

- id: mustard-seed
  en: [Mustard seeds, black mustard seed, yellow mustard seed]
  fr: [Graines de moutarde]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11026', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  proxy: {en: 'Coriander seeds', fr: 'Graines de coriandre'}
  density: 0.75
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:mustard-seeds']

- id: mustard-powder
  en: [Mustard powder, dry mustard, ground mustard, english mustard powder]
  fr: [Moutarde en poudre, moutarde sèche]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11026', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  proxy: {en: 'Coriander seeds', fr: 'Graines de coriandre'}
  density: 0.41
  packageGrams: 45
  unitGrams: {jar: 45}

- id: fenugreek
  en: [Fenugreek, fenugreek seed]
  fr: [Fenugrec]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11077', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.75
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:fenugreek-seeds']

- id: nigella-seed
  en: [Nigella seeds, kalonji, black onion seed]
  fr: [Nigelle, graines de nigelle]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11042', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Cumin', fr: 'Cumin'}
  density: 0.43
  packageGrams: 45
  unitGrams: {jar: 45}

- id: saffron
  en: [Saffron, saffron thread, saffron strand]
  fr: [Safran, pistils de safran]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11039', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.14
  packageGrams: 1
  pieceGrams: 0.01
  unitGrams: {jar: 1}
  categoryTags: ['en:saffron']

- id: sumac
  en: [Sumac, amchur, amchoor, mango powder]
  fr: [Sumac]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11049', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Paprika', fr: 'Paprika'}
  density: 0.5
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:amchoor', 'en:sumac']

- id: juniper-berry
  en: [Juniper berries, juniper]
  fr: [Baies de genièvre, genièvre]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11026', agriculture: 0.363, processing: 0.000154, packaging: 1.4, transport: 0.352, retail: 0.0165}
  proxy: {en: 'Coriander seeds', fr: 'Graines de coriandre'}
  density: 0.4
  packageGrams: 45
  pieceGrams: 0.1
  unitGrams: {jar: 45}
  categoryTags: ['en:juniper-berries']

- id: asafoetida
  en: [Asafoetida, hing, asafetida]
  fr: [Ase fétide]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11077', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Fenugreek', fr: 'Fenugrec'}
  density: 0.6
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:asafoetida']

- id: annatto
  en: [Annatto, achiote, achiote paste]
  fr: [Rocou, roucou]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11049', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Paprika', fr: 'Paprika'}
  density: 0.6
  packageGrams: 45
  unitGrams: {jar: 45}

- id: garlic-powder
  en: [Garlic powder, granulated garlic, garlic granules, dried garlic]
  fr: [Ail en poudre, ail semoule, poudre d’ail]
  family: spice
  aisle: spices_sauces
  illustration: garlic
  agribalyse: {code: '11023', agriculture: 0.0673, processing: 0.000154, packaging: 1.4, transport: 0.284, retail: 0.0165}
  density: 0.63
  packageGrams: 80
  unitGrams: {jar: 80}
  categoryTags: ['en:garlic-powders']

- id: onion-powder
  en: [Onion powder, onion granules, dried onion, onion flakes, dried minced onion, granulated onion]
  fr: [Oignon en poudre, poudre d’oignon, oignon déshydraté]
  family: spice
  aisle: spices_sauces
  illustration: onion
  agribalyse: {code: '20180', agriculture: 0.848, processing: 1.584, packaging: 0.1576, transport: 0.1696, retail: 0.0276}
  density: 0.49
  packageGrams: 70
  unitGrams: {jar: 70}
  categoryTags: ['en:dried-onions', 'en:onion-powders']

- id: crispy-fried-onion
  en: [Crispy fried onions, fried onion, crispy onion, french fried onion, fried shallot]
  fr: [Oignons frits]
  family: spice
  aisle: spices_sauces
  illustration: onion
  contains: [gluten]
  agribalyse: {code: '20180', agriculture: 0.848, processing: 1.584, packaging: 0.1576, transport: 0.1696, retail: 0.0276}
  proxy: {en: 'Onion powder', fr: 'Oignon en poudre'}
  density: 0.25
  packageGrams: 150
  unitGrams: {jar: 45, can: 170}
  categoryTags: ['en:fried-onions']

- id: curry-powder
  en: [Curry powder, madras curry powder, curry spice]
  fr: [Curry, curry en poudre, poudre de cari, cari, colombo]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11005', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  density: 0.41
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:curry-powders']

- id: garam-masala
  en: [Garam masala, masala, tandoori spice, chaat masala, tandoori masala]
  fr: [Garam masala, épices tandoori]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11005', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Curry powder', fr: 'Curry'}
  density: 0.41
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:masalas']

- id: ras-el-hanout
  en: [Ras el hanout, baharat, berbere, shawarma spice, moroccan spice]
  fr: [Ras el-hanout, épices à couscous, épices à tajine]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11005', agriculture: 7.1, processing: 0.434, packaging: 1.4, transport: 0.445, retail: 0.0165}
  proxy: {en: 'Curry powder', fr: 'Curry'}
  density: 0.41
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:ras-el-hanout']

- id: five-spice-powder
  en: [Five-spice powder, chinese five spice, five spice, 5 spice, chinese five-spice powder]
  fr: [Cinq-épices, cinq parfums]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11056', agriculture: 4.29, processing: 0.256, packaging: 1.4, transport: 0.444, retail: 0.0165}
  proxy: {en: 'Mixed spice', fr: 'Quatre-épices'}
  density: 0.41
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:five-spice-powders']

- id: pumpkin-pie-spice
  en: [Pumpkin pie spice, mixed spice, pumpkin spice, apple pie spice, gingerbread spice, quatre épices]
  gb: [Mixed spice]
  fr: [Quatre-épices, épices à pain d’épices, 4 épices]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11056', agriculture: 4.29, processing: 0.256, packaging: 1.4, transport: 0.444, retail: 0.0165}
  density: 0.34
  packageGrams: 45
  unitGrams: {jar: 45}
  categoryTags: ['en:mix-of-4-spices']

- id: taco-seasoning
  en: [Taco seasoning, fajita seasoning, taco seasoning mix, chili seasoning, mexican seasoning]
  fr: [Épices mexicaines, assaisonnement à tacos, épices à fajitas]
  family: spice
  aisle: spices_sauces
  illustration: salt
  contains: [gluten]
  agribalyse: {code: '11056', agriculture: 4.29, processing: 0.256, packaging: 1.4, transport: 0.444, retail: 0.0165}
  proxy: {en: 'Mixed spice', fr: 'Quatre-épices'}
  density: 0.55
  packageGrams: 30
  pieceGrams: 30
  unitGrams: {jar: 45}

- id: cajun-seasoning
  en: [Cajun seasoning, creole seasoning, jerk seasoning, old bay, old bay seasoning, blackening seasoning, cajun spice]
  fr: [Épices cajun, épices créoles]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11056', agriculture: 4.29, processing: 0.256, packaging: 1.4, transport: 0.444, retail: 0.0165}
  proxy: {en: 'Mixed spice', fr: 'Quatre-épices'}
  density: 0.55
  packageGrams: 70
  unitGrams: {jar: 45}

- id: spice-blend
  en: [Spice blend, spices, spice mix, steak seasoning, barbecue rub, bbq rub, dry rub, all-purpose seasoning, pickling spice, adobo seasoning, sazon, chicken seasoning, seasoning mix]
  fr: [Mélange d’épices, épices, épices à steak, épices à paella]
  family: spice
  aisle: spices_sauces
  illustration: salt
  agribalyse: {code: '11056', agriculture: 4.29, processing: 0.256, packaging: 1.4, transport: 0.444, retail: 0.0165}
  proxy: {en: 'Mixed spice', fr: 'Quatre-épices'}
  density: 0.55
  packageGrams: 70
  unitGrams: {jar: 45}
  categoryTags: ['en:chicken-seasoning', 'en:spice-blends', 'en:spices']

- id: everything-bagel-seasoning
  en: [Everything bagel seasoning, furikake, togarashi, shichimi togarashi]
  fr: [Assaisonnement à bagel, furikake]
  family: spice
  aisle: spices_sauces
  illustration: salt
  contains: [fish, sesame]
  agribalyse: {code: '15010', agriculture: 1.95, processing: 0.00022, packaging: 0.188, transport: 0.282, retail: 0.0242}
  proxy: {en: 'Sesame seeds', fr: 'Graines de sésame'}
  density: 0.6
  packageGrams: 65
  unitGrams: {jar: 45}

- id: ranch-seasoning
  en: [Ranch seasoning, ranch dressing mix, ranch seasoning mix, italian dressing mix]
  fr: [Assaisonnement ranch]
  family: spice
  aisle: spices_sauces
  illustration: salt
  contains: [dairy]
  agribalyse: {code: '11023', agriculture: 0.0673, processing: 0.000154, packaging: 1.4, transport: 0.284, retail: 0.0165}
  proxy: {en: 'Garlic powder', fr: 'Ail en poudre'}
  density: 0.6
  packageGrams: 28
  pieceGrams: 28
  unitGrams: {jar: 45}

- id: baking-powder
  en: [Baking powder]
  fr: [Levure chimique, poudre à pâte, poudre à lever]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '11046', agriculture: 1.77, processing: 0.000154, packaging: 0.194, transport: 0.124, retail: 0.0176}
  density: 0.93
  packageGrams: 170
  pieceGrams: 11
  unitGrams: {bag: 11}
  categoryTags: ['en:baking-powder-or-raising-agent']

- id: baking-soda
  en: [Baking soda, bicarbonate of soda, bicarb, sodium bicarbonate, bicarbonate]
  gb: [Bicarbonate of soda]
  fr: [Bicarbonate de soude, bicarbonate, bicarbonate alimentaire, petite vache]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '11507', agriculture: 1.27, processing: 0.000154, packaging: 0.194, transport: 0.124, retail: 0.0176}
  density: 0.93
  packageGrams: 400
  categoryTags: ['en:bicarbonates-of-soda']

- id: yeast
  en: [Yeast, active dry yeast, instant yeast, dried yeast, dry yeast, fast-action yeast, fast-action dried yeast, fresh yeast, rapid rise yeast, bread machine yeast]
  fr: [Levure de boulanger, levure, levure boulangère, levure sèche, levure fraîche, levure instantanée]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '11046', agriculture: 1.77, processing: 0.000154, packaging: 0.194, transport: 0.124, retail: 0.0176}
  proxy: {en: 'Baking powder', fr: 'Levure chimique'}
  density: 0.81
  packageGrams: 21
  pieceGrams: 7
  unitGrams: {bag: 7, cube: 42}
  categoryTags: ['en:yeast']

- id: nutritional-yeast
  en: [Nutritional yeast, nooch, yeast flakes, brewer’s yeast]
  fr: [Levure maltée, levure nutritionnelle, levure alimentaire, levure de bière]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '11046', agriculture: 1.77, processing: 0.000154, packaging: 0.194, transport: 0.124, retail: 0.0176}
  proxy: {en: 'Baking powder', fr: 'Levure chimique'}
  density: 0.3
  packageGrams: 125
  categoryTags: ['en:nutritional-yeast']

- id: cream-of-tartar
  en: [Cream of tartar, citric acid]
  fr: [Crème de tartre, acide citrique]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '11046', agriculture: 1.77, processing: 0.000154, packaging: 0.194, transport: 0.124, retail: 0.0176}
  proxy: {en: 'Baking powder', fr: 'Levure chimique'}
  density: 0.61
  packageGrams: 100
  categoryTags: ['en:citric-acids']

- id: gelatin
  en: [Gelatin, gelatine, unflavored gelatin, gelatine leaf, leaf gelatine, gelatin sheet, powdered gelatine]
  gb: [Gelatine]
  fr: [Gélatine, feuille de gélatine]
  family: baking-aid
  aisle: baking
  illustration: jar
  contains: [meat]
  agribalyse: {code: '11007', agriculture: 2.26, processing: 0.000154, packaging: 0.194, transport: 0.141, retail: 0.0176}
  density: 0.63
  packageGrams: 28
  pieceGrams: 2
  unitGrams: {sheet: 2, leaf: 2}
  categoryTags: ['en:gelatin']

- id: agar-agar
  en: [Agar-agar, agar, agar powder]
  fr: [Agar-agar]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '11084', agriculture: 4.53, processing: 1.426, packaging: 4.927, transport: 0.5131, retail: 0.02687}
  density: 0.6
  packageGrams: 20
  pieceGrams: 2
  categoryTags: ['en:agar-agar']

- id: pectin
  en: [Pectin, fruit pectin]
  fr: [Pectine]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  proxy: {en: 'Cornstarch', fr: 'Fécule de maïs'}
  density: 0.7
  packageGrams: 50
  pieceGrams: 50

- id: xanthan-gum
  en: [Xanthan gum, guar gum, psyllium husk, psyllium]
  fr: [Gomme de xanthane, gomme de guar, psyllium]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  proxy: {en: 'Cornstarch', fr: 'Fécule de maïs'}
  density: 0.6
  packageGrams: 100
  categoryTags: ['en:xanthan-gum']

- id: lecithin
  en: [Lecithin, soy lecithin]
  fr: [Lécithine, lécithine de soja]
  family: baking-aid
  aisle: baking
  illustration: jar
  contains: [soy]
  agribalyse: {code: '42200', agriculture: 3.45, processing: 0.144, packaging: 1.06, transport: 0.717, retail: 0.0178}
  density: 0.6
  packageGrams: 100
  categoryTags: ['en:lecithin']

- id: vanilla-extract
  en: [Vanilla extract, vanilla, vanilla essence, vanilla bean paste, vanilla paste, pure vanilla extract]
  fr: [Extrait de vanille, vanille, arôme vanille, essence de vanille, vanille liquide, vanille en poudre]
  family: baking-aid
  aisle: baking
  illustration: blossom
  agribalyse: {code: '11065', agriculture: 0.62, processing: 0, packaging: 2.99, transport: 0.746, retail: 0.0167}
  density: 0.88
  packageGrams: 60
  unitGrams: {bottle: 60}
  categoryTags: ['en:vanilla-alcoholic-extract', 'en:vanilla-extract']

- id: vanilla-bean
  en: [Vanilla beans, vanilla pod]
  gb: [Vanilla pods]
  fr: [Gousses de vanille]
  family: baking-aid
  aisle: baking
  illustration: blossom
  agribalyse: {code: '11065', agriculture: 0.62, processing: 0, packaging: 2.99, transport: 0.746, retail: 0.0167}
  proxy: {en: 'Vanilla extract', fr: 'Extrait de vanille'}
  density: 0.5
  packageGrams: 6
  pieceGrams: 3
  categoryTags: ['en:vanilla-pods']

- id: almond-extract
  en: [Almond extract, almond essence]
  fr: [Extrait d’amande, arôme amande amère, amande amère]
  family: baking-aid
  aisle: baking
  illustration: jar
  contains: [tree_nuts]
  agribalyse: {code: '11065', agriculture: 0.62, processing: 0, packaging: 2.99, transport: 0.746, retail: 0.0167}
  proxy: {en: 'Vanilla extract', fr: 'Extrait de vanille'}
  density: 0.88
  packageGrams: 40
  unitGrams: {bottle: 40}

- id: flavoring-extract
  en: [Flavoring extract, peppermint extract, lemon extract, orange extract, coconut extract, mint extract, maple extract, rum extract, flavouring, extract]
  gb: [Flavouring]
  fr: [Arôme alimentaire, extrait de menthe, extrait de citron, extrait de café]
  family: baking-aid
  aisle: baking
  illustration: jar
  agribalyse: {code: '11065', agriculture: 0.62, processing: 0, packaging: 2.99, transport: 0.746, retail: 0.0167}
  proxy: {en: 'Vanilla extract', fr: 'Extrait de vanille'}
  density: 0.88
  packageGrams: 40
  unitGrams: {bottle: 40}

- id: rose-water
  en: [Rose water, rosewater, orange blossom water, orange flower water]
  fr: [Eau de fleur d’oranger, fleur d’oranger, eau de rose]
  family: baking-aid
  aisle: baking
  illustration: rose
  agribalyse: {code: '11098', agriculture: 0.62, processing: 0, packaging: 2.99, transport: 0.746, retail: 0.0167}
  proxy: {en: 'Vanilla extract', fr: 'Extrait de vanille'}
  density: 1
  packageGrams: 100
  unitGrams: {bottle: 100}
  categoryTags: ['en:orange-blossom-waters', 'en:rose-waters']

- id: food-coloring
  en: [Food coloring, food colouring, food dye, gel food coloring, red food coloring]
  gb: [Food colouring]
  fr: [Colorant alimentaire, colorant]
  family: baking-aid
  aisle: baking
  illustration: artist-palette
  agribalyse: {code: '11098', agriculture: 0.62, processing: 0, packaging: 2.99, transport: 0.746, retail: 0.0167}
  proxy: {en: 'Vanilla extract', fr: 'Extrait de vanille'}
  density: 1
  packageGrams: 30
  unitGrams: {bottle: 30}
  categoryTags: ['en:food-colorings']

- id: spirulina
  en: [Spirulina, chlorella, greens powder]
  fr: [Spiruline]
  family: seaweed
  aisle: pantry
  illustration: herb
  agribalyse: {code: '11086', agriculture: 4.53, processing: 1.426, packaging: 4.927, transport: 0.5131, retail: 0.02706}
  density: 0.47
  packageGrams: 100
  categoryTags: ['en:spirulina-supplements']

- id: chicken-stock
  en: [Chicken stock, chicken broth, stock, broth, turkey stock, turkey broth, chicken bone broth, poultry stock]
  fr: [Bouillon de volaille, bouillon de poulet, bouillon, fond de volaille, bouillon de poule]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  contains: [meat]
  agribalyse: {code: '25947', agriculture: 0.0308, processing: 0.04351, packaging: 0.0138, transport: 0.014, retail: 0.000528}
  density: 1
  packageGrams: 950
  unitGrams: {can: 410, cube: 500}
  categoryTags: ['en:liquid-broths', 'en:rehydrated-broth-stock-with-poultry']

- id: beef-stock
  en: [Beef stock, beef broth, bone broth, veal stock, beef consommé, lamb stock, pork stock, meat stock]
  fr: [Bouillon de bœuf, fond de veau, fond brun, consommé de bœuf]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  contains: [meat]
  agribalyse: {code: '25930', agriculture: 0.0153, processing: 0.071, packaging: 0.0138, transport: 0.0126, retail: 0.000528}
  density: 1
  packageGrams: 950
  unitGrams: {can: 410, cube: 500}
  categoryTags: ['en:rehydrated-broth-stock']

- id: vegetable-stock
  en: [Vegetable stock, vegetable broth, veggie broth, veg stock, veggie stock, mushroom broth]
  fr: [Bouillon de légumes]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  agribalyse: {code: '25948', agriculture: 0.0264, processing: 0.04567, packaging: 0.0138, transport: 0.0139, retail: 0.000528}
  density: 1
  packageGrams: 950
  unitGrams: {can: 410, cube: 500}
  categoryTags: ['en:dehydrated-vegetables-bouillon']

- id: fish-stock
  en: [Fish stock, seafood stock, dashi, clam juice, fish broth, shrimp stock, dashi stock]
  fr: [Fumet de poisson, bouillon de poisson, dashi, court-bouillon]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  contains: [fish]
  agribalyse: {code: '25947', agriculture: 0.0308, processing: 0.04351, packaging: 0.0138, transport: 0.014, retail: 0.000528}
  proxy: {en: 'Chicken stock', fr: 'Bouillon de volaille'}
  density: 1
  packageGrams: 950
  unitGrams: {can: 410, cube: 500}
  categoryTags: ['en:dashi']

- id: chicken-bouillon-cube
  en: [Chicken bouillon cubes, chicken bouillon, chicken stock cube, stock cube, bouillon cube, bouillon, chicken base, chicken bouillon powder, chicken stock pot, bouillon powder, stock powder, stock pot]
  gb: [Chicken stock cubes]
  fr: [Cubes de bouillon de volaille, cube de bouillon, bouillon cube, cube de volaille, tablette de bouillon, bouillon en poudre, kub or]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  contains: [meat, gluten]
  agribalyse: {code: '25947', agriculture: 1.571, processing: 0.1688, packaging: 0.7037, transport: 0.7139, retail: 0.02693}
  density: 0.8
  packageGrams: 100
  pieceGrams: 10
  unitGrams: {cube: 10, jar: 200}
  categoryTags: ['en:bouillon-cubes', 'en:bouillon-pots', 'en:bouillon-powders', 'en:dehydrated-broths', 'en:dehydrated-poultry-broth-stock']

- id: beef-bouillon-cube
  en: [Beef bouillon cubes, beef bouillon, beef stock cube, beef base, oxo cube, beef stock pot, demi-glace]
  gb: [Beef stock cubes]
  fr: [Cubes de bouillon de bœuf, demi-glace]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  contains: [meat, gluten]
  agribalyse: {code: '25930', agriculture: 0.7802, processing: 1.571, packaging: 0.7037, transport: 0.6425, retail: 0.02693}
  density: 0.8
  packageGrams: 100
  pieceGrams: 10
  unitGrams: {cube: 10, jar: 200}

- id: vegetable-bouillon-cube
  en: [Vegetable bouillon cubes, vegetable bouillon, vegetable stock cube, veg stock cube, vegetable stock pot, vegetable bouillon powder]
  gb: [Vegetable stock cubes]
  fr: [Cubes de bouillon de légumes, cube de légumes]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  contains: [gluten]
  agribalyse: {code: '25948', agriculture: 1.346, processing: 0.2789, packaging: 0.7037, transport: 0.7088, retail: 0.02693}
  density: 0.8
  packageGrams: 100
  pieceGrams: 10
  unitGrams: {cube: 10, jar: 200}
  categoryTags: ['en:vegetable-bouillon-cubes', 'en:vegetable-bouillon-powders']

- id: gravy-mix
  en: [Gravy mix, gravy granules, brown gravy mix, onion soup mix, au jus mix, bisto, gravy powder]
  gb: [Gravy granules]
  fr: [Sauce brune en poudre, mélange à sauce, mélange à soupe à l’oignon]
  family: stock
  aisle: pantry
  illustration: pot-of-food
  contains: [meat, dairy, gluten, soy]
  agribalyse: {code: '25930', agriculture: 0.7802, processing: 1.571, packaging: 0.7037, transport: 0.6425, retail: 0.02693}
  proxy: {en: 'Beef stock', fr: 'Bouillon de bœuf'}
  density: 0.8
  packageGrams: 170
  pieceGrams: 28
  unitGrams: {cube: 10, jar: 200}

- id: yeast-extract
  en: [Yeast extract, marmite, vegemite]
  fr: [Extrait de levure, marmite]
  family: stock
  aisle: breakfast
  illustration: jar
  contains: [gluten]
  agribalyse: {code: '25948', agriculture: 1.346, processing: 0.2789, packaging: 0.7037, transport: 0.7088, retail: 0.02693}
  proxy: {en: 'Vegetable stock', fr: 'Bouillon de légumes'}
  density: 1.22
  packageGrams: 250
  pieceGrams: 10
  unitGrams: {cube: 10, jar: 250}
  categoryTags: ['en:yeast-extract-spreads']

- id: white-vinegar
  en: [White vinegar, vinegar, distilled vinegar, distilled white vinegar, spirit vinegar]
  fr: [Vinaigre blanc, vinaigre, vinaigre d’alcool]
  family: vinegar
  aisle: spices_sauces
  illustration: pouring-liquid
  agribalyse: {code: '11018', agriculture: 0.301, processing: 0.0331, packaging: 0.402, transport: 0.208, retail: 0.0157}
  density: 1.01
  packageGrams: 1000
  unitGrams: {bottle: 1000}
  categoryTags: ['en:vinegars']

- id: red-wine-vinegar
  en: [Red wine vinegar, wine vinegar, sherry vinegar, raspberry vinegar]
  fr: [Vinaigre de vin rouge, vinaigre de vin, vinaigre de Xérès, vinaigre de framboise]
  family: vinegar
  aisle: spices_sauces
  illustration: pouring-liquid
  agribalyse: {code: '11018', agriculture: 0.301, processing: 0.0331, packaging: 0.402, transport: 0.208, retail: 0.0157}
  density: 1.01
  packageGrams: 500
  unitGrams: {bottle: 500}
  categoryTags: ['en:wine-vinegars']

- id: white-wine-vinegar
  en: [White wine vinegar, champagne vinegar, tarragon vinegar]
  fr: [Vinaigre de vin blanc]
  family: vinegar
  aisle: spices_sauces
  illustration: pouring-liquid
  agribalyse: {code: '11018', agriculture: 0.301, processing: 0.0331, packaging: 0.402, transport: 0.208, retail: 0.0157}
  density: 1.01
  packageGrams: 500
  unitGrams: {bottle: 500}
  categoryTags: ['en:white-wine-vinegars']

- id: apple-cider-vinegar
  en: [Apple cider vinegar, cider vinegar, acv, apple vinegar]
  gb: [Cider vinegar]
  fr: [Vinaigre de cidre, vinaigre de cidre de pomme]
  family: vinegar
  aisle: spices_sauces
  illustration: pouring-liquid
  agribalyse: {code: '11090', agriculture: 0.104, processing: 0.117, packaging: 0.402, transport: 0.202, retail: 0.0157}
  density: 1.01
  packageGrams: 500
  unitGrams: {bottle: 500}
  categoryTags: ['en:cider-vinegars']

- id: balsamic-vinegar
  en: [Balsamic vinegar, balsamic, balsamic glaze, white balsamic vinegar, balsamic reduction]
  fr: [Vinaigre balsamique, balsamique, crème de balsamique]
  family: vinegar
  aisle: spices_sauces
  illustration: pouring-liquid
  agribalyse: {code: '11091', agriculture: 0.301, processing: 0.0331, packaging: 0.402, transport: 0.208, retail: 0.0157}
  density: 1.08
  packageGrams: 500
  unitGrams: {bottle: 500}
  categoryTags: ['en:balsamic-vinegars']

- id: rice-vinegar
  en: [Rice vinegar, rice wine vinegar, seasoned rice vinegar, black vinegar, sushi vinegar]
  fr: [Vinaigre de riz]
  family: vinegar
  aisle: spices_sauces
  illustration: pouring-liquid
  agribalyse: {code: '11018', agriculture: 0.301, processing: 0.0331, packaging: 0.402, transport: 0.208, retail: 0.0157}
  proxy: {en: 'White vinegar', fr: 'Vinaigre blanc'}
  density: 1.01
  packageGrams: 350
  unitGrams: {bottle: 350}
  categoryTags: ['en:black-vinegars', 'en:rice-vinegars', 'en:rice-wine-vinegars']

- id: malt-vinegar
  en: [Malt vinegar]
  fr: [Vinaigre de malt]
  family: vinegar
  aisle: spices_sauces
  illustration: pouring-liquid
  contains: [gluten]
  agribalyse: {code: '11018', agriculture: 0.301, processing: 0.0331, packaging: 0.402, transport: 0.208, retail: 0.0157}
  proxy: {en: 'White vinegar', fr: 'Vinaigre blanc'}
  density: 1.01
  packageGrams: 500
  unitGrams: {bottle: 500}

- id: ketchup
  en: [Ketchup, tomato ketchup, catsup]
  fr: [Ketchup]
  family: table-sauce
  aisle: spices_sauces
  illustration: tomato
  agribalyse: {code: '11008', agriculture: 0.272, processing: 0.166, packaging: 0.414, transport: 0.278, retail: 0.0478}
  density: 1.01
  packageGrams: 570
  unitGrams: {jar: 350, bottle: 570}
  categoryTags: ['en:ketchup', 'en:tomato-ketchup']

- id: mustard
  en: [Mustard, yellow mustard, english mustard, spicy brown mustard, american mustard, prepared mustard, brown mustard]
  fr: [Moutarde, moutarde jaune, moutarde douce, moutarde forte]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '11013', agriculture: 0.362, processing: 0.164, packaging: 0.736, transport: 0.303, retail: 0.0269}
  density: 1.05
  packageGrams: 250
  unitGrams: {jar: 250, bottle: 350}
  categoryTags: ['en:mustards', 'en:yellow-mustards']

- id: dijon-mustard
  en: [Dijon mustard, dijon, french mustard]
  fr: [Moutarde de Dijon]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '11013', agriculture: 0.362, processing: 0.164, packaging: 0.736, transport: 0.303, retail: 0.0269}
  density: 1.05
  packageGrams: 215
  unitGrams: {jar: 215, bottle: 350}
  categoryTags: ['en:dijon-mustards', 'en:french-mustards']

- id: whole-grain-mustard
  en: [Whole grain mustard, wholegrain mustard, grainy mustard, stone-ground mustard, coarse mustard]
  gb: [Wholegrain mustard]
  fr: [Moutarde à l’ancienne, moutarde de Meaux, moutarde en grains]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '11021', agriculture: 0.362, processing: 0.164, packaging: 0.736, transport: 0.303, retail: 0.0269}
  density: 1.05
  packageGrams: 210
  unitGrams: {jar: 210, bottle: 350}
  categoryTags: ['en:old-style-mustards']

- id: barbecue-sauce
  en: [Barbecue sauce, bbq sauce]
  fr: [Sauce barbecue, sauce bbq]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '11100', agriculture: 0.468, processing: 0.189, packaging: 0.414, transport: 0.289, retail: 0.0478}
  density: 1.21
  packageGrams: 500
  unitGrams: {jar: 350, bottle: 500}
  categoryTags: ['en:barbecue-sauces']

- id: brown-sauce
  en: [Brown sauce, steak sauce, hp sauce, a1 sauce, tonkatsu sauce]
  fr: [Sauce à steak, sauce HP]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  contains: [gluten]
  agribalyse: {code: '11100', agriculture: 0.468, processing: 0.189, packaging: 0.414, transport: 0.289, retail: 0.0478}
  proxy: {en: 'Barbecue sauce', fr: 'Sauce barbecue'}
  density: 1.1
  packageGrams: 350
  unitGrams: {jar: 350, bottle: 350}
  categoryTags: ['en:brown-sauces']

- id: worcestershire-sauce
  en: [Worcestershire sauce, worcestershire, worcester sauce]
  fr: [Sauce Worcestershire, sauce anglaise, sauce Worcester]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  contains: [fish, gluten]
  agribalyse: {code: '11104', agriculture: 0.128, processing: 0.158, packaging: 0.414, transport: 0.239, retail: 0.0478}
  proxy: {en: 'Soy sauce', fr: 'Sauce soja'}
  density: 1.16
  packageGrams: 290
  unitGrams: {jar: 350, bottle: 290}
  categoryTags: ['en:worcestershire-sauces']

- id: hot-sauce
  en: [Hot sauce, tabasco, tabasco sauce, hot pepper sauce, buffalo sauce, chili sauce, chilli sauce, peri-peri sauce, wing sauce, pepper sauce, piri piri sauce]
  fr: [Sauce piquante, tabasco, sauce pimentée, sauce forte, sauce chili]
  family: table-sauce
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11112', agriculture: 0.341, processing: 0.21, packaging: 0.414, transport: 0.338, retail: 0.0478}
  proxy: {en: 'Harissa', fr: 'Harissa'}
  density: 0.95
  packageGrams: 150
  unitGrams: {jar: 350, bottle: 150}
  categoryTags: ['en:hot-sauces', 'en:peri-peri-sauces']

- id: sriracha
  en: [Sriracha, sriracha sauce, sambal, sambal oelek, chili garlic sauce, chili paste, chilli paste, chile paste]
  fr: [Sriracha, sambal oelek, purée de piment, pâte de piment]
  family: table-sauce
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11112', agriculture: 0.341, processing: 0.21, packaging: 0.414, transport: 0.338, retail: 0.0478}
  proxy: {en: 'Harissa', fr: 'Harissa'}
  density: 1.1
  packageGrams: 350
  unitGrams: {jar: 350, bottle: 350}
  categoryTags: ['en:sambal', 'en:sriracha-sauces']

- id: harissa
  en: [Harissa, harissa paste, rose harissa]
  fr: [Harissa]
  family: table-sauce
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11112', agriculture: 0.341, processing: 0.21, packaging: 0.414, transport: 0.338, retail: 0.0478}
  density: 1.1
  packageGrams: 140
  unitGrams: {jar: 140, bottle: 350}
  categoryTags: ['en:harissa-sauces']

- id: chipotles-in-adobo
  en: [Chipotles in adobo, chipotle, chipotle pepper, chipotle paste, adobo sauce, chipotle peppers in adobo sauce, chipotle chile, chipotle in adobo sauce]
  fr: [Piments chipotle, chipotle]
  family: table-sauce
  aisle: spices_sauces
  illustration: hot-pepper
  agribalyse: {code: '11112', agriculture: 0.341, processing: 0.21, packaging: 0.414, transport: 0.338, retail: 0.0478}
  proxy: {en: 'Harissa', fr: 'Harissa'}
  density: 1.1
  packageGrams: 200
  pieceGrams: 15
  unitGrams: {jar: 350, bottle: 350, can: 200}

- id: salsa
  en: [Salsa, tomato salsa, pico de gallo, salsa verde, picante sauce, taco sauce, chunky salsa]
  fr: [Salsa, sauce salsa, sauce mexicaine]
  family: table-sauce
  aisle: spices_sauces
  illustration: tomato
  agribalyse: {code: '11170', agriculture: 0.269, processing: 0.177, packaging: 0.414, transport: 0.314, retail: 0.0478}
  proxy: {en: 'Pepper and tomato sauce', fr: 'Sauce basquaise'}
  density: 1.1
  packageGrams: 450
  unitGrams: {jar: 450, bottle: 350}
  categoryTags: ['en:taco-sauces']

- id: cocktail-sauce
  en: [Cocktail sauce, seafood sauce, marie rose sauce]
  fr: [Sauce cocktail]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  contains: [fish, egg]
  agribalyse: {code: '11008', agriculture: 0.272, processing: 0.166, packaging: 0.414, transport: 0.278, retail: 0.0478}
  proxy: {en: 'Ketchup', fr: 'Ketchup'}
  density: 1.1
  packageGrams: 250
  unitGrams: {jar: 350, bottle: 350}
  categoryTags: ['en:cocktail-sauces']

- id: horseradish
  en: [Horseradish, prepared horseradish, horseradish sauce, creamed horseradish]
  fr: [Raifort]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  contains: [dairy, egg]
  agribalyse: {code: '11016', agriculture: 0.0684, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  density: 1.01
  packageGrams: 150
  unitGrams: {jar: 150, bottle: 350}
  categoryTags: ['en:fresh-horseradish']

- id: wasabi
  en: [Wasabi, wasabi paste]
  fr: [Wasabi]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '11016', agriculture: 0.0684, processing: 0.0001544, packaging: 0.2928, transport: 0.1504, retail: 0.01648}
  proxy: {en: 'Horseradish', fr: 'Raifort'}
  density: 1.1
  packageGrams: 43
  unitGrams: {jar: 350, bottle: 350}
  categoryTags: ['en:wasabi-pastes']

- id: cranberry-sauce
  en: [Cranberry sauce, cranberry jelly, jellied cranberry sauce]
  fr: [Sauce aux canneberges, gelée d’atocas]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '31110', agriculture: 0.49, processing: 0.158, packaging: 0.743, transport: 0.323, retail: 0.0269}
  proxy: {en: 'Reduced-sugar jam', fr: 'Confiture allégée en sucres'}
  density: 1.17
  packageGrams: 350
  unitGrams: {jar: 350, bottle: 350, can: 400}
  categoryTags: ['en:cranberry-sauces']

- id: chutney
  en: [Chutney, mango chutney, onion chutney, caramelised onion chutney, branston pickle, onion jam, tomato chutney, piccalilli]
  fr: [Chutney, confit d’oignon, chutney de mangue, ketchup aux fruits]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '31110', agriculture: 0.49, processing: 0.158, packaging: 0.743, transport: 0.323, retail: 0.0269}
  proxy: {en: 'Reduced-sugar jam', fr: 'Confiture allégée en sucres'}
  density: 1.2
  packageGrams: 350
  unitGrams: {jar: 350, bottle: 350}
  categoryTags: ['en:chutneys', 'en:mango-chutneys', 'en:onion-chutneys', 'en:onion-jams', 'en:piccalillis', 'en:tomato-chutneys']

- id: mint-sauce
  en: [Mint sauce, mint jelly]
  fr: [Sauce à la menthe]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '11163', agriculture: 0.304, processing: 0.179, packaging: 0.414, transport: 0.264, retail: 0.0478}
  proxy: {en: 'Sweet and sour sauce', fr: 'Sauce aigre-douce'}
  density: 1.1
  packageGrams: 180
  unitGrams: {jar: 350, bottle: 350}
  categoryTags: ['en:mint-sauces']

- id: liquid-smoke
  en: [Liquid smoke, browning sauce, maggi seasoning]
  fr: [Fumée liquide, arôme Maggi, viandox]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  contains: [gluten, soy]
  agribalyse: {code: '11104', agriculture: 0.128, processing: 0.158, packaging: 0.414, transport: 0.239, retail: 0.0478}
  proxy: {en: 'Soy sauce', fr: 'Sauce soja'}
  density: 1.1
  packageGrams: 100
  unitGrams: {jar: 350, bottle: 100}

- id: tamarind-paste
  en: [Tamarind paste, tamarind, tamarind concentrate, tamarind pulp]
  fr: [Pâte de tamarin, tamarin]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '13080', agriculture: 0.1064, processing: 0, packaging: 0, transport: 0.2384, retail: 0.01272}
  density: 1.1
  packageGrams: 200
  unitGrams: {jar: 200, bottle: 350}
  categoryTags: ['en:immature-tamarind-pulp', 'en:tamarind-paste']

- id: pomegranate-molasses
  en: [Pomegranate molasses, pomegranate syrup]
  fr: [Mélasse de grenade]
  family: table-sauce
  aisle: spices_sauces
  illustration: jar
  agribalyse: {code: '31067', agriculture: 0.889, processing: 0.000154, packaging: 0.0158, transport: 0.116, retail: 0.0209}
  proxy: {en: 'Molasses', fr: 'Mélasse'}
  density: 1.35
  packageGrams: 350
  unitGrams: {jar: 350, bottle: 350}

- id: garlic-paste
  en: [Garlic paste, garlic puree, ginger garlic paste, jarred garlic]
  fr: [Purée d’ail, pâte d’ail]
  family: table-sauce
  aisle: spices_sauces
  illustration: garlic
  agribalyse: {code: '11112', agriculture: 0.341, processing: 0.21, packaging: 0.414, transport: 0.338, retail: 0.0478}
  proxy: {en: 'Harissa', fr: 'Harissa'}
  density: 1.1
  packageGrams: 100
  unitGrams: {jar: 100, bottle: 350}
  categoryTags: ['en:garlic-pastes']

- id: mayonnaise
  en: [Mayonnaise, mayo, light mayonnaise, kewpie mayo, japanese mayonnaise, miracle whip, salad cream]
  fr: [Mayonnaise, mayo]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [egg]
  agribalyse: {code: '11054', agriculture: 1.57, processing: 0.318, packaging: 0.414, transport: 0.327, retail: 0.0478}
  density: 0.93
  packageGrams: 400
  unitGrams: {jar: 400, bottle: 400}
  categoryTags: ['en:70-fat-mayonnaise', 'en:light-mayonnaises', 'en:mayonnaises', 'en:salad-creams']
  swaps: mayonnaise

- id: vegan-mayonnaise
  en: [Vegan mayonnaise, vegan mayo, egg-free mayonnaise, vegenaise]
  fr: [Mayonnaise végétale, mayonnaise sans œuf]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [soy]
  agribalyse: {code: '11110', agriculture: 1.31, processing: 0.31, packaging: 0.361, transport: 0.325, retail: 0.0478}
  proxy: {en: 'Vinaigrette', fr: 'Vinaigrette'}
  density: 0.93
  packageGrams: 400
  unitGrams: {jar: 400, bottle: 400}
  categoryTags: ['en:egg-free-mayonnaises']

- id: aioli
  en: [Aioli, garlic mayonnaise, garlic mayo, garlic sauce, toum]
  fr: [Aïoli, sauce à l’ail, rouille]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [egg]
  agribalyse: {code: '11168', agriculture: 0.585, processing: 0.221, packaging: 0.414, transport: 0.362, retail: 0.0478}
  density: 1
  packageGrams: 200
  unitGrams: {jar: 200, bottle: 400}
  categoryTags: ['en:aiolis']

- id: tartar-sauce
  en: [Tartar sauce, tartare sauce, remoulade]
  gb: [Tartare sauce]
  fr: [Sauce tartare, rémoulade]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [egg]
  agribalyse: {code: '11051', agriculture: 0.935, processing: 0.37, packaging: 0.414, transport: 0.248, retail: 0.0478}
  density: 1
  packageGrams: 250
  unitGrams: {jar: 250, bottle: 400}
  categoryTags: ['en:tartare-sauces']

- id: burger-sauce
  en: [Burger sauce, thousand island dressing, thousand island, russian dressing, fry sauce, spicy mayo, chipotle mayo]
  fr: [Sauce burger, sauce samouraï, sauce andalouse, sauce algérienne, sauce Mille-Îles]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [egg]
  agribalyse: {code: '11196', agriculture: 1.57, processing: 0.318, packaging: 0.414, transport: 0.316, retail: 0.0478}
  density: 1
  packageGrams: 400
  unitGrams: {jar: 400, bottle: 400}
  categoryTags: ['en:burger-sauces', 'en:kebab-sauces', 'en:thousand-island-dressings', 'fr:sauces-andalouses']
  swaps: creamy-dressing

- id: ranch-dressing
  en: [Ranch dressing, ranch, blue cheese dressing, creamy dressing, coleslaw dressing]
  fr: [Sauce ranch, sauce crudités, vinaigrette ranch]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [dairy, egg, soy]
  agribalyse: {code: '11187', agriculture: 1.57, processing: 0.318, packaging: 0.361, transport: 0.327, retail: 0.0478}
  density: 1
  packageGrams: 400
  unitGrams: {jar: 400, bottle: 400}
  categoryTags: ['en:salad-dressings']
  swaps: creamy-dressing

- id: caesar-dressing
  en: [Caesar dressing, caesar salad dressing]
  fr: [Sauce César, vinaigrette César]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [fish, dairy, egg]
  agribalyse: {code: '11187', agriculture: 1.57, processing: 0.318, packaging: 0.361, transport: 0.327, retail: 0.0478}
  proxy: {en: 'Ranch dressing', fr: 'Sauce ranch'}
  density: 1
  packageGrams: 400
  unitGrams: {jar: 400, bottle: 400}
  swaps: creamy-dressing

- id: vinaigrette
  en: [Vinaigrette, salad dressing, dressing, italian dressing, french dressing, balsamic vinaigrette, balsamic dressing, honey mustard, honey mustard dressing, greek dressing]
  fr: [Vinaigrette, sauce salade, sauce vinaigrette]
  family: dressing
  aisle: spices_sauces
  illustration: green-salad
  agribalyse: {code: '11110', agriculture: 1.31, processing: 0.31, packaging: 0.361, transport: 0.325, retail: 0.0478}
  density: 1
  packageGrams: 400
  unitGrams: {jar: 400, bottle: 400}
  categoryTags: ['en:honey-mustard-dressings', 'en:honey-mustards', 'en:vinaigrettes']

- id: yogurt-dressing
  en: [Yogurt dressing, yogurt sauce, yoghurt dressing]
  fr: [Sauce au yaourt, sauce blanche]
  family: dressing
  aisle: spices_sauces
  illustration: jar
  contains: [dairy, egg]
  agribalyse: {code: '11166', agriculture: 0.748, processing: 0.2, packaging: 0.414, transport: 0.261, retail: 0.0478}
  density: 1
  packageGrams: 300
  unitGrams: {jar: 400, bottle: 400}
  categoryTags: ['en:yogurt-sauces']

- id: soy-sauce
  en: [Soy sauce, soya sauce, light soy sauce, dark soy sauce, shoyu, low-sodium soy sauce, kecap manis, sweet soy sauce, ponzu]
  fr: [Sauce soja, sauce soya, sauce de soja, sauce soja sucrée]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [gluten, soy]
  agribalyse: {code: '11104', agriculture: 0.128, processing: 0.158, packaging: 0.414, transport: 0.239, retail: 0.0478}
  density: 1.08
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:ponzu', 'en:soy-sauces']

- id: tamari
  en: [Tamari, tamari sauce, liquid aminos, gluten-free soy sauce]
  fr: [Tamari, sauce tamari]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [soy]
  agribalyse: {code: '11104', agriculture: 0.128, processing: 0.158, packaging: 0.414, transport: 0.239, retail: 0.0478}
  density: 1.22
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:tamaris']

- id: coconut-amino
  en: [Coconut aminos]
  fr: [Aminos de coco]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  agribalyse: {code: '11104', agriculture: 0.128, processing: 0.158, packaging: 0.414, transport: 0.239, retail: 0.0478}
  proxy: {en: 'Soy sauce', fr: 'Sauce soja'}
  density: 1.15
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}

- id: fish-sauce
  en: [Fish sauce, nam pla, nuoc mam, thai fish sauce]
  fr: [Sauce nuoc-mâm, nuoc-mâm, sauce de poisson, sauce poisson]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [fish]
  agribalyse: {code: '11194', agriculture: 0.136, processing: 0.161, packaging: 0.414, transport: 0.228, retail: 0.0478}
  density: 1.22
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:nuoc-mam-sauce']

- id: oyster-sauce
  en: [Oyster sauce]
  fr: [Sauce d’huître, sauce aux huîtres, sauce huître]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [fish, gluten, soy]
  agribalyse: {code: '11194', agriculture: 0.136, processing: 0.161, packaging: 0.414, transport: 0.228, retail: 0.0478}
  proxy: {en: 'Fish sauce', fr: 'Sauce nuoc-mâm'}
  density: 1.22
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:oyster-sauces']

- id: hoisin-sauce
  en: [Hoisin sauce, hoisin, char siu sauce]
  fr: [Sauce hoisin]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [gluten, soy, sesame]
  agribalyse: {code: '11163', agriculture: 0.304, processing: 0.179, packaging: 0.414, transport: 0.264, retail: 0.0478}
  proxy: {en: 'Sweet and sour sauce', fr: 'Sauce aigre-douce'}
  density: 1.08
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:hoisin-sauces']

- id: teriyaki-sauce
  en: [Teriyaki sauce, teriyaki, stir-fry sauce, yakitori sauce, marinade, teriyaki marinade, pad thai sauce]
  fr: [Sauce teriyaki, sauce yakitori, marinade, sauce pour wok]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [fish, gluten, soy, sesame]
  agribalyse: {code: '11104', agriculture: 0.128, processing: 0.158, packaging: 0.414, transport: 0.239, retail: 0.0478}
  proxy: {en: 'Soy sauce', fr: 'Sauce soja'}
  density: 1.22
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:pad-thai-sauces', 'en:teriyaki-sauces', 'en:yakitori-sauces']

- id: sweet-and-sour-sauce
  en: [Sweet and sour sauce, plum sauce, duck sauce]
  fr: [Sauce aigre-douce, sauce aux prunes]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [gluten, soy]
  agribalyse: {code: '11163', agriculture: 0.304, processing: 0.179, packaging: 0.414, transport: 0.264, retail: 0.0478}
  density: 1.15
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:sweet-and-sour-sauces']

- id: sweet-chili-sauce
  en: [Sweet chili sauce, sweet chilli sauce, thai sweet chili sauce]
  gb: [Sweet chilli sauce]
  fr: [Sauce chili douce, sauce pour nems]
  family: asian-sauce
  aisle: spices_sauces
  illustration: hot-pepper
  contains: [fish]
  agribalyse: {code: '11163', agriculture: 0.304, processing: 0.179, packaging: 0.414, transport: 0.264, retail: 0.0478}
  proxy: {en: 'Sweet and sour sauce', fr: 'Sauce aigre-douce'}
  density: 1.15
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:sweet-chili-sauces']

- id: miso
  en: [Miso, miso paste, white miso, red miso, white miso paste, doenjang, soybean paste]
  fr: [Miso, pâte miso]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [gluten, soy]
  agribalyse: {code: '20916', agriculture: 0.502, processing: 0.154, packaging: 0.336, transport: 0.192, retail: 0.0269}
  density: 1.16
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:misos']

- id: gochujang
  en: [Gochujang, gochujang paste, korean chili paste, doubanjiang, chili bean paste]
  fr: [Gochujang]
  family: asian-sauce
  aisle: spices_sauces
  illustration: hot-pepper
  contains: [gluten, soy]
  agribalyse: {code: '20916', agriculture: 0.502, processing: 0.154, packaging: 0.336, transport: 0.192, retail: 0.0269}
  proxy: {en: 'Miso', fr: 'Miso'}
  density: 1.15
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}

- id: black-bean-sauce
  en: [Black bean sauce, black bean garlic sauce, fermented black beans]
  fr: [Sauce aux haricots noirs]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [gluten, soy]
  agribalyse: {code: '20916', agriculture: 0.502, processing: 0.154, packaging: 0.336, transport: 0.192, retail: 0.0269}
  proxy: {en: 'Miso', fr: 'Miso'}
  density: 1.15
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}

- id: mirin
  en: [Mirin, sweet rice wine]
  fr: [Mirin]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  agribalyse: {code: '11018', agriculture: 0.301, processing: 0.0331, packaging: 0.402, transport: 0.208, retail: 0.0157}
  proxy: {en: 'White vinegar', fr: 'Vinaigre blanc'}
  density: 1.15
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:mirin']

- id: peanut-sauce
  en: [Peanut sauce, satay sauce]
  fr: [Sauce satay, sauce aux arachides, sauce cacahuète]
  family: asian-sauce
  aisle: spices_sauces
  illustration: takeout-box
  contains: [gluten, soy, peanuts]
  agribalyse: {code: '11202', agriculture: 0.602, processing: 0.21, packaging: 0.414, transport: 0.284, retail: 0.0478}
  proxy: {en: 'Curry sauce', fr: 'Sauce curry'}
  density: 1.15
  packageGrams: 300
  unitGrams: {bottle: 300, jar: 250}
  categoryTags: ['en:peanut-sauces', 'en:satay-sauces']

- id: curry-paste
  en: [Curry paste, red curry paste, green curry paste, thai curry paste, thai red curry paste, thai green curry paste, yellow curry paste, tikka paste, massaman curry paste, laksa paste, tandoori paste, tikka masala paste, korma paste]
  fr: [Pâte de curry, pâte de cari, pâte de curry rouge, pâte de curry vert]
  family: asian-sauce
  aisle: spices_sauces
  illustration: curry-rice
  contains: [fish]
  agribalyse: {code: '11112', agriculture: 0.341, processing: 0.21, packaging: 0.414, transport: 0.338, retail: 0.0478}
  proxy: {en: 'Harissa', fr: 'Harissa'}
  density: 1.05
  packageGrams: 160
  unitGrams: {bottle: 300, jar: 160}
  categoryTags: ['en:curry-pastes', 'en:green-curry-pastes', 'en:red-curry-pastes', 'en:tikka-masala-pastes']

- id: pasta-sauce
  en: [Pasta sauce, marinara sauce, marinara, spaghetti sauce, tomato pasta sauce, tomato basil sauce, arrabbiata sauce, tomato and basil sauce]
  fr: [Sauce tomate, sauce pour pâtes, sauce napolitaine, sauce marinara, sauce provençale, sauce arrabbiata]
  family: cooking-sauce
  aisle: pantry
  illustration: tomato
  agribalyse: {code: '11107', agriculture: 0.246, processing: 0.168, packaging: 0.649, transport: 0.338, retail: 0.0478}
  density: 1.05
  packageGrams: 600
  unitGrams: {jar: 600}
  categoryTags: ['en:arrabbiata-sauces', 'en:pasta-sauces', 'en:provencale-sauces', 'en:tomato-sauces', 'en:tomato-sauces-with-olives', 'en:tomato-sauces-with-onions', 'en:tomato-sauces-with-vegetables']

- id: pizza-sauce
  en: [Pizza sauce]
  fr: [Sauce à pizza, sauce pizza]
  family: cooking-sauce
  aisle: pantry
  illustration: tomato
  agribalyse: {code: '25525', agriculture: 0.246, processing: 0.168, packaging: 0.238, transport: 0.261, retail: 0.0271}
  density: 1.05
  packageGrams: 400
  unitGrams: {jar: 450, can: 400}
  categoryTags: ['en:pizza-sauces']

- id: bolognese-sauce
  en: [Bolognese sauce, meat sauce, ragu, ragu sauce]
  fr: [Sauce bolognaise, sauce à la viande, sauce à spaghetti]
  family: meat-sauce
  aisle: pantry
  illustration: spaghetti
  contains: [meat]
  agribalyse: {code: '11114', agriculture: 11.9, processing: 0.247, packaging: 0.649, transport: 0.337, retail: 0.0478}
  density: 1.05
  packageGrams: 450
  unitGrams: {jar: 450}
  categoryTags: ['en:bolognese-sauces', 'en:meat-based-pasta-sauces']
  swaps: meat-sauce

- id: vegetarian-bolognese-sauce
  en: [Vegetarian bolognese sauce, vegan bolognese, veggie bolognese, lentil bolognese]
  fr: [Sauce bolognaise végétale, bolognaise végétale]
  family: cooking-sauce
  aisle: pantry
  illustration: spaghetti
  contains: [gluten, soy]
  agribalyse: {code: '11219', agriculture: 0.25, processing: 0.316, packaging: 0.414, transport: 0.195, retail: 0.0271}
  density: 1.05
  packageGrams: 450
  unitGrams: {jar: 450}
  categoryTags: ['en:bolognese-style-vegetarian-sauces']

- id: enchilada-sauce
  en: [Enchilada sauce, mole, mole sauce, red enchilada sauce, green enchilada sauce]
  fr: [Sauce enchilada, sauce basquaise]
  family: cooking-sauce
  aisle: pantry
  illustration: hot-pepper
  contains: [gluten, tree_nuts, peanuts, sesame]
  agribalyse: {code: '11170', agriculture: 0.269, processing: 0.177, packaging: 0.414, transport: 0.314, retail: 0.0478}
  proxy: {en: 'Pepper and tomato sauce', fr: 'Sauce basquaise'}
  density: 1.05
  packageGrams: 280
  unitGrams: {jar: 450, can: 280}

- id: curry-sauce
  en: [Curry sauce, tikka masala sauce, korma sauce, butter chicken sauce, simmer sauce, katsu sauce, curry roux]
  fr: [Sauce curry, sauce tikka masala, sauce au cari, sauce korma]
  family: cooking-sauce
  aisle: pantry
  illustration: curry-rice
  contains: [dairy, gluten, tree_nuts]
  agribalyse: {code: '11202', agriculture: 0.602, processing: 0.21, packaging: 0.414, transport: 0.284, retail: 0.0478}
  density: 1.05
  packageGrams: 450
  unitGrams: {jar: 450}
  categoryTags: ['en:butter-chicken-sauces', 'en:curry-sauces', 'en:korma-sauces', 'en:tandoori-sauces', 'en:tikka-masala-sauce']

- id: pesto
  en: [Pesto, basil pesto, green pesto, pesto sauce, pesto genovese]
  fr: [Pesto, pistou, pesto vert, pesto au basilic]
  family: cooking-sauce
  aisle: pantry
  illustration: herb
  contains: [dairy, egg, tree_nuts]
  agribalyse: {code: '11179', agriculture: 1.79, processing: 0.296, packaging: 0.414, transport: 0.295, retail: 0.0478}
  density: 1.05
  packageGrams: 190
  unitGrams: {jar: 190}
  categoryTags: ['en:green-pestos', 'en:pestos']
  swaps: pesto

- id: red-pesto
  en: [Red pesto, sun-dried tomato pesto, pesto rosso, sun-dried tomato paste]
  fr: [Pesto rosso, pesto rouge]
  family: cooking-sauce
  aisle: pantry
  illustration: tomato
  contains: [dairy, egg, tree_nuts]
  agribalyse: {code: '11210', agriculture: 1.79, processing: 0.296, packaging: 0.414, transport: 0.295, retail: 0.0478}
  density: 1.05
  packageGrams: 190
  unitGrams: {jar: 190}
  categoryTags: ['en:red-pestos']
  swaps: pesto

- id: chimichurri
  en: [Chimichurri, chimichurri sauce, chermoula, zhoug]
  fr: [Chimichurri, chermoula]
  family: cooking-sauce
  aisle: pantry
  illustration: herb
  agribalyse: {code: '11110', agriculture: 1.31, processing: 0.31, packaging: 0.361, transport: 0.325, retail: 0.0478}
  proxy: {en: 'Vinaigrette', fr: 'Vinaigrette'}
  density: 1.05
  packageGrams: 200
  unitGrams: {jar: 200}

- id: tapenade
  en: [Tapenade, olive paste, olive tapenade]
  fr: [Tapenade, olivade]
  family: cooking-sauce
  aisle: pantry
  illustration: olive
  contains: [fish]
  agribalyse: {code: '11043', agriculture: 0.245, processing: 0.187, packaging: 0.698, transport: 0.438, retail: 0.0418}
  density: 1.05
  packageGrams: 150
  unitGrams: {jar: 150}
  categoryTags: ['en:tapenades']

- id: gravy
  en: [Gravy, brown gravy, chicken gravy, turkey gravy, beef gravy]
  fr: [Sauce brune, jus de viande, sauce à poutine]
  family: cooking-sauce
  aisle: pantry
  illustration: jar
  contains: [meat, dairy, gluten]
  agribalyse: {code: '11164', agriculture: 0.711, processing: 0.185, packaging: 0.414, transport: 0.267, retail: 0.0478}
  proxy: {en: 'Red wine sauce', fr: 'Sauce au vin rouge'}
  density: 1.05
  packageGrams: 340
  unitGrams: {jar: 340, can: 300}
  categoryTags: ['en:gravy']

- id: alfredo-sauce
  en: [Alfredo sauce, cheese sauce, four cheese sauce, nacho cheese sauce]
  fr: [Sauce Alfredo, sauce au fromage, sauce quatre fromages]
  family: cream-sauce
  aisle: pantry
  illustration: jar
  contains: [dairy, egg, gluten]
  agribalyse: {code: '11189', agriculture: 3.09, processing: 0.328, packaging: 0.414, transport: 0.245, retail: 0.0478}
  density: 1.05
  packageGrams: 450
  unitGrams: {jar: 450}
  categoryTags: ['en:alfredo-sauces', 'en:cheese-sauces']
  swaps: cream-sauce

- id: carbonara-sauce
  en: [Carbonara sauce]
  fr: [Sauce carbonara]
  family: cream-sauce
  aisle: pantry
  illustration: jar
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '11128', agriculture: 4.18, processing: 0.311, packaging: 0.414, transport: 0.259, retail: 0.0478}
  density: 1.05
  packageGrams: 450
  unitGrams: {jar: 450}
  categoryTags: ['en:carbonara-sauces']
  swaps: cream-sauce

- id: bechamel-sauce
  en: [Béchamel sauce, white sauce, béchamel]
  gb: [White sauce]
  fr: [Béchamel, sauce béchamel]
  family: cream-sauce
  aisle: pantry
  illustration: jar
  contains: [dairy, gluten]
  agribalyse: {code: '11101', agriculture: 1.42, processing: 0.172, packaging: 0.414, transport: 0.253, retail: 0.0478}
  density: 1.05
  packageGrams: 450
  unitGrams: {jar: 450}
  categoryTags: ['en:bechamel-sauces']

- id: hollandaise-sauce
  en: [Hollandaise sauce, hollandaise, beurre blanc]
  fr: [Sauce hollandaise, beurre blanc]
  family: cream-sauce
  aisle: pantry
  illustration: jar
  contains: [dairy, egg]
  agribalyse: {code: '11105', agriculture: 5.23, processing: 0.207, packaging: 0.414, transport: 0.38, retail: 0.0478}
  density: 1.05
  packageGrams: 200
  unitGrams: {jar: 200}
  categoryTags: ['en:hollandaise-sauce']
  swaps: butter-sauce

- id: bearnaise-sauce
  en: [Béarnaise sauce, béarnaise]
  fr: [Sauce béarnaise, béarnaise]
  family: cream-sauce
  aisle: pantry
  illustration: jar
  contains: [dairy, egg]
  agribalyse: {code: '11102', agriculture: 4.1, processing: 0.199, packaging: 0.414, transport: 0.351, retail: 0.0478}
  density: 1.05
  packageGrams: 200
  unitGrams: {jar: 200}
  categoryTags: ['en:bearnaise-sauce']
  swaps: butter-sauce

- id: peppercorn-sauce
  en: [Peppercorn sauce]
  fr: [Sauce au poivre]
  family: cream-sauce
  aisle: pantry
  illustration: jar
  contains: [meat, dairy, gluten]
  agribalyse: {code: '11182', agriculture: 0.935, processing: 0.37, packaging: 0.414, transport: 0.248, retail: 0.0478}
  density: 1.05
  packageGrams: 200
  unitGrams: {jar: 200}
  categoryTags: ['en:pepper-sauces']

- id: pickle
  en: [Pickles, dill pickle, gherkin, cornichon, pickled cucumber, bread and butter pickle, pickle chips, pickle spear, sweet pickle, pickle juice]
  gb: [Gherkins]
  fr: [Cornichons, cornichon à l’aneth]
  family: pickle
  aisle: pantry
  illustration: cucumber
  agribalyse: {code: '20078', agriculture: 0.2664, processing: 0.2505, packaging: 0.2816, transport: 0.2492, retail: 0.0163}
  proxy: {en: 'Canned celery', fr: 'Céleri en conserve'}
  density: 0.6
  packageGrams: 350
  pieceGrams: 35
  unitGrams: {jar: 350, slice: 7}
  categoryTags: ['en:dill-pickles', 'en:pickled-cucumbers', 'en:pickles']

- id: relish
  en: [Relish, pickle relish, sweet relish, sweet pickle relish, dill relish]
  fr: [Relish]
  family: pickle
  aisle: pantry
  illustration: cucumber
  agribalyse: {code: '11163', agriculture: 0.304, processing: 0.179, packaging: 0.414, transport: 0.264, retail: 0.0478}
  proxy: {en: 'Sweet and sour sauce', fr: 'Sauce aigre-douce'}
  density: 1.04
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:relish']

- id: olive
  en: [Olives, green olive, stuffed olive, castelvetrano olive, manzanilla olive, pimento-stuffed olive]
  fr: [Olives, olive verte, olive farcie]
  family: pickle
  aisle: pantry
  illustration: olive
  agribalyse: {code: '13147', agriculture: 0.0497, processing: 0.000213, packaging: 0.698, transport: 0.373, retail: 0.0417}
  density: 0.57
  packageGrams: 200
  pieceGrams: 4
  unitGrams: {jar: 200, can: 170, handful: 30}
  categoryTags: ['en:green-olives', 'en:green-olives-stuffed-of-anchovies', 'en:green-stuffed-olives', 'en:olives', 'en:stuffed-olives']

- id: black-olive
  en: [Black olives, kalamata olive, kalamata, niçoise olive]
  fr: [Olives noires, olive kalamata]
  family: pickle
  aisle: pantry
  illustration: olive
  agribalyse: {code: '13147', agriculture: 0.0497, processing: 0.000213, packaging: 0.698, transport: 0.373, retail: 0.0417}
  proxy: {en: 'Stuffed green olives', fr: 'Olives vertes farcies'}
  density: 0.57
  packageGrams: 200
  pieceGrams: 4
  unitGrams: {jar: 200, can: 170, handful: 30}
  categoryTags: ['en:black-olives', 'en:kalamata-olives']

- id: caper
  en: [Capers, caper berry, caperberry]
  fr: [Câpres]
  family: pickle
  aisle: pantry
  illustration: jar
  agribalyse: {code: '13147', agriculture: 0.0497, processing: 0.000213, packaging: 0.698, transport: 0.373, retail: 0.0417}
  proxy: {en: 'Stuffed green olives', fr: 'Olives vertes farcies'}
  density: 0.58
  packageGrams: 100
  pieceGrams: 0.5
  unitGrams: {jar: 100}
  categoryTags: ['en:capers']

- id: pickled-onion
  en: [Pickled onions, cocktail onion, pickled red onion, silverskin onion]
  fr: [Oignons au vinaigre, oignons marinés]
  family: pickle
  aisle: pantry
  illustration: onion
  agribalyse: {code: '20078', agriculture: 0.2664, processing: 0.2505, packaging: 0.2816, transport: 0.2492, retail: 0.0163}
  proxy: {en: 'Canned celery', fr: 'Céleri en conserve'}
  density: 0.62
  packageGrams: 350
  pieceGrams: 10
  unitGrams: {jar: 350}
  categoryTags: ['en:pickled-onions']

- id: pickled-pepper
  en: [Pickled peppers, pickled jalapeño, pepperoncini, peppadew, cherry pepper]
  fr: [Piments marinés, jalapeños marinés, piments au vinaigre]
  family: pickle
  aisle: pantry
  illustration: hot-pepper
  agribalyse: {code: '20275', agriculture: 0.1204, processing: 0.1326, packaging: 0.2807, transport: 0.2762, retail: 0.01648}
  proxy: {en: 'Roasted red peppers', fr: 'Poivrons grillés'}
  density: 0.62
  packageGrams: 350
  pieceGrams: 10
  unitGrams: {jar: 350}
  categoryTags: ['en:pickled-jalapenos', 'en:pickled-peppers']

- id: pickled-beet
  en: [Pickled beets, pickled beetroot]
  gb: [Pickled beetroot]
  fr: [Betteraves marinées]
  family: pickle
  aisle: pantry
  illustration: jar
  agribalyse: {code: '20007', agriculture: 0.05162, processing: 0.2247, packaging: 0.2816, transport: 0.2505, retail: 0.0163}
  proxy: {en: 'Canned carrots', fr: 'Carottes en conserve'}
  density: 0.96
  packageGrams: 350
  unitGrams: {jar: 350}

- id: pickled-vegetable
  en: [Pickled vegetables, giardiniera, pickled cabbage, pickled radish, lime pickle, antipasti]
  fr: [Légumes marinés, pickles, achards]
  family: pickle
  aisle: pantry
  illustration: jar
  agribalyse: {code: '20051', agriculture: 0.06581, processing: 0.1412, packaging: 0.2816, transport: 0.2452, retail: 0.0163}
  proxy: {en: 'Canned mixed vegetables', fr: 'Macédoine de légumes'}
  density: 0.62
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:pickled-vegetables']

- id: pickled-ginger
  en: [Pickled ginger, sushi ginger]
  fr: [Gingembre mariné]
  family: pickle
  aisle: pantry
  illustration: ginger-root
  agribalyse: {code: '20007', agriculture: 0.05162, processing: 0.2247, packaging: 0.2816, transport: 0.2505, retail: 0.0163}
  proxy: {en: 'Canned carrots', fr: 'Carottes en conserve'}
  density: 0.62
  packageGrams: 150
  unitGrams: {jar: 150}

- id: preserved-lemon
  en: [Preserved lemons]
  fr: [Citrons confits]
  family: pickle
  aisle: pantry
  illustration: lemon
  agribalyse: {code: '13147', agriculture: 0.0497, processing: 0.000213, packaging: 0.698, transport: 0.373, retail: 0.0417}
  proxy: {en: 'Stuffed green olives', fr: 'Olives vertes farcies'}
  density: 0.9
  packageGrams: 350
  pieceGrams: 50
  unitGrams: {jar: 350}
