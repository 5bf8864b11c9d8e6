- id: dark-chocolate
  en: [Dark chocolate, bittersweet chocolate, semisweet chocolate, semi-sweet chocolate, plain chocolate, '70% chocolate']
  fr: [Chocolat noir, chocolat mi-sucré, chocolat amer]
  family: chocolate
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, soy]
  agribalyse: {code: '31074', agriculture: 17.8, processing: 0.194, packaging: 0.705, transport: 0.308, retail: 0.0209}
  density: 0.6
  packageGrams: 100
  pieceGrams: 100
  unitGrams: {bar: 100}
  categoryTags: ['en:dark-chocolate-bar-with-less-than-70-cocoa', 'en:dark-chocolate-bar-with-more-than-70-cocoa', 'en:dark-chocolate-bar-without-sugar-and-with-artificial-sweeteners', 'en:dark-chocolates']
  swaps: dark-chocolate

- id: milk-chocolate
  en: [Milk chocolate, chocolate, chocolate bar]
  gb: [Milk chocolate, dairy milk]
  fr: [Chocolat au lait, chocolat, tablette de chocolat]
  family: chocolate
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, soy]
  agribalyse: {code: '31004', agriculture: 11.5, processing: 0.137, packaging: 0.705, transport: 0.236, retail: 0.0209}
  density: 0.7
  packageGrams: 100
  pieceGrams: 100
  unitGrams: {bar: 100}
  categoryTags: ['en:filled-milk-chocolates', 'en:milk-chocolate-bar', 'en:milk-chocolate-filled-with-praline', 'en:milk-chocolates']
  swaps: milk-chocolate

- id: white-chocolate
  en: [White chocolate, white chocolate chips, candy melts, almond bark]
  fr: [Chocolat blanc, pépites de chocolat blanc]
  family: chocolate
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, soy]
  agribalyse: {code: '31010', agriculture: 10.3, processing: 0.146, packaging: 0.705, transport: 0.237, retail: 0.0211}
  density: 0.72
  packageGrams: 100
  pieceGrams: 100
  unitGrams: {bar: 100}
  categoryTags: ['en:white-chocolates']
  swaps: milk-chocolate

- id: nut-chocolate
  en: [Nut chocolate, hazelnut chocolate, fruit and nut chocolate, almond chocolate]
  fr: [Chocolat aux noisettes, chocolat aux amandes]
  family: chocolate
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, soy, tree_nuts]
  agribalyse: {code: '31018', agriculture: 10, processing: 0.137, packaging: 0.705, transport: 0.239, retail: 0.0209}
  density: 0.7
  packageGrams: 100
  pieceGrams: 100
  unitGrams: {bar: 100}
  categoryTags: ['en:milk-chocolate-with-dried-fruits', 'en:milk-chocolates-with-almonds', 'en:milk-chocolates-with-hazelnuts', 'en:milk-chocolates-with-praline', 'en:milk-chocolates-with-raisins']
  swaps: filled-chocolate

- id: dark-chocolate-with-nut
  en: [Dark chocolate with nuts, dark chocolate with almonds]
  fr: [Chocolat noir aux noisettes, chocolat noir aux amandes]
  family: chocolate
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, soy, tree_nuts]
  agribalyse: {code: '31070', agriculture: 11.9, processing: 0.187, packaging: 0.705, transport: 0.302, retail: 0.0209}
  density: 0.7
  packageGrams: 100
  pieceGrams: 100
  unitGrams: {bar: 100}
  categoryTags: ['en:dark-chocolate-bar-with-dried-fruits', 'en:dark-chocolates-with-almonds', 'en:dark-chocolates-with-hazelnuts']
  swaps: filled-chocolate

- id: baking-chocolate
  en: [Baking chocolate, cooking chocolate, unsweetened chocolate, couverture, couverture chocolate]
  gb: [Cooking chocolate]
  fr: [Chocolat pâtissier, chocolat à pâtisser, chocolat à cuire, chocolat de couverture, chocolat dessert]
  family: chocolate
  aisle: baking
  illustration: chocolate-bar
  contains: [dairy, soy]
  agribalyse: {code: '31085', agriculture: 14.2, processing: 0.197, packaging: 0.705, transport: 0.316, retail: 0.0209}
  density: 0.56
  packageGrams: 200
  pieceGrams: 200
  unitGrams: {bar: 200}
  categoryTags: ['en:chocolates', 'en:dark-chocolate-bars-for-cooking']

- id: chocolate-chip
  en: [Chocolate chips, chocolate chunks, semisweet chocolate chips, semi-sweet chocolate chips, dark chocolate chips, milk chocolate chips, choc chips, chocolate morsels, chocolate shavings]
  fr: [Pépites de chocolat, brisures de chocolat, copeaux de chocolat]
  family: chocolate
  aisle: baking
  illustration: chocolate-bar
  contains: [dairy, soy]
  agribalyse: {code: '31085', agriculture: 14.2, processing: 0.197, packaging: 0.705, transport: 0.316, retail: 0.0209}
  density: 0.77
  packageGrams: 300
  unitGrams: {bar: 100, bag: 340}
  categoryTags: ['en:chocolate-chips', 'en:chocolate-drops']
  swaps: chocolate-chip

- id: cocoa-powder
  en: [Cocoa powder, cocoa, unsweetened cocoa, cacao powder, cacao, dutch-process cocoa, cacao nibs, cocoa nibs]
  fr: [Cacao en poudre, cacao, poudre de cacao, cacao amer, grué de cacao]
  family: chocolate
  aisle: baking
  illustration: chocolate-bar
  agribalyse: {code: '18100', agriculture: 25.9, processing: 0.214, packaging: 2.21, transport: 0.725, retail: 0.0165}
  density: 0.36
  packageGrams: 225
  unitGrams: {bar: 100}
  categoryTags: ['en:cocoa-powders']

- id: hot-chocolate-mix
  en: [Hot chocolate mix, hot chocolate, hot cocoa, hot cocoa mix, drinking chocolate, chocolate powder, cocoa mix, nesquik, ovaltine, milo]
  gb: [Hot chocolate]
  fr: [Chocolat en poudre, chocolat chaud, poudre chocolatée, poudre cacaotée, nesquik, banania]
  family: chocolate
  aisle: drinks
  illustration: hot-beverage
  contains: [dairy, gluten, soy]
  agribalyse: {code: '11300', agriculture: 6.11, processing: 0.26, packaging: 0.238, transport: 0.243, retail: 0.0269}
  proxy: {en: 'Chocolate syrup', fr: 'Sauce au chocolat'}
  density: 0.6
  packageGrams: 400
  unitGrams: {bar: 100}
  categoryTags: ['en:cocoa-and-chocolate-powders', 'en:instant-chocolate-powders', 'en:malted-cocoa']

- id: chocolate-truffle
  en: [Chocolate truffles, box of chocolates, pralines, assorted chocolates, easter egg, chocolate egg, ferrero rocher, bonbons]
  fr: [Chocolats assortis, truffes au chocolat, boîte de chocolats, rocher, œuf de Pâques, papillote]
  family: chocolate
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, gluten, soy, tree_nuts]
  agribalyse: {code: '31063', agriculture: 9.01, processing: 0.283, packaging: 0.957, transport: 0.251, retail: 0.0209}
  packageGrams: 200
  pieceGrams: 12
  unitGrams: {bar: 100}
  categoryTags: ['en:assorted-chocolates', 'en:bonbons', 'en:chocolate-confectioneries-filled-with-praline', 'en:chocolate-covered-nuts', 'en:chocolate-eggs', 'en:chocolate-truffles', 'en:easter-eggs', 'en:sugar-coated-chocolate-confectioneries']
  swaps: filled-chocolate

