- id: dry-lentils
  en: [Dry lentils, lentil, dried lentil, brown lentil, black lentil, beluga lentil, pulses, legumes]
  gb: [Dried lentils]
  fr: [Lentilles, lentille sèche, lentille blonde, lentille beluga, légumes secs, légumineuses]
  family: lentil
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20504', agriculture: 0.141, processing: 0.000643, packaging: 0.129, transport: 0.244, retail: 0.0669}
  density: 0.81
  packageGrams: 500
  categoryTags: [en:blonde-lentils, en:dried-blond-lentils, en:dried-lentils, en:lentils]

- id: green-lentils
  en: [Green lentils, puy lentil, french lentil]
  fr: [Lentilles vertes, lentille du Puy]
  family: lentil
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20585', agriculture: 0.141, processing: 0.000643, packaging: 0.129, transport: 0.244, retail: 0.0669}
  density: 0.81
  packageGrams: 500
  categoryTags: [en:dried-green-lentils, en:green-lentils]

- id: red-lentils
  en: [Red lentils, split red lentil, masoor dal, yellow lentil]
  fr: [Lentilles corail, lentille rouge]
  family: lentil
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20535', agriculture: 0.141, processing: 0.000643, packaging: 0.129, transport: 0.244, retail: 0.0669}
  density: 0.81
  packageGrams: 500
  categoryTags: [en:decorticated-red-lentils, en:dried-pink-lentils]

- id: split-peas
  en: [Split peas, yellow split pea, green split pea, chana dal, toor dal, pigeon pea, dried pea, marrowfat pea]
  fr: [Pois cassés, pois jaunes]
  family: lentil
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20515', agriculture: 0.4, processing: 0, packaging: 0.129, transport: 0.154, retail: 0.0677}
  density: 0.83
  packageGrams: 500
  categoryTags: [en:cooked-split-peas, en:dried-split-peas]

- id: dry-chickpeas
  en: [Dry chickpeas, dried chickpea, dried garbanzo bean]
  gb: [Dried chickpeas]
  fr: [Pois chiches secs]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20516', agriculture: 0.4, processing: 0.000643, packaging: 0.129, transport: 0.302, retail: 0.0669}
  density: 0.85
  packageGrams: 500
  categoryTags: [en:chickpeas, en:dried-chickpeas]

- id: dry-black-beans
  en: [Dry black beans, dried black bean]
  gb: [Dried black beans]
  fr: [Haricots noirs secs]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20525', agriculture: 0.508, processing: 0.000643, packaging: 0.129, transport: 0.154, retail: 0.0669}
  proxy: {en: 'Dry kidney beans', fr: 'Haricots rouges secs'}
  density: 0.82
  packageGrams: 500

- id: dry-kidney-beans
  en: [Dry kidney beans, dried kidney bean, dried red bean, dried red kidney bean]
  gb: [Dried kidney beans]
  fr: [Haricots rouges secs]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20525', agriculture: 0.508, processing: 0.000643, packaging: 0.129, transport: 0.154, retail: 0.0669}
  density: 0.78
  packageGrams: 500
  categoryTags: [en:dried-red-kidney-beans]

- id: dry-white-beans
  en: [Dry white beans, dried bean, dried white bean, dried navy bean, dried cannellini bean, dried haricot bean]
  gb: [Dried white beans]
  fr: [Haricots blancs secs, haricot sec, haricot lingot, mogette, haricot coco, haricot tarbais]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20501', agriculture: 0.0979, processing: 0.000643, packaging: 0.129, transport: 0.154, retail: 0.0669}
  density: 0.85
  packageGrams: 500
  categoryTags: [en:dried-haricot-beans]

- id: dry-pinto-beans
  en: [Dry pinto beans, dried pinto bean, dried borlotti bean]
  gb: [Dried pinto beans]
  fr: [Haricots pinto secs]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20525', agriculture: 0.508, processing: 0.000643, packaging: 0.129, transport: 0.154, retail: 0.0669}
  proxy: {en: 'Dry kidney beans', fr: 'Haricots rouges secs'}
  density: 0.82
  packageGrams: 500

