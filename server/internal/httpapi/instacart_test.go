package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/apitest"
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/instacart/platformapi"
	"punnet/server/internal/instacart/price"
	"punnet/server/internal/product"
	"punnet/server/internal/quantity"
)

type instacartShopper struct {
	*apitest.Client
	server   *apitest.Server
	listPath string
	listID   string
}

func newInstacartShopper(t *testing.T, itemTexts ...string) instacartShopper {
	server := apitest.NewServer(t)
	buildRice := func(barcode, name, region string, popularity int, allergens ...catalog.Exclusion) product.Entry {
		return product.Entry{
			Barcode: barcode, Name: name, Brand: "Examplo", FoodID: "white-rice", Quantity: 454, Unit: quantity.Gram,
			Regions: []string{region}, Popularity: popularity, Allergens: append([]catalog.Exclusion{}, allergens...),
		}
	}
	_, err := product.SaveEntries(t.Context(), server.App.Database, catalog.Load(), []product.Entry{
		buildRice("0076543210985", "Long grain rice", "US", 50, catalog.ExclusionSesame),
		buildRice("2000000000022", "Organic rice", "US", 10),
		buildRice("2000000000039", "Riz long", "FR", 99),
	})
	require.NoError(t, err)
	require.NoError(t, price.Save(t.Context(), server.App.Database, []price.Price{{Barcode: "0076543210985", Region: "US", PriceCents: 349}}))

	client := server.SignIn("shopper@example.com")
	listPath := createList(client)
	for _, text := range itemTexts {
		addListItem(client, listPath, text)
	}
	return instacartShopper{Client: client, server: server, listPath: listPath, listID: strings.TrimPrefix(listPath, "/lists/")}
}

func (s instacartShopper) matchList() []generated.InstacartMatch {
	return apitest.Decode[generated.InstacartMatches](s.Post("/instacart/match", apitest.JSON{"listId": s.listID})).Matches
}

// requestLink sends every match, with packageCount packages of each product.
func (s instacartShopper) requestLink(packageCount int) apitest.Response {
	var lines []apitest.JSON
	for _, match := range s.matchList() {
		line := apitest.JSON{"itemId": match.ItemID}
		if match.Offer != nil {
			line["productId"], line["packageCount"] = match.Offer.ProductID, packageCount
		}
		lines = append(lines, line)
	}
	return s.Post("/instacart/link", apitest.JSON{"listId": s.listID, "lines": lines})
}

func TestMatchPicksPopularProductOfRegionWithPrice(t *testing.T) {
	t.Parallel()
	offer := newInstacartShopper(t, "rice").matchList()[0].Offer

	assert.Equal(t, "Long grain rice", offer.Name)
	assert.InDelta(t, 3.49, *offer.Price, 0)
}

func TestMatchPrefersProductWithWordsOfItem(t *testing.T) {
	t.Parallel()
	offer := newInstacartShopper(t, "organic rice").matchList()[0].Offer

	assert.Equal(t, "Organic rice", offer.Name)
	assert.Nil(t, offer.Price)
}

func TestMatchCountsPackagesForAmount(t *testing.T) {
	t.Parallel()
	var packageCounts []int

	for _, match := range newInstacartShopper(t, "rice", "500 g rice", "1.2 kg rice", "4 bags rice", "100 g rice").matchList() {
		packageCounts = append(packageCounts, match.Offer.PackageCount)
	}

	assert.Equal(t, []int{1, 1, 3, 4, 1}, packageCounts)
}

func TestMatchAvoidsExcludedAllergen(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice")
	shopper.Patch("/me", apitest.JSON{"exclusions": []string{"sesame"}}).RequireSuccess()

	assert.Equal(t, "Organic rice", shopper.matchList()[0].Offer.Name)
}

func TestMatchKeepsProductOfScannedItem(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t)
	scanned := apitest.Decode[generated.Product](shopper.Get("/products?barcode=2000000000039"))
	shopper.Post(shopper.listPath+"/items", apitest.JSON{"id": uuid.New(), "text": "rice", "productId": scanned.ID}).RequireSuccess()

	assert.Equal(t, scanned.ID, shopper.matchList()[0].Offer.ProductID)
}

func TestMatchLeavesOutPurchasedItem(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t)
	shopper.Patch(formatItemPath(addListItem(shopper.Client, shopper.listPath, "rice")), apitest.JSON{"purchased": true}).RequireSuccess()

	assert.Empty(t, shopper.matchList())
}

func TestMatchRefusesRegionOutsideUSAndCanada(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice")
	shopper.Patch("/me", apitest.JSON{"region": "FR"}).RequireSuccess()

	shopper.Post("/instacart/match", apitest.JSON{"listId": shopper.listID}).RequireError(http.StatusForbidden, "instacart_region")
}

func TestMatchHidesListOfAnotherUser(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice")
	other := shopper.server.SignInWithSettings("other@example.com", account.InitialSettings{Region: "CA"})

	assert.Equal(t, http.StatusNotFound, other.Post("/instacart/match", apitest.JSON{"listId": shopper.listID}).Status)
}

func TestOfferSearchReturnsBrandedProductsOfRegion(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "something else")

	response := shopper.Get("/instacart/offers?q=examplo&listId=" + shopper.listID + "&itemId=" + shopper.matchList()[0].ItemID.String())

	var names []string
	for _, offer := range apitest.Decode[generated.InstacartOffers](response).Offers {
		names = append(names, offer.Name)
	}
	assert.ElementsMatch(t, []string{"Long grain rice", "Organic rice"}, names)
}

func TestLinkMergesDuplicateUPCsAndSendsUnmatchedItemByName(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice", "1 kg rice", "3 leeks")

	shopper.requestLink(2).RequireSuccess()

	assert.Equal(t, []platformapi.LineItem{
		{Name: "Long grain rice", DisplayText: "Examplo Long grain rice", UPCs: []string{"076543210985"}, Measurements: []platformapi.Measurement{{Quantity: 4, Unit: "each"}}},
		{Name: shopper.matchList()[2].ItemName, Measurements: []platformapi.Measurement{{Quantity: 3, Unit: "each"}}},
	}, shopper.server.Instacart.GetAcceptedLists()[0].LineItems)
}

func TestLinkIsCachedUntilLinesChange(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice")
	var paths []string

	for _, packageCount := range []int{1, 1, 2} {
		url := apitest.Decode[generated.InstacartLink](shopper.requestLink(packageCount)).URL
		paths = append(paths, strings.TrimPrefix(url, shopper.server.Instacart.Client.BaseURL+"/store/shopping_lists/"))
	}

	assert.Equal(t, []string{"1?aff_id=1&utm_source=instacart-idp", "1?aff_id=1&utm_source=instacart-idp", "2?aff_id=1&utm_source=instacart-idp"}, paths)
}

func TestLinkRetriesTemporaryFailure(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice")
	shopper.server.Instacart.QueueFailures(http.StatusTooManyRequests, http.StatusServiceUnavailable)

	shopper.requestLink(1).RequireSuccess()
}

func TestLinkReportsRefusalAsUnreachable(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice")
	shopper.server.Instacart.QueueFailures(http.StatusUnauthorized)

	assert.Equal(t, "Couldn't reach Instacart", shopper.requestLink(1).RequireError(http.StatusBadGateway, "instacart_unreachable"))
}

func TestLinkReportsConnectionFailureAsUnreachable(t *testing.T) {
	t.Parallel()
	shopper := newInstacartShopper(t, "rice")
	require.NoError(t, shopper.server.Instacart.Close())

	shopper.requestLink(1).RequireError(http.StatusBadGateway, "instacart_unreachable")
}
