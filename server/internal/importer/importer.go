// Package importer fills the venue directory from CSV, Overpass JSON and GeoJSON files.
package importer

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
	"framecall/server/internal/clock"
	"framecall/server/internal/venue"
)

// Options control an import.
type Options struct {
	// DryRun produces the report without changing the directory.
	DryRun bool
}

// Import merges the records of Parse into the directory in one transaction.
// It adds no duplicates and overwrites no value that a user set.
func Import(ctx context.Context, db *gorm.DB, clk clock.Clock, records []Record, options Options) (Report, error) {
	var report Report
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := venue.LockDirectory(tx); err != nil {
			return err
		}
		venues, err := loadDirectory(tx)
		if err != nil {
			return err
		}

		run := importRun{directory: venues, now: clk.Now(), locatorsByVenueID: map[uuid.UUID]string{}}
		for _, record := range records {
			result, err := run.importRecord(record)
			if err != nil {
				return err
			}
			report = append(report, result)
		}
		if options.DryRun {
			return nil
		}
		return venues.saveChanges(tx)
	})
	if err != nil {
		return nil, err
	}
	return report, nil
}

type importRun struct {
	directory *directory
	now       time.Time
	// locatorsByVenueID names the record of this file that each venue matched.
	locatorsByVenueID map[uuid.UUID]string
}

func (r importRun) importRecord(record Record) (Result, error) {
	if err := record.Err; err != nil {
		return newResult(record, Skipped, describeError(err)), nil
	}

	existing, isLinked := r.directory.venuesBySourceID[record.SourceID]
	if isLinked && existing == nil {
		return r.skipRemovedVenue(record)
	}
	if !isLinked {
		existing = r.directory.findDuplicate(record.Details)
	}
	if existing == nil {
		return r.addVenue(record)
	}
	if locator, isMatched := r.locatorsByVenueID[existing.ID]; isMatched {
		return newResult(record, Skipped, "duplicate of "+locator), nil
	}

	if !isLinked {
		r.directory.linkSource(record.SourceID, existing)
	}
	return r.updateVenue(existing, record)
}

// skipRemovedVenue indexes the venue without saving it, so that a duplicate of
// record later in the file does not restore it.
func (r importRun) skipRemovedVenue(record Record) (Result, error) {
	removed := &storedVenue{Venue: venue.Venue{ID: uuid.New(), Details: record.Details}}
	r.locatorsByVenueID[removed.ID] = record.Locator
	return newResult(record, Skipped, "an operator removed this venue"), r.directory.indexVenue(removed)
}

func (r importRun) addVenue(record Record) (Result, error) {
	added := &storedVenue{
		Venue:           venue.Venue{ID: uuid.New(), Details: record.Details, CreatedAt: r.now},
		ImportedDetails: record.Details,
	}
	r.locatorsByVenueID[added.ID] = record.Locator
	r.directory.linkSource(record.SourceID, added)
	return newResult(record, Added, ""), r.directory.putVenue(added)
}

func (r importRun) updateVenue(existing *storedVenue, record Record) (Result, error) {
	r.locatorsByVenueID[existing.ID] = record.Locator
	changedFields := existing.merge(record.Details)
	if len(changedFields) == 0 {
		return newResult(record, Unchanged, ""), nil
	}
	return newResult(record, Updated, "changed "+strings.Join(changedFields, ", ")), r.directory.putVenue(existing)
}

// describeError omits the API's error code, which means nothing in a report.
func describeError(err error) string {
	if validationErr, ok := errors.AsType[*apperror.Error](err); ok {
		return validationErr.Message
	}
	return err.Error()
}
