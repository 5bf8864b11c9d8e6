package product_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/product"
	"punnet/server/internal/quantity"
)

var (
	butter = product.Entry{
		Barcode: "2000000000011", Name: "Salted butter", FrenchName: "Beurre demi-sel", Brand: "Madeup Meadows",
		FoodID: "butter", Quantity: 250, Unit: quantity.Gram, Regions: []string{"US"}, CertificationIDs: []string{"eu-organic"},
	}
	beef    = product.Entry{Barcode: "2000000000028", Name: "Lean mince", FoodID: "ground-beef", Regions: []string{"US"}}
	mystery = product.Entry{Barcode: "2000000000035", Name: "Surprise box", Quantity: 300, Unit: quantity.Gram}
)

// startWithProducts returns a server that holds entries, and a signed-in US user.
func startWithProducts(t *testing.T, entries ...product.Entry) (*apitest.Server, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	saveEntries(t, server, entries...)
	return server, server.SignIn("maya@example.com")
}

func saveEntries(t *testing.T, server *apitest.Server, entries ...product.Entry) {
	t.Helper()
	_, err := product.SaveEntries(t.Context(), server.App.Database, catalog.Load(), entries)
	require.NoError(t, err)
	require.NoError(t, product.RefreshSearchIndex(t.Context(), server.App.Database))
}

func lookUpBarcode(client *apitest.Client, code string) generated.Product {
	return apitest.Decode[generated.Product](client.Get("/products?barcode=" + code))
}

// searchBrandedNames returns the names on the first page of results, without generic foods.
func searchBrandedNames(client *apitest.Client, query string) []string {
	names := []string{}
	for _, found := range apitest.Decode[generated.ProductPage](client.Get("/products?q=" + url.QueryEscape(query))).Products {
		if found.Barcode != nil {
			names = append(names, found.Name)
		}
	}
	return names
}

func scanBarcode(client *apitest.Client, code string) generated.ScanResult {
	return apitest.Decode[generated.ScanResult](client.Post("/scans", apitest.JSON{"id": uuid.New(), "source": "barcode", "barcode": code}))
}

func listHistoryNames(client *apitest.Client, query string) []string {
	names := []string{}
	for _, scan := range apitest.Decode[generated.ScanPage](client.Get("/scans?" + query)).Scans {
		names = append(names, scan.Product.Name)
	}
	return names
}
