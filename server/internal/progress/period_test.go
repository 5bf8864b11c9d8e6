package progress_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"punnet/server/internal/account"
	"punnet/server/internal/httpapi/generated"
)

// newShopperAt returns a shopper in timeZone on a server whose clock stands at now.
func newShopperAt(t *testing.T, now, timeZone string) shopper {
	server := newServer(t)
	server.Clock.Set(parseTime(now))
	return newShopperWithSettings(server, account.InitialSettings{TimeZone: timeZone})
}

func formatBuckets(progress generated.Progress) []string {
	return mapSlice(progress.Buckets, func(bucket generated.ProgressBucket) string {
		return fmt.Sprintf("%s %s %d", bucket.StartDate, bucket.EndDate, bucket.PurchaseCount)
	})
}

func TestPeriodIncludesItsStartAndNothingEarlier(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItemAt("rice", "2026-03-16T12:00:00Z")
	maya.buyItemAt("rice", "2026-03-16T11:59:59Z")
	maya.buyItemAt("rice", "2026-01-15T12:00:00Z")
	maya.buyItemAt("rice", "2026-01-15T11:59:59Z")

	assert.Equal(t, 1, maya.getProgress("me", "30").PurchaseCount)
	assert.Equal(t, 3, maya.getProgress("me", "90").PurchaseCount)
	assert.Equal(t, 4, maya.getProgress("me", "all").PurchaseCount)
}

func TestPeriodStartKeepsTheLocalTimeAcrossDaylightSaving(t *testing.T) {
	maya := newShopperAt(t, "2026-04-15T12:00:00+02:00", "Europe/Paris")
	maya.buyItemAt("rice", "2026-03-16T12:00:00+01:00")
	maya.buyItemAt("rice", "2026-03-16T11:30:00+01:00")

	assert.Equal(t, 1, maya.getProgress("me", "30").PurchaseCount)
}

func TestWeeksStartAtLocalMidnightAcrossDaylightSaving(t *testing.T) {
	maya := newShopperAt(t, "2026-04-15T12:00:00+02:00", "Europe/Paris")
	maya.buyItemAt("rice", "2026-03-22T23:59:59+01:00")
	maya.buyItemAt("rice", "2026-03-23T00:00:00+01:00")
	maya.buyItemAt("rice", "2026-03-29T23:59:59+02:00")
	maya.buyItemAt("rice", "2026-03-30T00:00:00+02:00")

	assert.Equal(t, []string{
		"2026-03-16 2026-03-22 1",
		"2026-03-23 2026-03-29 2",
		"2026-03-30 2026-04-05 1",
		"2026-04-06 2026-04-12 0",
		"2026-04-13 2026-04-15 0",
	}, formatBuckets(maya.getProgress("me", "30")))
}

func TestMonthStartsAtOneWhereDaylightSavingSkipsMidnight(t *testing.T) {
	maya := newShopperAt(t, "2023-11-15T12:00:00-03:00", "America/Asuncion")
	maya.buyItemAt("rice", "2023-09-30T23:30:00-04:00")

	assert.Equal(t, []string{
		"2023-08-01 2023-08-31 0",
		"2023-09-01 2023-09-30 1",
		"2023-10-01 2023-10-31 0",
		"2023-11-01 2023-11-15 0",
	}, formatBuckets(maya.getProgress("me", "all")))
}

func TestOfflineCheckOffCountsInTheLocalMonthOfTheTap(t *testing.T) {
	maya := newShopperAt(t, "2026-03-03T10:00:00+13:00", "Pacific/Auckland")

	maya.buyItemAt("rice", "2026-03-01T08:00:00+13:00")

	assert.Equal(t, []string{"2026-02-01 2026-02-28 0", "2026-03-01 2026-03-03 1"}, formatBuckets(maya.getProgress("me", "all"))[2:])
}

func TestPurchaseOlderThan120MonthsFallsInTheFirstBucket(t *testing.T) {
	server := newServer(t)
	maya := newShopper(server, "Maya")
	maya.buyItems("rice")
	server.Clock.Set(parseTime("2040-01-15T12:00:00Z"))

	buckets := formatBuckets(shopper{Client: server.SignIn(maya.User.Email)}.getProgress("me", "all"))

	assert.Len(t, buckets, 120)
	assert.Equal(t, "2026-04-15 2030-02-28 1", buckets[0])
}

func TestPreviousPeriodSumsThe30DaysBefore(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItemAt("beef mince 1 kg", "2026-02-14T11:59:59Z")
	maya.buyItemAt("rice 1 kg", "2026-02-14T12:00:00Z")
	maya.buyItemAt("apples 1 kg", "2026-03-16T11:59:59Z")
	maya.buyItemAt("beef mince 1 kg", "2026-03-16T12:00:00Z")

	previous := maya.getProgress("me", "30").PreviousPeriod

	require.NotNil(t, previous)
	assert.Equal(t, 2.36, roundKg(previous.TotalFootprintKg))
	assert.Equal(t, new(1.5), previous.AverageGradeRank)
}

func TestPreviousPeriodIsAbsentIfTheHistoryBeganLateInIt(t *testing.T) {
	maya := newShopper(newServer(t), "Maya")
	maya.buyItemAt("rice 1 kg", "2026-03-10T12:00:00Z")

	progress := maya.getProgress("me", "30")

	assert.Nil(t, progress.PreviousPeriod)
	assert.True(t, progress.HasEarlierPurchases)
}
