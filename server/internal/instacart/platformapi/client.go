// Package platformapi calls the Instacart Developer Platform.
package platformapi

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"
)

const (
	// totalTimeout covers every attempt, and ends before the app's 15 s timeout does.
	totalTimeout     = 10 * time.Second
	maxAttemptCount  = 3
	retryDelay       = 250 * time.Millisecond
	maxResponseBytes = 1 << 20
)

var retryableStatuses = []int{
	http.StatusRequestTimeout, http.StatusTooManyRequests, http.StatusInternalServerError, http.StatusServiceUnavailable,
}

// Client holds the operator's credentials. Instacart is disabled while APIKey is empty.
type Client struct {
	APIKey  string `env:"INSTACART_API_KEY"`
	BaseURL string `env:"INSTACART_BASE_URL" envDefault:"https://connect.instacart.com"`
}

// ShoppingList is the body of a products_link request.
type ShoppingList struct {
	Title     string     `json:"title"`
	LineItems []LineItem `json:"line_items"`
	// Language is en-US, en-CA or fr-CA, and is sent as Accept-Language.
	Language string `json:"-"`
}

// LineItem is one product to find. Name is the search term that Instacart uses if no UPC matches.
type LineItem struct {
	Name         string        `json:"name"`
	DisplayText  string        `json:"display_text,omitempty"`
	Measurements []Measurement `json:"line_item_measurements,omitempty"`
	// UPCs have 12 or 14 digits, and must be unique in a ShoppingList.
	UPCs []string `json:"upcs,omitempty"`
}

// Measurement is an amount in one of Instacart's units.
type Measurement struct {
	Quantity float64 `json:"quantity"`
	Unit     string  `json:"unit"`
}

type response struct {
	status int
	URL    string `json:"products_link_url"`
	Error  struct {
		Code int `json:"code"`
	} `json:"error"`
	Meta struct {
		Key string `json:"key"`
	} `json:"meta"`
}

// CreateProductsLink returns the URL of a shopping page for list. Its errors quote none of the user's text.
func (c Client) CreateProductsLink(ctx context.Context, list ShoppingList) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, totalTimeout)
	defer cancel()
	for attempt := 1; ; attempt++ {
		result, err := c.postList(ctx, list)
		switch {
		case err != nil:
			return "", fmt.Errorf("call Instacart: %w", err)
		case result.status == http.StatusOK && (strings.HasPrefix(result.URL, "https://") || strings.HasPrefix(result.URL, "http://")):
			return result.URL, nil
		case attempt == maxAttemptCount || !slices.Contains(retryableStatuses, result.status):
			return "", fmt.Errorf("no link from Instacart: status %d, error code %d, key %q", result.status, result.Error.Code, result.Meta.Key)
		}
		select {
		case <-time.After(time.Duration(attempt) * retryDelay):
		case <-ctx.Done():
		}
	}
}

func (c Client) postList(ctx context.Context, list ShoppingList) (response, error) {
	body, err := json.Marshal(list)
	if err != nil {
		return response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.BaseURL+"/idp/v1/products/products_link", bytes.NewReader(body))
	if err != nil {
		return response{}, err
	}
	request.Header.Set("Authorization", "Bearer "+c.APIKey)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Accept-Language", list.Language)
	httpResponse, err := http.DefaultClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer func() { _ = httpResponse.Body.Close() }()

	result := response{status: httpResponse.StatusCode}
	// A gateway's error page is not JSON; the caller then reports the status alone.
	_ = json.NewDecoder(io.LimitReader(httpResponse.Body, maxResponseBytes)).Decode(&result)
	return result, nil
}