- id: mung-beans
  en: [Mung beans, moong dal, mung dal, urad dal]
  fr: [Haricots mungo]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20530', agriculture: 0.0979, processing: 0.000643, packaging: 0.129, transport: 0.281, retail: 0.0669}
  density: 0.87
  packageGrams: 500
  categoryTags: [en:dry-mung-beans]

- id: adzuki-beans
  en: [Adzuki beans, azuki bean, aduki bean]
  fr: [Haricots azuki, azuki]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20530', agriculture: 0.0979, processing: 0.000643, packaging: 0.129, transport: 0.281, retail: 0.0669}
  proxy: {en: 'Mung beans', fr: 'Haricots mungo'}
  density: 0.82
  packageGrams: 500

- id: dry-fava-beans
  en: [Dry fava beans, dried fava bean, dried broad bean]
  gb: [Dried broad beans]
  fr: [Fèves sèches]
  family: dry-bean
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20518', agriculture: 0.508, processing: 0.000643, packaging: 0.129, transport: 0.154, retail: 0.0669}
  density: 0.63
  packageGrams: 500
  categoryTags: [en:broad-beans, en:dried-broad-beans]

- id: soybeans
  en: [Soybeans, soy bean]
  gb: [Soya beans]
  fr: [Graines de soja, soja, fèves de soya]
  family: dry-bean
  aisle: pantry
  illustration: beans
  contains: [soy]
  agribalyse: {code: '20901', agriculture: 0.75, processing: 0.00765, packaging: 0.188, transport: 0.278, retail: 0.0245}
  density: 0.79
  packageGrams: 500
  categoryTags: [en:soy-beans]

- id: canned-lentils
  en: [Canned lentils, cooked lentil]
  gb: [Tinned lentils]
  fr: [Lentilles en conserve, lentille cuite, lentille cuisinée, lentille en boîte]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20510', agriculture: 0.0941, processing: 0.1299, packaging: 0.2883, transport: 0.2134, retail: 0.0163}
  density: 1.03
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:canned-lentils, en:canned-seasoned-lentils, en:prepared-lentils]

- id: canned-chickpeas
  en: [Canned chickpeas, chickpea, garbanzo bean, chick pea, garbanzo, cooked chickpea, aquafaba]
  gb: [Tinned chickpeas]
  fr: [Pois chiches, pois chiche en conserve, pois chiche cuit, aquafaba]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20532', agriculture: 0.5254, processing: 0.2581, packaging: 0.2884, transport: 0.3696, retail: 0.01637}
  density: 1.01
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:canned-chickpeas]

- id: canned-black-beans
  en: [Canned black beans, black bean, black turtle bean]
  gb: [Tinned black beans]
  fr: [Haricots noirs, haricot noir en conserve]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20524', agriculture: 0.3144, processing: 0.1294, packaging: 0.2881, transport: 0.1537, retail: 0.01631}
  proxy: {en: 'Canned kidney beans', fr: 'Haricots rouges en conserve'}
  density: 1.03
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:black-beans]

- id: canned-kidney-beans
  en: [Canned kidney beans, kidney bean, red kidney bean, bean, red bean, chili bean, mixed bean, canned bean]
  gb: [Tinned kidney beans]
  fr: [Haricots rouges, haricot rouge en conserve, fèves rouges]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20524', agriculture: 0.3144, processing: 0.1294, packaging: 0.2881, transport: 0.1537, retail: 0.01631}
  density: 1.08
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags:
    - en:canned-common-beans
    - en:canned-legumes
    - en:canned-red-kidney-beans
    - en:common-beans
    - en:cooked-red-kidney-beans
    - en:red-beans

