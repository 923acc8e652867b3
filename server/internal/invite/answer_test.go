package invite_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/realtime"
)

func answerInvite(user *apitest.User, invite openapi.Invite, action string) openapi.Invite {
	return apitest.Decode[openapi.Invite](user.AnswerInvite(invite.ID, action).RequireStatus(http.StatusOK))
}

func TestAcceptedInviteBecomesAnUpcomingGameForBoth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	accepted := answerInvite(jo, alex.CreateInvite(server.NewDirectInviteInput(jo)), "accept")

	assert.Equal(t, openapi.InviteStatusAccepted, accepted.Status)
	for _, inbox := range []openapi.Inbox{alex.GetInbox(), jo.GetInbox()} {
		assert.Equal(t, []openapi.Invite{accepted}, inbox.UpcomingGames)
		assert.Empty(t, slices.Concat(inbox.SentInvites, inbox.ReceivedInvites))
	}
}

func TestEachAnswerReachesTheOtherPlayersSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	for action, test := range map[string]struct {
		actor, other *apitest.User
		expectedType realtime.EventType
	}{
		"accept":  {jo, alex, realtime.EventInviteAccepted},
		"decline": {jo, alex, realtime.EventInviteDeclined},
		"cancel":  {alex, jo, realtime.EventInviteWithdrawn},
	} {
		invite := alex.CreateInvite(server.NewDirectInviteInput(jo))
		socket := test.other.ConnectSocket()

		answerInvite(test.actor, invite, action)

		assert.Equal(t, realtime.Event{Type: test.expectedType, ID: invite.ID, FromID: test.actor.ID}, socket.ReadEvent(), action)
	}
}

func TestRepeatedAnswerReturnsTheSameInvite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	for action, actor := range map[string]*apitest.User{"accept": jo, "decline": jo, "cancel": alex} {
		invite := alex.CreateInvite(server.NewDirectInviteInput(jo))
		expected := answerInvite(actor, invite, action)

		assert.Equal(t, expected, answerInvite(actor, invite, action), action)
	}
}

func TestDeclinedOrCancelledInviteCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	for action, actor := range map[string]*apitest.User{"decline": jo, "cancel": alex} {
		closed := answerInvite(actor, alex.CreateInvite(server.NewDirectInviteInput(jo)), action)

		jo.AnswerInvite(closed.ID, "accept").RequireError(http.StatusConflict, openapi.ErrorCodeInviteClosed)
	}
}

func TestThirdUserCannotAnswerADirectInvite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sam, invite := server.CreateUser("Sam"), alex.CreateInvite(server.NewDirectInviteInput(jo))

	for _, action := range []string{"accept", "decline", "cancel"} {
		sam.AnswerInvite(invite.ID, action).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestOnlyItsAuthorCanCloseAnOpenInvite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID := server.InsertVenue(apitest.Sheffield)
	invite := alex.CreateInvite(server.NewOpenInviteInput(venueID))

	jo.AnswerInvite(invite.ID, "decline").RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	jo.AnswerInvite(invite.ID, "cancel").RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	answerInvite(alex, invite, "cancel")

	assert.Empty(t, jo.ListVenueInvites(venueID))
}

func TestAuthorCannotAcceptTheirOwnInvite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	invite := alex.CreateInvite(server.NewOpenInviteInput(server.InsertVenue(apitest.Sheffield)))

	alex.AnswerInvite(invite.ID, "accept").RequireError(http.StatusBadRequest, openapi.ErrorCodeSelfNotAllowed)
}

func TestAcceptingAnOpenInviteTakesItOffTheVenuePage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID := server.InsertVenue(apitest.Sheffield)

	accepted := answerInvite(jo, alex.CreateInvite(server.NewOpenInviteInput(venueID)), "accept")

	assert.Equal(t, &openapi.PlayerReference{ID: jo.ID, DisplayName: "Jo"}, accepted.To)
	assert.Empty(t, jo.ListVenueInvites(venueID))
}

func TestConcurrentAcceptsHaveOneWinner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	players := []*apitest.User{jo, server.CreateUser("Sam"), server.CreateUser("Mika")}
	venueID := server.InsertVenue(apitest.Sheffield)

	for range 10 {
		invite := alex.CreateInvite(server.NewOpenInviteInput(venueID))

		actual := apitest.CountStatuses(3, func(index int) *apitest.Response { return players[index].AnswerInvite(invite.ID, "accept") })

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, actual)
	}
}

func TestOnlyItsTwoPlayersCanCancelAGame(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sam, venueID := server.CreateUser("Sam"), server.InsertVenue(apitest.Sheffield)

	for _, participant := range []*apitest.User{alex, jo} {
		game := answerInvite(jo, alex.CreateInvite(server.NewOpenInviteInput(venueID)), "accept")

		sam.AnswerInvite(game.ID, "cancel").RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
		assert.Equal(t, openapi.InviteStatusCancelled, answerInvite(participant, game, "cancel").Status)
	}
}
