package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// assertMatches parses and matches each text. An empty id means no match.
func assertMatches(t *testing.T, tag string, idsByText map[string]string) {
	t.Helper()
	userLocale := locale.Parse(tag)
	for text, expectedID := range idsByText {
		t.Run(tag+" "+text, func(t *testing.T) {
			assert.Equal(t, expectedID, getID(catalog.Load().MatchLine(quantity.Parse(text, userLocale), userLocale)))
		})
	}
}

func TestMatchIgnoresCaseSpacingAccentsAndPlurals(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"TOMATOES ": "tomato", "tomatos": "tomato", "- [ ] tomatoes": "tomato", "creme fraiche": "creme-fraiche",
		"butter milk": "buttermilk", "strawberry": "strawberry", "bay leaves": "bay-leaf", "yoghurt": "plain-yogurt",
	})
	assertMatches(t, "fr-FR", map[string]string{"OEUFS": "egg", "boeuf hache": "ground-beef", "poireaux": "leek"})
}

func TestMatchCorrectsOneTypingError(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"chiken": "chicken-breast", "bananna": "banana", "avacado": "avocado", "mlik": "semi-skimmed-milk",
		"strawberies": "strawberry", "peanutt butter": "peanut-butter",
	})
	assertMatches(t, "fr-FR", map[string]string{"courgete": "zucchini", "fraisses": "strawberry"})
}

func TestMatchDoesNotCorrectRealWordIntoFood(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{"socks": "", "beads": "", "mouse": "", "buttons": "", "lamp": ""})
}

func TestMatchSkipsBrandsDescriptorsAndParts(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"Kirkland organic baby spinach":               "baby-spinach",
		"2 boneless, skinless chicken breasts, diced": "chicken-breast",
		"brown organic rice":                          "brown-rice",
		"garlic cloves":                               "garlic",
		"broccoli florets":                            "broccoli",
		"orange juice no pulp":                        "orange-juice",
		"olive oil for frying":                        "olive-oil",
		"2 pork chops on the bone":                    "pork-chop",
		"150 ml heavy cream whisked":                  "heavy-cream",
		"1 cup pourgouri (such as bulgur)":            "bulgur",
	})
	assertMatches(t, "fr-FR", map[string]string{"Président beurre doux": "butter", "pavés de saumon bio": "salmon"})
}

func TestMatchLetsHeadNounDecide(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"peanut butter": "peanut-butter", "beef tomato": "tomato", "chicken stock": "chicken-stock",
		"milk chocolate": "milk-chocolate", "chocolate milk": "chocolate-milk", "butter lettuce": "lettuce",
		"lemon dish soap": "dish-soap",
	})
	assertMatches(t, "fr-FR", map[string]string{"tomate cœur de bœuf": "tomato", "thé citron": "black-tea", "glace vanille": "ice-cream"})
}

func TestMatchRefusesUnknownHeadNoun(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{"rice cooker": "", "pizza cutter": "", "coffee mug": "", "tomato plant": "", "call dentist": ""})
	assertMatches(t, "fr-FR", map[string]string{"pelle à tarte": "", "presse-ail": "", "moule à cake": ""})
}

func TestMatchTakesSourceFromModifier(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"salmon burger": "salmon", "cauliflower steak": "cauliflower", "walnut milk": "oat-milk", "taleggio cheese": "taleggio",
		"cream of chicken": "chicken-soup", "chuck beef": "beef-chuck", "meat from steamed crabs": "crab", "egg salad": "",
	})
}

func TestMatchNeverTakesImitationForAnimalFood(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"vegan sausages": "plant-based-sausage", "meatless meatballs": "plant-based-meatball", "vegan butter": "margarine",
		"vegan scallops": "",
	})
	assertMatches(t, "fr-FR", map[string]string{"saucisses végétales": "plant-based-sausage", "nuggets veggie": "plant-based-nugget"})
}

