package extract_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"punnet/server/internal/recipe/extract"
)

func requireStorableDraft(t *testing.T, draft extract.Draft, err error) {
	if err != nil {
		require.ErrorIs(t, err, extract.ErrNoRecipe)
		return
	}
	require.NotEmpty(t, draft.IngredientLines)
	require.NotContains(t, draft.IngredientLines, "")
	require.NotContains(t, draft.Steps, "")
	text := draft.Title + strings.Join(draft.IngredientLines, "") + strings.Join(draft.Steps, "")
	require.True(t, utf8.ValidString(text))
	require.NotContains(t, text, "\x00")
}

func FuzzParsePage(f *testing.F) {
	f.Add([]byte(wrapJSONLD(soupRecipe)))
	f.Add([]byte(soupSections))
	f.Add([]byte(`<p itemscope itemtype="Recipe"><b itemprop="name">A</b><i itemprop="ingredients">1 egg</i></p>`))
	f.Fuzz(func(t *testing.T, page []byte) {
		draft, err := extract.ParsePage(page)
		requireStorableDraft(t, draft, err)
	})
}

func FuzzParseText(f *testing.F) {
	f.Add(twoColumnPage)
	f.Add("Dal\nIngredients: 200 g lentils, 1 onion\nMethod\n1. Fry. 2. Boil.")
	f.Fuzz(func(t *testing.T, text string) {
		draft, err := extract.ParseText(text)
		requireStorableDraft(t, draft, err)
		draft, err = extract.ParseTranscript(text)
		requireStorableDraft(t, draft, err)
	})
}