- id: candy-bar
  en: [Candy bars, snickers, mars bar, kit kat, kitkat, twix, caramel bar, peanut butter cup]
  gb: [Chocolate snack bars]
  fr: [Barres chocolatées, barre de chocolat, kinder]
  family: chocolate
  aisle: snacks
  illustration: chocolate-bar
  contains: [dairy, egg, gluten, soy, tree_nuts, peanuts]
  agribalyse: {code: '31000', agriculture: 6.08, processing: 0.214, packaging: 0.705, transport: 0.225, retail: 0.0209}
  packageGrams: 190
  pieceGrams: 48
  unitGrams: {bar: 48}
  categoryTags: ['en:chocolate-bar-with-dried-fruits', 'en:chocolate-biscuity-bars', 'en:chocolate-confectionery-with-dairy-filling', 'en:chocolate-snack-bar-dairy-filling', 'en:chocolate-snack-bar-dairy-filling-with-sponge-cake', 'en:coated-chocolate-bar-without-biscuit', 'en:milk-chocolate-bar-with-nougat', 'en:peanut-butter-cups', 'fr:barres-chocolatees-a-la-noix-de-coco']
  swaps: candy-bar

- id: chocolate-candy
  en: [Chocolate candies, 'm&m’s', smarties, chocolate buttons, maltesers, chocolate-covered peanuts, chocolate-covered raisins, chocolate-covered almonds]
  fr: [Dragées au chocolat, 'm&m’s', bonbons au chocolat]
  family: chocolate
  aisle: snacks
  illustration: candy
  contains: [dairy, gluten, soy, tree_nuts, peanuts]
  agribalyse: {code: '31042', agriculture: 9.01, processing: 0.282, packaging: 0.231, transport: 0.237, retail: 0.0211}
  density: 0.88
  packageGrams: 200
  unitGrams: {bar: 100}
  categoryTags: ['en:chocolate-candies', 'en:chocolate-covered-almonds', 'en:chocolate-covered-peanuts', 'en:chocolate-covered-raisins']
  swaps: candy-bar

- id: chocolate-hazelnut-spread
  en: [Chocolate hazelnut spread, nutella, chocolate spread, hazelnut spread]
  gb: [Chocolate spread]
  fr: [Pâte à tartiner, nutella, tartinade au chocolat, pâte à tartiner chocolat noisette, tartinade choco-noisette]
  family: chocolate
  aisle: breakfast
  illustration: jar
  contains: [dairy, soy, tree_nuts]
  agribalyse: {code: '31032', agriculture: 8.05, processing: 0.261, packaging: 0.49, transport: 0.295, retail: 0.0209}
  density: 1.25
  packageGrams: 400
  unitGrams: {bar: 100, jar: 400}
  categoryTags: ['en:chocolate-spreads', 'en:cocoa-and-hazelnuts-spreads', 'en:hazelnut-spreads']
  swaps: chocolate-spread

- id: chocolate-syrup
  en: [Chocolate syrup, chocolate sauce, hot fudge, fudge sauce]
  fr: [Sauce au chocolat, sirop de chocolat, coulis de chocolat]
  family: chocolate
  aisle: baking
  illustration: chocolate-bar
  contains: [dairy, soy]
  agribalyse: {code: '11300', agriculture: 6.11, processing: 0.26, packaging: 0.238, transport: 0.243, retail: 0.0269}
  density: 1.28
  packageGrams: 450
  unitGrams: {bar: 100, bottle: 450}
  categoryTags: ['en:chocolate-sauce']
  swaps: chocolate-sauce

- id: sugar
  en: [Sugar, granulated sugar, white sugar, cane sugar, sugar cube, beet sugar, jam sugar, preserving sugar]
  fr: [Sucre, sucre blanc, sucre en poudre, sucre granulé, sucre cristallisé, sucre en morceaux, sucre à confiture]
  family: sugar
  aisle: baking
  illustration: ice
  agribalyse: {code: '31016', agriculture: 0.593, processing: 0, packaging: 0.0158, transport: 0.116, retail: 0.0211}
  density: 0.84
  packageGrams: 1000
  pieceGrams: 4
  unitGrams: {bag: 1000, cube: 4}
  categoryTags: ['en:beet-sugars', 'en:granulated-sugars', 'en:sugars', 'en:white-sugars']

- id: superfine-sugar
  en: [Superfine sugar, caster sugar, castor sugar, golden caster sugar]
  gb: [Caster sugar]
  fr: [Sucre semoule, sucre fin]
  family: sugar
  aisle: baking
  illustration: ice
  agribalyse: {code: '31016', agriculture: 0.593, processing: 0, packaging: 0.0158, transport: 0.116, retail: 0.0211}
  density: 0.84
  packageGrams: 1000
  unitGrams: {bag: 1000}
  categoryTags: ['en:caster-sugars']

- id: powdered-sugar
  en: [Powdered sugar, icing sugar, confectioners’ sugar]
  gb: [Icing sugar]
  fr: [Sucre glace, sucre à glacer]
  family: sugar
  aisle: baking
  illustration: ice
  agribalyse: {code: '31016', agriculture: 0.593, processing: 0, packaging: 0.0158, transport: 0.116, retail: 0.0211}
  density: 0.51
  packageGrams: 500
  unitGrams: {bag: 1000}
  categoryTags: ['en:powdered-sugars']

- id: brown-sugar
  en: [Brown sugar, light brown sugar, dark brown sugar, soft brown sugar, muscovado sugar, muscovado, light muscovado sugar]
  fr: [Cassonade, sucre roux, vergeoise, sucre brun, sucre complet]
  family: sugar
  aisle: baking
  illustration: ice
  agribalyse: {code: '31017', agriculture: 0.889, processing: 0, packaging: 0.0158, transport: 0.116, retail: 0.0211}
  density: 0.93
  packageGrams: 750
  unitGrams: {bag: 1000}
  categoryTags: ['en:brown-sugars']

- id: raw-sugar
  en: [Raw sugar, demerara sugar, demerara, turbinado sugar, turbinado, coarse sugar, sanding sugar, pearl sugar]
  gb: [Demerara sugar]
  fr: [Sucre de canne, sucre brut, sucre perlé]
  family: sugar
  aisle: baking
  illustration: ice
  agribalyse: {code: '31017', agriculture: 0.889, processing: 0, packaging: 0.0158, transport: 0.116, retail: 0.0211}
  density: 0.84
  packageGrams: 500
  unitGrams: {bag: 1000}

- id: coconut-sugar
  en: [Coconut sugar, palm sugar, jaggery, panela, piloncillo, date sugar]
  fr: [Sucre de coco, sucre de palme]
  family: sugar
  aisle: baking
  illustration: coconut
  agribalyse: {code: '31017', agriculture: 0.889, processing: 0, packaging: 0.0158, transport: 0.116, retail: 0.0211}
  proxy: {en: 'Brown sugar', fr: 'Cassonade'}
  density: 0.84
  packageGrams: 450
  unitGrams: {bag: 1000}
  categoryTags: ['en:coconut-sugar', 'en:jaggery', 'en:palm-sugars', 'en:panela']

- id: vanilla-sugar
  en: [Vanilla sugar, cinnamon sugar]
  fr: [Sucre vanillé, sucre vanilliné]
  family: sugar
  aisle: baking
  illustration: ice
  agribalyse: {code: '31044', agriculture: 0.593, processing: 0, packaging: 0.281, transport: 0.132, retail: 0.0211}
  density: 0.84
  packageGrams: 75
  pieceGrams: 7.5
  unitGrams: {bag: 7.5}
  categoryTags: ['en:vanilla-sugars']

- id: sweetener
  en: [Sweetener, stevia, sucralose, erythritol, xylitol, splenda, sugar substitute, monk fruit sweetener, artificial sweetener, allulose]
  fr: [Édulcorant, stévia, sucrette, aspartame]
  family: sugar
  aisle: baking
  illustration: ice
  agribalyse: {code: '31064', agriculture: 0.593, processing: 0.000154, packaging: 0.0158, transport: 0.116, retail: 0.0209}
  density: 0.7
  packageGrams: 100
  pieceGrams: 1
  unitGrams: {bag: 100}
  categoryTags: ['en:erythritol', 'en:saccharin', 'en:sucralose', 'en:sugar-substitutes', 'en:sweeteners', 'en:xylitol']

