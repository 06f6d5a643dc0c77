package fraud_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/fraud"
	"pinion/internal/service/notification"
	"pinion/internal/service/notification/notificationtest"
	"pinion/internal/testdb"
)

type fixture struct {
	t             *testing.T
	db            *gorm.DB
	notifications *notification.Service
	service       *fraud.Service
	ravi, anil    model.User
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	db, clock := testdb.New(t), testdb.NewClock()
	testdb.CreateAdmin(t, db)
	notifications := notificationtest.NewService(t, db, clock.Now)
	return &fixture{
		t: t, db: db, notifications: notifications, service: fraud.NewService(db, clock.Now, notifications),
		ravi: testdb.CreateMechanic(t, db, testdb.WithName("Ravi")),
		anil: testdb.CreateMechanic(t, db, testdb.WithName("Anil")),
	}
}

func (f *fixture) raiseAlert(alert model.FraudAlert) fraud.AlertDetail {
	err := f.notifications.RunTransaction(f.t.Context(), func(tx *gorm.DB, outbox *notification.Outbox) error {
		return fraud.RaiseAlert(tx, outbox, alert, testdb.StartTime)
	})
	require.NoError(f.t, err)
	return f.listAlerts(fraud.AlertFilter{})[0]
}

// raiseRepeatClaim records Ravi's scan of a code that Anil claimed.
func (f *fixture) raiseRepeatClaim() fraud.AlertDetail {
	code := testdb.CreateCode(f.t, f.db, 50)
	return f.raiseAlert(model.FraudAlert{
		Type: model.AlertRepeatClaim, UserID: f.ravi.ID, FirstClaimantID: &f.anil.ID, CodeID: &code.ID,
	})
}

func (f *fixture) raiseRapidScans(mechanic model.User) fraud.AlertDetail {
	return f.raiseAlert(model.FraudAlert{Type: model.AlertRapidScans, UserID: mechanic.ID})
}

func (f *fixture) dismissAlert(alert fraud.AlertDetail) fraud.AlertDetail {
	dismissedAlert, err := f.service.DismissAlert(f.t.Context(), alert.ID)
	require.NoError(f.t, err)
	return dismissedAlert
}

func (f *fixture) listAlerts(filter fraud.AlertFilter) []fraud.AlertDetail {
	page, err := f.service.ListAlerts(f.t.Context(), filter, pagination.Request{})
	require.NoError(f.t, err)
	return page.Items
}

func TestListAlerts_ReturnsBothMechanicsOfRepeatClaim(t *testing.T) {
	f := newFixture(t)

	alert := f.raiseRepeatClaim()

	assert.Equal(t, f.ravi, alert.Mechanic)
	assert.Equal(t, &f.anil, alert.FirstClaimant)
}

func TestListAlerts_ReturnsCodeAndPart(t *testing.T) {
	f := newFixture(t)
	part := testdb.CreatePart(t, f.db)
	batch, codes := testdb.CreateBatch(t, f.db, part, 50, 2)

	alert := f.raiseAlert(model.FraudAlert{Type: model.AlertVoidedCode, UserID: f.ravi.ID, CodeID: &codes[1].ID})

	assert.Equal(t, codes[1].ShortCode, alert.ShortCode)
	assert.Equal(t, 2, alert.LabelIndex)
	assert.Equal(t, batch.ID, alert.BatchID)
	assert.Equal(t, part.Name, alert.PartName)
}

func TestListAlerts_AppliesFilter(t *testing.T) {
	f := newFixture(t)
	repeatClaim := f.raiseRepeatClaim()
	dismissed := f.dismissAlert(f.raiseRapidScans(f.ravi))
	rapidScans := f.raiseRapidScans(f.anil)

	for name, testCase := range map[string]struct {
		filter   fraud.AlertFilter
		expected []fraud.AlertDetail
	}{
		"none":            {fraud.AlertFilter{}, []fraud.AlertDetail{rapidScans, dismissed, repeatClaim}},
		"status":          {fraud.AlertFilter{Status: model.AlertOpen}, []fraud.AlertDetail{rapidScans, repeatClaim}},
		"type":            {fraud.AlertFilter{Type: model.AlertRapidScans}, []fraud.AlertDetail{rapidScans, dismissed}},
		"either mechanic": {fraud.AlertFilter{MechanicID: &f.anil.ID}, []fraud.AlertDetail{rapidScans, repeatClaim}},
		"name":            {fraud.AlertFilter{SearchQuery: "ravi"}, []fraud.AlertDetail{dismissed, repeatClaim}},
		"short code":      {fraud.AlertFilter{SearchQuery: repeatClaim.ShortCode}, []fraud.AlertDetail{repeatClaim}},
		"wildcard":        {fraud.AlertFilter{SearchQuery: "%"}, []fraud.AlertDetail{}},
	} {
		assert.Equal(t, testCase.expected, f.listAlerts(testCase.filter), name)
	}
}

