package catalog

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"punnet/server/internal/locale"
	"punnet/server/internal/quantity"
)

// namesByEmoji holds the English name of the emoji that stand for one product.
var namesByEmoji = map[string]string{
	"🍎": "apples", "🍏": "apples", "🍐": "pears", "🍊": "oranges", "🍋": "lemons", "🍌": "bananas", "🍉": "watermelon",
	"🍇": "grapes", "🍓": "strawberries", "🫐": "blueberries", "🍒": "cherries", "🍑": "peaches", "🥭": "mango",
	"🍍": "pineapple", "🥝": "kiwi", "🍅": "tomatoes", "🍆": "eggplant", "🥑": "avocado", "🥦": "broccoli",
	"🥒": "cucumber", "🫑": "bell pepper", "🥕": "carrots", "🧄": "garlic", "🧅": "onions", "🥔": "potatoes",
	"🍠": "sweet potatoes", "🍄": "mushrooms", "🥜": "peanuts", "🥐": "croissants", "🥯": "bagels", "🍞": "bread",
	"🥖": "baguette", "🧀": "cheese", "🥚": "eggs", "🧈": "butter", "🥛": "milk", "🥓": "bacon", "🥩": "steak",
	"🍗": "chicken", "🦐": "shrimp", "🍕": "pizza", "🍝": "pasta", "🍚": "rice", "🍫": "chocolate", "🍪": "cookies",
	"🍯": "honey", "🧂": "salt", "☕": "coffee", "🍺": "beer", "🍷": "red wine", "🧻": "toilet paper", "🧼": "soap",
}

// getEmojiName returns the product that name stands for if it is one emoji, or "".
func getEmojiName(name string) string {
	const emojiPresentationSelector = "\uFE0F"
	return namesByEmoji[strings.TrimSuffix(name, emojiPresentationSelector)]
}

// matchBeforeCapitalizedSuffix matches a name without its final brand or note, as in "cheddar Cathedral
// City". The word before that suffix must be in lower case, since "Rice Cooker" is capitalized throughout.
func (c *Catalog) matchBeforeCapitalizedSuffix(line quantity.Line, userLocale locale.Locale) *Food {
	fields := strings.Fields(line.Name)
	end := len(fields)
	for end > 0 && startsWithUpperCase(fields[end-1]) {
		end--
	}
	if end == 0 || end == len(fields) {
		return nil
	}
	line.Name = strings.Join(fields[:end], " ")
	food := c.matchName(line, userLocale)
	// One word for a meat, a fruit or a seasoning is more often the brand's flavor: "beef Hula Hoops".
	if food != nil && end == 1 && (isFleshGroup(food.Group) || food.Group == GroupFruit || food.Group == GroupCondimentSpice) {
		return nil
	}
	return food
}

func startsWithUpperCase(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}