- id: honey
  en: [Honey, runny honey, clear honey, raw honey, manuka honey, hot honey]
  fr: [Miel, miel liquide, miel d’acacia, miel de fleurs]
  family: syrup
  aisle: breakfast
  illustration: honey-pot
  agribalyse: {code: '31008', agriculture: 0.882, processing: 0.000154, packaging: 0.417, transport: 0.251, retail: 0.0209}
  density: 1.43
  packageGrams: 340
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:honeys']

- id: maple-syrup
  en: [Maple syrup, maple, maple sugar]
  fr: [Sirop d’érable, sucre d’érable, beurre d’érable]
  family: syrup
  aisle: breakfast
  illustration: maple-leaf
  agribalyse: {code: '31034', agriculture: 0.0964, processing: 1.24, packaging: 0.709, transport: 0.236, retail: 0.0172}
  density: 1.33
  packageGrams: 340
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:maple-sugars', 'en:maple-syrups']

- id: agave-syrup
  en: [Agave syrup, agave, agave nectar]
  fr: [Sirop d’agave, agave]
  family: syrup
  aisle: breakfast
  illustration: honey-pot
  agribalyse: {code: '31089', agriculture: 4.09, processing: 0.561, packaging: 0.709, transport: 0.251, retail: 0.0159}
  density: 1.4
  packageGrams: 340
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:agave-syrups']
  swaps: agave

- id: golden-syrup
  en: [Golden syrup, pancake syrup, syrup, table syrup, cane syrup, rice syrup, brown rice syrup, date syrup, malt extract]
  fr: [Sirop doré, sirop de table, sirop de riz, sirop de datte]
  family: syrup
  aisle: breakfast
  illustration: honey-pot
  agribalyse: {code: '31067', agriculture: 0.889, processing: 0.000154, packaging: 0.0158, transport: 0.116, retail: 0.0209}
  proxy: {en: 'Molasses', fr: 'Mélasse'}
  density: 1.33
  packageGrams: 450
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:date-syrups', 'en:rice-syrups']

- id: corn-syrup
  en: [Corn syrup, light corn syrup, glucose syrup, liquid glucose, dark corn syrup]
  fr: [Sirop de maïs, sirop de glucose, glucose]
  family: syrup
  aisle: baking
  illustration: honey-pot
  agribalyse: {code: '31077', agriculture: 1.77, processing: 0.000154, packaging: 0.0158, transport: 0.116, retail: 0.0209}
  proxy: {en: 'Fructose', fr: 'Fructose'}
  density: 1.44
  packageGrams: 600
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:corn-syrups']

- id: molasses
  en: [Molasses, treacle, black treacle, blackstrap molasses]
  gb: [Black treacle]
  fr: [Mélasse]
  family: syrup
  aisle: baking
  illustration: honey-pot
  agribalyse: {code: '31067', agriculture: 0.889, processing: 0.000154, packaging: 0.0158, transport: 0.116, retail: 0.0209}
  density: 1.42
  packageGrams: 450
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:molasses', 'en:treacle']

- id: simple-syrup
  en: [Simple syrup, sugar syrup, vanilla syrup, coffee syrup]
  fr: [Sirop de sucre, sirop de sucre de canne, sirop simple]
  family: syrup
  aisle: breakfast
  illustration: honey-pot
  agribalyse: {code: '20918', agriculture: 0.0742, processing: 0.000315, packaging: 0.709, transport: 0.13, retail: 0.0211}
  density: 1.25
  packageGrams: 340
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:simple-syrups', 'en:syrup-for-canned-fruits']

- id: caramel-sauce
  en: [Caramel sauce, dulce de leche, caramel, salted caramel, toffee sauce, butterscotch sauce]
  fr: [Caramel, confiture de lait, caramel au beurre salé, caramel liquide, sauce caramel]
  family: syrup
  aisle: breakfast
  illustration: jar
  contains: [dairy]
  agribalyse: {code: '31040', agriculture: 0.909, processing: 0.164, packaging: 0.743, transport: 0.208, retail: 0.0269}
  density: 1.28
  packageGrams: 340
  unitGrams: {jar: 340, bottle: 340}
  categoryTags: ['en:caramels', 'en:milk-jams']

- id: jam
  en: [Jam, strawberry jam, jelly, preserves, fruit spread, grape jelly, strawberry preserves, strawberry jelly, fig jam, conserve, redcurrant jelly, pepper jelly]
  fr: [Confiture, confiture de fraises, gelée, confiture de figues, gelée de groseille]
  family: jam
  aisle: breakfast
  illustration: strawberry
  agribalyse: {code: '31024', agriculture: 0.49, processing: 0.158, packaging: 0.743, transport: 0.323, retail: 0.0269}
  density: 1.35
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:berry-jams', 'en:figs-jams', 'en:fruit-and-vegetable-preserves', 'en:jams', 'en:low-sugar-fruit-jam', 'en:redcurrants-jellies', 'en:strawberry-jams']

- id: raspberry-jam
  en: [Raspberry jam, raspberry preserves, blackberry jam, blueberry jam, blackcurrant jam]
  fr: [Confiture de framboises, confiture de myrtilles, confiture de mûres, confiture de bleuets]
  family: jam
  aisle: breakfast
  illustration: jar
  agribalyse: {code: '31062', agriculture: 0.932, processing: 0.158, packaging: 0.743, transport: 0.356, retail: 0.0269}
  density: 1.35
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:blackberry-jams', 'en:blackcurrant-jams', 'en:blueberry-jams', 'en:raspberry-jams']

- id: apricot-jam
  en: [Apricot jam, apricot preserves, peach jam, peach preserves, plum jam]
  fr: [Confiture d’abricots, confiture de pêches, confiture de prunes]
  family: jam
  aisle: breakfast
  illustration: jar
  agribalyse: {code: '31037', agriculture: 0.507, processing: 0.188, packaging: 0.743, transport: 0.221, retail: 0.0269}
  density: 1.35
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:apricot-jams', 'en:peach-jams', 'en:pear-jams', 'en:plum-jams']

- id: cherry-jam
  en: [Cherry jam, cherry preserves]
  fr: [Confiture de cerises]
  family: jam
  aisle: breakfast
  illustration: cherries
  agribalyse: {code: '31038', agriculture: 0.912, processing: 0.279, packaging: 0.743, transport: 0.234, retail: 0.0269}
  density: 1.35
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:cherry-jams']

- id: marmalade
  en: [Marmalade, orange marmalade]
  fr: [Marmelade, marmelade d’orange, confiture d’orange]
  family: jam
  aisle: breakfast
  illustration: tangerine
  agribalyse: {code: '31039', agriculture: 0.205, processing: 0.175, packaging: 0.743, transport: 0.237, retail: 0.0348}
  density: 1.35
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:marmalades', 'en:orange-jams']

- id: lemon-curd
  en: [Lemon curd, curd, lime curd]
  fr: [Crème de citron, lemon curd]
  family: jam
  aisle: breakfast
  illustration: lemon
  contains: [dairy, egg]
  agribalyse: {code: '39229', agriculture: 1.02, processing: 0.18, packaging: 0.442, transport: 0.256, retail: 0.0417}
  proxy: {en: 'Vanilla pudding', fr: 'Crème dessert'}
  density: 1.25
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:lemon-curds']

- id: chestnut-spread
  en: [Chestnut spread, chestnut cream]
  fr: [Crème de marrons]
  family: jam
  aisle: breakfast
  illustration: chestnut
  contains: [tree_nuts]
  agribalyse: {code: '15013', agriculture: 1.09, processing: 0.291, packaging: 0.597, transport: 0.213, retail: 0.0269}
  density: 1.25
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:chestnut-spreads', 'en:vanilla-flavoured-chestnut-cream']

- id: fruit-coulis
  en: [Fruit coulis, raspberry coulis, strawberry sauce, raspberry sauce, coulis]
  fr: [Coulis de fruits, coulis de framboise, coulis de fruits rouges]
  family: jam
  aisle: breakfast
  illustration: strawberry
  agribalyse: {code: '4', agriculture: 1.2, processing: 0.0616, packaging: 1.21, transport: 0.574, retail: 0.017}
  density: 1.1
  packageGrams: 200
  unitGrams: {jar: 350}
  categoryTags: ['en:fruits-coulis']

