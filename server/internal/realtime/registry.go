package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// maxConnectionsPerUser applies to each replica.
const maxConnectionsPerUser = 10

// registry holds this replica's authenticated connections, oldest first.
type registry struct {
	mutex    sync.RWMutex
	byUserID map[uuid.UUID][]*connection
}

func newRegistry() *registry {
	return &registry{byUserID: make(map[uuid.UUID][]*connection)}
}

// addConnection closes the user's oldest connection above the limit, because
// that one is the most likely to have lost its network.
func (r *registry) addConnection(conn *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	connections := r.byUserID[conn.userID]
	if len(connections) == maxConnectionsPerUser {
		connections[0].requestClose(websocket.ClosePolicyViolation)
		connections = slices.Delete(connections, 0, 1)
	}
	r.byUserID[conn.userID] = append(connections, conn)
}

func (r *registry) removeConnection(conn *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	remaining := slices.DeleteFunc(r.byUserID[conn.userID], func(other *connection) bool { return other == conn })
	if len(remaining) == 0 {
		delete(r.byUserID, conn.userID)
		return
	}
	r.byUserID[conn.userID] = remaining
}

func (r *registry) listByUser(userID uuid.UUID) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.byUserID[userID])
}

func (r *registry) listAll() []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()

	var all []*connection
	for _, connections := range r.byUserID {
		all = append(all, connections...)
	}
	return all
}
