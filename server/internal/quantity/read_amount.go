package quantity

import "strings"

// parsedAmount is an amount with what the parser saw while reading it.
type parsedAmount struct {
	Amount
	// isMultiplier is true for "2x" and "x2", which multiply a size elsewhere in the line.
	isMultiplier bool
}

// readAmount reads a whole amount: a size, or a count with a unit and a package size.
func (p *parser) readAmount(index int) (amount parsedAmount, next int) {
	start := p.skipWords(index, approximationWords)
	if size, end := p.readSize(start); end > start {
		count, end := p.readMultiplier(end)
		_, end = p.readEnclosedSize(end)
		size, end = p.readRemainder(size, end)
		return parsedAmount{Amount: Amount{Quantity: count * size.Quantity, Unit: size.Unit}}, end
	}
	if count, end := p.readMultiplier(start); end > start {
		unit, end := p.readUnit(end)
		return parsedAmount{Amount: Amount{Quantity: count, Unit: unit}, isMultiplier: true}, end
	}
	if amount, next = p.readUncountedUnit(index); next > index {
		return amount, next
	}
	if count, end := p.readCount(start); end > start && p.skipLength(start) == start {
		if amount, end = p.readCountedUnit(count, end, index == 0); amount.Quantity > 0 {
			return amount, end
		}
	}
	return parsedAmount{}, index
}

// readMultiplier reads "x12". It returns 1 if there is none.
func (p *parser) readMultiplier(index int) (count float64, next int) {
	if p.getText(index) == "x" {
		if count, next = p.readNumber(index + 1); next > index+1 {
			return count, next
		}
	}
	return 1, index
}

// readCountedUnit reads what follows a count. The amount is zero if the count belongs to the name.
func (p *parser) readCountedUnit(count float64, index int, isLeading bool) (amount parsedAmount, next int) {
	if p.isMultipackSuffix(count, index) {
		return parsedAmount{Amount: Amount{Quantity: count}}, p.skipAttached(index, "-") + 1
	}
	amount.Quantity, amount.isMultiplier = count, p.getText(index) == "x"
	if !amount.isMultiplier && p.continuesName(index) {
		return parsedAmount{}, index
	}
	next = p.skipText(index, "x")
	sizeIndex := p.skipWords(next, unitAdjectives)
	size, sizeEnd := p.readEnclosedSize(sizeIndex)
	if sizeEnd == sizeIndex {
		size, sizeEnd = p.readSize(sizeIndex)
	}
	if sizeEnd > sizeIndex {
		_, next = p.readEnclosedSize(sizeEnd)
	}
	amount.PackageSize = size

	unitIndex := p.skipWords(p.skipLength(p.skipWords(next, unitAdjectives)), unitAdjectives)
	if unit, end := p.readUnit(unitIndex); unit != NoUnit && (!isLeading || p.isFollowedByName(end)) {
		amount.Unit, next = unit, end
		return p.readContent(amount, next)
	}
	if amount.isMultiplier && size.Quantity > 0 {
		return parsedAmount{Amount: Amount{Quantity: count * size.Quantity, Unit: size.Unit}}, next
	}
	return amount, next
}

// isMultipackSuffix reports whether the count is the content of "6-pack", "12 pack" or "12 ct".
func (p *parser) isMultipackSuffix(count float64, index int) bool {
	const minMultipackCount = 4
	wordIndex := p.skipAttached(index, "-")
	word := p.getText(wordIndex)
	return countWords[word] || ((word == "pack" || word == "pk") && (wordIndex > index || count >= minMultipackCount))
}

// continuesName reports whether the token makes the number before it part of a
// name, as in "2%", "7up", "5-spice" or "2 in 1".
func (p *parser) continuesName(index int) bool {
	const minAttachedNameLength = 4
	following := p.getToken(index)
	switch {
	case following.text == "%" || following.text == "percent" || following.text == "€" || following.text == "$":
		return true
	case !following.isAttached || p.getText(index-1) == "-":
		return false
	case following.kind == kindWord:
		return unitsByWord[following.text] == NoUnit && len(following.text) < minAttachedNameLength
	default:
		return following.text == "-" || following.text == "/" || following.text == "°" || following.text == "+"
	}
}

// readContent reads what a unit holds: the size in "can (400 g)" or "boîte de
// 400 g", or the count in "box of 6".
func (p *parser) readContent(amount parsedAmount, index int) (withContent parsedAmount, next int) {
	if amount.Unit.IsMeasure() {
		amount.PackageSize = Size{}
		return amount, index
	}
	start := p.skipLink(index)
	size, end := p.readEnclosedSize(start)
	if end == start {
		size, end = p.readSize(start)
	}
	if end > start {
		amount.PackageSize = size
		return amount, end
	}
	if start > index && amount.Unit.IsContainer() {
		if count, end := p.readCount(start); count > 1 && !p.continuesName(end) {
			return parsedAmount{Amount: Amount{Quantity: amount.GetCount() * count}}, end
		}
	}
	return amount, index
}

// readUncountedUnit reads the start of "pinch salt", "a can of beans" or "2cm piece ginger".
func (p *parser) readUncountedUnit(index int) (amount parsedAmount, next int) {
	unitIndex := p.skipWords(p.skipLength(p.skipText(p.skipText(p.skipArticle(index), "few"), "quelques")), unitAdjectives)
	unit, end := p.readUnit(unitIndex)
	isAbbreviation := len(p.getText(unitIndex)) < 3
	// A plural without a number starts a name: "sacs de courses".
	isPlural := unit != Glass && strings.HasSuffix(p.getText(unitIndex), "s") && unitIndex == index
	hasLink := !isPlural && linkWords[p.getText(end)] && (unit.IsContainer() || unit.IsMeasure() || p.getText(end) == "of")
	if index > 0 || unit == NoUnit || isAbbreviation || !p.isFollowedByName(end) || (!unitsWithoutNumber[unit] && !hasLink) {
		return parsedAmount{}, index
	}
	amount.Unit = unit
	if unit.IsMeasure() {
		amount.Quantity = 1
	}
	return p.readContent(amount, end)
}

// skipLink skips the words between an amount and a name: "of", "de" or "d'".
func (p *parser) skipLink(index int) int {
	if frenchUnitAdjectives[p.getText(index)] && linkWords[p.getText(index+1)] {
		index++
	}
	index = p.skipText(index, "each")
	if !linkWords[p.getText(index)] || (p.getText(index) == "d" && p.getText(index+1) != "'") {
		return index
	}
	return p.skipText(index+1, "'")
}

// isFollowedByName reports whether a name can start at index. In "6 cloves, crushed" the unit word is the name.
func (p *parser) isFollowedByName(index int) bool {
	_, index = p.readEnclosedSize(index)
	following := p.getToken(index)
	return following.kind != kindNone && following.text != "," && following.text != "-" &&
		(following.text != "(" || p.getText(len(p.tokens)-1) != ")")
}
