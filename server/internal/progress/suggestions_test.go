package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func getSuggestedFoodID(suggestion generated.ProgressSuggestion) string { return suggestion.FoodID }

func TestSuggestionsAreTheLargestContributorsThatHaveASwap(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItems("apples 100 kg", "beef mince 100 g", "ground chicken 2 kg")

	suggestions := maya.getProgress("me", "30").Suggestions

	assert.Equal(t, []string{"ground-chicken", "ground-beef"}, mapSlice(suggestions, getSuggestedFoodID))
}

func TestSuggestionSavesAtTheRateOfBuying(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItemAt("beef mince 1 kg", "2026-02-14T12:00:00Z")
	maya.buyItems("beef mince 1 kg", "beef mince 1 kg")

	suggestions := maya.getProgress("me", "90").Suggestions

	require.Len(t, suggestions, 1)
	assert.Equal(t, "dry-lentils", suggestions[0].ToFoodID)
	assert.Equal(t, 53.13, roundKg(suggestions[0].MonthlySavingKg), "3 purchases x 35.42 kg over 2 months")
}

func TestSuggestionDoesNotExtrapolateFromLessThanAMonth(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItems("beef mince 1 kg")

	assert.Equal(t, 35.42, roundKg(maya.getProgress("me", "all").Suggestions[0].MonthlySavingKg))
}

func TestSuggestionSkipsAHiddenSwap(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItems("beef mince 1 kg")

	maya.Put("/me/hidden-swaps/ground-beef/dry-lentils", nil).RequireSuccess()

	assert.Equal(t, "plant-based-mince", maya.getProgress("me", "30").Suggestions[0].ToFoodID)
}

func TestHouseholdSuggestionRespectsAPartnersExclusions(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	maya.buyItems("milk 1 L")
	require.Equal(t, "almond-milk", maya.getProgress("household", "30").Suggestions[0].ToFoodID)

	sam.Patch("/me", apitest.JSON{"exclusions": []string{"tree_nuts"}}).RequireSuccess()

	assert.NotEqual(t, "almond-milk", maya.getProgress("household", "30").Suggestions[0].ToFoodID)
}