- id: sweet-mincemeat
  en: [Sweet mincemeat, fruit mincemeat]
  fr: [Mincemeat aux fruits]
  family: jam
  aisle: baking
  illustration: jar
  contains: [meat, tree_nuts]
  agribalyse: {code: '31024', agriculture: 0.49, processing: 0.158, packaging: 0.743, transport: 0.323, retail: 0.0269}
  proxy: {en: 'Jam', fr: 'Confiture'}
  density: 1.15
  packageGrams: 410
  unitGrams: {jar: 350}

- id: cookie-butter
  en: [Cookie butter, biscoff spread, speculoos spread]
  fr: [Pâte de spéculoos]
  family: jam
  aisle: breakfast
  illustration: jar
  contains: [gluten, soy]
  agribalyse: {code: '24009', agriculture: 2.64, processing: 0.187, packaging: 0.751, transport: 0.214, retail: 0.0271}
  proxy: {en: 'Speculoos', fr: 'Spéculoos'}
  density: 1.05
  packageGrams: 350
  unitGrams: {jar: 350}
  categoryTags: ['en:speculoos-spreads']
  swaps: cookie-butter

- id: candy
  en: [Candy, sweets, halloween candy, pick and mix, candy corn, skittles]
  gb: [Sweets]
  fr: [Bonbons, friandises, confiseries, sucreries]
  family: candy
  aisle: snacks
  illustration: candy
  contains: [meat]
  agribalyse: {code: '31003', agriculture: 0.658, processing: 0.382, packaging: 0.231, transport: 0.122, retail: 0.0209}
  density: 0.8
  packageGrams: 200
  pieceGrams: 5
  unitGrams: {bag: 200}
  categoryTags: ['en:candies']

- id: gummy-candy
  en: [Gummy candy, gummy bears, gummies, jelly beans, wine gums, jelly babies, fruit snacks, haribo, gummy worms, gumdrops, swedish fish]
  gb: [Jelly sweets]
  fr: [Bonbons gélifiés, jujubes, oursons gélifiés, fraises Tagada]
  family: candy
  aisle: snacks
  illustration: candy
  contains: [meat]
  agribalyse: {code: '31060', agriculture: 0.721, processing: 0.303, packaging: 0.231, transport: 0.211, retail: 0.0209}
  density: 0.77
  packageGrams: 200
  pieceGrams: 3
  unitGrams: {bag: 200}
  categoryTags: ['en:gummi-candies']

- id: hard-candy
  en: [Hard candy, lollipop, boiled sweets, candy cane, peppermint candy, breath mints, mints]
  gb: [Boiled sweets]
  fr: [Sucettes, bonbons durs, suçon, pastilles, bonbons à la menthe, sucre d’orge]
  family: candy
  aisle: snacks
  illustration: lollipop
  agribalyse: {code: '31059', agriculture: 0.683, processing: 0.389, packaging: 0.231, transport: 0.301, retail: 0.0209}
  density: 0.8
  packageGrams: 200
  pieceGrams: 6
  unitGrams: {bag: 200}
  categoryTags: ['en:candy-canes', 'en:hard-candies', 'en:lollipops']

- id: licorice
  en: [Licorice, liquorice]
  gb: [Liquorice]
  fr: [Réglisse]
  family: candy
  aisle: snacks
  illustration: candy
  contains: [meat, gluten]
  agribalyse: {code: '31003', agriculture: 0.658, processing: 0.382, packaging: 0.231, transport: 0.122, retail: 0.0209}
  proxy: {en: 'Candy', fr: 'Bonbons'}
  packageGrams: 200
  pieceGrams: 10
  unitGrams: {bag: 200}

- id: marshmallow
  en: [Marshmallows, mini marshmallow, marshmallow fluff, marshmallow creme]
  fr: [Guimauves, chamallow, marshmallow]
  family: candy
  aisle: snacks
  illustration: candy
  contains: [meat, egg]
  agribalyse: {code: '31050', agriculture: 0.717, processing: 0.34, packaging: 0.231, transport: 0.209, retail: 0.0209}
  density: 0.21
  packageGrams: 280
  pieceGrams: 7
  unitGrams: {bag: 200}
  categoryTags: ['en:marshmallows']

- id: toffee
  en: [Toffee, fudge, caramel candy, soft caramels, butterscotch, toffee bits, butterscotch chips]
  fr: [Caramels mous, sucre à la crème, fudge]
  family: candy
  aisle: snacks
  illustration: candy
  contains: [dairy, soy]
  agribalyse: {code: '31081', agriculture: 1.37, processing: 0.367, packaging: 0.231, transport: 0.132, retail: 0.0209}
  density: 0.75
  packageGrams: 200
  pieceGrams: 10
  unitGrams: {bag: 200}
  categoryTags: ['en:fudge', 'en:soft-caramel-candy']

- id: nougat
  en: [Nougat, turron, halva]
  fr: [Nougat, touron, halva]
  family: candy
  aisle: snacks
  illustration: candy
  contains: [egg, tree_nuts, sesame]
  agribalyse: {code: '31033', agriculture: 1.29, processing: 0.277, packaging: 0.231, transport: 0.234, retail: 0.0209}
  packageGrams: 200
  pieceGrams: 14
  unitGrams: {bag: 200}
  categoryTags: ['en:halva', 'en:nougats', 'en:turron']

- id: fruit-jelly
  en: [Fruit jellies, turkish delight, fruit leather, quince paste, membrillo]
  fr: [Pâtes de fruits, loukoum, pâte de coing]
  family: candy
  aisle: snacks
  illustration: candy
  agribalyse: {code: '31014', agriculture: 0.622, processing: 0.314, packaging: 0.231, transport: 0.199, retail: 0.0209}
  packageGrams: 200
  pieceGrams: 15
  unitGrams: {bag: 200}
  categoryTags: ['en:fruit-jellies', 'en:fruit-pastes', 'en:turkish-delight']

- id: chewing-gum
  en: [Chewing gum, gum, bubble gum]
  fr: [Chewing-gum, gomme à mâcher]
  family: candy
  aisle: snacks
  illustration: candy
  agribalyse: {code: '31003', agriculture: 0.658, processing: 0.382, packaging: 0.231, transport: 0.122, retail: 0.0209}
  proxy: {en: 'Candy', fr: 'Bonbons'}
  packageGrams: 60
  pieceGrams: 2
  unitGrams: {bag: 200}
  categoryTags: ['en:chewing-gum', 'en:sugar-free-chewing-gum']

- id: marzipan
  en: [Marzipan, almond paste]
  fr: [Pâte d’amande, massepain]
  family: candy
  aisle: baking
  illustration: candy
  contains: [tree_nuts]
  agribalyse: {code: '15201', agriculture: 1.42, processing: 0.26, packaging: 0.205, transport: 0.256, retail: 0.0338}
  density: 0.96
  packageGrams: 250
  unitGrams: {bag: 200}
  categoryTags: ['en:marzipan']

- id: sprinkle
  en: [Sprinkles, hundreds and thousands, nonpareils, jimmies, cake decorations]
  fr: [Vermicelles en sucre, décors en sucre]
  family: candy
  aisle: baking
  illustration: candy
  contains: [soy]
  agribalyse: {code: '31003', agriculture: 0.658, processing: 0.382, packaging: 0.231, transport: 0.122, retail: 0.0209}
  proxy: {en: 'Candy', fr: 'Bonbons'}
  density: 0.8
  packageGrams: 80
  unitGrams: {bag: 200}
  categoryTags: ['en:sprinkles']

- id: frosting
  en: [Frosting, icing, buttercream, fondant, royal icing, vanilla frosting, cream cheese frosting, chocolate frosting, fondant icing]
  gb: [Icing]
  fr: [Glaçage, pâte à sucre, crémage]
  family: candy
  aisle: baking
  illustration: cupcake
  contains: [dairy, soy]
  agribalyse: {code: '31081', agriculture: 1.37, processing: 0.367, packaging: 0.231, transport: 0.132, retail: 0.0209}
  proxy: {en: 'Toffee', fr: 'Caramels mous'}
  density: 1.05
  packageGrams: 450
  unitGrams: {bag: 200, can: 450}

