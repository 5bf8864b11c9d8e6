- id: ground-beef
  en: [Ground beef, hamburger meat, minced beef, ground meat, ground chuck, ground sirloin, ground round,
       lean ground beef, minced meat, hamburger, taco meat]
  gb: [Beef mince, mince, steak mince]
  fr: [Bœuf haché, viande hachée, steak haché, viande de bœuf hachée, haché de bœuf]
  family: ground-beef
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6254', agriculture: 34.7, processing: 0.251, packaging: 0.401, transport: 0.321, retail: 0.0406}
  density: 0.95
  packageGrams: 500
  categoryTags:
    - en:ground-beef-preparations
    - en:ground-beef-steaks
    - en:ground-meats
    - en:ground-steaks
    - en:minced-beef-steak-with-10-fat
    - en:minced-beef-steak-with-15-fat
    - en:minced-beef-steak-with-5-fat
  swaps: ground-red-meat

- id: ground-veal
  en: [Ground veal, minced veal]
  gb: [Veal mince]
  fr: [Veau haché, steak haché de veau]
  family: ground-beef
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6536', agriculture: 27.6, processing: 0.242, packaging: 0.401, transport: 0.312, retail: 0.0406}
  density: 0.95
  packageGrams: 500
  categoryTags: [en:veal-minced-steak-with-15-fat, en:veal-minced-steak-with-20-fat]
  swaps: ground-red-meat

- id: ground-bison
  en: [Ground bison, bison, buffalo meat, bison burger]
  gb: [Bison mince]
  fr: [Bison haché, bison]
  family: ground-beef
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6254', agriculture: 34.7, processing: 0.251, packaging: 0.401, transport: 0.321, retail: 0.0406}
  proxy: {en: 'Ground beef', fr: 'Bœuf haché'}
  density: 0.95
  packageGrams: 500
  swaps: ground-red-meat

- id: ground-beef-and-pork
  en: [Ground beef and pork, meatloaf mix, meatball mix]
  gb: [Beef and pork mince]
  fr: [Haché porc et bœuf, trio de viandes hachées, préparation de viande hachée]
  family: ground-beef
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6260', agriculture: 16.5, processing: 0.276, packaging: 0.401, transport: 0.305, retail: 0.0406}
  proxy: {en: 'Ground beef preparation', fr: 'Préparation de bœuf haché'}
  density: 0.95
  packageGrams: 500
  categoryTags: [en:beef-based-burger-with-15-fat]
  swaps: ground-red-meat

- id: beef-burger
  en: [Beef burgers, burger, hamburger patty, beef patty, burger patty, quarter pounder, slider]
  gb: [Beef burgers, beefburger]
  fr: [Steaks pour burger, galette de bœuf, steak à burger, boulette à hamburger]
  family: beef-burger
  aisle: meat_fish
  illustration: hamburger
  contains: [meat]
  agribalyse: {code: '6256', agriculture: 34.7, processing: 0.251, packaging: 0.401, transport: 0.321, retail: 0.0406}
  packageGrams: 450
  pieceGrams: 113
  categoryTags: [en:beef-patties, en:minced-beef-steak-with-20-fat]
  swaps: beef-burger

- id: beef-meatball
  en: [Beef meatballs, meatball, swedish meatball, italian meatball]
  fr: [Boulettes de bœuf, boulette de viande, boulette]
  family: beef-burger
  aisle: meat_fish
  illustration: falafel
  contains: [meat, dairy, egg, gluten, soy]
  agribalyse: {code: '25163', agriculture: 24.39, processing: 0.327, packaging: 0.4014, transport: 0.3159, retail: 0.04062}
  packageGrams: 450
  pieceGrams: 28
  categoryTags: [en:cooked-beef-meat-balls, en:meat-balls]
  swaps: beef-meatball

- id: beef-sausage
  en: [Beef sausage, beef hot dog, beef frank, sujuk]
  fr: [Saucisse de bœuf, soudjouk]
  family: beef-burger
  aisle: meat_fish
  illustration: hot-dog
  contains: [meat, gluten]
  agribalyse: {code: '30152', agriculture: 30.9, processing: 0.119, packaging: 0.327, transport: 0.316, retail: 0.0417}
  proxy: {en: 'Beef merguez', fr: 'Merguez pur bœuf'}
  packageGrams: 450
  pieceGrams: 60
  categoryTags: [en:beef-sausages]
  swaps: red-meat-sausage

