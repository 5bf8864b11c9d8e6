// Package instacart matches a list to Punnet's products and hands it to Instacart.
// Instacart offers no matching and no prices: it takes a list and returns a link.
package instacart

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/clock"
	"punnet/server/internal/instacart/platformapi"
	"punnet/server/internal/instacart/price"
	"punnet/server/internal/list"
	"punnet/server/internal/product"
	"punnet/server/internal/ratelimit"
)

// Service matches items and creates links.
type Service struct {
	Database *gorm.DB
	Clock    clock.Clock
	Limiter  *ratelimit.Limiter
	Lists    *list.Service
	Products *product.Service
	Client   platformapi.Client
}

// getListToBuy returns the list with its unpurchased items only, if the user can shop with Instacart.
func (s *Service) getListToBuy(ctx context.Context, user account.User, listID uuid.UUID) (list.List, error) {
	if s.Client.APIKey == "" {
		return list.List{}, ErrDisabled
	}
	if price.GetCurrency(user.Region) == "" {
		return list.List{}, ErrUnsupportedRegion
	}
	shoppingList, err := s.Lists.GetList(ctx, user, listID)
	shoppingList.Items = slices.DeleteFunc(shoppingList.Items, list.Item.IsPurchased)
	return shoppingList, err
}

func findItem(items []list.Item, itemID uuid.UUID) (list.Item, bool) {
	index := slices.IndexFunc(items, func(item list.Item) bool { return item.ID == itemID })
	if index < 0 {
		return list.Item{}, false
	}
	return items[index], true
}
