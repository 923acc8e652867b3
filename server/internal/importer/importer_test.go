package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"framecall/server/internal/clock/clocktest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/geo"
	"framecall/server/internal/importer"
	"framecall/server/internal/venue"
)

const (
	minimalCSV  = csvHeader + "Ace,,UK,53.38,-1.47,,\n"
	completeCSV = csvHeader + "Ace,1 Mill Lane,UK,53.38,-1.47,8,0114 496 0000\n"
)

var completeDetails = venue.Details{
	Name: "Ace", Address: "1 Mill Lane", Country: "UK", Point: sheffield, Tables: new(8), Phone: new("0114 496 0000"),
}

func importWithOptions(t *testing.T, db *gorm.DB, content string, options importer.Options) importer.Report {
	t.Helper()
	records, err := importer.Parse([]byte(content))
	require.NoError(t, err)
	report, err := importer.Import(t.Context(), db, clocktest.New(), records, options)
	require.NoError(t, err)
	return report
}

func importContent(t *testing.T, db *gorm.DB, content string) importer.Report {
	t.Helper()
	return importWithOptions(t, db, content, importer.Options{})
}

func getSingleVenue(t *testing.T, db *gorm.DB) venue.Venue {
	t.Helper()
	var venues []venue.Venue
	require.NoError(t, db.Find(&venues).Error)
	require.Len(t, venues, 1)
	return venues[0]
}

func TestImportAddsVenue(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	report := importContent(t, db, completeCSV)

	assert.Equal(t, importer.Report{{Locator: "line 2", Name: "Ace", Outcome: importer.Added}}, report)
	assert.Equal(t, completeDetails, getSingleVenue(t, db).Details)
}

func TestImportContinuesAfterInvalidRow(t *testing.T) {
	t.Parallel()

	report := importContent(t, databasetest.Open(t), csvHeader+"Regal,,UK,53.39,-1.48,0,\nAce,,UK,53.38,-1.47,,")

	expected := importer.Report{
		{Locator: "line 2", Name: "Regal", Outcome: importer.Skipped, Reason: "tables is 0, expected 1 to 200"},
		{Locator: "line 3", Name: "Ace", Outcome: importer.Added},
	}
	assert.Equal(t, expected, report)
}

func TestImportSkipsDuplicateWithinFile(t *testing.T) {
	t.Parallel()

	report := importContent(t, databasetest.Open(t), minimalCSV+"The Ace Club,,UK,53.3805,-1.47,,")

	assert.Equal(t, importer.Result{Locator: "line 3", Name: "The Ace Club", Outcome: importer.Skipped, Reason: "duplicate of line 2"}, report[1])
}

func TestImportAddsSameNameBeyond100Meters(t *testing.T) {
	t.Parallel()

	report := importContent(t, databasetest.Open(t), minimalCSV+"Ace,,UK,53.3808,-1.4712,,")

	assert.Equal(t, 2, report.Count(importer.Added))
}

func TestImportSavesMoreRowsThanOneBatch(t *testing.T) {
	t.Parallel()
	const rowCount = 1001
	db := databasetest.Open(t)
	var rows strings.Builder
	for index := range rowCount {
		fmt.Fprintf(&rows, "Ace,,UK,%f,-1.47,,\n", 52+float64(index)/1000)
	}

	importContent(t, db, csvHeader+rows.String())

	assert.Equal(t, rowCount, databasetest.CountRows(t, db, "venues"))
}

func TestDryRunReportsWithoutSaving(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	report := importWithOptions(t, db, completeCSV, importer.Options{DryRun: true})

	assert.Equal(t, 1, report.Count(importer.Added))
	assert.Zero(t, databasetest.CountRows(t, db, "venues"))
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, completeCSV)
	expected := getSingleVenue(t, db)

	report := importContent(t, db, completeCSV)

	assert.Equal(t, importer.Unchanged, report[0].Outcome)
	assert.Equal(t, expected, getSingleVenue(t, db))
}

func TestImportUpdatesImportedValues(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, csvHeader+"Ace,1 Mill Lane,UK,53.38,-1.47,6,")

	report := importContent(t, db, completeCSV)

	assert.Equal(t, importer.Report{{Locator: "line 2", Name: "Ace", Outcome: importer.Updated, Reason: "changed tables, phone"}}, report)
	assert.Equal(t, completeDetails, getSingleVenue(t, db).Details)
}

func TestImportDoesNotClearValuesThatFileLacks(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, completeCSV)

	importContent(t, db, minimalCSV)

	assert.Equal(t, completeDetails, getSingleVenue(t, db).Details)
}

func TestImportMovesVenueWithSameOpenStreetMapID(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, buildNodeJSON(sheffield, `"sport": "snooker"`))
	expected := geo.Point{Lat: 53.4, Lng: -1.5}

	importContent(t, db, buildNodeJSON(expected, `"sport": "snooker"`))

	assert.Equal(t, expected, getSingleVenue(t, db).Point)
}

func TestImportMatchesVenueFromAnotherSource(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, minimalCSV)

	importContent(t, db, buildNodeJSON(geo.Point{Lat: 53.3803, Lng: -1.47}, `"billiards:snooker": "6"`))

	assert.Equal(t, new(6), getSingleVenue(t, db).Tables)
}

func TestImportDoesNotRestoreRemovedVenue(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, minimalCSV)
	require.NoError(t, venue.Delete(db, getSingleVenue(t, db).ID))

	report := importContent(t, db, minimalCSV)

	assert.Equal(t, "an operator removed this venue", report[0].Reason)
	assert.Zero(t, databasetest.CountRows(t, db, "venues"))
}

func TestDuplicateWithinFileDoesNotRestoreRemovedVenue(t *testing.T) {
	t.Parallel()
	const content = minimalCSV + "The Ace Club,,UK,53.3805,-1.47,,"
	db := databasetest.Open(t)
	importContent(t, db, content)
	require.NoError(t, venue.Delete(db, getSingleVenue(t, db).ID))

	importContent(t, db, content)

	assert.Zero(t, databasetest.CountRows(t, db, "venues"))
}
