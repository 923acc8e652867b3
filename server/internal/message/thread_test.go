package message_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/realtime"
)

func TestThreadPagesNewestFirstWhileMessagesArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	first, second, third := alex.SendMessage(jo, "1"), jo.SendMessage(alex, "2"), alex.SendMessage(jo, "3")
	path := "/threads/" + jo.ID.String() + "?limit=2"

	firstPage := apitest.GetBody[openapi.ThreadPage](alex, path)
	jo.SendMessage(alex, "4")
	lastPage := apitest.GetBody[openapi.ThreadPage](alex, path+"&before="+firstPage.NextBefore.String())

	assert.Equal(t, []openapi.Message{third, second}, firstPage.Messages)
	assert.Equal(t, []openapi.Message{first}, lastPage.Messages)
	assert.Nil(t, lastPage.NextBefore)
}

func TestOnlyTheFirstPageOfAThreadHasThePairsInvites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sent := alex.SendMessage(jo, "Hello")
	invite := alex.CreateInvite(server.NewDirectInviteInput(jo))

	laterPage := apitest.GetBody[openapi.ThreadPage](jo, fmt.Sprintf("/threads/%s?before=%s", alex.ID, sent.ID))

	assert.Equal(t, []openapi.Invite{invite}, jo.GetThread(alex).Invites)
	assert.Empty(t, laterPage.Invites)
}

func TestThirdUserCannotReadAThread(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sam := server.CreateUser("Sam")
	alex.CreateInvite(server.NewDirectInviteInput(jo))
	alex.SendMessage(jo, "Private")
	latest := jo.SendMessage(alex, "Private")

	for _, query := range []string{"", "?before=" + latest.ID.String()} {
		thread := apitest.GetBody[openapi.ThreadPage](sam, "/threads/"+alex.ID.String()+query)

		assert.Empty(t, thread.Messages)
		assert.Empty(t, thread.Invites)
	}
}

func TestReadingAThreadMarksOnlyTheReceivedMessages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	received, sent := alex.SendMessage(jo, "Hello"), jo.SendMessage(alex, "Hello")

	jo.MarkThreadRead(alex)

	received.ReadAt = new(server.Clock.Now())
	assert.Equal(t, []openapi.Message{sent, received}, jo.GetThread(alex).Messages)
}

func TestReadingAThreadTellsTheSender(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sent := alex.SendMessage(jo, "Hello")
	socket := alex.ConnectSocket()

	jo.MarkThreadRead(alex)

	assert.Equal(t, realtime.Event{Type: realtime.EventThreadRead, ID: sent.ID, FromID: jo.ID}, socket.ReadEvent())
}

func TestReadingAThreadKeepsTheUnreadCountOfOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	alex.SendMessage(jo, "Hello")
	alex.SendMessage(jo, "Hello")
	server.CreateUser("Sam").SendMessage(jo, "Hello")
	require.Equal(t, 3, jo.GetInbox().UnreadCount)

	jo.MarkThreadRead(alex)

	assert.Equal(t, 1, jo.GetInbox().UnreadCount)
}

func TestConversationsListTheLatestFirstWithUnreadCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sam := server.CreateUser("Sam")
	jo.SendMessage(alex, "Hello")
	toSam := alex.SendMessage(sam, "Good game")
	fromJo := jo.SendMessage(alex, "Running late")

	assert.Equal(t, []openapi.Conversation{
		{Player: openapi.PlayerReference{ID: jo.ID, DisplayName: "Jo"}, LastMessage: fromJo, UnreadCount: 2},
		{Player: openapi.PlayerReference{ID: sam.ID, DisplayName: "Sam"}, LastMessage: toSam},
	}, alex.ListConversations())
}

func TestConversationMatchesItsThreadAfterConcurrentChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	changes := []func() *apitest.Response{
		func() *apitest.Response { return alex.Post("/messages", apitest.NewMessageInput(jo, "Hello")) },
		func() *apitest.Response { return jo.Post("/messages", apitest.NewMessageInput(alex, "Hello")) },
		func() *apitest.Response { return jo.Post("/threads/"+alex.ID.String()+"/read", nil) },
	}

	statuses := apitest.CountStatuses(45, func(index int) *apitest.Response { return changes[index%3]() })

	require.Equal(t, map[int]int{http.StatusCreated: 30, http.StatusNoContent: 15}, statuses)
	conversation, messages := jo.ListConversations()[0], jo.GetThread(alex).Messages
	assert.Equal(t, messages[0], conversation.LastMessage)
	unread := slices.DeleteFunc(messages, func(m openapi.Message) bool { return m.FromID == jo.ID || m.ReadAt != nil })
	assert.Len(t, unread, conversation.UnreadCount)
}