- id: cookie
  en: [Cookies, biscuit, sugar cookie, sweet biscuit, assorted biscuits]
  gb: [Biscuits]
  fr: [Biscuits, gâteaux secs, petits gâteaux, biscuits secs]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24000', agriculture: 2.28, processing: 0.187, packaging: 0.88, transport: 0.212, retail: 0.0269}
  density: 0.42
  packageGrams: 250
  pieceGrams: 12
  categoryTags: ['en:assortments-of-biscuits', 'en:biscuit-with-milk', 'en:biscuits', 'en:biscuits-with-nuts', 'en:crepes-dentelle', 'en:diet-crispy-biscuit', 'en:dry-biscuits', 'en:florentines', 'en:palmiers', 'en:plain-biscuit', 'en:puff-pastry-biscuit-from-bakery']
  swaps: plain-cookie

- id: chocolate-chip-cookie
  en: [Chocolate chip cookies, choc chip cookie, cookie dough]
  fr: [Cookies, biscuits aux pépites de chocolat, biscuits aux brisures de chocolat]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy, tree_nuts]
  agribalyse: {code: '24684', agriculture: 4.84, processing: 0.296, packaging: 0.88, transport: 0.23, retail: 0.0269}
  density: 0.42
  packageGrams: 250
  pieceGrams: 16
  categoryTags: ['en:chocolate-chip-cookies']
  swaps: chocolate-cookie

- id: chocolate-coated-cookie
  en: [Chocolate-coated cookies, chocolate biscuit, chocolate digestive, chocolate cookie, chocolate fingers]
  gb: [Chocolate biscuits]
  fr: [Biscuits au chocolat, petit écolier, biscuit nappé de chocolat]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24038', agriculture: 6.42, processing: 0.226, packaging: 0.88, transport: 0.245, retail: 0.0269}
  density: 0.42
  packageGrams: 250
  pieceGrams: 16
  categoryTags: ['en:biscuit-with-a-chocolate-bar-covering', 'en:breakfast-biscuit-with-chocolate', 'en:butter-biscuit-with-chocolate', 'en:chocolate-biscuits', 'en:chocolate-covered-biscuits', 'en:crispy-biscuit-with-reduced-fat-chocolate', 'en:shortbread-biscuit-with-butter-and-chocolate', 'en:shortbread-biscuit-with-chocolate', 'en:shortbread-cookie-with-chocolate', 'en:shortbread-cookie-with-cocoa', 'en:shortbread-cookie-with-praline', 'en:tartlet-biscuits-with-chocolate']
  swaps: chocolate-cookie

- id: sandwich-cookie
  en: [Sandwich cookies, oreo, oreo cookie, chocolate sandwich cookie, bourbon biscuit, custard cream]
  gb: [Cream biscuits]
  fr: [Biscuits fourrés, oreo, goûter fourré]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24231', agriculture: 5.11, processing: 0.335, packaging: 0.88, transport: 0.25, retail: 0.0269}
  density: 0.42
  packageGrams: 300
  pieceGrams: 12
  categoryTags: ['en:biscuit-cookie-snack-w-chocolate-filling', 'en:chocolate-sandwich-cookies']
  swaps: chocolate-cookie

- id: shortbread
  en: [Shortbread, butter cookie, shortbread cookie, shortbread biscuit]
  fr: [Sablés, palet breton, galette au beurre, biscuit sablé]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24049', agriculture: 2.68, processing: 0.187, packaging: 0.283, transport: 0.206, retail: 0.0269}
  density: 0.42
  packageGrams: 200
  pieceGrams: 15
  categoryTags: ['en:shortbread', 'en:shortbread-cookies']
  swaps: plain-cookie

- id: tea-biscuit
  en: [Tea biscuits, rich tea, rich tea biscuit, petit beurre, maria cookie, vanilla wafer, animal cracker, nilla wafer]
  fr: [Petits-beurre, biscuit thé, petit lu]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24015', agriculture: 1.79, processing: 0.185, packaging: 0.283, transport: 0.186, retail: 0.0269}
  density: 0.36
  packageGrams: 200
  pieceGrams: 8
  categoryTags: ['en:petit-beurre']

- id: graham-cracker
  en: [Graham crackers, digestive biscuit, digestive, graham cracker crumbs, biscuit crumbs]
  gb: [Digestive biscuits]
  fr: [Biscuits Graham, biscuit digestif, chapelure Graham]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [gluten, soy]
  agribalyse: {code: '24010', agriculture: 0.663, processing: 0.187, packaging: 0.88, transport: 0.176, retail: 0.0269}
  density: 0.36
  packageGrams: 400
  pieceGrams: 15
  unitGrams: {sheet: 15}
  categoryTags: ['en:biscuit-with-vegetal-fat']

- id: oatmeal-cookie
  en: [Oatmeal cookies, oat biscuit, hobnob, oatmeal raisin cookie, breakfast biscuit, belvita]
  gb: [Oat biscuits]
  fr: [Biscuits à l’avoine, biscuit petit-déjeuner]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24034', agriculture: 2.28, processing: 0.187, packaging: 0.88, transport: 0.212, retail: 0.0269}
  density: 0.42
  packageGrams: 300
  pieceGrams: 15
  categoryTags: ['en:breakfast-biscuit', 'en:breakfast-biscuit-with-cereals-fortified-with-vitamins-and-chemical-elements']
  swaps: plain-cookie

- id: speculoos
  en: [Speculoos, gingersnap, ginger nut, ginger biscuit, biscoff, ginger snap, gingerbread cookie, biscoff biscuit]
  fr: [Spéculoos, biscuit au gingembre]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [gluten, soy]
  agribalyse: {code: '24009', agriculture: 2.64, processing: 0.187, packaging: 0.751, transport: 0.214, retail: 0.0271}
  density: 0.42
  packageGrams: 250
  pieceGrams: 8
  categoryTags: ['en:speculoos']
  swaps: plain-cookie

- id: fig-bar
  en: [Fig bars, fig roll, fig newton, jam biscuit, jammie dodger, fruit biscuit]
  gb: [Fig rolls]
  fr: [Biscuits aux fruits, biscuit à la figue, barquette aux fruits]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24037', agriculture: 1.73, processing: 0.178, packaging: 0.88, transport: 0.231, retail: 0.0269}
  packageGrams: 200
  pieceGrams: 16
  categoryTags: ['en:biscuit-filled-with-fruit-paste', 'en:fruit-biscuits', 'en:fruit-biscuits-with-reduced-fat', 'en:reduced-fat-biscuit-bar-filled-with-fruits', 'en:shortbread-biscuit-with-fruits', 'en:shortbread-cookie-with-apple', 'en:shortbread-cookie-with-red-berries', 'en:snack-biscuit-with-fruits-filling', 'en:sponge-cake-biscuits-with-fruits-covering', 'en:tartlet-biscuits-with-fruit-preparation']
  swaps: fruit-cookie

- id: jaffa-cake
  en: [Jaffa cakes]
  fr: [Génoises à l’orange, pim’s]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24686', agriculture: 1.21, processing: 0.213, packaging: 0.751, transport: 0.269, retail: 0.0269}
  packageGrams: 150
  pieceGrams: 12
  categoryTags: ['en:jaffa-cakes']

- id: wafer
  en: [Wafers, wafer cookie, wafer biscuit, stroopwafel]
  fr: [Gaufrettes]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy, tree_nuts]
  agribalyse: {code: '24313', agriculture: 2.28, processing: 0.187, packaging: 0.751, transport: 0.208, retail: 0.0271}
  packageGrams: 175
  pieceGrams: 9
  categoryTags: ['en:hazelnut-cream-stuffed-wafers', 'en:vanilla-stuffed-wafers', 'en:wafers']
  swaps: plain-cookie

- id: chocolate-wafer
  en: [Chocolate wafers, chocolate wafer biscuit]
  fr: [Gaufrettes au chocolat]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, soy, tree_nuts]
  agribalyse: {code: '24311', agriculture: 6.42, processing: 0.226, packaging: 0.751, transport: 0.241, retail: 0.0271}
  density: 0.42
  packageGrams: 175
  pieceGrams: 9
  categoryTags: ['en:chocolate-stuffed-wafers']
  swaps: chocolate-cookie

