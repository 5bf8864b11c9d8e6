name: {en: Dish soap, fr: Liquide vaisselle}
britishName: Washing-up liquid
food: dish-soap
foods: [dishwasher-detergent]
evidenceCategories: [dish soap]
summary:
  en: Hot water is the real cost of washing up.
  fr: L’eau chaude est le vrai coût de la vaisselle.
drivers:
  en: A squirt or a tablet is small beside the energy that heats the water, above all when the tap is left running.
  fr: Une giclée ou une tablette pèse peu face à l’énergie qui chauffe l’eau, surtout robinet ouvert.
widerImpacts:
  - kind: pollution
    title: {en: Harmful to aquatic life, fr: Nocif pour la vie aquatique}
    detail:
      en: Many bottles carry this warning in small print because of their surfactants and preservatives.
      fr: Bien des flacons portent cet avertissement en petit, à cause de leurs tensioactifs et conservateurs.
actions:
  - icon: water
    title: {en: 'Fill a bowl, or the dishwasher', fr: 'Une bassine, ou le lave-vaisselle'}
    detail:
      en: A full machine on its eco cycle uses less hot water than a running tap; scrape, don’t pre-rinse.
      fr: Une machine pleine en mode éco consomme moins qu’un robinet ouvert ; raclez sans prérincer.
  - icon: recycle
    title: {en: Refill the same bottle, fr: Rechargez le même flacon}
    detail:
      en: A large refill or a solid block replaces several squeeze bottles.
      fr: Une grande recharge ou un pain solide remplace plusieurs flacons.
  - icon: read
    title: {en: Skip “antibacterial”, fr: Évitez l’« antibactérien »}
    detail:
      en: Ordinary detergent and rinsing get plates clean without adding biocides to rivers.
      fr: Un produit ordinaire et un rinçage suffisent, sans ajouter de biocides aux rivières.
certifications: [eu-ecolabel, safer-choice, nordic-swan, rspo]
