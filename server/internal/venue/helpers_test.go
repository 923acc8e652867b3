package venue_test

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
)

const metersPerLatitudeDegree = 111_195

// newVenueInput returns a valid request body for a venue north of apitest.Sheffield.
func newVenueInput(name string, metersNorth float64) openapi.VenueInput {
	return openapi.VenueInput{
		Name:    name,
		Country: "UK",
		Lat:     apitest.Sheffield.Lat + metersNorth/metersPerLatitudeDegree,
		Lng:     apitest.Sheffield.Lng,
	}
}

func createVenue(user *apitest.User, input openapi.VenueInput) openapi.Venue {
	return apitest.Decode[openapi.Venue](user.Post("/venues", input).RequireStatus(http.StatusCreated))
}

func getVenue(user *apitest.User, venueID uuid.UUID) openapi.Venue {
	return apitest.GetBody[openapi.Venue](user, buildVenuePath(venueID))
}

func buildVenuePath(venueID uuid.UUID) string {
	return "/venues/" + venueID.String()
}

// searchVenues searches around apitest.Sheffield with further query parameters.
func searchVenues(user *apitest.User, parameters string) openapi.VenuePage {
	path := fmt.Sprintf("/venues?lat=%v&lng=%v&%s", apitest.Sheffield.Lat, apitest.Sheffield.Lng, parameters)
	return apitest.GetBody[openapi.VenuePage](user, path)
}

func listNames(page openapi.VenuePage) []string {
	var names []string
	for _, venue := range page.Venues {
		names = append(names, venue.Name)
	}
	return names
}
