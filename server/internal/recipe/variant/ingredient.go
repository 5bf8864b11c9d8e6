package variant

import (
	"regexp"
	"slices"
	"strings"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe/extract"
)

// Line is one stored ingredient line, or a section heading.
type Line struct {
	Text string `json:"text"`
	// ChosenFoodID replaces the matched food. It points to "" if the user chose no food.
	ChosenFoodID *string `json:"chosenFoodId,omitempty"`
	// NeedsCheck is true while an amount that was illegible in a photo is unconfirmed.
	NeedsCheck bool `json:"needsCheck,omitempty"`
}

// Ingredient is a line with its food and footprint.
type Ingredient struct {
	// Estimate's Name has no preparation or comment.
	footprint.Estimate
	// LineIndex is the index in the recipe's lines, headings included.
	LineIndex int
	Text      string
	// Section is the heading above the line, or "".
	Section     string
	IsKeyImpact bool
	// Swap is nil unless the ingredient replaces the line's own.
	Swap *Swap
}

// Swap describes what an ingredient replaces.
type Swap struct {
	From       footprint.Estimate
	SavedCO2Kg float64
	Tip        string
}

var stapleFoodIDs = []string{catalog.TapWaterID, "ice", "salt", "sea-salt", "kosher-salt", "flaky-salt", "black-pepper"}

// IsStaple reports whether a shopper is assumed to have the ingredient at home.
func (i Ingredient) IsStaple() bool {
	return i.Food != nil && slices.Contains(stapleFoodIDs, i.Food.ID)
}

// GetOriginal returns the ingredient as the recipe wrote it.
func (i Ingredient) GetOriginal() footprint.Estimate {
	if i.Swap != nil {
		return i.Swap.From
	}
	return i.Estimate
}

func (i Ingredient) getTotalCO2Kg() float64 {
	if i.Figures == nil {
		return 0
	}
	return i.Figures.TotalCO2Kg
}

func readIngredients(foods *catalog.Catalog, lines []Line, userLocale locale.Locale) []Ingredient {
	var ingredients []Ingredient
	section := ""
	for index, line := range lines {
		if extract.IsSectionHeading(line.Text) {
			section = strings.TrimRight(line.Text, " :")
			continue
		}
		estimate := footprint.EstimateIngredientText(foods, line.Text, userLocale)
		name := shortenName(foods, estimate, userLocale)
		if line.ChosenFoodID != nil {
			estimate = footprint.EstimateIngredient(foods.GetFood(*line.ChosenFoodID), estimate.Amount, userLocale.Region)
		}
		estimate.Name = name
		ingredients = append(ingredients, Ingredient{Estimate: estimate, LineIndex: index, Text: line.Text, Section: section})
	}
	return ingredients
}

var leadingComment = regexp.MustCompile(`^\([^)]*\) *(\pL)`)

var commentStart = regexp.MustCompile(`(?i)[,(;]| - | (?:to taste|to serve|as needed|for|plus|pour|à volonté|selon)\b`)

// shortenName turns "onion, finely chopped" into "Onion". Where the part before
// the comment does not name the food, as in "boneless, skinless chicken", it uses the food's name.
func shortenName(foods *catalog.Catalog, estimate footprint.Estimate, userLocale locale.Locale) string {
	name := leadingComment.ReplaceAllString(estimate.Name, "$1")
	if match := commentStart.FindStringIndex(name); match != nil && match[0] > 0 {
		name = strings.TrimSpace(name[:match[0]])
		if estimate.Food != nil && foods.Match(name, userLocale) != estimate.Food {
			return estimate.Food.GetName(userLocale)
		}
	}
	for _, firstCharacter := range name {
		return strings.ToUpper(string(firstCharacter)) + strings.TrimPrefix(name, string(firstCharacter))
	}
	return name
}
