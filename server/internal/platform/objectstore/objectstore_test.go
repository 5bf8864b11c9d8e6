package objectstore_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/standin/s3standin"
	"punnet/server/internal/platform/objectstore"
)

func startServer(t *testing.T) *s3standin.Server {
	server, err := s3standin.Start(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return server
}

func TestGetObjectReturnsStoredContent(t *testing.T) {
	store := objectstore.New(startServer(t).Config)
	require.NoError(t, store.PutObject(t.Context(), "images/a", "image/jpeg", []byte("pixels")))

	content, err := store.GetObject(t.Context(), "images/a")

	require.NoError(t, err)
	assert.Equal(t, "pixels", string(content))
}

func TestGetObjectReportsDeletedObjectAsNotFound(t *testing.T) {
	store := objectstore.New(startServer(t).Config)
	require.NoError(t, store.PutObject(t.Context(), "images/a", "image/jpeg", []byte("pixels")))
	require.NoError(t, store.DeleteObject(t.Context(), "images/a"))

	_, err := store.GetObject(t.Context(), "images/a")

	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func TestGetObjectDoesNotReportOutageAsNotFound(t *testing.T) {
	server := startServer(t)
	server.IsUnavailable.Store(true)

	_, err := objectstore.New(server.Config).GetObject(t.Context(), "images/a")

	require.Error(t, err)
	assert.NotErrorIs(t, err, objectstore.ErrNotFound)
}

func TestDeleteObjectAcceptsMissingKey(t *testing.T) {
	store := objectstore.New(startServer(t).Config)

	assert.NoError(t, store.DeleteObject(t.Context(), "images/missing"))
}
