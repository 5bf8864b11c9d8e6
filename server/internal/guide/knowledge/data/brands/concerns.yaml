- brand: Calavo
  categories: [avocados]
  regions: [US]
  finding:
    en: Climate Rights International reported that in 2023 and 2024 Calavo bought avocados from Mexican orchards containing illegally cleared forest land.
    fr: Climate Rights International a rapporté qu’en 2023 et 2024, Calavo avait acheté des avocats à des vergers mexicains comprenant des terres forestières défrichées illégalement.
  year: 2024
  sources:
    - publisher: Climate Rights International
      title: 'US-Mexico: US Avocado Sellers Fail to End Sourcing from Illegally Deforested Land in Mexico'
      url: https://cri.org/us-mexico-us-avocado-sellers-fail-to-end-sourcing-from-illegally-deforested-land-in-mexico

- brand: Fresh Del Monte
  categories: [avocados]
  regions: [US, CA]
  finding:
    en: Climate Rights International reported that in 2023 and 2024 Fresh Del Monte bought avocados from Mexican orchards containing illegally cleared forest land.
    fr: Climate Rights International a rapporté qu’en 2023 et 2024, Fresh Del Monte avait acheté des avocats à des vergers mexicains comprenant des terres forestières défrichées illégalement.
  year: 2024
  sources:
    - publisher: Climate Rights International
      title: 'US-Mexico: US Avocado Sellers Fail to End Sourcing from Illegally Deforested Land in Mexico'
      url: https://cri.org/us-mexico-us-avocado-sellers-fail-to-end-sourcing-from-illegally-deforested-land-in-mexico

- brand: Mission Produce
  categories: [avocados]
  regions: [US, CA]
  finding:
    en: Climate Rights International reported that in 2023 and 2024 Mission Produce bought avocados from Mexican orchards containing illegally cleared forest land.
    fr: Climate Rights International a rapporté qu’en 2023 et 2024, Mission Produce avait acheté des avocats à des vergers mexicains comprenant des terres forestières défrichées illégalement.
  year: 2024
  sources:
    - publisher: Climate Rights International
      title: 'US-Mexico: US Avocado Sellers Fail to End Sourcing from Illegally Deforested Land in Mexico'
      url: https://cri.org/us-mexico-us-avocado-sellers-fail-to-end-sourcing-from-illegally-deforested-land-in-mexico

- brand: West Pak
  categories: [avocados]
  regions: [US]
  finding:
    en: Climate Rights International reported that in 2023 and 2024 West Pak bought avocados from Mexican orchards containing illegally cleared forest land.
    fr: Climate Rights International a rapporté qu’en 2023 et 2024, West Pak avait acheté des avocats à des vergers mexicains comprenant des terres forestières défrichées illégalement.
  year: 2024
  sources:
    - publisher: Climate Rights International
      title: 'US-Mexico: US Avocado Sellers Fail to End Sourcing from Illegally Deforested Land in Mexico'
      url: https://cri.org/us-mexico-us-avocado-sellers-fail-to-end-sourcing-from-illegally-deforested-land-in-mexico

- brand: Chiquita
  categories: [bananas]
  regions: [GLOBAL]
  finding:
    en: A US federal jury in 2024 held Chiquita liable for $38.3 million over killings by a Colombian paramilitary group it paid from 1997 to 2004; Chiquita says it paid out of fear and disputes the claims.
    fr: En 2024, un jury fédéral américain a jugé Chiquita civilement responsable, à hauteur de 38,3 millions de dollars, de meurtres commis par un groupe paramilitaire colombien qu’elle a payé de 1997 à 2004 ; Chiquita dit avoir payé par peur et conteste les accusations.
  year: 2024
  sources:
    - publisher: Associated Press (via Manila Bulletin)
      title: Florida jury finds Chiquita Brands liable for Colombia deaths
      url: https://mb.com.ph/article/307307/Business/florida-jury-finds-chiquita-brands-liable-for-colombia-deaths

- brand: Cargill
  categories: [beef, chicken]
  regions: [US, CA, GB]
  finding:
    en: Mighty Earth's tracker of Brazilian deforestation cases from 2022 to 2024 named Cargill one of the two soy traders with the most likely links to clearance.
    fr: Le suivi par Mighty Earth des cas de déforestation au Brésil de 2022 à 2024 a désigné Cargill comme l’un des deux négociants en soja ayant le plus de liens probables avec des défrichements.
  year: 2024
  sources:
    - publisher: The Grocer
      title: Soy and meat traders Bunge, Cargill and JBS rank worst for Brazil deforestation
      isTitleDescriptive: true
      url: https://thegrocer.co.uk/news/soy-and-meat-traders-bunge-cargill-and-jbs-rank-worst-for-brazil-deforestation/698666.article

- brand: Jack Link's
  categories: [beef]
  regions: [US, CA, GB, FR, DE, AU, BE]
  finding:
    en: In 2021 Carrefour and Delhaize in Belgium said they would withdraw Jack Link's jerky after Mighty Earth and Repórter Brasil linked its Brazilian partner JBS to deforestation.
    fr: En 2021, Carrefour et Delhaize ont annoncé en Belgique le retrait de la viande séchée Jack Link’s, après que Mighty Earth et Repórter Brasil ont lié son partenaire brésilien JBS à la déforestation.
  year: 2021
  sources:
    - publisher: BusinessGreen
      title: European supermarkets drop Brazilian beef products over deforestation links
      isTitleDescriptive: true
      url: https://www.businessgreen.com/news/4042160/european-supermarkets-drop-brazilian-beef-products-deforestation-links

- brand: JBS
  categories: [beef]
  regions: [US]
  finding:
    en: In 2024 New York's Attorney General sued JBS USA, alleging that its net-zero-by-2040 marketing misled consumers; JBS disputed the claim and the source predates any outcome.
    fr: En 2024, la procureure générale de l’État de New York a poursuivi JBS USA, alléguant que sa promesse de zéro émission nette en 2040 trompait les consommateurs ; JBS a contesté, et la source est antérieure à toute décision.
  year: 2024
  sources:
    - publisher: New York State Attorney General
      title: Attorney General James Sues World’s Largest Beef Producer for Misrepresenting Environmental Impact of Their Products
      url: https://ag.ny.gov/press-release/2024/attorney-general-james-sues-worlds-largest-beef-producer-misrepresenting

- brand: JBS
  categories: [beef]
  regions: [GLOBAL]
  finding:
    en: Mighty Earth's tracker of Brazilian deforestation cases from 2022 to 2024 ranked JBS worst among meatpackers for likely supply chain links.
    fr: Le suivi par Mighty Earth des cas de déforestation au Brésil de 2022 à 2024 a classé JBS au pire rang des groupes d’abattage pour ses liens d’approvisionnement probables.
  year: 2024
  sources:
    - publisher: The Grocer
      title: Soy and meat traders Bunge, Cargill and JBS rank worst for Brazil deforestation
      isTitleDescriptive: true
      url: https://thegrocer.co.uk/news/soy-and-meat-traders-bunge-cargill-and-jbs-rank-worst-for-brazil-deforestation/698666.article

- brand: Budweiser
  categories: [beer]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's 2021 UK litter audit put Budweiser among the 12 brands found most often.
    fr: L’audit 2021 des déchets sauvages au Royaume-Uni par Surfers Against Sewage a placé Budweiser parmi les 12 marques les plus souvent retrouvées.
  year: 2021
  sources:
    - publisher: SurferToday
      title: 'The Dirty Dozen: the top polluting brands in the UK in 2021'
      isTitleDescriptive: true
      url: https://www.surfertoday.com/environment/the-dirty-dozen-the-top-polluting-brands-in-the-uk-in-2021

- brand: Carlsberg
  categories: [beer]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's 2022 UK litter audit listed Carlsberg among the 12 companies behind about 70% of the branded packaging found.
    fr: L’audit 2022 des déchets sauvages au Royaume-Uni par Surfers Against Sewage a cité Carlsberg parmi les 12 entreprises à l’origine d’environ 70 % des emballages de marque retrouvés.
  year: 2022
  sources:
    - publisher: My Green Pod
      title: '2022’s Dirty Dozen'
      url: https://www.mygreenpod.com/articles/2022s-dirty-dozen/

- brand: Heineken
  categories: [beer]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's 2022 UK litter audit listed Heineken among the 12 companies behind about 70% of the branded packaging found.
    fr: L’audit 2022 des déchets sauvages au Royaume-Uni par Surfers Against Sewage a cité Heineken parmi les 12 entreprises à l’origine d’environ 70 % des emballages de marque retrouvés.
  year: 2022
  sources:
    - publisher: My Green Pod
      title: '2022’s Dirty Dozen'
      url: https://www.mygreenpod.com/articles/2022s-dirty-dozen/

