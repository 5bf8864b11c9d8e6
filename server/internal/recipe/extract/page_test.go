package extract_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/recipe/extract"
)

func wrapJSONLD(script string) string {
	return `<html><head><script type="application/ld+json">` + script + `</script></head>`
}

func parsePage(t *testing.T, page string) extract.Draft {
	t.Helper()
	draft, err := extract.ParsePage([]byte(page))
	require.NoError(t, err)
	return draft
}

const (
	soupProperties = `"name": "Leek soup", "recipeIngredient": ["2 leeks", "1 l stock"], "recipeInstructions": ["Chop.", "Boil."]`
	soupRecipe     = `{"@type": "Recipe", ` + soupProperties + `}`
	soupSections   = `<h1>Leek soup</h1><h2>Ingredients</h2><ul><li>2 leeks<li>1 l stock</ul><h2>Method</h2><ol><li>Chop.<li>Boil.</ol>`
)

var soupDraft = extract.Draft{Title: "Leek soup", IngredientLines: []string{"2 leeks", "1 l stock"}, Steps: []string{"Chop.", "Boil."}}

func TestParsePageFindsRecipeInEveryJSONLDShape(t *testing.T) {
	for name, script := range map[string]string{
		"object":          soupRecipe,
		"array":           `[{"@type": "WebSite"}, ` + soupRecipe + `]`,
		"graph":           `{"@graph": [{"@type": "WebSite"}, ` + soupRecipe + `]}`,
		"main entity":     `{"@type": "WebPage", "mainEntity": ` + soupRecipe + `}`,
		"several types":   `{"@type": ["NewsArticle", "Recipe"], ` + soupProperties + `}`,
		"type as URL":     `{"@type": "http://schema.org/Recipe", ` + soupProperties + `}`,
		"after a teaser":  `[{"@type": "Recipe", "name": "Related"}, ` + soupRecipe + `]`,
		"CDATA":           "//<![CDATA[\n" + soupRecipe + "\n//]]>",
		"trailing comma":  `{"@type": "Recipe", ` + soupProperties + `,};`,
		"raw line break":  strings.Replace(soupRecipe, "Leek soup", "Leek\nsoup", 1),
		"site name title": strings.Replace(soupRecipe, "Leek soup", "Leek soup | Example Recipes", 1),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, soupDraft, parsePage(t, wrapJSONLD(script)))
		})
	}
}

func TestParsePageReadsEveryInstructionShape(t *testing.T) {
	for name, instructions := range map[string]string{
		"lines":     `"Chop.\nBoil."`,
		"numbered":  `"1. Chop. 2. Boil."`,
		"HTML":      `"&lt;ol&gt;&lt;li&gt;Chop.&lt;/li&gt;&lt;li&gt;Boil.&lt;/li&gt;&lt;/ol&gt;"`,
		"steps":     `[{"@type": "HowToStep", "name": "First", "text": "Chop."}, {"@type": "HowToStep", "name": "Boil."}]`,
		"sections":  `[{"name": "A", "itemListElement": [{"text": "Chop."}]}, {"name": "B", "itemListElement": {"text": "Boil."}}]`,
		"reference": `[{"@id": "#chop"}, "Boil."], "hasPart": {"@id": "#chop", "text": "Chop."}`,
		"cycle":     `["Chop.", {"@id": "#a", "itemListElement": [{"@id": "#a"}]}, "Boil."]`,
	} {
		t.Run(name, func(t *testing.T) {
			page := wrapJSONLD(strings.Replace(soupRecipe, `["Chop.", "Boil."]`, instructions, 1))

			assert.Equal(t, []string{"Chop.", "Boil."}, parsePage(t, page).Steps)
		})
	}
}

func TestParsePageCleansIngredientLines(t *testing.T) {
	for ingredient, expected := range map[string]string{
		`"&frac12; tsp salt"`:        "½ tsp salt",
		`"&amp;frac12; tsp salt"`:    "½ tsp salt",
		`"▢ 1\u00a0cup <b>rice</b>"`: "1 cup rice",
		`"1 chilli ((optional))"`:    "1 chilli (optional)",
		`"2 cup(s) rice"`:            "2 cups rice",
		`"1 on\u0000ion"`:            "1 onion",
		`"## Sauce"`:                 "Sauce:",
		`{"@type": "PropertyValue", "value": 2, "unitText": "kg", "name": "plums"}`: "2 kg plums",
	} {
		t.Run(expected, func(t *testing.T) {
			page := wrapJSONLD(strings.Replace(soupRecipe, `"2 leeks"`, ingredient, 1))

			assert.Equal(t, expected, parsePage(t, page).IngredientLines[0])
		})
	}
}

func TestParsePageReadsServingsAndImage(t *testing.T) {
	page := wrapJSONLD(`{"@type": "Recipe", "recipeYield": ["Serves 6-8"], "image": [{"url": "/soup.jpg"}], ` + soupProperties + `}`)

	draft := parsePage(t, page)

	assert.Equal(t, 6, draft.Servings)
	assert.Equal(t, "/soup.jpg", draft.ImageURL)
}

