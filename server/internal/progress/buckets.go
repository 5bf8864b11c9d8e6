package progress

import "time"

// minBucketCount keeps the chart of a new account from being a single bar.
const minBucketCount = 4

// Bucket is one bar of the chart. Its times are inclusive and in the user's time zone.
type Bucket struct {
	Start         time.Time
	End           time.Time
	FootprintKg   float64
	AvoidedKg     float64
	PurchaseCount int
}

func buildBuckets(p period, boundaries []time.Time, bucketRows []aggregateRow) []Bucket {
	totalsByIndex := sumRowsByBucket(bucketRows)
	buckets := make([]Bucket, len(boundaries)+1)
	for index := range buckets {
		totals := totalsByIndex[index]
		buckets[index] = Bucket{FootprintKg: totals.FootprintKg, AvoidedKg: totals.AvoidedKg, PurchaseCount: totals.PurchaseCount}
	}
	for index, boundary := range boundaries {
		buckets[index].End, buckets[index+1].Start = boundary.Add(-time.Microsecond), boundary
	}
	buckets[0].Start, buckets[len(boundaries)].End = p.getStart(), p.end
	if p.isAll() {
		buckets[0].Start = getFirstPurchaseTime(bucketRows, p.end).In(p.end.Location())
	}
	return dropLeadingBuckets(p, buckets)
}

// dropLeadingBuckets drops the empty months before the first purchase, or
// the first week if it is empty, because the period covers only part of it.
func dropLeadingBuckets(p period, buckets []Bucket) []Bucket {
	minCount := len(buckets) - 1
	if p.isAll() {
		minCount = minBucketCount
	}
	for len(buckets) > minCount && buckets[0].PurchaseCount == 0 {
		buckets = buckets[1:]
	}
	return buckets
}
