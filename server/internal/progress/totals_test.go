package progress_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func TestNewAccountHasZeroTotalsAndNoGrade(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")

	progress := apitest.Decode[generated.Progress](maya.Get("/progress"))

	assert.Zero(t, progress.Co2AvoidedKg)
	assert.Zero(t, progress.TotalFootprintKg)
	assert.Nil(t, progress.AverageEcoScore)
	assert.Empty(t, progress.RecentSwaps)
}

func TestUnknownPeriodIsRejected(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")

	assert.Equal(t, http.StatusBadRequest, maya.Get("/progress?scope=me&days=7").Status)
}

func TestUnpurchasedSwapIsPendingAndCountsForNothing(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.addSwappedBeef()

	progress := maya.getProgress("me", "30")

	assert.Zero(t, progress.Co2AvoidedKg)
	assert.Empty(t, progress.RecentSwaps)
	assert.Len(t, progress.PendingSwaps, 1)
	assert.Equal(t, 1, progress.PendingSwapCount)
}

func TestPurchasedSwapIsRecentAndNoLongerPending(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.checkItem(maya.addSwappedBeef())

	progress := maya.getProgress("me", "30")

	require.Len(t, progress.RecentSwaps, 1)
	assert.Equal(t, 35.71, roundKg(progress.RecentSwaps[0].Co2BeforeKg))
	assert.Equal(t, 0.29, roundKg(progress.RecentSwaps[0].Co2AfterKg))
	assert.Empty(t, progress.PendingSwaps)
}

func TestChainedSwapsSaveFirstMinusLast(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	itemID := maya.addItem("beef mince 1 kg")
	maya.swapItem(itemID, "ground-chicken")
	maya.swapItem(itemID, "dry-lentils")

	maya.checkItem(itemID)

	assert.Equal(t, figures{footprintKg: 0.29, avoidedKg: 35.42}, maya.getFigures("me"))
	assert.Equal(t, []float64{5.28, 30.14}, mapSlice(maya.getProgress("me", "30").RecentSwaps, func(swap generated.ProgressSwap) float64 {
		return roundKg(swap.Co2BeforeKg - swap.Co2AfterKg)
	}))
}

func TestQuantityChangedAfterSwapScalesTheSaving(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	itemID := maya.addSwappedBeef()
	maya.updateItem(itemID, apitest.JSON{"quantity": 250, "unit": "gram"})

	maya.checkItem(itemID)

	assert.Equal(t, figures{footprintKg: 0.15, avoidedKg: 17.71}, maya.getFigures("me"))
}

func TestUncheckRemovesThePurchaseOnlyWithin24Hours(t *testing.T) {
	for name, testCase := range map[string]struct {
		delay    time.Duration
		expected figures
	}{
		"within 24 hours": {24 * time.Hour, figures{}},
		"after 24 hours":  {24*time.Hour + time.Second, figures{footprintKg: 0.29, avoidedKg: 35.42}},
	} {
		t.Run(name, func(t *testing.T) {
			server := newServer(t)
			maya := newShopper(server, "Maya")
			itemID := maya.addSwappedBeef()
			maya.checkItem(itemID)
			server.Clock.Advance(testCase.delay)

			maya.updateItem(itemID, apitest.JSON{"purchased": false})

			assert.Equal(t, testCase.expected, maya.getFigures("me"))
		})
	}
}

func TestClearedItemKeepsItsPurchase(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	itemID := maya.addSwappedBeef()
	maya.checkItem(itemID)

	maya.Post(maya.listPath+"/clear-purchased", apitest.JSON{"itemIds": []uuid.UUID{itemID}}).RequireSuccess()

	assert.Equal(t, figures{footprintKg: 0.29, avoidedKg: 35.42}, maya.getFigures("me"))
}

func TestAverageGradeRoundsTheUnweightedMean(t *testing.T) {
	for name, testCase := range map[string]struct {
		texts         []string
		expectedRank  float64
		expectedGrade generated.Grade
	}{
		"below a half": {[]string{"apples", "apples", "apples", "rice"}, 1.25, "A"},
		"a half":       {[]string{"apples", "ground chicken"}, 2.5, "C"},
		"above a half": {[]string{"apples", "rice", "rice", "beef mince"}, 2.75, "C"},
		"mass":         {[]string{"apples 10 kg", "beef mince 10 g"}, 3.5, "D"},
		"no estimate":  {[]string{"beef mince", "birthday candles"}, 6, "F"},
	} {
		t.Run(name, func(t *testing.T) {
			maya := newShopper(newServer(t), "Maya")
			maya.buyItems(testCase.texts...)

			progress := maya.getProgress("me", "30")

			assert.Equal(t, &testCase.expectedRank, progress.AverageGradeRank)
			assert.Equal(t, &testCase.expectedGrade, progress.AverageEcoScore)
		})
	}
}

func TestPurchasesWithoutAnEstimateAreCounted(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItems("rice 1 kg", "birthday candles", "zzyzx")

	progress := maya.getProgress("me", "30")

	assert.Equal(t, 3, progress.PurchaseCount)
	assert.Equal(t, 2, progress.UnestimatedCount)
}

func TestGroupsAreOrderedByTheirSummedFootprint(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItems("ground chicken 500 g", "rice 1 kg", "spaghetti 500 g", "birthday candles")

	groups := maya.getProgress("me", "30").Groups

	assert.Equal(t, []string{"grain_bread_pasta", "poultry"}, mapSlice(groups, func(group generated.GroupFootprint) string { return group.Group }))
	assert.Equal(t, 3.0, roundKg(groups[0].FootprintKg))
}

func TestGradeMixCountsPurchasesFromAToF(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItems("apples", "dry lentils", "rice", "beef mince")

	grades := maya.getProgress("me", "30").Grades

	assert.Equal(t, []int{2, 1, 0, 0, 0, 1}, mapSlice(grades, func(count generated.PurchaseGradeCount) int { return count.PurchaseCount }))
}
