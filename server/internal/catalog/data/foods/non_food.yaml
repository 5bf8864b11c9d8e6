- id: toilet-paper
  en: [Toilet paper, toilet roll, loo roll, bath tissue, toilet tissue, tp, bathroom tissue, loo paper, bog roll, bog paper]
  gb: [Toilet roll]
  fr: [Papier toilette, papier hygiénique, papier de toilette, PQ, papier WC]
  family: toilet-paper
  aisle: household
  illustration: roll-of-paper

- id: paper-towel
  en: [Paper towels, kitchen roll, kitchen towel, kitchen paper]
  gb: [Kitchen roll]
  fr: [Essuie-tout, sopalin, papier absorbant]
  family: paper-towel
  aisle: household
  illustration: roll-of-paper

- id: tissue
  en: [Tissues, facial tissue, kleenex]
  fr: [Mouchoirs, mouchoirs en papier, papier-mouchoir, kleenex]
  family: paper-towel
  aisle: household
  illustration: sneezing-face

- id: paper-napkin
  en: [Paper napkins, napkin, serviette]
  fr: [Serviettes en papier, serviettes de table]
  family: paper-towel
  aisle: household
  illustration: roll-of-paper

- id: paper-plate
  en: [Paper plates, disposable plate, paper bowl]
  fr: [Assiettes en carton, assiettes jetables]
  family: disposable-tableware
  aisle: household
  illustration: fork-and-knife-with-plate

- id: disposable-cup
  en: [Disposable cups, paper cup, plastic cup]
  fr: [Gobelets, verres en plastique]
  family: disposable-tableware
  aisle: household
  illustration: cup-with-straw

- id: disposable-cutlery
  en: [Disposable cutlery, plastic fork, plastic cutlery, plastic spoon, plastic utensils, chopsticks]
  fr: [Couverts jetables, ustensiles jetables]
  family: disposable-tableware
  aisle: household
  illustration: fork-and-knife

- id: straw
  en: [Straws, drinking straw, paper straw]
  fr: [Pailles]
  family: disposable-tableware
  aisle: household
  illustration: cup-with-straw

- id: toothpick
  en: [Toothpicks, cocktail stick]
  gb: [Cocktail sticks]
  fr: [Cure-dents, piques apéritif]
  family: disposable-tableware
  aisle: household
  illustration: wood

- id: skewer
  en: [Skewers, bamboo skewer, wooden skewer, popsicle stick, lolly stick]
  fr: [Piques à brochette, pics à brochette]
  family: disposable-tableware
  aisle: household
  illustration: wood

- id: aluminum-foil
  en: [Aluminum foil, foil, tin foil, aluminium foil, kitchen foil, tinfoil, foil tray]
  gb: [Kitchen foil]
  fr: [Papier aluminium, papier alu, papier d’aluminium, alu]
  family: food-wrap
  aisle: household
  illustration: package

- id: plastic-wrap
  en: [Plastic wrap, cling film, clingfilm, saran wrap, cling wrap]
  gb: [Cling film]
  fr: [Film alimentaire, film étirable, pellicule plastique, cellophane]
  family: food-wrap
  aisle: household
  illustration: package

- id: parchment-paper
  en: [Parchment paper, baking paper, baking parchment, greaseproof paper, wax paper, waxed paper, parchment]
  gb: [Baking paper]
  fr: [Papier cuisson, papier sulfurisé, papier parchemin, papier ciré]
  family: food-wrap
  aisle: household
  illustration: scroll

- id: freezer-bag
  en: [Freezer bags, ziploc bag, ziplock bag, sandwich bag, storage bag, food bag, zip-top bag, ziploc, resealable bag]
  fr: [Sacs congélation, sacs de congélation, sacs à sandwich, sacs ziploc]
  family: food-wrap
  aisle: household
  illustration: package

- id: food-container
  en: [Food containers, tupperware, storage container, lunch box]
  fr: [Boîtes de conservation, contenants, tupperware]
  family: food-wrap
  aisle: household
  illustration: bento-box