func TestDismissAlert_LeavesMechanicActive(t *testing.T) {
	f := newFixture(t)

	alert := f.dismissAlert(f.raiseRepeatClaim())

	assert.Equal(t, model.AlertDismissed, alert.Status)
	assert.Equal(t, model.UserActive, alert.Mechanic.Status)
}

func TestDismissAlert_RejectsResolvedAlert(t *testing.T) {
	f := newFixture(t)
	alert := f.dismissAlert(f.raiseRepeatClaim())

	_, err := f.service.DismissAlert(t.Context(), alert.ID)

	testdb.RequireRefusal(t, err, api.ErrorCodeStateConflict)
}

func TestDismissAlert_RejectsUnknownAlert(t *testing.T) {
	_, err := newFixture(t).service.DismissAlert(t.Context(), uuid.New())

	testdb.RequireRefusal(t, err, api.ErrorCodeNotFound)
}

func TestSuspendMechanic_SuspendsScanningMechanicByDefault(t *testing.T) {
	f := newFixture(t)
	request := fraud.SuspensionRequest{AlertID: f.raiseRepeatClaim().ID, Reason: new("Copied labels")}

	alert, err := f.service.SuspendMechanic(t.Context(), request)

	require.NoError(t, err)
	assert.Equal(t, model.AlertActioned, alert.Status)
	assert.Equal(t, model.UserSuspended, alert.Mechanic.Status)
	assert.Equal(t, request.Reason, alert.Mechanic.SuspendReason)
}

func TestSuspendMechanic_SuspendsFirstClaimantOnRequest(t *testing.T) {
	f := newFixture(t)
	request := fraud.SuspensionRequest{AlertID: f.raiseRepeatClaim().ID, MechanicID: &f.anil.ID}

	alert, err := f.service.SuspendMechanic(t.Context(), request)

	require.NoError(t, err)
	assert.Equal(t, model.UserActive, alert.Mechanic.Status)
	assert.Equal(t, model.UserSuspended, alert.FirstClaimant.Status)
}

func TestSuspendMechanic_RejectsUnrelatedMechanic(t *testing.T) {
	f := newFixture(t)
	request := fraud.SuspensionRequest{AlertID: f.raiseRapidScans(f.ravi).ID, MechanicID: &f.anil.ID}

	_, err := f.service.SuspendMechanic(t.Context(), request)

	testdb.RequireFieldError(t, err, "mechanicId", api.FieldErrorCodeInvalid)
}

func TestSuspendMechanic_ResolvesConcurrentAlertsOfOneMechanic(t *testing.T) {
	f := newFixture(t)
	alerts := []fraud.AlertDetail{f.raiseRepeatClaim(), f.raiseRapidScans(f.ravi)}

	errs := testdb.RunConcurrently(2, func(index int) error {
		_, err := f.service.SuspendMechanic(t.Context(), fraud.SuspensionRequest{AlertID: alerts[index].ID})
		return err
	})

	require.NoError(t, errors.Join(errs...))
	assert.Len(t, f.listAlerts(fraud.AlertFilter{Status: model.AlertActioned}), 2)
}

func TestSuspendMechanic_SuspendsNobodyWhenDismissedConcurrently(t *testing.T) {
	f := newFixture(t)
	alert := f.raiseRepeatClaim()
	dismissAlert := func(tx *gorm.DB) error {
		return tx.Exec("UPDATE fraud_alerts SET status = 'dismissed', resolved_at = created_at").Error
	}

	errs := testdb.RunBehindLock(t, f.db, dismissAlert, 1, func(int) error {
		_, err := f.service.SuspendMechanic(t.Context(), fraud.SuspensionRequest{AlertID: alert.ID})
		return err
	})

	testdb.RequireRefusal(t, errs[0], api.ErrorCodeStateConflict)
	assert.Equal(t, model.UserActive, f.listAlerts(fraud.AlertFilter{})[0].Mechanic.Status)
}
