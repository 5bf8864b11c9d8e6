package product

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/product/barcode"
)

// ScanSource is how the user reached a product.
type ScanSource string

// Scan sources.
const (
	SourceBarcode ScanSource = "barcode"
	SourceSearch  ScanSource = "search"
)

// Scan is one entry of a user's history.
type Scan struct {
	UserID    uuid.UUID  `json:"-"`
	ID        uuid.UUID  `json:"id"`
	ProductID uuid.UUID  `json:"productId"`
	Source    ScanSource `json:"source"`
	ScannedAt time.Time  `json:"scannedAt"`
}

// ScanInput describes a new scan. It holds exactly one of Barcode and ProductID.
type ScanInput struct {
	ID        uuid.UUID
	Source    ScanSource
	Barcode   string
	Symbology barcode.Symbology
	ProductID *uuid.UUID
	// ScannedAt defaults to the current time, and is capped at it.
	ScannedAt *time.Time
}

// CreateScan looks up a product and adds it to the history. Replaying input.ID stores nothing.
func (s *Service) CreateScan(ctx context.Context, user account.User, input ScanInput) (Scan, Product, error) {
	product, err := s.findScannedProduct(ctx, user, input)
	if err != nil {
		return Scan{}, Product{}, err
	}
	scan := Scan{UserID: user.ID, ID: input.ID, ProductID: product.ID, Source: input.Source, ScannedAt: s.clock.Now()}
	if input.ScannedAt != nil && input.ScannedAt.Before(scan.ScannedAt) {
		scan.ScannedAt = input.ScannedAt.UTC().Truncate(time.Microsecond)
	}
	if err := s.database.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&scan).Error; err != nil {
		return Scan{}, Product{}, fmt.Errorf("store scan: %w", err)
	}
	return scan, product, nil
}

func (s *Service) findScannedProduct(ctx context.Context, user account.User, input ScanInput) (Product, error) {
	switch {
	case input.ProductID != nil && input.Barcode == "":
		return s.GetProduct(ctx, user, *input.ProductID)
	case input.ProductID == nil && input.Barcode != "":
		return s.FindByBarcode(ctx, user, input.Barcode, input.Symbology)
	default:
		return Product{}, ErrInvalidScan
	}
}

// DeleteScan removes one of the user's scans, if it exists.
func (s *Service) DeleteScan(ctx context.Context, user account.User, id uuid.UUID) error {
	if err := s.database.WithContext(ctx).Where("user_id = ? AND id = ?", user.ID, id).Delete(&Scan{}).Error; err != nil {
		return fmt.Errorf("delete scan: %w", err)
	}
	return nil
}

// ClearScans removes the user's whole history.
func (s *Service) ClearScans(ctx context.Context, user account.User) error {
	if err := s.database.WithContext(ctx).Where("user_id = ?", user.ID).Delete(&Scan{}).Error; err != nil {
		return fmt.Errorf("clear scans: %w", err)
	}
	return nil
}
