package product

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"punnet/server/internal/account"
	"punnet/server/internal/catalog"
)

const (
	scannedProductJoin = "LEFT JOIN products ON products.id = scans.product_id"
	historyOrder       = "scans.scanned_at DESC, scans.id DESC"
	// maxGenericMatches bounds the generic foods that a history search can match.
	maxGenericMatches = 100
)

// selectHistory is formatted with the inner and the outer LIMIT. They are literals because
// PostgreSQL plans a statement again on every call if its LIMIT is a parameter.
const selectHistory = `
	SELECT ` + productColumns + ", " + userFoodID + ` AS food_id,
		scans.id AS scan_id, scans.product_id, scans.source, scans.scanned_at,
		(SELECT count(*) FROM scans AS repeats
			WHERE repeats.user_id = scans.user_id AND repeats.product_id = scans.product_id) AS scan_count
	FROM (SELECT * FROM scans WHERE ? ORDER BY ` + historyOrder + ` LIMIT %s) AS scans
	` + scannedProductJoin + " " + overrideJoin + `
	WHERE ? ORDER BY ` + historyOrder + " LIMIT %s"

type historyRow struct {
	Row       productRow `gorm:"embedded"`
	ScanID    uuid.UUID
	ProductID uuid.UUID
	Source    ScanSource
	ScannedAt time.Time
	ScanCount int
}

// queryHistoryRows returns up to query.Limit+1 rows; the extra one shows that another page follows.
func (s *Service) queryHistoryRows(ctx context.Context, user account.User, query HistoryQuery) ([]historyRow, error) {
	scanConditions, err := buildScanConditions(user, query)
	if err != nil {
		return nil, err
	}
	productConditions, err := s.buildProductConditions(ctx, user, query)
	if err != nil {
		return nil, err
	}
	rowLimit := strconv.Itoa(query.Limit + 1)
	scanLimit, productFilter := rowLimit, clause.Expression(clause.Expr{SQL: "true"})
	if len(productConditions) > 0 {
		scanLimit, productFilter = "ALL", clause.And(productConditions...)
	}
	var rows []historyRow
	err = s.database.WithContext(ctx).
		Raw(fmt.Sprintf(selectHistory, scanLimit, rowLimit), clause.And(scanConditions...), user.ID, productFilter).
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list scans: %w", err)
	}
	return rows, nil
}

func buildScanConditions(user account.User, query HistoryQuery) ([]clause.Expression, error) {
	conditions := []clause.Expression{gorm.Expr("user_id = ?", user.ID)}
	if query.Source != "" {
		conditions = append(conditions, gorm.Expr("source = ?", query.Source))
	}
	if query.Cursor != "" {
		scannedAt, id, err := parseHistoryCursor(query.Cursor)
		if err != nil {
			return nil, err
		}
		conditions = append(conditions, gorm.Expr("(scanned_at, id) < (?, ?)", scannedAt, id))
	}
	return conditions, nil
}

func (s *Service) buildProductConditions(ctx context.Context, user account.User, query HistoryQuery) ([]clause.Expression, error) {
	var conditions []clause.Expression
	if len(query.Grades) > 0 {
		foodIDs, genericIDs := listIDs(slices.DeleteFunc(s.foods.ListFoods(), func(food *catalog.Food) bool {
			return !slices.Contains(query.Grades, getFoodGrade(food))
		}))
		conditions = append(conditions,
			gorm.Expr("("+userFoodID+" = ANY(?) OR scans.product_id = ANY(?))", newArray(foodIDs), newArray(genericIDs)))
	}
	terms, err := s.parseAndCorrectQuery(ctx, query.Text)
	if err != nil {
		return nil, err
	}
	if len(terms) > 0 {
		_, genericIDs := listIDs(s.foods.Search(query.Text, user.GetLocale(), maxGenericMatches))
		conditions = append(conditions, gorm.Expr("(products.search_terms @@ ?::tsquery OR scans.product_id = ANY(?))",
			formatTSQuery(terms), newArray(genericIDs)))
	}
	return conditions, nil
}

func formatHistoryCursor(lastRow historyRow) string {
	return fmt.Sprintf("%d_%s", lastRow.ScannedAt.UnixMicro(), lastRow.ScanID)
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

func listIDs(foods []*catalog.Food) (foodIDs []string, genericIDs []uuid.UUID) {
	for _, food := range foods {
		foodIDs, genericIDs = append(foodIDs, food.ID), append(genericIDs, GetGenericID(food.ID))
	}
	return foodIDs, genericIDs
}
