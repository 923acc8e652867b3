package account

import (
	"context"
	"math"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"framecall/server/internal/apperror"
	"framecall/server/internal/database"
	"framecall/server/internal/geo"
)

const (
	minDisplayNameLength = 2
	// A grid cell is 2.2 km from south to north, and as wide at latitude 48.
	areaLatStep = 0.02
	areaLngStep = 0.03
)

var (
	errInvalidDisplayName = apperror.NewInvalidField("displayName",
		"displayName must have at least 2 characters besides surrounding spaces, and no control characters")
	errUnknownHomeVenue = apperror.NewInvalidField("homeVenueId", "homeVenueId is not the ID of a venue")
)

// Profile is an update to a user's profile. An unspecified nullable field keeps
// its stored value, and a null one clears it.
type Profile struct {
	DisplayName string
	Country     string
	Skill       string
	OpenToPlay  bool
	HomeVenueID nullable.Nullable[uuid.UUID]
	Area        nullable.Nullable[geo.Point]
}

// UpdateProfile stores profile and returns the updated user.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, profile Profile) (User, error) {
	profile.DisplayName = strings.TrimSpace(profile.DisplayName)
	if !isValidDisplayName(profile.DisplayName) {
		return User{}, errInvalidDisplayName
	}
	user, err := s.updateUser(ctx, userID, func(user *User) bool {
		profile.applyTo(user)
		return true
	})
	if database.IsForeignKeyViolation(err) {
		return User{}, errUnknownHomeVenue
	}
	return user, err
}

func isValidDisplayName(name string) bool {
	return utf8.RuneCountInString(name) >= minDisplayNameLength && !strings.ContainsFunc(name, unicode.IsControl)
}

func (p Profile) applyTo(user *User) {
	user.DisplayName = &p.DisplayName
	user.Country = &p.Country
	user.Skill = &p.Skill
	user.OpenToPlay = p.OpenToPlay

	switch {
	case p.HomeVenueID.IsNull():
		user.HomeVenueID = nil
	case p.HomeVenueID.IsSpecified():
		user.HomeVenueID = new(p.HomeVenueID.MustGet())
	}

	switch {
	case p.Area.IsNull():
		user.AreaLat, user.AreaLng = nil, nil
	case p.Area.IsSpecified():
		area := p.Area.MustGet()
		user.AreaLat = new(snapToGrid(area.Lat, areaLatStep))
		user.AreaLng = new(snapToGrid(area.Lng, areaLngStep))
	}
}

// snapToGrid returns the multiple of step nearest to degrees, with two decimals.
// A player's exact position is never stored.
func snapToGrid(degrees, step float64) float64 {
	return math.Round(math.Round(degrees/step)*step*100) / 100
}