- id: canned-white-beans
  en: [Canned white beans, white bean, cannellini bean, cannellini, navy bean, great northern bean, haricot bean,
       white kidney bean]
  gb: [Tinned cannellini beans]
  fr: [Haricots blancs, haricot blanc en conserve, haricot cannellini]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20511', agriculture: 0.06587, processing: 0.1299, packaging: 0.2883, transport: 0.1551, retail: 0.0163}
  density: 1.08
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:canned-white-common-beans, en:cooked-haricot-beans, en:white-beans]

- id: canned-pinto-beans
  en: [Canned pinto beans, pinto bean, borlotti bean, cranberry bean, romano bean]
  gb: [Tinned pinto beans]
  fr: [Haricots pinto, haricot borlotti, haricot romain]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20524', agriculture: 0.3144, processing: 0.1294, packaging: 0.2881, transport: 0.1537, retail: 0.01631}
  proxy: {en: 'Canned kidney beans', fr: 'Haricots rouges en conserve'}
  density: 1.03
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}

- id: canned-butter-beans
  en: [Canned butter beans, butter bean, lima bean, gigante bean]
  gb: [Tinned butter beans]
  fr: [Haricots de Lima, haricot de Soissons, haricot géant]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20511', agriculture: 0.06587, processing: 0.1299, packaging: 0.2883, transport: 0.1551, retail: 0.0163}
  proxy: {en: 'Canned white beans', fr: 'Haricots blancs en conserve'}
  density: 1.03
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags: [en:butter-beans]

- id: canned-black-eyed-peas
  en: [Canned black-eyed peas, black-eyed pea, black-eyed bean, cowpea]
  gb: [Tinned black-eyed beans]
  fr: [Haricots cornille, cornille, dolique à œil noir]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20511', agriculture: 0.06587, processing: 0.1299, packaging: 0.2883, transport: 0.1551, retail: 0.0163}
  proxy: {en: 'Canned white beans', fr: 'Haricots blancs en conserve'}
  density: 1.03
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}

- id: canned-flageolet-beans
  en: [Flageolet beans, flageolet]
  fr: [Flageolets]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20508', agriculture: 0.3333, processing: 0.1299, packaging: 0.2883, transport: 0.1551, retail: 0.0163}
  density: 1.03
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 400}
  categoryTags:
    - en:canned-flageolet-beans
    - en:cooked-flageolet-beans
    - en:cooked-flageolet-green-beans
    - en:frozen-flageolet-beans

- id: baked-beans
  en: [Baked beans, pork and beans, beans in tomato sauce]
  fr: [Haricots blancs à la tomate, fèves au lard, haricots à la sauce tomate]
  family: canned-pulse
  aisle: pantry
  illustration: canned-food
  agribalyse: {code: '20194', agriculture: 0.0836, processing: 0.19, packaging: 0.288, transport: 0.155, retail: 0.0163}
  density: 1.07
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 415}
  categoryTags: [en:baked-beans-in-tomato-sauce, en:canned-haricot-beans-with-tomato-sauce]

- id: refried-beans
  en: [Refried beans]
  fr: [Purée de haricots, haricots frits]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20503', agriculture: 0.5079, processing: 0.001598, packaging: 0.2912, transport: 0.1673, retail: 0.06687}
  proxy: {en: 'Cooked kidney beans', fr: 'Haricots rouges cuits'}
  density: 1.01
  packageGrams: 400
  pieceGrams: 400
  unitGrams: {can: 450}

- id: lupini-beans
  en: [Lupini beans, lupin]
  fr: [Lupins, graines de lupin]
  family: canned-pulse
  aisle: pantry
  illustration: beans
  agribalyse: {code: '20534', agriculture: 0.508, processing: 0.000643, packaging: 0.129, transport: 0.396, retail: 0.0669}
  density: 0.7
  packageGrams: 250
  categoryTags: [en:lupin-grains]

