package player_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// restartWithQueryCounter counts the queries of HTTP requests, and not those of
// jobs. GORM's callbacks can change only while no query runs.
func (c *community) restartWithQueryCounter(t *testing.T) *atomic.Int64 {
	t.Helper()
	var queryCount atomic.Int64
	countQuery := func(db *gorm.DB) {
		if !db.DryRun && db.Statement.Context.Value(gin.ContextKey) != nil {
			queryCount.Add(1)
		}
	}

	c.server.Stop()
	require.NoError(t, c.server.DB.Callback().Query().Register("count", countQuery))
	require.NoError(t, c.server.DB.Callback().Row().Register("count", countQuery))
	c.server = c.server.StartReplica()
	c.viewer.Client = c.viewer.WithURL(c.server.URL)
	return &queryCount
}

func TestEachListTakesAFixedNumberOfQueries(t *testing.T) {
	t.Parallel()
	c := newCommunity(t)
	queryCount := c.restartWithQueryCounter(t)
	active := c.addActivePlayer()
	countQueriesByPath := func() map[string]int64 {
		counts := make(map[string]int64)
		for _, path := range append(c.listPaths(active), "/blocks") {
			queryCount.Store(0)
			c.viewer.Get(path).RequireStatus(http.StatusOK)
			counts[path] = queryCount.Load()
			require.Positive(t, counts[path], path)
		}
		return counts
	}
	expected := countQueriesByPath()

	for range 3 {
		c.addActivePlayer()
		active.SendMessage(c.viewer, "Hello")
		active.CreateInvite(c.server.NewDirectInviteInput(c.viewer))
		c.viewer.BlockPlayer(c.server.CreateUser("Sam"))
	}

	assert.Equal(t, expected, countQueriesByPath())
}
