package push

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/job"
	"framecall/server/internal/player"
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
	var pending delivery
	err := db.InnerJoins("Token").
		Where("push_deliveries.created_at <= ?", s.clock.Now().Add(-AcknowledgementTimeout)).
		Take(&pending, "push_deliveries.id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load push delivery: %w", err)
	}

	err = s.postUnlessHidden(ctx, pending)
	switch {
	case errors.Is(err, errTokenUnregistered):
		return db.Delete(&Token{}, "token = ?", pending.Token.Token).Error
	case err != nil:
		return errors.Join(err, s.postponeRequeue(ctx, pending))
	default:
		return db.Delete(&delivery{}, "id = ?", id).Error
	}
}

// postUnlessHidden skips the event of a sender who has since been blocked or suspended.
func (s *Service) postUnlessHidden(ctx context.Context, pending delivery) error {
	_, err := player.GetReference(s.db.WithContext(ctx), pending.Token.UserID, pending.FromID)
	if errors.Is(err, player.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.gateway.postPayload(ctx, Payload{
		Token: pending.Token.Token,
		Event: realtime.Event{Type: pending.EventType, ID: pending.EventID, FromID: pending.FromID},
	})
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