- id: edamame
  en: [Edamame, edamame bean]
  fr: [Edamame, fèves edamame]
  family: green-pulse
  aisle: frozen
  illustration: pea-pod
  contains: [soy]
  agribalyse: {code: '20541', agriculture: 0.508, processing: 0.074, packaging: 0.0811, transport: 0.232, retail: 0.0847}
  proxy: {en: 'Frozen fava beans', fr: 'Fèves surgelées'}
  density: 0.66
  packageGrams: 450

- id: fava-beans
  en: [Fava beans, broad bean, fava]
  gb: [Broad beans]
  fr: [Fèves, gourganes]
  family: green-pulse
  aisle: frozen
  illustration: pea-pod
  agribalyse: {code: '20541', agriculture: 0.508, processing: 0.074, packaging: 0.0811, transport: 0.232, retail: 0.0847}
  density: 0.66
  packageGrams: 450
  categoryTags: [en:fresh-broad-beans-to-shell, en:frozen-broad-beans]

- id: tofu
  en: [Tofu, firm tofu, extra-firm tofu, bean curd, tofu puff]
  fr: [Tofu, tofu ferme, tofu nature]
  family: tofu
  aisle: deli
  illustration: bento-box
  contains: [soy]
  agribalyse: {code: '20904', agriculture: 0.0864, processing: 0.146, packaging: 0.482, transport: 0.23, retail: 0.0418}
  density: 1.05
  packageGrams: 400
  pieceGrams: 400
  categoryTags: [en:plain-tofu, xx:tofu]

- id: silken-tofu
  en: [Silken tofu, soft tofu]
  fr: [Tofu soyeux, tofu mou]
  family: tofu
  aisle: deli
  illustration: bento-box
  contains: [soy]
  agribalyse: {code: '20904', agriculture: 0.0864, processing: 0.146, packaging: 0.482, transport: 0.23, retail: 0.0418}
  density: 1.05
  packageGrams: 350
  pieceGrams: 350

- id: smoked-tofu
  en: [Smoked tofu, marinated tofu, baked tofu]
  fr: [Tofu fumé, tofu mariné]
  family: tofu
  aisle: deli
  illustration: bento-box
  contains: [soy]
  agribalyse: {code: '20912', agriculture: 0.348, processing: 0.886, packaging: 0.505, transport: 0.261, retail: 0.0406}
  density: 1.05
  packageGrams: 200
  pieceGrams: 200
  categoryTags: [en:smoked-tofu]

- id: tempeh
  en: [Tempeh, natto]
  fr: [Tempeh, natto]
  family: tofu
  aisle: deli
  illustration: bento-box
  contains: [soy]
  agribalyse: {code: '20917', agriculture: 0.303, processing: 0.797, packaging: 1.09, transport: 0.162, retail: 0.0178}
  density: 0.7
  packageGrams: 225
  pieceGrams: 225
  categoryTags: [en:tempeh]

- id: seitan
  en: [Seitan, wheat meat]
  fr: [Seitan]
  family: meat-substitute
  aisle: deli
  illustration: bento-box
  contains: [gluten, soy]
  agribalyse: {code: '25598', agriculture: 0.478, processing: 0.432, packaging: 0.505, transport: 0.272, retail: 0.0406}
  density: 0.7
  packageGrams: 250
  categoryTags: [en:seitan]

- id: textured-soy-protein
  en: [Textured soy protein, TVP, textured vegetable protein, soy curl, soy chunk]
  gb: [Dried soya mince, soya chunk]
  fr: [Protéines de soja texturées, protéine végétale texturée, PVT]
  family: meat-substitute
  aisle: pantry
  illustration: seedling
  contains: [soy]
  agribalyse: {code: '20591_2', agriculture: 0.557, processing: 0.0934, packaging: 0.393, transport: 0.251, retail: 0.013}
  density: 0.4
  packageGrams: 300

