package venue_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func TestSearchListsNearestVenueFirst(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenue(alex, newVenueInput("Far", 9000))
	createVenue(alex, newVenueInput("Near", 1000))
	createVenue(alex, newVenueInput("Middle", -4000))

	assert.Equal(t, []string{"Near", "Middle", "Far"}, listNames(searchVenues(alex, "radius=10")))
}

func TestSearchExcludesVenueBeyondRadius(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenue(alex, newVenueInput("Inside", 4990))
	createVenue(alex, newVenueInput("Outside", 5010))

	assert.Equal(t, []string{"Inside"}, listNames(searchVenues(alex, "radius=5")))
}

func TestSearchReportsDistance(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenue(alex, newVenueInput("Ace", 2500))

	venues := searchVenues(alex, "radius=5").Venues

	require.Len(t, venues, 1)
	assert.InDelta(t, 2.5, *venues[0].DistanceKm, 0.001)
}

func TestSearchReturnsEveryFieldOfVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	venueID := createCompleteVenue(alex).ID
	server.Clock.Advance(time.Hour)
	confirmVenue(alex, venueID).RequireStatus(http.StatusOK)
	expected := getVenue(alex, venueID)
	expected.DistanceKm = new(0.0)

	assert.Equal(t, []openapi.Venue{expected}, searchVenues(alex, "radius=5").Venues)
}

func TestSearchWithoutMatchesReturnsEmptyPage(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")

	assert.Equal(t, openapi.VenuePage{Venues: []openapi.Venue{}}, searchVenues(alex, "radius=50"))
}

func TestSearchPagesListEachEquidistantVenueOnce(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	expected := []string{"Ace", "Regal", "Plaza", "Oracle"}
	for _, name := range expected {
		createVenue(alex, newVenueInput(name, 1000))
	}

	firstPage := searchVenues(alex, "radius=5&limit=2")
	require.NotNil(t, firstPage.NextOffset)
	lastPage := searchVenues(alex, fmt.Sprintf("radius=5&limit=2&offset=%d", *firstPage.NextOffset))

	assert.ElementsMatch(t, expected, append(listNames(firstPage), listNames(lastPage)...))
	assert.Nil(t, lastPage.NextOffset)
}

func TestSearchAcceptsLongitudeNearZeroWithoutUnderflow(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ venueLng, searchLng float64 }{
		"of the venue":  {1e-200, 0},
		"of the search": {0, 1e-200},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			alex := apitest.NewServer(t).CreateUser("Alex")
			createVenue(alex, openapi.VenueInput{Name: "Meridian", Country: "UK", Lat: 51.48, Lng: testCase.venueLng})

			page := apitest.GetBody[openapi.VenuePage](alex, fmt.Sprintf("/venues?lat=51.48&lng=%v&radius=5", testCase.searchLng))

			assert.Equal(t, []string{"Meridian"}, listNames(page))
		})
	}
}
