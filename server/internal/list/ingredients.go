package list

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/quantity"
)

// Ingredient is a recipe line to add to a list, already scaled to the servings.
type Ingredient struct {
	// Name is shortened to MaxItemNameLength.
	Name string
	// FoodID is empty for a line that matches no food.
	FoodID string
	// Amount is read in the user's region. It may be zero, as for "salt to taste".
	Amount quantity.Amount
	// SwappedFrom is the original line if a recipe variant replaced it.
	SwappedFrom *Ingredient
}

// IngredientCounts says what AddIngredients did. Both counts are 0 for a replay.
type IngredientCounts struct {
	AddedCount  int
	MergedCount int
}

// AddIngredients adds all of ingredients or none, once per mutationID. An amount
// merges into an unpurchased item of the same food, and SwappedFrom is recorded
// as a swap that counts once the item is bought.
func (s *Service) AddIngredients(
	ctx context.Context, user account.User, listID, mutationID uuid.UUID, ingredients []Ingredient,
) (IngredientCounts, error) {
	var counts IngredientCounts
	err := s.mutateList(ctx, user, listID, Write{MutationID: &mutationID}, func(m *mutation) error {
		items, err := findLiveItems(m.tx, listID)
		if err != nil {
			return err
		}
		changedItems := map[*itemRow]bool{}
		for _, ingredient := range ingredients {
			added, err := m.toContent(ingredient)
			if err != nil {
				return err
			}
			item := m.mergeIngredient(items, added)
			if item == nil {
				item = m.newItem(uuid.New(), added)
				items = append(items, item)
				counts.AddedCount++
			} else {
				counts.MergedCount++
			}
			changedItems[item] = true
			if err := m.recordIngredientSwap(item, ingredient.SwappedFrom, added); err != nil {
				return err
			}
		}
		if len(items) > MaxItemCount {
			return ErrTooManyItems
		}
		return m.saveItems(slices.DeleteFunc(items, func(item *itemRow) bool { return !changedItems[item] })...)
	})
	if err != nil {
		return IngredientCounts{}, err
	}
	return counts, nil
}

func (m *mutation) toContent(ingredient Ingredient) (content, error) {
	amount := ingredient.Amount
	var errQuantity error
	if amount.Quantity != 0 {
		errQuantity = validateQuantity(amount.Quantity)
		amount.Quantity = quantity.Round(amount.Quantity)
	}
	name, errName := normalizeName(truncateItemName(ingredient.Name), MaxItemNameLength, ErrInvalidItemName)
	err := errors.Join(errName, errQuantity, m.service.validateFoodID(ingredient.FoodID))
	return newContent(name, ingredient.FoodID, amount, m.user.Region), err
}

// mergeIngredient returns the item that now covers added, or nil. A line without an amount adds nothing to it.
func (m *mutation) mergeIngredient(items []*itemRow, added content) *itemRow {
	key := added.getDuplicateKey()
	for _, item := range items {
		if item.isPurchased() || item.Content.getDuplicateKey() != key {
			continue
		}
		if added.getAmount().IsZero() || m.mergeContent(item, added) {
			return item
		}
	}
	return nil
}

// recordIngredientSwap records nothing for a line without an amount, whose saving would be a guess.
func (m *mutation) recordIngredientSwap(item *itemRow, original *Ingredient, added content) error {
	if original == nil || original.Amount.IsZero() || added.getAmount().IsZero() {
		return nil
	}
	from, err := m.toContent(*original)
	if err != nil {
		return err
	}
	if swap := m.newSwap(uuid.New(), item, from, added); swap != nil && swap.getSavedCO2Kg() > 0 {
		item.swaps = append(item.swaps, swap)
	}
	return nil
}
