package sandbox

import "punnet/server/internal/application"

// RecipeStandIns holds the stand-ins of the recipe feature.
type RecipeStandIns struct{}

func (s *Sandbox) startRecipeStandIns(_ *application.Config) error {
	return nil
}
