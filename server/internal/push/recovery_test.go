package push_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/push/pushtest"
)

func TestFailedPostIsRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t, http.StatusServiceUnavailable))

	assert.Equal(t, []string{joToken, joToken}, f.listPushedTokens(t))
}

func TestMessageSentDuringARedisOutageIsPushedAfterIt(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	f := newFixture(t, pushtest.NewGateway(t), proxy.InterceptRedis)

	proxy.Stop()
	f.alex.SendMessage(f.jo, "Hello")
	proxy.Resume()

	assert.NotEmpty(t, f.drainOutbox(t))
}

func TestPushSurvivesARestartThatLosesTheQueue(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	f.alex.SendMessage(f.jo, "Hello")

	f.server.Stop()
	// A new namespace is as empty as a Redis server that restarted without persistence.
	f.server.Config.RedisNamespace = databasetest.NewRedisNamespace(t)
	f.server = f.server.StartReplica()

	assert.NotEmpty(t, f.drainOutbox(t))
}

func TestFailingDeliveryIsDroppedAfter24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t, slices.Repeat([]int{http.StatusServiceUnavailable}, 100)...))
	f.alex.SendMessage(f.jo, "Hello")

	f.server.Clock.Advance(24 * time.Hour)
	f.server.RunPeriodicJobs()

	assert.Zero(t, databasetest.CountRows(t, f.server.DB, "push_deliveries"))
}
