// Package s3standin runs gofakes3 on loopback, with its objects on disk.
package s3standin

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/spf13/afero"

	"punnet/server/internal/platform/objectstore"
)

const bucketName = "punnet"

// Server is an S3 server with one bucket.
type Server struct {
	Config objectstore.Config
	// IsUnavailable makes every request fail with status 503.
	IsUnavailable atomic.Bool
	backend       gofakes3.Backend
	listener      *httptest.Server
}

// Start serves the objects in directory, which it creates if needed.
func Start(directory string) (*Server, error) {
	objectDirectory := filepath.Join(directory, "objects")
	if err := os.MkdirAll(objectDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create S3 directory: %w", err)
	}
	backend, err := s3afero.SingleBucket(bucketName, afero.NewBasePathFs(afero.NewOsFs(), objectDirectory), nil)
	if err != nil {
		return nil, fmt.Errorf("open S3 directory: %w", err)
	}
	server, handler := &Server{backend: backend}, gofakes3.New(backend).Server()
	server.listener = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if server.IsUnavailable.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	server.Config = objectstore.Config{
		Endpoint: server.listener.URL, Region: "us-east-1", Bucket: bucketName, AccessKeyID: "development", SecretAccessKey: "development",
	}
	return server, nil
}

// CountObjects returns the number of objects in the bucket.
func (s *Server) CountObjects() (int, error) {
	objects, err := s.backend.ListBucket(bucketName, &gofakes3.Prefix{}, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, err
	}
	return len(objects.Contents), nil
}

// Close stops the server.
func (s *Server) Close() error {
	s.listener.Close()
	return nil
}
