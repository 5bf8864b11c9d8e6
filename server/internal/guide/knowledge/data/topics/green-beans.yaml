name: {en: Green beans, fr: Haricots verts}
food: green-bean
foods: [wax-bean, runner-bean, snow-pea, sugar-snap-pea]
summary:
  en: Light from a summer field, heavy off a plane.
  fr: Légers du champ en été, lourds sortis d’un avion.
drivers:
  en: The figure is for pods that came by road. Fine beans and snow peas from Kenya, Guatemala or Peru usually fly, which makes them many times heavier.
  fr: Le chiffre vaut pour des gousses venues par la route. Les haricots fins et pois gourmands du Kenya, du Guatemala ou du Pérou prennent en général l’avion, et pèsent bien des fois plus.
serving:
  grams: 125
  label: {en: serving, fr: portion}
comparison: [frozen-pea, canned-green-bean, frozen-green-bean, snow-pea, green-bean]
widerImpacts:
  - kind: waste
    title: {en: Trimmed to fit the tray, fr: Coupés à la taille de la barquette}
    detail:
      en: Export beans are rejected for a curve and cut to length, so part of the crop never leaves the farm.
      fr: 'À l’export, un haricot courbe est refusé et les autres sont recoupés : une part de la récolte reste à la ferme.'
  - kind: labour
    title: {en: A living for small farms, fr: Un revenu pour de petites fermes}
    detail:
      en: Export beans support many Kenyan smallholders, who bear the loss when orders are cancelled.
      fr: Ils font vivre de nombreux petits producteurs kényans, qui subissent les annulations de commandes.
actions:
  - icon: freeze
    title: {en: 'Off season, buy frozen or canned', fr: 'Hors saison, surgelés ou en boîte'}
    detail:
      en: Both are about twice the summer figure, and still far below beans that flew.
      fr: Ils pèsent environ le double du frais d’été, mais bien moins que des haricots venus par avion.
  - icon: read
    title: {en: Check the origin of neat trays, fr: Vérifiez l’origine des barquettes}
    detail:
      en: Extra-fine, trimmed and lined up usually means air freight.
      fr: Extra-fins, équeutés et bien rangés, ils ont en général pris l’avion.
  - icon: season
    title: {en: Buy them loose in summer, fr: 'En vrac, en été'}
    detail:
      en: A fresh pod snaps cleanly, and only the stalk end needs trimming.
      fr: Une gousse fraîche casse net, et seule la queue est à retirer.
certifications: [organic, fairtrade, leaf-marque, hve]