- brand: Stella Artois
  categories: [beer]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's 2021 UK litter audit put Stella Artois among the 12 brands found most often.
    fr: L’audit 2021 des déchets sauvages au Royaume-Uni par Surfers Against Sewage a placé Stella Artois parmi les 12 marques les plus souvent retrouvées.
  year: 2021
  sources:
    - publisher: SurferToday
      title: 'The Dirty Dozen: the top polluting brands in the UK in 2021'
      isTitleDescriptive: true
      url: https://www.surfertoday.com/environment/the-dirty-dozen-the-top-polluting-brands-in-the-uk-in-2021

- brand: Mondelēz International
  categories: [biscuits, chocolate]
  regions: [GLOBAL]
  finding:
    en: Break Free From Plastic's 2023 audit of litter in 41 countries ranked Mondelēz fifth among companies for branded plastic waste.
    fr: L’audit 2023 de Break Free From Plastic, mené dans 41 pays, a classé Mondelēz au cinquième rang des entreprises pour les déchets plastiques de marque retrouvés.
  year: 2023
  sources:
    - publisher: Waste Management World
      title: 'Break Free From Plastic Brand Audit 2023 : The Top Plastic Polluters'
      url: https://waste-management-world.com/materials/the-top-plastic-polluters-2

- brand: Arrowhead
  categories: [bottled water]
  regions: [US]
  finding:
    en: In 2024 the US Forest Service ordered Arrowhead's bottler to stop drawing water from the San Bernardino National Forest; the company sued to contest the order.
    fr: En 2024, le Service des forêts des États-Unis a ordonné à l’embouteilleur d’Arrowhead de cesser de puiser dans la forêt nationale de San Bernardino ; l’entreprise a contesté cet ordre en justice.
  year: 2024
  sources:
    - publisher: San Bernardino County Sentinel
      title: US Forest Service orders BlueTriton to stop diverting water in the San Bernardino Mountains
      isTitleDescriptive: true
      url: https://sbcsentinel.com/2024/08/intrigue/

- brand: Contrex
  categories: [bottled water]
  regions: [FR]
  finding:
    en: In 2024 Contrex's owner Nestlé Waters agreed to pay €2 million and fund river restoration to settle French inquiries into unauthorised boreholes and water treatments.
    fr: En 2024, Nestlé Waters, propriétaire de Contrex, a accepté de payer 2 millions d’euros et de financer la restauration de rivières pour clore des enquêtes françaises sur des forages et des traitements de l’eau non autorisés.
  year: 2024
  sources:
    - publisher: TV5Monde
      title: 'Eaux minérales: Nestlé Waters va payer une amende de 2 millions d''euros'
      url: https://information.tv5monde.com/international/eaux-minerales-nestle-waters-va-payer-une-amende-de-2-millions-deuros-2739161

- brand: Danone
  categories: [bottled water, yogurt]
  regions: [GLOBAL]
  finding:
    en: A 2024 study of litter audits in 84 countries attributed 3% of branded plastic items to Danone, placing it in the top five.
    fr: Une étude de 2024 portant sur des audits de déchets dans 84 pays a attribué 3 % des objets plastiques de marque à Danone, ce qui place le groupe dans les cinq premiers.
  year: 2024
  sources:
    - publisher: Science Advances (Cowger et al., via Portland State University)
      title: Global producer responsibility for plastic pollution
      url: https://pdxscholar.library.pdx.edu/usp_fac/378

- brand: Nestlé
  categories: [bottled water]
  regions: [GLOBAL]
  finding:
    en: A 2024 study of litter audits in 84 countries attributed 3% of branded plastic items to Nestlé, placing it in the top five.
    fr: Une étude de 2024 portant sur des audits de déchets dans 84 pays a attribué 3 % des objets plastiques de marque à Nestlé, ce qui place le groupe dans les cinq premiers.
  year: 2024
  sources:
    - publisher: Science Advances (Cowger et al., via Portland State University)
      title: Global producer responsibility for plastic pollution
      url: https://pdxscholar.library.pdx.edu/usp_fac/378

- brand: Vittel
  categories: [bottled water]
  regions: [FR]
  finding:
    en: In 2024 Vittel's owner Nestlé Waters agreed to pay €2 million and fund river restoration to settle French inquiries into unauthorised boreholes and water treatments.
    fr: En 2024, Nestlé Waters, propriétaire de Vittel, a accepté de payer 2 millions d’euros et de financer la restauration de rivières pour clore des enquêtes françaises sur des forages et des traitements de l’eau non autorisés.
  year: 2024
  sources:
    - publisher: TV5Monde
      title: 'Eaux minérales: Nestlé Waters va payer une amende de 2 millions d''euros'
      url: https://information.tv5monde.com/international/eaux-minerales-nestle-waters-va-payer-une-amende-de-2-millions-deuros-2739161

- brand: Anchor (New Zealand)
  categories: [butter]
  regions: [NZ]
  finding:
    en: As of mid-2025 Greenpeace Aotearoa was suing Fonterra over a 100% grass-fed claim on Anchor butter, alleging that the cows' diet may include palm kernel linked to deforestation.
    fr: À la mi-2025, Greenpeace Aotearoa poursuivait Fonterra pour la mention « 100 % nourries à l’herbe » du beurre Anchor, alléguant que la ration des vaches pouvait contenir du palmiste lié à la déforestation.
  year: 2025
  sources:
    - publisher: Dairy News Today
      title: Dairy Industry Greenwashing Under Fire As Lawsuits Go Global
      url: https://dairynews.today/global/interview/dairy-industry-greenwashing-under-fire-as-lawsuits-go-global.html

- brand: Haribo
  categories: [candy]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's litter audits put Haribo among the brands found most often in the UK in both 2019 and 2021.
    fr: Les audits de déchets sauvages de Surfers Against Sewage ont placé Haribo parmi les marques les plus souvent retrouvées au Royaume-Uni, en 2019 comme en 2021.
  year: 2021
  sources:
    - publisher: SurferToday
      title: 'The Dirty Dozen: the top polluting brands in the UK in 2021'
      isTitleDescriptive: true
      url: https://www.surfertoday.com/environment/the-dirty-dozen-the-top-polluting-brands-in-the-uk-in-2021

- brand: Katjes
  categories: [candy]
  regions: [DE]
  finding:
    en: Germany's Federal Court of Justice ruled in 2024 that a Katjes advert was misleading because it claimed climate-neutral production without explaining what that meant.
    fr: La Cour fédérale de justice allemande a jugé en 2024 qu’une publicité de Katjes était trompeuse, car elle vantait une production neutre pour le climat sans expliquer ce que cela signifiait.
  year: 2024
  sources:
    - publisher: evangelisch.de (epd)
      title: 'BGH: Katjes darf Produkte nicht als "klimaneutral" bewerben'
      url: https://evangelisch.de/inhalte/231294/27-06-2024/bgh-katjes-darf-produkte-nicht-als-klimaneutral-bewerben

- brand: Mars
  categories: [candy, chocolate]
  regions: [GLOBAL]
  finding:
    en: Break Free From Plastic's 2023 audit of litter in 41 countries ranked Mars sixth among companies for branded plastic waste.
    fr: L’audit 2023 de Break Free From Plastic, mené dans 41 pays, a classé Mars au sixième rang des entreprises pour les déchets plastiques de marque retrouvés.
  year: 2023
  sources:
    - publisher: Waste Management World
      title: 'Break Free From Plastic Brand Audit 2023 : The Top Plastic Polluters'
      url: https://waste-management-world.com/materials/the-top-plastic-polluters-2

- brand: Kellogg's
  categories: [cereal]
  regions: [GLOBAL]
  finding:
    en: A 2020 Associated Press investigation traced palm fruit harvested with child labour in Southeast Asia through mills into the supply chains of several food companies, including Kellogg's.
    fr: En 2020, une enquête d’Associated Press a suivi des fruits de palme récoltés avec du travail d’enfants en Asie du Sud-Est, via des huileries, jusqu’aux chaînes d’approvisionnement de plusieurs groupes alimentaires, dont Kellogg’s.
  year: 2020
  sources:
    - publisher: Associated Press (via Bay News 9)
      title: Child labor in palm oil industry tied to Girl Scout cookies
      isTitleDescriptive: true
      url: https://baynews9.com/fl/tampa/ap-online/2020/12/29/child-labor-in-palm-oil-industry-tied-to-girl-scout-cookies

