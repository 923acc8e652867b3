package message_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/realtime"
)

func TestMessageAppearsInBothPlayersThreads(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	sent := alex.SendMessage(jo, "  Fancy a frame?\n")

	expected := []openapi.Message{{ID: sent.ID, FromID: alex.ID, ToID: jo.ID, Body: "Fancy a frame?", SentAt: server.Clock.Now()}}
	assert.Equal(t, expected, alex.GetThread(jo).Messages)
	assert.Equal(t, expected, jo.GetThread(alex).Messages)
}

func TestMessageReachesTheRecipientsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	socket := jo.ConnectSocket()

	sent := alex.SendMessage(jo, "Hello")

	assert.Equal(t, realtime.Event{Type: realtime.EventMessage, ID: sent.ID, FromID: alex.ID}, socket.ReadEvent())
}

func TestExactly20Of40ConcurrentMessagesAreAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	recipients := []*apitest.User{jo, server.CreateUser("Sam"), server.CreateUser("Mika")}
	replicaURLs := []string{server.URL, server.StartReplica().URL}

	actual := apitest.CountStatuses(40, func(index int) *apitest.Response {
		return alex.WithURL(replicaURLs[index%2]).Post("/messages", apitest.NewMessageInput(recipients[index%3], "Hello"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 20}, actual)
	assert.Equal(t, 20, databasetest.CountRows(t, server.DB, "messages"))
}

func TestMessageOverTheLimitSucceedsAfterTheStatedDelay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	for range 20 {
		alex.SendMessage(jo, "Hello")
		server.Clock.Advance(time.Minute)
	}
	input := apitest.NewMessageInput(jo, "One more")

	failure := alex.Post("/messages", input).RequireError(http.StatusTooManyRequests, openapi.ErrorCodeMessageLimitReached)
	server.Clock.Advance(40 * time.Minute)

	assert.Equal(t, new(40*60), failure.RetryAfterSeconds)
	alex.Post("/messages", input).RequireStatus(http.StatusCreated)
}

func TestRepeatedIDIsStoredOnceAndIgnoresTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	input := apitest.NewMessageInput(jo, "Hello")

	actual := apitest.CountStatuses(25, func(int) *apitest.Response { return alex.Post("/messages", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 25}, actual)
	assert.Equal(t, 1, jo.GetInbox().UnreadCount)
}

func TestRepeatedIDSendsNoSecondEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	input := apitest.NewMessageInput(jo, "Hello")
	alex.Post("/messages", input).RequireStatus(http.StatusCreated)
	socket := jo.ConnectSocket()

	alex.Post("/messages", input).RequireStatus(http.StatusCreated)
	later := alex.SendMessage(jo, "Are you there?")

	assert.Equal(t, later.ID, socket.ReadEvent().ID)
}

func TestReusingAnotherUsersMessageIDIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	original := alex.SendMessage(jo, "Private")

	response := server.CreateUser("Sam").Post("/messages", openapi.MessageInput{ID: original.ID, ToID: jo.ID, Body: "Hello"})

	response.RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	assert.Equal(t, []openapi.Message{original}, jo.GetThread(alex).Messages)
}

func TestInvalidMessageIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	withoutProfile, unknown := server.CreateSession("new@example.com"), &apitest.User{ID: uuid.New()}

	for name, test := range map[string]struct {
		sender, recipient *apitest.User
		body              string
		expectedCode      openapi.ErrorCode
	}{
		"to oneself":                    {alex, alex, "Hello", openapi.ErrorCodeSelfNotAllowed},
		"to an unknown user":            {alex, unknown, "Hello", openapi.ErrorCodePlayerUnavailable},
		"to a user without a profile":   {alex, withoutProfile, "Hello", openapi.ErrorCodePlayerUnavailable},
		"from a user without a profile": {withoutProfile, jo, "Hello", openapi.ErrorCodeProfileRequired},
		"with a blank body":             {alex, jo, " \n ", openapi.ErrorCodeInvalidRequest},
		"with 1,001 characters":         {alex, jo, strings.Repeat("x", 1001), openapi.ErrorCodeInvalidRequest},
	} {
		response := test.sender.Post("/messages", apitest.NewMessageInput(test.recipient, test.body))

		assert.Equal(t, test.expectedCode, apitest.Decode[openapi.Error](response).Code, name)
	}
}