- id: beef-steak
  en: [Beef steak, steak, beef, red meat, meat, minute steak, cube steak, round steak, london broil, top round]
  gb: [Beef steak, frying steak]
  fr: [Steak de bœuf, steak, bœuf, bifteck, viande, viande de bœuf, viande rouge, pavé de bœuf]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6201', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 450
  pieceGrams: 225
  categoryTags: [en:beef, en:beef-and-its-products, en:beef-steaks, en:steaks]
  swaps: beef-steak

- id: sirloin-steak
  en: [Sirloin steak, sirloin, strip steak, new york strip, striploin, top sirloin, beef sirloin, tri-tip]
  fr: [Faux-filet, contre-filet, surlonge, steak de surlonge]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6111', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 450
  pieceGrams: 250
  categoryTags: [en:beef-sirloin-steak]
  swaps: beef-steak

- id: ribeye-steak
  en: [Ribeye steak, ribeye, rib eye, rib eye steak, rib steak, scotch fillet]
  fr: [Entrecôte, steak de côte]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6103', agriculture: 22.64, processing: 0.05312, packaging: 0.2008, transport: 0.2776, retail: 0.04056}
  packageGrams: 450
  pieceGrams: 300
  categoryTags: [en:beef-rib-steak]
  swaps: beef-steak

- id: t-bone-steak
  en: [T-bone steak, t-bone, porterhouse, porterhouse steak, tomahawk steak]
  fr: [Steak T-bone, bifteck d’aloyau]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6001', agriculture: 22.64, processing: 0.05312, packaging: 0.2008, transport: 0.2776, retail: 0.04056}
  proxy: {en: 'Rib of beef', fr: 'Côte de bœuf'}
  packageGrams: 450
  pieceGrams: 450
  swaps: beef-steak

- id: rump-steak
  en: [Rump steak, picanha, beef rump]
  fr: [Rumsteck, romsteck, pavé de rumsteck]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6206', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 450
  pieceGrams: 225
  categoryTags: [en:beef-rump-steak]
  swaps: beef-steak

- id: beef-tenderloin
  en: [Beef tenderloin, filet mignon, tenderloin steak, beef fillet, fillet of beef, chateaubriand]
  gb: [Fillet steak]
  fr: [Filet de bœuf, tournedos, chateaubriand, filet mignon de bœuf]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6111', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  proxy: {en: 'Sirloin steak', fr: 'Faux-filet'}
  packageGrams: 450
  pieceGrams: 200
  swaps: beef-steak

- id: flank-steak
  en: [Flank steak, bavette, bavette steak, flap steak, flat iron steak]
  fr: [Bavette, bavette d’aloyau, bavette de bœuf, steak de flanc]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6212', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 450
  pieceGrams: 450
  categoryTags: [en:beef-flank-steak]
  swaps: beef-steak

- id: skirt-steak
  en: [Skirt steak, beef skirt, carne asada]
  fr: [Hampe, hampe de bœuf]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6130', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 450
  pieceGrams: 450
  categoryTags: [en:beef-thin-flank]
  swaps: beef-steak

- id: hanger-steak
  en: [Hanger steak, onglet]
  fr: [Onglet, onglet de bœuf]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6204', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 450
  pieceGrams: 200
  categoryTags: [en:beef-hanger-steak]
  swaps: beef-steak

- id: beef-strips
  en: [Beef strips, stir-fry beef, shaved beef, shaved steak, fajita beef, beef carpaccio]
  fr: [Émincé de bœuf, lanières de bœuf, bœuf à fondue, viande à fondue chinoise, carpaccio de bœuf]
  family: beef-steak
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6201', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 450
  swaps: beef-strips

- id: beef-skewer
  en: [Beef skewers, beef kabob, beef kebab]
  fr: [Brochettes de bœuf]
  family: beef-steak
  aisle: meat_fish
  illustration: oden
  contains: [meat]
  agribalyse: {code: '25505', agriculture: 28.27, processing: 0.1164, packaging: 0.5028, transport: 0.3048, retail: 0.04062}
  packageGrams: 450
  pieceGrams: 120
  categoryTags: [en:beef-skewers]
  swaps: beef-strips

