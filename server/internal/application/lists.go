package application

import (
	"context"
	"math"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi"
	"punnet/server/internal/list"
	"punnet/server/internal/list/live"
	"punnet/server/internal/product"
	"punnet/server/internal/quantity"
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

	a.Lists = list.NewService(a.Database, a.Clock, catalog.Load(), listProductSource{a.Products}, hub)
	a.handlers.ListHandler = httpapi.ListHandler{Lists: a.Lists, Hub: hub}
	return nil
}

// listProductSource adapts the product service to list.ProductSource.
type listProductSource struct {
	products *product.Service
}

func (s listProductSource) GetListProduct(ctx context.Context, user account.User, productID string) (list.Product, error) {
	id, err := uuid.Parse(productID)
	if err != nil {
		return list.Product{}, product.ErrNotFound
	}
	found, err := s.products.GetProduct(ctx, user, id)
	if err != nil {
		return list.Product{}, err
	}
	result := list.Product{Name: found.Name}
	if found.Food != nil {
		result.FoodID = found.Food.ID
	}
	if size, isMeasured := found.PackageSize.GetSize(); isMeasured {
		result.PackageSize = size
	} else if found.Figures != nil && !found.Figures.IsMassAssumed {
		// The package is a count of pieces.
		result.PackageSize = quantity.Size{Quantity: math.Round(found.Figures.MassKg * 1000), Unit: quantity.Gram}
	}
	return result, nil
}
