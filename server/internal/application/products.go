package application

import (
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi"
	"punnet/server/internal/product"
)

// ProductFeature holds the product service.
type ProductFeature struct {
	Products *product.Service
}

func (a *Application) wireProducts() error {
	a.Products = product.NewService(a.Database, a.Clock, catalog.Load())
	a.handlers.ProductHandler = httpapi.ProductHandler{Products: a.Products}
	return nil
}