- brand: Post
  categories: [cereal]
  regions: [US, CA]
  finding:
    en: As You Sow's 2021 scorecard on reducing pesticide risk in farm supply chains gave Post 0 of 27 points.
    fr: Le classement 2021 d’As You Sow sur la réduction du risque lié aux pesticides dans les filières agricoles a donné à Post 0 point sur 27.
  year: 2021
  sources:
    - publisher: As You Sow (via Common Dreams)
      title: '17 Major U.S. Food Manufacturers Ranked on Growing Investment Risk Posed by Use of Synthetic Pesticides'
      url: https://www.commondreams.org/newswire/2021/10/29/17-major-us-food-manufacturers-ranked-growing-investment-risk-posed-use

- brand: Cathedral City
  categories: [cheese]
  regions: [GB]
  finding:
    en: An English court fined Cathedral City's maker Dairy Crest £1.52 million in 2022 after it admitted environmental offences at its Cornish creamery, including river pollution that killed fish.
    fr: En 2022, un tribunal anglais a infligé 1,52 million de livres d’amende à Dairy Crest, fabricant de Cathedral City, qui avait reconnu des infractions environnementales dans sa laiterie des Cornouailles, dont une pollution de rivière ayant tué des poissons.
  year: 2022
  sources:
    - publisher: Local Government Lawyer
      title: Environment Agency prosecution secures £1.5m fine against makers of Cathedral City cheese for pollution offences
      url: https://www.localgovernmentlawyer.co.uk/regulatory-and-enforcement/406-regulatory-news/50888-environment-agency-prosecution-secures-1-5m-fine-against-makers-of-cathedral-city-cheese-for-pollution-offences

- brand: Avara Foods
  categories: [chicken]
  regions: [GB]
  finding:
    en: In 2024 lawyers for hundreds of claimants alleged that the supermarket chicken supplier Avara Foods caused phosphorus pollution of the River Wye; Avara rejects the allegations.
    fr: En 2024, les avocats de centaines de plaignants ont allégué qu’Avara Foods, fournisseur de poulet des supermarchés, avait pollué la rivière Wye au phosphore ; Avara rejette ces allégations.
  year: 2024
  sources:
    - publisher: FarmingUK
      title: First legal move in River Wye poultry pollution claim
      url: https://www.farminguk.com/news/first-legal-move-in-river-wye-poultry-pollution-claim_64969.html

- brand: Le Gaulois
  categories: [chicken]
  regions: [FR]
  finding:
    en: In 2020 Mighty Earth accused Le Gaulois's owner LDC of selling chicken fed on Brazilian soy linked to deforestation; LDC later announced stricter rules for its soy suppliers.
    fr: En 2020, Mighty Earth a accusé LDC, propriétaire de la marque Le Gaulois, de vendre du poulet nourri au soja brésilien lié à la déforestation ; LDC a ensuite annoncé des règles plus strictes pour ses fournisseurs de soja.
  year: 2020
  sources:
    - publisher: One Planète
      title: De grandes entreprises françaises du secteur de la viande liées à la déforestation au Brésil
      url: https://oneplanete.com/actualite-en-continu/de-grandes-entreprises-francaises-du-secteur-de-la-viande-liees-a-la-deforestation-au-bresil/

- brand: Maître Coq
  categories: [chicken]
  regions: [FR]
  finding:
    en: In 2020 Mighty Earth accused Maître Coq's owner LDC of selling chicken fed on Brazilian soy linked to deforestation; LDC later announced stricter rules for its soy suppliers.
    fr: En 2020, Mighty Earth a accusé LDC, propriétaire de la marque Maître Coq, de vendre du poulet nourri au soja brésilien lié à la déforestation ; LDC a ensuite annoncé des règles plus strictes pour ses fournisseurs de soja.
  year: 2020
  sources:
    - publisher: One Planète
      title: De grandes entreprises françaises du secteur de la viande liées à la déforestation au Brésil
      url: https://oneplanete.com/actualite-en-continu/de-grandes-entreprises-francaises-du-secteur-de-la-viande-liees-a-la-deforestation-au-bresil/

- brand: Tyson
  categories: [chicken, beef, pork]
  regions: [US]
  finding:
    en: The Union of Concerned Scientists reported in 2024 that Tyson plants discharged hundreds of millions of pounds of pollutants, including nitrogen and phosphorus, into US waterways from 2018 to 2022.
    fr: L’Union of Concerned Scientists a rapporté en 2024 que des usines de Tyson avaient rejeté des centaines de millions de livres de polluants, dont de l’azote et du phosphore, dans les cours d’eau américains de 2018 à 2022.
  year: 2024
  sources:
    - publisher: Union of Concerned Scientists
      title: 'Waste Deep: How Tyson Foods Pollutes US Waterways and Which States Bear the Brunt'
      url: http://ucs.org/resources/waste-deep

- brand: Cadbury
  categories: [chocolate]
  regions: [GB, CA, AU, IE, NZ]
  finding:
    en: The 2025 Chocolate Scorecard gave Cadbury's owner Mondelēz its Bad Egg award for not taking part in the survey, which the organisers treat as a lack of public accountability.
    fr: Le Chocolate Scorecard 2025 a décerné son prix Bad Egg à Mondelēz, propriétaire de Cadbury, pour ne pas avoir participé à l’enquête, ce que les organisateurs considèrent comme un refus de rendre des comptes au public.
  year: 2025
  sources:
    - publisher: Be Slavery Free (Chocolate Scorecard)
      title: Media Release for 6th Edition of The Chocolate Scorecard
      url: https://chocolatescorecard.com/media

- brand: Ferrero
  categories: [chocolate, spreads, biscuits]
  regions: [GLOBAL]
  finding:
    en: Rainforest Action Network's 2023 scorecard on deforestation and human rights in supply chains placed Ferrero among the weakest performers.
    fr: Le classement 2023 de Rainforest Action Network sur la déforestation et les droits humains dans les chaînes d’approvisionnement a placé Ferrero parmi les entreprises les moins bien notées.
  year: 2023
  sources:
    - publisher: Rainforest Action Network
      title: 'Report: Major Global Brands Receive Failing Grades in Efforts to Stop Deforestation and Human Rights Violations, Breaking Public Policy Promises'
      url: https://www.ran.org/press-releases/report-major-global-brands-receive-failing-grades-in-efforts-to-stop-deforestation-and-human-rights-violations-breaking-public-policy-promises/

- brand: Green & Black's
  categories: [chocolate]
  regions: [GB, US, CA, AU]
  finding:
    en: Green & Black's maker Mondelēz received the 2025 Chocolate Scorecard's Bad Egg award after it did not take part in the survey.
    fr: Mondelēz, fabricant de Green & Black’s, a reçu le prix Bad Egg du Chocolate Scorecard 2025 après n’avoir pas participé à l’enquête.
  year: 2025
  sources:
    - publisher: Ethinvest
      title: The good and bad eggs of chocolate – latest Chocolate Scorecard is out!
      url: https://www.ethinvest.com.au/post/the-good-and-bad-eggs-of-chocolate-this-easter-latest-chocolate-scorecard-is-out

- brand: Mars
  categories: [chocolate, candy]
  regions: [GLOBAL]
  finding:
    en: Mars was one of ten companies whose overall progress on removing deforestation and rights abuses from supply chains Rainforest Action Network judged insufficient in 2025.
    fr: Mars fait partie des dix entreprises dont Rainforest Action Network a jugé insuffisants, en 2025, les progrès d’ensemble pour éliminer la déforestation et les atteintes aux droits de leurs chaînes d’approvisionnement.
  year: 2025
  sources:
    - publisher: Rainforest Action Network
      title: 'Brands fall short on deforestation and human rights: 2025 Keep Forests Standing Scorecard'
      isTitleDescriptive: true
      url: https://www.ran.org/the-understory/brands-fall-short-deforestation-human-rights

- brand: Mondelēz International
  categories: [chocolate, biscuits]
  regions: [GLOBAL]
  finding:
    en: Rainforest Action Network's 2023 scorecard on deforestation and human rights in supply chains placed Mondelēz among the weakest performers.
    fr: Le classement 2023 de Rainforest Action Network sur la déforestation et les droits humains dans les chaînes d’approvisionnement a placé Mondelēz parmi les entreprises les moins bien notées.
  year: 2023
  sources:
    - publisher: Rainforest Action Network
      title: 'Report: Major Global Brands Receive Failing Grades in Efforts to Stop Deforestation and Human Rights Violations, Breaking Public Policy Promises'
      url: https://www.ran.org/press-releases/report-major-global-brands-receive-failing-grades-in-efforts-to-stop-deforestation-and-human-rights-violations-breaking-public-policy-promises/

