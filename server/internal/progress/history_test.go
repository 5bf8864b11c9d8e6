package progress_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
)

func getPurchaseName(purchase generated.Purchase) string { return strings.ToLower(purchase.Name) }

func (s shopper) exportPurchases() string {
	return strings.TrimPrefix(string(s.Get("/progress/export").RequireSuccess().Body), "\uFEFF")
}

func TestPurchasesAreNewestFirst(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItemAt("rice", "2026-04-10T12:00:00Z")
	maya.buyItemAt("apples", "2026-04-12T12:00:00Z")

	assert.Equal(t, []string{"apples", "rice"}, mapSlice(maya.listPurchases("").Purchases, getPurchaseName))
}

func TestPagesHoldEachSimultaneousPurchaseOnce(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItems("rice", "apples", "bread")

	firstPage := maya.listPurchases("limit=2")
	lastPage := maya.listPurchases("limit=2&cursor=" + *firstPage.NextCursor)

	assert.ElementsMatch(t, []string{"rice", "apples", "bread"}, mapSlice(append(firstPage.Purchases, lastPage.Purchases...), getPurchaseName))
	assert.Nil(t, lastPage.NextCursor)
}

func TestSwapPagesSkipPurchasesWithoutASwap(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.checkItem(maya.addSwappedBeef())
	maya.buyItems("rice", "apples")
	maya.checkItem(maya.addSwappedBeef())

	firstPage := apitest.Decode[generated.ProgressSwapPage](maya.Get("/progress/swaps?limit=1"))
	lastPage := apitest.Decode[generated.ProgressSwapPage](maya.Get("/progress/swaps?limit=1&cursor=" + *firstPage.NextCursor))

	assert.NotEqual(t, firstPage.Swaps[0].ID, lastPage.Swaps[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestMalformedCursorIsRejected(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")

	maya.Get("/progress/purchases?cursor=yesterday").RequireError(http.StatusBadRequest, "invalid_cursor")
}

func TestRemovedPurchaseLeavesTheTotalsWithItsSaving(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.checkItem(maya.addSwappedBeef())

	maya.Delete("/progress/purchases/" + maya.listPurchases("").Purchases[0].ID.String()).RequireSuccess()

	assert.Equal(t, figures{}, maya.getFigures("me"))
}

func TestPartnersPurchaseCannotBeRemoved(t *testing.T) {
	maya, sam := newHousehold(newServer(t))
	sam.buyItems("rice 1 kg")

	response := maya.Delete("/progress/purchases/" + sam.listPurchases("").Purchases[0].ID.String())

	response.RequireError(http.StatusNotFound, "purchase_not_found")
}

func TestExportUsesLocalTimeAndLeavesAbsentFiguresEmpty(t *testing.T) {
	maya := newShopperWithSettings(newServer(t), account.InitialSettings{DisplayName: "Maya", TimeZone: "America/Toronto"})
	maya.buyItemAt("Beef mince 1 kg", "2026-04-10T02:00:00Z")
	maya.buyItems("Birthday candles")

	assert.Equal(t, "Date,Item,Quantity,Unit,Mass (kg),Eco Score,Footprint (kg CO2e),Avoided (kg CO2e),Bought by\r\n"+
		"2026-04-15 08:00,Birthday candles,,,,,,0,Maya\r\n"+
		"2026-04-09 22:00,Beef mince,1,kilogram,1,F,35.7136,0,Maya\r\n", maya.exportPurchases())
}

func TestFrenchExportUsesSemicolonsAndDecimalCommas(t *testing.T) {
	maya := newShopperWithSettings(newServer(t), account.InitialSettings{DisplayName: "Maya", Language: "fr", TimeZone: "UTC"})
	maya.buyItems("Bœuf haché 0,5 kg")

	assert.Contains(t, maya.exportPurchases(), "2026-04-15 12:00;Bœuf haché;0,5;kilogram;0,5;F;17,8568;0;Maya\r\n")
}

func TestExportEscapesFormulasInUserText(t *testing.T) {
	for text, expected := range map[string]string{
		"=SUM(A1)":      "'=SUM(A1)",
		"+A1":           "'+A1",
		"-A1":           "'-A1",
		"@A1":           "'@A1",
		"rice;=A1":      "rice;'=A1",
		"stir-fry, hot": "stir-fry, hot",
	} {
		t.Run(text, func(t *testing.T) {
			maya := newShopper(newServer(t), text)
			maya.updateItem(maya.addItem("rice"), apitest.JSON{"name": text, "purchased": true})

			records, err := csv.NewReader(strings.NewReader(maya.exportPurchases())).ReadAll()

			require.NoError(t, err)
			assert.Equal(t, expected, records[1][1], "item name")
			assert.Equal(t, expected, records[1][8], "display name")
		})
	}
}

func TestRecentSwapsAreThoseOfTheLatestFivePurchases(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	for _, month := range []string{"2025-01", "2025-03", "2025-06", "2025-09", "2025-12", "2026-04"} {
		maya.updateItem(maya.addSwappedBeef(), apitest.JSON{"purchased": true, "changedAt": month + "-01T00:00:00Z"})
	}

	swaps := maya.getProgress("me", "all").RecentSwaps

	assert.Equal(t, []string{"2026-04", "2025-12", "2025-09", "2025-06", "2025-03"},
		mapSlice(swaps, func(swap generated.ProgressSwap) string { return swap.PurchasedAt.Format("2006-01") }))
}
