package venue

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/clock"
	"framecall/server/internal/database"
)

// Service reads and changes the venue directory.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// Get returns the venue venueID, or ErrNotFound.
func (s *Service) Get(ctx context.Context, venueID uuid.UUID) (Venue, error) {
	return findVenue(s.db.WithContext(ctx), venueID)
}

// LockDirectory serializes changes to venue details until the transaction tx
// ends. Concurrent additions therefore detect each other as duplicates, and an
// import does not overwrite a concurrent edit. Reads do not wait for the lock.
func LockDirectory(tx *gorm.DB) error {
	return database.Lock(tx, "venue directory")
}

// modifyVenue calls modify with the locked venue venueID, and stores the result.
func modifyVenue(tx *gorm.DB, venueID uuid.UUID, modify func(*Venue) error) (Venue, error) {
	venue, err := findVenue(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), venueID)
	if err != nil {
		return Venue{}, err
	}
	if err := modify(&venue); err != nil {
		return Venue{}, err
	}
	if err := tx.Select("*").Updates(&venue).Error; err != nil {
		return Venue{}, fmt.Errorf("update venue %s: %w", venueID, err)
	}
	return venue, nil
}

func findVenue(db *gorm.DB, venueID uuid.UUID) (Venue, error) {
	var venue Venue
	err := db.Take(&venue, "id = ?", venueID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Venue{}, ErrNotFound
	}
	if err != nil {
		return Venue{}, fmt.Errorf("find venue %s: %w", venueID, err)
	}
	return venue, nil
}
