package record

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/account"
)

const (
	maxPageBytes   = 1_000_000
	maxPageRecords = 2000
)

// Changes is one page of the records that were written after a cursor.
type Changes struct {
	Matches []*MatchRecord
	Breaks  []*BreakRecord
	// HasProfileChange means that the profile or settings changed after the cursor.
	HasProfileChange bool
	// Cursor is the change number up to which this page is complete.
	Cursor  int64
	HasMore bool
	// IsCursorReset means that the requested cursor was above the owner's last change number.
	IsCursorReset bool
}

// ListChanges returns the owner's changes whose number is above cursor, oldest first.
func (s *Service) ListChanges(ctx context.Context, ownerID uuid.UUID, cursor int64) (Changes, error) {
	var changes Changes
	// One snapshot keeps the counter, the matches and their frames consistent.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		changes, err = readPage(tx, ownerID, cursor)
		return err
	}, snapshot)
	if err != nil {
		return Changes{}, fmt.Errorf("list changes: %w", err)
	}
	return changes, nil
}

func readPage(tx *gorm.DB, ownerID uuid.UUID, cursor int64) (Changes, error) {
	owner, err := account.Find(tx, ownerID)
	if err != nil {
		return Changes{}, err
	}
	if cursor == owner.LastChangeNumber {
		return Changes{Matches: []*MatchRecord{}, Breaks: []*BreakRecord{}, Cursor: cursor}, nil
	}
	isCursorReset := cursor > owner.LastChangeNumber
	if isCursorReset {
		// The database was restored from a backup, so the client starts over.
		cursor = 0
	}

	changes := Changes{HasProfileChange: owner.ProfileChangeNumber > cursor, IsCursorReset: isCursorReset}
	if changes.Cursor, err = findPageEnd(tx, owner, cursor); err != nil {
		return Changes{}, err
	}
	changes.HasMore = changes.Cursor < owner.LastChangeNumber

	page := tx.Where("owner_id = ? AND change_number > ? AND change_number <= ?", ownerID, cursor, changes.Cursor).
		Order("change_number").Session(&gorm.Session{})
	if changes.Matches, err = loadMatches(page); err != nil {
		return Changes{}, err
	}
	if changes.Breaks, err = loadRecords[*BreakRecord](page); err != nil {
		return Changes{}, err
	}
	return changes, nil
}

// findPageEnd returns the last change number of the page after cursor. A page
// holds at least one record, whatever its size.
func findPageEnd(tx *gorm.DB, owner account.User, cursor int64) (int64, error) {
	const nextRows = "WHERE owner_id = @owner AND change_number > @cursor ORDER BY change_number LIMIT @limit"
	var candidates []struct {
		ChangeNumber int64
		ByteCount    int
	}
	err := tx.Raw(`
		(SELECT change_number, byte_count FROM matches `+nextRows+`)
		UNION ALL
		(SELECT change_number, byte_count FROM breaks `+nextRows+`)
		ORDER BY change_number LIMIT @limit`,
		sql.Named("owner", owner.ID), sql.Named("cursor", cursor), sql.Named("limit", maxPageRecords+1),
	).Scan(&candidates).Error
	if err != nil {
		return 0, fmt.Errorf("measure page: %w", err)
	}

	pageBytes := 0
	for index, candidate := range candidates {
		pageBytes += candidate.ByteCount
		if index == maxPageRecords || (index > 0 && pageBytes > maxPageBytes) {
			return candidate.ChangeNumber - 1, nil
		}
	}
	return owner.LastChangeNumber, nil
}

func loadRecords[R Record](query *gorm.DB) ([]R, error) {
	records := []R{}
	if err := query.Find(&records).Error; err != nil {
		return nil, fmt.Errorf("load records: %w", err)
	}
	for _, record := range records {
		// GORM allocates an embedded struct even when all of its columns are null.
		if record.getMetadata().Deleted {
			record.convertToTombstone()
		}
	}
	return records, nil
}