func TestMatchNeverTakesPetOrBodyProductForHumanFood(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"dog food": "dog-food", "cat food chicken": "cat-food", "chicken for the dog": "", "motor oil": "", "hot dog buns": "hot-dog-bun",
	})
	assertMatches(t, "fr-FR", map[string]string{"saumon pour chat": "", "lait démaquillant": "", "huile essentielle de lavande": ""})
}

func TestMatchSelectsStateThatNameGives(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"dry chickpeas": "dry-chickpeas", "tomatoes, canned": "canned-tomatoes", "frozen sliced strawberries": "frozen-strawberry",
		"dried wild mushrooms": "dried-mushroom", "dried kiwi": "dried-fruit", "cooked brown rice": "cooked-rice",
		"cooked chicken breasts": "cooked-chicken", "cooked, cold rice": "cooked-rice", "rice, cooked": "white-rice", "beef, minced": "ground-beef", "onion, minced": "onion", "dried cucumber": "",
	})
}

func TestMatchLineTakesStateFromAmount(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"2 cans lentils": "canned-lentils", "1 tsp basil": "dried-basil", "1 tsp chopped basil": "basil",
		"1 bunch coriander": "cilantro", "1 cup coffee": "brewed-coffee", "1 chicken": "whole-chicken",
		"1 cup chopped tomatoes": "tomato", "juice of 2 limes": "lime", "2 ears corn": "corn-on-the-cob", "1 pepper": "bell-pepper", "1 tsp pepper": "black-pepper",
	})
	assertMatches(t, "fr-FR", map[string]string{"2 boîtes de tomates": "canned-tomatoes", "2 gousses de vanille": "vanilla-bean"})
}

func TestMatchTakesFirstOfAlternatives(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{
		"butter or olive oil": "butter", "chicken or vegetable stock": "chicken-stock",
		"chicken, veal or vegetable stock": "chicken-stock", "Bartlett or Anjou pears": "pear", "salt and pepper": "salt",
		"parsley and parmesan cheese": "parsley",
	})
}

func TestMatchResolvesConflictsForUserLocale(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{"chips": "potato-chip", "raisin": "raisin", "prune": "prune"})
	assertMatches(t, "en-GB", map[string]string{"chips": "french-fries"})
	assertMatches(t, "fr-FR", map[string]string{"raisin": "grape", "prune": "plum"})
}

func TestMatchTellsHomographsApartByAccentAndNumber(t *testing.T) {
	assertMatches(t, "fr-FR", map[string]string{"pâtes": "pasta", "pates": "pasta", "pâté": "country-pate"})
	assertMatches(t, "en-US", map[string]string{"pepper": "black-pepper", "peppers": "bell-pepper", "pâtes": "pasta"})
}

func TestMatchUnderstandsOtherLanguage(t *testing.T) {
	assertMatches(t, "en-US", map[string]string{"pommes de terre": "potato", "lait d'avoine bio": "oat-milk", "aubergine": "eggplant"})
	assertMatches(t, "fr-FR", map[string]string{"peanut butter": "peanut-butter", "organic carrots": "carrot"})
}

func TestNormalizeNameIsEqualForSpellingsOfOneName(t *testing.T) {
	assert.Equal(t, catalog.NormalizeName("creme fraiche"), catalog.NormalizeName("  Crèmes-Fraîches "))
}

func TestNormalizeNameKeepsNamesWithoutLettersApart(t *testing.T) {
	assert.NotEqual(t, catalog.NormalizeName("🍌"), catalog.NormalizeName("🍅"))
}

func FuzzMatchLine(f *testing.F) {
	for _, text := range []string{
		"", "or", "(, and", "chicken, veal or vegetable stock", "vegan cream of chicken for dogs", "1 cube de bouillon",
		"sans sucre free", strings.Repeat("red or ", 30), "\xff",
	} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, userLocale := range []locale.Locale{{Language: locale.English, Region: "US"}, {Language: locale.French, Region: "FR"}} {
			if food := catalog.Load().MatchLine(quantity.Parse(text, userLocale), userLocale); food != nil {
				assert.Same(t, catalog.Load().GetFood(food.ID), food)
			}
		}
	})
}
