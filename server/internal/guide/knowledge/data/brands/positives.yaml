- brand: Blédina
  categories: [baby food]
  regions: [FR]
  finding:
    en: L'Usine Nouvelle reported that Blédina gained B Corp certification in 2019.
    fr: L’Usine Nouvelle a rapporté que Blédina avait obtenu la certification B Corp en 2019.
  year: 2020
  sources:
    - publisher: L'Usine Nouvelle
      title: Blédina, Bjorg, Ynsect... Pourquoi les pépites de l'agroalimentaire optent pour la certification B Corp
      url: https://www.usinenouvelle.com/article/le-b-corp-redore-l-image-de-l-agroalimentaire.N1055944

- brand: Good Goût
  categories: [baby food]
  regions: [FR]
  finding:
    en: L'Usine Nouvelle reported that the organic baby food maker Good Goût gained B Corp certification in 2020.
    fr: L’Usine Nouvelle a rapporté que Good Goût, fabricant d’aliments bio pour bébés, avait obtenu la certification B Corp en 2020.
  year: 2020
  sources:
    - publisher: L'Usine Nouvelle
      title: Blédina, Bjorg, Ynsect... Pourquoi les pépites de l'agroalimentaire optent pour la certification B Corp
      url: https://www.usinenouvelle.com/article/le-b-corp-redore-l-image-de-l-agroalimentaire.N1055944

- brand: Once Upon a Farm
  categories: [baby food]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Once Upon a Farm LLC in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Once Upon a Farm LLC dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Once Upon a Farm LLC'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/once-upon-a-farm-llc

- brand: Equifruit
  categories: [bananas]
  regions: [CA, US]
  finding:
    en: The retailer Farm Boy describes its supplier Equifruit as a Certified B Corporation that imports organic bananas under Fairtrade standards.
    fr: Le distributeur Farm Boy présente son fournisseur Equifruit comme une entreprise certifiée B Corp qui importe des bananes bio selon les normes Fairtrade.
  sources:
    - publisher: Farm Boy
      title: 'Going Bananas: Equifruit'
      url: https://www.farmboy.ca/blog/going-bananas-equifruit/

- brand: Monoprix
  categories: [bananas]
  regions: [FR]
  finding:
    en: Forum de l'Engagement reported that in 2018 all the bananas sold at Monoprix were organic and fair trade.
    fr: Le Forum de l’Engagement a rapporté qu’en 2018, toutes les bananes vendues chez Monoprix étaient bio et équitables.
  year: 2018
  sources:
    - publisher: Forum de l'Engagement
      title: Fair trade at Monoprix
      isTitleDescriptive: true
      url: https://forum-engagement.org/?p=1000010092

- brand: Sainsbury's
  categories: [bananas]
  regions: [GB]
  finding:
    en: The Fairtrade Foundation lists Sainsbury's as selling only Fairtrade bananas.
    fr: La Fairtrade Foundation cite Sainsbury’s comme ne vendant que des bananes Fairtrade.
  sources:
    - publisher: Fairtrade Foundation
      title: Buying Fairtrade bananas
      isTitleDescriptive: true
      url: https://fairtrade.org.uk/Buying-Fairtrade/Bananas

- brand: Waitrose
  categories: [bananas]
  regions: [GB]
  finding:
    en: The Fairtrade Foundation lists Waitrose as selling only Fairtrade bananas.
    fr: La Fairtrade Foundation cite Waitrose comme ne vendant que des bananes Fairtrade.
  sources:
    - publisher: Fairtrade Foundation
      title: Buying Fairtrade bananas
      isTitleDescriptive: true
      url: https://fairtrade.org.uk/Buying-Fairtrade/Bananas

- brand: Happy Valley Meat
  categories: [beef, lamb]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Happy Valley Meat Company in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Happy Valley Meat Company dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Happy Valley Meat Company'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/happy-valley-meat-company

- brand: Panorama Organic
  categories: [beef]
  regions: [US]
  finding:
    en: In 2021 Panorama Organic announced it would enrol nearly a million acres of certified organic ranchland in the National Audubon Society's bird habitat programme.
    fr: En 2021, Panorama Organic a annoncé qu’elle inscrirait près d’un million d’acres de pâturages certifiés bio au programme d’habitat des oiseaux de la National Audubon Society.
  year: 2021
  sources:
    - publisher: MEAT+POULTRY
      title: Panorama Organic Grass-Fed Meats partners with National Audubon Society
      isTitleDescriptive: true
      url: https://www.meatpoultry.com/articles/24781-panorama-organic-grass-fed-meats-partners-with-national-audubon-society

- brand: Walden Local Meat
  categories: [beef, pork, chicken]
  regions: [US]
  finding:
    en: B Lab's 2018 Best for the World list of Certified B Corporations included Walden Local Meat in its Community category.
    fr: Le palmarès Best for the World 2018 de B Lab, qui distingue des entreprises certifiées B Corp, citait Walden Local Meat dans la catégorie Collectivité.
  year: 2018
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Walden Local Meat'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/walden-local-meat

- brand: '4 Pines'
  categories: [beer]
  regions: [AU]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included 4 Pines Brewing Company in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait 4 Pines Brewing Company dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: 4 Pines Brewing Company'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/4-pines-brewing-company

