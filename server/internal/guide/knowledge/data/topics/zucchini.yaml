name: {en: Zucchini, fr: Courgettes}
britishName: Courgettes
food: zucchini
foods: [yellow-squash, eggplant]
summary:
  en: Generous in summer, well travelled in winter.
  fr: Généreuse en été, grande voyageuse en hiver.
drivers:
  en: The plants crop for weeks on end, so transport weighs more than growing. In winter, zucchini and eggplant come from plastic tunnels far to the south, or from heated glass.
  fr: 'Les plants donnent pendant des semaines : le transport pèse plus que la culture. En hiver, courgettes et aubergines viennent de tunnels du Sud ou de serres chauffées.'
serving:
  grams: 180
  label: {en: serving, fr: portion}
comparison: [ratatouille, bell-pepper, butternut-squash, zucchini, leek]
widerImpacts:
  - kind: water
    title: {en: 'Winter crops, summer water', fr: Des cultures d’hiver assoiffées}
    detail:
      en: Off-season supply draws on aquifers in southern Spain, Morocco and Sonora.
      fr: Hors saison, la production puise dans les nappes du sud de l’Espagne, du Maroc et du Sonora.
actions:
  - icon: season
    title: {en: Hand over to squash in autumn, fr: 'En automne, passez aux courges'}
    detail:
      en: Butternut and leeks take their place in soups and bakes until spring.
      fr: Butternut et poireau prennent le relais en soupe et en gratin jusqu’au printemps.
  - icon: freeze
    title: {en: Cook the glut and freeze it, fr: Cuisinez et congelez le surplus}
    detail:
      en: They freeze badly raw but very well as ratatouille.
      fr: Crues, elles se congèlent mal ; en ratatouille, très bien.
  - icon: cook
    title: {en: Grate them into a sauce, fr: Râpez-les dans une sauce}
    detail:
      en: They melt away and let you use less mince.
      fr: Elles y fondent et permettent de mettre moins de viande.
certifications: [organic, leaf-marque, hve]
