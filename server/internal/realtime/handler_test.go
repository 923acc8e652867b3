package realtime_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/auth"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/realtime"
	"framecall/server/internal/realtime/realtimetest"
)

// replica is a hub with its endpoint. Its tokens have the form "<user ID> <session ID>".
type replica struct {
	*realtime.Hub
	url                 string
	stop                func()
	acknowledgedIDs     chan uuid.UUID
	authenticationError atomic.Pointer[error]
}

func startReplica(t *testing.T, namespace string) *replica {
	t.Helper()
	logger := slog.New(slog.DiscardHandler)
	ctx, cancel := context.WithCancel(t.Context())
	started := &replica{
		Hub:             realtime.NewHub(databasetest.OpenRedis(t), namespace, logger),
		acknowledgedIDs: make(chan uuid.UUID, 1),
	}
	server := httptest.NewServer(realtime.NewHandler(started.Hub, started.authenticateToken, started.acknowledgeEvent, logger))
	t.Cleanup(server.Close)
	started.url = server.URL

	var running sync.WaitGroup
	running.Go(func() { started.Run(ctx) })
	started.stop = func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(started.stop)
	return started
}

func startSingleReplica(t *testing.T) *replica {
	t.Helper()
	return startReplica(t, databasetest.NewRedisNamespace(t))
}

func startTwoReplicas(t *testing.T) (first, second *replica) {
	t.Helper()
	namespace := databasetest.NewRedisNamespace(t)
	first, second = startReplica(t, namespace), startReplica(t, namespace)
	realtimetest.WaitForSubscribers(t, namespace, 2)
	return first, second
}

func (r *replica) authenticateToken(_ context.Context, token string) (auth.Identity, error) {
	if err := r.authenticationError.Load(); err != nil {
		return auth.Identity{}, *err
	}
	userID, sessionID, _ := strings.Cut(token, " ")
	return auth.Identity{UserID: uuid.MustParse(userID), SessionID: uuid.MustParse(sessionID)}, nil
}

func (r *replica) acknowledgeEvent(_ context.Context, _, eventID uuid.UUID) error {
	r.acknowledgedIDs <- eventID
	return nil
}

func (r *replica) connectSession(t *testing.T, userID, sessionID uuid.UUID) *realtimetest.Socket {
	t.Helper()
	return realtimetest.Connect(t, r.url, userID.String()+" "+sessionID.String())
}

func newEvent() realtime.Event {
	return realtime.Event{Type: realtime.EventMessage, ID: uuid.New(), FromID: uuid.New()}
}

func TestOnlyAnInvalidTokenClosesWithTheSessionEndedCode(t *testing.T) {
	for name, test := range map[string]struct {
		err          error
		expectedCode int
	}{
		"invalid token":   {auth.ErrInvalidToken, realtime.CloseSessionEnded},
		"database outage": {errors.New("connection refused"), websocket.CloseTryAgainLater},
	} {
		t.Run(name, func(t *testing.T) {
			server := startSingleReplica(t)
			server.authenticationError.Store(&test.err)
			socket := realtimetest.Dial(t, server.url)

			socket.SendToken("token")

			assert.Equal(t, test.expectedCode, socket.ReadCloseCode())
		})
	}
}

func TestFirstMessageMustAuthenticate(t *testing.T) {
	socket := realtimetest.Dial(t, startSingleReplica(t).url)

	socket.AcknowledgeEvent(uuid.New())

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	socket := realtimetest.Dial(t, startSingleReplica(t).url)

	socket.SendToken(strings.Repeat("x", 3000))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestAcknowledgementIsRecordedAndOtherTypesAreIgnored(t *testing.T) {
	server, eventID := startSingleReplica(t), uuid.New()
	socket := server.connectSession(t, uuid.New(), uuid.New())

	socket.SendJSON(map[string]any{"type": "typing", "id": uuid.New()})
	socket.AcknowledgeEvent(eventID)

	assert.Equal(t, eventID, <-server.acknowledgedIDs)
}

func TestEleventhSocketOfAUserClosesTheOldest(t *testing.T) {
	server, userID := startSingleReplica(t), uuid.New()
	oldest := server.connectSession(t, userID, uuid.New())

	for range 10 {
		server.connectSession(t, userID, uuid.New())
	}

	assert.Equal(t, websocket.ClosePolicyViolation, oldest.ReadCloseCode())
}
