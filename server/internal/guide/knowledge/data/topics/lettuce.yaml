name: {en: Lettuce, fr: Laitue}
food: lettuce
foods: [romaine-lettuce, iceberg-lettuce, salad-greens, arugula, lambs-lettuce, frisee, escarole]
summary:
  en: Light in the field, and quick to wilt.
  fr: Légère au champ, mais vite flétrie.
drivers:
  en: Outdoor lettuce is ready in weeks, so chilled transport is most of the figure. Winter leaves from heated or lit greenhouses can be far higher.
  fr: 'En plein champ, elle pousse en quelques semaines : le transport au froid fait l’essentiel. En hiver, sous serre chauffée ou éclairée, elle peut peser bien plus.'
serving:
  grams: 70
  label: {en: serving, fr: portion}
comparison: [belgian-endive, cabbage, salad-greens, lettuce, carrot]
widerImpacts:
  - kind: waste
    title: {en: The forgotten bag, fr: Le sachet oublié}
    detail:
      en: Cut leaves spoil within days of opening, and salad is among the foods most often thrown out.
      fr: Les feuilles coupées s’abîment vite une fois ouvertes, et la salade est l’un des aliments les plus jetés.
  - kind: water
    title: {en: Winter salad bowls, fr: Les potagers de l’hiver}
    detail:
      en: Arizona and Murcia supply winter lettuce from the Colorado River and overdrawn aquifers.
      fr: L’Arizona et Murcie fournissent la laitue d’hiver grâce au Colorado et à des nappes surexploitées.
actions:
  - icon: portion
    title: {en: Take a whole head, fr: Prenez-la entière}
    detail:
      en: It lasts a week or more, much longer than an opened bag.
      fr: Elle tient une semaine ou plus, bien plus qu’un sachet ouvert.
  - icon: season
    title: {en: Switch leaves in winter, fr: Changez de feuilles en hiver}
    detail:
      en: Lamb’s lettuce, escarole and shredded cabbage grow in the cold.
      fr: Mâche, scarole et chou émincé poussent dans le froid.
  - icon: water
    title: {en: Revive it in cold water, fr: Ranimez-la à l’eau froide}
    detail:
      en: Ten minutes’ soak crisps limp leaves; then box them with a cloth.
      fr: Dix minutes de bain raffermissent les feuilles ; rangez-les ensuite en boîte avec un linge.
certifications: [organic, leaf-marque, hve]
