- id: chicken-breast
  en: [Chicken breast, chicken, chicken fillet, chicken cutlet, chicken breast fillet, chicken breast half, poultry]
  fr: [Blanc de poulet, poulet, filet de poulet, escalope de poulet, poitrine de poulet, suprême de poulet, volaille,
       blanc de volaille]
  family: chicken-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36017', agriculture: 3.75, processing: 1.09, packaging: 0.378, transport: 0.317, retail: 0.0406}
  density: 0.59
  packageGrams: 600
  pieceGrams: 200
  unitGrams: {fillet: 170}
  categoryTags:
    - en:chicken-and-its-products
    - en:chicken-breast-meat-and-skin-raw
    - en:chicken-breast-without-skin-raw
    - en:chicken-breasts
    - en:cooked-chicken-breast-without-skin
    - en:marinated-chicken-meats
    - en:poultries
    - fr:filets-de-poulet-fermier
  swaps: chicken-breast

- id: chicken-tender
  en: [Chicken tenders, chicken tenderloin, chicken strip, chicken mini fillet]
  gb: [Chicken mini fillets]
  fr: [Aiguillettes de poulet, émincé de poulet, lanières de poulet]
  family: chicken-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36017', agriculture: 3.75, processing: 1.09, packaging: 0.378, transport: 0.317, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 50
  swaps: chicken-breast

- id: chicken-thigh
  en: [Chicken thighs, bone-in chicken thigh, chicken piece]
  fr: [Hauts de cuisse de poulet, morceaux de poulet]
  family: chicken-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36019', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  packageGrams: 800
  pieceGrams: 185
  categoryTags: [en:chicken-high-leg-meat-raw, en:chicken-thighs]
  swaps: chicken-leg

- id: boneless-chicken-thigh
  en: [Boneless chicken thighs, chicken thigh fillet, boneless skinless chicken thigh, skinless boneless chicken thigh]
  gb: [Chicken thigh fillets]
  fr: [Hauts de cuisse désossés, haut de cuisse de poulet désossé, sauté de poulet]
  family: chicken-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36019', agriculture: 3.75, processing: 1.04, packaging: 0.472, transport: 0.381, retail: 0.0507}
  packageGrams: 600
  pieceGrams: 110
  swaps: chicken-breast

- id: chicken-leg
  en: [Chicken legs, chicken leg quarter, chicken quarter]
  fr: [Cuisses de poulet]
  family: chicken-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36002', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  packageGrams: 1000
  pieceGrams: 344
  categoryTags: [en:chicken-leg-meat-and-skin-raw, en:chicken-leg-meat-raw]
  swaps: chicken-leg

- id: chicken-drumstick
  en: [Chicken drumsticks, drumstick]
  fr: [Pilons de poulet, pilon]
  family: chicken-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36022', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  packageGrams: 800
  pieceGrams: 130
  categoryTags: [en:chicken-drumsticks]
  swaps: chicken-leg

- id: chicken-wing
  en: [Chicken wings, wing, buffalo wing, drumette]
  fr: [Ailes de poulet, manchons de poulet]
  family: chicken-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36023', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  packageGrams: 900
  pieceGrams: 90
  categoryTags: [en:chicken-wing-meat-and-skin-raw, fr:pilons-de-poulet-cuits-au-four]
  swaps: chicken-wing

- id: chicken-skewer
  en: [Chicken skewers, chicken kebab, chicken kabob, chicken satay, yakitori]
  fr: [Brochettes de poulet, brochette de volaille, yakitori]
  family: chicken-cut
  aisle: meat_fish
  illustration: oden
  contains: [meat]
  agribalyse: {code: '25504', agriculture: 3.754, processing: 1.088, packaging: 0.5023, transport: 0.29, retail: 0.04056}
  packageGrams: 400
  pieceGrams: 100
  categoryTags: [en:poultry-skewers]
  swaps: skewer

