package footprint_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

func listOptions(tag, text string, filter footprint.SwapFilter) []footprint.SwapOption {
	return footprint.ListSwapOptions(estimateItem(tag, text), locale.Parse(tag), filter)
}

func listTargetIDs(text string, filter footprint.SwapFilter) []string {
	ids := []string{}
	for _, option := range listOptions("en-US", text, filter) {
		ids = append(ids, option.Target.Food.ID)
	}
	return ids
}

func getOption(t *testing.T, tag, text, targetID string) footprint.SwapOption {
	t.Helper()
	options := listOptions(tag, text, footprint.SwapFilter{})
	index := slices.IndexFunc(options, func(option footprint.SwapOption) bool { return option.Target.Food.ID == targetID })
	require.GreaterOrEqual(t, index, 0, "no option %s for %q", targetID, text)
	return options[index]
}

func TestSwapOptionSavesDifferenceOfTotals(t *testing.T) {
	option := getOption(t, "en-GB", "beef mince 0.5 kg", "dry-lentils")

	assert.InDelta(t, 0.5*35.7-0.25*0.581, option.SavedCO2Kg, 0.02)
}

func TestSwapOptionHasShoppableAmount(t *testing.T) {
	for _, testCase := range []struct {
		tag, text, targetID string
		quantity            float64
		unit                quantity.Unit
	}{
		{"en-GB", "beef mince 0.5 kg", "dry-lentils", 250, quantity.Gram},
		{"en-GB", "beef mince 750 g", "ground-chicken", 750, quantity.Gram},
		{"en-GB", "beef mince", "dry-lentils", 250, quantity.Gram},
		{"en-US", "1 lb ground beef", "dry-lentils", 8, quantity.Ounce},
		{"en-US", "1.5 lb ground beef", "ground-chicken", 1.5, quantity.Pound},
		{"en-US", "ground beef", "dry-lentils", 9, quantity.Ounce},
		{"en-US", "1 gallon whole milk", "oat-milk", 1, quantity.Gallon},
		{"en-US", "2 cups whole milk", "oat-milk", 2, quantity.Cup},
		{"fr-FR", "lait entier", "oat-milk", 1, quantity.Liter},
		{"en-US", "4 beef burgers", "turkey-burger", 4, quantity.NoUnit},
	} {
		t.Run(testCase.tag+" "+testCase.text+" to "+testCase.targetID, func(t *testing.T) {
			option := getOption(t, testCase.tag, testCase.text, testCase.targetID)

			assert.Equal(t, quantity.Amount{Quantity: testCase.quantity, Unit: testCase.unit}, option.Target.Amount)
		})
	}
}

func TestSwapOptionIsInUserLanguage(t *testing.T) {
	option := getOption(t, "fr-FR", "500 g de bœuf haché", "dry-lentils")

	assert.Contains(t, option.Target.Name, "Lentilles")
	assert.Contains(t, option.Tip, "mijoter")
}

func TestListSwapOptionsFlagsClosestMatchAndBiggestSaving(t *testing.T) {
	var flags [][2]bool
	for _, option := range listOptions("en-US", "500 g ground beef", footprint.SwapFilter{}) {
		flags = append(flags, [2]bool{option.IsClosestMatch, option.IsBiggestSaving})
	}

	assert.Equal(t, [][2]bool{{true, false}, {false, false}, {false, true}}, flags)
}

func TestListSwapOptionsOmitsExcludedFoods(t *testing.T) {
	filter := footprint.SwapFilter{Exclusions: []catalog.Exclusion{catalog.ExclusionMeat, catalog.ExclusionSoy}}

	assert.Equal(t, []string{"dry-lentils"}, listTargetIDs("ground beef", filter))
}

func TestListSwapOptionsOmitsHiddenSuggestionOfThatFoodOnly(t *testing.T) {
	filter := footprint.SwapFilter{Hidden: []footprint.SwapKey{
		{FromFoodID: "ground-beef", ToFoodID: "dry-lentils"},
		{FromFoodID: "ground-lamb", ToFoodID: "ground-chicken"},
	}}

	assert.Equal(t, []string{"ground-chicken", "plant-based-mince"}, listTargetIDs("ground beef", filter))
}

func TestListSwapOptionsInRecipeDependOnDish(t *testing.T) {
	assert.Contains(t, listTargetIDs("ground beef", footprint.SwapFilter{IsRecipe: true, Dish: catalog.DishSauce}), "dry-lentils")
	assert.NotContains(t, listTargetIDs("ground beef", footprint.SwapFilter{IsRecipe: true, Dish: catalog.DishPatty}), "dry-lentils")
}

func TestListSwapOptionsOmitsOptionThatSavesLessThan20Percent(t *testing.T) {
	source := estimateItem("en-US", "1 kg ground beef")
	source.Figures = footprint.NewFigures(0.35, footprint.Mass{Kg: 1})

	assert.Empty(t, footprint.ListSwapOptions(source, locale.Parse("en-US"), footprint.SwapFilter{}))
}

func TestListSwapOptionsIsEmptyForItemWithoutFigures(t *testing.T) {
	assert.Equal(t, []footprint.SwapOption{}, listOptions("en-US", "birthday candles", footprint.SwapFilter{}))
}

func TestEverySwapOptionIsNearEquivalentMassAtAnyAmount(t *testing.T) {
	amounts := []quantity.Amount{
		{}, {Quantity: 1}, {Quantity: 3, Unit: quantity.Slice}, {Quantity: 2, Unit: quantity.Can}, {Quantity: 30, Unit: quantity.Gram},
		{Quantity: 2.5, Unit: quantity.Pound}, {Quantity: 1, Unit: quantity.Teaspoon}, {Quantity: 0.33, Unit: quantity.Liter},
	}
	for _, food := range catalog.Load().ListFoods() {
		for _, amount := range amounts {
			source := footprint.EstimateFood(food, amount, "US")
			for _, option := range footprint.ListSwapOptions(source, locale.Parse("en-US"), footprint.SwapFilter{}) {
				swap := food.Swaps[slices.IndexFunc(food.Swaps, func(swap catalog.Swap) bool { return swap.Target == option.Target.Food })]

				assert.InEpsilon(t, source.Figures.MassKg*swap.Ratio, option.Target.Figures.MassKg, 0.251, "%v of %s to %s", amount, food.ID, swap.Target.ID)
			}
		}
	}
}
