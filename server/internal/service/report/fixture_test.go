package report_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/model"
	"pinion/internal/service/ledger"
	"pinion/internal/service/report"
	"pinion/internal/testdb"
)

// fixture writes the ledger through the real services.
type fixture struct {
	*apitest.Server
	t       *testing.T
	service *report.Service
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	testdb.CreateAdmin(t, server.DB)
	return fixture{Server: server, t: t, service: server.App.Reports}
}

// setLocalTime moves the clock to a time in Asia/Kolkata, the default time zone, such as "2026-03-10 23:50".
func (f fixture) setLocalTime(localTime string) {
	parsed, err := time.Parse("2006-01-02 15:04 -07:00", localTime+" +05:30")
	require.NoError(f.t, err)
	f.Clock.Set(parsed)
}

func (f fixture) parseDates(from, to string) report.DateRange {
	fromDate, err := time.Parse(time.DateOnly, from)
	require.NoError(f.t, err)
	toDate, err := time.Parse(time.DateOnly, to)
	require.NoError(f.t, err)
	return report.DateRange{From: fromDate, To: toDate}
}

func (f fixture) createMechanic(overrides ...func(*model.User)) model.User {
	setCreationTime := func(user *model.User) { user.CreatedAt = f.Clock.Now() }
	return testdb.CreateMechanic(f.t, f.DB, append(overrides, setCreationTime)...)
}

func (f fixture) scanToken(mechanic model.User, token string) error {
	_, err := f.App.Ledger.ClaimCode(f.t.Context(), ledger.ScanRequest{MechanicID: mechanic.ID, Token: &token})
	return err
}

func (f fixture) earnPoints(mechanic model.User, points int) {
	require.NoError(f.t, f.scanToken(mechanic, testdb.CreateCode(f.t, f.DB, points).Token))
}

func (f fixture) adjustPoints(mechanic model.User, points int) {
	request := ledger.AdjustmentRequest{MechanicID: mechanic.ID, Points: points, Reason: "Correction"}
	_, err := f.App.Ledger.AdjustPoints(f.t.Context(), request)
	require.NoError(f.t, err)
}

func (f fixture) createClaim(mechanic model.User, points int) model.Claim {
	claim, err := f.App.Ledger.CreateClaim(f.t.Context(), mechanic.ID, points, nil)
	require.NoError(f.t, err)
	return claim
}

func (f fixture) payClaim(claim model.Claim) {
	_, err := f.App.Ledger.PayClaim(f.t.Context(), claim.ID, "Cash")
	require.NoError(f.t, err)
}

func (f fixture) rejectClaim(claim model.Claim) {
	_, err := f.App.Ledger.RejectClaim(f.t.Context(), claim.ID, "Duplicate")
	require.NoError(f.t, err)
}

func (f fixture) getReport(from, to string) api.Report {
	result, err := f.service.GetReport(f.t.Context(), f.parseDates(from, to))
	require.NoError(f.t, err)
	return result
}

func listScanCounts(days []api.DailyScanCount) []int {
	scanCounts := make([]int, len(days))
	for index, day := range days {
		scanCounts[index] = day.ScanCount
	}
	return scanCounts
}
