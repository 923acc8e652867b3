package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/geo"
)

var distanceCases = []struct {
	name       string
	from, to   geo.Point
	expectedKm float64
}{
	{"equal points", geo.Point{Lat: 53.383, Lng: -1.46}, geo.Point{Lat: 53.383, Lng: -1.46}, 0},
	{"London to Berlin", geo.Point{Lat: 51.5074, Lng: -0.1278}, geo.Point{Lat: 52.52, Lng: 13.405}, 931.6},
	{"across the antimeridian", geo.Point{Lng: 179.5}, geo.Point{Lng: -179.5}, 111.2},
	{"across the pole", geo.Point{Lat: 89.9, Lng: 10}, geo.Point{Lat: 89.9, Lng: -170}, 22.2},
	{"antipodes", geo.Point{Lat: 45, Lng: 90}, geo.Point{Lat: -45, Lng: -90}, 20015.1},
}

var columns = geo.Columns{Lat: "lat", Lng: "lng"}

// evaluateAt returns the value of the SQL expression for a row at position.
func evaluateAt[Value any](t *testing.T, position geo.Point, expression any) Value {
	t.Helper()
	var value Value
	query := databasetest.Open(t).Raw(
		"SELECT ? FROM (SELECT ?::float8 AS lat, ?::float8 AS lng) AS positions", expression, position.Lat, position.Lng)
	require.NoError(t, query.Scan(&value).Error)
	return value
}

func TestPointDistanceKm(t *testing.T) {
	for _, testCase := range distanceCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedKm, testCase.from.DistanceKm(testCase.to), 0.1)
		})
	}
}

func TestColumnsDistanceKm(t *testing.T) {
	for _, testCase := range distanceCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedKm, evaluateAt[float64](t, testCase.to, columns.DistanceKm(testCase.from)), 0.1)
		})
	}
}

func TestWithinIncludesPointJustInsideRadius(t *testing.T) {
	for _, testCase := range distanceCases {
		t.Run(testCase.name, func(t *testing.T) {
			circle := geo.Circle{Center: testCase.from, RadiusKm: testCase.expectedKm + 0.1}

			assert.True(t, evaluateAt[bool](t, testCase.to, columns.Within(circle)))
		})
	}
}

func TestWithinExcludesCornerOfBoundingBox(t *testing.T) {
	circle := geo.Circle{Center: geo.Point{Lat: 53.383, Lng: -1.46}, RadiusKm: 10}
	box := circle.BoundingBox()

	assert.False(t, evaluateAt[bool](t, geo.Point{Lat: box.MaxLat, Lng: box.MaxLng}, columns.Within(circle)))
}

func TestBoundingBoxContainsEveryPointOfCircle(t *testing.T) {
	points := rapid.Custom(func(t *rapid.T) geo.Point {
		return geo.Point{Lat: rapid.Float64Range(-90, 90).Draw(t, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(t, "lng")}
	})
	rapid.Check(t, func(t *rapid.T) {
		center, point := points.Draw(t, "center"), points.Draw(t, "point")

		box := geo.Circle{Center: center, RadiusKm: center.DistanceKm(point) + 0.001}.BoundingBox()

		assert.True(t, box.MinLat <= point.Lat && point.Lat <= box.MaxLat, "lat is outside %+v", box)
		assert.True(t, box.MinLng <= point.Lng && point.Lng <= box.MaxLng, "lng is outside %+v", box)
	})
}
