package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFullEventQueueClosesTheConnectionWithoutBlocking(t *testing.T) {
	conn := newConnection(uuid.New(), uuid.New())
	for range eventQueueCapacity {
		conn.enqueueEvent(Event{})
	}
	require.Empty(t, conn.closeCodes)

	conn.enqueueEvent(Event{})

	assert.Equal(t, websocket.CloseTryAgainLater, <-conn.closeCodes)
}

func TestRegistryKeepsNoEntryForAUserWithoutConnections(t *testing.T) {
	connections := newRegistry()
	conn := newConnection(uuid.New(), uuid.New())
	connections.addConnection(conn)

	connections.removeConnection(conn)

	assert.Empty(t, connections.byUserID)
}
