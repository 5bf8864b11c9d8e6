package extract

import "strings"

// span is a range of blocks that may be the ingredient list.
type span struct {
	start, end  int
	amountCount int
	hasHeading  bool
}

// Without a heading, a list needs this many amounts to count as ingredients.
const minAmountCount = 3

// findIngredients returns the most convincing ingredient list: one under a
// heading if there is any, and the one with the most amounts among those.
// The span is empty if there is none.
func findIngredients(blocks []block) span {
	var best span
	for index := 0; index < len(blocks); {
		if !isIngredientsHeading(blocks[index].text) {
			index++
			continue
		}
		candidate := readIngredientSection(blocks, index+1)
		if candidate.amountCount > best.amountCount {
			best = candidate
		}
		index = max(candidate.end, index+1)
	}
	if best.amountCount >= 2 || best.amountCount == 1 && best.end < len(blocks) && isStepsHeading(blocks[best.end].text) {
		return best
	}
	best = span{}
	for index := 0; index < len(blocks); {
		candidate := readIngredientRun(blocks, index)
		if candidate.amountCount >= minAmountCount && candidate.amountCount > best.amountCount && hasMeasurement(blocks[candidate.start:candidate.end]) {
			best = candidate
		}
		index = max(candidate.end, index+1)
	}
	// The list may begin with lines that have no amount.
	for best.start > 0 && blocks[best.start].list != nil && blocks[best.start-1].list == blocks[best.start].list && blocks[best.start].list.tag != "table" {
		best.start--
	}
	return best
}

// readIngredientSection reads from start, which follows a heading, to the next section.
func readIngredientSection(blocks []block, start int) span {
	const maxGapLength = 8
	section := span{start: start, end: start, hasHeading: true}
	heading, lastAmountIndex := blocks[start-1], start
	for index := start; index < len(blocks); index++ {
		current := blocks[index]
		isInList := current.list != nil && current.list == blocks[lastAmountIndex].list
		if hasAmount(current.text) && (current.headingLevel == 0 || current.headingLevel == boldLevel || isInList) {
			section.amountCount++
			lastAmountIndex = index
		} else if !isInList || current.headingLevel > 0 {
			isSiblingSection := current.headingLevel > 0 && current.headingLevel <= heading.headingLevel &&
				!isIngredientsHeading(current.text) && !startsAmountList(blocks[index+1:])
			isPastList := section.amountCount > 0 && (isInstruction(current.text) || matchesHeading(endHeading, current.text) || isSiblingSection)
			if isStepsHeading(current.text) || isPastList || index-lastAmountIndex > maxGapLength {
				break
			}
		}
		if current.headingLevel == 0 {
			section.end = index + 1
		}
	}
	return section
}

func startsAmountList(blocks []block) bool {
	return len(blocks) > 0 && blocks[0].headingLevel == 0 && hasAmount(blocks[0].text)
}

// readIngredientRun reads consecutive short lines, of which the first has an amount.
func readIngredientRun(blocks []block, start int) span {
	const maxGapLength = 3
	run, gapLength := span{start: start, end: start}, 0
	for index := start; index < len(blocks) && gapLength <= maxGapLength; index++ {
		current := blocks[index]
		switch {
		case hasAmount(current.text) && !current.isLink:
			run.amountCount++
			run.end, gapLength = index+1, 0
		case index == start || isInstruction(current.text) || isStepsHeading(current.text) || matchesHeading(endHeading, current.text):
			return run
		default:
			gapLength++
			if run.end == index && current.headingLevel == 0 && current.list == blocks[index-1].list {
				run.end++
			}
		}
	}
	return run
}

func hasMeasurement(blocks []block) bool {
	for _, block := range blocks {
		if measurement.MatchString(block.text) {
			return true
		}
	}
	return false
}

func readIngredientLines(blocks []block) []string {
	var lines []string
	for _, block := range blocks {
		switch {
		case isMetadata(block.text) || isInstruction(block.text) && block.list == nil:
		case block.headingLevel > 0 && !hasAmount(block.text):
			lines = append(lines, strings.TrimRight(block.text, " :")+":")
		default:
			lines = append(lines, block.text)
		}
	}
	return lines
}

// findSteps returns the lines under the first steps heading after the
// ingredients, or else under any, or else the prose after the ingredients.
func findSteps(blocks []block, ingredients span) []string {
	for offset := range blocks {
		index := (ingredients.end + offset) % len(blocks)
		if isStepsHeading(blocks[index].text) && !blocks[index].isLink {
			if steps := readSteps(blocks[index+1:], blocks[index].headingLevel); len(steps) > 0 {
				return steps
			}
		}
	}
	if ingredients.end == 0 {
		return nil
	}
	return readSteps(blocks[ingredients.end:], 0)
}

// readSteps stops at a closing heading, a heading of headingLevel or above, or a run of lines that are not prose.
func readSteps(blocks []block, headingLevel int) []string {
	const maxGapLength = 5
	var steps []string
	gapLength := 0
	for _, current := range blocks {
		isSiblingSection := current.headingLevel > 0 && current.headingLevel <= headingLevel && current.headingLevel != boldLevel &&
			!matchesHeading(stepNumber, current.text)
		isClosing := isSiblingSection || matchesHeading(endHeading, current.text)
		if gapLength > maxGapLength || isIngredientsHeading(current.text) || (isClosing && len(steps) > 0) {
			break
		}
		isProse := countWords(current.text) >= 5 || strings.HasSuffix(current.text, ".") || strings.HasSuffix(current.text, "。") || isInstruction(current.text)
		if isProse && current.headingLevel == 0 && !current.isLink && !matchesHeading(metadataLine, current.text) {
			steps, gapLength = append(steps, current.text), 0
		} else {
			gapLength++
		}
	}
	return steps
}
