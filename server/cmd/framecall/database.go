package main

import (
	"context"

	"gorm.io/gorm"

	"framecall/server/internal/config"
	"framecall/server/internal/database"
)

// openDatabase connects to DATABASE_URL, for commands that need no other setting.
func openDatabase(ctx context.Context) (*gorm.DB, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, settings)
}
