# Dishes by the words of a recipe's title, in English and French. The first entry that matches wins.
# `kind` selects the catalog's swaps that are limited to a kind of dish.
# `keep` lists the food groups that the dish cannot be cooked without.
- words: [omelette, omelet, frittata, scrambled, shakshuka, quiche, tortilla española, egg, œuf, oeuf, soufflé, french toast, pain perdu]
  illustration: cooking
  keep: [egg]
- words: [meringue, pavlova, macaron, mousse, custard, flan, crème brûlée, crème caramel, tiramisu, clafoutis, choux, éclair, panna cotta, ice cream, glace, curd]
  illustration: custard
  kind: baking
  keep: [egg, butter_cream]
- words: [cheesecake]
  illustration: shortcake
  kind: baking
  keep: [egg, cheese]
- words: [sponge, génoise, angel food, swiss roll]
  illustration: shortcake
  kind: baking
  keep: [egg]
- words: [carbonara]
  illustration: spaghetti
  keep: [egg]
- words: [tartare, carpaccio, ceviche, sushi, sashimi, poke]
  illustration: sushi
  keep: [beef, fish, shellfish, egg]
- words: [fondue, raclette]
  illustration: fondue
  keep: [cheese]
- words: [burger, hamburger, cheeseburger, patty, slider]
  illustration: hamburger
  kind: patty
- words: [meatball, meatloaf, meat loaf, kofta, fishcake, fish cake, crab cake, falafel, boulette, pain de viande]
  illustration: falafel
  kind: patty
- words: [salad, salade, slaw, coleslaw, tabbouleh, taboulé]
  illustration: green-salad
  kind: salad
- words: [stir fry, stir fried, fried rice, wok, pad thai, chow mein, riz cantonais, nouilles sautées]
  illustration: takeout-box
  kind: stir_fry
- words: [taco, burrito, enchilada, quesadilla, nachos]
  illustration: taco
  kind: sauce
- words: [bolognese, bolognaise, ragu, lasagna, lasagne]
  illustration: spaghetti
  kind: sauce
- words: [curry, cari, korma, masala, dal, dhal, dahl]
  illustration: curry-rice
  kind: sauce
- words: [soup, soupe, potage, velouté, chowder, stew, ragoût, casserole, con carne, sin carne, goulash, tagine, tajine, bourguignon, blanquette, mijoté, moussaka]
  illustration: pot-of-food
  kind: sauce
- words: [cottage pie, "shepherd's pie", pot pie, meat pie, parmentier, pâté chinois, tourtière]
  illustration: pie
  kind: sauce
- words: [pancake, crêpe, waffle, gaufre]
  illustration: pancakes
  kind: baking
- words: [cookie, biscuit, brownie, shortbread, sablé, flapjack]
  illustration: cookie
  kind: baking
- words: [cake, gâteau, muffin, cupcake, banana bread, scone, crumble, cobbler]
  illustration: shortcake
  kind: baking
- words: [apple pie, pumpkin pie, pecan pie, fruit tart, tarte tatin, tarte aux pommes, turnover, pudding, trifle]
  illustration: pie
  kind: baking
  keep: [egg]
- words: [pie, tart, tarte, tourte]
  illustration: pie
- words: [pizza]
  illustration: pizza
- words: [pasta, spaghetti, linguine, tagliatelle, penne, macaroni, gnocchi, pâtes]
  illustration: spaghetti
- words: [noodle, ramen, pho, nouille]
  illustration: steaming-bowl
- words: [risotto, paella, pilaf, biryani]
  illustration: shallow-pan-of-food
  keep: [grain_bread_pasta]
- words: [sandwich, wrap, croque, panini]
  illustration: sandwich
- words: [bread, focaccia, brioche, pain]
  illustration: bread
