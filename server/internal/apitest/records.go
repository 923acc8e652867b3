package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/conflict"
	"framecall/server/internal/record"
)

// NewMatch returns a finished match of frameCount frames, which is odd. The
// players win alternate frames, so the owner wins the match.
func NewMatch(frameCount int, updatedAt time.Time) record.MatchRecord {
	match := &record.Match{
		MatchBase: record.MatchBase{
			OwnerName: "Alex", OpponentName: "Jo", BestOf: frameCount, RedsStart: 15, FirstBreaker: "owner",
			StartedAt:    updatedAt.Add(-time.Hour),
			NotableMarks: []record.NotableMark{{FrameNumber: 1, ShotIndex: 0}},
		},
		Status: "finished", FramesOwner: frameCount/2 + 1, FramesOpponent: frameCount / 2,
		HighestScore: 67, HighestBreakOwner: 27, HighestBreakOpponent: 27, EndedAt: updatedAt,
	}
	for index := range frameCount {
		frame := record.Frame{Number: index + 1, ScoreOwner: 67, ScoreOpponent: 42, Winner: new("owner")}
		if index%2 == 1 {
			frame.ScoreOwner, frame.ScoreOpponent, frame.Winner = 42, 67, new("opponent")
		}
		match.Frames = append(match.Frames, frame)
		match.FrameShots = append(match.FrameShots, buildFrameShots(index))
	}
	return record.MatchRecord{Metadata: newMetadata(uuid.New(), updatedAt), Match: match}
}

// NewActiveMatch returns a match in progress.
func NewActiveMatch(updatedAt time.Time) record.ActiveMatch {
	return record.ActiveMatch{ID: uuid.New(), MatchBase: NewMatch(3, updatedAt).Match.MatchBase, UpdatedAt: updatedAt}
}

// NewBreak returns a break that was entered by hand on the date of updatedAt.
func NewBreak(points int, updatedAt time.Time) record.BreakRecord {
	date := pgtype.Date{Time: updatedAt.UTC().Truncate(24 * time.Hour), Valid: true}
	return record.BreakRecord{Metadata: newMetadata(uuid.New(), updatedAt), Break: &record.Break{Points: points, Date: date}}
}

// NewTombstone returns the deletion of the match or break id.
func NewTombstone(id uuid.UUID, updatedAt time.Time) record.Metadata {
	tombstone := newMetadata(id, updatedAt)
	tombstone.Deleted = true
	return tombstone
}

// UploadMatches sends records to PUT /sync/matches and returns their results.
func (c *Client) UploadMatches(records ...any) []openapi.MatchUploadResult {
	c.tb.Helper()
	return Decode[openapi.MatchBatchResult](c.Put("/sync/matches", Object{"matches": records}).RequireStatus(http.StatusOK)).Results
}

// UploadBreaks sends records to PUT /sync/breaks and returns their results.
func (c *Client) UploadBreaks(records ...any) []openapi.BreakUploadResult {
	c.tb.Helper()
	return Decode[openapi.BreakBatchResult](c.Put("/sync/breaks", Object{"breaks": records}).RequireStatus(http.StatusOK)).Results
}

// PullChanges returns the page of GET /sync/changes that follows cursor.
func (c *Client) PullChanges(cursor string) openapi.Changes {
	c.tb.Helper()
	return Decode[openapi.Changes](c.Get("/sync/changes?cursor=" + cursor).RequireStatus(http.StatusOK))
}

func newMetadata(id uuid.UUID, updatedAt time.Time) record.Metadata {
	return record.Metadata{ID: id, Version: conflict.Version{UpdatedAt: updatedAt}}
}

// buildFrameShots returns the 67 shots of a club frame: a foul, each red with a
// colour and two misses, then the colours.
func buildFrameShots(frameIndex int) json.RawMessage {
	const potFormat, endTurn = `{"kind":"pot","value":%d}`, `{"kind":"endTurn"}`
	shots := []string{`{"kind":"foul","value":4}`}
	for redIndex := range 15 {
		colour := 2 + (frameIndex+redIndex)%6
		shots = append(shots, fmt.Sprintf(potFormat, 1), fmt.Sprintf(potFormat, colour), endTurn, endTurn)
	}
	for colour := 2; colour <= 7; colour++ {
		shots = append(shots, fmt.Sprintf(potFormat, colour))
	}
	return json.RawMessage("[" + strings.Join(shots, ",") + "]")
}
