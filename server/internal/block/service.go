// Package block stores the blocks between users. [player.IsVisibleTo] applies them.
package block

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/database"
	"framecall/server/internal/player"
)

type block struct {
	BlockerID uuid.UUID
	BlockedID uuid.UUID
}

// Service adds, removes and lists blocks.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Add blocks blockedID. It deletes nothing, so Remove restores the pair's thread.
func (s *Service) Add(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return player.ErrSelfNotAllowed
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := player.LockPair(tx, blockerID, blockedID); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&block{BlockerID: blockerID, BlockedID: blockedID}).Error
	})
	if database.IsForeignKeyViolation(err) {
		return player.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("add block: %w", err)
	}
	return nil
}

// Remove deletes the block that blockerID set. A block in the other direction stays.
func (s *Service) Remove(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	err := s.db.WithContext(ctx).Delete(&block{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Error
	if err != nil {
		return fmt.Errorf("remove block: %w", err)
	}
	return nil
}

// ListBlocked lists the players whom blockerID has blocked.
func (s *Service) ListBlocked(ctx context.Context, blockerID uuid.UUID) ([]player.Reference, error) {
	var blocked []player.Reference
	err := s.db.WithContext(ctx).Joins("JOIN blocks ON blocks.blocked_id = users.id").
		Where("blocks.blocker_id = ?", blockerID).Order(player.OrderByName).Find(&blocked).Error
	if err != nil {
		return nil, fmt.Errorf("list blocked players: %w", err)
	}
	return blocked, nil
}
