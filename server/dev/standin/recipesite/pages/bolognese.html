<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Bolognese | Example Recipes</title>
  <script type="application/ld+json">
    {
      "@context": "https://schema.org",
      "@graph": [
        { "@type": "WebSite", "name": "Example Recipes" },
        {
          "@type": "Recipe",
          "name": "Bolognese",
          "recipeYield": "4 servings",
          "recipeIngredient": [
            "500 g beef mince", "30 g butter", "1 onion, finely chopped", "2 cloves garlic, crushed", "800 g canned tomatoes",
            "&frac12; tsp dried oregano", "200 ml water", "400 g spaghetti", "100 g cheddar, grated", "Salt to taste"
          ],
          "recipeInstructions": [
            {
              "@type": "HowToSection",
              "name": "Sauce",
              "itemListElement": [
                { "@type": "HowToStep", "text": "Warm the butter in a wide pan and soften the onion for 5 minutes." },
                { "@type": "HowToStep", "text": "Add the garlic and oregano, and stir until fragrant." },
                { "@type": "HowToStep", "text": "Stir in the mince, tomatoes and water. Cover and simmer gently for 20 minutes." }
              ]
            },
            {
              "@type": "HowToSection",
              "name": "To finish",
              "itemListElement": [
                { "@type": "HowToStep", "text": "Boil the spaghetti for 10–12 minutes, then drain." },
                { "@type": "HowToStep", "text": "Taste the sauce and season with salt." },
                { "@type": "HowToStep", "text": "Serve the sauce over the spaghetti, topped with the cheddar." }
              ]
            }
          ]
        }
      ]
    }
  </script>
  <h1>Bolognese</h1>
</html>
