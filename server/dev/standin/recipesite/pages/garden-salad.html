<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Garden salad | Example Recipes</title>
  <script type="application/ld+json">
    {
      "@context": "https://schema.org",
      "@type": "Recipe",
      "name": "Garden salad",
      "recipeYield": 2,
      "recipeIngredient": ["1 lettuce", "2 carrots", "3 tomatoes", "2 tbsp olive oil", "1 tbsp lemon juice", "Salt"],
      "recipeInstructions": "Tear the lettuce, grate the carrots and cut the tomatoes into wedges.\nWhisk the oil with the lemon juice and salt.\nToss everything together and serve."
    }
  </script>
  <h1>Garden salad</h1>
</html>
