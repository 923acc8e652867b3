package record_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/record"
)

func newBreakOfMatch(match record.MatchRecord) record.BreakRecord {
	result := apitest.NewBreak(27, match.UpdatedAt)
	result.MatchID = &match.ID
	return result
}

func TestDeletedMatchKeepsNoContent(t *testing.T) {
	server, alex, now := startWithUser(t)
	match := apitest.NewMatch(3, now)
	alex.UploadMatches(match)
	match.Deleted = true

	alex.UploadMatches(match)

	assert.Equal(t, []record.MatchRecord{{Metadata: match.Metadata}}, alex.PullChanges("").Matches)
	assert.Zero(t, databasetest.CountRows(t, server.DB, "frames"))
	assert.Zero(t, databasetest.CountRows(t, server.DB.Where("opponent_name IS NOT NULL"), "matches"))
}

func TestDeletedMatchDoesNotComeBack(t *testing.T) {
	_, alex, now := startWithUser(t)
	match := apitest.NewMatch(1, now)
	tombstone := record.MatchRecord{Metadata: apitest.NewTombstone(match.ID, now.Add(-time.Hour))}
	alex.UploadMatches(tombstone)

	result := alex.UploadMatches(match)[0]

	assert.Equal(t, openapi.MatchUploadResult{ID: match.ID, Status: openapi.UploadStatusSuperseded, Stored: &tombstone}, result)
}

func TestDeletionWinsAgainstANewerEdit(t *testing.T) {
	_, alex, now := startWithUser(t)
	edited := apitest.NewBreak(34, now)
	tombstone := apitest.NewTombstone(edited.ID, now.Add(-time.Hour))
	alex.UploadBreaks(edited)

	alex.UploadBreaks(tombstone)

	assert.Equal(t, []record.BreakRecord{{Metadata: tombstone}}, alex.PullChanges("").Breaks)
}

func TestDeletingAMatchDeletesOnlyItsBreaks(t *testing.T) {
	_, alex, now := startWithUser(t)
	deleted, kept := apitest.NewMatch(1, now), apitest.NewMatch(1, now)
	deletedBreak := newBreakOfMatch(deleted)
	alex.UploadMatches(deleted, kept)
	alex.UploadBreaks(deletedBreak, newBreakOfMatch(kept), apitest.NewBreak(72, now))
	cursor := alex.PullChanges("").Cursor

	alex.UploadMatches(apitest.NewTombstone(deleted.ID, now))

	expected := []record.BreakRecord{{Metadata: apitest.NewTombstone(deletedBreak.ID, now)}}
	assert.Equal(t, expected, alex.PullChanges(cursor).Breaks)
}

func TestBreakThatArrivesAfterItsMatchsDeletionBecomesATombstone(t *testing.T) {
	_, alex, now := startWithUser(t)
	match := apitest.NewMatch(1, now)
	lateBreak := newBreakOfMatch(match)
	alex.UploadMatches(apitest.NewTombstone(match.ID, now))

	result := alex.UploadBreaks(lateBreak)[0]

	tombstone := record.BreakRecord{Metadata: apitest.NewTombstone(lateBreak.ID, now)}
	assert.Equal(t, openapi.BreakUploadResult{ID: lateBreak.ID, Status: openapi.UploadStatusSuperseded, Stored: &tombstone}, result)
}

func TestReusedMatchIDDoesNotDeleteAnotherUsersBreaks(t *testing.T) {
	server, alex, now := startWithUser(t)
	match := apitest.NewMatch(1, now)
	earlierBreak, laterBreak := newBreakOfMatch(match), newBreakOfMatch(match)
	alex.UploadBreaks(earlierBreak)

	server.CreateUser("Jo").UploadMatches(apitest.NewTombstone(match.ID, now))
	alex.UploadBreaks(laterBreak)

	assert.Equal(t, []record.BreakRecord{earlierBreak, laterBreak}, alex.PullChanges("").Breaks)
}
