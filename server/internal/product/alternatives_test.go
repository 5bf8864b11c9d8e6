package product_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/apitest"
	"punnet/server/internal/catalog"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/product"
)

func buildLentils(code, name, region string, popularity int, allergens []catalog.Exclusion) product.Entry {
	return product.Entry{
		Barcode: code, Name: name, FoodID: "dry-lentils", Regions: []string{region}, Popularity: popularity, Allergens: allergens,
	}
}

// getBeefAlternative returns the beef product's alternative of one food, or nil.
func getBeefAlternative(client *apitest.Client, foodID string) *generated.ProductSummary {
	for _, alternative := range lookUpBarcode(client, beef.Barcode).Alternatives {
		if *alternative.Product.FoodID == foodID {
			return &alternative.Product
		}
	}
	return nil
}

func TestAlternativeIsMostPopularProductInRegion(t *testing.T) {
	_, client := startWithProducts(t, beef,
		buildLentils("00001001", "Rare", "US", 1, nil),
		buildLentils("00001002", "Popular", "US", 50, nil),
		buildLentils("00001003", "Foreign", "FR", 900, nil))

	assert.Equal(t, "Popular", getBeefAlternative(client, "dry-lentils").Name)
}

func TestAlternativeFallsBackToGenericFood(t *testing.T) {
	_, client := startWithProducts(t, beef, buildLentils("00001003", "Foreign", "FR", 900, nil))

	assert.Equal(t, product.GetGenericID("dry-lentils"), getBeefAlternative(client, "dry-lentils").ID)
}

func TestAlternativeSkipsProductWithExcludedAllergen(t *testing.T) {
	_, client := startWithProducts(t, beef,
		buildLentils("00001001", "Traces of sesame", "US", 50, []catalog.Exclusion{catalog.ExclusionSesame}),
		buildLentils("00001002", "No allergens", "US", 1, []catalog.Exclusion{}))
	client.Patch("/me", apitest.JSON{"exclusions": []string{"sesame"}}).RequireSuccess()

	assert.Equal(t, "No allergens", getBeefAlternative(client, "dry-lentils").Name)
}

func TestAlternativeIsGenericWhenAllergensAreUnknown(t *testing.T) {
	_, client := startWithProducts(t, beef, buildLentils("00001001", "Unknown allergens", "US", 50, nil))
	client.Patch("/me", apitest.JSON{"exclusions": []string{"sesame"}}).RequireSuccess()

	assert.Nil(t, getBeefAlternative(client, "dry-lentils").Barcode)
}

func TestAlternativesOmitExcludedFood(t *testing.T) {
	_, client := startWithProducts(t, beef)
	assert.NotNil(t, getBeefAlternative(client, "ground-chicken"))

	client.Patch("/me", apitest.JSON{"exclusions": []string{"meat"}}).RequireSuccess()

	assert.Nil(t, getBeefAlternative(client, "ground-chicken"))
}

func TestAlternativesShowNewProductAfterOneMinute(t *testing.T) {
	server, client := startWithProducts(t, beef)
	lookUpBarcode(client, beef.Barcode)
	saveEntries(t, server, buildLentils("00001001", "New", "US", 1, nil))

	server.Clock.Advance(time.Minute)

	assert.Equal(t, "New", getBeefAlternative(client, "dry-lentils").Name)
}
