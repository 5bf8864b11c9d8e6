package recipe_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func TestListRecipesPaginatesNewestFirst(t *testing.T) {
	_, client := startServer(t)
	for _, name := range []string{"bolognese", "chicken-curry", "beef-tacos"} {
		importPage(client, name)
	}

	firstPage := apitest.Decode[generated.RecipeSummaryPage](client.Get("/recipes?limit=2"))

	assert.Equal(t, 3, firstPage.TotalCount)
	assert.Equal(t, []string{"Beef tacos", "Chicken curry"}, listTitles(client, "limit=2"))
	assert.Equal(t, []string{"Bolognese"}, listTitles(client, "limit=2&cursor="+*firstPage.NextCursor))
}

func TestListRecipesSearchesTitleAndIngredients(t *testing.T) {
	_, client := startServer(t)
	importPage(client, "bolognese")
	importPage(client, "crepes")

	for query, expected := range map[string][]string{
		"CREPE": {"Crêpes du dimanche"}, "oeufs": {"Crêpes du dimanche"}, "onions+bolo": {"Bolognese"}, "%25": {}, "onion+farine": {},
	} {
		assert.Equal(t, expected, listTitles(client, "q="+query), query)
	}
}

func TestChosenVariantIsSavedAndSummarized(t *testing.T) {
	_, client := startServer(t)
	recipe := importPage(client, "bolognese")

	client.Patch(formatPath(recipe), apitest.JSON{"chosenLevel": "best"}).RequireSuccess()

	summary := apitest.Decode[generated.RecipeSummaryPage](client.Get("/recipes")).Recipes[0]
	assert.Equal(t, generated.RecipeLevelBest, summary.ChosenLevel)
	assert.Equal(t, recipe.Variants[2].Co2Kg, summary.Co2Kg)
}

func TestVariantsFollowEditedLines(t *testing.T) {
	_, client := startServer(t)
	path := formatPath(importText(client, dalText))

	client.Patch(path, apitest.JSON{"ingredientLines": []apitest.JSON{{"text": "500 g ground beef"}, {"text": " "}}}).RequireSuccess()

	recipe := apitest.Decode[generated.Recipe](client.Get(path))
	assert.Len(t, recipe.IngredientLines, 1)
	assert.Equal(t, []string{"Ground beef → Ground chicken"}, recipe.Variants[1].Swaps)
}

func TestChosenFoodReplacesMatch(t *testing.T) {
	_, client := startServer(t)
	lines := []apitest.JSON{{"text": "200 g beef", "foodId": "tofu"}, {"text": "1 onion", "foodId": nil}}

	recipe := apitest.Decode[generated.Recipe](client.Patch(formatPath(importText(client, dalText)), apitest.JSON{"ingredientLines": lines}))

	assert.Equal(t, new("tofu"), recipe.Variants[0].Ingredients[0].FoodID)
	assert.Nil(t, recipe.Variants[0].Ingredients[1].FoodID)
}

func TestPerServingFigureFollowsServings(t *testing.T) {
	_, client := startServer(t)

	recipe := apitest.Decode[generated.Recipe](client.Patch(formatPath(importText(client, dalText)), apitest.JSON{"servings": 2}))

	assert.InDelta(t, *recipe.Variants[0].Co2Kg/2, *recipe.Variants[0].Co2KgPerServing, 1e-9)
}

func TestUpdateRecipeCanRemoveAllSteps(t *testing.T) {
	_, client := startServer(t)
	path := formatPath(importText(client, dalText))

	client.Patch(path, apitest.JSON{"steps": []string{}}).RequireSuccess()

	assert.Empty(t, apitest.Decode[generated.Recipe](client.Get(path)).Steps)
}

func TestInvalidUpdateChangesNothing(t *testing.T) {
	_, client := startServer(t)
	recipe := importText(client, dalText)

	for code, body := range map[string]apitest.JSON{
		"recipe_title_empty":         {"title": " ", "servings": 9},
		"recipe_without_ingredients": {"ingredientLines": []apitest.JSON{{"text": "For the sauce:"}}},
		"unknown_food":               {"ingredientLines": []apitest.JSON{{"text": "1 egg", "foodId": "dragon"}}},
	} {
		client.Patch(formatPath(recipe), body).RequireError(http.StatusBadRequest, code)
	}

	assert.Equal(t, recipe, apitest.Decode[generated.Recipe](client.Get(formatPath(recipe))))
}

func TestVariantsFollowExclusionsSetLater(t *testing.T) {
	_, client := startServer(t)
	path := formatPath(importPage(client, "bolognese"))

	client.Patch("/me", apitest.JSON{"exclusions": []string{"meat", "soy"}}).RequireSuccess()

	assert.Equal(t, []string{"Beef mince → Dry lentils"}, apitest.Decode[generated.Recipe](client.Get(path)).Variants[1].Swaps)
}

func TestOtherUserCannotReachRecipe(t *testing.T) {
	server, client := startServer(t)
	path, other := formatPath(importText(client, dalText)), server.SignIn(otherEmail)

	other.Get(path).RequireError(http.StatusNotFound, "recipe_not_found")
	other.Patch(path, apitest.JSON{"title": "Mine"}).RequireError(http.StatusNotFound, "recipe_not_found")
	other.Delete(path).RequireSuccess()

	assert.Empty(t, listTitles(other, ""))
	assert.Equal(t, []string{"Dal"}, listTitles(client, ""))
}

func TestDeletedRecipeIsGone(t *testing.T) {
	_, client := startServer(t)
	path := formatPath(importText(client, dalText))

	client.Delete(path).RequireSuccess()

	client.Get(path).RequireError(http.StatusNotFound, "recipe_not_found")
}

func TestExportHoldsOwnRecipesOnly(t *testing.T) {
	server, client := startServer(t)
	importText(client, dalText)
	importPage(server.SignIn(otherEmail), "bolognese")

	data, err := server.App.Recipes.ExportUserData(t.Context(), client.User)

	require.NoError(t, err)
	encoded, err := json.Marshal(data)
	require.NoError(t, err)
	assert.Contains(t, string(encoded), `"ingredientLines":[{"text":"300 g lentils"},{"text":"1 onion"}]`)
	assert.NotContains(t, string(encoded), "Bolognese")
}
