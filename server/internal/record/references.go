package record

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"
)

// clearDanglingReferences sets to nil each reference to a row that table does
// not have. getReference returns the address of a record's reference field.
func (b *batch[R]) clearDanglingReferences(table string, getReference func(R) **uuid.UUID) error {
	uploads := b.listLiveUploads()
	var referencedIDs []uuid.UUID
	for _, upload := range uploads {
		if id := *getReference(upload.record); id != nil && !slices.Contains(referencedIDs, *id) {
			referencedIDs = append(referencedIDs, *id)
		}
	}
	if len(referencedIDs) == 0 {
		return nil
	}

	// The lock keeps the rows from being deleted before the batch commits.
	var existingIDs []uuid.UUID
	err := b.tx.Table(table).Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Where("id IN ?", referencedIDs).Pluck("id", &existingIDs).Error
	if err != nil {
		return fmt.Errorf("check references to %s: %w", table, err)
	}
	for _, upload := range uploads {
		if reference := getReference(upload.record); *reference != nil && !slices.Contains(existingIDs, **reference) {
			*reference = nil
			upload.isAltered = true
		}
	}
	return nil
}
