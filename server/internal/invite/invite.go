// Package invite handles game invitations. A direct invite goes to one player.
// A public invite, which the API calls an open invite, is posted at a venue and
// goes to the first player who accepts it.
package invite

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
	"framecall/server/internal/clock"
	"framecall/server/internal/notification"
	"framecall/server/internal/player"
)

// The errors that the API reports for invites.
var (
	ErrNotFound        = apperror.New(apperror.NotFound, "not_found", "invite not found")
	ErrClosed          = apperror.New(apperror.Conflict, "invite_closed", "the invite has been answered or cancelled, or has ended")
	ErrEndsBeforeStart = apperror.New(apperror.Invalid, "invite_ends_before_start", "end must be after start").WithField("end")
	ErrInPast          = apperror.New(apperror.Invalid, "invite_in_past", "the invite must end in the future").WithField("start")
)

// Status is the state of an Invite.
type Status string

// The statuses of an Invite. StatusExpired is derived on read and never stored.
const (
	StatusOpen      Status = "open"
	StatusAccepted  Status = "accepted"
	StatusDeclined  Status = "declined"
	StatusCancelled Status = "cancelled"
	StatusExpired   Status = "expired"
)

// Invite proposes a game in a time window.
type Invite struct {
	ID     uuid.UUID
	FromID uuid.UUID
	From   player.Reference
	// ToID and To are nil on a public invite that nobody has accepted.
	ToID      *uuid.UUID
	To        *player.Reference
	VenueID   *uuid.UUID
	Venue     *Venue
	IsPublic  bool
	StartsAt  time.Time
	EndsAt    time.Time
	Message   string
	Status    Status
	CreatedAt time.Time
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
	// GameCancelledBy is nil unless a player cancelled the invite after its acceptance.
	GameCancelledBy *uuid.UUID
}

// Venue is the part of a venue that an Invite shows.
type Venue struct {
	ID   uuid.UUID
	Name string
}

// Service creates, answers and lists invites.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier *notification.Notifier
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock, notifier *notification.Notifier) *Service {
	return &Service{db: db, clock: clk, notifier: notifier}
}

func (i Invite) isRecipient(userID uuid.UUID) bool {
	return i.ToID != nil && *i.ToID == userID
}

func (i Invite) hasEnded(now time.Time) bool {
	return !now.Before(i.EndsAt)
}
