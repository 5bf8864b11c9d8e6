package price

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"

	"punnet/server/internal/product/barcode"
)

const maxPriceCents = 1_000_000

var (
	// A spreadsheet that takes a barcode for a number may add a zero fraction or digit grouping.
	zeroFractionPattern  = regexp.MustCompile(`[.,]0{1,2}$`)
	groupedDigitsPattern = regexp.MustCompile(`^[0-9]{1,3}([.,'’][0-9]{3})+$`)
	nonDigitPattern      = regexp.MustCompile(`[^0-9]`)

	// pricePattern captures the whole part, optionally grouped, and a fraction of one or two digits.
	// It leaves "1,234" and "1.234" unmatched, since either can mean 1234 or about 1.23.
	pricePattern = regexp.MustCompile(`^(?:([0-9]{1,3}(?:[.,'’][0-9]{3})+|[0-9]*)[.,]([0-9]{1,2})|([0-9]+))$`)

	regionByName            = map[string]string{"US": "US", "USA": "US", "UNITED STATES": "US", "CA": "CA", "CANADA": "CA"}
	currencyPatternByRegion = map[string]*regexp.Regexp{
		"US": regexp.MustCompile(`(?i)USD?|\$`),
		"CA": regexp.MustCompile(`(?i)CAD?|C\$|\$`),
	}
)

// trimCell removes white space and the marks that keep a cell as text: a leading apostrophe, or ="…".
func trimCell(cell string) string {
	return strings.TrimSpace(strings.TrimRight(strings.TrimLeft(strings.TrimSpace(cell), `='"`), `"`))
}

func removeSpaces(text string) string {
	return strings.Join(strings.Fields(text), "")
}

func parseBarcode(cell string) (string, error) {
	digits := zeroFractionPattern.ReplaceAllString(removeSpaces(cell), "")
	if groupedDigitsPattern.MatchString(digits) {
		digits = nonDigitPattern.ReplaceAllString(digits, "")
	}
	normalized, err := barcode.Normalize(digits)
	if err != nil {
		return "", fmt.Errorf("barcode %q is not 4 to 40 digits; format the column as text, so that the spreadsheet keeps every digit", cell)
	}
	return normalized, nil
}

func parseRegion(cell string) (string, error) {
	region, isKnown := regionByName[strings.ToUpper(cell)]
	if !isKnown {
		return "", fmt.Errorf("region %q is not US or CA", cell)
	}
	return region, nil
}

func parseCents(cell, region string) (int, error) {
	parts := pricePattern.FindStringSubmatch(currencyPatternByRegion[region].ReplaceAllString(removeSpaces(cell), ""))
	if parts == nil {
		return 0, fmt.Errorf("price %q is not an amount in %s with at most two decimals, such as 3.49", cell, GetCurrency(region))
	}
	amount, err := strconv.ParseFloat("0"+nonDigitPattern.ReplaceAllString(parts[1]+parts[3], "")+"."+parts[2], 64)
	cents := math.Round(amount * 100)
	if err != nil || cents < 1 || cents > maxPriceCents {
		return 0, fmt.Errorf("price %q is not between 0.01 and %d", cell, maxPriceCents/100)
	}
	return int(cents), nil
}
