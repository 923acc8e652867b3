package importer

import (
	"cmp"
	"encoding/json"
	"fmt"

	"framecall/server/internal/geo"
)

type overpassPosition struct {
	Lat *float64
	Lon *float64
}

// overpassElement is a node, which has a position, or a way or relation, which
// has a center if the query ends with "out center".
type overpassElement struct {
	Type string
	ID   json.Number
	overpassPosition
	Center overpassPosition
	Tags   tags
}

func parseElement(entry []byte) Record {
	var element overpassElement
	if err := json.Unmarshal(entry, &element); err != nil {
		return Record{Err: fmt.Errorf("invalid Overpass element: %w", err)}
	}
	position := cmp.Or(element.getPoint(), element.Center.getPoint())
	return newOSMRecord(element.Type+"/"+element.ID.String(), position, element.Tags)
}

func (p overpassPosition) getPoint() *geo.Point {
	if p.Lat == nil || p.Lon == nil {
		return nil
	}
	return &geo.Point{Lat: *p.Lat, Lng: *p.Lon}
}
