package quantity

import "math"

// MaxQuantity is the largest quantity that Parse returns, in any unit.
const MaxQuantity = 100_000

// Amount is how much of a food a line asks for. The zero value states no amount.
type Amount struct {
	// Quantity is positive and finite, or 0 if none is stated, as in "pinch of salt".
	Quantity float64
	Unit     Unit
	// PackageSize is the content of one unit, as in "2 (8 ounce) cans". It is zero if none is stated.
	PackageSize Size
}

// Size is a mass or a volume.
type Size struct {
	Quantity float64
	Unit     Unit
}

// IsZero reports whether the amount states neither a quantity nor a unit.
func (a Amount) IsZero() bool { return a == Amount{} }

// GetCount returns Quantity, or 1 if none is stated.
func (a Amount) GetCount() float64 {
	if a.Quantity == 0 {
		return 1
	}
	return a.Quantity
}

// GetSize returns the total mass or volume, which is known if the unit is a
// measure or a package size is stated.
func (a Amount) GetSize() (Size, bool) {
	if a.Unit.IsMeasure() {
		return Size{Quantity: a.GetCount(), Unit: a.Unit}, true
	}
	if a.PackageSize.Quantity > 0 {
		return Size{Quantity: a.GetCount() * a.PackageSize.Quantity, Unit: a.PackageSize.Unit}, true
	}
	return Size{}, false
}

// Scale multiplies the quantity by factor. An amount without a quantity is unchanged.
func (a Amount) Scale(factor float64) Amount {
	a.Quantity *= factor
	return a
}

// Add returns the sum of two amounts, for merging two items. An absent quantity
// counts as 1. Two masses or two volumes are summed in the unit of existing,
// except that less than 1 kg or 1 L is given in grams or milliliters. It reports
// false if the sum depends on the food, as for 2 cans and 300 g.
func Add(existing, added Amount, region string) (Amount, bool) {
	if existing.Unit == added.Unit && existing.PackageSize == added.PackageSize {
		existing.Quantity = Round(existing.GetCount() + added.GetCount())
		return existing, true
	}
	existingSize, hasExistingSize := existing.GetSize()
	addedSize, hasAddedSize := added.GetSize()
	if !hasExistingSize || !hasAddedSize {
		return Amount{}, false
	}
	addedQuantity, isConvertible := Convert(addedSize.Quantity, addedSize.Unit, existingSize.Unit, region)
	if !isConvertible {
		return Amount{}, false
	}
	sum := Amount{Quantity: existingSize.Quantity + addedQuantity, Unit: existingSize.Unit}
	if sum.Quantity < 1 && sum.Unit == Kilogram {
		sum = Amount{Quantity: sum.Quantity * 1000, Unit: Gram}
	}
	if sum.Quantity < 1 && sum.Unit == Liter {
		sum = Amount{Quantity: sum.Quantity * 1000, Unit: Milliliter}
	}
	sum.Quantity = Round(sum.Quantity)
	return sum, true
}

// Round rounds a quantity to three decimal places, so that 2/3 is 0.667.
func Round(value float64) float64 {
	return math.Round(value*1000) / 1000
}
