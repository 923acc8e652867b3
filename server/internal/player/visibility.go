// Package player holds the public side of users: search, statistics, contacts
// and venue lists. It also defines which players a user may see and contact.
package player

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/apperror"
	"framecall/server/internal/database"
)

// The errors do not say whether a player is blocked, suspended or deleted.
var (
	ErrNotFound        = apperror.New(apperror.NotFound, "not_found", "player not found")
	ErrUnavailable     = apperror.New(apperror.Forbidden, "player_unavailable", "the recipient cannot be contacted")
	ErrSelfNotAllowed  = apperror.New(apperror.Invalid, "self_not_allowed", "the other player must differ from the signed-in user")
	ErrProfileRequired = apperror.New(apperror.Forbidden, "profile_required", "the signed-in user has no profile")
)

// OrderByName is a total order of the users table that reveals no distance.
const OrderByName = "lower(users.display_name), users.id"

// Reference identifies a player to other users.
type Reference struct {
	ID          uuid.UUID
	DisplayName string
}

// TableName implements GORM's Tabler.
func (Reference) TableName() string { return "users" }

// IsVisibleTo returns the condition that a user has a profile, is not suspended,
// and has no block with viewerID in either direction. The constant alias names
// the users table in the query.
func IsVisibleTo(viewerID uuid.UUID, alias string) clause.Expr {
	return gorm.Expr(fmt.Sprintf(`(
		%[1]q.display_name IS NOT NULL AND %[1]q.suspended_at IS NULL
		AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ? AND blocked_id = %[1]q.id)
		AND NOT EXISTS (SELECT FROM blocks WHERE blocked_id = ? AND blocker_id = %[1]q.id))`, alias),
		viewerID, viewerID)
}

// GetReference returns a player whom viewerID may see, or ErrNotFound.
func GetReference(db *gorm.DB, viewerID, playerID uuid.UUID) (Reference, error) {
	var reference Reference
	err := db.Where(IsVisibleTo(viewerID, "users")).Take(&reference, "users.id = ?", playerID).Error
	return reference, translateLookupError(err)
}

// RequireProfile returns ErrProfileRequired unless others can see the user's name.
func RequireProfile(db *gorm.DB, userID uuid.UUID) error {
	_, err := GetReference(db, userID, userID)
	if errors.Is(err, ErrNotFound) {
		return ErrProfileRequired
	}
	return err
}

// RequireReachable returns an error unless senderID may write to recipientID.
// Its answer holds until tx ends, because a block takes the same lock.
func RequireReachable(tx *gorm.DB, senderID, recipientID uuid.UUID) error {
	if senderID == recipientID {
		return ErrSelfNotAllowed
	}
	if err := RequireProfile(tx, senderID); err != nil {
		return err
	}
	if err := LockPair(tx, senderID, recipientID); err != nil {
		return err
	}
	_, err := GetReference(tx, senderID, recipientID)
	if errors.Is(err, ErrNotFound) {
		return ErrUnavailable
	}
	return err
}

// LockPair serializes the changes between two users until tx ends.
func LockPair(tx *gorm.DB, firstID, secondID uuid.UUID) error {
	return database.Lock(tx, "pair:"+FormatPairKey(firstID, secondID))
}

// FormatPairKey returns a key for two users that is the same in either order.
func FormatPairKey(firstID, secondID uuid.UUID) string {
	first, second := firstID.String(), secondID.String()
	return min(first, second) + ":" + max(first, second)
}

func translateLookupError(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("load player: %w", err)
	}
	return nil
}
