package footprint

import (
	"math"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// DrivingCO2KgPerKm is the emission of a petrol car, for the driving equivalent.
const DrivingCO2KgPerKm = 0.193

// Figures is the footprint of one item.
type Figures struct {
	// CO2Kg is the intensity, in kg CO2e per kg purchased.
	CO2Kg      float64
	MassKg     float64
	TotalCO2Kg float64
	Grade      Grade
	// IsMassAssumed is true if MassKg counts typical packages or portions.
	IsMassAssumed bool
}

// NewFigures returns the figures of a mass at an intensity in kg CO2e per kg.
func NewFigures(co2Kg float64, mass Mass) *Figures {
	co2Kg, massKg := roundFigure(co2Kg), roundFigure(mass.Kg)
	return &Figures{
		CO2Kg:         co2Kg,
		MassKg:        massKg,
		TotalCO2Kg:    roundFigure(co2Kg * massKg),
		Grade:         GetGrade(co2Kg),
		IsMassAssumed: mass.IsAssumed,
	}
}

// roundFigure rounds to six decimal places, which removes floating-point residue.
func roundFigure(value float64) float64 {
	return math.Round(value*1e6) / 1e6
}

// Estimate is an amount of a food with its footprint.
type Estimate struct {
	// Name is the text as typed, without amount and markers. It is empty in an estimate made from a food.
	Name   string
	Amount quantity.Amount
	// Food is nil if the name matches no food.
	Food *catalog.Food
	// Figures is nil if Food is nil or a household good: the item is "Not estimated".
	Figures *Figures
}

// EstimateText parses, matches and estimates one shopping list item.
func EstimateText(foods *catalog.Catalog, text string, userLocale locale.Locale) Estimate {
	return EstimateLine(foods, quantity.Parse(text, userLocale), userLocale)
}

// EstimateLine matches and estimates a shopping list item whose name and amount are already separate.
func EstimateLine(foods *catalog.Catalog, line quantity.Line, userLocale locale.Locale) Estimate {
	estimate := EstimateFood(MatchListItem(foods, line, userLocale), line.Amount, userLocale.Region)
	estimate.Name = line.Name
	return estimate
}

// MatchListItem returns the food of a shopping list item, or nil. Plain "water"
// is bottled, unless it comes in a measure that only recipes use.
func MatchListItem(foods *catalog.Catalog, line quantity.Line, userLocale locale.Locale) *catalog.Food {
	food := foods.MatchLine(line, userLocale)
	if food == nil || food.ID != catalog.TapWaterID || isKitchenMeasure(line.Amount.Unit) || line.Amount.Unit == quantity.Milliliter {
		return food
	}
	if key := catalog.NormalizeName(line.Name); key == "water" || key == "eau" {
		return foods.GetFood(catalog.BottledWaterID)
	}
	return food
}

// EstimateFood estimates an amount of food on a shopping list. food may be nil.
func EstimateFood(food *catalog.Food, amount quantity.Amount, region string) Estimate {
	estimate := Estimate{Amount: amount, Food: food}
	if food != nil && food.Agribalyse != nil {
		estimate.Figures = NewFigures(food.Agribalyse.GetCO2Kg(), GetMass(food, amount, region))
	}
	return estimate
}

// EstimateIngredientText parses, matches and estimates one recipe line. Unlike
// on a list, "water" is tap water and a missing amount is a small portion.
func EstimateIngredientText(foods *catalog.Catalog, text string, userLocale locale.Locale) Estimate {
	line := quantity.Parse(text, userLocale)
	estimate := EstimateIngredient(foods.MatchLine(line, userLocale), getCountedPart(line), userLocale.Region)
	estimate.Name, estimate.Amount = line.Name, line.Amount
	return estimate
}

// EstimateIngredient estimates an amount of food in a recipe. food may be nil.
func EstimateIngredient(food *catalog.Food, amount quantity.Amount, region string) Estimate {
	estimate := Estimate{Amount: amount, Food: food}
	if food != nil && food.Agribalyse != nil {
		estimate.Figures = NewFigures(food.Agribalyse.GetCO2Kg(), GetIngredientMass(food, amount, region))
	}
	return estimate
}
