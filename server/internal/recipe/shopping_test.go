package recipe_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

const beansText = "Beans\nServes 4\nIngredients\n600 g beans\n1 l water\nsalt to taste\n1 lemon, halved"

func createList(client *apitest.Client) string {
	listID := uuid.NewString()
	client.Post("/lists", apitest.JSON{"id": listID, "name": "Weekly shop"}).RequireSuccess()
	return listID
}

func addItem(client *apitest.Client, listID, text string) generated.ListItem {
	return apitest.Decode[generated.ListItem](client.Post("/lists/"+listID+"/items", apitest.JSON{"id": uuid.NewString(), "text": text}))
}

func addToList(client *apitest.Client, recipe generated.Recipe, listID string, fields apitest.JSON) apitest.Response {
	body := apitest.JSON{"mutationId": uuid.NewString(), "listId": listID}
	maps.Copy(body, fields)
	return client.Post(formatPath(recipe)+"/add-to-list", body)
}

func getItems(client *apitest.Client, listID string) []generated.ListItem {
	return apitest.Decode[generated.ShoppingList](client.Get("/lists/" + listID)).Items
}

func formatItems(client *apitest.Client, listID string) []string {
	var texts []string
	for _, item := range getItems(client, listID) {
		parts := []string{item.Name}
		if item.Quantity != nil {
			parts = append(parts, fmt.Sprint(*item.Quantity))
		}
		if item.Unit != nil {
			parts = append(parts, *item.Unit)
		}
		texts = append(texts, strings.Join(parts, " "))
	}
	return texts
}

func TestAddToListScalesServingsAndSkipsStaples(t *testing.T) {
	_, client := startServer(t)
	listID := createList(client)

	addToList(client, importText(client, beansText), listID, apitest.JSON{"servings": 6}).RequireSuccess()

	assert.ElementsMatch(t, []string{"Beans 900 gram", "Lemon 2"}, formatItems(client, listID))
}

func TestWaterAndSaltStartDeselected(t *testing.T) {
	_, client := startServer(t)

	ingredients := importText(client, beansText).Variants[0].Ingredients

	assert.Equal(t, []bool{false, true, true}, []bool{ingredients[0].IsStaple, ingredients[1].IsStaple, ingredients[2].IsStaple})
}

func TestAddToListAddsSelectionOnly(t *testing.T) {
	_, client := startServer(t)
	listID := createList(client)

	addToList(client, importText(client, beansText), listID, apitest.JSON{"lineIndexes": []int{2}}).RequireSuccess()

	assert.Equal(t, []string{"Salt"}, formatItems(client, listID))
}

func TestAddToListRejectsUnknownLineIndex(t *testing.T) {
	_, client := startServer(t)

	response := addToList(client, importText(client, beansText), createList(client), apitest.JSON{"lineIndexes": []int{0, 4}})

	response.RequireError(http.StatusConflict, "invalid_ingredient_selection")
}

func TestAddToListMergesWithUnpurchasedItem(t *testing.T) {
	_, client := startServer(t)
	listID := createList(client)
	addItem(client, listID, "0.5 kg Lentils")

	addToList(client, importText(client, dalText), listID, apitest.JSON{"lineIndexes": []int{0}}).RequireSuccess()

	assert.Equal(t, []string{"Lentils 800 gram"}, formatItems(client, listID))
}

func TestAddToListCreatesItemBesidePurchasedOne(t *testing.T) {
	_, client := startServer(t)
	listID := createList(client)
	item := addItem(client, listID, "0.5 kg Lentils")
	client.Patch("/lists/"+listID+"/items/"+item.ID.String(), apitest.JSON{"purchased": true}).RequireSuccess()

	addToList(client, importText(client, dalText), listID, apitest.JSON{"lineIndexes": []int{0}}).RequireSuccess()

	assert.ElementsMatch(t, []string{"Lentils 0.5 kilogram", "Lentils 300 gram"}, formatItems(client, listID))
}

func TestReplayedAddToListAddsOnce(t *testing.T) {
	_, client := startServer(t)
	listID, recipe, fields := createList(client), importText(client, dalText), apitest.JSON{"mutationId": uuid.NewString()}
	addToList(client, recipe, listID, fields).RequireSuccess()

	addToList(client, recipe, listID, fields).RequireSuccess()

	assert.ElementsMatch(t, []string{"Lentils 300 gram", "Onion 1"}, formatItems(client, listID))
}

func TestAddToListAddsChosenVariantWithItsSwap(t *testing.T) {
	_, client := startServer(t)
	listID, recipe := createList(client), importPage(client, "bolognese")
	client.Patch(formatPath(recipe), apitest.JSON{"chosenLevel": "best"}).RequireSuccess()

	addToList(client, recipe, listID, apitest.JSON{"lineIndexes": []int{0}}).RequireSuccess()

	require.Equal(t, []string{"Dry lentils 250 gram"}, formatItems(client, listID))
	swap := getItems(client, listID)[0].Swap
	assert.Equal(t, "Beef mince", swap.FromName)
	assert.InDelta(t, recipe.Variants[2].Ingredients[0].Swap.SavedCo2Kg, swap.SavedCo2Kg, 1e-6)
}

func TestAddToListRejectsListOfOtherUser(t *testing.T) {
	server, client := startServer(t)

	response := addToList(client, importText(client, dalText), createList(server.SignIn(otherEmail)), nil)

	assert.Equal(t, http.StatusNotFound, response.Status)
}
