package catalog

import (
	"slices"
	"strings"

	"punnet/server/internal/locale"
	"punnet/server/internal/textfold"
)

// alias is one name of a food in one dialect.
type alias struct {
	food    *Food
	dialect dialect
	// text is the name in lower case, and folded the same without accents.
	text, folded  string
	words         []word
	isDisplayName bool
}

func (a *alias) isIn(language locale.Language) bool {
	return (a.dialect == dialectFrench) == (language == locale.French)
}

// variantKey identifies a food in a state, by the name or the food that it has without that state.
type variantKey struct {
	state    state
	baseKey  string
	baseFood *Food
}

// languageSet says in which languages a word occurs in the catalog's names.
type languageSet struct{ isEnglish, isFrench bool }

// nameIndex holds the lookup tables over the names of all foods.
type nameIndex struct {
	aliases         []*alias
	aliasesByKey    map[string][]*alias
	variants        map[variantKey]*Food
	languagesByStem map[string]languageSet
	speller         *speller
}

func newNameIndex(foods []*Food) *nameIndex {
	index := &nameIndex{
		aliasesByKey:    map[string][]*alias{},
		variants:        map[variantKey]*Food{},
		languagesByStem: map[string]languageSet{},
	}
	for _, food := range foods {
		for nameDialect, names := range food.getNamesByDialect() {
			for nameIndex, name := range names {
				index.addAlias(&alias{
					food: food, dialect: dialect(nameDialect), isDisplayName: nameIndex == 0,
					text: strings.ToLower(name), folded: textfold.Fold(name), words: splitWords(name),
				})
			}
		}
	}
	for _, current := range index.aliases {
		index.addVariants(current)
	}
	index.speller = newSpeller(index.aliases)
	return index
}

func (x *nameIndex) addAlias(added *alias) {
	key := joinStems(added.words)
	x.aliases = append(x.aliases, added)
	x.aliasesByKey[key] = append(x.aliasesByKey[key], added)
	for _, current := range append([]word{{stem: key}}, added.words...) {
		languages := x.languagesByStem[current.stem]
		languages.isEnglish = languages.isEnglish || added.isIn(locale.English)
		languages.isFrench = languages.isFrench || added.isIn(locale.French)
		x.languagesByStem[current.stem] = languages
	}
}

// addVariants records that "canned tomatoes" is the canned form of both the
// name "tomatoes" and the food of that name. The first name to do so wins.
func (x *nameIndex) addVariants(variant *alias) {
	stateIndex := slices.IndexFunc(variant.words, func(current word) bool { return current.state != stateNone })
	if stateIndex < 0 {
		return
	}
	variantState := variant.words[stateIndex].state
	baseKey := joinStems(slices.Concat(variant.words[:stateIndex], variant.words[stateIndex+1:]))
	keys := []variantKey{{state: variantState, baseKey: baseKey}}
	for _, base := range x.aliasesByKey[baseKey] {
		if base.isDisplayName && base.dialect == variant.dialect {
			keys = append(keys, variantKey{state: variantState, baseFood: base.food})
		}
	}
	for _, key := range keys {
		if x.variants[key] == nil {
			x.variants[key] = variant.food
		}
	}
}

// findVariant returns the food that is base, known by baseKey, in the given state, or nil.
func (x *nameIndex) findVariant(base *Food, baseKey string, baseState state) *Food {
	if variant := x.variants[variantKey{state: baseState, baseKey: baseKey}]; variant != nil {
		return variant
	}
	return x.variants[variantKey{state: baseState, baseFood: base}]
}
