package extract

import (
	"bytes"
	"encoding/json"
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/net/html"
)

type jsonObject = map[string]any

// linkedData indexes the JSON-LD objects of a page.
type linkedData struct {
	recipes     []jsonObject
	objectsByID map[string]jsonObject
}

var trailingComma = regexp.MustCompile(`,\s*([}\]])`)

// extractJSONLD returns the first schema.org Recipe that has ingredients, or else the first Recipe.
func extractJSONLD(page []byte) Draft {
	data := linkedData{objectsByID: map[string]jsonObject{}}
	tokenizer := html.NewTokenizer(bytes.NewReader(page))
	for tokenType := tokenizer.Next(); tokenType != html.ErrorToken; tokenType = tokenizer.Next() {
		if tokenType == html.StartTagToken && isJSONLDScript(tokenizer) && tokenizer.Next() == html.TextToken {
			data.indexObjects(decodeScript(tokenizer.Text()))
		}
	}
	if len(data.recipes) == 0 {
		return Draft{}
	}
	index := slices.IndexFunc(data.recipes, func(recipe jsonObject) bool { return len(listValues(getIngredients(recipe))) > 0 })
	return data.readRecipe(data.recipes[max(index, 0)])
}

func isJSONLDScript(tokenizer *html.Tokenizer) bool {
	name, hasAttribute := tokenizer.TagName()
	return string(name) == "script" && hasAttribute &&
		strings.Contains(strings.ToLower(readElementType(tokenizer)), "ld+json")
}

func readElementType(tokenizer *html.Tokenizer) string {
	for {
		key, value, hasMore := tokenizer.TagAttr()
		if string(key) == "type" {
			return string(value)
		}
		if !hasMore {
			return ""
		}
	}
}

// decodeScript tolerates what hand-written templates produce: a CDATA wrapper,
// trailing text, raw line breaks in strings and trailing commas.
func decodeScript(script []byte) any {
	if _, content, isWrapped := bytes.Cut(script, []byte("<![CDATA[")); isWrapped {
		script = content
	}
	script = script[max(bytes.IndexAny(script, "{["), 0):]
	var document any
	if json.NewDecoder(bytes.NewReader(script)).Decode(&document) == nil {
		return document
	}
	repairedScript := trailingComma.ReplaceAll(bytes.Join(bytes.Fields(script), []byte(" ")), []byte("$1"))
	if json.NewDecoder(bytes.NewReader(repairedScript)).Decode(&document) == nil {
		return document
	}
	return nil
}

func (d *linkedData) indexObjects(value any) {
	switch value := value.(type) {
	case []any:
		for _, element := range value {
			d.indexObjects(element)
		}
	case jsonObject:
		if id, hasID := value["@id"].(string); hasID && len(value) > len(d.objectsByID[id]) {
			d.objectsByID[id] = value
		}
		if slices.ContainsFunc(listValues(value["@type"]), isRecipeType) {
			d.recipes = append(d.recipes, value)
		}
		for _, key := range slices.Sorted(maps.Keys(value)) {
			d.indexObjects(value[key])
		}
	}
}

func isRecipeType(value any) bool {
	name, _ := value.(string)
	return strings.EqualFold(name[strings.LastIndexAny(name, "/:")+1:], "Recipe")
}

func listValues(value any) []any {
	if values, isArray := value.([]any); isArray {
		return values
	}
	if value == nil || value == "" {
		return nil
	}
	return []any{value}
}

func getIngredients(recipe jsonObject) any {
	return getFirstProperty(recipe, "recipeIngredient", "recipeIngredients", "ingredients")
}

func getFirstProperty(object jsonObject, keys ...string) any {
	for _, key := range keys {
		if len(listValues(object[key])) > 0 {
			return object[key]
		}
	}
	return nil
}

func (d *linkedData) readRecipe(recipe jsonObject) Draft {
	draft := Draft{
		Title:    stripMarkup(getFirst(d.readStrings(getFirstProperty(recipe, "name", "headline"), "@value"))),
		Servings: parseServings(strings.Join(d.readStrings(recipe["recipeYield"], "value", "@value"), " ")),
		ImageURL: getFirst(d.readStrings(recipe["image"], "url", "contentUrl")),
	}
	ingredients := d.readStrings(getIngredients(recipe), "itemListElement", "item", "text", "name", "@value")
	if len(ingredients) == 1 {
		draft.IngredientLines = splitMarkup(ingredients[0])
	} else {
		for _, ingredient := range ingredients {
			draft.IngredientLines = append(draft.IngredientLines, stripMarkup(ingredient))
		}
	}
	for _, step := range d.readStrings(recipe["recipeInstructions"], "itemListElement", "item", "text", "description", "name", "@value") {
		draft.Steps = append(draft.Steps, splitMarkup(step)...)
	}
	return draft
}

// readStrings flattens value. An object contributes the first of keys that it has.
func (d *linkedData) readStrings(value any, keys ...string) []string {
	return d.appendStrings(nil, value, keys)
}

func (d *linkedData) appendStrings(texts []string, value any, keys []string) []string {
	switch value := value.(type) {
	case string:
		return append(texts, value)
	case float64:
		return append(texts, strconv.FormatFloat(value, 'f', -1, 64))
	case []any:
		for _, element := range value {
			texts = d.appendStrings(texts, element, keys)
		}
	case jsonObject:
		if name, hasName := value["name"].(string); hasName && value["@type"] == "PropertyValue" {
			amount := d.readStrings([]any{value["value"], value["unitText"]})
			return append(texts, strings.Join(append(amount, name), " "))
		}
		property := getFirstProperty(value, keys...)
		if id, hasID := value["@id"].(string); hasID && property == nil {
			property = getFirstProperty(d.objectsByID[id], keys...)
			// Each reference is followed once, so that a cycle ends.
			delete(d.objectsByID, id)
		}
		return d.appendStrings(texts, property, keys)
	}
	return texts
}

func getFirst(texts []string) string {
	if len(texts) == 0 {
		return ""
	}
	return texts[0]
}
