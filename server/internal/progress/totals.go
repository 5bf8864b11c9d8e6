package progress

import (
	"math"

	"punnet/server/internal/footprint"
)

// Totals sums a set of purchases.
type Totals struct {
	PurchaseCount int
	// EstimatedCount is the number of purchases that have figures and a grade.
	EstimatedCount int
	FootprintKg    float64
	AvoidedKg      float64
	// GradeRankSum counts 1 for each A through 6 for each F.
	GradeRankSum int
}

func (t *Totals) add(other Totals) {
	t.PurchaseCount += other.PurchaseCount
	t.EstimatedCount += other.EstimatedCount
	t.FootprintKg = roundKg(t.FootprintKg + other.FootprintKg)
	t.AvoidedKg = roundKg(t.AvoidedKg + other.AvoidedKg)
	t.GradeRankSum += other.GradeRankSum
}

// GetAverageGradeRank returns the mean rank from 1 to 6, or 0 if no purchase is estimated.
func (t Totals) GetAverageGradeRank() float64 {
	if t.EstimatedCount == 0 {
		return 0
	}
	return float64(t.GradeRankSum) / float64(t.EstimatedCount)
}

// GetAverageGrade rounds the mean rank, a half towards F. It is empty if no purchase is estimated.
func (t Totals) GetAverageGrade() footprint.Grade {
	if t.EstimatedCount == 0 {
		return ""
	}
	return footprint.GetGradeByRank(int(math.Round(t.GetAverageGradeRank())))
}

// roundKg rounds to milligrams, so that a sum does not depend on the order of its terms.
func roundKg(kg float64) float64 {
	return math.Round(kg*1e6) / 1e6
}
