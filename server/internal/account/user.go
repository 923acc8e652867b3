// Package account manages users, their profiles and their settings.
package account

import (
	"time"

	"github.com/google/uuid"

	"framecall/server/internal/apperror"
)

// ErrDeleted means that the account was deleted while its request was in progress.
var ErrDeleted = apperror.New(apperror.Unauthorized, "unauthorized", "the account no longer exists")

// User is a row of the users table.
type User struct {
	ID    uuid.UUID
	Email string
	// DisplayName, Country and Skill are nil until the profile is set up.
	DisplayName *string
	Country     *string
	Skill       *string
	OpenToPlay  bool
	HomeVenueID *uuid.UUID
	// HomeVenueName is joined from the venues table by Service.Get.
	HomeVenueName       *string `gorm:"->"`
	AreaLat             *float64
	AreaLng             *float64
	Settings            *Settings `gorm:"serializer:json"`
	SettingsClampedFrom *time.Time
	// LastChangeNumber counts the changes to the user's synced data.
	LastChangeNumber int64
	// ProfileChangeNumber is the number of the latest change to the profile or settings.
	ProfileChangeNumber int64
	RulesAcceptedAt     *time.Time
	SuspendedAt         *time.Time
	CreatedAt           time.Time
}

// Settings are the preferences that follow a user to each device.
type Settings struct {
	VoiceEnabled bool      `json:"voiceEnabled"`
	SpeechRate   float64   `json:"speechRate"`
	Units        string    `json:"units"`
	Language     string    `json:"language"`
	UpdatedAt    time.Time `json:"updatedAt"`
}
