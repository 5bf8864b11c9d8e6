package application

import (
	"punnet/server/internal/httpapi"
	"punnet/server/internal/instacart"
)

// InstacartFeature holds the Instacart service.
type InstacartFeature struct {
	Instacart *instacart.Service
}

func (a *Application) wireInstacart() error {
	a.Instacart = &instacart.Service{
		Database: a.Database, Clock: a.Clock, Limiter: a.Limiter, Lists: a.Lists, Products: a.Products, Client: a.Config.Instacart,
	}
	a.handlers.InstacartHandler = httpapi.InstacartHandler{Instacart: a.Instacart}
	if a.Config.Instacart.APIKey != "" {
		a.Features = append(a.Features, "instacart")
	}
	return nil
}