- id: ladyfinger
  en: [Ladyfingers, sponge finger, savoiardi, lady finger]
  gb: [Sponge fingers]
  fr: [Biscuits à la cuillère, boudoir, doigt de dame]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [egg, gluten]
  agribalyse: {code: '24430', agriculture: 0.951, processing: 0.172, packaging: 0.88, transport: 0.166, retail: 0.0269}
  packageGrams: 200
  pieceGrams: 9
  categoryTags: ['en:sponge-fingers-biscuit']

- id: biscotti
  en: [Biscotti, amaretti, cantucci, almond cookie, amaretti biscuit]
  fr: [Biscuits aux amandes, amaretti, tuile aux amandes, croquant]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, gluten, tree_nuts]
  agribalyse: {code: '24615', agriculture: 2.27, processing: 0.217, packaging: 0.88, transport: 0.246, retail: 0.0269}
  density: 0.42
  packageGrams: 200
  pieceGrams: 15
  categoryTags: ['en:almond-cookies', 'en:amaretti', 'en:cantucci']
  swaps: plain-cookie

- id: macaron
  en: [Macarons, french macaron]
  fr: [Macarons]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [dairy, egg, tree_nuts]
  agribalyse: {code: '23024', agriculture: 5.17, processing: 0.261, packaging: 0.566, transport: 0.234, retail: 0.0269}
  packageGrams: 150
  pieceGrams: 13
  categoryTags: ['en:macarons']
  swaps: macaron

- id: coconut-macaroon
  en: [Coconut macaroons, macaroon]
  fr: [Rochers coco, congolais]
  family: cookie
  aisle: snacks
  illustration: coconut
  contains: [egg, tree_nuts]
  agribalyse: {code: '23033', agriculture: 0.827, processing: 0.16, packaging: 0.566, transport: 0.213, retail: 0.0269}
  packageGrams: 200
  pieceGrams: 25
  categoryTags: ['en:coconut-macaroons']

- id: meringue
  en: [Meringues, meringue nest, pavlova]
  fr: [Meringues]
  family: cookie
  aisle: snacks
  illustration: cookie
  contains: [egg]
  agribalyse: {code: '24520', agriculture: 0.952, processing: 0.163, packaging: 0.751, transport: 0.153, retail: 0.0269}
  packageGrams: 100
  pieceGrams: 13
  categoryTags: ['en:meringues']

- id: ice-cream-cone
  en: [Ice cream cones, waffle cone, sugar cone]
  fr: [Cornets à glace, cornet gaufré]
  family: cookie
  aisle: snacks
  illustration: soft-ice-cream
  contains: [gluten, soy]
  agribalyse: {code: '24685', agriculture: 2.28, processing: 0.187, packaging: 0.751, transport: 0.208, retail: 0.0269}
  packageGrams: 120
  pieceGrams: 10
  categoryTags: ['en:cone-wafer-for-ice-cream']

- id: toaster-pastry
  en: [Toaster pastries, pop-tart]
  fr: [Tartelettes à griller]
  family: cookie
  aisle: breakfast
  illustration: cookie
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '24679', agriculture: 1.73, processing: 0.178, packaging: 0.283, transport: 0.215, retail: 0.0269}
  proxy: {en: 'Fruit-topped biscuits', fr: 'Biscuits nappés aux fruits'}
  packageGrams: 380
  pieceGrams: 50
  categoryTags: ['en:toaster-pastries']

- id: cake
  en: [Cake, sponge cake, birthday cake, vanilla cake, victoria sponge, angel food cake, carrot cake, layer cake, swiss roll]
  fr: [Gâteau, génoise, gâteau d’anniversaire, gâteau au yaourt, gâteau aux carottes]
  family: cake
  aisle: bakery
  illustration: birthday-cake
  contains: [dairy, egg, gluten, tree_nuts]
  agribalyse: {code: '23594', agriculture: 1.98, processing: 0.178, packaging: 0.566, transport: 0.186, retail: 0.0269}
  packageGrams: 600
  pieceGrams: 600
  unitGrams: {slice: 80}
  categoryTags: ['en:cakes', 'en:caneles', 'en:carrot-cakes', 'en:fraisiers', 'en:framboisiers', 'en:savoy-style-sponge-cake', 'en:sponge-cake-with-fruit-mousse', 'en:sponge-cakes']
  swaps: plain-cake

- id: chocolate-cake
  en: [Chocolate cake, chocolate fudge cake, lava cake, yule log]
  fr: [Gâteau au chocolat, moelleux au chocolat, fondant au chocolat, bûche de Noël]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '23585', agriculture: 7.35, processing: 0.231, packaging: 0.566, transport: 0.234, retail: 0.0269}
  packageGrams: 600
  pieceGrams: 600
  unitGrams: {slice: 80}
  categoryTags: ['en:chocolate-cakes', 'en:chocolate-madeleines', 'en:chocolate-pies', 'en:chocolate-soft-cake', 'en:soft-cake-filled-with-chocolate', 'en:sponge-cake-filled-and-covered-with-chocolate', 'en:yule-log']
  swaps: chocolate-cake

- id: brownie
  en: [Brownies, chocolate brownie]
  fr: [Brownies]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten, soy, tree_nuts]
  agribalyse: {code: '23032', agriculture: 6.67, processing: 0.247, packaging: 1.16, transport: 0.253, retail: 0.0269}
  packageGrams: 285
  pieceGrams: 55
  unitGrams: {slice: 80}
  categoryTags: ['en:brownies']
  swaps: chocolate-cake

- id: pound-cake
  en: [Pound cake, madeira cake, loaf cake, marble cake, coffee cake, bundt cake]
  fr: [Quatre-quarts, gâteau marbré, marbré]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23081', agriculture: 2.79, processing: 0.185, packaging: 1.16, transport: 0.227, retail: 0.0269}
  packageGrams: 450
  pieceGrams: 450
  unitGrams: {slice: 40}
  categoryTags: ['en:financiers', 'en:marble-cakes', 'en:pound-cake']
  swaps: plain-cake

- id: lemon-cake
  en: [Lemon cake, lemon drizzle cake, lemon loaf]
  fr: [Cake au citron, gâteau au citron]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23103', agriculture: 0.939, processing: 0.206, packaging: 1.16, transport: 0.193, retail: 0.0269}
  packageGrams: 450
  pieceGrams: 400
  unitGrams: {slice: 50}
  categoryTags: ['en:lemon-cake']
  swaps: small-cake

- id: fruit-cake
  en: [Fruit cake, fruitcake, christmas cake, christmas pudding, banana bread, stollen]
  fr: [Cake aux fruits, gâteau aux fruits, pain aux bananes]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten, tree_nuts]
  agribalyse: {code: '23909', agriculture: 1.7, processing: 0.181, packaging: 1.16, transport: 0.209, retail: 0.0269}
  packageGrams: 450
  pieceGrams: 450
  unitGrams: {slice: 50}
  categoryTags: ['en:banana-breads', 'en:christmas-puddings', 'en:fruit-cakes', 'en:stollen']
  swaps: plain-cake

- id: gingerbread
  en: [Gingerbread, ginger cake]
  fr: [Pain d’épices]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23200', agriculture: 0.938, processing: 0.174, packaging: 1.16, transport: 0.196, retail: 0.0269}
  packageGrams: 350
  pieceGrams: 350
  unitGrams: {slice: 25}
  categoryTags: ['en:gingerbreads']

- id: muffin
  en: [Muffins, blueberry muffin, cupcake, chocolate muffin, fairy cake, snack cake]
  fr: [Muffins, cupcake]
  family: cake
  aisle: bakery
  illustration: cupcake
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '23950', agriculture: 3.64, processing: 0.203, packaging: 0.566, transport: 0.195, retail: 0.0269}
  packageGrams: 360
  pieceGrams: 90
  unitGrams: {slice: 80}
  categoryTags: ['en:blueberry-muffins', 'en:chocolate-muffins', 'en:fairy-cakes', 'en:muffins']
  swaps: plain-cake

