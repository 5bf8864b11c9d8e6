name: {en: Pizza, fr: Pizza}
food: cheese-pizza
foods: [four-cheese-pizza, vegetable-pizza, pepperoni-pizza, ham-pizza, beef-pizza]
summary:
  en: The topping sets the footprint.
  fr: C’est la garniture qui fait l’empreinte.
drivers:
  en: 'Dough and tomato are light, so cheese and meat decide: four cheeses double a margherita, and beef more than quadruples it.'
  fr: 'La pâte et la tomate pèsent peu : le fromage et la viande décident. Une quatre-fromages double la margherita, et le bœuf la multiplie par plus de quatre.'
serving:
  grams: 200
  label: {en: serving, fr: portion}
comparison: [beef-pizza, four-cheese-pizza, vegetable-pizza, ham-pizza, pepperoni-pizza, cheese-pizza]
widerImpacts:
  - kind: animal_welfare
    title: {en: Anonymous toppings, fr: Des garnitures anonymes}
    detail:
      en: Meat and cheese on a ready pizza rarely state their origin or how the animals were kept.
      fr: La viande et le fromage d’une pizza toute prête indiquent rarement leur mode d’élevage.
actions:
  - icon: swap
    title: {en: Start from a margherita, fr: Partez d’une margherita}
    detail:
      en: It is the lightest on the shelf; add the onion, peppers or mushrooms you already have.
      fr: C’est la plus légère du rayon ; ajoutez l’oignon, le poivron ou les champignons que vous avez déjà.
  - icon: read
    title: {en: Scan the toppings for beef, fr: Repérez le bœuf}
    detail:
      en: Meatball, bolognese and meat-feast pizzas are in a class of their own.
      fr: Les pizzas bolognaise, kebab ou aux boulettes sont dans une catégorie à part.
  - icon: cook
    title: {en: Reheat slices in a pan, fr: Réchauffez à la poêle}
    detail:
      en: A few minutes under a lid crisps the base without heating the oven.
      fr: Quelques minutes à couvert rendent la pâte croustillante sans allumer le four.
certifications: [organic]
