package venue_test

import (
	"fmt"
	"testing"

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
