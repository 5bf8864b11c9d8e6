// Package price reads and stores the operator's typical product prices.
package price

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const insertBatchSize = 5000

var currencyByRegion = map[string]string{"US": "USD", "CA": "CAD"}

// Price is what one package typically costs in one region.
type Price struct {
	// Barcode is normalised.
	Barcode    string `gorm:"primaryKey"`
	Region     string `gorm:"primaryKey"`
	PriceCents int
}

// TableName implements GORM's Tabler.
func (Price) TableName() string { return "product_prices" }

// GetCurrency returns the ISO 4217 code of a region that Instacart serves, and "" for any other.
func GetCurrency(region string) string {
	return currencyByRegion[region]
}

// Save inserts or replaces prices in one transaction.
func Save(ctx context.Context, database *gorm.DB, prices []Price) error {
	return database.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(prices, insertBatchSize).Error
	})
}

// FindCents returns the known prices of barcodes in region.
func FindCents(ctx context.Context, database *gorm.DB, region string, barcodes []string) (map[string]int, error) {
	var prices []Price
	if err := database.WithContext(ctx).Find(&prices, "region = ? AND barcode IN ?", region, barcodes).Error; err != nil {
		return nil, fmt.Errorf("find prices: %w", err)
	}
	centsByBarcode := make(map[string]int, len(prices))
	for _, found := range prices {
		centsByBarcode[found.Barcode] = found.PriceCents
	}
	return centsByBarcode, nil
}
