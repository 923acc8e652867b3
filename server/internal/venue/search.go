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
	return findNearest(s.db.WithContext(ctx), area, request)
}

// findNearest ranks the venues inside area from the position index alone, and
// reads only the rows of the requested page. The ID breaks ties, so that pages
// neither repeat nor omit a venue.
func findNearest(db *gorm.DB, area geo.Circle, request pagination.Request) (pagination.Page[Nearby], error) {
	ranking := db.Table("venues").
		Select("id, ? AS distance_km", PositionColumns.DistanceKm(area.Center)).
		Where(PositionColumns.InBoundingBox(area.BoundingBox())).
		Order("distance_km, id")
	venues, err := scanNearby(db.Table("(?) AS ranking", request.LimitQuery(ranking)).
		Joins("JOIN venues USING (id)").
		Where("distance_km <= ?", area.RadiusKm).
		Order("distance_km, ranking.id"))
	if err != nil {
		return pagination.Page[Nearby]{}, fmt.Errorf("find nearest venues: %w", err)
	}
	return pagination.NewPage(venues, request), nil
}

// scanNearby names each column, because the reflection in GORM's Find adds half to a search's time.
func scanNearby(query *gorm.DB) ([]Nearby, error) {
	rows, err := query.Select(`id, name, address, country, lat, lng, tables, phone,
		added_by, last_confirmed_at, created_at, distance_km`).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	venues := []Nearby{}
	for rows.Next() {
		var row Nearby
		err := rows.Scan(&row.ID, &row.Name, &row.Address, &row.Country, &row.Lat, &row.Lng, &row.Tables, &row.Phone,
			&row.AddedBy, &row.LastConfirmedAt, &row.CreatedAt, &row.DistanceKm)
		if err != nil {
			return nil, err
		}
		venues = append(venues, row)
	}
	return venues, rows.Err()
}
