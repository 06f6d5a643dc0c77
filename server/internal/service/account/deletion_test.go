package account

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

func buildOpenClaim(mechanic model.User) *model.Claim {
	return &model.Claim{
		ID: model.NewID(), UserID: mechanic.ID, Points: 500, Status: model.ClaimOpen, CreatedAt: testdb.StartTime,
	}
}

func (f fixture) deleteMechanic(mechanic model.User) {
	f.t.Helper()
	require.NoError(f.t, f.DeleteAccount(f.t.Context(), mechanic, correctAttempt))
}

// dumpTables returns every row of every table as text.
func (f fixture) dumpTables() string {
	f.t.Helper()
	var dump string
	require.NoError(f.t, f.db.Raw("SELECT schema_to_xml('public', false, false, '')::text").Scan(&dump).Error)
	return dump
}

func TestDeleteAccount_LeavesPersonalValuesInNoTable(t *testing.T) {
	f := newFixture(t)
	testdb.CreateMechanic(t, f.db, func(user *model.User) { user.Role, user.City = model.RoleAdmin, nil })
	input := buildRegistration(mechanicMobile)
	input.PushToken = "phone-1"
	mechanic := f.registerUser(input)
	_, err := f.ApproveMechanic(t.Context(), mechanic.ID)
	require.NoError(t, err)
	mechanic = f.saveUPIID(mechanic, "ravi@examplebank")
	claim := buildOpenClaim(mechanic)
	claim.Status, claim.SettledAt, claim.UPIID = model.ClaimPaid, new(f.now()), mechanic.UPIID
	claim.Note = new("Paid to " + input.Name)
	require.NoError(t, f.db.Create(claim).Error)
	require.NoError(t, f.db.Exec(`
		INSERT INTO fraud_alerts (id, user_id, type, status, payload, occurrence_count, created_at, last_occurred_at)
		VALUES (?, ?, 'unknown_code', 'open', ?, 1, now(), now())`,
		model.NewID(), mechanic.ID, "upi://pay?pa="+*mechanic.UPIID).Error)
	dumpBefore := f.dumpTables()

	f.deleteMechanic(mechanic)

	dumpAfter := f.dumpTables()
	for _, value := range []string{
		input.Name, input.Mobile, input.ShopName, input.City, input.PushToken, *mechanic.UPIID, mechanic.PINHash,
	} {
		require.Contains(t, dumpBefore, value)
		assert.NotContains(t, dumpAfter, value)
	}
}

func TestDeleteAccount_KeepsLedgerEntries(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.insertReferralBonus(testdb.CreateMechanic(t, f.db, testdb.WithReferrer(mechanic)), 100)

	f.deleteMechanic(mechanic)

	var points []int
	require.NoError(t, f.db.Table("ledger_entries").Where("user_id = ?", mechanic.ID).Pluck("points", &points).Error)
	assert.Equal(t, []int{100}, points)
}

func TestDeleteAccount_RefusesClaimOpenedConcurrently(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	openClaim := func(tx *gorm.DB) error {
		_, err := lockUser(tx, mechanic.ID)
		return errors.Join(err, tx.Create(buildOpenClaim(mechanic)).Error)
	}

	errs := testdb.RunBehindLock(t, f.db, openClaim, 1, func(int) error {
		return f.DeleteAccount(t.Context(), mechanic, correctAttempt)
	})

	testdb.RequireRefusal(t, errs[0], api.ErrorCodeOpenClaims)
}

func TestRegister_LinksReturningMobile(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.deleteMechanic(mechanic)

	returningUser := f.registerUser(buildRegistration(mechanicMobile))

	assert.Equal(t, &mechanic.ID, f.reloadUser(returningUser).PreviousAccountID)
}

func TestCorrectMobile_LinksReturningMobile(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.deleteMechanic(mechanic)

	actual, err := f.CorrectMobile(t.Context(), f.addMechanic(otherMobile).ID, mechanicMobile)

	require.NoError(t, err)
	assert.Equal(t, &mechanic.ID, actual.PreviousAccountID)
}

func TestAddMechanic_ShowsSuspensionAcrossRepeatedDeletions(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	_, err := f.SuspendMechanic(t.Context(), mechanic.ID, nil)
	require.NoError(t, err)
	f.clock.Advance(time.Hour)
	f.deleteMechanic(mechanic)
	f.deleteMechanic(f.addMechanic(mechanicMobile).User)

	assert.Equal(t, new(testdb.StartTime), f.addMechanic(mechanicMobile).EarlierSuspendedAt)
}
