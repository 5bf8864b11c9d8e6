- id: ground-coffee
  en: [Ground coffee, coffee, filter coffee, coffee grounds, espresso coffee]
  fr: [Café moulu, café, café filtre]
  family: coffee
  aisle: breakfast
  illustration: hot-beverage
  agribalyse: {code: '18003', agriculture: 7.48, processing: 0.305, packaging: 0.171, transport: 0.43, retail: 0.0165}
  density: 0.36
  packageGrams: 340
  unitGrams: {bag: 340}
  categoryTags: [en:coffee-beans, en:coffees, en:ground-coffees]
  swaps: coffee

- id: coffee-beans
  en: [Coffee beans, whole bean coffee, espresso bean]
  fr: [Café en grains, grains de café]
  family: coffee
  aisle: breakfast
  illustration: hot-beverage
  agribalyse: {code: '18003', agriculture: 7.48, processing: 0.305, packaging: 0.171, transport: 0.43, retail: 0.0165}
  density: 0.36
  packageGrams: 500
  unitGrams: {bag: 340}
  swaps: coffee

- id: decaf-coffee
  en: [Decaf coffee, decaf, decaffeinated coffee]
  fr: [Café décaféiné, déca, décaféiné]
  family: coffee
  aisle: breakfast
  illustration: hot-beverage
  agribalyse: {code: '18003', agriculture: 7.48, processing: 0.305, packaging: 0.171, transport: 0.43, retail: 0.0165}
  proxy: {en: 'Ground coffee', fr: 'Café moulu'}
  density: 0.36
  packageGrams: 340
  swaps: coffee

- id: coffee-pod
  en: [Coffee pods, coffee capsule, k-cup, nespresso pod, nespresso capsule, nespresso]
  fr: [Capsules de café, dosettes de café, dosette, capsule nespresso]
  family: coffee-pod
  aisle: breakfast
  illustration: hot-beverage
  agribalyse: {code: '18003', agriculture: 7.48, processing: 0.305, packaging: 0.171, transport: 0.43, retail: 0.0165}
  proxy: {en: 'Ground coffee', fr: 'Café moulu'}
  density: 0.36
  packageGrams: 110
  pieceGrams: 7
  categoryTags: [en:coffee-capsules]
  swaps: coffee

- id: instant-coffee
  en: [Instant coffee, espresso powder, instant espresso, coffee granules, instant espresso powder, coffee powder,
       nescafé]
  fr: [Café soluble, café instantané, nescafé]
  family: instant-coffee
  aisle: breakfast
  illustration: hot-beverage
  agribalyse: {code: '18073', agriculture: 15.81, processing: 6.892, packaging: 2.212, transport: 1.039, retail: 0.01651}
  density: 0.2
  packageGrams: 150
  unitGrams: {jar: 150}
  categoryTags: [en:instant-coffee-without-sugar, en:instant-coffees]
  swaps: instant-coffee

- id: chicory-drink
  en: [Chicory drink, chicory coffee, instant chicory, coffee substitute]
  fr: [Chicorée soluble, ricoré]
  family: instant-coffee
  aisle: breakfast
  illustration: hot-beverage
  agribalyse: {code: '18152_1', agriculture: 0.89, processing: 4.05, packaging: 2.21, transport: 0.703, retail: 0.0155}
  density: 0.36
  packageGrams: 200
  categoryTags: [en:instant-coffee-substitutes]

- id: brewed-coffee
  en: [Brewed coffee, espresso, black coffee, strong coffee, cold brew, cold brew coffee, hot coffee, espresso shot,
       americano]
  fr: [Café noir, expresso, espresso, café fort, café serré]
  family: coffee
  aisle: drinks
  illustration: hot-beverage
  agribalyse: {code: '18004', agriculture: 0.436, processing: 0.0181, packaging: 0.129, transport: 0.0402, retail: 0.000963}
  density: 1
  packageGrams: 500
  pieceGrams: 30
  categoryTags: [en:coffee-without-sugar, en:decaffeinated-coffee-without-sugar, en:espresso-coffee-without-sugar]

