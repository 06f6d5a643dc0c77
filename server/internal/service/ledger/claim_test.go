package ledger_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/testdb"
)

func TestCreateClaim_ReservesPoints(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)

	f.createClaim(mechanic, 500)

	assert.Equal(t, 100, f.getWallet(mechanic).Balance)
	f.assertNotifications(f.admin, model.NotificationClaimCreated)
}

func TestCreateClaim_AllowsSeveralOpenClaimsUpToBalance(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(1000)

	f.createClaim(mechanic, 500)
	f.createClaim(mechanic, 500)

	assert.Zero(t, f.getWallet(mechanic).Balance)
}

func TestCreateClaim_RejectsPointsBelowMinimumFromSettings(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE settings SET min_redeem = 800")

	_, err := f.service.CreateClaim(t.Context(), f.createMechanicWithPoints(1000).ID, 799, nil)

	testdb.RequireFieldError(t, err, "points", api.FieldErrorCodeBelowMinimum)
}

func TestCreateClaim_RejectsPointsAboveBalance(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)

	_, err := f.service.CreateClaim(t.Context(), mechanic.ID, 601, nil)

	testdb.RequireRefusal(t, err, api.ErrorCodeInsufficientBalance)
	assert.Zero(t, f.getWallet(mechanic).OpenClaimCount)
}

func TestCreateClaim_RejectsSuspendedMechanic(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)
	f.setStatus(mechanic, model.UserSuspended)

	_, err := f.service.CreateClaim(t.Context(), mechanic.ID, 500, nil)

	testdb.RequireRefusal(t, err, api.ErrorCodeSuspended)
}

func TestCreateClaim_OmitsAmountAndDestinationWhenUnset(t *testing.T) {
	f := newFixture(t)

	claim := f.createClaim(f.createMechanicWithPoints(600), 500)

	assert.Nil(t, claim.AmountPaise)
	assert.Nil(t, claim.UPIID)
}

func TestPayClaim_KeepsAmountAndDestinationFromCreation(t *testing.T) {
	f := newFixture(t)
	f.executeSQL("UPDATE settings SET paise_per_point = 25")
	mechanic := f.createMechanicWithPoints(600, func(user *model.User) { user.UPIID = new("ravi@bank") })
	claim := f.createClaim(mechanic, 500)
	f.executeSQL("UPDATE settings SET paise_per_point = 100")
	f.executeSQL("UPDATE users SET upi_id = 'other@bank'")

	actual, err := f.service.PayClaim(t.Context(), claim.ID, "")

	require.NoError(t, err)
	assert.Equal(t, new(12500), actual.AmountPaise)
	assert.Equal(t, new("ravi@bank"), actual.UPIID)
}

func TestPayClaim_KeepsReserve(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)
	expected := f.createClaim(mechanic, 500)
	f.clock.Advance(time.Hour)
	expected.Status, expected.Note, expected.SettledAt = model.ClaimPaid, new("Cash"), new(f.clock.Now())

	actual, err := f.service.PayClaim(t.Context(), expected.ID, " Cash ")

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, 100, f.getWallet(mechanic).Balance)
	f.assertNotifications(mechanic, model.NotificationClaimPaid)
}

func TestPayClaim_RejectsUnknownClaim(t *testing.T) {
	_, err := newFixture(t).service.PayClaim(t.Context(), uuid.New(), "")

	testdb.RequireRefusal(t, err, api.ErrorCodeNotFound)
}

func TestRejectClaim_RestoresWallet(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)
	expected := f.getWallet(mechanic)

	_, err := f.service.RejectClaim(t.Context(), f.createClaim(mechanic, 500).ID, "Wrong UPI id")

	require.NoError(t, err)
	assert.Equal(t, expected, f.getWallet(mechanic))
	f.assertNotifications(mechanic, model.NotificationClaimRejected)
}

func TestRejectClaim_RejectsPaidClaim(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(600)
	claim, err := f.service.PayClaim(t.Context(), f.createClaim(mechanic, 500).ID, "")
	require.NoError(t, err)

	_, err = f.service.RejectClaim(t.Context(), claim.ID, "Mistake")

	testdb.RequireRefusal(t, err, api.ErrorCodeStateConflict)
	assert.Equal(t, 100, f.getWallet(mechanic).Balance)
}
