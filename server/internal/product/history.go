package product

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
)

const (
	scannedProductJoin = "LEFT JOIN products ON products.id = scans.product_id"
	historyOrder       = "scans.scanned_at DESC, scans.id DESC"
	historyColumns     = productColumns + ", " + userFoodID + ` AS food_id,
		scans.id AS scan_id, scans.product_id, scans.source, scans.scanned_at,
		(SELECT count(*) FROM scans AS repeats
			WHERE repeats.user_id = scans.user_id AND repeats.product_id = scans.product_id) AS scan_count`
	// maxGenericMatches bounds the generic foods that a history search can match.
	maxGenericMatches = 100
)

// HistoryQuery selects one page of the history. Its zero filters select everything.
type HistoryQuery struct {
	Text   string
	Grades []footprint.Grade
	Source ScanSource
	Cursor string
	Limit  int
}

// HistoryEntry is a scan with its product.
type HistoryEntry struct {
	Scan    Scan
	Product Product
	// ScanCount is the number of the user's scans of this product.
	ScanCount int
}

// HistoryPage is one page of the history. NextCursor is empty on the last page.
type HistoryPage struct {
	Entries    []HistoryEntry
	NextCursor string
}

// HistorySummary counts a user's scans, and the distinct products among them.
type HistorySummary struct {
	ScanCount           int
	ProductCount        int
	ProductCountByGrade map[footprint.Grade]int
}

type historyRow struct {
	Row       productRow `gorm:"embedded"`
	ScanID    uuid.UUID
	ProductID uuid.UUID
	Source    ScanSource
	ScannedAt time.Time
	ScanCount int
}

// ListHistory returns the user's scans, newest first.
func (s *Service) ListHistory(ctx context.Context, user account.User, query HistoryQuery) (HistoryPage, error) {
	statement, err := s.filterHistory(ctx, user, query)
	if err != nil {
		return HistoryPage{}, err
	}
	var rows []historyRow
	if err := statement.Select(historyColumns).Order(historyOrder).Limit(query.Limit + 1).Scan(&rows).Error; err != nil {
		return HistoryPage{}, fmt.Errorf("list scans: %w", err)
	}
	var page HistoryPage
	if len(rows) > query.Limit {
		rows = rows[:query.Limit]
		last := rows[len(rows)-1]
		page.NextCursor = fmt.Sprintf("%d_%s", last.ScannedAt.UnixMicro(), last.ScanID)
	}
	page.Entries = make([]HistoryEntry, 0, len(rows))
	for _, row := range rows {
		entry := HistoryEntry{
			Scan:      Scan{UserID: user.ID, ID: row.ScanID, ProductID: row.ProductID, Source: row.Source, ScannedAt: row.ScannedAt},
			Product:   row.Row.toProduct(s.foods, user.GetLocale()),
			ScanCount: row.ScanCount,
		}
		if food := s.foodsByGenericID[row.ProductID]; food != nil {
			entry.Product = newGenericProduct(food, user.GetLocale())
		}
		// The id is zero only for a generic food that has left the catalog.
		if entry.Product.ID != uuid.Nil {
			page.Entries = append(page.Entries, entry)
		}
	}
	return page, nil
}

func (s *Service) filterHistory(ctx context.Context, user account.User, query HistoryQuery) (*gorm.DB, error) {
	statement := s.database.WithContext(ctx).Table("scans").Joins(scannedProductJoin).Joins(overrideJoin, user.ID).
		Where("scans.user_id = ?", user.ID)
	if query.Cursor != "" {
		scannedAt, id, err := parseHistoryCursor(query.Cursor)
		if err != nil {
			return nil, err
		}
		statement = statement.Where("(scans.scanned_at, scans.id) < (?, ?)", scannedAt, id)
	}
	if query.Source != "" {
		statement = statement.Where("scans.source = ?", query.Source)
	}
	if len(query.Grades) > 0 {
		foodIDs, genericIDs := listIDs(slices.DeleteFunc(s.foods.ListFoods(), func(food *catalog.Food) bool {
			return !slices.Contains(query.Grades, getFoodGrade(food))
		}))
		statement = statement.Where(userFoodID+" = ANY(?) OR scans.product_id = ANY(?)", newArray(foodIDs), newArray(genericIDs))
	}
	terms, err := s.parseAndCorrectQuery(ctx, query.Text)
	if err != nil {
		return nil, err
	}
	if len(terms) > 0 {
		_, genericIDs := listIDs(s.foods.Search(query.Text, user.GetLocale(), maxGenericMatches))
		statement = statement.Where("products.search_terms @@ ?::tsquery OR scans.product_id = ANY(?)",
			formatTSQuery(terms), newArray(genericIDs))
	}
	return statement, nil
}

// SummarizeHistory counts the user's scans and their distinct products by grade.
func (s *Service) SummarizeHistory(ctx context.Context, user account.User) (HistorySummary, error) {
	var groups []struct {
		FoodID       string
		GenericID    uuid.UUID
		ScanCount    int
		ProductCount int
	}
	err := s.database.WithContext(ctx).Raw(`
		SELECT `+userFoodID+` AS food_id, CASE WHEN products.id IS NULL THEN scans.product_id END AS generic_id,
			sum(scans.scan_count)::integer AS scan_count, count(*) AS product_count
		FROM (SELECT product_id, count(*) AS scan_count FROM scans WHERE user_id = ? GROUP BY product_id) AS scans
		`+scannedProductJoin+" "+overrideJoin+" GROUP BY 1, 2", user.ID, user.ID).Scan(&groups).Error
	if err != nil {
		return HistorySummary{}, fmt.Errorf("summarize scans: %w", err)
	}
	summary := HistorySummary{ProductCountByGrade: map[footprint.Grade]int{}}
	for _, group := range groups {
		summary.ScanCount += group.ScanCount
		summary.ProductCount += group.ProductCount
		if grade := getFoodGrade(cmp.Or(s.foodsByGenericID[group.GenericID], s.foods.GetFood(group.FoodID))); grade != "" {
			summary.ProductCountByGrade[grade] += group.ProductCount
		}
	}
	return summary, nil
}

func parseHistoryCursor(cursor string) (time.Time, uuid.UUID, error) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	scannedAt := time.UnixMicro(microseconds).UTC()
	if timeErr != nil || idErr != nil || scannedAt.Year() < 0 {
		return time.Time{}, uuid.Nil, ErrInvalidCursor
	}
	return scannedAt, id, nil
}

// getFoodGrade returns an empty grade if food is nil or has no figures.
func getFoodGrade(food *catalog.Food) footprint.Grade {
	if food == nil || food.Agribalyse == nil {
		return ""
	}
	return footprint.NewFigures(food.Agribalyse.GetCO2Kg(), footprint.Mass{}).Grade
}

func listIDs(foods []*catalog.Food) (foodIDs []string, genericIDs []uuid.UUID) {
	for _, food := range foods {
		foodIDs, genericIDs = append(foodIDs, food.ID), append(genericIDs, GetGenericID(food.ID))
	}
	return foodIDs, genericIDs
}
