package product

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/clock"
	"punnet/server/internal/product/barcode"
)

// Service reads products and keeps the scan history.
type Service struct {
	database         *gorm.DB
	clock            clock.Clock
	foods            *catalog.Catalog
	foodsByGenericID map[uuid.UUID]*catalog.Food
	candidates       candidateCache
}

// NewService returns a Service that computes figures from foods.
func NewService(database *gorm.DB, clock clock.Clock, foods *catalog.Catalog) *Service {
	foodsByGenericID := map[uuid.UUID]*catalog.Food{}
	for _, food := range foods.ListFoods() {
		foodsByGenericID[GetGenericID(food.ID)] = food
	}
	return &Service{database: database, clock: clock, foods: foods, foodsByGenericID: foodsByGenericID}
}

// GetProduct returns a branded or generic product, or ErrNotFound.
func (s *Service) GetProduct(ctx context.Context, user account.User, id uuid.UUID) (Product, error) {
	productsByID, err := s.GetProducts(ctx, user, []uuid.UUID{id})
	if err != nil {
		return Product{}, err
	}
	product, exists := productsByID[id]
	if !exists {
		return Product{}, ErrNotFound
	}
	return product, nil
}

// GetProducts returns branded and generic products by id. An unknown id is left out.
func (s *Service) GetProducts(ctx context.Context, user account.User, ids []uuid.UUID) (map[uuid.UUID]Product, error) {
	productsByID := make(map[uuid.UUID]Product, len(ids))
	var brandedIDs []uuid.UUID
	for _, id := range ids {
		if food := s.foodsByGenericID[id]; food != nil {
			productsByID[id] = newGenericProduct(food, user.GetLocale())
		} else {
			brandedIDs = append(brandedIDs, id)
		}
	}
	if len(brandedIDs) == 0 {
		return productsByID, nil
	}
	products, err := s.queryProducts(ctx, user, "products.id = ANY(?)", newArray(brandedIDs))
	if err != nil {
		return nil, err
	}
	for _, product := range products {
		productsByID[product.ID] = product
	}
	return productsByID, nil
}

// FindByBarcode returns the product with a scanned or typed code, or ErrNotFound.
func (s *Service) FindByBarcode(
	ctx context.Context, user account.User, code string, symbology barcode.Symbology,
) (Product, error) {
	candidates, err := barcode.ListCandidates(code, symbology)
	if err != nil {
		return Product{}, ErrInvalidBarcode
	}
	for _, candidate := range candidates {
		products, err := s.queryProducts(ctx, user, "products.barcode = ?", candidate)
		if err != nil {
			return Product{}, err
		}
		if len(products) > 0 {
			return products[0], nil
		}
	}
	return Product{}, ErrNotFound
}

// SetFood makes a branded product count as the given catalog food, for this user only.
func (s *Service) SetFood(ctx context.Context, user account.User, id uuid.UUID, foodID string) (Product, error) {
	if s.foods.GetFood(foodID) == nil {
		return Product{}, ErrUnknownFood
	}
	if s.foodsByGenericID[id] != nil {
		return Product{}, ErrGenericProduct
	}
	err := s.database.WithContext(ctx).Exec(`
		INSERT INTO product_food_overrides (user_id, product_id, food_id)
		SELECT ?, id, ? FROM products WHERE id = ?
		ON CONFLICT (user_id, product_id) DO UPDATE SET food_id = excluded.food_id`, user.ID, foodID, id).Error
	if err != nil {
		return Product{}, fmt.Errorf("store food override: %w", err)
	}
	return s.GetProduct(ctx, user, id)
}

func (s *Service) queryProducts(ctx context.Context, user account.User, condition string, value any) ([]Product, error) {
	var rows []productRow
	query := "SELECT " + productColumns + ", " + userFoodID + " AS food_id FROM products " + overrideJoin +
		" WHERE " + condition
	if err := s.database.WithContext(ctx).Raw(query, user.ID, value).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("query products: %w", err)
	}
	return s.toProducts(rows, user), nil
}

func (s *Service) toProducts(rows []productRow, user account.User) []Product {
	products := make([]Product, len(rows))
	for index, row := range rows {
		products[index] = row.toProduct(s.foods, user.GetLocale())
	}
	return products
}
