package database_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"framecall/server/internal/database"
	"framecall/server/internal/database/databasetest"
	"framecall/server/migrations"
)

func TestUnmigratedDatabaseFailsTheSchemaCheck(t *testing.T) {
	db := databasetest.Connect(t, databasetest.CreateUnmigrated(t))

	assert.ErrorIs(t, database.CheckSchema(t.Context(), db), database.ErrPendingMigrations)
}

func TestReplicasCanMigrateAtTheSameTime(t *testing.T) {
	db := databasetest.Connect(t, databasetest.CreateUnmigrated(t))

	var replicas errgroup.Group
	for range 2 {
		replicas.Go(func() error {
			_, err := database.Migrate(t.Context(), db)
			return err
		})
	}

	require.NoError(t, replicas.Wait())
	assert.NoError(t, database.CheckSchema(t.Context(), db))
}

func TestEveryMigrationCanBeRolledBack(t *testing.T) {
	db := databasetest.Connect(t, databasetest.Create(t))
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	assert.Empty(t, databasetest.ListTables(t, db))
}
