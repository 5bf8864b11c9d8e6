package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func startSourceServer(t *testing.T) string {
	routes := http.NewServeMux()
	routes.HandleFunc("/report", func(http.ResponseWriter, *http.Request) {})
	routes.Handle("/moved", http.RedirectHandler("/report", http.StatusMovedPermanently))
	routes.HandleFunc("/blocked", func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	return server.URL
}

func TestCheckSourcesReportsMissingPageOnly(t *testing.T) {
	baseURL := startSourceServer(t)
	var output strings.Builder

	err := reportDeadLinks(t.Context(), &output, []string{baseURL + "/report", baseURL + "/moved", baseURL + "/missing"})

	assert.EqualError(t, err, "1 of 3 links are dead")
	assert.Equal(t, "dead\t"+baseURL+"/missing\t404 Not Found\n", output.String())
}

func TestCheckSourcesDoesNotCountRefusalAsDead(t *testing.T) {
	baseURL := startSourceServer(t)
	var output strings.Builder

	err := reportDeadLinks(t.Context(), &output, []string{baseURL + "/blocked"})

	assert.NoError(t, err)
	assert.Contains(t, output.String(), "refused\t"+baseURL+"/blocked")
}
