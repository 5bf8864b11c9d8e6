package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/httpapi/generated"
)

// JSON is a request body.
type JSON = map[string]any

// Client calls a Server as one user. It is safe for concurrent use.
type Client struct {
	Token   string
	User    account.User
	server  *Server
	headers http.Header
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.headers = http.Header{}
	maps.Copy(copied.headers, c.headers)
	copied.headers.Set(name, value)
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request without a body.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or unchanged if it is a []byte, and fails the test if the response breaks the contract.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(encodeBody(t, body)))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.headers)

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	assert.NoError(t, validateResponse(request, response), "%s %s", method, path)
	return response
}

func encodeBody(t testing.TB, body any) []byte {
	if rawBody, isRaw := body.([]byte); isRaw || body == nil {
		return rawBody
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return encoded
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d, body %s", r.Status, r.Body)
	return r
}

// RequireError stops the test unless the response has expectedStatus and expectedCode, and returns its message.
func (r Response) RequireError(expectedStatus int, expectedCode string) string {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body %s", r.Body)
	var apiError generated.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, expectedCode, apiError.Code)
	return apiError.Message
}

// Decode requires a 2xx response and decodes its body.
func Decode[T any](response Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &value))
	return value
}
