package progress_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"punnet/server/internal/account"
	"punnet/server/internal/apitest"
	"punnet/server/internal/list"
	"punnet/server/internal/progress"
)

var (
	timeZones = []string{"UTC", "Europe/Paris", "America/Santiago", "Pacific/Auckland", "Asia/Kathmandu"}
	itemTexts = []string{"beef mince 1 kg", "beef mince 350 g", "rice 1 kg", "apples", "birthday candles"}
)

// createRandomHousehold returns the owner and the partner of a list with a random history.
func createRandomHousehold(t *rapid.T, server *apitest.Server) []account.User {
	ctx, lists, listID := t.Context(), server.App.Lists, uuid.New()
	users := make([]account.User, 2)
	for index := range users {
		settings := account.InitialSettings{TimeZone: rapid.SampledFrom(timeZones).Draw(t, "timeZone")}
		var err error
		users[index], err = server.App.Accounts.FindOrCreate(ctx, uuid.NewString()+"@punnet.example", settings)
		require.NoError(t, err)
	}
	_, err := lists.CreateList(ctx, users[0], listID, "Weekly shop")
	require.NoError(t, err)
	invite, err := lists.CreateInvite(ctx, users[0], listID)
	require.NoError(t, err)
	_, err = lists.JoinList(ctx, users[1], invite.Code)
	require.NoError(t, err)

	for range rapid.IntRange(0, 6).Draw(t, "purchaseCount") {
		buyRandomItem(t, server, rapid.SampledFrom(users).Draw(t, "buyer"), listID)
	}
	if rapid.Bool().Draw(t, "hasPartnerLeft") {
		require.NoError(t, lists.LeaveList(ctx, users[1], listID))
	}
	if rapid.Bool().Draw(t, "isListDeleted") {
		require.NoError(t, lists.DeleteList(ctx, users[0], listID))
	}
	return users
}

func buyRandomItem(t *rapid.T, server *apitest.Server, buyer account.User, listID uuid.UUID) {
	ctx, lists, key := t.Context(), server.App.Lists, list.ItemKey{ListID: listID, ItemID: uuid.New()}
	item, err := lists.AddItem(ctx, buyer, listID, list.NewItem{ID: key.ItemID, Text: rapid.SampledFrom(itemTexts).Draw(t, "text")}, list.Write{})
	require.NoError(t, err)
	if item.Food.ID == "ground-beef" && rapid.Bool().Draw(t, "isSwapped") {
		_, err = lists.CreateSwap(ctx, buyer, listID, list.NewSwap{ID: uuid.New(), ItemID: key.ItemID, FoodID: "dry-lentils"})
		require.NoError(t, err)
	}
	age := time.Duration(rapid.IntRange(0, 200*24).Draw(t, "ageInHours")) * time.Hour
	_, err = lists.UpdateItem(ctx, buyer, key, list.ItemUpdate{Purchased: new(true)}, list.Write{ChangedAt: new(server.Clock.Now().Add(-age))})
	require.NoError(t, err)
}

// checkSummaries calls check with both scopes' summaries, for a random member of a random household.
func checkSummaries(t *testing.T, check func(t *rapid.T, me, household progress.Summary)) {
	server := newServer(t)
	rapid.Check(t, func(t *rapid.T) {
		viewer := rapid.SampledFrom(createRandomHousehold(t, server)).Draw(t, "viewer")
		dayCount := rapid.SampledFrom([]int{30, 90, progress.AllDays}).Draw(t, "dayCount")
		me, err := server.App.Progress.GetSummary(t.Context(), viewer, progress.Filter{Scope: progress.ScopeMe, DayCount: dayCount})
		require.NoError(t, err)
		household, err := server.App.Progress.GetSummary(t.Context(), viewer, progress.Filter{Scope: progress.ScopeHousehold, DayCount: dayCount})
		require.NoError(t, err)
		check(t, me, household)
	})
}

func TestHouseholdIsAtLeastMe(t *testing.T) {
	checkSummaries(t, func(t *rapid.T, me, household progress.Summary) {
		assert.GreaterOrEqual(t, household.Totals.FootprintKg, me.Totals.FootprintKg)
		assert.GreaterOrEqual(t, household.Totals.AvoidedKg, me.Totals.AvoidedKg)
		assert.GreaterOrEqual(t, household.Totals.PurchaseCount, me.Totals.PurchaseCount)
	})
}

func TestBucketsSumToTheTotals(t *testing.T) {
	checkSummaries(t, func(t *rapid.T, me, household progress.Summary) {
		for _, summary := range []progress.Summary{me, household} {
			var sum progress.Bucket
			for _, bucket := range summary.Buckets {
				sum.FootprintKg += bucket.FootprintKg
				sum.AvoidedKg += bucket.AvoidedKg
				sum.PurchaseCount += bucket.PurchaseCount
			}
			assert.InDelta(t, summary.Totals.FootprintKg, sum.FootprintKg, 1e-4)
			assert.InDelta(t, summary.Totals.AvoidedKg, sum.AvoidedKg, 1e-4)
			assert.Equal(t, summary.Totals.PurchaseCount, sum.PurchaseCount)
		}
	})
}
