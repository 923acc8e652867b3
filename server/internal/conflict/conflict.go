// Package conflict decides which of two copies of a synced value is newer.
package conflict

import (
	"time"

	"framecall/server/internal/clock"
)

// maxClockSkew is how far ahead a device's clock can be before its times are clamped.
const maxClockSkew = 5 * time.Minute

// Version orders the copies of one value. The zero Version is older than any other.
type Version struct {
	UpdatedAt time.Time `json:"updatedAt" gorm:"autoUpdateTime:false"`
	// ClampedFrom is the latest submitted time that was clamped. It identifies a
	// retry of that upload, even after another device's edit.
	ClampedFrom *time.Time `json:"-"`
}

// Next returns the version of an upload whose updatedAt is submitted, and
// whether the upload replaces the stored copy v. A tie keeps the stored copy.
//
// A time far in the future counts as now, because it would otherwise win
// against every later edit.
func (v Version) Next(submitted, now time.Time) (next Version, isNewer bool) {
	submitted = clock.Normalize(submitted)
	if v.ClampedFrom != nil && v.ClampedFrom.Equal(submitted) {
		return v, false
	}
	if !submitted.After(now.Add(maxClockSkew)) {
		return Version{UpdatedAt: submitted, ClampedFrom: v.ClampedFrom}, submitted.After(v.UpdatedAt)
	}
	if !now.After(v.UpdatedAt) {
		now = v.UpdatedAt.Add(time.Millisecond)
	}
	return Version{UpdatedAt: now, ClampedFrom: &submitted}, true
}
