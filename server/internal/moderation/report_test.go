package moderation_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/database/databasetest"
	"framecall/server/internal/moderation"
	"framecall/server/internal/realtime"
)

func newService(t *testing.T, server *apitest.Server) *moderation.Service {
	t.Helper()
	hub := realtime.NewHub(databasetest.OpenRedis(t), server.Config.RedisNamespace, slog.Default())
	return moderation.NewService(server.DB, server.Clock, hub)
}

func listReports(t *testing.T, server *apitest.Server) []moderation.Report {
	t.Helper()
	reports, err := newService(t, server).ListReports(t.Context())
	require.NoError(t, err)
	return reports
}

func TestReportsShowTheAuthorAndContentOfEachSubjectType(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID := server.InsertVenue(apitest.Sheffield)
	inviteInput := server.NewOpenInviteInput(venueID)
	inviteInput.Message = new("Cheap cues")

	for index, test := range []struct {
		subjectType      string
		subjectID        uuid.UUID
		expectedAuthorID *uuid.UUID
		expectedContent  string
	}{
		{"player", alex.ID, &alex.ID, "Alex"},
		{"message", alex.SendMessage(jo, "Buy now").ID, &alex.ID, "Buy now"},
		{"invite", alex.CreateInvite(inviteInput).ID, &alex.ID, "Cheap cues"},
		{"venue", venueID, nil, "The Cue Room"},
	} {
		server.Clock.Advance(time.Minute)
		jo.SendReport(test.subjectType, test.subjectID).RequireStatus(http.StatusNoContent)

		actual := listReports(t, server)[index]
		assert.Equal(t, moderation.Report{
			ReportInput: moderation.ReportInput{SubjectType: moderation.SubjectType(test.subjectType), SubjectID: test.subjectID, Reason: "abuse"},
			ID:          actual.ID,
			ReporterID:  jo.ID,
			CreatedAt:   server.Clock.Now(),
			AuthorID:    test.expectedAuthorID,
			Content:     test.expectedContent,
		}, actual)
	}
}

func TestReportOnAVenueShowsItsAddressAndPhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	input := apitest.Object{"name": "Ace", "address": "Cheap cues", "phone": "Call 555", "country": "UK", "lat": 53.38, "lng": -1.47}
	created := apitest.Decode[openapi.Venue](alex.Post("/venues", input).RequireStatus(http.StatusCreated))

	alex.SendReport("venue", created.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Ace, Cheap cues, Call 555", listReports(t, server)[0].Content)
}

func TestThirdUserCannotReportPrivateContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	sam := server.CreateUser("Sam")
	message, invite := alex.SendMessage(jo, "Private"), alex.CreateInvite(server.NewDirectInviteInput(jo))

	sam.SendReport("message", message.ID).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	sam.SendReport("invite", invite.ID).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestPlayerCanBeReportedAfterABlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	alex.BlockPlayer(jo)

	jo.SendReport("player", alex.ID).RequireStatus(http.StatusNoContent)
}

func TestSecondReportOnASubjectUpdatesTheFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	jo.SendReport("player", alex.ID).RequireStatus(http.StatusNoContent)

	second := apitest.Object{"subjectType": "player", "subjectId": alex.ID, "reason": "spam", "comment": "Again"}
	jo.Post("/reports", second).RequireStatus(http.StatusNoContent)

	reports := listReports(t, server)
	require.Len(t, reports, 1)
	assert.Equal(t, "Again", reports[0].Comment)
}

func TestUserCanSend20ReportsADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	for range 20 {
		alex.SendReport("venue", server.InsertVenue(apitest.Sheffield)).RequireStatus(http.StatusNoContent)
	}

	response := alex.SendReport("venue", server.InsertVenue(apitest.Sheffield))

	failure := response.RequireError(http.StatusTooManyRequests, openapi.ErrorCodeReportLimitReached)
	assert.Equal(t, new(24*60*60), failure.RetryAfterSeconds)
}

func TestDismissingAReportKeepsItsSubject(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	jo.SendReport("message", alex.SendMessage(jo, "Hello").ID).RequireStatus(http.StatusNoContent)

	require.NoError(t, newService(t, server).DismissReport(t.Context(), listReports(t, server)[0].ID))

	assert.Empty(t, listReports(t, server))
	assert.Len(t, jo.GetThread(alex).Messages, 1)
}
