package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
)

// listTablesThatMention searches every column of every table, so it also covers tables that are added later.
func listTablesThatMention(t *testing.T, server *apitest.Server, user *apitest.User) []string {
	t.Helper()
	var tables []string
	for _, table := range databasetest.ListTables(t, server.DB) {
		mentions := server.DB.Where("strpos("+table+"::text, ?) > 0 OR strpos("+table+"::text, ?) > 0", user.ID.String(), user.Email)
		if databasetest.CountRows(t, mentions, table) > 0 {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestDeletionLeavesNoRowThatMentionsTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	scenario := server.NewScenario()
	for _, operation := range apitest.ListOperations(t) {
		scenario.PrepareRequest(operation).Do()
	}
	server.RequestCode(scenario.User.Email)
	require.Subset(t, listTablesThatMention(t, server, scenario.User), []string{"frames", "messages", "sign_in_codes", "venues"})

	scenario.User.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTablesThatMention(t, server, scenario.User))
}

func TestDeletionSignsOutEveryDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateUser("Alex")
	tablet := server.CreateSession(phone.Email)

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSignInAfterDeletionCreatesANewAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	deleted := server.CreateUser("Alex")
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.NotEqual(t, deleted.ID, server.SignIn(deleted.Email).ID)
}
