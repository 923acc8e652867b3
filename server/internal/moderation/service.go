// Package moderation stores users' reports, and holds what an operator does
// about them: removing content and suspending users.
package moderation

import (
	"gorm.io/gorm"

	"framecall/server/internal/clock"
	"framecall/server/internal/realtime"
)

// Service handles reports and operator actions.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	hub   *realtime.Hub
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clk, hub: hub}
}
