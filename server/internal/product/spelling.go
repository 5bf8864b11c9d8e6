package product

import (
	"context"
	"fmt"
	"regexp"
	"slices"
)

// product_words holds only words of these letters.
var (
	correctableWordPattern = regexp.MustCompile(`^[a-z]{4,24}$`)
	completableWordPattern = regexp.MustCompile(`^[a-z]+$`)
)

const maxCompletions = 15

// selectCorrections returns the words one edit away that are over ten times as frequent as the
// typed word: product names hold typing errors too, so being a known word proves little. If there
// are none and no word starts with the typed one, it returns the nearest words by trigrams.
// "{" follows "z", so the range holds exactly the words with that prefix.
const selectCorrections = `
	WITH typed AS (
		SELECT coalesce(max(product_count), 0) AS product_count FROM product_words
		WHERE word >= @word AND word < @word || '{'
	), edited AS (
		SELECT word FROM product_words
		WHERE word = ANY(@edits) AND product_count > 10 * (SELECT product_count FROM typed)
		ORDER BY product_count DESC, word LIMIT 2
	)
	SELECT word FROM edited
	UNION ALL (
		SELECT word FROM product_words
		WHERE (SELECT product_count FROM typed) = 0 AND NOT EXISTS (SELECT FROM edited)
			AND word % @word AND similarity(word, @word) >= 0.45
		ORDER BY similarity(word, @word) DESC, product_count DESC, word LIMIT 2
	)`

// parseAndCorrectQuery returns the terms of query with their spelling corrections.
func (s *Service) parseAndCorrectQuery(ctx context.Context, query string) ([]queryTerm, error) {
	terms := parseQuery(query)
	for index, term := range terms {
		if !correctableWordPattern.MatchString(term.word) {
			continue
		}
		parameters := map[string]any{"word": term.word, "edits": newArray(listEdits(term.word))}
		err := s.database.WithContext(ctx).Raw(selectCorrections, parameters).Scan(&terms[index].corrections).Error
		if err != nil {
			return nil, fmt.Errorf("query spelling corrections: %w", err)
		}
	}
	return terms, nil
}

// completePrefix returns terms with the last word's prefix match replaced by its most frequent
// completions. In the full index a prefix match reads every matching entry before it intersects
// them with the other words, which takes ten times as long.
func (s *Service) completePrefix(ctx context.Context, terms []queryTerm) ([]queryTerm, error) {
	completedTerms := slices.Clone(terms)
	last := &completedTerms[len(terms)-1]
	if !last.isPrefix || !completableWordPattern.MatchString(last.word) {
		return terms, nil
	}
	var completions []string
	err := s.database.WithContext(ctx).Table("product_words").Where("word > ? AND word < ?", last.word, last.word+"{").
		Order("product_count DESC, word").Limit(maxCompletions).Pluck("word", &completions).Error
	if err != nil {
		return nil, fmt.Errorf("query word completions: %w", err)
	}
	last.isPrefix, last.inflections = false, slices.Concat(last.inflections, completions)
	return completedTerms, nil
}

// listEdits returns the strings one deletion, transposition, substitution or insertion away from word.
func listEdits(word string) []string {
	var edits []string
	for index := range len(word) + 1 {
		head, tail := word[:index], word[index:]
		if len(tail) > 0 {
			edits = append(edits, head+tail[1:])
		}
		if len(tail) > 1 {
			edits = append(edits, head+tail[1:2]+tail[:1]+tail[2:])
		}
		for letter := 'a'; letter <= 'z'; letter++ {
			edits = append(edits, head+string(letter)+tail)
			if len(tail) > 0 {
				edits = append(edits, head+string(letter)+tail[1:])
			}
		}
	}
	return edits
}
