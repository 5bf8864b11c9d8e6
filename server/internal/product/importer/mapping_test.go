package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/catalog"
	"punnet/server/internal/product"
	"punnet/server/internal/product/importer"
	"punnet/server/internal/product/openfoodfacts"
	"punnet/server/internal/quantity"
)

type record = openfoodfacts.Record

func mapRecord(t *testing.T, source record) product.Entry {
	t.Helper()
	source.Code, source.GenericName = "2000000000011", "Unnamed"
	entry, err := importer.MapRecord(catalog.Load(), source)
	require.NoError(t, err)
	return entry
}

func TestMapRecordFindsFood(t *testing.T) {
	cases := map[string]struct {
		source   record
		expected string
	}{
		"category before name": {record{Name: "Milk", CategoryTags: []string{"en:dairies", "en:butters"}}, "butter"},
		"name":                 {record{Name: "Organic peanut butter"}, "peanut-butter"},
		"translated name":      {record{Name: "Erdnussmus", FrenchName: "Beurre de cacahuète"}, "peanut-butter"},
		"no match":             {record{Name: "Xyzzy"}, ""},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, mapRecord(t, testCase.source).FoodID, name)
	}
}

func TestMapRecordReadsPackageSize(t *testing.T) {
	cases := map[string]struct {
		source   record
		quantity float64
		unit     quantity.Unit
	}{
		"number and unit":      {record{Quantity: "330", QuantityUnit: "ml"}, 330, quantity.Milliliter},
		"unit from label":      {record{Quantity: "330", QuantityText: "33cl"}, 330, quantity.Milliliter},
		"zero number":          {record{Quantity: "0", QuantityText: "1,5 kg"}, 1500, quantity.Gram},
		"multipack":            {record{QuantityText: "4 x 95 g"}, 380, quantity.Gram},
		"British pints":        {record{QuantityText: "2 pints", CountryTags: []string{"en:united-kingdom"}}, 1136.52, quantity.Milliliter},
		"egg count":            {record{Name: "Eggs", QuantityText: "12"}, 12, quantity.Piece},
		"number without unit":  {record{Name: "Eggs", QuantityText: "250"}, 0, ""},
		"implausible quantity": {record{Quantity: "500000", QuantityUnit: "g"}, 0, ""},
	}
	for name, testCase := range cases {
		entry := mapRecord(t, testCase.source)

		assert.Equal(t, quantity.Size{Quantity: testCase.quantity, Unit: testCase.unit},
			quantity.Size{Quantity: entry.Quantity, Unit: entry.Unit}, name)
	}
}

func TestMapRecordReadsAllergens(t *testing.T) {
	cases := map[string]struct {
		source   record
		expected []catalog.Exclusion
	}{
		"allergens and traces": {
			record{AllergenTags: []string{"en:milk", "en:celery"}, TraceTags: []string{"en:nuts"}},
			[]catalog.Exclusion{"dairy", "tree_nuts"},
		},
		"none in the ingredients": {record{AllergenTags: []string{}, IngredientsText: "Rice"}, []catalog.Exclusion{}},
		"non-vegetarian": {
			record{AllergenTags: []string{}, IngredientsText: "Lard", AnalysisTags: []string{"en:non-vegetarian"}},
			[]catalog.Exclusion{"meat"},
		},
		"no ingredients": {record{AllergenTags: []string{}}, nil},
		"no tag field":   {record{IngredientsText: "Rice"}, nil},
		"unknown tag":    {record{AllergenTags: []string{"de:magermilchpulver"}}, nil},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, mapRecord(t, testCase.source).Allergens, name)
	}
}

func TestMapRecordCleansText(t *testing.T) {
	entry := mapRecord(t, record{Name: " Salt &amp;\x00\n vinegar ", Brands: "xx:Examplo, Examplo Group"})

	assert.Equal(t, []string{"Salt & vinegar", "Examplo"}, []string{entry.Name, entry.Brand})
}

func TestMapRecordKeepsAuditedLabelsOnly(t *testing.T) {
	entry := mapRecord(t, record{LabelTags: []string{"en:sustainable", "en:max-havelaar", "en:fairtrade-international"}})

	assert.Equal(t, []string{"fairtrade"}, entry.CertificationIDs)
}

func TestMapRecordRejectsScanCountWithSeparator(t *testing.T) {
	for _, scanCount := range []openfoodfacts.Scalar{"1,200", "1.200", "1 200"} {
		_, err := importer.MapRecord(catalog.Load(), record{Code: "1001", Name: "Butter", ScanCount: scanCount})

		assert.ErrorIs(t, err, importer.ErrInvalidScanCount, scanCount)
	}
}
