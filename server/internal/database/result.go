package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
)

// RequireAffectedRow returns the error of a statement, or a not-found error if it matched no row.
func RequireAffectedRow(result *gorm.DB, entityName string, id uuid.UUID) error {
	if result.Error != nil {
		return fmt.Errorf("access %s %s: %w", entityName, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "not_found", fmt.Sprintf("%s %s not found", entityName, id))
	}
	return nil
}
