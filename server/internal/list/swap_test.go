package list_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/footprint"
	"punnet/server/internal/list"
	"punnet/server/internal/quantity"
)

func (f *fixture) getOptionFoodIDs(user account.User) []string {
	result, err := f.service.GetSwapOptions(f.ctx, user, f.listID)
	require.NoError(f.t, err)
	foodIDs := []string{}
	for _, option := range result.Options {
		foodIDs = append(foodIDs, option.Target.Food.ID)
	}
	return foodIDs
}

func (f *fixture) excludeMeat(user account.User) {
	_, err := account.NewService(f.database, f.clock).UpdateUser(f.ctx, user, account.Update{Exclusions: []string{"meat"}})
	require.NoError(f.t, err)
}

func TestGetSwapOptionsRanksUnpurchasedItemsBySaving(t *testing.T) {
	f := newFixture(t)
	f.addItem("ground beef 500 g")
	f.setPurchased(f.addItem("ground chicken 1 kg"), true)

	assert.Equal(t, []string{lentils, chicken}, f.getOptionFoodIDs(f.owner))
}

func TestSwapsRespectExclusionsOfEveryMember(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.excludeMeat(f.partner)

	_, err := f.service.CreateSwap(f.ctx, f.owner, f.listID, list.NewSwap{ID: uuid.New(), ItemID: key.ItemID, FoodID: chicken})

	assert.ErrorIs(t, err, list.ErrSwapNotAvailable)
	assert.Equal(t, []string{lentils}, f.getOptionFoodIDs(f.owner))
}

func TestGetSwapOptionsIgnoresExclusionsOfFormerMember(t *testing.T) {
	f := newFixture(t)
	f.addItem("ground beef 500 g")
	f.excludeMeat(f.partner)

	require.NoError(t, f.service.LeaveList(f.ctx, f.partner, f.listID))

	assert.Equal(t, []string{lentils, chicken}, f.getOptionFoodIDs(f.owner))
}

func TestHiddenSwapIsHiddenFromThatUserUntilRestored(t *testing.T) {
	f := newFixture(t)
	f.addItem("ground beef 500 g")
	key := footprint.SwapKey{FromFoodID: beef, ToFoodID: lentils}

	require.NoError(t, f.service.HideSwap(f.ctx, f.owner, key))
	assert.Equal(t, []string{chicken}, f.getOptionFoodIDs(f.owner))
	assert.Equal(t, []string{lentils, chicken}, f.getOptionFoodIDs(f.partner))

	require.NoError(t, f.service.RestoreHiddenSwap(f.ctx, f.owner, key))
	assert.Equal(t, []string{lentils, chicken}, f.getOptionFoodIDs(f.owner))
}

func TestSwapPlanSummarySumsClosestMatches(t *testing.T) {
	f := newFixture(t)
	chickenKey, beefKey := f.addItem("ground chicken 1 kg"), f.addItem("ground beef 500 g")

	assert.Equal(t, list.SwapPlanSummary{ItemIDs: []uuid.UUID{beefKey.ItemID, chickenKey.ItemID}, SavedCO2Kg: 17.5}, f.getList().SwapPlan)
}

func TestCreateSwapReplacesItemWithEquivalentAmount(t *testing.T) {
	f := newFixture(t)

	swap := f.swapItem(f.addItem("ground beef 500 g"), lentils)

	item := f.getList().Items[0]
	assert.Equal(t, newGramAmount(250), item.Amount)
	assert.Equal(t, &list.ItemSwap{ID: swap.ID, FromName: "ground beef", SavedCO2Kg: 14.75, CanUndo: true}, item.Swap)
}

func TestCreateSwapReplayAfterUndoChangesNothing(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	swap := f.swapItem(key, lentils)
	require.NoError(t, f.service.UndoSwap(f.ctx, f.owner, f.listID, swap.ID))

	replayed, err := f.service.CreateSwap(f.ctx, f.owner, f.listID, list.NewSwap{ID: swap.ID, ItemID: key.ItemID, FoodID: lentils})

	require.NoError(t, err)
	assert.Equal(t, swap, replayed)
	assert.Equal(t, "ground beef", f.getList().Items[0].Name)
}

func TestCreateSwapRefusesPurchasedItem(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.setPurchased(key, true)

	_, err := f.service.CreateSwap(f.ctx, f.owner, f.listID, list.NewSwap{ID: uuid.New(), ItemID: key.ItemID, FoodID: lentils})

	assert.ErrorIs(t, err, list.ErrItemPurchased)
}

