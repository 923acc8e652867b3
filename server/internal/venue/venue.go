// Package venue holds the venue directory and its rules.
package venue

import (
	"time"

	"github.com/google/uuid"
)

// recentConfirmationPeriod is how long a confirmation shows as recent.
const recentConfirmationPeriod = 90 * 24 * time.Hour

// Venue is a row of the venues table.
type Venue struct {
	ID uuid.UUID
	Details
	// AddedBy is nil for an imported venue, and after its author's account is deleted.
	AddedBy         *uuid.UUID
	LastConfirmedAt *time.Time
	CreatedAt       time.Time
}

// IsConfirmedRecently reports whether v was confirmed in the 90 days up to now.
func (v Venue) IsConfirmedRecently(now time.Time) bool {
	return v.LastConfirmedAt != nil && now.Sub(*v.LastConfirmedAt) <= recentConfirmationPeriod
}

// IsEditableBy reports whether userID may replace the details of v.
func (v Venue) IsEditableBy(userID uuid.UUID) bool {
	return v.AddedBy != nil && *v.AddedBy == userID
}
