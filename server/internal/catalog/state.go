package catalog

import (
	"slices"

	"punnet/server/internal/quantity"
)

// similarStates holds the states to try, in order, for a state that a name gives.
var similarStates = map[state][]state{
	stateGround: {stateGround, statePowder},
	statePowder: {statePowder, stateGround, stateDried},
	stateSeed:   {stateSeed, stateGround},
	stateDried:  {stateDried, stateGround},
	stateFlaked: {stateFlaked, stateDried},
}

// applyState returns the form of the head's food that the state words or the unit ask for.
func (m *matcher) applyState(found head, others []word) *Food {
	food, key := found.food, joinStems(found.getWords())
	isStated := slices.ContainsFunc(found.getWords(), func(current word) bool { return current.state != stateNone })
	for _, other := range others {
		if other.state == stateNone || isMinced(other, food) {
			continue
		}
		if variant := m.findStatedVariant(found, other.state); variant != nil {
			return variant
		}
		if !keepsIntensity(food, other.state) {
			return m.findDriedForm(food, other.state)
		}
		isStated = isStated || other.state == stateFresh
	}
	if slices.ContainsFunc(others, func(other word) bool { return isOtherProduct(other, food) }) {
		return nil
	}
	if !isStated || m.amount.Unit == quantity.Can {
		if variant := m.findSimilarVariant(food, key, m.getImpliedState(food, others)); variant != nil {
			return variant
		}
	}
	return food
}

// findStatedVariant returns the head's food in a state that the name gives. If
// the state changes the intensity, one word of the head may name it: "dried wild
// mushrooms" are dried mushrooms.
func (m *matcher) findStatedVariant(found head, foodState state) *Food {
	if foodState == stateCooked && found.food.Group == GroupLegumeTofu {
		foodState = stateCanned
	}
	if variant := m.findSimilarVariant(found.food, joinStems(found.getWords()), foodState); variant != nil {
		return variant
	}
	if foodState != stateCooked && foodState != stateBrewed && keepsIntensity(found.food, foodState) {
		return nil
	}
	for _, headWord := range append([]word{found.getNoun()}, found.getWords()...) {
		if variant := m.findSimilarVariant(found.food, headWord.stem, foodState); variant != nil && variant.Group == found.food.Group {
			return variant
		}
	}
	return nil
}

// isOtherProduct reports whether a part is not bought as the food itself: "lime leaves", "pork rinds".
func isOtherProduct(part word, food *Food) bool {
	isLeaf := part.stem == "leaf" || part.stem == "feuille"
	isOffal := part.stem == "rind" || part.stem == "heart" || part.stem == "head" || part.stem == "tete"
	return (isLeaf && food.Group == GroupFruit) || (isOffal && isFleshGroup(food.Group))
}

// isMinced reports whether "minced" or "haché" is kitchen work, as it is for anything but meat.
func isMinced(other word, food *Food) bool {
	return (other.stem == "minced" || other.stem == "hach") && !isFleshGroup(food.Group)
}

func (m *matcher) findSimilarVariant(food *Food, key string, foodState state) *Food {
	states := similarStates[foodState]
	if states == nil {
		states = []state{foodState}
	}
	for _, candidate := range states {
		if variant := m.index.findVariant(food, key, candidate); variant != nil {
			return variant
		}
	}
	return nil
}

// keepsIntensity reports whether the figure of food still holds in a state that
// has no entry. Drying concentrates a watery food several times over.
func keepsIntensity(food *Food, foodState state) bool {
	isWatery := food.Aisle == AisleProduce || food.Aisle == AisleDairyEggs || food.Aisle == AisleMeatFish
	isConcentrated := foodState == stateDried || foodState == statePowder || foodState == stateFlaked || (foodState == stateSeed && food.Group != GroupFruit)
	return !isWatery || !isConcentrated || (foodState != statePowder && isAnimalGroup(food.Group))
}

// findDriedForm returns the general dried food for a fresh one, or nil.
func (m *matcher) findDriedForm(food *Food, foodState state) *Food {
	switch {
	case foodState == stateDried && food.Group == GroupFruit:
		return m.findFoodByName("dried fruit")
	case foodState == stateDried && food.Group == GroupCondimentSpice:
		return m.findFoodByName("dried herbs")
	default:
		return nil
	}
}

// getImpliedState returns the state that the unit or the preparation suggests.
func (m *matcher) getImpliedState(food *Food, others []word) state {
	isSeasoning := food.Group == GroupCondimentSpice
	isFreshlyCut := slices.ContainsFunc(m.words, func(current word) bool { return current.is(classPreparation) || current.stem == "minced" }) ||
		slices.ContainsFunc(others, func(other word) bool { return other.is(classPart) })
	switch unit := m.amount.Unit; {
	case unit == quantity.Can:
		return stateCanned
	case isSeasoning && (isFreshlyCut || unit == quantity.Bunch || unit == quantity.Sprig || unit == quantity.Handful || unit == quantity.Leaf):
		return stateFresh
	case unit == quantity.Ear:
		return stateFresh
	case food.Group == GroupCoffeeTea && unit.IsVolume() && unit != quantity.Teaspoon && unit != quantity.Tablespoon:
		return stateBrewed
	case isSeasoning && food.Aisle == AisleProduce && (unit == quantity.Teaspoon || unit == quantity.Pinch):
		return stateDried
	default:
		return stateNone
	}
}
