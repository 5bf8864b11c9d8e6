// Package quantity parses the amount in a list item or recipe line, in English
// and French, and converts between units.
package quantity

import "slices"

// Unit is a unit of measure, named in the singular with US spelling.
type Unit string

// NoUnit is the unit of a plain count, as in "3 leeks".
const NoUnit Unit = ""

// Mass units.
const (
	Milligram Unit = "milligram"
	Gram      Unit = "gram"
	Kilogram  Unit = "kilogram"
	Ounce     Unit = "ounce"
	Pound     Unit = "pound"
)

// Volume units. The size of those from FluidOunce on depends on the region.
const (
	Milliliter   Unit = "milliliter"
	Centiliter   Unit = "centiliter"
	Deciliter    Unit = "deciliter"
	Liter        Unit = "liter"
	Teaspoon     Unit = "teaspoon"
	Dessertspoon Unit = "dessertspoon"
	Tablespoon   Unit = "tablespoon"
	FluidOunce   Unit = "fluid ounce"
	Cup          Unit = "cup"
	Pint         Unit = "pint"
	Quart        Unit = "quart"
	Gallon       Unit = "gallon"
)

// Container units, whose mass is the package size of the food.
const (
	Bag       Unit = "bag"
	Bottle    Unit = "bottle"
	Box       Unit = "box"
	Can       Unit = "can"
	Carton    Unit = "carton"
	Container Unit = "container"
	Envelope  Unit = "envelope"
	Jar       Unit = "jar"
	Package   Unit = "package"
	Pot       Unit = "pot"
	Punnet    Unit = "punnet"
	Sachet    Unit = "sachet"
	Tub       Unit = "tub"
	Tube      Unit = "tube"
)

// Portion units, whose mass depends on the food.
const (
	Bar     Unit = "bar"
	Block   Unit = "block"
	Bulb    Unit = "bulb"
	Bunch   Unit = "bunch"
	Clove   Unit = "clove"
	Cube    Unit = "cube"
	Dash    Unit = "dash"
	Drop    Unit = "drop"
	Ear     Unit = "ear"
	Fillet  Unit = "fillet"
	Glass   Unit = "glass"
	Handful Unit = "handful"
	Head    Unit = "head"
	Knob    Unit = "knob"
	Leaf    Unit = "leaf"
	Loaf    Unit = "loaf"
	Piece   Unit = "piece"
	Pinch   Unit = "pinch"
	Rasher  Unit = "rasher"
	Rib     Unit = "rib"
	Roll    Unit = "roll"
	Scoop   Unit = "scoop"
	Sheet   Unit = "sheet"
	Slice   Unit = "slice"
	Splash  Unit = "splash"
	Sprig   Unit = "sprig"
	Stalk   Unit = "stalk"
	Stick   Unit = "stick"
)

var (
	massUnits   = []Unit{Milligram, Gram, Kilogram, Ounce, Pound}
	volumeUnits = []Unit{
		Milliliter, Centiliter, Deciliter, Liter, Teaspoon, Dessertspoon, Tablespoon, FluidOunce, Cup, Pint, Quart, Gallon,
	}
	containerUnits = []Unit{Bag, Bottle, Box, Can, Carton, Container, Envelope, Jar, Package, Pot, Punnet, Sachet, Tub, Tube}
	portionUnits   = []Unit{
		Bar, Block, Bulb, Bunch, Clove, Cube, Dash, Drop, Ear, Fillet, Glass, Handful, Head, Knob, Leaf, Loaf, Piece,
		Pinch, Rasher, Rib, Roll, Scoop, Sheet, Slice, Splash, Sprig, Stalk, Stick,
	}
	allUnits = slices.Concat(massUnits, volumeUnits, containerUnits, portionUnits)
)

// ListUnits returns every unit except NoUnit: masses, volumes, containers, then portions.
func ListUnits() []Unit { return slices.Clone(allUnits) }

// IsValid reports whether u is NoUnit or one of ListUnits.
func (u Unit) IsValid() bool { return u == NoUnit || slices.Contains(allUnits, u) }

// IsMass reports whether u measures mass.
func (u Unit) IsMass() bool { return slices.Contains(massUnits, u) }

// IsVolume reports whether u measures volume.
func (u Unit) IsVolume() bool { return slices.Contains(volumeUnits, u) }

// IsMeasure reports whether u measures mass or volume.
func (u Unit) IsMeasure() bool { return u.IsMass() || u.IsVolume() }

// IsContainer reports whether u is a kind of package, such as Can.
func (u Unit) IsContainer() bool { return slices.Contains(containerUnits, u) }
