package player_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

// uploadMatchBreak saves a match at a venue with one break, and returns the match's ID.
func uploadMatchBreak(user *apitest.User, venueID uuid.UUID, points int, playedAt time.Time) uuid.UUID {
	match, matchBreak := apitest.NewMatch(1, playedAt), apitest.NewBreak(points, playedAt)
	match.Match.VenueID, matchBreak.VenueID, matchBreak.MatchID = &venueID, &venueID, &match.ID
	user.UploadMatches(match)
	user.UploadBreaks(matchBreak)
	return match.ID
}

// listBoardLines returns each entry as "name points".
func listBoardLines(viewer *apitest.User, venueID uuid.UUID) []string {
	var lines []string
	for _, entry := range apitest.GetBody[openapi.BreakBoard](viewer, "/venues/"+venueID.String()+"/break-board").Entries {
		lines = append(lines, fmt.Sprint(entry.Player.DisplayName, " ", entry.Points))
	}
	return lines
}

func TestBreakBoardRanksEachPlayersBestBreakAndTheEarlierOfEqualOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID, now := server.InsertVenue(apitest.Sheffield), server.Clock.Now()
	alex := createMember(server, "Alex", venueID)
	uploadMatchBreak(alex, venueID, 47, now)
	uploadMatchBreak(alex, venueID, 52, now)
	uploadMatchBreak(createMember(server, "Sam", venueID), venueID, 52, now.AddDate(0, 0, -1))
	uploadMatchBreak(createMember(server, "Mika", venueID), venueID, 104, now)

	assert.Equal(t, []string{"Mika 104", "Sam 52", "Alex 52"}, listBoardLines(alex, venueID))
}

func TestBreakBoardHasTenEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID := server.InsertVenue(apitest.Sheffield)
	for index := range 11 {
		uploadMatchBreak(createMember(server, "Member", venueID), venueID, 20+index, server.Clock.Now())
	}

	lines := listBoardLines(server.CreateUser("Alex"), venueID)

	assert.Len(t, lines, 10)
	assert.NotContains(t, lines, "Member 20")
}

func TestBreakBoardCoversTheLast12Months(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID, now := server.InsertVenue(apitest.Sheffield), server.Clock.Now()
	alex := createMember(server, "Alex", venueID)
	uploadMatchBreak(alex, venueID, 40, now.AddDate(-1, 0, 0))
	uploadMatchBreak(alex, venueID, 90, now.AddDate(-1, 0, -1))

	assert.Equal(t, []string{"Alex 40"}, listBoardLines(alex, venueID))
}

func TestBreakBoardNeedsAStoredMatchAtTheVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID, now := server.InsertVenue(apitest.Sheffield), server.Clock.Now()
	alex := createMember(server, "Alex", venueID)
	manual, withoutMatch := apitest.NewBreak(147, now), apitest.NewBreak(140, now)
	manual.VenueID, withoutMatch.VenueID, withoutMatch.MatchID = &venueID, &venueID, new(uuid.New())

	alex.UploadBreaks(manual, withoutMatch)
	alex.UploadMatches(apitest.NewTombstone(uploadMatchBreak(alex, venueID, 80, now), now))
	uploadMatchBreak(alex, server.InsertVenue(apitest.Sheffield), 70, now)

	assert.Empty(t, listBoardLines(alex, venueID))
}

func TestBreakBoardOmitsPlayersWithAnotherHomeVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID := server.InsertVenue(apitest.Sheffield)
	visitor := createMember(server, "Alex", server.InsertVenue(apitest.Sheffield))

	uploadMatchBreak(visitor, venueID, 60, server.Clock.Now())

	assert.Empty(t, listBoardLines(visitor, venueID))
}
