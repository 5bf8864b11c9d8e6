package cook_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe/cook"
	"punnet/server/internal/recipe/variant"
)

func listSteps(localeTag string, level variant.Level, lines []string, texts ...string) []cook.Step {
	input := variant.Input{Title: "Bolognese", Steps: texts, Locale: locale.Parse(localeTag)}
	for _, line := range lines {
		input.Lines = append(input.Lines, variant.Line{Text: line})
	}
	ingredients := variant.Analyse(catalog.Load(), input).GetVariant(level).Ingredients
	return cook.NewPlan(catalog.Load(), texts, ingredients, input.Locale).ListSteps(ingredients)
}

// formatStep writes each ingredient in brackets.
func formatStep(step cook.Step) string {
	var text strings.Builder
	for _, segment := range step.Segments {
		if segment.IsIngredient {
			segment.Text = "[" + segment.Text + "]"
		}
		text.WriteString(segment.Text)
	}
	return text.String()
}

func listLineIndexes(ingredients []variant.Ingredient) []int {
	indexes := []int{}
	for _, ingredient := range ingredients {
		indexes = append(indexes, ingredient.LineIndex)
	}
	return indexes
}

func TestListStepsFindsIngredientsOfStep(t *testing.T) {
	lines := []string{"1 l chicken stock", "2 chicken breasts", "2 tbsp olive oil", "1 tsp baking powder", "50 g brown sugar", "30 g butter", "2 tomatoes"}
	for text, expected := range map[string][]int{
		"Fry the chicken in the oil.":               {1, 2},
		"Pour in the chicken stock.":                {0},
		"Add the stock, then the rest of it.":       {0},
		"Slice each tomato, and salt the tomatoes.": {6},
		"Put it in a baking dish until brown.":      {},
		"Butter the dish.":                          {},
		"Turn the meat.":                            {1},
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, expected, listLineIndexes(listSteps("en-US", variant.Original, lines, text)[0].Ingredients))
		})
	}
}

func TestListStepsLinksSecondMentionToSecondLineOfFood(t *testing.T) {
	steps := listSteps("en-US", variant.Original, []string{"100 g sugar", "20 g sugar"}, "Melt the sugar.", "Dust with sugar.")

	assert.Equal(t, []int{1}, listLineIndexes(steps[1].Ingredients))
}

func TestListStepsNamesReplacementOfSwappedIngredient(t *testing.T) {
	steps := listSteps("en-GB", variant.Best, []string{"500 g beef mince", "1 onion"}, "Add the mince and the onion.")

	assert.Equal(t, "Add the [dried lentils] and the [onion].", formatStep(steps[0]))
}

func TestListStepsKeepsOriginalNameAfterItsAmount(t *testing.T) {
	steps := listSteps("en-GB", variant.Best, []string{"500 g beef mince"}, "Add 200 g of the mince.")

	assert.Equal(t, "Add 200 g of the [mince (here: dried lentils)].", formatStep(steps[0]))
}

func TestListStepsKeepsFrenchNameAfterItsArticle(t *testing.T) {
	steps := listSteps("fr-FR", variant.Better, []string{"500 g de bœuf haché", "2 c. à soupe d’huile d’olive"}, "Dorez le bœuf dans l’huile d’olive.")

	assert.Equal(t, "Dorez le [bœuf (ici\u00a0: poulet haché)] dans l’[huile d’olive].", formatStep(steps[0]))
}

func TestListStepsPutsSwapTipOnFirstStepThatUsesIt(t *testing.T) {
	steps := listSteps("en-GB", variant.Best, []string{"500 g beef mince"}, "Heat a pan.", "Add the beef.", "Stir the beef.")

	assert.Equal(t, []int{0, 1, 0}, []int{len(steps[0].SwappedIngredients), len(steps[1].SwappedIngredients), len(steps[2].SwappedIngredients)})
}

func TestListStepsPutsTipOfUnmentionedSwapOnFirstStep(t *testing.T) {
	steps := listSteps("en-GB", variant.Best, []string{"500 g beef mince"}, "Cook everything.", "Serve.")

	assert.Equal(t, []int{0}, listLineIndexes(steps[0].SwappedIngredients))
}

func TestListStepsAddsTimerOfSwapTip(t *testing.T) {
	steps := listSteps("en-GB", variant.Best, []string{"500 g beef mince"}, "Cook the beef for 5 minutes.")

	assert.Equal(t, []cook.Timer{{Seconds: 300, Label: "5 minutes"}, {Seconds: 1500, Label: "25 minutes"}}, steps[0].Timers)
}

func TestListStepsIllustratesTechnique(t *testing.T) {
	steps := listSteps("en-GB", variant.Original, []string{"1 onion"}, "Simmer gently.", "Wait.")

	assert.Equal(t, []string{"pot-of-food", "shallow-pan-of-food"}, []string{steps[0].Illustration, steps[1].Illustration})
}
