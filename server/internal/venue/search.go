package venue

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"framecall/server/internal/geo"
	"framecall/server/internal/pagination"
)

// PositionColumns are the indexed columns that hold a venue's position.
var PositionColumns = geo.Columns{Lat: "venues.lat", Lng: "venues.lng"}

// Nearby is a venue with its distance from the center of a search.
type Nearby struct {
	Venue
	DistanceKm float64
}

// Search returns one page of the venues inside area, nearest first.
func (s *Service) Search(ctx context.Context, area geo.Circle, request pagination.Request) (pagination.Page[Nearby], error) {
	page, err := pagination.FindPage[Nearby](selectNearby(s.db.WithContext(ctx), area), request)
	if err != nil {
		return page, fmt.Errorf("search venues: %w", err)
	}
	return page, nil
}

// selectNearby breaks ties by ID, so that pages neither repeat nor omit a venue.
func selectNearby(db *gorm.DB, area geo.Circle) *gorm.DB {
	return db.Model(&Venue{}).
		Select("venues.*, ? AS distance_km", PositionColumns.DistanceKm(area.Center)).
		Where(PositionColumns.Within(area)).
		Order("distance_km, id")
}
