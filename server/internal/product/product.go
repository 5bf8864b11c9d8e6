// Package product stores branded products, looks them up by barcode and name, and keeps each
// user's scan history.
package product

import (
	"slices"

	"github.com/google/uuid"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// genericNamespace derives a stable product id from a food id. Changing it orphans stored scans.
var genericNamespace = uuid.MustParse("6f0c1d5e-8a53-4c1b-9d0e-2b7a41c7e9f3")

// Product is a branded product or a generic catalog food, as one user sees it.
type Product struct {
	ID uuid.UUID
	// Barcode is normalised. It is empty for a generic product.
	Barcode string
	// Name is in the user's language where the product has that translation.
	Name  string
	Brand string
	// Food is nil if the product maps to no catalog food.
	Food *catalog.Food
	// PackageSize is in quantity.Gram, quantity.Milliliter or quantity.Piece, or zero if unknown.
	PackageSize quantity.Amount
	// Figures describes one package. It is nil if the product is not estimated.
	Figures          *footprint.Figures
	CertificationIDs []string
	// Allergens holds the exclusions that the allergen and trace tags trigger, if HasAllergenData.
	Allergens       []catalog.Exclusion
	HasAllergenData bool
}

// IsGeneric reports whether the product stands for a catalog food rather than a branded item.
func (p Product) IsGeneric() bool { return p.Barcode == "" }

// RespectsExclusions reports whether the product is known to hold none of exclusions.
// A branded product without allergen data respects only an empty set.
func (p Product) RespectsExclusions(exclusions []catalog.Exclusion) bool {
	if len(exclusions) == 0 {
		return true
	}
	isExcluded := func(allergen catalog.Exclusion) bool { return slices.Contains(exclusions, allergen) }
	return p.Food != nil && !p.Food.ContainsAny(exclusions) &&
		(p.IsGeneric() || p.HasAllergenData) && !slices.ContainsFunc(p.Allergens, isExcluded)
}

// GetGenericID returns the id of the generic product of a catalog food.
func GetGenericID(foodID string) uuid.UUID {
	return uuid.NewSHA1(genericNamespace, []byte(foodID))
}

func newGenericProduct(food *catalog.Food, userLocale locale.Locale) Product {
	return Product{
		ID:      GetGenericID(food.ID),
		Name:    food.GetName(userLocale),
		Food:    food,
		Figures: footprint.EstimateFood(food, quantity.Amount{}, userLocale.Region).Figures,
	}
}
