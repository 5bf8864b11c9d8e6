package list_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/list"
)

var (
	checkOff         = list.ItemUpdate{Purchased: new(true)}
	seenRiceCheckOff = list.ItemUpdate{Purchased: new(true), Seen: &list.SeenItem{Name: "rice", FoodID: "white-rice", Quantity: 1, Unit: "kilogram"}}
)

func (f *fixture) deleteList() {
	require.NoError(f.t, f.service.DeleteList(f.ctx, f.owner, f.listID))
}

func (f *fixture) removePartner() {
	require.NoError(f.t, f.service.RemoveMember(f.ctx, f.owner, f.listID, f.partner.ID))
}

func TestCheckOffWithoutSeenItemIgnoresPartnersLaterChange(t *testing.T) {
	changes := map[string]func(*fixture, list.ItemKey){
		"swap":     func(f *fixture, key list.ItemKey) { f.swapItem(key, lentils) },
		"quantity": func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{Quantity: new(900.0)}) },
		"name":     func(f *fixture, key list.ItemKey) { f.updateItem(key, list.ItemUpdate{Name: new("rice")}) },
		"merge":    func(f *fixture, key list.ItemKey) { f.mergeItem(key, f.addItem("ground beef 1 kg")) },
	}
	for name, changeItem := range changes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			key := f.addItem("ground beef 500 g")
			f.advanceClock(time.Hour)
			changeItem(f, key)

			f.updateItemAs(f.partner, key, checkOff, writeAt(time.Minute))

			assert.Equal(t, []purchase{newPurchase("ground beef", 0.5, 15, 0)}, f.getPurchases())
		})
	}
}

func TestCheckOffWithoutSeenItemEarnsOnlySwapsBeforeTap(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, chicken)
	f.advanceClock(time.Hour)
	f.swapItem(key, lentils)

	f.updateItemAs(f.partner, key, checkOff, writeAt(time.Minute))

	assert.Equal(t, []purchase{newPurchase("Ground chicken", 0.5, 3, 12)}, f.getPurchases())
}

func TestCheckOffFromSlowClockEarnsShoppersOwnSwap(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.advanceClock(time.Hour)
	f.swapItem(key, lentils)

	f.updateItemAs(f.owner, key, checkOff, writeAt(time.Minute))

	assert.Equal(t, []purchase{newPurchase("Lentils", 0.25, 0.25, 14.75)}, f.getPurchases())
}

func TestCheckOffOnDeletedListWritesHouseholdPurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.deleteList()

	item := f.updateItemAs(f.partner, key, checkOff, list.Write{})

	assert.True(t, item.IsDeleted)
	assert.Equal(t, []purchase{newPurchase("Lentils", 0.25, 0.25, 14.75)}, f.getHouseholdPurchases(f.owner))
}

func TestCheckOffOnDeletedListFollowsQueuedAddAndEdit(t *testing.T) {
	f := newFixture(t)
	f.deleteList()
	key := list.ItemKey{ListID: f.listID, ItemID: uuid.New()}

	_, errAdd := f.service.AddItem(f.ctx, f.partner, f.listID, list.NewItem{ID: key.ItemID, Text: "rice 1 kg"}, list.Write{})
	_, errEdit := f.service.UpdateItem(f.ctx, f.partner, key, list.ItemUpdate{Quantity: new(2.0)}, list.Write{})
	f.updateItemAs(f.partner, key, checkOff, list.Write{})

	assert.ErrorIs(t, errAdd, list.ErrListNotFound)
	assert.ErrorIs(t, errEdit, list.ErrListNotFound)
	assert.Equal(t, []purchase{newPurchase("rice", 2, 4, 0)}, f.getPurchases())
}

func TestRemovedMembersCheckOffIsTheirPurchaseOnly(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.removePartner()

	f.updateItemAs(f.partner, key, seenRiceCheckOff, list.Write{})

	assert.Equal(t, []purchase{newPurchase("rice", 1, 2, 0)}, f.getHouseholdPurchases(f.partner))
	assert.Empty(t, f.getHouseholdPurchases(f.owner))
	assert.False(t, f.getList().Items[0].IsPurchased())
}

func TestRemovedMembersUncheckDeletesTheirPurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.removePartner()
	f.updateItemAs(f.partner, key, seenRiceCheckOff, list.Write{})

	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(false)}, list.Write{})

	assert.Empty(t, f.getPurchases())
}

func TestCheckOffAfterOwnersAccountDeletionWritesPurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.deleteAccount(f.owner)

	f.updateItemAs(f.partner, key, seenRiceCheckOff, list.Write{})

	assert.Equal(t, []purchase{newPurchase("rice", 1, 2, 0)}, f.getHouseholdPurchases(f.partner))
}

func TestCheckOffReplayAfterRemovalMakesNoSecondPurchase(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.advanceClock(time.Hour)
	f.updateItemAs(f.partner, key, seenRiceCheckOff, writeAt(time.Minute))
	f.removePartner()

	f.updateItemAs(f.partner, key, seenRiceCheckOff, writeAt(time.Minute))

	assert.Len(t, f.getPurchases(), 1)
}
