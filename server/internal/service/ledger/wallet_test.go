package ledger_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func TestGetWallet_ReturnsTotals(t *testing.T) {
	f := newFixture(t)
	f.setLocalTime("2026-02-10 12:00")
	mechanic := f.createMechanicWithPoints(600)
	f.setLocalTime("2026-03-10 12:00")
	f.createMechanicWithPoints(80)
	f.earnPoints(mechanic, 50)
	f.createClaim(mechanic, 500)

	assert.Equal(t, ledger.Wallet{
		Balance: 150, MonthPoints: 50, StreakMonths: 2, Rank: new(2),
		EarnedPoints: 650, ScanCount: 2, OpenClaimCount: 1, OpenClaimPoints: 500,
	}, f.getWallet(mechanic))
}

func TestGetWallet_RejectsAdmin(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.GetWallet(t.Context(), f.admin.ID)

	testdb.RequireRefusal(t, err, api.ErrorCodeNotFound)
}

func TestGetWallet_CountsStreak(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		scanMonths []string
		expected   int
	}{
		"no scan":                    {nil, 0},
		"ends with current month":    {[]string{"2026-02", "2026-03"}, 2},
		"ends with previous month":   {[]string{"2025-12", "2026-01", "2026-02"}, 3},
		"ends before previous month": {[]string{"2025-12", "2026-01"}, 0},
		"restarts after a gap":       {[]string{"2025-12", "2026-01", "2026-03"}, 1},
	} {
		mechanic := f.createMechanic()
		for _, month := range testCase.scanMonths {
			f.setLocalTime(month + "-15 12:00")
			f.earnPoints(mechanic, 10)
		}
		f.setLocalTime("2026-03-31 12:00")

		assert.Equal(t, testCase.expected, f.getWallet(mechanic).StreakMonths, name)
	}
}

func TestGetWallet_CountsReferralBonusInMonthPointsButNotStreak(t *testing.T) {
	f := newFixture(t)
	referrer := f.createMechanic()

	f.createMechanicWithPoints(50, testdb.WithReferrer(referrer))

	assert.Equal(t, ledger.Wallet{Balance: 100, MonthPoints: 100, Rank: new(1), EarnedPoints: 100}, f.getWallet(referrer))
}

func TestMonthTotals_SplitAtLocalMidnight(t *testing.T) {
	for name, testCase := range map[string]struct{ timeZone, midnight string }{
		"month end":             {"Asia/Kolkata", "2026-04-01T00:00:00+05:30"},
		"year end":              {"Asia/Kolkata", "2027-01-01T00:00:00+05:30"},
		"year end, west of UTC": {"America/New_York", "2027-01-01T00:00:00-05:00"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.executeSQL("UPDATE settings SET time_zone = ?", testCase.timeZone)
			midnight, err := time.Parse(time.RFC3339, testCase.midnight)
			require.NoError(t, err)

			f.clock.Set(midnight.Add(-10 * time.Minute))
			f.createMechanicWithPoints(90, testdb.WithName("Anil"))
			mechanic := f.createMechanicWithPoints(50, testdb.WithName("Ravi"))
			assert.Equal(t, ledger.Wallet{
				Balance: 50, MonthPoints: 50, StreakMonths: 1, Rank: new(2), EarnedPoints: 50, ScanCount: 1,
			}, f.getWallet(mechanic))
			assert.Equal(t, []string{"1 Anil 90", "2 Ravi 50"}, f.formatLeaderboard(ledger.PeriodMonth))

			f.clock.Set(midnight.Add(10 * time.Minute))
			f.earnPoints(mechanic, 20)
			assert.Equal(t, ledger.Wallet{
				Balance: 70, MonthPoints: 20, StreakMonths: 2, Rank: new(1), EarnedPoints: 70, ScanCount: 2,
			}, f.getWallet(mechanic))
			assert.Equal(t, []string{"1 Ravi 20"}, f.formatLeaderboard(ledger.PeriodMonth))
			assert.Equal(t, []string{"1 Anil 90", "2 Ravi 70"}, f.formatLeaderboard(ledger.PeriodAllTime))
			assert.Empty(t, f.listMismatches())
		})
	}
}
