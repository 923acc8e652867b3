package record

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/account"
	"framecall/server/internal/apperror"
)

const (
	// insertBatchSize bounds the parameters of one INSERT, and the number of
	// distinct statements that each connection prepares.
	insertBatchSize = 100
	// maxResultBytes bounds the stored records in one response. It allows a full
	// batch of best-of-35 matches.
	maxResultBytes = 16 << 20
)

var errResultsTooLarge = apperror.New(apperror.TooLarge, "body_too_large", "the stored records of this batch exceed 16 MiB: send fewer records")

// batch merges uploaded records of one type with the stored ones, inside one transaction.
type batch[R Record] struct {
	tx      *gorm.DB
	ownerID uuid.UUID
	uploads []*upload[R]
	// currentByID holds the metadata that is stored for each uploaded ID. write sets it.
	currentByID map[uuid.UUID]*Metadata
	// wasStoredByID marks the IDs that had a row before this batch. write sets it.
	wasStoredByID map[uuid.UUID]bool
}

// beginBatch locks the owner, which serializes their writers.
func beginBatch[R Record](tx *gorm.DB, ownerID uuid.UUID, records []R) (*batch[R], error) {
	uploads := make([]*upload[R], len(records))
	for index, record := range records {
		metadata := record.getMetadata()
		if metadata.Deleted {
			record.convertToTombstone()
		}
		encoded, err := json.Marshal(record)
		if err != nil {
			return nil, fmt.Errorf("encode record %s: %w", metadata.ID, err)
		}
		hash := sha256.Sum256(encoded)
		metadata.OwnerID, metadata.UploadHash, metadata.ByteCount = ownerID, hash[:], len(encoded)
		uploads[index] = &upload[R]{record: record}
	}
	if _, err := account.Lock(tx, ownerID); err != nil {
		return nil, err
	}
	return &batch[R]{tx: tx, ownerID: ownerID, uploads: uploads}, nil
}

// write stores the uploads that win against the stored records, and returns them.
func (b *batch[R]) write(now time.Time) ([]R, error) {
	if err := b.loadMetadata(); err != nil {
		return nil, err
	}
	for _, upload := range b.uploads {
		metadata := upload.record.getMetadata()
		upload.resolve(b.currentByID[metadata.ID], now)
		if upload.isWritten {
			b.currentByID[metadata.ID] = metadata
		}
	}

	// PostgreSQL rejects one ID twice in an upsert, so only its last winner is stored.
	var winners []R
	for _, upload := range b.uploads {
		metadata := upload.record.getMetadata()
		if b.currentByID[metadata.ID] == metadata {
			winners = append(winners, upload.record)
		} else if upload.isWritten {
			upload.isAltered = true
		}
	}
	return winners, upsertRecords(b.tx, b.ownerID, winners)
}

// loadMetadata fills currentByID. A new ID gets zero metadata.
func (b *batch[R]) loadMetadata() error {
	ids := make([]uuid.UUID, len(b.uploads))
	b.currentByID = make(map[uuid.UUID]*Metadata, len(b.uploads))
	for index, upload := range b.uploads {
		ids[index] = upload.record.getMetadata().ID
		b.currentByID[ids[index]] = &Metadata{}
	}
	var rows []*Metadata
	if err := selectOwned(b.tx, b.ownerID, ids).Model([]R{}).Find(&rows).Error; err != nil {
		return fmt.Errorf("load stored metadata: %w", err)
	}
	b.wasStoredByID = make(map[uuid.UUID]bool, len(rows))
	for _, row := range rows {
		b.currentByID[row.ID], b.wasStoredByID[row.ID] = row, true
	}
	return nil
}

// collectResults calls load for the stored records that differ from their upload.
func (b *batch[R]) collectResults(load func(query *gorm.DB) ([]R, error)) ([]Result[R], error) {
	results := make([]Result[R], len(b.uploads))
	var differingIDs []uuid.UUID
	resultIndexes := map[uuid.UUID][]int{}
	resultBytes := 0
	for index, upload := range b.uploads {
		results[index].IsAccepted = upload.isAccepted
		if upload.isAltered || !upload.isAccepted {
			id := upload.record.getMetadata().ID
			differingIDs = append(differingIDs, id)
			resultIndexes[id] = append(resultIndexes[id], index)
			resultBytes += b.currentByID[id].ByteCount
		}
	}
	if len(differingIDs) == 0 {
		return results, nil
	}
	if resultBytes > maxResultBytes {
		return nil, errResultsTooLarge
	}

	storedRecords, err := load(selectOwned(b.tx, b.ownerID, differingIDs))
	if err != nil {
		return nil, err
	}
	for _, stored := range storedRecords {
		for _, index := range resultIndexes[stored.getMetadata().ID] {
			results[index].Stored = stored
		}
	}
	return results, nil
}

// listLiveUploads returns the uploads that are not tombstones.
func (b *batch[R]) listLiveUploads() []*upload[R] {
	return slices.DeleteFunc(slices.Clone(b.uploads), func(u *upload[R]) bool { return u.record.getMetadata().Deleted })
}

// upsertRecords gives each record the owner's next change number and stores it.
func upsertRecords[R Record](tx *gorm.DB, ownerID uuid.UUID, records []R) error {
	if len(records) == 0 {
		return nil
	}
	var lastChangeNumber int64
	err := tx.Raw("UPDATE users SET last_change_number = last_change_number + ? WHERE id = ? RETURNING last_change_number",
		len(records), ownerID).Scan(&lastChangeNumber).Error
	if err != nil {
		return fmt.Errorf("reserve change numbers: %w", err)
	}
	firstChangeNumber := lastChangeNumber - int64(len(records)) + 1
	for index, record := range records {
		record.getMetadata().ChangeNumber = firstChangeNumber + int64(index)
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(records, insertBatchSize).Error; err != nil {
		return fmt.Errorf("upsert records: %w", err)
	}
	return nil
}

func selectOwned(tx *gorm.DB, ownerID uuid.UUID, ids []uuid.UUID) *gorm.DB {
	return tx.Where("owner_id = ? AND id IN ?", ownerID, ids)
}
