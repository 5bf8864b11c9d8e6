// Package objectstoretest runs an in-memory S3 server for tests.
package objectstoretest

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/platform/objectstore"
)

const bucketName = "punnet-test"

// Server is an S3 server with one bucket.
type Server struct {
	Config objectstore.Config
	// IsUnavailable makes every request fail with status 503.
	IsUnavailable atomic.Bool
	backend       *s3mem.Backend
}

// NewServer starts a server on loopback that stops when the test ends.
func NewServer(t testing.TB) *Server {
	server := &Server{backend: s3mem.New()}
	require.NoError(t, server.backend.CreateBucket(bucketName))
	handler := gofakes3.New(server.backend).Server()
	listener := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if server.IsUnavailable.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(listener.Close)
	server.Config = objectstore.Config{
		Endpoint: listener.URL, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "test", SecretAccessKey: "test",
	}
	return server
}

// CountObjects returns the number of objects in the bucket.
func (s *Server) CountObjects(t testing.TB) int {
	objects, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	return len(objects.Contents)
}
