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
	// FindPage reads one row beyond the page.
	rowCount := request.Offset + request.Limit + 1
	page, err := pagination.FindPage[Nearby](selectNearest(s.db.WithContext(ctx), area, rowCount), request)
	if err != nil {
		return page, fmt.Errorf("search venues: %w", err)
	}
	return page, nil
}

// selectNearest selects up to rowCount venues inside area. It ranks them from
// the position index alone, and reads only the rows that it returns. The ID
// breaks ties, so that pages neither repeat nor omit a venue.
func selectNearest(db *gorm.DB, area geo.Circle, rowCount int) *gorm.DB {
	ranking := db.Table("venues").
		Select("id, ? AS distance_km", PositionColumns.DistanceKm(area.Center)).
		Where(PositionColumns.InBoundingBox(area.BoundingBox())).
		Order("distance_km, id").
		Limit(rowCount)
	return db.Table("(?) AS ranking", ranking).
		Select("venues.*, distance_km").
		Joins("JOIN venues USING (id)").
		Where("distance_km <= ?", area.RadiusKm).
		Order("distance_km, ranking.id")
}
