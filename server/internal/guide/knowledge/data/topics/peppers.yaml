name: {en: Bell peppers, fr: Poivrons}
britishName: Sweet peppers
food: bell-pepper
foods: [red-bell-pepper, green-bell-pepper, yellow-bell-pepper]
summary:
  en: 'A heat lover: ask where the warmth came from.'
  fr: 'Il aime la chaleur : voyez d’où elle vient.'
drivers:
  en: Grown with the sun, peppers are light, and transport is the larger part. Heated glasshouses in the Netherlands, Britain or Canada can make them several times heavier.
  fr: Cultivé au soleil, le poivron est léger, et le transport pèse le plus. Les serres chauffées des Pays-Bas ou du Canada peuvent multiplier son empreinte plusieurs fois.
serving:
  grams: 120
  label: {en: serving, fr: portion}
comparison: [roasted-red-pepper, bell-pepper, red-kuri-squash, zucchini, carrot]
widerImpacts:
  - kind: waste
    title: {en: A sea of plastic, fr: Une mer de plastique}
    detail:
      en: Worn sheeting from Almería’s greenhouses ends up in dry riverbeds and the sea.
      fr: Les bâches usées des serres d’Almería finissent dans les lits des rivières et en mer.
actions:
  - icon: season
    title: {en: Feast in late summer, fr: Régalez-vous en fin d’été}
    detail:
      en: That is when field peppers turn red, and they are cheapest too.
      fr: C’est là que les poivrons de plein champ rougissent, et qu’ils coûtent le moins.
  - icon: swap
    title: {en: 'Off season, use a jar', fr: 'Hors saison, le bocal'}
    detail:
      en: Roasted peppers were grown outdoors and need no more cooking.
      fr: Les poivrons grillés ont poussé dehors et sont déjà cuits.
  - icon: freeze
    title: {en: Freeze them in strips, fr: Congelez-les en lanières}
    detail:
      en: They need no blanching and go straight into fajitas or a stew.
      fr: Sans blanchiment, ils passent directement dans une poêlée ou une basquaise.
certifications: [organic, fair-trade-usa, leaf-marque, hve]