- id: canning-jar
  en: [Canning jars, mason jar, jam jar]
  gb: [Jam jars]
  fr: [Bocaux, pots Mason]
  family: food-wrap
  aisle: household
  illustration: jar

- id: cupcake-liner
  en: [Cupcake liners, muffin case, cupcake case, muffin liner, paper liner, baking cup]
  gb: [Cupcake cases]
  fr: [Caissettes, moules en papier]
  family: food-wrap
  aisle: household
  illustration: cupcake

- id: coffee-filter
  en: [Coffee filters, filter paper]
  fr: [Filtres à café]
  family: food-wrap
  aisle: household
  illustration: hot-beverage

- id: kitchen-twine
  en: [Kitchen twine, butcher’s twine, kitchen string, twine, cheesecloth, muslin]
  fr: [Ficelle de cuisine, ficelle alimentaire, étamine]
  family: food-wrap
  aisle: household
  illustration: thread

- id: piping-bag
  en: [Piping bags, pastry bag]
  fr: [Poches à douille]
  family: food-wrap
  aisle: household
  illustration: package

- id: trash-bag
  en: [Trash bags, garbage bag, bin bag, bin liner, rubbish bag, refuse sack, trash can liner]
  gb: [Bin bags]
  fr: [Sacs-poubelle, sacs à ordures, sacs à vidanges, sacs à déchets]
  family: trash-bag
  aisle: household
  illustration: wastebasket

- id: compost-bag
  en: [Compost bags, food waste bag, caddy liner, compostable bag, recycling bag]
  fr: [Sacs à compost, sacs compostables, sacs de recyclage]
  family: trash-bag
  aisle: household
  illustration: wastebasket

- id: shopping-bag
  en: [Shopping bags, reusable bag, carrier bag, bag for life, paper bag]
  fr: [Sacs de courses, cabas, sacs réutilisables]
  family: trash-bag
  aisle: household
  illustration: shopping-bags

- id: laundry-detergent
  en: [Laundry detergent, detergent, washing powder, laundry liquid, laundry pod, laundry soap, laundry capsule, washing liquid, tide pods, laundry powder]
  fr: [Lessive, lessive liquide, détergent à lessive, savon à linge, détergent, lessive en poudre]
  family: laundry
  aisle: household
  illustration: t-shirt

- id: fabric-softener
  en: [Fabric softener, fabric conditioner, softener, scent booster]
  gb: [Fabric conditioner]
  fr: [Adoucissant, assouplissant]
  family: laundry
  aisle: household
  illustration: t-shirt

- id: dryer-sheet
  en: [Dryer sheets, tumble dryer sheet, dryer ball]
  fr: [Feuilles assouplissantes, lingettes pour sèche-linge]
  family: laundry
  aisle: household
  illustration: t-shirt

- id: stain-remover
  en: [Stain remover, oxygen bleach, oxiclean, colour catcher]
  fr: [Détachant, percarbonate de soude]
  family: laundry
  aisle: household
  illustration: t-shirt

- id: clothespin
  en: [Clothespins, clothes peg, peg]
  gb: [Clothes pegs]
  fr: [Pinces à linge, épingles à linge]
  family: laundry
  aisle: household
  illustration: t-shirt

- id: lint-roller
  en: [Lint roller]
  fr: [Rouleau adhésif, brosse adhésive]
  family: laundry
  aisle: household
  illustration: t-shirt

- id: dish-soap
  en: [Dish soap, washing-up liquid, dishwashing liquid, dish detergent, dish liquid, fairy liquid]
  gb: [Washing-up liquid]
  fr: [Liquide vaisselle, savon à vaisselle, produit vaisselle]
  family: dish-soap
  aisle: household
  illustration: bubbles

- id: dishwasher-detergent
  en: [Dishwasher detergent, dishwasher tablet, dishwasher pod, dishwasher tab, dishwasher powder, dishwasher soap]
  gb: [Dishwasher tablets]
  fr: [Tablettes lave-vaisselle, pastilles lave-vaisselle, détergent pour lave-vaisselle]
  family: dish-soap
  aisle: household
  illustration: bubbles

