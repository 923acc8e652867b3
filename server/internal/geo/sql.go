package geo

import (
	"fmt"
	"math"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Columns names the SQL columns that hold a position, such as "venues.lat".
// The names become part of the statement, so they must be constants.
type Columns struct {
	Lat string
	Lng string
}

// DistanceKm returns the SQL equivalent of [Point.DistanceKm] from center to the columns.
func (c Columns) DistanceKm(center Point) clause.Expr {
	center = center.FlushToZero()
	haversine := fmt.Sprintf(
		"sin(radians(%[1]s - ?) / 2) ^ 2 + ? * cos(radians(%[1]s)) * sin(radians(%[2]s - ?) / 2) ^ 2",
		c.Lat, c.Lng,
	)
	distance := fmt.Sprintf("(%v * asin(sqrt(least(1, %s))))", 2*earthRadiusKm, haversine)
	return gorm.Expr(distance, center.Lat, math.Cos(toRadians(center.Lat)), center.Lng)
}

// InBoundingBox returns the condition that the columns lie inside box, which
// a B-tree index on (Lat, Lng) can serve.
func (c Columns) InBoundingBox(box BoundingBox) clause.Expr {
	condition := fmt.Sprintf("%s BETWEEN ? AND ? AND %s BETWEEN ? AND ?", c.Lat, c.Lng)
	return gorm.Expr(condition, box.MinLat, box.MaxLat, box.MinLng, box.MaxLng)
}

// Within returns the condition that the columns lie inside circle. It includes
// the circle's bounding box, so that an index applies.
func (c Columns) Within(circle Circle) clause.Expr {
	return gorm.Expr("(? AND ? <= ?)", c.InBoundingBox(circle.BoundingBox()), c.DistanceKm(circle.Center), circle.RadiusKm)
}
