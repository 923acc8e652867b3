package invite

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/database"
	"framecall/server/internal/notification"
	"framecall/server/internal/player"
	"framecall/server/internal/realtime"
)

// Accept makes the user the invite's recipient and agrees to the game.
func (s *Service) Accept(ctx context.Context, userID, inviteID uuid.UUID) (Invite, error) {
	if err := player.RequireProfile(s.db.WithContext(ctx), userID); err != nil {
		return Invite{}, err
	}
	return s.changeStatus(ctx, userID, inviteID, StatusAccepted, func(invite Invite) error {
		if invite.FromID == userID {
			return player.ErrSelfNotAllowed
		}
		if invite.ToID != nil && !invite.isRecipient(userID) {
			return ErrClosed
		}
		return nil
	})
}

// Decline refuses an invite that was sent to the user.
func (s *Service) Decline(ctx context.Context, userID, inviteID uuid.UUID) (Invite, error) {
	return s.changeStatus(ctx, userID, inviteID, StatusDeclined, func(invite Invite) error {
		if !invite.isRecipient(userID) {
			return ErrNotFound
		}
		return nil
	})
}

// Cancel withdraws the user's own invite, or calls off a game that they accepted.
func (s *Service) Cancel(ctx context.Context, userID, inviteID uuid.UUID) (Invite, error) {
	return s.changeStatus(ctx, userID, inviteID, StatusCancelled, func(invite Invite) error {
		hasAnswered := invite.isRecipient(userID) && invite.Status != StatusOpen
		if invite.FromID != userID && !hasAnswered {
			return ErrNotFound
		}
		return nil
	})
}

// changeStatus serializes the changes to one invite, so concurrent accepts have
// one winner. An authorized repeat of a change succeeds and notifies nobody.
func (s *Service) changeStatus(
	ctx context.Context, userID, inviteID uuid.UUID, status Status, authorize func(Invite) error,
) (Invite, error) {
	var invite Invite
	err := s.notifier.RunTransaction(ctx, func(tx *gorm.DB, batch *notification.Batch) (err error) {
		if err := database.Lock(tx, "invite:"+inviteID.String()); err != nil {
			return err
		}
		if invite, err = s.getReadable(tx, userID, inviteID); err != nil {
			return err
		}
		if err := authorize(invite); err != nil {
			return err
		}
		if invite.Status == status {
			return nil
		}
		if err := s.storeStatus(tx, userID, invite, status); err != nil {
			return err
		}
		if invite, err = s.getReadable(tx, userID, inviteID); err != nil {
			return err
		}
		return notifyOtherPlayer(batch, userID, invite)
	})
	return invite, err
}

func (s *Service) getReadable(tx *gorm.DB, userID, inviteID uuid.UUID) (Invite, error) {
	invites, err := s.findInvites(selectVisible(tx, userID).Where("invites.id = ?", inviteID).Where(IsReadableBy(userID)))
	if err != nil {
		return Invite{}, err
	}
	if len(invites) == 0 {
		return Invite{}, ErrNotFound
	}
	return invites[0], nil
}

func (s *Service) storeStatus(tx *gorm.DB, userID uuid.UUID, invite Invite, status Status) error {
	now := s.clock.Now()
	isCancellingGame := invite.Status == StatusAccepted && status == StatusCancelled && !invite.hasEnded(now)
	if invite.Status != StatusOpen && !isCancellingGame {
		return ErrClosed
	}

	changes := Invite{Status: status, UpdatedAt: now}
	if status == StatusAccepted {
		changes.ToID = &userID
	}
	if isCancellingGame {
		changes.GameCancelledBy = &userID
	}
	if err := tx.Model(&Invite{}).Where("id = ?", invite.ID).Updates(changes).Error; err != nil {
		return fmt.Errorf("set invite status to %s: %w", status, err)
	}
	return nil
}

func notifyOtherPlayer(batch *notification.Batch, userID uuid.UUID, invite Invite) error {
	if invite.ToID == nil {
		return nil
	}

	otherID := invite.FromID
	if otherID == userID {
		otherID = *invite.ToID
	}
	event := realtime.Event{Type: getEventType(invite), ID: invite.ID, FromID: userID}
	if event.Type == realtime.EventInviteWithdrawn {
		batch.AddSilent(otherID, event)
		return nil
	}
	return batch.Add(otherID, event)
}

func getEventType(invite Invite) realtime.EventType {
	switch {
	case invite.Status == StatusAccepted:
		return realtime.EventInviteAccepted
	case invite.Status == StatusDeclined:
		return realtime.EventInviteDeclined
	case invite.GameCancelledBy != nil:
		return realtime.EventGameCancelled
	default:
		return realtime.EventInviteWithdrawn
	}
}
