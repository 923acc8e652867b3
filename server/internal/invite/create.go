package invite

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/apperror"
	"framecall/server/internal/clock"
	"framecall/server/internal/database"
	"framecall/server/internal/notification"
	"framecall/server/internal/player"
	"framecall/server/internal/ratelimit"
	"framecall/server/internal/realtime"
	"framecall/server/internal/venue"
)

const (
	directDuration = 3 * time.Hour
	maxDuration    = 48 * time.Hour
	maxLeadTime    = 366 * 24 * time.Hour
)

var (
	creationLimit = ratelimit.Rule{Name: "invites", Code: "invite_limit_reached", Limit: 20, Window: 24 * time.Hour}

	errIDTaken = apperror.NewInvalidField("id", "id belongs to another user's invite")
)

// Input describes a new invite. It is direct if ToID is set, and then EndsAt is ignored.
type Input struct {
	ID       uuid.UUID
	ToID     *uuid.UUID
	VenueID  *uuid.UUID
	StartsAt time.Time
	EndsAt   *time.Time
	Message  string
}

// Create stores an invite and notifies its recipient. Repeating an ID returns the stored invite.
func (s *Service) Create(ctx context.Context, authorID uuid.UUID, input Input) (Invite, error) {
	invite, err := buildInvite(authorID, input, s.clock.Now())
	if err != nil {
		return Invite{}, err
	}

	err = s.notifier.RunTransaction(ctx, func(tx *gorm.DB, batch *notification.Batch) error {
		if err := authorizeCreation(tx, invite); err != nil {
			return err
		}
		if err := insertOnce(tx, batch, invite); err != nil {
			return err
		}
		stored, err := s.findInvites(selectVisible(tx, authorID).Where("invites.id = ? AND invites.from_id = ?", input.ID, authorID))
		if err != nil {
			return err
		}
		if len(stored) == 0 {
			return errIDTaken
		}
		invite = stored[0]
		return nil
	})
	return invite, err
}

func buildInvite(authorID uuid.UUID, input Input, now time.Time) (Invite, error) {
	invite := Invite{
		ID:        input.ID,
		FromID:    authorID,
		ToID:      input.ToID,
		VenueID:   input.VenueID,
		IsPublic:  input.ToID == nil,
		StartsAt:  clock.Normalize(input.StartsAt),
		Message:   strings.TrimSpace(input.Message),
		Status:    StatusOpen,
		CreatedAt: now,
		UpdatedAt: now,
	}
	switch {
	case !invite.IsPublic:
		invite.EndsAt = invite.StartsAt.Add(directDuration)
	case input.VenueID == nil:
		return Invite{}, apperror.NewInvalidField("venueId", "venueId is required without toId")
	case input.EndsAt == nil:
		return Invite{}, apperror.NewInvalidField("end", "end is required without toId")
	default:
		invite.EndsAt = clock.Normalize(*input.EndsAt)
	}
	return invite, validateWindow(invite, now)
}

// validateWindow accepts a window that has begun, so a player can ask for a game right now.
func validateWindow(invite Invite, now time.Time) error {
	switch {
	case !invite.EndsAt.After(invite.StartsAt):
		return ErrEndsBeforeStart
	case invite.hasEnded(now):
		return ErrInPast
	case invite.StartsAt.After(now.Add(maxLeadTime)):
		return apperror.NewInvalidField("start", "start must be at most 366 days ahead")
	case invite.EndsAt.After(invite.StartsAt.Add(maxDuration)):
		return apperror.NewInvalidField("end", "end must be at most 48 hours after start")
	default:
		return nil
	}
}

func authorizeCreation(tx *gorm.DB, invite Invite) error {
	if invite.IsPublic {
		return player.RequireProfile(tx, invite.FromID)
	}
	return player.RequireReachable(tx, invite.FromID, *invite.ToID)
}

// insertOnce does nothing if the ID exists, so a retry is neither counted nor announced.
func insertOnce(tx *gorm.DB, batch *notification.Batch, invite Invite) error {
	insertion := tx.Omit(clause.Associations).Clauses(clause.OnConflict{DoNothing: true}).Create(&invite)
	if database.IsForeignKeyViolation(insertion.Error) {
		return venue.ErrNotFound.WithField("venueId")
	}
	if insertion.Error != nil {
		return fmt.Errorf("insert invite: %w", insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return nil
	}

	if err := ratelimit.Consume(tx, creationLimit, invite.FromID.String(), invite.CreatedAt); err != nil {
		return err
	}
	if invite.IsPublic {
		return nil
	}
	return batch.Add(*invite.ToID, realtime.Event{Type: realtime.EventInvite, ID: invite.ID, FromID: invite.FromID})
}
