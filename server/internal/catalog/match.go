package catalog

import (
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
	if food := c.matchName(line, userLocale); food != nil {
		return food
	}
	if name := getEmojiName(line.Name); name != "" {
		return c.matchName(quantity.Line{Name: name, Amount: line.Amount}, userLocale)
	}
	return c.matchBeforeCapitalizedSuffix(line, userLocale)
}

func (c *Catalog) matchName(line quantity.Line, userLocale locale.Locale) *Food {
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

// matcher matches one name. It splits the name into clauses (clause.go), finds
// the head of the first clause that names a food (head.go), and lets the other
// words refine or refuse that food (refine.go, modifier.go, state.go).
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

// interpretUnknownWord expands an abbreviation, reads an English participle or
// adverb as a preparation, and corrects any other word.
func (m *matcher) interpretUnknownWord(unknown word) word {
	const minParticipleLength = 6
	if text, isAbbreviation := wordsByAbbreviation[unknown.text]; isAbbreviation {
		return newWord(text)
	}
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
