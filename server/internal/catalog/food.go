package catalog

import (
	"slices"

	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// Ids of the foods that "water" can mean: tap water in a recipe, where it has no mass, and bottled water on a list.
const (
	TapWaterID     = "tap-water"
	BottledWaterID = "bottled-water"
)

// DefaultIllustration is the illustration of an item that matches no food.
const DefaultIllustration = "basket"

// Food is one catalog entry: a food, or a household good. It is shared between
// goroutines and must not be modified.
type Food struct {
	ID string `yaml:"id"`
	// EnglishNames, BritishNames and FrenchNames each hold a display name, then aliases.
	// BritishNames is empty where the US names serve.
	EnglishNames []string `yaml:"en"`
	BritishNames []string `yaml:"gb"`
	FrenchNames  []string `yaml:"fr"`
	Group        Group    `yaml:"-"`
	Aisle        Aisle    `yaml:"aisle"`
	// Illustration is an icon name in Fluent Emoji.
	Illustration string      `yaml:"illustration"`
	Contains     []Exclusion `yaml:"contains"`
	// Agribalyse is nil for a household good.
	Agribalyse *Agribalyse `yaml:"agribalyse"`
	// Proxy names the AGRIBALYSE row if that row describes another food.
	Proxy *locale.Text `yaml:"proxy"`
	// Density is in g/ml. Like the masses below, it is 0 if unknown.
	Density      float64                   `yaml:"density"`
	PackageGrams float64                   `yaml:"packageGrams"`
	PieceGrams   float64                   `yaml:"pieceGrams"`
	UnitGrams    map[quantity.Unit]float64 `yaml:"unitGrams"`
	// CategoryTags are Open Food Facts category tags, such as "en:butters".
	CategoryTags []string `yaml:"categoryTags"`
	// Family is never nil.
	Family *Family `yaml:"-"`
	// Swaps is ordered by closeness, closest match first.
	Swaps []Swap `yaml:"-"`
}

// Agribalyse holds the life-cycle stages of one AGRIBALYSE 3.2 row, in kg CO2e per kg purchased.
type Agribalyse struct {
	Code        string  `yaml:"code"`
	Agriculture float64 `yaml:"agriculture"`
	Processing  float64 `yaml:"processing"`
	Packaging   float64 `yaml:"packaging"`
	Transport   float64 `yaml:"transport"`
	Retail      float64 `yaml:"retail"`
}

// GetCO2Kg returns the sum of the stages, in kg CO2e per kg purchased.
func (a Agribalyse) GetCO2Kg() float64 {
	return a.Agriculture + a.Processing + a.Packaging + a.Transport + a.Retail
}

// Family holds the texts that a few closely related foods share.
type Family struct {
	ID string `yaml:"id"`
	// Notes is zero for household goods.
	Notes   ImpactNotes   `yaml:"notes"`
	Actions []locale.Text `yaml:"actions"`
}

// ImpactNotes holds one short phrase for each impact bar.
type ImpactNotes struct {
	Ingredients   locale.Text `yaml:"ingredients"`
	Packaging     locale.Text `yaml:"packaging"`
	Sourcing      locale.Text `yaml:"sourcing"`
	Manufacturing locale.Text `yaml:"manufacturing"`
}

// Swap is a lower-impact food that fills the same role in a meal.
type Swap struct {
	Target *Food
	// Ratio is the mass of Target, as bought, that replaces one unit of mass of the source.
	Ratio float64
	Tip   locale.Text
	// Dishes limits the swap to these kinds of recipe. Empty means any recipe.
	Dishes []Dish
}

// SuitsDish reports whether the swap works in a recipe of the given kind. An
// empty dish is a recipe of unknown kind, which only unrestricted swaps suit.
func (s Swap) SuitsDish(dish Dish) bool {
	return len(s.Dishes) == 0 || (dish != DishNone && slices.Contains(s.Dishes, dish))
}

// GetName returns the display name for a locale: French, British or US English.
func (f *Food) GetName(userLocale locale.Locale) string {
	if names := f.getNamesByDialect()[getDialect(userLocale)]; len(names) > 0 {
		return names[0]
	}
	return f.EnglishNames[0]
}

// ListNames returns the display name for a locale, then the aliases in its language.
func (f *Food) ListNames(userLocale locale.Locale) []string {
	switch getDialect(userLocale) {
	case dialectFrench:
		return slices.Clone(f.FrenchNames)
	case dialectBritish:
		return slices.Concat(f.BritishNames, f.EnglishNames)
	default:
		return slices.Concat(f.EnglishNames, f.BritishNames)
	}
}

// ListActions returns the actions of the food's family in a language.
func (f *Food) ListActions(language locale.Language) []string {
	actions := make([]string, len(f.Family.Actions))
	for index, action := range f.Family.Actions {
		actions[index] = action.In(language)
	}
	return actions
}

// ContainsAny reports whether the typical product holds any of exclusions.
func (f *Food) ContainsAny(exclusions []Exclusion) bool {
	return slices.ContainsFunc(f.Contains, func(tag Exclusion) bool { return slices.Contains(exclusions, tag) })
}

// dialect selects one of a food's three lists of names.
type dialect int

const (
	dialectAmerican dialect = iota
	dialectBritish
	dialectFrench
	dialectCount
)

func getDialect(userLocale locale.Locale) dialect {
	if userLocale.Language == locale.French {
		return dialectFrench
	}
	if userLocale.IsBritishEnglish() {
		return dialectBritish
	}
	return dialectAmerican
}

func (f *Food) getNamesByDialect() [dialectCount][]string {
	return [dialectCount][]string{f.EnglishNames, f.BritishNames, f.FrenchNames}
}
