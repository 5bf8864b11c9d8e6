package product_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/product"
)

// startWithHistory scans butter, beef and the surprise box, then opens generic tofu from a search.
func startWithHistory(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server, client := startWithProducts(t, butter, beef, mystery)
	for _, entry := range []product.Entry{butter, beef, mystery} {
		scanBarcode(client, entry.Barcode)
		server.Clock.Advance(time.Minute)
	}
	client.Post("/scans", apitest.JSON{"id": uuid.New(), "source": "search", "productId": product.GetGenericID("tofu")}).RequireSuccess()
	server.Clock.Advance(time.Minute)
	return server, client
}

func TestHistoryKeepsItsOrderAfterRevisitAndNewSession(t *testing.T) {
	server, client := startWithHistory(t)

	client.Get("/products/" + lookUpBarcode(client, butter.Barcode).ID.String()).RequireSuccess()

	assert.Equal(t, []string{"Tofu", "Surprise box", "Lean mince", "Salted butter"},
		listHistoryNames(server.SignIn("maya@example.com"), ""))
}

func TestHistoryFilters(t *testing.T) {
	_, client := startWithHistory(t)
	expectedByQuery := map[string][]string{
		"source=search":                  {"Tofu"},
		"grade=D&grade=F":                {"Lean mince", "Salted butter"},
		"grade=A&grade=B":                {"Tofu"},
		"grade=A&grade=B&source=barcode": {},
		"q=buter":                        {"Salted butter"},
		"q=tof":                          {"Tofu"},
		"q=butter&grade=F":               {},
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, listHistoryNames(client, query), query)
	}
}

func TestHistoryCursorIsUnaffectedByNewScan(t *testing.T) {
	_, client := startWithHistory(t)
	firstPage := apitest.Decode[generated.ScanPage](client.Get("/scans?limit=2"))

	scanBarcode(client, butter.Barcode)

	assert.Equal(t, []string{"Lean mince", "Salted butter"}, listHistoryNames(client, "limit=2&cursor="+*firstPage.NextCursor))
}

func TestHistoryRejectsInvalidCursor(t *testing.T) {
	_, client := startWithProducts(t)

	client.Get("/scans?cursor=abc").RequireError(http.StatusBadRequest, "invalid_cursor")
}

func TestHistoryCountsRepeatedScans(t *testing.T) {
	_, client := startWithHistory(t)

	scanBarcode(client, butter.Barcode)

	scans := apitest.Decode[generated.ScanPage](client.Get("/scans")).Scans
	assert.Equal(t, []int{2, 1}, []int{scans[0].ScanCount, scans[1].ScanCount})
}

func TestSummaryCountsDistinctProductsByGrade(t *testing.T) {
	_, client := startWithProducts(t, butter, beef, mystery)
	for _, entry := range []product.Entry{butter, butter, beef, mystery} {
		scanBarcode(client, entry.Barcode)
	}
	client.Post("/scans", apitest.JSON{"id": uuid.New(), "source": "search", "productId": product.GetGenericID("butter")}).RequireSuccess()

	summary := apitest.Decode[generated.ScanSummary](client.Get("/scans/summary"))

	assert.Equal(t, generated.ScanSummary{ScanCount: 5, ProductCount: 4, Grades: []generated.ScanGradeCount{
		{Grade: "A"}, {Grade: "B"}, {Grade: "C"}, {Grade: "D", ProductCount: 2}, {Grade: "E"}, {Grade: "F", ProductCount: 1},
	}}, summary)
}

func TestCreateScanStoresReplayOnce(t *testing.T) {
	_, client := startWithProducts(t, butter)
	body := apitest.JSON{"id": uuid.New(), "source": "barcode", "barcode": butter.Barcode}

	client.Post("/scans", body).RequireSuccess()
	client.Post("/scans", body).RequireSuccess()

	assert.Equal(t, []string{"Salted butter"}, listHistoryNames(client, ""))
}

func TestCreateScanStoresNothingForUnknownBarcode(t *testing.T) {
	_, client := startWithProducts(t)

	response := client.Post("/scans", apitest.JSON{"id": uuid.New(), "source": "barcode", "barcode": "12345"})

	response.RequireError(http.StatusNotFound, "product_not_found")
	assert.Empty(t, listHistoryNames(client, ""))
}

func TestCreateScanRequiresBarcodeOrProduct(t *testing.T) {
	_, client := startWithProducts(t)

	client.Post("/scans", apitest.JSON{"id": uuid.New(), "source": "search"}).RequireError(http.StatusBadRequest, "invalid_scan")
}

func TestCreateScanCapsTimeAtServerClock(t *testing.T) {
	server, client := startWithProducts(t, butter)

	result := apitest.Decode[generated.ScanResult](client.Post("/scans", apitest.JSON{
		"id": uuid.New(), "source": "barcode", "barcode": butter.Barcode, "scannedAt": "2999-01-01T00:00:00Z",
	}))

	assert.Equal(t, server.Clock.Now(), result.ScannedAt)
}

func TestDeletedScanIsRestoredAtItsTime(t *testing.T) {
	_, client := startWithHistory(t)
	scan := apitest.Decode[generated.ScanPage](client.Get("/scans")).Scans[2]
	client.Delete("/scans/" + scan.ID.String()).RequireSuccess()
	require.Equal(t, []string{"Tofu", "Surprise box", "Salted butter"}, listHistoryNames(client, ""))

	client.Post("/scans", apitest.JSON{
		"id": scan.ID, "source": scan.Source, "productId": scan.ProductID, "scannedAt": scan.ScannedAt,
	}).RequireSuccess()

	assert.Equal(t, []string{"Tofu", "Surprise box", "Lean mince", "Salted butter"}, listHistoryNames(client, ""))
}

func TestClearScansLeavesOtherUsersHistory(t *testing.T) {
	server, client := startWithHistory(t)
	other := server.SignIn("sam@example.com")
	scanBarcode(other, beef.Barcode)

	client.Delete("/scans").RequireSuccess()

	assert.Empty(t, listHistoryNames(client, ""))
	assert.Equal(t, []string{"Lean mince"}, listHistoryNames(other, ""))
}

func TestDeleteScanIgnoresOtherUsersScan(t *testing.T) {
	server, client := startWithProducts(t, butter)
	scan := scanBarcode(client, butter.Barcode)

	server.SignIn("sam@example.com").Delete("/scans/" + scan.ID.String()).RequireSuccess()

	assert.Equal(t, []string{"Salted butter"}, listHistoryNames(client, ""))
}

func TestExportUserDataNamesScannedProducts(t *testing.T) {
	server, client := startWithHistory(t)

	exported, err := server.App.Products.ExportUserData(t.Context(), client.User)

	require.NoError(t, err)
	encoded, err := json.Marshal(exported)
	require.NoError(t, err)
	assert.Contains(t, string(encoded), `"name":"Salted butter","barcode":"2000000000011"`)
	assert.Contains(t, string(encoded), `"name":"Tofu"`)
}
