// Package record syncs a user's matches and breaks between their devices, and
// backs up their matches in progress.
//
// Its types are both the GORM models and the JSON bodies of the sync
// operations. The server checks ranges and ownership, not the rules of snooker.
package record

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/clock"
)

// MatchHook runs inside the transaction that writes matches, and receives those
// that were written, without tombstones. Its afterCommit result, which may be
// nil, runs once the transaction has committed.
type MatchHook func(tx *gorm.DB, ownerID uuid.UUID, matches []*MatchRecord) (afterCommit func(context.Context), err error)

// Service stores and returns records. Each query includes the owner's ID.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	matchHook MatchHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock, matchHook MatchHook) *Service {
	return &Service{db: db, clock: clk, matchHook: matchHook}
}
