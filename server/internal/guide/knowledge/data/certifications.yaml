- id: fairtrade
  name: {en: Fairtrade, fr: Fairtrade Max Havelaar}
  tagline: {en: Fairer pay, fr: Prix plus juste}
  icon: people
  regions: [GLOBAL]
  verifies:
    en: Audited labour and farming standards, a community premium and, for most crops, a minimum price.
    fr: Des normes sociales et agricoles auditées, une prime collective et, pour la plupart des cultures, un prix minimum.
  doesNotVerify:
    en: It does not mean organic or guarantee a living income, and some ingredients can be mixed with uncertified supply.
    fr: Il ne signifie pas bio, ne garantit pas un revenu décent, et certains ingrédients peuvent être mélangés à des volumes non certifiés.
  url: https://www.fairtrade.net/

- id: fair-trade-usa
  name: {en: Fair Trade Certified, fr: Fair Trade Certified}
  tagline: {en: Audited workplaces, fr: Travail audité}
  icon: people
  regions: [US, CA]
  verifies:
    en: Audited working conditions and farm practices, plus a community development payment.
    fr: Des conditions de travail et des pratiques agricoles auditées, plus une prime de développement local.
  doesNotVerify:
    en: It is separate from Fairtrade International, does not mean organic and may cover only some ingredients.
    fr: Distinct de Fairtrade International, il ne signifie pas bio et peut ne couvrir que certains ingrédients.
  url: https://www.fairtradecertified.org/

- id: fair-for-life
  name: {en: Fair for Life, fr: Fair for Life}
  tagline: {en: Fair supply chain, fr: Filière équitable}
  icon: people
  regions: [GLOBAL]
  verifies:
    en: Fair pricing, working conditions and environmental practice along the supply chain.
    fr: Des prix justes, les conditions de travail et les pratiques environnementales tout au long de la filière.
  doesNotVerify:
    en: It does not require organic certification or measure a carbon footprint.
    fr: Il n’exige pas de certification bio et ne mesure pas l’empreinte carbone.
  url: https://www.fairforlife.org/

- id: small-producers-symbol
  name: {en: Small Producers’ Symbol, fr: Symbole des Producteurs Paysans}
  tagline: {en: Small farms, fr: Petits producteurs}
  icon: people
  regions: [FR, US, CA, ES, DE]
  verifies:
    en: Fair trade purchases from democratically run small-farmer organisations.
    fr: Des achats équitables auprès d’organisations de petits producteurs gérées démocratiquement.
  doesNotVerify:
    en: It does not measure the finished product’s packaging or carbon footprint.
    fr: Il ne mesure ni l’emballage ni l’empreinte carbone du produit fini.
  url: https://spp.coop/

- id: rainforest-alliance
  name: {en: Rainforest Alliance, fr: Rainforest Alliance}
  tagline: {en: Forest protection, fr: Forêts protégées}
  icon: tree
  regions: [GLOBAL]
  verifies:
    en: Farm audits covering forest protection, pesticide management and workers’ rights.
    fr: Des audits des fermes sur la protection des forêts, la gestion des pesticides et les droits des travailleurs.
  doesNotVerify:
    en: It does not mean organic or set a minimum price, and some ingredients can be mixed with uncertified supply.
    fr: Il ne signifie pas bio, ne fixe pas de prix minimum, et certains ingrédients peuvent être mélangés à des volumes non certifiés.
  url: https://www.rainforest-alliance.org

- id: bird-friendly
  name: {en: Bird Friendly, fr: Bird Friendly}
  tagline: {en: Shade-grown, fr: Sous ombrage}
  icon: bird
  regions: [US, CA, GB]
  verifies:
    en: Organic growing with tree cover that provides habitat for birds.
    fr: Une culture biologique sous un couvert d’arbres qui abrite les oiseaux.
  doesNotVerify:
    en: It does not set a minimum price or wage.
    fr: Il ne fixe ni prix ni salaire minimum.
  url: https://nationalzoo.si.edu/migratory-birds/about-bird-friendly-coffee

- id: canada-organic
  name: {en: Canada Organic, fr: Biologique Canada}
  tagline: {en: Fewer pesticides, fr: Moins de pesticides}
  icon: leaf
  isOrganic: true
  regions: [CA]
  verifies:
    en: Inspected organic production, with at least 95% organic content in products carrying the logo.
    fr: Une production biologique contrôlée, avec au moins 95 % de contenu bio dans les produits qui portent le logo.
  doesNotVerify:
    en: It does not mean grown in Canada, cover wages or guarantee a lower carbon footprint.
    fr: Il ne signifie pas cultivé au Canada, ne couvre pas les salaires et ne garantit pas une empreinte carbone plus faible.
  url: https://inspection.canada.ca/en/food-labels/labelling/industry/organic-claims