- id: cooked-chicken
  en: [Cooked chicken, shredded chicken, leftover chicken, canned chicken, grilled chicken]
  fr: [Poulet cuit, poulet effiloché, reste de poulet]
  family: chicken-cut
  aisle: deli
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '28976', agriculture: 3.754, processing: 1.088, packaging: 0.7009, transport: 0.3066, retail: 0.04056}
  proxy: {en: 'Cooked poultry roast', fr: 'Rôti de volaille cuit'}
  density: 0.59
  packageGrams: 300
  unitGrams: {can: 350}
  categoryTags: [en:chicken-preparations, en:cooked-chicken]
  swaps: chicken-breast

- id: whole-chicken
  en: [Whole chicken, roasting chicken, fryer chicken, broiler chicken, stewing hen]
  fr: [Poulet entier, poulet fermier, poulet à rôtir, poule]
  family: whole-bird
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36016', agriculture: 3, processing: 0.83, packaging: 0.0478, transport: 0.255, retail: 0.0406}
  packageGrams: 1600
  pieceGrams: 1600
  categoryTags:
    - en:chicken-eviscerated-without-offal-raw
    - en:chicken-free-range-meat-and-skin-raw
    - en:chickens
    - en:hen-meat-and-skin
  swaps: whole-bird

- id: rotisserie-chicken
  en: [Rotisserie chicken, roast chicken]
  fr: [Poulet rôti, poulet BBQ]
  family: whole-bird
  aisle: deli
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36003', agriculture: 3, processing: 0.83, packaging: 0.378, transport: 0.305, retail: 0.0406}
  proxy: {en: 'Raw chicken meat', fr: 'Viande de poulet crue'}
  packageGrams: 1000
  pieceGrams: 1000
  swaps: whole-bird

- id: cornish-hen
  en: [Cornish hen, cornish game hen, poussin]
  gb: [Poussin]
  fr: [Coquelet, poulet de Cornouailles]
  family: whole-bird
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36016', agriculture: 3, processing: 0.83, packaging: 0.0478, transport: 0.255, retail: 0.0406}
  proxy: {en: 'Whole chicken', fr: 'Poulet entier'}
  packageGrams: 1100
  pieceGrams: 550
  swaps: whole-bird

- id: capon
  en: [Capon]
  fr: [Chapon, poularde]
  family: whole-bird
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36050', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  packageGrams: 3000
  pieceGrams: 3000
  categoryTags: [en:capon, fr:poulardes]
  swaps: whole-bird

- id: guinea-fowl
  en: [Guinea fowl, guinea hen]
  fr: [Pintade]
  family: whole-bird
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36700', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  packageGrams: 1300
  pieceGrams: 1300
  categoryTags: [en:guinea-fowl]
  swaps: whole-bird

- id: quail
  en: [Quail]
  fr: [Caille]
  family: whole-bird
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36102', agriculture: 3.003, processing: 0.8278, packaging: 0.3776, transport: 0.3045, retail: 0.04054}
  packageGrams: 480
  pieceGrams: 120
  categoryTags: [en:cooked-quail-with-meat-and-skin, en:quail]
  swaps: whole-bird

- id: pheasant
  en: [Pheasant, partridge, pigeon, squab, grouse]
  fr: [Faisan, perdrix, pigeon]
  family: game
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36700', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  proxy: {en: 'Guinea fowl', fr: 'Pintade'}
  packageGrams: 800
  pieceGrams: 800
  categoryTags: [en:pheasant, en:pigeon]

- id: rabbit
  en: [Rabbit, rabbit leg, hare]
  fr: [Lapin, cuisse de lapin, râble de lapin, lièvre]
  family: rabbit
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '34001', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04056}
  packageGrams: 1400
  pieceGrams: 1400
  categoryTags: [en:rabbit-meat]
  swaps: chicken-leg

- id: goose
  en: [Goose]
  fr: [Oie]
  family: whole-bird
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36501', agriculture: 3, processing: 0.832, packaging: 0.04776, transport: 0.2544, retail: 0.04056}
  packageGrams: 4500
  pieceGrams: 4500
  categoryTags: [en:geese, en:goose-meat-with-skin]
  swaps: whole-bird

