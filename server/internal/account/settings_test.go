package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/account"
	"framecall/server/internal/apitest"
)

// putSettings uploads settings with the given speech rate, and returns the stored settings.
func putSettings(user *apitest.User, speechRate float64, updatedAt time.Time) account.Settings {
	return apitest.Decode[account.Settings](user.Put("/me/settings", newSettings(speechRate, updatedAt)).RequireStatus(http.StatusOK))
}

func newSettings(speechRate float64, updatedAt time.Time) account.Settings {
	return account.Settings{SpeechRate: speechRate, Units: "mi", Language: "de", UpdatedAt: updatedAt}
}

func TestSettingsReachAnotherDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, now := server.CreateUser("Alex"), server.Clock.Now()
	cursor := alex.PullChanges("").Cursor

	putSettings(alex, 1.5, now)

	assert.Equal(t, new(newSettings(1.5, now)), alex.PullChanges(cursor).User.Settings)
}

func TestOlderSettingsAreAnsweredWithTheStoredOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, now := server.CreateUser("Alex"), server.Clock.Now()
	putSettings(alex, 1.5, now)

	assert.Equal(t, newSettings(1.5, now), putSettings(alex, 0.5, now.Add(-time.Second)))
}

func TestClockAYearAheadDoesNotFreezeSettings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alex, now := server.CreateUser("Alex"), server.Clock.Now()
	putSettings(alex, 1.5, now.AddDate(1, 0, 0))

	assert.Equal(t, newSettings(0.5, now.Add(time.Second)), putSettings(alex, 0.5, now.Add(time.Second)))
}
