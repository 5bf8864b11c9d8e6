package application

import (
	"context"
	"net/http"

	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi"
	"punnet/server/internal/platform/objectstore"
	"punnet/server/internal/platform/ocr"
	"punnet/server/internal/platform/safehttp"
	"punnet/server/internal/recipe"
)

// RecipeConfig holds the recipe settings.
type RecipeConfig struct {
	ImageStore objectstore.Config
	Vision     ocr.VisionConfig
	// PageTransport carries the requests for recipe pages. No environment
	// variable sets it; nil selects the transport for public addresses.
	PageTransport http.RoundTripper `env:"-"`
}

// RecipeFeature holds the recipe services.
type RecipeFeature struct {
	Recipes *recipe.Service
}

func (a *Application) wireRecipes() error {
	config := a.Config.Recipe
	if config.PageTransport == nil {
		config.PageTransport = safehttp.NewPublicTransport()
	}
	photoReader, err := ocr.NewReader(context.Background(), config.Vision)
	if err != nil {
		a.Logger.Warn("recipe import from photos is disabled", "error", err)
	} else {
		a.Features = append(a.Features, "recipe_photos")
	}
	if config.Vision.BaseURL != "" {
		a.Features = append(a.Features, "handwriting")
	}
	a.Recipes = &recipe.Service{
		Database: a.Database, Clock: a.Clock, Logger: a.Logger, Limiter: a.Limiter, Foods: catalog.Load(), Lists: a.Lists, Jobs: a.Jobs,
		Fetcher: safehttp.NewFetcher(config.PageTransport), Images: objectstore.New(config.ImageStore), PhotoReader: photoReader,
	}
	a.Recipes.RegisterJobs()
	a.handlers.RecipeHandler = httpapi.RecipeHandler{Recipes: a.Recipes}
	a.workerTasks = append(a.workerTasks, func(ctx context.Context) error {
		// A failure must not stop the worker: the periodic job resumes the imports later.
		if err := a.Recipes.ResumeAllImports(ctx); err != nil {
			a.Logger.Warn("unfinished photo imports not resumed at start", "error", err)
		}
		return nil
	})
	return nil
}