- id: usda-organic
  name: {en: USDA Organic, fr: USDA Organic}
  tagline: {en: Fewer pesticides, fr: Moins de pesticides}
  icon: leaf
  isOrganic: true
  regions: [US, CA]
  verifies:
    en: Inspected farming without most synthetic pesticides and fertilisers or genetic engineering.
    fr: Une agriculture contrôlée, sans OGM et sans la plupart des pesticides et engrais de synthèse.
  doesNotVerify:
    en: It does not cover wages or guarantee a lower carbon footprint.
    fr: Il ne couvre pas les salaires et ne garantit pas une empreinte carbone plus faible.
  url: https://www.ams.usda.gov/grades-standards/organic-standards

- id: agriculture-biologique
  name: {en: AB (Agriculture Biologique), fr: AB (Agriculture Biologique)}
  tagline: {en: Fewer pesticides, fr: Moins de pesticides}
  icon: leaf
  isOrganic: true
  regions: [FR]
  verifies:
    en: France’s national mark for food meeting EU organic rules.
    fr: La marque nationale française des aliments conformes aux règles bio européennes.
  doesNotVerify:
    en: It is no stricter than the EU Organic logo and does not mean grown in France.
    fr: Elle n’est pas plus stricte que le logo bio européen et ne signifie pas cultivé en France.
  url: http://www.agencebio.org/

- id: eu-organic
  name: {en: EU Organic, fr: Eurofeuille}
  tagline: {en: EU organic rules, fr: Bio européen}
  icon: leaf
  isOrganic: true
  regions: [FR, DE, ES, IT, NL, BE, IE, DK, SE]
  verifies:
    en: Inspected production under EU organic law, with at least 95% of farmed ingredients organic.
    fr: Une production contrôlée selon le règlement bio européen, avec au moins 95 % d’ingrédients agricoles bio.
  doesNotVerify:
    en: It does not mean local, cover wages or guarantee a lower carbon footprint.
    fr: Il ne signifie pas local, ne couvre pas les salaires et ne garantit pas une empreinte carbone plus faible.
  url: https://agriculture.ec.europa.eu/farming/organic-farming/organic-logo_en

- id: soil-association
  name: {en: Soil Association Organic, fr: Soil Association Organic}
  tagline: {en: Fewer pesticides, fr: Moins de pesticides}
  icon: leaf
  isOrganic: true
  regions: [GB]
  verifies:
    en: Inspected organic production, with some animal welfare and environmental rules beyond the legal minimum.
    fr: Une production biologique contrôlée, avec des règles de bien-être animal et d’environnement qui dépassent parfois le minimum légal.
  doesNotVerify:
    en: It does not guarantee fair prices or a lower carbon footprint.
    fr: Il ne garantit ni des prix justes ni une empreinte carbone plus faible.
  url: https://www.soilassociation.org/

- id: australian-certified-organic
  name: {en: Australian Certified Organic, fr: Australian Certified Organic}
  tagline: {en: Fewer pesticides, fr: Moins de pesticides}
  icon: leaf
  isOrganic: true
  regions: [AU]
  verifies:
    en: Audited production without most synthetic farm chemicals or genetic engineering.
    fr: Une production auditée, sans OGM et sans la plupart des produits agricoles de synthèse.
  doesNotVerify:
    en: It does not mean grown in Australia or guarantee a lower carbon footprint.
    fr: Il ne signifie pas cultivé en Australie et ne garantit pas une empreinte carbone plus faible.
  url: http://aco.net.au/standard/australian-certified-organic/

- id: bioland
  name: {en: Bioland, fr: Bioland}
  tagline: {en: Whole-farm organic, fr: Ferme entièrement bio}
  icon: leaf
  isOrganic: true
  regions: [DE]
  verifies:
    en: Whole-farm organic production under rules stricter than the EU minimum.
    fr: Une ferme entièrement bio, selon des règles plus strictes que le minimum européen.
  doesNotVerify:
    en: It does not measure a product’s carbon footprint.
    fr: Il ne mesure pas l’empreinte carbone d’un produit.
  url: https://www.bioland.de

