package account

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/testdb"
)

func (f fixture) insertReferralBonus(referred model.User, points int) {
	f.t.Helper()
	const statement = `
		INSERT INTO ledger_entries (id, user_id, created_at, points, balance_after, type, referred_user_id)
		VALUES (?, ?, ?, ?, ?, 'referral', ?)`
	err := f.db.Exec(statement, model.NewID(), referred.ReferredBy, f.now(), points, points, referred.ID).Error
	require.NoError(f.t, err)
}

func TestListReferrals_ReportsProgress(t *testing.T) {
	f, referrer := newFixtureWithMechanic(t)
	createReferral := func(name string, status model.UserStatus) model.User {
		return testdb.CreateMechanic(t, f.db, testdb.WithReferrer(referrer), testdb.WithName(name), testdb.WithStatus(status))
	}
	for _, status := range undeletedStatuses {
		createReferral(string(status), status)
	}
	f.insertReferralBonus(createReferral("paid", model.UserActive), 100)
	require.NoError(t, f.db.Exec("UPDATE users SET previous_account_id = ? WHERE id = ?",
		referrer.ID, createReferral("returning", model.UserActive).ID).Error)
	require.NoError(t, f.db.Exec("UPDATE users SET scan_count = 1 WHERE id = ?",
		createReferral("scanned without bonus", model.UserActive).ID).Error)

	page, err := f.ListReferrals(t.Context(), referrer.ID, pagination.Request{})

	require.NoError(t, err)
	actual := map[string]api.ReferralProgress{}
	for _, referral := range page.Items {
		actual[referral.Name] = referral.Progress
	}
	assert.Equal(t, map[string]api.ReferralProgress{
		"pending":               api.ReferralProgressAwaitingApproval,
		"active":                api.ReferralProgressAwaitingFirstScan,
		"suspended":             api.ReferralProgressAwaitingFirstScan,
		"paid":                  api.ReferralProgressBonusPaid,
		"rejected":              api.ReferralProgressNotEligible,
		"returning":             api.ReferralProgressNotEligible,
		"scanned without bonus": api.ReferralProgressNotEligible,
	}, actual)
}

func TestGetReferralTotals_SumsBonusesAsPaid(t *testing.T) {
	f, referrer := newFixtureWithMechanic(t)
	unpaidReferral := testdb.CreateMechanic(t, f.db, testdb.WithReferrer(referrer))
	f.insertReferralBonus(testdb.CreateMechanic(t, f.db, testdb.WithReferrer(referrer)), 100)
	f.insertReferralBonus(testdb.CreateMechanic(t, f.db, testdb.WithReferrer(referrer)), 150)
	f.insertReferralBonus(testdb.CreateMechanic(t, f.db, testdb.WithReferrer(unpaidReferral)), 100)

	actual, err := f.GetReferralTotals(t.Context(), referrer.ID)

	require.NoError(t, err)
	assert.Equal(t, ReferralTotals{ReferredCount: 3, BonusPaidCount: 2, TotalBonusPoints: 250}, actual)
}