- id: rinse-aid
  en: [Rinse aid]
  fr: [Liquide de rinçage, agent de rinçage]
  family: dish-soap
  aisle: household
  illustration: bubbles

- id: dishwasher-salt
  en: [Dishwasher salt, water softener salt]
  fr: [Sel régénérant, sel pour lave-vaisselle]
  family: dish-soap
  aisle: household
  illustration: salt

- id: sponge
  en: [Sponges, dish sponge, scourer, scouring pad, steel wool, magic eraser, scrubber]
  fr: [Éponges, tampon à récurer, grattoir, paille de fer]
  family: cleaning-tool
  aisle: household
  illustration: sponge

- id: cleaning-cloth
  en: [Cleaning cloths, dishcloth, dish cloth, microfiber cloth, microfibre cloth, duster, tea towel, dish towel, j cloth]
  fr: [Chiffons, lavette, torchon, chiffon microfibre, linge à vaisselle]
  family: cleaning-tool
  aisle: household
  illustration: sponge

- id: dish-brush
  en: [Dish brush, scrub brush, washing-up brush, toilet brush]
  fr: [Brosse à vaisselle, brosse WC]
  family: cleaning-tool
  aisle: household
  illustration: sponge

- id: rubber-glove
  en: [Rubber gloves, washing-up gloves, disposable gloves, cleaning gloves, gloves]
  fr: [Gants de ménage, gants en caoutchouc, gants jetables]
  family: cleaning-tool
  aisle: household
  illustration: gloves

- id: mop
  en: [Mop, mop head, mop refill, swiffer, floor wipe]
  fr: [Serpillière, vadrouille, balai à franges]
  family: cleaning-tool
  aisle: household
  illustration: bucket

- id: broom
  en: [Broom, dustpan]
  fr: [Balai, pelle et balayette]
  family: cleaning-tool
  aisle: household
  illustration: broom

- id: vacuum-bag
  en: [Vacuum bags, hoover bag, vacuum cleaner bag]
  fr: [Sacs aspirateur, sacs d’aspirateur]
  family: cleaning-tool
  aisle: household
  illustration: broom

- id: all-purpose-cleaner
  en: [All-purpose cleaner, cleaner, cleaning spray, surface cleaner, multi-purpose cleaner, kitchen cleaner, surface spray, cleaning supplies, cleaning products, multi-surface cleaner]
  fr: [Nettoyant multi-usage, nettoyant, produit ménager, nettoyant tout usage, produits d’entretien]
  family: cleaning
  aisle: household
  illustration: bucket

- id: bleach
  en: [Bleach, chlorine bleach, clorox]
  fr: [Eau de Javel, javel]
  family: cleaning
  aisle: household
  illustration: bucket

- id: disinfectant
  en: [Disinfectant, disinfectant spray, antibacterial spray, lysol, dettol]
  fr: [Désinfectant]
  family: cleaning
  aisle: household
  illustration: bucket

- id: disinfecting-wipe
  en: [Disinfecting wipes, cleaning wipe, antibacterial wipe, disinfectant wipe, surface wipe, clorox wipe]
  fr: [Lingettes désinfectantes, lingettes nettoyantes]
  family: cleaning
  aisle: household
  illustration: bucket

- id: glass-cleaner
  en: [Glass cleaner, window cleaner, windex]
  fr: [Nettoyant vitres, lave-vitre, produit à vitres]
  family: cleaning
  aisle: household
  illustration: window

- id: bathroom-cleaner
  en: [Bathroom cleaner, shower cleaner, mould remover, mildew remover, tile cleaner]
  fr: [Nettoyant salle de bain, anti-moisissure]
  family: cleaning
  aisle: household
  illustration: bathtub

- id: toilet-cleaner
  en: [Toilet cleaner, toilet bowl cleaner, toilet block, loo cleaner]
  fr: [Gel WC, nettoyant WC, bloc WC, nettoyant pour cuvette]
  family: cleaning
  aisle: household
  illustration: toilet

