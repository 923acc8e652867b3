// Package sharedresult offers a saved match to the contact it was played against.
//
// The server writes nothing to the recipient's record. Their app confirms by
// mirroring the snapshot and uploading it under the result's ID, so any number
// of retries and devices produce one copy.
package sharedresult

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
	"framecall/server/internal/clock"
	"framecall/server/internal/notification"
	"framecall/server/internal/player"
	"framecall/server/internal/record"
)

const pendingListLimit = 100

// ErrNotFound is the error for a result that is not waiting for the user's answer.
var ErrNotFound = apperror.New(apperror.NotFound, "not_found", "shared result not found")

// Result is one match that FromID offers to ToID.
type Result struct {
	// ID is also the ID of the recipient's copy of the match.
	ID      uuid.UUID
	FromID  uuid.UUID
	From    player.Reference
	ToID    uuid.UUID
	MatchID uuid.UUID
	// Snapshot is the match from the sender's side, until the recipient answers.
	// Notes belong to breaks, so it has none.
	Snapshot  *record.Match `gorm:"serializer:json"`
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Result) TableName() string { return "shared_results" }

// Service creates, lists and closes results.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier *notification.Notifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock, notifier *notification.Notifier) *Service {
	return &Service{db: db, clock: clk, notifier: notifier}
}

// ListPending returns the results that wait for the user's answer, newest first and without shots.
func (s *Service) ListPending(ctx context.Context, userID uuid.UUID) ([]Result, error) {
	var results []Result
	err := s.selectPending(ctx, userID).Select("shared_results.id, snapshot - 'frameShots' AS snapshot").
		Order("shared_results.created_at DESC, shared_results.id").Limit(pendingListLimit).Find(&results).Error
	if err != nil {
		return nil, fmt.Errorf("list shared results: %w", err)
	}
	return results, nil
}

// GetSnapshot returns the match of a result that waits for the user's answer.
func (s *Service) GetSnapshot(ctx context.Context, userID, resultID uuid.UUID) (record.Match, error) {
	var result Result
	err := s.selectPending(ctx, userID).Take(&result, "shared_results.id = ?", resultID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record.Match{}, ErrNotFound
	}
	if err != nil {
		return record.Match{}, fmt.Errorf("load shared result: %w", err)
	}
	return *result.Snapshot, nil
}

// Decline closes a result and changes neither record. Repeating it succeeds.
func (s *Service) Decline(ctx context.Context, userID, resultID uuid.UUID) error {
	closedIDs, err := closeResults(s.db.WithContext(ctx), userID, []uuid.UUID{resultID})
	if err == nil && len(closedIDs) == 0 {
		return ErrNotFound
	}
	return err
}

func (s *Service) selectPending(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).InnerJoins("From").Where(player.IsVisibleTo(userID, "From")).
		Where("shared_results.to_id = ? AND snapshot IS NOT NULL", userID)
}

// closeResults returns those of ids that are results of the recipient, and drops their snapshots.
func closeResults(db *gorm.DB, recipientID uuid.UUID, ids []uuid.UUID) ([]uuid.UUID, error) {
	var closedIDs []uuid.UUID
	err := db.Raw("UPDATE shared_results SET snapshot = NULL WHERE to_id = ? AND id IN ? RETURNING id", recipientID, ids).
		Scan(&closedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("close shared results: %w", err)
	}
	return closedIDs, nil
}
