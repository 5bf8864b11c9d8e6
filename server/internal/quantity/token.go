package quantity

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"punnet/server/internal/textfold"
)

type tokenKind uint8

const (
	// kindNone is the kind of the token past either end of the line.
	kindNone tokenKind = iota
	kindWord
	// kindDigits is a run of digits with its inner separators, such as "1,000" or ".5".
	kindDigits
	// kindFraction is one character such as "½".
	kindFraction
	kindSymbol
)

type token struct {
	// text is folded. start and end are byte offsets into the unfolded line.
	text       string
	start, end int
	kind       tokenKind
	// isAttached is true if no space separates the token from the previous one.
	isAttached bool
}

func (t token) isNumber() bool {
	return t.kind == kindDigits || t.kind == kindFraction
}

var fractionValues = map[rune]float64{
	'½': 1.0 / 2, '⅓': 1.0 / 3, '⅔': 2.0 / 3, '¼': 1.0 / 4, '¾': 3.0 / 4, '⅕': 1.0 / 5, '⅖': 2.0 / 5, '⅗': 3.0 / 5,
	'⅘': 4.0 / 5, '⅙': 1.0 / 6, '⅚': 5.0 / 6, '⅛': 1.0 / 8, '⅜': 3.0 / 8, '⅝': 5.0 / 8, '⅞': 7.0 / 8,
}

// symbolVariants maps typographic characters to the token text that the parser looks for.
var symbolVariants = map[string]string{
	"–": "-", "—": "-", "‑": "-", "‐": "-", "−": "-", "⁄": "/", "∕": "/", "’": "'", "×": "x", "*": "x",
	"”": `"`, "″": `"`, "[": "(", "]": ")",
}

// markerPattern matches the bullets, checkboxes, emoji and numbering that start a pasted line.
var markerPattern = regexp.MustCompile(`^(?:(?:[-–—*+>•·◦‣⁃\p{So}\x{FE0F}]|[\[(] ?[xX✓✔]? ?[\])]|\d{1,3}[.)] ) ?)+`)

// cleanLine collapses white space, drops invisible characters and removes list markers.
func cleanLine(text string) string {
	text = strings.Trim(strings.Map(mapInvisible, text), " ")
	if strings.Contains(text, "  ") {
		text = strings.Join(strings.Fields(text), " ")
	}
	withoutMarkers := text[len(markerPattern.FindString(text)):]
	if withoutMarkers == "" && strings.ContainsFunc(text, isEmoji) {
		return text
	}
	return withoutMarkers
}

func mapInvisible(character rune) rune {
	switch {
	case character >= ' ' && character <= '~':
		return character
	case unicode.IsControl(character) || unicode.IsSpace(character):
		return ' '
	case unicode.Is(unicode.Cf, character):
		return -1
	default:
		return character
	}
}

func isEmoji(character rune) bool {
	const firstPictograph = 0x1F300
	return character >= firstPictograph
}

func keepEmoji(character rune) rune {
	if isEmoji(character) {
		return character
	}
	return -1
}

// tokenize splits a line that cleanLine returned.
func tokenize(line string) []token {
	tokens := make([]token, 0, strings.Count(line, " ")*3/2+4)
	for start := 0; start < len(line); {
		if line[start] == ' ' {
			start++
			continue
		}
		isAttached := start > 0 && line[start-1] != ' '
		kind, end := scanToken(line, start, isAttached && tokens[len(tokens)-1].kind == kindWord)
		text := line[start:end]
		if kind == kindWord {
			text = textfold.Fold(text)
		} else if variant, isVariant := symbolVariants[text]; isVariant {
			text = variant
		}
		tokens = append(tokens, token{kind: kind, text: text, start: start, end: end, isAttached: isAttached})
		start = end
	}
	return tokens
}

func scanToken(line string, start int, followsWord bool) (kind tokenKind, end int) {
	character, width := utf8.DecodeRuneInString(line[start:])
	switch {
	case isDigitAt(line, start) || (character == '.' && !followsWord && isDigitAt(line, start+1)):
		end = start + 1
		for isDigitAt(line, end) || (isDigitAt(line, end+1) && (line[end] == '.' || line[end] == ',')) {
			end++
		}
		return kindDigits, end
	case unicode.IsLetter(character):
		length := strings.IndexFunc(line[start:], func(next rune) bool { return !unicode.IsLetter(next) && !unicode.IsMark(next) })
		if length < 0 {
			return kindWord, len(line)
		}
		return kindWord, start + length
	case fractionValues[character] > 0:
		return kindFraction, start + width
	default:
		return kindSymbol, start + width
	}
}

func isDigitAt(line string, offset int) bool {
	return offset < len(line) && line[offset] >= '0' && line[offset] <= '9'
}
