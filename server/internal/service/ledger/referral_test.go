package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/model"
	"pinion/internal/testdb"
)

func TestClaimCode_PaysReferralBonusOnce(t *testing.T) {
	f := newFixture(t)
	referrer := f.createMechanic()
	referred := f.createMechanic(testdb.WithReferrer(referrer))

	f.earnPoints(referred, 50)
	f.earnPoints(referred, 50)

	assert.Equal(t, 100, f.getWallet(referrer).Balance)
	f.assertNotifications(referrer, model.NotificationReferralBonus)
}

func TestClaimCode_PaysNoBonusForRefusedScan(t *testing.T) {
	f := newFixture(t)
	referrer := f.createMechanic()

	require.Error(t, f.scanPayload(f.createMechanic(testdb.WithReferrer(referrer)), "foreign"))

	assert.Zero(t, f.getWallet(referrer).Balance)
}

func TestClaimCode_DetectsFirstScanOfMechanicWithPoints(t *testing.T) {
	f := newFixture(t)
	referrer := f.createMechanic()
	referred := f.createMechanic(testdb.WithReferrer(referrer))
	f.createMechanicWithPoints(50, testdb.WithReferrer(referred))
	require.Equal(t, 100, f.getWallet(referred).Balance)

	f.earnPoints(referred, 50)

	assert.Equal(t, 100, f.getWallet(referrer).Balance)
}

func TestClaimCode_PaysSuspendedReferrer(t *testing.T) {
	f := newFixture(t)
	referrer := f.createMechanic(testdb.WithStatus(model.UserSuspended))

	f.createMechanicWithPoints(50, testdb.WithReferrer(referrer))

	assert.Equal(t, 100, f.getWallet(referrer).Balance)
}

func TestClaimCode_PaysNoBonusToDeletedReferrer(t *testing.T) {
	f := newFixture(t)
	referrer := f.createMechanic()
	f.deleteAccount(referrer)

	f.createMechanicWithPoints(50, testdb.WithReferrer(referrer))

	assert.Zero(t, f.getWallet(referrer).Balance)
}

func TestClaimCode_PaysNoBonusForReturningMobile(t *testing.T) {
	f := newFixture(t)
	referrer, previousAccount := f.createMechanic(), f.createMechanic()
	f.deleteAccount(previousAccount)

	f.createMechanicWithPoints(50, testdb.WithReferrer(referrer), func(user *model.User) {
		user.PreviousAccountID = &previousAccount.ID
	})

	assert.Zero(t, f.getWallet(referrer).Balance)
}

func TestClaimCode_TakesBonusFromSettings(t *testing.T) {
	f := newFixture(t)
	for _, expectedBonus := range []int{250, 0} {
		f.executeSQL("UPDATE settings SET referral_bonus = ?", expectedBonus)
		referrer := f.createMechanic()

		f.createMechanicWithPoints(50, testdb.WithReferrer(referrer))

		assert.Equal(t, expectedBonus, f.getWallet(referrer).Balance)
	}
}
