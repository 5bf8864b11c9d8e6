package progress

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/footprint"
)

// Purchase is what was bought at one check-off. Grade is empty and the figures are nil without an estimate.
type Purchase struct {
	ID           uuid.UUID
	Name         string
	Quantity     *float64
	Unit         string
	FoodID       string
	Illustration string
	Grade        footprint.Grade
	MassKg       *float64
	TotalCO2Kg   *float64 `gorm:"column:total_co2_kg"`
	AvoidedCO2Kg float64  `gorm:"column:avoided_co2_kg"`
	PurchasedAt  time.Time
	// BuyerID is nil and BuyerName empty if the buyer deleted their account.
	BuyerID   *uuid.UUID
	BuyerName string
}

// PurchasePage is one page of purchases. NextCursor is empty on the last page.
type PurchasePage struct {
	Purchases  []Purchase
	NextCursor string
}

const (
	buyerJoin    = "LEFT JOIN users AS buyers ON buyers.id = purchases.user_id"
	buyerColumns = "buyers.id AS buyer_id, buyers.display_name AS buyer_name"
)

// ListPurchases returns the selected purchases, newest first.
func (s *Service) ListPurchases(ctx context.Context, user account.User, filter Filter, request PageRequest) (PurchasePage, error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return PurchasePage{}, err
	}
	ids, nextCursor, err := selected.findPurchaseIDs("true", request)
	if err != nil || len(ids) == 0 {
		return PurchasePage{}, err
	}
	purchases, err := s.findPurchases(selected, "SELECT * FROM purchases WHERE id IN @ids", parameters{"ids": ids})
	return PurchasePage{Purchases: purchases, NextCursor: nextCursor}, err
}

// findPurchases returns the rows of subquery, newest first.
func (s *Service) findPurchases(selected selection, subquery string, values parameters) ([]Purchase, error) {
	var purchases []Purchase
	err := selected.scanRows(&purchases, `
		SELECT purchases.id, name, quantity, unit, food_id, grade, mass_kg, total_co2_kg, avoided_co2_kg, purchased_at, `+buyerColumns+`
		FROM (`+subquery+`) AS purchases `+buyerJoin+`
		ORDER BY purchased_at DESC, purchases.id DESC`, values)
	if err != nil {
		return nil, fmt.Errorf("find purchases: %w", err)
	}
	for index := range purchases {
		purchases[index].Illustration = s.getIllustration(purchases[index].FoodID)
	}
	return purchases, nil
}
