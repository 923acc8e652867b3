package account_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/account"
	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/geo"
)

// putProfile sends the required fields, replaced or extended by fields.
func putProfile(user *apitest.User, fields apitest.Object) *apitest.Response {
	profile := apitest.Object{"displayName": "Alex", "country": "UK", "skill": "club", "openToPlay": true}
	maps.Copy(profile, fields)
	return user.Put("/me", profile)
}

func updateProfile(user *apitest.User, fields apitest.Object) openapi.User {
	return apitest.Decode[openapi.User](putProfile(user, fields).RequireStatus(http.StatusOK))
}

func TestProfileUpdateReachesAnotherDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, venueID := server.CreateUser("Alex"), server.InsertVenue(apitest.Sheffield)
	cursor := alex.PullChanges("").Cursor

	updateProfile(alex, apitest.Object{"displayName": " Jörg ", "country": "DE", "skill": "advanced", "openToPlay": false, "homeVenueId": venueID})

	expected := &openapi.User{
		ID: alex.ID, Email: alex.Email, CreatedAt: server.Clock.Now(),
		DisplayName: new("Jörg"), Country: new(openapi.CountryDE), Skill: new(openapi.SkillAdvanced), OpenToPlay: false,
		HomeVenueID: &venueID, HomeVenueName: new("The Cue Room"),
	}
	assert.Equal(t, expected, server.CreateSession(alex.Email).PullChanges(cursor).User)
}

func TestOmittedOptionalFieldsKeepTheirValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	expected := updateProfile(alex, apitest.Object{"homeVenueId": server.InsertVenue(apitest.Sheffield), "areaLat": 53, "areaLng": -1})

	assert.Equal(t, expected, updateProfile(alex, nil))
}

func TestNullClearsOptionalFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	expected := updateProfile(alex, nil)
	updateProfile(alex, apitest.Object{"homeVenueId": server.InsertVenue(apitest.Sheffield), "areaLat": 53, "areaLng": -1})

	assert.Equal(t, expected, updateProfile(alex, apitest.Object{"homeVenueId": nil, "areaLat": nil, "areaLng": nil}))
}

func TestAreaIsSnappedToTheGridBeforeItIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex := server.CreateUser("Alex")
	expectedByPosition := map[geo.Point]geo.Point{
		{Lat: 53.3811, Lng: -1.4701}: {Lat: 53.38, Lng: -1.47},
		{Lat: 53.3712, Lng: -1.4841}: {Lat: 53.38, Lng: -1.47},
		{Lat: 53.38, Lng: -1.47}:     {Lat: 53.38, Lng: -1.47},
		{Lat: 53.3911, Lng: -1.4901}: {Lat: 53.40, Lng: -1.50},
		{Lat: 89.999, Lng: -179.999}: {Lat: 90, Lng: -180},
	}

	for position, expected := range expectedByPosition {
		updateProfile(alex, apitest.Object{"areaLat": position.Lat, "areaLng": position.Lng})

		stored, err := account.Find(server.DB, alex.ID)
		require.NoError(t, err)
		assert.Equal(t, expected, geo.Point{Lat: *stored.AreaLat, Lng: *stored.AreaLng})
	}
}

func TestRefusedProfileNamesTheField(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	invalidValues := map[string][]any{
		"displayName": {"A", " A ", "Alex\nJo", strings.Repeat("🎱", 31)},
		"country":     {"FR"},
		"skill":       {"professional"},
		"homeVenueId": {uuid.New()},
		"areaLat":     {91, 53, nil},
	}

	for field, values := range invalidValues {
		for _, value := range values {
			refusal := putProfile(alex, apitest.Object{field: value}).RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
			assert.Equal(t, &field, refusal.Field)
		}
	}
}

func TestAcceptedRulesReachAnotherDevice(t *testing.T) {
	t.Parallel()
	alex := apitest.NewServer(t).CreateUser("Alex")
	cursor := alex.PullChanges("").Cursor

	alex.Put("/me/community-rules", nil).RequireStatus(http.StatusOK)

	assert.True(t, alex.PullChanges(cursor).User.HasAcceptedRules)
}
