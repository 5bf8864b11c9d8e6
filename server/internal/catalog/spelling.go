package catalog

import (
	"slices"
	"strings"
)

const (
	// minCorrectedLength is the length from which swapped letters are corrected.
	minCorrectedLength = 4
	// minEditedLength is the length from which a missing, extra or wrong letter
	// is corrected too. Shorter words have too many real neighbors: "sock", "stock".
	minEditedLength = 5
)

// speller corrects one typing error in a word of a catalog name.
type speller struct {
	// spellingsByDeletion maps each spelling, and each spelling less one letter, to the spellings.
	spellingsByDeletion map[string][]string
	// wordsBySpelling maps the text and the stem of each word to its text.
	wordsBySpelling map[string]string
	// countsByStem holds the number of names that each stem occurs in.
	countsByStem map[string]int
}

func newSpeller(aliases []*alias) *speller {
	result := &speller{
		spellingsByDeletion: map[string][]string{},
		wordsBySpelling:     map[string]string{},
		countsByStem:        map[string]int{},
	}
	for _, current := range aliases {
		for _, aliasWord := range current.words {
			result.countsByStem[aliasWord.stem]++
			result.addSpelling(aliasWord.text, aliasWord.text)
			result.addSpelling(aliasWord.stem, aliasWord.text)
		}
	}
	return result
}

func (s *speller) addSpelling(spelling, text string) {
	if len(spelling) < minCorrectedLength || s.wordsBySpelling[spelling] != "" {
		return
	}
	s.wordsBySpelling[spelling] = text
	s.spellingsByDeletion[spelling] = append(s.spellingsByDeletion[spelling], spelling)
	for offset := 1; offset < len(spelling); offset++ {
		deletion := spelling[:offset] + spelling[offset+1:]
		s.spellingsByDeletion[deletion] = append(s.spellingsByDeletion[deletion], spelling)
	}
}

// correctWord returns the most used catalog word that is one typing error away
// from an unknown word, or the word itself. The first letter is taken as right.
func (s *speller) correctWord(typed word) word {
	const maxCorrectedLength = 24
	if len(typed.text) < minCorrectedLength || len(typed.text) > maxCorrectedLength ||
		slices.Contains(correctlySpelledWords, strings.TrimSuffix(typed.text, "s")) || slices.Contains(correctlySpelledWords, typed.text) {
		return typed
	}
	for _, spelling := range slices.Compact([]string{typed.text, strings.TrimSuffix(typed.text, "s"), typed.stem}) {
		if text := s.findNeighbor(spelling); text != "" {
			corrected := newWord(text)
			corrected.class |= classCorrected
			return corrected
		}
	}
	return typed
}

func (s *speller) findNeighbor(spelling string) string {
	bestText, bestCount := "", 0
	for offset := 1; offset <= len(spelling); offset++ {
		for _, candidate := range s.spellingsByDeletion[spelling[:offset]+spelling[min(offset+1, len(spelling)):]] {
			text := s.wordsBySpelling[candidate]
			if count := s.countsByStem[newWord(text).stem]; count > bestCount && isTypingError(spelling, candidate) {
				bestText, bestCount = text, count
			}
		}
	}
	return bestText
}

// isTypingError reports whether typed is expected with two letters swapped, or
// with one letter missing, extra or wrong.
func isTypingError(typed, expected string) bool {
	isLongEnough := len(typed) >= minEditedLength
	for typed != "" && expected != "" && typed[0] == expected[0] {
		typed, expected = typed[1:], expected[1:]
	}
	switch {
	case len(typed) > len(expected):
		return isLongEnough && typed[1:] == expected
	case len(typed) < len(expected):
		return isLongEnough && typed == expected[1:]
	case typed == "":
		return true
	case typed[1:] == expected[1:]:
		return isLongEnough && areConfusableLetters(typed[0], expected[0])
	default:
		return typed[0] == expected[1] && typed[1] == expected[0] && typed[2:] == expected[2:]
	}
}

// confusableLetters holds the letters that sound alike, then the neighboring keys of QWERTY and AZERTY.
var confusableLetters = strings.Fields("aeiouy ckq csz gj mn dt bp fv " +
	"qwa wes erd rtf tyg yuh uij iok opl asz sdx dfc fgv ghb hjn jkm kl zx xc cv vb bn ze qs lm")

// areConfusableLetters keeps a real word such as "mouse" from becoming "moule".
func areConfusableLetters(typed, expected byte) bool {
	return slices.ContainsFunc(confusableLetters, func(letters string) bool {
		return strings.IndexByte(letters, typed) >= 0 && strings.IndexByte(letters, expected) >= 0
	})
}
