package databasetest

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/database"
	"framecall/server/migrations"
)

const (
	reusableDatabaseCount = 8
	lockPollInterval      = 100 * time.Millisecond
)

// Acquire returns the URL of an empty, migrated database that no other test uses
// until this one ends.
//
// Creating a database takes longer than most tests, so the test processes share
// framecall_test_0 to framecall_test_7. An advisory lock reserves one, and it is
// recreated when the migrations change.
func Acquire(tb testing.TB) string {
	tb.Helper()
	admin, name := lockReusableDatabase(tb)
	databaseURL := buildDatabaseURL(tb, name)
	schemaHash := hashMigrations(tb)
	if hasSchemaHash(tb, admin, name, schemaHash) {
		deleteAllRows(tb, databaseURL)
		return databaseURL
	}

	dropDatabase(tb, admin, name)
	executeSQL(tb, admin, "CREATE DATABASE "+name)
	executeSQL(tb, admin, "ALTER DATABASE "+name+" SET synchronous_commit = off")
	migrateDatabase(tb, databaseURL)
	executeSQL(tb, admin, fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", name, schemaHash))
	return databaseURL
}

// lockReusableDatabase waits for a free database. The returned connection holds the lock.
func lockReusableDatabase(tb testing.TB) (*pgx.Conn, string) {
	tb.Helper()
	for {
		admin := connectAdmin(tb)
		for index := range reusableDatabaseCount {
			name := fmt.Sprintf("framecall_test_%d", index)
			var isLocked bool
			row := admin.QueryRow(tb.Context(), "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", name)
			require.NoError(tb, row.Scan(&isLocked))
			if isLocked {
				return admin, name
			}
		}
		require.NoError(tb, admin.Close(tb.Context()))
		time.Sleep(lockPollInterval)
	}
}

func hashMigrations(tb testing.TB) string {
	tb.Helper()
	entries, err := migrations.Files.ReadDir(".")
	require.NoError(tb, err)
	hash := sha256.New()
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		require.NoError(tb, err)
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil))
}

func hasSchemaHash(tb testing.TB, admin *pgx.Conn, name, schemaHash string) bool {
	tb.Helper()
	var isCurrent bool
	row := admin.QueryRow(tb.Context(),
		"SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)",
		name, schemaHash)
	require.NoError(tb, row.Scan(&isCurrent))
	return isCurrent
}

// deleteAllRows uses one statement, so that foreign keys are checked only at its end.
func deleteAllRows(tb testing.TB, databaseURL string) {
	tb.Helper()
	db := Connect(tb, databaseURL)
	defer database.Close(db)
	var deletions []string
	for _, table := range ListTables(tb, db) {
		deletions = append(deletions, fmt.Sprintf("deleted_%[1]s AS (DELETE FROM %[1]s)", table))
	}
	require.NoError(tb, db.Exec("WITH "+strings.Join(deletions, ", ")+" SELECT").Error)
}