- id: iced-coffee
  en: [Iced coffee, latte, cappuccino, iced latte]
  fr: [Café au lait, café glacé, cappuccino, latte]
  family: coffee
  aisle: drinks
  illustration: hot-beverage
  contains: [dairy]
  agribalyse: {code: '19122', agriculture: 0.939, processing: 0.0124, packaging: 0.217, transport: 0.299, retail: 0.0363}
  proxy: {en: 'Chocolate milk', fr: 'Lait chocolaté'}
  density: 1.03
  packageGrams: 250
  categoryTags: [en:coffee-drinks, en:latte]

- id: black-tea
  en: [Black tea, tea, tea bag, teabag, english breakfast tea, earl grey, earl grey tea, loose leaf tea, chai,
       chai tea, tea leaves, orange pekoe]
  fr: [Thé noir, thé, sachet de thé, earl grey, thé chaï]
  family: tea
  aisle: breakfast
  illustration: teacup-without-handle
  agribalyse: {code: '18154', agriculture: 2.24, processing: 0.0275, packaging: 0.639, transport: 0.313, retail: 0.0165}
  density: 0.4
  packageGrams: 125
  pieceGrams: 2
  unitGrams: {bag: 2}
  categoryTags: [en:brewed-black-tea-without-sugar, en:tea-bags, en:teas]

- id: green-tea
  en: [Green tea, jasmine tea, sencha, white tea]
  fr: [Thé vert, thé à la menthe, thé au jasmin, thé blanc]
  family: tea
  aisle: breakfast
  illustration: teacup-without-handle
  agribalyse: {code: '18155', agriculture: 2.24, processing: 0.0275, packaging: 0.639, transport: 0.313, retail: 0.0165}
  density: 0.4
  packageGrams: 50
  pieceGrams: 2
  unitGrams: {bag: 2}
  categoryTags: [en:brewed-green-tea-without-sugar, en:green-teas]

- id: oolong-tea
  en: [Oolong tea, oolong]
  fr: [Thé oolong]
  family: tea
  aisle: breakfast
  illustration: teacup-without-handle
  agribalyse: {code: '18156', agriculture: 2.24, processing: 0.0275, packaging: 0.639, transport: 0.313, retail: 0.0165}
  density: 0.4
  packageGrams: 50
  pieceGrams: 2
  unitGrams: {bag: 2}
  categoryTags: [en:brewed-oolong-tea-without-sugar, en:oolong-teas]

- id: matcha
  en: [Matcha, matcha powder, green tea powder]
  fr: [Matcha, thé matcha]
  family: tea
  aisle: breakfast
  illustration: teacup-without-handle
  agribalyse: {code: '18155', agriculture: 2.24, processing: 0.0275, packaging: 0.639, transport: 0.313, retail: 0.0165}
  proxy: {en: 'Green tea', fr: 'Thé vert'}
  density: 0.4
  packageGrams: 50
  pieceGrams: 2
  unitGrams: {bag: 2}

- id: herbal-tea
  en: [Herbal tea, chamomile tea, peppermint tea, mint tea, fruit tea, ginger tea, chamomile, camomile tea,
       hibiscus tea]
  fr: [Tisane, infusion, camomille, verveine, tilleul]
  family: tea
  aisle: breakfast
  illustration: teacup-without-handle
  agribalyse: {code: '18022', agriculture: 2.24, processing: 0.0275, packaging: 0.639, transport: 0.313, retail: 0.0165}
  density: 0.4
  packageGrams: 40
  pieceGrams: 2
  unitGrams: {bag: 2}
  categoryTags: [en:brewed-infusions-without-sugar, en:herbal-teas]

- id: rooibos
  en: [Rooibos, rooibos tea, redbush tea, yerba mate]
  fr: [Rooibos, maté]
  family: tea
  aisle: breakfast
  illustration: teacup-without-handle
  agribalyse: {code: '18022', agriculture: 2.24, processing: 0.0275, packaging: 0.639, transport: 0.313, retail: 0.0165}
  proxy: {en: 'Herbal tea', fr: 'Tisane'}
  density: 0.4
  packageGrams: 80
  pieceGrams: 2
  unitGrams: {bag: 2}

- id: brewed-tea
  en: [Brewed tea, strong tea, cold tea, hot tea]
  fr: [Thé infusé]
  family: tea
  aisle: drinks
  illustration: teacup-without-handle
  agribalyse: {code: '18020', agriculture: 0.0224, processing: 0, packaging: 0.00639, transport: 0.00313, retail: 0.000167}
  density: 1
  packageGrams: 500
  pieceGrams: 240
  categoryTags: [en:brewed-tea-without-sugar]
