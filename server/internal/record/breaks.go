package record

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
)

// Validate implements Record.
func (r *BreakRecord) Validate() *apperror.Error {
	switch {
	case r.Deleted:
		return nil
	case r.Break == nil || r.Points == 0:
		return apperror.NewInvalidField("points", "points is required unless deleted is true")
	case !r.Date.Valid:
		return apperror.NewInvalidField("date", "date is required unless deleted is true")
	default:
		return nil
	}
}

func (r *BreakRecord) convertToTombstone() {
	r.Deleted, r.Break = true, nil
}

// PutBreaks merges valid records into the owner's breaks, and returns one result for each, in order.
func (s *Service) PutBreaks(ctx context.Context, ownerID uuid.UUID, records []*BreakRecord) ([]Result[*BreakRecord], error) {
	var results []Result[*BreakRecord]
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		batch, err := beginBatch(tx, ownerID, records)
		if err != nil {
			return err
		}
		if err := batch.clearDanglingReferences("venues", func(r *BreakRecord) **uuid.UUID { return &r.VenueID }); err != nil {
			return err
		}
		if err := markBreaksOfDeletedMatches(batch); err != nil {
			return err
		}
		if _, err := batch.write(s.clock.Now()); err != nil {
			return err
		}
		results, err = batch.collectResults(loadRecords[*BreakRecord])
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("put breaks: %w", err)
	}
	return results, nil
}

// markBreaksOfDeletedMatches finds the breaks that arrive after their match's tombstone.
func markBreaksOfDeletedMatches(batch *batch[*BreakRecord]) error {
	uploadsByMatchID := map[uuid.UUID][]*upload[*BreakRecord]{}
	for _, upload := range batch.listLiveUploads() {
		if matchID := upload.record.MatchID; matchID != nil {
			uploadsByMatchID[*matchID] = append(uploadsByMatchID[*matchID], upload)
		}
	}
	if len(uploadsByMatchID) == 0 {
		return nil
	}

	var deletedMatchIDs []uuid.UUID
	err := selectOwned(batch.tx, batch.ownerID, slices.Collect(maps.Keys(uploadsByMatchID))).
		Model(&MatchRecord{}).Where("deleted").Pluck("id", &deletedMatchIDs).Error
	if err != nil {
		return fmt.Errorf("find deleted matches: %w", err)
	}
	for _, matchID := range deletedMatchIDs {
		for _, upload := range uploadsByMatchID[matchID] {
			upload.hasDeletedMatch = true
		}
	}
	return nil
}

// deleteBreaksOfDeletedMatches stores a tombstone for each break of the tombstones among matches.
func deleteBreaksOfDeletedMatches(tx *gorm.DB, ownerID uuid.UUID, matches []*MatchRecord) error {
	deletedMatches := map[uuid.UUID]*MatchRecord{}
	for _, match := range matches {
		if match.Deleted {
			deletedMatches[match.ID] = match
		}
	}
	if len(deletedMatches) == 0 {
		return nil
	}

	matchIDs := slices.Collect(maps.Keys(deletedMatches))
	breaks, err := loadRecords[*BreakRecord](tx.Where("owner_id = ? AND match_id IN ?", ownerID, matchIDs))
	if err != nil {
		return err
	}
	for _, stored := range breaks {
		match := deletedMatches[*stored.MatchID]
		stored.Version, stored.ByteCount, stored.UploadHash = match.Version, match.ByteCount, nil
		stored.convertToTombstone()
	}
	return upsertRecords(tx, ownerID, breaks)
}
