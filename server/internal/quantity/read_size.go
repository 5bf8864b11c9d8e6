package quantity

// readUnit reads a unit of one or more words, with the period of an abbreviation.
func (p *parser) readUnit(index int) (unit Unit, next int) {
	current := p.getToken(index)
	if current.kind != kindWord || p.startsPhrase(index, namesStartingWithUnit) || p.startsPhrase(index-1, namesEndingWithUnit) {
		return NoUnit, index
	}
	unit, next = unitsByWord[current.text], p.skipAttached(index+1, ".")
	switch {
	case (current.text == "fl" || current.text == "fluid") && unitsByWord[p.getText(next)] == Ounce:
		return FluidOunce, p.skipAttached(next+1, ".")
	case frenchSpoonWords[current.text]:
		spoonIndex := p.skipAttached(p.skipText(p.skipWords(next, frenchUnitAdjectives), "a"), ".")
		if spoon := frenchSpoonsByWord[p.getText(spoonIndex)]; spoon != NoUnit {
			return spoon, p.skipAttached(spoonIndex+1, ".")
		}
	case p.line[current.start:current.end] == "T":
		unit = Tablespoon
	}
	// The apostrophe of "l'huile" makes the "l" an article.
	if unit == NoUnit || p.getText(next) == "'" {
		return NoUnit, index
	}
	if p.getText(next) == "(" && p.getText(next+1) == "s" && p.getText(next+2) == ")" {
		next += 3
	}
	return unit, next
}

// readSize reads a mass or volume such as "400g", "8-ounce" or "1 lb 4 oz",
// and skips its equivalent in "100g/3½oz".
func (p *parser) readSize(index int) (size Size, next int) {
	size, next = p.readSingleSize(index)
	if next == index {
		return Size{}, index
	}
	fraction, next := p.readAddedFraction(p.skipUpperBound(size, next))
	size.Quantity += fraction
	size, next = p.readRemainder(size, next)
	for p.getText(next) == "/" || p.getText(next) == "|" {
		_, end := p.readSize(next + 1)
		if end == next+1 {
			break
		}
		next = end
	}
	return size, next
}

func (p *parser) readSingleSize(index int) (size Size, next int) {
	value, next := p.readCount(index)
	if next == index {
		return Size{}, index
	}
	unit, next := p.readUnit(p.skipWords(p.skipAttached(next, "-"), unitAdjectives))
	if !unit.IsMeasure() {
		return Size{}, index
	}
	return Size{Quantity: value, Unit: unit}, next
}

// skipUpperBound skips the second half of a range that repeats its unit, as in "500g-1kg".
func (p *parser) skipUpperBound(lowerBound Size, index int) int {
	if rangeWords[p.getText(index)] {
		if upperBound, end := p.readSingleSize(index + 1); end > index+1 && upperBound.Unit.IsMass() == lowerBound.Unit.IsMass() {
			return end
		}
	}
	return index
}

// readRemainder adds the second part of "1 lb 4 oz" or "1 cup plus 2 tbsp" to size.
func (p *parser) readRemainder(size Size, index int) (sum Size, next int) {
	start := p.skipText(p.skipText(p.skipText(index, "plus"), "+"), "and")
	remainder, end := p.readSingleSize(start)
	isImplicitSum := (size.Unit == Pound && remainder.Unit == Ounce) || (size.Unit == Kilogram && remainder.Unit == Gram)
	converted, isConvertible := Convert(remainder.Quantity, remainder.Unit, size.Unit, p.locale.Region)
	if !isConvertible || (start == index && (!isImplicitSum || p.getText(index-1) == ")")) {
		return size, index
	}
	size.Quantity += converted
	return size, end
}

// readEnclosedSize reads a size in parentheses, such as "(about 8 ounces each)".
func (p *parser) readEnclosedSize(index int) (size Size, next int) {
	if p.getText(index) != "(" {
		return Size{}, index
	}
	start := p.skipWords(p.skipText(index+1, "each"), approximationWords)
	size, next = p.readSize(start)
	if next == start {
		return Size{}, index
	}
	next = p.skipText(p.skipText(p.skipText(next, "each"), "chacun"), "chacune")
	if p.getText(next) != ")" {
		return Size{}, index
	}
	return size, next + 1
}

// skipLength skips a dimension such as "2cm/1in", "1/2-inch-thick" or "(6 inch)".
func (p *parser) skipLength(index int) int {
	start := p.skipText(index, "(")
	_, next := p.readRange(start)
	wordIndex := p.skipAttached(next, "-")
	if next == start || !lengthWords[p.getText(wordIndex)] {
		return index
	}
	next = p.skipWords(p.skipAttached(p.skipAttached(wordIndex+1, "."), "-"), unitAdjectives)
	if p.getText(next) == "/" {
		next = p.skipLength(next + 1)
	}
	return p.skipText(next, ")")
}
