package footprint_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
)

func estimateItem(tag, text string) footprint.Estimate {
	return footprint.EstimateText(catalog.Load(), text, locale.Parse(tag))
}

func estimateIngredient(text string) footprint.Estimate {
	return footprint.EstimateIngredientText(catalog.Load(), text, locale.Parse("en-US"))
}

func TestGetGradeOnBothSidesOfEachThreshold(t *testing.T) {
	for co2Kg, expected := range map[float64]footprint.Grade{
		0: "A", 0.999: "A", 1: "B", 2.499: "B", 2.5: "C", 4.999: "C", 5: "D", 9.999: "D", 10: "E", 19.999: "E", 20: "F", 100: "F",
	} {
		assert.Equal(t, expected, footprint.GetGrade(co2Kg), "%v kg CO2e per kg", co2Kg)
	}
}

func TestGradeRanksRunFromOneToSix(t *testing.T) {
	for index, grade := range []footprint.Grade{"A", "B", "C", "D", "E", "F"} {
		assert.Equal(t, index+1, grade.GetRank())
		assert.Equal(t, grade, footprint.GetGradeByRank(index+1))
	}
}

func TestEstimateTextConvertsAmountToMass(t *testing.T) {
	for _, testCase := range []struct {
		tag, text  string
		expectedKg float64
	}{
		{"en-US", "1 lb ground beef", 0.454},
		{"en-US", "oat milk 1 L", 1.03},
		{"en-GB", "1 pint milk", 0.585},
		{"en-US", "1 pint milk", 0.487},
		{"en-US", "a dozen eggs", 0.684},
		{"en-US", "2 sticks butter", 0.226},
		{"en-US", "2 cans chickpeas", 0.8},
		{"en-US", "2 (8 ounce) cans chickpeas", 0.454},
		{"en-US", "can of chickpeas", 0.4},
		{"en-US", "4 (5 ounce) salmon fillets", 0.567},
		{"en-US", "2 chicken breasts 400 g", 0.4},
		{"en-US", "16 whole (227 grams) graham crackers", 0.227},
	} {
		t.Run(testCase.tag+" "+testCase.text, func(t *testing.T) {
			figures := estimateItem(testCase.tag, testCase.text).Figures

			assert.InDelta(t, testCase.expectedKg, figures.MassKg, 0.001)
			assert.False(t, figures.IsMassAssumed)
		})
	}
}

func TestEstimateTextAssumesTypicalPackageWithoutMass(t *testing.T) {
	for text, expectedKg := range map[string]float64{"ground beef": 0.5, "2 pasta": 1, "2 packs butter": 0.5, "cola 12 pack": 4.2} {
		t.Run(text, func(t *testing.T) {
			figures := estimateItem("en-US", text).Figures

			assert.Equal(t, expectedKg, figures.MassKg)
			assert.True(t, figures.IsMassAssumed)
		})
	}
}

func TestEstimateTextGivesNoFiguresForUnknownName(t *testing.T) {
	assert.Equal(t, footprint.Estimate{Name: "gift for mom"}, estimateItem("en-US", "gift for mom"))
}

func TestEstimateTextGivesHouseholdGoodAisleButNoFigures(t *testing.T) {
	estimate := estimateItem("en-US", "toilet paper")

	assert.Equal(t, catalog.AisleHousehold, estimate.Food.Aisle)
	assert.Nil(t, estimate.Figures)
}

func TestEstimateTextReadsPlainWaterAsBottled(t *testing.T) {
	assert.Equal(t, "bottled-water", estimateItem("fr-FR", "6 bouteilles d'eau").Food.ID)
}

func TestEstimateIngredientTextGivesWaterNoMass(t *testing.T) {
	figures := estimateIngredient("2 L water").Figures

	assert.Zero(t, figures.MassKg)
	assert.Zero(t, figures.TotalCO2Kg)
}

func TestEstimateIngredientTextAssumesPortionWithoutAmount(t *testing.T) {
	for text, expectedKg := range map[string]float64{"salt, to taste": 0.002, "olive oil, for frying": 0.015, "ground beef": 0.15} {
		t.Run(text, func(t *testing.T) {
			figures := estimateIngredient(text).Figures

			assert.Equal(t, expectedKg, figures.MassKg)
			assert.True(t, figures.IsMassAssumed)
		})
	}
}

func TestEstimateIngredientTextCountsLeavesNotWholePlants(t *testing.T) {
	assert.Less(t, estimateIngredient("12 lettuce leaves").Figures.MassKg, 0.3)
}

func TestListImpactsMapsStagesToCategories(t *testing.T) {
	food := &catalog.Food{
		Agribalyse: &catalog.Agribalyse{Agriculture: 4, Processing: 2, Packaging: 1, Transport: 0.75, Retail: 0.25},
		Family:     &catalog.Family{Notes: catalog.ImpactNotes{Packaging: locale.Text{EN: "Carton", FR: "Brique"}}},
	}

	assert.Equal(t, []footprint.Impact{
		{Category: "ingredients", Share: 0.5},
		{Category: "packaging", Share: 0.125, Note: "Brique"},
		{Category: "sourcing", Share: 0.125},
		{Category: "manufacturing", Share: 0.25},
	}, footprint.ListImpacts(food, locale.French))
}

func TestListImpactsSharesSumToOneForEveryFood(t *testing.T) {
	for _, food := range catalog.Load().ListFoods() {
		if food.Agribalyse == nil {
			continue
		}
		total := 0.0
		for _, impact := range footprint.ListImpacts(food, locale.English) {
			require.GreaterOrEqual(t, impact.Share, 0.0, food.ID)
			total += impact.Share
		}
		assert.InDelta(t, 1, total, 1e-9, food.ID)
	}
}

func TestListImpactsIsEmptyWithoutFigures(t *testing.T) {
	assert.Equal(t, []footprint.Impact{}, footprint.ListImpacts(catalog.Load().GetFood("toilet-paper"), locale.English))
}
