package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/httpapi/generated"
)

func getMemberName(member generated.MemberContribution) string {
	if member.DisplayName == nil {
		return ""
	}
	return *member.DisplayName
}

func TestSavingGoesToTheBuyerNotTheMemberWhoSwapped(t *testing.T) {
	maya, sam := newHousehold(newServer(t))

	sam.checkItem(maya.addSwappedBeef())

	assert.Equal(t, figures{}, maya.getFigures("me"))
	assert.Equal(t, figures{footprintKg: 0.29, avoidedKg: 35.42}, sam.getFigures("me"))
	assert.Equal(t, figures{footprintKg: 0.29, avoidedKg: 35.42}, maya.getFigures("household"))
}

func TestSwapNamesWhoSwappedAndWhoBought(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	sam.checkItem(maya.addSwappedBeef())

	swaps := maya.getProgress("household", "30").RecentSwaps

	require.Len(t, swaps, 1)
	assert.Equal(t, new("Maya"), swaps[0].UserName)
	assert.Equal(t, new("Sam"), swaps[0].BuyerName)
}

func TestPartnersPendingSwapAppearsInHouseholdOnly(t *testing.T) {
	maya, sam := newHousehold(newServer(t))

	sam.addSwappedBeef()

	assert.Empty(t, maya.getProgress("me", "30").PendingSwaps)
	assert.Len(t, maya.getProgress("household", "30").PendingSwaps, 1)
}

func TestMembersAreTheViewerThenByNameNotByFootprint(t *testing.T) {
	server := newServer(t)
	maya, sam := newHousehold(server)
	maya.buyItems("apples 1 kg")
	sam.buyItems("beef mince 1 kg")
	ada := newShopper(server, "Ada").joinList(maya)

	members := maya.getProgress("household", "30").Members

	assert.Equal(t, []string{"Maya", "Ada", "Sam"}, mapSlice(members, getMemberName))
	assert.Equal(t, []float64{0.34, 0, 35.71}, mapSlice(members, func(member generated.MemberContribution) float64 {
		return roundKg(member.FootprintKg)
	}))
	assert.Equal(t, []string{"Ada", "Maya", "Sam"}, mapSlice(ada.getProgress("household", "30").Members, getMemberName))
}

func TestHasSharedListFollowsCurrentMembership(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	require.True(t, maya.getProgress("household", "30").HasSharedList)

	sam.Post(sam.listPath+"/leave", nil).RequireSuccess()

	assert.False(t, maya.getProgress("household", "30").HasSharedList)
}

func TestDeletedListKeepsItsPurchasesInHousehold(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	maya.checkItem(maya.addSwappedBeef())
	sam.buyItems("rice 1 kg")

	maya.Delete(maya.listPath).RequireSuccess()

	assert.Equal(t, figures{footprintKg: 2.31, avoidedKg: 35.42}, maya.getFigures("household"))
	assert.Equal(t, figures{footprintKg: 2.31, avoidedKg: 35.42}, sam.getFigures("household"))
}

func TestOwnerKeepsThePurchasesOfAMemberWhoLeft(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	sam.buyItems("rice 1 kg")

	sam.Post(sam.listPath+"/leave", nil).RequireSuccess()

	assert.Equal(t, figures{footprintKg: 2.01}, maya.getFigures("household"))
}

func TestMemberWhoLeftSeesOnlyTheirOwnPurchases(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	sam.buyItems("rice 1 kg")
	maya.buyItems("apples 1 kg")
	sam.Post(sam.listPath+"/leave", nil).RequireSuccess()

	maya.checkItem(maya.addSwappedBeef())

	assert.Equal(t, figures{footprintKg: 2.01}, sam.getFigures("household"))
	assert.Len(t, sam.listPurchases("scope=household").Purchases, 1)
}

func TestMemberWhoLeftSeesNoPendingSwapOfThatList(t *testing.T) {
	_, sam := newHousehold(newServer(t))
	sam.addSwappedBeef()

	sam.Post(sam.listPath+"/leave", nil).RequireSuccess()

	assert.Empty(t, sam.getProgress("me", "30").PendingSwaps)
}

func TestPartnersPrivateListIsInvisible(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	samAlone := sam.createList()
	samAlone.checkItem(samAlone.addSwappedBeef())
	samAlone.addSwappedBeef()

	progress := maya.getProgress("household", "all")

	assert.Zero(t, progress.PurchaseCount)
	assert.Empty(t, progress.RecentSwaps)
	assert.Empty(t, progress.PendingSwaps)
	assert.Empty(t, maya.listPurchases("scope=household&days=all").Purchases)
	assert.NotContains(t, string(maya.Get("/progress/export?scope=household&days=all").RequireSuccess().Body), "Sam")
}

func TestDeletedPartnersPurchasesStayWithoutAName(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	sam.checkItem(sam.addSwappedBeef())

	sam.Delete("/me").RequireSuccess()

	progress := maya.getProgress("household", "30")
	assert.Equal(t, 35.42, roundKg(progress.Co2AvoidedKg))
	assert.Equal(t, []string{"Maya", ""}, mapSlice(progress.Members, getMemberName))
	assert.Nil(t, progress.RecentSwaps[0].BuyerName)
}

func TestPartnerKeepsTheirOwnPurchasesWhenTheOwnerDeletesTheirAccount(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	maya.buyItems("rice 1 kg")
	sam.checkItem(maya.addSwappedBeef())

	maya.Delete("/me").RequireSuccess()

	assert.Equal(t, figures{footprintKg: 0.29, avoidedKg: 35.42}, sam.getFigures("household"))
	assert.Len(t, sam.getProgress("me", "30").RecentSwaps, 1)
}
