// Package variant computes the Original, Better and Best variants of a recipe. It is pure.
package variant

import (
	"cmp"
	"slices"

	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
	"punnet/server/internal/locale"
)

// Level names a variant.
type Level string

// Levels, from the heaviest to the lightest.
const (
	Original Level = "original"
	Better   Level = "better"
	Best     Level = "best"
)

const (
	defaultIllustration = "fork-and-knife-with-plate"
	// minSavedCO2Kg keeps a spoonful of something from counting as a swap.
	minSavedCO2Kg = 0.05
	// significantShare of the original total makes an ingredient a key one, and a saving worth a second swap.
	significantShare = 0.1
)

// Input is a recipe and the preferences of its reader.
type Input struct {
	Title  string
	Lines  []Line
	Steps  []string
	Locale locale.Locale
	// SwapFilter holds the reader's exclusions and hidden swaps.
	SwapFilter footprint.SwapFilter
}

// Variant is one version of a recipe. Every variant has the same number of ingredients, in the same order.
type Variant struct {
	Level       Level
	Ingredients []Ingredient
	// Figures is nil if no ingredient is estimated.
	Figures        *footprint.Figures
	EstimatedCount int
	SavedCO2Kg     float64
}

// Analysis holds a recipe's variants.
type Analysis struct {
	Original, Better, Best Variant
	// KeyIngredients holds the names of the original's largest contributors, largest first.
	KeyIngredients []string
	IsAlreadyLight bool
	Illustration   string
}

// GetVariant returns the variant of level.
func (a Analysis) GetVariant(level Level) Variant {
	switch level {
	case Better:
		return a.Better
	case Best:
		return a.Best
	default:
		return a.Original
	}
}

// Analyse computes the variants, such that Best ≤ Better ≤ Original in both total and grade.
func Analyse(foods *catalog.Catalog, input Input) Analysis {
	ingredients := readIngredients(foods, input.Lines, input.Locale)
	dish := classifyDish(input.Title, input.Steps)
	report := newReport(ingredients)
	analysis := Analysis{Illustration: cmp.Or(dish.Illustration, defaultIllustration)}
	var originalCO2Kg float64
	if report.Figures != nil {
		originalCO2Kg = report.Figures.TotalCO2Kg
	}
	for rank, index := range report.HighestImpactIndexes {
		if rank == 0 && dish.Illustration == "" {
			analysis.Illustration = ingredients[index].Food.Illustration
		}
		if ingredients[index].getTotalCO2Kg() >= significantShare*originalCO2Kg {
			ingredients[index].IsKeyImpact = true
			analysis.KeyIngredients = append(analysis.KeyIngredients, ingredients[index].Name)
		}
	}

	closest, lightest := findReplacements(ingredients, dish, input)
	analysis.Original = buildVariant(Original, ingredients, nil, report)
	analysis.Better = buildVariant(Better, ingredients, selectBetterReplacements(closest, originalCO2Kg), report)
	analysis.Best = buildVariant(Best, ingredients, lightest, report)
	if report.Figures != nil {
		hasSmallSaving := analysis.Best.SavedCO2Kg < significantShare*originalCO2Kg
		analysis.IsAlreadyLight = report.Figures.Grade == footprint.GradeA || report.Figures.Grade == footprint.GradeB && hasSmallSaving
	}
	return analysis
}

func newReport(ingredients []Ingredient) footprint.Report {
	figures := make([]*footprint.Figures, len(ingredients))
	for index, ingredient := range ingredients {
		figures[index] = ingredient.Figures
	}
	return footprint.NewReport(figures)
}

// replacement swaps one food for another on every line that has it.
type replacement struct {
	target         *catalog.Food
	optionsByIndex map[int]footprint.SwapOption
	savedCO2Kg     float64
}

// findReplacements returns the closest and the lightest replacement of each food that has any.
func findReplacements(ingredients []Ingredient, dish dish, input Input) (closest, lightest []replacement) {
	filter := input.SwapFilter
	filter.IsRecipe, filter.Dish = true, dish.Kind
	var sourceFoods []*catalog.Food
	candidatesByFood := map[*catalog.Food][]replacement{}
	for index, ingredient := range ingredients {
		if !dish.allowsSwapping(ingredient) {
			continue
		}
		candidates, isKnown := candidatesByFood[ingredient.Food]
		if !isKnown {
			sourceFoods = append(sourceFoods, ingredient.Food)
		}
		for _, option := range footprint.ListSwapOptions(ingredient.Estimate, input.Locale, filter) {
			candidates = addOption(candidates, index, option)
		}
		candidatesByFood[ingredient.Food] = candidates
	}
	for _, food := range sourceFoods {
		candidates := slices.DeleteFunc(candidatesByFood[food], func(candidate replacement) bool { return candidate.savedCO2Kg < minSavedCO2Kg })
		if len(candidates) > 0 {
			closest = append(closest, candidates[0])
			lightest = append(lightest, slices.MaxFunc(candidates, compareSavings))
		}
	}
	return closest, lightest
}

func addOption(candidates []replacement, ingredientIndex int, option footprint.SwapOption) []replacement {
	index := slices.IndexFunc(candidates, func(candidate replacement) bool { return candidate.target == option.Target.Food })
	if index < 0 {
		index = len(candidates)
		candidates = append(candidates, replacement{target: option.Target.Food, optionsByIndex: map[int]footprint.SwapOption{}})
	}
	candidates[index].optionsByIndex[ingredientIndex] = option
	candidates[index].savedCO2Kg += option.SavedCO2Kg
	return candidates
}

func compareSavings(left, right replacement) int {
	return cmp.Compare(left.savedCO2Kg, right.savedCO2Kg)
}

// selectBetterReplacements takes the largest saving, and the next if it is significant.
func selectBetterReplacements(closest []replacement, originalCO2Kg float64) []replacement {
	slices.SortStableFunc(closest, func(left, right replacement) int { return compareSavings(right, left) })
	if len(closest) > 1 && closest[1].savedCO2Kg >= significantShare*originalCO2Kg {
		return closest[:2]
	}
	return closest[:min(len(closest), 1)]
}

func buildVariant(level Level, originals []Ingredient, replacements []replacement, originalReport footprint.Report) Variant {
	variant := Variant{Level: level, Ingredients: slices.Clone(originals), EstimatedCount: originalReport.EstimatedCount}
	for _, replacement := range replacements {
		for index, option := range replacement.optionsByIndex {
			ingredient := &variant.Ingredients[index]
			ingredient.Swap = &Swap{From: ingredient.Estimate, SavedCO2Kg: option.SavedCO2Kg, Tip: option.Tip}
			ingredient.Estimate = option.Target
		}
		variant.SavedCO2Kg += replacement.savedCO2Kg
	}
	variant.Figures = newReport(variant.Ingredients).Figures
	if len(replacements) > 0 {
		// A variant makes the same dish, so it is graded on the original's mass.
		// Otherwise dry lentils, which weigh less than mince, could worsen the grade.
		variant.Figures.Grade = footprint.GetGrade(variant.Figures.TotalCO2Kg / originalReport.Figures.MassKg)
	}
	return variant
}
