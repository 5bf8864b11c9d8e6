package extract

import (
	"cmp"
	"strings"
)

// extractMicrodata reads the first schema.org Recipe in microdata or RDFa attributes.
func extractMicrodata(document *node) Draft {
	scope := document
	if recipes := document.findElements(func(element *node) bool { return isRecipeType(element.getAttribute("itemtype")) }); len(recipes) > 0 {
		scope = recipes[0]
	}
	var draft Draft
	ingredients := findProperties(scope, "recipeIngredient", "ingredients")
	for _, element := range ingredients {
		if lines := readProperty(element); len(ingredients) == 1 || len(element.findElements(isListItem)) > 1 {
			draft.IngredientLines = append(draft.IngredientLines, lines...)
		} else {
			draft.IngredientLines = append(draft.IngredientLines, strings.Join(lines, " "))
		}
	}
	for _, element := range findProperties(scope, "recipeInstructions") {
		draft.Steps = append(draft.Steps, readProperty(element)...)
	}
	if scope != document {
		readItemProperties(scope, &draft)
	}
	return draft
}

// readItemProperties skips nested items, since an author or a review has a name and an image too.
func readItemProperties(recipe *node, draft *Draft) {
	properties := recipe.findElements(func(element *node) bool {
		return element.hasAttribute("itemscope") || hasProperty(element, "name", "recipeYield", "image")
	})
	for _, element := range properties {
		switch {
		case hasProperty(element, "name"):
			draft.Title = cmp.Or(draft.Title, strings.Join(readProperty(element), " "))
		case hasProperty(element, "recipeYield"):
			draft.Servings = cmp.Or(draft.Servings, parseServings(strings.Join(readProperty(element), " ")))
		case hasProperty(element, "image"):
			draft.ImageURL = cmp.Or(draft.ImageURL, element.getAttribute("content"), element.getAttribute("src"), element.getAttribute("href"))
		}
	}
}

func isListItem(element *node) bool {
	return element.tag == "li"
}

func hasProperty(element *node, names ...string) bool {
	for property := range strings.FieldsSeq(cmp.Or(element.getAttribute("itemprop"), element.getAttribute("property"))) {
		for _, name := range names {
			if strings.EqualFold(property, name) {
				return true
			}
		}
	}
	return false
}

func findProperties(scope *node, names ...string) []*node {
	return scope.findElements(func(element *node) bool { return hasProperty(element, names...) })
}

func readProperty(element *node) []string {
	if content := element.getAttribute("content"); content != "" {
		return splitMarkup(content)
	}
	return readLines(element)
}
