package product_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"punnet/server/internal/apitest"
	"punnet/server/internal/httpapi/generated"
	"punnet/server/internal/product"
)

func TestLookupReturnsFiguresOfThePackage(t *testing.T) {
	_, client := startWithProducts(t, butter)

	found := lookUpBarcode(client, butter.Barcode)

	assert.Equal(t, generated.GradeD, *found.Grade)
	assert.InDelta(t, 0.25, *found.MassKg, 1e-9)
	assert.InDelta(t, *found.Co2Kg/4, *found.Co2KgPerUnit, 1e-6)
	assert.Len(t, found.Impacts, 4)
	assert.Equal(t, "Butter", *found.FoodName)
	assert.Equal(t, []string{"EU Organic"}, found.Certifications)
}

func TestLookupUsesTheUsersLanguage(t *testing.T) {
	_, client := startWithProducts(t, butter)
	client.Patch("/me", apitest.JSON{"language": "fr"}).RequireSuccess()

	found := lookUpBarcode(client, butter.Barcode)

	assert.Equal(t, "Beurre demi-sel", found.Name)
	assert.Equal(t, []string{"Bio européen"}, found.Certifications)
}

func TestLookupTreatsUPCAAndEAN13AsOneProduct(t *testing.T) {
	_, client := startWithProducts(t, product.Entry{Barcode: "0076543210985", Name: "Crackers"})

	assert.Equal(t, lookUpBarcode(client, "0076543210985").ID, lookUpBarcode(client, "076543210985").ID)
}

func TestLookupExpandsUPCE(t *testing.T) {
	_, client := startWithProducts(t, product.Entry{Barcode: "0045200007893", Name: "Mints"})

	assert.Equal(t, "Mints", lookUpBarcode(client, "04578923&symbology=upc_e").Name)
}

func TestLookupLetsSymbologyDecideBetweenUPCEAndEAN8(t *testing.T) {
	_, client := startWithProducts(t,
		product.Entry{Barcode: "0012345000065", Name: "UPC-E product"}, product.Entry{Barcode: "01234565", Name: "EAN-8 product"})

	assert.Equal(t, "UPC-E product", lookUpBarcode(client, "01234565&symbology=upc_e").Name)
	assert.Equal(t, "EAN-8 product", lookUpBarcode(client, "01234565&symbology=ean8").Name)
}

func TestLookupAcceptsWrongCheckDigit(t *testing.T) {
	_, client := startWithProducts(t, product.Entry{Barcode: "5000000000017", Name: "Oat drink"})

	assert.Equal(t, "Oat drink", lookUpBarcode(client, "5000000000017").Name)
}

func TestLookupReportsUnknownProduct(t *testing.T) {
	_, client := startWithProducts(t)

	message := client.Get("/products?barcode=2000000000011").RequireError(http.StatusNotFound, "product_not_found")

	assert.Equal(t, "Product not found", message)
	client.Get("/products/"+uuid.NewString()).RequireError(http.StatusNotFound, "product_not_found")
}

func TestFindProductsRejectsInvalidParameters(t *testing.T) {
	_, client := startWithProducts(t)

	client.Get("/products").RequireError(http.StatusBadRequest, "invalid_product_query")
	client.Get("/products?q=milk&barcode=12345").RequireError(http.StatusBadRequest, "invalid_product_query")
	client.Get("/products?barcode=milk").RequireError(http.StatusBadRequest, "invalid_barcode")
	client.Get("/products?q=milk&cursor=-1").RequireError(http.StatusBadRequest, "invalid_cursor")
}

func TestUnmappedProductHasNoFigures(t *testing.T) {
	_, client := startWithProducts(t, mystery)

	found := lookUpBarcode(client, mystery.Barcode)

	assert.Nil(t, found.Grade)
	assert.Nil(t, found.Co2KgPerUnit)
	assert.Empty(t, found.Impacts)
}

func TestSetFoodAppliesToThatUserOnly(t *testing.T) {
	server, client := startWithProducts(t, mystery)
	id := lookUpBarcode(client, mystery.Barcode).ID

	client.Put("/products/"+id.String()+"/food", apitest.JSON{"foodId": "ground-beef"}).RequireSuccess()

	assert.Equal(t, generated.GradeF, *lookUpBarcode(client, mystery.Barcode).Grade)
	assert.Nil(t, lookUpBarcode(server.SignIn("sam@example.com"), mystery.Barcode).Grade)
}

func TestSetFoodRejectsInvalidTarget(t *testing.T) {
	_, client := startWithProducts(t, mystery)
	setFood := func(id uuid.UUID, foodID string) apitest.Response {
		return client.Put("/products/"+id.String()+"/food", apitest.JSON{"foodId": foodID})
	}

	setFood(lookUpBarcode(client, mystery.Barcode).ID, "unobtainium").RequireError(http.StatusBadRequest, "unknown_food")
	setFood(product.GetGenericID("butter"), "tofu").RequireError(http.StatusBadRequest, "generic_product")
	setFood(uuid.New(), "tofu").RequireError(http.StatusNotFound, "product_not_found")
}
