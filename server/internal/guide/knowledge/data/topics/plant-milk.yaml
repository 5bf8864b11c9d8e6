name: {en: Plant milk, fr: Boisson végétale}
aliases: [plant-based milk, non-dairy milk, lait végétal]
food: oat-milk
families: [plant-drink, nut-drink]
evidenceCategories: [plant milk]
summary:
  en: They all beat dairy, so pick the one you like.
  fr: 'Toutes font mieux que le lait : suivez votre goût.'
drivers:
  en: 'A carton is mostly water, so the crop is only part of a small footprint: transport, the carton and processing together weigh more.'
  fr: 'Une brique contient surtout de l’eau : la plante n’est qu’une part d’une petite empreinte. Transport, emballage et fabrication pèsent ensemble davantage.'
serving:
  grams: 250
  label: {en: glass, fr: verre}
comparison: [semi-skimmed-milk, coconut-drink, oat-milk, soy-milk, almond-milk, rice-milk]
widerImpacts:
  - kind: water
    title: {en: Almonds and rice drink most, fr: 'Amande et riz, les plus assoiffés'}
    detail:
      en: Both need much more irrigation than oats or soy, though less water than dairy milk.
      fr: Ils demandent bien plus d’irrigation que l’avoine ou le soja, mais moins d’eau que le lait de vache.
  - kind: deforestation
    title: {en: Soy for drinks is different, fr: Le soja à boire est à part}
    detail:
      en: Most soy from cleared land becomes animal feed; drinks mostly use European or North American beans.
      fr: Le soja des terres défrichées nourrit surtout le bétail ; celui des boissons vient surtout d’Europe ou d’Amérique du Nord.
actions:
  - icon: swap
    title: {en: 'Oat for coffee, soy for protein', fr: 'Avoine au café, soja au quotidien'}
    detail:
      en: Both are low in carbon and in water use.
      fr: Les deux sont sobres en carbone comme en eau.
    contains: [soy, gluten]
  - icon: read
    title: {en: Check for added calcium, fr: Vérifiez l’ajout de calcium}
    detail:
      en: Organic versions are often unfortified, and none of these drinks replaces infant formula.
      fr: Les versions bio sont rarement enrichies, et aucune ne remplace un lait infantile.
  - icon: store
    title: {en: Buy it from the unchilled shelf, fr: Prenez-la au rayon ambiant}
    detail:
      en: Long-life cartons travel without refrigeration and wait for months unopened.
      fr: Les briques UHT voyagent sans froid et attendent des mois, fermées.
  - icon: cook
    title: {en: Finish the carton in batter, fr: Finissez la brique en crêpes}
    detail:
      en: It lasts about five days once open, and unsweetened kinds suit pancakes and white sauce.
      fr: Ouverte, elle tient environ cinq jours ; sans sucre, elle va aux crêpes comme à la béchamel.
certifications: [organic, bee-better, b-corp]
