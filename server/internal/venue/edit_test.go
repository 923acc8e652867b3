package venue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func createCompleteVenue(user *apitest.User) openapi.Venue {
	input := newVenueInput("Ace", 0)
	input.Tables, input.Phone = new(8), new("0114 496 0000")
	return createVenue(user, input)
}

func TestUpdateByAuthorReplacesAllDetails(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	created := createCompleteVenue(alex)
	input := newVenueInput("Regal", 500)

	alex.Put(buildVenuePath(created.ID), input).RequireStatus(http.StatusOK)

	expected := created
	expected.Name, expected.Lat, expected.Tables, expected.Phone = "Regal", input.Lat, nil, nil
	assert.Equal(t, expected, getVenue(alex, created.ID))
}

func TestRenameReachesDevicesOfPlayersWithThatHomeVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, sam := server.CreateUser("Alex"), server.CreateUser("Sam")
	created := createCompleteVenue(alex)
	sam.UpdateProfile(apitest.Object{"homeVenueId": created.ID})
	cursor := sam.PullChanges("").Cursor

	alex.Put(buildVenuePath(created.ID), newVenueInput("Regal", 0)).RequireStatus(http.StatusOK)

	profile := sam.PullChanges(cursor).User
	require.NotNil(t, profile)
	assert.Equal(t, new("Regal"), profile.HomeVenueName)
}

func TestUpdateByAnotherUserIsForbidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := createCompleteVenue(server.CreateUser("Alex"))

	response := server.CreateUser("Sam").Put(buildVenuePath(created.ID), newVenueInput("Regal", 0))

	response.RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestUpdateOfVenueWithoutAuthorIsForbidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID := server.InsertVenue(apitest.Sheffield)

	response := server.CreateUser("Sam").Put(buildVenuePath(venueID), newVenueInput("Regal", 0))

	response.RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestCanEditIsFalseForAnotherUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := createCompleteVenue(server.CreateUser("Alex"))

	assert.False(t, getVenue(server.CreateUser("Sam"), created.ID).CanEdit)
}

func TestUpdateRefusesPositionOutsideCountry(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	created := createCompleteVenue(alex)

	response := alex.Put(buildVenuePath(created.ID), openapi.VenueInput{Name: "Dublin", Country: "UK", Lat: 53.35, Lng: -6.26})

	response.RequireError(http.StatusBadRequest, openapi.ErrorCodeOutsideCountry)
}

func TestCompleteLetsAnyUserFillInMissingDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, sam := server.CreateUser("Alex"), server.CreateUser("Sam")
	created := createVenue(alex, newVenueInput("Ace", 0))

	sam.Patch(buildVenuePath(created.ID), apitest.Object{"tables": 6}).RequireStatus(http.StatusOK)
	sam.Patch(buildVenuePath(created.ID), apitest.Object{"phone": "0114 496 0001"}).RequireStatus(http.StatusOK)

	expected := created
	expected.Tables, expected.Phone = new(6), new("0114 496 0001")
	assert.Equal(t, expected, getVenue(alex, created.ID))
}

func TestCompleteRefusesToReplaceDetail(t *testing.T) {
	t.Parallel()
	for field, value := range (apitest.Object{"tables": 6, "phone": "0114 496 0001"}) {
		t.Run(field, func(t *testing.T) {
			server := apitest.NewServer(t)
			created := createCompleteVenue(server.CreateUser("Alex"))

			response := server.CreateUser("Sam").Patch(buildVenuePath(created.ID), apitest.Object{field: value})

			failure := response.RequireError(http.StatusConflict, openapi.ErrorCodeDetailAlreadySet)
			assert.Equal(t, &field, failure.Field)
		})
	}
}

func TestCompleteAcceptsRepeatOfStoredValue(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	created := createCompleteVenue(alex)

	alex.Patch(buildVenuePath(created.ID), apitest.Object{"tables": created.Tables}).RequireStatus(http.StatusOK)
}

func TestConcurrentCompletionsStoreOneValue(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	created := createVenue(alex, newVenueInput("Ace", 0))

	actual := apitest.CountStatuses(5, func(index int) *apitest.Response {
		return alex.Patch(buildVenuePath(created.ID), apitest.Object{"tables": index + 1})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, actual)
}
