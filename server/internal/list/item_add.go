package list

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/quantity"
)

// NewItem is an item to add. Only ID and Text are required.
type NewItem struct {
	ID uuid.UUID
	// Text is parsed into a name and an amount, unless ProductID is set.
	Text string
	// FoodID replaces the matched food, or the product's.
	FoodID    string
	ProductID string
	// Quantity and Unit replace the parsed amount.
	Quantity *float64
	Unit     string
}

// AddItem parses, matches and adds an item. If the list already has newItem.ID, it returns that item.
func (s *Service) AddItem(ctx context.Context, user account.User, listID uuid.UUID, newItem NewItem, write Write) (Item, error) {
	itemContent, err := s.parseNewItem(ctx, user, newItem)
	if err != nil {
		return Item{}, err
	}
	return s.insertItem(ctx, user, ItemKey{ListID: listID, ItemID: newItem.ID}, write, func(m *mutation) (content, error) {
		if itemContent.FoodID == "" && itemContent.ProductID == "" {
			itemContent.FoodID, err = m.matchFoodID(itemContent)
		}
		return itemContent, err
	})
}

// BuyAgain adds an unpurchased copy of source, without its swaps, as newItemID.
func (s *Service) BuyAgain(ctx context.Context, user account.User, source ItemKey, newItemID uuid.UUID, write Write) (Item, error) {
	return s.insertItem(ctx, user, ItemKey{ListID: source.ListID, ItemID: newItemID}, write, func(m *mutation) (content, error) {
		sourceItem, err := m.getItem(source.ItemID)
		if err != nil {
			return content{}, err
		}
		return sourceItem.Content, nil
	})
}

// insertItem is idempotent by key, so it takes only the time from write.
func (s *Service) insertItem(
	ctx context.Context, user account.User, key ItemKey, write Write, getContent func(*mutation) (content, error),
) (Item, error) {
	return s.writeItem(ctx, user, key.ListID, Write{ChangedAt: write.ChangedAt}, func(m *mutation) (*itemRow, error) {
		if item, err := m.getItem(key.ItemID); !errors.Is(err, ErrItemNotFound) {
			return item, err
		}
		if err := m.checkItemLimit(1); err != nil {
			return nil, err
		}
		itemContent, err := getContent(m)
		if err != nil {
			return nil, err
		}
		item := m.newItem(key.ItemID, itemContent)
		return item, m.saveItems(item)
	})
}

// parseNewItem leaves FoodID empty if the name still has to be matched.
func (s *Service) parseNewItem(ctx context.Context, user account.User, newItem NewItem) (content, error) {
	product, err := s.findProduct(ctx, user, newItem.ProductID)
	if err != nil {
		return content{}, err
	}
	var result content
	if product == nil {
		line := quantity.Parse(normalizeText(newItem.Text), user.GetLocale())
		if line.Amount.IsZero() && quantity.HasOutOfRangeSize(line.Name, user.GetLocale()) {
			return content{}, ErrInvalidQuantity
		}
		result = newContent(line.Name, "", line.Amount, user.Region)
	} else {
		onePackage := quantity.Amount{Quantity: 1, Unit: quantity.Package}
		result = newContent(truncateItemName(newItem.Text), "", onePackage, user.Region).withProduct(newItem.ProductID, *product)
	}
	if result.Name, err = normalizeName(result.Name, MaxItemNameLength, ErrInvalidItemName); err != nil {
		return content{}, err
	}
	if newItem.FoodID != "" {
		result.FoodID = newItem.FoodID
	}
	if newItem.Quantity != nil {
		unit, err := parseUnit(newItem.Unit, user.GetLocale())
		if err := errors.Join(validateQuantity(*newItem.Quantity), err); err != nil {
			return content{}, err
		}
		result = result.withQuantity(*newItem.Quantity, unit, user.Region)
	}
	return result, s.validateFoodID(newItem.FoodID)
}
