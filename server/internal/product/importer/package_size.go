package importer

import (
	"math"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
	"punnet/server/internal/product/openfoodfacts"
	"punnet/server/internal/quantity"
)

// A size outside these bounds, in grams or milliliters, is taken for a data entry error.
const (
	minPackageSize = 2
	maxPackageSize = 30_000
)

// maxPieceCount separates a bare count ("12" eggs) from a mass that lacks its unit ("250").
const maxPieceCount = 36

// parsePackageSize returns the package size in grams, milliliters or pieces, or a zero Amount.
// food may be nil.
func parsePackageSize(record openfoodfacts.Record, food *catalog.Food, market locale.Locale) quantity.Amount {
	// quantity.Parse reads an amount only beside a name.
	labelAmount := quantity.Parse("product "+cleanText(record.QuantityText), market).Amount
	labelSize, hasLabelSize := labelAmount.GetSize()

	unit := quantity.Gram
	if record.QuantityUnit == "ml" || (record.QuantityUnit == "" && labelSize.Unit.IsVolume()) {
		unit = quantity.Milliliter
	}
	value := record.Quantity.ParsePositiveNumber()
	if value == 0 && hasLabelSize {
		value, _ = quantity.Convert(labelSize.Quantity, labelSize.Unit, unit, market.Region)
	}
	if !hasLabelSize && isPieceCount(labelAmount, food) && value <= labelAmount.Quantity {
		return quantity.Amount{Quantity: labelAmount.Quantity, Unit: quantity.Piece}
	}
	if value < minPackageSize || value > maxPackageSize {
		return quantity.Amount{}
	}
	return quantity.Amount{Quantity: math.Round(value*100) / 100, Unit: unit}
}

func isPieceCount(amount quantity.Amount, food *catalog.Food) bool {
	return food != nil && food.PieceGrams > 0 && (amount.Unit == quantity.NoUnit || amount.Unit == quantity.Piece) &&
		amount.Quantity >= 2 && amount.Quantity <= maxPieceCount
}
