package geo

import "math"

// Circle is the set of points within RadiusKm of Center.
type Circle struct {
	Center   Point
	RadiusKm float64
}

// BoundingBox is a range of latitudes and longitudes, bounds included.
type BoundingBox struct {
	MinLat, MaxLat float64
	MinLng, MaxLng float64
}

// BoundingBox returns a box that contains c. The box spans every longitude
// if c contains a pole or crosses the antimeridian.
func (c Circle) BoundingBox() BoundingBox {
	angularRadius := c.RadiusKm / earthRadiusKm
	latDelta := toDegrees(angularRadius)
	box := BoundingBox{MinLat: c.Center.Lat - latDelta, MaxLat: c.Center.Lat + latDelta, MinLng: -180, MaxLng: 180}
	if box.MinLat <= -90 || box.MaxLat >= 90 {
		return box
	}

	lngDelta := toDegrees(math.Asin(math.Sin(angularRadius) / math.Cos(toRadians(c.Center.Lat))))
	if math.Abs(c.Center.Lng)+lngDelta >= 180 {
		return box
	}
	box.MinLng, box.MaxLng = c.Center.Lng-lngDelta, c.Center.Lng+lngDelta
	return box
}
