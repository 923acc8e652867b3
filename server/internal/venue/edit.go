package venue

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/account"
)

// Completion holds the optional details that any user can fill in.
type Completion struct {
	Tables *int
	Phone  *string
}

// Update replaces the details of a venue that userID added.
func (s *Service) Update(ctx context.Context, userID, venueID uuid.UUID, input Input) (Venue, error) {
	return s.editDetails(ctx, venueID, func(tx *gorm.DB, venue *Venue) error {
		if !venue.IsEditableBy(userID) {
			return ErrNotEditable
		}
		details, err := input.Normalize()
		if err != nil {
			return err
		}

		isRenamed, isMoved := details.Name != venue.Name, details.Point != venue.Point
		venue.Details = details
		if (isRenamed || isMoved) && !input.AllowDuplicate {
			if err := rejectDuplicate(tx, *venue); err != nil {
				return err
			}
		}
		if isRenamed {
			return account.RecordHomeVenueChange(tx, venueID)
		}
		return nil
	})
}

// Complete fills in the missing details of a venue. Repeating a stored value
// succeeds, so that a client can retry.
func (s *Service) Complete(ctx context.Context, venueID uuid.UUID, completion Completion) (Venue, error) {
	return s.editDetails(ctx, venueID, func(_ *gorm.DB, venue *Venue) error {
		details := venue.Details
		details.Tables = cmp.Or(completion.Tables, venue.Tables)
		details.Phone = cmp.Or(completion.Phone, venue.Phone)
		details, err := details.Normalize()
		if err != nil {
			return err
		}

		if venue.Tables != nil && *venue.Tables != *details.Tables {
			return ErrDetailAlreadySet.WithField("tables")
		}
		if venue.Phone != nil && *venue.Phone != *details.Phone {
			return ErrDetailAlreadySet.WithField("phone")
		}
		venue.Details = details
		return nil
	})
}

func (s *Service) editDetails(ctx context.Context, venueID uuid.UUID, edit func(*gorm.DB, *Venue) error) (Venue, error) {
	var edited Venue
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := LockDirectory(tx); err != nil {
			return err
		}
		edited, err = modifyVenue(tx, venueID, func(venue *Venue) error { return edit(tx, venue) })
		return err
	})
	return edited, err
}
