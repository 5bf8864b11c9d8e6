<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>About | Example Recipes</title>
  <h1>About this site</h1>
  <p>These pages exist so that recipe import can be tried without a network. This one has no recipe.</p>
</html>
