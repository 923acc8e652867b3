package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/moderation"
	"framecall/server/internal/realtime"
	"framecall/server/internal/realtime/realtimetest"
)

func removeContent(t *testing.T, server *apitest.Server, subjectType moderation.SubjectType, id uuid.UUID) {
	t.Helper()
	require.NoError(t, newService(t, server).RemoveContent(t.Context(), subjectType, id))
}

func TestRemovingAMessageRestoresThePreviousConversation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	alex.SendMessage(jo, "Hello")
	expected := jo.ListConversations()

	removeContent(t, server, moderation.SubjectMessage, alex.SendMessage(jo, "Buy now").ID)

	assert.Equal(t, expected, jo.ListConversations())
}

func TestRemovingTheOnlyMessageRemovesTheConversation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	removeContent(t, server, moderation.SubjectMessage, alex.SendMessage(jo, "Buy now").ID)

	assert.Empty(t, jo.ListConversations())
}

func TestRemovingAnInviteRemovesItsReports(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	invite := alex.CreateInvite(server.NewDirectInviteInput(jo))
	jo.SendReport("invite", invite.ID).RequireStatus(http.StatusNoContent)

	removeContent(t, server, moderation.SubjectInvite, invite.ID)

	assert.Empty(t, jo.GetInbox().ReceivedInvites)
	assert.Empty(t, listReports(t, server))
}

func TestRemovingAVenueKeepsOnlyItsDirectInvites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID := server.InsertVenue(apitest.Sheffield)
	alex.CreateInvite(server.NewOpenInviteInput(venueID))
	input := server.NewDirectInviteInput(jo)
	input.VenueID = &venueID
	direct := alex.CreateInvite(input)

	removeContent(t, server, moderation.SubjectVenue, venueID)

	direct.Venue = nil
	assert.Equal(t, []openapi.Invite{direct}, alex.GetInbox().SentInvites)
}

func TestRemovingAHomeVenueReachesItsPlayersDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, venueID := server.CreateUser("Alex"), server.InsertVenue(apitest.Sheffield)
	alex.UpdateProfile(apitest.Object{"homeVenueId": venueID})
	cursor := alex.PullChanges("").Cursor

	removeContent(t, server, moderation.SubjectVenue, venueID)

	profile := alex.PullChanges(cursor).User
	require.NotNil(t, profile)
	assert.Nil(t, profile.HomeVenueID)
}

func TestSuspensionClosesTheUsersSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	realtimetest.WaitForSubscribers(t, server.Config.RedisNamespace, 1)
	socket := alex.ConnectSocket()

	require.NoError(t, newService(t, server).SuspendUser(t.Context(), alex.ID))

	assert.Equal(t, realtime.CloseSessionEnded, socket.ReadCloseCode())
}

func TestReinstatedUserSignsInAgainAndKeepsTheirMessages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	service, sent := newService(t, server), alex.SendMessage(jo, "Hello")
	require.NoError(t, service.SuspendUser(t.Context(), alex.ID))

	require.NoError(t, service.ReinstateUser(t.Context(), alex.ID))

	alex.Get("/me").RequireError(http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
	assert.Equal(t, []openapi.Message{sent}, server.SignIn(alex.Email).GetThread(jo).Messages)
}