- id: floor-cleaner
  en: [Floor cleaner, carpet cleaner]
  fr: [Nettoyant sol, savon noir, nettoyant à plancher]
  family: cleaning
  aisle: household
  illustration: bucket

- id: oven-cleaner
  en: [Oven cleaner, degreaser, scouring cream, cream cleaner]
  fr: [Nettoyant four, dégraissant, crème à récurer]
  family: cleaning
  aisle: household
  illustration: bucket

- id: descaler
  en: [Descaler, limescale remover]
  fr: [Détartrant, anticalcaire]
  family: cleaning
  aisle: household
  illustration: bucket

- id: drain-cleaner
  en: [Drain cleaner, drain unblocker, drano]
  fr: [Déboucheur]
  family: cleaning
  aisle: household
  illustration: bucket

- id: cleaning-vinegar
  en: [Cleaning vinegar, washing soda, soda crystals, borax]
  fr: [Vinaigre ménager, cristaux de soude]
  family: cleaning
  aisle: household
  illustration: bucket

- id: furniture-polish
  en: [Furniture polish, polish, shoe polish, wood polish]
  fr: [Dépoussiérant, cirage, encaustique]
  family: cleaning
  aisle: household
  illustration: sparkles

- id: air-freshener
  en: [Air freshener, room spray, febreze, reed diffuser]
  fr: [Désodorisant, parfum d’intérieur, assainisseur d’air]
  family: cleaning
  aisle: household
  illustration: blossom

- id: battery
  en: [Batteries, aa battery, aaa battery, 9v battery, button battery, rechargeable battery]
  fr: [Piles, pile AA, pile AAA, pile bouton, batterie]
  family: battery
  aisle: household
  illustration: battery

- id: light-bulb
  en: [Light bulbs, lightbulb, led bulb]
  fr: [Ampoules, ampoule LED]
  family: light-bulb
  aisle: household
  illustration: light-bulb

- id: candle
  en: [Candles, tea light, scented candle, birthday candle, tealight]
  fr: [Bougies, chandelle, bougie d’anniversaire, bougie chauffe-plat]
  family: home-supply
  aisle: household
  illustration: candle

- id: match
  en: [Matches, lighter]
  fr: [Allumettes, briquet]
  family: home-supply
  aisle: household
  illustration: fire

- id: charcoal
  en: [Charcoal, briquette, firelighter, lighter fluid, firewood, kindling, wood chips, propane]
  fr: [Charbon de bois, charbon, allume-feu, bois de chauffage]
  family: home-supply
  aisle: household
  illustration: fire

- id: water-filter
  en: [Water filters, water filter cartridge, brita filter]
  fr: [Cartouches filtrantes, filtre à eau]
  family: home-supply
  aisle: household
  illustration: droplet

- id: insect-killer
  en: [Insect killer, fly spray, ant trap, mouse trap, mothball, ant killer]
  fr: [Insecticide, antimite, piège à souris]
  family: home-supply
  aisle: household
  illustration: ant

- id: tape
  en: [Tape, sticky tape, scotch tape, sellotape, duct tape, packing tape, glue]
  fr: [Ruban adhésif, scotch, colle]
  family: home-supply
  aisle: household
  illustration: package

- id: stationery
  en: [Stationery, pen, pencil, notebook, printer paper, marker, sticky notes]
  fr: [Fournitures de bureau, stylo, crayon, cahier, papier imprimante]
  family: home-supply
  aisle: other
  illustration: pencil

- id: stamp
  en: [Stamps, postage stamp, envelope]
  fr: [Timbres, enveloppe]
  family: home-supply
  aisle: other
  illustration: envelope

- id: greeting-card
  en: [Greeting cards, birthday card, gift card, christmas card]
  fr: [Cartes de vœux, carte d’anniversaire, carte cadeau]
  family: home-supply
  aisle: other
  illustration: love-letter

- id: wrapping-paper
  en: [Wrapping paper, gift wrap, gift bag, ribbon, balloon]
  fr: [Papier cadeau, papier d’emballage, ballons]
  family: home-supply
  aisle: other
  illustration: wrapped-gift

