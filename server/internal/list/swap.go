package list

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/footprint"
	"punnet/server/internal/quantity"
)

// NewSwap replaces an item with the product ProductID or, if that is empty, with the food FoodID.
type NewSwap struct {
	ID        uuid.UUID
	ItemID    uuid.UUID
	FoodID    string
	ProductID string
}

// Swap is a recorded swap, with its figures at the item's current amount.
type Swap struct {
	ID          uuid.UUID
	UserID      *uuid.UUID
	ListID      uuid.UUID
	ItemID      *uuid.UUID
	FromName    string
	ToName      string
	FromFoodID  string
	ToFoodID    string
	CO2BeforeKg float64
	CO2AfterKg  float64
	CreatedAt   time.Time
}

// CreateSwap swaps one unpurchased item. If the list already has newSwap.ID, it returns that swap.
func (s *Service) CreateSwap(ctx context.Context, user account.User, listID uuid.UUID, newSwap NewSwap) (Swap, error) {
	swaps, err := s.applySwaps(ctx, user, listID, nil, []NewSwap{newSwap})
	if err != nil {
		return Swap{}, err
	}
	return swaps[0], nil
}

// ApplySwapPlan applies all of newSwaps or none. UndoSwapPlan undoes them together by planID.
func (s *Service) ApplySwapPlan(ctx context.Context, user account.User, listID, planID uuid.UUID, newSwaps []NewSwap) ([]Swap, error) {
	return s.applySwaps(ctx, user, listID, &planID, newSwaps)
}

func (s *Service) applySwaps(ctx context.Context, user account.User, listID uuid.UUID, planID *uuid.UUID, newSwaps []NewSwap) ([]Swap, error) {
	products := map[string]*Product{}
	var swapIDs, itemIDs []uuid.UUID
	for _, newSwap := range newSwaps {
		product, err := s.findProduct(ctx, user, newSwap.ProductID)
		if err != nil {
			return nil, err
		}
		products[newSwap.ProductID] = product
		swapIDs, itemIDs = append(swapIDs, newSwap.ID), append(itemIDs, newSwap.ItemID)
	}
	var swaps []*swapRow
	err := s.mutateList(ctx, user, listID, Write{}, func(m *mutation) error {
		// Stored swaps mean that this request is a replay.
		err := m.tx.Where("list_id = ? AND (id IN ? OR plan_id = ?)", listID, swapIDs, planID).Order("sequence").Find(&swaps).Error
		if err != nil || len(swaps) > 0 {
			return err
		}
		items, err := findItems(m.tx, listID, "id IN ? AND is_deleted = false", itemIDs)
		if err != nil {
			return err
		}
		if swaps, err = m.swapItems(indexItems(items), newSwaps, products); err != nil {
			return err
		}
		for _, swap := range swaps {
			swap.PlanID = planID
		}
		return m.saveItems(items...)
	})
	if err != nil {
		return nil, err
	}
	results := make([]Swap, len(swaps))
	for index, swap := range swaps {
		results[index] = toSwap(swap)
	}
	return results, nil
}

func (m *mutation) swapItems(itemsByID map[uuid.UUID]*itemRow, newSwaps []NewSwap, products map[string]*Product) ([]*swapRow, error) {
	members, err := findMembers(m.tx, m.list.ID)
	if err != nil {
		return nil, err
	}
	filter := footprint.SwapFilter{Exclusions: listExclusions(members)}
	swaps := make([]*swapRow, len(newSwaps))
	for index, newSwap := range newSwaps {
		item := itemsByID[newSwap.ItemID]
		if item == nil {
			return nil, ErrItemNotFound
		}
		if item.isPurchased() {
			return nil, ErrItemPurchased
		}
		var target content
		if product := products[newSwap.ProductID]; product != nil {
			target, err = m.getProductTarget(item.Content, newSwap.ProductID, *product)
		} else {
			target, err = m.getFoodTarget(item.Content, newSwap.FoodID, filter)
		}
		if err != nil {
			return nil, err
		}
		swaps[index] = m.newSwap(newSwap.ID, item, item.Content, target)
		item.swaps = append(item.swaps, swaps[index])
		m.overrideContent(item, target)
	}
	return swaps, nil
}

// getFoodTarget returns the swap option of source that leads to foodID.
func (m *mutation) getFoodTarget(source content, foodID string, filter footprint.SwapFilter) (content, error) {
	for _, option := range footprint.ListSwapOptions(m.service.estimateContent(source), m.user.GetLocale(), filter) {
		if option.Target.Food.ID == foodID {
			return newContent(truncateItemName(option.Target.Name), foodID, option.Target.Amount, m.user.Region), nil
		}
	}
	return content{}, ErrSwapNotAvailable
}

