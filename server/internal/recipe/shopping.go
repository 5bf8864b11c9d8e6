package recipe

import (
	"cmp"
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/footprint"
	"punnet/server/internal/list"
	"punnet/server/internal/recipe/variant"
)

// Selection says what to add to which list. Its zero fields take their defaults:
// the chosen variant, the recipe's servings, and every ingredient but the staples.
type Selection struct {
	ListID      uuid.UUID
	MutationID  uuid.UUID
	Level       variant.Level
	Servings    int
	LineIndexes []int
}

// AddToList adds the selected ingredients to a list, once per MutationID.
func (s *Service) AddToList(ctx context.Context, user account.User, id uuid.UUID, selection Selection) (list.IngredientCounts, error) {
	record, err := findRecord(s.Database.WithContext(ctx), user.ID, id)
	if err != nil {
		return list.IngredientCounts{}, err
	}
	summaries, err := s.analyseRecords(ctx, user, record)
	if err != nil {
		return list.IngredientCounts{}, err
	}
	ingredients := summaries[0].GetVariant(cmp.Or(selection.Level, record.ChosenLevel)).Ingredients
	for _, lineIndex := range selection.LineIndexes {
		if !slices.ContainsFunc(ingredients, func(ingredient variant.Ingredient) bool { return ingredient.LineIndex == lineIndex }) {
			return list.IngredientCounts{}, ErrInvalidSelection
		}
	}
	factor := float64(cmp.Or(selection.Servings, record.GetServings())) / float64(record.GetServings())
	var items []list.Ingredient
	for _, ingredient := range ingredients {
		if !selection.includesIngredient(ingredient) {
			continue
		}
		item := toListIngredient(ingredient.Estimate, factor)
		if ingredient.Swap != nil {
			item.SwappedFrom = new(toListIngredient(ingredient.Swap.From, factor))
		}
		items = append(items, item)
	}
	return s.Lists.AddIngredients(ctx, user, selection.ListID, selection.MutationID, items)
}

func (s Selection) includesIngredient(ingredient variant.Ingredient) bool {
	if s.LineIndexes == nil {
		return !ingredient.IsStaple()
	}
	return slices.Contains(s.LineIndexes, ingredient.LineIndex)
}

// toListIngredient rounds a count up, since shops sell no half lemons or cans.
func toListIngredient(estimate footprint.Estimate, factor float64) list.Ingredient {
	const roundingError = 1e-9
	item := list.Ingredient{Name: estimate.Name, Amount: estimate.Amount.Scale(factor)}
	if item.Amount.Quantity > 0 && !item.Amount.Unit.IsMeasure() {
		item.Amount.Quantity = math.Ceil(item.Amount.Quantity - roundingError)
	}
	if estimate.Food != nil {
		item.FoodID = estimate.Food.ID
	}
	return item
}
