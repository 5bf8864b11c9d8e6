name: {en: Potatoes, fr: Pommes de terre}
food: potato
foods: [new-potato]
summary:
  en: A lot of food from very little land.
  fr: Beaucoup à manger sur très peu de terre.
drivers:
  en: Yields are so high that the field is a small share. In this figure the bag and the journey weigh more than the potatoes.
  fr: Les rendements sont tels que le champ pèse peu. Dans ce chiffre, le sac et le trajet comptent plus que les pommes de terre.
serving:
  grams: 200
  label: {en: serving, fr: portion}
  gramsByFood:
    white-rice: 70
    pasta: 85
    french-fries: 150
comparison: [mashed-potatoes, pasta, white-rice, potato, french-fries, sweet-potato]
widerImpacts:
  - kind: pollution
    title: {en: Blight sprays, fr: Les traitements contre le mildiou}
    detail:
      en: In a wet summer, fields may be sprayed with fungicide every week.
      fr: Par été humide, les champs peuvent recevoir un fongicide chaque semaine.
  - kind: soil
    title: {en: 'Bare, worked soil', fr: Un sol nu et très travaillé}
    detail:
      en: Ridging and lifting leave the ground loose and prone to washing away.
      fr: Le buttage et l’arrachage laissent une terre meuble, que la pluie emporte.
actions:
  - icon: portion
    title: {en: Buy them loose, fr: Achetez-les en vrac}
    detail:
      en: You skip the bag and take only what you’ll cook before they sprout.
      fr: Vous évitez le sac et ne prenez que ce que vous cuirez avant qu’elles germent.
  - icon: store
    title: {en: Keep them dark and cool, fr: Au frais et dans le noir}
    detail:
      en: Light turns them green; store them unwashed, away from onions.
      fr: La lumière les verdit ; gardez-les non lavées, loin des oignons.
  - icon: cook
    title: {en: Leave the skins on, fr: Gardez la peau}
    detail:
      en: Peeling throws away a good part of each potato, and a scrub is quicker.
      fr: Éplucher en jette une bonne part, et un coup de brosse va plus vite.
certifications: [organic, leaf-marque, hve]
