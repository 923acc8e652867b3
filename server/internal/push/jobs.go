package push

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/inbox"
	"framecall/server/internal/job"
	"framecall/server/internal/realtime"
)

const (
	deliverTaskType  = "push:deliver"
	requeueInterval  = 10 * time.Second
	requeueBatchSize = 1000
	maxRetryDelay    = 5 * time.Minute
	deliveryLifetime = 24 * time.Hour
)

// RegisterJobs registers the delivery task and the job that enqueues undelivered rows again.
func (s *Service) RegisterJobs(runner *job.Runner) {
	runner.Handle(deliverTaskType, s.sendDelivery)
	runner.Schedule("requeue push deliveries", requeueInterval, s.requeueDeliveries)
}

// sendDelivery posts one delivery. An error makes asynq retry it.
func (s *Service) sendDelivery(ctx context.Context, id uuid.UUID) error {
	db := s.db.WithContext(ctx)
	var due delivery
	err := db.InnerJoins("Token").
		Where("push_deliveries.created_at <= ?", s.clock.Now().Add(-AcknowledgementTimeout)).
		Take(&due, "push_deliveries.id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load push delivery: %w", err)
	}

	err = s.postIfPending(ctx, due)
	switch {
	case errors.Is(err, errTokenUnregistered):
		return db.Delete(&Token{}, "token = ?", due.Token.Token).Error
	case err != nil:
		return errors.Join(err, s.postponeRequeue(ctx, due))
	default:
		return db.Delete(&delivery{}, "id = ?", id).Error
	}
}

// postIfPending skips an event that has since been read, answered or hidden.
func (s *Service) postIfPending(ctx context.Context, due delivery) error {
	event := realtime.Event{Type: due.EventType, ID: due.EventID, FromID: due.FromID}
	isPending, err := inbox.IsEventPending(s.db.WithContext(ctx), due.Token.UserID, event, s.clock.Now())
	if err != nil || !isPending {
		return err
	}
	return s.gateway.postPayload(ctx, Payload{Token: due.Token.Token, Event: event})
}

// postponeRequeue waits as long as the delivery is old, which doubles the delay each round.
func (s *Service) postponeRequeue(ctx context.Context, failed delivery) error {
	now := s.clock.Now()
	retryAt := now.Add(min(now.Sub(failed.CreatedAt), maxRetryDelay))
	return s.db.WithContext(ctx).Model(&delivery{}).Where("id = ?", failed.ID).Update("retry_at", retryAt).Error
}

// requeueDeliveries enqueues the deliveries whose task was lost or ran out of retries.
func (s *Service) requeueDeliveries(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	now := s.clock.Now()
	if err := db.Delete(&delivery{}, "created_at <= ?", now.Add(-deliveryLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired push deliveries: %w", err)
	}

	var deliveryIDs []uuid.UUID
	err := db.Model(&delivery{}).Where("retry_at <= ?", now).Order("retry_at").Limit(requeueBatchSize).
		Pluck("id", &deliveryIDs).Error
	if err != nil {
		return fmt.Errorf("list undelivered push deliveries: %w", err)
	}
	for _, id := range deliveryIDs {
		s.queue.Enqueue(ctx, deliverTaskType, id)
	}
	return nil
}