func TestCreateSwapToProductKeepsMass(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")

	swap, err := f.service.CreateSwap(f.ctx, f.owner, f.listID, list.NewSwap{ID: uuid.New(), ItemID: key.ItemID, ProductID: "tofu-block"})

	require.NoError(t, err)
	assert.Equal(t, 1.0, swap.CO2AfterKg)
	assert.Equal(t, "tofu-block", f.getList().Items[0].ProductID)
}

func TestCreateSwapRefusesProductOfSameFood(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 1 kg")

	_, err := f.service.CreateSwap(f.ctx, f.owner, f.listID, list.NewSwap{ID: uuid.New(), ItemID: key.ItemID, ProductID: "beef-tray"})

	assert.ErrorIs(t, err, list.ErrSwapSavesTooLittle)
}

func TestSavingFollowsChangesAfterSwap(t *testing.T) {
	cases := map[string]struct {
		change            func(*fixture, list.ItemKey)
		expectedAvoidedKg float64
	}{
		"a second swap saves first minus last": {func(f *fixture, key list.ItemKey) { f.swapItem(key, lentils) }, 14.75},
		"a quantity edit scales it":            {func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{Quantity: new(250.0)}) }, 6},
		"a merge does not scale it":            {func(f *fixture, key list.ItemKey) { f.mergeItem(key, f.addItem("ground chicken 1 kg")) }, 12},
		"a new spelling keeps it":              {func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{Name: new("GROUND CHICKEN")}) }, 12},
		"another food removes it for good": {func(f *fixture, key list.ItemKey) {
			f.updateItem(key, list.ItemUpdate{Name: new("rice")})
			f.updateItem(key, list.ItemUpdate{Name: new("ground chicken")})
		}, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			key := f.addItem("ground beef 500 g")
			f.swapItem(key, chicken)

			testCase.change(f, key)
			f.setPurchased(key, true)

			assert.InDelta(t, testCase.expectedAvoidedKg, f.getPurchases()[0].AvoidedKg, tolerance)
		})
	}
}

func TestMergeCarriesSwapOfSource(t *testing.T) {
	f := newFixture(t)
	target, source := f.addItem("lentils 750 g"), f.addItem("ground beef 500 g")
	f.swapItem(source, lentils)

	f.mergeItem(target, source)
	f.setPurchased(target, true)

	assert.Equal(t, []purchase{newPurchase("lentils", 1, 1, 14.75)}, f.getPurchases())
}

func TestUndoSwapRestoresOriginalAtEditedScale(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 0.5 kg")
	swap := f.swapItem(key, lentils)
	f.updateItem(key, list.ItemUpdate{Quantity: new(500.0)})

	require.NoError(t, f.service.UndoSwap(f.ctx, f.partner, f.listID, swap.ID))

	item := f.getList().Items[0]
	assert.Equal(t, beef, item.Food.ID)
	assert.Equal(t, quantity.Amount{Quantity: 1, Unit: quantity.Kilogram}, item.Amount)
	assert.Nil(t, item.Swap)
}

func TestUndoSwapRefusesAfterMerge(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	swap := f.swapItem(key, lentils)
	f.mergeItem(key, f.addItem("lentils 300 g"))

	assert.ErrorIs(t, f.service.UndoSwap(f.ctx, f.owner, f.listID, swap.ID), list.ErrSwapNotUndoable)
}

func TestApplySwapPlanAppliesNothingIfOneSwapFails(t *testing.T) {
	f := newFixture(t)
	swaps := []list.NewSwap{
		{ID: uuid.New(), ItemID: f.addItem("ground beef 500 g").ItemID, FoodID: lentils},
		{ID: uuid.New(), ItemID: f.addItem("rice").ItemID, FoodID: lentils},
	}

	_, err := f.service.ApplySwapPlan(f.ctx, f.owner, f.listID, uuid.New(), swaps)

	assert.ErrorIs(t, err, list.ErrSwapNotAvailable)
	assert.Equal(t, "ground beef", f.getList().Items[0].Name)
}

func TestUndoSwapPlanRestoresEveryItem(t *testing.T) {
	f := newFixture(t)
	planID, swaps := uuid.New(), []list.NewSwap{
		{ID: uuid.New(), ItemID: f.addItem("ground beef 500 g").ItemID, FoodID: chicken},
		{ID: uuid.New(), ItemID: f.addItem("ground chicken 1 kg").ItemID, FoodID: lentils},
	}
	expected := f.getList().Items
	_, err := f.service.ApplySwapPlan(f.ctx, f.owner, f.listID, planID, swaps)
	require.NoError(t, err)
	require.Equal(t, new(3.5), f.analyseList().Report.TotalCO2Kg)

	require.NoError(t, f.service.UndoSwapPlan(f.ctx, f.owner, f.listID, planID))

	assert.Equal(t, expected, f.getList().Items)
}
