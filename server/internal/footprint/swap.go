package footprint

import (
	"slices"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
)

// MinSavedShare is the smallest share of an item's total that a swap must save.
const MinSavedShare = 0.2

// SwapKey identifies one suggestion, which a user can hide with "Not for us".
type SwapKey struct {
	FromFoodID string
	ToFoodID   string
}

// SwapFilter restricts swap options. The zero value allows every option on a list.
type SwapFilter struct {
	Exclusions []catalog.Exclusion
	Hidden     []SwapKey
	// IsRecipe keeps only the options that suit Dish, which is empty for a recipe of unknown kind.
	IsRecipe bool
	Dish     catalog.Dish
}

// SwapOption is a lower-impact replacement for an item.
type SwapOption struct {
	// Target is the replacement: its display name, food, shoppable amount and figures, none of them nil.
	Target     Estimate
	SavedCO2Kg float64
	// SavedShare is SavedCO2Kg over the total of the source, at least MinSavedShare.
	SavedShare float64
	// Tip is one line on how to use the replacement.
	Tip string
	// Dishes limits the option to these kinds of recipe. Empty means any recipe.
	Dishes []catalog.Dish
	// Among the returned options exactly one is the closest match and exactly
	// one is the biggest saving. One option can be both.
	IsClosestMatch  bool
	IsBiggestSaving bool
}

// ListSwapOptions returns the options for source that pass filter and save at
// least MinSavedShare at their rounded amount, closest match first. Savings are
// measured against source.Figures. The result is never nil.
func ListSwapOptions(source Estimate, userLocale locale.Locale, filter SwapFilter) []SwapOption {
	options := []SwapOption{}
	if source.Food == nil || source.Figures == nil || source.Figures.TotalCO2Kg <= 0 {
		return options
	}
	biggestIndex := 0
	for _, swap := range source.Food.Swaps {
		if !filter.allowsSwap(source.Food, swap) {
			continue
		}
		option := newSwapOption(source, swap, userLocale, coarseRounding)
		if option.SavedShare < MinSavedShare {
			// Rounding up can cancel a narrow saving.
			option = newSwapOption(source, swap, userLocale, fineRounding)
		}
		if option.SavedShare < MinSavedShare {
			continue
		}
		options = append(options, option)
		if option.SavedCO2Kg > options[biggestIndex].SavedCO2Kg {
			biggestIndex = len(options) - 1
		}
	}
	if len(options) > 0 {
		options[0].IsClosestMatch = true
		options[biggestIndex].IsBiggestSaving = true
	}
	return options
}

func (f SwapFilter) allowsSwap(source *catalog.Food, swap catalog.Swap) bool {
	return swap.Target != source &&
		swap.Target.Agribalyse != nil &&
		!swap.Target.ContainsAny(f.Exclusions) &&
		!slices.Contains(f.Hidden, SwapKey{FromFoodID: source.ID, ToFoodID: swap.Target.ID}) &&
		(!f.IsRecipe || swap.SuitsDish(f.Dish))
}

func newSwapOption(source Estimate, swap catalog.Swap, userLocale locale.Locale, limits rounding) SwapOption {
	amount := getEquivalentAmount(source, swap, userLocale.Region, limits)
	target := EstimateFood(swap.Target, amount, userLocale.Region)
	target.Name = swap.Target.GetName(userLocale)
	savedCO2Kg := roundFigure(source.Figures.TotalCO2Kg - target.Figures.TotalCO2Kg)
	return SwapOption{
		Target:     target,
		SavedCO2Kg: savedCO2Kg,
		SavedShare: savedCO2Kg / source.Figures.TotalCO2Kg,
		Tip:        swap.Tip.In(userLocale.Language),
		Dishes:     swap.Dishes,
	}
}
