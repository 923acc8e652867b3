package importer

import (
	"cmp"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/paulmach/orb"

	"framecall/server/internal/geo"
)

// geoJSONFeature has OpenStreetMap tags as its properties, as overpass turbo
// exports them. It replaces orb's geojson.Feature, whose decoder panics on a
// null member of a GeometryCollection.
type geoJSONFeature struct {
	ID         any
	Properties map[string]any
	Geometry   struct{ Coordinates []any }
}

func parseFeature(entry []byte) Record {
	var feature geoJSONFeature
	if err := json.Unmarshal(entry, &feature); err != nil {
		return Record{Err: fmt.Errorf("invalid GeoJSON feature: %w", err)}
	}
	featureTags := convertProperties(feature.Properties)
	featureID, _ := feature.ID.(string)
	return newOSMRecord(cmp.Or(featureTags["@id"], featureID), findCenter(feature.Geometry.Coordinates), featureTags)
}

// convertProperties keeps the strings and the numbers.
func convertProperties(properties map[string]any) tags {
	converted := tags{}
	for key, property := range properties {
		switch value := property.(type) {
		case string:
			converted[key] = value
		case float64:
			converted[key] = strconv.FormatFloat(value, 'f', -1, 64)
		}
	}
	return converted
}

// findCenter returns the center of the bounding box, as Overpass does for a way.
func findCenter(coordinates []any) *geo.Point {
	positions := collectPositions(coordinates)
	if len(positions) == 0 {
		return nil
	}
	center := positions.Bound().Center()
	return &geo.Point{Lat: center.Lat(), Lng: center.Lon()}
}

// collectPositions flattens the nested coordinate arrays of any geometry type.
func collectPositions(coordinates []any) orb.MultiPoint {
	if len(coordinates) >= 2 {
		lng, isLngNumber := coordinates[0].(float64)
		lat, isLatNumber := coordinates[1].(float64)
		if isLngNumber && isLatNumber {
			return orb.MultiPoint{{lng, lat}}
		}
	}

	var positions orb.MultiPoint
	for _, item := range coordinates {
		if nested, isArray := item.([]any); isArray {
			positions = append(positions, collectPositions(nested)...)
		}
	}
	return positions
}