- brand: Brasserie New Deal
  categories: [beer]
  regions: [CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Brasserie NewDeal Brewing Co. in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Brasserie NewDeal Brewing Co. dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Brasserie NewDeal Brewing Co.'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/brasserie-newdeal-brewing-co

- brand: Brewgooder
  categories: [beer]
  regions: [GB]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Brewgooder in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Brewgooder dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Brewgooder'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/brewgooder

- brand: Fat Tire
  categories: [beer]
  regions: [US]
  finding:
    en: Thrillist reported in 2020 that SCS Global Services had certified Fat Tire carbon neutral, based on renewable energy and purchased offsets.
    fr: Thrillist a rapporté en 2020 que SCS Global Services avait certifié Fat Tire neutre en carbone, sur la base d’énergie renouvelable et de crédits de compensation achetés.
  year: 2020
  sources:
    - publisher: Thrillist
      title: Fat Tire Just Became the First Nationally Available Carbon-Neutral Beer in the US
      url: https://www.thrillist.com/fat-tire-carbon-neutral-new-belgium-beer

- brand: Meteor
  categories: [beer]
  regions: [FR]
  finding:
    en: L'Usine Nouvelle reported in 2022 that returnable bottles made up 60% of the Alsace brewery Meteor's bottled volume.
    fr: L’Usine Nouvelle a rapporté en 2022 que la consigne représentait 60 % des volumes en bouteille de la brasserie alsacienne Meteor.
  year: 2022
  sources:
    - publisher: L'Usine Nouvelle
      title: La brasserie Meteor poursuit ses efforts en faveur de la consigne pour réemploi
      isTitleDescriptive: true
      url: https://www.usinenouvelle.com/article/drinks-stories-la-brasserie-meteor-poursuit-ses-efforts-en-faveur-de-la-consigne-pour-reemploi.N1773572

- brand: North Coast Brewing
  categories: [beer]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included North Coast Brewing Co., Inc. in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait North Coast Brewing Co., Inc. dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: North Coast Brewing Co., Inc.'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/north-coast-brewing-co-inc

- brand: Emmy's Organics
  categories: [biscuits]
  regions: [US]
  finding:
    en: B Lab's 2018 Best for the World list of Certified B Corporations included Emmy's Organics in its Environment category.
    fr: Le palmarès Best for the World 2018 de B Lab, qui distingue des entreprises certifiées B Corp, citait Emmy’s Organics dans la catégorie Environnement.
  year: 2018
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Emmy''s Organics'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/emmys-organics

- brand: Lidl
  categories: [biscuits, spreads]
  regions: [DE, GB, FR, ES]
  finding:
    en: WWF's 2024 Palm Oil Buyers Scorecard ranked Lidl in its top five for palm oil sourcing.
    fr: Le classement 2024 des acheteurs d’huile de palme du WWF a placé Lidl dans les cinq premiers pour son approvisionnement.
  year: 2024
  sources:
    - publisher: WWF
      title: WWF launches Palm Oil Buyers Scorecard 2024
      isTitleDescriptive: true
      url: https://wwf.panda.org/discover/our_focus/food_practice/sustainable_production/palm_oil/news_updates/?11153466/WW-launches-palm-oil-buyers-scorecard-2024

- brand: Marks & Spencer
  categories: [biscuits, spreads]
  regions: [GB]
  finding:
    en: WWF's 2024 Palm Oil Buyers Scorecard ranked Marks & Spencer in its top five for palm oil sourcing.
    fr: Le classement 2024 des acheteurs d’huile de palme du WWF a placé Marks & Spencer dans les cinq premiers pour son approvisionnement.
  year: 2024
  sources:
    - publisher: WWF
      title: WWF launches Palm Oil Buyers Scorecard 2024
      isTitleDescriptive: true
      url: https://wwf.panda.org/discover/our_focus/food_practice/sustainable_production/palm_oil/news_updates/?11153466/WW-launches-palm-oil-buyers-scorecard-2024

- brand: Belu
  categories: [bottled water]
  regions: [GB]
  finding:
    en: Belu says that since December 2019 its plastic bottles have been made entirely of recycled plastic, and that it also offers refill and filtration systems.
    fr: Belu affirme que ses bouteilles en plastique sont entièrement en plastique recyclé depuis décembre 2019, et qu’elle propose aussi des systèmes de recharge et de filtration.
  year: 2019
  sources:
    - publisher: Retail Times (company statement)
      title: Karen Lynch, CEO ethical water company, Belu, responds to today’s Green Alliance report
      url: https://www.retailtimes.co.uk/karen-lynch-ceo-ethical-water-company-belu-responds-to-todays-green-alliance-report/

- brand: JUST
  categories: [bottled water]
  regions: [US]
  finding:
    en: B Lab's 2018 Best for the World list of Certified B Corporations included JUST Goods, Inc. in its Environment category.
    fr: Le palmarès Best for the World 2018 de B Lab, qui distingue des entreprises certifiées B Corp, citait JUST Goods, Inc. dans la catégorie Environnement.
  year: 2018
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: JUST Goods, Inc.'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/just-goods-inc

- brand: Wildfarmed
  categories: [bread]
  regions: [GB]
  finding:
    en: BusinessGreen reported in 2022 that Marks & Spencer had begun stocking Wildfarmed bread, made with wheat that the retailer said was grown in mixed fields to restore soil and biodiversity.
    fr: BusinessGreen a rapporté en 2022 que Marks & Spencer avait commencé à vendre le pain Wildfarmed, fait d’un blé cultivé, selon l’enseigne, en cultures associées pour restaurer les sols et la biodiversité.
  year: 2022
  sources:
    - publisher: BusinessGreen
      title: M&S stocks Wildfarmed bread made with regenerative flour
      isTitleDescriptive: true
      url: https://www.businessgreen.com/news/4057853/teams-wildfarmed-stock-bread-regenerative-flour

- brand: Findus
  categories: [breaded fish]
  regions: [FR]
  finding:
    en: Replying to a consumer group's criticism of breaded fish, Findus said that all of its breaded fish was MSC certified and made without palm oil.
    fr: En réponse aux critiques d’une association de consommateurs sur le poisson pané, Findus a déclaré que tous ses poissons panés étaient certifiés MSC et sans huile de palme.
  sources:
    - publisher: Produits de la mer
      title: 'Poisson pané : Findus riposte'
      url: https://guide.pdm-seafoodmag.com/index.php/lactualite/detail/items/poisson-pane-findus-riposte.html

- brand: Jordans
  categories: [cereal, oats]
  regions: [GB]
  finding:
    en: The Wildlife Trusts, a partner in the scheme, reported that Jordans' oat growers managed 28% of their land for wildlife between 2020 and 2021.
    fr: Les Wildlife Trusts, partenaires du programme, ont rapporté que les producteurs d’avoine de Jordans avaient géré 28 % de leurs terres pour la faune sauvage entre 2020 et 2021.
  year: 2021
  sources:
    - publisher: The Wildlife Trusts
      title: Nature-friendly farming group helps wildlife across 28% of their land
      isTitleDescriptive: true
      url: https://www.wildlifetrusts.org/news/nature-friendly-farming-group-helps-wildlife

- brand: Nature's Path
  categories: [cereal, oats]
  regions: [US, CA]
  finding:
    en: Nature's Path launched a Regenerative Organic Certified oatmeal range in 2024 and funds Canadian oat farmers seeking that certification, the trade press reported.
    fr: Selon la presse professionnelle, Nature’s Path a lancé en 2024 une gamme de gruau certifiée Regenerative Organic et finance des producteurs d’avoine canadiens qui visent cette certification.
  year: 2024
  sources:
    - publisher: Milling Middle East & Africa
      title: Nature's Path launches line of regenerative organic oatmeal
      isTitleDescriptive: true
      url: https://www.millingmea.com/natures-path-launches-line-of-regenerative-organic-oatmeal/

- brand: Nature's Path
  categories: [cereal]
  regions: [US, CA]
  finding:
    en: The Cornucopia Institute's 2017 review of snack bars singled out Nature's Path for having all its product lines certified organic.
    fr: L’étude 2017 du Cornucopia Institute sur les barres de collation a distingué Nature’s Path, dont toutes les gammes étaient certifiées bio.
  year: 2017
  sources:
    - publisher: The Cornucopia Institute
      title: Choosing the Healthiest Organic Snack Bar Brands
      url: https://www.cornucopia.org/2017/09/raising-the-bar/

- brand: Rogue Creamery
  categories: [cheese]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Rogue Creamery in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Rogue Creamery dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Rogue Creamery'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/rogue-creamery

- brand: Bell & Evans
  categories: [chicken]
  regions: [US]
  finding:
    en: Slow Food Philadelphia reported that the Cornucopia Institute's organic poultry scorecard rated Bell & Evans 4 out of 5.
    fr: Slow Food Philadelphia a rapporté que le classement des volailles bio du Cornucopia Institute avait noté Bell & Evans 4 sur 5.
  sources:
    - publisher: Slow Food Philadelphia
      title: All About Organic Poultry
      url: https://slowfoodphilly.org/all-about-organic-poultry

- brand: Loué
  categories: [chicken, eggs]
  regions: [FR]
  finding:
    en: France Bleu reported in 2022 that Loué chicken and eggs received A or B, the two highest grades, on the Planet-score environmental label.
    fr: France Bleu a rapporté en 2022 que les poulets et les œufs de Loué avaient obtenu A ou B, les deux meilleures notes, à l’étiquetage environnemental Planet-score.
  year: 2022
  sources:
    - publisher: France Bleu
      title: En Mayenne et en Sarthe, les poulets Loué affichent l'étiquette Planet-score
      isTitleDescriptive: true
      url: https://www.francebleu.fr/infos/agriculture-peche/en-mayenne-et-en-sarthe-les-poulets-loue-sont-les-premiers-produits-a-affiche-l-etiquette-planet-1657444556

- brand: Marks & Spencer
  categories: [chicken]
  regions: [GB]
  finding:
    en: The Grocer reported that Marks & Spencer switched its fresh chicken to a slower-growing, higher-welfare breed in 2022.
    fr: The Grocer a rapporté que Marks & Spencer avait adopté en 2022, pour son poulet frais, une souche à croissance plus lente, meilleure pour le bien-être animal.
  sources:
    - publisher: The Grocer
      title: M&S cuts chicken stocking densities
      isTitleDescriptive: true
      url: https://thegrocer.co.uk/news/mands-cuts-chicken-stocking-densities-in-latest-animal-welfare-commitment/693006.article

- brand: Waitrose
  categories: [chicken]
  regions: [GB]
  finding:
    en: Waitrose announced that all its own-brand chicken would meet the Better Chicken Commitment's welfare standards by the end of August 2025.
    fr: Waitrose a annoncé que tout le poulet de sa marque respecterait les normes de bien-être du Better Chicken Commitment d’ici fin août 2025.
  year: 2025
  sources:
    - publisher: Quality Food Awards
      title: Waitrose sets new benchmark in animal welfare with full BCC compliance and transparency
      url: http://ukdrink.qualityfoodawards.com/QFA2025/en/node/newsarticle-waitrose-sets-new-benchmark-in-animal-welfare-with-full-bcc-compliance-and-transparency?type=NewsArticle

- brand: Wegmans
  categories: [chicken]
  regions: [US]
  finding:
    en: Slow Food Philadelphia reported that the Cornucopia Institute's organic poultry scorecard rated Wegmans' organic poultry 4 out of 5.
    fr: Slow Food Philadelphia a rapporté que le classement des volailles bio du Cornucopia Institute avait noté la volaille bio de Wegmans 4 sur 5.
  sources:
    - publisher: Slow Food Philadelphia
      title: All About Organic Poultry
      url: https://slowfoodphilly.org/all-about-organic-poultry

- brand: Alter Eco (US)
  categories: [chocolate]
  regions: [US, CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Alter Eco in its Overall category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Alter Eco dans la catégorie Ensemble des critères.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Alter Eco'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/alter-eco

- brand: Beyond Good
  categories: [chocolate]
  regions: [US]
  finding:
    en: The 2025 Chocolate Scorecard gave Beyond Good its Good Egg award in the small-company class.
    fr: Le Chocolate Scorecard 2025 a décerné à Beyond Good son prix Good Egg dans la catégorie des petites entreprises.
  year: 2025
  sources:
    - publisher: Confectionery Production
      title: Latest industry chocolate scorecard names sector’s most sustainable and transparent performers
      url: https://www.confectioneryproduction.com/news/52304/latest-industry-chocolate-scorecard-names-sectors-most-sustainable-and-transparent-performers/

- brand: Camino
  categories: [chocolate, sugar]
  regions: [CA]
  finding:
    en: Ottawa Life reported in 2019 that Camino is a fair trade and organic brand run by a worker co-operative that imports Fairtrade cocoa and sugar and works with 25 producer co-ops.
    fr: Ottawa Life a rapporté en 2019 que Camino est une marque équitable et bio, gérée par une coopérative de travail qui importe du cacao et du sucre Fairtrade et travaille avec 25 coopératives de producteurs.
  year: 2019
  sources:
    - publisher: Ottawa Life
      title: Ottawa company La Siembra celebrates 20 years of fair trade chocolate
      url: https://ottawalife.com/article/ottawa-company-la-siembra-celebrates-20-years-of-fair-trade-chocolate

- brand: Divine Chocolate
  categories: [chocolate]
  regions: [GB, US]
  finding:
    en: Food Logistics reported that Green America's chocolate scorecard, which focuses on child labour and deforestation, gave Divine an A.
    fr: Food Logistics a rapporté que le classement du chocolat de Green America, centré sur le travail des enfants et la déforestation, avait donné un A à Divine Chocolate.
  sources:
    - publisher: Food Logistics
      title: Green America Chocolate Scorecard grades for chocolate brands
      isTitleDescriptive: true
      url: https://www.foodlogistics.com/safety-security/risk-compliance/news/21091672/child-labor-found-in-halloween-candy

- brand: Endangered Species Chocolate
  categories: [chocolate]
  regions: [US, CA]
  finding:
    en: Food Logistics reported that Green America's chocolate scorecard, which focuses on child labour and deforestation, gave Endangered Species an A.
    fr: Food Logistics a rapporté que le classement du chocolat de Green America, centré sur le travail des enfants et la déforestation, avait donné un A à Endangered Species Chocolate.
  sources:
    - publisher: Food Logistics
      title: Green America Chocolate Scorecard grades for chocolate brands
      isTitleDescriptive: true
      url: https://www.foodlogistics.com/safety-security/risk-compliance/news/21091672/child-labor-found-in-halloween-candy

- brand: Equal Exchange
  categories: [chocolate]
  regions: [US]
  finding:
    en: Food Logistics reported that Green America's chocolate scorecard, which focuses on child labour and deforestation, gave Equal Exchange an A.
    fr: Food Logistics a rapporté que le classement du chocolat de Green America, centré sur le travail des enfants et la déforestation, avait donné un A à Equal Exchange.
  sources:
    - publisher: Food Logistics
      title: Green America Chocolate Scorecard grades for chocolate brands
      isTitleDescriptive: true
      url: https://www.foodlogistics.com/safety-security/risk-compliance/news/21091672/child-labor-found-in-halloween-candy

- brand: Ethiquable
  categories: [chocolate, coffee]
  regions: [FR, BE, ES]
  finding:
    en: Belgium's Trade for Development Centre reported in 2025 that Ethiquable sells organic, fair trade chocolate and coffee and says it buys only from small-producer co-operatives.
    fr: Le Trade for Development Centre belge a rapporté en 2025 qu’Ethiquable vend du chocolat et du café bio et équitables et dit n’acheter qu’à des coopératives de petits producteurs.
  year: 2025
  sources:
    - publisher: Trade for Development Centre (Enabel)
      title: Ethiquable défend un commerce équitable vraiment équitable
      isTitleDescriptive: true
      url: https://tdc-enabel.be/fr/2025/02/18/ethiquable-defend-un-commerce-equitable-vraiment-equitable

- brand: Mars
  categories: [chocolate]
  regions: [GLOBAL]
  finding:
    en: The 2025 Chocolate Scorecard listed Mars Wrigley among its best-rated chocolate companies and recognised its work supporting women.
    fr: Le Chocolate Scorecard 2025 a cité Mars Wrigley parmi les chocolatiers les mieux notés et a salué son action en faveur des femmes.
  year: 2025
  sources:
    - publisher: Be Slavery Free (Chocolate Scorecard)
      title: Media Release for 6th Edition of The Chocolate Scorecard
      url: https://chocolatescorecard.com/media

- brand: Monoprix
  categories: [chocolate]
  regions: [FR]
  finding:
    en: Forum de l'Engagement reported that in 2019 all of Monoprix's own-brand chocolate bars carried the Max Havelaar fair trade label.
    fr: Le Forum de l’Engagement a rapporté qu’en 2019, toutes les tablettes de chocolat de la marque Monoprix étaient labellisées Max Havelaar.
  year: 2019
  sources:
    - publisher: Forum de l'Engagement
      title: Fair trade at Monoprix
      isTitleDescriptive: true
      url: https://forum-engagement.org/?p=1000010092

- brand: Nestlé
  categories: [chocolate]
  regions: [GLOBAL]
  finding:
    en: The 2025 Chocolate Scorecard listed Nestlé among its best-rated chocolate companies.
    fr: Le Chocolate Scorecard 2025 a cité Nestlé parmi les chocolatiers les mieux notés.
  year: 2025
  sources:
    - publisher: Be Slavery Free (Chocolate Scorecard)
      title: Media Release for 6th Edition of The Chocolate Scorecard
      url: https://chocolatescorecard.com/media

- brand: Ritter Sport
  categories: [chocolate]
  regions: [GLOBAL]
  finding:
    en: The 2025 Chocolate Scorecard listed Ritter Sport among its best-rated chocolate companies.
    fr: Le Chocolate Scorecard 2025 a cité Ritter Sport parmi les chocolatiers les mieux notés.
  year: 2025
  sources:
    - publisher: Be Slavery Free (Chocolate Scorecard)
      title: Media Release for 6th Edition of The Chocolate Scorecard
      url: https://chocolatescorecard.com/media

- brand: Tony's Chocolonely
  categories: [chocolate]
  regions: [US, CA, GB, FR, DE, AU, NL]
  finding:
    en: The 2025 Chocolate Scorecard, which rates traceability, farmer income, child labour and deforestation efforts, ranked Tony's Chocolonely first among large companies.
    fr: Le Chocolate Scorecard 2025, qui note la traçabilité, le revenu des producteurs et les efforts contre le travail des enfants et la déforestation, a classé Tony’s Chocolonely en tête des grandes entreprises.
  year: 2025
  sources:
    - publisher: Be Slavery Free (Chocolate Scorecard)
      title: Media Release for 6th Edition of The Chocolate Scorecard
      url: https://chocolatescorecard.com/media

- brand: Valrhona
  categories: [chocolate]
  regions: [FR, US, GB]
  finding:
    en: L'Usine Nouvelle reported that Valrhona gained B Corp certification in 2020.
    fr: L’Usine Nouvelle a rapporté que Valrhona avait obtenu la certification B Corp en 2020.
  year: 2020
  sources:
    - publisher: L'Usine Nouvelle
      title: Blédina, Bjorg, Ynsect... Pourquoi les pépites de l'agroalimentaire optent pour la certification B Corp
      url: https://www.usinenouvelle.com/article/le-b-corp-redore-l-image-de-l-agroalimentaire.N1055944

- brand: Grove Collaborative
  categories: [cleaning products]
  regions: [US]
  finding:
    en: The US EPA named Grove Collaborative a Safer Choice Partner of the Year in 2022.
    fr: L’EPA américaine a nommé Grove Collaborative partenaire Safer Choice de l’année en 2022.
  year: 2022
  sources:
    - publisher: US Environmental Protection Agency
      title: Six California Entities Receive EPA Safer Choice Awards for Chemical Safety
      url: https://www.epa.gov/newsreleases/six-california-entities-receive-epa-safer-choice-awards-chemical-safety

- brand: Dr. Bronner's
  categories: [coconut oil]
  regions: [US, CA]
  finding:
    en: WholeFoods Magazine reported in 2020 that Dr. Bronner's virgin coconut oil was its first Regenerative Organic Certified product.
    fr: WholeFoods Magazine a rapporté en 2020 que l’huile de coco vierge de Dr. Bronner’s était son premier produit certifié Regenerative Organic.
  year: 2020
  sources:
    - publisher: WholeFoods Magazine
      title: Dr. Bronner's releases 2020 All-One Report, Regenerative Organic Certified product
      isTitleDescriptive: true
      url: https://wholefoodsmagazine.com/articles/12543-dr-bronner-s-releases-2020-all-one-report-regen-organic-certified-product

- brand: Bird & Wild
  categories: [coffee]
  regions: [GB]
  finding:
    en: Ethical Consumer's coffee guide gave Bird & Wild its top rating for environmental reporting and noted that it sold only certified organic coffee.
    fr: Le guide du café d’Ethical Consumer a donné à Bird & Wild sa meilleure note pour l’information environnementale et a relevé que la marque ne vendait que du café certifié bio.
  sources:
    - publisher: Ethical Consumer
      title: Shopping guide to ground coffee
      isTitleDescriptive: true
      url: http://ethicalconsumer.org/buyersguides/drink/groundcoffee.aspx

- brand: Birds & Beans
  categories: [coffee]
  regions: [US]
  finding:
    en: The Boston Globe reported in 2021 that Birds & Beans buys from small shade farms and holds Smithsonian Bird Friendly, USDA Organic and Fairtrade certification.
    fr: Le Boston Globe a rapporté en 2021 que Birds & Beans achète à de petites fermes sous ombrage et détient les certifications Smithsonian Bird Friendly, USDA Organic et Fairtrade.
  year: 2021
  sources:
    - publisher: The Boston Globe
      title: This local coffee company is for the birds in all the right ways
      url: https://www.bostonglobe.com/2021/01/12/lifestyle/this-local-coffee-company-is-birds-all-right-ways/

- brand: Birds & Beans Canada
  categories: [coffee]
  regions: [CA]
  finding:
    en: The retailer Wild Birds Unlimited describes Birds & Beans Canada as an early adopter of Smithsonian Bird Friendly certification.
    fr: Le distributeur Wild Birds Unlimited présente Birds & Beans Canada comme l’un des premiers à avoir adopté la certification Smithsonian Bird Friendly.
  sources:
    - publisher: Wild Birds Unlimited
      title: Birds & Beans coffee
      isTitleDescriptive: true
      url: https://canton.wbu.com/birds-and-beans-coffee

- brand: Cafédirect
  categories: [coffee]
  regions: [GB]
  finding:
    en: Triodos Bank, which backed its share offer, reported in 2024 that Cafédirect is entirely Fairtrade and has farmers on its board.
    fr: La banque Triodos, qui a soutenu son émission d’actions, a rapporté en 2024 que Cafédirect est entièrement Fairtrade et compte des producteurs à son conseil d’administration.
  year: 2024
  sources:
    - publisher: Triodos Bank
      title: 'Cafédirect: brewing change in the coffee sector'
      isTitleDescriptive: true
      url: https://triodos.co.uk/articles/2024/cafedirect-brewing-change-in-the-coffee-sector

- brand: Coffee Circle
  categories: [coffee]
  regions: [DE]
  finding:
    en: B Lab's 2018 Best for the World list of Certified B Corporations included Coffee Circle in its Community category.
    fr: Le palmarès Best for the World 2018 de B Lab, qui distingue des entreprises certifiées B Corp, citait Coffee Circle dans la catégorie Collectivité.
  year: 2018
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Coffee Circle'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/coffee-circle

- brand: Dean's Beans
  categories: [coffee]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Dean's Beans Organic Coffee Company in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Dean’s Beans Organic Coffee Company dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Dean''s Beans Organic Coffee Company'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/deans-beans-organic-coffee-company

- brand: Larry's Coffee
  categories: [coffee]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Larry's Coffee in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Larry’s Coffee dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Larry''s Coffee'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/larrys-coffee

- brand: Malongo
  categories: [coffee]
  regions: [FR]
  finding:
    en: Max Havelaar France says that Malongo has imported Fairtrade coffee since 1992 and launched the first labelled fair trade coffee in French supermarkets in 1997.
    fr: Max Havelaar France indique que Malongo importe du café Fairtrade depuis 1992 et a lancé en 1997 le premier café équitable labellisé vendu en grande surface en France.
  sources:
    - publisher: Max Havelaar France
      title: 'Malongo : « les petits producteurs font les grands cafés ! »'
      url: https://www.fairtrade.net/maxhavelaarfrance-fr/engagement-entreprises/avantages-de-la-certification/temoignages-entreprises/malongo-les-petits-producteurs-font-les-grands-cafes.html

- brand: Peace Coffee
  categories: [coffee]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Peace Coffee in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Peace Coffee dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Peace Coffee'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/peace-coffee

- brand: Salt Spring Coffee
  categories: [coffee]
  regions: [CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Salt Spring Coffee in its Overall category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Salt Spring Coffee dans la catégorie Ensemble des critères.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Salt Spring Coffee'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/salt-spring-coffee

- brand: La Tourangelle
  categories: [cooking oil]
  regions: [US]
  finding:
    en: Gourmet News reported that La Tourangelle had released a small run of regeneratively grown organic sunflower oil and a vegetable oil in a fully recycled plastic bottle.
    fr: Gourmet News a rapporté que La Tourangelle avait lancé une petite série d’huile de tournesol bio issue de l’agriculture régénératrice et une huile végétale en bouteille de plastique entièrement recyclé.
  sources:
    - publisher: Gourmet News
      title: Oils to Help Heal the Planet
      url: https://gourmetnews.com/oils-to-help-heal-the-planet

- brand: Bio-D
  categories: [detergent]
  regions: [GB]
  finding:
    en: Ethical Consumer's laundry detergent guide gave Bio-D its top rating on toxic chemicals.
    fr: Le guide des lessives d’Ethical Consumer a donné à Bio-D sa meilleure note sur les substances toxiques.
  sources:
    - publisher: Ethical Consumer
      title: Shopping guide to laundry detergents
      isTitleDescriptive: true
      url: https://www.ethicalconsumer.org/home-garden/shopping-guide/laundry-detergents

- brand: ECOS
  categories: [detergent, dish soap, cleaning products]
  regions: [US, CA]
  finding:
    en: The US EPA named ECOS a Safer Choice Partner of the Year in 2022, noting that 86% of its products carried the certification.
    fr: L’EPA américaine a nommé ECOS partenaire Safer Choice de l’année en 2022, en relevant que 86 % de ses produits portaient cette certification.
  year: 2022
  sources:
    - publisher: US Environmental Protection Agency
      title: Six California Entities Receive EPA Safer Choice Awards for Chemical Safety
      url: https://www.epa.gov/newsreleases/six-california-entities-receive-epa-safer-choice-awards-chemical-safety

- brand: Ecozone
  categories: [detergent]
  regions: [GB]
  finding:
    en: Ethical Consumer's laundry detergent guide gave Ecozone its top rating on toxic chemicals.
    fr: Le guide des lessives d’Ethical Consumer a donné à Ecozone sa meilleure note sur les substances toxiques.
  sources:
    - publisher: Ethical Consumer
      title: Shopping guide to laundry detergents
      isTitleDescriptive: true
      url: https://www.ethicalconsumer.org/home-garden/shopping-guide/laundry-detergents

- brand: Faith in Nature
  categories: [detergent]
  regions: [GB]
  finding:
    en: Ethical Consumer gave the company Faith in Nature its top rating on toxic chemicals in its laundry detergent guide.
    fr: Dans son guide des lessives, Ethical Consumer a donné à l’entreprise Faith in Nature sa meilleure note sur les substances toxiques.
  sources:
    - publisher: Ethical Consumer
      title: Shopping guide to laundry detergents
      isTitleDescriptive: true
      url: https://www.ethicalconsumer.org/home-garden/shopping-guide/laundry-detergents

- brand: Meliora
  categories: [detergent, cleaning products]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Meliora Cleaning Products in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Meliora Cleaning Products dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Meliora Cleaning Products'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/meliora-cleaning-products

- brand: Seventh Generation
  categories: [detergent, dish soap, cleaning products]
  regions: [US, CA]
  finding:
    en: The US EPA named Seventh Generation a Safer Choice Partner of the Year in 2019 for products made with safer chemicals.
    fr: L’EPA américaine a nommé Seventh Generation partenaire Safer Choice de l’année en 2019 pour ses produits formulés avec des substances plus sûres.
  year: 2019
  sources:
    - publisher: US Environmental Protection Agency
      title: EPA Announces 2019 Safer Choice Partner of the Year Award Winners
      url: https://www.epa.gov/newsreleases/epa-announces-2019-safer-choice-partner-year-award-winners

- brand: L'Arbre Vert
  categories: [dish soap, detergent, cleaning products]
  regions: [FR, CA]
  finding:
    en: L'Arbre Vert says it first gained the EU Ecolabel in 2003 and that most of its range sold in Canada holds or is seeking that label.
    fr: L’Arbre Vert dit avoir obtenu son premier Écolabel européen en 2003 et affirme que l’essentiel de sa gamme vendue au Canada détient ce label ou l’a demandé.
  sources:
    - publisher: L'Arbre Vert (company statement)
      title: L'Arbre Vert certifications
      isTitleDescriptive: true
      url: https://www.larbrevert.ca/en/node/148

- brand: Marks & Spencer
  categories: [eggs]
  regions: [GB]
  finding:
    en: Marks & Spencer says that all the eggs it sells or uses as an ingredient are free range.
    fr: Marks & Spencer affirme que tous les œufs qu’il vend ou utilise comme ingrédient sont de plein air.
  sources:
    - publisher: Marks & Spencer (company statement)
      title: '100% Free Range Eggs'
      url: https://corporate.marksandspencer.com/sustainability/food-and-household/product-standards/raw-materials-commodities-and-ingredients/eggs

- brand: OrgaNick
  categories: [eggs]
  regions: [US]
  finding:
    en: The Cornucopia Institute's organic egg scorecard gave OrgaNick its top five-egg rating.
    fr: Le classement des œufs bio du Cornucopia Institute a donné à OrgaNick sa meilleure note, cinq œufs.
  sources:
    - publisher: The Cornucopia Institute
      title: OrgaNick Eggs
      url: https://cornucopia.org/scorecard/eggs/organick-eggs

- brand: Pete & Gerry's
  categories: [eggs]
  regions: [US]
  finding:
    en: Pete & Gerry's says it has been a Certified B Corporation since 2013.
    fr: Pete & Gerry’s dit être certifiée B Corp depuis 2013.
  sources:
    - publisher: Pete & Gerry's (company statement)
      title: Why Pete & Gerry's Is Proud to Be a Certified B Corporation
      url: https://peteandgerrys.com/blog/what-is-a-b-corporation

- brand: Vital Farms
  categories: [eggs]
  regions: [US]
  finding:
    en: The Responsibly Different podcast reported that Vital Farms became a Certified B Corporation in 2015 and sells Certified Humane pasture-raised eggs.
    fr: Le podcast Responsibly Different a rapporté que Vital Farms a été certifiée B Corp en 2015 et vend des œufs de poules élevées au pâturage, labellisés Certified Humane.
  sources:
    - publisher: Responsibly Different
      title: Vital Farms
      url: https://responsiblydifferent.com/podcast/vitalfarms/

- brand: Waitrose
  categories: [eggs]
  regions: [GB]
  finding:
    en: Waitrose says that it has sold only free-range eggs since 2008, including those used as ingredients.
    fr: Waitrose affirme ne vendre que des œufs de plein air depuis 2008, y compris ceux utilisés comme ingrédients.
  sources:
    - publisher: Waitrose (company statement)
      title: Waitrose's standards for laying hens
      isTitleDescriptive: true
      url: https://www.waitrose.com/ecom/content/sustainability/animal-welfare/hens

- brand: GoodPop
  categories: [ice cream]
  regions: [US]
  finding:
    en: B Lab's 2018 Best for the World list of Certified B Corporations included GoodPop in its Community category.
    fr: Le palmarès Best for the World 2018 de B Lab, qui distingue des entreprises certifiées B Corp, citait GoodPop dans la catégorie Collectivité.
  year: 2018
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: GoodPop'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/goodpop

- brand: Jeni's
  categories: [ice cream]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Jeni's Splendid Ice Creams in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Jeni’s Splendid Ice Creams dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Jeni''s Splendid Ice Creams'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/jenis-splendid-ice-creams

- brand: Quorn
  categories: [meat alternatives]
  regions: [GB]
  finding:
    en: Energy Live News reported in 2020 that Quorn was publishing carbon footprints, certified by the Carbon Trust, for its 30 best-selling products.
    fr: Energy Live News a rapporté en 2020 que Quorn publiait l’empreinte carbone, certifiée par le Carbon Trust, de ses 30 produits les plus vendus.
  year: 2020
  sources:
    - publisher: Energy Live News
      title: Quorn introduces carbon labelling
      isTitleDescriptive: true
      url: https://www.energylivenews.com/2020/01/10/quorn-leads-climate-diet-charge-with-carbon-labelling/

- brand: C'est qui le Patron ?!
  categories: [milk]
  regions: [FR]
  finding:
    en: Europe 1 reported in 2024 that the brand pays dairy farmers a fairer price in return for meeting rules set by consumers, which include grazing and GMO-free feed.
    fr: Europe 1 a rapporté en 2024 que la marque paie le lait à un prix plus juste aux éleveurs, en échange d’un cahier des charges fixé par les consommateurs, qui prévoit pâturage et alimentation sans OGM.
  year: 2024
  sources:
    - publisher: Europe 1
      title: How C'est qui le Patron ?! pays dairy farmers
      isTitleDescriptive: true
      url: https://www.europe1.fr/societe/sans-je-ne-serai-plus-producteur-linitiative-cest-qui-le-patron-redonne-le-sourire-aux-agriculteurs-4228913

- brand: Maple Hill
  categories: [milk, yogurt, cheese]
  regions: [US]
  finding:
    en: The Cornucopia Institute's organic dairy scorecard gave the grass-fed brand Maple Hill 1,420 points on a 1,600-point scale.
    fr: Le classement des produits laitiers bio du Cornucopia Institute a donné 1 420 points sur 1 600 à Maple Hill, marque de lait de vaches nourries à l’herbe.
  sources:
    - publisher: The Cornucopia Institute
      title: Maple Hill Creamery
      url: https://www.cornucopia.org/scorecard/dairy/maple-hill-creamery-3/

- brand: Straus Family Creamery
  categories: [milk]
  regions: [US]
  finding:
    en: A profile on genatural.com says Straus sells certified organic milk in returnable glass bottles and powers its home farm with methane captured from manure.
    fr: Selon un portrait publié sur genatural.com, Straus vend du lait certifié bio en bouteilles de verre consignées et alimente sa propre ferme avec le méthane capté du fumier.
  sources:
    - publisher: genatural.com
      title: Straus Family Creamery
      isTitleDescriptive: true
      url: https://www.genatural.com/straus-family-creamery/

- brand: Yeo Valley Organic
  categories: [milk, yogurt, butter, cheese]
  regions: [GB]
  finding:
    en: My Green Pod reported in 2023 that the organic dairy brand Yeo Valley runs a six-year, £2 million soil carbon programme that sampled 25 supplier farms.
    fr: My Green Pod a rapporté en 2023 que la marque laitière bio Yeo Valley mène un programme sur le carbone des sols, de six ans et 2 millions de livres, qui a échantillonné 25 fermes partenaires.
  year: 2023
  sources:
    - publisher: My Green Pod
      title: Investing in our planet
      url: https://www.mygreenpod.com/articles/investing-in-our-planet/

- brand: Damiano
  categories: [nut butter, nuts]
  regions: [IT, FR]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Damiano Spa in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Damiano Spa dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Damiano Spa'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/damiano-spa

- brand: Meridian
  categories: [nut butter]
  regions: [GB]
  finding:
    en: Meridian says its nut butters contain no palm oil and that it holds independent palm-oil-free certification.
    fr: Meridian affirme que ses purées de fruits à coque ne contiennent pas d’huile de palme et qu’elle détient une certification indépendante « sans huile de palme ».
  sources:
    - publisher: Meridian (company statement)
      title: Meridian FAQs
      isTitleDescriptive: true
      url: https://shop.meridianfoods.co.uk/pages/faqs

- brand: Prana
  categories: [nuts]
  regions: [CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included PRANA in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait PRANA dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: PRANA'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/prana-biovegan-inc

- brand: Fratelli Carli
  categories: [olive oil]
  regions: [IT, FR, DE]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Fratelli Carli SpA in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Fratelli Carli SpA dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Fratelli Carli SpA'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/fratelli-carli-spa

- brand: Waitrose
  categories: [olive oil]
  regions: [GB]
  finding:
    en: A 2020 summary of an Ethical Consumer survey says Waitrose confirmed that its olive oil does not involve the night-time machine harvesting that kills songbirds.
    fr: Selon un résumé de 2020 d’une enquête d’Ethical Consumer, Waitrose a confirmé que son huile d’olive n’est pas issue de la récolte mécanique de nuit qui tue des passereaux.
  year: 2020
  sources:
    - publisher: Caversham Bridge
      title: Ecotip – Choose song-bird safe olive oil
      url: https://cavershambridge.org/archives/2379

- brand: Zaytoun
  categories: [olive oil]
  regions: [GB]
  finding:
    en: A 2020 summary of an Ethical Consumer survey says Zaytoun confirmed that its olives are not gathered by the night-time machine harvesting that kills songbirds.
    fr: Selon un résumé de 2020 d’une enquête d’Ethical Consumer, Zaytoun a confirmé que ses olives ne sont pas cueillies par la récolte mécanique de nuit qui tue des passereaux.
  year: 2020
  sources:
    - publisher: Caversham Bridge
      title: Ecotip – Choose song-bird safe olive oil
      url: https://cavershambridge.org/archives/2379

- brand: Alpina Savoie
  categories: [pasta]
  regions: [FR]
  finding:
    en: Réussir reported that a range launched by Alpina Savoie in 2018 uses French durum wheat bought on three-year contracts and tested for pesticide residues.
    fr: Réussir a rapporté qu’une gamme lancée par Alpina Savoie en 2018 utilise du blé dur français acheté par contrats de trois ans et analysé pour les résidus de pesticides.
  year: 2018
  sources:
    - publisher: Réussir
      title: '“Épinette”, une pâte d’Alpina Savoie garantie sans résidu de pesticides'
      url: https://reussir.fr/ladepeche/epinette-une-pate-dalpina-savoie-garantie-sans-residu-de-pesticides

- brand: Chickapea
  categories: [pasta]
  regions: [CA, US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Chickapea in its Overall category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Chickapea dans la catégorie Ensemble des critères.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Chickapea'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/chickapea

- brand: Patagonia Provisions
  categories: [pasta]
  regions: [US]
  finding:
    en: Patagonia Provisions announced in 2022 an organic pasta made partly with Kernza, a perennial grain it says needs no tilling and less water than wheat.
    fr: Patagonia Provisions a annoncé en 2022 des pâtes bio faites en partie de Kernza, une céréale vivace qui, selon elle, se passe de labour et demande moins d’eau que le blé.
  year: 2022
  sources:
    - publisher: NOSH (company release)
      title: Patagonia Provisions Launches Organic Kernza Pasta
      url: https://www.nosh.com/food-wire/2022/patagonia-provisions-launches-organic-kernza-pasta/

- brand: Cérélia
  categories: [pastry]
  regions: [FR, GB]
  finding:
    en: WWF's 2024 Palm Oil Buyers Scorecard ranked Cérélia first, with 23 of 24 points.
    fr: Le classement 2024 des acheteurs d’huile de palme du WWF a placé Cérélia en tête, avec 23 points sur 24.
  year: 2024
  sources:
    - publisher: WWF
      title: WWF launches Palm Oil Buyers Scorecard 2024
      isTitleDescriptive: true
      url: https://wwf.panda.org/discover/our_focus/food_practice/sustainable_production/palm_oil/news_updates/?11153466/WW-launches-palm-oil-buyers-scorecard-2024

- brand: Alpro
  categories: [plant milk]
  regions: [GB, FR, DE, ES, BE]
  finding:
    en: Alpro says it is a Certified B Corporation, reassessed every three years.
    fr: Alpro dit être certifiée B Corp et réévaluée tous les trois ans.
  sources:
    - publisher: Alpro (company statement)
      title: B Corp Month
      url: https://www.alpro.com/uk/news/b-corp-month

- brand: Bjorg
  categories: [plant milk, cereal, biscuits]
  regions: [FR]
  finding:
    en: L'Usine Nouvelle listed the organic brand Bjorg among the French food businesses holding B Corp certification as of 2020.
    fr: L’Usine Nouvelle a cité la marque bio Bjorg parmi les entreprises alimentaires françaises certifiées B Corp en 2020.
  year: 2020
  sources:
    - publisher: L'Usine Nouvelle
      title: Blédina, Bjorg, Ynsect... Pourquoi les pépites de l'agroalimentaire optent pour la certification B Corp
      url: https://www.usinenouvelle.com/article/le-b-corp-redore-l-image-de-l-agroalimentaire.N1055944

- brand: Califia Farms
  categories: [plant milk]
  regions: [US, CA]
  finding:
    en: Califia Farms announced in 2024 that all its bottles in the US and Canada are made of recycled plastic.
    fr: Califia Farms a annoncé en 2024 que toutes ses bouteilles aux États-Unis et au Canada sont en plastique recyclé.
  year: 2024
  sources:
    - publisher: PR Newswire (company release)
      title: Califia Farms converts all North American bottles to 100% recycled plastic
      isTitleDescriptive: true
      url: https://www.prnewswire.com/news-releases/califia-farms-converts-all-north-american-bottles-to-100-recycled-plastic-302071897.html

- brand: Oatly
  categories: [plant milk]
  regions: [GLOBAL]
  finding:
    en: Food in Canada reported in 2023 that Oatly had begun publishing product climate footprints, validated with CarbonCloud, in North America as it already did in Europe.
    fr: Food in Canada a rapporté en 2023 qu’Oatly avait commencé à publier en Amérique du Nord, comme déjà en Europe, l’empreinte climatique de ses produits, validée avec CarbonCloud.
  year: 2023
  sources:
    - publisher: Food in Canada
      title: Oatly introduces climate footprint labelling in North America
      url: https://www.foodincanada.com/consumer-products/oatly-introduces-climate-footprint-labelling-in-north-america/

- brand: Ripple
  categories: [plant milk]
  regions: [US, CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Ripple Foods, PBC in its Changemaker category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Ripple Foods, PBC dans la catégorie Changemaker.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Ripple Foods, PBC'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/ripple-foods-pbc

- brand: Brocéliande
  categories: [pork]
  regions: [FR]
  finding:
    en: Brocéliande announced in 2018 that its Bien Élevé range would come from pigs fed without GMOs and raised without antibiotics from birth, and said that the males are not castrated.
    fr: Brocéliande a annoncé en 2018 que sa gamme Bien Élevé serait issue de porcs nourris sans OGM et élevés sans antibiotique dès la naissance, en précisant que les mâles ne sont pas castrés.
  year: 2018
  sources:
    - publisher: La France Agricole
      title: Porcs sans antibiotique de la naissance à l'abattage
      isTitleDescriptive: true
      url: https://www.lafranceagricole.fr/actualites/elevage/porcs-sans-antibiotique-de-la-naissance-alabattage-1,0,538049227.html

- brand: Co-op (UK)
  categories: [pork]
  regions: [GB]
  finding:
    en: A supermarket survey by Farms Not Factories found that all of Co-op's own-brand fresh pork was RSPCA Assured and outdoor bred.
    fr: Selon une enquête de Farms Not Factories en supermarché, tout le porc frais de la marque Co-op était labellisé RSPCA Assured et né en plein air.
  sources:
    - publisher: Farms Not Factories
      title: Ultimate Guide to Buying Pork at the Supermarket
      url: https://farmsnotfactories.org/articles/ultimate-guide-to-buying-pork-at-the-supermarket

- brand: duBreton
  categories: [pork]
  regions: [CA, US]
  finding:
    en: duBreton stated in 2023 that its pork farms hold USDA Organic, Certified Humane and Global Animal Partnership certifications.
    fr: duBreton a déclaré en 2023 que ses élevages porcins détiennent les certifications USDA Organic, Certified Humane et Global Animal Partnership.
  year: 2023
  sources:
    - publisher: Perishable News (company release)
      title: duBreton farms are now certified by the California Animal Care Program (Prop12)
      url: https://www.perishablenews.com/meatpoultry/dubreton-farms-are-now-certified-by-the-california-animal-care-program-prop12/

- brand: Maple Leaf
  categories: [pork, chicken]
  regions: [CA]
  finding:
    en: Maple Leaf Foods announced in 2019 that it had set science-based emissions targets and was offsetting emissions it had not cut.
    fr: Maple Leaf Foods a annoncé en 2019 avoir fixé des objectifs d’émissions fondés sur la science et compenser les émissions qu’elle n’avait pas réduites.
  year: 2019
  sources:
    - publisher: World Business Council for Sustainable Development
      title: A carbon neutral company NOW
      url: https://wbcsd.org/news/carbon-neutral-company

- brand: Marks & Spencer
  categories: [pork]
  regions: [GB]
  finding:
    en: A supermarket survey by Farms Not Factories found that all of Marks & Spencer's own-brand fresh pork was at least RSPCA Assured and outdoor bred.
    fr: Selon une enquête de Farms Not Factories en supermarché, tout le porc frais de la marque Marks & Spencer était au moins labellisé RSPCA Assured et né en plein air.
  sources:
    - publisher: Farms Not Factories
      title: Ultimate Guide to Buying Pork at the Supermarket
      url: https://farmsnotfactories.org/articles/ultimate-guide-to-buying-pork-at-the-supermarket

- brand: Hodmedod's
  categories: [pulses]
  regions: [GB]
  finding:
    en: The East Anglian Daily Times reported that Hodmedod's works with farmers to sell British-grown pulses and grains, often organic.
    fr: L’East Anglian Daily Times a rapporté que Hodmedod’s travaille avec des agriculteurs pour vendre des légumes secs et des céréales cultivés au Royaume-Uni, souvent bio.
  sources:
    - publisher: East Anglian Daily Times
      title: The British-grown beans, pulses and flours that Hodmedod's sells
      isTitleDescriptive: true
      url: https://www.eadt.co.uk/news/23237855.british-grown-beans-pulses-flours-hodmedods-sell/

- brand: Autour du Riz
  categories: [rice]
  regions: [FR]
  finding:
    en: Ingrébio reported in 2022 that Autour du Riz buys organic rice from small farms on fair trade terms and had trialled a growing method that uses less water in Pakistan.
    fr: Ingrébio a rapporté en 2022 qu’Autour du Riz achète du riz bio à de petites fermes en commerce équitable et avait expérimenté au Pakistan une culture plus sobre en eau.
  year: 2022
  sources:
    - publisher: Ingrébio
      title: Autour du Riz's organic rice from Asia
      isTitleDescriptive: true
      url: https://ingrebio.fr/2022/12/08/autour-du-riz-grands-riz-terroirs-asie-notes-aaa-planet-score/

- brand: Lotus Foods
  categories: [rice]
  regions: [US, CA]
  finding:
    en: Lotus Foods announced in 2020 that its basmati rice, grown by methods it says cut water use and methane, had become Regenerative Organic Certified.
    fr: Lotus Foods a annoncé en 2020 que son riz basmati, cultivé selon des méthodes qui, d’après elle, réduisent l’eau et le méthane, avait été certifié Regenerative Organic.
  year: 2020
  sources:
    - publisher: PR Newswire (company release)
      title: Lotus Foods basmati is first rice to achieve Regenerative Organic Certification
      isTitleDescriptive: true
      url: https://www.prnewswire.com/news-releases/lotus-foods-basmati-is-first-rice-to-achieve-regenerative-organic-certification-301109813.html

- brand: Lundberg Family Farms
  categories: [rice]
  regions: [US, CA]
  finding:
    en: The trade press reported in 2024 that Lundberg had over 8,500 acres of Regenerative Organic Certified rice and was introducing it in more than 70 products.
    fr: La presse professionnelle a rapporté en 2024 que Lundberg cultivait plus de 8 500 acres de riz certifié Regenerative Organic et l’introduisait dans plus de 70 produits.
  year: 2024
  sources:
    - publisher: The Organic & Non-GMO Report
      title: Lundberg becomes the leading US Regenerative Organic Certified food brand
      isTitleDescriptive: true
      url: https://non-gmoreport.com/lundberg-becomes-the-leading-us-regenerative-organic-certified-food-brand/

- brand: Tilda
  categories: [rice]
  regions: [GB, US, CA, AU]
  finding:
    en: Rice News Today reported that Tilda became a Certified B Corporation, scoring 90.8 against a pass mark of 80.
    fr: Rice News Today a rapporté que Tilda avait été certifiée B Corp, avec 90,8 points pour un seuil de 80.
  year: 2023
  sources:
    - publisher: Rice News Today
      title: UK’s biggest rice brand Tilda certifies as a B Corp
      url: https://ricenewstoday.com/uks-biggest-rice-brand-tilda-certifies-as-a-b-corp/

- brand: Tesco
  categories: [seafood]
  regions: [GB]
  finding:
    en: The Marine Stewardship Council named Tesco its UK Supermarket of the Year after the certified share of its wild seafood range rose from 48% to 69%.
    fr: Le Marine Stewardship Council a nommé Tesco supermarché britannique de l’année, la part certifiée de sa gamme de produits de la mer sauvages étant passée de 48 % à 69 %.
  year: 2019
  sources:
    - publisher: Marine Stewardship Council
      title: Tesco wins top sustainability gong as British shoppers spend more than £1 billion on sustainable seafood
      url: https://www.msc.org/uk/media-centre/press-releases/press-release/tesco-wins-top-sustainability-gong-as-british-shoppers-spend-more-than-1-billion-on-sustainable-seafood

- brand: Davines
  categories: [shampoo]
  regions: [GLOBAL]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Davines in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Davines dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Davines'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/davines

- brand: Ethique
  categories: [shampoo, soap]
  regions: [NZ, AU, US, GB]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Ethique in its Overall category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Ethique dans la catégorie Ensemble des critères.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Ethique'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/ethique

- brand: Two Farmers
  categories: [snacks]
  regions: [GB]
  finding:
    en: Speciality Food reported in 2024 that Two Farmers makes crisps from its own potatoes and seals them in home-compostable packets.
    fr: Speciality Food a rapporté en 2024 que Two Farmers fabrique ses chips avec ses propres pommes de terre et les emballe dans des sachets compostables à domicile.
  year: 2024
  sources:
    - publisher: Speciality Food
      title: Two Farmers - Pioneers in sustainable crisps
      url: https://www.specialityfoodmagazine.com/news/two-farmers-crisps-in-compostable-biodegradable-packaging

- brand: Badger
  categories: [soap]
  regions: [US, CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included W.S. Badger Co, Inc. in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait W.S. Badger Co, Inc. dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: W.S. Badger Co, Inc.'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/ws-badger-co-inc

- brand: Dr. Bronner's
  categories: [soap]
  regions: [US, CA, GB, FR, DE, AU]
  finding:
    en: WholeFoods Magazine reported in 2020 that the suppliers of Dr. Bronner's palm and mint oils had reached the Silver level of Regenerative Organic certification.
    fr: WholeFoods Magazine a rapporté en 2020 que les fournisseurs d’huiles de palme et de menthe de Dr. Bronner’s avaient atteint le niveau Argent de la certification Regenerative Organic.
  year: 2020
  sources:
    - publisher: WholeFoods Magazine
      title: Dr. Bronner's releases 2020 All-One Report, Regenerative Organic Certified product
      isTitleDescriptive: true
      url: https://wholefoodsmagazine.com/articles/12543-dr-bronner-s-releases-2020-all-one-report-regen-organic-certified-product

- brand: Weleda
  categories: [soap, shampoo]
  regions: [GLOBAL]
  finding:
    en: SpecialChem reported in 2019 that Weleda was among the first brands certified by the Union for Ethical BioTrade for its sourcing of natural ingredients.
    fr: SpecialChem a rapporté en 2019 que Weleda était l’une des premières marques certifiées par l’Union for Ethical BioTrade pour son approvisionnement en ingrédients naturels.
  year: 2019
  sources:
    - publisher: SpecialChem
      title: UEBT Launches New Certification, Weleda Becomes the First to Obtain it
      url: https://cosmetics.specialchem.com/news/industry-news/weleda-obtains-uebt-new-certification-000217329

- brand: Karma Cola
  categories: [soft drinks]
  regions: [GB, AU, NZ]
  finding:
    en: A news feature on inkl reported that Karma Cola is Fairtrade and organic and returns part of its sales to the Sierra Leone village that grows its cola nuts.
    fr: Un article publié sur inkl a rapporté que Karma Cola est Fairtrade et bio et reverse une part de ses ventes au village de Sierra Leone qui cultive ses noix de kola.
  sources:
    - publisher: inkl
      title: 'Karma Cola: sourcing from Sierra Leone during the Ebola crisis'
      isTitleDescriptive: true
      url: https://www.inkl.com/news/karma-cola-sourcing-from-sierra-leone-during-the-ebola-crisis

- brand: Rumi Spice
  categories: [spices]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Rumi Spice, PBC in its Community category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Rumi Spice, PBC dans la catégorie Collectivité.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Rumi Spice, PBC'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/rumi-spice-pbc

- brand: Ferrero
  categories: [spreads]
  regions: [GLOBAL]
  finding:
    en: WWF's 2024 Palm Oil Buyers Scorecard ranked Ferrero in its top five for palm oil sourcing.
    fr: Le classement 2024 des acheteurs d’huile de palme du WWF a placé Ferrero dans les cinq premiers pour son approvisionnement.
  year: 2024
  sources:
    - publisher: WWF
      title: WWF launches Palm Oil Buyers Scorecard 2024
      isTitleDescriptive: true
      url: https://wwf.panda.org/discover/our_focus/food_practice/sustainable_production/palm_oil/news_updates/?11153466/WW-launches-palm-oil-buyers-scorecard-2024

- brand: Co-op (UK)
  categories: [sugar]
  regions: [GB]
  finding:
    en: Co-op says that all the bagged sugar on its shelves, own-brand and branded, has been Fairtrade since 2016.
    fr: Co-op affirme que tout le sucre en paquet de ses rayons, de sa marque comme des autres, est Fairtrade depuis 2016.
  sources:
    - publisher: Co-op (company statement)
      title: Fairtrade sugar
      url: https://www.coop.co.uk/our-suppliers/fairtrade/fairtrade-sugar

- brand: Clearspring
  categories: [tea]
  regions: [GB]
  finding:
    en: Ethical Consumer's tea guide, as updated in 2024, names Clearspring a Best Buy, noting a wholly or mostly organic range.
    fr: Le guide du thé d’Ethical Consumer, dans sa mise à jour de 2024, classe Clearspring parmi ses meilleurs choix, en relevant une gamme entièrement ou majoritairement bio.
  year: 2024
  sources:
    - publisher: Ethical Consumer
      title: Tea
      url: https://www.ethicalconsumer.org/food-drink/shopping-guide/tea

- brand: Clipper
  categories: [tea]
  regions: [GB, US]
  finding:
    en: Clipper says that all its black and green teas are Fairtrade and that its herbal teas are organic.
    fr: Clipper affirme que tous ses thés noirs et verts sont Fairtrade et que ses infusions sont bio.
  sources:
    - publisher: Clipper (company statement)
      title: Our Ethics
      url: https://www.clipper-teas.us/about/our-ethics/

- brand: Dragonfly
  categories: [tea]
  regions: [GB]
  finding:
    en: Ethical Consumer's tea guide, as updated in 2024, names Dragonfly a Best Buy, noting a wholly or mostly organic range.
    fr: Le guide du thé d’Ethical Consumer, dans sa mise à jour de 2024, classe Dragonfly parmi ses meilleurs choix, en relevant une gamme entièrement ou majoritairement bio.
  year: 2024
  sources:
    - publisher: Ethical Consumer
      title: Tea
      url: https://www.ethicalconsumer.org/food-drink/shopping-guide/tea

- brand: Hampstead Tea
  categories: [tea]
  regions: [GB]
  finding:
    en: Ethical Consumer's tea guide, as updated in 2024, names Hampstead Tea a Best Buy, noting a wholly or mostly organic range with Fairtrade teas.
    fr: Le guide du thé d’Ethical Consumer, dans sa mise à jour de 2024, classe Hampstead Tea parmi ses meilleurs choix, en relevant une gamme entièrement ou majoritairement bio, avec des thés Fairtrade.
  year: 2024
  sources:
    - publisher: Ethical Consumer
      title: Tea
      url: https://www.ethicalconsumer.org/food-drink/shopping-guide/tea

- brand: Les Jardins de Gaïa
  categories: [tea]
  regions: [FR]
  finding:
    en: Fair for Life lists Les Jardins de Gaïa as a certified fair trade operator for green, black and white tea.
    fr: Fair for Life cite Les Jardins de Gaïa parmi ses opérateurs certifiés équitables, pour le thé vert, noir et blanc.
  sources:
    - publisher: Fair for Life
      title: 'Certified operator: Les Jardins de Gaïa'
      isTitleDescriptive: true
      url: https://fairforlife.org/pmws/indexDOM.php?client_id=fairforlife&company_id=1344&lang_iso639=en&page_id=certified

- brand: Numi
  categories: [tea]
  regions: [US, CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Numi Organic Tea in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Numi Organic Tea dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Numi Organic Tea'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/numi-organic-tea

- brand: Steenbergs
  categories: [tea]
  regions: [GB]
  finding:
    en: Ethical Consumer's tea guide, as updated in 2024, names Steenbergs a Best Buy, noting a wholly or mostly organic range with Fairtrade teas.
    fr: Le guide du thé d’Ethical Consumer, dans sa mise à jour de 2024, classe Steenbergs parmi ses meilleurs choix, en relevant une gamme entièrement ou majoritairement bio, avec des thés Fairtrade.
  year: 2024
  sources:
    - publisher: Ethical Consumer
      title: Tea
      url: https://www.ethicalconsumer.org/food-drink/shopping-guide/tea

- brand: Traditional Medicinals
  categories: [tea]
  regions: [US, CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Traditional Medicinals in its Overall category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Traditional Medicinals dans la catégorie Ensemble des critères.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Traditional Medicinals'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/traditional-medicinals

- brand: Yogi Tea (US)
  categories: [tea]
  regions: [US, CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Yogi Tea U.S. in its Overall category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Yogi Tea U.S. dans la catégorie Ensemble des critères.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Yogi Tea U.S.'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/yogi-tea-us

- brand: Soy
  categories: [tofu, plant milk]
  regions: [FR]
  finding:
    en: A Biocoop shop wrote in 2021 that Soy's organic soybeans come from over 250 farmers within 150 km of its plant in south-west France.
    fr: Un magasin Biocoop a écrit en 2021 que le soja bio de Soy vient de plus de 250 agriculteurs, dans un rayon de 150 km autour de son atelier du Sud-Ouest.
  year: 2021
  sources:
    - publisher: Biocoop Lens
      title: ADN Soja, par Soy
      url: https://www.biocoop-lens2.com/actualites-biocoop-lens-2/adn-soja-par-soy-25781.html

- brand: '365 by Whole Foods Market'
  categories: [toilet paper]
  regions: [US, CA]
  finding:
    en: NRDC's 2022 tissue scorecard gave the 365 brand's 100% recycled toilet paper an A+.
    fr: Le classement 2022 des papiers d’hygiène du NRDC a donné un A+ au papier toilette 100 % recyclé de la marque 365.
  year: 2022
  sources:
    - publisher: Green Matters
      title: NRDC Releases 2022's Annual 'Issue With Tissue' Report, Ranking the Most Eco-Friendly Toilet Papers
      url: https://greenmatters.com/health-and-wellness/best-eco-friendly-toilet-paper

- brand: Cascades
  categories: [toilet paper, paper towels]
  regions: [CA]
  finding:
    en: Cascades said in 2021 that the toilet paper and paper towels in its PRO Latte range are made entirely of recycled fibre.
    fr: Cascades a déclaré en 2021 que le papier hygiénique et les essuie-tout de sa gamme PRO Latte sont entièrement faits de fibres recyclées.
  year: 2021
  sources:
    - publisher: Recycling Today (sponsored by the company)
      title: '5 questions about recycled fiber products'
      url: https://www.recyclingtoday.com/article/5-questions-about-recycled-fiber-products/

- brand: Green Forest
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2022 tissue scorecard gave Green Forest's recycled toilet paper an A+.
    fr: Le classement 2022 des papiers d’hygiène du NRDC a donné un A+ au papier toilette recyclé de Green Forest.
  year: 2022
  sources:
    - publisher: Green Matters
      title: NRDC Releases 2022's Annual 'Issue With Tissue' Report, Ranking the Most Eco-Friendly Toilet Papers
      url: https://greenmatters.com/health-and-wellness/best-eco-friendly-toilet-paper

- brand: icare
  categories: [toilet paper]
  regions: [AU]
  finding:
    en: The Australian shopping guide ethical.org.au lists icare among toilet paper brands with recycled content.
    fr: Le guide d’achat australien ethical.org.au cite icare parmi les marques de papier toilette contenant des fibres recyclées.
  sources:
    - publisher: ethical.org.au
      title: Toilet and tissue paper guide
      isTitleDescriptive: true
      url: https://ethical.org.au/categories/92

- brand: Marcal
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2022 tissue scorecard gave Marcal's 100% recycled toilet paper an A.
    fr: Le classement 2022 des papiers d’hygiène du NRDC a donné un A au papier toilette 100 % recyclé de Marcal.
  year: 2022
  sources:
    - publisher: Green Matters
      title: NRDC Releases 2022's Annual 'Issue With Tissue' Report, Ranking the Most Eco-Friendly Toilet Papers
      url: https://greenmatters.com/health-and-wellness/best-eco-friendly-toilet-paper

- brand: Natural Value
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2022 tissue scorecard gave Natural Value's recycled toilet paper an A+.
    fr: Le classement 2022 des papiers d’hygiène du NRDC a donné un A+ au papier toilette recyclé de Natural Value.
  year: 2022
  sources:
    - publisher: Green Matters
      title: NRDC Releases 2022's Annual 'Issue With Tissue' Report, Ranking the Most Eco-Friendly Toilet Papers
      url: https://greenmatters.com/health-and-wellness/best-eco-friendly-toilet-paper

- brand: Naturale
  categories: [toilet paper]
  regions: [AU]
  finding:
    en: The Australian shopping guide ethical.org.au lists Naturale among toilet paper brands with recycled content.
    fr: Le guide d’achat australien ethical.org.au cite Naturale parmi les marques de papier toilette contenant des fibres recyclées.
  sources:
    - publisher: ethical.org.au
      title: Toilet and tissue paper guide
      isTitleDescriptive: true
      url: https://ethical.org.au/categories/92

- brand: Papeco
  categories: [toilet paper, paper towels]
  regions: [FR]
  finding:
    en: The retailer Satoriz describes its supplier Papeco as an employee-owned Normandy maker of recycled toilet paper and paper towels.
    fr: Le distributeur Satoriz présente son fournisseur Papeco comme un fabricant normand de papier toilette et d’essuie-tout recyclés, détenu par ses salariés.
  sources:
    - publisher: Satoriz
      title: Envie de changer le monde ? Commencez par votre papier toilette !
      url: https://satoriz.fr/infos-produits/envie-de-changer-le-monde-commencez-par-votre-papier-toilette/

- brand: Popee
  categories: [toilet paper]
  regions: [FR]
  finding:
    en: In an interview with L'Info Durable, Popee's founder said that its toilet paper is made in France from recycled office paper, unbleached and unscented.
    fr: Dans un entretien à L’Info Durable, la fondatrice de Popee a déclaré que son papier toilette est fabriqué en France à partir de papier de bureau recyclé, non blanchi et sans parfum.
  sources:
    - publisher: L'Info Durable
      title: Interview with the founder of Popee
      isTitleDescriptive: true
      url: https://www.linfodurable.fr/entreprises/papier-toilette-ecologique-une-tonne-de-papier-recycle-ce-sont-17-arbres-sauves-22184

- brand: Seventh Generation
  categories: [toilet paper]
  regions: [US, CA]
  finding:
    en: NRDC's 2022 tissue scorecard, which favours recycled fibre, gave a Seventh Generation toilet paper an A.
    fr: Le classement 2022 des papiers d’hygiène du NRDC, qui favorise les fibres recyclées, a donné un A à un papier toilette de Seventh Generation.
  year: 2022
  sources:
    - publisher: WCCQ
      title: 'NRDC Issue with Tissue scorecard: toilet paper grades'
      isTitleDescriptive: true
      url: https://www.wccq.com/swipe-right-or-swipe-wrong-that-tp-could-be-worse-for-our-planet-than-wed-thought/

- brand: The Cheeky Panda
  categories: [toilet paper]
  regions: [GB]
  finding:
    en: Which? tests in 2023 confirmed that The Cheeky Panda's toilet paper was entirely bamboo, as labelled.
    fr: En 2023, des tests de Which? ont confirmé que le papier toilette de The Cheeky Panda était entièrement en bambou, comme annoncé.
  year: 2023
  sources:
    - publisher: The Grocer
      title: Naked Sprout disputes findings its toilet rolls contain just 4% bamboo
      isTitleDescriptive: true
      url: https://www.thegrocer.co.uk/household-goods/naked-sprout-disputes-findings-its-toilet-rolls-contain-just-4-bamboo/689476.article

- brand: Trader Joe's
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2022 tissue scorecard gave Trader Joe's recycled toilet paper an A+.
    fr: Le classement 2022 des papiers d’hygiène du NRDC a donné un A+ au papier toilette recyclé de Trader Joe’s.
  year: 2022
  sources:
    - publisher: Green Matters
      title: NRDC Releases 2022's Annual 'Issue With Tissue' Report, Ranking the Most Eco-Friendly Toilet Papers
      url: https://greenmatters.com/health-and-wellness/best-eco-friendly-toilet-paper

- brand: Who Gives A Crap
  categories: [toilet paper]
  regions: [GB, US, AU, CA]
  finding:
    en: Which? tests in 2023 confirmed that Who Gives A Crap's bamboo toilet paper was entirely bamboo, as labelled.
    fr: En 2023, des tests de Which? ont confirmé que le papier toilette en bambou de Who Gives A Crap était entièrement en bambou, comme annoncé.
  year: 2023
  sources:
    - publisher: The Grocer
      title: Naked Sprout disputes findings its toilet rolls contain just 4% bamboo
      isTitleDescriptive: true
      url: https://www.thegrocer.co.uk/household-goods/naked-sprout-disputes-findings-its-toilet-rolls-contain-just-4-bamboo/689476.article

- brand: Aldi (US)
  categories: [tuna]
  regions: [US]
  finding:
    en: Greenpeace USA's 2024 scorecard of tuna sourcing ranked Aldi first of 16 retailers, with 71%.
    fr: Le classement 2024 de Greenpeace USA sur les achats de thon a placé Aldi premier de 16 distributeurs, avec 71 %.
  year: 2024
  sources:
    - publisher: Popular Resistance
      title: Human rights abuses in $40 billion tuna industry still a major problem
      isTitleDescriptive: true
      url: https://popularresistance.org/human-rights-abuses-in-40-billion-tuna-industry-still-a-major-problem

- brand: American Tuna
  categories: [tuna]
  regions: [US]
  finding:
    en: American Tuna shared first place in Greenpeace USA's 2017 canned tuna ranking.
    fr: American Tuna a partagé la première place du classement 2017 du thon en conserve de Greenpeace USA.
  year: 2017
  sources:
    - publisher: Greenpeace USA (via YubaNet)
      title: 'Greenpeace: U.S. retailers show improvement on responsibly sourced canned tuna, but big brands continue to hold the industry back'
      isTitleDescriptive: true
      url: https://yubanet.com/life/greenpeace-u-s-retailers-show-improvement-on-responsibly-sourced-canned-tuna-but-big-brands-continue-to-hold-the-industry-back/

- brand: Connétable
  categories: [tuna]
  regions: [FR]
  finding:
    en: Greenpeace France's 2017 ranking put Connétable in its leading group, with most of its tuna caught without fish aggregating devices.
    fr: Le classement 2017 de Greenpeace France a placé Connétable dans son groupe de tête, l’essentiel de son thon étant pêché sans dispositif de concentration de poissons.
  year: 2017
  sources:
    - publisher: franceinfo
      title: Le classement de Greenpeace des boîtes de thon les plus respectueuses de l'environnement
      isTitleDescriptive: true
      url: https://www.francetvinfo.fr/monde/environnement/decouvrez-le-classement-de-greenpeace-des-boites-de-thons-les-plus-respectueuses-de-l-environnement_2480289.html

- brand: Fish4Ever
  categories: [tuna]
  regions: [AU, GB]
  finding:
    en: Greenpeace's 2017 ranking of tuna sold in Australia put Fish4Ever first, with all its tuna caught by pole and line.
    fr: Le classement 2017 de Greenpeace sur le thon vendu en Australie a placé Fish4Ever en tête, tout son thon étant pêché à la canne.
  year: 2017
  sources:
    - publisher: HuffPost Australia
      title: Your 10 Favourite Tuna Brands, Ranked From Eco-Friendliest To Worst
      url: https://www.huffingtonpost.com.au/2017/04/18/your-10-favourite-tuna-brands-ranked-from-eco-friendliest-to-wo_a_22045301/?utm_hp_ref=au-greenpeace

- brand: Hy-Vee
  categories: [tuna]
  regions: [US]
  finding:
    en: Hy-Vee was one of only two retailers out of 16 to pass Greenpeace USA's 2024 scorecard of tuna sourcing.
    fr: Hy-Vee a été l’un des deux seuls distributeurs sur 16 à obtenir une note suffisante au classement 2024 de Greenpeace USA sur les achats de thon.
  year: 2024
  sources:
    - publisher: Popular Resistance
      title: Human rights abuses in $40 billion tuna industry still a major problem
      isTitleDescriptive: true
      url: https://popularresistance.org/human-rights-abuses-in-40-billion-tuna-industry-still-a-major-problem

- brand: Marks & Spencer
  categories: [tuna]
  regions: [GB]
  finding:
    en: Blue Marine Foundation reported in 2023 that Marks & Spencer alone among ten UK supermarkets could show that none of its canned tuna was caught with drifting fish aggregating devices.
    fr: La Blue Marine Foundation a rapporté en 2023 que, sur dix supermarchés britanniques, seul Marks & Spencer pouvait montrer qu’aucun de ses thons en conserve n’était pêché avec des dispositifs de concentration de poissons dérivants.
  year: 2023
  sources:
    - publisher: Blue Marine Foundation
      title: 'Canned hypocrisy: The UK retailers selling tuna caught with destructive FADs'
      url: https://www.bluemarinefoundation.com/2023/11/09/canned-hypocrisy-the-uk-retailers-selling-tuna-caught-with-destructive-fads/

- brand: Phare d'Eckmühl
  categories: [tuna]
  regions: [FR]
  finding:
    en: Greenpeace France's 2017 ranking put Phare d'Eckmühl in its leading group as the only brand whose tuna was all caught by pole and line.
    fr: Le classement 2017 de Greenpeace France a placé Phare d’Eckmühl dans son groupe de tête, comme seule marque dont tout le thon était pêché à la canne.
  year: 2017
  sources:
    - publisher: franceinfo
      title: Le classement de Greenpeace des boîtes de thon les plus respectueuses de l'environnement
      isTitleDescriptive: true
      url: https://www.francetvinfo.fr/monde/environnement/decouvrez-le-classement-de-greenpeace-des-boites-de-thons-les-plus-respectueuses-de-l-environnement_2480289.html

- brand: Système U
  categories: [tuna]
  regions: [FR]
  finding:
    en: Greenpeace France's 2017 ranking put Système U in its leading group, with over 95% of its tuna caught by pole and line.
    fr: Le classement 2017 de Greenpeace France a placé Système U dans son groupe de tête, avec plus de 95 % de son thon pêché à la canne.
  year: 2017
  sources:
    - publisher: franceinfo
      title: Le classement de Greenpeace des boîtes de thon les plus respectueuses de l'environnement
      isTitleDescriptive: true
      url: https://www.francetvinfo.fr/monde/environnement/decouvrez-le-classement-de-greenpeace-des-boites-de-thons-les-plus-respectueuses-de-l-environnement_2480289.html

- brand: Waitrose
  categories: [tuna]
  regions: [GB]
  finding:
    en: Blue Marine Foundation reported in 2023 that Waitrose bans drifting fish aggregating devices for its own-label tuna, though not for the other brands it stocks.
    fr: La Blue Marine Foundation a rapporté en 2023 que Waitrose interdit les dispositifs de concentration de poissons dérivants pour le thon de sa marque, mais pas pour les autres marques qu’il vend.
  year: 2023
  sources:
    - publisher: Blue Marine Foundation
      title: 'Canned hypocrisy: The UK retailers selling tuna caught with destructive FADs'
      url: https://www.bluemarinefoundation.com/2023/11/09/canned-hypocrisy-the-uk-retailers-selling-tuna-caught-with-destructive-fads/

- brand: Whole Foods Market
  categories: [tuna]
  regions: [US]
  finding:
    en: Greenpeace USA's 2017 canned tuna ranking put Whole Foods in its top, green category.
    fr: Le classement 2017 du thon en conserve de Greenpeace USA a placé Whole Foods dans sa meilleure catégorie, la verte.
  year: 2017
  sources:
    - publisher: Greenpeace USA (via YubaNet)
      title: 'Greenpeace: U.S. retailers show improvement on responsibly sourced canned tuna, but big brands continue to hold the industry back'
      isTitleDescriptive: true
      url: https://yubanet.com/life/greenpeace-u-s-retailers-show-improvement-on-responsibly-sourced-canned-tuna-but-big-brands-continue-to-hold-the-industry-back/

- brand: Wild Planet
  categories: [tuna]
  regions: [US, CA]
  finding:
    en: Wild Planet shared first place in Greenpeace USA's 2017 canned tuna ranking.
    fr: Wild Planet a partagé la première place du classement 2017 du thon en conserve de Greenpeace USA.
  year: 2017
  sources:
    - publisher: Greenpeace USA (via YubaNet)
      title: 'Greenpeace: U.S. retailers show improvement on responsibly sourced canned tuna, but big brands continue to hold the industry back'
      isTitleDescriptive: true
      url: https://yubanet.com/life/greenpeace-u-s-retailers-show-improvement-on-responsibly-sourced-canned-tuna-but-big-brands-continue-to-hold-the-industry-back/

- brand: A to Z Wineworks
  categories: [wine]
  regions: [US]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included A to Z Wineworks in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait A to Z Wineworks dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: A to Z Wineworks'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/a-to-z-wineworks

- brand: Bonterra
  categories: [wine]
  regions: [US, CA, GB]
  finding:
    en: Good Fruit Grower reported that Bonterra's vineyards became Regenerative Organic Certified in 2022.
    fr: Good Fruit Grower a rapporté que les vignobles de Bonterra avaient été certifiés Regenerative Organic en 2022.
  year: 2022
  sources:
    - publisher: Good Fruit Grower
      title: Regenerative ag targets soil health and beyond
      isTitleDescriptive: true
      url: https://www.goodfruit.com/regenerative-ag-targets-soil-health-and-beyond/

- brand: Château Maris
  categories: [wine]
  regions: [FR]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Château Maris in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Château Maris dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Château Maris'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/château-maris

- brand: Co-op (UK)
  categories: [wine]
  regions: [GB]
  finding:
    en: Grocery Gazette reported in 2022 that Co-op had moved all its South African wine, branded and own-label, to Fairtrade.
    fr: Grocery Gazette a rapporté en 2022 que Co-op avait passé en Fairtrade tous ses vins sud-africains, de sa marque comme des autres.
  year: 2022
  sources:
    - publisher: Grocery Gazette
      title: Co-op moves all South African wine to Fairtrade
      url: https://www.grocerygazette.co.uk/2022/02/21/co-op-moves-all-south-african-wine-to-fairtrade/

- brand: Summerhill Pyramid Winery
  categories: [wine]
  regions: [CA]
  finding:
    en: B Lab's 2019 Best for the World list of Certified B Corporations included Summerhill Pyramid Winery in its Environment category.
    fr: Le palmarès Best for the World 2019 de B Lab, qui distingue des entreprises certifiées B Corp, citait Summerhill Pyramid Winery dans la catégorie Environnement.
  year: 2019
  sources:
    - publisher: B Lab
      title: 'B Corp directory profile: Summerhill Pyramid Winery'
      isTitleDescriptive: true
      url: https://bcorporation.net/directory/summerhill-pyramid-winery

- brand: Tablas Creek
  categories: [wine]
  regions: [US]
  finding:
    en: Good Fruit Grower reported that Tablas Creek became the first Regenerative Organic Certified vineyard in the US in 2020.
    fr: Good Fruit Grower a rapporté que Tablas Creek était devenu en 2020 le premier vignoble certifié Regenerative Organic des États-Unis.
  year: 2022
  sources:
    - publisher: Good Fruit Grower
      title: Regenerative ag targets soil health and beyond
      isTitleDescriptive: true
      url: https://www.goodfruit.com/regenerative-ag-targets-soil-health-and-beyond/

- brand: Biocoop
  categories: [yogurt]
  regions: [FR]
  finding:
    en: Circuits Bio reported in 2021 that Biocoop's own-brand sheep's milk yogurts had gained the Bio Équitable en France organic and fair trade label.
    fr: Circuits Bio a rapporté en 2021 que les yaourts de brebis de la marque Biocoop avaient obtenu le label Bio Équitable en France.
  year: 2021
  sources:
    - publisher: Circuits Bio
      title: Des yaourts au lait de brebis équitable pour Biocoop
      url: https://www.circuits-bio.com/vie-des-enseignes/des-yaourts-au-lait-de-brebis-equitable-pour-biocoop

- brand: Butterworks Farm
  categories: [yogurt]
  regions: [US]
  finding:
    en: The Cornucopia Institute's organic dairy scorecard, as it stood in or after June 2024, placed Butterworks Farm in its top tier for pasture-based farming.
    fr: Le classement des produits laitiers bio du Cornucopia Institute, dans sa version de juin 2024 ou ultérieure, plaçait Butterworks Farm dans sa meilleure catégorie pour l’élevage au pâturage.
  year: 2024
  sources:
    - publisher: The Cornucopia Institute
      title: Organic Dairy Scorecard
      isTitleDescriptive: true
      url: https://www.cornucopia.org/scorecard/dairy/

- brand: Danone
  categories: [yogurt, milk]
  regions: [GLOBAL]
  finding:
    en: The Changing Markets Foundation's 2025 methane ranking of 20 companies put Danone first, with 59 of 100 points and the only methane-specific target and plan.
    fr: Le classement 2025 de la Changing Markets Foundation sur le méthane a placé Danone en tête de 20 entreprises, avec 59 points sur 100 et les seuls objectif et plan propres au méthane.
  year: 2025
  sources:
    - publisher: vegconomist
      title: Dairy and coffee giants turning a blind eye to methane emissions
      isTitleDescriptive: true
      url: https://vegconomist.com/sustainability-environment/dairy-coffee-giants-turning-blind-eye-methane-emissions/

- brand: Hawthorne Valley Farm
  categories: [yogurt, cheese, milk]
  regions: [US]
  finding:
    en: The Cornucopia Institute's organic dairy scorecard, as it stood in or after June 2024, placed Hawthorne Valley Farm in its top tier for pasture-based farming.
    fr: Le classement des produits laitiers bio du Cornucopia Institute, dans sa version de juin 2024 ou ultérieure, plaçait Hawthorne Valley Farm dans sa meilleure catégorie pour l’élevage au pâturage.
  year: 2024
  sources:
    - publisher: The Cornucopia Institute
      title: Organic Dairy Scorecard
      isTitleDescriptive: true
      url: https://www.cornucopia.org/scorecard/dairy/

- brand: Les 2 Vaches
  categories: [yogurt]
  regions: [FR]
  finding:
    en: La Tribune reported that the maker of the organic brand Les 2 Vaches raised its B Corp score to 126.8 in 2020, then the highest among French food companies.
    fr: La Tribune a rapporté que le fabricant de la marque bio Les 2 Vaches avait porté son score B Corp à 126,8 en 2020, alors le plus élevé des entreprises alimentaires françaises.
  year: 2020
  sources:
    - publisher: La Tribune
      title: La pépite bio de Danone brille au firmament du B Corp
      url: https://www.latribune.fr/entreprises-finance/industrie/agroalimentaire-biens-de-consommation-luxe/la-pepite-bio-de-danone-brille-au-firmament-du-b-corp-873728.html

- brand: Stonyfield
  categories: [yogurt, milk]
  regions: [US]
  finding:
    en: The retailer Middlebury Co-op wrote in 2023 that Stonyfield's organic dairy range buys ingredients from hundreds of organic family farms.
    fr: Le distributeur Middlebury Co-op a écrit en 2023 que la gamme laitière bio de Stonyfield s’approvisionne auprès de centaines de fermes familiales bio.
  year: 2023
  sources:
    - publisher: Middlebury Co-op
      title: Spotlight on Stonyfield
      url: https://middlebury.coop/2023/08/10/spotlight-on-stonyfield-3
