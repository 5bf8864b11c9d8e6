package progress

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"punnet/server/internal/footprint"
)

// aggregateRow sums the purchases of one food and grade or, if IsByFood is false, of one bucket and buyer.
type aggregateRow struct {
	IsByFood  bool
	FoodID    string
	FoodGroup string
	Grade     footprint.Grade
	// BucketIndex is the number of bucket boundaries up to the purchases.
	BucketIndex int
	// UserID is uuid.Nil for a deleted account.
	UserID           uuid.UUID
	PurchaseCount    int
	FootprintKg      float64
	AvoidedKg        float64
	MassKg           float64
	FirstPurchasedAt time.Time
}

func (r aggregateRow) getTotals() Totals {
	totals := Totals{PurchaseCount: r.PurchaseCount, FootprintKg: r.FootprintKg, AvoidedKg: r.AvoidedKg}
	if r.Grade != "" {
		totals.EstimatedCount, totals.GradeRankSum = r.PurchaseCount, r.PurchaseCount*r.Grade.GetRank()
	}
	return totals
}

const previousBucketIndex = 1

const sumColumns = `count(*) AS purchase_count, sum(total_co2_kg) AS footprint_kg,
	sum(avoided_co2_kg) AS avoided_kg, min(purchased_at) AS first_purchased_at`

// aggregatePeriod groups the period's purchases both ways in one statement, so the two groupings agree.
func (s selection) aggregatePeriod(boundaries []time.Time) (foodRows, bucketRows []aggregateRow, err error) {
	boundaryArray := pgtype.Array[time.Time]{
		Elements: boundaries,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(boundaries)), LowerBound: 1}},
		Valid:    true,
	}
	var rows []aggregateRow
	err = s.scanRows(&rows, `
		SELECT grouping(food_id) = 0 AS is_by_food, food_id, food_group, grade, bucket_index, user_id,
			sum(mass_kg) AS mass_kg, `+sumColumns+`
		FROM (
			SELECT *, width_bucket(purchased_at, CAST(@boundaries AS timestamptz[])) AS bucket_index
			FROM `+s.getSource()+` WHERE purchased_at >= @start
		) AS bucketed
		GROUP BY GROUPING SETS ((food_id, food_group, grade), (bucket_index, user_id))`,
		parameters{"boundaries": boundaryArray})
	if err != nil {
		return nil, nil, fmt.Errorf("aggregate purchases: %w", err)
	}
	for _, row := range rows {
		if row.IsByFood {
			foodRows = append(foodRows, row)
		} else {
			bucketRows = append(bucketRows, row)
		}
	}
	return foodRows, bucketRows, nil
}

// aggregateEarlier groups the previous period's purchases by grade, at previousBucketIndex.
// If the history is longer still, one more row stands for any one older purchase.
func (s selection) aggregateEarlier() ([]aggregateRow, error) {
	if s.period.isAll() {
		return nil, nil
	}
	var rows []aggregateRow
	err := s.scanRows(&rows, `
		SELECT CAST(purchased_at >= @previousStart AS integer) AS bucket_index, grade, `+sumColumns+`
		FROM (
			SELECT purchased_at, grade, total_co2_kg, avoided_co2_kg FROM `+s.getSource()+`
			WHERE purchased_at >= @previousStart AND purchased_at < @start
			UNION ALL
			(SELECT purchased_at, grade, total_co2_kg, avoided_co2_kg FROM `+s.getSource()+`
			WHERE purchased_at < @previousStart LIMIT 1)
		) AS earlier
		GROUP BY 1, 2`,
		parameters{"previousStart": s.period.getPreviousStart()})
	if err != nil {
		return nil, fmt.Errorf("aggregate earlier purchases: %w", err)
	}
	return rows, nil
}

func sumRows(rows []aggregateRow) Totals {
	var totals Totals
	for _, row := range rows {
		totals.add(row.getTotals())
	}
	return totals
}

func sumRowsBy[Key comparable](rows []aggregateRow, getKey func(aggregateRow) Key) map[Key]Totals {
	totalsByKey := map[Key]Totals{}
	for _, row := range rows {
		totals := totalsByKey[getKey(row)]
		totals.add(row.getTotals())
		totalsByKey[getKey(row)] = totals
	}
	return totalsByKey
}

func sumRowsByBucket(rows []aggregateRow) map[int]Totals {
	return sumRowsBy(rows, func(row aggregateRow) int { return row.BucketIndex })
}