- id: venison
  en: [Venison, venison steak, deer meat, elk, venison loin, ground venison]
  fr: [Cerf, chevreuil, biche, venaison, gibier, orignal]
  family: game
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6201', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  proxy: {en: 'Beef steak', fr: 'Steak de bœuf'}
  packageGrams: 450
  categoryTags: [en:deer-fresh-meat, en:venison]

- id: stewing-beef
  en: [Stewing beef, beef stew meat, stew meat, beef cube, beef chunk]
  gb: [Stewing beef, stewing steak, diced beef, braising steak, casserole steak, braising beef]
  fr: [Bœuf à bourguignon, bœuf à braiser, bœuf à mijoter, cubes de bœuf, bœuf à ragoût, viande à pot-au-feu, macreuse,
       gîte]
  family: beef-slow-cook
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6231', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  density: 0.95
  packageGrams: 700
  categoryTags: [en:beef-bolar-blade, en:beef-round, en:beef-stew-meat]
  swaps: beef-stew

- id: beef-chuck
  en: [Beef chuck, chuck roast, chuck, chuck steak, pot roast, beef chuck roast, blade steak, beef shoulder]
  gb: [Chuck steak, featherblade]
  fr: [Paleron, paleron de bœuf, rôti de palette, basse côte]
  family: beef-slow-cook
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6270', agriculture: 28.32, processing: 0.116, packaging: 0.2008, transport: 0.2928, retail: 0.04056}
  packageGrams: 1200
  pieceGrams: 1300
  categoryTags: [en:beef-chuck, en:beef-shoulder]
  swaps: beef-stew

- id: beef-brisket
  en: [Beef brisket, brisket]
  fr: [Poitrine de bœuf, pointe de poitrine]
  family: beef-slow-cook
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6231', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  proxy: {en: 'Stewing beef', fr: 'Bœuf à bourguignon'}
  packageGrams: 1500
  pieceGrams: 1800
  swaps: beef-stew

- id: beef-short-rib
  en: [Beef short ribs, short rib, beef rib]
  fr: [Plat de côtes, bouts de côtes de bœuf]
  family: beef-slow-cook
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '6122', agriculture: 22.64, processing: 0.05312, packaging: 0.2008, transport: 0.2776, retail: 0.04056}
  packageGrams: 1000
  pieceGrams: 200
  categoryTags: [en:beef-short-ribs]
  swaps: beef-stew

- id: beef-shank
  en: [Beef shank, beef shin, shin of beef]
  gb: [Beef shin]
  fr: [Jarret de bœuf]
  family: beef-slow-cook
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '6150', agriculture: 22.64, processing: 0.05312, packaging: 0.2008, transport: 0.2776, retail: 0.04056}
  packageGrams: 700
  pieceGrams: 400
  categoryTags: [en:beef-knuckle]
  swaps: beef-stew

- id: beef-cheek
  en: [Beef cheek, ox cheek]
  gb: [Ox cheek]
  fr: [Joue de bœuf]
  family: beef-slow-cook
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6140', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 700
  pieceGrams: 400
  categoryTags: [en:beef-cheek]
  swaps: beef-stew

- id: oxtail
  en: [Oxtail]
  fr: [Queue de bœuf]
  family: beef-slow-cook
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '6150', agriculture: 22.64, processing: 0.05312, packaging: 0.2008, transport: 0.2776, retail: 0.04056}
  proxy: {en: 'Beef shank', fr: 'Jarret de bœuf'}
  packageGrams: 1000
  swaps: beef-stew

- id: beef-roast
  en: [Beef roast, roasting beef, rump roast, round roast, eye of round, sirloin roast, bottom round]
  gb: [Beef joint, topside, silverside, topside of beef, beef roasting joint]
  fr: [Rôti de bœuf, rosbif, tende de tranche]
  family: beef-roast
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6160', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  packageGrams: 1200
  pieceGrams: 1200
  categoryTags: [en:beef-topside]
  swaps: beef-roast

