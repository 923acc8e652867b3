// Package message stores the notes between two players, and the conversation
// summaries that the inbox lists. Every change to a thread holds the lock of
// [player.LockPair], which keeps the summaries exact.
package message

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/clock"
	"framecall/server/internal/notification"
)

// Message is a note from one player to another.
type Message struct {
	ID        uuid.UUID
	ThreadKey string
	FromID    uuid.UUID
	ToID      uuid.UUID
	Body      string
	SentAt    time.Time
	ReadAt    *time.Time
}

// Service sends and reads messages.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier *notification.Notifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock, notifier *notification.Notifier) *Service {
	return &Service{db: db, clock: clk, notifier: notifier}
}
