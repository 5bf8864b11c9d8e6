package application

import (
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi"
	"punnet/server/internal/list"
	"punnet/server/internal/list/live"
)

// ListFeature holds the list services.
type ListFeature struct {
	Lists *list.Service
}

func (a *Application) wireLists() error {
	hub, err := live.NewHub(a.Config.RedisURL, a.Logger)
	if err != nil {
		return err
	}
	a.apiTasks = append(a.apiTasks, hub.Run)
	a.closers = append(a.closers, hub.Close)
	a.Auth.Sessions.AddEndListener(hub.NotifySessionEnded)

	a.Lists = list.NewService(a.Database, a.Clock, catalog.Load(), hub)
	a.handlers.ListHandler = httpapi.ListHandler{Lists: a.Lists, Hub: hub}
	return nil
}