- brand: Nestlé
  categories: [chocolate, coffee, cereal]
  regions: [GLOBAL]
  finding:
    en: Nestlé was one of ten companies whose overall progress on removing deforestation and rights abuses from supply chains Rainforest Action Network judged insufficient in 2025.
    fr: Nestlé fait partie des dix entreprises dont Rainforest Action Network a jugé insuffisants, en 2025, les progrès d’ensemble pour éliminer la déforestation et les atteintes aux droits de leurs chaînes d’approvisionnement.
  year: 2025
  sources:
    - publisher: Rainforest Action Network
      title: 'Brands fall short on deforestation and human rights: 2025 Keep Forests Standing Scorecard'
      isTitleDescriptive: true
      url: https://www.ran.org/the-understory/brands-fall-short-deforestation-human-rights

- brand: Toblerone
  categories: [chocolate]
  regions: [GLOBAL]
  finding:
    en: Toblerone's maker Mondelēz received the 2025 Chocolate Scorecard's Bad Egg award after it did not take part in the survey.
    fr: Mondelēz, fabricant de Toblerone, a reçu le prix Bad Egg du Chocolate Scorecard 2025 après n’avoir pas participé à l’enquête.
  year: 2025
  sources:
    - publisher: Ethinvest
      title: The good and bad eggs of chocolate – latest Chocolate Scorecard is out!
      url: https://www.ethinvest.com.au/post/the-good-and-bad-eggs-of-chocolate-this-easter-latest-chocolate-scorecard-is-out

- brand: Dunkin'
  categories: [coffee]
  regions: [US]
  finding:
    en: In 2025 Coffee Watch asked US customs to block Brazilian coffee it alleges is tied to forced labour, naming Dunkin' among the importers; this is an allegation, not a ruling.
    fr: En 2025, Coffee Watch a demandé aux douanes américaines de bloquer du café brésilien qui serait, selon elle, lié au travail forcé, en citant Dunkin’ parmi les importateurs ; il s’agit d’une allégation, pas d’un jugement.
  year: 2025
  sources:
    - publisher: Coffee Watch
      title: Coffee Watch Publications
      url: https://coffeewatch.org/research

- brand: Illy
  categories: [coffee]
  regions: [GLOBAL]
  finding:
    en: In 2025 Coffee Watch asked US customs to block Brazilian coffee it alleges is tied to forced labour, naming Illy among the importers; this is an allegation, not a ruling.
    fr: En 2025, Coffee Watch a demandé aux douanes américaines de bloquer du café brésilien qui serait, selon elle, lié au travail forcé, en citant Illy parmi les importateurs ; il s’agit d’une allégation, pas d’un jugement.
  year: 2025
  sources:
    - publisher: Coffee Watch
      title: Coffee Watch Publications
      url: https://coffeewatch.org/research

- brand: JDE (Jacobs Douwe Egberts)
  categories: [coffee]
  regions: [GLOBAL]
  finding:
    en: In 2025 Coffee Watch asked US customs to block Brazilian coffee it alleges is tied to forced labour, naming JDE among the importers; this is an allegation, not a ruling.
    fr: En 2025, Coffee Watch a demandé aux douanes américaines de bloquer du café brésilien qui serait, selon elle, lié au travail forcé, en citant JDE parmi les importateurs ; il s’agit d’une allégation, pas d’un jugement.
  year: 2025
  sources:
    - publisher: Coffee Watch
      title: Coffee Watch Publications
      url: https://coffeewatch.org/research

- brand: Keurig
  categories: [coffee]
  regions: [CA, US]
  finding:
    en: After a 2019 complaint, Canada's Competition Bureau required Keurig Canada to pay a $3 million penalty over misleading claims about the recyclability of its coffee pods.
    fr: À la suite d’une plainte de 2019, le Bureau de la concurrence du Canada a imposé à Keurig Canada une sanction de 3 millions de dollars pour des indications trompeuses sur la recyclabilité de ses capsules.
  year: 2022
  sources:
    - publisher: University of Victoria Environmental Law Centre
      title: Competition Bureau Investigation into Coffee Pods Recyclability Claims
      url: https://elc.uvic.ca/publications/competition-bureau-investigation-into-coffee-pods-recyclability-claims/

- brand: Nestlé
  categories: [coffee]
  regions: [GLOBAL]
  finding:
    en: In 2025 Coffee Watch asked US customs to block Brazilian coffee it alleges is tied to forced labour, naming Nestlé among the importers; this is an allegation, not a ruling.
    fr: En 2025, Coffee Watch a demandé aux douanes américaines de bloquer du café brésilien qui serait, selon elle, lié au travail forcé, en citant Nestlé parmi les importateurs ; il s’agit d’une allégation, pas d’un jugement.
  year: 2025
  sources:
    - publisher: Coffee Watch
      title: Coffee Watch Publications
      url: https://coffeewatch.org/research

- brand: Starbucks
  categories: [coffee]
  regions: [GLOBAL]
  finding:
    en: In 2025 Coffee Watch asked US customs to block Brazilian coffee it alleges is tied to forced labour, naming Starbucks among the importers; this is an allegation, not a ruling.
    fr: En 2025, Coffee Watch a demandé aux douanes américaines de bloquer du café brésilien qui serait, selon elle, lié au travail forcé, en citant Starbucks parmi les importateurs ; il s’agit d’une allégation, pas d’un jugement.
  year: 2025
  sources:
    - publisher: Coffee Watch
      title: Coffee Watch Publications
      url: https://coffeewatch.org/research

- brand: Tim Hortons
  categories: [coffee]
  regions: [CA]
  finding:
    en: Greenpeace Canada's 2019 litter audit ranked Tim Hortons second, with about 11% of the branded plastic collected.
    fr: L’audit 2019 des déchets sauvages de Greenpeace Canada a classé Tim Hortons au deuxième rang, avec environ 11 % du plastique de marque ramassé.
  year: 2019
  sources:
    - publisher: Greenpeace Canada
      title: Nestlé, Tim Hortons top Greenpeace Canada's plastic polluter list for second year
      isTitleDescriptive: true
      url: https://www.greenpeace.org/canada/en/press-release/26011/nestle-tim-hortons-top-greenpeace-canadas-plastic-polluter-list-for-second-year/

- brand: B&G Foods
  categories: [cooking oil]
  regions: [US, CA]
  finding:
    en: As You Sow's 2021 scorecard on reducing pesticide risk in farm supply chains gave B&G Foods, which bought the Crisco oil brand in 2020, 0 of 27 points for the company as a whole.
    fr: Le classement 2021 d’As You Sow sur la réduction du risque lié aux pesticides dans les filières agricoles a donné à B&G Foods, qui a racheté les huiles Crisco en 2020, 0 point sur 27 pour l’ensemble de l’entreprise.
  year: 2021
  sources:
    - publisher: As You Sow (via Common Dreams)
      title: '17 Major U.S. Food Manufacturers Ranked on Growing Investment Risk Posed by Use of Synthetic Pesticides'
      url: https://www.commondreams.org/newswire/2021/10/29/17-major-us-food-manufacturers-ranked-growing-investment-risk-posed-use

- brand: Persil (UK)
  categories: [detergent]
  regions: [GB]
  finding:
    en: In 2022 the UK Advertising Standards Authority banned a Persil advert because the basis of its claim to be kinder to the planet was unclear.
    fr: En 2022, l’autorité britannique de la publicité (ASA) a interdit une publicité de Persil, car le fondement de sa promesse d’être plus douce pour la planète n’était pas clair.
  year: 2022
  sources:
    - publisher: edie
      title: 'Greenwashing: Unilever laundry detergent ad campaign banned in the UK'
      url: https://www.edie.net/greenwashing-unilever-laundry-detergent-ad-campaign-banned-in-the-uk/

- brand: Procter & Gamble
  categories: [detergent, shampoo]
  regions: [GLOBAL]
  finding:
    en: Break Free From Plastic's 2023 audit of litter in 41 countries ranked Procter & Gamble seventh among companies for branded plastic waste.
    fr: L’audit 2023 de Break Free From Plastic, mené dans 41 pays, a classé Procter & Gamble au septième rang des entreprises pour les déchets plastiques de marque retrouvés.
  year: 2023
  sources:
    - publisher: Waste Management World
      title: 'Break Free From Plastic Brand Audit 2023 : The Top Plastic Polluters'
      url: https://waste-management-world.com/materials/the-top-plastic-polluters-2

- brand: Unilever
  categories: [detergent, soap, shampoo]
  regions: [GLOBAL]
  finding:
    en: Break Free From Plastic's 2023 audit of litter in 41 countries ranked Unilever third among companies for branded plastic waste.
    fr: L’audit 2023 de Break Free From Plastic, mené dans 41 pays, a classé Unilever au troisième rang des entreprises pour les déchets plastiques de marque retrouvés.
  year: 2023
  sources:
    - publisher: Waste Management World
      title: 'Break Free From Plastic Brand Audit 2023 : The Top Plastic Polluters'
      url: https://waste-management-world.com/materials/the-top-plastic-polluters-2

