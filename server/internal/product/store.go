package product

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/goccy/go-json"
	"gorm.io/gorm"

	"punnet/server/internal/catalog"
	"punnet/server/internal/quantity"
)

// Entry is a branded product as it is written. Its JSON names are those of the products columns.
type Entry struct {
	// Barcode must be normalised.
	Barcode     string        `json:"barcode"`
	Name        string        `json:"name"`
	EnglishName string        `json:"english_name"`
	FrenchName  string        `json:"french_name"`
	Brand       string        `json:"brand"`
	FoodID      string        `json:"food_id,omitempty"`
	Quantity    float64       `json:"package_quantity,omitempty"`
	Unit        quantity.Unit `json:"package_unit,omitempty"`
	Regions     []string      `json:"regions"`
	// CertificationIDs come from ListCertificationIDs.
	CertificationIDs []string `json:"certification_ids"`
	// Allergens is nil if unknown, and empty if the product is known to hold none.
	Allergens  []catalog.Exclusion `json:"allergens"`
	Popularity int                 `json:"popularity"`
	ModifiedAt *time.Time          `json:"source_modified_at"`
}

// SaveResult counts the rows that a SaveEntries call changed.
type SaveResult struct {
	InsertedCount int
	UpdatedCount  int
}

// upsertProducts leaves a row alone if nothing changed or if the stored record is newer.
// xmax is 0 in a row that the statement inserted.
const upsertProducts = `
	WITH saved AS (
		INSERT INTO products AS stored (barcode, name, english_name, french_name, brand, food_id, package_quantity,
			package_unit, regions, certification_ids, allergens, popularity, search_terms, source_modified_at)
		SELECT barcode, name, english_name, french_name, brand, food_id, package_quantity, package_unit,
			coalesce(regions, '{}'), coalesce(certification_ids, '{}'), allergens, popularity, search_terms,
			source_modified_at
		FROM json_populate_recordset(NULL::products, ?::json)
		ON CONFLICT (barcode) DO UPDATE SET
			(name, english_name, french_name, brand, food_id, package_quantity, package_unit, regions,
				certification_ids, allergens, popularity, search_terms, source_modified_at) =
			(excluded.name, excluded.english_name, excluded.french_name, excluded.brand, excluded.food_id,
				excluded.package_quantity, excluded.package_unit, excluded.regions, excluded.certification_ids,
				excluded.allergens, excluded.popularity, excluded.search_terms, excluded.source_modified_at)
		WHERE to_jsonb(stored) - 'id' <> to_jsonb(excluded) - 'id'
			AND (excluded.source_modified_at < stored.source_modified_at) IS NOT TRUE
		RETURNING xmax = 0 AS is_inserted
	)
	SELECT count(*) FILTER (WHERE is_inserted) AS inserted_count, count(*) FILTER (WHERE NOT is_inserted) AS updated_count
	FROM saved`

// SaveEntries inserts entries, or updates the products with their barcodes in place, keeping ids.
// Barcodes must be distinct within one call. Call RefreshSearchIndex after the last call.
func SaveEntries(ctx context.Context, database *gorm.DB, foods *catalog.Catalog, entries []Entry) (SaveResult, error) {
	type indexedEntry struct {
		Entry
		SearchTerms string `json:"search_terms"`
	}
	rows := make([]indexedEntry, len(entries))
	for index, entry := range entries {
		rows[index] = indexedEntry{Entry: entry, SearchTerms: buildSearchTerms(entry, foods.GetFood(entry.FoodID))}
	}
	// One lock order keeps concurrent imports from deadlocking.
	slices.SortFunc(rows, func(a, b indexedEntry) int { return strings.Compare(a.Barcode, b.Barcode) })
	document, err := json.Marshal(rows)
	if err != nil {
		return SaveResult{}, fmt.Errorf("encode products: %w", err)
	}
	var result SaveResult
	if err := database.WithContext(ctx).Raw(upsertProducts, string(document)).Scan(&result).Error; err != nil {
		return SaveResult{}, fmt.Errorf("save products: %w", err)
	}
	return result, nil
}

// RefreshSearchIndex updates the spelling vocabulary, the GIN indexes and the planner's statistics.
// Searches keep working meanwhile.
func RefreshSearchIndex(ctx context.Context, database *gorm.DB) error {
	const refreshWords = `
		WITH words AS (
			SELECT word COLLATE "C" AS word, ndoc FROM ts_stat('SELECT search_terms FROM products')
			WHERE word ~ '^[a-z]{3,}$'
		), removed AS (
			DELETE FROM product_words WHERE NOT EXISTS (SELECT FROM words WHERE words.word = product_words.word)
		)
		INSERT INTO product_words SELECT word, ndoc FROM words
		ON CONFLICT (word) DO UPDATE SET product_count = excluded.product_count
		WHERE product_words.product_count <> excluded.product_count`
	for _, statement := range []string{refreshWords, "VACUUM ANALYZE products, product_words"} {
		if err := database.WithContext(ctx).Exec(statement).Error; err != nil {
			return fmt.Errorf("refresh search index: %w", err)
		}
	}
	return nil
}

// buildSearchTerms returns a tsvector literal. It includes the display names of food, which may
// be nil, so that "oat milk" finds a product named "Oat drink".
func buildSearchTerms(entry Entry, food *catalog.Food) string {
	texts := []string{entry.Name, entry.EnglishName, entry.FrenchName, entry.Brand}
	if food != nil {
		for _, names := range [][]string{food.EnglishNames, food.BritishNames, food.FrenchNames} {
			texts = append(texts, names[:min(1, len(names))]...)
		}
	}
	terms := splitWords(strings.Join(texts, " "))
	for _, region := range entry.Regions {
		terms = append(terms, getRegionTerm(region))
	}
	return strings.Join(terms, " ")
}
