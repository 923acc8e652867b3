package venue_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/venue"
)

func TestAreNamesSimilarMatchesVariants(t *testing.T) {
	testCases := map[string][2]string{
		"article and legal form":  {"The Cue Room Ltd", "cue room"},
		"generic words":           {"Riverside Snooker Club", "Riverside Pool & Billiards Centre"},
		"added town":              {"Cue Room", "Cue Room Sheffield"},
		"apostrophe":              {"Joe’s Snooker Hall", "Joes"},
		"initials":                {"V.I.P. Lounge", "VIP Snooker"},
		"spacing":                 {"Hot Shots Snooker", "Hotshots Club"},
		"compound word":           {"Snookerfabrik e.V.", "Snooker Fabrik"},
		"accent":                  {"Café Élan", "Cafe Elan"},
		"transliterated umlaut":   {"Grünes Tuch", "Gruenes Tuch"},
		"sharp s":                 {"Weiß", "WEISS"},
		"typing error":            {"Riverside", "Riversde"},
		"only generic words":      {"Snooker Club", "Ace Snooker Club"},
		"equal generic word":      {"The Lounge", "Lounge"},
		"equal names of no words": {"🎱", "🎱"},
	}
	for name, names := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.True(t, venue.AreNamesSimilar(names[0], names[1]))
		})
	}
}

func TestAreNamesSimilarDistinguishesVenues(t *testing.T) {
	testCases := map[string][2]string{
		"shared generic words":    {"Ace Snooker Club", "Regal Snooker Club"},
		"short words":             {"Ace Club", "Ice Club"},
		"one shared word":         {"Red Triangle", "Red Lion"},
		"shared suffix":           {"Northfield Institute", "Southfield Institute"},
		"numbers":                 {"Club 10001", "Club 10002"},
		"different generic words": {"Snooker Club", "Sports Bar"},
		"one generic word":        {"The Lounge", "Playground Bar and Lounge"},
		"name of no words":        {"🎱", "Ace Snooker Club"},
	}
	for name, names := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.False(t, venue.AreNamesSimilar(names[0], names[1]))
		})
	}
}

func FuzzAreNamesSimilarIsSymmetric(f *testing.F) {
	f.Add("The Cue Room Ltd", "cue room")
	f.Add("Snooker Club", "Ace Snooker Club")
	f.Fuzz(func(t *testing.T, first, second string) {
		assert.Equal(t, venue.AreNamesSimilar(first, second), venue.AreNamesSimilar(second, first))
	})
}