- brand: Happy Egg (UK)
  categories: [eggs]
  regions: [GB]
  finding:
    en: The campaign group River Action said in 2021 that phosphate run-off from farms supplying Happy Egg's producer Noble Foods was contributing to the decline of the River Wye.
    fr: L’association River Action a affirmé en 2021 que le ruissellement de phosphates de fermes fournissant Noble Foods, producteur de Happy Egg, contribuait au déclin de la rivière Wye.
  year: 2021
  sources:
    - publisher: River Action
      title: 'Press Release: Campaigners call for urgent action from the poultry industry to save the River Wye'
      url: https://riveractionuk.com/campaigners-call-for-urgent-action-from-the-poultry-industry-to-save-the-river-wye/

- brand: Froneri
  categories: [ice cream]
  regions: [GLOBAL]
  finding:
    en: The Changing Markets Foundation reported in 2025 that Froneri was one of three among 20 large dairy users that had not acknowledged methane or livestock as a climate problem.
    fr: La Changing Markets Foundation a rapporté en 2025 que Froneri était l’un des trois groupes, sur 20 grands utilisateurs de lait, à n’avoir pas reconnu le méthane ou l’élevage comme un problème climatique.
  year: 2025
  sources:
    - publisher: TABLE
      title: 'Running Latte: slow progress on methane in the dairy and coffee industry'
      isTitleDescriptive: true
      url: https://www.tabledebates.org/resource/running-latte-slow-progress-methane-dairy-and-coffee-industry

- brand: Unilever
  categories: [ice cream]
  regions: [GLOBAL]
  finding:
    en: A 2020 Associated Press investigation traced palm fruit harvested with child labour in Southeast Asia through mills into the supply chains of several food companies, including Unilever.
    fr: En 2020, une enquête d’Associated Press a suivi des fruits de palme récoltés avec du travail d’enfants en Asie du Sud-Est, via des huileries, jusqu’aux chaînes d’approvisionnement de plusieurs groupes alimentaires, dont Unilever.
  year: 2020
  sources:
    - publisher: Associated Press (via Bay News 9)
      title: Child labor in palm oil industry tied to Girl Scout cookies
      isTitleDescriptive: true
      url: https://baynews9.com/fl/tampa/ap-online/2020/12/29/child-labor-in-palm-oil-industry-tied-to-girl-scout-cookies

- brand: Innocent
  categories: [juice]
  regions: [GB, FR, DE]
  finding:
    en: The UK Advertising Standards Authority banned a 2021 Innocent advert for misleadingly implying that buying its drinks benefits the environment.
    fr: L’autorité britannique de la publicité (ASA) a interdit une publicité d’Innocent de 2021 qui laissait entendre, de façon trompeuse, qu’acheter ses boissons profite à l’environnement.
  year: 2021
  sources:
    - publisher: Circular Online
      title: Innocent Drinks TV advert banned in UK over greenwashing
      isTitleDescriptive: true
      url: https://www.circularonline.co.uk/news/innocent-drinks-tv-advert-banned-in-uk-over-greenwashing/

- brand: Arla
  categories: [milk, cheese, fresh cheese, butter, yogurt]
  regions: [GB, DE, DK, SE, NL]
  finding:
    en: A Swedish court in 2023 barred Arla from marketing dairy products as having a net-zero climate footprint, finding the claim misleading.
    fr: En 2023, un tribunal suédois a interdit à Arla de présenter des produits laitiers comme ayant une empreinte climatique nette nulle, jugeant cette mention trompeuse.
  year: 2023
  sources:
    - publisher: Business & Human Rights Resource Centre
      title: 'Sweden: Court bans Arla Foods'' misleading sustainability advertising claims'
      url: https://www.business-humanrights.org/en/latest-news/sweden-court-rules-arla-foods-sustainability-advertising-claims-were-misleading/

- brand: Arla
  categories: [milk, cheese, fresh cheese, butter, yogurt]
  regions: [GB, DE, DK, SE, NL]
  finding:
    en: Greenpeace Denmark filed a complaint in 2025 alleging that Arla overstated its emission cuts by changing its calculation method; this is an allegation, not a ruling.
    fr: Greenpeace Danemark a déposé en 2025 une plainte alléguant qu’Arla aurait surestimé la baisse de ses émissions en changeant de méthode de calcul ; il s’agit d’une allégation, pas d’un jugement.
  year: 2025
  sources:
    - publisher: Greenpeace International
      title: Greenpeace accuses global dairy giants of greenwashing and climate deception
      isTitleDescriptive: true
      url: https://www.greenpeace.org/international/press-release/75130/greenpeace-accuses-global-dairy-giants-of-greenwashing-and-climate-deception

- brand: Lactalis
  categories: [milk, cheese, fresh cheese, yogurt, butter]
  regions: [GLOBAL]
  finding:
    en: Disclose reported in 2020 that 38 of 60 Lactalis plants it examined in France had breached environmental law, mainly through river discharges; Lactalis acknowledged occasional lapses and said it was modernising.
    fr: Disclose a rapporté en 2020 que 38 des 60 usines Lactalis examinées en France avaient enfreint le droit de l’environnement, surtout par des rejets en rivière ; Lactalis a reconnu des manquements ponctuels et dit se moderniser.
  year: 2020
  sources:
    - publisher: Aquae
      title: Lactalis accusé de rejets d'effluents et de polluants dans les rivières
      isTitleDescriptive: true
      url: https://aquae-officiel.fr/2020/11/06/lactalis-accuse-de-rejets-deffluents-et-de-polluants-dans-les-rivieres

- brand: Cup Noodles
  categories: [noodles]
  regions: [GLOBAL]
  finding:
    en: Rainforest Action Network said in 2023 that palm oil bought by the brand's maker Nissin Foods was linked to forest clearance in Indonesia's Leuser Ecosystem.
    fr: Rainforest Action Network a affirmé en 2023 que de l’huile de palme achetée par Nissin Foods, fabricant de la marque, était liée à des défrichements dans l’écosystème de Leuser, en Indonésie.
  year: 2023
  sources:
    - publisher: Rainforest Action Network
      title: 'For the love of Instant Noodles: Nissin Foods decade of ties to the destruction of the “Orangutan Capital of the World”'
      url: https://www.ran.org/leuser-watch/for-the-love-of-instant-noodles-nissin-foods-decade-of-ties-to-the-destruction-of-the-orangutan-capital-of-the-world/

- brand: Nissin Foods
  categories: [noodles]
  regions: [GLOBAL]
  finding:
    en: Rainforest Action Network's 2023 scorecard on deforestation and human rights in supply chains placed Nissin Foods among the weakest performers.
    fr: Le classement 2023 de Rainforest Action Network sur la déforestation et les droits humains dans les chaînes d’approvisionnement a placé Nissin Foods parmi les entreprises les moins bien notées.
  year: 2023
  sources:
    - publisher: Rainforest Action Network
      title: 'Report: Major Global Brands Receive Failing Grades in Efforts to Stop Deforestation and Human Rights Violations, Breaking Public Policy Promises'
      url: https://www.ran.org/press-releases/report-major-global-brands-receive-failing-grades-in-efforts-to-stop-deforestation-and-human-rights-violations-breaking-public-policy-promises/

- brand: J.M. Smucker
  categories: [nut butter, coffee]
  regions: [US, CA]
  finding:
    en: As You Sow's 2021 scorecard on reducing pesticide risk in farm supply chains gave J.M. Smucker 1 of 27 points.
    fr: Le classement 2021 d’As You Sow sur la réduction du risque lié aux pesticides dans les filières agricoles a donné à J.M. Smucker 1 point sur 27.
  year: 2021
  sources:
    - publisher: As You Sow (via Common Dreams)
      title: '17 Major U.S. Food Manufacturers Ranked on Growing Investment Risk Posed by Use of Synthetic Pesticides'
      url: https://www.commondreams.org/newswire/2021/10/29/17-major-us-food-manufacturers-ranked-growing-investment-risk-posed-use

- brand: Oatly
  categories: [plant milk]
  regions: [GLOBAL]
  finding:
    en: In 2022 the UK Advertising Standards Authority upheld four of five challenges to environmental claims in Oatly adverts and told it not to repeat them in that form.
    fr: En 2022, l’autorité britannique de la publicité (ASA) a retenu quatre des cinq griefs visant des arguments environnementaux de publicités d’Oatly et lui a demandé de ne plus les diffuser sous cette forme.
  year: 2022
  sources:
    - publisher: City A.M.
      title: Advertising watchdog upholds complaints over Oatly ads for ‘misleading’ environmental claims
      url: https://www.cityam.com/advertising-watchdog-upholds-complaints-over-oatly-ads-for-misleading-environmental-claims/