- id: magazine
  en: [Magazines, newspaper]
  fr: [Magazines, journal, revue]
  family: home-supply
  aisle: other
  illustration: newspaper

- id: flower
  en: [Flowers, bouquet, cut flowers, bunch of roses, tulips, houseplant]
  fr: [Fleurs, bouquet de fleurs, tulipes, plante verte]
  family: home-supply
  aisle: other
  illustration: bouquet

- id: potting-soil
  en: [Potting soil, potting mix, compost, plant food, fertilizer]
  gb: [Potting compost]
  fr: [Terreau, engrais]
  family: home-supply
  aisle: other
  illustration: potted-plant

- id: windshield-washer-fluid
  en: [Windshield washer fluid, screenwash, washer fluid]
  gb: [Screenwash]
  fr: [Lave-glace]
  family: home-supply
  aisle: other
  illustration: automobile

- id: bar-soap
  en: [Bar soap, soap, soap bar, castile soap]
  fr: [Savon, savonnette, savon de Marseille, pain de savon]
  family: soap
  aisle: personal_care
  illustration: soap

- id: hand-soap
  en: [Hand soap, hand wash, liquid soap, handwash]
  fr: [Savon pour les mains, savon liquide, savon à mains]
  family: soap
  aisle: personal_care
  illustration: soap

- id: body-wash
  en: [Body wash, shower gel, shower cream]
  gb: [Shower gel]
  fr: [Gel douche, nettoyant pour le corps, gel de douche]
  family: soap
  aisle: personal_care
  illustration: shower

- id: bubble-bath
  en: [Bubble bath, bath salts, epsom salt, bath bomb]
  fr: [Bain moussant, sels de bain]
  family: soap
  aisle: personal_care
  illustration: bathtub

- id: hand-sanitizer
  en: [Hand sanitizer, hand sanitiser, hand gel, sanitizer]
  gb: [Hand sanitiser]
  fr: [Gel hydroalcoolique, désinfectant pour les mains]
  family: soap
  aisle: personal_care
  illustration: lotion-bottle

- id: shampoo
  en: [Shampoo, shampoo bar, dandruff shampoo]
  fr: [Shampoing, shampooing, shampoing solide]
  family: shampoo
  aisle: personal_care
  illustration: lotion-bottle

- id: conditioner
  en: [Conditioner, hair conditioner, hair mask]
  fr: [Après-shampoing, après-shampooing, revitalisant, masque cheveux]
  family: shampoo
  aisle: personal_care
  illustration: lotion-bottle

- id: dry-shampoo
  en: [Dry shampoo]
  fr: [Shampoing sec]
  family: shampoo
  aisle: personal_care
  illustration: lotion-bottle

- id: hair-styling-product
  en: [Hair styling products, hairspray, hair spray, hair gel, hair mousse, hair wax, hair oil]
  fr: [Produits coiffants, laque, gel coiffant, fixatif]
  family: shampoo
  aisle: personal_care
  illustration: lotion-bottle

- id: hair-dye
  en: [Hair dye, hair color, hair colour]
  fr: [Coloration, teinture pour cheveux]
  family: shampoo
  aisle: personal_care
  illustration: lotion-bottle

- id: hair-ty
  en: [Hair ties, hairbrush, comb, bobby pin, hair band, hair clip]
  fr: [Élastiques à cheveux, brosse à cheveux, peigne, barrette]
  family: home-supply
  aisle: personal_care
  illustration: ribbon

- id: toothpaste
  en: [Toothpaste, tooth paste]
  fr: [Dentifrice, pâte à dents]
  family: toothpaste
  aisle: personal_care
  illustration: toothbrush

- id: toothbrush
  en: [Toothbrushes, tooth brush, toothbrush head]
  fr: [Brosses à dents, brossette]
  family: toothpaste
  aisle: personal_care
  illustration: toothbrush

