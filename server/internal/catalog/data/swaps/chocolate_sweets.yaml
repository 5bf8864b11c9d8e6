- id: dark-chocolate
  options:
    - to: milk-chocolate
      ratio: 1
      tip: {en: 'Sweeter and creamier, with less cocoa in each square.', fr: 'Plus doux et plus fondant, avec moins de cacao par carré.'}
      dishes: [none]
    - to: chocolate-coated-cookie
      ratio: 1
      tip: {en: 'Pick a dark coating for the same taste with less cocoa.', fr: 'Prenez un nappage noir : le même goût, avec moins de cacao.'}
      dishes: [none]
    - to: date
      ratio: 1
      tip: {en: 'Soft and caramel-like, for something sweet after a meal.', fr: 'Fondantes et caramélisées, pour une douceur en fin de repas.'}
      dishes: [none]

- id: milk-chocolate
  options:
    - to: chocolate-coated-cookie
      ratio: 1
      tip: {en: 'Keeps the chocolate taste, with more crunch.', fr: 'Le goût du chocolat, avec plus de croquant.'}
      dishes: [none]
    - to: toffee
      ratio: 1
      tip: {en: 'Just as sweet and creamy, without the cocoa.', fr: 'Tout aussi doux et fondants, sans cacao.'}
      dishes: [none]
    - to: date
      ratio: 1
      tip: {en: 'Soft and caramel-like, for something sweet after a meal.', fr: 'Fondantes et caramélisées, pour une douceur en fin de repas.'}
      dishes: [none]

- id: filled-chocolate
  options:
    - to: chocolate-coated-cookie
      ratio: 1
      tip: {en: 'Keeps the chocolate taste, with more crunch.', fr: 'Le goût du chocolat, avec plus de croquant.'}
      dishes: [none]
    - to: nougat
      ratio: 1
      tip: {en: 'Sweet and nutty, and just as good to share.', fr: 'Sucré, riche en amandes, et tout aussi bon à partager.'}
      dishes: [none]
    - to: fruit-jelly
      ratio: 1
      tip: {en: 'A fruity treat to share, without the cocoa.', fr: 'Une douceur fruitée à partager, sans cacao.'}
      dishes: [none]

- id: chocolate-chip
  options:
    - to: raisin
      ratio: 1
      tip: {en: 'Replace some or all of the chips in cookies and muffins.', fr: 'Remplacez tout ou partie des pépites des cookies et des muffins.'}
      dishes: [baking]
    - to: almond
      ratio: 1
      tip: {en: 'Chop and toast them for crunch; they won’t melt.', fr: 'Hachez-les et grillez-les pour le croquant ; elles ne fondent pas.'}
      dishes: [baking]

- id: candy-bar
  options:
    - to: granola-bar
      ratio: 1
      tip: {en: 'The same pocket-size snack, with oats and fruit.', fr: 'Le même format de poche, aux céréales et aux fruits.'}
      dishes: [none]
    - to: nougat
      ratio: 1
      tip: {en: 'Chewy and nutty, without the chocolate coating.', fr: 'Tendre et riche en amandes, sans l’enrobage au chocolat.'}
      dishes: [none]

- id: chocolate-spread
  options:
    - to: peanut-butter
      ratio: 1
      tip: {en: 'Spread it with a little honey or sliced banana.', fr: 'Tartinez-le avec un peu de miel ou de la banane.'}
      dishes: [none]
    - to: chestnut-spread
      ratio: 1
      tip: {en: 'Just as smooth and sweet on toast or crepes.', fr: 'Aussi onctueuse et sucrée sur les tartines et les crêpes.'}
    - to: jam
      ratio: 1
      tip: {en: 'A fruity change on toast or crepes.', fr: 'Une note fruitée sur les tartines et les crêpes.'}
      dishes: [none]

- id: chocolate-sauce
  options:
    - to: caramel-sauce
      ratio: 1
      tip: {en: 'Warm it and pour it over desserts the same way.', fr: 'Tiédissez-le et nappez vos desserts de même.'}
    - to: fruit-coulis
      ratio: 1
      tip: {en: 'Pour it cold over ice cream or cake.', fr: 'Versez-le froid sur une glace ou un gâteau.'}

- id: agave
  options:
    - to: maple-syrup
      ratio: 1.2
      tip: {en: 'Use a little more, as it is less sweet.', fr: 'Mettez-en un peu plus : il sucre moins.'}
    - to: honey
      ratio: 1
      tip: {en: 'Use the same amount, but not for babies under one.', fr: 'Gardez la même quantité, mais pas avant l’âge d’un an.'}

- id: cookie-butter
  options:
    - to: chestnut-spread
      ratio: 1
      tip: {en: 'Just as smooth and sweet on toast or crepes.', fr: 'Aussi onctueuse et sucrée sur les tartines et les crêpes.'}
    - to: jam
      ratio: 1
      tip: {en: 'A fruity change on toast or crepes.', fr: 'Une note fruitée sur les tartines et les crêpes.'}
      dishes: [none]

