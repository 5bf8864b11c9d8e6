package catalog

import (
	"slices"
	"strings"

	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// findModifier returns the food that the other words name, nearest to the head first.
func (m *matcher) findModifier(others []word, language locale.Language) head {
	for step := range others {
		anchor := len(others) - 1 - step
		if language == locale.French {
			anchor = step
		}
		isFlavor := anchor+1 < len(others) && strings.HasPrefix(others[anchor+1].text, "flavo")
		if others[anchor].is(classSkippable|classCut|classCorrected) || isFlavor {
			continue
		}
		if modifier := m.findLongestAlias(others, anchor, language); modifier.food != nil {
			return modifier
		}
	}
	return head{}
}

// applyModifier handles a modifier that says which kind the head is ("feta
// cheese") or what it is made of ("turkey bacon"). Any other modifier is a
// flavor, and the head stands.
func (m *matcher) applyModifier(found head, others []word) head {
	noun, isBareNoun := found.getNoun(), found.end-found.start == 1
	modifier := m.findModifier(others, found.language)
	if isBareNoun && noun.stem == "pepper" {
		return m.resolvePepper(found, modifier, others)
	}
	if modifier.food == nil {
		return found
	}
	headGroup, modifierGroup := found.food.Group, modifier.food.Group
	isOtherProtein := (isFleshGroup(modifierGroup) && modifierGroup != headGroup) ||
		(noun.is(classCut) && (modifierGroup == GroupLegumeTofu || modifierGroup == GroupVegetable && isBareNoun))
	switch {
	case isFleshGroup(headGroup) && isOtherProtein:
		return modifier
	case isFleshGroup(headGroup) && modifierGroup == GroupLegumeTofu && found.language == locale.English:
		return head{food: m.findPlantBasedForm(found), words: found.words, start: found.start, end: found.end}
	case !isBareNoun:
		return found
	case noun.is(classGeneric) && modifierGroup == headGroup:
		return modifier
	default:
		return m.applySource(found, modifier)
	}
}

// applySource handles the nouns whose usual source a modifier replaces: "cashew
// milk" is not dairy, "apple butter" not butter and "egg salad" not lettuce.
func (m *matcher) applySource(found, source head) head {
	group := source.food.Group
	isPlantStaple := group == GroupNutSeed || group == GroupGrainBreadPasta || group == GroupLegumeTofu
	switch found.getNoun().stem {
	case "milk", "lait", "cream":
		if isPlantStaple {
			found.food = m.findPlantBasedForm(found)
		}
	case "butter", "beurre":
		if group == GroupNutSeed {
			found.food = m.findFoodByName("nut butter")
		} else if isPlantStaple || group == GroupFruit || group == GroupChocolateSweets {
			return head{}
		}
	case "flour", "farine":
		if group == GroupNutSeed || group == GroupLegumeTofu {
			return source
		}
	case "juice", "jus":
		if group != GroupFruit {
			return head{}
		}
		found.food = m.findFoodByName("fruit juice")
	case "salad", "salade":
		if isPlantStaple || isAnimalGroup(group) {
			return head{}
		}
	}
	return found
}

// resolvePepper tells the spice from the vegetable: "2 peppers" and "guajillo pepper" are not the spice.
func (m *matcher) resolvePepper(found, modifier head, others []word) head {
	if modifier.food != nil && (strings.Contains(modifier.food.ID, "pepper") || strings.Contains(modifier.food.ID, "chil") || modifier.food.Group == GroupVegetable) {
		return modifier
	}
	for _, other := range others {
		if chili := m.findFoodByName(other.stem + " chili"); chili != nil && other.class == 0 {
			found.food = chili
			return found
		}
	}
	if found.getNoun().text == "peppers" || m.isCounted() {
		found.food = m.findFoodByName("bell pepper")
	}
	return found
}

// isCounted reports whether the amount is a plain count.
func (m *matcher) isCounted() bool {
	return m.amount.Quantity > 0 && m.amount.Unit == quantity.NoUnit
}

// shapeWordsByUnit holds, in English and French, the units that can be part of a food's name.
var shapeWordsByUnit = map[quantity.Unit][]word{
	quantity.Sheet: splitWords("sheet feuille"),
	quantity.Leaf:  splitWords("leaf feuille"),
	quantity.Cube:  splitWords("cube"),
	quantity.Clove: splitWords("gousse"),
	quantity.Stick: splitWords("stick baton"),
}

// applyUnit reads "2 sheets lasagne" as lasagne sheets, "1 chicken" as a whole
// one, "4 steaks hachés" as patties, and "1 cup chopped tomatoes" as fresh ones.
func (m *matcher) applyUnit(found head) head {
	var candidates [][]word
	for _, shape := range shapeWordsByUnit[m.amount.Unit] {
		candidates = append(candidates, joinNoun(found.getWords(), shape, found.language))
	}
	if m.isCounted() && found.food.Group == GroupPoultry && !slices.ContainsFunc(found.words, func(current word) bool { return current.is(classPart | classCut) }) {
		candidates = append(candidates,
			joinQualifier(found.getWords(), newWord("whole"), locale.English),
			joinQualifier(found.getWords(), newWord("entier"), locale.French))
	}
	if noun := found.getNoun().stem; m.isCounted() && (noun == "steak" || noun == "hamburger") && found.food.ID == "ground-beef" {
		found.food = m.findFoodByName("beef burger")
	}
	if first := found.getWords()[0]; m.amount.Unit == quantity.Cup && (first.text == "chopped" || first.text == "diced") {
		candidates = append(candidates, found.getWords()[1:])
	}
	for _, words := range candidates {
		if exact := m.findAlias(words, found.language); exact != nil {
			return head{food: exact.food, words: words, end: len(words), language: found.language}
		}
	}
	return found
}

// joinQualifier puts a qualifier before an English name, or after a French one.
func joinQualifier(name []word, qualifier word, language locale.Language) []word {
	if language == locale.French {
		return slices.Concat(name, []word{qualifier})
	}
	return slices.Concat([]word{qualifier}, name)
}

// joinNoun puts a new head noun after an English name, or before a French one.
func joinNoun(name []word, noun word, language locale.Language) []word {
	return joinQualifier(name, noun, getOtherLanguage(language))
}
