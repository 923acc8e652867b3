package account

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RecordHomeVenueChange counts a profile change for each user whose home venue
// is venueID, so that their devices pull its new name or its removal.
func RecordHomeVenueChange(tx *gorm.DB, venueID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE users SET last_change_number = last_change_number + 1, profile_change_number = last_change_number + 1
		WHERE home_venue_id = ?`, venueID).Error
	if err != nil {
		return fmt.Errorf("record change of home venue %s: %w", venueID, err)
	}
	return nil
}
