package variant_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe/variant"
)

func newInput(title string, lines ...string) variant.Input {
	input := variant.Input{Title: title, Locale: locale.Parse("en-GB")}
	for _, line := range lines {
		input.Lines = append(input.Lines, variant.Line{Text: line})
	}
	return input
}

func analyseRecipe(title string, lines ...string) variant.Analysis {
	return variant.Analyse(catalog.Load(), newInput(title, lines...))
}

func listSwapTargets(version variant.Variant) []string {
	targets := []string{}
	for _, ingredient := range version.Ingredients {
		if ingredient.Swap != nil {
			targets = append(targets, ingredient.Food.ID)
		}
	}
	return targets
}

func TestBetterMakesClosestSwapOfLargestContributor(t *testing.T) {
	analysis := analyseRecipe("Bolognese", "500 g beef mince", "30 g butter", "400 g spaghetti")

	assert.Equal(t, []string{"ground-chicken"}, listSwapTargets(analysis.Better))
}

func TestBetterSwapsAtMostTwoFoods(t *testing.T) {
	analysis := analyseRecipe("Mixed grill", "500 g beef mince", "400 g lamb chops", "300 g beef steak")

	assert.Len(t, listSwapTargets(analysis.Better), 2)
}

func TestBestMakesLightestSwapOfEveryFood(t *testing.T) {
	analysis := analyseRecipe("Bolognese", "500 g beef mince", "30 g butter", "400 g spaghetti")

	assert.Equal(t, []string{"dry-lentils", "olive-oil"}, listSwapTargets(analysis.Best))
}

func TestSwapReplacesFoodOnEveryLine(t *testing.T) {
	analysis := analyseRecipe("Apple crumble", "200 g butter", "5 g butter")

	assert.Equal(t, []string{"margarine", "margarine"}, listSwapTargets(analysis.Better))
}

func TestBestOffersNoSwapThatBreaksDish(t *testing.T) {
	for name, testCase := range map[string]struct{ title, line, step, unexpectedFoodID string }{
		"steak":            {"Steak with lentil stew", "2 beef steaks", "Simmer the sauce.", "dry-lentils"},
		"burger":           {"Smash burgers", "500 g beef mince", "Fry.", "dry-lentils"},
		"shaped in sauce":  {"Gran’s supper", "500 g beef mince", "Shape into small balls and simmer.", "dry-lentils"},
		"omelette":         {"Cheese omelette", "3 eggs", "Fry.", "ground-flaxseed"},
		"French omelette":  {"Omelette aux herbes", "3 œufs", "Cuire.", "ground-flaxseed"},
		"sponge":           {"Victoria sponge cake", "3 eggs", "Bake.", "ground-flaxseed"},
		"many eggs":        {"Almond cake", "6 eggs", "Bake.", "ground-flaxseed"},
		"whipped whites":   {"Fluffy pancakes", "2 eggs", "Beat the whites to stiff peaks.", "ground-flaxseed"},
		"named in title":   {"Pork fried rice", "300 g jasmine rice", "Fry.", "pearl-barley"},
		"simmered dessert": {"Berry cheesecake", "100 g butter", "Simmer the berries.", "olive-oil"},
		"whipped cream":    {"Trifle", "500 ml double cream", "Whip the cream.", "coconut-cream"},
	} {
		t.Run(name, func(t *testing.T) {
			input := newInput(testCase.title, testCase.line)
			input.Steps = []string{testCase.step}

			best := variant.Analyse(catalog.Load(), input).Best

			require.Equal(t, 1, best.EstimatedCount)
			assert.NotContains(t, listSwapTargets(best), testCase.unexpectedFoodID)
		})
	}
}

func TestBestReplacesBindingEggsInBaking(t *testing.T) {
	assert.Equal(t, []string{"ground-flaxseed"}, listSwapTargets(analyseRecipe("Oat cookies", "2 eggs", "200 g oats").Best))
}

func TestLineWithoutAmountIsNotSwapped(t *testing.T) {
	assert.Empty(t, listSwapTargets(analyseRecipe("Bolognese", "beef mince").Best))
}

func TestSwapsRespectExclusions(t *testing.T) {
	input := newInput("Bolognese", "500 g beef mince")
	input.SwapFilter.Exclusions = []catalog.Exclusion{catalog.ExclusionMeat, catalog.ExclusionSoy}

	assert.Equal(t, []string{"dry-lentils"}, listSwapTargets(variant.Analyse(catalog.Load(), input).Better))
}

func TestLightRecipeSaysSo(t *testing.T) {
	assert.True(t, analyseRecipe("Carrot soup", "1 kg carrots", "1 onion").IsAlreadyLight)
}

func TestHeavyRecipeWithoutSwapsIsNotCalledLight(t *testing.T) {
	assert.False(t, analyseRecipe("Steak tartare", "300 g beef steak").IsAlreadyLight)
}

func TestRecipeOfUnknownFoodsHasNoFigures(t *testing.T) {
	assert.Nil(t, analyseRecipe("Potion", "2 zzyzx", "1 l water").Best.Figures)
}

func TestKeyIngredientsAreLargestContributorsInOrder(t *testing.T) {
	analysis := analyseRecipe("Gratin", "1 onion", "500 g cheddar, grated", "500 g beef mince")

	assert.Equal(t, []string{"Beef mince", "Cheddar"}, analysis.KeyIngredients)
}

func TestHeadingBecomesSectionOfFollowingIngredients(t *testing.T) {
	ingredients := analyseRecipe("Pie", "For the dough:", "200 g flour").Original.Ingredients

	require.Len(t, ingredients, 1)
	assert.Equal(t, "For the dough", ingredients[0].Section)
}

func TestWaterAndSeasoningAreStaples(t *testing.T) {
	for _, line := range []string{"2 l water", "boiling water", "salt to taste", "1 tsp sea salt", "salt and pepper", "Sel, poivre", "20 cl d’eau"} {
		assert.True(t, analyseRecipe("Soup", line).Original.Ingredients[0].IsStaple(), line)
	}
}

func TestVariantsNeverGetHeavier(t *testing.T) {
	foods := catalog.Load()
	var swappableFoods []*catalog.Food
	for _, food := range foods.ListFoods() {
		if len(food.Swaps) > 0 {
			swappableFoods = append(swappableFoods, food)
		}
	}
	rapid.Check(t, func(t *rapid.T) {
		input := newInput(rapid.SampledFrom([]string{"Stew", "Burger", "Cake", "Salad", "Stir-fry", "Supper"}).Draw(t, "title"))
		input.SwapFilter = footprint.SwapFilter{Exclusions: rapid.SliceOfN(rapid.SampledFrom(catalog.ListExclusions()), 0, 3).Draw(t, "exclusions")}
		for _, index := range rapid.SliceOfN(rapid.IntRange(0, len(swappableFoods)-1), 1, 12).Draw(t, "foods") {
			text := fmt.Sprintf("%d %s food", rapid.IntRange(1, 900).Draw(t, "quantity"), rapid.SampledFrom([]string{"g", "tbsp", ""}).Draw(t, "unit"))
			input.Lines = append(input.Lines, variant.Line{Text: text, ChosenFoodID: &swappableFoods[index].ID})
		}

		analysis := variant.Analyse(foods, input)

		original, better, best := analysis.Original.Figures, analysis.Better.Figures, analysis.Best.Figures
		assert.IsNonDecreasing(t, []float64{best.TotalCO2Kg, better.TotalCO2Kg, original.TotalCO2Kg})
		assert.IsNonDecreasing(t, []int{best.Grade.GetRank(), better.Grade.GetRank(), original.Grade.GetRank()})
	})
}
