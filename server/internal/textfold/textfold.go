// Package textfold reduces text to a form that compares equal across case and accents.
package textfold

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

var ligatureReplacer = strings.NewReplacer("œ", "oe", "æ", "ae", "ß", "ss", "ø", "o")

// Fold returns text in lower case, without accents and with ligatures spelled out.
func Fold(text string) string {
	text = strings.ToLower(text)
	if !strings.ContainsFunc(text, func(character rune) bool { return character >= utf8.RuneSelf }) {
		return text
	}
	return ligatureReplacer.Replace(strings.Map(dropCombiningMark, norm.NFD.String(text)))
}

func dropCombiningMark(character rune) rune {
	if unicode.Is(unicode.Mn, character) {
		return -1
	}
	return character
}
