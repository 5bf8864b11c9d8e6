package list

import (
	"context"
	"errors"

	"punnet/server/internal/account"
	"punnet/server/internal/quantity"
)

// ItemUpdate holds the fields to change. A nil field stays as it is.
type ItemUpdate struct {
	// Name is matched to a food again, unless FoodID or ProductID comes with it.
	Name *string
	// FoodID is a correction, which is remembered for the user. "" means no food.
	FoodID *string
	// ProductID, if not empty, makes the item that product.
	ProductID string
	Quantity  *float64
	// ClearsQuantity removes the quantity, and the unit unless Unit is set.
	ClearsQuantity bool
	// Unit is "" for a count.
	Unit      *string
	Purchased *bool
	// Seen is the item as the shopper saw it when checking it. Nil means as it was at the time of the write.
	Seen *SeenItem
}

// UpdateItem applies the fields of update that are later than the stored ones. A deleted item stays deleted.
// A check-off writes its purchase even if the list was deleted meanwhile.
func (s *Service) UpdateItem(ctx context.Context, user account.User, key ItemKey, update ItemUpdate, write Write) (Item, error) {
	if err := s.normalizeItemUpdate(user, &update); err != nil {
		return Item{}, err
	}
	product, err := s.findProduct(ctx, user, update.ProductID)
	if err != nil {
		return Item{}, err
	}
	result, err := s.mutateItem(ctx, user, key, write, func(m *mutation, item *itemRow) error {
		// The amount comes first, because it is evidence for matching a new name.
		edited, err := m.editIdentity(item, m.editAmount(item, update), update, product)
		if err != nil {
			return err
		}
		if err := m.replaceContent(item, edited); err != nil {
			return err
		}
		if update.Purchased != nil {
			if err := m.setPurchased(item, *update.Purchased, update.Seen); err != nil {
				return err
			}
		}
		if !m.isChanged {
			return nil
		}
		return m.saveItems(item)
	})
	switch {
	case update.Purchased == nil:
		return result, err
	case errors.Is(err, errListDeleted):
		return result, nil
	case errors.Is(err, ErrListNotFound), errors.Is(err, ErrItemNotFound):
		return s.setUnlistedPurchase(ctx, user, key, update, write, err)
	default:
		return result, err
	}
}

func (s *Service) normalizeItemUpdate(user account.User, update *ItemUpdate) error {
	if update.Name != nil {
		name, err := normalizeName(*update.Name, MaxItemNameLength, ErrInvalidItemName)
		if err != nil {
			return err
		}
		update.Name = &name
	}
	if update.Unit != nil {
		unit, err := parseUnit(*update.Unit, user.GetLocale())
		if err != nil {
			return err
		}
		update.Unit = new(string(unit))
	}
	if update.Quantity != nil {
		if err := validateQuantity(*update.Quantity); err != nil {
			return err
		}
	}
	if update.FoodID != nil {
		return s.validateFoodID(*update.FoodID)
	}
	return nil
}

// editIdentity returns current with the name, food and product of update, if they win.
func (m *mutation) editIdentity(item *itemRow, current content, update ItemUpdate, product *Product) (content, error) {
	if update.Name == nil && update.FoodID == nil && product == nil {
		return current, nil
	}
	edited, err := m.buildIdentity(current, update, product)
	if err != nil || !m.claimField(&item.IdentityChangedAt, current.getIdentityKey(), edited.getIdentityKey()) {
		return current, err
	}
	if update.FoodID != nil && edited.FoodID != current.FoodID {
		return edited, m.saveCorrection(edited.Name, edited.FoodID)
	}
	return edited, nil
}

func (m *mutation) buildIdentity(current content, update ItemUpdate, product *Product) (edited content, err error) {
	edited = current
	if product != nil {
		edited = edited.withProduct(update.ProductID, *product)
		edited.Name = product.Name
	}
	if update.Name != nil {
		edited.Name = *update.Name
	}
	isRenamed := product == nil && getNameKey(edited.Name) != getNameKey(current.Name)
	if isRenamed {
		edited = edited.withoutProduct()
	}
	if update.FoodID != nil {
		edited.FoodID = *update.FoodID
	} else if isRenamed {
		edited.FoodID, err = m.matchFoodID(edited)
	}
	return edited, err
}

// editAmount returns the item's content with the quantity and unit of update, if they win.
func (m *mutation) editAmount(item *itemRow, update ItemUpdate) content {
	current := item.Content
	if update.Quantity == nil && update.Unit == nil && !update.ClearsQuantity {
		return current
	}
	value, unit := current.Quantity, current.Unit
	if update.ClearsQuantity {
		value, unit = 0, quantity.NoUnit
	}
	if update.Quantity != nil {
		value = *update.Quantity
	}
	if update.Unit != nil {
		unit = quantity.Unit(*update.Unit)
	}
	edited := current.withQuantity(value, unit, m.user.Region)
	if !m.claimField(&item.AmountChangedAt, current.getAmountKey(), edited.getAmountKey()) {
		return current
	}
	return edited
}

// replaceContent applies an edit by hand, and carries it to the item's swaps and purchase.
func (m *mutation) replaceContent(item *itemRow, edited content) error {
	previous := item.Content
	if edited == previous {
		return nil
	}
	item.Content = edited
	if !item.IsDeleted {
		m.markReportStale()
	}
	if edited.FoodID == previous.FoodID {
		item.scaleSwaps(m.service.getMassKg(previous), m.service.getMassKg(edited))
	}
	if m.isPurchaseEditable(item) {
		return m.savePurchase(item, edited)
	}
	item.removeReplacedSwaps(m.now)
	return nil
}
