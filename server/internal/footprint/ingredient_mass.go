package footprint

import (
	"regexp"

	"punnet/server/internal/catalog"
	"punnet/server/internal/quantity"
)

// Portions that stand in for a recipe amount that states no mass. They are
// assumptions, and the estimate is flagged as such.
const (
	seasoningPortionGrams = 2
	garnishPortionGrams   = 15
	sidePortionGrams      = 60
	mainPortionGrams      = 150
)

// GetIngredientMass is GetMass for a recipe: an amount that states no mass
// counts portions instead of packages, and tap water has no mass.
func GetIngredientMass(food *catalog.Food, amount quantity.Amount, region string) Mass {
	if food.ID == catalog.TapWaterID {
		return Mass{}
	}
	mass := GetMass(food, amount, region)
	if mass.IsAssumed && !countsPackages(food, amount) {
		mass.Kg = amount.GetCount() * min(food.PackageGrams, getPortionGrams(food)) / 1000
	}
	return mass
}

// countsPackages reports whether a recipe amount counts whole packages, as "2 cans" and "1 rack of lamb" do.
func countsPackages(food *catalog.Food, amount quantity.Amount) bool {
	switch amount.Unit {
	case quantity.Bunch, quantity.Head, quantity.Loaf, quantity.Block, quantity.Bar:
		return true
	case quantity.NoUnit:
		return amount.Quantity > 0 && amount.Quantity <= 1 && food.Group != catalog.GroupCondimentSpice
	default:
		return amount.Unit.IsContainer()
	}
}

func getPortionGrams(food *catalog.Food) float64 {
	switch food.Group {
	case catalog.GroupCondimentSpice, catalog.GroupCoffeeTea:
		return seasoningPortionGrams
	case catalog.GroupBeef, catalog.GroupLamb, catalog.GroupPork, catalog.GroupPoultry, catalog.GroupFish, catalog.GroupPrepared:
		return mainPortionGrams
	case catalog.GroupVegetable, catalog.GroupFruit, catalog.GroupLegumeTofu, catalog.GroupEgg, catalog.GroupYogurt:
		return sidePortionGrams
	default:
		return garnishPortionGrams
	}
}

var leafNamePattern = regexp.MustCompile(`(?i)^[^,(]*\blea(?:f|ves)\s*(?:$|[,(])`)

// getCountedPart returns the amount of line, with the unit that its name
// implies: "12 lettuce leaves" counts leaves, not lettuces.
func getCountedPart(line quantity.Line) quantity.Amount {
	amount := line.Amount
	if amount.Quantity > 0 && amount.Unit == quantity.NoUnit && leafNamePattern.MatchString(line.Name) {
		amount.Unit = quantity.Leaf
	}
	return amount
}
