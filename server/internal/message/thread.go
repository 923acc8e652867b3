package message

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/apperror"
	"framecall/server/internal/notification"
	"framecall/server/internal/pagination"
	"framecall/server/internal/player"
	"framecall/server/internal/realtime"
)

// ErrNotFound is the error for an unknown message ID.
var ErrNotFound = apperror.New(apperror.NotFound, "not_found", "message not found")

// ThreadPage holds messages with one player, newest first.
type ThreadPage struct {
	Peer     player.Reference
	Messages []Message
	// NextBefore is nil on the last page.
	NextBefore *uuid.UUID
}

// GetThread returns up to limit messages between the user and peerID. If
// beforeID is set, they are the ones that precede that message.
func (s *Service) GetThread(ctx context.Context, userID, peerID uuid.UUID, beforeID *uuid.UUID, limit int) (ThreadPage, error) {
	db := s.db.WithContext(ctx)
	peer, err := player.GetReference(db, userID, peerID)
	if err != nil {
		return ThreadPage{}, err
	}

	threadKey := player.FormatPairKey(userID, peerID)
	query := db.Where("thread_key = ?", threadKey).Order("sequence DESC")
	if beforeID != nil {
		query = query.Where("sequence < (SELECT sequence FROM messages WHERE id = ? AND thread_key = ?)", *beforeID, threadKey)
	}
	page, err := pagination.FindPage[Message](query, pagination.Request{Limit: limit})
	if err != nil {
		return ThreadPage{}, fmt.Errorf("load thread: %w", err)
	}

	thread := ThreadPage{Peer: peer, Messages: page.Items}
	if page.NextOffset != nil {
		thread.NextBefore = &page.Items[limit-1].ID
	}
	return thread, nil
}

// MarkThreadRead marks the messages from peerID as read, and tells peerID if any were unread.
func (s *Service) MarkThreadRead(ctx context.Context, userID, peerID uuid.UUID) error {
	return s.notifier.RunTransaction(ctx, func(tx *gorm.DB, batch *notification.Batch) error {
		if err := player.LockPair(tx, userID, peerID); err != nil {
			return err
		}
		if _, err := player.GetReference(tx, userID, peerID); err != nil {
			return err
		}

		var marked []Message
		err := tx.Model(&marked).Clauses(clause.Returning{Columns: []clause.Column{{Name: "id"}}}).
			Where("to_id = ? AND from_id = ? AND read_at IS NULL", userID, peerID).
			Update("read_at", s.clock.Now()).Error
		if err != nil {
			return fmt.Errorf("mark messages as read: %w", err)
		}
		if len(marked) == 0 {
			return nil
		}
		batch.AddSilent(peerID, realtime.Event{Type: realtime.EventThreadRead, ID: marked[0].ID, FromID: userID})
		return refreshConversations(tx, userID, peerID)
	})
}

// Delete removes a message from its thread and from both players' conversations.
func Delete(tx *gorm.DB, messageID uuid.UUID) error {
	var message Message
	err := tx.Take(&message, "id = ?", messageID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("load message: %w", err)
	}

	if err := player.LockPair(tx, message.FromID, message.ToID); err != nil {
		return err
	}
	if err := tx.Delete(&Message{}, "id = ?", messageID).Error; err != nil {
		return fmt.Errorf("delete message: %w", err)
	}
	return refreshConversations(tx, message.FromID, message.ToID)
}
