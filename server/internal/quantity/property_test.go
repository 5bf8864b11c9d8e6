package quantity

import (
	"flag"
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var (
	nameGenerator = rapid.SampledFrom([]string{"rice", "oat milk", "Crème fraîche", "2% milk", "00 flour", "chicken thighs"})
	unitGenerator = rapid.SampledFrom([]Unit{Gram, Kilogram, Ounce, Pound, Milliliter, Liter, Cup, Tablespoon, FluidOunce, Pint})
)

// checkSeeded runs a property from a fixed seed, unless -rapid.seed gives another.
func checkSeeded(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if flag.Lookup("rapid.seed").Value.String() == "0" {
		require.NoError(t, flag.Set("rapid.seed", "1"))
	}
	rapid.Check(t, property)
}

func assertLineIsUsable(t assert.TestingT, line Line) {
	assert.True(t, line.Amount.Quantity >= 0 && line.Amount.Quantity <= MaxQuantity, "quantity %v", line.Amount.Quantity)
	assert.True(t, line.Amount.Unit.IsValid(), "unit %q", line.Amount.Unit)
	assert.Equal(t, line.Amount.PackageSize.Quantity > 0, line.Amount.PackageSize.Unit.IsMeasure())
	assert.True(t, line.Name != "" || line.Amount.IsZero(), "amount without a name")
	assert.True(t, utf8.ValidString(line.Name), "name %q", line.Name)
}

func TestParseReadsSameAmountOnEitherSideOfName(t *testing.T) {
	checkSeeded(t, func(t *rapid.T) {
		name, unit := nameGenerator.Draw(t, "name"), unitGenerator.Draw(t, "unit")
		value := float64(rapid.IntRange(1, 99_999).Draw(t, "hundredths")) / 100
		expected := Line{Name: name, Amount: Amount{Quantity: value, Unit: unit}}

		assert.Equal(t, expected, Parse(fmt.Sprintf("%v %s %s", value, unit, name), american))
		assert.Equal(t, expected, Parse(fmt.Sprintf("%s %v %s", name, value, unit), american))
	})
}

func TestParseReadsDecimalCommaLikeDecimalPoint(t *testing.T) {
	checkSeeded(t, func(t *rapid.T) {
		whole, hundredths := rapid.IntRange(0, 99).Draw(t, "whole"), rapid.IntRange(1, 99).Draw(t, "hundredths")
		unit := unitGenerator.Draw(t, "unit")

		withComma := Parse(fmt.Sprintf("riz %d,%02d %s", whole, hundredths, unit), french)

		assert.Equal(t, Parse(fmt.Sprintf("riz %d.%02d %s", whole, hundredths, unit), american), withComma)
	})
}

func TestParseReturnsUsableLineForAnyTokenSequence(t *testing.T) {
	fragments := strings.Split("1|0|2|½|1/0|1,5|.|,|/|-|x|(|)| | | |g|kg|cup|can|of|a|dozen|half|juice|cloves|garlic|%|c. à s.", "|")
	checkSeeded(t, func(t *rapid.T) {
		text := strings.Join(rapid.SliceOfN(rapid.SampledFrom(fragments), 0, 16).Draw(t, "fragments"), "")

		assertLineIsUsable(t, Parse(text, american))
	})
}

func TestConvertRoundTrips(t *testing.T) {
	checkSeeded(t, func(t *rapid.T) {
		from, to := unitGenerator.Draw(t, "from"), unitGenerator.Draw(t, "to")
		value := rapid.Float64Range(0.001, MaxQuantity).Draw(t, "value")

		converted, isConvertible := Convert(value, from, to, "GB")
		restored, _ := Convert(converted, to, from, "GB")

		require.Equal(t, from.IsMass() == to.IsMass(), isConvertible)
		if isConvertible {
			assert.InEpsilon(t, value, restored, 1e-9)
		}
	})
}

func FuzzParse(f *testing.F) {
	for _, text := range []string{
		"2 x 400 g chickpeas", "100g/3½oz sugar", "1/0 cup rice", "- [ ] eggs x12", "2 (8 ounce) cans beans",
		"jus d'un citron", "1 c. à s. d'huile", "2 garlic cloves, crushed", "milk (about 2 L each)", "\xff\x00",
	} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		assertLineIsUsable(t, Parse(text, american))
		assertLineIsUsable(t, Parse(text, french))
	})
}
