package record

import (
	"bytes"
	"time"

	"framecall/server/internal/apperror"
)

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
