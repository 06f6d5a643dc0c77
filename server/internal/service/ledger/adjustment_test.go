package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func TestAdjustPoints_CreditsBalanceOnly(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()

	require.NoError(t, f.adjustPoints(mechanic, 300))

	assert.Equal(t, ledger.Wallet{Balance: 300}, f.getWallet(mechanic))
	f.assertNotifications(mechanic, model.NotificationPointsAdjusted)
}

func TestAdjustPoints_DebitsSuspendedMechanicToZero(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(300)
	f.setStatus(mechanic, model.UserSuspended)

	require.NoError(t, f.adjustPoints(mechanic, -300))

	assert.Zero(t, f.getWallet(mechanic).Balance)
}

func TestAdjustPoints_RejectsDebitAboveBalance(t *testing.T) {
	f := newFixture(t)

	err := f.adjustPoints(f.createMechanicWithPoints(300), -301)

	testdb.RequireRefusal(t, err, api.ErrorCodeInsufficientBalance)
}

func TestAdjustPoints_RejectsZero(t *testing.T) {
	f := newFixture(t)

	testdb.RequireFieldError(t, f.adjustPoints(f.createMechanic(), 0), "points", api.FieldErrorCodeInvalid)
}

func TestAdjustPoints_RejectsPendingMechanic(t *testing.T) {
	f := newFixture(t)

	err := f.adjustPoints(f.createMechanic(testdb.WithStatus(model.UserPending)), 300)

	testdb.RequireRefusal(t, err, api.ErrorCodeStateConflict)
}

func TestAdjustPoints_RejectsAdmin(t *testing.T) {
	f := newFixture(t)

	testdb.RequireRefusal(t, f.adjustPoints(f.admin, 300), api.ErrorCodeNotFound)
}
