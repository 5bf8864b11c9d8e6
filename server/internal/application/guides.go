package application

import (
	"punnet/server/internal/guide"
	"punnet/server/internal/httpapi"
)

// GuideFeature holds the guide service.
type GuideFeature struct {
	Guides *guide.Service
}

func (a *Application) wireGuides() (err error) {
	a.Guides, err = guide.NewService(a.Database, a.Clock, a.Limiter)
	a.handlers.GuideHandler = httpapi.GuideHandler{Guides: a.Guides}
	return err
}
