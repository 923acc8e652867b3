package record_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/record"
)

// startWithUser marks the test as parallel, and returns a server, a user and the current time.
func startWithUser(t *testing.T) (*apitest.Server, *apitest.User, time.Time) {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateUser("Alex"), server.Clock.Now()
}

func TestUploadedMatchReachesASecondDeviceUnchanged(t *testing.T) {
	server, alex, now := startWithUser(t)
	match := apitest.NewMatch(5, now)
	match.Match.HandicapPlayer, match.Match.HandicapPoints = new("opponent"), 14
	match.Match.OpponentUserID = &server.CreateUser("Jo").ID

	results := alex.UploadMatches(match)

	assert.Equal(t, []openapi.MatchUploadResult{{ID: match.ID, Status: openapi.UploadStatusAccepted}}, results)
	assert.Equal(t, []record.MatchRecord{match}, server.SignIn(alex.Email).PullChanges("").Matches)
}

func TestShotsKeepTheirNullAndAbsentFields(t *testing.T) {
	_, alex, now := startWithUser(t)
	const shots = `[
		{"kind": "endTurn"},
		{"kind": "editTable", "redsLeft": 3, "lowestColour": null, "remainingOverride": null},
		{"kind": "enteredBreak", "points": 24, "redsLeft": 0, "lowestColour": 2},
		{"kind": "endFrame", "winner": "owner"}
	]`
	match := apitest.NewMatch(1, now)
	match.Match.FrameShots[0] = json.RawMessage(shots)

	alex.UploadMatches(match)

	assert.JSONEq(t, shots, string(alex.PullChanges("").Matches[0].Match.FrameShots[0]))
}

func TestMatchWithoutFramesHasEmptyArrays(t *testing.T) {
	_, alex, now := startWithUser(t)
	match := apitest.NewMatch(1, now)
	match.Match.Frames, match.Match.FrameShots = []record.Frame{}, []json.RawMessage{}
	match.Match.NotableMarks = []record.NotableMark{}

	alex.UploadMatches(match)

	assert.Equal(t, []record.MatchRecord{match}, alex.PullChanges("").Matches)
}

func TestRetriedMatchUploadChangesNothing(t *testing.T) {
	server, alex, now := startWithUser(t)
	match := apitest.NewMatch(3, now)
	firstResults := alex.UploadMatches(match)
	cursor := alex.PullChanges("").Cursor

	retryResults := alex.UploadMatches(match)

	assert.Equal(t, firstResults, retryResults)
	assert.Empty(t, alex.PullChanges(cursor).Matches)
	assert.Equal(t, 3, databasetest.CountRows(t, server.DB, "frames"))
}

func TestNewerMatchReplacesAllFrames(t *testing.T) {
	_, alex, now := startWithUser(t)
	older, newer := apitest.NewMatch(5, now.Add(-time.Minute)), apitest.NewMatch(3, now)
	newer.ID = older.ID
	alex.UploadMatches(older)

	alex.UploadMatches(newer)

	assert.Equal(t, []record.MatchRecord{newer}, alex.PullChanges("").Matches)
}

func TestOlderMatchIsAnsweredWithTheStoredOne(t *testing.T) {
	_, alex, now := startWithUser(t)
	older, newer := apitest.NewMatch(5, now.Add(-time.Minute)), apitest.NewMatch(3, now)
	newer.ID = older.ID
	alex.UploadMatches(newer)

	result := alex.UploadMatches(older)[0]

	assert.Equal(t, openapi.MatchUploadResult{ID: older.ID, Status: openapi.UploadStatusSuperseded, Stored: &newer}, result)
}

func TestUnknownOpponentAndVenueBecomeNull(t *testing.T) {
	_, alex, now := startWithUser(t)
	match := apitest.NewMatch(1, now)
	match.Match.OpponentUserID, match.Match.VenueID, match.Match.VenueName = new(uuid.New()), new(uuid.New()), new("Cue Room")

	result := alex.UploadMatches(match)[0]

	match.Match.OpponentUserID, match.Match.VenueID = nil, nil
	assert.Equal(t, openapi.MatchUploadResult{ID: match.ID, Status: openapi.UploadStatusAccepted, Stored: &match}, result)
}

func TestMatchSurvivesTheDeletionOfTheOpponentsAccount(t *testing.T) {
	server, alex, now := startWithUser(t)
	jo := server.CreateUser("Jo")
	match := apitest.NewMatch(1, now)
	match.Match.OpponentUserID = &jo.ID
	alex.UploadMatches(match)

	jo.Delete("/me")

	match.Match.OpponentUserID = nil
	assert.Equal(t, []record.MatchRecord{match}, alex.PullChanges("").Matches)
}

func TestReusedMatchIDNeitherReadsNorOverwritesAnotherUsersMatch(t *testing.T) {
	server, alex, now := startWithUser(t)
	match := apitest.NewMatch(3, now)
	alex.UploadMatches(match)

	for _, offset := range []time.Duration{-time.Minute, time.Minute} {
		jo := server.CreateUser("Jo")
		reuse := apitest.NewMatch(1, now.Add(offset))
		reuse.ID = match.ID

		require.Nil(t, jo.UploadMatches(reuse)[0].Stored)
		assert.Equal(t, []record.MatchRecord{reuse}, jo.PullChanges("").Matches)
		assert.Equal(t, []record.MatchRecord{match}, alex.PullChanges("").Matches)
	}
}
