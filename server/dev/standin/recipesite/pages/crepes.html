<!doctype html>
<html lang="fr">
  <meta charset="utf-8" />
  <title>Crêpes du dimanche | Example Recipes</title>
  <h1>Crêpes du dimanche</h1>
  <p>Pour 6 personnes</p>
  <h2>Ingrédients</h2>
  <ul>
    <li>250 g de farine</li>
    <li>3 œufs</li>
    <li>50 cl de lait</li>
    <li>50 g de beurre</li>
    <li>1 pincée de sel</li>
  </ul>
  <h2>Préparation</h2>
  <ol>
    <li>Mélangez la farine, le sel et les œufs.</li>
    <li>Versez le lait peu à peu, puis le beurre fondu.</li>
    <li>Laissez reposer la pâte une demi-heure.</li>
    <li>Faites cuire chaque crêpe 1 à 2 minutes par face dans une poêle chaude.</li>
  </ol>
</html>
