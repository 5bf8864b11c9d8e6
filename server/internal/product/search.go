package product

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"punnet/server/internal/account"
)

const (
	// maxTierMatches bounds the products that one search tier adds for ranking.
	maxTierMatches = 200
	// sufficientMatches is the number of matches after which the remaining tiers are skipped.
	sufficientMatches = 100
	maxGenericResults = 12
)

// Each tier is materialized so that the planner uses the GIN index; with a bare LIMIT it can choose
// a sequential scan that reads the whole table for a rare word. The popularity threshold is that
// of products_popular_search_index.
const (
	popularTier = `WITH matches AS MATERIALIZED (
			SELECT id, popularity FROM products WHERE search_terms @@ ?::tsquery AND popularity >= 10
		) SELECT id FROM matches ORDER BY popularity DESC, id LIMIT ?`
	unorderedTier = `WITH matches AS MATERIALIZED (SELECT id FROM products WHERE search_terms @@ ?::tsquery)
		SELECT id FROM matches LIMIT ?`
)

// SearchQuery selects one page of search results.
type SearchQuery struct {
	Text   string
	Cursor string
	Limit  int
}

// SearchPage is one page of search results. NextCursor is empty on the last page.
type SearchPage struct {
	Products   []Product
	NextCursor string
}

// searchMatch is a product that matches a query, before ranking.
type searchMatch struct {
	Row        productRow `gorm:"embedded"`
	IsInRegion bool
}

// Search returns generic foods and branded products for a partly typed name, best first.
func (s *Service) Search(ctx context.Context, user account.User, query SearchQuery) (SearchPage, error) {
	offset, err := strconv.Atoi(cmp.Or(query.Cursor, "0"))
	if err != nil || offset < 0 {
		return SearchPage{}, ErrInvalidCursor
	}
	terms, err := s.parseAndCorrectQuery(ctx, query.Text)
	if err != nil {
		return SearchPage{}, err
	}
	matches, err := s.findMatches(ctx, user, terms)
	if err != nil {
		return SearchPage{}, err
	}
	generics := s.searchGenericProducts(user, query.Text)
	// The best generic food leads; the others follow the branded products.
	leadingCount := min(len(generics), 1)
	ranked := s.rankMatches(user, matches, terms, s.foods.Match(query.Text, user.GetLocale()))
	results := slices.Concat(generics[:leadingCount], ranked, generics[leadingCount:])

	remaining := results[min(offset, len(results)):]
	if len(remaining) <= query.Limit {
		return SearchPage{Products: remaining}, nil
	}
	return SearchPage{Products: remaining[:query.Limit], NextCursor: strconv.Itoa(offset + query.Limit)}, nil
}

func (s *Service) searchGenericProducts(user account.User, text string) []Product {
	var products []Product
	for _, food := range s.foods.Search(text, user.GetLocale(), maxGenericResults) {
		if food.Agribalyse != nil {
			products = append(products, newGenericProduct(food, user.GetLocale()))
		}
	}
	return products
}

// findMatches collects a bounded set of matches, from the most promising tier to the least.
func (s *Service) findMatches(ctx context.Context, user account.User, terms []queryTerm) ([]searchMatch, error) {
	if len(terms) == 0 {
		return nil, nil
	}
	completedTerms, err := s.completePrefix(ctx, terms)
	if err != nil {
		return nil, err
	}
	regionCondition := "&" + getRegionTerm(user.Region)
	tiers := []struct{ statement, tsquery string }{
		{popularTier, formatTSQuery(terms) + regionCondition},
		{unorderedTier, formatTSQuery(completedTerms) + regionCondition},
		{popularTier, formatTSQuery(terms)},
		{unorderedTier, formatTSQuery(completedTerms)},
	}
	var ids []uuid.UUID
	for _, tier := range tiers {
		var tierIDs []uuid.UUID
		if err := s.database.WithContext(ctx).Raw(tier.statement, tier.tsquery, maxTierMatches).Scan(&tierIDs).Error; err != nil {
			return nil, fmt.Errorf("search products: %w", err)
		}
		ids = append(ids, slices.DeleteFunc(tierIDs, func(id uuid.UUID) bool { return slices.Contains(ids, id) })...)
		if len(ids) >= sufficientMatches {
			break
		}
	}
	var matches []searchMatch
	err = s.database.WithContext(ctx).Raw(
		"SELECT "+productColumns+", "+userFoodID+" AS food_id, ? = ANY(products.regions) AS is_in_region "+
			"FROM products "+overrideJoin+" WHERE products.id = ANY(?)",
		user.Region, user.ID, newArray(ids)).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("load search matches: %w", err)
	}
	return matches, nil
}
