// Package push stores device tokens, and posts each event that no socket
// acknowledges to the operator's gateway. A delivery is committed with the
// change that caused it, so it survives a restart of Redis or of the server.
package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/clock"
	"framecall/server/internal/database"
	"framecall/server/internal/job"
)

// Token is the push address of the device that holds a session.
type Token struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID
	Token     string
}

// TableName implements GORM's Tabler.
func (Token) TableName() string { return "push_tokens" }

// Service manages tokens and deliveries.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	queue   job.Queue
	gateway gateway
}

// NewService returns a Service that posts to deliveryURL. If deliveryURL is
// empty, it stores tokens and creates no deliveries.
func NewService(db *gorm.DB, clk clock.Clock, queue job.Queue, deliveryURL string) *Service {
	return &Service{db: db, clock: clk, queue: queue, gateway: newGateway(deliveryURL)}
}

// RegisterToken makes token the only one of its session, and takes it from any
// other session together with that session's pending deliveries.
func (s *Service) RegisterToken(ctx context.Context, token Token) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.Lock(tx, "push-token:"+token.Token); err != nil {
			return err
		}
		err := tx.Delete(&Token{}, "token = ? AND session_id <> ?", token.Token, token.SessionID).Error
		if err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error
	})
	if err != nil {
		return fmt.Errorf("register push token: %w", err)
	}
	return nil
}
