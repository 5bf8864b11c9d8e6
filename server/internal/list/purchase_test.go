package list_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/list"
)

func TestCheckOffWritesPurchaseAtTimeOfTap(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.advanceClock(48 * time.Hour)

	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(true)}, writeAt(time.Minute))

	expected := []purchase{newPurchase("rice", 1, 2, 0)}
	assert.Equal(t, expected, f.findPurchases("(SELECT * FROM purchases WHERE user_id = ? AND purchased_at = ?)", f.partner.ID, startTime.Add(time.Minute)))
}

func TestCheckOffFromResetClockIsDatedNow(t *testing.T) {
	f := newFixture(t)

	item := f.updateItemAs(f.owner, f.addItem("rice"), list.ItemUpdate{Purchased: new(true)}, list.Write{ChangedAt: new(time.Unix(0, 0))})

	assert.Equal(t, &startTime, item.PurchasedAt)
}

func TestConcurrentCheckOffsMakeOnePurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.advanceClock(time.Hour)

	counts := runConcurrently(20, func(index int) error {
		buyer := []account.User{f.owner, f.partner}[index%2]
		_, err := f.service.UpdateItem(f.ctx, buyer, key, list.ItemUpdate{Purchased: new(true)}, writeAt(time.Duration(index)*time.Second))
		return err
	})

	assert.Equal(t, map[string]int{"": 20}, counts)
	assert.Equal(t, []purchase{newPurchase("Lentils", 0.25, 0.25, 14.75)}, f.getPurchases())
}

func TestPurchaseIsWhatShopperSawDespiteSwap(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	seen := list.SeenItem{Name: "ground beef", FoodID: beef, Quantity: 500, Unit: "gram"}

	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(true), Seen: &seen}, list.Write{})

	assert.Equal(t, []purchase{newPurchase("ground beef", 0.5, 15, 0)}, f.getPurchases())
}

func TestPurchaseEarnsChainOnlyUpToFoodThatWasBought(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, chicken)
	f.swapItem(key, lentils)
	seen := list.SeenItem{Name: "Ground chicken", FoodID: chicken, Quantity: 500, Unit: "gram"}

	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(true), Seen: &seen}, list.Write{})

	assert.Equal(t, []purchase{newPurchase("Ground chicken", 0.5, 3, 12)}, f.getPurchases())
}

func TestPurchaseEarnsSavingAtAmountThatWasBought(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.updateItem(key, list.ItemUpdate{Quantity: new(1000.0)})
	seen := list.SeenItem{Name: "Lentils", FoodID: lentils, Quantity: 250, Unit: "gram"}

	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(true), Seen: &seen}, list.Write{})

	assert.Equal(t, []purchase{newPurchase("Lentils", 0.25, 0.25, 14.75)}, f.getPurchases())
}

func TestPurchaseEarnsWholeSavingIfPartnerMergedMeanwhile(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.mergeItem(key, f.addItem("lentils 750 g"))
	seen := list.SeenItem{Name: "Lentils", FoodID: lentils, Quantity: 250, Unit: "gram"}

	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(true), Seen: &seen}, list.Write{})

	assert.Equal(t, []purchase{newPurchase("Lentils", 0.25, 0.25, 14.75)}, f.getPurchases())
}

func TestCheckOffOfDeletedItemWritesPurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.deleteItem(key, list.Write{})

	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(true)}, list.Write{})

	assert.Equal(t, []purchase{newPurchase("rice", 1, 2, 0)}, f.getPurchases())
	assert.Empty(t, f.getList().Items)
}

func TestEditMadeBeforeTapDoesNotChangePurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.advanceClock(time.Hour)
	f.setPurchased(key, true)

	f.updateItemAs(f.partner, key, list.ItemUpdate{Quantity: new(5.0)}, writeAt(time.Minute))

	assert.Equal(t, []purchase{newPurchase("rice", 1, 2, 0)}, f.getPurchases())
}

