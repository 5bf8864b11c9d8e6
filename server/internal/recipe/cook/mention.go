package cook

import (
	"regexp"
	"slices"
	"strings"

	"punnet/server/internal/catalog"
	"punnet/server/internal/locale"
	"punnet/server/internal/recipe/variant"
)

// word is a word of a text, with its byte offsets.
type word struct {
	key        string
	start, end int
}

var wordPattern = regexp.MustCompile(`[\pL\pM]+`)

func splitWords(text string) []word {
	var words []word
	for _, match := range wordPattern.FindAllStringIndex(text, -1) {
		words = append(words, word{key: catalog.NormalizeName(text[match[0]:match[1]]), start: match[0], end: match[1]})
	}
	return words
}

func newKeySet(text string) map[string]bool {
	keys := map[string]bool{}
	for _, word := range splitWords(text) {
		keys[word.key] = true
	}
	return keys
}

var (
	// connectors may be inside a name, but neither start nor end one.
	connectors = newKeySet("of de d du des à au aux la le l")
	// commentWords end the name of an ingredient.
	commentWords = newKeySet("and or for to in with plus at et ou pour en")
	// objectWords follow a verb, as in "Butter the dish" or "Cream together".
	objectWords = newKeySet("the together a an")
	// descriptors never name an ingredient alone.
	descriptors = newKeySet("chopped sliced diced grated minced melted softened beaten drained fresh large small medium ground " +
		"dry dried brown whole hot cold warm baking cooking haché hachée râpé râpée fondu frais fraîche gros petit entier")
	// frenchHeadPrefixes start a French name whose head noun follows, as in "gousse d’ail".
	frenchHeadPrefixes = newKeySet("gousse brin branche feuille tranche")
)

// groupsByGenericWord lets "the meat" refer to the recipe's beef.
var groupsByGenericWord = map[string][]catalog.Group{
	catalog.NormalizeName("meat"):    meatGroups,
	catalog.NormalizeName("viande"):  meatGroups,
	catalog.NormalizeName("fish"):    {catalog.GroupFish},
	catalog.NormalizeName("poisson"): {catalog.GroupFish},
	catalog.NormalizeName("cheese"):  {catalog.GroupCheese},
	catalog.NormalizeName("fromage"): {catalog.GroupCheese},
}

var meatGroups = []catalog.Group{catalog.GroupBeef, catalog.GroupLamb, catalog.GroupPork, catalog.GroupPoultry}

// vocabulary holds the words by which a step may refer to one ingredient.
type vocabulary struct {
	food *catalog.Food
	keys map[string]bool
	// headKeys holds the head nouns: "oil" of "olive oil", "huile" of "huile d’olive".
	headKeys map[string]bool
}

func newVocabulary(ingredient variant.Ingredient, isFrenchText bool) vocabulary {
	original := ingredient.GetOriginal()
	result := vocabulary{food: original.Food, keys: map[string]bool{}, headKeys: map[string]bool{}}
	names := []string{original.Name}
	if food := original.Food; food != nil && isFrenchText {
		names = append(names, food.FrenchNames[0])
	} else if food != nil {
		names = append(append(names, food.EnglishNames[0]), food.BritishNames[:min(len(food.BritishNames), 1)]...)
	}
	for _, name := range names {
		var nouns []string
		for _, word := range splitWords(name) {
			if commentWords[word.key] {
				break
			}
			result.keys[word.key] = true
			if !descriptors[word.key] && !connectors[word.key] && !frenchHeadPrefixes[word.key] {
				nouns = append(nouns, word.key)
			}
		}
		if len(nouns) > 0 && isFrenchText {
			result.headKeys[nouns[0]] = true
		} else if len(nouns) > 0 {
			result.headKeys[nouns[len(nouns)-1]] = true
		}
	}
	return result
}

// mention is a run of words that refers to an ingredient.
type mention struct {
	ingredientIndex int
	// firstWord and lastWord are indexes in the step's words.
	firstWord, lastWord int
	score               int
}

// mentionFinder links the words of steps to ingredients.
type mentionFinder struct {
	foods        *catalog.Catalog
	locale       locale.Locale
	vocabularies []vocabulary
	// isMentioned records earlier mentions, so that a second "butter" goes to the second butter line.
	isMentioned []bool
}

func (f *mentionFinder) findMentions(text string, words []word) []mention {
	var mentions []mention
	for start := 0; start < len(words); start++ {
		var best mention
		for index := range f.vocabularies {
			if candidate := f.matchIngredient(text, words, start, index); candidate.score > best.score {
				best = candidate
			}
		}
		if best.score > 0 && !isVerb(text, words, best) {
			mentions = append(mentions, best)
			f.isMentioned[best.ingredientIndex] = true
			start = best.lastWord
		}
	}
	return mentions
}

// matchIngredient scores the words from start as a name of one ingredient; 0 means that they are not.
func (f *mentionFinder) matchIngredient(text string, words []word, start, ingredientIndex int) mention {
	const wordScore, sameFoodScore, sameGroupScore, firstMentionScore = 10, 4, 2, 1
	vocabulary := f.vocabularies[ingredientIndex]
	result := mention{ingredientIndex: ingredientIndex, firstWord: start, lastWord: start}
	if !vocabulary.keys[words[start].key] || connectors[words[start].key] {
		if vocabulary.food != nil && slices.Contains(groupsByGenericWord[words[start].key], vocabulary.food.Group) {
			result.score = 1
		}
		return result
	}
	hasHead := false
	for index := start; index < len(words) && vocabulary.keys[words[index].key]; index++ {
		if index > start && strings.ContainsAny(text[words[index-1].end:words[index].start], ",.;:()") {
			break
		}
		if hasHead = hasHead || vocabulary.headKeys[words[index].key]; !connectors[words[index].key] {
			result.lastWord = index
		}
	}
	result.score = wordScore * (result.lastWord - start + 1)
	namedFood := f.foods.Match(text[words[start].start:words[result.lastWord].end], f.locale)
	switch {
	case namedFood != nil && namedFood == vocabulary.food:
		result.score += sameFoodScore
	case namedFood != nil && vocabulary.food != nil && namedFood.Group == vocabulary.food.Group:
		result.score += sameGroupScore
	case !hasHead:
		return mention{}
	}
	if !f.isMentioned[ingredientIndex] {
		result.score += firstMentionScore
	}
	return result
}

// isVerb reports whether a food's name is used as an English verb.
func isVerb(text string, words []word, candidate mention) bool {
	if candidate.firstWord != candidate.lastWord || candidate.lastWord+1 == len(words) {
		return false
	}
	current, next := words[candidate.lastWord], words[candidate.lastWord+1]
	if text[current.end:next.start] != " " {
		return false
	}
	textBefore := strings.TrimSpace(text[:current.start])
	startsSentence := textBefore == "" || strings.HasSuffix(textBefore, ".")
	return startsSentence || objectWords[strings.ToLower(text[next.start:next.end])]
}