- brand: Danish Crown
  categories: [pork]
  regions: [DK, GB, DE, SE]
  finding:
    en: A Danish high court ruled in 2024 against Danish Crown's climate-controlled pork label, and the company then accepted that its climate campaign had broken marketing law.
    fr: Une cour d’appel danoise s’est prononcée en 2024 contre la mention « porc contrôlé pour le climat » de Danish Crown ; l’entreprise a ensuite admis que sa campagne sur le climat avait enfreint la loi sur les pratiques commerciales.
  year: 2024
  sources:
    - publisher: MEAT+POULTRY
      title: Danish Crown affirms greenwashing accusations
      isTitleDescriptive: true
      url: https://www.meatpoultry.com/articles/30048-danish-crown-affirms-greenwashing-accusations

- brand: Smithfield
  categories: [pork]
  regions: [US]
  finding:
    en: In 2021 the Southern Environmental Law Center challenged permits for four Smithfield hog operations in North Carolina, alleging that their waste pits and sprayfields pollute water and harm neighbours.
    fr: En 2021, le Southern Environmental Law Center a contesté les permis de quatre élevages porcins de Smithfield en Caroline du Nord, alléguant que leurs fosses à lisier et leurs champs d’épandage pollueraient l’eau et nuiraient aux riverains.
  year: 2021
  sources:
    - publisher: Pollution Online
      title: Lawsuit Says Smithfield Biogas Project Must Fix Water Pollution And Environmental Injustices
      url: https://www.pollutiononline.com/doc/lawsuit-says-smithfield-biogas-project-must-fix-water-pollution-and-environmental-injustices-0001

- brand: Cooke Aquaculture
  categories: [salmon]
  regions: [US, CA]
  finding:
    en: Cooke Aquaculture agreed to pay Washington State a $332,000 penalty after a 2017 pen collapse released about 250,000 non-native salmon.
    fr: Cooke Aquaculture a accepté de payer 332 000 dollars d’amende à l’État de Washington après l’effondrement d’un enclos qui a libéré environ 250 000 saumons non indigènes en 2017.
  year: 2019
  sources:
    - publisher: KING 5
      title: Cooke Aquaculture agrees to pay $332,000 fine after net pen failure
      url: https://www.king5.com/article/news/local/cooke-aquaculture-agrees-to-pay-332000-fine-after-net-pen-failure/281-4d302fb7-275a-4c1b-ae2a-6e4ee4534a54

- brand: High Liner
  categories: [seafood]
  regions: [CA, US]
  finding:
    en: IntraFish reported in 2024 that campaigners were pressing High Liner over forced labour allegations at Chinese seafood processors; the company had pledged to investigate its supply chain.
    fr: IntraFish a rapporté en 2024 que des militants interpellaient High Liner au sujet d’allégations de travail forcé chez des transformateurs chinois de produits de la mer ; l’entreprise s’était engagée à enquêter sur sa chaîne d’approvisionnement.
  year: 2024
  sources:
    - publisher: IntraFish
      title: NGOs turn up heat on Trident, Sysco, High Liner over forced labor allegations
      url: https://www.intrafish.com/processing/ngos-turn-up-heat-on-trident-sysco-high-liner-over-forced-labor-allegations/2-1-1677054

- brand: Trident Seafoods
  categories: [seafood]
  regions: [US]
  finding:
    en: IntraFish reported in 2024 that campaigners were pressing Trident over forced labour allegations at Chinese seafood processors; the company had pledged to investigate its supply chain.
    fr: IntraFish a rapporté en 2024 que des militants interpellaient Trident au sujet d’allégations de travail forcé chez des transformateurs chinois de produits de la mer ; l’entreprise s’était engagée à enquêter sur sa chaîne d’approvisionnement.
  year: 2024
  sources:
    - publisher: IntraFish
      title: NGOs turn up heat on Trident, Sysco, High Liner over forced labor allegations
      url: https://www.intrafish.com/processing/ngos-turn-up-heat-on-trident-sysco-high-liner-over-forced-labor-allegations/2-1-1677054

- brand: Choice Canning
  categories: [shrimp]
  regions: [US, CA]
  finding:
    en: Three US lawmakers sought documents in 2024 after a whistleblower alleged worker abuses at an Indian plant run by the shrimp supplier Choice Canning, which denies wrongdoing.
    fr: Trois parlementaires américains ont réclamé des documents en 2024 après qu’un lanceur d’alerte a allégué des abus envers le personnel d’une usine indienne du fournisseur de crevettes Choice Canning, qui nie toute faute.
  year: 2024
  sources:
    - publisher: Office of US Representative Jared Huffman
      title: Ranking Members Huffman, Grijalva, Stansbury Seek Whistleblower Documents Demonstrating Human Rights Violations by Major India Shrimp Supplier
      url: https://huffman.house.gov/media-center/press-releases/03/22/2024/ranking-members-huffman-grijalva-stansbury-seek-whistleblower-documents-demonstrating-human-rights-violations-by-major-india-shrimp-supplier

- brand: Kellanova
  categories: [snacks, cereal]
  regions: [GLOBAL]
  finding:
    en: As You Sow reported in 2023 that Kellanova, formerly Kellogg, had dropped its 2025 target for ending pre-harvest glyphosate use in its supply chain.
    fr: As You Sow a rapporté en 2023 que Kellanova, anciennement Kellogg, avait abandonné son objectif de mettre fin d’ici 2025 à l’usage du glyphosate avant récolte dans sa chaîne d’approvisionnement.
  year: 2023
  sources:
    - publisher: As You Sow
      title: U.S. Food Companies Trapped on Pesticide Treadmill, New Scorecard Finds
      url: https://www.asyousow.org/press-releases/2023/11/08-us-food-companies-pesticide-treadmill-scorecard

- brand: PepsiCo
  categories: [snacks, cereal]
  regions: [GLOBAL]
  finding:
    en: PepsiCo was one of ten companies whose overall progress on removing deforestation and rights abuses from supply chains Rainforest Action Network judged insufficient in 2025.
    fr: PepsiCo fait partie des dix entreprises dont Rainforest Action Network a jugé insuffisants, en 2025, les progrès d’ensemble pour éliminer la déforestation et les atteintes aux droits de leurs chaînes d’approvisionnement.
  year: 2025
  sources:
    - publisher: Rainforest Action Network
      title: 'Brands fall short on deforestation and human rights: 2025 Keep Forests Standing Scorecard'
      isTitleDescriptive: true
      url: https://www.ran.org/the-understory/brands-fall-short-deforestation-human-rights

- brand: Walkers
  categories: [snacks]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's litter audits put Walkers among the brands found most often in the UK in both 2019 and 2021.
    fr: Les audits de déchets sauvages de Surfers Against Sewage ont placé Walkers parmi les marques les plus souvent retrouvées au Royaume-Uni, en 2019 comme en 2021.
  year: 2021
  sources:
    - publisher: SurferToday
      title: 'The Dirty Dozen: the top polluting brands in the UK in 2021'
      isTitleDescriptive: true
      url: https://www.surfertoday.com/environment/the-dirty-dozen-the-top-polluting-brands-in-the-uk-in-2021

- brand: Colgate-Palmolive
  categories: [soap, toothpaste, dish soap]
  regions: [GLOBAL]
  finding:
    en: Colgate-Palmolive was one of ten companies whose overall progress on removing deforestation and rights abuses from supply chains Rainforest Action Network judged insufficient in 2025.
    fr: Colgate-Palmolive fait partie des dix entreprises dont Rainforest Action Network a jugé insuffisants, en 2025, les progrès d’ensemble pour éliminer la déforestation et les atteintes aux droits de leurs chaînes d’approvisionnement.
  year: 2025
  sources:
    - publisher: Rainforest Action Network
      title: 'Brands fall short on deforestation and human rights: 2025 Keep Forests Standing Scorecard'
      isTitleDescriptive: true
      url: https://www.ran.org/the-understory/brands-fall-short-deforestation-human-rights

- brand: Dove
  categories: [soap, shampoo]
  regions: [GLOBAL]
  finding:
    en: In 2024 Greenpeace UK featured Dove in a protest against its owner Unilever's single-use plastic, especially sachets that it says are very hard to collect and recycle.
    fr: En 2024, Greenpeace UK a visé Dove dans une action contre le plastique à usage unique de son propriétaire Unilever, surtout les sachets, très difficiles selon elle à collecter et à recycler.
  year: 2024
  sources:
    - publisher: The Independent
      title: Greenpeace protesters block Unilever's London headquarters over plastic
      isTitleDescriptive: true
      url: https://www.independent.co.uk/tv/climate/london-greenpeace-climate-protest-unilever-b2607839.html

