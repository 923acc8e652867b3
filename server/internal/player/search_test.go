package player_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/geo"
)

// moveNorth returns the position distanceKm north of [apitest.Sheffield].
func moveNorth(distanceKm float64) geo.Point {
	const kmPerDegree = 111.195
	return geo.Point{Lat: apitest.Sheffield.Lat + distanceKm/kmPerDegree, Lng: apitest.Sheffield.Lng}
}

func createUserInArea(server *apitest.Server, name string, area geo.Point) *apitest.User {
	user := server.CreateUser(name)
	user.UpdateProfile(apitest.Object{"areaLat": area.Lat, "areaLng": area.Lng})
	return user
}

func createMember(server *apitest.Server, name string, homeVenueID uuid.UUID) *apitest.User {
	user := server.CreateUser(name)
	user.UpdateProfile(apitest.Object{"homeVenueId": homeVenueID})
	return user
}

func listNames(players []openapi.Player) []string {
	var names []string
	for _, listed := range players {
		names = append(names, listed.DisplayName)
	}
	return names
}

func TestSearchMatchesAnAreaWithinTheRadius(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createUserInArea(server, "Near", moveNorth(8))
	createUserInArea(server, "Far", moveNorth(12))

	assert.Equal(t, []string{"Near"}, listNames(server.CreateUser("Alex").SearchPlayers()))
}

func TestSearchMatchesAHomeVenueWithinTheRadius(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createMember(server, "Near", server.InsertVenue(moveNorth(9.9)))
	createMember(server, "Far", server.InsertVenue(moveNorth(10.1)))

	assert.Equal(t, []string{"Near"}, listNames(server.CreateUser("Alex").SearchPlayers()))
}

func TestSearchListsAPlayerOnceIfAreaAndHomeVenueMatch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	jo := createUserInArea(server, "Jo", apitest.Sheffield)
	jo.UpdateProfile(apitest.Object{"homeVenueId": server.InsertVenue(apitest.Sheffield)})

	assert.Equal(t, []string{"Jo"}, listNames(server.CreateUser("Alex").SearchPlayers()))
}

func TestSearchOmitsTheViewer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Empty(t, createUserInArea(server, "Alex", apitest.Sheffield).SearchPlayers())
}

func TestSearchOmitsPlayersWhoAreNotOpenToPlay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createUserInArea(server, "Jo", apitest.Sheffield).UpdateProfile(apitest.Object{"openToPlay": false})
	createMember(server, "Sam", server.InsertVenue(apitest.Sheffield)).UpdateProfile(apitest.Object{"openToPlay": false})

	assert.Empty(t, server.CreateUser("Alex").SearchPlayers())
}

func TestSearchPagesByNameRegardlessOfDistance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	for index, name := range []string{"Sam", "jo", "Mika"} {
		createUserInArea(server, name, moveNorth(float64(3*index)))
	}

	firstPage := apitest.GetBody[openapi.PlayerPage](alex, apitest.PlayerSearchPath+"&limit=2")
	lastPage := apitest.GetBody[openapi.PlayerPage](alex, fmt.Sprint(apitest.PlayerSearchPath, "&offset=", *firstPage.NextOffset))

	assert.Equal(t, []string{"jo", "Mika"}, listNames(firstPage.Players))
	assert.Equal(t, []string{"Sam"}, listNames(lastPage.Players))
	assert.Nil(t, lastPage.NextOffset)
}

func TestVenueListsThePlayersWhoseHomeVenueItIs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID := server.InsertVenue(apitest.Sheffield)
	createMember(server, "Jo", venueID).UpdateProfile(apitest.Object{"openToPlay": false})
	createMember(server, "Sam", server.InsertVenue(apitest.Sheffield))
	alex := createMember(server, "Alex", venueID)

	page := apitest.GetBody[openapi.PlayerPage](alex, "/venues/"+venueID.String()+"/players")

	assert.Equal(t, []string{"Alex", "Jo"}, listNames(page.Players))
}