- id: prime-rib
  en: [Prime rib, rib roast, standing rib roast, rib of beef]
  gb: [Rib of beef, forerib]
  fr: [Côte de bœuf, rôti de côtes]
  family: beef-roast
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '6001', agriculture: 22.64, processing: 0.05312, packaging: 0.2008, transport: 0.2776, retail: 0.04056}
  packageGrams: 1500
  pieceGrams: 1500
  categoryTags: [en:beef-ribs]
  swaps: beef-roast

- id: veal-cutlet
  en: [Veal cutlet, veal, veal escalope, veal scallopini]
  gb: [Veal escalope]
  fr: [Escalope de veau, veau, noix de veau, filet de veau]
  family: veal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6521', agriculture: 22.5, processing: 0.109, packaging: 0.2, transport: 0.286, retail: 0.0406}
  packageGrams: 400
  pieceGrams: 130
  categoryTags: [en:breaded-veal-cutlets, en:veal-escalopes, en:veal-fillets, en:veal-meat, en:veal-tenderloins]
  swaps: veal-cutlet

- id: veal-chop
  en: [Veal chop]
  fr: [Côte de veau, côtelette de veau]
  family: veal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6510', agriculture: 18, processing: 0.04736, packaging: 0.2008, transport: 0.272, retail: 0.04064}
  packageGrams: 400
  pieceGrams: 250
  categoryTags: [en:veal-chop, en:veal-loin]
  swaps: beef-steak

- id: veal-roast
  en: [Veal roast, veal loin]
  fr: [Rôti de veau, quasi de veau]
  family: veal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6550', agriculture: 22.56, processing: 0.1088, packaging: 0.2008, transport: 0.2864, retail: 0.04064}
  packageGrams: 1000
  pieceGrams: 1000
  categoryTags: [en:roast-veal]
  swaps: beef-roast

- id: veal-shoulder
  en: [Veal shoulder, stewing veal, veal stew meat, veal breast]
  fr: [Épaule de veau, sauté de veau, veau pour blanquette, tendron de veau, poitrine de veau]
  family: veal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6560', agriculture: 18, processing: 0.0474, packaging: 0.2, transport: 0.272, retail: 0.0406}
  packageGrams: 800
  categoryTags: [en:veal-breast, en:veal-neck, en:veal-shoulder]
  swaps: beef-stew

- id: veal-shank
  en: [Veal shank, osso buco, ossobuco]
  gb: [Veal shin]
  fr: [Jarret de veau, osso buco]
  family: veal
  aisle: meat_fish
  illustration: meat-on-bone
  contains: [meat]
  agribalyse: {code: '6583', agriculture: 18, processing: 0.04736, packaging: 0.2008, transport: 0.272, retail: 0.04064}
  packageGrams: 900
  pieceGrams: 300
  categoryTags: [en:veal-knuckle]
  swaps: beef-stew

- id: veal-paupiette
  en: [Veal paupiettes, veal roll]
  fr: [Paupiettes de veau, paupiette]
  family: veal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '25125', agriculture: 20, processing: 0.242, packaging: 0.39, transport: 0.302, retail: 0.0418}
  packageGrams: 400
  pieceGrams: 140
  categoryTags: [en:olive-veal]
  swaps: veal-cutlet

- id: sliced-roast-beef
  en: [Sliced roast beef, roast beef, deli roast beef]
  fr: [Rôti de bœuf en tranches, rôti de bœuf cuit]
  family: beef-deli
  aisle: deli
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28503', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  proxy: {en: 'Bresaola', fr: 'Bresaola'}
  packageGrams: 150
  unitGrams: {slice: 20}
  swaps: beef-deli

- id: pastrami
  en: [Pastrami, smoked meat, salt beef]
  fr: [Pastrami, viande fumée]
  family: beef-deli
  aisle: deli
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28503', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  proxy: {en: 'Bresaola', fr: 'Bresaola'}
  packageGrams: 150
  unitGrams: {slice: 28}
  swaps: beef-deli

