package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/apperror"
	"framecall/server/internal/ratelimit"
)

const (
	// ResendInterval is the wait before an unused code can be replaced.
	ResendInterval = time.Minute
	// deliveryPeriod is how long the server tries to send a requested code.
	deliveryPeriod = time.Hour

	requestLimitCode = "code_requested_too_often"
)

var (
	requestsPerEmail = ratelimit.Rule{Name: "code requests per email address", Code: requestLimitCode, Limit: 5, Window: time.Hour}
	// The players of a club share one IP address on its Wi-Fi.
	requestsPerIP = ratelimit.Rule{Name: "code requests per IP address", Code: requestLimitCode, Limit: 1000, Window: time.Hour}

	errResendTooSoon = apperror.New(apperror.RateLimited, requestLimitCode, "a code was requested less than 60 seconds ago")
)

// CodeRequest asks for a sign-in code.
type CodeRequest struct {
	Email    string
	ClientIP string
	// AcceptLanguage is the HTTP header that selects the language of the email.
	AcceptLanguage string
}

type signInCode struct {
	ID       uuid.UUID
	Email    string
	Language string
	// CodeHMAC is nil until the code has been generated and sent.
	CodeHMAC     []byte `gorm:"column:code_hmac"`
	AttemptCount int
	RequestedAt  time.Time
	ExpiresAt    time.Time
}

// RequestCode schedules an email with a new code, which replaces any earlier
// one. It never reads the users table, so it reveals nothing about an address.
func (s *Service) RequestCode(ctx context.Context, request CodeRequest) error {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	pending := signInCode{
		ID:          uuid.New(),
		Email:       email,
		Language:    selectLanguage(request.AcceptLanguage),
		RequestedAt: now,
		ExpiresAt:   now.Add(deliveryPeriod),
	}

	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ratelimit.Consume(tx, requestsPerEmail, email, now); err != nil {
			return err
		}
		if err := replaceCode(tx, pending); err != nil {
			return err
		}
		// Last, because this lock is shared by every client at the IP address.
		return ratelimit.Consume(tx, requestsPerIP, request.ClientIP, now)
	})
	if err != nil {
		return fmt.Errorf("request sign-in code: %w", err)
	}
	s.queue.Enqueue(ctx, sendCodeTask, pending.ID)
	return nil
}

func replaceCode(tx *gorm.DB, pending signInCode) error {
	var previous signInCode
	if err := tx.Clauses(clause.Returning{}).Delete(&previous, "email = ?", pending.Email).Error; err != nil {
		return err
	}
	if resendTime := previous.RequestedAt.Add(ResendInterval); resendTime.After(pending.RequestedAt) {
		return errResendTooSoon.WithRetryAfter(resendTime.Sub(pending.RequestedAt))
	}
	return tx.Create(&pending).Error
}

// hashCode is keyed, because an unkeyed hash of six digits is trivial to invert.
func (s *Service) hashCode(requestID uuid.UUID, code string) []byte {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write([]byte("sign-in code " + requestID.String() + " " + code))
	return hash.Sum(nil)
}
