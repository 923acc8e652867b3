package record_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"framecall/server/internal/apitest"
	"framecall/server/internal/record"
)

// device follows the client's side of the sync protocol, for breaks.
type device struct {
	user       *apitest.User
	clockSkew  time.Duration
	cursor     string
	breaks     map[uuid.UUID]record.BreakRecord
	pendingIDs map[uuid.UUID]bool
}

func (d *device) saveBreak(edited record.BreakRecord, now time.Time) {
	edited.UpdatedAt = now.Add(d.clockSkew)
	if previous := d.breaks[edited.ID].UpdatedAt; !edited.UpdatedAt.After(previous) {
		edited.UpdatedAt = previous.Add(time.Millisecond)
	}
	d.breaks[edited.ID], d.pendingIDs[edited.ID] = edited, true
}

func (d *device) pushBreaks(isResponseLost bool) {
	pending := []any{}
	for id := range d.pendingIDs {
		pending = append(pending, d.breaks[id])
	}
	results := d.user.UploadBreaks(pending...)
	if isResponseLost {
		return
	}
	for _, result := range results {
		delete(d.pendingIDs, result.ID)
		if result.Stored != nil {
			d.breaks[result.ID] = *result.Stored
		}
	}
}

func (d *device) pullBreaks() {
	changes := d.user.PullChanges(d.cursor)
	for _, stored := range changes.Breaks {
		if !d.pendingIDs[stored.ID] {
			d.breaks[stored.ID] = stored
		}
	}
	d.cursor = changes.Cursor
}

type simulation struct {
	random  *rand.Rand
	devices []*device
	ids     []uuid.UUID
	// isDeletedByID has an entry for each break that any device has created.
	isDeletedByID map[uuid.UUID]bool
}

func newSimulation(seed uint64, user *apitest.User) *simulation {
	result := &simulation{random: rand.New(rand.NewPCG(seed, 0)), isDeletedByID: map[uuid.UUID]bool{}}
	for _, clockSkew := range []time.Duration{0, -time.Minute, 365 * 24 * time.Hour} {
		result.devices = append(result.devices, &device{
			user: user, clockSkew: clockSkew, breaks: map[uuid.UUID]record.BreakRecord{}, pendingIDs: map[uuid.UUID]bool{},
		})
	}
	for range 8 {
		result.ids = append(result.ids, uuid.New())
	}
	return result
}

func (s *simulation) runStep(now time.Time) {
	device := s.devices[s.random.IntN(len(s.devices))]
	id := s.ids[s.random.IntN(len(s.ids))]
	switch percentile := s.random.IntN(100); {
	case percentile < 30:
		device.pushBreaks(s.random.IntN(3) == 0)
	case percentile < 50 || device.breaks[id].Deleted:
		device.pullBreaks()
	case percentile < 54:
		device.saveBreak(record.BreakRecord{Metadata: apitest.NewTombstone(id, now)}, now)
		s.isDeletedByID[id] = true
	default:
		edited := apitest.NewBreak(1+s.random.IntN(147), now)
		edited.ID = id
		device.saveBreak(edited, now)
		if _, isKnown := s.isDeletedByID[id]; !isKnown {
			s.isDeletedByID[id] = false
		}
	}
}

func TestDevicesWithSkewedClocksAndLostResponsesConverge(t *testing.T) {
	t.Parallel()
	for seed := range uint64(4) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			server, alex, _ := startWithUser(t)
			simulation := newSimulation(seed, alex)

			for range 120 {
				server.Clock.Advance(time.Duration(simulation.random.IntN(3)) * time.Second)
				simulation.runStep(server.Clock.Now())
			}
			for _, device := range simulation.devices {
				device.pushBreaks(false)
			}

			storedByID, isDeletedByID := map[uuid.UUID]record.BreakRecord{}, map[uuid.UUID]bool{}
			for _, stored := range alex.PullChanges("").Breaks {
				storedByID[stored.ID], isDeletedByID[stored.ID] = stored, stored.Deleted
			}
			assert.Equal(t, simulation.isDeletedByID, isDeletedByID)
			for _, device := range simulation.devices {
				device.pullBreaks()
				assert.Equal(t, storedByID, device.breaks)
			}
		})
	}
}
