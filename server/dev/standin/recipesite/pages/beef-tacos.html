<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Beef tacos | Example Recipes</title>
  <nav><a href="/about">About</a></nav>
  <h1>Beef tacos</h1>
  <p>Serves 4</p>
  <h2>Ingredients</h2>
  <h3>For the filling</h3>
  <ul>
    <li>400 g ground beef</li>
    <li>1 tbsp olive oil</li>
    <li>1 onion, diced</li>
    <li>2 tsp ground cumin</li>
    <li>100 ml water</li>
  </ul>
  <h3>To serve</h3>
  <ul>
    <li>8 corn tortillas</li>
    <li>2 tomatoes, diced</li>
    <li>1 avocado, sliced</li>
    <li>1 lime</li>
  </ul>
  <h2>Method</h2>
  <ol>
    <li>Fry the onion in the oil for 5 minutes.</li>
    <li>Add the beef, cumin and water, and cook for 15 minutes.</li>
    <li>Warm the tortillas in a dry pan for 30 seconds a side.</li>
    <li>Fill them, top with the tomatoes and avocado, and serve with the lime.</li>
  </ol>
  <h2>Comments</h2>
  <p>There are no comments on this recipe yet.</p>
</html>
