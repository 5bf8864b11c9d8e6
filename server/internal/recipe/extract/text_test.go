package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/recipe/extract"
)

func TestParseTextReadsRecipeAsPeopleTypeIt(t *testing.T) {
	expected := extract.Draft{
		Title: "Dal", IngredientLines: []string{"200 g lentils", "1 onion", "salt"}, Steps: []string{"Fry the onion.", "Add the lentils."},
	}
	for name, text := range map[string]string{
		"headings":       "Dal\n\nIngredients\n200 g lentils\n1 onion\nsalt\n\nMethod\nFry the onion.\nAdd the lentils.",
		"no headings":    "Dal\n200 g lentils\n1 onion\nsalt\nFry the onion.\nAdd the lentils.",
		"Markdown":       "# Dal\n## Ingredients\n- 200 g lentils\n- 1 onion\n- salt\n## Steps\n1. Fry the onion.\n2. Add the lentils.",
		"CRLF, bullets":  "Dal\r\n\r\nINGREDIENTS:\r\n• 200 g lentils\r\n• 1 onion\r\n• salt\r\nDIRECTIONS:\r\nStep 1\r\nFry the onion.\r\nStep 2\r\nAdd the lentils.\r\n",
		"notes":          "Dal\n\n200 g lentils\n1 onion\nsalt\n\nFry the onion.\nAdd the lentils.\n\nNotes\nKeeps for a day.",
		"times":          "Dal\nPrep time: 10 min\n\n200 g lentils\n1 onion\nsalt\n\nFry the onion.\nAdd the lentils.",
		"introduction":   "Dal\nOur usual supper\n\nIngredients\n200 g lentils\n1 onion\nsalt\nFry the onion.\nAdd the lentils.",
		"inline heading": "Dal\nIngredients: 200 g lentils, 1 onion, salt\nMethod: Fry the onion.\nAdd the lentils.",
	} {
		t.Run(name, func(t *testing.T) {
			draft, err := extract.ParseText(text)

			require.NoError(t, err)
			assert.Equal(t, expected, draft)
		})
	}
}

func TestParseTextReadsFrenchRecipe(t *testing.T) {
	draft, err := extract.ParseText("Crêpes\nPour 6 personnes\nPréparation : 10 min\nIngrédients :\n250 g de farine\n3 œufs\nPréparation\nMélangez le tout")

	require.NoError(t, err)
	assert.Equal(t, extract.Draft{Title: "Crêpes", Servings: 6, IngredientLines: []string{"250 g de farine", "3 œufs"}, Steps: []string{"Mélangez le tout"}}, draft)
}

func TestParseTextKeepsIngredientLines(t *testing.T) {
	for name, testCase := range map[string]struct {
		text     string
		expected []string
	}{
		"first without amount": {"Dal\n\nOlive oil\n200 g lentils\n1 onion", []string{"Olive oil", "200 g lentils", "1 onion"}},
		"no title":             {"2 eggs\n1 onion", []string{"2 eggs", "1 onion"}},
		"number in title":      {"3 bean chilli\n\n400 g beans\n1 onion", []string{"400 g beans", "1 onion"}},
		"no amounts":           {"Toast\nIngredients\nbread\nbutter", []string{"bread", "butter"}},
		"portions":             {"Supper\n\n4 portions salmon\n1 lemon", []string{"4 portions salmon", "1 lemon"}},
		"long comment": {
			"Dal\nIngredients\n1 onion\nsalt and black pepper, to taste, plus a little more for serving\n200 g lentils\nMethod\nCook.",
			[]string{"1 onion", "salt and black pepper, to taste, plus a little more for serving", "200 g lentils"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			draft, err := extract.ParseText(testCase.text)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, draft.IngredientLines)
		})
	}
}

func TestParseTextRejectsStepsWithoutIngredients(t *testing.T) {
	_, err := extract.ParseText("Soup\n\nMethod\n1. Chop the leeks.\n2. Boil for 10 minutes.\n3. Blend.")

	assert.ErrorIs(t, err, extract.ErrNoRecipe)
}

const twoColumnPage = `rest of an earlier recipe, which ends here.

Plum Cake.
2 cups flour.        ¥% cup sugar.
6 plums.             2 eggs.

Beat the eggs and sugar until pale, and fold in the sif-
ted flour. Top with the plums.

Pear Cake.
3 cups flour.        4 pears.
1 egg.               Salt.
`

func TestParseTranscriptReadsFirstRecipeColumnByColumn(t *testing.T) {
	draft, err := extract.ParseTranscript(twoColumnPage)

	require.NoError(t, err)
	assert.Equal(t, extract.Draft{
		Title:           "Plum Cake",
		IngredientLines: []string{"2 cups flour", "6 plums", "1/2 cup sugar", "2 eggs"},
		UncertainLines:  []string{"1/2 cup sugar"},
		Steps:           []string{"Beat the eggs and sugar until pale, and fold in the sifted flour. Top with the plums."},
	}, draft)
}

func TestParseTranscriptKeepsAlignedAmountWithItsName(t *testing.T) {
	draft, err := extract.ParseTranscript("Dal\n\n200 g      lentils\n2 cups     water\n1          onion\n")

	require.NoError(t, err)
	assert.Equal(t, []string{"200 g lentils", "2 cups water", "1 onion"}, draft.IngredientLines)
}

func TestParseTranscriptKeepsLegibleAmounts(t *testing.T) {
	draft, err := extract.ParseTranscript("Roast\n\n12 pound turkey\n14 cups water\n2 c stock\n")

	require.NoError(t, err)
	assert.Equal(t, []string{"12 pound turkey", "14 cups water", "2 c stock"}, draft.IngredientLines)
}

func TestParseTranscriptRejectsTextThatIsNotARecipe(t *testing.T) {
	for name, transcript := range map[string]string{
		"empty":   " \n",
		"receipt": "CORNER SHOP\n1 kg apples 2.40\n2 l milk 1.90\n500 g rice 1.15\nTOTAL 5.45",
		"address": "Directory\n12 High Street\n3 Mill Lane\n8 Station Road",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := extract.ParseTranscript(transcript)

			assert.ErrorIs(t, err, extract.ErrNoRecipe)
		})
	}
}
