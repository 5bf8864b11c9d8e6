package footprint

import (
	"math"
	"regexp"

	"punnet/server/internal/catalog"
	"punnet/server/internal/quantity"
)

var liquidIDPattern = regexp.MustCompile(`(milk|drink|oil|cream|creamer)$`)

// countTolerance is how far a whole number of pieces or containers may be from the equivalent mass.
const countTolerance = 0.25

// getEquivalentAmount returns the amount of swap.Target that replaces source,
// in the unit of source where that is natural, rounded as a shopper would write it.
func getEquivalentAmount(source Estimate, swap catalog.Swap, region string) quantity.Amount {
	grams := source.Figures.MassKg * 1000 * swap.Ratio
	if amount, isCountable := getEquivalentCount(source.Amount, swap.Target, grams); isCountable {
		return amount
	}
	sourceSize, _ := source.Amount.GetSize()
	unit := selectMeasureUnit(sourceSize.Unit, swap.Target, region)
	if unit.IsMass() {
		value, _ := quantity.Convert(grams, quantity.Gram, unit, region)
		return roundMeasure(value, unit, region)
	}
	value, _ := quantity.Convert(grams/swap.Target.Density, quantity.Milliliter, unit, region)
	return roundMeasure(value, unit, region)
}

// getEquivalentCount keeps a count of pieces, slices or cans if target comes in that unit too.
func getEquivalentCount(source quantity.Amount, target *catalog.Food, grams float64) (quantity.Amount, bool) {
	unitGrams := target.UnitGrams[source.Unit]
	if source.Unit == quantity.NoUnit && source.Quantity > 0 {
		unitGrams = target.PieceGrams
	}
	if unitGrams == 0 {
		return quantity.Amount{}, false
	}
	count := math.Round(grams / unitGrams)
	return quantity.Amount{Quantity: count, Unit: source.Unit}, math.Abs(count*unitGrams-grams) <= countTolerance*grams
}

// selectMeasureUnit returns the mass or volume unit for target. sourceUnit is NoUnit if the source is not measured.
func selectMeasureUnit(sourceUnit quantity.Unit, target *catalog.Food, region string) quantity.Unit {
	isLiquid := isSoldByVolume(target)
	switch {
	case sourceUnit.IsMass():
		return sourceUnit
	case sourceUnit.IsVolume() && (isLiquid || (target.Density > 0 && isKitchenMeasure(sourceUnit))):
		return sourceUnit
	case isLiquid && region == "US":
		return quantity.FluidOunce
	case isLiquid:
		return quantity.Milliliter
	case region == "US":
		return quantity.Ounce
	default:
		return quantity.Gram
	}
}

func isKitchenMeasure(unit quantity.Unit) bool {
	return unit == quantity.Cup || unit == quantity.Tablespoon || unit == quantity.Dessertspoon || unit == quantity.Teaspoon
}

func isSoldByVolume(food *catalog.Food) bool {
	const minLiquidDensity = 0.85
	switch food.Group {
	case catalog.GroupMilk, catalog.GroupBeverage:
		return food.Density >= minLiquidDensity
	case catalog.GroupPlantMilk, catalog.GroupOil:
		return food.Density >= minLiquidDensity && isNamedAsLiquid(food)
	default:
		return false
	}
}

// unitStep says that below threshold, a quantity reads better in smallerUnit.
type unitStep struct {
	threshold   float64
	smallerUnit quantity.Unit
}

var smallerUnitSteps = map[quantity.Unit]unitStep{
	quantity.Kilogram:   {0.95, quantity.Gram},
	quantity.Liter:      {0.95, quantity.Milliliter},
	quantity.Pound:      {0.95, quantity.Ounce},
	quantity.Gallon:     {0.45, quantity.Pint},
	quantity.Quart:      {0.45, quantity.Cup},
	quantity.Pint:       {0.45, quantity.FluidOunce},
	quantity.Cup:        {0.22, quantity.Tablespoon},
	quantity.Tablespoon: {0.9, quantity.Teaspoon},
}

var largerUnits = map[quantity.Unit]quantity.Unit{
	quantity.Gram:       quantity.Kilogram,
	quantity.Milliliter: quantity.Liter,
	quantity.Ounce:      quantity.Pound,
}

// roundMeasure moves value to the unit in which it reads best, and rounds it.
func roundMeasure(value float64, unit quantity.Unit, region string) quantity.Amount {
	if step, hasStep := smallerUnitSteps[unit]; hasStep && value < step.threshold {
		smallerValue, _ := quantity.Convert(value, unit, step.smallerUnit, region)
		return roundMeasure(smallerValue, step.smallerUnit, region)
	}
	if largerUnit, hasLarger := largerUnits[unit]; hasLarger {
		if largerValue, _ := quantity.Convert(value, unit, largerUnit, region); largerValue >= 0.975 {
			value, unit = largerValue, largerUnit
		}
	}
	return quantity.Amount{Quantity: roundToShoppable(value), Unit: unit}
}

// roundToShoppable returns the roundest number within 7% of value.
func roundToShoppable(value float64) float64 {
	const tolerance = 0.07
	for _, step := range []float64{100, 50, 25, 10, 5, 1, 0.5, 0.25, 0.1, 0.05} {
		rounded := math.Round(value/step) * step
		if step <= value*2 && math.Abs(rounded-value) <= tolerance*value && (step < 5 || step*2 <= value) {
			return roundFigure(rounded)
		}
	}
	return max(math.Round(value*100)/100, 0.01)
}

func isNamedAsLiquid(food *catalog.Food) bool {
	return liquidIDPattern.MatchString(food.ID)
}
