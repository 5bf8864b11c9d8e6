package extract

import (
	"cmp"
	"slices"
	"strings"
	"unicode"
)

// ParsePage extracts the recipe of a UTF-8 HTML page. It prefers JSON-LD, and
// takes what that lacks from microdata, then from the page's headings and lists.
func ParsePage(page []byte) (Draft, error) {
	draft := extractJSONLD(page).normalize()
	if !draft.isComplete() {
		document := parseTree(page)
		draft = draft.fillFrom(extractMicrodata(document).normalize())
		if !draft.isComplete() {
			draft = draft.fillFrom(extractVisibleText(document).normalize())
		}
		draft.ImageURL = cmp.Or(draft.ImageURL, getMetaContent(document, "og:image"))
	}
	if len(draft.IngredientLines) == 0 {
		return Draft{}, ErrNoRecipe
	}
	return draft, nil
}

func (d Draft) isComplete() bool {
	return d.Title != "" && len(d.IngredientLines) > 1 && d.countAmounts() > 0 && len(d.Steps) > 0
}

func (d Draft) countAmounts() int {
	amountCount := 0
	for _, line := range d.IngredientLines {
		if strings.ContainsFunc(line, unicode.IsNumber) {
			amountCount++
		}
	}
	return amountCount
}

func (d Draft) fillFrom(other Draft) Draft {
	d.Title = cmp.Or(d.Title, other.Title)
	d.Servings = cmp.Or(d.Servings, other.Servings)
	d.ImageURL = cmp.Or(d.ImageURL, other.ImageURL)
	// Some markup has the whole list on one line, or names without their amounts.
	isUnseparated := len(d.IngredientLines) <= 1 && len(other.IngredientLines) > len(d.IngredientLines)
	lacksAmounts := d.countAmounts() == 0 && len(other.IngredientLines) < 2*len(d.IngredientLines) &&
		2*other.countAmounts() >= len(d.IngredientLines) && other.mentionsMost(d.IngredientLines)
	if isUnseparated || lacksAmounts {
		d.IngredientLines = other.IngredientLines
	}
	if len(d.Steps) == 0 {
		d.Steps = other.Steps
	}
	return d
}

// mentionsMost reports whether the ingredient lines contain most of the first few names.
func (d Draft) mentionsMost(names []string) bool {
	const sampleSize = 10
	text := strings.ToLower(strings.Join(d.IngredientLines, "\n"))
	sample := names[:min(len(names), sampleSize)]
	mentionCount := 0
	for _, name := range sample {
		if strings.Contains(text, strings.ToLower(name)) {
			mentionCount++
		}
	}
	return 2*mentionCount > len(sample)
}

// joinAmountBlocks joins an amount that has a line of its own to its name: the
// neighbor that is closer in the tree, or the next line if they are equally close.
func joinAmountBlocks(blocks []block) []block {
	var joined []block
	for index := 0; index < len(blocks); index++ {
		current, next := blocks[index], block{}
		if index+1 < len(blocks) {
			next = blocks[index+1]
		}
		current.text = removePrefix(bullet, current.text)
		isAmount := isBareAmount(current.text)
		switch {
		case isAmount && index > 0 && current.sharedDepth > next.sharedDepth && isUnmeasuredName(joined[len(joined)-1], current):
			joined[len(joined)-1].text += " " + current.text
		case isAmount && isBareName(next.text):
			current.text, current.headingLevel = current.text+" "+next.text, next.headingLevel
			joined = append(joined, current)
			index++
		default:
			joined = append(joined, current)
		}
	}
	return joined
}

// isUnmeasuredName reports whether previous is a name that shares its own element with amount.
func isUnmeasuredName(previous, amount block) bool {
	return amount.sharedDepth > previous.sharedDepth && previous.headingLevel == 0 && isBareName(previous.text) && !hasAmount(previous.text)
}

func extractVisibleText(document *node) Draft {
	blocks := joinAmountBlocks(readBlocks(document))
	ingredients := findIngredients(blocks)
	draft := Draft{
		Title:           findPageTitle(document, blocks),
		Servings:        findServings(blocks),
		IngredientLines: readIngredientLines(blocks[ingredients.start:ingredients.end]),
		Steps:           findSteps(blocks, ingredients),
	}
	if !ingredients.hasHeading && len(draft.Steps) == 0 {
		draft.IngredientLines = nil
	}
	return draft
}

// findPageTitle prefers a heading that the document's title repeats, since the
// first h1 may be the site's name and the document's title has a suffix.
func findPageTitle(document *node, blocks []block) string {
	documentTitle := getMetaContent(document, "og:title")
	if titles := document.findElements(func(element *node) bool { return element.tag == "title" }); documentTitle == "" && len(titles) > 0 {
		documentTitle = getFirst(readLines(titles[0]))
	}
	for _, separator := range []string{" | ", " - ", " – ", " — "} {
		documentTitle, _, _ = strings.Cut(documentTitle, separator)
	}
	headings := slices.DeleteFunc(slices.Clone(blocks), func(block block) bool { return block.headingLevel == 0 || block.headingLevel > 3 })
	slices.SortStableFunc(headings, func(left, right block) int { return left.headingLevel - right.headingLevel })
	searchText := strings.ToLower(documentTitle[:min(len(documentTitle), 2*maxHeadingLength)])
	for _, heading := range headings {
		if len(heading.text)*2 >= len(searchText) && strings.Contains(searchText, strings.ToLower(heading.text)) {
			return heading.text
		}
	}
	for _, heading := range headings {
		if heading.headingLevel == 1 && !heading.isLink {
			return heading.text
		}
	}
	return documentTitle
}

func getMetaContent(document *node, property string) string {
	elements := findProperties(document, property)
	if len(elements) == 0 {
		return ""
	}
	return cleanText(elements[0].getAttribute("content"))
}
