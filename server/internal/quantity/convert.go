package quantity

var gramsByUnit = map[Unit]float64{Milligram: 0.001, Gram: 1, Kilogram: 1000, Ounce: 28.349523125, Pound: 453.59237}

// millilitersByUnit holds the metric spoons and cup, and the US customary units.
var millilitersByUnit = map[Unit]float64{
	Milliliter: 1, Centiliter: 10, Deciliter: 100, Liter: 1000,
	Teaspoon: 5, Dessertspoon: 10, Tablespoon: 15, Cup: 250,
	FluidOunce: 29.5735295625, Pint: 473.176473, Quart: 946.352946, Gallon: 3785.411784,
}

var imperialMillilitersByUnit = map[Unit]float64{FluidOunce: 28.4130625, Pint: 568.26125, Quart: 1136.5225, Gallon: 4546.09}

// millilitersByRegion holds the units whose size in a region differs from millilitersByUnit.
var millilitersByRegion = map[string]map[Unit]float64{
	"US": {Teaspoon: 4.92892159375, Tablespoon: 14.78676478125, Cup: 236.5882365},
	"GB": imperialMillilitersByUnit,
	"IE": imperialMillilitersByUnit,
	"AU": imperialMillilitersByUnit,
	"NZ": imperialMillilitersByUnit,
}

// GetGrams returns the size in grams, and false if it is not a mass.
func (s Size) GetGrams() (float64, bool) {
	return Convert(s.Quantity, s.Unit, Gram, "")
}

// GetMilliliters returns the size in milliliters as read in region, an ISO
// 3166-1 alpha-2 code, and false if it is not a volume.
func (s Size) GetMilliliters(region string) (float64, bool) {
	return Convert(s.Quantity, s.Unit, Milliliter, region)
}

// Convert converts value between two mass units or two volume units, as read in
// region: a pint is 568 ml in GB and 473 ml in US. It reports false for any other pair.
func Convert(value float64, from, to Unit, region string) (float64, bool) {
	switch {
	case from.IsMass() && to.IsMass():
		return value * gramsByUnit[from] / gramsByUnit[to], true
	case from.IsVolume() && to.IsVolume():
		return value * getUnitMilliliters(from, region) / getUnitMilliliters(to, region), true
	default:
		return 0, false
	}
}

func getUnitMilliliters(unit Unit, region string) float64 {
	if milliliters, isRegional := millilitersByRegion[region][unit]; isRegional {
		return milliliters
	}
	return millilitersByUnit[unit]
}