- id: naturland
  name: {en: Naturland, fr: Naturland}
  tagline: {en: Organic and social, fr: Bio et social}
  icon: leaf
  isOrganic: true
  regions: [DE]
  verifies:
    en: Whole-farm organic production, including fish farming, with social requirements.
    fr: Une exploitation entièrement bio, aquaculture comprise, avec des exigences sociales.
  doesNotVerify:
    en: Fair trade terms need the separate Naturland Fair mark.
    fr: Le commerce équitable relève d’une marque distincte, Naturland Fair.
  url: https://www.naturland.de/en

- id: demeter
  name: {en: Demeter, fr: Demeter}
  tagline: {en: Biodynamic farming, fr: Biodynamie}
  icon: leaf
  regions: [GLOBAL]
  verifies:
    en: Whole-farm organic production with added biodiversity and soil fertility rules.
    fr: Une ferme entièrement bio, avec des règles supplémentaires sur la biodiversité et la fertilité des sols.
  doesNotVerify:
    en: It does not measure emissions, and its special preparations lack good scientific support.
    fr: Il ne mesure pas les émissions, et ses préparations spécifiques manquent de fondement scientifique solide.
  url: https://www.demeter-usa.org/

- id: regenerative-organic
  name: {en: Regenerative Organic, fr: Regenerative Organic}
  tagline: {en: Healthier soil, fr: Sols vivants}
  icon: leaf
  regions: [US, CA]
  verifies:
    en: Organic certification plus soil health, animal welfare and worker fairness standards, at three levels.
    fr: La certification bio, plus des normes sur la santé des sols, le bien-être animal et l’équité au travail, à trois niveaux.
  doesNotVerify:
    en: It does not prove that a product removes more carbon than it emits.
    fr: Il ne prouve pas qu’un produit capte plus de carbone qu’il n’en émet.
  url: https://regenorganic.org/

- id: msc
  name: {en: MSC, fr: MSC}
  tagline: {en: Assessed fisheries, fr: Pêcheries évaluées}
  icon: fish
  regions: [GLOBAL]
  verifies:
    en: Wild fisheries assessed on stock health, ecosystem impact and management, with traceability.
    fr: Des pêcheries évaluées sur l’état des stocks, l’impact sur l’écosystème et la gestion, avec traçabilité.
  doesNotVerify:
    en: It does not cover farmed fish, guarantee working conditions or exclude bottom trawls and fish aggregating devices.
    fr: Il ne couvre pas l’élevage, ne garantit pas les conditions de travail et n’exclut ni le chalut de fond ni les dispositifs de concentration de poissons.
  url: https://www.msc.org

- id: asc
  name: {en: ASC, fr: ASC}
  tagline: {en: Audited farms, fr: Élevages audités}
  icon: fish
  regions: [GLOBAL]
  verifies:
    en: Fish and shellfish farms audited on water quality, feed, disease control and labour.
    fr: Des élevages de poissons et de fruits de mer audités sur la qualité de l’eau, l’alimentation, les maladies et le travail.
  doesNotVerify:
    en: It does not cover wild catch or exclude open-net pens.
    fr: Il ne couvre pas la pêche et n’exclut pas les cages en filet ouvertes.
  url: https://www.asc-aqua.org

- id: best-aquaculture-practices
  name: {en: Best Aquaculture Practices, fr: Best Aquaculture Practices}
  tagline: {en: Farm to plant, fr: Étapes auditées}
  icon: fish
  regions: [US, CA]
  verifies:
    en: Audits of seafood farms, hatcheries, feed mills or processors, with stars showing which stages are covered.
    fr: Des audits d’élevages, d’écloseries, de fabriques d’aliments ou d’usines, les étoiles indiquant les étapes couvertes.
  doesNotVerify:
    en: The stars are not a quality grade, and uncovered stages are unaudited.
    fr: Les étoiles ne sont pas une note de qualité, et les étapes non couvertes ne sont pas auditées.
  url: https://www.bapcertification.org/

- id: rspo
  name: {en: RSPO, fr: RSPO}
  tagline: {en: Audited palm oil, fr: Palme auditée}
  icon: tree
  regions: [GLOBAL]
  verifies:
    en: Palm oil plantations and mills audited on forest protection, land rights and labour.
    fr: Des plantations et des huileries de palme auditées sur la protection des forêts, les droits fonciers et le travail.
  doesNotVerify:
    en: Mixed and Credits labels do not mean that the oil in the product is itself certified.
    fr: Les mentions Mixed et Credits ne signifient pas que l’huile du produit est elle-même certifiée.
  url: https://www.rspo.org

