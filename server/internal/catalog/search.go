package catalog

import (
	"cmp"
	"slices"
	"strings"

	"punnet/server/internal/locale"
	"punnet/server/internal/textfold"
)

// Search returns up to limit foods for a partly typed query, best first: the
// match, then names that start with the query, then names with its words.
func (c *Catalog) Search(query string, userLocale locale.Locale, limit int) []*Food {
	const exactMatchScore, looseMatchScore = 1000, 300
	queryWords := slices.DeleteFunc(splitWords(query), func(current word) bool { return current.is(classPunctuation) })
	scores := map[*Food]float64{}
	if len(queryWords) == 0 || len(queryWords) > maxAliasWordCount {
		return []*Food{}
	}
	for _, candidate := range c.names.aliases {
		if score := scorePrefixes(candidate, queryWords, userLocale); score > scores[candidate.food] {
			scores[candidate.food] = score
		}
	}
	// A loose match, such as a corrected typing error, ranks below what the user may be spelling out.
	if food := c.Match(query, userLocale); food != nil {
		scores[food] = max(scores[food], looseMatchScore)
		if hasName(food, query, userLocale) {
			scores[food] = exactMatchScore
		}
	}
	return listBestFoods(scores, limit)
}

func hasName(food *Food, name string, userLocale locale.Locale) bool {
	key := NormalizeName(name)
	return slices.ContainsFunc(food.ListNames(userLocale), func(other string) bool { return NormalizeName(other) == key })
}

// scorePrefixes returns 0 unless each query word starts a word of candidate.
func scorePrefixes(candidate *alias, queryWords []word, userLocale locale.Locale) float64 {
	for _, queryWord := range queryWords {
		if !slices.ContainsFunc(candidate.words, func(aliasWord word) bool { return startsWord(queryWord, aliasWord) }) {
			return 0
		}
	}
	score := 100 - min(float64(len(candidate.folded)), 50)/2
	if candidate.isIn(userLocale.Language) {
		score += 400
	}
	if candidate.text == strings.ToLower(candidate.food.GetName(userLocale)) {
		score += 200
	}
	if startsWord(queryWords[0], candidate.words[0]) {
		score += 100
	}
	return score
}

func startsWord(prefix, whole word) bool {
	return strings.HasPrefix(whole.text, prefix.text) || (prefix.stem != "" && prefix.stem == whole.stem)
}

// FindNearest returns up to limit foods with figures whose names resemble a
// query that Match does not know, nearest first. It may return none.
func (c *Catalog) FindNearest(query string, userLocale locale.Locale, limit int) []*Food {
	const minSimilarity, foreignWeight = 0.35, 0.8
	queryTrigrams := map[string]bool{}
	visitTrigrams(textfold.Fold(query), func(trigram string) { queryTrigrams[trigram] = true })
	scores := map[*Food]float64{}
	for _, candidate := range c.names.aliases {
		sharedCount, totalCount := 0, len(queryTrigrams)
		visitTrigrams(candidate.folded, func(trigram string) {
			totalCount++
			if queryTrigrams[trigram] {
				sharedCount++
			}
		})
		similarity := 2 * float64(sharedCount) / float64(totalCount)
		if !candidate.isIn(userLocale.Language) {
			similarity *= foreignWeight
		}
		if candidate.food.Agribalyse != nil && similarity >= minSimilarity && similarity > scores[candidate.food] {
			scores[candidate.food] = similarity
		}
	}
	return listBestFoods(scores, limit)
}

func visitTrigrams(text string, visit func(trigram string)) {
	padded := " " + strings.TrimSpace(text) + " "
	for offset := 0; offset+3 <= len(padded); offset++ {
		visit(padded[offset : offset+3])
	}
}

// listBestFoods returns up to limit foods by descending score, then by id.
func listBestFoods(scores map[*Food]float64, limit int) []*Food {
	foods := make([]*Food, 0, len(scores))
	for food := range scores {
		foods = append(foods, food)
	}
	slices.SortFunc(foods, func(left, right *Food) int {
		return cmp.Or(cmp.Compare(scores[right], scores[left]), cmp.Compare(left.ID, right.ID))
	})
	return foods[:min(len(foods), max(limit, 0))]
}
