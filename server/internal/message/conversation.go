package message

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/pagination"
	"framecall/server/internal/player"
)

// Conversation summarizes a thread for one of its two players.
type Conversation struct {
	OwnerID       uuid.UUID
	PeerID        uuid.UUID
	Peer          player.Reference
	LastMessageID uuid.UUID
	LastMessage   Message
	UnreadCount   int
}

// ListConversations returns one page of the user's conversations, latest first.
func (s *Service) ListConversations(
	ctx context.Context, userID uuid.UUID, request pagination.Request,
) (pagination.Page[Conversation], error) {
	query := s.db.WithContext(ctx).InnerJoins("Peer").InnerJoins("LastMessage").
		Where("conversations.owner_id = ?", userID).Where(player.IsVisibleTo(userID, "Peer")).
		Order("conversations.last_sequence DESC")
	page, err := pagination.FindPage[Conversation](query, request)
	if err != nil {
		return page, fmt.Errorf("list conversations: %w", err)
	}
	return page, nil
}

// CountUnread returns the number of unread messages in the user's conversations.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int
	err := s.db.WithContext(ctx).Model(&Conversation{}).Select("coalesce(sum(unread_count), 0)").
		Joins("JOIN users ON users.id = conversations.peer_id").Where(player.IsVisibleTo(userID, "users")).
		Where("conversations.owner_id = ? AND unread_count > 0", userID).Scan(&unreadCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unread messages: %w", err)
	}
	return unreadCount, nil
}

// refreshConversations derives both players' summaries from their thread.
func refreshConversations(tx *gorm.DB, firstID, secondID uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO conversations (owner_id, peer_id, last_message_id, last_sequence, unread_count)
		SELECT owner_id, peer_id, latest.id, latest.sequence,
			(SELECT count(*) FROM messages WHERE to_id = owner_id AND from_id = peer_id AND read_at IS NULL)
		FROM (VALUES (CAST(@first AS uuid), CAST(@second AS uuid)), (@second, @first)) AS sides (owner_id, peer_id),
			(SELECT id, sequence FROM messages WHERE thread_key = @key ORDER BY sequence DESC LIMIT 1) AS latest
		ON CONFLICT (owner_id, peer_id) DO UPDATE SET
			last_message_id = excluded.last_message_id,
			last_sequence = excluded.last_sequence,
			unread_count = excluded.unread_count`,
		sql.Named("first", firstID), sql.Named("second", secondID), sql.Named("key", player.FormatPairKey(firstID, secondID)),
	).Error
	if err != nil {
		return fmt.Errorf("refresh conversations: %w", err)
	}
	return nil
}
