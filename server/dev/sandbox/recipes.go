package sandbox

import (
	"path/filepath"

	"github.com/caarlos0/env/v11"

	"punnet/server/dev/standin/recipesite"
	"punnet/server/dev/standin/s3standin"
	"punnet/server/internal/application"
)

// RecipeStandIns holds the stand-ins of the recipe feature.
type RecipeStandIns struct {
	ImageStore *s3standin.Server
	RecipeSite *recipesite.Site
}

func (s *Sandbox) startRecipeStandIns(config *application.Config) error {
	imageStore, err := s3standin.Start(filepath.Join(s.options.DataDirectory, "s3"))
	if err != nil {
		return err
	}
	s.closers = append(s.closers, imageStore.Close)
	s.ImageStore, s.RecipeSite = imageStore, recipesite.New()
	config.Recipe = application.RecipeConfig{ImageStore: imageStore.Config, PageTransport: s.RecipeSite}
	// Photos are read as in production: by Tesseract, or by the endpoint that the environment names.
	return env.Parse(&config.Recipe.Vision)
}
