package product_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/product"
)

func TestSearchToleratesHowUsersType(t *testing.T) {
	_, client := startWithProducts(t, butter,
		product.Entry{Barcode: "00001001", Name: "Crème fraîche"},
		product.Entry{Barcode: "00001002", Name: "Œufs frais"},
		product.Entry{Barcode: "00001003", Name: "Cherry tomatoes"},
		product.Entry{Barcode: "00001004", Name: "Mozzarella", Brand: "Nonna's"},
		product.Entry{Barcode: "00001005", Name: "Oat drink", FoodID: "oat-milk"})
	cases := map[string]struct{ query, expected string }{
		"missing accents":    {"CREME fraiche", "Crème fraîche"},
		"ligature":           {"oeufs", "Œufs frais"},
		"prefix":             {"salted bu", "Salted butter"},
		"first letter":       {"salted b", "Salted butter"},
		"brand":              {"madeup butter", "Salted butter"},
		"apostrophe":         {"nonnas", "Mozzarella"},
		"singular":           {"tomato cherry", "Cherry tomatoes"},
		"transposition":      {"slated butter", "Salted butter"},
		"two errors":         {"mozarela", "Mozzarella"},
		"other language":     {"beurre demi-sel", "Salted butter"},
		"name of the food":   {"oat milk", "Oat drink"},
		"tsquery characters": {`salted & (butter:*)!'\`, "Salted butter"},
	}
	for name, testCase := range cases {
		assert.Equal(t, []string{testCase.expected}, searchBrandedNames(client, testCase.query), name)
	}
}

func TestSearchWithoutWordsIsEmpty(t *testing.T) {
	_, client := startWithProducts(t, butter)

	assert.Empty(t, searchBrandedNames(client, "?!"))
}

func TestSearchRanksNamedFoodFirst(t *testing.T) {
	_, client := startWithProducts(t,
		product.Entry{Barcode: "00001001", Name: "Butter biscuits", FoodID: "bread", Popularity: 500},
		product.Entry{Barcode: "00001002", Name: "Farm butter", FoodID: "butter"})

	assert.Equal(t, []string{"Farm butter", "Butter biscuits"}, searchBrandedNames(client, "butter"))
}

func TestSearchRanksRegionThenPopularity(t *testing.T) {
	_, client := startWithProducts(t,
		product.Entry{Barcode: "00001001", Name: "Foreign widget", Regions: []string{"FR"}, Popularity: 900},
		product.Entry{Barcode: "00001002", Name: "Rare widget", Regions: []string{"US"}},
		product.Entry{Barcode: "00001003", Name: "Popular widget", Regions: []string{"US"}, Popularity: 40})

	assert.Equal(t, []string{"Popular widget", "Rare widget", "Foreign widget"}, searchBrandedNames(client, "widget"))
}

func TestSearchFindsGenericFoodBeforeAnyImport(t *testing.T) {
	_, client := startWithProducts(t)

	page := apitest.Decode[generated.ProductPage](client.Get("/products?q=butter"))

	generic := apitest.Decode[generated.Product](client.Get("/products/" + page.Products[0].ID.String()))
	assert.Equal(t, "Butter", generic.Name)
	assert.Equal(t, generated.GradeD, *generic.Grade)
}

func TestSearchPagesCoverEveryMatchOnce(t *testing.T) {
	var entries []product.Entry
	for number := range 5 {
		entries = append(entries, product.Entry{Barcode: fmt.Sprint("0000100", number), Name: fmt.Sprint("Widget ", number)})
	}
	_, client := startWithProducts(t, entries...)

	var names []string
	for cursor := new("0"); cursor != nil; {
		page := apitest.Decode[generated.ProductPage](client.Get("/products?q=widget&limit=2&cursor=" + *cursor))
		for _, found := range page.Products {
			names = append(names, found.Name)
		}
		cursor = page.NextCursor
	}

	assert.Equal(t, []string{"Widget 0", "Widget 1", "Widget 2", "Widget 3", "Widget 4"}, names)
}
