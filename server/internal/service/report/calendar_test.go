package report

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGetDayStart_IsFirstInstantOfDateUnderDaylightSavingTime(t *testing.T) {
	// These zones change their clocks at midnight.
	for _, zoneName := range []string{"America/Santiago", "America/Havana", "Africa/Cairo", "Asia/Beirut"} {
		location, err := time.LoadLocation(zoneName)
		require.NoError(t, err)

		for date := time.Date(2025, 1, 1, 0, 0, 0, 0, time.UTC); date.Year() == 2025; date = date.AddDate(0, 0, 1) {
			start := calendar{location: location}.getDayStart(date)

			assert.Equal(t, date.Day(), start.Day(), start)
			assert.NotEqual(t, date.Day(), start.Add(-time.Second).Day(), start)
		}
	}
}
