<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Chicken curry | Example Recipes</title>
  <article itemscope itemtype="https://schema.org/Recipe">
    <p itemprop="author" itemscope itemtype="https://schema.org/Organization"><span itemprop="name">Example Recipes</span></p>
    <h1 itemprop="name">Chicken curry</h1>
    <p itemprop="recipeYield">Serves 4</p>
    <ul>
      <li itemprop="recipeIngredient">600 g chicken thighs, cut into chunks</li>
      <li itemprop="recipeIngredient">2 tbsp sunflower oil</li>
      <li itemprop="recipeIngredient">2 onions, sliced</li>
      <li itemprop="recipeIngredient">2 tbsp curry powder</li>
      <li itemprop="recipeIngredient">400 g canned tomatoes</li>
      <li itemprop="recipeIngredient">150 ml heavy cream</li>
      <li itemprop="recipeIngredient">300 g white rice</li>
      <li itemprop="recipeIngredient">1 tsp salt</li>
    </ul>
    <ol itemprop="recipeInstructions">
      <li>Fry the onions in the oil for 8 minutes, until golden.</li>
      <li>Stir in the curry powder, chicken and salt.</li>
      <li>Add the tomatoes and simmer for 25 minutes, until everything is cooked through.</li>
      <li>Meanwhile, boil the rice for 12 minutes.</li>
      <li>Stir the cream into the pan and serve with the rice.</li>
    </ol>
  </article>
</html>
