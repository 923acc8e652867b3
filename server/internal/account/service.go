package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/clock"
	"framecall/server/internal/conflict"
)

// Service reads and changes a user's own account.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock) *Service {
	return &Service{db: db, clock: clk}
}

// FindOrCreate returns the user with a normalized email address, creating it on first use.
func FindOrCreate(tx *gorm.DB, email string, now time.Time) (User, error) {
	var user User
	err := tx.Where("email = ?", email).
		Attrs(User{ID: uuid.New(), Email: email, CreatedAt: now}).
		FirstOrCreate(&user).Error
	if err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

// Find returns the row of a signed-in user.
func Find(query *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	err := query.Take(&user, "users.id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrDeleted
	}
	if err != nil {
		return User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}

// Lock is like Find, and locks the row until the transaction tx ends. Each
// writer of synced data holds this lock, so change numbers commit in order.
func Lock(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID)
}

// Get returns a user with the name of their home venue.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (User, error) {
	query := s.db.WithContext(ctx).
		Select("users.*, venues.name AS home_venue_name").
		Joins("LEFT JOIN venues ON venues.id = users.home_venue_id")
	return Find(query, userID)
}

// PutSettings stores settings unless the stored ones are newer, and returns the stored ones.
func (s *Service) PutSettings(ctx context.Context, userID uuid.UUID, settings Settings) (Settings, error) {
	user, err := s.updateUser(ctx, userID, func(user *User) bool {
		stored := conflict.Version{ClampedFrom: user.SettingsClampedFrom}
		if user.Settings != nil {
			stored.UpdatedAt = user.Settings.UpdatedAt
		}
		next, isNewer := stored.Next(settings.UpdatedAt, s.clock.Now())
		settings.UpdatedAt = next.UpdatedAt
		user.Settings, user.SettingsClampedFrom = &settings, next.ClampedFrom
		return isNewer
	})
	if err != nil {
		return Settings{}, err
	}
	return *user.Settings, nil
}

// AcceptRules records the first time that the user accepted the community rules.
func (s *Service) AcceptRules(ctx context.Context, userID uuid.UUID) (User, error) {
	return s.updateUser(ctx, userID, func(user *User) bool {
		if user.RulesAcceptedAt != nil {
			return false
		}
		user.RulesAcceptedAt = new(s.clock.Now())
		return true
	})
}

// Delete removes a user. Foreign keys remove their data from every other table,
// and anonymize the venues that they added.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	// A sign-in code has no foreign key, because it can exist before its user.
	err := s.db.WithContext(ctx).Exec(`
		WITH deleted_user AS (DELETE FROM users WHERE id = ? RETURNING email)
		DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user)`, userID).Error
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}

// updateUser calls modify with the locked user. If modify returns true, the
// result is stored as a change that the user's other devices pull.
func (s *Service) updateUser(ctx context.Context, userID uuid.UUID, modify func(*User) bool) (User, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := Lock(tx, userID)
		if err != nil {
			return err
		}
		if !modify(&user) {
			return nil
		}
		user.LastChangeNumber++
		user.ProfileChangeNumber = user.LastChangeNumber
		// Without Select, GORM skips the fields that are false or nil.
		return tx.Select("*").Updates(&user).Error
	})
	if err != nil {
		return User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return s.Get(ctx, userID)
}
