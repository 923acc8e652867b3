// Package auth signs users in with an emailed code and manages their sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"framecall/server/internal/clock"
	"framecall/server/internal/job"
	"framecall/server/internal/mail"
)

const (
	sendCodeTask    = "auth:send_code"
	requeueInterval = 5 * time.Second
	cleanupInterval = 10 * time.Minute
)

// Service issues and checks sign-in codes and session tokens.
type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	queue  job.Queue
	mailer mail.Sender
	secret []byte
}

// NewService returns a Service whose tokens and code hashes are keyed by secret.
func NewService(db *gorm.DB, clk clock.Clock, queue job.Queue, mailer mail.Sender, secret string) *Service {
	return &Service{db: db, clock: clk, queue: queue, mailer: mailer, secret: []byte(secret)}
}

// RegisterJobs adds the delivery of codes and the removal of expired rows to runner.
func (s *Service) RegisterJobs(runner *job.Runner) {
	runner.Handle(sendCodeTask, s.sendCode)
	runner.Schedule("enqueue unsent sign-in codes", requeueInterval, s.enqueueUnsentCodes)
	runner.Schedule("delete expired codes and sessions", cleanupInterval, s.deleteExpiredRows)
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	err := errors.Join(
		db.Delete(&signInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&session{}, "expires_at <= ?", now).Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired rows: %w", err)
	}
	return nil
}
