package recipe_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/standin/recipesite"
)

func TestPageImageIsServedFromStore(t *testing.T) {
	server, client := startServer(t)
	recipe := importPageWithImage(server, client, "dal.jpg")

	response := client.Get(*recipe.ImagePath).RequireSuccess()

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, recipesite.PancakesPhoto, response.Body)
}

func TestPageImageThatIsNotAnImageIsSkipped(t *testing.T) {
	server, client := startServer(t)

	assert.Nil(t, importPageWithImage(server, client, "/about").ImagePath)
}

func TestImageIsReadableByOwnerOnly(t *testing.T) {
	server, client := startServer(t)
	path := *importPageWithImage(server, client, "dal.jpg").ImagePath

	server.SignIn(otherEmail).Get(path).RequireError(http.StatusNotFound, "recipe_image_not_found")
	assert.Equal(t, http.StatusUnauthorized, server.NewAnonymousClient().Get(path).Status)
}

func TestDeleteRecipeDeletesImage(t *testing.T) {
	server, client := startServer(t)
	recipe := importPageWithImage(server, client, "dal.jpg")
	require.Equal(t, 1, countStoredImages(t, server))

	client.Delete(formatPath(recipe)).RequireSuccess()

	assert.Zero(t, countStoredImages(t, server))
}

func TestCleanUpDeletesImageThatOutageKept(t *testing.T) {
	server, client := startServer(t)
	recipe := importPageWithImage(server, client, "dal.jpg")
	server.ImageStore.IsUnavailable.Store(true)
	client.Delete(formatPath(recipe)).RequireSuccess()
	require.Error(t, server.App.Recipes.DeleteOrphanedImages(t.Context()))
	server.ImageStore.IsUnavailable.Store(false)

	require.NoError(t, server.App.Recipes.DeleteOrphanedImages(t.Context()))

	assert.Zero(t, countStoredImages(t, server))
}

func TestCleanUpDeletesImagesOfDeletedAccount(t *testing.T) {
	server, client := startServer(t)
	importPageWithImage(server, client, "dal.jpg")
	client.Delete("/me").RequireSuccess()

	require.NoError(t, server.App.Recipes.DeleteOrphanedImages(t.Context()))

	assert.Zero(t, countStoredImages(t, server))
}

func TestCleanUpKeepsImageInUse(t *testing.T) {
	server, client := startServer(t)
	importPageWithImage(server, client, "dal.jpg")
	server.Clock.Advance(30 * 24 * time.Hour)

	require.NoError(t, server.App.Recipes.DeleteOrphanedImages(t.Context()))

	assert.Equal(t, 1, countStoredImages(t, server))
}
