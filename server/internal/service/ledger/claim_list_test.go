package ledger_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func (f *fixture) listClaims(filter ledger.ClaimFilter) []ledger.ClaimDetail {
	var claims []ledger.ClaimDetail
	request := pagination.Request{Limit: new(1)}
	for {
		page, err := f.service.ListClaims(f.t.Context(), filter, request)
		require.NoError(f.t, err)
		claims = append(claims, page.Items...)
		if request.Cursor = page.NextCursor; request.Cursor == nil {
			return claims
		}
	}
}

func (f *fixture) listClaimantNames(filter ledger.ClaimFilter) []string {
	var names []string
	for _, claim := range f.listClaims(filter) {
		names = append(names, claim.Mechanic.Name)
	}
	return names
}

func (f *fixture) createClaimOf(name string) model.Claim {
	f.clock.Advance(time.Minute)
	return f.createClaim(f.createMechanicWithPoints(500, testdb.WithName(name)), 500)
}

func TestListClaims_OrdersByStatus(t *testing.T) {
	f := newFixture(t)
	claims := []model.Claim{f.createClaimOf("A"), f.createClaimOf("B"), f.createClaimOf("C"), f.createClaimOf("D")}
	for _, claim := range []model.Claim{claims[1], claims[0]} {
		f.clock.Advance(time.Minute)
		_, err := f.service.PayClaim(t.Context(), claim.ID, "")
		require.NoError(t, err)
	}

	assert.Equal(t, []string{"C", "D"}, f.listClaimantNames(ledger.ClaimFilter{Status: model.ClaimOpen}))
	assert.Equal(t, []string{"A", "B"}, f.listClaimantNames(ledger.ClaimFilter{Status: model.ClaimPaid}))
	assert.Equal(t, []string{"D", "C", "B", "A"}, f.listClaimantNames(ledger.ClaimFilter{}))
}

func TestListClaims_FiltersByMechanic(t *testing.T) {
	f := newFixture(t)
	claim := f.createClaimOf("Ravi")
	f.createClaimOf("Anil")

	assert.Equal(t, []string{"Ravi"}, f.listClaimantNames(ledger.ClaimFilter{MechanicID: &claim.UserID}))
}

func TestListClaims_SearchesClaimantLiterally(t *testing.T) {
	f := newFixture(t)
	f.createClaimOf("Ravi Kumar")
	f.createClaimOf("100% Anil")

	assert.Equal(t, []string{"Ravi Kumar"}, f.listClaimantNames(ledger.ClaimFilter{SearchQuery: " pune  RAVI"}))
	assert.Equal(t, []string{"100% Anil"}, f.listClaimantNames(ledger.ClaimFilter{SearchQuery: "%"}))
}

func TestListClaims_CountsRepeatClaimForBothMechanics(t *testing.T) {
	f := newFixture(t)
	first, second := f.createMechanic(), f.createMechanicWithPoints(500)
	require.Error(t, f.scanCode(second, f.earnPoints(first, 500)))
	require.Error(t, f.scanPayload(second, "foreign"))
	f.createClaim(first, 500)
	f.createClaim(second, 500)

	claims := f.listClaims(ledger.ClaimFilter{Status: model.ClaimOpen})

	assert.Equal(t, 1, claims[0].OpenAlertCount)
	assert.Equal(t, 2, claims[1].OpenAlertCount)
}

func TestListClaims_FlagsChangesOfLastWeek(t *testing.T) {
	f := newFixture(t)
	sixDaysAgo, eightDaysAgo := testdb.StartTime.AddDate(0, 0, -6), testdb.StartTime.AddDate(0, 0, -8)
	f.createClaim(f.createMechanicWithPoints(500, func(user *model.User) { user.PINChangedAt = &sixDaysAgo }), 500)
	f.createClaim(f.createMechanicWithPoints(500, func(user *model.User) {
		user.PINChangedAt, user.UPIChangedAt = &eightDaysAgo, &sixDaysAgo
	}), 500)

	claims := f.listClaims(ledger.ClaimFilter{Status: model.ClaimOpen})

	assert.True(t, claims[0].HasRecentPINChange)
	assert.False(t, claims[0].HasRecentUPIChange)
	assert.False(t, claims[1].HasRecentPINChange)
	assert.True(t, claims[1].HasRecentUPIChange)
}
