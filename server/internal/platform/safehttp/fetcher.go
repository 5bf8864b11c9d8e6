// Package safehttp downloads URLs that users supply, within limits on
// destination, size, redirects and time.
package safehttp

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

// MaxBodyBytes is the size limit of a response body after decompression.
const MaxBodyBytes = 10 << 20

const (
	maxRedirectCount = 5
	fetchTimeout     = 10 * time.Second
	userAgent        = "Mozilla/5.0 (compatible; Punnet/1.0; recipe import)"
)

// Errors for the limits of a fetch.
var (
	ErrBodyTooLarge     = fmt.Errorf("response body exceeds %d bytes", MaxBodyBytes)
	ErrTooManyRedirects = fmt.Errorf("more than %d redirects", maxRedirectCount)
)

// Response is a complete response with status 200.
type Response struct {
	// URL is the address after redirects.
	URL         *url.URL
	ContentType string
	Body        []byte
}

// Fetcher downloads resources.
type Fetcher struct {
	client *http.Client
}

// NewFetcher creates a fetcher on transport, which is NewPublicTransport in production.
func NewFetcher(transport http.RoundTripper) *Fetcher {
	return &Fetcher{client: &http.Client{Transport: transport, Timeout: fetchTimeout, CheckRedirect: checkRedirectCount}}
}

// Fetch downloads address. accept is the value of the Accept header. An error
// never quotes the address, so it is safe to log.
func (f *Fetcher) Fetch(ctx context.Context, address *url.URL, accept string) (Response, error) {
	request := &http.Request{
		Method: http.MethodGet,
		URL:    address,
		Header: http.Header{"User-Agent": {userAgent}, "Accept": {accept}},
	}
	response, err := f.client.Do(request.WithContext(ctx))
	if err != nil {
		return Response{}, fmt.Errorf("send request: %w", errors.Unwrap(err))
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode != http.StatusOK {
		return Response{}, fmt.Errorf("unexpected response status %d", response.StatusCode)
	}
	if response.ContentLength > MaxBodyBytes {
		return Response{}, ErrBodyTooLarge
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, MaxBodyBytes+1))
	if err != nil {
		return Response{}, fmt.Errorf("read response body: %w", err)
	}
	if len(body) > MaxBodyBytes {
		return Response{}, ErrBodyTooLarge
	}
	return Response{URL: response.Request.URL, ContentType: response.Header.Get("Content-Type"), Body: body}, nil
}

func checkRedirectCount(_ *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) > maxRedirectCount {
		return ErrTooManyRedirects
	}
	return nil
}
