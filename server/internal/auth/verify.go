package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/account"
	"framecall/server/internal/apperror"
	"framecall/server/internal/ratelimit"
)

const (
	maxAttemptsPerCode = 5
	attemptLimitCode   = "too_many_attempts"
)

var (
	failuresPerEmail = ratelimit.Rule{Name: "failed sign-ins per email address", Code: attemptLimitCode, Limit: 100, Window: 24 * time.Hour}
	// This lower limit stops one client from locking out the owner of the address.
	failuresPerClient = ratelimit.Rule{Name: "failed sign-ins per email and IP address", Code: attemptLimitCode, Limit: 20, Window: 24 * time.Hour}

	errInvalidCode = apperror.New(apperror.Invalid, "invalid_code", "code is wrong, used or expired").WithField("code")
	errSuspended   = apperror.New(apperror.Forbidden, "account_suspended", "the account is suspended")
)

// Attempt is one submission of a sign-in code.
type Attempt struct {
	Email    string
	Code     string
	ClientIP string
}

// VerifyCode exchanges a correct code for a new session, and creates the account on first sign-in.
func (s *Service) VerifyCode(ctx context.Context, attempt Attempt) (Credentials, error) {
	email, err := normalizeEmail(attempt.Email)
	if err != nil {
		return Credentials{}, err
	}
	attempt.Email = email
	attempt.Code = strings.Join(strings.Fields(attempt.Code), "")
	now := s.clock.Now()

	var credentials Credentials
	var isCorrect bool
	// A wrong code is not an error inside the transaction, so that its counters commit.
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := attempt.checkFailureLimits(tx, now); err != nil {
			return err
		}
		if isCorrect, err = s.consumeCode(tx, attempt, now); err != nil {
			return err
		}
		if !isCorrect {
			return attempt.recordFailure(tx, now)
		}
		credentials, err = s.signIn(tx, email, now)
		return err
	})
	if err != nil {
		return Credentials{}, fmt.Errorf("verify sign-in code: %w", err)
	}
	if !isCorrect {
		return Credentials{}, errInvalidCode
	}
	return credentials, nil
}

// consumeCode deletes the stored code if the attempt matches it, and otherwise counts the attempt.
func (s *Service) consumeCode(tx *gorm.DB, attempt Attempt, now time.Time) (isCorrect bool, err error) {
	var stored signInCode
	err = tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("email = ? AND expires_at > ? AND attempt_count < ?", attempt.Email, now, maxAttemptsPerCode).
		Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	if !hmac.Equal(stored.CodeHMAC, s.hashCode(stored.ID, attempt.Code)) {
		return false, tx.Model(&stored).Update("attempt_count", stored.AttemptCount+1).Error
	}
	return true, tx.Delete(&stored).Error
}

func (s *Service) signIn(tx *gorm.DB, email string, now time.Time) (Credentials, error) {
	user, err := account.FindOrCreate(tx, email, now)
	if err != nil {
		return Credentials{}, err
	}
	if user.SuspendedAt != nil {
		return Credentials{}, errSuspended
	}
	return s.CreateSession(tx, user.ID)
}

func (a Attempt) checkFailureLimits(tx *gorm.DB, now time.Time) error {
	if err := ratelimit.Check(tx, failuresPerEmail, a.Email, now); err != nil {
		return err
	}
	return ratelimit.Check(tx, failuresPerClient, a.buildClientKey(), now)
}

func (a Attempt) recordFailure(tx *gorm.DB, now time.Time) error {
	if err := ratelimit.Record(tx, failuresPerEmail, a.Email, now); err != nil {
		return err
	}
	return ratelimit.Record(tx, failuresPerClient, a.buildClientKey(), now)
}

func (a Attempt) buildClientKey() string {
	return a.Email + " " + a.ClientIP
}
