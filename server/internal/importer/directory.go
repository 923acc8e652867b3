package importer

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/quadtree"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/geo"
	"framecall/server/internal/venue"
)

// batchSize keeps an INSERT below PostgreSQL's limit of 65,535 parameters.
const batchSize = 1000

var worldBound = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

// venueSource is a row of the venue_sources table.
type venueSource struct {
	SourceID string
	// VenueID is uuid.Nil if the venue was removed.
	VenueID uuid.UUID
}

// indexEntry is a venue at the position that it had when it was indexed.
type indexEntry struct {
	position orb.Point
	venue    *storedVenue
}

// Point implements orb.Pointer.
func (e indexEntry) Point() orb.Point { return e.position }

// directory is an in-memory copy of the venue directory, with the changes that
// are not saved yet. It lets an import match its records without a query for each.
type directory struct {
	spatialIndex *quadtree.Quadtree
	// venuesBySourceID holds nil for a venue that was removed.
	venuesBySourceID map[string]*storedVenue
	unsavedVenues    []*storedVenue
	unsavedSources   []venueSource
}

func loadDirectory(tx *gorm.DB) (*directory, error) {
	var venues []*storedVenue
	if err := tx.Find(&venues).Error; err != nil {
		return nil, fmt.Errorf("load venues: %w", err)
	}
	var sources []venueSource
	if err := tx.Find(&sources).Error; err != nil {
		return nil, fmt.Errorf("load venue sources: %w", err)
	}

	loaded := &directory{spatialIndex: quadtree.New(worldBound), venuesBySourceID: map[string]*storedVenue{}}
	venuesByID := make(map[uuid.UUID]*storedVenue, len(venues))
	for _, stored := range venues {
		venuesByID[stored.ID] = stored
		if err := loaded.indexVenue(stored); err != nil {
			return nil, err
		}
	}
	for _, source := range sources {
		loaded.venuesBySourceID[source.SourceID] = venuesByID[source.VenueID]
	}
	return loaded, nil
}

func (d *directory) indexVenue(stored *storedVenue) error {
	if err := d.spatialIndex.Add(indexEntry{orb.Point{stored.Lng, stored.Lat}, stored}); err != nil {
		return fmt.Errorf("index venue %q: %w", stored.Name, err)
	}
	return nil
}

// findDuplicate returns the nearest venue that details duplicates, or nil.
func (d *directory) findDuplicate(details venue.Details) *storedVenue {
	box := geo.Circle{Center: details.Point, RadiusKm: venue.DuplicateRadiusKm}.BoundingBox()
	bound := orb.Bound{Min: orb.Point{box.MinLng, box.MinLat}, Max: orb.Point{box.MaxLng, box.MaxLat}}

	var nearest *storedVenue
	nearestDistanceKm := venue.DuplicateRadiusKm
	for _, pointer := range d.spatialIndex.InBound(nil, bound) {
		neighbor := pointer.(indexEntry).venue
		distanceKm := details.DistanceKm(neighbor.Point)
		if distanceKm <= nearestDistanceKm && venue.AreNamesSimilar(neighbor.Name, details.Name) {
			nearest, nearestDistanceKm = neighbor, distanceKm
		}
	}
	return nearest
}

func (d *directory) linkSource(sourceID string, stored *storedVenue) {
	d.venuesBySourceID[sourceID] = stored
	d.unsavedSources = append(d.unsavedSources, venueSource{SourceID: sourceID, VenueID: stored.ID})
}

// putVenue records a new or changed venue, and indexes its current position.
func (d *directory) putVenue(stored *storedVenue) error {
	d.unsavedVenues = append(d.unsavedVenues, stored)
	return d.indexVenue(stored)
}

func (d *directory) saveChanges(tx *gorm.DB) error {
	updateDetails := clause.OnConflict{
		Columns: []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"name", "address", "country", "lat", "lng", "tables", "phone", "imported_details",
		}),
	}
	if err := tx.Clauses(updateDetails).CreateInBatches(d.unsavedVenues, batchSize).Error; err != nil {
		return fmt.Errorf("save venues: %w", err)
	}
	if err := tx.CreateInBatches(d.unsavedSources, batchSize).Error; err != nil {
		return fmt.Errorf("save venue sources: %w", err)
	}
	return nil
}
