package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// publishTimeout bounds the delay that a Redis outage adds to a request.
const publishTimeout = time.Second

// command is what replicas exchange. It delivers Event to the user's sockets,
// or closes them if Event is nil. SessionID restricts it to one session.
type command struct {
	ReplicaID uuid.UUID  `json:"replicaId"`
	UserID    uuid.UUID  `json:"userId"`
	SessionID *uuid.UUID `json:"sessionId,omitempty"`
	Event     *Event     `json:"event,omitempty"`
}

// Hub reaches a user's sockets on every replica.
type Hub struct {
	redis       redis.UniversalClient
	channel     string
	replicaID   uuid.UUID
	connections *registry
	// stopped is closed when Run returns.
	stopped chan struct{}
	logger  *slog.Logger
}

// NewHub returns a hub that exchanges events with the hubs of the same namespace.
func NewHub(client redis.UniversalClient, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:       client,
		channel:     FormatChannelName(namespace),
		replicaID:   uuid.New(),
		connections: newRegistry(),
		stopped:     make(chan struct{}),
		logger:      logger,
	}
}

// FormatChannelName returns the Redis channel of the hubs in namespace.
func FormatChannelName(namespace string) string {
	return namespace + ":realtime"
}

// Publish sends event to the user's sockets.
func (h *Hub) Publish(ctx context.Context, userID uuid.UUID, event Event) {
	h.broadcastCommand(ctx, command{UserID: userID, Event: &event})
}

// CloseSession closes the sockets of one session with [CloseSessionEnded].
func (h *Hub) CloseSession(ctx context.Context, userID, sessionID uuid.UUID) {
	h.broadcastCommand(ctx, command{UserID: userID, SessionID: &sessionID})
}

// CloseUser closes all of the user's sockets with [CloseSessionEnded].
func (h *Hub) CloseUser(ctx context.Context, userID uuid.UUID) {
	h.broadcastCommand(ctx, command{UserID: userID})
}

// Run applies the other replicas' commands until ctx ends, and then closes
// this replica's sockets. The subscription recovers from a Redis outage.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)

	subscription := h.redis.Subscribe(ctx, h.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			h.resynchronizeConnections()
		case *redis.Message:
			h.receiveCommand(ctx, received.Payload)
		}
	}
}

// broadcastCommand applies cmd locally first, so that the sockets of this
// replica do not depend on Redis.
func (h *Hub) broadcastCommand(ctx context.Context, cmd command) {
	cmd.ReplicaID = h.replicaID
	h.applyCommand(cmd)
	if err := h.publishCommand(ctx, cmd); err != nil {
		h.logger.WarnContext(ctx, "publishing a realtime command failed", "error", err)
	}
}

func (h *Hub) publishCommand(ctx context.Context, cmd command) error {
	payload, err := json.Marshal(cmd)
	if err != nil {
		return err
	}
	// The change is committed, so it is published even if its client has left.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	return h.redis.Publish(ctx, h.channel, payload).Err()
}

func (h *Hub) receiveCommand(ctx context.Context, payload string) {
	var cmd command
	if err := json.Unmarshal([]byte(payload), &cmd); err != nil {
		h.logger.WarnContext(ctx, "decoding a realtime command failed", "error", err)
		return
	}
	if cmd.ReplicaID != h.replicaID {
		h.applyCommand(cmd)
	}
}

func (h *Hub) applyCommand(cmd command) {
	for _, conn := range h.connections.listByUser(cmd.UserID) {
		if cmd.SessionID != nil && *cmd.SessionID != conn.sessionID {
			continue
		}
		if cmd.Event == nil {
			conn.requestClose(CloseSessionEnded)
		} else {
			conn.enqueueEvent(*cmd.Event)
		}
	}
}

// resynchronizeConnections compensates for the commands that were published
// while this replica was not subscribed.
func (h *Hub) resynchronizeConnections() {
	for _, conn := range h.connections.listAll() {
		conn.requestResync()
	}
}
