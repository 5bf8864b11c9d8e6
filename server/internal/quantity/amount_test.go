package quantity

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGetMillilitersDependsOnRegion(t *testing.T) {
	for _, testCase := range []struct {
		unit     Unit
		region   string
		expected float64
	}{
		{Pint, "GB", 568}, {Pint, "US", 473}, {Cup, "US", 237}, {Cup, "CA", 250}, {Gallon, "US", 3785}, {Liter, "FR", 1000},
	} {
		t.Run(string(testCase.unit)+" in "+testCase.region, func(t *testing.T) {
			milliliters, _ := Size{Quantity: 1, Unit: testCase.unit}.GetMilliliters(testCase.region)

			assert.InDelta(t, testCase.expected, milliliters, 0.5)
		})
	}
}

func TestAddSumsCompatibleAmounts(t *testing.T) {
	for _, testCase := range []struct {
		existing, added string
		expected        Amount
	}{
		{"0.5 kg lentils", "300 g lentils", Amount{Quantity: 800, Unit: Gram}},
		{"1 kg lentils", "300 g lentils", Amount{Quantity: 1.3, Unit: Kilogram}},
		{"1 lb beef", "8 oz beef", Amount{Quantity: 1.5, Unit: Pound}},
		{"3 leeks", "2 leeks", Amount{Quantity: 5}},
		{"milk", "milk", Amount{Quantity: 2}},
		{"2 (400 g) cans beans", "1 (400 g) can beans", Amount{Quantity: 3, Unit: Can, PackageSize: Size{Quantity: 400, Unit: Gram}}},
		{"2 (400 g) cans beans", "100 g beans", Amount{Quantity: 900, Unit: Gram}},
	} {
		t.Run(testCase.existing+" and "+testCase.added, func(t *testing.T) {
			sum, isAdded := Add(Parse(testCase.existing, american).Amount, Parse(testCase.added, american).Amount, "US")

			assert.True(t, isAdded)
			assert.Equal(t, testCase.expected, sum)
		})
	}
}

func TestAddRefusesAmountsWhoseSumDependsOnFood(t *testing.T) {
	for existing, added := range map[string]string{"2 cans beans": "300 g beans", "1 cup flour": "100 g flour", "rice": "1 kg rice"} {
		t.Run(existing+" and "+added, func(t *testing.T) {
			_, isAdded := Add(Parse(existing, american).Amount, Parse(added, american).Amount, "US")

			assert.False(t, isAdded)
		})
	}
}
