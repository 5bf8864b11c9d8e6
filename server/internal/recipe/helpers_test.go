package recipe_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"punnet/server/dev/sandbox"
	"punnet/server/dev/standin/recipesite"
	"punnet/server/dev/standin/visionstandin"
	"punnet/server/internal/apitest"
	"punnet/server/internal/application"
	"punnet/server/internal/httpapi/generated"
)

const (
	ownerEmail = "maya@punnet.example"
	otherEmail = "sam@punnet.example"
	dalText    = "Dal\nServes 4\n\nIngredients\n300 g lentils\n1 onion\n\nMethod\nSimmer the lentils for 20 minutes."
)

func startServer(t *testing.T, editOptions ...func(*sandbox.Options)) (*apitest.Server, *apitest.Client) {
	t.Parallel()
	server := apitest.NewServer(t, editOptions...)
	return server, server.SignIn(ownerEmail)
}

// startPhotoServer reads photos with a vision stand-in that gives replies.
func startPhotoServer(t *testing.T, replies ...visionstandin.Reply) (*apitest.Server, *apitest.Client) {
	vision := visionstandin.Start(replies...)
	t.Cleanup(vision.Close)
	return startServer(t, func(options *sandbox.Options) {
		options.EditConfig = func(config *application.Config) { config.Recipe.Vision.BaseURL = vision.BaseURL }
	})
}

func importPage(client *apitest.Client, name string) generated.Recipe {
	return *apitest.Decode[generated.RecipeImport](client.Post("/recipes/import", apitest.JSON{"url": "https://recipes.example/" + name})).Recipe
}

func importText(client *apitest.Client, text string) generated.Recipe {
	return *apitest.Decode[generated.RecipeImport](client.Post("/recipes/import", apitest.JSON{"text": text})).Recipe
}

func sendPhoto(client *apitest.Client, content []byte) apitest.Response {
	return client.WithHeader("Content-Type", "image/jpeg").Post("/recipes/import", content)
}

func uploadPhoto(client *apitest.Client) generated.RecipeImport {
	return apitest.Decode[generated.RecipeImport](sendPhoto(client, recipesite.PancakesPhoto))
}

// waitForImport polls, as the app does, until the import is done or has failed.
func waitForImport(t *testing.T, client *apitest.Client, started generated.RecipeImport) generated.RecipeImport {
	var result generated.RecipeImport
	require.Eventually(t, func() bool {
		result = apitest.Decode[generated.RecipeImport](client.Get("/recipe-imports/" + started.ID.String()))
		return result.Status == generated.RecipeImportStatusDone || result.Status == generated.RecipeImportStatusFailed
	}, 2*time.Minute, 50*time.Millisecond)
	return result
}

func formatPath(recipe generated.Recipe) string {
	return "/recipes/" + recipe.ID.String()
}

func listTitles(client *apitest.Client, query string) []string {
	titles := []string{}
	for _, summary := range apitest.Decode[generated.RecipeSummaryPage](client.Get("/recipes?" + query)).Recipes {
		titles = append(titles, summary.Title)
	}
	return titles
}

func servePage(server *apitest.Server, path, contentType, body string) {
	server.RecipeSite.HandleFunc(path, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", contentType)
		_, _ = io.WriteString(writer, body)
	})
}

// importPageWithImage imports a page whose image is at imageURL. The site has an image at /dal.jpg.
func importPageWithImage(server *apitest.Server, client *apitest.Client, imageURL string) generated.Recipe {
	servePage(server, "/dal.jpg", "image/jpeg", string(recipesite.PancakesPhoto))
	servePage(server, "/dal", "text/html", `<script type="application/ld+json">{"@type": "Recipe", "name": "Dal", "image": "`+imageURL+`",
		"recipeIngredient": ["300 g lentils", "1 onion"], "recipeInstructions": "Simmer."}</script>`)
	return importPage(client, "dal")
}

func countStoredImages(t *testing.T, server *apitest.Server) int {
	objectCount, err := server.ImageStore.CountObjects()
	require.NoError(t, err)
	return objectCount
}
