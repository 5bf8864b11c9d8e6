package product

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"punnet/server/internal/account"
)

type exportedScan struct {
	Scan
	Name    string `json:"name"`
	Barcode string `json:"barcode,omitempty"`
}

type exportedFoodOverride struct {
	ProductID uuid.UUID `json:"productId"`
	FoodID    string    `json:"foodId"`
}

// ExportUserData returns the user's scans and food choices for the data export.
func (s *Service) ExportUserData(ctx context.Context, user account.User) (any, error) {
	scans := []exportedScan{}
	err := s.database.WithContext(ctx).Table("scans").Select("scans.*, products.name, products.barcode").
		Joins(scannedProductJoin).Where("scans.user_id = ?", user.ID).Order(historyOrder).Scan(&scans).Error
	if err != nil {
		return nil, fmt.Errorf("export scans: %w", err)
	}
	for index, scan := range scans {
		if food := s.foodsByGenericID[scan.ProductID]; food != nil {
			scans[index].Name = food.GetName(user.GetLocale())
		}
	}
	overrides := []exportedFoodOverride{}
	err = s.database.WithContext(ctx).Table("product_food_overrides").Where("user_id = ?", user.ID).Scan(&overrides).Error
	if err != nil {
		return nil, fmt.Errorf("export food overrides: %w", err)
	}
	return map[string]any{"scans": scans, "foodOverrides": overrides}, nil
}
