package instacart

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/instacart/platformapi"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

func TestFormatUPCGivesTwelveOrFourteenDigits(t *testing.T) {
	for barcode, expected := range map[string]string{
		"0076543210985":    "076543210985",
		"5000000000017":    "05000000000017",
		"12345670":         "00000012345670",
		"1234567890123456": "",
	} {
		assert.Equal(t, expected, formatUPC(barcode))
	}
}

func TestConvertAmountUsesSupportedUnitsOnly(t *testing.T) {
	for text, expected := range map[string][]platformapi.Measurement{
		"1 lb beef":           {{Quantity: 454, Unit: "g"}},
		"8 fl oz cream":       {{Quantity: 237, Unit: "ml"}},
		"2 x 400 g chickpeas": {{Quantity: 800, Unit: "g"}},
		"3 leeks":             {{Quantity: 3, Unit: "each"}},
		"2 jars pesto":        {{Quantity: 2, Unit: "each"}},
		"2 cans tomatoes":     {{Quantity: 2, Unit: "can"}},
		"3 cloves garlic":     nil,
	} {
		assert.Equal(t, expected, convertAmount(quantity.Parse(text, locale.Parse("en-US")).Amount, "US"), text)
	}
}
