package push_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/config"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/push"
	"framecall/server/internal/push/pushtest"
	"framecall/server/internal/realtime"
)

const joToken = "jo-phone"

// fixture is a server with a gateway, and two users of whom Jo has registered joToken.
type fixture struct {
	server   *apitest.Server
	gateway  *pushtest.Gateway
	alex, jo *apitest.User
}

func newFixture(t *testing.T, gateway *pushtest.Gateway, options ...apitest.Option) fixture {
	t.Helper()
	setGateway := func(settings *config.Server) { settings.PushDeliveryURL = gateway.URL }
	server := apitest.NewServer(t, append(options, setGateway)...)
	jo := server.CreateUser("Jo")
	jo.RegisterPushToken(joToken)
	return fixture{server: server, gateway: gateway, alex: server.CreateUser("Alex"), jo: jo}
}

func (f fixture) waitForEmptyOutbox(t *testing.T) {
	t.Helper()
	apitest.WaitUntil(t, "the outbox is empty", func() bool { return databasetest.CountRows(t, f.server.DB, "push_deliveries") == 0 })
}

// drainOutbox lets the acknowledgement timeout pass, and returns everything that was posted.
func (f fixture) drainOutbox(t *testing.T) []push.Payload {
	t.Helper()
	f.server.Clock.Advance(push.AcknowledgementTimeout)
	f.server.RunPeriodicJobs()
	f.waitForEmptyOutbox(t)
	return f.gateway.ListPayloads()
}

func TestInviteIsPushedWhileTheSocketIsClosedAndCanBeAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))

	invite := f.alex.CreateInvite(f.server.NewDirectInviteInput(f.jo))

	event := realtime.Event{Type: realtime.EventInvite, ID: invite.ID, FromID: f.alex.ID}
	assert.Equal(t, []push.Payload{{Token: joToken, Event: event}}, f.drainOutbox(t))
	assert.Equal(t, openapi.InviteStatusAccepted, apitest.Decode[openapi.Invite](f.jo.AnswerInvite(event.ID, "accept")).Status)
}

func TestInviteThatASocketAcknowledgesIsNotPushedAndCanBeAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	socket := f.jo.ConnectSocket()
	f.alex.CreateInvite(f.server.NewDirectInviteInput(f.jo))

	event := socket.ReadEvent()
	socket.AcknowledgeEvent(event.ID)
	f.waitForEmptyOutbox(t)

	assert.Empty(t, f.drainOutbox(t))
	assert.Equal(t, openapi.InviteStatusAccepted, apitest.Decode[openapi.Invite](f.jo.AnswerInvite(event.ID, "accept")).Status)
}

func TestEventThatAnOpenSocketDoesNotAcknowledgeIsPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	socket := f.jo.ConnectSocket()

	f.alex.SendMessage(f.jo, "Hello")

	assert.Equal(t, []push.Payload{{Token: joToken, Event: socket.ReadEvent()}}, f.drainOutbox(t))
}

func TestAnotherUsersAcknowledgementCancelsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	sent := f.alex.SendMessage(f.jo, "Hello")

	require.NoError(t, push.NewService(f.server.DB, f.server.Clock, nil, "").Acknowledge(t.Context(), f.alex.ID, sent.ID))

	assert.Len(t, f.drainOutbox(t), 1)
}

func TestPayloadHoldsOnlyTheTokenAndIDs(t *testing.T) {
	t.Parallel()
	id, fromID := uuid.New(), uuid.New()

	actual, err := json.Marshal(push.Payload{Token: joToken, Event: realtime.Event{Type: realtime.EventMessage, ID: id, FromID: fromID}})

	require.NoError(t, err)
	assert.JSONEq(t, fmt.Sprintf(`{"token": %q, "event": {"type": "message", "id": %q, "fromId": %q}}`, joToken, id, fromID), string(actual))
}

func TestAnswersArePushedAndReadReceiptsAreNot(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	accepted, declined := f.jo.CreateInvite(f.server.NewDirectInviteInput(f.alex)), f.jo.CreateInvite(f.server.NewDirectInviteInput(f.alex))
	f.jo.SendMessage(f.alex, "Hello")

	f.alex.AnswerInvite(accepted.ID, "accept").RequireStatus(http.StatusOK)
	f.alex.AnswerInvite(declined.ID, "decline").RequireStatus(http.StatusOK)
	f.alex.MarkThreadRead(f.jo)

	assert.ElementsMatch(t, []push.Payload{
		{Token: joToken, Event: realtime.Event{Type: realtime.EventInviteAccepted, ID: accepted.ID, FromID: f.alex.ID}},
		{Token: joToken, Event: realtime.Event{Type: realtime.EventInviteDeclined, ID: declined.ID, FromID: f.alex.ID}},
	}, f.drainOutbox(t))
}

func TestCancelledGameIsPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	game := f.alex.CreateInvite(f.server.NewDirectInviteInput(f.jo))
	f.jo.AnswerInvite(game.ID, "accept").RequireStatus(http.StatusOK)

	f.alex.AnswerInvite(game.ID, "cancel").RequireStatus(http.StatusOK)

	event := realtime.Event{Type: realtime.EventGameCancelled, ID: game.ID, FromID: f.alex.ID}
	assert.Equal(t, []push.Payload{{Token: joToken, Event: event}}, f.drainOutbox(t))
}

func TestCancellingAnInviteCancelsItsPush(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	invite := f.alex.CreateInvite(f.server.NewDirectInviteInput(f.jo))

	f.alex.AnswerInvite(invite.ID, "cancel").RequireStatus(http.StatusOK)

	assert.Empty(t, f.drainOutbox(t))
}

func TestReadMessageIsNotPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	f.alex.SendMessage(f.jo, "Hello")

	f.jo.MarkThreadRead(f.alex)

	assert.Empty(t, f.drainOutbox(t))
}

func TestEndedInviteIsNotPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	invite := f.alex.CreateInvite(f.server.NewDirectInviteInput(f.jo))

	f.server.Clock.Set(invite.End)

	assert.Empty(t, f.drainOutbox(t))
}

func TestSharedResultIsPushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	f.jo.SendMessage(f.alex, "Fancy a frame?")

	f.alex.UploadMatchAgainst(f.jo, f.server.Clock.Now())

	event := realtime.Event{Type: realtime.EventSharedResult, ID: f.jo.GetInbox().SharedResults[0].ID, FromID: f.alex.ID}
	assert.Equal(t, []push.Payload{{Token: joToken, Event: event}}, f.drainOutbox(t))
}

func TestBlockStopsAPendingPush(t *testing.T) {
	t.Parallel()
	f := newFixture(t, pushtest.NewGateway(t))
	f.alex.SendMessage(f.jo, "Hello")

	f.jo.BlockPlayer(f.alex)

	assert.Empty(t, f.drainOutbox(t))
}

func TestNoDeliveryIsStoredWithoutADeliveryURL(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	jo.RegisterPushToken(joToken)

	alex.SendMessage(jo, "Hello")

	assert.Zero(t, databasetest.CountRows(t, server.DB, "push_deliveries"))
}
