package venue

import (
	"fmt"

	"gorm.io/gorm"

	"framecall/server/internal/geo"
)

// DuplicateRadiusKm is the distance within which a similar name makes a venue a duplicate.
const DuplicateRadiusKm = 0.1

// maxNeighborCount bounds the names that one duplicate check compares.
const maxNeighborCount = 1000

// rejectDuplicate returns a *DuplicateError for the nearest other venue that candidate duplicates.
func rejectDuplicate(tx *gorm.DB, candidate Venue) error {
	var neighbors []Nearby
	area := geo.Circle{Center: candidate.Point, RadiusKm: DuplicateRadiusKm}
	if err := selectNearest(tx, area, maxNeighborCount).Where("id <> ?", candidate.ID).Find(&neighbors).Error; err != nil {
		return fmt.Errorf("find neighboring venues: %w", err)
	}

	for _, neighbor := range neighbors {
		if AreNamesSimilar(neighbor.Name, candidate.Name) {
			return &DuplicateError{Existing: neighbor}
		}
	}
	return nil
}
