package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func createGuide(client *apitest.Client, query string) generated.Guide {
	return apitest.Decode[generated.Guide](client.Post("/guides", apitest.JSON{"query": query}))
}

func listGuides(client *apitest.Client) []generated.GuideSummary {
	return apitest.Decode[generated.GuideList](client.Get("/guides")).Guides
}

func listGuideSuggestions(client *apitest.Client, query string) []generated.GuideSuggestion {
	return apitest.Decode[generated.GuideSuggestionList](client.Get("/guide-suggestions?q=" + query)).Suggestions
}

func TestCoffeeQueriesGetCoffeeAdvice(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	coffee := createGuide(client, "coffee")
	require.NotEmpty(t, coffee.ConcernBrands)

	for _, query := range []string{"Coffee beans", "café", "cofee", " COFFEE 500 g"} {
		assert.Equal(t, coffee.ConcernBrands, createGuide(client, query).ConcernBrands, query)
	}
}

func TestCoffeeGuidesDifferBetweenUSAndFrance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	american := createGuide(server.SignInWithSettings("us@example.com", account.InitialSettings{Region: "US"}), "coffee")
	french := createGuide(server.SignInWithSettings("fr@example.com", account.InitialSettings{Region: "FR"}), "coffee")

	assert.Contains(t, american.Certifications, "USDA Organic")
	assert.NotContains(t, french.Certifications, "USDA Organic")
	assert.NotEqual(t, american.GoodBrands, french.GoodBrands)
}

func TestGuideServingIsMassTimesIntensity(t *testing.T) {
	t.Parallel()
	guide := createGuide(apitest.NewServer(t).SignIn("shopper@example.com"), "beef mince")

	assert.InDelta(t, 35.7, *guide.TypicalCo2Kg, 0.1)
	assert.InDelta(t, 35.7*guide.Serving.MassKg, guide.Serving.TotalCo2Kg, 0.02)
}

func TestHouseholdGuideHasNoFigure(t *testing.T) {
	t.Parallel()
	guide := createGuide(apitest.NewServer(t).SignIn("shopper@example.com"), "toilet paper")

	assert.Nil(t, guide.TypicalCo2Kg)
	assert.Nil(t, guide.EcoScore)
	assert.Nil(t, guide.Serving)
}

func TestGuideComparisonRespectsExclusions(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	client.Patch("/me", apitest.JSON{"exclusions": []string{"meat", "soy"}}).RequireSuccess()

	var comparedFoodIDs []string
	for _, food := range createGuide(client, "beef mince").Comparison {
		comparedFoodIDs = append(comparedFoodIDs, food.FoodID)
	}

	assert.Subset(t, comparedFoodIDs, []string{"ground-beef", "dry-lentils"})
	assert.NotContains(t, comparedFoodIDs, "chicken-breast")
	assert.NotContains(t, comparedFoodIDs, "tofu")
}

func TestGuideFoodIDReplacesQuery(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	response := client.Post("/guides", apitest.JSON{"query": "Gran’s usual", "foodId": "black-tea"})

	assert.Equal(t, "black-tea", apitest.Decode[generated.Guide](response).FoodID)
}

func TestUnknownGuideQuerySavesNothing(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	client.Post("/guides", apitest.JSON{"query": "xylophone"}).RequireError(http.StatusNotFound, "unknown_guide_query")

	assert.Empty(t, listGuides(client))
}

func TestRepeatedQueryUpdatesSavedGuide(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	first := createGuide(client, "coffee")

	second := createGuide(client, "Café")

	assert.Equal(t, first.ID, second.ID)
	assert.Len(t, listGuides(client), 1)
}

func TestRegenerateMovesGuideToCurrentRegion(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	american := createGuide(client, "coffee")
	client.Patch("/me", apitest.JSON{"region": "FR"}).RequireSuccess()
	createGuide(client, "coffee")

	client.Post("/guides/"+american.ID.String()+"/regenerate", nil).RequireSuccess()

	guides := listGuides(client)
	require.Len(t, guides, 1)
	assert.Equal(t, american.ID, guides[0].ID)
	assert.Equal(t, "FR", guides[0].Region)
}

func TestSavedGuideFollowsLanguage(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	guide := createGuide(client, "coffee")

	client.Patch("/me", apitest.JSON{"language": "fr"}).RequireSuccess()

	assert.Equal(t, "Café", apitest.Decode[generated.Guide](client.Get("/guides/"+guide.ID.String())).Title)
}

func TestOtherUserCannotReadOrDeleteGuide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.SignIn("owner@example.com"), server.SignIn("other@example.com")
	path := "/guides/" + createGuide(owner, "coffee").ID.String()

	other.Delete(path)

	other.Get(path).RequireError(http.StatusNotFound, "guide_not_found")
	owner.Get(path).RequireSuccess()
}

func TestDeleteGuideRemovesIt(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")

	client.Delete("/guides/" + createGuide(client, "coffee").ID.String()).RequireSuccess()

	assert.Empty(t, listGuides(client))
}

func TestGuide61InAnHourIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("shopper@example.com")
	for range 60 {
		createGuide(client, "salt")
	}

	client.Post("/guides", apitest.JSON{"query": "salt"}).RequireError(http.StatusTooManyRequests, "too_many_guides")
}

func TestGuideSuggestionsCompletePrefix(t *testing.T) {
	t.Parallel()
	suggestions := listGuideSuggestions(apitest.NewServer(t).SignIn("shopper@example.com"), "coff")

	assert.Equal(t, "Coffee", suggestions[0].Title)
}

func TestGuideSuggestionsStartWithListedFoods(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, listID := server.SignIn("shopper@example.com"), uuid.NewString()
	client.Post("/lists", apitest.JSON{"id": listID, "name": "Weekly"}).RequireSuccess()
	client.Post("/lists/"+listID+"/items", apitest.JSON{"id": uuid.NewString(), "text": "basmati rice", "changedAt": server.Clock.Now()}).RequireSuccess()

	suggestions := listGuideSuggestions(client, "")

	assert.Equal(t, "Rice", suggestions[0].Title)
	assert.True(t, suggestions[0].IsFromLists)
}
