package venue

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const longitudeDegreesPerHour = 15

type confirmation struct {
	ID        uuid.UUID
	VenueID   uuid.UUID
	UserID    uuid.UUID
	At        time.Time
	LocalDate string
}

// Confirm records that userID played at the venue today. A second confirmation
// on the same date at the venue returns ErrAlreadyConfirmed.
func (s *Service) Confirm(ctx context.Context, userID, venueID uuid.UUID) (Venue, error) {
	var confirmed Venue
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		confirmed, err = modifyVenue(tx, venueID, func(venue *Venue) error {
			now := s.clock.Now()
			venue.LastConfirmedAt = &now
			return insertConfirmation(tx, confirmation{
				ID: uuid.New(), VenueID: venueID, UserID: userID, At: now, LocalDate: formatLocalDate(now, venue.Lng),
			})
		})
		return err
	})
	return confirmed, err
}

func insertConfirmation(tx *gorm.DB, row confirmation) error {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error != nil {
		return fmt.Errorf("insert confirmation of venue %s: %w", row.VenueID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrAlreadyConfirmed
	}
	return nil
}

// formatLocalDate returns the date of instant in the nautical time zone of
// lng. The UTC date would change in the middle of an American evening.
func formatLocalDate(instant time.Time, lng float64) string {
	utcOffset := time.Duration(math.Round(lng/longitudeDegreesPerHour)) * time.Hour
	return instant.UTC().Add(utcOffset).Format(time.DateOnly)
}
