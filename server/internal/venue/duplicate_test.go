package venue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

func TestCreateReturnsNearbyVenueWithSimilarName(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	existing := createVenue(alex, newVenueInput("The Cue Room Ltd", 0))

	response := alex.Post("/venues", newVenueInput("cue room", 99))

	failure := response.RequireError(http.StatusConflict, openapi.ErrorCodeDuplicateVenue)
	require.NotNil(t, failure.Duplicate)
	assert.Equal(t, existing.ID, failure.Duplicate.ID)
}

func TestCreateAcceptsSameNameBeyond100Meters(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenue(alex, newVenueInput("The Cue Room", 0))

	alex.Post("/venues", newVenueInput("The Cue Room", 101)).RequireStatus(http.StatusCreated)
}

func TestCreateAcceptsDifferentNameAtSamePosition(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenue(alex, newVenueInput("Ace Snooker Club", 0))

	alex.Post("/venues", newVenueInput("Regal Snooker Club", 0)).RequireStatus(http.StatusCreated)
}

func TestCreateAcceptsDuplicateWithAllowDuplicate(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	input := newVenueInput("The Cue Room", 0)
	createVenue(alex, input)

	input.AllowDuplicate = new(true)

	alex.Post("/venues", input).RequireStatus(http.StatusCreated)
}

func TestConcurrentAdditionsOfOneVenueCreateItOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := []*apitest.User{server.CreateUser("Alex"), server.CreateUser("Sam"), server.CreateUser("Jo"), server.CreateUser("Mika")}

	actual := apitest.CountStatuses(len(users), func(index int) *apitest.Response {
		return users[index].Post("/venues", newVenueInput("The Cue Room", 0))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, actual)
}

func TestUpdateRefusesRenameToNeighborsName(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenue(alex, newVenueInput("Ace", 0))
	edited := createVenue(alex, newVenueInput("Regal", 50))

	response := alex.Put(buildVenuePath(edited.ID), newVenueInput("Ace", 50))

	response.RequireError(http.StatusConflict, openapi.ErrorCodeDuplicateVenue)
}

func TestUpdateDoesNotCompareVenueWithItself(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	edited := createVenue(alex, newVenueInput("Ace", 0))

	alex.Put(buildVenuePath(edited.ID), newVenueInput("Ace", 10)).RequireStatus(http.StatusOK)
}

func TestUpdateOfTableCountDoesNotRepeatDuplicateWarning(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	input := newVenueInput("Ace", 0)
	createVenue(alex, input)
	input.AllowDuplicate = new(true)
	edited := createVenue(alex, input)

	input.AllowDuplicate, input.Tables = nil, new(6)

	alex.Put(buildVenuePath(edited.ID), input).RequireStatus(http.StatusOK)
}
