package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
)

// runModerationCommand runs the command line args against the stores of server.
func runModerationCommand(t *testing.T, server *apitest.Server, args ...string) (string, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	t.Setenv("REDIS_URL", server.Config.RedisURL)
	t.Setenv("REDIS_NAMESPACE", server.Config.RedisNamespace)

	var output strings.Builder
	root := newRootCommand()
	root.SetArgs(args)
	root.SetOut(&output)
	root.SetErr(&output)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func TestListReportsPrintsTheSubjectAndEscapesItsText(t *testing.T) {
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sent := alex.SendMessage(jo, "Buy\nnow")
	jo.SendReport("message", sent.ID).RequireStatus(http.StatusNoContent)

	output, err := runModerationCommand(t, server, "list-reports")

	require.NoError(t, err)
	assert.Contains(t, output, "Subject:  message "+sent.ID.String())
	assert.Contains(t, output, "Author:   "+alex.ID.String())
	assert.Contains(t, output, `Content:  "Buy\nnow"`)
}

func TestRemoveContentDeletesAMessage(t *testing.T) {
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sent := alex.SendMessage(jo, "Buy now")

	_, err := runModerationCommand(t, server, "remove-content", "message", sent.ID.String())

	require.NoError(t, err)
	assert.Empty(t, jo.GetThread(alex).Messages)
}

func TestSuspendUserHidesAPlayerUntilReinstateUser(t *testing.T) {
	server := apitest.NewServer(t)
	userID, viewer := server.CreateUser("Alex").ID.String(), server.CreateUser("Jo")

	_, err := runModerationCommand(t, server, "suspend-user", userID)
	require.NoError(t, err)
	viewer.Get("/players/" + userID).RequireStatus(http.StatusNotFound)

	_, err = runModerationCommand(t, server, "reinstate-user", userID)
	require.NoError(t, err)
	viewer.Get("/players/" + userID).RequireStatus(http.StatusOK)
}

func TestModerationCommandsNameAnInvalidArgument(t *testing.T) {
	server, id := apitest.NewServer(t), uuid.NewString()

	for commandLine, expected := range map[string]string{
		"suspend-user alex":            `parse ID "alex"`,
		"suspend-user " + id:           "user " + id + " not found",
		"dismiss-report " + id:         "report " + id + " not found",
		"remove-content venue " + id:   "venue " + id + " not found",
		"remove-content message " + id: "message not found",
		"remove-content player " + id:  `content type is "player", expected message, invite or venue`,
	} {
		_, err := runModerationCommand(t, server, strings.Fields(commandLine)...)

		assert.ErrorContains(t, err, expected, commandLine)
	}
}
