package inbox_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

// createEvents gives user one event of each type from peer, a minute apart, and returns them newest first.
func createEvents(server *apitest.Server, user, peer *apitest.User) []openapi.InboxEvent {
	ownInvite := user.CreateInvite(server.NewDirectInviteInput(peer))
	declinedInvite := user.CreateInvite(server.NewDirectInviteInput(peer))
	cancelledGame := user.CreateInvite(server.NewDirectInviteInput(peer))
	message := peer.SendMessage(user, "Hello")
	server.Clock.Advance(time.Minute)
	receivedInvite := peer.CreateInvite(server.NewDirectInviteInput(user))
	server.Clock.Advance(time.Minute)
	peer.AnswerInvite(ownInvite.ID, "accept").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Minute)
	peer.AnswerInvite(declinedInvite.ID, "decline").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Minute)
	peer.AnswerInvite(cancelledGame.ID, "accept").RequireStatus(http.StatusOK)
	peer.AnswerInvite(cancelledGame.ID, "cancel").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Minute)
	peer.UploadMatchAgainst(user, server.Clock.Now())

	return []openapi.InboxEvent{
		{Type: "sharedResult", ID: user.GetInbox().SharedResults[0].ID, FromID: peer.ID},
		{Type: "gameCancelled", ID: cancelledGame.ID, FromID: peer.ID},
		{Type: "inviteDeclined", ID: declinedInvite.ID, FromID: peer.ID},
		{Type: "inviteAccepted", ID: ownInvite.ID, FromID: peer.ID},
		{Type: "invite", ID: receivedInvite.ID, FromID: peer.ID},
		{Type: "message", ID: message.ID, FromID: peer.ID},
	}
}

func TestEventsOfEveryTypeAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	expected := createEvents(server, alex, jo)

	assert.Equal(t, expected, alex.ListInboxEvents())
}

func TestOwnActionsAreNotEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	createEvents(server, alex, jo)

	assert.Empty(t, jo.ListInboxEvents())
}

func TestReadDeclinedAndEndedEventsAreNotListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sharedResult := createEvents(server, alex, jo)[0]

	alex.MarkThreadRead(jo)
	alex.Post("/shared-results/"+sharedResult.ID.String()+"/decline", nil).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(24 * time.Hour)

	assert.Empty(t, alex.ListInboxEvents())
}
