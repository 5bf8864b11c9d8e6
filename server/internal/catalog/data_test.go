package catalog_test

import (
	"regexp"
	"slices"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// listEdibleFoods returns every entry except the household goods.
func listEdibleFoods() []*catalog.Food {
	return slices.DeleteFunc(catalog.Load().ListFoods(), func(food *catalog.Food) bool { return food.Group == catalog.GroupNonFood })
}

func TestCatalogHoldsAtLeast800FoodsAnd100HouseholdGoods(t *testing.T) {
	foodCount := len(listEdibleFoods())

	assert.GreaterOrEqual(t, foodCount, 800)
	assert.GreaterOrEqual(t, len(catalog.Load().ListFoods())-foodCount, 100)
}

func TestEveryEntryUsesKnownEnumValues(t *testing.T) {
	idPattern := regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)
	for _, food := range catalog.Load().ListFoods() {
		assert.Regexp(t, idPattern, food.ID)
		assert.Regexp(t, idPattern, food.Illustration, food.ID)
		assert.Contains(t, catalog.ListGroups(), food.Group, food.ID)
		assert.Contains(t, catalog.ListAisles(), food.Aisle, food.ID)
		assert.Subset(t, catalog.ListExclusions(), food.Contains, food.ID)
		for unit := range food.UnitGrams {
			assert.True(t, unit.IsValid() && !unit.IsMeasure(), "%s: unit %q", food.ID, unit)
		}
		for _, swap := range food.Swaps {
			assert.Subset(t, catalog.ListDishes(), swap.Dishes, food.ID)
		}
	}
}

// Two foods that share a name after normalization fail this test, unless the
// matcher tells the spellings apart, as it does "pâté" and "pâtes".
func TestEveryAliasMatchesItsOwnFoodInItsDialect(t *testing.T) {
	for _, food := range catalog.Load().ListFoods() {
		for tag, names := range map[string][]string{"en-US": food.EnglishNames, "en-GB": food.BritishNames, "fr-FR": food.FrenchNames} {
			for _, name := range names {
				assert.Equal(t, food.ID, getID(catalog.Load().Match(name, locale.Parse(tag))), "%s name %q", tag, name)
			}
		}
	}
}

func TestEveryDisplayNameIsReadBackAsItsFood(t *testing.T) {
	for _, tag := range []string{"en-US", "en-GB", "fr-FR"} {
		userLocale := locale.Parse(tag)
		for _, food := range catalog.Load().ListFoods() {
			name := food.GetName(userLocale)

			estimate := footprint.EstimateIngredientText(catalog.Load(), name, userLocale)

			assert.Equal(t, food.ID, getID(estimate.Food), "%s name %q", tag, name)
		}
	}
}

func TestHouseholdGoodsHaveNoFigures(t *testing.T) {
	for _, food := range catalog.Load().ListFoods() {
		assert.Equal(t, food.Group == catalog.GroupNonFood, food.Agribalyse == nil, food.ID)
	}
}

func TestEveryIntensityIsPlausibleForItsGroup(t *testing.T) {
	rangesByGroup := map[catalog.Group][2]float64{
		catalog.GroupBeef: {5, 70}, catalog.GroupLamb: {5, 70}, catalog.GroupPork: {2, 20}, catalog.GroupPoultry: {1, 30},
		catalog.GroupFish: {0.8, 25}, catalog.GroupShellfish: {0.5, 45}, catalog.GroupEgg: {1, 10},
		catalog.GroupMilk: {0.6, 20}, catalog.GroupCheese: {1, 12}, catalog.GroupButterCream: {1, 12},
		catalog.GroupYogurt: {0.8, 5}, catalog.GroupPlantMilk: {0.2, 6}, catalog.GroupLegumeTofu: {0.3, 5},
		catalog.GroupGrainBreadPasta: {0.3, 10}, catalog.GroupVegetable: {0.1, 12}, catalog.GroupFruit: {0.1, 12},
		catalog.GroupNutSeed: {0.5, 10}, catalog.GroupOil: {0.5, 35}, catalog.GroupCoffeeTea: {0.01, 30},
		catalog.GroupChocolateSweets: {0.3, 30}, catalog.GroupBeverage: {0.0001, 30},
		catalog.GroupCondimentSpice: {0.01, 30}, catalog.GroupPrepared: {0.2, 35},
	}
	for _, food := range listEdibleFoods() {
		co2Kg, bounds := food.Agribalyse.GetCO2Kg(), rangesByGroup[food.Group]

		assert.True(t, co2Kg >= bounds[0] && co2Kg <= bounds[1], "%s: %v is outside %v", food.ID, co2Kg, bounds)
		assert.NotEmpty(t, food.Agribalyse.Code, food.ID)
	}
}

