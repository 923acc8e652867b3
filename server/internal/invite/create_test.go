package invite_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func TestDirectInviteIsInBothInboxesAndLastsThreeHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	input := server.NewDirectInviteInput(jo)
	input.VenueID, input.Message = new(server.InsertVenue(apitest.Sheffield)), new("Rematch?")

	alex.CreateInvite(input)

	expected := []openapi.Invite{{
		ID:        input.ID,
		From:      openapi.PlayerReference{ID: alex.ID, DisplayName: "Alex"},
		To:        &openapi.PlayerReference{ID: jo.ID, DisplayName: "Jo"},
		Venue:     &openapi.VenueReference{ID: *input.VenueID, Name: "The Cue Room"},
		Start:     input.Start,
		End:       input.Start.Add(3 * time.Hour),
		Message:   "Rematch?",
		Status:    openapi.InviteStatusOpen,
		CreatedAt: server.Clock.Now(),
	}}
	assert.Equal(t, expected, alex.GetInbox().SentInvites)
	assert.Equal(t, expected, jo.GetInbox().ReceivedInvites)
}

func TestVenueListsItsOpenInvitesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID := server.InsertVenue(apitest.Sheffield)
	older := alex.CreateInvite(server.NewOpenInviteInput(venueID))
	server.Clock.Advance(time.Minute)
	newer := jo.CreateInvite(server.NewOpenInviteInput(venueID))
	jo.CreateInvite(server.NewOpenInviteInput(server.InsertVenue(apitest.Sheffield)))

	assert.Equal(t, []openapi.Invite{newer, older}, alex.ListVenueInvites(venueID))
}

func TestVenueDoesNotListDirectInvites(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	input := server.NewDirectInviteInput(jo)
	input.VenueID = new(server.InsertVenue(apitest.Sheffield))

	alex.CreateInvite(input)

	assert.Empty(t, server.CreateUser("Sam").ListVenueInvites(*input.VenueID))
}

func TestInviteOmitsAnAbsentRecipientOrVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")

	assert.Nil(t, alex.CreateInvite(server.NewDirectInviteInput(jo)).Venue)
	assert.Nil(t, alex.CreateInvite(server.NewOpenInviteInput(server.InsertVenue(apitest.Sheffield))).To)
}

func TestInvalidInviteIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	venueID, unknownID, now := new(server.InsertVenue(apitest.Sheffield)), new(uuid.New()), server.Clock.Now()
	yesterday, tomorrow := now.AddDate(0, 0, -1), now.AddDate(0, 0, 1)

	for name, test := range map[string]struct {
		input        openapi.InviteInput
		expectedCode openapi.ErrorCode
	}{
		"end before start":   {openapi.InviteInput{VenueID: venueID, Start: tomorrow, End: new(now.Add(time.Hour))}, "invite_ends_before_start"},
		"end at start":       {openapi.InviteInput{VenueID: venueID, Start: tomorrow, End: &tomorrow}, "invite_ends_before_start"},
		"past open window":   {openapi.InviteInput{VenueID: venueID, Start: yesterday, End: &now}, "invite_in_past"},
		"past direct window": {openapi.InviteInput{ToID: &jo.ID, Start: now.Add(-3 * time.Hour)}, "invite_in_past"},
		"to oneself":         {openapi.InviteInput{ToID: &alex.ID, Start: tomorrow}, "self_not_allowed"},
		"unknown recipient":  {openapi.InviteInput{ToID: unknownID, Start: tomorrow}, "player_unavailable"},
		"unknown venue":      {openapi.InviteInput{VenueID: unknownID, Start: now, End: &tomorrow}, "not_found"},
		"open without venue": {openapi.InviteInput{Start: now, End: &tomorrow}, "invalid_request"},
		"open without end":   {openapi.InviteInput{VenueID: venueID, Start: now}, "invalid_request"},
		"367 days ahead":     {openapi.InviteInput{ToID: &jo.ID, Start: now.AddDate(0, 0, 367)}, "invalid_request"},
		"49 hours long":      {openapi.InviteInput{VenueID: venueID, Start: now, End: new(now.Add(49 * time.Hour))}, "invalid_request"},
	} {
		test.input.ID = uuid.New()

		assert.Equal(t, test.expectedCode, apitest.Decode[openapi.Error](alex.Post("/invites", test.input)).Code, name)
	}
}

func TestInviteWhoseWindowHasBegunIsOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	input := server.NewDirectInviteInput(jo)
	input.Start = server.Clock.Now().Add(-time.Minute)

	assert.Equal(t, openapi.InviteStatusOpen, alex.CreateInvite(input).Status)
}

func TestOpenInvitesNeedAProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	withoutProfile, venueID := server.CreateSession("new@example.com"), server.InsertVenue(apitest.Sheffield)
	invite := server.CreateUser("Alex").CreateInvite(server.NewOpenInviteInput(venueID))

	withoutProfile.Post("/invites", server.NewOpenInviteInput(venueID)).RequireError(http.StatusForbidden, openapi.ErrorCodeProfileRequired)
	withoutProfile.AnswerInvite(invite.ID, "accept").RequireError(http.StatusForbidden, openapi.ErrorCodeProfileRequired)
}

func TestRepeatedInviteIDIsStoredOnceAndIgnoresTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	input := server.NewDirectInviteInput(jo)

	actual := apitest.CountStatuses(25, func(int) *apitest.Response { return alex.Post("/invites", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 25}, actual)
	assert.Len(t, jo.GetInbox().ReceivedInvites, 1)
}

func TestReusingAnotherUsersInviteIDIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	input := server.NewDirectInviteInput(jo)
	original := alex.CreateInvite(input)

	server.CreateUser("Sam").Post("/invites", input).RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)

	assert.Equal(t, []openapi.Invite{original}, jo.GetInbox().ReceivedInvites)
}

func TestUserCanCreate20InvitesADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, venueID := server.CreateUser("Alex"), server.InsertVenue(apitest.Sheffield)
	postInvite := func(int) *apitest.Response { return alex.Post("/invites", server.NewOpenInviteInput(venueID)) }

	actual := apitest.CountStatuses(25, postInvite)

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 5}, actual)
	failure := postInvite(0).RequireError(http.StatusTooManyRequests, openapi.ErrorCodeInviteLimitReached)
	assert.Equal(t, new(24*60*60), failure.RetryAfterSeconds)
}
