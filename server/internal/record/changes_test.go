package record_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func TestSyncWithoutChangesReturnsOnlyTheCursor(t *testing.T) {
	_, alex, now := startWithUser(t)
	alex.UploadMatches(apitest.NewMatch(5, now))
	cursor := alex.PullChanges("").Cursor

	response := alex.Get("/sync/changes?cursor=" + cursor)

	assert.JSONEq(t, `{"matches": [], "breaks": [], "cursor": "`+cursor+`", "hasMore": false}`, string(response.Body))
}

func TestCursorAheadOfTheServerStartsOver(t *testing.T) {
	_, alex, now := startWithUser(t)
	alex.UploadBreaks(apitest.NewBreak(72, now))

	changes := alex.PullChanges("1000")

	assert.Len(t, changes.Breaks, 1)
	assert.Equal(t, new(true), changes.IsCursorReset)
}

func TestChangesOmitAnUnchangedProfile(t *testing.T) {
	_, alex, now := startWithUser(t)
	cursor := alex.PullChanges("").Cursor

	alex.UploadBreaks(apitest.NewBreak(72, now))

	assert.Nil(t, alex.PullChanges(cursor).User)
}

func TestPagesAreCappedInBytes(t *testing.T) {
	_, alex, now := startWithUser(t)
	const matchCount = 20
	for range matchCount {
		alex.UploadMatches(apitest.NewMatch(35, now))
	}

	response := alex.Get("/sync/changes")

	firstPage := apitest.Decode[openapi.Changes](response)
	lastPage := alex.PullChanges(firstPage.Cursor)
	assert.Less(t, len(response.Body), 1<<20)
	assert.True(t, firstPage.HasMore)
	assert.False(t, lastPage.HasMore)
	assert.Equal(t, matchCount, len(firstPage.Matches)+len(lastPage.Matches))
}

func TestPagesAreCappedInRecords(t *testing.T) {
	_, alex, now := startWithUser(t)
	for _, recordCount := range []int{1000, 1000, 1} {
		tombstones := make([]any, recordCount)
		for index := range tombstones {
			tombstones[index] = apitest.NewTombstone(uuid.New(), now)
		}
		alex.UploadBreaks(tombstones...)
	}

	firstPage := alex.PullChanges("")

	assert.Len(t, firstPage.Breaks, 2000)
	assert.Len(t, alex.PullChanges(firstPage.Cursor).Breaks, 1)
}

func TestPagingReaderMissesNoRowOfConcurrentWriters(t *testing.T) {
	_, alex, now := startWithUser(t)
	const writerCount = 120
	var areWritersDone atomic.Bool
	var countsByStatus map[int]int
	go func() {
		defer areWritersDone.Store(true)
		countsByStatus = apitest.CountStatuses(writerCount, func(index int) *apitest.Response {
			if index%2 == 0 {
				return alex.Put("/sync/matches", apitest.Object{"matches": []any{apitest.NewMatch(1, now)}})
			}
			return alex.Put("/sync/breaks", apitest.Object{"breaks": []any{apitest.NewBreak(20, now)}})
		})
	}()

	receivedCount, cursor := 0, ""
	for isLastPull := false; !isLastPull; {
		isLastPull = areWritersDone.Load()
		page := alex.PullChanges(cursor)
		receivedCount += len(page.Matches) + len(page.Breaks)
		cursor = page.Cursor
	}

	require.Equal(t, map[int]int{http.StatusOK: writerCount}, countsByStatus)
	assert.Equal(t, writerCount, receivedCount)
}
