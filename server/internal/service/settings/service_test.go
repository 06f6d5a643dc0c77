package settings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/service/notification/notificationtest"
	"pinion/internal/service/settings"
	"pinion/internal/testdb"
)

func newService(t *testing.T) (*settings.Service, *gorm.DB) {
	db := testdb.New(t)
	return settings.NewService(db, notificationtest.NewService(t, db, time.Now)), db
}

func loadValues(t *testing.T, db *gorm.DB) settings.Values {
	t.Helper()
	values, err := settings.Load(db)
	require.NoError(t, err)
	return values
}

func insertLedgerEntry(db *gorm.DB, mechanic model.User) error {
	return db.Exec(`INSERT INTO ledger_entries (id, user_id, created_at, points, balance_after, type, reason)
		VALUES (?, ?, now(), 10, 10, 'adjustment', 'Opening balance')`, model.NewID(), mechanic.ID).Error
}

func TestLoad_ReturnsDefaults(t *testing.T) {
	values := loadValues(t, testdb.New(t))

	assert.Equal(t, model.Settings{ID: 1, TimeZone: "Asia/Kolkata", ReferralBonus: 100, MinRedeem: 500}, values.Settings)
	assert.Equal(t, "Asia/Kolkata", values.Location.String())
}

func TestApplyChanges_KeepsOmittedValues(t *testing.T) {
	service, _ := newService(t)
	expected, err := service.ApplyChanges(t.Context(), settings.Changes{MinRedeem: new(200), PaisePerPoint: new(25)})
	require.NoError(t, err)

	actual, err := service.ApplyChanges(t.Context(), settings.Changes{})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestApplyChanges_ClearsOptionalValues(t *testing.T) {
	service, _ := newService(t)
	_, err := service.ApplyChanges(t.Context(), settings.Changes{SupportPhone: new("02026123456"), PaisePerPoint: new(25)})
	require.NoError(t, err)

	details, err := service.ApplyChanges(t.Context(), settings.Changes{SupportPhone: new(" "), PaisePerPoint: new(0)})

	require.NoError(t, err)
	assert.Nil(t, details.SupportPhone)
	assert.Nil(t, details.PaisePerPoint)
}

func TestApplyChanges_RejectsAdminMobileAsSupportPhone(t *testing.T) {
	service, db := newService(t)
	admin := testdb.CreateAdmin(t, db)

	for _, prefix := range []string{"", "0", "+91 ", "0091-"} {
		_, err := service.ApplyChanges(t.Context(), settings.Changes{SupportPhone: new(prefix + admin.Mobile)})

		testdb.RequireFieldError(t, err, "supportPhone", api.FieldErrorCodeSameAsAdminMobile)
	}
}

func TestApplyChanges_StoresNothingWhenOneValueIsInvalid(t *testing.T) {
	service, db := newService(t)

	_, err := service.ApplyChanges(t.Context(), settings.Changes{TimeZone: new("Asia/Dubai"), SupportPhone: new("123")})

	testdb.RequireFieldError(t, err, "supportPhone", api.FieldErrorCodeInvalid)
	assert.Equal(t, "Asia/Kolkata", loadValues(t, db).TimeZone)
}

func TestApplyChanges_AcceptsTimeZoneWhileLedgerIsEmpty(t *testing.T) {
	service, db := newService(t)

	for _, timeZone := range []string{"Asia/Calcutta", "UTC", "America/Argentina/Buenos_Aires", "Etc/GMT+5"} {
		_, err := service.ApplyChanges(t.Context(), settings.Changes{TimeZone: &timeZone})

		require.NoError(t, err)
		assert.Equal(t, timeZone, loadValues(t, db).Location.String())
	}
}

func TestApplyChanges_RejectsUnknownTimeZone(t *testing.T) {
	service, _ := newService(t)

	for _, timeZone := range []string{"Asia/Pune", "Local", "IST", "posix/Asia/Kolkata", "../Asia/Kolkata"} {
		_, err := service.ApplyChanges(t.Context(), settings.Changes{TimeZone: &timeZone})

		testdb.RequireFieldError(t, err, "timeZone", api.FieldErrorCodeInvalid)
	}
}

func TestApplyChanges_AcceptsUnchangedTimeZoneAfterFirstEntry(t *testing.T) {
	service, db := newService(t)
	require.NoError(t, insertLedgerEntry(db, testdb.CreateMechanic(t, db)))

	details, err := service.ApplyChanges(t.Context(), settings.Changes{TimeZone: new("Asia/Kolkata")})

	require.NoError(t, err)
	assert.True(t, details.IsTimeZoneLocked)
}

func TestApplyChanges_RejectsTimeZoneDuringFirstEntry(t *testing.T) {
	service, db := newService(t)
	mechanic := testdb.CreateMechanic(t, db)
	insertEntry := func(tx *gorm.DB) error { return insertLedgerEntry(tx, mechanic) }

	errs := testdb.RunBehindLock(t, db, insertEntry, 1, func(int) error {
		_, err := service.ApplyChanges(t.Context(), settings.Changes{TimeZone: new("Asia/Dubai")})
		return err
	})

	testdb.RequireRefusal(t, errs[0], api.ErrorCodeTimeZoneLocked)
}