// getProductTarget takes the catalog's equivalent amount if it has one, else the
// same mass. Exclusions do not apply, because the user picked the product.
func (m *mutation) getProductTarget(source content, productID string, product Product) (content, error) {
	sourceFigures := m.service.estimateContent(source).Figures
	if sourceFigures == nil {
		return content{}, ErrSwapNotAvailable
	}
	target, err := m.getFoodTarget(source, product.FoodID, footprint.SwapFilter{})
	if err != nil || !target.Unit.IsMeasure() {
		massKg := sourceFigures.MassKg
		if err == nil {
			massKg = m.service.getMassKg(target)
		}
		target = content{Quantity: max(math.Round(massKg*gramsPerKg), 1), Unit: quantity.Gram, Region: m.user.Region}
	}
	target = target.withProduct(productID, product)
	target.Name = product.Name
	targetFigures := m.service.estimateContent(target).Figures
	if targetFigures == nil {
		return content{}, ErrSwapNotAvailable
	}
	if targetFigures.TotalCO2Kg > sourceFigures.TotalCO2Kg*(1-footprint.MinSavedShare) {
		return content{}, ErrSwapSavesTooLittle
	}
	return target, nil
}

// newSwap returns nil unless both from and to are estimated.
func (m *mutation) newSwap(id uuid.UUID, item *itemRow, from, to content) *swapRow {
	fromFigures, toFigures := m.service.estimateContent(from).Figures, m.service.estimateContent(to).Figures
	if fromFigures == nil || toFigures == nil {
		return nil
	}
	return &swapRow{
		ID: id, ListID: &item.ListID, ItemID: &item.ID, UserID: &m.user.ID, CreatedAt: m.now, Scale: 1, isNew: true,
		FromName: from.Name, FromFoodID: from.FoodID, FromContent: from,
		FromMassKg: fromFigures.MassKg, FromCO2Kg: fromFigures.TotalCO2Kg,
		ToName: to.Name, ToFoodID: to.FoodID, ToMassKg: toFigures.MassKg, ToCO2Kg: toFigures.TotalCO2Kg,
	}
}

func (m *mutation) overrideContent(item *itemRow, replacement content) {
	item.Content = replacement
	m.overrideField(&item.IdentityChangedAt)
	m.overrideField(&item.AmountChangedAt)
	m.markReportStale()
}

// UndoSwap puts back what the item was before the swap. Undoing it again does nothing.
func (s *Service) UndoSwap(ctx context.Context, user account.User, listID, swapID uuid.UUID) error {
	return s.mutateList(ctx, user, listID, Write{}, func(m *mutation) error { return m.undoSwaps("id = ?", swapID) })
}

// UndoSwapPlan undoes all of a plan's remaining swaps or none.
func (s *Service) UndoSwapPlan(ctx context.Context, user account.User, listID, planID uuid.UUID) error {
	return s.mutateList(ctx, user, listID, Write{}, func(m *mutation) error { return m.undoSwaps("plan_id = ?", planID) })
}

func (m *mutation) undoSwaps(condition string, id uuid.UUID) error {
	var swaps []*swapRow
	if err := m.tx.Where("list_id = ?", m.list.ID).Where(condition, id).Order("sequence DESC").Find(&swaps).Error; err != nil {
		return fmt.Errorf("find swaps: %w", err)
	}
	if len(swaps) == 0 {
		return ErrSwapNotFound
	}
	swaps = slices.DeleteFunc(swaps, func(swap *swapRow) bool { return swap.RemovedAt != nil })
	itemIDs := make([]uuid.UUID, len(swaps))
	for index, swap := range swaps {
		if swap.ItemID == nil {
			return ErrSwapNotUndoable
		}
		itemIDs[index] = *swap.ItemID
	}
	items, err := findItems(m.tx, m.list.ID, "id IN ?", itemIDs)
	if err != nil {
		return err
	}
	itemsByID := indexItems(items)
	for _, swap := range swaps {
		if err := m.undoLastSwap(itemsByID[*swap.ItemID], swap.ID); err != nil {
			return err
		}
	}
	return m.saveItems(items...)
}

func (m *mutation) undoLastSwap(item *itemRow, swapID uuid.UUID) error {
	swap := item.getLastSwap()
	if swap == nil || swap.ID != swapID || !m.service.canUndoSwap(item, swap) {
		return ErrSwapNotUndoable
	}
	original := swap.FromContent
	if !isSameMass(swap.Scale, 1) {
		amount := original.getCountedAmount()
		amount.Quantity = quantity.Round(amount.GetCount() * swap.Scale)
		original = original.withAmount(amount)
	}
	swap.RemovedAt = &m.now
	m.overrideContent(item, original)
	return nil
}

func toSwap(row *swapRow) Swap {
	return Swap{
		ID: row.ID, UserID: row.UserID, ListID: *row.ListID, ItemID: row.ItemID, CreatedAt: row.CreatedAt,
		FromName: row.FromName, ToName: row.ToName, FromFoodID: row.FromFoodID, ToFoodID: row.ToFoodID,
		CO2BeforeKg: row.FromCO2Kg * row.getScale(), CO2AfterKg: row.ToCO2Kg * row.getScale(),
	}
}
