package sandbox

import (
	"sync/atomic"
	"time"

	"punnet/server/internal/clock"
)

// Clock runs with the system's clock at an adjustable offset, or stands still after Set.
type Clock struct {
	offset    atomic.Int64
	fixedTime atomic.Pointer[time.Time]
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	baseTime := clock.System{}.Now()
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		baseTime = *fixedTime
	}
	return baseTime.Add(time.Duration(c.offset.Load())).Truncate(time.Microsecond)
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Set stops the clock at fixedTime.
func (c *Clock) Set(fixedTime time.Time) {
	c.offset.Store(0)
	c.fixedTime.Store(new(fixedTime.UTC()))
}

// Reset makes the clock follow the system's again.
func (c *Clock) Reset() {
	c.offset.Store(0)
	c.fixedTime.Store(nil)
}
