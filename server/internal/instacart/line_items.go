package instacart

import (
	"math"
	"slices"
	"strings"

	"punnet/server/internal/instacart/platformapi"
	"punnet/server/internal/list"
	"punnet/server/internal/product"
	"punnet/server/internal/quantity"
)

const (
	unitEach     = "each"
	upcALength   = 12
	gtin14Length = 14
)

// countUnits maps the counted units that Instacart supports to its names.
var countUnits = map[quantity.Unit]string{
	"": unitEach, quantity.Piece: unitEach, quantity.Can: "can", quantity.Bunch: "bunch",
	quantity.Head: "head", quantity.Ear: "ears", quantity.Package: "package",
}

func buildProductLineItem(chosen product.Product, packageCount int) platformapi.LineItem {
	lineItem := platformapi.LineItem{
		Name:         chosen.Name,
		Measurements: []platformapi.Measurement{{Quantity: float64(packageCount), Unit: unitEach}},
	}
	if chosen.Brand != "" {
		lineItem.DisplayText = chosen.Brand + " " + chosen.Name
	}
	if upc := formatUPC(chosen.Barcode); upc != "" {
		lineItem.UPCs = []string{upc}
	}
	return lineItem
}

// formatUPC returns barcode in one of the two lengths that Instacart accepts, or "" if it has no such form.
func formatUPC(barcode string) string {
	switch {
	case barcode == "" || len(barcode) > gtin14Length:
		return ""
	case len(barcode) == upcALength+1 && barcode[0] == '0':
		return barcode[1:]
	default:
		return strings.Repeat("0", gtin14Length-len(barcode)) + barcode
	}
}

func buildNamedLineItem(item list.Item, region string) platformapi.LineItem {
	return platformapi.LineItem{Name: item.Name, Measurements: convertAmount(item.Amount, region)}
}

// convertAmount returns nil for a unit such as "clove", which would break Instacart's quantity matching.
func convertAmount(amount quantity.Amount, region string) []platformapi.Measurement {
	size, _ := amount.GetSize()
	if grams, isMass := size.GetGrams(); isMass {
		return []platformapi.Measurement{{Quantity: max(1, math.Round(grams)), Unit: "g"}}
	}
	if milliliters, isVolume := size.GetMilliliters(region); isVolume {
		return []platformapi.Measurement{{Quantity: max(1, math.Round(milliliters)), Unit: "ml"}}
	}
	if unit, isSupported := countUnits[amount.Unit]; isSupported {
		return []platformapi.Measurement{{Quantity: amount.GetCount(), Unit: unit}}
	}
	if slices.Contains(packageUnits, amount.Unit) {
		return []platformapi.Measurement{{Quantity: amount.GetCount(), Unit: unitEach}}
	}
	return nil
}

// appendLineItem adds to an earlier line with the same UPC, because Instacart refuses duplicates.
func appendLineItem(lineItems []platformapi.LineItem, added platformapi.LineItem) []platformapi.LineItem {
	for _, existing := range lineItems {
		if len(added.UPCs) > 0 && slices.Equal(existing.UPCs, added.UPCs) {
			existing.Measurements[0].Quantity += added.Measurements[0].Quantity
			return lineItems
		}
	}
	return append(lineItems, added)
}
