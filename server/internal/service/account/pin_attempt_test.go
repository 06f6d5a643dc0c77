package account

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/testdb"
)

func TestLogin_LocksKnownAndUnknownMobileOnFifthWrongPIN(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)

	for _, mobile := range []string{mechanicMobile, otherMobile} {
		testdb.RequireRefusal(t, f.sendWrongPINs(mobile, 4), api.ErrorCodeInvalidCredentials)

		body := testdb.RequireRefusal(t, f.sendWrongPINs(mobile, 1), api.ErrorCodeSignInLocked)
		assert.Equal(t, new(f.now().Add(15*time.Minute)), body.RetryAt)
	}
}

func TestLogin_RefusesCorrectPINWithoutExtendingLock(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	expected := testdb.RequireRefusal(t, f.sendWrongPINs(mechanicMobile, 5), api.ErrorCodeSignInLocked)
	f.clock.Advance(14 * time.Minute)

	err := f.attemptLogin(mechanicMobile, correctAttempt)

	assert.Equal(t, expected, testdb.RequireRefusal(t, err, api.ErrorCodeSignInLocked))
}

func TestLogin_AllowsFiveMoreAttemptsAfterLockExpires(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	require.Error(t, f.sendWrongPINs(mechanicMobile, 5))
	f.clock.Advance(15 * time.Minute)

	testdb.RequireRefusal(t, f.sendWrongPINs(mechanicMobile, 4), api.ErrorCodeInvalidCredentials)
	assert.NoError(t, f.attemptLogin(mechanicMobile, correctAttempt))
}

func TestLogin_ResetsAttemptCountAfterCorrectPIN(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	require.Error(t, f.sendWrongPINs(mechanicMobile, 4))
	require.NoError(t, f.attemptLogin(mechanicMobile, correctAttempt))

	testdb.RequireRefusal(t, f.sendWrongPINs(mechanicMobile, 4), api.ErrorCodeInvalidCredentials)
}

func TestLogin_NotifiesOwnerOncePerLock(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)

	require.Error(t, f.sendWrongPINs(mechanicMobile, 7))

	assert.Equal(t, []string{"sign_in_locked"}, f.listNotificationTypes(mechanic))
}

func TestLogin_KeepsExistingSessionsDuringLock(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	sessionToken := f.issueToken(mechanic)

	require.Error(t, f.sendWrongPINs(mechanicMobile, 5))

	assert.NoError(t, f.checkToken(sessionToken))
}

func TestReserveAttempt_AdmitsFiveOfConcurrentGuesses(t *testing.T) {
	f := newFixture(t)

	errs := testdb.RunConcurrently(12, func(index int) error {
		_, err := f.reserveAttempt(t.Context(), mechanicMobile, fmt.Sprintf("192.0.2.%d", index))
		return err
	})

	assert.Equal(t, 5, testdb.CountSuccesses(errs))
}

func TestLogin_AcceptsConcurrentCorrectPINs(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)

	errs := testdb.RunConcurrently(25, func(int) error { return f.attemptLogin(mechanicMobile, correctAttempt) })

	assert.NoError(t, errors.Join(errs...))
}

func TestLogin_RefusesAddressAfterTwentyWrongPINsForMobile(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	f.exhaustDailyAttempts(mechanicMobile)

	err := f.attemptLogin(mechanicMobile, correctAttempt)

	body := testdb.RequireRefusal(t, err, api.ErrorCodeRateLimited)
	assert.Equal(t, new(testdb.StartTime.Add(24*time.Hour)), body.RetryAt)
}

func TestLogin_KeepsExhaustedAddressFromLockingOwnerOut(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	f.exhaustDailyAttempts(mechanicMobile)

	require.Error(t, f.sendWrongPINs(mechanicMobile, 5))

	assert.NoError(t, f.attemptLogin(mechanicMobile, PINAttempt{PIN: correctPIN, ClientAddress: otherAddress}))
}

func TestLogin_AllowsOtherMobilesFromExhaustedAddress(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)

	f.exhaustDailyAttempts(otherMobile)

	assert.NoError(t, f.attemptLogin(mechanicMobile, correctAttempt))
}

func TestLogin_LimitsWrongPINsPerAddressAcrossMobiles(t *testing.T) {
	f := newFixture(t)
	f.exhaustLimit(addressWrongPINLimit, 1)
	testdb.RequireRefusal(t, f.sendWrongPINs(mechanicMobile, 1), api.ErrorCodeInvalidCredentials)

	testdb.RequireRefusal(t, f.sendWrongPINs(otherMobile, 1), api.ErrorCodeRateLimited)
}

func TestConfirmPIN_SharesCounterWithLogin(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	_, err := f.ChangePIN(t.Context(), mechanic, wrongAttempt, replacementPIN)
	testdb.RequireFieldError(t, err, "currentPin", api.FieldErrorCodeWrongPIN)
	_, err = f.SetUPIID(t.Context(), mechanic, wrongAttempt, "ravi@examplebank")
	testdb.RequireFieldError(t, err, "pin", api.FieldErrorCodeWrongPIN)
	testdb.RequireFieldError(t, f.DeleteAccount(t.Context(), mechanic, wrongAttempt), "pin", api.FieldErrorCodeWrongPIN)

	testdb.RequireRefusal(t, f.sendWrongPINs(mechanicMobile, 2), api.ErrorCodeSignInLocked)
}

func TestDeleteExpiredCounters_KeepsRecentAttempts(t *testing.T) {
	f := newFixture(t)
	require.Error(t, f.sendWrongPINs(otherMobile, 1))
	f.clock.Advance(30 * 24 * time.Hour)
	require.Error(t, f.sendWrongPINs(mechanicMobile, 1))

	require.NoError(t, f.DeleteExpiredCounters(t.Context()))

	var mobiles []string
	require.NoError(t, f.db.Table("pin_attempts").Pluck("mobile", &mobiles).Error)
	assert.Equal(t, []string{mechanicMobile}, mobiles)
}
