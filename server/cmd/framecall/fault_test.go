package main_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
)

const (
	faultRoundCount = 3
	// writesPerRound keeps the messages of all rounds under the hourly limit of 20.
	writesPerRound = 6
	retryDelay     = 50 * time.Millisecond
	retryTimeout   = time.Minute
)

// faultFixture is the real binary, with a proxy in front of each dependency.
type faultFixture struct {
	*apitest.Process
	postgres, redis, smtp *apitest.Proxy
}

func startFaultFixture(t *testing.T) faultFixture {
	t.Helper()
	postgres, redis, smtp := apitest.NewProxy(t), apitest.NewProxy(t), apitest.NewProxy(t)
	process := apitest.StartProcess(t, postgres.InterceptPostgres, redis.InterceptRedis, smtp.InterceptSMTP)
	return faultFixture{Process: process, postgres: postgres, redis: redis, smtp: smtp}
}

// stopRedis also erases the server's keys, as the restart of a Redis without persistence does.
func (f faultFixture) stopRedis(t *testing.T) {
	t.Helper()
	f.redis.Stop()
	databasetest.DeleteRedisKeys(t, databasetest.OpenRedis(t), f.Config.RedisNamespace)
}

// writeLoad sends matches, breaks and messages concurrently. Like the app, it
// repeats a request until the server acknowledges it, and never afterwards.
type writeLoad struct {
	sender, recipient              *apitest.User
	matchIDs, breakIDs, messageIDs []uuid.UUID
}

// startRound returns a channel that receives the final status of each request. Its capacity is their number.
func (l *writeLoad) startRound() <-chan int {
	statuses := make(chan int, 3*writesPerRound)
	for range writesPerRound {
		match, manualBreak := apitest.NewMatch(5, time.Now()), apitest.NewBreak(72, time.Now())
		message := apitest.NewMessageInput(l.recipient, "Fancy a frame?")
		l.matchIDs = append(l.matchIDs, match.ID)
		l.breakIDs = append(l.breakIDs, manualBreak.ID)
		l.messageIDs = append(l.messageIDs, message.ID)
		go l.sendUntilAnswered(statuses, http.MethodPut, "/sync/matches", apitest.Object{"matches": []any{match}})
		go l.sendUntilAnswered(statuses, http.MethodPut, "/sync/breaks", apitest.Object{"breaks": []any{manualBreak}})
		go l.sendUntilAnswered(statuses, http.MethodPost, "/messages", message)
	}
	return statuses
}

func (l *writeLoad) sendUntilAnswered(statuses chan<- int, method, path string, body any) {
	for deadline := time.Now().Add(retryTimeout); time.Now().Before(deadline); time.Sleep(retryDelay) {
		if response, err := l.sender.Send(method, path, body); err == nil && response.Status != http.StatusServiceUnavailable {
			statuses <- response.Status
			return
		}
	}
	statuses <- http.StatusServiceUnavailable
}

func (l *writeLoad) assertEachWriteIsStoredOnce(t *testing.T) {
	t.Helper()
	var matchIDs, breakIDs, messageIDs []uuid.UUID
	changes := l.sender.PullChanges("")
	for _, match := range changes.Matches {
		assert.Len(t, match.Match.FrameShots, 5)
		matchIDs = append(matchIDs, match.ID)
	}
	for _, storedBreak := range changes.Breaks {
		breakIDs = append(breakIDs, storedBreak.ID)
	}
	for _, message := range l.recipient.GetThread(l.sender).Messages {
		messageIDs = append(messageIDs, message.ID)
	}
	assert.ElementsMatch(t, l.matchIDs, matchIDs)
	assert.ElementsMatch(t, l.breakIDs, breakIDs)
	assert.ElementsMatch(t, l.messageIDs, messageIDs)
	assert.Equal(t, len(l.messageIDs), l.recipient.GetInbox().UnreadCount)
}

func TestFaultDuringWritesLosesAndDuplicatesNothing(t *testing.T) {
	faults := map[string]func(t *testing.T, fixture faultFixture){
		"PostgreSQL outage": func(_ *testing.T, fixture faultFixture) {
			fixture.postgres.Stop()
			fixture.Get("/healthz").RequireStatus(http.StatusServiceUnavailable)
			fixture.postgres.Resume()
		},
		"Redis outage": func(t *testing.T, fixture faultFixture) {
			fixture.stopRedis(t)
			fixture.Get("/healthz").RequireStatus(http.StatusOK)
			fixture.redis.Resume()
		},
		"SIGKILL": func(_ *testing.T, fixture faultFixture) {
			fixture.Kill()
			fixture.Start()
		},
		"SIGTERM": func(t *testing.T, fixture faultFixture) {
			require.NoError(t, fixture.Terminate())
			fixture.Start()
		},
	}

	for name, injectFault := range faults {
		t.Run(name, func(t *testing.T) {
			fixture := startFaultFixture(t)
			load := &writeLoad{sender: fixture.CreateUser("Alex"), recipient: fixture.CreateUser("Jo")}

			for range faultRoundCount {
				statuses := load.startRound()
				for index := range cap(statuses) {
					require.Less(t, <-statuses, http.StatusMultipleChoices)
					if index == 0 {
						injectFault(t, fixture)
					}
				}
			}

			load.assertEachWriteIsStoredOnce(t)
		})
	}
}

func TestPostgresOutageDoesNotSignUsersOut(t *testing.T) {
	fixture := startFaultFixture(t)
	alex := fixture.CreateUser("Alex")

	fixture.postgres.Stop()
	alex.Get("/me").RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
	fixture.postgres.Resume()

	apitest.WaitUntil(t, "the token works again", func() bool { return alex.Get("/me").Status == http.StatusOK })
}

func TestServerStartsAndAcceptsWritesWithoutRedis(t *testing.T) {
	fixture := startFaultFixture(t)
	load := &writeLoad{sender: fixture.CreateUser("Alex"), recipient: fixture.CreateUser("Jo")}
	fixture.Kill()
	fixture.stopRedis(t)
	fixture.Start()

	statuses := load.startRound()

	for range cap(statuses) {
		require.Less(t, <-statuses, http.StatusMultipleChoices)
	}
	load.assertEachWriteIsStoredOnce(t)
}

func TestRequestedCodeArrivesAfterServerAndRedisLoseTheirState(t *testing.T) {
	const email = "alex@example.com"
	fixture := startFaultFixture(t)
	fixture.smtp.Stop()
	fixture.Post("/auth/code", apitest.Object{"email": email}).RequireStatus(http.StatusAccepted)

	fixture.Kill()
	fixture.stopRedis(t)
	fixture.redis.Resume()
	fixture.smtp.Resume()
	fixture.Start()

	fixture.Post("/auth/verify", apitest.Object{"email": email, "code": fixture.WaitForCode(email, 0)}).RequireStatus(http.StatusOK)
}
