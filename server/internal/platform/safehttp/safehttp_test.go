package safehttp_test

import (
	"compress/gzip"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/dev/standin/recipesite"
	"punnet/server/internal/platform/safehttp"
)

func fetchURL(t *testing.T, transport http.RoundTripper, rawURL string) (safehttp.Response, error) {
	address, err := url.Parse(rawURL)
	require.NoError(t, err)
	return safehttp.NewFetcher(transport).Fetch(t.Context(), address, "text/html")
}

func startServer(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func TestIsPublicAddressRejectsSpecialPurposeRanges(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.1.1", "172.16.0.1", "192.0.0.8",
		"192.168.1.1", "198.18.0.1", "224.0.0.1", "240.0.0.1", "255.255.255.255", "::", "::1", "::ffff:10.0.0.1",
		"::10.0.0.1", "64:ff9b::a00:1", "2001::1", "2002:a00:1::", "fc00::1", "fe80::1%eth0", "fec0::1", "ff02::1",
	} {
		assert.False(t, safehttp.IsPublicAddress(netip.MustParseAddr(address)), address)
	}
}

func TestIsPublicAddressAcceptsNeighborsOfPrivateRanges(t *testing.T) {
	for _, address := range []string{"11.0.0.1", "100.128.0.1", "172.32.0.1", "::ffff:11.0.0.1", "2a00::1"} {
		assert.True(t, safehttp.IsPublicAddress(netip.MustParseAddr(address)), address)
	}
}

func TestPublicTransportSendsNoRequestToLoopbackServer(t *testing.T) {
	var requestCount atomic.Int32
	server := startServer(t, func(http.ResponseWriter, *http.Request) { requestCount.Add(1) })
	site := recipesite.New()
	site.Handle("/redirect", http.RedirectHandler(server.URL, http.StatusFound))
	for name, rawURL := range map[string]string{
		"directly":    server.URL,
		"by DNS name": strings.Replace(server.URL, "127.0.0.1", "localhost", 1),
		"by redirect": "https://recipes.example/redirect",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := fetchURL(t, site, rawURL)

			require.ErrorIs(t, err, safehttp.ErrNonPublicAddress)
			assert.Zero(t, requestCount.Load())
		})
	}
}

func startRedirectServer(t *testing.T) *httptest.Server {
	return startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		if remainingCount, _ := strconv.Atoi(request.URL.Path[1:]); remainingCount > 0 {
			http.Redirect(writer, request, "/"+strconv.Itoa(remainingCount-1), http.StatusFound)
		}
	})
}

func TestFetchFollowsFiveRedirects(t *testing.T) {
	server := startRedirectServer(t)

	response, err := fetchURL(t, server.Client().Transport, server.URL+"/5")

	require.NoError(t, err)
	assert.Equal(t, "/0", response.URL.Path)
}

func TestFetchRejectsSixthRedirect(t *testing.T) {
	server := startRedirectServer(t)

	_, err := fetchURL(t, server.Client().Transport, server.URL+"/6")

	assert.ErrorIs(t, err, safehttp.ErrTooManyRedirects)
}

func TestFetchLimitsBodySizeAfterDecompression(t *testing.T) {
	server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(writer)
		_, _ = compressor.Write(make([]byte, safehttp.MaxBodyBytes+1))
		_ = compressor.Close()
	})

	_, err := fetchURL(t, server.Client().Transport, server.URL)

	assert.ErrorIs(t, err, safehttp.ErrBodyTooLarge)
}

func TestFetchRejectsErrorStatus(t *testing.T) {
	server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusForbidden) })

	_, err := fetchURL(t, server.Client().Transport, server.URL)

	assert.EqualError(t, err, "unexpected response status 403")
}
