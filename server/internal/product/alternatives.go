package product

import (
	"context"
	"fmt"
	"sync"
	"time"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
)

// MaxCandidates is the most products that ListCandidates returns.
const MaxCandidates = 20

// candidateTTL is how long an import can take to show among alternatives.
const candidateTTL = time.Minute

// Alternative is a lower-impact product for the same use.
type Alternative struct {
	Product Product
	// EquivalentCO2Kg is the footprint of the amount that replaces one package of the original.
	EquivalentCO2Kg float64
	SavedCO2Kg      float64
	Tip             string
}

// ListAlternatives returns one product for each swap of the original's food, closest match first.
// It is the most popular product in the user's region that respects the user's exclusions,
// else the generic food.
func (s *Service) ListAlternatives(ctx context.Context, user account.User, original Product) ([]Alternative, error) {
	exclusions := user.GetExclusions()
	source := footprint.Estimate{Amount: original.PackageSize, Food: original.Food, Figures: original.Figures}
	options := footprint.ListSwapOptions(source, user.GetLocale(), footprint.SwapFilter{Exclusions: exclusions})
	alternatives := make([]Alternative, len(options))
	for index, option := range options {
		product, err := s.selectProduct(ctx, user, option.Target.Food, exclusions)
		if err != nil {
			return nil, err
		}
		alternatives[index] = Alternative{
			Product:         product,
			EquivalentCO2Kg: option.Target.Figures.TotalCO2Kg,
			SavedCO2Kg:      option.SavedCO2Kg,
			Tip:             option.Tip,
		}
	}
	return alternatives, nil
}

func (s *Service) selectProduct(
	ctx context.Context, user account.User, food *catalog.Food, exclusions []catalog.Exclusion,
) (Product, error) {
	rows, err := s.getCandidateRows(ctx, candidateKey{foodID: food.ID, region: user.Region})
	if err != nil {
		return Product{}, err
	}
	for _, row := range rows {
		if product := row.toProduct(s.foods, user.GetLocale()); product.RespectsExclusions(exclusions) {
			return product, nil
		}
	}
	return newGenericProduct(food, user.GetLocale()), nil
}

// ListCandidates returns up to MaxCandidates branded products of a food that are sold in the
// user's region, most popular first. It applies no exclusions: see Product.RespectsExclusions.
func (s *Service) ListCandidates(ctx context.Context, user account.User, foodID string) ([]Product, error) {
	rows, err := s.getCandidateRows(ctx, candidateKey{foodID: foodID, region: user.Region})
	if err != nil {
		return nil, err
	}
	return s.toProducts(rows, user), nil
}

func (s *Service) getCandidateRows(ctx context.Context, key candidateKey) ([]productRow, error) {
	if rows, isCached := s.candidates.getRows(key, s.clock.Now()); isCached {
		return rows, nil
	}
	var rows []productRow
	// The subquery reads only products_food_index, however few of the food's products the region has.
	err := s.database.WithContext(ctx).Raw(`
		SELECT `+productColumns+`, products.food_id FROM products
		JOIN (
			SELECT id FROM products WHERE food_id = ? AND ? = ANY(regions) ORDER BY popularity DESC, id LIMIT ?
		) AS candidates USING (id)
		ORDER BY products.popularity DESC, products.id`, key.foodID, key.region, MaxCandidates).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("query candidates of food %q: %w", key.foodID, err)
	}
	s.candidates.setRows(key, rows)
	return rows, nil
}

type candidateKey struct{ foodID, region string }

// candidateCache keeps a barcode lookup at one query. All entries expire together.
type candidateCache struct {
	mutex     sync.Mutex
	expiresAt time.Time
	rowsByKey map[candidateKey][]productRow
}

func (c *candidateCache) getRows(key candidateKey, now time.Time) ([]productRow, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !now.Before(c.expiresAt) {
		c.rowsByKey, c.expiresAt = map[candidateKey][]productRow{}, now.Add(candidateTTL)
	}
	rows, isCached := c.rowsByKey[key]
	return rows, isCached
}

func (c *candidateCache) setRows(key candidateKey, rows []productRow) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.rowsByKey[key] = rows
}
