package sharedresult_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/realtime"
)

func TestMatchAgainstAStrangerIsNotShared(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	alex.UploadMatchAgainst(jo, server.Clock.Now())

	assert.Empty(t, jo.GetInbox().SharedResults)
}

func TestBlockStopsSharingInBothDirections(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	alex.BlockPlayer(jo)

	alex.UploadMatchAgainst(jo, server.Clock.Now())
	jo.UploadMatchAgainst(alex, server.Clock.Now())

	assert.Zero(t, databasetest.CountRows(t, server.DB, "shared_results"))
}

func TestRetriesAndLaterUploadsShareAMatchOnce(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	match, _ := shareMatch(server, alex, jo)
	expected := jo.GetInbox().SharedResults

	alex.UploadMatches(match)
	match.UpdatedAt = match.UpdatedAt.Add(time.Second)
	alex.UploadMatches(match)

	assert.Equal(t, expected, jo.GetInbox().SharedResults)
}

func TestDeclinedMatchIsNotOfferedAgain(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	match, resultID := shareMatch(server, alex, jo)
	jo.Post(formatPath(resultID, "decline"), nil).RequireStatus(http.StatusNoContent)

	match.UpdatedAt = match.UpdatedAt.Add(time.Second)
	alex.UploadMatches(match)

	assert.Empty(t, jo.GetInbox().SharedResults)
}

func TestCopyIsNeverSentBack(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	_, resultID := shareMatch(server, alex, jo)

	jo.UploadMatches(buildCopy(server, resultID, alex))
	server.Clock.Advance(time.Minute)
	jo.UploadMatches(buildCopy(server, resultID, alex))

	assert.Empty(t, alex.GetInbox().SharedResults)
}

func TestBatchOfOfflineSavesGivesEveryResultAndOneEvent(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	first, second := apitest.NewMatch(1, server.Clock.Now()), apitest.NewMatch(3, server.Clock.Now())
	first.Match.OpponentUserID, second.Match.OpponentUserID = &jo.ID, &jo.ID
	socket := jo.ConnectSocket()

	alex.UploadMatches(first, second)
	alex.SendMessage(jo, "Good games")

	assert.Len(t, jo.GetInbox().SharedResults, 2)
	assert.Equal(t, realtime.EventSharedResult, socket.ReadEvent().Type)
	assert.Equal(t, realtime.EventMessage, socket.ReadEvent().Type)
}
