// Package extract finds a recipe's title, ingredient lines and steps in a web
// page or in plain text. It is pure, and has no rule for any particular site.
package extract

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

// ErrNoRecipe reports input without a list of ingredients.
var ErrNoRecipe = errors.New("no recipe found")

// Draft is a recipe as its source wrote it.
type Draft struct {
	Title string
	// Servings is 0 if the source does not state it.
	Servings int
	// IngredientLines includes section headings, which end with a colon.
	IngredientLines []string
	// UncertainLines are the IngredientLines whose amount was illegible and is inferred.
	UncertainLines []string
	Steps          []string
	// ImageURL may be relative to the page.
	ImageURL string
}

var firstInteger = regexp.MustCompile(`\d+`)

func parseServings(text string) int {
	servings, _ := strconv.Atoi(firstInteger.FindString(text))
	if strings.Contains(strings.ToLower(text), "dozen") {
		return servings * 12
	}
	return servings
}

// cleanText collapses white space and removes invisible characters.
func cleanText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if character == '\u200b' || character == '\ufeff' || character == '\u00ad' || (unicode.IsControl(character) && !unicode.IsSpace(character)) {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(visibleText), " ")
}

func hasLetter(text string) bool {
	return strings.ContainsFunc(text, unicode.IsLetter)
}

func countWords(text string) int {
	return strings.Count(text, " ") + 1
}

// IsSectionHeading reports whether an ingredient line names a group, as in "For the sauce:".
func IsSectionHeading(line string) bool {
	return strings.HasSuffix(line, ":") && !leadingAmount.MatchString(line)
}
