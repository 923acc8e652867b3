package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/account"
	"framecall/server/internal/database"
	"framecall/server/internal/invite"
	"framecall/server/internal/message"
	"framecall/server/internal/venue"
)

// RemoveContent deletes a message, an invite or a venue, with its reports.
func (s *Service) RemoveContent(ctx context.Context, subjectType SubjectType, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return deleteSubject(tx, subjectType, id)
	})
}

// SuspendUser signs the user out everywhere, refuses their sign-in, and hides
// them and their content from other players. It deletes none of their content.
func (s *Service) SuspendUser(ctx context.Context, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := setSuspendedAt(tx, userID, new(s.clock.Now())); err != nil {
			return err
		}
		return tx.Exec("DELETE FROM sessions WHERE user_id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("suspend user: %w", err)
	}
	s.hub.CloseUser(ctx, userID)
	return nil
}

// ReinstateUser ends a suspension.
func (s *Service) ReinstateUser(ctx context.Context, userID uuid.UUID) error {
	return setSuspendedAt(s.db.WithContext(ctx), userID, nil)
}

func setSuspendedAt(db *gorm.DB, userID uuid.UUID, suspendedAt *time.Time) error {
	return database.RequireAffectedRow(db.Model(&account.User{}).Where("id = ?", userID).Update("suspended_at", suspendedAt), "user", userID)
}

func deleteSubject(tx *gorm.DB, subjectType SubjectType, id uuid.UUID) error {
	switch subjectType {
	case SubjectMessage:
		return message.Delete(tx, id)
	case SubjectInvite:
		return database.RequireAffectedRow(tx.Delete(&invite.Invite{}, "id = ?", id), "invite", id)
	case SubjectVenue:
		return deleteVenue(tx, id)
	default:
		return fmt.Errorf("content type is %q, expected message, invite or venue", subjectType)
	}
}

// deleteVenue also deletes the invites that only the venue's page shows. Games
// and direct invites stay, without a venue.
func deleteVenue(tx *gorm.DB, id uuid.UUID) error {
	if err := tx.Delete(&invite.Invite{}, "venue_id = ? AND to_id IS NULL", id).Error; err != nil {
		return fmt.Errorf("delete the venue's invites: %w", err)
	}
	return venue.Delete(tx, id)
}
