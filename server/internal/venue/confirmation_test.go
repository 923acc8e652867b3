package venue_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/geo"
)

var (
	denver         = geo.Point{Lat: 39.74, Lng: -104.99}
	denverTimeZone = time.FixedZone("MST", -7*60*60)
)

func confirmVenue(user *apitest.User, venueID uuid.UUID) *apitest.Response {
	return user.Post(buildVenuePath(venueID)+"/confirm", nil)
}

func TestConfirmMarksVenueAsConfirmedRecently(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := confirmVenue(server.CreateUser("Alex"), server.InsertVenue(apitest.Sheffield))

	actual := apitest.Decode[openapi.Venue](response.RequireStatus(http.StatusOK))
	assert.True(t, actual.ConfirmedRecently)
	assert.Equal(t, new(server.Clock.Now()), actual.LastConfirmedAt)
}

func TestConfirmUnknownVenueIsNotFound(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")

	confirmVenue(alex, uuid.New()).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestConfirmRefusesSecondConfirmationOnSameDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, venueID := server.CreateUser("Alex"), server.InsertVenue(apitest.Sheffield)
	confirmVenue(alex, venueID).RequireStatus(http.StatusOK)

	confirmVenue(alex, venueID).RequireError(http.StatusConflict, openapi.ErrorCodeAlreadyConfirmedToday)
}

func TestConfirmAcceptsAnotherUserOnSameDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	venueID := server.InsertVenue(apitest.Sheffield)
	confirmVenue(server.CreateUser("Alex"), venueID).RequireStatus(http.StatusOK)

	confirmVenue(server.CreateUser("Sam"), venueID).RequireStatus(http.StatusOK)
}

func TestConfirmAcceptsAnotherVenueOnSameDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	confirmVenue(alex, server.InsertVenue(apitest.Sheffield)).RequireStatus(http.StatusOK)

	confirmVenue(alex, server.InsertVenue(apitest.Sheffield)).RequireStatus(http.StatusOK)
}

func TestConcurrentConfirmationsSucceedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, venueID := server.CreateUser("Alex"), server.InsertVenue(apitest.Sheffield)

	actual := apitest.CountStatuses(10, func(int) *apitest.Response { return confirmVenue(alex, venueID) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, actual)
}

func TestAmericanEveningAcrossUTCMidnightIsOneDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2026, time.December, 1, 16, 0, 0, 0, denverTimeZone))
	alex, venueID := server.CreateUser("Alex"), server.InsertVenue(denver)
	confirmVenue(alex, venueID).RequireStatus(http.StatusOK)

	server.Clock.Set(time.Date(2026, time.December, 1, 23, 59, 0, 0, denverTimeZone))

	confirmVenue(alex, venueID).RequireStatus(http.StatusConflict)
}

func TestNewDayStartsAtVenuesMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2026, time.December, 1, 23, 59, 0, 0, denverTimeZone))
	alex, venueID := server.CreateUser("Alex"), server.InsertVenue(denver)
	confirmVenue(alex, venueID).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Minute)

	confirmVenue(alex, venueID).RequireStatus(http.StatusOK)
}

func TestConfirmationIsRecentFor90Days(t *testing.T) {
	t.Parallel()
	const ninetyDays = 90 * 24 * time.Hour
	for elapsed, expected := range map[time.Duration]bool{ninetyDays: true, ninetyDays + time.Second: false} {
		t.Run(elapsed.String(), func(t *testing.T) {
			server := apitest.NewServer(t)
			venueID := server.InsertVenue(apitest.Sheffield)
			confirmVenue(server.CreateUser("Alex"), venueID).RequireStatus(http.StatusOK)

			server.Clock.Advance(elapsed)

			assert.Equal(t, expected, getVenue(server.CreateUser("Sam"), venueID).ConfirmedRecently)
		})
	}
}