- id: corned-beef
  en: [Corned beef, corned beef brisket]
  fr: [Corned-beef, bœuf salé]
  family: beef-deli
  aisle: deli
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '6231', agriculture: 28.3, processing: 0.116, packaging: 0.2, transport: 0.293, retail: 0.0406}
  proxy: {en: 'Stewing beef', fr: 'Bœuf à bourguignon'}
  packageGrams: 340
  unitGrams: {slice: 28, can: 340}
  swaps: beef-deli

- id: bresaola
  en: [Bresaola, dried beef]
  fr: [Bresaola, viande des Grisons]
  family: beef-deli
  aisle: deli
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28503', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  packageGrams: 80
  unitGrams: {slice: 8}
  categoryTags: [en:bresaola]
  swaps: beef-deli

- id: beef-jerky
  en: [Beef jerky, jerky, biltong, beef stick]
  fr: [Bœuf séché, jerky]
  family: beef-deli
  aisle: snacks
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '28503', agriculture: 10.6, processing: 1.49, packaging: 1.1, transport: 0.35, retail: 0.0406}
  proxy: {en: 'Bresaola', fr: 'Bresaola'}
  packageGrams: 80

- id: beef-liver
  en: [Beef liver, liver, ox liver]
  fr: [Foie de bœuf, foie de génisse, foie]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40104', agriculture: 22.4, processing: 0.0525, packaging: 0.2, transport: 0.277, retail: 0.0406}
  packageGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:young-cow-liver]
  swaps: red-liver

- id: calf-liver
  en: [Calf liver, calves liver, veal liver]
  gb: [Calves' liver]
  fr: [Foie de veau]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40106', agriculture: 22, processing: 0.0575, packaging: 0.2, transport: 0.284, retail: 0.0406}
  packageGrams: 400
  unitGrams: {slice: 100}
  categoryTags: [en:calf-liver]
  swaps: red-liver

- id: beef-kidney
  en: [Beef kidney, ox kidney, kidney, veal kidney]
  fr: [Rognons de bœuf, rognon, rognon de veau]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40402', agriculture: 22.4, processing: 0.0525, packaging: 0.2, transport: 0.277, retail: 0.0406}
  packageGrams: 400
  categoryTags: [en:beef-kidney, en:calf-kidney]
  swaps: red-kidney

- id: beef-tongue
  en: [Beef tongue, ox tongue, beef heart]
  fr: [Langue de bœuf, cœur de bœuf à braiser]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40202', agriculture: 22.4, processing: 0.0527, packaging: 0.2, transport: 0.277, retail: 0.0406}
  packageGrams: 1200
  categoryTags:
    - en:beef-heart
    - en:beef-tongues
    - en:beef-tongues-in-sauce
    - en:calf-tongue
    - en:ox-muzzle-in-salad-dressing-sauce
    - en:veal-heart
  swaps: beef-stew

- id: tripe
  en: [Tripe, beef tripe]
  fr: [Tripes, gras-double, tripes à la mode de Caen]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40502', agriculture: 22.32, processing: 0.05264, packaging: 0.2008, transport: 0.2768, retail: 0.04064}
  packageGrams: 400
  categoryTags:
    - en:beef-tripes
    - en:caen-style-tripes
    - en:prepackaged-caen-style-tripes
    - en:provencal-type-tripes-with-tomatoes
    - en:tripe-dishes

- id: sweetbread
  en: [Sweetbreads]
  fr: [Ris de veau]
  family: red-offal
  aisle: meat_fish
  illustration: cut-of-meat
  contains: [meat]
  agribalyse: {code: '40304', agriculture: 22, processing: 0.05776, packaging: 0.2008, transport: 0.2848, retail: 0.04064}
  packageGrams: 400
  categoryTags: [en:calf-sweetbread]

- id: beef-bone
  en: [Beef bones, marrow bone, bone marrow, soup bone, veal bone]
  fr: [Os à moelle, os de bœuf, pied de veau]
  family: red-offal
  aisle: meat_fish
  illustration: bone
  contains: [meat]
  agribalyse: {code: '6580', agriculture: 18, processing: 0.0472, packaging: 0.2008, transport: 0.272, retail: 0.04056}
  proxy: {en: 'Calf’s foot', fr: 'Pied de veau'}
  packageGrams: 400
  pieceGrams: 150
  categoryTags: [en:calf-foot]
