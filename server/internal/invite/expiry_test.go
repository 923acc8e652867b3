package invite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func TestOpenInviteExpiresAtItsEndTimeWithoutAJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID := server.InsertVenue(apitest.Sheffield)
	invite := alex.CreateInvite(server.NewOpenInviteInput(venueID))
	server.Clock.Set(invite.End.Add(-time.Millisecond))
	require.Len(t, jo.ListVenueInvites(venueID), 1)

	server.Clock.Set(invite.End)

	assert.Empty(t, jo.ListVenueInvites(venueID))
	jo.AnswerInvite(invite.ID, "accept").RequireError(http.StatusConflict, openapi.ErrorCodeInviteClosed)
}

func TestEndedInvitesAndGamesLeaveTheInbox(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	unanswered := alex.CreateInvite(server.NewDirectInviteInput(jo))
	answerInvite(jo, alex.CreateInvite(server.NewDirectInviteInput(jo)), "accept")

	server.Clock.Set(unanswered.End)

	assert.Empty(t, alex.GetInbox().SentInvites)
	assert.Empty(t, jo.GetInbox().ReceivedInvites)
	assert.Empty(t, jo.GetInbox().UpcomingGames)
}

func TestThreadShowsAnUnansweredInviteAsExpired(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	invite := alex.CreateInvite(server.NewDirectInviteInput(jo))

	server.Clock.Set(invite.End)

	assert.Equal(t, openapi.InviteStatusExpired, jo.GetThread(alex).Invites[0].Status)
}

func TestEndedGameStaysAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	game := answerInvite(jo, alex.CreateInvite(server.NewDirectInviteInput(jo)), "accept")

	server.Clock.Set(game.End)

	alex.AnswerInvite(game.ID, "cancel").RequireError(http.StatusConflict, openapi.ErrorCodeInviteClosed)
	assert.Equal(t, openapi.InviteStatusAccepted, jo.GetThread(alex).Invites[0].Status)
}