- id: fsc
  name: {en: FSC, fr: FSC}
  tagline: {en: Audited forests, fr: Forêts auditées}
  icon: tree
  regions: [GLOBAL]
  verifies:
    en: Fibre from audited forests, recycled sources or a controlled mix, as the label states.
    fr: Des fibres issues de forêts auditées, du recyclage ou d’un mélange contrôlé, selon la mention du label.
  doesNotVerify:
    en: Only FSC Recycled means recycled; FSC Mix can contain virgin fibre from uncertified forests.
    fr: Seul FSC Recyclé signifie recyclé ; FSC Mixte peut contenir des fibres vierges de forêts non certifiées.
  url: https://fsc.org/en

- id: pefc
  name: {en: PEFC, fr: PEFC}
  tagline: {en: Managed forests, fr: Forêts gérées}
  icon: tree
  regions: [GLOBAL]
  verifies:
    en: Fibre from forests certified under endorsed national standards.
    fr: Des fibres issues de forêts certifiées selon des normes nationales reconnues.
  doesNotVerify:
    en: It does not by itself mean recycled content.
    fr: À lui seul, il ne signifie pas que les fibres sont recyclées.
  url: https://www.pefc-france.org/

- id: b-corp
  name: {en: B Corp, fr: B Corp}
  tagline: {en: Company reviewed, fr: Entreprise évaluée}
  icon: business
  regions: [GLOBAL]
  verifies:
    en: A company-wide review of social and environmental practice and governance.
    fr: 'Une évaluation de toute l’entreprise : pratiques sociales, environnementales et gouvernance.'
  doesNotVerify:
    en: It does not certify individual products or guarantee strength in every area.
    fr: Il ne certifie pas les produits un à un et ne garantit pas un bon niveau dans chaque domaine.
  url: https://www.bcorporation.net/

- id: eu-ecolabel
  name: {en: EU Ecolabel, fr: Écolabel européen}
  tagline: {en: Life-cycle limits, fr: Impacts encadrés}
  icon: water
  regions: [FR, DE, ES, IT, NL, BE, IE, DK, SE]
  verifies:
    en: Limits on hazardous substances and other impacts across a product’s life cycle, with performance tests.
    fr: Des limites sur les substances dangereuses et d’autres impacts du cycle de vie, avec des tests d’efficacité.
  doesNotVerify:
    en: It does not cover food or require plant-based ingredients.
    fr: Il ne couvre pas l’alimentation et n’exige pas d’ingrédients végétaux.
  url: https://www.ecolabel.eu/

- id: blue-angel
  name: {en: Blue Angel, fr: Ange bleu}
  tagline: {en: Government criteria, fr: Critères publics}
  icon: recycle
  regions: [DE]
  verifies:
    en: German government environmental criteria for each product type, including recycled fibre for tissue.
    fr: Des critères environnementaux de l’État allemand par type de produit, dont la fibre recyclée pour les papiers d’hygiène.
  doesNotVerify:
    en: It does not cover food or mean impact-free.
    fr: Il ne couvre pas l’alimentation et ne signifie pas sans impact.
  url: https://www.blauer-engel.de/en

- id: nordic-swan
  name: {en: Nordic Swan, fr: Cygne nordique}
  tagline: {en: Life-cycle limits, fr: Impacts encadrés}
  icon: water
  regions: [DK, SE, 'NO', FI, IS]
  verifies:
    en: Life-cycle criteria on chemicals, resources and packaging.
    fr: Des critères sur les substances chimiques, les ressources et l’emballage, sur tout le cycle de vie.
  doesNotVerify:
    en: It does not cover food or mean organic.
    fr: Il ne couvre pas l’alimentation et ne signifie pas bio.
  url: https://www.nordic-swan-ecolabel.org/

- id: safer-choice
  name: {en: EPA Safer Choice, fr: EPA Safer Choice}
  tagline: {en: Reviewed ingredients, fr: Ingrédients examinés}
  icon: water
  regions: [US]
  verifies:
    en: Each ingredient reviewed by the US EPA for health and environmental hazards.
    fr: Chaque ingrédient est examiné par l’EPA américaine pour ses dangers sanitaires et environnementaux.
  doesNotVerify:
    en: It does not assess palm oil sourcing or carbon footprint.
    fr: Il n’évalue ni l’origine de l’huile de palme ni l’empreinte carbone.
  url: https://www.epa.gov/saferchoice