- id: madeleine
  en: [Madeleines]
  fr: [Madeleines]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten]
  agribalyse: {code: '24632', agriculture: 1.04, processing: 0.206, packaging: 0.113, transport: 0.162, retail: 0.0269}
  packageGrams: 300
  pieceGrams: 25
  unitGrams: {slice: 80}
  categoryTags: ['en:madeleines']

- id: doughnut
  en: [Doughnuts, donut, jam doughnut, churro]
  fr: [Beignets, beigne, donut, churros]
  family: cake
  aisle: bakery
  illustration: doughnut
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '23880', agriculture: 0.812, processing: 0.179, packaging: 0.566, transport: 0.161, retail: 0.0269}
  packageGrams: 360
  pieceGrams: 60
  unitGrams: {slice: 80}
  categoryTags: ['en:churros', 'en:doughnuts', 'en:jam-doughnuts', 'en:sweet-fritters']

- id: apple-pie
  en: [Apple pie, apple tart, pie, apple turnover, apple strudel, tarte tatin]
  fr: [Tarte aux pommes, chausson aux pommes, tarte Tatin]
  family: cake
  aisle: bakery
  illustration: pie
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23490', agriculture: 1.07, processing: 0.179, packaging: 0.566, transport: 0.186, retail: 0.0269}
  packageGrams: 600
  pieceGrams: 600
  unitGrams: {slice: 110}
  categoryTags: ['en:apple-pies', 'en:apple-turnovers', 'en:norman-style-pies', 'en:tatin-tart']

- id: fruit-tart
  en: [Fruit tart, fruit pie, cherry pie, pumpkin pie, mince pie, jam tart, blueberry pie, bakewell tart]
  fr: [Tarte aux fruits, tarte aux fraises, tartelette, tarte aux abricots]
  family: cake
  aisle: bakery
  illustration: pie
  contains: [dairy, egg, gluten, tree_nuts]
  agribalyse: {code: '23499', agriculture: 1.28, processing: 0.21, packaging: 0.566, transport: 0.193, retail: 0.0269}
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 110}
  categoryTags: ['en:fruit-tartlets', 'en:fruit-tarts', 'en:pear-tart-with-almonds', 'en:sweet-pies']

- id: lemon-tart
  en: [Lemon tart, lemon meringue pie, key lime pie]
  fr: [Tarte au citron, tarte au citron meringuée]
  family: cake
  aisle: bakery
  illustration: pie
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23485', agriculture: 1.76, processing: 0.189, packaging: 0.566, transport: 0.195, retail: 0.0269}
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 110}
  categoryTags: ['en:lemon-tarts']
  swaps: plain-cake

- id: fruit-crumble
  en: [Fruit crumble, apple crumble, apple crisp, cobbler, crumble]
  fr: [Crumble, crumble aux pommes, croustade]
  family: cake
  aisle: bakery
  illustration: pie
  contains: [dairy, egg, gluten]
  agribalyse: {code: '23493', agriculture: 1.28, processing: 0.179, packaging: 0.566, transport: 0.188, retail: 0.0269}
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 80}
  categoryTags: ['en:crumbles']

- id: cheesecake
  en: [Cheesecake]
  fr: [Cheesecake, gâteau au fromage]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten]
  agribalyse: {code: '19689', agriculture: 2.1, processing: 0.231, packaging: 0.504, transport: 0.313, retail: 0.0417}
  packageGrams: 550
  pieceGrams: 550
  unitGrams: {slice: 100}
  categoryTags: ['en:cheesecakes']
  swaps: plain-cake

- id: eclair
  en: [Éclairs, cream puff, profiterole, choux bun]
  fr: [Éclairs, chou à la crème, profiterole, religieuse]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, egg, gluten, soy]
  agribalyse: {code: '23477', agriculture: 3.01, processing: 0.191, packaging: 0.566, transport: 0.182, retail: 0.0269}
  packageGrams: 280
  pieceGrams: 70
  unitGrams: {slice: 80}
  categoryTags: ['en:cream-puff', 'en:eclairs', 'en:paris-brest']
  swaps: plain-cake

- id: king-cake
  en: [King cake, galette des rois, frangipane tart]
  fr: [Galette des rois, frangipane]
  family: cake
  aisle: bakery
  illustration: pie
  contains: [dairy, egg, gluten, tree_nuts]
  agribalyse: {code: '23684', agriculture: 2.94, processing: 0.215, packaging: 0.566, transport: 0.25, retail: 0.0271}
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 80}
  categoryTags: ['en:puff-pastry-king-cakes']
  swaps: plain-cake

- id: baklava
  en: [Baklava]
  fr: [Baklava]
  family: cake
  aisle: bakery
  illustration: shortcake
  contains: [dairy, gluten, tree_nuts]
  agribalyse: {code: '23300', agriculture: 1.92, processing: 0.238, packaging: 0.566, transport: 0.27, retail: 0.0269}
  packageGrams: 250
  pieceGrams: 35
  unitGrams: {slice: 80}
  categoryTags: ['en:baklava']
  swaps: small-cake

- id: cake-mix
  en: [Cake mix, yellow cake mix, white cake mix, muffin mix, vanilla cake mix]
  fr: [Préparation pour gâteau, mélange à gâteau]
  family: cake
  aisle: baking
  illustration: shortcake
  contains: [dairy, gluten, soy]
  agribalyse: {code: '24010', agriculture: 0.663, processing: 0.187, packaging: 0.88, transport: 0.176, retail: 0.0269}
  proxy: {en: 'Plain biscuits', fr: 'Biscuits secs'}
  density: 0.55
  packageGrams: 430
  pieceGrams: 430
  unitGrams: {slice: 80}
  categoryTags: ['en:baking-mixes', 'en:cake-mixes']

- id: brownie-mix
  en: [Brownie mix, chocolate cake mix, devil’s food cake mix]
  fr: [Préparation pour brownies, préparation pour gâteau au chocolat]
  family: cake
  aisle: baking
  illustration: shortcake
  contains: [dairy, gluten, soy]
  agribalyse: {code: '23032', agriculture: 6.67, processing: 0.247, packaging: 1.16, transport: 0.253, retail: 0.0269}
  proxy: {en: 'Brownies', fr: 'Brownies'}
  density: 0.55
  packageGrams: 500
  pieceGrams: 500
  unitGrams: {slice: 80}
  swaps: brownie-mix

- id: vanilla-pudding
  en: [Vanilla pudding, pudding, pudding cup, dessert, butterscotch pudding]
  fr: [Crème dessert, crème dessert vanille, pouding, danette, dessert]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [dairy, egg]
  agribalyse: {code: '39229', agriculture: 1.02, processing: 0.18, packaging: 0.442, transport: 0.256, retail: 0.0417}
  density: 1.1
  packageGrams: 400
  pieceGrams: 110
  categoryTags: ['en:coffee-creamy-puddings', 'en:creamy-puddings', 'en:refrigerated-caramel-creamy-puddings', 'en:refrigerated-custard-dessert-with-reduced-fat']

- id: chocolate-pudding
  en: [Chocolate pudding, chocolate dessert pot]
  fr: [Crème dessert au chocolat, crème au chocolat, pouding au chocolat, liégeois]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [dairy, egg, soy]
  agribalyse: {code: '39200', agriculture: 2.8, processing: 0.172, packaging: 0.442, transport: 0.279, retail: 0.0417}
  density: 1.1
  packageGrams: 400
  pieceGrams: 110
  categoryTags: ['en:liegeois', 'en:refrigerated-chocolate-creamy-puddings']
  swaps: chocolate-dessert

- id: chocolate-mousse
  en: [Chocolate mousse, mousse]
  fr: [Mousse au chocolat]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [meat, dairy, egg, soy]
  agribalyse: {code: '39206', agriculture: 8.76, processing: 0.0996, packaging: 0.442, transport: 0.337, retail: 0.0417}
  density: 0.55
  packageGrams: 240
  pieceGrams: 60
  categoryTags: ['en:chocolate-mousses']
  swaps: rich-dessert

