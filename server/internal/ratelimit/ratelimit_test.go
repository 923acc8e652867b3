package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"framecall/server/internal/apperror"
	"framecall/server/internal/clock/clocktest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/ratelimit"
)

var (
	rule      = ratelimit.Rule{Name: "events", Code: "limit_reached", Limit: 2, Window: time.Hour}
	startTime = clocktest.New().Now()
)

// openAtLimit returns a database in which "alex" has events at startTime and ten minutes later.
func openAtLimit(t *testing.T) *gorm.DB {
	t.Helper()
	db := databasetest.Open(t)
	require.NoError(t, ratelimit.Consume(db, rule, "alex", startTime))
	require.NoError(t, ratelimit.Consume(db, rule, "alex", startTime.Add(10*time.Minute)))
	return db
}

func TestRefusalSaysWhenTheOldestEventExpires(t *testing.T) {
	err := ratelimit.Consume(openAtLimit(t), rule, "alex", startTime.Add(20*time.Minute))

	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, 40*time.Minute, refusal.RetryAfter)
}

func TestEachExpiredEventAllowsOneMore(t *testing.T) {
	db := openAtLimit(t)

	require.NoError(t, ratelimit.Consume(db, rule, "alex", startTime.Add(time.Hour)))
	assert.Error(t, ratelimit.Consume(db, rule, "alex", startTime.Add(time.Hour)))
}

func TestSubjectsAreCountedSeparately(t *testing.T) {
	assert.NoError(t, ratelimit.Consume(openAtLimit(t), rule, "jo", startTime))
}

func TestDeleteExpiredKeepsTheEventsInTheirWindow(t *testing.T) {
	db := openAtLimit(t)

	require.NoError(t, ratelimit.DeleteExpired(t.Context(), db, startTime.Add(time.Hour)))

	assert.Equal(t, 1, databasetest.CountRows(t, db, "rate_limit_events"))
}