- id: green-seal
  name: {en: Green Seal, fr: Green Seal}
  tagline: {en: Fewer hazards, fr: Dangers limités}
  icon: water
  regions: [US, CA]
  verifies:
    en: Product standards on ingredient hazards, performance and packaging.
    fr: Des normes sur les dangers des ingrédients, l’efficacité et l’emballage.
  doesNotVerify:
    en: It does not cover food or rate the whole company.
    fr: Il ne couvre pas l’alimentation et ne note pas l’entreprise entière.
  url: https://greenseal.org

- id: cosmos-organic
  name: {en: COSMOS Organic, fr: COSMOS Organic}
  tagline: {en: Organic cosmetics, fr: Cosmétique bio}
  icon: leaf
  regions: [GLOBAL]
  verifies:
    en: Minimum organic content and limits on synthetic ingredients and processes in cosmetics.
    fr: Une part minimale de bio et des limites sur les ingrédients et procédés de synthèse en cosmétique.
  doesNotVerify:
    en: It does not mean fully organic or free of palm oil.
    fr: Il ne signifie ni entièrement bio ni sans huile de palme.
  url: https://www.cosmos-standard.org/

- id: natrue
  name: {en: NATRUE, fr: NATRUE}
  tagline: {en: Natural cosmetics, fr: Cosmétique naturelle}
  icon: leaf
  regions: [DE, FR, GB, ES]
  verifies:
    en: Limits on which ingredients and processes natural cosmetics may use.
    fr: Des limites sur les ingrédients et procédés permis en cosmétique naturelle.
  doesNotVerify:
    en: The natural level does not mean organic.
    fr: Le niveau « naturel » ne signifie pas bio.
  url: https://www.natrue.org/

- id: audubon
  name: {en: Audubon Certified, fr: Audubon Certified}
  tagline: {en: Grassland birds, fr: Oiseaux des prairies}
  icon: bird
  regions: [US]
  verifies:
    en: Ranches audited against a habitat plan for grassland birds.
    fr: Des ranchs audités selon un plan d’habitat pour les oiseaux des prairies.
  doesNotVerify:
    en: It does not make beef a low-carbon food.
    fr: Il ne fait pas du bœuf un aliment sobre en carbone.
  url: https://www.audubon.org/conservation/ranching

- id: pasture-for-life
  name: {en: Pasture for Life, fr: Pasture for Life}
  tagline: {en: No grain or soy, fr: Nourris à l’herbe}
  icon: animal
  regions: [GB]
  verifies:
    en: Inspected farms whose grazing animals eat only pasture and forage, with no grain or soy.
    fr: Des fermes contrôlées dont les ruminants ne mangent que de l’herbe et du fourrage, sans céréales ni soja.
  doesNotVerify:
    en: It does not mean organic or low in methane.
    fr: Il ne signifie ni bio ni faible en méthane.
  url: https://www.pastureforlife.org/certifications/the-pasture-for-life-standards/

- id: certified-humane
  name: {en: Certified Humane, fr: Certified Humane}
  tagline: {en: No cages, fr: Sans cages}
  icon: animal
  regions: [US, CA]
  verifies:
    en: Audited animal welfare standards, including no cages or gestation crates.
    fr: Des normes auditées de bien-être animal, sans cages ni cases de gestation.
  doesNotVerify:
    en: It is not an environmental label, and outdoor access needs an added free-range or pasture-raised claim for poultry.
    fr: Ce n’est pas un label environnemental et, pour la volaille, l’accès au plein air exige une mention en plus (free-range ou pasture-raised).
  url: https://certifiedhumane.org/find-a-product/

- id: label-rouge
  name: {en: Label Rouge, fr: Label Rouge}
  tagline: {en: Stricter rearing, fr: Élevage encadré}
  icon: animal
  regions: [FR]
  verifies:
    en: French state-recognised quality rules, which for poultry include slower growth and outdoor access.
    fr: Des règles de qualité reconnues par l’État français, dont, pour la volaille, une croissance plus lente et un accès au plein air.
  doesNotVerify:
    en: It is a quality mark and does not mean organic.
    fr: C’est un signe de qualité, qui ne signifie pas bio.
  url: https://www.labelrouge.fr/

- id: hve
  name: {en: Haute Valeur Environnementale, fr: Haute Valeur Environnementale}
  tagline: {en: Farm indicators, fr: Ferme évaluée}
  icon: leaf
  regions: [FR]
  verifies:
    en: Farm-level indicators on biodiversity, pesticides, fertiliser and water.
    fr: Des indicateurs de biodiversité, de pesticides, d’engrais et d’eau à l’échelle de la ferme.
  doesNotVerify:
    en: It permits synthetic pesticides and does not mean organic.
    fr: Il autorise les pesticides de synthèse et ne signifie pas bio.
  url: https://hve-asso.com

