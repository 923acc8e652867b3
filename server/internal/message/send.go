package message

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/apperror"
	"framecall/server/internal/notification"
	"framecall/server/internal/player"
	"framecall/server/internal/ratelimit"
	"framecall/server/internal/realtime"
)

var (
	sendLimit = ratelimit.Rule{Name: "messages", Code: "message_limit_reached", Limit: 20, Window: time.Hour}

	errBlankBody = apperror.NewInvalidField("body", "body must contain more than white space")
	errIDTaken   = apperror.NewInvalidField("id", "id belongs to a message with another sender or recipient")
)

// Input describes a new message. The client chooses its ID, so that it can retry.
type Input struct {
	ID   uuid.UUID
	ToID uuid.UUID
	Body string
}

// Send stores a message and notifies its recipient. Repeating an ID returns the
// stored message, and does not count toward the hourly limit.
func (s *Service) Send(ctx context.Context, senderID uuid.UUID, input Input) (Message, error) {
	message := Message{
		ID:        input.ID,
		ThreadKey: player.FormatPairKey(senderID, input.ToID),
		FromID:    senderID,
		ToID:      input.ToID,
		Body:      strings.TrimSpace(input.Body),
	}
	if message.Body == "" {
		return Message{}, errBlankBody
	}

	err := s.notifier.RunTransaction(ctx, func(tx *gorm.DB, batch *notification.Batch) error {
		if err := player.RequireReachable(tx, senderID, input.ToID); err != nil {
			return err
		}
		// The time is read under the pair's lock, so that it follows the thread's order.
		message.SentAt = s.clock.Now()
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
		if insertion.Error != nil {
			return fmt.Errorf("insert message: %w", insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return loadOriginal(tx, &message)
		}

		if err := ratelimit.Consume(tx, sendLimit, senderID.String(), message.SentAt); err != nil {
			return err
		}
		if err := refreshConversations(tx, senderID, input.ToID); err != nil {
			return err
		}
		return batch.Add(input.ToID, realtime.Event{Type: realtime.EventMessage, ID: input.ID, FromID: senderID})
	})
	return message, err
}

// loadOriginal overwrites a repeated message with the stored one.
func loadOriginal(tx *gorm.DB, repeated *Message) error {
	err := tx.Take(repeated, "id = ? AND from_id = ? AND to_id = ?", repeated.ID, repeated.FromID, repeated.ToID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errIDTaken
	}
	if err != nil {
		return fmt.Errorf("load repeated message: %w", err)
	}
	return nil
}
