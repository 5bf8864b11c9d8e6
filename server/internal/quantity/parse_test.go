package quantity

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/locale"
)

var (
	american = locale.Parse("en-US")
	french   = locale.Parse("fr-FR")
)

type parseCase struct {
	text     string
	name     string
	quantity float64
	unit     Unit
}

func assertParses(t *testing.T, userLocale locale.Locale, cases []parseCase) {
	t.Helper()
	for _, testCase := range cases {
		t.Run(testCase.text, func(t *testing.T) {
			expected := Line{Name: testCase.name, Amount: Amount{Quantity: testCase.quantity, Unit: testCase.unit}}
			assert.Equal(t, expected, Parse(testCase.text, userLocale))
		})
	}
}

func TestParseReadsAmountBeforeName(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"3 leeks", "leeks", 3, NoUnit},
		{"3leeks", "leeks", 3, NoUnit},
		{"500g Beef Mince", "Beef Mince", 500, Gram},
		{"2 lb. potatoes, peeled", "potatoes, peeled", 2, Pound},
		{"8 fl. oz. cream", "cream", 8, FluidOunce},
		{"1 T oil", "oil", 1, Tablespoon},
		{"1 t salt", "salt", 1, Teaspoon},
		{"about 2 cups of flour", "flour", 2, Cup},
		{"1 heaped tsp cumin", "cumin", 1, Teaspoon},
		{"2 cup(s) rice", "rice", 2, Cup},
		{"2 large onions", "large onions", 2, NoUnit},
		{"1 large head lettuce", "lettuce", 1, Head},
		{"2 tins tomatoes", "tomatoes", 2, Can},
	})
}

func TestParseReadsAmountAfterName(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"beef mince 0.5 kg", "beef mince", 0.5, Kilogram},
		{"oat milk 1 L", "oat milk", 1, Liter},
		{"eggs 12", "eggs", 12, NoUnit},
		{"eggs: 6", "eggs", 6, NoUnit},
		{"eggs (6)", "eggs", 6, NoUnit},
		{"milk (2 L)", "milk", 2, Liter},
		{"rice - 1kg", "rice", 1, Kilogram},
		{"Flour, 2 cups, sifted", "Flour, sifted", 2, Cup},
		{"milk 1 L organic", "milk organic", 1, Liter},
		{"tomatoes 2 cans", "tomatoes", 2, Can},
		{"2% milk 1 gallon", "2% milk", 1, Gallon},
	})
}

func TestParseReadsDecimalAndThousandsSeparatorsInEnglish(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"cream 0,25 l", "cream", 0.25, Liter},
		{"cream 0.25l", "cream", 0.25, Liter},
		{"cream .25 l", "cream", 0.25, Liter},
		{"flour 1,000 g", "flour", 1000, Gram},
		{"flour 1,250 kg", "flour", 1.25, Kilogram},
		{"1,000 toothpicks", "toothpicks", 1000, NoUnit},
	})
}

func TestParseReadsDecimalAndThousandsSeparatorsInFrench(t *testing.T) {
	assertParses(t, french, []parseCase{
		{"farine 1,5 kg", "farine", 1.5, Kilogram},
		{"farine 1,250 kg", "farine", 1.25, Kilogram},
		{"farine 1.000 g", "farine", 1000, Gram},
		{"1\u202f500 g de farine", "farine", 1500, Gram},
	})
}

func TestParseReadsFractions(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"cream 1/4 l", "cream", 0.25, Liter},
		{"2/3 cup oats", "oats", 0.667, Cup},
		{"1½ tbsp oil", "oil", 1.5, Tablespoon},
		{"1 ½ tbsp oil", "oil", 1.5, Tablespoon},
		{"1⁄2 tsp salt", "salt", 0.5, Teaspoon},
		{"1 1/2 kg potatoes", "potatoes", 1.5, Kilogram},
		{"1-1/2 cups milk", "milk", 1.5, Cup},
		{"potatoes 1 1/2 kg", "potatoes", 1.5, Kilogram},
		{"1/3 of a bunch of radishes", "radishes", 0.333, Bunch},
	})
}

func TestParseReadsNumberWords(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"two avocados", "avocados", 2, NoUnit},
		{"an onion", "onion", 1, NoUnit},
		{"a pound of beef", "beef", 1, Pound},
		{"half a cucumber", "cucumber", 0.5, NoUnit},
		{"half gallon milk", "milk", 0.5, Gallon},
		{"one and a half cups rice", "rice", 1.5, Cup},
		{"a couple of limes", "limes", 2, NoUnit},
	})
}

