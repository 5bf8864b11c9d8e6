// Package recipesite serves a few recipe pages as https://recipes.example, without a network.
package recipesite

import (
	"embed"
	"net/http"
	"net/http/httptest"

	"punnet/server/internal/platform/safehttp"
)

// Host is the site's name.
const Host = "recipes.example"

//go:embed pages
var pages embed.FS

// PancakesPhoto is a JPEG of a printed recipe.
//
//go:embed photos/pancakes.jpg
var PancakesPhoto []byte

// Site is an HTTP transport that answers for Host in memory, and sends every
// other request through the production transport.
type Site struct {
	// ServeMux lets a test add pages.
	*http.ServeMux
	publicTransport http.RoundTripper
}

// New returns a site that serves pages/NAME.html as /NAME, and refuses /members-only with status 403.
func New() *Site {
	mux := http.NewServeMux()
	mux.HandleFunc("/{name}", func(writer http.ResponseWriter, request *http.Request) {
		http.ServeFileFS(writer, request, pages, "pages/"+request.PathValue("name")+".html")
	})
	mux.HandleFunc("/members-only", func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })
	return &Site{ServeMux: mux, publicTransport: safehttp.NewPublicTransport()}
}

// RoundTrip implements http.RoundTripper.
func (s *Site) RoundTrip(request *http.Request) (*http.Response, error) {
	if request.URL.Host != Host {
		return s.publicTransport.RoundTrip(request)
	}
	recorder := httptest.NewRecorder()
	s.ServeHTTP(recorder, request.Clone(request.Context()))
	response := recorder.Result()
	response.Request = request
	return response, nil
}
