package list_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/list"
	"punnet/server/internal/userdata"
)

var (
	ownersPurchase   = newPurchase("rice", 1, 2, 0)
	partnersPurchase = newPurchase("Lentils", 0.25, 0.25, 14.75)
)

// buyAsBoth makes partnersPurchase, from the owner's swap, and then ownersPurchase.
func (f *fixture) buyAsBoth() {
	key := f.addItem("ground beef 500 g")
	f.swapItem(key, lentils)
	f.updateItemAs(f.partner, key, list.ItemUpdate{Purchased: new(true)}, list.Write{})
	f.advanceClock(time.Minute)
	f.setPurchased(f.addItem("rice 1 kg"), true)
}

func (f *fixture) deleteAccount(user account.User) {
	require.NoError(f.t, f.database.Transaction(func(tx *gorm.DB) error {
		if err := f.service.DeleteUserData(f.ctx, tx, user.ID); err != nil {
			return err
		}
		return tx.Delete(&user).Error
	}))
}

func TestHouseholdKeepsPurchasesOfDeletedList(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()

	require.NoError(t, f.service.DeleteList(f.ctx, f.owner, f.listID))

	assert.Equal(t, []purchase{partnersPurchase, ownersPurchase}, f.getHouseholdPurchases(f.partner))
}

func TestMemberWhoLeftSeesOnlyOwnPurchases(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()

	require.NoError(t, f.service.LeaveList(f.ctx, f.partner, f.listID))

	assert.Equal(t, []purchase{partnersPurchase}, f.getHouseholdPurchases(f.partner))
	assert.Equal(t, []purchase{partnersPurchase, ownersPurchase}, f.getHouseholdPurchases(f.owner))
}

func TestNonMemberSeesNoPurchases(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()

	assert.Empty(t, f.getHouseholdPurchases(f.createUser()))
}

func TestDeletedPartnersPurchaseStaysWithoutIdentity(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()
	previousETag := f.getList().ETag

	f.deleteAccount(f.partner)

	assert.Equal(t, []purchase{partnersPurchase, ownersPurchase}, f.getHouseholdPurchases(f.owner))
	assert.Nil(t, f.getList().Items[0].PurchasedBy)
	assert.NotEqual(t, previousETag, f.getList().ETag)
}

func TestPartnerKeepsOwnPurchaseAndSavingWhenOwnerIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()
	f.swapItem(f.addItem("ground beef 1 kg"), chicken)

	f.deleteAccount(f.owner)

	assert.Equal(t, []purchase{partnersPurchase}, f.getHouseholdPurchases(f.partner))
	assert.EqualValues(t, 1, f.countRows("purchases"))
	assert.EqualValues(t, 1, f.countRows("swaps"))
}

func TestDeletingBothAccountsLeavesNoRow(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()

	f.deleteAccount(f.owner)
	f.deleteAccount(f.partner)

	for _, table := range []string{"lists", "list_members", "list_items", "purchases", "swaps", "invites"} {
		assert.Zero(t, f.countRows(table), table)
	}
}

func TestDeleteExpiredPurgesOldRecordsAndKeepsPurchases(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()
	f.addIngredients(list.Ingredient{Name: "salt"})
	require.NoError(t, f.service.DeleteList(f.ctx, f.owner, f.listID))
	f.advanceClock(366 * 24 * time.Hour)

	require.NoError(t, f.service.DeleteExpired(f.ctx))

	assert.Zero(t, f.countRows("list_items"))
	assert.Zero(t, f.countRows("list_mutations"))
	assert.Equal(t, []purchase{partnersPurchase, ownersPurchase}, f.getHouseholdPurchases(f.owner))
}

func TestDeleteExpiredKeepsExpiredInviteFor90Days(t *testing.T) {
	f := newFixture(t)
	code := f.createInviteCode()

	f.advanceClock(97 * 24 * time.Hour)
	require.NoError(t, f.service.DeleteExpired(f.ctx))
	assert.ErrorIs(t, f.tryJoin(f.createUser(), code), list.ErrInviteExpired)

	f.advanceClock(time.Second)
	require.NoError(t, f.service.DeleteExpired(f.ctx))
	assert.ErrorIs(t, f.tryJoin(f.createUser(), code), list.ErrInviteNotFound)
}

func TestExportUserDataHoldsOwnPurchasesOnly(t *testing.T) {
	f := newFixture(t)
	f.buyAsBoth()

	data, err := f.service.ExportUserData(f.ctx, f.owner)

	require.NoError(t, err)
	type named struct{ Name string }
	var export struct{ Lists, Purchases []named }
	require.NoError(t, json.Unmarshal(data.(json.RawMessage), &export))
	assert.Equal(t, []named{{"Weekly shop"}}, export.Lists)
	assert.Equal(t, []named{{"rice"}}, export.Purchases)
}

func TestAccountDeletionDoesNotDeadlockWithUsersWrites(t *testing.T) {
	f := newFixture(t)
	userData := userdata.Service{Database: f.database, DeletionSteps: []userdata.DeletionStep{f.service.DeleteUserData}, OnDeleted: func(uuid.UUID) {}}

	counts := runConcurrently(30, func(index int) error {
		if index == 15 {
			return userData.DeleteUser(f.ctx, f.partner.ID)
		}
		_, err := f.service.AddItem(f.ctx, f.partner, f.listID, list.NewItem{ID: uuid.New(), Text: "rice"}, list.Write{})
		return err
	})

	assert.Equal(t, 30, counts[""]+counts["not_signed_in"], counts)
}

func TestFormerMembersSuggestionsOmitLaterRename(t *testing.T) {
	f := newFixture(t)
	item, err := f.service.AddItem(f.ctx, f.partner, f.listID, list.NewItem{ID: uuid.New(), Text: "rice"}, list.Write{})
	require.NoError(t, err)
	f.removePartner()
	f.updateItem(list.ItemKey{ListID: f.listID, ItemID: item.ID}, list.ItemUpdate{Name: new("birthday present")})

	result, err := f.service.GetSuggestions(f.ctx, f.partner)

	require.NoError(t, err)
	assert.False(t, result.Suggestions[0].IsEarlierItem)
}
