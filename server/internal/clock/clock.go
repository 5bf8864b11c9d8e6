// Package clock lets services read the time from an injected source.
package clock

import "time"

// Clock returns the current time in UTC.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time at PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
