// Package databasetest gives each test its own PostgreSQL database and Redis
// namespace, on the servers at DATABASE_URL and REDIS_URL. It never reads or
// writes the tables of the database that DATABASE_URL names.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"framecall/server/internal/config"
	"framecall/server/internal/database"
)

const (
	defaultDatabaseURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres?sslmode=disable"
	// MaxConnections is the pool size in tests. It keeps parallel tests within
	// PostgreSQL's default limit of 100 connections.
	MaxConnections = 6
)

// Open returns a connection pool to an empty, migrated database.
func Open(tb testing.TB) *gorm.DB {
	tb.Helper()
	return Connect(tb, Acquire(tb))
}

// Connect returns a connection pool to databaseURL that closes when the test ends.
func Connect(tb testing.TB, databaseURL string) *gorm.DB {
	tb.Helper()
	db, err := database.Open(tb.Context(), config.Database{DatabaseURL: databaseURL, MaxConnections: MaxConnections})
	require.NoError(tb, err)
	tb.Cleanup(func() { database.Close(db) })
	return db
}

// Create returns the URL of a new, migrated database that is dropped when the
// test ends. It is slower than Acquire: use it to load many rows or to alter the schema.
func Create(tb testing.TB) string {
	tb.Helper()
	databaseURL := CreateUnmigrated(tb)
	migrateDatabase(tb, databaseURL)
	return databaseURL
}

// CreateUnmigrated is like Create, but the database has no tables.
func CreateUnmigrated(tb testing.TB) string {
	tb.Helper()
	name := "framecall_test_" + strings.ToLower(rand.Text())
	admin := connectAdmin(tb)
	executeSQL(tb, admin, "CREATE DATABASE "+name)
	tb.Cleanup(func() { dropDatabase(tb, admin, name) })
	return buildDatabaseURL(tb, name)
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

func buildDatabaseURL(tb testing.TB, name string) string {
	tb.Helper()
	parsed, err := url.Parse(getAdminURL())
	require.NoError(tb, err, "DATABASE_URL must be a postgres:// URL")
	parsed.Path = "/" + name
	return parsed.String()
}

func connectAdmin(tb testing.TB) *pgx.Conn {
	tb.Helper()
	admin, err := pgx.Connect(tb.Context(), getAdminURL())
	require.NoError(tb, err, "the tests need PostgreSQL at DATABASE_URL")
	tb.Cleanup(func() { _ = admin.Close(context.Background()) })
	return admin
}

// executeSQL ignores the test's context, which is cancelled before cleanup runs.
func executeSQL(tb testing.TB, admin *pgx.Conn, statement string) {
	tb.Helper()
	_, err := admin.Exec(context.Background(), statement)
	require.NoError(tb, err)
}

func dropDatabase(tb testing.TB, admin *pgx.Conn, name string) {
	tb.Helper()
	executeSQL(tb, admin, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
}

func migrateDatabase(tb testing.TB, databaseURL string) {
	tb.Helper()
	db := Connect(tb, databaseURL)
	defer database.Close(db)
	_, err := database.Migrate(tb.Context(), db)
	require.NoError(tb, err)
}
