// Package clock provides the current time to code whose rules depend on it.
package clock

import "time"

// Clock reports the current time in UTC, truncated to the API's millisecond precision.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time.
func (System) Now() time.Time {
	return Normalize(time.Now())
}

// Normalize converts instant to UTC and truncates it to milliseconds.
func Normalize(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}
