package account

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/testdb"
)

var replacementAttempt = PINAttempt{PIN: replacementPIN, ClientAddress: clientAddress}

func TestChangePIN_ReplacesPIN(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)

	session, err := f.ChangePIN(t.Context(), mechanic, correctAttempt, replacementPIN)

	require.NoError(t, err)
	assert.Equal(t, new(f.now()), session.User.PINChangedAt)
	assert.NoError(t, f.attemptLogin(mechanicMobile, replacementAttempt))
	testdb.RequireRefusal(t, f.attemptLogin(mechanicMobile, correctAttempt), api.ErrorCodeInvalidCredentials)
}

func TestResetMechanicPIN_ClearsLock(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	require.Error(t, f.sendWrongPINs(mechanicMobile, 5))

	_, err := f.ResetMechanicPIN(t.Context(), mechanic.ID, replacementPIN)

	require.NoError(t, err)
	assert.NoError(t, f.attemptLogin(mechanicMobile, replacementAttempt))
}

func TestResetMechanicPIN_ClearsDailyLimit(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	f.exhaustDailyAttempts(mechanicMobile)

	_, err := f.ResetMechanicPIN(t.Context(), mechanic.ID, replacementPIN)

	require.NoError(t, err)
	assert.NoError(t, f.attemptLogin(mechanicMobile, replacementAttempt))
}

func TestResetMechanicPIN_NotifiesMechanic(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)

	_, err := f.ResetMechanicPIN(t.Context(), mechanic.ID, replacementPIN)

	require.NoError(t, err)
	assert.Equal(t, []string{"pin_reset"}, f.listNotificationTypes(mechanic))
}

func TestResetAdminPIN_ClearsLock(t *testing.T) {
	f := newFixture(t)
	f.registerUser(buildRegistration(adminMobile))
	require.Error(t, f.sendWrongPINs(adminMobile, 5))

	require.NoError(t, f.ResetAdminPIN(t.Context(), replacementPIN))

	assert.NoError(t, f.attemptLogin(adminMobile, replacementAttempt))
}

func TestResetAdminPIN_RevokesTokens(t *testing.T) {
	f := newFixture(t)
	sessionToken := f.issueToken(testdb.CreateAdmin(t, f.db))

	require.NoError(t, f.ResetAdminPIN(t.Context(), replacementPIN))

	testdb.RequireRefusal(t, f.checkToken(sessionToken), api.ErrorCodeUnauthorized)
}

func TestResetAdminPIN_FailsWithoutAdmin(t *testing.T) {
	assert.ErrorContains(t, newFixture(t).ResetAdminPIN(t.Context(), replacementPIN), "no admin")
}
