package importer_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/geo"
	"framecall/server/internal/venue"
)

const sheffieldGeometry = `{"type": "Point", "coordinates": [-1.47, 53.38]}`

func buildOverpassJSON(element string) string {
	return `{"version": 0.6, "elements": [` + element + `]}`
}

// buildNodeJSON returns an Overpass export of one node named Ace, with further tags.
func buildNodeJSON(position geo.Point, tags string) string {
	return buildOverpassJSON(fmt.Sprintf(
		`{"type": "node", "id": 7, "lat": %v, "lon": %v, "tags": {"name": "Ace", %s}}`, position.Lat, position.Lng, tags))
}

func buildGeoJSON(properties, geometry string) string {
	return fmt.Sprintf(
		`{"type": "FeatureCollection", "features": [{"type": "Feature", "properties": %s, "geometry": %s}]}`, properties, geometry)
}

func TestParseReadsPositionAndDerivesCountry(t *testing.T) {
	contents := map[string]string{
		"Overpass node": buildOverpassJSON(`{"type": "node", "id": 7, "lat": 53.5, "lon": -1.5, "tags": {"name": "Ace"}}`),
		"Overpass way":  buildOverpassJSON(`{"type": "way", "id": 7, "center": {"lat": 53.5, "lon": -1.5}, "tags": {"name": "Ace"}}`),
		"GeoJSON point": buildGeoJSON(`{"name": "Ace"}`, `{"type": "Point", "coordinates": [-1.5, 53.5]}`),
		"GeoJSON polygon": buildGeoJSON(`{"name": "Ace"}`,
			`{"type": "Polygon", "coordinates": [[[-2, 53], [-1, 53], [-1, 54], [-2, 54], [-2, 53]]]}`),
		"single GeoJSON feature": `{"type": "Feature", "properties": {"name": "Ace"},
			"geometry": {"type": "Point", "coordinates": [-1.5, 53.5]}}`,
	}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			expected := venue.Details{Name: "Ace", Country: "UK", Point: geo.Point{Lat: 53.5, Lng: -1.5}}

			assert.Equal(t, expected, parseDetails(t, content))
		})
	}
}

func TestParseGivesElementSameSourceIDInBothFormats(t *testing.T) {
	overpassRecord := parseSingleRecord(t, buildNodeJSON(sheffield, `"sport": "snooker"`))
	geoJSONRecord := parseSingleRecord(t, buildGeoJSON(`{"@id": "node/7", "name": "Regal"}`, sheffieldGeometry))

	assert.Equal(t, overpassRecord.SourceID, geoJSONRecord.SourceID)
}

func TestParseFormatsAddressByCountry(t *testing.T) {
	testCases := []struct {
		position       geo.Point
		tags, expected string
	}{
		{
			sheffield,
			`"addr:housenumber": "1", "addr:street": "Mill Lane", "addr:city": "Sheffield", "addr:postcode": "S1 2HH"`,
			"1 Mill Lane, Sheffield, S1 2HH",
		},
		{
			geo.Point{Lat: 51.05, Lng: 13.73},
			`"addr:housenumber": "1", "addr:street": "Mühlweg", "addr:city": "Dresden", "addr:postcode": "01067"`,
			"Mühlweg 1, 01067 Dresden",
		},
		{
			geo.Point{Lat: 42.35, Lng: -71.13},
			`"addr:street": "Mill Street", "addr:city": "Boston", "addr:state": "MA", "addr:postcode": "02134"`,
			"Mill Street, Boston, MA 02134",
		},
		{sheffield, `"addr:city": "Sheffield"`, "Sheffield"},
		{sheffield, `"addr:full": "Unit 2, Mill Yard"`, "Unit 2, Mill Yard"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parseDetails(t, buildNodeJSON(testCase.position, testCase.tags)).Address)
		})
	}
}

func TestParseReadsPhoneTags(t *testing.T) {
	expectedByTags := map[string]*string{
		`"phone": "0114 496 0001"`:                new("0114 496 0001"),
		`"contact:phone": "0114 496 0002"`:        new("0114 496 0002"),
		`"phone": "0114 496 0001; 0114 496 0002"`: new("0114 496 0001"),
		`"phone": "no"`:                           nil,
	}
	for tags, expected := range expectedByTags {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expected, parseDetails(t, buildNodeJSON(sheffield, tags)).Phone)
		})
	}
}

func TestParseReadsTableCountTag(t *testing.T) {
	expectedByValue := map[string]*int{`"6"`: new(6), `6`: new(6), `"yes"`: nil, `"0"`: nil}
	for value, expected := range expectedByValue {
		t.Run(value, func(t *testing.T) {
			content := buildGeoJSON(`{"name": "Ace", "billiards:snooker": `+value+`}`, sheffieldGeometry)

			assert.Equal(t, expected, parseDetails(t, content).Tables)
		})
	}
}

func TestParseExplainsInvalidJSONEntry(t *testing.T) {
	testCases := []struct{ name, content, expectedReason string }{
		{"node without tags", buildOverpassJSON(`{"type": "node", "id": 7, "lat": 53.38, "lon": -1.47}`), "name is empty"},
		{"way without center", buildOverpassJSON(`{"type": "way", "id": 7, "tags": {"name": "Ace"}}`), "coordinates are missing"},
		{"element of wrong type", buildOverpassJSON(`"node"`), "invalid Overpass element"},
		{"node in Strasbourg", buildNodeJSON(geo.Point{Lat: 48.57, Lng: 7.75}, `"addr:country": "DE"`), "outside UK, CA, US and DE"},
		{"null properties", buildGeoJSON(`null`, sheffieldGeometry), "name is empty"},
		{"null geometry", buildGeoJSON(`{"name": "Ace"}`, `null`), "coordinates are missing"},
		{"empty polygon", buildGeoJSON(`{"name": "Ace"}`, `{"type": "Polygon", "coordinates": []}`), "coordinates are missing"},
		{"null in collection", buildGeoJSON(`{"name": "Ace"}`, `{"type": "GeometryCollection", "geometries": [null]}`), "coordinates are missing"},
		{"geometry of wrong type", buildGeoJSON(`{"name": "Ace"}`, `"POINT (-1.47 53.38)"`), "invalid GeoJSON feature"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.ErrorContains(t, parseSingleRecord(t, testCase.content).Err, testCase.expectedReason)
		})
	}
}
