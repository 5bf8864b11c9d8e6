name: {en: Sugar, fr: Sucre}
food: sugar
foods: [superfine-sugar, powdered-sugar, brown-sugar, raw-sugar]
evidenceCategories: [sugar]
summary:
  en: Low in carbon; beet and cane differ in other ways.
  fr: Sobre en carbone ; betterave et canne diffèrent ailleurs.
drivers:
  en: Beet and cane both yield a great deal per hectare, so the field is most of a small figure. Brown sugar comes out a little above white.
  fr: 'Betterave et canne ont de très gros rendements : le champ fait l’essentiel d’un petit chiffre. Le sucre roux dépasse un peu le blanc.'
serving:
  grams: 12
  label: {en: tablespoon, fr: cuillère à soupe}
comparison: [agave-syrup, maple-syrup, honey, brown-sugar, sugar]
widerImpacts:
  - kind: labour
    title: {en: Cutting cane, fr: La coupe de la canne}
    detail:
      en: Cutters work in extreme heat, and debt bondage is documented in India and the Dominican Republic.
      fr: Les coupeurs travaillent par chaleur extrême, et la servitude pour dettes est documentée en Inde et en République dominicaine.
  - kind: pollution
    title: {en: Smoke and insecticides, fr: Fumées et insecticides}
    detail:
      en: Cane fields are often burned before harvest, and beet has relied on insecticides that harm bees.
      fr: La canne est souvent brûlée avant récolte, et la betterave a longtemps reposé sur des insecticides nocifs pour les abeilles.
actions:
  - icon: label
    title: {en: 'For cane, choose fair trade', fr: 'Pour la canne, l’équitable'}
    detail:
      en: The premium goes to small growers’ co-operatives, and labour conditions are audited.
      fr: La prime va aux coopératives de petits planteurs, et les conditions de travail sont auditées.
  - icon: swap
    title: {en: Plain sugar beats syrups, fr: Le sucre bat les sirops}
    detail:
      en: Agave and maple are boiled down and bottled, so they are several times heavier.
      fr: L’agave et l’érable, concentrés puis embouteillés, pèsent plusieurs fois plus.
  - icon: store
    title: {en: Rescue a hardened bag, fr: Sauvez un paquet durci}
    detail:
      en: Sugar doesn’t spoil; a night in a jar with a slice of apple softens brown sugar again.
      fr: Le sucre ne périme pas ; une nuit en bocal avec un quartier de pomme ramollit la cassonade.
certifications: [fairtrade, organic, fair-trade-usa, small-producers-symbol]
