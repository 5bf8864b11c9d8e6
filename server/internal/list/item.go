package list

import (
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
)

// ItemKey identifies an item on a list.
type ItemKey struct {
	ListID uuid.UUID
	ItemID uuid.UUID
}

// Item is a list item with its name, amount, food and figures.
type Item struct {
	footprint.Estimate
	ID     uuid.UUID
	ListID uuid.UUID
	// ProductID is empty unless the item is a specific product.
	ProductID string
	// Swap is nil unless a swap put this food on the list.
	Swap *ItemSwap
	// PurchasedAt is nil while the item is still to buy.
	PurchasedAt *time.Time
	PurchasedBy *uuid.UUID
	AddedBy     *uuid.UUID
	CreatedAt   time.Time
	IsDeleted   bool
}

// ItemSwap describes an item's last swap, with the saving of its whole chain of swaps.
type ItemSwap struct {
	ID         uuid.UUID
	FromName   string
	SavedCO2Kg float64
	CanUndo    bool
}

// IsPurchased reports whether the item is checked off.
func (i Item) IsPurchased() bool { return i.PurchasedAt != nil }

// GetAisle returns the aisle of food, which may be nil.
func GetAisle(food *catalog.Food) catalog.Aisle {
	if food == nil {
		return catalog.AisleOther
	}
	return food.Aisle
}

// GetIllustration returns the illustration of food, which may be nil.
func GetIllustration(food *catalog.Food) string {
	if food == nil {
		return catalog.DefaultIllustration
	}
	return food.Illustration
}

func (s *Service) toItem(row *itemRow) Item {
	item := Item{
		Estimate:    s.estimateContent(row.Content),
		ID:          row.ID,
		ListID:      row.ListID,
		ProductID:   row.Content.ProductID,
		PurchasedAt: row.PurchasedAt,
		PurchasedBy: row.PurchasedBy,
		AddedBy:     row.AddedBy,
		CreatedAt:   row.CreatedAt,
		IsDeleted:   row.IsDeleted,
	}
	if last := row.getLastSwap(); last != nil {
		item.Swap = &ItemSwap{ID: last.ID, FromName: last.FromName, CanUndo: s.canUndoSwap(row, last)}
		for _, swap := range row.getActiveSwaps() {
			item.Swap.SavedCO2Kg += swap.getSavedCO2Kg()
		}
	}
	return item
}

func (s *Service) toItems(rows []*itemRow) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = s.toItem(row)
	}
	return items
}