func TestEveryMassIsPlausible(t *testing.T) {
	for _, food := range listEdibleFoods() {
		assert.True(t, food.PackageGrams > 0 && food.PackageGrams <= 10_000, "%s: packageGrams %v", food.ID, food.PackageGrams)
		assert.True(t, food.PieceGrams >= 0 && food.PieceGrams <= 10_000, "%s: pieceGrams %v", food.ID, food.PieceGrams)
		assert.True(t, food.Density >= 0 && food.Density <= 1.6, "%s: density %v", food.ID, food.Density)
	}
}

func TestEveryAnimalFoodCarriesItsExclusion(t *testing.T) {
	exclusionsByGroup := map[catalog.Group]catalog.Exclusion{
		catalog.GroupBeef: "meat", catalog.GroupLamb: "meat", catalog.GroupPork: "meat", catalog.GroupPoultry: "meat",
		catalog.GroupFish: "fish", catalog.GroupShellfish: "fish", catalog.GroupEgg: "egg", catalog.GroupMilk: "dairy",
		catalog.GroupCheese: "dairy", catalog.GroupButterCream: "dairy", catalog.GroupYogurt: "dairy",
	}
	for _, food := range listEdibleFoods() {
		if exclusion, isAnimal := exclusionsByGroup[food.Group]; isAnimal {
			assert.Contains(t, food.Contains, exclusion, food.ID)
		}
	}
}

func assertTranslated(t *testing.T, text locale.Text, maxLength int, foodID string) {
	t.Helper()
	for _, translation := range []string{text.EN, text.FR} {
		length := utf8.RuneCountInString(translation)
		assert.True(t, length > 0 && length <= maxLength, "%s: %q has %d characters", foodID, translation, length)
	}
}

func TestEveryEntryHasThreeActionsInBothLanguages(t *testing.T) {
	for _, food := range catalog.Load().ListFoods() {
		assert.Len(t, food.Family.Actions, 3, food.ID)
		for _, action := range food.Family.Actions {
			assertTranslated(t, action, 110, food.ID)
		}
	}
}

func TestEveryFoodHasFourNotesInBothLanguages(t *testing.T) {
	for _, food := range listEdibleFoods() {
		notes := food.Family.Notes
		for _, note := range []locale.Text{notes.Ingredients, notes.Packaging, notes.Sourcing, notes.Manufacturing} {
			assertTranslated(t, note, 75, food.ID)
		}
	}
}

func TestEverySwapHasTipInBothLanguages(t *testing.T) {
	for _, food := range listEdibleFoods() {
		for _, swap := range food.Swaps {
			assertTranslated(t, swap.Tip, 140, food.ID)
		}
	}
}

func TestEverySwapSavesAtLeast20Percent(t *testing.T) {
	for _, food := range listEdibleFoods() {
		for _, swap := range food.Swaps {
			savedShare := 1 - swap.Ratio*swap.Target.Agribalyse.GetCO2Kg()/food.Agribalyse.GetCO2Kg()

			assert.Positive(t, swap.Ratio, "%s to %s", food.ID, swap.Target.ID)
			assert.GreaterOrEqual(t, savedShare, 0.2, "%s to %s", food.ID, swap.Target.ID)
		}
	}
}

func TestEveryFoodWithSwapsOffersOneForItsTypicalPackage(t *testing.T) {
	for _, tag := range []string{"en-US", "fr-FR"} {
		userLocale := locale.Parse(tag)
		for _, food := range listEdibleFoods() {
			source := footprint.EstimateFood(food, quantity.Amount{}, userLocale.Region)

			options := footprint.ListSwapOptions(source, userLocale, footprint.SwapFilter{})

			assert.Len(t, options, len(food.Swaps), "%s in %s", food.ID, tag)
		}
	}
}

func TestEveryFoodGradedCOrWorseHasSwapUnlessItsPackageIsMinor(t *testing.T) {
	const minorPackageCO2Kg = 2
	withoutSensibleSwap := []string{
		// The figure of game is a proxy from a farmed animal, too rough to rank on.
		"venison", "wild-boar", "pheasant",
		// No other food fills the same role.
		"tripe", "sweetbread", "beef-bone", "haggis", "mussels-in-white-wine", "baking-chocolate", "cocoa-powder",
		"hot-chocolate-mix", "milk-powder", "skim-milk-powder", "whey-protein", "infant-formula",
	}
	for _, food := range listEdibleFoods() {
		figures := footprint.EstimateFood(food, quantity.Amount{}, "US").Figures
		if figures.Grade >= footprint.GradeC && figures.TotalCO2Kg >= minorPackageCO2Kg && !slices.Contains(withoutSensibleSwap, food.ID) {
			assert.NotEmpty(t, food.Swaps, food.ID)
		}
	}
}

func TestBulkStaplesHaveSwaps(t *testing.T) {
	for _, id := range []string{"whole-milk", "semi-skimmed-milk", "white-rice", "bottled-water"} {
		assert.NotEmpty(t, catalog.Load().GetFood(id).Swaps, id)
	}
}

func getID(food *catalog.Food) string {
	if food == nil {
		return ""
	}
	return food.ID
}
