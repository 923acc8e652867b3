package record

import (
	"bytes"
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

// insertBatchSize bounds the parameters of one INSERT, and the number of
// distinct statements that each connection prepares.
const insertBatchSize = 100

// Record is implemented by *MatchRecord and *BreakRecord.
type Record interface {
	// Validate checks what the OpenAPI schema cannot express. It returns nil for a valid record.
	Validate() *apperror.Error
	getMetadata() *Metadata
	convertToTombstone()
}

func (m *Metadata) getMetadata() *Metadata { return m }

// Result is the outcome of one uploaded record.
type Result[R Record] struct {
	// IsAccepted is true for a stored upload and for its retries, and false if the stored record won.
	IsAccepted bool
	// Stored is nil unless the stored record differs from the upload.
	Stored R
}

// upload tracks one record through its batch.
type upload[R Record] struct {
	record R
	// hasDeletedMatch marks a break that its match's tombstone covers.
	hasDeletedMatch bool
	// isAltered means that the server clamped a time or cleared a reference.
	isAltered  bool
	isAccepted bool
	isWritten  bool
}

// batch merges uploaded records of one type with the stored ones, inside one transaction.
type batch[R Record] struct {
	tx      *gorm.DB
	ownerID uuid.UUID
	uploads []*upload[R]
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
	current, err := b.loadMetadata()
	if err != nil {
		return nil, err
	}
	for _, upload := range b.uploads {
		metadata := upload.record.getMetadata()
		upload.resolve(current[metadata.ID], now)
		if upload.isWritten {
			current[metadata.ID] = metadata
		}
	}

	// PostgreSQL rejects one ID twice in an upsert, so only its last winner is stored.
	var winners []R
	for _, upload := range b.uploads {
		metadata := upload.record.getMetadata()
		if current[metadata.ID] == metadata {
			winners = append(winners, upload.record)
		} else if upload.isWritten {
			upload.isAltered = true
		}
	}
	return winners, upsertRecords(b.tx, b.ownerID, winners)
}

// loadMetadata returns the stored metadata of each uploaded ID, or zero metadata for a new one.
func (b *batch[R]) loadMetadata() (map[uuid.UUID]*Metadata, error) {
	ids := make([]uuid.UUID, len(b.uploads))
	metadataByID := make(map[uuid.UUID]*Metadata, len(b.uploads))
	for index, upload := range b.uploads {
		ids[index] = upload.record.getMetadata().ID
		metadataByID[ids[index]] = &Metadata{}
	}
	var rows []*Metadata
	if err := selectOwned(b.tx, b.ownerID, ids).Model([]R{}).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load stored metadata: %w", err)
	}
	for _, row := range rows {
		metadataByID[row.ID] = row
	}
	return metadataByID, nil
}

// resolve decides whether the upload replaces stored. A deletion wins at any
// time and is final, so the outcome does not depend on the order of arrival.
func (u *upload[R]) resolve(stored *Metadata, now time.Time) {
	metadata := u.record.getMetadata()
	if u.hasDeletedMatch {
		u.record.convertToTombstone()
	}
	next, isNewer := stored.Next(metadata.UpdatedAt, now)
	isRetry := bytes.Equal(stored.UploadHash, metadata.UploadHash)
	u.isWritten = !stored.Deleted && (isNewer || metadata.Deleted)
	u.isAccepted = (u.isWritten || isRetry) && !u.hasDeletedMatch
	if !next.UpdatedAt.Equal(metadata.UpdatedAt) {
		u.isAltered = true
	}
	metadata.Version = next
}

// collectResults calls load for the stored records that differ from their upload.
func (b *batch[R]) collectResults(load func(query *gorm.DB) ([]R, error)) ([]Result[R], error) {
	results := make([]Result[R], len(b.uploads))
	var differingIDs []uuid.UUID
	resultIndexes := map[uuid.UUID][]int{}
	for index, upload := range b.uploads {
		results[index].IsAccepted = upload.isAccepted
		if upload.isAltered || !upload.isAccepted {
			id := upload.record.getMetadata().ID
			differingIDs = append(differingIDs, id)
			resultIndexes[id] = append(resultIndexes[id], index)
		}
	}
	if len(differingIDs) == 0 {
		return results, nil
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
