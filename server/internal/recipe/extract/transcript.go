package extract

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// columnGap is a run of spaces, or the full stop of one ingredient before the amount of another.
	columnGap = regexp.MustCompile(`\S( {3,}|\t)\S|\pL{3}[.,]( +)(?:\S{0,2}\d\S?|lg) \pL`)
	// illegibleFraction is what OCR makes of "½" or "¼": a singular measure never follows a number above 1.
	illegibleFraction = regexp.MustCompile(`^([\d%¥‘'Vl¢]{1,2}[%g¢]|[1-4¥‘'Vl][2-9]|[%¥])[ .]+((?:[ce]up|c|¢|teaspoon|tablespoon|pint)(?: .*)?)$`)
	// illegibleMixedNumber is what OCR makes of "1½".
	illegibleMixedNumber = regexp.MustCompile(`^([1-9])(?:[14]?[%¥$]|1[46]|[1-3]g) +((?:cups|c|¢|teaspoons|tablespoons) .*)$`)
	misreadUnits         = strings.NewReplacer(" Ibs", " lbs", " Ib ", " lb ", " Ib.", " lb.", " eup", " cup", " c¢ ", " c ", " ¢ ", " c ")
	misreadOne           = regexp.MustCompile(`^[lI|] ?(c|t|T|cup|tsp|tbsp|teaspoon|tablespoon|egg|can|lb|kg) `)
)

// ParseTranscript extracts the first recipe from the OCR text of a photo. Since
// a photo may show anything, it needs more evidence than ParseText.
func ParseTranscript(transcript string) (Draft, error) {
	lines := unfoldColumns(splitLines(transcript))
	var repairedLines []string
	for index, line := range lines {
		line = misreadOne.ReplaceAllString(misreadUnits.Replace(cleanText(line)), "1 $1 ")
		if lines[index] = repairFraction(line); lines[index] != line {
			repairedLines = append(repairedLines, trimIngredient(lines[index]))
		}
	}
	draft, err := parseLines(lines, photoLayout)
	if err != nil {
		return Draft{}, err
	}
	if len(draft.Steps) == 0 && !slices.ContainsFunc(draft.IngredientLines, measurement.MatchString) || isReceipt(draft.IngredientLines) {
		return Draft{}, ErrNoRecipe
	}
	for index, line := range draft.IngredientLines {
		draft.IngredientLines[index] = trimIngredient(line)
		if slices.Contains(repairedLines, draft.IngredientLines[index]) {
			draft.UncertainLines = append(draft.UncertainLines, draft.IngredientLines[index])
		}
	}
	return draft, nil
}

var trailingPrice = regexp.MustCompile(`\d[.,]\d\d ?[A-Z€$£]?$`)

func isReceipt(lines []string) bool {
	priceCount := 0
	for _, line := range lines {
		if trailingPrice.MatchString(line) {
			priceCount++
		}
	}
	return priceCount*3 > len(lines)
}

func trimIngredient(line string) string {
	return strings.TrimRight(line, " .,;¢|")
}

// repairFraction replaces an illegible fraction by the most likely one.
func repairFraction(line string) string {
	if match := illegibleMixedNumber.FindStringSubmatch(line); match != nil {
		return match[1] + " 1/2 " + match[2]
	}
	match := illegibleFraction.FindStringSubmatch(line)
	switch {
	case match == nil:
		return line
	case match[1] == "34":
		return "3/4 " + match[2]
	case strings.HasSuffix(match[1], "4"):
		return "1/4 " + match[2]
	default:
		return "1/2 " + match[2]
	}
}

// unfoldColumns turns each run of two-column rows into the left column followed by the right.
func unfoldColumns(rows []string) []string {
	var lines, rightColumn []string
	for _, row := range rows {
		left, right, hasColumns := splitColumns(row)
		if hasColumns {
			lines, rightColumn = append(lines, left), append(rightColumn, right)
			continue
		}
		if len(rightColumn) > 0 && strings.TrimSpace(row) == "" {
			continue
		}
		lines, rightColumn = append(append(lines, rightColumn...), row), nil
	}
	return append(lines, rightColumn...)
}

// splitColumns keeps "200 g   flour" whole, since its left cell is only an amount.
func splitColumns(row string) (left, right string, hasColumns bool) {
	for _, match := range columnGap.FindAllStringSubmatchIndex(row, 4) {
		gapEnd := max(match[3], match[5])
		left, right = cleanText(row[:gapEnd]), cleanText(row[gapEnd:])
		hasTwoNames := hasWord(measurement.ReplaceAllString(left, "")) && hasWord(measurement.ReplaceAllString(right, ""))
		isWideGap := match[3] >= 0
		if hasTwoNames && !isInstruction(left) && (hasAmount(repairFraction(left)) || isWideGap && hasAmount(repairFraction(right))) {
			return left, right, true
		}
	}
	return "", "", false
}
