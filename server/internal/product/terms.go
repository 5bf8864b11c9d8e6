package product

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	maxQueryTerms   = 8
	maxWordBytes    = 64
	minPrefixLength = 2
)

var ligatureReplacer = strings.NewReplacer("œ", "oe", "æ", "ae", "ß", "ss", "ø", "o", "'s", "s", "’s", "s")

// stopWords are the articles and conjunctions that product names use or omit at will.
var stopWords = []string{"a", "and", "of", "the", "au", "aux", "d", "de", "du", "et", "l", "la", "le"}

// splitWords returns the lowercase, unaccented words of text. They hold only letters and digits,
// so they need no escaping in a tsvector or tsquery literal.
func splitWords(text string) []string {
	folded := strings.Map(func(r rune) rune {
		if unicode.Is(unicode.Mn, r) {
			return -1
		}
		return r
	}, ligatureReplacer.Replace(strings.ToLower(norm.NFD.String(text))))
	words := strings.FieldsFunc(folded, func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
	return slices.DeleteFunc(words, func(word string) bool { return len(word) > maxWordBytes })
}

func getRegionTerm(region string) string { return "@" + region }

// queryTerm is one word of a search query, with the other spellings that it matches.
type queryTerm struct {
	word string
	// isPrefix marks the last word, which the user may still be typing.
	isPrefix    bool
	inflections []string
	corrections []string
}

func parseQuery(query string) []queryTerm {
	words := splitWords(query)
	var terms []queryTerm
	for index, word := range words {
		isLast := index == len(words)-1
		// An unfinished last word that is too short for a prefix would empty the results while typing.
		isIgnored := slices.Contains(stopWords, word) || (isLast && len(word) < minPrefixLength)
		if (isIgnored && len(words) > 1) || len(terms) == maxQueryTerms {
			continue
		}
		terms = append(terms, queryTerm{
			word:        word,
			isPrefix:    isLast && len(word) >= minPrefixLength,
			inflections: listInflections(word),
		})
	}
	return terms
}

// listInflections returns the likely English and French plural or singular forms of word.
func listInflections(word string) []string {
	const minLength = 3
	switch {
	case len(word) < minLength:
		return nil
	case strings.HasSuffix(word, "ies"):
		return []string{strings.TrimSuffix(word, "s"), strings.TrimSuffix(word, "ies") + "y"}
	case strings.HasSuffix(word, "oes"), strings.HasSuffix(word, "hes"):
		return []string{strings.TrimSuffix(word, "s"), strings.TrimSuffix(word, "es")}
	case strings.HasSuffix(word, "s"), strings.HasSuffix(word, "ux"):
		return []string{word[:len(word)-1]}
	case strings.HasSuffix(word, "y"):
		return []string{word + "s", strings.TrimSuffix(word, "y") + "ies"}
	case strings.HasSuffix(word, "o"), strings.HasSuffix(word, "h"):
		return []string{word + "s", word + "es"}
	default:
		return []string{word + "s"}
	}
}

// formatTSQuery returns a tsquery literal that requires every term in one of its spellings.
func formatTSQuery(terms []queryTerm) string {
	groups := make([]string, len(terms))
	for index, term := range terms {
		typed := term.word
		if term.isPrefix {
			typed += ":*"
		}
		groups[index] = "(" + strings.Join(slices.Concat([]string{typed}, term.inflections, term.corrections), "|") + ")"
	}
	return strings.Join(groups, "&")
}
