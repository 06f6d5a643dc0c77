package account

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/testdb"
)

func TestLogin_HidesStatusAfterWrongPIN(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	f.registerUser(buildRegistration(otherMobile))

	body := testdb.RequireRefusal(t, f.attemptLogin(otherMobile, wrongAttempt), api.ErrorCodeInvalidCredentials)

	assert.Nil(t, body.Status)
}

func TestLogin_AdmitsSuspendedMechanic(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	_, err := f.SuspendMechanic(t.Context(), mechanic.ID, nil)
	require.NoError(t, err)

	assert.NoError(t, f.attemptLogin(mechanicMobile, correctAttempt))
}

func TestLogin_StoresPushTokenAndLanguageOfPendingMechanic(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	mechanic := f.registerUser(buildRegistration(otherMobile))

	_, err := f.Login(t.Context(), LoginInput{
		Mobile: otherMobile, Attempt: correctAttempt, PushToken: "phone-1", Language: "hi",
	})

	testdb.RequireRefusal(t, err, api.ErrorCodeAccountPending)
	mechanic = f.reloadUser(mechanic)
	assert.Equal(t, new("phone-1"), mechanic.PushToken)
	assert.Equal(t, "hi", mechanic.Language)
}

func TestRefreshSession_MovesPushTokenFromPreviousUser(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	input := buildRegistration(otherMobile)
	input.PushToken = "phone-1"
	previousUser := f.registerUser(input)
	require.NotNil(t, f.reloadUser(previousUser).PushToken)

	session, err := f.RefreshSession(t.Context(), mechanic, "phone-1")

	require.NoError(t, err)
	assert.Equal(t, new("phone-1"), session.User.PushToken)
	assert.Nil(t, f.reloadUser(previousUser).PushToken)
}

func TestRefreshSession_RejectsCallerRevokedAfterAuthentication(t *testing.T) {
	f, caller := newFixtureWithMechanic(t)
	_, err := f.ResetMechanicPIN(t.Context(), caller.ID, replacementPIN)
	require.NoError(t, err)

	_, err = f.RefreshSession(t.Context(), caller, "")

	testdb.RequireRefusal(t, err, api.ErrorCodeUnauthorized)
}
