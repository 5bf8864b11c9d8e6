package extract

import (
	"html"
	"regexp"
	"strings"
)

// block is one line of visible text.
type block struct {
	text string
	// headingLevel is 1 to 6 for h1 to h6, boldLevel for a line that is all bold, and otherwise 0.
	headingLevel int
	// list is the list or table that the line is an item of.
	list *node
	// isLink is true if all of the line's text is inside links.
	isLink bool
	// sharedDepth is the depth of the deepest element that holds both this line and the previous one.
	sharedDepth int
}

const boldLevel = 7

var (
	blockTags = newSet("address article blockquote br dd details div dl dt fieldset figure h1 h2 h3 h4 h5 h6 header hr " +
		"li main ol p pre section summary table tr ul")
	nonContentTags = newSet("aside button figcaption footer iframe nav noscript select svg template textarea title")
	headingLevels  = map[string]int{"h1": 1, "h2": 2, "h3": 3, "h4": 4, "h5": 5, "h6": 6, "b": boldLevel, "strong": boldLevel}
	markupTag      = regexp.MustCompile(`</?[a-zA-Z][^<>]*>`)
)

// blockReader flattens a tree into blocks.
type blockReader struct {
	blocks  []block
	current block
	text    strings.Builder
	hasText bool
	// depth is that of the element being read, and minDepth the lowest since the last text.
	depth, minDepth int
}

func readBlocks(root *node) []block {
	var reader blockReader
	reader.readChildren(root, block{}, false)
	reader.endBlock()
	return reader.blocks
}

// readChildren gives the text below parent the properties of style. Inside a
// compact item, nested block elements do not start a new line.
func (r *blockReader) readChildren(parent *node, style block, isCompactItem bool) {
	r.depth++
	for _, child := range parent.children {
		switch {
		case child.tag == "":
			r.appendText(child.text, style)
		case nonContentTags[child.tag]:
		case blockTags[child.tag] && !isCompactItem:
			r.endBlock()
			r.readChildren(child, inheritStyle(style, child), checkCompactItem(child))
			r.endBlock()
		default:
			if blockTags[child.tag] || child.tag == "td" || child.tag == "th" {
				r.text.WriteByte(' ')
			}
			r.readChildren(child, inheritStyle(style, child), isCompactItem)
		}
	}
	r.depth--
	r.minDepth = min(r.minDepth, r.depth)
}

// checkCompactItem reports whether element is a list item or table row that
// holds one entry, such as an amount and a name in separate cells.
func checkCompactItem(element *node) bool {
	if element.tag != "li" && element.tag != "tr" {
		return false
	}
	isCompact, lineBreakCount := true, 0
	element.visitElements(func(descendant *node) bool {
		if descendant.tag == "br" || descendant.tag == "p" {
			lineBreakCount++
		}
		if descendant.tag == "li" || descendant.tag == "tr" || lineBreakCount > 3 {
			isCompact = false
		}
		return isCompact
	})
	return isCompact
}

func inheritStyle(style block, element *node) block {
	switch {
	case element.tag == "ul" || element.tag == "ol" || element.tag == "table":
		style.list = element
	case element.tag == "a":
		style.isLink = true
	case style.headingLevel == 0:
		style.headingLevel = headingLevels[element.tag]
	}
	return style
}

func (r *blockReader) appendText(text string, style block) {
	r.text.WriteString(text)
	if strings.Trim(text, " \t\r\n\u00a0:") == "" {
		return
	}
	if !r.hasText {
		r.current, r.hasText = style, true
		r.current.sharedDepth = r.minDepth
	}
	r.minDepth = r.depth
	r.current.isLink = r.current.isLink && style.isLink
	if style.headingLevel == 0 {
		r.current.headingLevel = 0
	}
}

func (r *blockReader) endBlock() {
	if r.hasText {
		if r.current.text = cleanText(r.text.String()); r.current.text != "" {
			r.blocks = append(r.blocks, r.current)
		}
	}
	r.text.Reset()
	r.hasText = false
}

func readLines(element *node) []string {
	var lines []string
	for _, block := range readBlocks(element) {
		lines = append(lines, block.text)
	}
	return lines
}

// splitMarkup returns the lines of a string that may hold HTML and character references.
func splitMarkup(markup string) []string {
	// Publishing tools often escape text that is already escaped.
	text := html.UnescapeString(html.UnescapeString(markup))
	if markupTag.MatchString(text) {
		return readLines(parseTree([]byte(strings.ReplaceAll(text, "\n", "<br>"))))
	}
	var lines []string
	for line := range strings.Lines(text) {
		if line = cleanText(line); line != "" {
			lines = append(lines, line)
		}
	}
	return lines
}

func stripMarkup(markup string) string {
	return strings.Join(splitMarkup(markup), " ")
}
