package recipe_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func TestImportURLReturnsThreeVariants(t *testing.T) {
	_, client := startServer(t)

	recipe := importPage(client, "bolognese")

	assert.Equal(t, "Bolognese", recipe.Title)
	assert.Empty(t, recipe.Variants[0].Swaps)
	assert.Equal(t, []string{"Beef mince → Ground chicken"}, recipe.Variants[1].Swaps)
	assert.Contains(t, recipe.Variants[2].Swaps, "Beef mince → Dry lentils")
}

func TestImportURLReadsGraphSectionsAndFractionEntity(t *testing.T) {
	_, client := startServer(t)

	recipe := importPage(client, "bolognese")

	require.Len(t, recipe.Steps, 6)
	assert.Equal(t, "Warm the butter in a wide pan and soften the onion for 5 minutes.", recipe.Steps[0])
	assert.Equal(t, "Boil the spaghetti for 10–12 minutes, then drain.", recipe.Steps[3])
	assert.Equal(t, new(0.5), recipe.Variants[0].Ingredients[5].Quantity)
}

func TestCookStepHasTimerAtLowerBoundOfRange(t *testing.T) {
	_, client := startServer(t)

	step := importPage(client, "bolognese").Variants[0].CookSteps[3]

	assert.Equal(t, []generated.CookTimer{{Seconds: 600, Label: "10–12 minutes"}}, step.Timers)
}

func TestImportURLAcceptsLinkAsTypedOrShared(t *testing.T) {
	_, client := startServer(t)
	for _, text := range []string{
		" recipes.example/crepes\n", "Recipes.example/crepes", "HTTPS://recipes.example/crepes",
		"Try this (https://recipes.example/crepes).", "https://user:secret@recipes.example/crepes",
	} {
		result := apitest.Decode[generated.RecipeImport](client.Post("/recipes/import", apitest.JSON{"url": text}))

		assert.Equal(t, new("https://recipes.example/crepes"), result.Recipe.SourceURL, text)
	}
}

func TestImportURLRejectsTextThatIsNotAWebAddress(t *testing.T) {
	_, client := startServer(t)
	for _, text := range []string{"crepes", "ftp://recipes.example/crepes", "https://", "best crepes ever"} {
		client.Post("/recipes/import", apitest.JSON{"url": text}).RequireError(http.StatusBadRequest, "invalid_recipe_url")
	}
}

func TestImportURLSavesNothingWhenPageReturns403(t *testing.T) {
	_, client := startServer(t)

	response := client.Post("/recipes/import", apitest.JSON{"url": "https://recipes.example/members-only"})

	assert.Equal(t, "Couldn't open that page", response.RequireError(http.StatusUnprocessableEntity, "page_unavailable"))
	assert.Empty(t, listTitles(client, ""))
}

func TestImportURLSavesNothingForStepsWithoutIngredients(t *testing.T) {
	server, client := startServer(t)
	servePage(server, "/steps", "text/html", `<script type="application/ld+json">{"@type": "Recipe", "name": "Soup", "recipeInstructions": ["Boil."]}</script>`)

	response := client.Post("/recipes/import", apitest.JSON{"url": "https://recipes.example/steps"})

	response.RequireError(http.StatusUnprocessableEntity, "no_recipe_on_page")
	assert.Empty(t, listTitles(client, ""))
}

func startLoopbackServer(t *testing.T) (string, *atomic.Int32) {
	var requestCount atomic.Int32
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }))
	t.Cleanup(server.Close)
	return server.URL, &requestCount
}

func TestImportURLSendsNoRequestToLoopbackServer(t *testing.T) {
	server, client := startServer(t)
	loopbackURL, requestCount := startLoopbackServer(t)
	server.RecipeSite.Handle("/redirect", http.RedirectHandler(loopbackURL, http.StatusFound))

	for _, address := range []string{loopbackURL, strings.Replace(loopbackURL, "127.0.0.1", "localhost", 1), "https://recipes.example/redirect"} {
		client.Post("/recipes/import", apitest.JSON{"url": address}).RequireError(http.StatusUnprocessableEntity, "page_unavailable")
	}

	assert.Zero(t, requestCount.Load())
}

func TestImportURLSkipsImageOnLoopbackServer(t *testing.T) {
	server, client := startServer(t)
	loopbackURL, requestCount := startLoopbackServer(t)

	recipe := importPageWithImage(server, client, loopbackURL)

	assert.Nil(t, recipe.ImagePath)
	assert.Zero(t, requestCount.Load())
}

func TestImportURLDecodesCharsetOfContentType(t *testing.T) {
	server, client := startServer(t)
	servePage(server, "/latin", "text/html; charset=iso-8859-1", "<h1>Cr\xeapes</h1><h2>Ingr\xe9dients</h2><p>250 g de farine<p>3 oeufs")

	assert.Equal(t, "Crêpes", importPage(client, "latin").Title)
}

func TestImportURLNamesPageSizeLimit(t *testing.T) {
	server, client := startServer(t)
	servePage(server, "/large", "text/html", strings.Repeat(" ", 10<<20+1))

	client.Post("/recipes/import", apitest.JSON{"url": "recipes.example/large"}).RequireError(http.StatusUnprocessableEntity, "page_too_large")
}

func TestRepeatedImportIDSavesOneRecipe(t *testing.T) {
	_, client := startServer(t)
	path := "/recipes/import?id=" + uuid.NewString()
	client.Post(path, apitest.JSON{"url": "recipes.example/bolognese"}).RequireSuccess()

	client.Post(path, apitest.JSON{"url": "recipes.example/bolognese"}).RequireSuccess()

	assert.Equal(t, []string{"Bolognese"}, listTitles(client, ""))
}

func TestImportRejectsBothURLAndText(t *testing.T) {
	_, client := startServer(t)

	response := client.Post("/recipes/import", apitest.JSON{"url": "recipes.example/bolognese", "text": dalText})

	response.RequireError(http.StatusBadRequest, "invalid_recipe_source")
}

func TestImportTextNamesIngredientLimit(t *testing.T) {
	_, client := startServer(t)

	response := client.Post("/recipes/import", apitest.JSON{"text": "Ingredients\n" + strings.Repeat("1 egg\n", 101)})

	response.RequireError(http.StatusUnprocessableEntity, "recipe_too_long")
}

func TestImportRejectsSixtyFirstInAnHour(t *testing.T) {
	_, client := startServer(t)
	for range 60 {
		importText(client, dalText)
	}

	client.Post("/recipes/import", apitest.JSON{"text": dalText}).RequireError(http.StatusTooManyRequests, "too_many_recipe_imports")
}
