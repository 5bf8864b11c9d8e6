package httpapi

// RecipeHandler serves the recipe operations.
type RecipeHandler struct{}
