// Package list stores shopping lists with their items, swaps, purchases and members.
//
// Every write locks its list's row (see mutation.go), which makes the limits
// hold under concurrent requests and orders the list's versions.
package list

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/clock"
	"punnet/server/internal/quantity"
	"punnet/server/internal/ratelimit"
)

// Limits of one list.
const (
	MaxListNameLength = 60
	MaxItemNameLength = 80
	MaxItemCount      = 300
	MaxMemberCount    = 10
)

// Product is what a list needs to know about a product.
type Product struct {
	Name string
	// FoodID is empty if the product maps to no catalog food.
	FoodID string
	// PackageSize is zero if unknown.
	PackageSize quantity.Size
}

// ProductSource looks up the products that items and swaps refer to.
type ProductSource interface {
	// GetListProduct returns the product with productID, or an apperror if there is none.
	GetListProduct(ctx context.Context, user account.User, productID string) (Product, error)
}

// Notifier is told of each committed change. Its methods must not block.
type Notifier interface {
	NotifyListChanged(listID uuid.UUID)
	// NotifyAccessChanged means that a member has lost access to the list.
	NotifyAccessChanged(listID uuid.UUID)
}

// Service reads and writes lists on behalf of their members.
type Service struct {
	database         *gorm.DB
	clock            clock.Clock
	foods            *catalog.Catalog
	limiter          *ratelimit.Limiter
	notifier         Notifier
	products         ProductSource
	getCatalogDigest func() string
}

// NewService returns a Service on database.
func NewService(database *gorm.DB, clock clock.Clock, foods *catalog.Catalog, products ProductSource, notifier Notifier) *Service {
	return &Service{
		database:         database,
		clock:            clock,
		foods:            foods,
		limiter:          ratelimit.NewLimiter(database, clock),
		notifier:         notifier,
		products:         products,
		getCatalogDigest: sync.OnceValue(func() string { return digestCatalog(foods) }),
	}
}

// findProduct returns nil for an empty productID. Call it outside a
// transaction: the source takes a database connection of its own.
func (s *Service) findProduct(ctx context.Context, user account.User, productID string) (*Product, error) {
	if productID == "" {
		return nil, nil
	}
	product, err := s.products.GetListProduct(ctx, user, productID)
	if err != nil {
		return nil, err
	}
	product.Name = truncateItemName(product.Name)
	return &product, nil
}

// Write is the synchronisation data of one client write. The zero value is a new write made now.
type Write struct {
	// ChangedAt is when the user made the change. It is capped at the server's time.
	ChangedAt *time.Time
	// MutationID, if set, makes a replay of the write do nothing.
	MutationID *uuid.UUID
}
