package venue_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

const dailyVenueLimit = 20

func createVenues(user *apitest.User, venueCount int) {
	for index := range venueCount {
		createVenue(user, newVenueInput("Ace", float64(index)*1000))
	}
}

func TestCreateStoresEveryField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	input := newVenueInput("The Cue Room", 0)
	input.Address, input.Tables, input.Phone = new("1 Mill Lane"), new(8), new("0114 496 0000")

	created := createVenue(alex, input)

	expected := openapi.Venue{
		ID: created.ID, Name: "The Cue Room", Address: "1 Mill Lane", Country: "UK", Lat: input.Lat, Lng: input.Lng,
		Tables: new(8), Phone: new("0114 496 0000"), CanEdit: true, CreatedAt: server.Clock.Now(),
	}
	assert.Equal(t, expected, getVenue(alex, created.ID))
}

func TestGetUnknownVenueIsNotFound(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")

	alex.Get(buildVenuePath(uuid.New())).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestCreateRefusesPositionOutsideCountry(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	input := newVenueInput("Ace", 0)
	input.Country = "DE"

	alex.Post("/venues", input).RequireError(http.StatusBadRequest, openapi.ErrorCodeOutsideCountry)
}

func TestVenueRemainsAfterAuthorDeletesAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, sam := server.CreateUser("Alex"), server.CreateUser("Sam")
	created := createVenue(alex, newVenueInput("Ace", 0))

	alex.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Ace", getVenue(sam, created.ID).Name)
}

func TestCreateRefusesVenueBeyondDailyLimit(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenues(alex, dailyVenueLimit)

	alex.Post("/venues", newVenueInput("Regal", 0)).RequireError(http.StatusTooManyRequests, openapi.ErrorCodeVenueLimitReached)
}

func TestDailyLimitEndsAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	createVenues(alex, dailyVenueLimit)

	server.Clock.Advance(24 * time.Hour)

	alex.Post("/venues", newVenueInput("Regal", 0)).RequireStatus(http.StatusCreated)
}

func TestDailyLimitIsPerUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createVenues(server.CreateUser("Alex"), dailyVenueLimit)

	server.CreateUser("Sam").Post("/venues", newVenueInput("Regal", 0)).RequireStatus(http.StatusCreated)
}

func TestDuplicateWarningDoesNotCountTowardsDailyLimit(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	createVenues(alex, dailyVenueLimit-1)

	alex.Post("/venues", newVenueInput("Ace", 0)).RequireStatus(http.StatusConflict)

	alex.Post("/venues", newVenueInput("Regal", 0)).RequireStatus(http.StatusCreated)
}

func TestDailyLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")

	actual := apitest.CountStatuses(dailyVenueLimit+5, func(index int) *apitest.Response {
		return alex.Post("/venues", newVenueInput("Ace", float64(index)*1000))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: dailyVenueLimit, http.StatusTooManyRequests: 5}, actual)
}
