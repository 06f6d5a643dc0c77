package account

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/service/settings"
	"pinion/internal/testdb"
)

func TestRegister_KeepsDefaultForUnsupportedTimeZone(t *testing.T) {
	f := newFixture(t)
	input := buildRegistration(adminMobile)
	input.TimeZone = "GMT+05:30"

	f.registerUser(input)

	values, err := settings.Load(f.db)
	require.NoError(t, err)
	assert.Equal(t, "Asia/Kolkata", values.TimeZone)
}

func TestRegister_LeavesSettingsUnchangedForMechanic(t *testing.T) {
	f := newFixture(t)
	f.registerUser(buildRegistration(adminMobile))
	input := buildRegistration(mechanicMobile)
	input.ShopName, input.TimeZone = "City Garage", "Asia/Dubai"

	f.registerUser(input)

	values, err := settings.Load(f.db)
	require.NoError(t, err)
	assert.Equal(t, "Ravi Auto", values.DistributorName)
	assert.Equal(t, "Asia/Kolkata", values.TimeZone)
}

func TestRegister_CreatesOneAdminFromConcurrentFirstRegistrations(t *testing.T) {
	f := newFixture(t)
	mobiles := []string{adminMobile, mechanicMobile, otherMobile}
	blockInserts := func(tx *gorm.DB) error { return tx.Exec("LOCK TABLE users IN SHARE MODE").Error }

	errs := testdb.RunBehindLock(t, f.db, blockInserts, len(mobiles), func(index int) error {
		_, err := f.Register(t.Context(), buildRegistration(mobiles[index]))
		return err
	})

	require.NoError(t, errors.Join(errs...))
	var accounts []string
	require.NoError(t, f.db.Raw("SELECT role || ' ' || status FROM users ORDER BY role").Scan(&accounts).Error)
	assert.Equal(t, []string{"admin active", "mechanic pending", "mechanic pending"}, accounts)
}

func TestRegister_NotifiesAdmin(t *testing.T) {
	f := newFixture(t)
	admin := testdb.CreateAdmin(t, f.db)

	f.registerUser(buildRegistration(mechanicMobile))

	assert.Equal(t, []string{"registration_submitted"}, f.listNotificationTypes(admin))
}

func TestRegister_RejectsTakenMobileInAnotherForm(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)

	_, err := f.Register(t.Context(), buildRegistration("+91 "+mechanicMobile))

	testdb.RequireRefusal(t, err, api.ErrorCodeMobileTaken)
}

func TestRegister_RejectsInvalidMobile(t *testing.T) {
	_, err := newFixture(t).Register(t.Context(), buildRegistration("900000001"))

	testdb.RequireFieldError(t, err, "mobile", api.FieldErrorCodeInvalid)
}

func TestRegister_AcceptsReferralCodeAsTyped(t *testing.T) {
	f, _ := newFixtureWithMechanic(t)
	referrer := testdb.CreateMechanic(t, f.db, func(user *model.User) { user.ReferralCode = "OIBK7Q" })
	input := buildRegistration(otherMobile)
	input.ReferralCode = " 018-k7q "

	assert.Equal(t, &referrer.ID, f.reloadUser(f.registerUser(input)).ReferredBy)
}

func TestRegister_RejectsReferralCodeOfAnyoneButActiveMechanic(t *testing.T) {
	f := newFixture(t)
	referralCodes := []string{"UNKNOWN", testdb.CreateAdmin(t, f.db).ReferralCode}
	for _, status := range []model.UserStatus{model.UserPending, model.UserRejected, model.UserSuspended} {
		referralCodes = append(referralCodes, testdb.CreateMechanic(t, f.db, testdb.WithStatus(status)).ReferralCode)
	}

	for _, referralCode := range referralCodes {
		input := buildRegistration(mechanicMobile)
		input.ReferralCode = referralCode
		_, err := f.Register(t.Context(), input)

		testdb.RequireFieldError(t, err, "referralCode", api.FieldErrorCodeUnknownReferralCode)
	}
}

func TestRegister_RedrawsCollidingReferralCode(t *testing.T) {
	f, mechanic := newFixtureWithMechanic(t)
	referralCodes := []string{mechanic.ReferralCode, "SECOND"}
	f.generateReferralCode = func() string {
		referralCode := referralCodes[0]
		referralCodes = referralCodes[1:]
		return referralCode
	}

	assert.Equal(t, "SECOND", f.registerUser(buildRegistration(otherMobile)).ReferralCode)
}

func TestRegister_LimitsRegistrationsPerAddress(t *testing.T) {
	f := newFixture(t)
	f.exhaustLimit(registrationLimit, 1)
	f.registerUser(buildRegistration(adminMobile))

	_, err := f.Register(t.Context(), buildRegistration(mechanicMobile))

	testdb.RequireRefusal(t, err, api.ErrorCodeRateLimited)
}
