package record_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/record"
)

// editBreak returns a copy of original with another note and time.
func editBreak(original record.BreakRecord, note string, updatedAt time.Time) record.BreakRecord {
	edited := record.BreakRecord{Metadata: original.Metadata, Break: new(*original.Break)}
	edited.Note, edited.UpdatedAt = note, updatedAt
	return edited
}

func TestUploadedBreakIsReturnedUnchanged(t *testing.T) {
	_, alex, now := startWithUser(t)
	uploaded := apitest.NewBreak(34, now)
	uploaded.Note, uploaded.Notable = "Schwarz über Bande 🎱", true
	uploaded.VenueName, uploaded.OpponentName = new("Cue Room"), new("Jo")
	uploaded.MatchID, uploaded.FrameNumber, uploaded.BallCounts = new(uuid.New()), new(2), []int{5, 0, 0, 1, 1, 1, 2}

	results := alex.UploadBreaks(uploaded)

	assert.Equal(t, []openapi.BreakUploadResult{{ID: uploaded.ID, Status: openapi.UploadStatusAccepted}}, results)
	assert.Equal(t, []record.BreakRecord{uploaded}, alex.PullChanges("").Breaks)
}

func TestEditCanClearEveryOptionalField(t *testing.T) {
	_, alex, now := startWithUser(t)
	cleared := apitest.NewBreak(34, now)
	original := editBreak(cleared, "long red", now.Add(-time.Minute))
	original.Notable, original.OpponentName, original.BallCounts = true, new("Jo"), make([]int, 7)
	alex.UploadBreaks(original)

	alex.UploadBreaks(cleared)

	assert.Equal(t, []record.BreakRecord{cleared}, alex.PullChanges("").Breaks)
}

func TestNewestEditWinsInEitherOrderOfArrival(t *testing.T) {
	server, alex, now := startWithUser(t)
	jo := server.CreateUser("Jo")
	older := apitest.NewBreak(34, now.Add(-time.Millisecond))
	newer := editBreak(older, "newer", now)

	alex.UploadBreaks(older)
	alex.UploadBreaks(newer)
	jo.UploadBreaks(newer)
	jo.UploadBreaks(older)

	assert.Equal(t, []record.BreakRecord{newer}, alex.PullChanges("").Breaks)
	assert.Equal(t, []record.BreakRecord{newer}, jo.PullChanges("").Breaks)
}

func TestTieKeepsAndReturnsTheStoredBreak(t *testing.T) {
	_, alex, now := startWithUser(t)
	stored := apitest.NewBreak(34, now)
	alex.UploadBreaks(stored)

	result := alex.UploadBreaks(editBreak(stored, "same millisecond", now))[0]

	assert.Equal(t, openapi.BreakUploadResult{ID: stored.ID, Status: openapi.UploadStatusSuperseded, Stored: &stored}, result)
}

func TestOneIDTwiceInABatchStoresTheNewest(t *testing.T) {
	_, alex, now := startWithUser(t)
	older := apitest.NewBreak(34, now.Add(-time.Minute))
	newer := editBreak(older, "newer", now)

	results := alex.UploadBreaks(older, newer, older)

	assert.Equal(t, &newer, results[0].Stored)
	assert.Equal(t, []record.BreakRecord{newer}, alex.PullChanges("").Breaks)
}

func TestTimeAYearAheadIsClampedAndReported(t *testing.T) {
	_, alex, now := startWithUser(t)

	result := alex.UploadBreaks(apitest.NewBreak(34, now.AddDate(1, 0, 0)))[0]

	assert.Equal(t, openapi.UploadStatusAccepted, result.Status)
	require.NotNil(t, result.Stored)
	assert.Equal(t, now, result.Stored.UpdatedAt)
}

func TestClockAYearAheadDoesNotFreezeABreak(t *testing.T) {
	server, alex, now := startWithUser(t)
	skewed := apitest.NewBreak(34, now.AddDate(1, 0, 0))
	alex.UploadBreaks(skewed)
	server.Clock.Advance(time.Second)
	edit := editBreak(skewed, "from a correct clock", server.Clock.Now())

	alex.UploadBreaks(edit)

	assert.Equal(t, []record.BreakRecord{edit}, alex.PullChanges("").Breaks)
}

func TestRetryOfAClampedUploadDoesNotUndoALaterEdit(t *testing.T) {
	server, alex, now := startWithUser(t)
	skewed := apitest.NewBreak(34, now.AddDate(1, 0, 0))
	edit := editBreak(skewed, "from a correct clock", now.Add(time.Second))
	alex.UploadBreaks(skewed)
	alex.UploadBreaks(edit)
	server.Clock.Advance(time.Minute)

	result := alex.UploadBreaks(skewed)[0]

	assert.Equal(t, openapi.BreakUploadResult{ID: edit.ID, Status: openapi.UploadStatusSuperseded, Stored: &edit}, result)
}

func TestReusedBreakIDDoesNotDeleteAnotherUsersBreak(t *testing.T) {
	server, alex, now := startWithUser(t)
	stored := apitest.NewBreak(34, now)
	alex.UploadBreaks(stored)

	result := server.CreateUser("Jo").UploadBreaks(apitest.NewTombstone(stored.ID, now))[0]

	assert.Nil(t, result.Stored)
	assert.Equal(t, []record.BreakRecord{stored}, alex.PullChanges("").Breaks)
}