- id: whole-turkey
  en: [Whole turkey, turkey, turkey crown, roast turkey]
  fr: [Dinde entière, dinde, dindon]
  family: whole-bird
  aisle: meat_fish
  illustration: turkey
  contains: [meat]
  agribalyse: {code: '36300', agriculture: 3, processing: 0.83, packaging: 0.378, transport: 0.305, retail: 0.0406}
  density: 0.59
  packageGrams: 1500
  pieceGrams: 5500
  categoryTags: [en:turkeys]
  swaps: whole-bird

- id: turkey-breast
  en: [Turkey breast, turkey cutlet, turkey steak, turkey tenderloin, turkey escalope, turkey breast steak]
  fr: [Escalope de dinde, filet de dinde, poitrine de dinde, rôti de dinde, émincé de dinde]
  family: turkey-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36304', agriculture: 3.75, processing: 1.09, packaging: 0.378, transport: 0.317, retail: 0.0406}
  packageGrams: 500
  pieceGrams: 130
  categoryTags: [en:turkey-and-its-products, en:turkey-cutlets]
  swaps: chicken-breast

- id: turkey-leg
  en: [Turkey leg, turkey thigh, turkey drumstick, turkey wing]
  fr: [Cuisse de dinde, sauté de dinde]
  family: turkey-cut
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36305', agriculture: 3, processing: 0.832, packaging: 0.3776, transport: 0.3048, retail: 0.04064}
  packageGrams: 700
  pieceGrams: 700
  categoryTags: [en:turkey-thighs]
  swaps: chicken-leg

- id: ground-chicken
  en: [Ground chicken, minced chicken]
  gb: [Chicken mince]
  fr: [Poulet haché, haché de volaille]
  family: ground-poultry
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '28927', agriculture: 3.754, processing: 1.088, packaging: 0.4011, transport: 0.2893, retail: 0.04056}
  density: 0.95
  packageGrams: 450
  categoryTags: [en:poultry-minced-preparations]
  swaps: ground-white-meat

- id: ground-turkey
  en: [Ground turkey, minced turkey, turkey meatball]
  gb: [Turkey mince]
  fr: [Dinde hachée, dindon haché]
  family: ground-poultry
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '28927', agriculture: 3.754, processing: 1.088, packaging: 0.4011, transport: 0.2893, retail: 0.04056}
  density: 0.95
  packageGrams: 450
  swaps: ground-white-meat

- id: turkey-burger
  en: [Turkey burgers, turkey patty]
  fr: [Steaks hachés de dinde, galette de dinde]
  family: ground-poultry
  aisle: meat_fish
  illustration: hamburger
  contains: [meat]
  agribalyse: {code: '28927', agriculture: 3.754, processing: 1.088, packaging: 0.4011, transport: 0.2893, retail: 0.04056}
  packageGrams: 450
  pieceGrams: 113
  swaps: poultry-burger

- id: chicken-sausage
  en: [Chicken sausages, turkey sausage]
  fr: [Saucisses de volaille, saucisse de poulet, saucisse de dinde]
  family: ground-poultry
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '28927', agriculture: 3.754, processing: 1.088, packaging: 0.4011, transport: 0.2893, retail: 0.04056}
  proxy: {en: 'Ground poultry', fr: 'Haché de volaille'}
  packageGrams: 340
  pieceGrams: 75
  categoryTags: [en:poultry-sausage-delicatessen-style, en:poultry-sausages]
  swaps: sausage

- id: chicken-nugget
  en: [Chicken nuggets, nugget, popcorn chicken, chicken finger, chicken goujon, chicken dipper]
  fr: [Nuggets de poulet, nugget, croquettes de poulet, pépites de poulet]
  family: breaded-poultry
  aisle: frozen
  illustration: poultry-leg
  contains: [meat, dairy, egg, gluten, soy]
  agribalyse: {code: '36027', agriculture: 2.24, processing: 0.669, packaging: 0.51, transport: 0.311, retail: 0.0417}
  packageGrams: 500
  pieceGrams: 18
  categoryTags: [en:breaded-chicken, en:chicken-nuggets, en:poultry-nuggets]
  swaps: nugget

