package record

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type frameRow struct {
	OwnerID uuid.UUID
	MatchID uuid.UUID
	Frame
	Shots []byte
}

func (frameRow) TableName() string { return "frames" }

func deleteFrames(tx *gorm.DB, ownerID uuid.UUID, records []*MatchRecord) error {
	if len(records) == 0 {
		return nil
	}
	if err := selectFrames(tx, ownerID, records).Delete(&frameRow{}).Error; err != nil {
		return fmt.Errorf("delete frames: %w", err)
	}
	return nil
}

func insertFrames(tx *gorm.DB, ownerID uuid.UUID, records []*MatchRecord) error {
	var rows []frameRow
	for _, record := range records {
		if record.Deleted {
			continue
		}
		for index, frame := range record.Match.Frames {
			rows = append(rows, frameRow{OwnerID: ownerID, MatchID: record.ID, Frame: frame, Shots: record.Match.FrameShots[index]})
		}
	}
	if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert frames: %w", err)
	}
	return nil
}

func attachFrames(tx *gorm.DB, ownerID uuid.UUID, records []*MatchRecord) error {
	var rows []frameRow
	if err := selectFrames(tx, ownerID, records).Order("match_id, number").Find(&rows).Error; err != nil {
		return fmt.Errorf("load frames: %w", err)
	}
	matchesByID := make(map[uuid.UUID]*Match, len(records))
	for _, record := range records {
		if !record.Deleted {
			// A match without frames has empty arrays in JSON, not nulls.
			record.Match.Frames, record.Match.FrameShots = []Frame{}, []json.RawMessage{}
			matchesByID[record.ID] = record.Match
		}
	}
	for _, row := range rows {
		match := matchesByID[row.MatchID]
		match.Frames = append(match.Frames, row.Frame)
		match.FrameShots = append(match.FrameShots, row.Shots)
	}
	return nil
}

func selectFrames(tx *gorm.DB, ownerID uuid.UUID, records []*MatchRecord) *gorm.DB {
	return tx.Where("owner_id = ? AND match_id IN ?", ownerID, listMatchIDs(records))
}
