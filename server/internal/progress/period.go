package progress

import (
	"slices"
	"time"
)

// BucketUnit is the length of a chart's buckets.
type BucketUnit string

// Bucket units.
const (
	BucketWeek  BucketUnit = "week"
	BucketMonth BucketUnit = "month"
)

const (
	daysPerWeek  = 7
	daysPerMonth = 30
	// maxMonthCount bounds the chart of AllDays. Its first bucket holds all older purchases.
	maxMonthCount = 120
)

// period is the dayCount days up to end, whose location is the user's time zone.
type period struct {
	end      time.Time
	dayCount int
}

func (p period) isAll() bool { return p.dayCount == AllDays }

// getStart returns the local time of end, dayCount days earlier. It is inclusive.
func (p period) getStart() time.Time {
	if p.isAll() {
		return time.Time{}
	}
	return p.end.AddDate(0, 0, -p.dayCount)
}

func (p period) getPreviousStart() time.Time {
	return p.end.AddDate(0, 0, -2*p.dayCount)
}

// isPreviousCovered reports whether a history that begins at firstPurchasedAt reaches back to the first
// week of the previous period. A shorter history would make that period look lighter than it was.
func (p period) isPreviousCovered(firstPurchasedAt time.Time) bool {
	return firstPurchasedAt.Before(p.getPreviousStart().AddDate(0, 0, daysPerWeek))
}

// getObservedMonthCount returns the length of the history within the period, in months of 30 days and at least 1.
func (p period) getObservedMonthCount(firstPurchasedAt time.Time) float64 {
	dayCount := p.end.Sub(firstPurchasedAt).Hours() / 24
	if !p.isAll() {
		dayCount = min(dayCount, float64(p.dayCount))
	}
	return max(dayCount/daysPerMonth, 1)
}

func (p period) getBucketUnit() BucketUnit {
	if p.isAll() {
		return BucketMonth
	}
	return BucketWeek
}

// listBucketBoundaries returns the start of every bucket but the first, oldest first:
// the Mondays or first days of a month within the period.
func (p period) listBucketBoundaries() []time.Time {
	year, month, day := p.end.Date()
	var boundaries []time.Time
	if p.isAll() {
		for offset := range maxMonthCount - 1 {
			boundaries = append(boundaries, getDayStart(year, month-time.Month(offset), 1, p.end.Location()))
		}
	} else {
		daysSinceMonday := (int(p.end.Weekday()-time.Monday) + daysPerWeek) % daysPerWeek
		for monday := day - daysSinceMonday; monday > day-p.dayCount; monday -= daysPerWeek {
			boundaries = append(boundaries, getDayStart(year, month, monday, p.end.Location()))
		}
	}
	slices.Reverse(boundaries)
	return boundaries
}

// getDayStart returns the first instant of a date, which is 01:00 where daylight saving time skips midnight.
func getDayStart(year int, month time.Month, day int, location *time.Location) time.Time {
	midnight := time.Date(year, month, day, 0, 0, 0, 0, location)
	if isPreviousDay := midnight.Hour() > 12; isPreviousDay {
		_, transitionTime := midnight.ZoneBounds()
		return transitionTime
	}
	return midnight
}
