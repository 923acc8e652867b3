// Package notification ties an inbox event to the transaction that causes it.
// After the commit, the event goes to the recipient's sockets, and to their
// devices unless a socket acknowledges it.
package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"framecall/server/internal/push"
	"framecall/server/internal/realtime"
)

// Notifier creates batches of notifications.
type Notifier struct {
	db   *gorm.DB
	hub  *realtime.Hub
	push *push.Service
}

// NewNotifier returns a Notifier.
func NewNotifier(db *gorm.DB, hub *realtime.Hub, pushService *push.Service) *Notifier {
	return &Notifier{db: db, hub: hub, push: pushService}
}

// RunTransaction runs change in a transaction, and sends its batch if that commits.
func (n *Notifier) RunTransaction(ctx context.Context, change func(tx *gorm.DB, batch *Batch) error) error {
	var batch *Batch
	err := n.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		batch = n.NewBatch(tx)
		return change(tx, batch)
	})
	if err != nil {
		return err
	}
	batch.Send(ctx)
	return nil
}

// NewBatch returns an empty batch for a transaction that the caller commits.
func (n *Notifier) NewBatch(tx *gorm.DB) *Batch {
	return &Batch{notifier: n, tx: tx}
}

// Batch holds the notifications of one transaction.
type Batch struct {
	notifier      *Notifier
	tx            *gorm.DB
	notifications []notification
}

type notification struct {
	recipientID uuid.UUID
	event       realtime.Event
	deliveryIDs []uuid.UUID
}

// Add adds an event that is pushed unless a socket acknowledges it.
func (b *Batch) Add(recipientID uuid.UUID, event realtime.Event) error {
	deliveryIDs, err := b.notifier.push.CreateDeliveries(b.tx, recipientID, event)
	if err != nil {
		return err
	}
	b.notifications = append(b.notifications, notification{recipientID: recipientID, event: event, deliveryIDs: deliveryIDs})
	return nil
}

// AddSilent adds an event that goes to sockets only.
func (b *Batch) AddSilent(recipientID uuid.UUID, event realtime.Event) {
	b.notifications = append(b.notifications, notification{recipientID: recipientID, event: event})
}

// Send sends the notifications. The transaction must have committed.
func (b *Batch) Send(ctx context.Context) {
	for _, pending := range b.notifications {
		b.notifier.hub.Publish(ctx, pending.recipientID, pending.event)
		b.notifier.push.EnqueueDeliveries(ctx, pending.deliveryIDs)
	}
}
