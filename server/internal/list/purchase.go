package list

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/quantity"
)

// purchaseEditWindow is how long after the tap an edit or an uncheck still changes the purchase.
const purchaseEditWindow = 24 * time.Hour

// maxTapAge separates a late sync from a device whose clock was reset, whose purchase is dated now.
const maxTapAge = 10 * 365 * 24 * time.Hour

// SeenItem is an item as the shopper saw it. A zero field is absent.
type SeenItem struct {
	Name      string
	FoodID    string
	ProductID string
	Quantity  float64
	Unit      string
}

func (m *mutation) setPurchased(item *itemRow, isPurchased bool, seen *SeenItem) error {
	var buyerID *uuid.UUID
	if isPurchased {
		buyerID = &m.user.ID
	}
	if !m.claimField(&item.PurchasedChangedAt, getBuyerKey(item.PurchasedBy), getBuyerKey(buyerID)) {
		return nil
	}
	if !isPurchased {
		return m.uncheckItem(item, m.isPurchaseEditable(item))
	}
	if item.isPurchased() && !m.isPurchaseEditable(item) {
		return nil
	}
	bought, err := m.resolveSeenItem(item, seen)
	if err != nil {
		return err
	}
	// A concurrent check-off takes over the existing purchase instead of making a second one.
	if item.PurchaseID == nil {
		item.PurchaseID = new(uuid.New())
	}
	item.PurchasedAt, item.PurchasedBy = new(m.getTapTime()), buyerID
	return m.savePurchase(item, bought)
}

func (m *mutation) getTapTime() time.Time {
	if m.now.Sub(m.changedAt) > maxTapAge {
		return m.now
	}
	return m.changedAt
}

// getBuyerKey sorts an uncheck before any check-off.
func getBuyerKey(buyerID *uuid.UUID) string {
	if buyerID == nil {
		return ""
	}
	return buyerID.String()
}

// isPurchaseEditable is false for a write made before the tap, which the shopper did not see.
func (m *mutation) isPurchaseEditable(item *itemRow) bool {
	if item.PurchaseID == nil {
		return false
	}
	age := m.changedAt.Sub(*item.PurchasedAt)
	return age >= 0 && age <= purchaseEditWindow
}

func (m *mutation) uncheckItem(item *itemRow, deletesPurchase bool) error {
	purchaseID := item.PurchaseID
	item.PurchasedAt, item.PurchasedBy, item.PurchaseID = nil, nil, nil
	if !deletesPurchase {
		item.detachCreditedSwaps()
		return nil
	}
	item.releaseSwaps(m.now)
	// The swaps are saved first, because deleting a purchase deletes the swaps that still refer to it.
	if err := m.saveItems(item); err != nil {
		return err
	}
	return m.tx.Delete(&purchaseRow{}, "id = ?", purchaseID).Error
}

// resolveSeenItem completes seen with the package size and region of the version of item that it describes.
func (m *mutation) resolveSeenItem(item *itemRow, seen *SeenItem) (content, error) {
	if seen == nil {
		return m.findContentAtTap(item)
	}
	name, errName := normalizeName(seen.Name, MaxItemNameLength, ErrInvalidItemName)
	unit, errUnit := parseUnit(seen.Unit, m.user.GetLocale())
	var errQuantity error
	if seen.Quantity != 0 {
		errQuantity = validateQuantity(seen.Quantity)
	}
	if err := errors.Join(errName, errUnit, errQuantity); err != nil {
		return content{}, err
	}
	versions := []content{item.Content}
	for _, swap := range item.swaps {
		versions = append(versions, swap.FromContent)
	}
	bought := newContent(name, seen.FoodID, quantity.Amount{Quantity: seen.Quantity, Unit: unit}, m.user.Region)
	bought.ProductID = seen.ProductID
	for _, version := range versions {
		if version.FoodID == bought.FoodID && version.ProductID == bought.ProductID && version.Unit == unit {
			version.Name, version.Quantity = bought.Name, bought.Quantity
			return version, nil
		}
	}
	return bought, nil
}

// savePurchase writes the purchase of a checked item as a snapshot of bought, and credits the swaps that it earns.
func (m *mutation) savePurchase(item *itemRow, bought content) error {
	purchase := purchaseRow{
		ID:          *item.PurchaseID,
		ListID:      toNullable(item.ListID),
		UserID:      item.PurchasedBy,
		PurchasedAt: *item.PurchasedAt,
		Name:        bought.Name,
		Quantity:    toNullable(bought.Quantity),
		Unit:        toNullable(string(bought.Unit)),
		ProductID:   toNullable(bought.ProductID),
	}
	estimate := m.service.estimateContent(bought)
	if food := estimate.Food; food != nil {
		purchase.FoodID, purchase.FoodGroup = &food.ID, new(string(food.Group))
	}
	item.releaseSwaps(m.now)
	if figures := estimate.Figures; figures != nil {
		purchase.Grade, purchase.MassKg, purchase.TotalCO2Kg = new(string(figures.Grade)), &figures.MassKg, &figures.TotalCO2Kg
		purchase.AvoidedCO2Kg = item.creditSwaps(bought.FoodID, figures.MassKg, m.service.getMassKg(item.Content))
	}
	if err := m.tx.Save([]purchaseRow{purchase}).Error; err != nil {
		return fmt.Errorf("save purchase: %w", err)
	}
	return nil
}

// DeletePurchase removes one of the user's own purchases, of any age, with its saving.
// An item that is still checked for it, on a list that the user is a member of, is unchecked.
func (s *Service) DeletePurchase(ctx context.Context, user account.User, purchaseID uuid.UUID) error {
	selectPurchase := func(tx *gorm.DB) *gorm.DB { return tx.Where("id = ? AND user_id = ?", purchaseID, user.ID) }
	return s.runMutation(ctx, user, Write{}, func(m *mutation) error {
		// The lock orders this write with check-offs. The list may be gone, or the user may have left it.
		err := m.lockList("SELECT * FROM lists WHERE id = (?)", selectPurchase(m.tx).Model(&purchaseRow{}).Select("list_id"))
		if err != nil && !errors.Is(err, ErrListNotFound) {
			return err
		}
		if err := takeRow(selectPurchase(m.tx), &purchaseRow{}, ErrPurchaseNotFound); err != nil {
			return err
		}
		var memberListCount int
		if err := m.tx.Raw("SELECT count(*) "+memberListQuery, m.list.ID, user.ID).Scan(&memberListCount).Error; err != nil {
			return err
		}
		items, err := findItems(m.tx, m.list.ID, "purchase_id = ?", purchaseID)
		if err != nil {
			return err
		}
		m.isChanged = len(items) > 0
		if len(items) == 0 || memberListCount == 0 {
			return selectPurchase(m.tx).Delete(&purchaseRow{}).Error
		}
		m.overrideField(&items[0].PurchasedChangedAt)
		return m.uncheckItem(items[0], true)
	})
}
