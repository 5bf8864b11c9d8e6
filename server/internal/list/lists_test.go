package list_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/catalog"
	"punnet/server/internal/list"
)

func TestCreateListReplayKeepsLaterName(t *testing.T) {
	f := newFixture(t)
	_, err := f.service.UpdateList(f.ctx, f.partner, f.listID, list.Update{Name: new("Party")}, list.Write{})
	require.NoError(t, err)

	replayed, err := f.service.CreateList(f.ctx, f.owner, f.listID, "Weekly shop")

	require.NoError(t, err)
	assert.Equal(t, "Party", replayed.Name)
}

func TestCreateListRefusesAnotherUsersID(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.CreateList(f.ctx, f.createUser(), f.listID, "Mine")

	assert.ErrorIs(t, err, list.ErrIDInUse)
}

func TestCreateListRefusesNilID(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.CreateList(f.ctx, f.owner, uuid.Nil, "Mine")

	assert.ErrorIs(t, err, list.ErrIDInUse)
}

func TestEarlierRenameLoses(t *testing.T) {
	f := newFixture(t)
	f.advanceClock(time.Hour)
	_, err := f.service.UpdateList(f.ctx, f.partner, f.listID, list.Update{Name: new("Later")}, writeAt(2*time.Minute))
	require.NoError(t, err)

	updated, err := f.service.UpdateList(f.ctx, f.owner, f.listID, list.Update{Name: new("Sooner")}, writeAt(time.Minute))

	require.NoError(t, err)
	assert.Equal(t, "Later", updated.Name)
}

func TestUpdateListCompletesAisleOrder(t *testing.T) {
	f := newFixture(t)
	update := list.Update{AisleOrder: []catalog.Aisle{catalog.AisleFrozen, catalog.AisleBakery, catalog.AisleFrozen}}

	updated, err := f.service.UpdateList(f.ctx, f.partner, f.listID, update, list.Write{})

	require.NoError(t, err)
	assert.Equal(t, []catalog.Aisle{"frozen", "bakery", "produce", "meat_fish"}, updated.AisleOrder[:4])
	assert.ElementsMatch(t, catalog.ListAisles(), updated.AisleOrder)
}

func TestDeleteListReplaySucceeds(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.service.DeleteList(f.ctx, f.owner, f.listID))

	assert.NoError(t, f.service.DeleteList(f.ctx, f.owner, f.listID))
}

func TestGetSummariesPagesFromMostRecentlyChanged(t *testing.T) {
	f := newFixture(t)
	f.advanceClock(time.Minute)
	otherListID := f.createList(f.owner)
	f.advanceClock(time.Minute)
	f.addItem("rice")

	first, firstErr := f.service.GetSummaries(f.ctx, f.owner, "", 1)
	second, secondErr := f.service.GetSummaries(f.ctx, f.owner, first.NextCursor, 1)

	require.NoError(t, firstErr)
	require.NoError(t, secondErr)
	assert.Equal(t, f.listID, first.Summaries[0].ID)
	assert.Equal(t, otherListID, second.Summaries[0].ID)
	assert.Empty(t, second.NextCursor)
}
