package price_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"punnet/server/internal/instacart/price"
)

const header = "barcode,region,price\n"

func TestParseCSVReadsSpreadsheetVariants(t *testing.T) {
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("barcode\tregion\tprice\r\n076543210985\tCA\t3.50\r\n")
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":                 header + "0076543210985,CA,3.50",
		"leading zeros dropped": header + "76543210985,CA,3.5",
		"barcode as float":      header + "76543210985.0,CA,3.50",
		"barcode grouped":       header + `"76,543,210,985",CA,3.50`,
		"barcode as formula":    header + `"=""076543210985""",CA,3.50`,
		"semicolons":            "\ufeffBarcode;Region;Price\r\n076543210985;ca;3,50\u00a0$\r\n",
		"title and empty rows":  "January prices,,\n,,\n Price , Barcode ,Region,Note\nCA$3.50,'076543210985,Canada,sale\n,,\n",
		"repeated row":          header + "076543210985,CA,3.50\n0076543210985,CA,3.5",
		"UTF-16 with tabs":      utf16,
	} {
		prices, err := price.ParseCSV(strings.NewReader(content))

		require.NoError(t, err, name)
		assert.Equal(t, []price.Price{{Barcode: "0076543210985", Region: "CA", PriceCents: 350}}, prices, name)
	}
}

func TestParseCSVReadsGroupedThousands(t *testing.T) {
	for _, cell := range []string{`"1,234.50"`, `"1.234,50"`, `"1 234,50"`} {
		prices, err := price.ParseCSV(strings.NewReader(header + "076543210985,US," + cell))

		require.NoError(t, err)
		assert.Equal(t, 123450, prices[0].PriceCents)
	}
}

func TestParseCSVNamesLineAndCause(t *testing.T) {
	for row, expectedError := range map[string]string{
		"7.65432E+10,US,3.50":   `line 3: barcode "7.65432E+10"`,
		"076543210985,FR,3.50":  `line 3: region "FR"`,
		"076543210985,US,1.234": `line 3: price "1.234"`,
		"076543210985,US,3,50":  `line 3: value "50"`,
		"076543210985,US,€3.50": `line 3: price "€3.50"`,
		"076543210985,US,-3":    `line 3: price "-3"`,
		"076543210985,US,0":     `line 3: price "0"`,
		"076543210985,US":       `line 3: price ""`,
		"12345670,US,2.00":      "line 3: barcode 12345670 already has another price",
	} {
		prices, err := price.ParseCSV(strings.NewReader(header + "12345670,US,1.00\n" + row))

		assert.ErrorContains(t, err, expectedError)
		assert.Empty(t, prices)
	}
}

func TestParseCSVRequiresHeader(t *testing.T) {
	_, err := price.ParseCSV(strings.NewReader("076543210985,US,3.50"))

	assert.ErrorContains(t, err, "barcode, region and price")
}
