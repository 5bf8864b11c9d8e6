package footprint

import (
	"slices"

	"punnet/server/internal/catalog"
	"punnet/server/internal/quantity"
)

// Mass is the mass of an amount of a food.
type Mass struct {
	Kg float64
	// IsAssumed is true if the amount gives no mass and the typical package or portion stands in.
	IsAssumed bool
}

// defaultDensity, in g/ml, applies to a food without a density of its own.
const defaultDensity = 1

// defaultGramsByUnit holds the mass of the units whose size depends little on the food.
var defaultGramsByUnit = map[quantity.Unit]float64{
	quantity.Drop: 0.05, quantity.Pinch: 0.4, quantity.Dash: 0.6, quantity.Leaf: 1, quantity.Sprig: 2,
	quantity.Clove: 4, quantity.Cube: 10, quantity.Splash: 15, quantity.Knob: 15, quantity.Sheet: 20,
	quantity.Slice: 25, quantity.Rasher: 25, quantity.Handful: 30, quantity.Stalk: 40, quantity.Rib: 40,
	quantity.Scoop: 60, quantity.Glass: 150,
}

// pieceUnits count whole pieces of a food.
var pieceUnits = []quantity.Unit{
	quantity.NoUnit, quantity.Piece, quantity.Head, quantity.Bulb, quantity.Ear, quantity.Fillet, quantity.Stick,
	quantity.Roll, quantity.Loaf, quantity.Bar,
}

// GetMass returns the mass of an amount of food as bought, with volumes read in
// region. An amount that states no mass counts typical packages.
func GetMass(food *catalog.Food, amount quantity.Amount, region string) Mass {
	if grams, isKnown := getGrams(food, amount, region); isKnown {
		return Mass{Kg: grams / 1000}
	}
	return Mass{Kg: amount.GetCount() * getAssumedUnitGrams(food, amount) / 1000, IsAssumed: true}
}

// getAssumedUnitGrams returns the typical package, or a can for a multipack of a drink: "cola 12 pack".
func getAssumedUnitGrams(food *catalog.Food, amount quantity.Amount) float64 {
	const minMultipackCount = 8
	isMultipack := food.Group == catalog.GroupBeverage && amount.Unit == quantity.NoUnit && amount.Quantity >= minMultipackCount
	if canGrams := food.UnitGrams[quantity.Can]; isMultipack && canGrams > 0 {
		return canGrams
	}
	return food.PackageGrams
}

func getGrams(food *catalog.Food, amount quantity.Amount, region string) (float64, bool) {
	if size, hasSize := amount.GetSize(); hasSize {
		if milliliters, isVolume := size.GetMilliliters(region); isVolume {
			return milliliters * getDensity(food), true
		}
		grams, _ := size.GetGrams()
		if isSizeOfAllPieces(food, amount) {
			return grams / amount.Quantity, true
		}
		return grams, true
	}
	if amount.IsZero() {
		return 0, false
	}
	unitGrams := getUnitGrams(food, amount.Unit)
	return amount.GetCount() * unitGrams, unitGrams > 0
}

// isSizeOfAllPieces reports whether the package size is the mass of all pieces
// together, as in "2 chicken breasts 400 g", judged by the food's piece mass.
func isSizeOfAllPieces(food *catalog.Food, amount quantity.Amount) bool {
	const maxPieceRatio = 1.5
	sizeGrams, isMass := amount.PackageSize.GetGrams()
	if !isMass || amount.Unit != quantity.NoUnit || amount.Quantity < 2 {
		return false
	}
	maxPieceGrams := maxPieceRatio * food.PieceGrams
	return sizeGrams > maxPieceGrams && sizeGrams/amount.Quantity <= maxPieceGrams
}

// getUnitGrams returns the mass of one unit of food, or 0 if it is unknown.
func getUnitGrams(food *catalog.Food, unit quantity.Unit) float64 {
	if grams := food.UnitGrams[unit]; grams > 0 {
		return grams
	}
	// A stalk of thyme ("branche") is a sprig.
	if grams := food.UnitGrams[quantity.Sprig]; grams > 0 && unit == quantity.Stalk {
		return grams
	}
	if grams := defaultGramsByUnit[unit]; grams > 0 {
		return grams
	}
	if slices.Contains(pieceUnits, unit) {
		return food.PieceGrams
	}
	return 0
}

func getDensity(food *catalog.Food) float64 {
	if food.Density > 0 {
		return food.Density
	}
	return defaultDensity
}
