package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/realtime"
)

func TestEventReachesTheUsersSocketsOnEveryReplica(t *testing.T) {
	first, second := startTwoReplicas(t)
	userID, event := uuid.New(), newEvent()
	local, remote := first.connectSession(t, userID, uuid.New()), second.connectSession(t, userID, uuid.New())

	first.Publish(t.Context(), userID, event)

	assert.Equal(t, event, local.ReadEvent())
	assert.Equal(t, event, remote.ReadEvent())
}

func TestReplicaDoesNotRepeatItsOwnEventFromRedis(t *testing.T) {
	first, second := startTwoReplicas(t)
	userID, ownEvent, laterEvent := uuid.New(), newEvent(), newEvent()
	socket := first.connectSession(t, userID, uuid.New())

	first.Publish(t.Context(), userID, ownEvent)
	second.Publish(t.Context(), userID, laterEvent)

	assert.Equal(t, ownEvent, socket.ReadEvent())
	assert.Equal(t, laterEvent, socket.ReadEvent())
}

func TestEventReachesNoOtherUser(t *testing.T) {
	server, userID, ownEvent := startSingleReplica(t), uuid.New(), newEvent()
	socket := server.connectSession(t, userID, uuid.New())

	server.Publish(t.Context(), uuid.New(), newEvent())
	server.Publish(t.Context(), userID, ownEvent)

	assert.Equal(t, ownEvent, socket.ReadEvent())
}

func TestCloseSessionClosesOnlyThatSession(t *testing.T) {
	first, second := startTwoReplicas(t)
	userID, sessionID, event := uuid.New(), uuid.New(), newEvent()
	ended, other := second.connectSession(t, userID, sessionID), second.connectSession(t, userID, uuid.New())

	first.CloseSession(t.Context(), userID, sessionID)
	first.Publish(t.Context(), userID, event)

	assert.Equal(t, realtime.CloseSessionEnded, ended.ReadCloseCode())
	assert.Equal(t, event, other.ReadEvent())
}

func TestCloseUserClosesEverySessionOnEveryReplica(t *testing.T) {
	first, second := startTwoReplicas(t)
	userID := uuid.New()
	local, remote := first.connectSession(t, userID, uuid.New()), second.connectSession(t, userID, uuid.New())

	first.CloseUser(t.Context(), userID)

	assert.Equal(t, realtime.CloseSessionEnded, local.ReadCloseCode())
	assert.Equal(t, realtime.CloseSessionEnded, remote.ReadCloseCode())
}

func TestShutdownClosesSocketsWithGoingAway(t *testing.T) {
	server := startSingleReplica(t)
	socket := server.connectSession(t, uuid.New(), uuid.New())

	server.stop()

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}

func TestSocketThatAuthenticatesAfterShutdownIsClosed(t *testing.T) {
	server := startSingleReplica(t)
	server.stop()

	socket := server.connectSession(t, uuid.New(), uuid.New())

	assert.Equal(t, websocket.CloseGoingAway, socket.ReadCloseCode())
}
