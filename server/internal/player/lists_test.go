package player_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
)

// community is a viewer and a venue, for the tests that cover every list of players.
type community struct {
	server  *apitest.Server
	viewer  *apitest.User
	venueID uuid.UUID
}

func newCommunity(t *testing.T, options ...apitest.Option) community {
	t.Helper()
	server := apitest.NewServer(t, options...)
	return community{server: server, viewer: server.CreateUser("Alex"), venueID: server.InsertVenue(apitest.Sheffield)}
}

// addActivePlayer returns a player who appears in each of the viewer's lists.
func (c community) addActivePlayer() *apitest.User {
	active, now := createUserInArea(c.server, "Jo", apitest.Sheffield), c.server.Clock.Now()
	active.UpdateProfile(apitest.Object{"homeVenueId": c.venueID})
	active.SendMessage(c.viewer, "Hello")
	active.CreateInvite(c.server.NewDirectInviteInput(c.viewer))
	active.CreateInvite(c.server.NewOpenInviteInput(c.venueID))
	active.AnswerInvite(c.viewer.CreateInvite(c.server.NewDirectInviteInput(active)).ID, "accept").RequireStatus(http.StatusOK)
	active.UploadMatchAgainst(c.viewer, now)
	uploadMatchBreak(active, c.venueID, 50, now)
	return active
}

// listPaths returns each GET path whose response names the active player.
func (c community) listPaths(active *apitest.User) []string {
	venuePath := "/venues/" + c.venueID.String()
	return []string{
		apitest.PlayerSearchPath, "/players/" + active.ID.String(), "/threads/" + active.ID.String(), "/contacts",
		"/inbox", "/inbox/conversations", "/inbox/events",
		venuePath + "/invites", venuePath + "/players", venuePath + "/break-board",
	}
}

// listPathsShowing returns the paths whose responses still name the active player.
func (c community) listPathsShowing(active *apitest.User) []string {
	return slices.DeleteFunc(c.listPaths(active), func(path string) bool {
		return !strings.Contains(string(c.viewer.Get(path).Body), active.ID.String())
	})
}

func TestNoResponseHasAnotherUsersEmailCoordinatesOrDistance(t *testing.T) {
	t.Parallel()
	c := newCommunity(t)
	active := c.addActivePlayer()

	for _, path := range c.listPaths(active) {
		body := string(c.viewer.Get(path).RequireStatus(http.StatusOK).Body)

		require.Contains(t, body, active.ID.String(), path)
		assert.NotRegexp(t, `(?i)@|email|lat"|lng"|distance`, body, path)
	}
}

func TestEveryListHidesAnUnavailablePlayer(t *testing.T) {
	t.Parallel()
	for name, makeUnavailable := range map[string]func(c community, active *apitest.User){
		"blocked by the viewer": func(c community, active *apitest.User) { c.viewer.BlockPlayer(active) },
		"blocking the viewer":   func(c community, active *apitest.User) { active.BlockPlayer(c.viewer) },
		"deleted":               func(_ community, active *apitest.User) { active.Delete("/me") },
		"suspended": func(c community, active *apitest.User) {
			c.server.DB.Exec("UPDATE users SET suspended_at = ? WHERE id = ?", c.server.Clock.Now(), active.ID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := newCommunity(t)
			active := c.addActivePlayer()

			makeUnavailable(c, active)

			assert.Empty(t, c.listPathsShowing(active))
			assert.Zero(t, c.viewer.GetInbox().UnreadCount)
		})
	}
}

func TestBlockBetweenOthersHidesNobody(t *testing.T) {
	t.Parallel()
	c := newCommunity(t)
	active := c.addActivePlayer()

	c.server.CreateUser("Sam").BlockPlayer(active)

	assert.Equal(t, c.listPaths(active), c.listPathsShowing(active))
}

func TestUnblockingRestoresEveryList(t *testing.T) {
	t.Parallel()
	c := newCommunity(t)
	active := c.addActivePlayer()
	c.viewer.BlockPlayer(active)

	c.viewer.Delete("/blocks/" + active.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, c.listPaths(active), c.listPathsShowing(active))
}
