package quantity

import (
	"slices"
	"strings"

	"punnet/server/internal/locale"
)

// maxBareTrailingCount is the largest number after a name that is a count, as
// in "eggs 12". A larger one is part of the name, as in "Pastis 51".
const maxBareTrailingCount = 48

// nameSeparators are trimmed from the ends of a name where an amount was removed.
const nameSeparators = " ,;:-–—=@"

// Line is a parsed list item or recipe line.
type Line struct {
	// Name is the text as typed, without its amount and list markers. It is
	// empty only if the text holds nothing but markers and white space.
	Name   string
	Amount Amount
}

// Parse splits text into a name and an amount, which can stand before or after
// the name. A range gives its lower bound, and a dual amount such as
// "100g/3½oz" its first half. Parse never fails: text without a usable amount
// is all name.
func Parse(text string, userLocale locale.Locale) Line {
	cleaned := cleanLine(text)
	lineParser := parser{line: cleaned, tokens: tokenize(cleaned), locale: userLocale}
	line := lineParser.parseLine()
	if line.Name == "" && !line.Amount.IsZero() {
		// In "🥑 x3" the emoji that was removed as a marker is the name.
		line.Name = strings.Map(keepEmoji, markerPattern.FindString(strings.TrimSpace(text)))
	}
	hasQuantity := line.Amount.Quantity > 0
	line.Amount.Quantity = Round(line.Amount.Quantity)
	line.Amount.PackageSize.Quantity = Round(line.Amount.PackageSize.Quantity)
	if line.Name == "" || line.Amount.Quantity > MaxQuantity || (hasQuantity && line.Amount.Quantity == 0) {
		return Line{Name: cleaned}
	}
	if line.Amount.PackageSize.Quantity == 0 || line.Amount.PackageSize.Quantity > MaxQuantity {
		line.Amount.PackageSize = Size{}
	}
	return line
}

// HasOutOfRangeSize reports whether a name that Parse returned starts or ends
// with a mass or volume that is 0 or above MaxQuantity, as in "0 kg rice".
func HasOutOfRangeSize(name string, userLocale locale.Locale) bool {
	cleaned := cleanLine(name)
	p := parser{line: cleaned, tokens: tokenize(cleaned), locale: userLocale}
	return slices.ContainsFunc([]int{0, len(p.tokens) - 2}, func(index int) bool {
		if p.getToken(index).kind != kindDigits || p.getText(index-1) == "/" {
			return false
		}
		value, next := p.readDecimal(index)
		return unitsByWord[p.getText(next)].IsMeasure() && (value == 0 || value > MaxQuantity)
	})
}

func (p *parser) parseLine() Line {
	if amount, next := p.readAmount(0); next > 0 {
		return p.parseAfterAmount(amount, p.skipLink(next))
	}
	if line, isExtract := p.parseExtract(); isExtract {
		return line
	}
	amount, start, end := p.findLaterAmount(1)
	return Line{Name: p.getName(0, start, end), Amount: amount.Amount}
}

// parseAfterAmount parses the rest of a line that starts with amount. The rest
// can still hold the unit ("2 garlic cloves"), a package size ("2 cans beans
// (400 g)") or a multiplier ("1 L milk x2").
func (p *parser) parseAfterAmount(amount parsedAmount, nameIndex int) Line {
	if amount.Unit == NoUnit {
		if unit, unitIndex := p.findSuffixUnit(nameIndex); unit != NoUnit {
			amount.Unit = unit
			return Line{Name: p.getName(nameIndex, unitIndex, unitIndex+1), Amount: amount.Amount}
		}
	}
	later, start, end := p.findLaterAmount(nameIndex + 1)
	isLast := end == len(p.tokens)
	canHavePackageSize := later.Unit.IsMeasure() && !amount.Unit.IsMeasure() && amount.PackageSize.Quantity == 0
	switch {
	case isLast && later.isMultiplier && later.Unit == NoUnit:
		amount.Quantity = amount.GetCount() * later.Quantity
	case isLast && canHavePackageSize && amount.isMultiplier && amount.Unit == NoUnit:
		amount.Amount = later.Scale(amount.Quantity)
	case canHavePackageSize && p.isSizeOfEach(amount.Amount, later.Unit, start, end):
		amount.PackageSize = Size{Quantity: later.Quantity, Unit: later.Unit}
	default:
		start, end = len(p.tokens), len(p.tokens)
	}
	return Line{Name: p.getName(nameIndex, start, end), Amount: amount.Amount}
}

// isSizeOfEach reports whether the size in tokens[start:end] describes one unit
// of amount. In "3 potatoes (about 2 pounds)" it describes them all, and in
// "1 onion or 1 tsp onion powder" another food.
func (p *parser) isSizeOfEach(amount Amount, sizeUnit Unit, start, end int) bool {
	isKitchenMeasure := sizeUnit == Cup || sizeUnit == Tablespoon || sizeUnit == Teaspoon
	following := p.getToken(end)
	if isKitchenMeasure || (following.kind != kindNone && following.text != ",") {
		return false
	}
	isUnqualified := p.getText(start) != "(" && p.getText(start-1) != "," && !approximationWords[p.getText(start)]
	saysEach := slices.ContainsFunc(p.tokens[start:end], func(current token) bool { return current.text == "each" })
	return amount.GetCount() == 1 || amount.Unit.IsContainer() || isUnqualified || saysEach
}

