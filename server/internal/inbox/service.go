// Package inbox combines a user's messages, invites and shared results.
package inbox

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/clock"
	"framecall/server/internal/player"
	"framecall/server/internal/realtime"
)

const eventListLimit = 50

const pendingEventsSQL = `
	SELECT CAST(@message AS text) AS type, id, from_id, sent_at AS occurred_at
	FROM messages WHERE to_id = @user AND read_at IS NULL
	UNION ALL
	SELECT @invite, id, from_id, created_at
	FROM invites WHERE to_id = @user AND status = 'open' AND ends_at > @now
	UNION ALL
	SELECT @inviteAccepted, id, to_id, updated_at
	FROM invites WHERE from_id = @user AND status = 'accepted' AND ends_at > @now
	UNION ALL
	SELECT @inviteDeclined, id, to_id, updated_at
	FROM invites WHERE from_id = @user AND status = 'declined' AND ends_at > @now
	UNION ALL
	SELECT @gameCancelled, id, game_cancelled_by, updated_at
	FROM invites WHERE @user IN (from_id, to_id) AND game_cancelled_by <> @user AND ends_at > @now
	UNION ALL
	SELECT @sharedResult, id, from_id, created_at
	FROM shared_results WHERE to_id = @user AND snapshot IS NOT NULL`

// Service lists inbox events for a phone that polls in the background.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// ListEvents returns the events that still need the user's attention, newest first.
func (s *Service) ListEvents(ctx context.Context, userID uuid.UUID) ([]realtime.Event, error) {
	var events []realtime.Event
	err := selectPendingEvents(s.db.WithContext(ctx), userID, s.clock.Now()).Select("events.type, events.id, events.from_id").
		Order("events.occurred_at DESC").Limit(eventListLimit).Scan(&events).Error
	if err != nil {
		return nil, fmt.Errorf("list inbox events: %w", err)
	}
	return events, nil
}

// IsEventPending reports whether event still needs the user's attention. It does
// not once it is read, answered, ended or removed, or its sender is hidden.
func IsEventPending(db *gorm.DB, userID uuid.UUID, event realtime.Event, now time.Time) (bool, error) {
	var eventCount int64
	err := selectPendingEvents(db, userID, now).Where("events.id = ? AND events.type = ?", event.ID, event.Type).Count(&eventCount).Error
	if err != nil {
		return false, fmt.Errorf("find inbox event %s: %w", event.ID, err)
	}
	return eventCount > 0, nil
}

func selectPendingEvents(db *gorm.DB, userID uuid.UUID, now time.Time) *gorm.DB {
	events := db.Raw(pendingEventsSQL,
		sql.Named("user", userID),
		sql.Named("now", now),
		sql.Named("message", realtime.EventMessage),
		sql.Named("invite", realtime.EventInvite),
		sql.Named("inviteAccepted", realtime.EventInviteAccepted),
		sql.Named("inviteDeclined", realtime.EventInviteDeclined),
		sql.Named("gameCancelled", realtime.EventGameCancelled),
		sql.Named("sharedResult", realtime.EventSharedResult),
	)
	return db.Table("(?) AS events", events).
		Joins("JOIN users ON users.id = events.from_id").Where(player.IsVisibleTo(userID, "users"))
}
