// Package ratelimit enforces sliding-window limits in PostgreSQL, so that they
// hold under concurrent requests, across replicas and without Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"framecall/server/internal/apperror"
	"framecall/server/internal/database"
)

// Rule allows each subject Limit events in any period of length Window.
type Rule struct {
	// Name is unique among rules, and names the events in the error message.
	Name string
	// Code is the API error code of a refusal.
	Code   string
	Limit  int
	Window time.Duration
}

type event struct {
	Key       string
	ExpiresAt time.Time
}

func (event) TableName() string { return "rate_limit_events" }

// Consume records one event for subject, or returns the error of Check. The
// event is rolled back with the transaction tx, so a refused request costs nothing.
func Consume(tx *gorm.DB, rule Rule, subject string, now time.Time) error {
	if err := Check(tx, rule, subject, now); err != nil {
		return err
	}
	return Record(tx, rule, subject, now)
}

// Check returns an apperror.RateLimited error if subject has reached the
// limit. Other checks of the same rule and subject wait until the transaction tx ends.
func Check(tx *gorm.DB, rule Rule, subject string, now time.Time) error {
	key := buildKey(rule, subject)
	if err := database.Lock(tx, key); err != nil {
		return err
	}

	// The subject is under the limit again when its Limit-th newest event expires.
	var expiryTimes []time.Time
	err := tx.Model(&event{}).
		Where("key = ? AND expires_at > ?", key, now).
		Order("expires_at DESC").Offset(rule.Limit-1).Limit(1).
		Pluck("expires_at", &expiryTimes).Error
	if err != nil {
		return fmt.Errorf("count events of rule %q: %w", rule.Name, err)
	}
	if len(expiryTimes) == 0 {
		return nil
	}

	message := fmt.Sprintf("%s: the limit is %d in %s", rule.Name, rule.Limit, rule.Window)
	return apperror.New(apperror.RateLimited, rule.Code, message).WithRetryAfter(expiryTimes[0].Sub(now))
}

// Record counts one event for subject without checking the limit.
func Record(tx *gorm.DB, rule Rule, subject string, now time.Time) error {
	if err := tx.Create(&event{Key: buildKey(rule, subject), ExpiresAt: now.Add(rule.Window)}).Error; err != nil {
		return fmt.Errorf("record event of rule %q: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired removes the events that have left their window.
func DeleteExpired(ctx context.Context, db *gorm.DB, now time.Time) error {
	if err := db.WithContext(ctx).Delete(&event{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired rate limit events: %w", err)
	}
	return nil
}

// buildKey hashes the subject, which may be an email address or an IP address.
func buildKey(rule Rule, subject string) string {
	digest := sha256.Sum256([]byte(rule.Name + "\x00" + subject))
	return hex.EncodeToString(digest[:])
}