- id: agri-ethique
  name: {en: Agri-Éthique France, fr: Agri-Éthique France}
  tagline: {en: Agreed prices, fr: Prix garantis}
  icon: people
  regions: [FR]
  verifies:
    en: Multi-year contracts with agreed prices for French farmers.
    fr: Des contrats pluriannuels à prix convenu pour les agriculteurs français.
  doesNotVerify:
    en: It does not require organic farming.
    fr: Il n’exige pas l’agriculture biologique.
  url: https://www.agriethique.fr/

- id: salmon-safe
  name: {en: Salmon-Safe, fr: Salmon-Safe}
  tagline: {en: Cleaner streams, fr: Rivières protégées}
  icon: water
  regions: [US, CA]
  verifies:
    en: Farm practices that protect streams and water quality.
    fr: Des pratiques agricoles qui protègent les cours d’eau et la qualité de l’eau.
  doesNotVerify:
    en: It does not certify seafood or mean organic.
    fr: Il ne certifie pas les produits de la mer et ne signifie pas bio.
  url: https://salmonsafe.org/find/

- id: bee-better
  name: {en: Bee Better Certified, fr: Bee Better Certified}
  tagline: {en: Pollinator habitat, fr: Pollinisateurs abrités}
  icon: leaf
  regions: [US]
  verifies:
    en: Pollinator habitat and pesticide restrictions on farms.
    fr: Des habitats pour les pollinisateurs et des restrictions de pesticides dans les fermes.
  doesNotVerify:
    en: It does not mean organic or address water use.
    fr: Il ne signifie pas bio et ne traite pas de la consommation d’eau.
  url: https://beebettercertified.org/products/

- id: upcycled
  name: {en: Upcycled Certified, fr: Upcycled Certified}
  tagline: {en: Rescued ingredients, fr: Ingrédients sauvés}
  icon: recycle
  regions: [US, CA]
  verifies:
    en: Use of ingredients that would otherwise not have been eaten.
    fr: L’emploi d’ingrédients qui, sinon, n’auraient pas été mangés.
  doesNotVerify:
    en: It does not assess how those ingredients were farmed.
    fr: Il n’évalue pas la façon dont ces ingrédients ont été cultivés.
  url: https://www.upcycledfood.org/upcycled-certification

- id: carbon-trust
  name: {en: Carbon Trust, fr: Carbon Trust}
  tagline: {en: Footprint checked, fr: Empreinte vérifiée}
  icon: business
  regions: [GB]
  verifies:
    en: Independent checking of a product’s carbon footprint or of a stated reduction.
    fr: Une vérification indépendante de l’empreinte carbone d’un produit ou d’une réduction annoncée.
  doesNotVerify:
    en: It does not mean that the footprint is low.
    fr: Il ne signifie pas que l’empreinte est faible.
  url: https://www.carbontrust.com/what-we-do/assurance-and-certification/product-carbon-footprint-label

- id: rspca-assured
  name: {en: RSPCA Assured, fr: RSPCA Assured}
  tagline: {en: Higher welfare, fr: Bien-être animal}
  icon: animal
  regions: [GB]
  verifies:
    en: Farms, hauliers and processors assessed against the RSPCA’s welfare standards, with traceability.
    fr: Des fermes, des transporteurs et des abattoirs évalués selon les normes de bien-être de la RSPCA, avec traçabilité.
  doesNotVerify:
    en: It is not an environmental label and does not always mean free range.
    fr: Ce n’est pas un label environnemental, et il ne signifie pas toujours plein air.
  url: https://www.rspcaassured.org.uk/about-us/traceability/

- id: leaf-marque
  name: {en: LEAF Marque, fr: LEAF Marque}
  tagline: {en: Whole-farm care, fr: Ferme inspectée}
  icon: leaf
  regions: [GB]
  verifies:
    en: Independent inspection of the whole farm on soil, crop protection, water, energy and nature.
    fr: 'Une inspection indépendante de toute la ferme : sols, protection des cultures, eau, énergie et nature.'
  doesNotVerify:
    en: It does not mean organic and permits synthetic pesticides.
    fr: Il ne signifie pas bio et autorise les pesticides de synthèse.
  url: https://ahdb.org.uk/assurance-schemes