- id: plant-based-mince
  en: [Plant-based mince, plant-based ground, veggie crumbles, vegan mince, veggie mince, meatless ground,
       plant-based ground beef, vegan ground beef, impossible beef, beyond beef, soy mince, vegetarian mince,
       plant-based meat, meat substitute, quorn mince, meat-free mince]
  gb: [Plant-based mince, soya mince]
  fr: [Haché végétal, sans-viande hachée, viande végétale, haché de soja]
  family: meat-substitute
  aisle: deli
  illustration: seedling
  contains: [gluten, soy]
  agribalyse: {code: '30181', agriculture: 0.3207, processing: 0.5051, packaging: 0.4014, transport: 0.285, retail: 0.04062}
  density: 0.9
  packageGrams: 350
  categoryTags: [en:meat-alternatives, en:meat-analogues, en:soy-based-minced-prepacked, en:vegetarian-grounds]

- id: plant-based-burger
  en: [Plant-based burgers, vegan burger, beyond burger, impossible burger, soy burger, meatless burger]
  fr: [Steaks végétaux, steak végétal, steak de soja, burger végétal]
  family: meat-substitute
  aisle: deli
  illustration: hamburger
  contains: [gluten, soy]
  agribalyse: {code: '20914', agriculture: 0.4358, processing: 0.4124, packaging: 0.4011, transport: 0.2817, retail: 0.04063}
  packageGrams: 226
  pieceGrams: 113
  categoryTags:
    - en:patties-from-soy-and-or-wheat-proteins
    - en:soy-based-patty-plain-vegetable-steak-prepacked
    - en:soy-steak
    - en:vegan-patties
    - en:vegetarian-patties

- id: veggie-burger
  en: [Veggie burgers, bean burger, black bean burger, vegetable burger, vegetarian burger, veggie patty]
  fr: [Galettes végétales, galette de légumes, galette de céréales, végéburger, galette de lentilles]
  family: meat-substitute
  aisle: deli
  illustration: hamburger
  contains: [egg, gluten, soy]
  agribalyse: {code: '25591', agriculture: 0.309, processing: 0.567, packaging: 0.505, transport: 0.183, retail: 0.0362}
  packageGrams: 300
  pieceGrams: 90
  categoryTags:
    - en:cereals-and-vegetables-patties
    - en:frozen-pre-fried-cooked-vegetable-rosti
    - en:frozen-vegetable-rosti
    - en:vegetarian-hamburgers

- id: plant-based-sausage
  en: [Plant-based sausages, veggie sausage, vegan sausage, vegetarian sausage, soy chorizo, soyrizo, vegan chorizo]
  fr: [Saucisses végétales, saucisse végétarienne, merguez végétale, chorizo végétal]
  family: meat-substitute
  aisle: deli
  illustration: hot-dog
  contains: [gluten, soy]
  agribalyse: {code: '25232_1', agriculture: 0.6556, processing: 0.5352, packaging: 0.4014, transport: 0.2795, retail: 0.04062}
  packageGrams: 300
  pieceGrams: 50
  categoryTags: [en:vegetarian-sausages]

- id: tofu-sausage
  en: [Tofu sausages, soy sausage]
  fr: [Saucisses de tofu, saucisse de soja]
  family: meat-substitute
  aisle: deli
  illustration: hot-dog
  contains: [gluten, soy]
  agribalyse: {code: '20337', agriculture: 0.2708, processing: 0.2953, packaging: 0.4014, transport: 0.247, retail: 0.04062}
  packageGrams: 300
  pieceGrams: 50
  categoryTags:
    - en:vegan-hot-dog-saucages
    - en:vegan-sausages
    - en:vegan-sausages-from-tofu
    - en:vegetarian-frankfurt-sausages
    - en:vegetarian-hot-dog-sausages
    - en:vegetarian-vienna-sausages

- id: plant-based-hot-dog
  en: [Plant-based hot dogs, veggie dog, tofu dog, vegan hot dog]
  fr: [Saucisses végétales à hot-dog, knack végétale]
  family: meat-substitute
  aisle: deli
  illustration: hot-dog
  contains: [egg, gluten, soy]
  agribalyse: {code: '25232_2', agriculture: 1.05, processing: 0.365, packaging: 0.401, transport: 0.268, retail: 0.0406}
  packageGrams: 300
  pieceGrams: 45

