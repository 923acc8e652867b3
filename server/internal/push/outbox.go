package push

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/realtime"
)

// AcknowledgementTimeout is how long a socket has to acknowledge an event before it is pushed.
const AcknowledgementTimeout = 2 * time.Second

// enqueueDelay adds a second because asynq rounds a task's time down to seconds.
const enqueueDelay = AcknowledgementTimeout + time.Second

// delivery is one event that one device has yet to receive.
type delivery struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	Token     Token `gorm:"foreignKey:SessionID;references:SessionID"`
	EventType realtime.EventType
	EventID   uuid.UUID
	FromID    uuid.UUID
	CreatedAt time.Time
	RetryAt   time.Time
}

func (delivery) TableName() string { return "push_deliveries" }

// CreateDeliveries adds event to the outbox for each of the user's devices. The
// caller passes the returned IDs to EnqueueDeliveries after tx commits.
func (s *Service) CreateDeliveries(tx *gorm.DB, userID uuid.UUID, event realtime.Event) ([]uuid.UUID, error) {
	if s.gateway.url == "" {
		return nil, nil
	}
	now := s.clock.Now()
	var deliveryIDs []uuid.UUID
	// The row lock keeps a concurrent sign-out from failing the sender's request.
	err := tx.Raw(`
		INSERT INTO push_deliveries (session_id, event_type, event_id, from_id, created_at, retry_at)
		SELECT session_id, ?, ?, ?, ?, ? FROM push_tokens WHERE user_id = ? FOR KEY SHARE
		RETURNING id`,
		event.Type, event.ID, event.FromID, now, now.Add(AcknowledgementTimeout), userID,
	).Scan(&deliveryIDs).Error
	if err != nil {
		return nil, fmt.Errorf("create push deliveries: %w", err)
	}
	return deliveryIDs, nil
}

// EnqueueDeliveries schedules committed deliveries for after [AcknowledgementTimeout].
func (s *Service) EnqueueDeliveries(ctx context.Context, deliveryIDs []uuid.UUID) {
	for _, id := range deliveryIDs {
		s.queue.EnqueueAfter(ctx, deliverTaskType, id, enqueueDelay)
	}
}

// Acknowledge cancels the user's deliveries of an event that a socket received.
func (s *Service) Acknowledge(ctx context.Context, userID, eventID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	sessionIDs := db.Model(&Token{}).Select("session_id").Where("user_id = ?", userID)
	if err := db.Delete(&delivery{}, "event_id = ? AND session_id IN (?)", eventID, sessionIDs).Error; err != nil {
		return fmt.Errorf("cancel push deliveries: %w", err)
	}
	return nil
}
