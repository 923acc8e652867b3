package player_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
	"framecall/server/internal/config"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/push/pushtest"
)

func TestAccountDeletionEmptiesEveryCommunityTable(t *testing.T) {
	t.Parallel()
	gateway := pushtest.NewGateway(t)
	c := newCommunity(t, func(settings *config.Server) { settings.PushDeliveryURL = gateway.URL })
	active := c.addActivePlayer()
	active.RegisterPushToken("jo-phone")
	c.viewer.SendMessage(active, "Hello")
	c.viewer.UploadMatchAgainst(active, c.server.Clock.Now())
	for user, other := range map[*apitest.User]*apitest.User{c.viewer: active, active: c.viewer} {
		user.SendReport("player", other.ID).RequireStatus(http.StatusNoContent)
		user.BlockPlayer(other)
	}
	tables := []string{"messages", "conversations", "invites", "blocks", "shared_results", "reports", "push_tokens", "push_deliveries"}
	for _, table := range tables {
		require.Positive(t, databasetest.CountRows(t, c.server.DB, table), table)
	}

	active.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, table := range tables {
		assert.Zero(t, databasetest.CountRows(t, c.server.DB, table), table)
	}
}
