package player_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func getDetail(viewer, subject *apitest.User) openapi.PlayerDetail {
	return apitest.GetBody[openapi.PlayerDetail](viewer, "/players/"+subject.ID.String())
}

func TestPlayerPageShowsThePublicProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID := server.InsertVenue(apitest.Sheffield)
	jo := createMember(server, "Jo", venueID)

	assert.Equal(t, openapi.PlayerDetail{
		ID:          jo.ID,
		DisplayName: "Jo",
		Skill:       "club",
		Country:     "UK",
		OpenToPlay:  true,
		HomeVenue:   &openapi.VenueReference{ID: venueID, Name: "The Cue Room"},
	}, getDetail(server.CreateUser("Alex"), jo))
}

func TestBestBreakIgnoresDeletedBreaks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	now := server.Clock.Now()
	century := apitest.NewBreak(104, now)
	jo.UploadBreaks(apitest.NewBreak(31, now), apitest.NewBreak(47, now), century)

	jo.UploadBreaks(apitest.NewTombstone(century.ID, now))

	assert.Equal(t, new(47), getDetail(alex, jo).BestBreak)
}

func TestDrawsAndAbandonedMatchesAreNeitherWinsNorLosses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	now := server.Clock.Now()
	loss, draw, abandoned := apitest.NewMatch(3, now), apitest.NewMatch(3, now), apitest.NewMatch(3, now)
	loss.Match.FramesOwner, draw.Match.FramesOwner, abandoned.Match.Status = 0, 1, "abandoned"
	jo.UploadMatches(apitest.NewMatch(3, now), apitest.NewMatch(3, now), loss, draw, abandoned, apitest.NewTombstone(uuid.New(), now))

	detail := getDetail(alex, jo)

	assert.Equal(t, 5, detail.MatchCount)
	assert.Equal(t, 2, detail.WinCount)
	assert.Equal(t, 1, detail.LossCount)
}

func TestUserWithoutAProfileHasNoPlayerPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	withoutProfile := server.CreateSession("new@example.com")

	server.CreateUser("Alex").Get("/players/"+withoutProfile.ID.String()).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestAMessageOrAnInviteMakesBothPlayersContacts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, jo := server.CreateUser("Alex"), server.CreateUser("Jo")
	mika, sam := server.CreateUser("Mika"), server.CreateUser("Sam")
	server.CreateUser("Stranger").SendMessage(sam, "Hello")

	alex.SendMessage(jo, "Hello")
	alex.CreateInvite(server.NewDirectInviteInput(mika))
	openInvite := sam.CreateInvite(server.NewOpenInviteInput(server.InsertVenue(apitest.Sheffield)))
	alex.AnswerInvite(openInvite.ID, "accept").RequireStatus(http.StatusOK)

	assert.Equal(t, []openapi.PlayerReference{
		{ID: jo.ID, DisplayName: "Jo"}, {ID: mika.ID, DisplayName: "Mika"}, {ID: sam.ID, DisplayName: "Sam"},
	}, alex.ListContacts())
	for _, contact := range []*apitest.User{jo, mika, sam} {
		assert.Contains(t, contact.ListContacts(), openapi.PlayerReference{ID: alex.ID, DisplayName: "Alex"})
	}
}
