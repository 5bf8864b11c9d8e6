package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func TestAnalyseListRanksBeefFirst(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignIn("owner@example.com")
	listPath := createList(owner)
	oatMilk := addListItem(owner, listPath, "oat milk 1 L")
	beef := addListItem(owner, listPath, "beef mince 0.5 kg")

	analysed := apitest.Decode[generated.ShoppingList](owner.Post(listPath+"/analyse", nil))

	assert.InDelta(t, 18.4, *analysed.TotalCo2Kg, 0.2)
	assert.Equal(t, generated.Grade("E"), *analysed.EcoScore)
	assert.Equal(t, []uuid.UUID{beef.ID, oatMilk.ID}, analysed.HighestImpactItemIds)
}

func TestAddListItemMatchesWithTheAmountAsEvidence(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignIn("owner@example.com")

	item := addListItem(owner, createList(owner), "2 cans tomatoes")

	assert.Equal(t, new("canned-tomatoes"), item.FoodID)
}

func TestCreateSwapLowersTotalByTheOptionsSaving(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignIn("owner@example.com")
	listPath := createList(owner)
	beef := addListItem(owner, listPath, "beef mince 0.5 kg")
	option := apitest.Decode[generated.SwapOptions](owner.Get(listPath + "/swap-options")).Options[0]

	owner.Post(listPath+"/swaps", apitest.JSON{"id": uuid.New(), "itemId": beef.ID, "foodId": option.FoodID}).RequireSuccess()

	analysed := apitest.Decode[generated.ShoppingList](owner.Post(listPath+"/analyse", nil))
	assert.Equal(t, "dry-lentils", *analysed.Items[0].FoodID)
	assert.InDelta(t, *beef.TotalCo2Kg-option.SavedCo2Kg, *analysed.TotalCo2Kg, 1e-6)
}

func TestGetListsSummarisesItemsAndMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, partner := server.SignIn("owner@example.com"), server.SignIn("partner@example.com")
	listPath := createList(owner)
	shareList(owner, partner, listPath)
	owner.Patch(formatItemPath(addListItem(owner, listPath, "zzqx")), apitest.JSON{"purchased": true}).RequireSuccess()
	beef := addListItem(owner, listPath, "beef mince 0.5 kg")

	page := apitest.Decode[generated.ListSummaryPage](partner.Get("/lists"))

	require.Len(t, page.Lists, 1)
	summary := page.Lists[0]
	assert.Equal(t, 2, summary.ItemCount)
	assert.Equal(t, 1, summary.PurchasedItemCount)
	assert.Equal(t, []string{beef.Illustration, "basket"}, summary.Illustrations)
	assert.Equal(t, []uuid.UUID{owner.User.ID, partner.User.ID}, summary.MemberIds)
	assert.Equal(t, []uuid.UUID{beef.ID}, summary.SwapPlan.ItemIds)
}

func TestGetListIsNotModifiedUntilItsBodyChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, partner := server.SignIn("owner@example.com"), server.SignIn("partner@example.com")
	listPath := createList(owner)
	shareList(owner, partner, listPath)
	itemPath := formatItemPath(addListItem(owner, listPath, "beef mince 0.5 kg"))
	changes := []struct {
		name   string
		client *apitest.Client
		method string
		path   string
		body   any
	}{
		{"check-off", partner, http.MethodPatch, itemPath, apitest.JSON{"purchased": true}},
		{"rename", partner, http.MethodPatch, listPath, apitest.JSON{"name": "Party"}},
		{"analysis", partner, http.MethodPost, listPath + "/analyse", nil},
		{"own language", owner, http.MethodPatch, "/me", apitest.JSON{"language": "fr"}},
		{"own region", owner, http.MethodPatch, "/me", apitest.JSON{"region": "GB"}},
		{"own hidden swap", owner, http.MethodPut, "/me/hidden-swaps/ground-beef/dry-lentils", nil},
		{"partner's name", partner, http.MethodPatch, "/me", apitest.JSON{"displayName": "Sam"}},
		{"partner's exclusions", partner, http.MethodPatch, "/me", apitest.JSON{"exclusions": []string{"meat"}}},
		{"partner leaves", partner, http.MethodPost, listPath + "/leave", nil},
	}

	for _, change := range changes {
		poller := owner.WithHeader("If-None-Match", owner.Get(listPath).Header.Get("ETag"))
		assert.Equal(t, http.StatusNotModified, poller.Get(listPath).Status, "before %s", change.name)
		change.client.Send(change.method, change.path, change.body).RequireSuccess()
		assert.Equal(t, http.StatusOK, poller.Get(listPath).Status, "after %s", change.name)
	}
}