// findSuffixUnit finds a unit that ends the first clause of a name, as in "garlic cloves, crushed".
func (p *parser) findSuffixUnit(nameIndex int) (unit Unit, unitIndex int) {
	end := nameIndex
	for end < len(p.tokens) && p.getText(end) != "," && p.getText(end) != "(" && p.getText(end) != "or" {
		end++
	}
	for strings.HasSuffix(p.getText(end-1), "ed") || strings.HasSuffix(p.getText(end-1), "ly") {
		end--
	}
	unit = unitsByWord[p.getText(end-1)]
	food, canFollowName := foodsBySuffixUnit[unit]
	if !canFollowName || end-1 <= nameIndex || unitAdjectives[p.getText(end-2)] || (food != "" && p.getText(end-2) != food) {
		return NoUnit, 0
	}
	return unit, end - 1
}

// parseExtract parses "juice of 2 lemons" as 2 of "lemons (juice)", since the lemons are what is bought.
func (p *parser) parseExtract() (Line, bool) {
	for index, current := range p.tokens {
		if current.text == "," || current.text == "(" {
			break
		}
		if !extractWords[current.text] {
			continue
		}
		start := max(p.skipLink(index+1), p.skipText(index+1, "from"))
		amount, next := p.readAmount(start)
		name := p.getName(p.skipLink(next), len(p.tokens), len(p.tokens))
		if start > index+1 && next > start && name != "" {
			return Line{Name: name + " (" + p.line[:current.end] + ")", Amount: amount.Amount}, true
		}
	}
	return Line{}, false
}

// findLaterAmount finds the first amount that follows a name, in tokens[start:end].
// If there is none, start and end are both the token count.
func (p *parser) findLaterAmount(firstIndex int) (amount parsedAmount, start, end int) {
	lastNumberIndex := len(p.tokens) - 1
	for lastNumberIndex >= 0 && !p.tokens[lastNumberIndex].isNumber() {
		lastNumberIndex--
	}
	depth := 0
	for start = firstIndex; start <= lastNumberIndex; start++ {
		switch p.getText(start) {
		case "(":
			if amount, end = p.readEnclosedAmount(start); end > start && depth == 0 {
				return amount, start, end
			}
			depth++
		case ")":
			depth--
		default:
			if depth > 0 {
				continue
			}
			if amount, end = p.readLaterAmount(start); end > start {
				return amount, start, end
			}
		}
	}
	return parsedAmount{}, len(p.tokens), len(p.tokens)
}

// readEnclosedAmount reads an amount that fills a pair of parentheses, as in "milk (2 L)".
func (p *parser) readEnclosedAmount(index int) (amount parsedAmount, next int) {
	if size, end := p.readEnclosedSize(index); end > index {
		return parsedAmount{Amount: Amount{Quantity: size.Quantity, Unit: size.Unit}}, end
	}
	if amount, next = p.readAmount(index + 1); next > index+1 && p.getText(next) == ")" && isPlausibleLaterAmount(amount) {
		return amount, next + 1
	}
	return parsedAmount{}, index
}

// readLaterAmount reads an amount after a name. A size can stand anywhere; a
// count must end the line or its clause.
func (p *parser) readLaterAmount(index int) (amount parsedAmount, next int) {
	number := p.getToken(p.skipText(p.skipWords(index, approximationWords), "x"))
	if !number.isNumber() {
		return parsedAmount{}, index
	}
	previous := p.getToken(index - 1)
	followsRatio := p.getText(index-2) == "/"
	if (previous.kind == kindDigits && !followsRatio) || (labelWords[previous.text] && previous.kind == kindSymbol) {
		return parsedAmount{}, index
	}
	amount, next = p.readAmount(index)
	if amount.Unit.IsMeasure() && previous.text != "or" && previous.text != "ou" && previous.text != "plus" {
		return amount, p.skipText(next, "each")
	}
	following := p.getToken(next)
	endsClause := following.kind == kindNone || following.text == "(" || following.text == ","
	isLabel := labelWords[previous.text] || (p.getToken(index).isAttached && previous.text != ":" && previous.text != ",")
	if !endsClause || isLabel || !isPlausibleLaterAmount(amount) {
		return parsedAmount{}, index
	}
	return amount, next
}

func isPlausibleLaterAmount(amount parsedAmount) bool {
	isCount := amount.Quantity < 1 || amount.Quantity == float64(int(amount.Quantity))
	return amount.Unit != NoUnit || amount.isMultiplier || (isCount && amount.Quantity <= maxBareTrailingCount)
}

// getName returns the line from the token at firstIndex, without tokens[gapStart:gapEnd].
func (p *parser) getName(firstIndex, gapStart, gapEnd int) string {
	name := strings.Trim(p.line[p.getToken(firstIndex).start:p.getToken(gapStart).start], nameSeparators)
	switch rest := p.line[p.getToken(gapEnd).start:]; {
	case strings.Trim(rest, nameSeparators+".") == "":
		return name
	case rest[0] == ',':
		return name + rest
	default:
		return strings.TrimSpace(name + " " + rest)
	}
}
