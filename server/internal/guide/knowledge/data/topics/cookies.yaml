name: {en: Cookies, fr: Biscuits}
britishName: Biscuits
food: cookie
foods: [oatmeal-cookie, chocolate-chip-cookie, chocolate-coated-cookie, sandwich-cookie, shortbread, tea-biscuit, speculoos, wafer, chocolate-wafer, fig-bar, jaffa-cake]
evidenceCategories: [biscuits]
summary:
  en: Chocolate can double the footprint.
  fr: Le chocolat peut doubler l’empreinte.
drivers:
  en: The ingredients lead, with cocoa and butter far ahead of flour and sugar. In a plain biscuit, trays and wrappers can be a quarter or so.
  fr: Les ingrédients dominent, cacao et beurre loin devant la farine et le sucre. Pour un biscuit simple, barquettes et sachets peuvent faire environ un quart.
serving:
  grams: 30
  label: {en: serving, fr: portion}
comparison: [chocolate-coated-cookie, chocolate-chip-cookie, shortbread, fig-bar, tea-biscuit, graham-cracker]
widerImpacts:
  - kind: deforestation
    title: {en: Palm oil in the filling, fr: De la palme dans le fourrage}
    detail:
      en: Cream fillings and long-life doughs often rely on palm oil from former rainforest.
      fr: Fourrages et pâtes de longue conservation reposent souvent sur de la palme issue d’anciennes forêts tropicales.
  - kind: waste
    title: {en: Wrappers within wrappers, fr: Des emballages gigognes}
    detail:
      en: Metallised film and thin trays are among the hardest packaging to recycle.
      fr: Films métallisés et barquettes fines sont parmi les emballages les plus durs à recycler.
actions:
  - icon: swap
    title: {en: 'Pick plain, spiced or fruity', fr: 'Nature, épicés ou aux fruits'}
    detail:
      en: Ginger, fig and tea biscuits have half the footprint of chocolate-coated ones, or less.
      fr: Spéculoos, biscuits aux figues et petits-beurre pèsent au plus la moitié des biscuits nappés.
  - icon: label
    title: {en: Check both palm and cocoa, fr: Vérifiez la palme et le cacao}
    detail:
      en: A logo on the front often covers only one of the two.
      fr: Le logo en façade ne couvre souvent que l’un des deux.
  - icon: store
    title: {en: One pack and a tin, fr: Un paquet et une boîte en fer}
    detail:
      en: They stay just as crisp as in snack packs, and a small box does for school.
      fr: Ils restent aussi croquants qu’en sachets individuels, et une petite boîte suffit pour le goûter.
certifications: [rspo, fairtrade, rainforest-alliance, organic]