- id: tiramisu
  en: [Tiramisu]
  fr: [Tiramisu]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: shortcake
  contains: [dairy, egg, gluten]
  agribalyse: {code: '19698', agriculture: 7.43, processing: 2.17, packaging: 0.518, transport: 0.482, retail: 0.0418}
  packageGrams: 400
  pieceGrams: 100
  categoryTags: ['en:tiramisu']
  swaps: rich-dessert

- id: custard
  en: [Custard, crème anglaise, vanilla custard, pastry cream]
  fr: [Crème anglaise, crème pâtissière, cossetarde]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [dairy, egg]
  agribalyse: {code: '39700', agriculture: 1.03, processing: 0.167, packaging: 0.238, transport: 0.321, retail: 0.0478}
  density: 1.1
  packageGrams: 500
  unitGrams: {can: 400}
  categoryTags: ['en:custards-and-pastry-creams', 'en:light-custard-cream-with-vanilla']

- id: creme-caramel
  en: [Crème caramel, flan, egg custard, custard tart]
  fr: [Crème caramel, flan, œufs au lait, crème aux œufs, île flottante]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [dairy, egg]
  agribalyse: {code: '39209', agriculture: 0.991, processing: 0.159, packaging: 0.442, transport: 0.256, retail: 0.0417}
  density: 1.1
  packageGrams: 400
  pieceGrams: 100
  categoryTags: ['en:custard-puddings-with-caramel-sauce', 'en:floating-island', 'en:refrigerated-flan-with-eggs']

- id: creme-brulee
  en: [Crème brûlée]
  fr: [Crème brûlée]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [dairy, egg]
  agribalyse: {code: '39213', agriculture: 1.21, processing: 0.224, packaging: 0.442, transport: 0.26, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 100
  categoryTags: ['en:creme-brulee']

- id: panna-cotta
  en: [Panna cotta, trifle]
  fr: [Panna cotta]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [meat, dairy, egg, gluten]
  agribalyse: {code: '19685', agriculture: 1.35, processing: 0.28, packaging: 0.442, transport: 0.262, retail: 0.0417}
  packageGrams: 200
  pieceGrams: 100
  categoryTags: ['en:panna-cottas', 'en:trifles']

- id: rice-pudding
  en: [Rice pudding, tapioca pudding, semolina pudding]
  fr: [Riz au lait, pouding au riz, gâteau de riz, semoule au lait]
  family: chilled-dessert
  aisle: dairy_eggs
  illustration: custard
  contains: [dairy, egg]
  agribalyse: {code: '39212', agriculture: 0.918, processing: 0.155, packaging: 0.442, transport: 0.278, retail: 0.0417}
  density: 1.07
  packageGrams: 400
  pieceGrams: 115
  unitGrams: {can: 400}
  categoryTags: ['en:canned-rice-puddings', 'en:canned-semolina-puddings', 'en:refrigerated-rice-pudding-with-caramel-sauce', 'en:refrigerated-semolina-puddings-with-raisins-and-caramel-sauce', 'en:rice-puddings', 'en:semolina-puddings']

- id: pudding-mix
  en: [Pudding mix, instant pudding, custard powder, instant pudding mix, vanilla pudding mix, instant vanilla pudding]
  gb: [Custard powder]
  fr: [Poudre à flan, préparation pour flan, poudre à crème]
  family: chilled-dessert
  aisle: baking
  illustration: custard
  contains: [dairy]
  agribalyse: {code: '9510', agriculture: 1.28, processing: 0.000261, packaging: 0.124, transport: 0.12, retail: 0.0284}
  proxy: {en: 'Cornstarch', fr: 'Fécule de maïs'}
  density: 0.7
  packageGrams: 100
  pieceGrams: 100

- id: gelatin-dessert
  en: [Gelatin dessert, jello, jell-o, jelly cubes, flavored gelatin]
  gb: [Jelly]
  fr: [Dessert en gelée, jello]
  family: chilled-dessert
  aisle: baking
  illustration: custard
  contains: [meat]
  agribalyse: {code: '31060', agriculture: 0.721, processing: 0.303, packaging: 0.231, transport: 0.211, retail: 0.0209}
  proxy: {en: 'Gummy candy', fr: 'Bonbons gélifiés'}
  density: 0.85
  packageGrams: 85
  pieceGrams: 85

- id: ice-cream
  en: [Ice cream, vanilla ice cream, gelato, chocolate ice cream, strawberry ice cream, icecream, soft serve]
  fr: [Glace, crème glacée, glace à la vanille, glace vanille, glace au chocolat]
  family: ice-cream
  aisle: frozen
  illustration: ice-cream
  contains: [dairy, egg, tree_nuts]
  agribalyse: {code: '39515', agriculture: 1.06, processing: 0.194, packaging: 0.392, transport: 0.226, retail: 0.0665}
  density: 0.56
  packageGrams: 550
  categoryTags: ['en:frozen-desserts', 'en:ice-cream-candy-chocolate-bars', 'en:ice-creams', 'en:luxury-ice-cream-in-a-box', 'en:sundae-ice-cream']

- id: ice-cream-bar
  en: [Ice cream bars, ice cream sandwich, choc ice, magnum, cornetto]
  fr: [Bâtonnets glacés, esquimau, cône glacé, barre glacée, sandwich glacé]
  family: ice-cream
  aisle: frozen
  illustration: ice-cream
  contains: [dairy, egg, gluten, soy, tree_nuts]
  agribalyse: {code: '39503', agriculture: 1.06, processing: 0.194, packaging: 0.952, transport: 0.251, retail: 0.0665}
  packageGrams: 300
  pieceGrams: 75
  unitGrams: {bar: 75}
  categoryTags: ['en:ice-cream-bars', 'en:ice-cream-bars-coated-with-chocolate', 'en:ice-cream-sandwiches']
  swaps: ice-cream-bar

- id: frozen-yogurt
  en: [Frozen yogurt, froyo, frozen yoghurt]
  fr: [Yaourt glacé, glace au yaourt, yogourt glacé]
  family: ice-cream
  aisle: frozen
  illustration: soft-ice-cream
  contains: [dairy]
  agribalyse: {code: '39517', agriculture: 1.06, processing: 0.194, packaging: 0.392, transport: 0.226, retail: 0.0665}
  density: 0.61
  packageGrams: 550
  categoryTags: ['en:frozen-yogurts']

- id: ice-cream-cake
  en: [Ice cream cake, frozen dessert, baked alaska]
  fr: [Bûche glacée, vacherin glacé, omelette norvégienne, dessert glacé]
  family: ice-cream
  aisle: frozen
  illustration: ice-cream
  contains: [dairy, egg, gluten, tree_nuts]
  agribalyse: {code: '39533', agriculture: 1.06, processing: 0.194, packaging: 0.64, transport: 0.235, retail: 0.0665}
  density: 0.56
  packageGrams: 550
  categoryTags: ['en:baked-alaska', 'en:ice-cream-ball-filled-and-coated', 'en:ice-cream-logs', 'en:iced-nougat', 'en:layered-ice-cream-blocks', 'en:vacherin-ice-cream']

- id: sorbet
  en: [Sorbet, lemon sorbet, mango sorbet, raspberry sorbet, italian ice, sherbet]
  fr: [Sorbet, sorbet citron, sorbet framboise, sorbet mangue]
  family: ice-cream
  aisle: frozen
  illustration: shaved-ice
  agribalyse: {code: '39524', agriculture: 0.301, processing: 0.143, packaging: 0.347, transport: 0.328, retail: 0.0666}
  density: 0.75
  packageGrams: 550
  categoryTags: ['en:lemon-sorbets', 'en:mango-sorbets', 'en:raspberry-sorbets', 'en:sorbet-tub', 'en:sorbets']

- id: ice-pop
  en: [Ice pops, popsicle, ice lolly, freezer pop, freezies]
  gb: [Ice lollies]
  fr: [Glaces à l’eau, sucette glacée, popsicle]
  family: ice-cream
  aisle: frozen
  illustration: shaved-ice
  agribalyse: {code: '39526', agriculture: 0.281, processing: 0.169, packaging: 0.73, transport: 0.254, retail: 0.0665}
  packageGrams: 480
  pieceGrams: 60
  categoryTags: ['en:ice-pops', 'en:sorbets-on-stick']
