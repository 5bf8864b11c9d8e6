package application

// RecipeConfig holds the recipe settings.
type RecipeConfig struct{}

// RecipeFeature holds the recipe services.
type RecipeFeature struct{}

func (a *Application) wireRecipes() error {
	return nil
}
