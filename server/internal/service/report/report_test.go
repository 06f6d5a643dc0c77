package report_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

func TestGetReport_SplitsScansAtLocalMidnightOfYearEnd(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.setLocalTime("2026-12-31 23:50")
	f.earnPoints(mechanic, 10)
	f.setLocalTime("2027-01-01 00:00")
	f.earnPoints(mechanic, 20)
	f.setLocalTime("2027-03-01 12:00")

	january := f.getReport("2027-01-01", "2027-01-31")

	assert.Equal(t, 20, january.PointsIssued)
	assert.Equal(t, 10, january.PreviousPeriod.PointsIssued)
	assert.Equal(t, f.aggregateLedger("2027-01-01", "2027-01-31"), january)
}

func TestGetReport_IssuesScanAndReferralPointsOnly(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic(testdb.WithReferrer(f.createMechanic()))
	f.earnPoints(mechanic, 50)
	f.adjustPoints(mechanic, 1000)
	f.rejectClaim(f.createClaim(mechanic, 500))

	assert.Equal(t, 150, f.getReport("2026-03-10", "2026-03-10").PointsIssued)
}

func TestGetReport_RedeemsPointsOnDayOfPayment(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.earnPoints(mechanic, 600)
	claim := f.createClaim(mechanic, 500)
	f.setLocalTime("2026-03-11 00:10")
	f.payClaim(claim)

	actual := f.getReport("2026-03-11", "2026-03-11")

	assert.Equal(t, 500, actual.PointsRedeemed)
	assert.Zero(t, actual.PreviousPeriod.PointsRedeemed)
}

func TestGetReport_CountsOpenClaimsAsOutstanding(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.adjustPoints(mechanic, 2000)
	f.createClaim(mechanic, 500)
	f.payClaim(f.createClaim(mechanic, 700))

	assert.Equal(t, 1300, f.getReport("2026-03-10", "2026-03-10").PointsOutstanding)
}

func TestGetReport_ExcludesRejectedFromNewMechanics(t *testing.T) {
	f := newFixture(t)
	for _, status := range []model.UserStatus{model.UserActive, model.UserPending, model.UserRejected} {
		f.createMechanic(testdb.WithStatus(status))
	}

	assert.Equal(t, 2, f.getReport("2026-03-10", "2026-03-10").NewMechanicCount)
}

func TestGetReport_IncludesScanThatCommitsAfterMidnight(t *testing.T) {
	f := newFixture(t)
	mechanic, lateCode := f.createMechanic(), testdb.CreateCode(t, f.DB, 50)
	f.setLocalTime("2026-03-31 23:59")
	f.earnPoints(mechanic, 10)
	// The second scan has written its entry of 23:59, but has not committed, when a report runs at 00:01.
	require.NoError(t, f.DB.Transaction(func(tx *gorm.DB) error {
		err := tx.Create(&model.LedgerEntry{
			ID: model.NewID(), UserID: mechanic.ID, Type: model.EntryScan, Points: 50, CreatedAt: f.Clock.Now(),
			CodeID: &lateCode.ID, PartID: new(testdb.CreatePart(t, f.DB).ID),
		}).Error
		f.setLocalTime("2026-04-01 00:01")
		require.Equal(t, 10, f.getReport("2026-03-01", "2026-03-31").PointsIssued)
		return err
	}))
	f.setLocalTime("2026-04-02 09:00")

	march := f.getReport("2026-03-01", "2026-03-31")

	assert.Equal(t, 60, march.PointsIssued)
	assert.Len(t, march.TopParts, 2)
}

func TestGetReport_ReadsStoredTotalsOfClosedPeriods(t *testing.T) {
	f := newFixture(t)
	f.earnPoints(f.createMechanic(), 10)
	f.setLocalTime("2026-04-02 09:00")
	f.getReport("2026-03-01", "2026-03-31")
	require.NoError(t, f.DB.Exec("UPDATE report_day_totals SET issued_points = 11").Error)
	require.NoError(t, f.DB.Exec("UPDATE report_part_month_totals SET points = 12").Error)

	march := f.getReport("2026-03-01", "2026-03-31")

	assert.Equal(t, 11, march.PointsIssued)
	assert.Equal(t, 12, march.TopParts[0].Points)
}

func TestGetReport_FollowsTimeZoneChangedBeforeFirstEntry(t *testing.T) {
	f := newFixture(t)
	f.setLocalTime("2026-04-01 09:00") // Still 31 March in Los Angeles.
	f.getReport("2026-03-01", "2026-03-31")
	require.NoError(t, f.DB.Exec("UPDATE settings SET time_zone = 'America/Los_Angeles'").Error)
	f.earnPoints(f.createMechanic(), 10)
	f.setLocalTime("2026-04-03 09:00")

	march := f.getReport("2026-03-01", "2026-03-31")

	assert.Equal(t, 10, march.PointsIssued)
	assert.Len(t, march.TopParts, 1)
}

func TestGetReport_StoresTotalsOnceForConcurrentRequests(t *testing.T) {
	for _, table := range []string{"report_day_totals", "report_closed_months"} {
		t.Run(table, func(t *testing.T) {
			f := newFixture(t)
			f.earnPoints(f.createMechanic(), 10)
			f.setLocalTime("2026-04-02 09:00")
			dates := f.parseDates("2026-03-01", "2026-03-31")
			blockInserts := func(tx *gorm.DB) error { return tx.Exec("LOCK TABLE " + table + " IN SHARE MODE").Error }

			var actual [2]api.Report
			errs := testdb.RunBehindLock(t, f.DB, blockInserts, 2, func(index int) (err error) {
				actual[index], err = f.service.GetReport(t.Context(), dates)
				return err
			})

			require.NoError(t, errors.Join(errs...))
			expected := f.aggregateLedger("2026-03-01", "2026-03-31")
			assert.Equal(t, [2]api.Report{expected, expected}, actual)
		})
	}
}
