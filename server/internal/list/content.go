package list

import (
	"fmt"
	"math"
	"strings"
	"unicode"
	"unicode/utf8"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

const gramsPerKg = 1000

// content is what an item asks for. A zero field is absent. Figures are derived from it, never stored.
type content struct {
	Name            string        `json:"name"`
	FoodID          string        `json:"foodId"`
	ProductID       string        `json:"productId"`
	Quantity        float64       `json:"quantity"`
	Unit            quantity.Unit `json:"unit"`
	PackageQuantity float64       `json:"packageQuantity"`
	PackageUnit     quantity.Unit `json:"packageUnit"`
	// Region is that of the user who chose Unit, because the size of a pint or a cup depends on it.
	Region string `json:"region"`
}

func newContent(name, foodID string, amount quantity.Amount, region string) content {
	return content{Name: name, FoodID: foodID, Region: region}.withAmount(amount)
}

func (c content) getAmount() quantity.Amount {
	return quantity.Amount{
		Quantity:    c.Quantity,
		Unit:        c.Unit,
		PackageSize: quantity.Size{Quantity: c.PackageQuantity, Unit: c.PackageUnit},
	}
}

// getCountedAmount is getAmount with an absent amount spelled out as one package.
func (c content) getCountedAmount() quantity.Amount {
	amount := c.getAmount()
	if amount.Quantity == 0 && amount.Unit == quantity.NoUnit {
		amount.Quantity, amount.Unit = 1, quantity.Package
	}
	return amount
}

func (c content) withAmount(amount quantity.Amount) content {
	c.Quantity, c.Unit = amount.Quantity, amount.Unit
	c.PackageQuantity, c.PackageUnit = amount.PackageSize.Quantity, amount.PackageSize.Unit
	return c
}

// withQuantity sets the quantity and unit. A typed package size belongs to its unit and goes with it.
func (c content) withQuantity(value float64, unit quantity.Unit, region string) content {
	if unit != c.Unit {
		c.Region = region
		if c.ProductID == "" {
			c.PackageQuantity, c.PackageUnit = 0, quantity.NoUnit
		}
	}
	c.Quantity, c.Unit = value, unit
	return c
}

func (c content) withProduct(productID string, product Product) content {
	c.ProductID, c.FoodID = productID, product.FoodID
	c.PackageQuantity, c.PackageUnit = product.PackageSize.Quantity, product.PackageSize.Unit
	return c
}

func (c content) withoutProduct() content {
	if c.ProductID == "" {
		return c
	}
	return c.withProduct("", Product{FoodID: c.FoodID})
}

// getIdentityKey and getAmountKey order two writes of a field that have the same time.
func (c content) getIdentityKey() string { return c.Name + "\n" + c.FoodID + "\n" + c.ProductID }

func (c content) getAmountKey() string { return fmt.Sprintf("%020.6f %s", c.Quantity, c.Unit) }

// getDuplicateKey is equal for items that Merge may combine.
func (c content) getDuplicateKey() string {
	if c.FoodID != "" {
		return "food:" + c.FoodID
	}
	return "name:" + getNameKey(c.Name)
}

// getNameKey is equal for spellings of one name. A name without letters, such as an emoji, is its own key.
func getNameKey(name string) string {
	if key := catalog.NormalizeName(name); key != "" {
		return key
	}
	return name
}

func (s *Service) estimateContent(c content) footprint.Estimate {
	estimate := footprint.EstimateFood(s.foods.GetFood(c.FoodID), c.getAmount(), c.Region)
	estimate.Name = c.Name
	return estimate
}

// getMassKg returns 0 for content that is not estimated.
func (s *Service) getMassKg(c content) float64 {
	if figures := s.estimateContent(c).Figures; figures != nil {
		return figures.MassKg
	}
	return 0
}

// addAmounts returns existing with the amount of added, the same food. It
// reports false if the units cannot be summed or the sum is past the limit.
func (s *Service) addAmounts(existing, added content) (content, bool) {
	sum, isSummed := quantity.Add(existing.getCountedAmount(), added.getCountedAmount(), existing.Region)
	if !isSummed {
		grams := (s.getMassKg(existing) + s.getMassKg(added)) * gramsPerKg
		if grams == 0 {
			return existing, false
		}
		sum = quantity.Amount{Quantity: math.Ceil(quantity.Round(grams)), Unit: quantity.Gram}
	}
	return existing.withAmount(sum), sum.Quantity <= quantity.MaxQuantity
}

// normalizeText collapses white space and control characters into single spaces.
func normalizeText(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}

// normalizeName returns errInvalid for a name that is too long or has no visible character.
func normalizeName(text string, maxLength int, errInvalid error) (string, error) {
	name := normalizeText(text)
	if !strings.ContainsFunc(name, unicode.IsGraphic) || utf8.RuneCountInString(name) > maxLength {
		return "", errInvalid
	}
	return name, nil
}

// truncateItemName shortens a name that the user did not type, such as a product's.
func truncateItemName(text string) string {
	characters := []rune(normalizeText(text))
	if len(characters) <= MaxItemNameLength {
		return string(characters)
	}
	return strings.TrimSpace(string(characters[:MaxItemNameLength-1])) + "…"
}

func validateQuantity(value float64) error {
	if !(value > 0 && value <= quantity.MaxQuantity) {
		return ErrInvalidQuantity
	}
	return nil
}

// parseUnit accepts a unit's name or any spelling that the item parser knows, such as "kg".
func parseUnit(text string, userLocale locale.Locale) (quantity.Unit, error) {
	if unit := quantity.Unit(strings.TrimSpace(text)); unit.IsValid() {
		return unit, nil
	}
	const probeName = "rice"
	line := quantity.Parse("2 "+text+" "+probeName, userLocale)
	if line.Name != probeName || line.Amount != (quantity.Amount{Quantity: 2, Unit: line.Amount.Unit}) {
		return quantity.NoUnit, ErrUnknownUnit
	}
	return line.Amount.Unit, nil
}

func (s *Service) validateFoodID(foodID string) error {
	if foodID != "" && s.foods.GetFood(foodID) == nil {
		return ErrUnknownFood
	}
	return nil
}
