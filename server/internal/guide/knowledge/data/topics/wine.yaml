name: {en: Wine, fr: Vin}
food: red-wine
foods: [white-wine, rose-wine, sparkling-wine, champagne]
evidenceCategories: [wine]
summary:
  en: The glass bottle outweighs the grapes.
  fr: La bouteille pèse plus que le raisin.
drivers:
  en: Melting the glass is the largest part, about half for a still wine. Sparkling wine needs a thicker bottle and comes out higher.
  fr: La fusion du verre pèse le plus, environ la moitié pour un vin tranquille. Un effervescent demande une bouteille plus épaisse et pèse davantage.
serving:
  grams: 140
  label: {en: glass, fr: verre}
  gramsByFood:
    beer: 330
comparison: [beer, champagne, sparkling-wine, white-wine, red-wine]
widerImpacts:
  - kind: pollution
    title: {en: A much-sprayed crop, fr: Une culture très traitée}
    detail:
      en: Vines take a large share of fungicides for their area; organic growers rely on copper and sulphur instead.
      fr: La vigne reçoit beaucoup de fongicides pour sa surface ; le bio les remplace par du cuivre et du soufre.
  - kind: labour
    title: {en: Harvest crews, fr: Les équipes de vendange}
    detail:
      en: Subcontracted pickers have been found underpaid and badly housed, even in famous regions.
      fr: Des vendangeurs en sous-traitance ont été trouvés sous-payés et mal logés, jusque dans des vignobles réputés.
actions:
  - icon: swap
    title: {en: Buy everyday wine in a box, fr: Le vin courant en fontaine}
    detail:
      en: One box replaces four bottles or more and stays fresh for weeks once opened.
      fr: Une caisse-outre remplace quatre bouteilles ou plus et se garde des semaines après ouverture.
  - icon: read
    title: {en: Weigh the bottle in your hand, fr: Soupesez la bouteille}
    detail:
      en: Thick glass and a deep base say nothing about the wine, so take the lighter one.
      fr: 'Un verre épais et un cul profond ne disent rien du vin : prenez la plus légère.'
  - icon: label
    title: {en: Go organic for the vineyard, fr: 'Le bio, pour le vignoble'}
    detail:
      en: It spares soil and workers synthetic sprays, though it doesn’t shrink the bottle’s footprint.
      fr: Il épargne aux sols et aux ouvriers les produits de synthèse, sans alléger la bouteille.
  - icon: freeze
    title: {en: Freeze the last glass, fr: Congelez le dernier verre}
    detail:
      en: A few cubes are ready to deglaze a pan or start a risotto.
      fr: Quelques glaçons suffiront à déglacer une poêle ou à lancer un risotto.
certifications: [organic, demeter, regenerative-organic, hve, fairtrade, salmon-safe]
