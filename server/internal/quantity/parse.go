package quantity

import (
	"regexp"
	"strconv"
	"strings"

	"punnet/server/internal/locale"
)

// Line is a parsed list item or recipe line.
type Line struct {
	// Name is the text as typed, without its amount and list markers. It is
	// empty only if the text holds nothing but markers and white space.
	Name   string
	Amount Amount
}

var amountPattern = regexp.MustCompile(`(?i)(?:^|\s)(\d+(?:\.\d+)?)\s*(kg|g|ml|l)?(?:\s|$)`)

// Parse splits text into a name and an amount. It never fails: text without a
// usable amount is all name.
func Parse(text string, _ locale.Locale) Line {
	text = strings.Join(strings.Fields(text), " ")
	groups := amountPattern.FindStringSubmatch(text)
	if groups == nil {
		return Line{Name: text}
	}
	value, err := strconv.ParseFloat(groups[1], 64)
	name := strings.TrimSpace(strings.Replace(text, groups[0], " ", 1))
	if err != nil || value == 0 || value > MaxQuantity || name == "" {
		return Line{Name: text}
	}
	units := map[string]Unit{"kg": Kilogram, "g": Gram, "ml": Milliliter, "l": Liter}
	return Line{Name: name, Amount: Amount{Quantity: value, Unit: units[strings.ToLower(groups[2])]}}
}