func TestParsePageReadsMicrodataWithoutNestedItems(t *testing.T) {
	page := `<div itemscope itemtype="https://schema.org/Recipe">
		<p itemprop="author" itemscope><span itemprop="name">Example Recipes</span></p><span itemprop="name">Leek soup</span>
		<div itemprop="recipeIngredient"><div>2</div><div>leeks</div></div><meta itemprop="ingredients" content="1 l stock">
		<div itemprop="recipeInstructions"><p>Chop.<p>Boil.</div></div>`

	assert.Equal(t, soupDraft, parsePage(t, page))
}

func TestParsePageReadsPagesWithoutMarkup(t *testing.T) {
	for name, page := range map[string]string{
		"headings and lists":   soupSections,
		"navigation, comments": `<nav><h2>Ingredients</h2><p>1 a<p>2 b<p>3 c</nav>` + soupSections + `<h2>Comments</h2><p>I made this for my family twice.`,
		"unclosed navigation":  `<nav><a>Home</a><main>` + soupSections,
		"site name in h1":      `<title>Leek soup - Example</title><h1><a>Example</a></h1>` + strings.ReplaceAll(soupSections, "h1", "h2"),
		"bold and line breaks": `<h1>Leek soup</h1><p><b>Ingredients</b>:<br>2 leeks<br>1 l stock<p><b>Directions</b><br>1. Chop.<br>2. Boil.`,
		"table":                `<h1>Leek soup</h1><h2>Zutaten</h2><table><tr><td>2<td>leeks</tr><tr><td>1 l<td>stock</table><h2>Zubereitung</h2><p>Chop.<p>Boil.`,
		"amounts apart":        `<h1>Leek soup</h1><h2>Ingrédients</h2><p>2<p>leeks<p>1 l<p>stock<h2>Préparation</h2><p>Chop.<p>Boil.`,
		"JSON-LD lacks steps":  wrapJSONLD(strings.Replace(soupRecipe, `["Chop.", "Boil."]`, `[]`, 1)) + soupSections,
		"JSON-LD lacks amount": wrapJSONLD(strings.Replace(soupRecipe, `["2 leeks", "1 l stock"]`, `["leeks", "stock"]`, 1)) + soupSections,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, soupDraft, parsePage(t, page))
		})
	}
}

func TestParsePageKeepsSubheadingsOfIngredients(t *testing.T) {
	page := `<h2>Ingredients</h2><h3>Dough</h3><ul><li>200 g flour</ul><h3>Filling</h3><ul><li>3 apples<li>Cinnamon</ul><h2>Method</h2><p>Bake.`

	assert.Equal(t, []string{"Dough:", "200 g flour", "Filling:", "3 apples", "Cinnamon"}, parsePage(t, page).IngredientLines)
}

func TestParsePageJoinsAmountToNameBeforeIt(t *testing.T) {
	page := `<h2>Ingredients</h2><div><p>flour</p><p>200 g</p></div><div><p>milk</p><p>1 l</p></div><div><p>salt</p></div><h2>Method</h2><p>Mix.`

	assert.Equal(t, []string{"flour 200 g", "milk 1 l", "salt"}, parsePage(t, page).IngredientLines)
}

func TestParsePageFindsListWithoutHeading(t *testing.T) {
	page := `<h1>Dal</h1><ul><li>Oil<li>200 g lentils<li>1 onion<li>1 tsp cumin</ul><p>Simmer everything until soft.`

	assert.Equal(t, []string{"Oil", "200 g lentils", "1 onion", "1 tsp cumin"}, parsePage(t, page).IngredientLines)
}

func TestParsePageSplitsLongStepBetweenSentences(t *testing.T) {
	sentence := "Stir the pot slowly and wait until it has thickened a little more. "
	page := wrapJSONLD(strings.Replace(soupRecipe, `["Chop.", "Boil."]`, `"`+strings.Repeat(sentence, 8)+`"`, 1))

	half := strings.TrimSpace(strings.Repeat(sentence, 4))
	assert.Equal(t, []string{half, half}, parsePage(t, page).Steps)
}

func TestParsePageRejectsPageWithoutIngredients(t *testing.T) {
	for name, page := range map[string]string{
		"empty":          "",
		"steps only":     wrapJSONLD(`{"@type": "Recipe", "name": "Soup", "recipeIngredient": [" "], "recipeInstructions": ["Boil."]}`),
		"article":        `<h1>Our year</h1><ul><li>12 new shops<li>3 awards<li>200 staff</ul><p>We thank all of you for coming along.`,
		"list of links":  `<ul><li><a>5 g snacks</a><li><a>10 quick soups</a><li><a>7 easy cakes</a></ul><p>Read all of our best lists here.`,
		"glossary":       `<h1>Ingredients</h1><ul><li><a>Apple</a><li><a>Basil</a></ul>`,
		"essay":          `<h2>Ingredients of success</h2><p>A good team is the first of them, and it takes years to build one.<p>One more thing`,
		"malformed JSON": wrapJSONLD(`{"@type": "Recipe", "name`),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := extract.ParsePage([]byte(page))

			assert.ErrorIs(t, err, extract.ErrNoRecipe)
		})
	}
}
