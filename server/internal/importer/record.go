package importer

import (
	"errors"
	"fmt"
	"strings"

	"framecall/server/internal/border"
	"framecall/server/internal/venue"
)

var errNoCoordinates = errors.New("coordinates are missing")

// Record is one entry of an import file.
type Record struct {
	// Locator tells the operator where the entry is, such as "line 7" or "way/123".
	Locator string
	// SourceID identifies the entry across imports.
	SourceID string
	Details  venue.Details
	// Err is the reason why the entry cannot be imported, or nil.
	Err error
}

// normalize validates a parsed record, and derives the country and the SourceID that it lacks.
func (r *Record) normalize() error {
	position := r.Details.Point
	country, found := border.FindCountry(position)
	if !found {
		return fmt.Errorf("lat %v, lng %v is outside UK, CA, US and DE", position.Lat, position.Lng)
	}
	if r.Details.Country != "" && r.Details.Country != country {
		return fmt.Errorf("country is %s, but lat %v, lng %v is in %s", r.Details.Country, position.Lat, position.Lng, country)
	}
	r.Details.Country = country

	details, err := r.Details.Normalize()
	if err != nil {
		return err
	}
	r.Details = details
	if r.SourceID == "" {
		r.SourceID = fmt.Sprintf("position:%.4f,%.4f:%s", details.Lat, details.Lng, strings.ToLower(details.Name))
	}
	return nil
}
