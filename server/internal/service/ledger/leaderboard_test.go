package ledger_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/model"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

var periods = []ledger.Period{ledger.PeriodMonth, ledger.PeriodAllTime}

// formatLeaderboard returns the rank, name and points of each entry.
func (f *fixture) formatLeaderboard(period ledger.Period) []string {
	var rows []string
	for _, entry := range f.getLeaderboard(f.admin, period).Entries {
		rows = append(rows, fmt.Sprintf("%d %s %d", entry.Rank, entry.Name, entry.Points))
	}
	return rows
}

func (f *fixture) assertLeaderboards(expected ...string) {
	for _, period := range periods {
		assert.Equal(f.t, expected, f.formatLeaderboard(period), period)
	}
}

func TestGetLeaderboard_GivesTieToEarlierTotal(t *testing.T) {
	f := newFixture(t)
	ravi := f.createMechanicWithPoints(30, testdb.WithName("Ravi"))
	f.clock.Advance(time.Minute)
	f.createMechanicWithPoints(50, testdb.WithName("Anil"))
	f.clock.Advance(time.Minute)

	f.earnPoints(ravi, 20)

	f.assertLeaderboards("1 Anil 50", "2 Ravi 50")
}

func TestGetLeaderboard_IgnoresClaimsAndAdjustments(t *testing.T) {
	f := newFixture(t)
	anil := f.createMechanicWithPoints(600, testdb.WithName("Anil"))
	f.clock.Advance(time.Minute)
	ravi := f.createMechanicWithPoints(600, testdb.WithName("Ravi"))
	f.clock.Advance(time.Minute)

	f.createClaim(anil, 500)
	require.NoError(t, f.adjustPoints(ravi, 900))

	f.assertLeaderboards("1 Anil 600", "2 Ravi 600")
}

func TestGetLeaderboard_ListsActiveMechanicsWithPoints(t *testing.T) {
	f := newFixture(t)
	f.createMechanic()
	f.createMechanicWithPoints(10, testdb.WithName("Ravi"))
	f.setStatus(f.createMechanicWithPoints(20), model.UserSuspended)
	f.deleteAccount(f.createMechanicWithPoints(30))

	f.assertLeaderboards("1 Ravi 10")
}

func TestGetLeaderboard_OmitsOwnEntryOfUnrankedUser(t *testing.T) {
	f := newFixture(t)
	suspendedMechanic := f.createMechanicWithPoints(20)
	f.setStatus(suspendedMechanic, model.UserSuspended)

	for _, period := range periods {
		for _, user := range []model.User{f.admin, f.createMechanic(), suspendedMechanic} {
			assert.Nil(t, f.getLeaderboard(user, period).CurrentUserEntry)
		}
	}
}

func TestGetLeaderboard_ReturnsPointsThatPassNextRank(t *testing.T) {
	f := newFixture(t)
	first, second := f.createMechanicWithPoints(80), f.createMechanicWithPoints(50)

	assert.Nil(t, f.getLeaderboard(first, ledger.PeriodMonth).CurrentUserEntry.PointsToNextRank)
	assert.Equal(t, new(31), f.getLeaderboard(second, ledger.PeriodMonth).CurrentUserEntry.PointsToNextRank)
}

func TestGetLeaderboard_ReturnsOwnEntryOutsideTopFifty(t *testing.T) {
	f := newFixture(t)
	for index := range 52 {
		f.createMechanicWithPoints(20 + index)
	}
	mechanic := f.createMechanicWithPoints(15)
	expected := &ledger.LeaderboardEntry{
		Rank: 53, UserID: mechanic.ID, Name: mechanic.Name, City: mechanic.City, Points: 15, PointsToNextRank: new(6),
	}

	for _, period := range periods {
		leaderboard := f.getLeaderboard(mechanic, period)

		assert.Len(t, leaderboard.Entries, 50)
		assert.Equal(t, expected, leaderboard.CurrentUserEntry)
	}
}
