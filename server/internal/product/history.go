package product

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
	"punnet/server/internal/footprint"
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

// ListHistory returns the user's scans, newest first.
func (s *Service) ListHistory(ctx context.Context, user account.User, query HistoryQuery) (HistoryPage, error) {
	rows, err := s.queryHistoryRows(ctx, user, query)
	if err != nil {
		return HistoryPage{}, err
	}
	var page HistoryPage
	if len(rows) > query.Limit {
		rows = rows[:query.Limit]
		last := rows[len(rows)-1]
		page.NextCursor = formatHistoryCursor(last)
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

// getFoodGrade returns an empty grade if food is nil or has no figures.
func getFoodGrade(food *catalog.Food) footprint.Grade {
	if food == nil || food.Agribalyse == nil {
		return ""
	}
	return footprint.NewFigures(food.Agribalyse.GetCO2Kg(), footprint.Mass{}).Grade
}
