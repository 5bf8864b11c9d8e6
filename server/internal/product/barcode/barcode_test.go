package barcode_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"punnet/server/internal/product/barcode"
)

func TestNormalizeReturnsStoredForm(t *testing.T) {
	cases := map[string]struct{ code, expected string }{
		"UPC-A":               {"076543210985", "0076543210985"},
		"UPC-A as EAN-13":     {"0076543210985", "0076543210985"},
		"GTIN-14":             {"05000000000017", "5000000000017"},
		"EAN-8":               {"96385074", "96385074"},
		"short code":          {"4011", "00004011"},
		"long code":           {"12345678901234567890", "12345678901234567890"},
		"spaces and hyphens":  {" 0 76543-21098\u00a05 ", "0076543210985"},
		"invalid check digit": {"5000000000017", "5000000000017"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := barcode.Normalize(testCase.code)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestNormalizeRejectsInvalidCode(t *testing.T) {
	for _, code := range []string{"", "0000000000123", "milk", "5.00016E+12", strings.Repeat("1", 41)} {
		_, err := barcode.Normalize(code)

		assert.ErrorIs(t, err, barcode.ErrInvalid, code)
	}
}

func TestNormalizeIgnoresLeadingZeros(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		code := rapid.StringMatching(`[1-9][0-9]{3,19}`).Draw(t, "code")
		zeros := rapid.StringMatching(`0{0,9}`).Draw(t, "zeros")
		expected, err := barcode.Normalize(code)
		require.NoError(t, err)

		actual, err := barcode.Normalize(zeros + code)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestListCandidatesFollowsSymbology(t *testing.T) {
	cases := map[string]struct {
		code      string
		symbology barcode.Symbology
		expected  []string
	}{
		"UPC-E mode 2":   {"04578923", barcode.UPCE, []string{"0045200007893", "04578923"}},
		"UPC-E mode 3":   {"01234531", barcode.UPCE, []string{"0012300000451", "01234531"}},
		"UPC-E mode 4":   {"01234543", barcode.UPCE, []string{"0012340000053", "01234543"}},
		"UPC-E mode 6":   {"01234565", barcode.UPCE, []string{"0012345000065", "01234565"}},
		"expanded UPC-E": {"012345000065", barcode.UPCE, []string{"0012345000065"}},
		"EAN-8":          {"01234565", barcode.EAN8, []string{"01234565"}},
		"typed":          {"01234565", "", []string{"01234565", "0012345000065"}},
		"typed EAN-8":    {"96385074", "", []string{"96385074"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := barcode.ListCandidates(testCase.code, testCase.symbology)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