func TestPurchaseFollowsItemFor24Hours(t *testing.T) {
	const justLate = 24*time.Hour + time.Second
	unchanged := []purchase{newPurchase("Lentils", 0.25, 0.25, 14.75)}
	cases := map[string]struct {
		delay    time.Duration
		update   list.ItemUpdate
		expected []purchase
	}{
		"quantity in time": {24 * time.Hour, list.ItemUpdate{Quantity: new(500.0)}, []purchase{newPurchase("Lentils", 0.5, 0.5, 29.5)}},
		"food in time":     {24 * time.Hour, list.ItemUpdate{Name: new("rice")}, []purchase{newPurchase("rice", 0.25, 0.5, 0)}},
		"uncheck in time":  {24 * time.Hour, list.ItemUpdate{Purchased: new(false)}, []purchase{}},
		"quantity late":    {justLate, list.ItemUpdate{Quantity: new(500.0)}, unchanged},
		"food late":        {justLate, list.ItemUpdate{Name: new("rice")}, unchanged},
		"uncheck late":     {justLate, list.ItemUpdate{Purchased: new(false)}, unchanged},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			key := f.addItem("ground beef 500 g")
			f.swapItem(key, lentils)
			f.setPurchased(key, true)
			f.advanceClock(testCase.delay)

			f.updateItem(key, testCase.update)

			assert.Equal(t, testCase.expected, f.getPurchases())
		})
	}
}

func TestUncheckMakesSwapPendingAgain(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.setPurchased(key, true)
	require.Zero(t, f.countRows("pending_swaps"))

	f.setPurchased(key, false)

	assert.EqualValues(t, 1, f.countRows("pending_swaps"))
}

func TestSwapCountsInOnePurchaseOnly(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.setPurchased(key, true)
	f.advanceClock(7 * 24 * time.Hour)

	f.setPurchased(key, false)
	f.setPurchased(key, true)

	assert.Equal(t, []purchase{newPurchase("Lentils", 0.25, 0.25, 14.75), newPurchase("Lentils", 0.25, 0.25, 0)}, f.getPurchases())
}

func TestBuyAgainAddsItemWithoutSwapsAndKeepsPurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.setPurchased(key, true)

	item, err := f.service.BuyAgain(f.ctx, f.owner, key, uuid.New(), list.Write{})

	require.NoError(t, err)
	assert.Equal(t, "Lentils", item.Name)
	assert.False(t, item.IsPurchased())
	assert.Nil(t, item.Swap)
	assert.Len(t, f.getPurchases(), 1)
}

func (f *fixture) getPurchaseID() uuid.UUID {
	var purchaseID uuid.UUID
	require.NoError(f.t, f.database.Raw("SELECT id FROM purchases").Row().Scan(&purchaseID))
	return purchaseID
}

func TestDeletePurchaseUnchecksItsItem(t *testing.T) {
	f := newFixture(t)
	f.setPurchased(f.addItem("rice"), true)
	f.advanceClock(7 * 24 * time.Hour)

	require.NoError(t, f.service.DeletePurchase(f.ctx, f.owner, f.getPurchaseID()))

	assert.Empty(t, f.getPurchases())
	assert.False(t, f.getList().Items[0].IsPurchased())
}

func TestDeletePurchaseLeavesListOfFormerMemberAlone(t *testing.T) {
	f := newFixture(t)
	f.updateItemAs(f.partner, f.addItem("rice"), list.ItemUpdate{Purchased: new(true)}, list.Write{})
	require.NoError(t, f.service.LeaveList(f.ctx, f.partner, f.listID))

	require.NoError(t, f.service.DeletePurchase(f.ctx, f.partner, f.getPurchaseID()))

	assert.Empty(t, f.getPurchases())
	assert.True(t, f.getList().Items[0].IsPurchased())
}

func TestDeletePurchaseRefusesAnotherMembersPurchase(t *testing.T) {
	f := newFixture(t)
	f.setPurchased(f.addItem("rice"), true)

	assert.ErrorIs(t, f.service.DeletePurchase(f.ctx, f.partner, f.getPurchaseID()), list.ErrPurchaseNotFound)
}
