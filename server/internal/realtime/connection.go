package realtime

import (
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// CloseSessionEnded is the close code for a session that is invalid or has ended.
const CloseSessionEnded = 4401

const eventQueueCapacity = 64

// connection holds the queues that feed one socket's writer. None of its
// methods blocks, so a slow client delays no other.
type connection struct {
	userID         uuid.UUID
	sessionID      uuid.UUID
	events         chan Event
	resyncRequests chan struct{}
	closeCodes     chan int
}

func newConnection(userID, sessionID uuid.UUID) *connection {
	return &connection{
		userID:         userID,
		sessionID:      sessionID,
		events:         make(chan Event, eventQueueCapacity),
		resyncRequests: make(chan struct{}, 1),
		closeCodes:     make(chan int, 1),
	}
}

// enqueueEvent closes the connection if its queue is full. The client then
// reconnects and refetches.
func (c *connection) enqueueEvent(event Event) {
	select {
	case c.events <- event:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestResync makes the writer check the session and repeat "ready".
func (c *connection) requestResync() {
	select {
	case c.resyncRequests <- struct{}{}:
	default:
	}
}

// requestClose makes the writer close the socket. The first code wins.
func (c *connection) requestClose(code int) {
	select {
	case c.closeCodes <- code:
	default:
	}
}
