package venue

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/account"
	"framecall/server/internal/database"
)

// Delete removes a venue from the directory and from its players' profiles.
func Delete(tx *gorm.DB, venueID uuid.UUID) error {
	if err := LockDirectory(tx); err != nil {
		return err
	}
	if err := account.RecordHomeVenueChange(tx, venueID); err != nil {
		return err
	}
	return database.RequireAffectedRow(tx.Delete(&Venue{}, "id = ?", venueID), "venue", venueID)
}