func TestParseTakesLowerBoundOfRange(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"2-3 carrots", "carrots", 2, NoUnit},
		{"4–6 tablespoons water", "water", 4, Tablespoon},
		{"1/4 to 1/3 cup stock", "stock", 0.25, Cup},
		{"1 or 2 cloves garlic", "garlic", 1, Clove},
		{"500g-1kg apples", "apples", 500, Gram},
	})
}

func TestParseAppliesMultipliers(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"2 x 400 g chickpeas", "chickpeas", 800, Gram},
		{"chickpeas 2×400g", "chickpeas", 800, Gram},
		{"2x oat milk 1 L", "oat milk", 2, Liter},
		{"oat milk 1L x2", "oat milk", 2, Liter},
		{"1 L oat milk x2", "oat milk", 2, Liter},
		{"eggs x12", "eggs", 12, NoUnit},
		{"yogurt 5x", "yogurt", 5, NoUnit},
		{"a dozen eggs", "eggs", 12, NoUnit},
		{"2 dozen eggs", "eggs", 24, NoUnit},
		{"eggs 1 dozen", "eggs", 12, NoUnit},
		{"half a dozen eggs", "eggs", 6, NoUnit},
		{"6-pack of beer", "beer", 6, NoUnit},
		{"2 boxes of 6 eggs", "eggs", 12, NoUnit},
	})
}

func TestParseTakesFirstOfDualUnits(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"100g/3½oz sugar", "sugar", 100, Gram},
		{"500g/1lb 2oz lamb", "lamb", 500, Gram},
		{"200–300ml/7–10fl oz stock", "stock", 200, Milliliter},
		{"1 cup (240 ml) milk", "milk", 1, Cup},
	})
}

func TestParseAddsCompoundSizes(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"1 lb 4 oz beef", "beef", 1.25, Pound},
		{"1 cup (240 ml) plus 2 tbsp cream", "cream", 1.125, Cup},
		{"1 cup plus 2 tbsp flour", "flour", 1.125, Cup},
	})
}

func TestParseReadsUnitAfterName(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"2 garlic cloves, crushed", "garlic, crushed", 2, Clove},
		{"3 garlic cloves finely grated", "garlic finely grated", 3, Clove},
		{"3 celery sticks", "celery", 3, Stick},
		{"2 cinnamon sticks", "cinnamon sticks", 2, NoUnit},
	})
}

func TestParseReadsUnitWithoutQuantity(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"pinch salt", "salt", 0, Pinch},
		{"a small bunch of parsley", "parsley", 0, Bunch},
		{"can of beans", "beans", 0, Can},
		{"2.5cm/1in piece ginger", "ginger", 0, Piece},
	})
}

func TestParseSkipsDimensions(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"16 1/2-inch-thick slices bread", "bread", 16, Slice},
		{"1 (2 inch) piece ginger", "ginger", 1, Piece},
		{"9-inch pie crust", "9-inch pie crust", 0, NoUnit},
	})
}

func TestParseCountsFruitOfJuiceOrZest(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"Zest and juice of 2 lemons", "lemons (Zest and juice)", 2, NoUnit},
		{"jus d'un citron", "citron (jus)", 1, NoUnit},
	})
}

func TestParseReadsFrenchUnits(t *testing.T) {
	assertParses(t, french, []parseCase{
		{"2 c. à soupe d’huile d'olive", "huile d'olive", 2, Tablespoon},
		{"1 cuillère à café rase de sel", "sel", 1, Teaspoon},
		{"1 c.à.c de cumin", "cumin", 1, Teaspoon},
		{"3 càs de miel", "miel", 3, Tablespoon},
		{"20 cl de crème", "crème", 20, Centiliter},
		{"2 gousses d'ail", "ail", 2, Clove},
		{"une pincée de sel", "sel", 1, Pinch},
		{"2 à 3 carottes", "carottes", 2, NoUnit},
		{"une demi-douzaine d'œufs", "œufs", 6, NoUnit},
		{"un demi-litre de lait", "lait", 0.5, Liter},
		{"un kilo et demi de pommes", "pommes", 1.5, Kilogram},
		{"pack de 6 bières", "bières", 6, NoUnit},
	})
}

