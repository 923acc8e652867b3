package venue

import (
	"gorm.io/gorm"

	"framecall/server/internal/geo"
	"framecall/server/internal/pagination"
)

// DuplicateRadiusKm is the distance within which a similar name makes a venue a duplicate.
const DuplicateRadiusKm = 0.1

// maxNeighborCount bounds the names that one duplicate check compares.
const maxNeighborCount = 1000

// rejectDuplicate returns a *DuplicateError for the nearest other venue that candidate duplicates.
func rejectDuplicate(tx *gorm.DB, candidate Venue) error {
	area := geo.Circle{Center: candidate.Point, RadiusKm: DuplicateRadiusKm}
	neighbors, err := findNearest(tx, area, pagination.Request{Limit: maxNeighborCount})
	if err != nil {
		return err
	}

	for _, neighbor := range neighbors.Items {
		if neighbor.ID != candidate.ID && AreNamesSimilar(neighbor.Name, candidate.Name) {
			return &DuplicateError{Existing: neighbor}
		}
	}
	return nil
}