- id: dental-floss
  en: [Dental floss, floss, floss pick, interdental brush]
  fr: [Fil dentaire, soie dentaire]
  family: toothpaste
  aisle: personal_care
  illustration: tooth

- id: mouthwash
  en: [Mouthwash, mouth wash, listerine]
  fr: [Bain de bouche, rince-bouche]
  family: toothpaste
  aisle: personal_care
  illustration: tooth

- id: denture-cleaner
  en: [Denture cleaner, denture tablet, denture adhesive]
  fr: [Nettoyant pour dentier, colle dentaire]
  family: toothpaste
  aisle: personal_care
  illustration: tooth

- id: deodorant
  en: [Deodorant, antiperspirant, deo, body spray]
  fr: [Déodorant, déo, antisudorifique, anti-transpirant]
  family: skin-care
  aisle: personal_care
  illustration: lotion-bottle

- id: body-lotion
  en: [Body lotion, lotion, body butter, body cream, shea butter]
  fr: [Lait corporel, lait pour le corps, lotion, beurre de karité]
  family: skin-care
  aisle: personal_care
  illustration: lotion-bottle

- id: moisturizer
  en: [Moisturizer, moisturiser, face cream, night cream, serum, eye cream]
  gb: [Moisturiser]
  fr: [Crème hydratante, crème visage, crème de jour, hydratant]
  family: skin-care
  aisle: personal_care
  illustration: lotion-bottle

- id: hand-cream
  en: [Hand cream, foot cream]
  fr: [Crème pour les mains, crème mains]
  family: skin-care
  aisle: personal_care
  illustration: lotion-bottle

- id: face-wash
  en: [Face wash, cleanser, facial cleanser, face scrub, toner, face mask]
  fr: [Nettoyant visage, gommage]
  family: skin-care
  aisle: personal_care
  illustration: lotion-bottle

- id: makeup-remover
  en: [Makeup remover, micellar water, makeup wipe, face wipe]
  fr: [Démaquillant, eau micellaire]
  family: skin-care
  aisle: personal_care
  illustration: lotion-bottle

- id: sunscreen
  en: [Sunscreen, sun cream, sunblock, suntan lotion, sun lotion, aftersun, suncream]
  gb: [Sun cream]
  fr: [Crème solaire, écran solaire, après-soleil]
  family: skin-care
  aisle: personal_care
  illustration: sun

- id: lip-balm
  en: [Lip balm, chapstick, petroleum jelly, vaseline]
  fr: [Baume à lèvres, vaseline]
  family: skin-care
  aisle: personal_care
  illustration: lipstick

- id: makeup
  en: [Makeup, mascara, lipstick, foundation, concealer, eyeliner]
  fr: [Maquillage, mascara, rouge à lèvres, fond de teint]
  family: skin-care
  aisle: personal_care
  illustration: lipstick

- id: nail-polish
  en: [Nail polish, nail varnish, nail polish remover, nail file, nail clippers]
  gb: [Nail varnish]
  fr: [Vernis à ongles, dissolvant, lime à ongles]
  family: skin-care
  aisle: personal_care
  illustration: nail-polish

- id: perfume
  en: [Perfume, cologne, aftershave]
  fr: [Parfum, eau de toilette, après-rasage, eau de parfum, eau de Cologne]
  family: skin-care
  aisle: personal_care
  illustration: lotion-bottle

- id: cotton-pad
  en: [Cotton pads, cotton ball, cotton wool, cotton round]
  fr: [Cotons, coton à démaquiller, disques démaquillants, ouate]
  family: skin-care
  aisle: personal_care
  illustration: cloud

- id: cotton-swab
  en: [Cotton swabs, cotton bud, q-tip]
  gb: [Cotton buds]
  fr: [Cotons-tiges, cure-oreilles]
  family: skin-care
  aisle: personal_care
  illustration: cloud

- id: insect-repellent
  en: [Insect repellent, bug spray, mosquito repellent]
  fr: [Anti-moustique, chasse-moustiques]
  family: skin-care
  aisle: personal_care
  illustration: mosquito

