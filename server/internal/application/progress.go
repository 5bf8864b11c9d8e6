package application

import (
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi"
	"punnet/server/internal/progress"
)

// ProgressFeature holds the progress services.
type ProgressFeature struct {
	Progress *progress.Service
}

func (a *Application) wireProgress() error {
	a.Progress = progress.NewService(a.Database, a.Clock, catalog.Load(), a.Lists)
	a.handlers.ProgressHandler = httpapi.ProgressHandler{Progress: a.Progress, Lists: a.Lists}
	return nil
}
