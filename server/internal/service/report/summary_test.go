package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

func (f fixture) getSummary() api.Summary {
	summary, err := f.service.GetSummary(f.t.Context())
	require.NoError(f.t, err)
	return summary
}

func TestGetSummary_CountsPendingRegistrations(t *testing.T) {
	f := newFixture(t)
	f.createMechanic(testdb.WithStatus(model.UserPending))
	f.Clock.Advance(time.Hour)
	f.createMechanic(testdb.WithStatus(model.UserPending))
	f.createMechanic()

	summary := f.getSummary()

	assert.Equal(t, 2, summary.PendingRegistrationCount)
	assert.Equal(t, &testdb.StartTime, summary.OldestPendingAt)
}

func TestGetSummary_SumsOpenClaims(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.adjustPoints(mechanic, 2000)
	f.createClaim(mechanic, 500)
	f.createClaim(mechanic, 600)
	f.payClaim(f.createClaim(mechanic, 700))

	summary := f.getSummary()

	assert.Equal(t, 2, summary.OpenClaimCount)
	assert.Equal(t, 1100, summary.OpenClaimPoints)
}

func TestGetSummary_CountsOpenAlertsAndThoseOfToday(t *testing.T) {
	f := newFixture(t)
	for _, localTime := range []string{"2026-03-10 23:50", "2026-03-11 00:10"} {
		f.setLocalTime(localTime)
		testdb.RequireRefusal(t, f.scanToken(f.createMechanic(), "AAAAAAAAAAAAAAAA"), api.ErrorCodeUnknown)
	}

	summary := f.getSummary()

	assert.Equal(t, 2, summary.OpenFraudAlertCount)
	assert.Equal(t, 1, summary.TodayFraudAlertCount)
}

func TestGetSummary_CountsScansOfLastSevenLocalDays(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	for _, localTime := range []string{"03-04 23:50", "03-05 00:10", "03-10 23:50", "03-11 00:00", "03-11 00:10"} {
		f.setLocalTime("2026-" + localTime)
		f.earnPoints(mechanic, 10)
	}

	summary := f.getSummary()

	assert.Equal(t, []int{1, 0, 0, 0, 0, 1, 2}, listScanCounts(summary.ScansPerDay))
	assert.Equal(t, 2, summary.TodayScanCount)
}

func TestGetSummary_MarksCompletedFirstSteps(t *testing.T) {
	f := newFixture(t)
	f.createMechanic()
	assert.Equal(t, api.FirstSteps{HasMechanic: true}, f.getSummary().FirstSteps)

	testdb.CreateCode(t, f.DB, 10)
	assert.Equal(t, api.FirstSteps{HasMechanic: true, HasBatch: true}, f.getSummary().FirstSteps)

	require.NoError(t, f.DB.Exec("UPDATE settings SET support_phone = '02026123456'").Error)
	assert.True(t, f.getSummary().FirstSteps.HasSupportPhone)
}
