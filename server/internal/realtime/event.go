// Package realtime delivers inbox events to open apps over WebSockets, across
// replicas through Redis pub/sub. Delivery is best effort: events hold only
// IDs, and a client refetches its inbox after each "ready" message.
package realtime

import "github.com/google/uuid"

// EventType says what changed in a user's inbox.
type EventType string

// The event types of the API's InboxEvent schema.
const (
	EventMessage         EventType = "message"
	EventInvite          EventType = "invite"
	EventInviteAccepted  EventType = "inviteAccepted"
	EventInviteDeclined  EventType = "inviteDeclined"
	EventInviteWithdrawn EventType = "inviteWithdrawn"
	EventGameCancelled   EventType = "gameCancelled"
	EventSharedResult    EventType = "sharedResult"
	EventThreadRead      EventType = "threadRead"
)

// Event is a change that the user FromID made to another user's inbox.
type Event struct {
	Type EventType `json:"type"`
	// ID is that of the message, invite or shared result.
	ID     uuid.UUID `json:"id"`
	FromID uuid.UUID `json:"fromId"`
}