- id: breaded-chicken
  en: [Breaded chicken, chicken schnitzel, fried chicken, chicken burger, chicken patty, chicken kiev, schnitzel]
  fr: [Escalope de poulet panée, poulet pané, poulet frit, escalope milanaise]
  family: breaded-poultry
  aisle: frozen
  illustration: poultry-leg
  contains: [meat, dairy, egg, gluten, soy]
  agribalyse: {code: '36036', agriculture: 3.724, processing: 0.997, packaging: 0.3822, transport: 0.3776, retail: 0.04169}
  packageGrams: 500
  pieceGrams: 125
  categoryTags: [en:breaded-chicken-cutlets, en:breaded-meat-cutlets, en:breaded-turkey, en:breaded-turkey-cutlets]
  swaps: breaded-cutlet

- id: cordon-bleu
  en: [Cordon bleu, chicken cordon bleu]
  fr: [Cordon bleu]
  family: breaded-poultry
  aisle: deli
  illustration: poultry-leg
  contains: [meat, dairy, egg, gluten, soy]
  agribalyse: {code: '25089', agriculture: 3.44, processing: 1.01, packaging: 0.51, transport: 0.347, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 100
  categoryTags: [en:chicken-cordons-bleus, en:cordons-bleus, en:turkey-cordons-bleus]
  swaps: breaded-cutlet

- id: deli-turkey
  en: [Deli turkey, sliced turkey, smoked turkey, turkey slice, turkey ham, turkey lunch meat]
  gb: [Sliced turkey]
  fr: [Blanc de dinde, jambon de dinde, dinde tranchée]
  family: poultry-deli
  aisle: deli
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '28964', agriculture: 3.75, processing: 1.09, packaging: 0.701, transport: 0.307, retail: 0.0406}
  packageGrams: 200
  unitGrams: {slice: 28}
  categoryTags: [en:cooked-turkey-breast-slices]
  swaps: poultry-deli

- id: deli-chicken
  en: [Deli chicken, chicken slice, chicken lunch meat]
  gb: [Chicken slices]
  fr: [Blanc de poulet en tranches, jambon de poulet, jambon de volaille]
  family: poultry-deli
  aisle: deli
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '28963', agriculture: 3.75, processing: 1.09, packaging: 0.701, transport: 0.307, retail: 0.0406}
  packageGrams: 200
  unitGrams: {slice: 28}
  categoryTags:
    - en:cooked-chicken-breast-slices
    - en:cooked-poultries
    - en:minced-turkey-ham
    - en:poultry-hams
    - en:prepared-poultry-meats
  swaps: poultry-deli

- id: turkey-bacon
  en: [Turkey bacon, turkey rasher]
  fr: [Bacon de dinde, lardons de volaille]
  family: poultry-deli
  aisle: deli
  illustration: bacon
  contains: [meat]
  agribalyse: {code: '28964', agriculture: 3.75, processing: 1.09, packaging: 0.701, transport: 0.307, retail: 0.0406}
  proxy: {en: 'Sliced turkey', fr: 'Blanc de dinde en tranches'}
  packageGrams: 200
  pieceGrams: 15
  unitGrams: {slice: 15, rasher: 15}
  swaps: bacon

- id: duck-breast
  en: [Duck breast, magret]
  fr: [Magret de canard, magret, filet de canard, poitrine de canard, aiguillettes de canard]
  family: duck
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36206', agriculture: 7.628, processing: 2.855, packaging: 0.1548, transport: 0.2553, retail: 0.04056}
  packageGrams: 400
  pieceGrams: 350
  categoryTags: [en:duck-breasts]
  swaps: duck-breast

- id: whole-duck
  en: [Whole duck, duck]
  fr: [Canard entier, canard, canette]
  family: duck
  aisle: meat_fish
  illustration: duck
  contains: [meat]
  agribalyse: {code: '36204', agriculture: 4.84, processing: 0.832, packaging: 0.04776, transport: 0.2376, retail: 0.04056}
  packageGrams: 2000
  pieceGrams: 2000
  categoryTags: [en:duck-meat-and-skin, en:ducks]
  swaps: whole-duck

