package product

import (
	"context"
	"fmt"
	"regexp"
)

var correctableWordPattern = regexp.MustCompile(`^[a-z]{4,24}$`)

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
