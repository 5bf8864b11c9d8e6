package catalog

import (
	"cmp"
	"iter"
	"maps"
	"strings"
	"unicode"

	"punnet/server/internal/textfold"
)

// word is one word or clause separator of a name.
type word struct {
	// text is folded. stem is its singular in a standard spelling, or empty for
	// punctuation and for a link word such as "de".
	text  string
	stem  string
	class wordClass
	state state
}

func (w word) is(class wordClass) bool {
	return w.class&class != 0
}

// NormalizeName returns a key that is equal for names that differ only in case,
// accents, spacing, punctuation or plural. Use it to find duplicates and to key corrections.
func NormalizeName(name string) string {
	if key := joinStems(splitWords(name)); key != "" {
		return key
	}
	return strings.TrimSpace(textfold.Fold(name))
}

// joinStems concatenates without spaces, so that "butter milk" equals "buttermilk".
func joinStems(words []word) string {
	if len(words) == 1 {
		return words[0].stem
	}
	var key strings.Builder
	for _, current := range words {
		key.WriteString(current.stem)
	}
	return key.String()
}

func splitWords(name string) []word {
	folded := textfold.Fold(name)
	words := make([]word, 0, strings.Count(folded, " ")+strings.Count(folded, ",")+4)
	start := -1
	for offset, character := range folded + " " {
		if unicode.IsLetter(character) || unicode.IsNumber(character) {
			if start < 0 {
				start = offset
			}
			continue
		}
		isAfterWord := start >= 0
		if isAfterWord {
			words = appendWord(words, folded[start:offset])
			start = -1
		}
		if separator := getSeparator(character, isAfterWord); separator != "" {
			words = appendWord(words, separator)
		}
	}
	return words
}

// getSeparator returns the word that a punctuation character stands for, if any.
func getSeparator(character rune, isAfterWord bool) string {
	switch character {
	case ',', ';', ':':
		return ","
	case '(', '[':
		return "("
	case ')', ']':
		return ")"
	case '/':
		return "or"
	case '&', '+':
		return "and"
	case '-', '–', '—':
		if !isAfterWord {
			return ","
		}
	}
	return ""
}

func appendWord(words []word, text string) []word {
	if len(words) > 0 {
		if compound, isCompound := compoundsByWords[[2]string{words[len(words)-1].text, text}]; isCompound {
			return append(words[:len(words)-1], newWord(compound))
		}
	}
	return append(words, newWord(text))
}

// vocabularyWords holds the words of vocabulary.go, so that newWord needs one lookup for any word.
var vocabularyWords = listVocabularyWords()

func listVocabularyWords() map[string]word {
	words := map[string]word{}
	for _, texts := range []iter.Seq[string]{maps.Keys(classesByWord), maps.Keys(statesByWord), maps.Keys(stemsByIrregularWord)} {
		for text := range texts {
			words[text] = newVocabularyWord(text)
		}
	}
	return words
}

func newWord(text string) word {
	if known, isInVocabulary := vocabularyWords[text]; isInVocabulary {
		return known
	}
	result := word{text: text, stem: getStem(text)}
	if strings.ContainsFunc(text, unicode.IsNumber) {
		result.class = classDescriptor
	}
	return result
}

func newVocabularyWord(text string) word {
	result := word{text: text, class: classesByWord[text], state: statesByWord[text]}
	if result.state != stateNone {
		result.class |= classDescriptor
	}
	if !result.is(classLink | classPunctuation) {
		result.stem = cmp.Or(stemsByIrregularWord[text], getStem(text))
	}
	return result
}

// getStem maps the regular singular and plural of an English or French word to one
// string, which need not be a word: "cookie" and "cookies" give "cooky".
func getStem(text string) string {
	const minPluralLength = 4
	if len(text) >= minPluralLength && (hasAnySuffix(text, "aux", "eux", "oux") || (strings.HasSuffix(text, "s") && !strings.HasSuffix(text, "ss"))) {
		text = text[:len(text)-1]
	}
	switch {
	case len(text) < minPluralLength:
		return text
	case strings.HasSuffix(text, "ie"):
		return text[:len(text)-2] + "y"
	case hasAnySuffix(text, "chee", "ssee"):
		return text[:len(text)-2]
	case hasAnySuffix(text, "oe", "che", "she", "xe", "sse", "ee"):
		return text[:len(text)-1]
	default:
		return text
	}
}

func hasAnySuffix(text string, suffixes ...string) bool {
	for _, suffix := range suffixes {
		if strings.HasSuffix(text, suffix) {
			return true
		}
	}
	return false
}
