package border_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/border"
	"framecall/server/internal/geo"
)

func TestFindCountryLocatesTown(t *testing.T) {
	testCases := []struct {
		town     string
		lat, lng float64
		expected string
	}{
		{"Windsor", 42.3170, -83.0364, "CA"},
		{"Detroit", 42.3314, -83.0458, "US"},
		{"Niagara Falls, Ontario", 43.0896, -79.0849, "CA"},
		{"Niagara Falls, New York", 43.0945, -79.0567, "US"},
		{"Point Roberts", 48.9854, -123.0780, "US"},
		{"Iqaluit", 63.7467, -68.5170, "CA"},
		{"Anchorage", 61.2181, -149.9003, "US"},
		{"Honolulu", 21.3069, -157.8583, "US"},
		{"Kehl", 48.5729, 7.8153, "DE"},
		{"Konstanz", 47.6633, 9.1753, "DE"},
		{"Derry", 54.9966, -7.3086, "UK"},
		{"Lerwick", 60.1530, -1.1493, "UK"},
		{"Brighton Palace Pier", 50.8153, -0.1370, "UK"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.town, func(t *testing.T) {
			actual, found := border.FindCountry(geo.Point{Lat: testCase.lat, Lng: testCase.lng})

			assert.True(t, found)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFindCountryFindsNoneElsewhere(t *testing.T) {
	positions := map[string]geo.Point{
		"Dublin":         {Lat: 53.3498, Lng: -6.2603},
		"Strasbourg":     {Lat: 48.5734, Lng: 7.7521},
		"Tijuana":        {Lat: 32.5149, Lng: -117.0382},
		"Saint-Pierre":   {Lat: 46.7811, Lng: -56.1764},
		"Atlantic Ocean": {Lat: 45, Lng: -30},
	}
	for name, position := range positions {
		t.Run(name, func(t *testing.T) {
			_, found := border.FindCountry(position)

			assert.False(t, found)
		})
	}
}
