package catalog

import (
	"slices"
	"strings"

	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// refineFood lets the words around a head select a more exact food, or refuse it.
func (m *matcher) refineFood(found head, laterClauses [][]word) *Food {
	others := found.listOtherWords()
	for _, clause := range laterClauses {
		// A clause of one word qualifies the food: "beans, black", "milk (oat)".
		if len(clause) == 1 {
			others = append(others, clause[0])
		}
	}
	found, others = m.extendHead(found, others)
	if found.food.Group == GroupNonFood {
		return found.food
	}
	if m.isInedible(found, others) {
		return nil
	}
	if food, isImitation := m.findImitation(found, others); isImitation {
		return food
	}
	found = m.applyModifier(found, others)
	if found.food == nil {
		return nil
	}
	return m.applyState(found, others)
}

// extendHead joins a detached word to the head if the two form a name, as in
// "brown organic rice". It returns the words that remain.
func (m *matcher) extendHead(found head, others []word) (extended head, remaining []word) {
	for index, other := range slices.Backward(others) {
		if other.stem == "" || other.is(classPreparation|classNegated|classPart) || other.state != stateNone {
			continue
		}
		joined := slices.Concat([]word{other}, found.getWords())
		if found.language == locale.French {
			joined = slices.Concat(found.getWords(), []word{other})
		}
		if longer := m.findAlias(joined, found.language); longer != nil {
			found = head{food: longer.food, words: joined, end: len(joined), language: found.language}
			return m.extendHead(found, slices.Concat(others[:index], others[index+1:]))
		}
	}
	return found, others
}

// isInedible reports whether the name is a product for pets, the body or the home: "dog biscuits", "saumon pour chat".
func (m *matcher) isInedible(found head, others []word) bool {
	for index, other := range others {
		// "hand" and "sun" also start descriptors: "hand cooked", "sun ripened".
		isDescriptor := index+1 < len(others) && strings.HasSuffix(others[index+1].text, "ed")
		if other.is(classInedible) && !isDescriptor {
			return true
		}
	}
	for index, current := range m.words {
		if current.text == "for" || current.text == "pour" {
			remark := m.words[index+1 : min(index+3, len(m.words))]
			return slices.ContainsFunc(remark, func(next word) bool { return next.is(classInedible) && !slices.Contains(found.getWords(), next) })
		}
	}
	return false
}

// imitationNamesByGroup holds the name of the general plant-based food for an animal group.
var imitationNamesByGroup = map[Group]string{
	GroupMilk: "plant milk", GroupCheese: "vegan cheese", GroupYogurt: "vegan yogurt",
}

// findImitation handles "vegan sausages". The food is nil if the catalog has no such imitation.
func (m *matcher) findImitation(found head, others []word) (food *Food, isImitation bool) {
	isVegan := slices.ContainsFunc(others, func(other word) bool { return other.is(classVegan) })
	if !isVegan && !slices.ContainsFunc(others, func(other word) bool { return other.is(classMeatFree) }) {
		return nil, false
	}
	hasFlesh := found.food.ContainsAny([]Exclusion{ExclusionMeat, ExclusionFish})
	if !hasFlesh && (!isVegan || !found.food.ContainsAny([]Exclusion{ExclusionDairy, ExclusionEgg})) {
		return nil, false
	}
	if food = m.findPlantBasedForm(found); food != nil {
		return food, true
	}
	// Without an entry of its own, a vegan cookie is still a cookie, but vegan ham is not ham.
	return nil, hasFlesh || isAnimalGroup(found.food.Group)
}

func (m *matcher) findPlantBasedForm(found head) *Food {
	names := append([]string{joinStems(found.getWords()), found.getNoun().stem}, found.food.EnglishNames...)
	for _, name := range names {
		for _, qualifier := range []string{"vegan ", "plant-based ", "vegetarian ", "veggie ", "dairy-free "} {
			if food := m.findFoodByName(qualifier + name); food != nil {
				return food
			}
		}
	}
	return m.findFoodByName(imitationNamesByGroup[found.food.Group])
}

func isFleshGroup(group Group) bool {
	return slices.Contains([]Group{GroupBeef, GroupLamb, GroupPork, GroupPoultry, GroupFish, GroupShellfish}, group)
}

func isAnimalGroup(group Group) bool {
	return isFleshGroup(group) || slices.Contains([]Group{GroupEgg, GroupMilk, GroupCheese, GroupButterCream, GroupYogurt}, group)
}

// findModifier returns the food that the other words name, nearest to the head first.
func (m *matcher) findModifier(others []word, language locale.Language) head {
	for step := range others {
		anchor := len(others) - 1 - step
		if language == locale.French {
			anchor = step
		}
		isFlavor := anchor+1 < len(others) && strings.HasPrefix(others[anchor+1].text, "flavo")
		if others[anchor].is(classSkippable) || isFlavor {
			continue
		}
		if modifier := m.findLongestAlias(others, anchor, language); modifier.food != nil {
			return modifier
		}
	}
	return head{}
}

// applyModifier handles a modifier that says what the head is made of or which
// kind it is. Any other modifier is a flavor, and the head stands.
func (m *matcher) applyModifier(found head, others []word) head {
	noun, headGroup := found.getNoun(), found.food.Group
	modifier := m.findModifier(others, found.language)
	if noun.stem == "pepper" && found.end-found.start == 1 {
		return m.resolvePepper(found, modifier)
	}
	if modifier.food == nil {
		return found
	}
	modifierGroup := modifier.food.Group
	isPlant := modifierGroup == GroupVegetable || modifierGroup == GroupLegumeTofu
	isPlantStaple := modifierGroup == GroupNutSeed || modifierGroup == GroupGrainBreadPasta || modifierGroup == GroupLegumeTofu
	isBareNoun := found.end-found.start == 1
	switch {
	case isBareNoun && noun.is(classGeneric) && modifierGroup == headGroup,
		isFleshGroup(headGroup) && isFleshGroup(modifierGroup) && modifierGroup != headGroup,
		isFleshGroup(headGroup) && (modifierGroup == GroupLegumeTofu || (isPlant && noun.is(classCut))):
		return modifier
	case !isBareNoun:
		return found
	}
	switch noun.stem {
	case "milk", "lait", "cream":
		if isPlantStaple {
			found.food = m.findPlantBasedForm(found)
		}
	case "butter", "beurre":
		if modifierGroup == GroupNutSeed {
			found.food = m.findFoodByName("nut butter")
		} else if isPlantStaple || modifierGroup == GroupFruit || modifierGroup == GroupChocolateSweets {
			return head{}
		}
	case "flour", "farine", "rice", "noodle":
		if modifierGroup == GroupNutSeed || isPlant {
			return modifier
		}
	case "juice", "jus", "water", "eau":
		if modifierGroup != GroupFruit {
			return head{}
		}
	}
	return found
}

// resolvePepper tells the spice from the vegetable: "2 peppers" and "1 jalapeño pepper" are not the spice.
func (m *matcher) resolvePepper(found, modifier head) head {
	if modifier.food != nil && (strings.Contains(modifier.food.ID, "pepper") || strings.Contains(modifier.food.ID, "chili") || modifier.food.Group == GroupVegetable) {
		return modifier
	}
	if found.getNoun().text == "peppers" || (m.amount.Quantity > 0 && m.amount.Unit == quantity.NoUnit) {
		found.food = m.findFoodByName("bell pepper")
	}
	return found
}
