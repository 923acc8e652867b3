// Package clocktest provides a clock that tests control.
package clocktest

import (
	"sync"
	"time"

	"framecall/server/internal/clock"
)

// Clock is a clock.Clock that moves only when told to. It is safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a Clock set to 2026-06-15 12:00 UTC.
func New() *Clock {
	return &Clock{now: time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = clock.Normalize(instant)
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = clock.Normalize(c.now.Add(duration))
}
