name: {en: Beer, fr: Bière}
food: beer
foods: [ale, stout, non-alcoholic-beer, shandy]
evidenceCategories: [beer]
summary:
  en: The container matters more than the barley.
  fr: Le contenant compte plus que l’orge.
drivers:
  en: Packaging is close to half of the footprint, then come delivery and the heat for brewing. Barley and hops are a small share, with or without alcohol.
  fr: L’emballage fait près de la moitié de l’empreinte, devant la livraison et la chaleur du brassage. L’orge et le houblon pèsent peu, avec ou sans alcool.
serving:
  grams: 330
  label: {en: drink, fr: verre}
  gramsByFood:
    red-wine: 140
comparison: [beer, hard-cider, hard-seltzer, red-wine]
widerImpacts:
  - kind: water
    title: {en: Several litres for one, fr: Plusieurs litres pour un}
    detail:
      en: Breweries use several litres of water for each litre of beer, which matters in dry regions such as northern Mexico.
      fr: Une brasserie consomme plusieurs litres d’eau par litre de bière, ce qui compte en région sèche, comme le nord du Mexique.
actions:
  - icon: recycle
    title: {en: Refill or go draught, fr: Consigne ou pression}
    detail:
      en: Returnable bottles, growlers and kegs spread one container over many rounds.
      fr: Bouteilles consignées et fûts répartissent un même contenant sur de nombreuses tournées.
  - icon: swap
    title: {en: Cans over one-way glass, fr: La canette avant le verre jetable}
    detail:
      en: They are lighter to truck, and usually come out ahead when they are recycled.
      fr: Plus légère à transporter, elle l’emporte en général si elle est recyclée.
  - icon: read
    title: {en: See where it was brewed, fr: Regardez où elle est brassée}
    detail:
      en: Beer is heavy, so near is better, and many foreign names are brewed locally under licence.
      fr: La bière est lourde, donc la proximité compte, et bien des marques étrangères sont brassées sur place sous licence.
certifications: [organic, salmon-safe, b-corp]
