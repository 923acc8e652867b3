package venue

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/ratelimit"
)

var creationRule = ratelimit.Rule{Name: "new venues", Code: "venue_limit_reached", Limit: 20, Window: 24 * time.Hour}

// Input is a user's request to add or edit a venue.
type Input struct {
	Details
	// AllowDuplicate overrides the duplicate check.
	AllowDuplicate bool
}

// Create adds a venue on behalf of userID. It returns a *DuplicateError if a
// venue with a similar name is within DuplicateRadiusKm.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, input Input) (Venue, error) {
	details, err := input.Normalize()
	if err != nil {
		return Venue{}, err
	}

	venue := Venue{ID: uuid.New(), Details: details, AddedBy: &userID, CreatedAt: s.clock.Now()}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ratelimit.Consume(tx, creationRule, userID.String(), venue.CreatedAt); err != nil {
			return err
		}
		if err := LockDirectory(tx); err != nil {
			return err
		}
		if !input.AllowDuplicate {
			if err := rejectDuplicate(tx, venue); err != nil {
				return err
			}
		}
		return tx.Create(&venue).Error
	})
	if err != nil {
		return Venue{}, fmt.Errorf("create venue: %w", err)
	}
	return venue, nil
}
