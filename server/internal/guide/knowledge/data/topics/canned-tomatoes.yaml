name: {en: Canned tomatoes, fr: Tomates en conserve}
britishName: Tinned tomatoes
food: canned-tomatoes
foods: [passata, tomato-paste]
summary:
  en: Summer’s field crop, ready all winter.
  fr: La récolte d’été, prête tout l’hiver.
drivers:
  en: These tomatoes ripen outdoors with no heating, so for cans and passata the container and the journey weigh more than the crop. Paste is higher per kilo because it is concentrated.
  fr: 'Ces tomates mûrissent dehors, sans chauffage : pour les conserves et le coulis, contenant et trajet pèsent plus que la culture. Le concentré pèse plus au kilo, car il est réduit.'
serving:
  grams: 150
  label: {en: serving, fr: portion}
  gramsByFood:
    tomato-paste: 25
    sun-dried-tomato: 20
comparison: [pasta-sauce, sun-dried-tomato, canned-tomatoes, tomato, tomato-paste]
widerImpacts:
  - kind: labour
    title: {en: Gangmasters at harvest, fr: Des recruteurs illégaux}
    detail:
      en: Migrant pickers in southern Italy have been exploited by illegal labour brokers.
      fr: Dans le sud de l’Italie, des cueilleurs migrants sont exploités par des intermédiaires illégaux.
  - kind: labour
    title: {en: Paste of unclear origin, fr: Un concentré d’origine floue}
    detail:
      en: Bulk paste from Xinjiang, where forced labour has been reported, can be repacked in other countries.
      fr: Du concentré du Xinjiang, où du travail forcé a été signalé, peut être reconditionné dans d’autres pays.
actions:
  - icon: read
    title: {en: Look for “grown in”, fr: Cherchez « cultivées en »}
    detail:
      en: '“Packed in” or an Italian-sounding name doesn’t say where the tomatoes came from.'
      fr: '« Conditionné en » ou un nom italien ne dit pas d’où viennent les tomates.'
  - icon: portion
    title: {en: Stretch with paste and water, fr: Allongez avec du concentré}
    detail:
      en: A spoonful does the work of many tomatoes without shipping their water.
      fr: Une cuillerée vaut plusieurs tomates, sans transporter leur eau.
  - icon: recycle
    title: {en: Prefer cartons to glass, fr: La brique plutôt que le verre}
    detail:
      en: For the same passata, a carton weighs a small fraction of a bottle.
      fr: Pour le même coulis, une brique pèse une petite fraction d’une bouteille.
certifications: [organic]
