package record

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
)

// Validate implements Record.
func (r *MatchRecord) Validate() *apperror.Error {
	switch match := r.Match; {
	case r.Deleted:
		return nil
	case match == nil:
		return apperror.NewInvalidField("match", "match is required unless deleted is true")
	case match.BestOf%2 == 0:
		return apperror.NewInvalidField("match.bestOf", "bestOf must be odd")
	case match.FramesOwner+match.FramesOpponent > match.BestOf:
		return apperror.NewInvalidField("match.framesOwner", "framesOwner plus framesOpponent must not exceed bestOf")
	case len(match.Frames) > match.BestOf:
		return apperror.NewInvalidField("match.frames", "the number of frames must not exceed bestOf")
	case len(match.Frames) != len(match.FrameShots):
		return apperror.NewInvalidField("match.frameShots", "frames and frameShots must have equal lengths")
	}
	for index, frame := range r.Match.Frames {
		if frame.Number != index+1 {
			return apperror.NewInvalidField("match.frames", "frames must be numbered consecutively from 1")
		}
	}
	return nil
}

func (r *MatchRecord) convertToTombstone() {
	r.Deleted, r.Match = true, nil
}

// PutMatches merges valid records into the owner's matches, and returns one result for each, in order.
func (s *Service) PutMatches(ctx context.Context, ownerID uuid.UUID, records []*MatchRecord) ([]Result[*MatchRecord], error) {
	var results []Result[*MatchRecord]
	var afterCommit func(context.Context)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		batch, err := beginBatch(tx, ownerID, records)
		if err != nil {
			return err
		}
		saved, err := s.writeMatches(batch)
		if err != nil {
			return err
		}
		if afterCommit, err = s.matchHook(tx, ownerID, saved); err != nil {
			return err
		}
		results, err = batch.collectResults(loadMatches)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("put matches: %w", err)
	}
	if afterCommit != nil {
		afterCommit(ctx)
	}
	return results, nil
}

// writeMatches stores the batch's winners with their dependent rows, and returns those that are not tombstones.
func (s *Service) writeMatches(batch *batch[*MatchRecord]) ([]*MatchRecord, error) {
	if err := batch.clearDanglingReferences("users", func(r *MatchRecord) **uuid.UUID { return &r.Match.OpponentUserID }); err != nil {
		return nil, err
	}
	if err := batch.clearDanglingReferences("venues", func(r *MatchRecord) **uuid.UUID { return &r.Match.VenueID }); err != nil {
		return nil, err
	}
	written, err := batch.write(s.clock.Now())
	if err != nil || len(written) == 0 {
		return nil, err
	}

	replaced := slices.DeleteFunc(slices.Clone(written), func(r *MatchRecord) bool { return !batch.wasStoredByID[r.ID] })
	if err := deleteFrames(batch.tx, batch.ownerID, replaced); err != nil {
		return nil, err
	}
	if err := insertFrames(batch.tx, batch.ownerID, written); err != nil {
		return nil, err
	}
	if err := deleteBackupsOfMatches(batch.tx, batch.ownerID, listMatchIDs(written)); err != nil {
		return nil, err
	}
	if err := deleteBreaksOfDeletedMatches(batch.tx, batch.ownerID, written); err != nil {
		return nil, err
	}
	return slices.DeleteFunc(written, func(r *MatchRecord) bool { return r.Deleted }), nil
}

// loadMatches returns the matches of one owner that query selects, with their frames.
func loadMatches(query *gorm.DB) ([]*MatchRecord, error) {
	records, err := loadRecords[*MatchRecord](query)
	if err != nil || len(records) == 0 {
		return records, err
	}
	return records, attachFrames(query.Session(&gorm.Session{NewDB: true}), records[0].OwnerID, records)
}

func listMatchIDs(records []*MatchRecord) []uuid.UUID {
	ids := make([]uuid.UUID, len(records))
	for index, record := range records {
		ids[index] = record.ID
	}
	return ids
}
