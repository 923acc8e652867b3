package main

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"framecall/server/internal/database/databasetest"
)

const singleVenueCSV = "name,lat,lng\nAce,53.38,-1.47\n"

// runImportVenues imports a file with content into an empty database.
func runImportVenues(t *testing.T, content string, flags ...string) (db *gorm.DB, output string, err error) {
	t.Helper()
	databaseURL := databasetest.Acquire(t)
	t.Setenv("DATABASE_URL", databaseURL)
	filePath := filepath.Join(t.TempDir(), "venues.csv")
	require.NoError(t, os.WriteFile(filePath, []byte(content), 0o600))

	var stdout strings.Builder
	command := newRootCommand()
	command.SetOut(&stdout)
	command.SetErr(io.Discard)
	command.SetArgs(append([]string{"import-venues", filePath}, flags...))
	err = command.ExecuteContext(t.Context())
	return databasetest.Connect(t, databaseURL), stdout.String(), err
}

func TestImportVenuesSavesAndReports(t *testing.T) {
	db, output, err := runImportVenues(t, singleVenueCSV)

	require.NoError(t, err)
	assert.Contains(t, output, "1 added, 0 updated, 0 unchanged, 0 skipped")
	assert.Equal(t, 1, databasetest.CountRows(t, db, "venues"))
}

func TestImportVenuesWithDryRunSavesNothing(t *testing.T) {
	db, output, err := runImportVenues(t, singleVenueCSV, "--dry-run")

	require.NoError(t, err)
	assert.Contains(t, output, "Dry run: nothing was saved.")
	assert.Zero(t, databasetest.CountRows(t, db, "venues"))
}

func TestImportVenuesNamesUnreadableFile(t *testing.T) {
	_, _, err := runImportVenues(t, "name,town\nAce,Sheffield\n")

	assert.ErrorContains(t, err, "venues.csv: expected Overpass JSON, GeoJSON, or CSV")
}