- id: razor
  en: [Razors, razor blade, disposable razor]
  fr: [Rasoirs, lames de rasoir]
  family: shaving
  aisle: personal_care
  illustration: razor

- id: shaving-cream
  en: [Shaving cream, shaving foam, shaving gel, shave gel]
  gb: [Shaving foam]
  fr: [Mousse à raser, gel à raser, crème à raser]
  family: shaving
  aisle: personal_care
  illustration: razor

- id: hair-removal-cream
  en: [Hair removal cream, wax strips]
  fr: [Crème dépilatoire, bandes de cire]
  family: shaving
  aisle: personal_care
  illustration: razor

- id: tampon
  en: [Tampons]
  fr: [Tampons, tampons hygiéniques]
  family: period-care
  aisle: personal_care
  illustration: drop-of-blood

- id: period-pad
  en: [Period pads, pads, sanitary pad, sanitary towel, maxi pad, menstrual pad, sanitary napkin]
  gb: [Sanitary towels]
  fr: [Serviettes hygiéniques, serviettes sanitaires]
  family: period-care
  aisle: personal_care
  illustration: drop-of-blood

- id: panty-liner
  en: [Panty liners, pantyliner]
  fr: [Protège-slips, protège-dessous]
  family: period-care
  aisle: personal_care
  illustration: drop-of-blood

- id: menstrual-cup
  en: [Menstrual cup, period underwear]
  fr: [Coupe menstruelle, culotte menstruelle]
  family: period-care
  aisle: personal_care
  illustration: drop-of-blood

- id: pain-reliever
  en: [Pain reliever, painkiller, ibuprofen, paracetamol, acetaminophen, aspirin, tylenol, advil, nurofen]
  gb: [Painkillers]
  fr: [Antidouleur, paracétamol, ibuprofène, doliprane, aspirine, acétaminophène]
  family: medicine
  aisle: personal_care
  illustration: pill

- id: cold-medicine
  en: [Cold medicine, cough syrup, cough drop, lozenge, cough medicine, throat lozenge, nasal spray, medicine, prescription]
  fr: [Médicaments, sirop pour la toux, pastilles pour la gorge, spray nasal]
  family: medicine
  aisle: personal_care
  illustration: pill

- id: allergy-medicine
  en: [Allergy medicine, antihistamine, hay fever tablet]
  fr: [Antihistaminique]
  family: medicine
  aisle: personal_care
  illustration: pill

- id: antacid
  en: [Antacids, indigestion tablet, tums, gaviscon]
  fr: [Antiacides]
  family: medicine
  aisle: personal_care
  illustration: pill

- id: vitamin
  en: [Vitamins, multivitamin, vitamin c, vitamin d, supplement, fish oil, probiotic, magnesium, cod liver oil, melatonin]
  fr: [Vitamines, compléments alimentaires, magnésium, vitamine D, vitamine C]
  family: medicine
  aisle: personal_care
  illustration: pill

- id: adhesive-bandage
  en: [Adhesive bandages, band-aid, plaster, bandage, bandaid, gauze]
  gb: [Plasters]
  fr: [Pansements, sparadrap, compresse, diachylon]
  family: medicine
  aisle: personal_care
  illustration: adhesive-bandage

- id: antiseptic
  en: [Antiseptic, rubbing alcohol, hydrogen peroxide, antiseptic cream]
  fr: [Antiseptique, alcool à friction, eau oxygénée]
  family: medicine
  aisle: personal_care
  illustration: pill

- id: contact-lens-solution
  en: [Contact lens solution, eye drops, saline solution, contact solution]
  fr: [Solution pour lentilles, sérum physiologique, collyre]
  family: medicine
  aisle: personal_care
  illustration: eye

- id: condom
  en: [Condoms, lubricant]
  fr: [Préservatifs, condom, lubrifiant]
  family: medicine
  aisle: personal_care
  illustration: package

- id: incontinence-pad
  en: [Incontinence pads, adult diaper]
  fr: [Protections urinaires]
  family: medicine
  aisle: personal_care
  illustration: package

