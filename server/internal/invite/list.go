package invite

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/player"
)

const (
	venueListLimit   = 100
	threadListLimit  = 20
	orderNewestFirst = "invites.created_at DESC, invites.id"
)

// Current holds a user's invites that have not ended, each list by start time.
type Current struct {
	Received []Invite
	Sent     []Invite
	Accepted []Invite
}

// ListCurrent returns the user's unanswered invites and upcoming games.
func (s *Service) ListCurrent(ctx context.Context, userID uuid.UUID) (Current, error) {
	invites, err := s.findInvites(selectVisible(s.db.WithContext(ctx), userID).
		Where("? IN (invites.from_id, invites.to_id)", userID).
		Where("invites.status IN ? AND invites.ends_at > ?", []Status{StatusOpen, StatusAccepted}, s.clock.Now()).
		Order("invites.starts_at, invites.id"))
	if err != nil {
		return Current{}, err
	}

	var current Current
	for _, invite := range invites {
		switch {
		case invite.Status == StatusAccepted:
			current.Accepted = append(current.Accepted, invite)
		case invite.FromID == userID:
			current.Sent = append(current.Sent, invite)
		default:
			current.Received = append(current.Received, invite)
		}
	}
	return current, nil
}

// ListAtVenue returns the public invites that can still be accepted, newest first.
func (s *Service) ListAtVenue(ctx context.Context, viewerID, venueID uuid.UUID) ([]Invite, error) {
	return s.findInvites(selectVisible(s.db.WithContext(ctx), viewerID).
		Where("invites.venue_id = ? AND invites.is_public", venueID).
		Where("invites.status = ? AND invites.ends_at > ?", StatusOpen, s.clock.Now()).
		Order(orderNewestFirst).Limit(venueListLimit))
}

// ListBetween returns the latest invites between the user and peerID, newest first.
func (s *Service) ListBetween(ctx context.Context, userID, peerID uuid.UUID) ([]Invite, error) {
	pair := []uuid.UUID{userID, peerID}
	return s.findInvites(selectVisible(s.db.WithContext(ctx), userID).
		Where("invites.from_id IN ? AND invites.to_id IN ?", pair, pair).
		Order(orderNewestFirst).Limit(threadListLimit))
}

// IsReadableBy returns the condition that an invite is public or involves the user.
func IsReadableBy(userID uuid.UUID) clause.Expr {
	return gorm.Expr("(invites.is_public OR ? IN (invites.from_id, invites.to_id))", userID)
}

// selectVisible omits each invite with a player whom viewerID may not see.
func selectVisible(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return db.InnerJoins("From").Joins("To").Joins("Venue").
		Where(player.IsVisibleTo(viewerID, "From")).
		Where("invites.to_id IS NULL OR ?", player.IsVisibleTo(viewerID, "To"))
}

// findInvites derives StatusExpired, so that expiry depends on no job.
func (s *Service) findInvites(query *gorm.DB) ([]Invite, error) {
	var invites []Invite
	if err := query.Find(&invites).Error; err != nil {
		return nil, fmt.Errorf("load invites: %w", err)
	}
	now := s.clock.Now()
	for index, invite := range invites {
		if invite.Status == StatusOpen && invite.hasEnded(now) {
			invites[index].Status = StatusExpired
		}
	}
	return invites, nil
}
