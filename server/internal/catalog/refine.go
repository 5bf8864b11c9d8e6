package catalog

import (
	"slices"
	"strings"

	"punnet/server/internal/locale"
)

// refineFood lets the words around a head select a more exact food, or refuse it.
func (m *matcher) refineFood(found head, qualifiers []word) *Food {
	found, others := m.extendHead(found, append(found.listOtherWords(), qualifiers...))
	if found.food.Group == GroupNonFood {
		return found.food
	}
	if m.isInedible(found, others) {
		return nil
	}
	if food, isImitation := m.findImitation(found, others); isImitation {
		return food
	}
	if len(others) >= 2 && others[0].stem == "cream" && others[1].text == "of" {
		return m.findFoodByName(joinStems(found.getWords()) + " soup")
	}
	if isMadeOfChocolate(found, others) {
		return m.findFoodByName("assorted chocolates")
	}
	found = m.applyModifier(m.applyUnit(found), others)
	if found.food == nil {
		return nil
	}
	return m.applyState(found, others)
}

// isMadeOfChocolate reports whether the head is only the shape of a sweet: "lapin en chocolat".
func isMadeOfChocolate(found head, others []word) bool {
	return isAnimalGroup(found.food.Group) && len(others) >= 2 && others[0].text == "en" && others[1].stem == "chocolat"
}

// extendHead joins a detached word to the head if the two form a name, as in
// "brown organic rice". It returns the words that remain.
func (m *matcher) extendHead(found head, others []word) (extended head, remaining []word) {
	for index, other := range slices.Backward(others) {
		if other.stem == "" || other.is(classPreparation|classNegated|classPart) || other.state != stateNone {
			continue
		}
		joined := joinQualifier(found.getWords(), other, found.language)
		if longer := m.findAlias(joined, found.language); longer != nil {
			found = head{food: longer.food, words: joined, end: len(joined), language: found.language}
			return m.extendHead(found, slices.Concat(others[:index], others[index+1:]))
		}
	}
	return found, others
}

// isInedible reports whether the name is a product for pets, the body or the home: "dog biscuits", "saumon pour chat".
func (m *matcher) isInedible(found head, others []word) bool {
	if len(others) > 0 && m.language == locale.French && others[0] == m.words[0] && slices.Contains(toolVerbs, others[0].text) {
		return true
	}
	for index, other := range others {
		// "hand" and "sun" also start descriptors: "hand cooked", "sun ripened".
		isDescriptor := index+1 < len(others) && strings.HasSuffix(others[index+1].text, "ed")
		if other.is(classInedible) && !isDescriptor {
			return true
		}
	}
	for index, current := range m.words {
		if current.text == "for" || current.text == "pour" || current.text == "contre" {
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
	names := append([]string{joinStems(found.getWords())}, found.food.EnglishNames...)
	if isAnimalGroup(found.food.Group) {
		names = append(names, found.getNoun().stem)
	}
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
