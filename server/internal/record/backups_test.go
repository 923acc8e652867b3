package record_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/api/openapi"
	"framecall/server/internal/apitest"
	"framecall/server/internal/record"
)

func putBackup(user *apitest.User, deviceID uuid.UUID, match record.ActiveMatch) openapi.ActiveMatchBackup {
	user.Put("/sync/active-matches/"+deviceID.String(), match).RequireStatus(http.StatusNoContent)
	return openapi.ActiveMatchBackup{DeviceID: deviceID, Match: match}
}

func deleteBackup(user *apitest.User, deviceID uuid.UUID) {
	user.Delete("/sync/active-matches/" + deviceID.String()).RequireStatus(http.StatusNoContent)
}

func listBackups(user *apitest.User) []openapi.ActiveMatchBackup {
	return apitest.Decode[openapi.ActiveMatchList](user.Get("/sync/active-matches").RequireStatus(http.StatusOK)).Backups
}

func TestBackupsAreListedNewestFirst(t *testing.T) {
	_, alex, now := startWithUser(t)
	newer := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))
	older := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now.Add(-time.Hour)))

	assert.Equal(t, []openapi.ActiveMatchBackup{newer, older}, listBackups(alex))
}

func TestDeviceHasOneBackup(t *testing.T) {
	_, alex, now := startWithUser(t)
	first := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))

	second := putBackup(alex, first.DeviceID, apitest.NewActiveMatch(now))

	assert.Equal(t, []openapi.ActiveMatchBackup{second}, listBackups(alex))
}

func TestOlderStateOfAMatchDoesNotReplaceItsBackup(t *testing.T) {
	_, alex, now := startWithUser(t)
	current := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))
	stale := current.Match
	stale.UpdatedAt = now.Add(-time.Minute)

	putBackup(alex, current.DeviceID, stale)

	assert.Equal(t, []openapi.ActiveMatchBackup{current}, listBackups(alex))
}

func TestSavingAMatchClearsItsBackup(t *testing.T) {
	_, alex, now := startWithUser(t)
	saved := apitest.NewMatch(3, now)
	saved.ID = putBackup(alex, uuid.New(), apitest.NewActiveMatch(now)).Match.ID

	alex.UploadMatches(saved)

	assert.Empty(t, listBackups(alex))
}

func TestStaleBackupNeverReplacesASavedMatch(t *testing.T) {
	_, alex, now := startWithUser(t)
	saved, stale := apitest.NewMatch(5, now), apitest.NewActiveMatch(now.Add(time.Minute))
	stale.ID = saved.ID
	alex.UploadMatches(saved)

	putBackup(alex, uuid.New(), stale)

	assert.Empty(t, listBackups(alex))
	assert.Equal(t, []record.MatchRecord{saved}, alex.PullChanges("").Matches)
}

func TestDiscardClearsOnlyThatDevicesBackup(t *testing.T) {
	_, alex, now := startWithUser(t)
	discarded := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))
	kept := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))

	deleteBackup(alex, discarded.DeviceID)

	assert.Equal(t, []openapi.ActiveMatchBackup{kept}, listBackups(alex))
}

func TestReusedDeviceIDDoesNotReachAnotherUsersBackup(t *testing.T) {
	server, alex, now := startWithUser(t)
	jo := server.CreateUser("Jo")
	backup := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))

	putBackup(jo, backup.DeviceID, apitest.NewActiveMatch(now))
	deleteBackup(jo, backup.DeviceID)

	assert.Empty(t, listBackups(jo))
	assert.Equal(t, []openapi.ActiveMatchBackup{backup}, listBackups(alex))
}

func TestEleventhDeviceReplacesTheOldestBackup(t *testing.T) {
	server, alex, now := startWithUser(t)
	oldest := putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))
	server.Clock.Advance(time.Minute)

	for range 10 {
		putBackup(alex, uuid.New(), apitest.NewActiveMatch(now))
	}

	backups := listBackups(alex)
	assert.Len(t, backups, 10)
	assert.NotContains(t, backups, oldest)
}
