package progress

import (
	"cmp"
	"slices"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

const maxSuggestionCount = 3

// foodTotals sums the estimated purchases of one food.
type foodTotals struct {
	foodID        string
	group         catalog.Group
	purchaseCount int
	footprintKg   float64
	massKg        float64
}

// GroupFootprint is the footprint of one food group.
type GroupFootprint struct {
	Group catalog.Group
	// Illustration is that of the group's food with the largest footprint.
	Illustration string
	FootprintKg  float64
}

// Suggestion is a food with a large footprint, and its swap with the biggest saving.
type Suggestion struct {
	Food          *catalog.Food
	FootprintKg   float64
	PurchaseCount int
	Target        *catalog.Food
	Tip           string
	// MonthlySavingKg is the saving per 30 days if every purchase of Food were swapped.
	MonthlySavingKg float64
}

// sumFoods returns the estimated foods, largest footprint first. A food has
// several rows if a catalog update changed its grade.
func sumFoods(foodRows []aggregateRow) []*foodTotals {
	var foods []*foodTotals
	foodsByID := map[string]*foodTotals{}
	for _, row := range foodRows {
		if row.Grade == "" {
			continue
		}
		food := foodsByID[row.FoodID]
		if food == nil {
			food = &foodTotals{foodID: row.FoodID, group: catalog.Group(row.FoodGroup)}
			foodsByID[row.FoodID], foods = food, append(foods, food)
		}
		food.purchaseCount += row.PurchaseCount
		food.footprintKg = roundKg(food.footprintKg + row.FootprintKg)
		food.massKg += row.MassKg
	}
	slices.SortFunc(foods, func(left, right *foodTotals) int {
		return cmp.Or(cmp.Compare(right.footprintKg, left.footprintKg), cmp.Compare(left.foodID, right.foodID))
	})
	return foods
}

// sumGroups returns the groups of foods, largest footprint first.
func (s *Service) sumGroups(foods []*foodTotals) []GroupFootprint {
	var groups []GroupFootprint
	for _, food := range foods {
		index := slices.IndexFunc(groups, func(group GroupFootprint) bool { return group.Group == food.group })
		if index < 0 {
			index = len(groups)
			groups = append(groups, GroupFootprint{Group: food.group, Illustration: s.getIllustration(food.foodID)})
		}
		groups[index].FootprintKg = roundKg(groups[index].FootprintKg + food.footprintKg)
	}
	slices.SortStableFunc(groups, func(left, right GroupFootprint) int { return cmp.Compare(right.FootprintKg, left.FootprintKg) })
	return groups
}

// listSuggestions takes the first of foods that have a swap, which were bought over monthCount months.
func (s *Service) listSuggestions(foods []*foodTotals, userLocale locale.Locale, filter footprint.SwapFilter, monthCount float64) []Suggestion {
	var suggestions []Suggestion
	for _, food := range foods {
		averageAmount := quantity.Amount{Quantity: food.massKg / float64(food.purchaseCount), Unit: quantity.Kilogram}
		source := footprint.EstimateFood(s.foods.GetFood(food.foodID), averageAmount, userLocale.Region)
		options := footprint.ListSwapOptions(source, userLocale, filter)
		index := slices.IndexFunc(options, func(option footprint.SwapOption) bool { return option.IsBiggestSaving })
		if index < 0 {
			continue
		}
		suggestions = append(suggestions, Suggestion{
			Food:            source.Food,
			FootprintKg:     food.footprintKg,
			PurchaseCount:   food.purchaseCount,
			Target:          options[index].Target.Food,
			Tip:             options[index].Tip,
			MonthlySavingKg: roundKg(options[index].SavedCO2Kg * float64(food.purchaseCount) / monthCount),
		})
		if len(suggestions) == maxSuggestionCount {
			break
		}
	}
	return suggestions
}
