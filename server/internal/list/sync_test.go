package list_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"punnet/server/internal/list"
	"punnet/server/internal/quantity"
)

func TestAddItemReplayDoesNotRestoreDeletedItem(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice")
	f.deleteItem(key, list.Write{})

	item, err := f.service.AddItem(f.ctx, f.owner, f.listID, list.NewItem{ID: key.ItemID, Text: "rice"}, list.Write{})

	require.NoError(t, err)
	assert.True(t, item.IsDeleted)
	assert.Empty(t, f.getList().Items)
}

func TestEarlierWriteLosesOnlyItsOwnField(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.advanceClock(time.Hour)
	f.updateItemAs(f.partner, key, list.ItemUpdate{Quantity: new(2.0)}, writeAt(20*time.Minute))

	item := f.updateItemAs(f.owner, key, list.ItemUpdate{Name: new("tofu"), Quantity: new(300.0), Unit: new("gram")}, writeAt(10*time.Minute))

	assert.Equal(t, "tofu", item.Name)
	assert.Equal(t, quantity.Amount{Quantity: 2, Unit: quantity.Kilogram}, item.Amount)
}

func TestFutureWriteIsCappedAtServerTime(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	f.updateItemAs(f.partner, key, list.ItemUpdate{Quantity: new(9.0)}, writeAt(10*time.Minute))
	f.advanceClock(time.Minute)

	item := f.updateItemAs(f.owner, key, list.ItemUpdate{Quantity: new(2.0)}, writeAt(time.Minute))

	assert.Equal(t, 2.0, item.Amount.Quantity)
}

func TestReplayOfCappedWriteDoesNotBeatLaterEdit(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice 1 kg")
	futureWrite := list.Write{ChangedAt: new(startTime.Add(time.Hour)), MutationID: new(uuid.New())}
	f.updateItemAs(f.partner, key, list.ItemUpdate{Quantity: new(9.0)}, futureWrite)
	f.advanceClock(time.Minute)
	f.updateItem(key, list.ItemUpdate{Quantity: new(2.0)})
	f.advanceClock(time.Minute)

	item := f.updateItemAs(f.partner, key, list.ItemUpdate{Quantity: new(9.0)}, futureWrite)

	assert.Equal(t, 2.0, item.Amount.Quantity)
}

func TestDeleteWinsOverLaterEdit(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice")
	f.advanceClock(time.Hour)
	f.updateItemAs(f.partner, key, list.ItemUpdate{Quantity: new(2.0)}, writeAt(20*time.Minute))

	f.deleteItem(key, writeAt(10*time.Minute))
	f.updateItemAs(f.partner, key, list.ItemUpdate{Quantity: new(3.0)}, writeAt(30*time.Minute))

	assert.Empty(t, f.getList().Items)
}

func TestDeleteReplayDoesNotUndoRestore(t *testing.T) {
	f := newFixture(t)
	key := f.addItem("rice")
	f.advanceClock(time.Hour)
	f.deleteItem(key, writeAt(time.Minute))
	require.NoError(t, f.service.RestoreItems(f.ctx, f.owner, f.listID, []uuid.UUID{key.ItemID}, writeAt(2*time.Minute)))

	f.deleteItem(key, writeAt(time.Minute))

	assert.Len(t, f.getList().Items, 1)
}

func TestItemConvergesInAnyOrderOfArrival(t *testing.T) {
	f := newFixture(t)
	f.advanceClock(time.Hour)
	type edit struct {
		update list.ItemUpdate
		offset time.Duration
	}
	generateEdit := rapid.Custom(func(t *rapid.T) edit {
		updates := []list.ItemUpdate{
			{Name: new("rice")}, {Name: new("tofu")}, {Purchased: new(true)}, {Purchased: new(false)},
			{Quantity: new(2.0), Unit: new("kilogram")}, {Quantity: new(300.0), Unit: new("gram")},
		}
		return edit{rapid.SampledFrom(updates).Draw(t, "update"), time.Duration(rapid.IntRange(0, 2).Draw(t, "offset")) * time.Minute}
	})
	applyEdits := func(edits []edit) string {
		key := f.addItem("3 leeks")
		var item list.Item
		for _, edit := range edits {
			item = f.updateItemAs(f.owner, key, edit.update, writeAt(edit.offset))
		}
		f.deleteItem(key, list.Write{})
		return fmt.Sprint(item.Name, item.Food.ID, item.Amount, item.PurchasedAt)
	}

	rapid.Check(t, func(t *rapid.T) {
		edits := rapid.SliceOfN(generateEdit, 1, 4).Draw(t, "edits")
		reordered := rapid.Permutation(append(edits, edits[0])).Draw(t, "reordered")
		assert.Equal(t, applyEdits(edits), applyEdits(reordered))
	})
}

func TestWriteBeforeUnixEpochIsDatedAtEpoch(t *testing.T) {
	f := newFixture(t)
	write := list.Write{ChangedAt: new(time.Date(-1, time.December, 31, 23, 0, 0, 0, time.UTC))}

	item, err := f.service.AddItem(f.ctx, f.owner, f.listID, list.NewItem{ID: uuid.New(), Text: "rice"}, write)

	require.NoError(t, err)
	assert.Equal(t, time.Date(1970, time.January, 1, 0, 0, 0, 0, time.UTC), item.CreatedAt)
}
