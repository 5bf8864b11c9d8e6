package quantity

import (
	"strconv"
	"strings"
	"unicode/utf8"

	"punnet/server/internal/locale"
)

var separatorRemover = strings.NewReplacer(".", "", ",", "")

// parser reads the tokens of one line. Each read method takes the index of a
// token and returns the index after what it read, which is the same index if it
// read nothing.
type parser struct {
	line   string
	tokens []token
	locale locale.Locale
}

func (p *parser) getToken(index int) token {
	if index < 0 || index >= len(p.tokens) {
		return token{start: len(p.line), end: len(p.line)}
	}
	return p.tokens[index]
}

func (p *parser) getText(index int) string {
	return p.getToken(index).text
}

// skipText returns the index after the token if its text is text.
func (p *parser) skipText(index int, text string) int {
	if p.getText(index) == text {
		return index + 1
	}
	return index
}

// skipWords returns the index of the first token that is not in words.
func (p *parser) skipWords(index int, words map[string]bool) int {
	for words[p.getText(index)] {
		index = p.skipAttached(index+1, "-")
		index = p.skipAttached(index, ".")
	}
	return index
}

func (p *parser) skipAttached(index int, text string) int {
	if p.getToken(index).isAttached {
		return p.skipText(index, text)
	}
	return index
}

// readRange reads a number or a range such as "2-3", and returns the lower bound.
func (p *parser) readRange(index int) (value float64, next int) {
	value, next = p.readNumber(index)
	if next > index && rangeWords[p.getText(next)] {
		if upperBound, end := p.readNumber(p.skipText(next+1, "to")); upperBound > value {
			return value, end
		}
	}
	return value, next
}

// readNumber reads a positive decimal, fraction, mixed number or number word.
func (p *parser) readNumber(index int) (value float64, next int) {
	if value, next = p.readFraction(index); next > index {
		return value, next
	}
	switch current := p.getToken(index); {
	case current.kind == kindWord:
		value, next = numbersByWord[current.text], index+1
	case current.kind == kindDigits && !p.isDivision(index):
		value, next = p.readDecimal(index)
	}
	if value <= 0 || value > MaxQuantity {
		return 0, index
	}
	if value == float64(int(value)) {
		fraction, end := p.readAddedFraction(next)
		return value + fraction, end
	}
	return value, next
}

func (p *parser) isDivision(index int) bool {
	return p.getText(index+1) == "/" && p.getToken(index+2).kind == kindDigits
}

// readFraction reads "½" or "1/2". A ratio such as "80/20" is not a fraction.
func (p *parser) readFraction(index int) (value float64, next int) {
	const maxDenominator = 16
	current := p.getToken(index)
	if current.kind == kindFraction {
		character, _ := utf8.DecodeRuneInString(current.text)
		return fractionValues[character], index + 1
	}
	if current.kind != kindDigits || !p.isDivision(index) {
		return 0, index
	}
	numerator, numeratorErr := strconv.Atoi(current.text)
	denominator, denominatorErr := strconv.Atoi(p.getText(index + 2))
	if numeratorErr != nil || denominatorErr != nil ||
		min(numerator, denominator) == 0 || max(numerator, denominator) > maxDenominator {
		return 0, index
	}
	return float64(numerator) / float64(denominator), index + 3
}

// readAddedFraction reads the end of "1 1/2", "1-1/2", "one and a half" or "un et demi".
func (p *parser) readAddedFraction(index int) (value float64, next int) {
	start := index
	switch p.getText(index) {
	case "and", "et", "&":
		start = p.skipText(index+1, "a")
		if numbersByWord[p.getText(start)] == 0.5 {
			return 0.5, start + 1
		}
	case "-":
		start++
	}
	value, next = p.readFraction(start)
	// In "16 1/2-inch slices" the fraction is a thickness.
	isLength := !p.getToken(start).isAttached && p.getText(next) == "-" && lengthWords[p.getText(next+1)]
	if next == start || value >= 1 || isLength {
		return 0, index
	}
	return value, next
}

// readDecimal reads digits with a decimal point or comma, or with thousands separators.
func (p *parser) readDecimal(index int) (value float64, next int) {
	digits := p.getText(index)
	if p.isThousandsGroup(index + 1) {
		index++
		digits += p.getText(index)
	}
	if separatorOffset := strings.LastIndexAny(digits, ".,"); separatorOffset >= 0 {
		whole := separatorRemover.Replace(digits[:separatorOffset])
		if p.isThousandsSeparator(digits, separatorOffset, unitsByWord[p.getText(index+1)]) {
			digits = whole + digits[separatorOffset+1:]
		} else {
			digits = whole + "." + digits[separatorOffset+1:]
		}
	}
	value, err := strconv.ParseFloat(digits, 64)
	if err != nil {
		return 0, index
	}
	return value, index + 1
}

// isThousandsGroup reports whether the token is the second half of "1 000 g",
// or of "1 500 g" in French, and not the package size of "2 400 g cans".
func (p *parser) isThousandsGroup(index int) bool {
	group := p.getToken(index)
	if group.kind != kindDigits || len(group.text) != 3 || !isSmallUnit(unitsByWord[p.getText(index+1)]) {
		return false
	}
	isFrenchThousand := p.locale.Language == locale.French && p.getText(index-1) == "1"
	return group.text == "000" || (isFrenchThousand && unitsByWord[p.getText(index+2)] == NoUnit)
}

// isThousandsSeparator decides whether the last separator of digits groups
// thousands. The unit decides first: "1,250 g" is 1250 and "1,250 kg" is 1.25.
func (p *parser) isThousandsSeparator(digits string, offset int, unit Unit) bool {
	if len(digits)-offset-1 != 3 || offset == 0 || digits[0] == '0' {
		return false
	}
	if unit.IsMeasure() {
		return isSmallUnit(unit)
	}
	return (digits[offset] == ',') == (p.locale.Language == locale.English)
}

func isSmallUnit(unit Unit) bool {
	return unit == Gram || unit == Milliliter || unit == Milligram
}

// readCount reads a range with its articles and multiplier words, as in "half a
// dozen", "une demi-douzaine" or "an onion".
func (p *parser) readCount(index int) (value float64, next int) {
	if p.startsPhrase(index, namesStartingWithNumber) {
		return 0, index
	}
	value, next = p.readRange(index)
	switch text := p.getText(index); {
	case text == "a" || text == "an" || text == "un" || text == "une":
		if following := p.getToken(index + 1); following.isAttached || vagueWords[following.text] || following.kind == kindSymbol {
			return 0, index
		}
		value, next = max(value, 1), max(next, index+1)
	case next == index && multipliersByWord[text] > 0:
		value = 1
	}
	for value > 0 {
		start := p.skipAttached(next, "-")
		if value < 1 {
			start = p.skipArticle(p.skipText(start, "of"))
		}
		multiplier := multipliersByWord[p.getText(start)]
		if multiplier == 0 || p.startsPhrase(start, namesStartingWithNumber) || (multiplier < 1 && value != 1) {
			if value < 1 {
				next = start
			}
			break
		}
		value, next = value*multiplier, start+1
	}
	return value, next
}

func (p *parser) skipArticle(index int) int {
	return p.skipText(p.skipText(index, "a"), "an")
}

// startsPhrase reports whether the token and the next, after any hyphen, are one of phrases.
func (p *parser) startsPhrase(index int, phrases map[[2]string]bool) bool {
	return phrases[[2]string{p.getText(index), p.getText(p.skipAttached(index+1, "-"))}]
}