- brand: Coca-Cola
  categories: [soft drinks, bottled water, juice]
  regions: [GLOBAL]
  finding:
    en: A 2024 study of litter audits in 84 countries attributed 11% of branded plastic items to The Coca-Cola Company, more than to any other company.
    fr: Une étude de 2024 portant sur des audits de déchets dans 84 pays a attribué 11 % des objets plastiques de marque à The Coca-Cola Company, plus qu’à toute autre entreprise.
  year: 2024
  sources:
    - publisher: Science Advances (Cowger et al., via Portland State University)
      title: Global producer responsibility for plastic pollution
      url: https://pdxscholar.library.pdx.edu/usp_fac/378

- brand: Lucozade
  categories: [soft drinks]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's litter audits put Lucozade among the brands found most often in the UK in both 2019 and 2021.
    fr: Les audits de déchets sauvages de Surfers Against Sewage ont placé Lucozade parmi les marques les plus souvent retrouvées au Royaume-Uni, en 2019 comme en 2021.
  year: 2021
  sources:
    - publisher: SurferToday
      title: 'The Dirty Dozen: the top polluting brands in the UK in 2021'
      isTitleDescriptive: true
      url: https://www.surfertoday.com/environment/the-dirty-dozen-the-top-polluting-brands-in-the-uk-in-2021

- brand: PepsiCo
  categories: [soft drinks, snacks, bottled water]
  regions: [GLOBAL]
  finding:
    en: A 2024 study of litter audits in 84 countries attributed 5% of branded plastic items to PepsiCo, the second-largest share.
    fr: Une étude de 2024 portant sur des audits de déchets dans 84 pays a attribué 5 % des objets plastiques de marque à PepsiCo, soit la deuxième part la plus élevée.
  year: 2024
  sources:
    - publisher: Science Advances (Cowger et al., via Portland State University)
      title: Global producer responsibility for plastic pollution
      url: https://pdxscholar.library.pdx.edu/usp_fac/378

- brand: Red Bull
  categories: [soft drinks]
  regions: [GB]
  finding:
    en: Surfers Against Sewage's 2022 UK litter audit listed Red Bull among the 12 companies behind about 70% of the branded packaging found.
    fr: L’audit 2022 des déchets sauvages au Royaume-Uni par Surfers Against Sewage a cité Red Bull parmi les 12 entreprises à l’origine d’environ 70 % des emballages de marque retrouvés.
  year: 2022
  sources:
    - publisher: My Green Pod
      title: '2022’s Dirty Dozen'
      url: https://www.mygreenpod.com/articles/2022s-dirty-dozen/

- brand: Nutella
  categories: [spreads]
  regions: [GLOBAL]
  finding:
    en: The BBC reported in 2019 that children were among the low-paid pickers of hazelnuts in Turkey, where Nutella's maker Ferrero is the largest buyer; Ferrero says it works to eliminate child labour.
    fr: La BBC a rapporté en 2019 que des enfants figuraient parmi les cueilleurs de noisettes mal payés en Turquie, où Ferrero, fabricant de Nutella, est le premier acheteur ; Ferrero dit œuvrer à éliminer le travail des enfants.
  year: 2019
  sources:
    - publisher: BBC News
      title: Is Nutella made with nuts picked by children?
      url: https://www.bbc.com/news/stories-49741675

- brand: Domino
  categories: [sugar]
  regions: [US]
  finding:
    en: In 2022 US customs blocked imports from Central Romana, whose sugar was sold under the Domino brand, over forced labour allegations the producer denied; the order was lifted in 2025.
    fr: En 2022, les douanes américaines ont bloqué les importations de Central Romana, dont le sucre était vendu sous la marque Domino, en raison d’allégations de travail forcé niées par le producteur ; la mesure a été levée en 2025.
  year: 2022
  sources:
    - publisher: UPI
      title: Biden administration bans sugar producer Central Romana
      url: https://www.upi.com/Top_News/US/2022/11/24/Biden-CBP-Central-Romana-Domino/7551669305312/

- brand: Lipton
  categories: [tea]
  regions: [GLOBAL]
  finding:
    en: A 2023 BBC investigation reported sexual abuse of workers by supervisors on Kenyan tea farms that supplied Lipton; three managers were suspended.
    fr: En 2023, une enquête de la BBC a fait état d’abus sexuels commis par des contremaîtres sur des personnes employées dans des plantations de thé kényanes qui fournissaient Lipton ; trois responsables ont été suspendus.
  year: 2023
  sources:
    - publisher: Africa.com
      title: Two UK tea manufacturers accused of sexual abuse at plantations in Kenya
      isTitleDescriptive: true
      url: https://www.africa.com/two-uk-tea-manufacturers-accused-of-sexual-abuse-at-plantations-in-kenya/

- brand: PG Tips
  categories: [tea]
  regions: [GB]
  finding:
    en: A 2023 BBC investigation reported sexual abuse of workers by supervisors on Kenyan tea farms that supplied PG Tips; three managers were suspended.
    fr: En 2023, une enquête de la BBC a fait état d’abus sexuels commis par des contremaîtres sur des personnes employées dans des plantations de thé kényanes qui fournissaient PG Tips ; trois responsables ont été suspendus.
  year: 2023
  sources:
    - publisher: Africa.com
      title: Two UK tea manufacturers accused of sexual abuse at plantations in Kenya
      isTitleDescriptive: true
      url: https://www.africa.com/two-uk-tea-manufacturers-accused-of-sexual-abuse-at-plantations-in-kenya/

- brand: Sainsbury's Red Label
  categories: [tea]
  regions: [GB]
  finding:
    en: A 2023 BBC investigation reported sexual abuse of workers by supervisors on Kenyan tea farms that supplied Sainsbury's Red Label; three managers were suspended.
    fr: En 2023, une enquête de la BBC a fait état d’abus sexuels commis par des contremaîtres sur des personnes employées dans des plantations de thé kényanes qui fournissaient Sainsbury’s Red Label ; trois responsables ont été suspendus.
  year: 2023
  sources:
    - publisher: Africa.com
      title: Two UK tea manufacturers accused of sexual abuse at plantations in Kenya
      isTitleDescriptive: true
      url: https://www.africa.com/two-uk-tea-manufacturers-accused-of-sexual-abuse-at-plantations-in-kenya/

- brand: Angel Soft
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2019 tissue scorecard, which penalises the use of virgin forest fibre, gave Angel Soft an F.
    fr: Le classement 2019 des papiers d’hygiène du NRDC, qui pénalise l’emploi de fibres vierges, a donné un F à Angel Soft.
  year: 2019
  sources:
    - publisher: NRDC and Stand.earth (via Packaging-Labelling)
      title: '"Issue with Tissue" Sustainability Scorecard Flunks Charmin, Other Toilet Paper Brands'
      url: https://www.packaging-labelling.com/pressreleases/issue-with-tissue-sustainability-scorecard-flunks-charmin-other-toilet-paper-brands

- brand: Bazoo
  categories: [toilet paper]
  regions: [GB]
  finding:
    en: Which? tests in 2023 found 26.1% bamboo in a Bazoo roll sold as all bamboo, the rest mainly virgin hardwood.
    fr: En 2023, des tests de Which? ont trouvé 26,1 % de bambou dans un rouleau Bazoo vendu comme entièrement en bambou, le reste étant surtout du bois feuillu vierge.
  year: 2023
  sources:
    - publisher: The Grocer
      title: Naked Sprout disputes findings its toilet rolls contain just 4% bamboo
      isTitleDescriptive: true
      url: https://www.thegrocer.co.uk/household-goods/naked-sprout-disputes-findings-its-toilet-rolls-contain-just-4-bamboo/689476.article

- brand: Bumboo
  categories: [toilet paper]
  regions: [GB]
  finding:
    en: Which? tests in 2023 found 2.7% bamboo in a Bumboo roll sold as all bamboo, the rest mainly virgin hardwood; Bumboo said it had fixed the problem.
    fr: En 2023, des tests de Which? ont trouvé 2,7 % de bambou dans un rouleau Bumboo vendu comme entièrement en bambou, le reste étant surtout du bois feuillu vierge ; Bumboo a dit avoir corrigé le problème.
  year: 2023
  sources:
    - publisher: The Grocer
      title: Naked Sprout disputes findings its toilet rolls contain just 4% bamboo
      isTitleDescriptive: true
      url: https://www.thegrocer.co.uk/household-goods/naked-sprout-disputes-findings-its-toilet-rolls-contain-just-4-bamboo/689476.article

