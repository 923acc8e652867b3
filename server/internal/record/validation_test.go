package record_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/record"
)

func assertRefusedField(t *testing.T, expected string, refusal *openapi.Error) {
	t.Helper()
	if assert.NotNil(t, refusal, "no refusal for %s", expected) {
		assert.Equal(t, &expected, refusal.Field, refusal.Message)
	}
}

func TestInvalidRecordBlocksNoOther(t *testing.T) {
	_, alex, now := startWithUser(t)
	first, invalid, last := apitest.NewBreak(20, now), apitest.NewBreak(150, now), apitest.NewBreak(30, now)

	results := alex.UploadBreaks(first, invalid, last)

	assert.Equal(t, invalid.ID, results[1].ID)
	assert.Equal(t, openapi.UploadStatusRefused, results[1].Status)
	assert.Equal(t, []record.BreakRecord{first, last}, alex.PullChanges("").Breaks)
}

func TestRefusedBreakNamesTheField(t *testing.T) {
	_, alex, now := startWithUser(t)
	invalidValues := map[string][]any{
		"points":     {0, 148, 1.5, "72", nil, 1e300},
		"date":       {"2026-02-30", "0000-01-01", "yesterday"},
		"note":       {strings.Repeat("🎱", 281), "a\x00b"},
		"updatedAt":  {"2026-06-15", "0000-01-01T00:00:00+23:00", "2026-06-15T12:00:00+24:00"},
		"venueId":    {"not-a-uuid"},
		"ballCounts": {[]int{1, 2}},
	}

	for field, values := range invalidValues {
		for _, value := range values {
			invalid := apitest.Object{"id": uuid.New(), "updatedAt": now, "deleted": false, "points": 72, "date": "2026-06-15"}
			invalid[field] = value
			assertRefusedField(t, field, alex.UploadBreaks(invalid)[0].Error)
		}
	}
}

func TestBreakNeedsPointsAndDateUnlessDeleted(t *testing.T) {
	_, alex, now := startWithUser(t)

	results := alex.UploadBreaks(
		apitest.Object{"id": uuid.New(), "updatedAt": now, "deleted": false},
		apitest.Object{"id": uuid.New(), "updatedAt": now, "deleted": false, "points": 72},
	)

	assertRefusedField(t, "points", results[0].Error)
	assertRefusedField(t, "date", results[1].Error)
}

func TestNoteLengthCountsCodePoints(t *testing.T) {
	_, alex, now := startWithUser(t)
	longest := apitest.NewBreak(72, now)
	longest.Note = strings.Repeat("🎱", 280)

	assert.Equal(t, openapi.UploadStatusAccepted, alex.UploadBreaks(longest)[0].Status)
}

func TestRefusedMatchNamesTheField(t *testing.T) {
	_, alex, now := startWithUser(t)
	setShots := func(shots string) func(*record.MatchRecord) {
		return func(r *record.MatchRecord) { r.Match.FrameShots[2] = json.RawMessage(shots) }
	}
	corruptions := map[string]func(*record.MatchRecord){
		"match":                       func(r *record.MatchRecord) { r.Match = nil },
		"match.bestOf":                func(r *record.MatchRecord) { r.Match.BestOf = 4 },
		"match.redsStart":             func(r *record.MatchRecord) { r.Match.RedsStart = 7 },
		"match.framesOwner":           func(r *record.MatchRecord) { r.Match.FramesOwner = 3 },
		"match.opponentName":          func(r *record.MatchRecord) { r.Match.OpponentName = "J\x00" },
		"match.endedAt":               func(r *record.MatchRecord) { r.Match.EndedAt = time.Time{} },
		"match.frames":                func(r *record.MatchRecord) { r.Match.Frames[1].Number = 1 },
		"match.frames.0.scoreOwner":   func(r *record.MatchRecord) { r.Match.Frames[0].ScoreOwner = -1 },
		"match.frameShots":            func(r *record.MatchRecord) { r.Match.FrameShots = r.Match.FrameShots[1:] },
		"match.frameShots.2":          setShots(`null`),
		"match.frameShots.2.0":        setShots(`[null]`),
		"match.frameShots.2.0.kind":   setShots(`[{"kind": "jump"}]`),
		"match.frameShots.2.1":        setShots(`[{"kind": "endTurn"}, {"kind": "pot"}]`),
		"match.frameShots.2.1.value":  setShots(`[{"kind": "endTurn"}, {"kind": "endTurn", "value": 0}]`),
		"match.frameShots.2.1.winner": setShots(`[{"kind": "endTurn"}, {"kind": "endTurn", "winner": 7}]`),
	}

	for field, corrupt := range corruptions {
		match := apitest.NewMatch(3, now)
		corrupt(&match)
		assertRefusedField(t, field, alex.UploadMatches(match)[0].Error)
	}
}

func TestInvalidBatchIsRefusedAsAWhole(t *testing.T) {
	_, alex, now := startWithUser(t)
	valid := apitest.NewBreak(72, now)
	testCases := []struct {
		breaks          any
		expectedMessage string
	}{
		{nil, "breaks: an array is required"},
		{"text", "breaks: unexpected JSON string"},
		{slices.Repeat([]any{valid}, 1001), "breaks: maximum number of items is 1000"},
		{[]any{valid, 7}, "breaks.1: unexpected JSON number"},
		{[]any{valid, apitest.Object{"id": "7"}}, "breaks.1.id: a UUID is required"},
	}

	for _, testCase := range testCases {
		response := alex.Put("/sync/breaks", apitest.Object{"breaks": testCase.breaks})
		assert.Equal(t, testCase.expectedMessage, response.RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest).Message)
	}
	assert.Empty(t, alex.PullChanges("").Breaks)
}

func TestEmptyBatchHasNoResults(t *testing.T) {
	_, alex, _ := startWithUser(t)

	response := alex.Put("/sync/matches", apitest.Object{"matches": []any{}}).RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"results": []}`, string(response.Body))
}

func TestBestOf35WithLongFramesFitsTheLimits(t *testing.T) {
	_, alex, now := startWithUser(t)

	assert.Equal(t, openapi.UploadStatusAccepted, alex.UploadMatches(newLongestMatch(now))[0].Status)
}

func TestSmallBatchCannotRequestAnUnboundedResponse(t *testing.T) {
	_, alex, now := startWithUser(t)
	stored, older := newLongestMatch(now), apitest.NewMatch(1, now.Add(-time.Hour))
	older.ID = stored.ID
	alex.UploadMatches(stored)

	response := alex.Put("/sync/matches", apitest.Object{"matches": slices.Repeat([]any{older}, 50)})

	response.RequireError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeBodyTooLarge)
}

// newLongestMatch returns a best-of-35 match with 400 shots in each frame.
func newLongestMatch(updatedAt time.Time) record.MatchRecord {
	match := apitest.NewMatch(35, updatedAt)
	longFrame := json.RawMessage("[" + strings.Repeat(`{"kind":"foul","value":4},`, 399) + `{"kind":"endTurn"}]`)
	match.Match.FrameShots = slices.Repeat([]json.RawMessage{longFrame}, 35)
	return match
}