- id: plain-cookie
  options:
    - to: tea-biscuit
      ratio: 1
      tip: {en: 'Plain and crisp, for dunking or a crumb base.', fr: 'Simples et croquants, à tremper ou à émietter en fond de tarte.'}
    - to: graham-cracker
      ratio: 1
      tip: {en: 'A wheaty crunch that also makes a good crumb base.', fr: 'Un bon goût de blé, parfait aussi en fond de tarte.'}

- id: chocolate-cookie
  options:
    - to: oatmeal-cookie
      ratio: 1
      tip: {en: 'The same crunch, with oats in place of cocoa.', fr: 'Le même croquant, avec de l’avoine à la place du cacao.'}
    - to: speculoos
      ratio: 1
      tip: {en: 'Caramel and spice, good with coffee or in a crumb base.', fr: 'Caramel et épices, avec le café ou en fond de tarte.'}
    - to: graham-cracker
      ratio: 1
      tip: {en: 'A plain, wheaty crunch for dunking or a crumb base.', fr: 'Un bon goût de blé, à tremper ou en fond de tarte.'}

- id: fruit-cookie
  options:
    - to: dried-fig
      ratio: 1
      tip: {en: 'The same chewy fruit, without the pastry.', fr: 'Le même fruit moelleux, sans le biscuit.'}
      dishes: [none]
    - to: graham-cracker
      ratio: 1
      tip: {en: 'Spread with a little jam for a fruity bite.', fr: 'Tartinez-les d’un peu de confiture pour la note fruitée.'}
      dishes: [none]

- id: macaron
  options:
    - to: coconut-macaroon
      ratio: 1
      tip: {en: 'Chewy and sweet, in the same small size.', fr: 'Moelleux et sucrés, dans le même petit format.'}
    - to: meringue
      ratio: 1
      tip: {en: 'Just as light and crisp; serve with berries.', fr: 'Tout aussi légères et croquantes ; servez-les avec des fruits rouges.'}

- id: plain-cake
  options:
    - to: apple-pie
      ratio: 1
      tip: {en: 'Serve it warm, in slices of the same size.', fr: 'Servez-la tiède, en parts de même taille.'}
      dishes: [none]
    - to: madeleine
      ratio: 1
      tip: {en: 'Soft little cakes, ready to share.', fr: 'De petits gâteaux moelleux, prêts à partager.'}
      dishes: [none]

- id: small-cake
  options:
    - to: madeleine
      ratio: 1
      tip: {en: 'Soft little cakes, good with tea or coffee.', fr: 'De petits gâteaux moelleux, pour le thé ou le café.'}
      dishes: [none]

- id: chocolate-cake
  options:
    - to: lemon-cake
      ratio: 1
      tip: {en: 'Just as soft, with citrus in place of cocoa.', fr: 'Tout aussi moelleux, avec du citron à la place du cacao.'}
      dishes: [none]
    - to: apple-pie
      ratio: 1
      tip: {en: 'Serve it warm, in slices of the same size.', fr: 'Servez-la tiède, en parts de même taille.'}
      dishes: [none]

- id: brownie-mix
  options:
    - to: cake-mix
      ratio: 1
      tip: {en: 'Bake as the box says, with lemon zest or berries.', fr: 'Suivez le paquet, en ajoutant du zeste de citron ou des fruits rouges.'}
      dishes: [none]

- id: chocolate-dessert
  options:
    - to: vanilla-pudding
      ratio: 1
      tip: {en: 'The same creamy spoonful, without the cocoa.', fr: 'La même onctuosité, sans cacao.'}
    - to: fruit-compote
      ratio: 1
      tip: {en: 'A fruity pot for dessert or a lunch box.', fr: 'Un pot fruité pour le dessert ou le goûter.'}
      dishes: [none]

- id: rich-dessert
  options:
    - to: chocolate-pudding
      ratio: 1
      tip: {en: 'Smooth and chocolatey, with less cocoa.', fr: 'Onctueuse et chocolatée, avec moins de cacao.'}
      dishes: [none]
    - to: creme-caramel
      ratio: 1
      tip: {en: 'Serve it chilled, turned out onto a plate.', fr: 'Servez-la bien fraîche, démoulée sur une assiette.'}
      dishes: [none]
    - to: sorbet
      ratio: 1
      tip: {en: 'Let it soften for five minutes before serving.', fr: 'Sortez-le cinq minutes avant de servir.'}
      dishes: [none]

- id: ice-cream-bar
  options:
    - to: sorbet
      ratio: 1
      tip: {en: 'Scoop it into a cone or a bowl.', fr: 'Servez-le en cornet ou en coupe.'}
      dishes: [none]
    - to: ice-pop
      ratio: 1
      tip: {en: 'Still on a stick, and fruity rather than creamy.', fr: 'Toujours en bâtonnet, mais fruitée plutôt que crémeuse.'}
      dishes: [none]
