package push_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/push/pushtest"
)

// listPushedTokens sends Jo a message, and returns the tokens that the gateway receives.
func (f fixture) listPushedTokens(t *testing.T) []string {
	t.Helper()
	f.alex.SendMessage(f.jo, "Hello")
	var tokens []string
	for _, payload := range f.drainOutbox(t) {
		tokens = append(tokens, payload.Token)
	}
	return tokens
}

func TestEachDeviceOfTheRecipientGetsAPush(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))

	f.server.CreateSession(f.jo.Email).RegisterPushToken("jo-tablet")
	f.alex.RegisterPushToken("alex-phone")

	assert.ElementsMatch(t, []string{joToken, "jo-tablet"}, f.listPushedTokens(t))
}

func TestNewTokenReplacesTheSessionsPreviousOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))

	f.jo.RegisterPushToken("rotated")

	assert.Equal(t, []string{"rotated"}, f.listPushedTokens(t))
}

func TestTokenThatMovesToAnotherAccountGetsNoneOfThePreviousAccountsEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	f.alex.SendMessage(f.jo, "Sent before the move")

	f.server.CreateUser("Sam").RegisterPushToken(joToken)

	assert.Empty(t, f.listPushedTokens(t))
}

func TestConcurrentRegistrationsLeaveATokenWithOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	users := []*apitest.User{alex, jo}

	actual := apitest.CountStatuses(20, func(index int) *apitest.Response {
		return users[index%2].Put("/me/push-token", apitest.Object{"token": joToken})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 20}, actual)
	assert.Equal(t, 1, databasetest.CountRows(t, server.DB, "push_tokens"))
}

func TestSignOutRemovesOnlyThatSessionsToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	f.server.CreateSession(f.jo.Email).RegisterPushToken("jo-tablet")

	f.jo.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"jo-tablet"}, f.listPushedTokens(t))
}

func TestStatusGoneRemovesTheToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t, http.StatusGone))

	require.Equal(t, []string{joToken}, f.listPushedTokens(t))

	assert.Zero(t, databasetest.CountRows(t, f.server.DB, "push_tokens"))
}
