package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
)

const tokenLifetime = 90 * 24 * time.Hour

// ErrInvalidToken means that a token is missing, malformed or expired, that its
// session has ended, or that its user is suspended.
var ErrInvalidToken = apperror.New(apperror.Unauthorized, "unauthorized", "a valid bearer token is required")

// Identity names an authenticated user and session.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Credentials are a session token and the user to whom it belongs.
type Credentials struct {
	Token  string
	UserID uuid.UUID
}

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Authenticate checks token against its session row, so that sign-out, deletion
// and suspension take effect at once. Any error but ErrInvalidToken is a
// database failure, which must not sign the user out.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return Identity{}, ErrInvalidToken
	}

	var stored session
	err = s.db.WithContext(ctx).
		Joins("JOIN users ON users.id = sessions.user_id AND users.suspended_at IS NULL").
		Take(&stored, "sessions.id = ?", claims.SessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, ErrInvalidToken
	}
	if err != nil {
		return Identity{}, fmt.Errorf("load session: %w", err)
	}
	return Identity{UserID: stored.UserID, SessionID: stored.ID}, nil
}

// RefreshSession extends a session and returns a token with the later expiry.
func (s *Service) RefreshSession(ctx context.Context, identity Identity) (Credentials, error) {
	now := s.clock.Now()
	extended := session{ID: identity.SessionID, UserID: identity.UserID, ExpiresAt: now.Add(tokenLifetime)}
	if err := s.db.WithContext(ctx).Model(&extended).Update("expires_at", extended.ExpiresAt).Error; err != nil {
		return Credentials{}, fmt.Errorf("extend session: %w", err)
	}
	return s.issueCredentials(extended, now)
}

// DeleteSession invalidates every token of a session.
func (s *Service) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// CreateSession starts a session for a user whose identity the caller has verified.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID) (Credentials, error) {
	now := s.clock.Now()
	created := session{ID: uuid.New(), UserID: userID, ExpiresAt: now.Add(tokenLifetime)}
	if err := tx.Create(&created).Error; err != nil {
		return Credentials{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueCredentials(created, now)
}

func (s *Service) issueCredentials(stored session, now time.Time) (Credentials, error) {
	claims := tokenClaims{
		SessionID: stored.ID,
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   stored.UserID.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(stored.ExpiresAt),
		},
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return Credentials{}, fmt.Errorf("sign token: %w", err)
	}
	return Credentials{Token: token, UserID: stored.UserID}, nil
}
