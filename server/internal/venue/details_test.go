package venue_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"framecall/server/internal/apitest"
	"framecall/server/internal/apperror"
	"framecall/server/internal/geo"
	"framecall/server/internal/venue"
)

func TestNormalizeCollapsesWhiteSpace(t *testing.T) {
	details := venue.Details{Name: "  The\tCue \n Room ", Country: "UK", Point: apitest.Sheffield}

	actual, err := details.Normalize()

	require.NoError(t, err)
	assert.Equal(t, "The Cue Room", actual.Name)
}

func TestNormalizeCountsNameLengthInCodePoints(t *testing.T) {
	_, err := venue.Details{Name: strings.Repeat("🎱", 100), Country: "UK", Point: apitest.Sheffield}.Normalize()

	assert.NoError(t, err)
}

func TestNormalizeNamesInvalidField(t *testing.T) {
	testCases := []struct {
		name          string
		details       venue.Details
		expectedField string
	}{
		{"blank name", venue.Details{Name: " \n"}, "name"},
		{"long name", venue.Details{Name: strings.Repeat("a", 101)}, "name"},
		{"long address", venue.Details{Name: "Ace", Address: strings.Repeat("a", 201)}, "address"},
		{"zero tables", venue.Details{Name: "Ace", Tables: new(0)}, "tables"},
		{"phone without digits", venue.Details{Name: "Ace", Phone: new("ask at the bar")}, "phone"},
		{"long phone", venue.Details{Name: "Ace", Phone: new(strings.Repeat("1", 31))}, "phone"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			testCase.details.Country, testCase.details.Point = "UK", apitest.Sheffield

			_, err := testCase.details.Normalize()

			var actual *apperror.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, testCase.expectedField, actual.Field)
		})
	}
}

func TestNormalizeRefusesPositionOutsideStatedCountry(t *testing.T) {
	testCases := []venue.Details{
		{Name: "Windsor", Country: "US", Point: geo.Point{Lat: 42.3170, Lng: -83.0364}},
		{Name: "Detroit", Country: "CA", Point: geo.Point{Lat: 42.3314, Lng: -83.0458}},
		{Name: "Dublin", Country: "UK", Point: geo.Point{Lat: 53.3498, Lng: -6.2603}},
		{Name: "Strasbourg", Country: "DE", Point: geo.Point{Lat: 48.5734, Lng: 7.7521}},
	}
	for _, details := range testCases {
		t.Run(details.Name, func(t *testing.T) {
			_, err := details.Normalize()

			assert.ErrorIs(t, err, venue.ErrOutsideCountry)
		})
	}
}
