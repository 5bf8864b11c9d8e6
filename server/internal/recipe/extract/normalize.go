package extract

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// maxStepLength is about what fits one screen of Cook Mode.
const maxStepLength = 420

var (
	inlineStepNumber = regexp.MustCompile(`(?:^|[ .!])(\d{1,2})[.)] ?\p{Lu}`)
	sentenceBoundary = regexp.MustCompile(`(?:\p{Ll}{3}|\))[.!?] ?(\p{Lu})`)
)

// normalize removes list markers and empty entries, and splits run-on steps.
func (d Draft) normalize() Draft {
	var lines, steps []string
	for _, line := range d.IngredientLines {
		if line = normalizeIngredientLine(line); hasLetter(line) {
			lines = append(lines, line)
		}
	}
	if !slices.ContainsFunc(lines, func(line string) bool { return !IsSectionHeading(line) }) {
		lines = nil
	}
	for _, paragraph := range d.Steps {
		for _, step := range splitNumberedSteps(paragraph) {
			step = removePrefix(stepNumber, removePrefix(bullet, step))
			if hasLetter(step) && (countWords(step) > 2 || !isStepsHeading(step)) {
				steps = append(steps, splitLongStep(step)...)
			}
		}
	}
	d.Title, _, _ = strings.Cut(d.Title, " | ")
	d.IngredientLines, d.Steps = lines, steps
	return d
}

// normalizeIngredientLine removes what templates add: "2 cup(s)", "((a note))".
func normalizeIngredientLine(line string) string {
	if heading := removePrefix(markdownHeading, line); heading != line {
		return strings.TrimRight(heading, " :") + ":"
	}
	line = removePrefix(bullet, line)
	if strings.HasPrefix(line, "1 ") {
		line = strings.ReplaceAll(line, "(s)", "")
	}
	line = strings.ReplaceAll(line, "(s)", "s")
	if name, note, hasNote := strings.Cut(line, "(("); hasNote && strings.HasSuffix(note, "))") {
		return name + "(" + strings.TrimSuffix(note, ")")
	}
	return line
}

// splitNumberedSteps splits "1. Chop. 2. Fry." where the numbers count up from 1.
func splitNumberedSteps(paragraph string) []string {
	if !strings.HasPrefix(paragraph, "1") {
		return []string{paragraph}
	}
	var steps []string
	start := 0
	for _, match := range inlineStepNumber.FindAllStringSubmatchIndex(paragraph, -1) {
		if paragraph[match[2]:match[3]] == strconv.Itoa(len(steps)+2) {
			steps = append(steps, strings.TrimSpace(paragraph[start:match[2]]))
			start = match[2]
		}
	}
	return append(steps, paragraph[start:])
}

// splitLongStep splits a step that exceeds maxStepLength between sentences.
func splitLongStep(step string) []string {
	if len(step) <= maxStepLength {
		return []string{step}
	}
	const minPartLength = maxStepLength / 2
	var parts []string
	start := 0
	for _, match := range sentenceBoundary.FindAllStringSubmatchIndex(step, -1) {
		if end := match[2]; end-start >= minPartLength && len(step)-end >= minPartLength/2 {
			parts = append(parts, strings.TrimSpace(step[start:end]))
			start = end
		}
	}
	return append(parts, step[start:])
}
