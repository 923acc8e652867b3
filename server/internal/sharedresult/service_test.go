package sharedresult_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/record"
)

// startWithContacts returns a server and two users who have exchanged a message.
func startWithContacts(t *testing.T) (server *apitest.Server, alex, jo *apitest.User) {
	t.Helper()
	server = apitest.NewServer(t)
	alex, jo = server.CreateUser("Alex"), server.CreateUser("Jo")
	alex.SendMessage(jo, "Fancy a frame?")
	return server, alex, jo
}

// shareMatch saves the sender's match against recipient, and returns it with its result's ID.
func shareMatch(server *apitest.Server, sender, recipient *apitest.User) (record.MatchRecord, uuid.UUID) {
	match := sender.UploadMatchAgainst(recipient, server.Clock.Now())
	return match, recipient.GetInbox().SharedResults[0].ID
}

// buildCopy returns what the recipient's app uploads to confirm a result.
func buildCopy(server *apitest.Server, resultID uuid.UUID, sender *apitest.User) record.MatchRecord {
	mirrored := apitest.NewMatch(3, server.Clock.Now())
	mirrored.ID, mirrored.Match.OpponentUserID = resultID, &sender.ID
	return mirrored
}

func formatPath(resultID uuid.UUID, action string) string {
	return "/shared-results/" + resultID.String() + "/" + action
}

func TestMatchAgainstAContactIsOfferedInTheirInbox(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	socket := jo.ConnectSocket()

	match := alex.UploadMatchAgainst(jo, server.Clock.Now())

	assert.Equal(t, []openapi.SharedResult{{
		ID:              socket.ReadEvent().ID,
		From:            openapi.PlayerReference{ID: alex.ID, DisplayName: "Alex"},
		Status:          "finished",
		FramesSender:    2,
		FramesRecipient: 1,
		BestOf:          3,
		EndedAt:         match.Match.EndedAt,
	}}, jo.GetInbox().SharedResults)
}

func TestUnconfirmedResultIsNotInTheRecipientsRecord(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)

	shareMatch(server, alex, jo)

	assert.Empty(t, jo.PullChanges("").Matches)
}

func TestSnapshotIsTheSavedMatchEvenAfterItsDeletion(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	match, resultID := shareMatch(server, alex, jo)
	expected, err := json.Marshal(match.Match)
	require.NoError(t, err)

	alex.UploadMatches(apitest.NewTombstone(match.ID, server.Clock.Now()))

	assert.JSONEq(t, string(expected), string(jo.Get(formatPath(resultID, "match")).Body))
}

func TestOnlyTheRecipientCanReadOrDeclineAResult(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	_, resultID := shareMatch(server, alex, jo)

	for _, user := range []*apitest.User{alex, server.CreateUser("Sam")} {
		user.Get(formatPath(resultID, "match")).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
		user.Post(formatPath(resultID, "decline"), nil).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestDecliningClosesTheResultAndChangesNeitherRecord(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	_, resultID := shareMatch(server, alex, jo)
	senderRecord := alex.PullChanges("")

	jo.Post(formatPath(resultID, "decline"), nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, jo.GetInbox().SharedResults)
	assert.Empty(t, jo.PullChanges("").Matches)
	assert.Equal(t, senderRecord, alex.PullChanges(""))
}

func TestUploadingTheCopyClosesTheResult(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	_, resultID := shareMatch(server, alex, jo)

	jo.UploadMatches(buildCopy(server, resultID, alex))

	assert.Empty(t, jo.GetInbox().SharedResults)
	jo.Get(formatPath(resultID, "match")).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestTwoDevicesThatConfirmCreateOneCopy(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	_, resultID := shareMatch(server, alex, jo)

	jo.UploadMatches(buildCopy(server, resultID, alex))
	server.Clock.Advance(time.Minute)
	server.CreateSession(jo.Email).UploadMatches(buildCopy(server, resultID, alex))

	assert.Len(t, jo.PullChanges("").Matches, 1)
}

func TestCopySurvivesTheDeletionOfTheOriginalAndItsAccount(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	original, resultID := shareMatch(server, alex, jo)
	jo.UploadMatches(buildCopy(server, resultID, alex))

	alex.UploadMatches(apitest.NewTombstone(original.ID, server.Clock.Now()))
	alex.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.NotNil(t, jo.PullChanges("").Matches[0].Match)
}

func TestOriginalSurvivesTheDeletionOfTheCopyAndItsAccount(t *testing.T) {
	t.Parallel()
	server, alex, jo := startWithContacts(t)
	_, resultID := shareMatch(server, alex, jo)
	jo.UploadMatches(buildCopy(server, resultID, alex))

	jo.UploadMatches(apitest.NewTombstone(resultID, server.Clock.Now()))
	jo.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.NotNil(t, alex.PullChanges("").Matches[0].Match)
}