- id: duck-leg
  en: [Duck leg]
  fr: [Cuisse de canard]
  family: duck
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '36203', agriculture: 2.176, processing: 0.808, packaging: 0.3776, transport: 0.2688, retail: 0.04056}
  packageGrams: 500
  pieceGrams: 250
  categoryTags: [en:duck-leg-meat-with-skin, en:duck-legs]
  swaps: chicken-leg

- id: duck-confit
  en: [Duck confit, confit duck, confit duck leg]
  fr: [Confit de canard, cuisse de canard confite]
  family: duck
  aisle: deli
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '8110', agriculture: 1.88, processing: 2.84, packaging: 0.18, transport: 0.1208, retail: 0.0104}
  packageGrams: 750
  pieceGrams: 250
  categoryTags: [en:duck-confit, en:reheated-duck-confit-conserved-in-rendered-fat-without-skin]
  swaps: chicken-leg

- id: smoked-duck-breast
  en: [Smoked duck breast, smoked duck]
  fr: [Magret fumé, magret séché]
  family: duck
  aisle: deli
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '8111', agriculture: 9.05, processing: 5.66, packaging: 1.08, transport: 0.322, retail: 0.0111}
  packageGrams: 90
  unitGrams: {slice: 4}
  categoryTags: [en:smoked-duck-breasts]
  swaps: smoked-duck

- id: foie-gras
  en: [Foie gras, duck liver]
  fr: [Foie gras, foie gras de canard, bloc de foie gras]
  family: duck
  aisle: deli
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '8321', agriculture: 17.8, processing: 8.31, packaging: 2.13, transport: 0.64, retail: 0.0185}
  packageGrams: 180
  unitGrams: {slice: 40}
  categoryTags: [en:foies-gras]
  swaps: foie-gras

- id: duck-pate
  en: [Duck pâté, duck rillettes, duck terrine]
  fr: [Terrine de canard, mousse de canard, rillettes de canard]
  family: pate
  aisle: deli
  illustration: poultry-leg
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '8232', agriculture: 2.66, processing: 2.3, packaging: 0.945, transport: 0.196, retail: 0.00512}
  packageGrams: 180
  categoryTags:
    - en:chicken-rillettes
    - en:duck-mousse
    - en:duck-rillettes
    - en:duck-terrines
    - en:goose-rillettes
    - en:poultry-rillettes
    - en:pure-goose-rillettes
  swaps: pate

- id: chicken-liver
  en: [Chicken livers]
  fr: [Foies de volaille, foie de poulet]
  family: poultry-offal
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '40111', agriculture: 0.801, processing: 0.221, packaging: 0.2, transport: 0.23, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 44
  categoryTags:
    - en:chicken-liver
    - en:goose-liver
    - en:poultry-liver
    - en:preserved-poultry-liver
    - en:rabbit-liver
    - en:turkey-liver

- id: chicken-gizzard
  en: [Chicken gizzards, gizzard, giblets, chicken heart]
  fr: [Gésiers, gésier de volaille, abats de volaille]
  family: poultry-offal
  aisle: meat_fish
  illustration: poultry-leg
  contains: [meat]
  agribalyse: {code: '40700', agriculture: 0.801, processing: 0.221, packaging: 0.2, transport: 0.23, retail: 0.0406}
  packageGrams: 400
  categoryTags: [en:chicken-gizzards, en:chicken-heart, en:turkey-heart]

- id: chicken-liver-pate
  en: [Chicken liver pâté, chicken liver parfait]
  fr: [Pâté de foie de volaille, mousse de foie de volaille]
  family: poultry-offal
  aisle: deli
  illustration: canned-food
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '8316', agriculture: 0.953, processing: 0.22, packaging: 0.969, transport: 0.228, retail: 0.0209}
  packageGrams: 170
  categoryTags: [en:poultry-liver-pates]