func TestListWritesRejectBadInputAndStoreNothing(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignIn("owner@example.com")
	listPath := createList(owner)
	itemPath := formatItemPath(addListItem(owner, listPath, "rice 1 kg"))
	expected := getList(owner, listPath)
	cases := map[string]struct {
		method, path string
		body         apitest.JSON
		expectedCode string
	}{
		"blank list name":   {http.MethodPatch, listPath, apitest.JSON{"name": "  "}, "invalid_list_name"},
		"blank item":        {http.MethodPost, listPath + "/items", apitest.JSON{"id": uuid.New(), "text": " \t"}, "invalid_item_name"},
		"long item":         {http.MethodPost, listPath + "/items", apitest.JSON{"id": uuid.New(), "text": strings.Repeat("é", 81)}, "invalid_item_name"},
		"zero quantity":     {http.MethodPatch, itemPath, apitest.JSON{"quantity": 0}, "invalid_quantity"},
		"negative quantity": {http.MethodPatch, itemPath, apitest.JSON{"quantity": -1, "name": "pasta"}, "invalid_quantity"},
		"huge quantity":     {http.MethodPatch, itemPath, apitest.JSON{"quantity": 1e308}, "invalid_quantity"},
		"unknown unit":      {http.MethodPatch, itemPath, apitest.JSON{"quantity": 1, "unit": "parsec"}, "unknown_unit"},
	}

	for name, testCase := range cases {
		t.Log(name)
		owner.Send(testCase.method, testCase.path, testCase.body).RequireError(http.StatusBadRequest, testCase.expectedCode)
	}

	assert.Equal(t, expected, getList(owner, listPath))
}

func TestUpdateListItemTellsNullFromAbsent(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignIn("owner@example.com")
	itemPath := formatItemPath(addListItem(owner, createList(owner), "leeks 1 kg"))

	keptUnit := apitest.Decode[generated.ListItem](owner.Patch(itemPath, apitest.JSON{"quantity": 2}))
	counted := apitest.Decode[generated.ListItem](owner.Patch(itemPath, apitest.JSON{"quantity": 3, "unit": nil}))
	cleared := apitest.Decode[generated.ListItem](owner.Patch(itemPath, apitest.JSON{"quantity": nil}))

	assert.Equal(t, new("kilogram"), keptUnit.Unit)
	assert.Nil(t, counted.Unit)
	assert.Nil(t, cleared.Quantity)
	assert.True(t, cleared.IsAmountAssumed)
}

func TestGetItemSuggestionsIsNotModifiedUntilAnItemIsAdded(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignIn("owner@example.com")
	listPath := createList(owner)
	poller := owner.WithHeader("If-None-Match", owner.Get("/item-suggestions").Header.Get("ETag"))
	require.Equal(t, http.StatusNotModified, poller.Get("/item-suggestions").Status)

	addListItem(owner, listPath, "zzqx")

	first := apitest.Decode[generated.ItemSuggestions](poller.Get("/item-suggestions")).Suggestions[0]
	assert.Equal(t, generated.ItemSuggestion{Name: "zzqx", Aisle: "other", Illustration: "basket", IsEarlierItem: true}, first)
}

func TestSearchFoodsFindsFoodByName(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignIn("owner@example.com")

	foods := apitest.Decode[generated.Foods](owner.Get("/foods?q=ground+beef")).Foods

	assert.Equal(t, "ground-beef", foods[0].ID)
	assert.Equal(t, generated.Grade("F"), *foods[0].Grade)
}
