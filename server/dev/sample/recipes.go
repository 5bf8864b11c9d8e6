package sample

import (
	"context"

	"github.com/google/uuid"

	"punnet/server/dev/standin/recipesite"
	"punnet/server/internal/recipe"
	"punnet/server/internal/recipe/variant"
)

func (s *seeder) seedRecipes(ctx context.Context) error {
	for _, sample := range []struct {
		pageName string
		level    variant.Level
	}{
		{"garden-salad", variant.Original},
		{"beef-tacos", variant.Better},
		{"chicken-curry", variant.Original},
		{"bolognese", variant.Best},
	} {
		id := uuid.New()
		if _, err := s.app.Recipes.ImportURL(ctx, s.shopper, id, recipesite.Host+"/"+sample.pageName); err != nil {
			return err
		}
		if _, err := s.app.Recipes.UpdateRecipe(ctx, s.shopper, id, recipe.Update{ChosenLevel: &sample.level}); err != nil {
			return err
		}
	}
	return nil
}
