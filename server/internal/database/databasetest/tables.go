package databasetest

import (
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// ListTables returns the names of the tables that the migrations create.
func ListTables(tb testing.TB, db *gorm.DB) []string {
	tb.Helper()
	var tables []string
	query := db.Table("pg_tables").Where("schemaname = 'public' AND tablename <> 'goose_db_version'")
	require.NoError(tb, query.Order("tablename").Pluck("tablename", &tables).Error)
	return tables
}

// CountRows returns the number of rows in table.
func CountRows(tb testing.TB, db *gorm.DB, table string) int {
	tb.Helper()
	var rowCount int64
	require.NoError(tb, db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
