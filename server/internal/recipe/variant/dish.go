package variant

import (
	_ "embed"
	"regexp"
	"slices"
	"strings"
	"sync"
	"unicode"

	"github.com/goccy/go-yaml"

	"punnet/server/internal/catalog"
	"punnet/server/internal/quantity"
)

// maxReplaceableEggCount is the most eggs that a binder can replace; more than that carry the structure.
const maxReplaceableEggCount = 3

var animalTags = []catalog.Exclusion{catalog.ExclusionMeat, catalog.ExclusionFish, catalog.ExclusionDairy}

//go:embed dishes.yaml
var dishesYAML []byte

// dish is an entry of dishes.yaml.
type dish struct {
	Words        []string        `yaml:"words"`
	Illustration string          `yaml:"illustration"`
	Kind         catalog.Dish    `yaml:"kind"`
	KeptGroups   []catalog.Group `yaml:"keep"`
	// normalizedTitle is the title of the recipe that was classified.
	normalizedTitle string
}

var loadDishes = sync.OnceValue(func() []dish {
	var dishes []dish
	if err := yaml.UnmarshalWithOptions(dishesYAML, &dishes, yaml.Strict()); err != nil {
		panic(err)
	}
	for _, dish := range dishes {
		for index, phrase := range dish.Words {
			dish.Words[index] = normalizePhrase(phrase)
		}
	}
	return dishes
})

var (
	// accompaniment starts the part of a title that names a side, as in "Steak with salad".
	accompaniment = regexp.MustCompile(`(?i) (?:with|on|avec|et sa|et son|et ses|sur) `)
	shapingStep   = regexp.MustCompile(`(?i)patties|meatballs|into (?:\S+ ){0,2}balls|boulettes`)
	simmeringStep = regexp.MustCompile(`(?i)simmer|mijot`)
	whippingStep  = regexp.MustCompile(`(?i)\bwhip|peaks|en neige|chantilly`)
)

// normalizePhrase pads with spaces, so that a substring is a sequence of whole words.
func normalizePhrase(phrase string) string {
	words := strings.FieldsFunc(phrase, func(character rune) bool { return !unicode.IsLetter(character) })
	for index, word := range words {
		words[index] = catalog.NormalizeName(word)
	}
	return " " + strings.Join(words, " ") + " "
}

// classifyDish reads the title, then the techniques in the steps.
func classifyDish(title string, steps []string) dish {
	mainTitle := normalizePhrase(accompaniment.Split(title, 2)[0])
	var result dish
	for _, candidate := range loadDishes() {
		if slices.ContainsFunc(candidate.Words, func(phrase string) bool { return strings.Contains(mainTitle, phrase) }) {
			result = candidate
			break
		}
	}
	result.normalizedTitle = mainTitle
	switch {
	case result.Kind != catalog.DishBaking && slices.ContainsFunc(steps, shapingStep.MatchString):
		result.Kind = catalog.DishPatty
	case result.Kind == "" && slices.ContainsFunc(steps, simmeringStep.MatchString):
		result.Kind = catalog.DishSauce
	}
	if slices.ContainsFunc(steps, whippingStep.MatchString) {
		result.KeptGroups = slices.Concat(result.KeptGroups, []catalog.Group{catalog.GroupEgg, catalog.GroupButterCream})
	}
	return result
}

// allowsSwapping reports whether the dish still cooks without ingredient.
func (d dish) allowsSwapping(ingredient Ingredient) bool {
	if ingredient.Food == nil || ingredient.Amount.Quantity == 0 || slices.Contains(d.KeptGroups, ingredient.Food.Group) {
		return false
	}
	if ingredient.Food.Group == catalog.GroupEgg {
		return d.Kind == catalog.DishBaking && ingredient.Amount.Unit == quantity.NoUnit && ingredient.Amount.Quantity <= maxReplaceableEggCount
	}
	// Fried rice needs its rice. Animal foods are swapped even if named, since that is where the saving is.
	return ingredient.Food.ContainsAny(animalTags) || !d.isNamedAfter(ingredient)
}

func (d dish) isNamedAfter(ingredient Ingredient) bool {
	const minWordLength = 3
	return slices.ContainsFunc(strings.Fields(normalizePhrase(ingredient.Name)), func(word string) bool {
		return len(word) >= minWordLength && strings.Contains(d.normalizedTitle, " "+word+" ")
	})
}
