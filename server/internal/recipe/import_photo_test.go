package recipe_test

import (
	"net/http"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/standin/recipesite"
	"punnet/server/dev/standin/visionstandin"
	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

var (
	dalReply      = visionstandin.NewTranscriptReply("Dal\n\n300 g lentils\n1 onion\n¥% cup cream\n\nSimmer for 20 minutes.")
	noRecipeReply = visionstandin.NewTranscriptReply("Greetings from the seaside")
)

func TestImportPhotoReadsPrintWithTesseract(t *testing.T) {
	if _, err := exec.LookPath("tesseract"); err != nil {
		t.Skip("tesseract is not on PATH")
	}
	_, client := startServer(t)

	recipe := waitForImport(t, client, uploadPhoto(client)).Recipe

	require.NotNil(t, recipe)
	assert.Equal(t, "Sunday Pancakes", recipe.Title)
	assert.Len(t, recipe.IngredientLines, 4)
	assert.Equal(t, []string{"Whisk the flour, eggs and milk.", "Rest the batter for 15 minutes.", "Fry in the butter until golden."}, recipe.Steps)
}

func TestImportPhotoAsksForCheckOfIllegibleAmount(t *testing.T) {
	_, client := startPhotoServer(t, dalReply)

	recipe := waitForImport(t, client, uploadPhoto(client)).Recipe

	assert.True(t, recipe.NeedsReview)
	assert.False(t, recipe.IngredientLines[0].NeedsCheck)
	assert.True(t, recipe.IngredientLines[2].NeedsCheck)
}

func TestEditingPhotoRecipeEndsReview(t *testing.T) {
	_, client := startPhotoServer(t, dalReply)
	recipe := *waitForImport(t, client, uploadPhoto(client)).Recipe

	client.Patch(formatPath(recipe), apitest.JSON{"title": "Dal"}).RequireSuccess()

	assert.False(t, apitest.Decode[generated.Recipe](client.Get(formatPath(recipe))).NeedsReview)
}

func TestPhotoWithoutRecipeStaysAsFailedImport(t *testing.T) {
	_, client := startPhotoServer(t, noRecipeReply)

	failed := waitForImport(t, client, uploadPhoto(client))

	assert.Equal(t, &generated.Error{Code: "no_recipe_in_image", Message: "No recipe found in image"}, failed.Error)
	assert.Equal(t, []generated.RecipeImport{failed}, apitest.Decode[generated.RecipeImports](client.Get("/recipe-imports")).Imports)
	assert.Empty(t, listTitles(client, ""))
}

func TestTypedRecipeReplacesFailedImportAndKeepsPhoto(t *testing.T) {
	_, client := startPhotoServer(t, noRecipeReply)
	failed := waitForImport(t, client, uploadPhoto(client))

	result := apitest.Decode[generated.RecipeImport](client.Post("/recipes/import?id="+failed.ID.String(), apitest.JSON{"text": dalText}))

	assert.Equal(t, recipesite.PancakesPhoto, client.Get(*result.Recipe.ImagePath).RequireSuccess().Body)
	assert.Empty(t, apitest.Decode[generated.RecipeImports](client.Get("/recipe-imports")).Imports)
}

func TestMalformedVisionRepliesFailImport(t *testing.T) {
	_, client := startPhotoServer(t, visionstandin.Reply{Content: "{"})

	assert.Equal(t, "Couldn't generate, try again", waitForImport(t, client, uploadPhoto(client)).Error.Message)
}

func TestImportPhotoRetriesUnavailableReader(t *testing.T) {
	_, client := startPhotoServer(t, visionstandin.Reply{Status: http.StatusServiceUnavailable}, dalReply)

	assert.Equal(t, generated.RecipeImportStatusDone, waitForImport(t, client, uploadPhoto(client)).Status)
}

// uploadPhotoWithoutJob uploads while Redis refuses every command.
func uploadPhotoWithoutJob(server *apitest.Server, client *apitest.Client) generated.RecipeImport {
	server.Redis.SetError("ERR unavailable")
	defer server.Redis.SetError("")
	return uploadPhoto(client)
}

func TestImportPhotoSurvivesLostRedis(t *testing.T) {
	server, client := startPhotoServer(t, dalReply)
	started := uploadPhotoWithoutJob(server, client)
	server.Clock.Advance(time.Minute)

	require.NoError(t, server.App.Recipes.ResumeStalledImports(t.Context()))

	assert.Equal(t, generated.RecipeImportStatusDone, waitForImport(t, client, started).Status)
}

func TestImportInterruptedWhileReadingResumesAtStart(t *testing.T) {
	server, client := startPhotoServer(t, dalReply)
	started := uploadPhotoWithoutJob(server, client)
	require.NoError(t, server.App.Database.Exec("UPDATE recipe_imports SET status = 'reading', attempt_count = 1").Error)

	require.NoError(t, server.App.Recipes.ResumeAllImports(t.Context()))

	assert.Equal(t, generated.RecipeImportStatusDone, waitForImport(t, client, started).Status)
}

func TestImportFailsAfterFourInterruptedAttempts(t *testing.T) {
	server, client := startPhotoServer(t, dalReply)
	started := uploadPhotoWithoutJob(server, client)
	require.NoError(t, server.App.Database.Exec("UPDATE recipe_imports SET status = 'reading', attempt_count = 4").Error)

	require.NoError(t, server.App.Recipes.ResumeAllImports(t.Context()))

	assert.Equal(t, "photo_reading_failed", waitForImport(t, client, started).Error.Code)
}

func TestImportPhotoRejectsBadUpload(t *testing.T) {
	server, client := startPhotoServer(t, dalReply)

	sendPhoto(client, []byte("not an image")).RequireError(http.StatusBadRequest, "invalid_photo")
	sendPhoto(client, nil).RequireError(http.StatusBadRequest, "invalid_photo")

	assert.Zero(t, countStoredImages(t, server))
}

func TestImportPhotoReportsUnavailableStore(t *testing.T) {
	server, client := startPhotoServer(t, dalReply)
	server.ImageStore.IsUnavailable.Store(true)

	sendPhoto(client, recipesite.PancakesPhoto).RequireError(http.StatusServiceUnavailable, "image_store_unavailable")
}

func TestDeleteImportDeletesPhoto(t *testing.T) {
	server, client := startPhotoServer(t, noRecipeReply)
	failed := waitForImport(t, client, uploadPhoto(client))

	client.Delete("/recipe-imports/" + failed.ID.String()).RequireSuccess()

	assert.Zero(t, countStoredImages(t, server))
}

func TestFailedImportExpiresWithItsPhoto(t *testing.T) {
	server, client := startPhotoServer(t, noRecipeReply)
	waitForImport(t, client, uploadPhoto(client))
	server.Clock.Advance(8 * 24 * time.Hour)

	require.NoError(t, server.App.Recipes.DeleteExpiredImports(t.Context()))
	require.NoError(t, server.App.Recipes.DeleteOrphanedImages(t.Context()))

	assert.Zero(t, countStoredImages(t, server))
}