- id: diaper
  en: [Diapers, nappy, pull-ups, training pants, pampers, huggies, swim diaper]
  gb: [Nappies]
  fr: [Couches, couches-culottes, couches bébé]
  family: diaper
  aisle: baby
  illustration: baby

- id: baby-wipe
  en: [Baby wipes, wipes, wet wipe, water wipe]
  fr: [Lingettes bébé, lingettes, débarbouillettes]
  family: diaper
  aisle: baby
  illustration: baby

- id: diaper-cream
  en: [Diaper cream, nappy cream, diaper rash cream, sudocrem]
  gb: [Nappy cream]
  fr: [Crème pour le change, liniment]
  family: skin-care
  aisle: baby
  illustration: lotion-bottle

- id: baby-wash
  en: [Baby wash, baby shampoo, baby lotion, baby oil, baby powder, baby bath]
  fr: [Gel lavant bébé, shampoing bébé, lait de toilette, talc]
  family: soap
  aisle: baby
  illustration: lotion-bottle

- id: diaper-bag
  en: [Diaper bags, nappy sack, nappy bag]
  gb: [Nappy sacks]
  fr: [Sacs à couches]
  family: diaper
  aisle: baby
  illustration: baby

- id: baby-bottle
  en: [Baby bottles, pacifier, dummy, bottle teat, bib, sippy cup, soother]
  fr: [Biberons, tétine, suce, bavoir]
  family: home-supply
  aisle: baby
  illustration: baby-bottle

- id: nursing-pad
  en: [Nursing pads, breast pad]
  gb: [Breast pads]
  fr: [Coussinets d’allaitement]
  family: diaper
  aisle: baby
  illustration: baby

- id: dog-food
  en: [Dog food, kibble, dry dog food, wet dog food, puppy food, pet food]
  fr: [Nourriture pour chien, croquettes pour chien, croquettes chien, pâtée pour chien, croquettes]
  family: pet-food
  aisle: pets
  illustration: dog-face

- id: cat-food
  en: [Cat food, dry cat food, wet cat food, kitten food, cat biscuit, cat pouch]
  fr: [Nourriture pour chat, croquettes pour chat, croquettes chat, pâtée pour chat, pâtée chat]
  family: pet-food
  aisle: pets
  illustration: cat-face

- id: dog-treat
  en: [Dog treats, dog biscuit, dog chew, dog bone, pet treat]
  fr: [Friandises pour chien, os à mâcher, gâteries pour chien]
  family: pet-food
  aisle: pets
  illustration: bone

- id: cat-treat
  en: [Cat treats, catnip]
  fr: [Friandises pour chat, herbe à chat, gâteries pour chat]
  family: pet-food
  aisle: pets
  illustration: cat-face

- id: bird-seed
  en: [Bird seed, birdseed, bird food, fat ball]
  fr: [Graines pour oiseaux]
  family: pet-food
  aisle: pets
  illustration: bird

- id: fish-food
  en: [Fish food, fish flakes]
  fr: [Nourriture pour poissons]
  family: pet-food
  aisle: pets
  illustration: tropical-fish

- id: small-pet-food
  en: [Small pet food, rabbit food, hamster food, guinea pig food, hay]
  fr: [Nourriture pour rongeurs, foin, granulés pour lapin]
  family: pet-food
  aisle: pets
  illustration: rabbit-face

- id: cat-litter
  en: [Cat litter, kitty litter, litter, pet bedding]
  fr: [Litière, litière pour chat]
  family: pet-care
  aisle: pets
  illustration: cat-face

- id: dog-waste-bag
  en: [Dog waste bags, poop bag, poo bag, dog poop bag, puppy pad]
  gb: [Poo bags]
  fr: [Sacs à crottes, sacs à déjections]
  family: pet-care
  aisle: pets
  illustration: dog-face

- id: flea-treatment
  en: [Flea treatment, flea collar, wormer, dog shampoo, pet shampoo]
  fr: [Antipuces, vermifuge, shampoing pour chien]
  family: pet-care
  aisle: pets
  illustration: paw-prints