func TestParseReadsPackageSize(t *testing.T) {
	for text, expected := range map[string]Line{
		"2 (8 ounce) cans beans":        {"beans", Amount{2, Can, Size{8, Ounce}}},
		"2 14.5-oz cans tomatoes":       {"tomatoes", Amount{2, Can, Size{14.5, Ounce}}},
		"2 x 400g tins chickpeas":       {"chickpeas", Amount{2, Can, Size{400, Gram}}},
		"1 can (15 oz) corn":            {"corn", Amount{1, Can, Size{15, Ounce}}},
		"2 cans beans (400 g)":          {"beans", Amount{2, Can, Size{400, Gram}}},
		"2 boîtes de 400 g de tomates":  {"tomates", Amount{2, Can, Size{400, Gram}}},
		"4 (5 ounce) salmon fillets":    {"salmon fillets", Amount{4, NoUnit, Size{5, Ounce}}},
		"2 steaks (about 8 oz each)":    {"steaks", Amount{2, NoUnit, Size{8, Ounce}}},
		"1 chicken, about 1.5kg":        {"chicken", Amount{1, NoUnit, Size{1.5, Kilogram}}},
		"6 beers 330ml":                 {"beers", Amount{6, NoUnit, Size{330, Milliliter}}},
		"3 potatoes (about 2 pounds)":   {"potatoes (about 2 pounds)", Amount{Quantity: 3}},
		"1 onion or 10 g dried shallot": {"onion or 10 g dried shallot", Amount{Quantity: 1}},
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, Parse(text, american))
		})
	}
}

func TestParseKeepsNumberThatBelongsToName(t *testing.T) {
	for _, text := range []string{
		"00 flour", "2% milk", "milk 2%", "5 spice powder", "five-spice powder", "70% dark chocolate", "7up", "7 Up",
		"80/20 ground beef", "ground beef 93/7", "V8", "WD-40", "farine T55", "diapers size 4", "Pastis 51", "A1 sauce",
		"half and half", "demi-sel", "2 in 1 shampoo", "milk $3.50", "a little oil", "vitamin B12",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, Line{Name: text}, Parse(text, american))
		})
	}
}

func TestParseKeepsUnitWordThatBelongsToName(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"2 rib eye steaks", "rib eye steaks", 2, NoUnit},
		{"2 T-bone steaks", "T-bone steaks", 2, NoUnit},
		{"4 cloves", "cloves", 4, NoUnit},
		{"pound cake", "pound cake", 0, NoUnit},
		{"can opener", "can opener", 0, NoUnit},
		{"feuilles de brick", "feuilles de brick", 0, NoUnit},
		{"2 cups 00 flour", "00 flour", 2, Cup},
		{"1 tsp 5 spice powder", "5 spice powder", 1, Teaspoon},
	})
}

func TestParseGivesNoQuantityForUnusableNumber(t *testing.T) {
	for _, text := range []string{"1/0 cup rice", "0/2 cup rice", "0 eggs", "rice 0 kg", "0.0001 kg rice", "999999999 g rice", "500 g"} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, Line{Name: text}, Parse(text, american))
		})
	}
}

func TestParseRemovesListMarkersAndSpaces(t *testing.T) {
	assertParses(t, american, []parseCase{
		{"TOMATOES ", "TOMATOES", 0, NoUnit},
		{"- [ ] tomatoes", "tomatoes", 0, NoUnit},
		{"* [x] 2 tomatoes", "tomatoes", 2, NoUnit},
		{"\ufeff•\tcherry \u00a0tomatoes", "cherry tomatoes", 0, NoUnit},
		{"1. tomatoes", "tomatoes", 0, NoUnit},
		{"12) 3 tomatoes", "tomatoes", 3, NoUnit},
		{"🍅 4 tomatoes", "tomatoes", 4, NoUnit},
		{"🍅", "🍅", 0, NoUnit},
		{"- [ ] ", "", 0, NoUnit},
	})
}

func TestParseKeepsEmojiThatIsTheName(t *testing.T) {
	assertParses(t, american, []parseCase{{"🥑 x3", "🥑", 3, NoUnit}, {"- 🥛 2 L", "🥛", 2, Liter}})
}

func TestParseReadsSizeAfterRatio(t *testing.T) {
	assertParses(t, american, []parseCase{{"ground beef 80/20 2lb", "ground beef 80/20", 2, Pound}})
}

func TestHasOutOfRangeSizeFindsZeroAndOversizedMeasures(t *testing.T) {
	for name, expected := range map[string]bool{
		"0 kg rice": true, "rice 0g": true, "rice 999999 kg": true, "00 flour": false, "0% yogurt": false, "1/0 cup rice": false, "": false,
	} {
		assert.Equal(t, expected, HasOutOfRangeSize(name, american), name)
	}
}
