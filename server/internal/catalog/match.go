package catalog

import (
	"slices"
	"strings"

	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// maxMatchedWordCount bounds the work on one name. The food is named well before it.
const maxMatchedWordCount = 40

// Match returns the food that name denotes, or nil if none does with confidence.
// Both languages are understood in every locale; userLocale decides conflicts.
func (c *Catalog) Match(name string, userLocale locale.Locale) *Food {
	return c.MatchLine(quantity.Line{Name: name}, userLocale)
}

// MatchLine is Match with the amount as further evidence: "2 cans" of tomatoes
// are canned, and "1 tsp" of coriander is ground.
func (c *Catalog) MatchLine(line quantity.Line, userLocale locale.Locale) *Food {
	words := splitWords(line.Name)
	nameMatcher := matcher{
		index:    c.names,
		text:     strings.ToLower(line.Name),
		words:    words[:min(len(words), maxMatchedWordCount)],
		amount:   line.Amount,
		dialect:  getDialect(userLocale),
		language: userLocale.Language,
	}
	nameMatcher.annotateWords()
	if food := nameMatcher.matchClauses(); food != nil {
		return food
	}
	return nameMatcher.findHouseholdGood()
}

// matcher matches one name. It splits the name into clauses, finds the head of
// the first clause that names a food (head.go), and lets the other words refine
// or refuse that food (refine.go).
type matcher struct {
	index *nameIndex
	// text is the name in lower case, with its accents.
	text    string
	words   []word
	amount  quantity.Amount
	dialect dialect
	// language is the user's, unless the words are clearly in the other one.
	language locale.Language
}

// annotateWords corrects typing errors, marks negated words and detects the language.
func (m *matcher) annotateWords() {
	foreignLead := 0
	for index, current := range m.words {
		languages, isKnown := m.index.languagesByStem[current.stem]
		if !isKnown && current.class == 0 && !m.isCompoundPart(index) {
			m.words[index] = m.interpretUnknownWord(current)
			languages = m.index.languagesByStem[m.words[index].stem]
		}
		if current.stem != "" && languages.isEnglish != languages.isFrench && languages.isFrench != (m.language == locale.French) {
			foreignLead++
		} else if current.class == 0 && (!languages.isEnglish || !languages.isFrench) {
			foreignLead--
		}
		if (index > 0 && m.words[index-1].is(classNegation)) || (index+1 < len(m.words) && m.words[index+1].text == "free" && !m.isFreeRange(index+1)) {
			m.words[index].class |= classNegated
		}
	}
	if foreignLead > 0 || m.isAccentedFrenchName() {
		m.language = getOtherLanguage(m.language)
	}
}

// isAccentedFrenchName reports whether an English speaker typed a French name with its accents, as in "pâtes".
func (m *matcher) isAccentedFrenchName() bool {
	if m.language == locale.French {
		return false
	}
	found := m.findAlias(m.words, locale.French)
	return found != nil && found.text == m.text && found.text != found.folded
}

// interpretUnknownWord reads an English participle or adverb as a preparation, and corrects any other word.
func (m *matcher) interpretUnknownWord(unknown word) word {
	const minParticipleLength = 6
	corrected := m.index.speller.correctWord(unknown)
	isParticiple := len(unknown.text) >= minParticipleLength && hasAnySuffix(unknown.text, "ed", "ly") && !hasAnySuffix(unknown.text, "eed", "lly")
	if isParticiple && (!corrected.is(classCorrected) || strings.HasPrefix(unknown.text, corrected.stem)) {
		unknown.class = classPreparation
		return unknown
	}
	return corrected
}

// isCompoundPart reports whether a word forms a known one with a neighbor, as in "chick peas".
func (m *matcher) isCompoundPart(index int) bool {
	for start := max(index-1, 0); start <= index && start+1 < len(m.words); start++ {
		if _, isKnown := m.index.languagesByStem[m.words[start].stem+m.words[start+1].stem]; isKnown && m.words[start].stem != "" && m.words[start+1].stem != "" {
			return true
		}
	}
	return false
}

func (m *matcher) isFreeRange(index int) bool {
	return index+1 < len(m.words) && (m.words[index+1].text == "range" || m.words[index+1].text == "run")
}

func getOtherLanguage(language locale.Language) locale.Language {
	if language == locale.French {
		return locale.English
	}
	return locale.French
}

// matchClauses matches the first clause that names a food. Text in parentheses
// comes last, as it mostly holds remarks.
func (m *matcher) matchClauses() *Food {
	clauses := splitClauses(m.words)
	if len(clauses) > 1 {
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
			return m.refineFood(found, clauses[index+1:])
		}
	}
	return nil
}

// joinAlternatives makes one clause of "chicken, veal or vegetable stock".
func joinAlternatives(clauses [][]word) [][]word {
	if len(clauses) < 2 || len(clauses[1]) < 3 || !clauses[1][1].is(classConjunction) || clauses[1][0].is(classSkippable) {
		return clauses
	}
	return append([][]word{slices.Concat(clauses[0], []word{newWord("or")}, clauses[1])}, clauses[2:]...)
}

// splitClauses returns the runs of words between commas, then those in parentheses.
func splitClauses(words []word) [][]word {
	if !slices.ContainsFunc(words, func(current word) bool { return current.is(classPunctuation) }) {
		return [][]word{words}
	}
	clauses, enclosedClauses := [][]word{nil}, [][]word(nil)
	depth := 0
	for _, current := range words {
		target := &clauses
		if depth > 0 || current.text == "(" {
			target = &enclosedClauses
		}
		switch current.text {
		case "(":
			depth++
			*target = append(*target, nil)
		case ")":
			depth = max(depth-1, 0)
		case ",":
			*target = append(*target, nil)
		default:
			(*target)[len(*target)-1] = append((*target)[len(*target)-1], current)
		}
	}
	return append(clauses, enclosedClauses...)
}

// matchClause handles the conjunctions and prepositions of one clause.
func (m *matcher) matchClause(words []word) head {
	// An example names the food: "pourgouri (such as bulgur)".
	if len(words) > 2 && words[0].text == "such" {
		words = words[2:]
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
	if isAnd || modifier.food.Group == first.food.Group {
		return m.findHead(slices.Concat(before, second.words[second.end-1:]))
	}
	return head{}
}