- id: plant-based-meatball
  en: [Plant-based meatballs, veggie meatball, vegan meatball, veggie ball]
  fr: [Boulettes végétales, boulette de soja]
  family: meat-substitute
  aisle: deli
  illustration: falafel
  contains: [gluten, soy]
  agribalyse: {code: '25589_1', agriculture: 0.4751, processing: 0.5051, packaging: 0.4014, transport: 0.2835, retail: 0.04062}
  packageGrams: 300
  pieceGrams: 20
  categoryTags: [en:vegetarian-balls]

- id: plant-based-nugget
  en: [Plant-based nuggets, veggie nugget, vegan nugget]
  fr: [Nuggets végétaux, nugget végétal, nugget de soja]
  family: meat-substitute
  aisle: frozen
  illustration: seedling
  contains: [gluten, soy]
  agribalyse: {code: '25227_1', agriculture: 0.554, processing: 0.454, packaging: 0.401, transport: 0.29, retail: 0.0406}
  packageGrams: 300
  pieceGrams: 20
  categoryTags: [en:vegetarian-nuggets]

- id: plant-based-breaded-cutlet
  en: [Plant-based breaded cutlet, vegan schnitzel, veggie schnitzel]
  fr: [Pané végétal, escalope végétale]
  family: meat-substitute
  aisle: deli
  illustration: seedling
  contains: [egg, gluten, soy]
  agribalyse: {code: '25228', agriculture: 0.792, processing: 0.351, packaging: 0.401, transport: 0.275, retail: 0.0406}
  packageGrams: 200
  pieceGrams: 100
  categoryTags: [en:breaded-cutlets-substitutes]

- id: plant-based-chicken
  en: [Plant-based chicken, vegan chicken, meatless chicken, veggie chicken, quorn, quorn piece, mycoprotein]
  gb: [Plant-based chicken pieces]
  fr: [Émincé végétal, poulet végétal, aiguillettes végétales]
  family: meat-substitute
  aisle: deli
  illustration: seedling
  contains: [egg, gluten, soy]
  agribalyse: {code: '25224', agriculture: 0.3769, processing: 0.6201, packaging: 0.07349, transport: 0.2613, retail: 0.04063}
  density: 0.6
  packageGrams: 300
  categoryTags: [en:meat-analogues-from-soy-or-wheat-proteins]

- id: plant-based-deli-slice
  en: [Plant-based deli slices, vegan ham, veggie ham, tofurky]
  fr: [Tranches végétales façon jambon, jambon végétal]
  family: meat-substitute
  aisle: deli
  illustration: seedling
  contains: [egg, gluten, soy]
  agribalyse: {code: '1030', agriculture: 0.605, processing: 0.524, packaging: 0.701, transport: 0.293, retail: 0.0406}
  packageGrams: 120
  unitGrams: {slice: 15}
  categoryTags: [en:ham-substitutes]

- id: plant-based-bacon
  en: [Plant-based bacon, vegan bacon, veggie bacon, tempeh bacon]
  fr: [Lardons végétaux, bacon végétal]
  family: meat-substitute
  aisle: deli
  illustration: bacon
  contains: [gluten, soy]
  agribalyse: {code: '1030', agriculture: 0.605, processing: 0.524, packaging: 0.701, transport: 0.293, retail: 0.0406}
  proxy: {en: 'Plant-based deli slices', fr: 'Tranches végétales façon jambon'}
  packageGrams: 150
  unitGrams: {slice: 15, rasher: 15}

- id: falafel
  en: [Falafel]
  fr: [Falafels]
  family: falafel
  aisle: deli
  illustration: falafel
  contains: [gluten, sesame]
  agribalyse: {code: '25590', agriculture: 0.347, processing: 0.239, packaging: 0.401, transport: 0.321, retail: 0.0406}
  packageGrams: 300
  pieceGrams: 20
  categoryTags: [en:falafels]