- brand: Charmin
  categories: [toilet paper]
  regions: [US, CA]
  finding:
    en: NRDC's 2022 tissue scorecard, which penalises the use of virgin forest fibre, gave three Charmin products an F.
    fr: Le classement 2022 des papiers d’hygiène du NRDC, qui pénalise l’emploi de fibres vierges, a donné un F à trois produits Charmin.
  year: 2022
  sources:
    - publisher: WCCQ
      title: 'NRDC Issue with Tissue scorecard: toilet paper grades'
      isTitleDescriptive: true
      url: https://www.wccq.com/swipe-right-or-swipe-wrong-that-tp-could-be-worse-for-our-planet-than-wed-thought/

- brand: Kirkland Signature
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2022 tissue scorecard, which penalises the use of virgin forest fibre, gave Kirkland Signature toilet paper an F.
    fr: Le classement 2022 des papiers d’hygiène du NRDC, qui pénalise l’emploi de fibres vierges, a donné un F au papier toilette Kirkland Signature.
  year: 2022
  sources:
    - publisher: WCCQ
      title: 'NRDC Issue with Tissue scorecard: toilet paper grades'
      isTitleDescriptive: true
      url: https://www.wccq.com/swipe-right-or-swipe-wrong-that-tp-could-be-worse-for-our-planet-than-wed-thought/

- brand: Procter & Gamble
  categories: [toilet paper, paper towels, detergent, soap, shampoo]
  regions: [GLOBAL]
  finding:
    en: Rainforest Action Network's 2023 scorecard on deforestation and human rights in supply chains rated Procter & Gamble the weakest of the companies it assessed.
    fr: Le classement 2023 de Rainforest Action Network sur la déforestation et les droits humains dans les chaînes d’approvisionnement a donné à Procter & Gamble la plus faible note des entreprises évaluées.
  year: 2023
  sources:
    - publisher: Rainforest Action Network
      title: 'Report: Major Global Brands Receive Failing Grades in Efforts to Stop Deforestation and Human Rights Violations, Breaking Public Policy Promises'
      url: https://www.ran.org/press-releases/report-major-global-brands-receive-failing-grades-in-efforts-to-stop-deforestation-and-human-rights-violations-breaking-public-policy-promises/

- brand: Quilted Northern
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2022 tissue scorecard, which penalises the use of virgin forest fibre, gave Quilted Northern Ultra Plush an F.
    fr: Le classement 2022 des papiers d’hygiène du NRDC, qui pénalise l’emploi de fibres vierges, a donné un F à Quilted Northern Ultra Plush.
  year: 2022
  sources:
    - publisher: WCCQ
      title: 'NRDC Issue with Tissue scorecard: toilet paper grades'
      isTitleDescriptive: true
      url: https://www.wccq.com/swipe-right-or-swipe-wrong-that-tp-could-be-worse-for-our-planet-than-wed-thought/

- brand: Scott
  categories: [toilet paper]
  regions: [US]
  finding:
    en: NRDC's 2022 tissue scorecard, which penalises the use of virgin forest fibre, gave Scott 1,000 an F.
    fr: Le classement 2022 des papiers d’hygiène du NRDC, qui pénalise l’emploi de fibres vierges, a donné un F à Scott 1,000.
  year: 2022
  sources:
    - publisher: WCCQ
      title: 'NRDC Issue with Tissue scorecard: toilet paper grades'
      isTitleDescriptive: true
      url: https://www.wccq.com/swipe-right-or-swipe-wrong-that-tp-could-be-worse-for-our-planet-than-wed-thought/

- brand: Bumble Bee
  categories: [tuna]
  regions: [US]
  finding:
    en: Four Indonesian fishers sued Bumble Bee in 2025, alleging forced labour on vessels in its tuna supply chain; the company declined to comment and the source predates any outcome.
    fr: Quatre pêcheurs indonésiens ont poursuivi Bumble Bee en 2025, alléguant du travail forcé sur des navires de sa filière thon ; l’entreprise n’a pas souhaité commenter, et la source est antérieure à toute décision.
  year: 2025
  sources:
    - publisher: Chowhound
      title: Bumble Bee canned tuna brand lawsuit
      isTitleDescriptive: true
      url: https://www.chowhound.com/1818408/bumble-bee-canned-tuna-brand-lawsuit/

- brand: John West (UK)
  categories: [tuna]
  regions: [GB]
  finding:
    en: Blue Marine Foundation reported in 2023 that John West buys tuna from Indian Ocean fleets using drifting fish aggregating devices, which catch many juvenile fish.
    fr: La Blue Marine Foundation a rapporté en 2023 que John West achète du thon à des flottes de l’océan Indien utilisant des dispositifs de concentration de poissons dérivants, qui capturent beaucoup de juvéniles.
  year: 2023
  sources:
    - publisher: Blue Marine Foundation
      title: 'Canned hypocrisy: The UK retailers selling tuna caught with destructive FADs'
      url: https://www.bluemarinefoundation.com/2023/11/09/canned-hypocrisy-the-uk-retailers-selling-tuna-caught-with-destructive-fads/

- brand: Meijer
  categories: [tuna]
  regions: [US]
  finding:
    en: Greenpeace USA's 2024 scorecard of retailers' environmental and human rights practices in tuna sourcing gave Meijer a failing 18%.
    fr: Le classement 2024 de Greenpeace USA sur les pratiques environnementales et de droits humains des distributeurs dans leurs achats de thon a donné à Meijer la note insuffisante de 18 %.
  year: 2024
  sources:
    - publisher: Popular Resistance
      title: Human rights abuses in $40 billion tuna industry still a major problem
      isTitleDescriptive: true
      url: https://popularresistance.org/human-rights-abuses-in-40-billion-tuna-industry-still-a-major-problem

- brand: Princes
  categories: [tuna]
  regions: [GB]
  finding:
    en: Blue Marine Foundation reported in 2023 that Princes buys tuna from Indian Ocean fleets using drifting fish aggregating devices, which catch many juvenile fish.
    fr: La Blue Marine Foundation a rapporté en 2023 que Princes achète du thon à des flottes de l’océan Indien utilisant des dispositifs de concentration de poissons dérivants, qui capturent beaucoup de juvéniles.
  year: 2023
  sources:
    - publisher: Blue Marine Foundation
      title: 'Canned hypocrisy: The UK retailers selling tuna caught with destructive FADs'
      url: https://www.bluemarinefoundation.com/2023/11/09/canned-hypocrisy-the-uk-retailers-selling-tuna-caught-with-destructive-fads/

- brand: Publix
  categories: [tuna]
  regions: [US]
  finding:
    en: Greenpeace USA's 2024 scorecard of retailers' environmental and human rights practices in tuna sourcing gave Publix a failing 21%.
    fr: Le classement 2024 de Greenpeace USA sur les pratiques environnementales et de droits humains des distributeurs dans leurs achats de thon a donné à Publix la note insuffisante de 21 %.
  year: 2024
  sources:
    - publisher: Popular Resistance
      title: Human rights abuses in $40 billion tuna industry still a major problem
      isTitleDescriptive: true
      url: https://popularresistance.org/human-rights-abuses-in-40-billion-tuna-industry-still-a-major-problem

- brand: Trader Joe's
  categories: [tuna]
  regions: [US]
  finding:
    en: Greenpeace USA's 2024 scorecard of tuna sourcing placed Trader Joe's last of 16 retailers at 12%, citing no survey response and little public information.
    fr: Le classement 2024 de Greenpeace USA sur les achats de thon a placé Trader Joe’s dernier de 16 distributeurs, avec 12 %, en citant l’absence de réponse à l’enquête et le peu d’informations publiques.
  year: 2024
  sources:
    - publisher: Popular Resistance
      title: Human rights abuses in $40 billion tuna industry still a major problem
      isTitleDescriptive: true
      url: https://popularresistance.org/human-rights-abuses-in-40-billion-tuna-industry-still-a-major-problem

- brand: Wegmans
  categories: [tuna]
  regions: [US]
  finding:
    en: Greenpeace USA's 2024 scorecard of retailers' environmental and human rights practices in tuna sourcing gave Wegmans a failing 21%.
    fr: Le classement 2024 de Greenpeace USA sur les pratiques environnementales et de droits humains des distributeurs dans leurs achats de thon a donné à Wegmans la note insuffisante de 21 %.
  year: 2024
  sources:
    - publisher: Popular Resistance
      title: Human rights abuses in $40 billion tuna industry still a major problem
      isTitleDescriptive: true
      url: https://popularresistance.org/human-rights-abuses-in-40-billion-tuna-industry-still-a-major-problem
