name: {en: Peaches, fr: Pêches}
aliases: [stone fruit, fruits à noyau]
food: peach
foods: [nectarine, apricot, plum, greengage, cherry]
summary:
  en: Summer fruit that’s best left to summer.
  fr: Des fruits d’été, à laisser à l’été.
drivers:
  en: Peaches crop heavily and are among the lightest fruit; plums come out higher, and so do cherries and apricots with their punnets. Winter stone fruit may be flown in, which the figure leaves out.
  fr: Le pêcher donne beaucoup et ses fruits sont parmi les plus légers ; les prunes pèsent plus, tout comme cerises et abricots avec leurs barquettes. En hiver, ils arrivent parfois par avion, ce que le chiffre n’inclut pas.
serving:
  grams: 150
  label: {en: serving, fr: portion}
comparison: [cherry, apricot, canned-peach, plum, nectarine, peach]
widerImpacts:
  - kind: water
    title: {en: Irrigated through the heat, fr: Irrigués en pleine chaleur}
    detail:
      en: The fruit swells in midsummer, just when Mediterranean and Californian rivers run lowest.
      fr: Le fruit grossit en plein été, quand les rivières méditerranéennes et californiennes sont au plus bas.
actions:
  - icon: season
    title: {en: 'In winter, open a can', fr: 'En hiver, ouvrez une conserve'}
    detail:
      en: Canned halves were picked ripe and shipped slowly, unlike fresh December cherries.
      fr: Les fruits au sirop ont été cueillis mûrs et ont voyagé lentement, pas les cerises de décembre.
  - icon: store
    title: {en: 'Ripen first, chill after', fr: 'Mûrir d’abord, réfrigérer ensuite'}
    detail:
      en: A hard peach put in the fridge turns mealy and ends up uneaten.
      fr: Une pêche dure mise au froid devient farineuse et finit délaissée.
  - icon: cook
    title: {en: Ask for jam fruit, fr: Demandez les fruits à confiture}
    detail:
      en: Markets sell bruised trays cheaply at the peak, just right for compote.
      fr: En pleine saison, les marchés bradent les plateaux abîmés, parfaits en compote.
certifications: [organic, hve, bee-better, salmon-safe]
