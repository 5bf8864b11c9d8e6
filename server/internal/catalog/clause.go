package catalog

import (
	"slices"

	"punnet/server/internal/locale"
)

// matchClauses matches the first clause that names a food. Text in parentheses
// comes last, as it mostly holds remarks.
func (m *matcher) matchClauses() *Food {
	clauses := splitClauses(m.words)
	// "pork (belly)" is pork belly, but "2 lemons (juice)" are lemons.
	if len(clauses) > 1 && !m.isCounted() {
		if whole := m.findAlias(m.words, m.language); whole != nil {
			return whole.food
		}
	}
	clauses = joinAlternatives(clauses)
	for index, clause := range clauses {
		found := m.matchClause(clause)
		// In "green, unripe bananas" the first clause describes the second.
		describesNext := found.isWeak && found.getNoun().is(classDescriptor) && index+1 < len(clauses)
		if found.food != nil && !describesNext {
			return m.refineFood(found, listQualifiers(clauses[:index], clauses[index+1:]))
		}
	}
	return nil
}

// listQualifiers returns the words of the one-word clauses around the food, which
// qualify it: "frozen, chopped spinach", "beans, black", "milk (oat)".
func listQualifiers(earlierClauses, laterClauses [][]word) []word {
	var qualifiers []word
	for _, clause := range earlierClauses {
		if len(clause) == 1 {
			qualifiers = append(qualifiers, clause[0])
		}
	}
	for _, clause := range laterClauses {
		// In "rice, cooked" the cooking comes after the weighing.
		if len(clause) == 1 && clause[0].state != stateCooked {
			qualifiers = append(qualifiers, clause[0])
		}
	}
	return qualifiers
}

// joinAlternatives makes one clause of "chicken, veal or vegetable stock".
func joinAlternatives(clauses [][]word) [][]word {
	if len(clauses) < 2 || len(clauses[1]) < 3 || !clauses[1][1].is(classConjunction) || clauses[1][0].is(classSkippable) {
		return clauses
	}
	return append([][]word{slices.Concat(clauses[0], []word{newWord("or")}, clauses[1])}, clauses[2:]...)
}

// splitClauses returns the runs of words between punctuation, those in parentheses last.
func splitClauses(words []word) [][]word {
	clauses, enclosedClauses := make([][]word, 0, 4), [][]word(nil)
	depth, start := 0, 0
	for end := 0; end <= len(words); end++ {
		if end < len(words) && !words[end].is(classPunctuation) {
			continue
		}
		if end > start && depth == 0 {
			clauses = append(clauses, words[start:end])
		} else if end > start {
			enclosedClauses = append(enclosedClauses, words[start:end])
		}
		if end < len(words) && words[end].text == "(" {
			depth++
		} else if end < len(words) && words[end].text == ")" {
			depth = max(depth-1, 0)
		}
		start = end + 1
	}
	return append(clauses, enclosedClauses...)
}

// matchClause handles the conjunctions and prepositions of one clause.
func (m *matcher) matchClause(words []word) head {
	// An example names the food: "pourgouri (such as bulgur)".
	if len(words) > 2 && words[0].text == "such" {
		words = words[2:]
	}
	if reordered := m.findHeadBeforeFlavor(words); reordered.food != nil {
		return reordered
	}
	splitIndex := slices.IndexFunc(words, func(current word) bool { return current.is(classConjunction | classPreposition) })
	whole := m.findHead(words)
	if splitIndex < 0 {
		return whole
	}
	before, after := words[:splitIndex], words[splitIndex+1:]
	first := m.findHead(before)
	// A name can span the split ("mac and cheese"), but "olive oil for frying" is not "oil for frying".
	if whole.start <= splitIndex && splitIndex < whole.end && (first.food == nil || first.start >= whole.start) {
		return whole
	}
	if words[splitIndex].is(classPreposition) {
		// In "ready to eat apricots" the preposition is part of a descriptor.
		isDescriptor := len(before) > 0 && !slices.ContainsFunc(before, func(current word) bool { return !current.is(classSkippable) })
		if words[splitIndex].text == "from" && first.end-first.start == 1 && first.getNoun().is(classCut) {
			// In "meat from a lobster" the source names the food.
			return m.matchClause(after)
		}
		if isDescriptor && (first.food == nil || first.getNoun().is(classDescriptor)) {
			return m.matchClause(after)
		}
		return first
	}
	second := m.matchClause(after)
	if shared := m.findSharedHead(before, first, second, words[splitIndex].stem == "and"); shared.food != nil {
		return shared
	}
	if first.food != nil && (!first.isWeak || second.food == nil) {
		return first
	}
	return second
}

// findSharedHead reads "chicken or vegetable stock" as chicken stock and "cheese
// and onion crisps" as crisps, but not "butter or olive oil" as one food.
func (m *matcher) findSharedHead(before []word, first, second head, isAnd bool) head {
	if second.food == nil || second.language == locale.French || second.end < 2 || len(before) == 0 {
		return head{}
	}
	for start := 1; start < second.end; start++ {
		if shared := m.findHead(slices.Concat(before, second.words[start:])); shared.start < len(before) && shared.end > len(before) {
			return shared
		}
	}
	modifier := m.findHeadIn(second.words[:second.end-1], locale.English)
	if first.food == nil || modifier.food == nil || first.food.Group == second.food.Group {
		return head{}
	}
	if (isAnd && modifier.food.Group != second.food.Group) || modifier.food.Group == first.food.Group {
		return m.findHead(slices.Concat(before, second.words[second.end-1:]))
	}
	return head{}
}
