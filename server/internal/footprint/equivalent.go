package footprint

import (
	"math"
	"regexp"

	"punnet/server/internal/catalog"
	"punnet/server/internal/quantity"
)

// liquidIDPattern tells the liquids of a group that also holds solids, such as margarine among the oils.
var liquidIDPattern = regexp.MustCompile(`(milk|drink|oil|cream|creamer)$`)

// rounding bounds how far a shoppable amount may be from the equivalent mass, as shares of it.
type rounding struct{ countTolerance, measureTolerance float64 }

var (
	coarseRounding = rounding{countTolerance: 0.25, measureTolerance: 0.07}
	fineRounding   = rounding{countTolerance: 0.005, measureTolerance: 0.005}
)

// getEquivalentAmount returns the amount of swap.Target that replaces source,
// in the unit of source where that is natural, rounded as a shopper would write it.
func getEquivalentAmount(source Estimate, swap catalog.Swap, region string, limits rounding) quantity.Amount {
	grams := source.Figures.MassKg * 1000 * swap.Ratio
	if amount, isCountable := getEquivalentCount(source.Amount, swap.Target, grams, limits.countTolerance); isCountable {
		return amount
	}
	sourceSize, _ := source.Amount.GetSize()
	unit := selectMeasureUnit(sourceSize.Unit, swap.Target, region)
	value, isMass := quantity.Convert(grams, quantity.Gram, unit, region)
	if !isMass {
		value, _ = quantity.Convert(grams/swap.Target.Density, quantity.Milliliter, unit, region)
	}
	value, unit = selectReadableUnit(value, unit, region)
	return quantity.Amount{Quantity: roundToShoppable(value, limits.measureTolerance), Unit: unit}
}

// getEquivalentCount keeps a count of pieces, slices or cans if target comes in that unit too.
func getEquivalentCount(source quantity.Amount, target *catalog.Food, grams, tolerance float64) (quantity.Amount, bool) {
	unitGrams := target.UnitGrams[source.Unit]
	if source.Unit == quantity.NoUnit && source.Quantity > 0 {
		unitGrams = target.PieceGrams
	}
	if unitGrams == 0 {
		return quantity.Amount{}, false
	}
	count := math.Round(grams / unitGrams)
	return quantity.Amount{Quantity: count, Unit: source.Unit}, math.Abs(count*unitGrams-grams) <= tolerance*grams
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
	case catalog.GroupPlantMilk, catalog.GroupOil, catalog.GroupButterCream:
		return food.Density >= minLiquidDensity && liquidIDPattern.MatchString(food.ID)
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

// selectReadableUnit converts value to the unit in which it reads best: 0.25 kg becomes 250 g.
func selectReadableUnit(value float64, unit quantity.Unit, region string) (float64, quantity.Unit) {
	if step, hasStep := smallerUnitSteps[unit]; hasStep && value < step.threshold {
		smallerValue, _ := quantity.Convert(value, unit, step.smallerUnit, region)
		return selectReadableUnit(smallerValue, step.smallerUnit, region)
	}
	if largerUnit, hasLarger := largerUnits[unit]; hasLarger {
		if largerValue, _ := quantity.Convert(value, unit, largerUnit, region); largerValue >= 0.975 {
			return largerValue, largerUnit
		}
	}
	return value, unit
}

// roundToShoppable returns the roundest number within tolerance, a share of
// value. A value that is already round, such as 750, stays.
func roundToShoppable(value, tolerance float64) float64 {
	const alreadyRoundTolerance, maxStepCount = 0.01, 20
	steps := []float64{100, 50, 25, 10, 5, 1, 0.5, 0.25, 0.1, 0.05}
	for _, limit := range []float64{min(alreadyRoundTolerance, tolerance), tolerance} {
		for _, step := range steps {
			rounded := math.Round(value/step) * step
			if math.Abs(rounded-value) <= limit*value && (limit == tolerance || value <= maxStepCount*step) {
				return roundFigure(rounded)
			}
		}
	}
	return max(math.Round(value*100)/100, 0.01)
}
