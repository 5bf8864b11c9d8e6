package product

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
)

// The weights of a search result's score. Each multiplies a value from 0 to 1, except
// popularityWeight, which applies to each tenfold increase in scans.
const (
	termWeight       = 4.0
	coverageWeight   = 2.0
	regionWeight     = 3.0
	sameFoodWeight   = 2.0
	estimatedWeight  = 0.5
	popularityWeight = 0.6
)

// How well a word matches a query term, from 0 to 1.
const (
	exactMatchScore     = 1.0
	prefixMatchScore    = 0.8
	correctedMatchScore = 0.6
)

// rankMatches orders matches by relevance, region and popularity. queryFood is the catalog food
// that the whole query names, or nil; it puts milk ahead of milk chocolate for "milk".
func (s *Service) rankMatches(
	user account.User, matches []searchMatch, terms []queryTerm, queryFood *catalog.Food,
) []Product {
	products := make([]Product, len(matches))
	scoreByBarcode := make(map[string]float64, len(matches))
	for index, match := range matches {
		product := match.Row.toProduct(s.foods, user.GetLocale())
		score := scoreText(product, terms) + popularityWeight*math.Log10(1+float64(match.Row.Popularity))
		if match.IsInRegion {
			score += regionWeight
		}
		if product.Figures != nil {
			score += estimatedWeight
		}
		if queryFood != nil && product.Food == queryFood {
			score += sameFoodWeight
		}
		products[index], scoreByBarcode[product.Barcode] = product, score
	}
	slices.SortFunc(products, func(a, b Product) int {
		return cmp.Or(cmp.Compare(scoreByBarcode[b.Barcode], scoreByBarcode[a.Barcode]), cmp.Compare(a.Barcode, b.Barcode))
	})
	return products
}

// scoreText rewards terms that appear in the name or brand, and names with few other words.
func scoreText(product Product, terms []queryTerm) float64 {
	nameWords, brandWords := splitWords(product.Name), splitWords(product.Brand)
	var termScore, coveredWordCount float64
	for _, term := range terms {
		nameScore := scoreTerm(term, nameWords)
		termScore += max(nameScore, scoreTerm(term, brandWords))
		coveredWordCount += nameScore
	}
	coverage := min(1, coveredWordCount/float64(max(1, len(nameWords))))
	return termWeight*termScore/float64(len(terms)) + coverageWeight*coverage
}

func scoreTerm(term queryTerm, words []string) float64 {
	score := 0.0
	for _, word := range words {
		switch {
		case word == term.word || slices.Contains(term.inflections, word):
			return exactMatchScore
		case term.isPrefix && strings.HasPrefix(word, term.word):
			score = max(score, prefixMatchScore)
		case slices.Contains(term.corrections, word):
			score = max(score, correctedMatchScore)
		}
	}
	return score
}
