package extract

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	markdownHeading = regexp.MustCompile(`^#{1,6} `)
	// listComma separates ingredients on one line; a decimal comma has no space after it.
	listComma = regexp.MustCompile(`[,;] `)
)

// layout holds what differs between typed text and a photographed page.
type layout struct {
	// minAmountCount is the number of lines with an amount that a list without a heading needs.
	minAmountCount int
	// startsWithTitle is false where the end of another recipe may come first.
	startsWithTitle bool
}

var (
	typedLayout = layout{minAmountCount: 2, startsWithTitle: true}
	photoLayout = layout{minAmountCount: minAmountCount}
)

// ParseText extracts a recipe from text that was typed or pasted.
func ParseText(text string) (Draft, error) {
	return parseLines(splitLines(text), typedLayout)
}

func splitLines(text string) []string {
	return strings.Split(strings.NewReplacer("\r\n", "\n", "\r", "\n", "**", "").Replace(text), "\n")
}

// splitInlineHeading puts the heading of "Ingredients: 2 eggs, salt" and each entry on its own line.
func splitInlineHeading(line string) []string {
	heading, content, _ := strings.Cut(line, ":")
	switch content = strings.TrimSpace(content); {
	case content == "" || isMetadata(line) || isMetadata(content):
		return []string{line}
	case isIngredientsHeading(heading):
		return append([]string{heading}, listComma.Split(content, -1)...)
	case isStepsHeading(heading):
		return []string{heading, content}
	default:
		return []string{line}
	}
}

// parseLines reads the first recipe of rawLines.
func parseLines(rawLines []string, layout layout) (Draft, error) {
	var lines []string
	for _, rawLine := range rawLines {
		lines = append(lines, splitInlineHeading(removePrefix(bullet, removePrefix(markdownHeading, cleanText(rawLine))))...)
	}
	ingredients, isFound := findTextIngredients(lines, layout)
	if !isFound {
		return Draft{}, ErrNoRecipe
	}
	draft := Draft{
		Title: findTextTitle(lines[:ingredients.start], layout.startsWithTitle || ingredients.hasHeading),
		Steps: readTextSteps(lines[ingredients.end:]),
	}
	for _, line := range lines[ingredients.start:ingredients.end] {
		if !isMetadata(line) {
			draft.IngredientLines = append(draft.IngredientLines, removePrefix(stepNumber, line))
		}
	}
	for _, line := range lines {
		if draft.Servings == 0 {
			draft.Servings = findServings([]block{{text: line}})
		}
	}
	if draft = draft.normalize(); len(draft.IngredientLines) == 0 {
		return Draft{}, ErrNoRecipe
	}
	return draft, nil
}

func findTextIngredients(lines []string, layout layout) (span, bool) {
	if index := slices.IndexFunc(lines, isIngredientsHeading); index >= 0 {
		list := readTextIngredients(lines, index+1)
		list.hasHeading = true
		return list, true
	}
	for index := 0; index < len(lines); index++ {
		isTitle := index == 0 && len(lines) > 1 && (lines[1] == "" || !strings.ContainsFunc(lines[0], unicode.IsNumber))
		if !hasAmount(lines[index]) || isTitle && !measurement.MatchString(lines[index]) {
			continue
		}
		list := readTextIngredients(lines, index)
		if list.amountCount >= layout.minAmountCount {
			list.start = findListStart(lines, index, layout)
			return list, true
		}
		index = max(index, list.end-1)
	}
	return span{}, false
}

// findListStart includes the lines without an amount, such as "olive oil", that
// directly precede the first amount, but leaves one line for the title.
func findListStart(lines []string, firstAmountIndex int, layout layout) int {
	start := firstAmountIndex
	for start > 0 && lines[start-1] != "" && countWords(lines[start-1]) <= 5 && !isMetadata(lines[start-1]) {
		start--
	}
	if start == firstAmountIndex {
		return start
	}
	hasTextAbove := slices.ContainsFunc(lines[:start], hasLetter)
	if hasTextAbove && (layout.startsWithTitle || startsWithLowercase(lines[start]) || IsSectionHeading(lines[start])) {
		return start
	}
	return start + 1
}

