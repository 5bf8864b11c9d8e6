name: {en: Eggs, fr: Œufs}
food: egg
foods: [egg-white, egg-yolk, liquid-egg, hard-boiled-egg]
evidenceCategories: [eggs]
summary:
  en: A light protein; choose by how the hens live.
  fr: Une protéine légère ; choisissez selon l’élevage.
drivers:
  en: The hens’ feed is most of the footprint, whatever the housing. Free-range and organic eggs are a choice for the hens rather than a carbon saving.
  fr: L’alimentation des poules fait l’essentiel, quel que soit l’élevage. Le plein air et le bio sont un choix pour les poules plutôt qu’un gain de carbone.
serving:
  grams: 110
  label: {en: serving, fr: portion}
  gramsByFood:
    egg-yolk: 35
    egg-white: 65
    cheddar: 60
    ham: 80
    chickpea-flour: 50
comparison: [chicken-breast, ham, cheddar, egg, tofu, chickpea-flour]
widerImpacts:
  - kind: animal_welfare
    title: {en: Cages, fr: Les cages}
    detail:
      en: A caged hen has about a sheet of paper’s worth of floor and never goes outside.
      fr: Une poule en cage dispose d’à peu près une feuille de papier et ne sort jamais.
  - kind: animal_welfare
    title: {en: Male chicks, fr: Les poussins mâles}
    detail:
      en: They are usually killed at hatching, unless the hatchery sexes the eggs beforehand.
      fr: Ils sont en général éliminés à l’éclosion, sauf si le couvoir pratique le sexage dans l’œuf.
actions:
  - icon: cook
    title: {en: Make them the main course, fr: Faites-en le plat principal}
    detail:
      en: An omelette or a shakshuka in place of meat is where eggs save the most.
      fr: C’est en omelette ou en chakchouka, à la place de la viande, qu’ils font gagner le plus.
  - icon: read
    title: {en: Check the housing, fr: Vérifiez le mode d’élevage}
    detail:
      en: In Europe the shell’s code starts with 0 for organic or 1 for free range; in North America, look for certified pasture-raised.
      fr: En Europe, le code de la coquille commence par 0 (bio) ou 1 (plein air) ; en Amérique du Nord, cherchez un élevage au pâturage certifié.
  - icon: portion
    title: {en: Take mixed sizes, fr: Prenez des calibres mélangés}
    detail:
      en: Hens lay every size, and medium eggs do for almost any recipe.
      fr: Les poules pondent tous les calibres, et les moyens conviennent à presque toutes les recettes.
  - icon: freeze
    title: {en: Freeze spare whites, fr: Congelez les blancs en trop}
    detail:
      en: They keep for months and still whip into meringue.
      fr: Ils se gardent des mois et montent toujours en neige.
certifications: [organic, certified-humane, rspca-assured, label-rouge, agri-ethique]
