// Package safehttptest serves one host name in memory, for tests and the dev entry.
package safehttptest

import (
	"net/http"
	"net/http/httptest"
)

// Transport answers requests for Host from Handler, without a connection, and
// passes all others to Fallback.
type Transport struct {
	Host     string
	Handler  http.Handler
	Fallback http.RoundTripper
}

// RoundTrip implements http.RoundTripper.
func (t Transport) RoundTrip(request *http.Request) (*http.Response, error) {
	if request.URL.Host != t.Host {
		return t.Fallback.RoundTrip(request)
	}
	recorder := httptest.NewRecorder()
	t.Handler.ServeHTTP(recorder, request)
	response := recorder.Result()
	response.Request = request
	return response, nil
}