func readTextIngredients(lines []string, start int) span {
	list := span{start: start, end: start}
	for ; list.end < len(lines); list.end++ {
		line := lines[list.end]
		if hasAmount(removePrefix(stepNumber, line)) {
			list.amountCount++
			continue
		}
		precedesAmount := !endsSentence(line) && list.end+1 < len(lines) && leadingAmount.MatchString(lines[list.end+1]) &&
			hasAmount(removePrefix(stepNumber, lines[list.end+1]))
		isProse := isInstruction(line) || countWords(line) > 8
		if isStepsHeading(line) || matchesHeading(endHeading, line) || isProse && !precedesAmount {
			break
		}
	}
	return list
}

// findTextTitle returns the first short line above the ingredients, or else the nearest.
func findTextTitle(linesAbove []string, isFirst bool) string {
	candidates := slices.DeleteFunc(slices.Clone(linesAbove), func(line string) bool {
		return !hasWord(line) || countWords(line) > 12 || isMetadata(line) || isIngredientsHeading(line)
	})
	if !isFirst {
		slices.Reverse(candidates)
	}
	return strings.TrimRight(getFirst(candidates), " .:")
}

var word = regexp.MustCompile(`\pL{3}`)

func hasWord(line string) bool {
	return word.MatchString(line)
}

func startsWithLowercase(line string) bool {
	character, _ := utf8.DecodeRuneInString(line)
	return unicode.IsLower(character)
}

// readTextSteps joins wrapped lines into steps, up to the notes or the next recipe.
func readTextSteps(lines []string) []string {
	var steps [][]string
	previousLine := ""
	for index, line := range lines {
		startsParagraph := previousLine == "" || endsSentence(previousLine)
		if len(steps) > 0 && startsParagraph && (matchesHeading(endHeading, line) || startsRecipe(lines[index:])) {
			break
		}
		switch {
		case !hasWord(line) && startsParagraph, isStepsHeading(line) && countWords(line) <= 2, matchesHeading(metadataLine, line) && startsParagraph:
			line = ""
		case len(steps) > 0 && continuesStep(steps[len(steps)-1], line, previousLine == ""):
			steps[len(steps)-1] = append(steps[len(steps)-1], line)
		default:
			steps = append(steps, []string{line})
		}
		previousLine = line
	}
	texts := make([]string, len(steps))
	for index, stepLines := range steps {
		texts[index] = joinWrappedLines(stepLines)
	}
	return texts
}

func endsSentence(line string) bool {
	return strings.HasSuffix(line, ".") || strings.HasSuffix(line, "!")
}

// continuesStep tells a wrapped line from a new step, as typed one per line.
func continuesStep(stepLines []string, line string, followsBlankLine bool) bool {
	const minWrappedLength = 35
	lastLine := stepLines[len(stepLines)-1]
	if matchesHeading(stepNumber, line[:min(len(line), 12)]) || endsSentence(lastLine) && !startsWithLowercase(line) {
		return false
	}
	if startsWithLowercase(line) {
		return len(lastLine) >= minWrappedLength && !endsSentence(lastLine) || !followsBlankLine && !isInstruction(line)
	}
	return !followsBlankLine && len(lastLine) >= minWrappedLength && !cookingVerb.MatchString(line)
}

// startsRecipe reports whether lines start with a title and two ingredients.
func startsRecipe(lines []string) bool {
	if lines[0] == "" || countWords(lines[0]) > 6 || isInstruction(lines[0]) {
		return false
	}
	nextLines := slices.DeleteFunc(slices.Clone(lines[1:min(len(lines), 6)]), func(line string) bool { return line == "" })
	return len(nextLines) >= 2 && (isIngredientsHeading(nextLines[0]) || hasAmount(nextLines[0]) && !isInstruction(nextLines[1]))
}

func joinWrappedLines(lines []string) string {
	var text strings.Builder
	for index, line := range lines {
		if stem, isHyphenated := strings.CutSuffix(line, "-"); isHyphenated && index+1 < len(lines) && startsWithLowercase(lines[index+1]) {
			text.WriteString(stem)
		} else {
			text.WriteString(line + " ")
		}
	}
	return strings.TrimSpace(text.String())
}
