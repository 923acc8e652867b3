package conflict_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"framecall/server/internal/conflict"
)

func TestNext(t *testing.T) {
	now := time.Date(2026, time.June, 15, 12, 0, 0, 0, time.UTC)
	nextMinute, nextYear := now.Add(time.Minute), now.AddDate(1, 0, 0)
	testCases := map[string]struct {
		stored    conflict.Version
		submitted time.Time
		// expected is nil if the stored copy wins.
		expected *conflict.Version
	}{
		"a first upload wins":                  {conflict.Version{}, now, &conflict.Version{UpdatedAt: now}},
		"an older upload loses":                {conflict.Version{UpdatedAt: nextMinute}, now, nil},
		"a tie loses":                          {conflict.Version{UpdatedAt: now}, now, nil},
		"microseconds break no tie":            {conflict.Version{UpdatedAt: now}, now.Add(time.Microsecond), nil},
		"a small skew is kept":                 {conflict.Version{}, nextMinute, &conflict.Version{UpdatedAt: nextMinute}},
		"a large skew is clamped":              {conflict.Version{}, nextYear, &conflict.Version{UpdatedAt: now, ClampedFrom: &nextYear}},
		"a clamped time wins only once":        {conflict.Version{ClampedFrom: &nextYear}, nextYear, nil},
		"a late retry of a clamped time loses": {conflict.Version{UpdatedAt: now, ClampedFrom: &nextMinute}, nextMinute, nil},
		"a clamped time follows the stored one": {
			conflict.Version{UpdatedAt: nextMinute}, nextYear,
			&conflict.Version{UpdatedAt: nextMinute.Add(time.Millisecond), ClampedFrom: &nextYear},
		},
	}

	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			var actual *conflict.Version
			if next, isNewer := testCase.stored.Next(testCase.submitted, now); isNewer {
				actual = &next
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
