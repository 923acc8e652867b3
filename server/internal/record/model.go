package record

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"framecall/server/internal/conflict"
)

// Metadata holds the fields that every synced record has, tombstones included.
type Metadata struct {
	OwnerID uuid.UUID `json:"-" gorm:"primaryKey"`
	ID      uuid.UUID `json:"id" gorm:"primaryKey"`
	conflict.Version
	Deleted bool `json:"deleted"`
	// ChangeNumber is the value of the owner's counter at the record's latest write.
	ChangeNumber int64 `json:"-"`
	// UploadHash and ByteCount describe the JSON of the upload that was stored.
	UploadHash []byte `json:"-"`
	ByteCount  int    `json:"-"`
}

// MatchRecord is a saved match or its tombstone.
type MatchRecord struct {
	Metadata
	// Match is nil in a tombstone.
	Match *Match `json:"match,omitempty" gorm:"embedded"`
}

// TableName implements GORM's Tabler interface.
func (*MatchRecord) TableName() string { return "matches" }

// MatchBase holds the fields that a saved match and a match in progress share.
type MatchBase struct {
	OwnerName      string        `json:"ownerName"`
	OpponentName   string        `json:"opponentName"`
	OpponentUserID *uuid.UUID    `json:"opponentUserId"`
	VenueID        *uuid.UUID    `json:"venueId"`
	VenueName      *string       `json:"venueName"`
	BestOf         int           `json:"bestOf"`
	RedsStart      int           `json:"redsStart"`
	FirstBreaker   string        `json:"firstBreaker"`
	HandicapPlayer *string       `json:"handicapPlayer"`
	HandicapPoints int           `json:"handicapPoints"`
	StartedAt      time.Time     `json:"startedAt"`
	NotableMarks   []NotableMark `json:"notableMarks" gorm:"serializer:json"`
	// FrameShots holds one JSON array for each frame. The API validates each shot
	// against its schema, and only the app interprets them.
	FrameShots []json.RawMessage `json:"frameShots" gorm:"-"`
}

// Match is the content of a saved match.
type Match struct {
	MatchBase
	Status               string    `json:"status"`
	FramesOwner          int       `json:"framesOwner"`
	FramesOpponent       int       `json:"framesOpponent"`
	HighestScore         int       `json:"highestScore"`
	HighestBreakOwner    int       `json:"highestBreakOwner"`
	HighestBreakOpponent int       `json:"highestBreakOpponent"`
	EndedAt              time.Time `json:"endedAt"`
	Frames               []Frame   `json:"frames" gorm:"-"`
}

// Frame is the final state of one frame.
type Frame struct {
	Number            int     `json:"number"`
	ScoreOwner        int     `json:"scoreOwner"`
	ScoreOpponent     int     `json:"scoreOpponent"`
	Winner            *string `json:"winner"`
	RedsLeft          int     `json:"redsLeft"`
	LowestColour      *int    `json:"lowestColour"`
	RemainingOverride *int    `json:"remainingOverride"`
}

// NotableMark identifies a break by its frame and its first scoring shot.
type NotableMark struct {
	FrameNumber int `json:"frameNumber"`
	ShotIndex   int `json:"shotIndex"`
}

// BreakRecord is a break or its tombstone.
type BreakRecord struct {
	Metadata
	// Break is nil in a tombstone.
	*Break
}

// TableName implements GORM's Tabler interface.
func (*BreakRecord) TableName() string { return "breaks" }

// Break is the content of a break.
type Break struct {
	Points       int         `json:"points"`
	Date         pgtype.Date `json:"date" gorm:"type:date"`
	Note         string      `json:"note"`
	Notable      bool        `json:"notable"`
	VenueID      *uuid.UUID  `json:"venueId"`
	VenueName    *string     `json:"venueName"`
	OpponentName *string     `json:"opponentName"`
	MatchID      *uuid.UUID  `json:"matchId"`
	FrameNumber  *int        `json:"frameNumber"`
	BallCounts   []int       `json:"ballCounts" gorm:"serializer:json"`
}
