package extract

import (
	"bytes"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// maxTreeDepth bounds the cost of an end tag and the recursion over the tree.
const maxTreeDepth = 128

// node is an element, or text if tag is empty.
type node struct {
	tag        string
	text       string
	attributes []html.Attribute
	children   []*node
}

func newSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

var (
	voidTags       = newSet("area base br col embed hr img input link meta param source track wbr")
	siblingTags    = newSet("p li dt dd tr td th option")
	usedAttributes = newSet("class id itemprop itemscope itemtype content property src href role")
)

// parseTree builds a tree with at most one node per token. html.Parse does not
// have that bound: it clones unclosed formatting elements into every later
// paragraph, so a hostile page within the size limit could exhaust memory.
func parseTree(page []byte) *node {
	openElements := []*node{{tag: "document"}}
	tokenizer := html.NewTokenizer(bytes.NewReader(page))
	for {
		parent := openElements[len(openElements)-1]
		switch tokenType := tokenizer.Next(); tokenType {
		case html.ErrorToken:
			return openElements[0]
		case html.TextToken:
			if parent.tag != "script" && parent.tag != "style" {
				parent.children = append(parent.children, &node{text: string(tokenizer.Text())})
			}
		case html.StartTagToken, html.SelfClosingTagToken:
			element := readElement(tokenizer)
			openElements = closeImpliedElements(openElements, element.tag)
			parent = openElements[len(openElements)-1]
			parent.children = append(parent.children, element)
			if tokenType == html.StartTagToken && !voidTags[element.tag] && len(openElements) < maxTreeDepth {
				openElements = append(openElements, element)
			}
		case html.EndTagToken:
			name, _ := tokenizer.TagName()
			openElements = closeElement(openElements, atom.String(name))
		case html.CommentToken, html.DoctypeToken:
		}
	}
}

func readElement(tokenizer *html.Tokenizer) *node {
	name, hasAttribute := tokenizer.TagName()
	element := &node{tag: atom.String(name)}
	for hasAttribute {
		var key, value []byte
		key, value, hasAttribute = tokenizer.TagAttr()
		if usedAttributes[string(key)] {
			element.attributes = append(element.attributes, html.Attribute{Key: atom.String(key), Val: string(value)})
		}
	}
	return element
}

// closeImpliedElements closes what a start tag ends, where the end tag is optional or forgotten.
func closeImpliedElements(openElements []*node, startTag string) []*node {
	switch {
	case siblingTags[startTag] && openElements[len(openElements)-1].tag == startTag:
		return openElements[:len(openElements)-1]
	case startTag == "main":
		return closeElement(openElements, "nav")
	default:
		return openElements
	}
}

func closeElement(openElements []*node, tag string) []*node {
	for index := len(openElements) - 1; index > 0; index-- {
		if openElements[index].tag == tag {
			return openElements[:index]
		}
	}
	return openElements
}

func (n *node) getAttribute(key string) string {
	for _, attribute := range n.attributes {
		if attribute.Key == key {
			return attribute.Val
		}
	}
	return ""
}

func (n *node) hasAttribute(key string) bool {
	return slices.ContainsFunc(n.attributes, func(attribute html.Attribute) bool { return attribute.Key == key })
}

// visitElements calls visit on the elements below n in document order, and
// skips the descendants of those for which it returns false.
func (n *node) visitElements(visit func(*node) bool) {
	for _, child := range n.children {
		if child.tag != "" && visit(child) {
			child.visitElements(visit)
		}
	}
}

// findElements returns the outermost elements below n that match.
func (n *node) findElements(matches func(*node) bool) []*node {
	var elements []*node
	n.visitElements(func(element *node) bool {
		if matches(element) {
			elements = append(elements, element)
			return false
		}
		return true
	})
	return elements
}
