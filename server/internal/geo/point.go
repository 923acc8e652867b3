// Package geo provides great-circle distances and radius searches, in Go and in SQL.
package geo

import "math"

// earthRadiusKm is the IUGG mean radius. The app uses the same value.
const earthRadiusKm = 6371.0088

// minAbsoluteDegrees is about 0.1 mm.
const minAbsoluteDegrees = 1e-9

// Point is a position in WGS 84 degrees.
type Point struct {
	Lat float64
	Lng float64
}

// DistanceKm returns the haversine distance from p to other.
func (p Point) DistanceKm(other Point) float64 {
	latSine := math.Sin(toRadians(other.Lat-p.Lat) / 2)
	lngSine := math.Sin(toRadians(other.Lng-p.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(p.Lat))*math.Cos(toRadians(other.Lat))*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(1, haversine)))
}

// FlushToZero replaces a coordinate such as 1e-200 with 0. PostgreSQL raises an
// underflow error when it squares the difference between the two.
func (p Point) FlushToZero() Point {
	if math.Abs(p.Lat) < minAbsoluteDegrees {
		p.Lat = 0
	}
	if math.Abs(p.Lng) < minAbsoluteDegrees {
		p.Lng = 0
	}
	return p
}

func toRadians(degrees float64) float64 {
	return degrees * math.Pi / 180
}

func toDegrees(radians float64) float64 {
	return radians * 180 / math.Pi
}
