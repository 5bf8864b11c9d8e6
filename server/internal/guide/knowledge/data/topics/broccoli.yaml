name: {en: Broccoli, fr: Brocoli}
food: broccoli
foods: [cauliflower, romanesco, broccolini]
summary:
  en: A light vegetable, stalk and all.
  fr: Un légume léger, tige comprise.
drivers:
  en: A big, well-fertilised plant gives just one head, so the field is about half of the figure, or more. Chilled transport is the rest.
  fr: 'Une grande plante bien fertilisée ne donne qu’une tête : le champ fait environ la moitié du chiffre, voire plus. Le transport au froid fait le reste.'
serving:
  grams: 150
  label: {en: serving, fr: portion}
comparison: [frozen-broccoli, asparagus, broccoli, cauliflower, brussels-sprout]
widerImpacts:
  - kind: waste
    title: {en: Left in the field, fr: Laissés au champ}
    detail:
      en: A warm spell ripens whole fields at once, and heads of the wrong size go unharvested.
      fr: Un coup de chaud fait mûrir des champs entiers d’un coup, et les têtes hors calibre ne sont pas récoltées.
actions:
  - icon: cook
    title: {en: Peel and slice the stalk, fr: Pelez et tranchez la tige}
    detail:
      en: It is a good part of what you paid for, and cooks sweet and tender.
      fr: C’est une bonne part de ce que vous avez payé, et elle devient tendre et douce.
  - icon: read
    title: {en: Check where the thin stems grew, fr: Vérifiez l’origine des tiges fines}
    detail:
      en: Tenderstem and broccolini from another continent are often flown; whole heads go by road.
      fr: Les brocolinis d’un autre continent prennent souvent l’avion ; les têtes entières, la route.
  - icon: freeze
    title: {en: Blanch it before it yellows, fr: Blanchissez-le avant qu’il jaunisse}
    detail:
      en: Two minutes in boiling water, and the florets freeze for months.
      fr: Deux minutes d’eau bouillante, et les fleurettes se congèlent des mois.
certifications: [organic, leaf-marque, hve]
