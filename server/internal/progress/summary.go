package progress

import (
	"context"
	"slices"
	"time"

	"punnet/server/internal/account"
	"punnet/server/internal/footprint"
)

// Summary is the Progress screen of one scope and period.
type Summary struct {
	Totals              Totals
	HasEarlierPurchases bool
	// Previous is nil unless the history covers the previous period and has estimated purchases in it.
	Previous      *Totals
	BucketUnit    BucketUnit
	Buckets       []Bucket
	Groups        []GroupFootprint
	Grades        []GradeCount
	HasSharedList bool
	// Members is empty in ScopeMe.
	Members          []Member
	Suggestions      []Suggestion
	RecentSwaps      []Swap
	PendingSwaps     []Swap
	PendingSwapCount int
}

// GradeCount is the number of purchases with one grade.
type GradeCount struct {
	Grade         footprint.Grade
	PurchaseCount int
}

// GetSummary summarises the purchases that filter selects.
func (s *Service) GetSummary(ctx context.Context, user account.User, filter Filter) (Summary, error) {
	selected, err := s.newSelection(ctx, user, filter)
	if err != nil {
		return Summary{}, err
	}
	boundaries := selected.period.listBucketBoundaries()
	foodRows, bucketRows, err := selected.aggregatePeriod(boundaries)
	if err != nil {
		return Summary{}, err
	}
	earlierRows, err := selected.aggregateEarlier()
	if err != nil {
		return Summary{}, err
	}
	members, err := selected.findMembers(bucketRows)
	if err != nil {
		return Summary{}, err
	}
	swapFilter, err := s.swapFilters.GetSwapFilter(ctx, user)
	if err != nil {
		return Summary{}, err
	}

	firstPurchasedAt := getFirstPurchaseTime(slices.Concat(earlierRows, bucketRows), selected.period.end)
	foods := sumFoods(foodRows)
	summary := Summary{
		Totals:              sumRows(foodRows),
		HasEarlierPurchases: len(earlierRows) > 0,
		BucketUnit:          selected.period.getBucketUnit(),
		Buckets:             buildBuckets(selected.period, boundaries, bucketRows),
		Groups:              s.sumGroups(foods),
		Grades:              countGrades(foodRows),
		HasSharedList:       selected.hasSharedList(members),
	}
	if previous := sumRowsByBucket(earlierRows)[previousBucketIndex]; previous.EstimatedCount > 0 && selected.period.isPreviousCovered(firstPurchasedAt) {
		summary.Previous = &previous
	}
	if filter.Scope == ScopeHousehold {
		summary.Members = members
		swapFilter.Exclusions = listExclusions(members)
	}
	summary.Suggestions = s.listSuggestions(foods, user.GetLocale(), swapFilter, selected.period.getObservedMonthCount(firstPurchasedAt))

	if summary.RecentSwaps, err = s.findRecentSwaps(selected, summary.Buckets); err != nil {
		return Summary{}, err
	}
	summary.PendingSwaps, summary.PendingSwapCount, err = s.findPendingSwaps(selected)
	return summary, err
}

// getFirstPurchaseTime returns the earliest time in rows, and at the latest now.
func getFirstPurchaseTime(rows []aggregateRow, now time.Time) time.Time {
	firstTime := now
	for _, row := range rows {
		if row.FirstPurchasedAt.Before(firstTime) {
			firstTime = row.FirstPurchasedAt
		}
	}
	return firstTime
}

func countGrades(foodRows []aggregateRow) []GradeCount {
	totalsByGrade := sumRowsBy(foodRows, func(row aggregateRow) footprint.Grade { return row.Grade })
	var counts []GradeCount
	for rank := footprint.GradeA.GetRank(); rank <= footprint.GradeF.GetRank(); rank++ {
		grade := footprint.GetGradeByRank(rank)
		counts = append(counts, GradeCount{Grade: grade, PurchaseCount: totalsByGrade[grade].PurchaseCount})
	}
	return counts
}
