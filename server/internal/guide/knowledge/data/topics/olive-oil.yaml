name: {en: Olive oil, fr: Huile d’olive}
food: olive-oil
foods: [infused-oil]
evidenceCategories: [olive oil]
summary:
  en: A light fat, where the bottle outweighs the grove.
  fr: Un gras léger, où la bouteille pèse plus que l’olivier.
drivers:
  en: Olive trees live for decades on few inputs, so packaging is the largest part, ahead of growing and transport.
  fr: 'L’olivier vit des décennies avec peu d’intrants : l’emballage pèse le plus, devant la culture et le transport.'
serving:
  grams: 14
  label: {en: tablespoon, fr: cuillère à soupe}
comparison: [butter, avocado-oil, coconut-oil, canola-oil, olive-oil]
widerImpacts:
  - kind: water
    title: {en: Irrigated hedgerow groves, fr: Des oliveraies irriguées}
    detail:
      en: New high-density plantations draw on scarce water in Andalusia and Portugal’s Alentejo.
      fr: Les plantations à haute densité puisent dans une eau rare en Andalousie et dans l’Alentejo.
  - kind: biodiversity
    title: {en: Night harvesting, fr: La récolte de nuit}
    detail:
      en: Machines working after dark have killed roosting songbirds, and some regions have since stopped the practice.
      fr: Des machines récoltant la nuit ont tué des passereaux endormis, et certaines régions y ont depuis mis fin.
actions:
  - icon: recycle
    title: {en: Buy a tin and refill a bottle, fr: 'Un bidon, et une bouteille'}
    detail:
      en: A large tin or box needs far less packaging per litre and keeps light out.
      fr: Un bidon ou une outre demande bien moins d’emballage au litre et protège de la lumière.
  - icon: read
    title: {en: Look for traditional groves, fr: Cherchez les vergers traditionnels}
    detail:
      en: '“Rain-fed”, “hand-picked” or a mountain origin points to old trees that shelter wildlife.'
      fr: '« Non irrigué », « cueilli à la main » ou une origine de montagne signale de vieux arbres qui abritent la faune.'
  - icon: store
    title: {en: Keep it away from the stove, fr: Éloignez-la des plaques}
    detail:
      en: Heat and light turn it rancid; choose a recent harvest and use it within months of opening.
      fr: Chaleur et lumière la font rancir ; prenez une récolte récente et finissez-la en quelques mois.
certifications: [organic, fair-for-life, demeter]
