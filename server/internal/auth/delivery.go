package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"framecall/server/internal/mail"
)

const (
	codeLifetime     = 10 * time.Minute
	codeValueCount   = 1_000_000
	requeueBatchSize = 500
)

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.German})

// emailFormats holds, by language, the texts that take the code as their argument.
var emailFormats = map[string]struct{ subject, body string }{
	"en": {
		subject: "%s is your Framecall code",
		body: "Your Framecall sign-in code is:\n\n%s\n\nIt is valid for 10 minutes.\n" +
			"If you didn't ask for it, you can ignore this email.\n",
	},
	"de": {
		subject: "%s ist dein Framecall-Code",
		body: "Dein Anmeldecode für Framecall lautet:\n\n%s\n\nEr ist 10 Minuten gültig.\n" +
			"Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n",
	},
}

func selectLanguage(acceptLanguage string) string {
	tag, _ := language.MatchStrings(languageMatcher, acceptLanguage)
	base, _ := tag.Base()
	return base.String()
}

// sendCode generates the code of a request, stores its HMAC and emails it. The
// code's lifetime starts here, so an outage does not shorten it.
func (s *Service) sendCode(ctx context.Context, requestID uuid.UUID) error {
	var sendError error
	// The row stays locked during the send, so a duplicate task sends no second code.
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var pending signInCode
		err := s.selectUnsentCodes(tx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&pending, "id = ?", requestID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}

		code, err := s.storeNewCode(tx, pending)
		if err != nil {
			return err
		}
		sendError = s.mailer.Send(ctx, buildEmail(pending, code))
		if errors.Is(sendError, mail.ErrRecipientRejected) {
			// Committing marks the code as sent, which ends the retries.
			return nil
		}
		return sendError
	})
	if err != nil {
		return fmt.Errorf("send sign-in code: %w", err)
	}
	return sendError
}

func (s *Service) storeNewCode(tx *gorm.DB, pending signInCode) (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", value)
	return code, tx.Model(&pending).Updates(map[string]any{
		"code_hmac":     s.hashCode(pending.ID, code),
		"expires_at":    s.clock.Now().Add(codeLifetime),
		"attempt_count": 0,
	}).Error
}

func buildEmail(pending signInCode, code string) mail.Message {
	format := emailFormats[pending.Language]
	return mail.Message{
		To:      pending.Email,
		Subject: fmt.Sprintf(format.subject, code),
		Body:    fmt.Sprintf(format.body, code),
	}
}

// enqueueUnsentCodes recovers the tasks that Redis lost or that ran out of retries.
func (s *Service) enqueueUnsentCodes(ctx context.Context) error {
	var requestIDs []uuid.UUID
	err := s.selectUnsentCodes(s.db.WithContext(ctx)).
		Order("requested_at DESC").Limit(requeueBatchSize).
		Pluck("id", &requestIDs).Error
	if err != nil {
		return fmt.Errorf("list unsent codes: %w", err)
	}
	for _, requestID := range requestIDs {
		s.queue.Enqueue(ctx, sendCodeTask, requestID)
	}
	return nil
}

func (s *Service) selectUnsentCodes(db *gorm.DB) *gorm.DB {
	return db.Model(&signInCode{}).Where("code_hmac IS NULL AND expires_at > ?", s.clock.Now())
}
