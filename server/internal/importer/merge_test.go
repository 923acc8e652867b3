package importer_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"framecall/server/internal/clock/clocktest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/geo"
	"framecall/server/internal/venue"
)

// editor is a user who changes the single venue of a database.
type editor struct {
	t      *testing.T
	db     *gorm.DB
	userID uuid.UUID
	venues *venue.Service
}

func newEditor(t *testing.T, db *gorm.DB) editor {
	t.Helper()
	userID := uuid.New()
	require.NoError(t, db.Table("users").Create(map[string]any{"id": userID, "email": "alex@example.com"}).Error)
	return editor{t: t, db: db, userID: userID, venues: venue.NewService(db, clocktest.New())}
}

func (e editor) createVenue(details venue.Details) {
	e.t.Helper()
	_, err := e.venues.Create(e.t.Context(), e.userID, venue.Input{Details: details})
	require.NoError(e.t, err)
}

func (e editor) updateVenue(details venue.Details) {
	e.t.Helper()
	_, err := e.venues.Update(e.t.Context(), e.userID, getSingleVenue(e.t, e.db).ID, venue.Input{Details: details})
	require.NoError(e.t, err)
}

func (e editor) completeVenue(completion venue.Completion) {
	e.t.Helper()
	_, err := e.venues.Complete(e.t.Context(), getSingleVenue(e.t, e.db).ID, completion)
	require.NoError(e.t, err)
}

func (e editor) confirmVenue() {
	e.t.Helper()
	_, err := e.venues.Confirm(e.t.Context(), e.userID, getSingleVenue(e.t, e.db).ID)
	require.NoError(e.t, err)
}

func TestImportKeepsDetailThatUserFilledIn(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, minimalCSV)
	newEditor(t, db).completeVenue(venue.Completion{Tables: new(12)})

	importContent(t, db, completeCSV)

	assert.Equal(t, new(12), getSingleVenue(t, db).Tables)
}

func TestImportKeepsConfirmation(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	importContent(t, db, minimalCSV)
	newEditor(t, db).confirmVenue()

	importContent(t, db, completeCSV)

	assert.NotNil(t, getSingleVenue(t, db).LastConfirmedAt)
}

func TestImportOnlyFillsEmptyFieldsOfUsersVenue(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	details := venue.Details{Name: "The Ace Club", Country: "UK", Point: geo.Point{Lat: 53.3803, Lng: -1.47}, Tables: new(12)}
	newEditor(t, db).createVenue(details)

	importContent(t, db, completeCSV)

	expected := details
	expected.Address, expected.Phone = completeDetails.Address, completeDetails.Phone
	assert.Equal(t, expected, getSingleVenue(t, db).Details)
}

func TestRepeatedImportKeepsAuthorsLaterEdit(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	author := newEditor(t, db)
	author.createVenue(venue.Details{Name: "Ace", Country: "UK", Point: sheffield})
	importContent(t, db, completeCSV)
	expected := venue.Details{Name: "Regal", Country: "UK", Point: geo.Point{Lat: 53.4, Lng: -1.5}}
	author.updateVenue(expected)

	importContent(t, db, completeCSV)

	assert.Equal(t, expected, getSingleVenue(t, db).Details)
}
