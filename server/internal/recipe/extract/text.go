package extract

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var markdownHeading = regexp.MustCompile(`^#{1,6} `)

// ParseText extracts a recipe from text that was typed or pasted.
func ParseText(text string) (Draft, error) {
	return parseLines(splitLines(text), 2)
}

func splitLines(text string) []string {
	return strings.Split(strings.NewReplacer("\r\n", "\n", "\r", "\n", "**", "").Replace(text), "\n")
}

// parseLines reads the first recipe of rawLines. Without a heading, its
// ingredient list must have at least minAmounts lines with an amount.
func parseLines(rawLines []string, minAmounts int) (Draft, error) {
	lines := make([]string, len(rawLines))
	for index, rawLine := range rawLines {
		lines[index] = removePrefix(bullet, removePrefix(markdownHeading, cleanText(rawLine)))
	}
	ingredients, isFound := findTextIngredients(lines, minAmounts)
	if !isFound {
		return Draft{}, ErrNoRecipe
	}
	draft := Draft{Title: findTextTitle(lines[:ingredients.start], ingredients.hasHeading), Steps: readTextSteps(lines[ingredients.end:])}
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

func findTextIngredients(lines []string, minAmounts int) (span, bool) {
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
		if list.amountCount >= minAmounts {
			list.start = findListStart(lines, index)
			return list, true
		}
		index = max(index, list.end-1)
	}
	return span{}, false
}

// findListStart includes the lines without an amount, such as "olive oil", that
// directly precede the first amount, but leaves one line for the title.
func findListStart(lines []string, firstAmountIndex int) int {
	start := firstAmountIndex
	for start > 0 && lines[start-1] != "" && countWords(lines[start-1]) <= 5 && !isMetadata(lines[start-1]) {
		start--
	}
	isOnlyTextAbove := !slices.ContainsFunc(lines[:start], hasLetter)
	if start < firstAmountIndex && (isOnlyTextAbove || !startsWithLowercase(lines[start]) && !IsSectionHeading(lines[start])) {
		return start + 1
	}
	return start
}

func readTextIngredients(lines []string, start int) span {
	list := span{start: start, end: start}
	for ; list.end < len(lines); list.end++ {
		line := lines[list.end]
		if hasAmount(removePrefix(stepNumber, line)) {
			list.amountCount++
		} else if isStepsHeading(line) || matchesHeading(endHeading, line) || isInstruction(line) || countWords(line) > 8 {
			break
		}
	}
	return list
}

// findTextTitle returns the short line nearest above the ingredients. Above an
// ingredients heading there may be an introduction, so there it returns the first.
func findTextTitle(linesAbove []string, hasHeading bool) string {
	candidates := slices.DeleteFunc(slices.Clone(linesAbove), func(line string) bool {
		return !hasWord(line) || countWords(line) > 12 || isMetadata(line) || isIngredientsHeading(line)
	})
	if !hasHeading {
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
