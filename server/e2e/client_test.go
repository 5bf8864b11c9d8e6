package e2e_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/httpapi/generated"
)

const shopperEmail = "shopper@example.com"

type object = map[string]any

type client struct {
	*deployment
	token string
}

// response has status 0 if the request failed.
type response struct {
	status int
	body   []byte
}

func (d *deployment) newClient() *client {
	return &client{deployment: d}
}

func (d *deployment) signIn() *client {
	c := d.newClient()
	require.Equal(d.t, http.StatusNoContent, c.post("/auth/email", object{"email": shopperEmail}).status)
	c.token = decodeBody[generated.Session](c, c.post("/auth/verify", object{"email": shopperEmail, "code": d.mail.GetCode(shopperEmail)})).Token
	return c
}

func (c *client) get(path string) response {
	return c.send(http.MethodGet, path, "", nil)
}

func (c *client) post(path string, body any) response {
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.send(http.MethodPost, path, "application/json", encoded)
}

func (c *client) send(method, path, contentType string, body []byte) response {
	request, err := http.NewRequest(method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header.Set("Authorization", "Bearer "+c.token)
	request.Header.Set("Content-Type", contentType)
	httpResponse, err := http.DefaultClient.Do(request)
	if err != nil {
		return response{}
	}
	defer func() { _ = httpResponse.Body.Close() }()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return response{}
	}
	return response{status: httpResponse.StatusCode, body: responseBody}
}

func (r response) isSuccess() bool {
	return r.status/100 == 2
}

func decodeBody[T any](c *client, r response) T {
	require.True(c.t, r.isSuccess(), "status %d, body %s", r.status, r.body)
	var value T
	require.NoError(c.t, json.Unmarshal(r.body, &value))
	return value
}

// createList returns the path of a new list.
func (c *client) createList() string {
	return "/lists/" + decodeBody[generated.ShoppingList](c, c.post("/lists", object{"id": uuid.New(), "name": "Weekly shop"})).ID.String()
}

func (c *client) addItem(listPath, text string) response {
	return c.post(listPath+"/items", object{"id": uuid.New(), "text": text})
}

func (c *client) analyseSampleList() generated.ShoppingList {
	listPath := c.createList()
	c.addItem(listPath, "beef mince 0.5 kg")
	c.addItem(listPath, "oat milk 1 L")
	return decodeBody[generated.ShoppingList](c, c.send(http.MethodPost, listPath+"/analyse", "", nil))
}
