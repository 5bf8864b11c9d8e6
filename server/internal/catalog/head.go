package catalog

import (
	"slices"
	"strings"

	"punnet/server/internal/locale"
)

// maxAliasWordCount is the number of words, link words included, in the longest name that can match.
const maxAliasWordCount = 8

// head is the run words[start:end] of a clause that names its food. The zero value is no match.
type head struct {
	food       *Food
	words      []word
	start, end int
	language   locale.Language
	// isWeak is true for a word that is more often a part or a descriptor, such as "cloves".
	isWeak bool
}

func (h head) getWords() []word {
	return h.words[h.start:h.end]
}

// getNoun returns the word that the others qualify: the last in English, the first in French.
func (h head) getNoun() word {
	if h.language == locale.French {
		return h.words[h.start]
	}
	return h.words[h.end-1]
}

// listOtherWords returns the words of the clause outside the head.
func (h head) listOtherWords() []word {
	return slices.Concat(h.words[:h.start], h.words[h.end:])
}

// findHead finds the head in the matcher's language. The other language wins
// with a longer name, or with a name that leaves no word unexplained.
func (m *matcher) findHead(words []word) head {
	own := m.findHeadIn(words, m.language)
	if own.food != nil && own.end-own.start == len(words) {
		return own
	}
	foreign := m.findHeadIn(words, getOtherLanguage(m.language))
	isComplete := func() bool {
		return !foreign.isWeak && !slices.ContainsFunc(foreign.listOtherWords(), func(other word) bool { return !other.is(classSkippable) })
	}
	switch {
	case foreign.food == nil:
	case foreign.end-foreign.start > max(own.end-own.start, 1):
		return foreign
	case own.food == nil && (len(words) == 1 || isComplete()):
		return foreign
	}
	if own.food == nil && m.language == locale.French {
		return m.findHeadAfterBrand(words)
	}
	return own
}

// findHeadIn looks for a name at the end of an English clause or the start of
// a French one, past descriptors and parts. An unknown word in that position
// is the real head, as in "rice cooker", and then nothing matches.
func (m *matcher) findHeadIn(words []word, language locale.Language) head {
	var weak head
	for step := range words {
		anchor := len(words) - 1 - step
		if language == locale.French {
			anchor = step
		}
		found := m.findLongestAlias(words, anchor, language)
		found.isWeak = found.food != nil && found.end-found.start == 1 && words[anchor].is(classSkippable)
		if found.food != nil && !found.isWeak {
			return found
		}
		if weak.food == nil && !words[anchor].is(classNegated) {
			weak = found
		}
		if !words[anchor].is(classSkippable | classCut) {
			break
		}
	}
	if weak.food == nil {
		return head{}
	}
	return weak
}

// findLongestAlias finds the longest name that ends at anchor in English, or starts at it in French.
func (m *matcher) findLongestAlias(words []word, anchor int, language locale.Language) head {
	if words[anchor].stem == "" {
		return head{}
	}
	for length := min(maxAliasWordCount, len(words)); length > 0; length-- {
		start, end := anchor+1-length, anchor+1
		if language == locale.French {
			start, end = anchor, anchor+length
		}
		if start < 0 || end > len(words) || words[start].stem == "" || words[end-1].stem == "" {
			continue
		}
		if found := m.findAlias(words[start:end], language); found != nil {
			return head{food: found.food, words: words, start: start, end: end, language: language}
		}
	}
	return head{}
}

// findHouseholdGood finds a household good that starts the name, whatever
// follows it: "batteries AA". It has no figures, so a wrong one costs little.
func (m *matcher) findHouseholdGood() *Food {
	for length := min(maxAliasWordCount, len(m.words)-1); length > 0; length-- {
		if found := m.findAlias(m.words[:length], m.language); found != nil && found.food.Group == GroupNonFood {
			return found.food
		}
	}
	return nil
}

// findHeadAfterBrand reads "Président beurre doux". A link word rules a brand out: "pelle à tarte".
func (m *matcher) findHeadAfterBrand(words []word) head {
	for index, current := range words {
		if _, isKnown := m.index.languagesByStem[current.stem]; isKnown || current.class != 0 {
			break
		}
		if rest := words[index+1:]; len(rest) > 0 && !rest[0].is(classLink) {
			if found := m.findHeadIn(rest, locale.French); found.food != nil {
				return found
			}
		}
	}
	return head{}
}

// flavoredProductKeys are the English names that lists put before their flavor or source.
var flavoredProductKeys = []string{"milk", "juice", "soup", "sauce", "oil", "jam", "yogurt", "icecream"}

// findHeadBeforeFlavor reads "milk almond" and "ice cream vanilla". A plural is no flavor: "juice oranges".
func (m *matcher) findHeadBeforeFlavor(words []word) head {
	const maxWordCount = 3
	if m.language != locale.English || len(words) < 2 || len(words) > maxWordCount {
		return head{}
	}
	product, flavor := words[:len(words)-1], words[len(words)-1]
	productKey := joinStems(product)
	if !slices.Contains(flavoredProductKeys, productKey) || strings.HasSuffix(flavor.text, "s") || m.findAlias(words, locale.English) != nil {
		return head{}
	}
	flavorAlias := m.findAlias([]word{flavor}, locale.English)
	found := m.findHeadIn(joinQualifier(product, flavor, locale.English), locale.English)
	takesAnyFlavor := productKey == "yogurt" || productKey == "icecream"
	if flavorAlias == nil || (found.start > 0 && !takesAnyFlavor) {
		return head{}
	}
	return found
}

// findAlias returns the alias in language that consists of exactly these words, or nil.
func (m *matcher) findAlias(words []word, language locale.Language) *alias {
	var buffer [64]byte
	key := buffer[:0]
	for _, current := range words {
		key = append(key, current.stem...)
	}
	var best *alias
	bestRank := -1
	for _, candidate := range m.index.aliasesByKey[string(key)] {
		if rank := m.rankAlias(candidate, words, language); rank > bestRank {
			best, bestRank = candidate, rank
		}
	}
	return best
}

// rankAlias orders the aliases that share a key: by typed accents ("pâté",
// "pâtes"), then by dialect ("chips"), then by number ("pepper", "peppers").
// It returns -1 for an alias in another language.
func (m *matcher) rankAlias(candidate *alias, words []word, language locale.Language) int {
	if !candidate.isIn(language) {
		return -1
	}
	rank := 0
	if candidate.text != candidate.folded && strings.Contains(m.text, candidate.text) {
		rank += 4
	}
	if (candidate.dialect == dialectBritish) == (m.dialect == dialectBritish) {
		rank += 2
	}
	if slices.EqualFunc(candidate.words, words, func(left, right word) bool { return left.text == right.text }) {
		rank++
	}
	return rank
}

// findFoodByName returns the food of an English name that the rules refer to, or nil.
func (m *matcher) findFoodByName(name string) *Food {
	if found := m.findAlias(splitWords(name), locale.English); found != nil {
		return found.food
	}
	return nil
}
