name: {en: Soap, fr: Savon}
food: bar-soap
foods: [hand-soap, body-wash]
evidenceCategories: [soap]
summary:
  en: A bar does the same job with less.
  fr: Un pain de savon fait autant avec moins.
drivers:
  en: Soap is made from oils, often palm. Liquid versions add water and a plastic bottle, and people use more of them for each wash.
  fr: Le savon est fait d’huiles, souvent de palme. Les versions liquides ajoutent de l’eau et un flacon, et on en utilise plus à chaque lavage.
widerImpacts:
  - kind: deforestation
    title: {en: Palm oil by another name, fr: La palme sous un autre nom}
    detail:
      en: Sodium palmate and palm kernelate on the label both come from oil palms.
      fr: Sur l’étiquette, sodium palmate et sodium palm kernelate viennent tous deux du palmier à huile.
actions:
  - icon: swap
    title: {en: Choose a bar in paper, fr: Un savon emballé de papier}
    detail:
      en: It outlasts a bottle of shower gel and leaves only a wrapper.
      fr: Il dure plus qu’un flacon de gel douche et ne laisse qu’un papier.
  - icon: store
    title: {en: Let it drain, fr: Laissez-le s’égoutter}
    detail:
      en: On a slotted dish it dries between uses instead of melting away.
      fr: Sur un porte-savon ajouré, il sèche entre deux usages au lieu de fondre.
  - icon: read
    title: {en: Check the first oil listed, fr: Lisez la première huile}
    detail:
      en: Look for olive oil, or palm oil that is certified.
      fr: Cherchez de l’huile d’olive, ou une palme certifiée.
  - icon: recycle
    title: {en: 'For liquid, keep the pump', fr: 'En liquide, gardez la pompe'}
    detail:
      en: Its mixed plastics and spring can’t be recycled, so refill it.
      fr: 'Ses plastiques mêlés et son ressort ne se recyclent pas : rechargez le flacon.'
certifications: [rspo, cosmos-organic, eu-ecolabel, fair-for-life, natrue, nordic-swan]
