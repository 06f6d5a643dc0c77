package ledger_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/service/ledger"
	"pinion/internal/testdb"
)

func TestClaimCode_CreditsPoints(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanicWithPoints(20)
	part := testdb.CreatePart(t, f.db)
	_, codes := testdb.CreateBatch(t, f.db, part, 50, 1)

	actual, err := f.service.ClaimCode(t.Context(), ledger.ScanRequest{MechanicID: mechanic.ID, Token: &codes[0].Token})

	require.NoError(t, err)
	assert.Equal(t, ledger.ScanResult{Points: 50, PartName: part.Name, Balance: 70}, actual)
	assert.Empty(t, f.listMismatches())
}

func TestClaimCode_AcceptsLabelPayload(t *testing.T) {
	f := newFixture(t)

	assert.NoError(t, f.scanPayload(f.createMechanic(), "MLQ1:"+f.createCode(50).Token))
}

func TestClaimCode_RejectsTokenWithoutPrefixAsPayload(t *testing.T) {
	f := newFixture(t)

	err := f.scanPayload(f.createMechanic(), f.createCode(50).Token)

	testdb.RequireRefusal(t, err, api.ErrorCodeUnknown)
}

func TestClaimCode_RequiresExactlyOneInput(t *testing.T) {
	f := newFixture(t)
	for _, request := range []ledger.ScanRequest{
		{},
		{Token: new("A"), ShortCode: new("B")},
		{Token: new("A"), Payload: new("C")},
		{ShortCode: new("B"), Payload: new("C")},
	} {
		_, err := f.service.ClaimCode(t.Context(), request)

		testdb.RequireFieldError(t, err, "token", api.FieldErrorCodeInvalid)
	}
}

func TestClaimCode_RejectsOwnCodeWithoutAlert(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	code := f.earnPoints(mechanic, 50)

	err := f.scanCode(mechanic, code)

	testdb.RequireRefusal(t, err, api.ErrorCodeAlreadyYours)
	assert.Equal(t, 50, f.getWallet(mechanic).Balance)
	assert.Empty(t, f.listAlerts())
}

func TestClaimCode_RejectsCodeOfAnotherMechanicWithoutNamingThem(t *testing.T) {
	f := newFixture(t)
	code := f.earnPoints(f.createMechanic(), 50)
	f.clock.Advance(time.Hour)

	err := f.scanCode(f.createMechanic(), code)

	assert.Equal(t, api.ErrorResponse{
		Code:      api.ErrorCodeAlreadyClaimed,
		Message:   "code is already claimed by another mechanic",
		ClaimedAt: &testdb.StartTime,
	}, testdb.RequireRefusal(t, err, api.ErrorCodeAlreadyClaimed))
}

func TestClaimCode_RaisesRepeatClaimWithBothMechanics(t *testing.T) {
	f := newFixture(t)
	first, second := f.createMechanic(), f.createMechanic()
	code := f.earnPoints(first, 50)

	require.Error(t, f.scanCode(second, code))

	alert := f.requireOneAlert(model.AlertRepeatClaim)
	assert.Equal(t, second.ID, alert.UserID)
	assert.Equal(t, &first.ID, alert.FirstClaimantID)
	assert.Equal(t, &code.ID, alert.CodeID)
}

func TestClaimCode_RejectsVoidedCode(t *testing.T) {
	f := newFixture(t)
	mechanic, code := f.createMechanic(), f.createCode(50)
	f.voidCode(code)

	err := f.scanCode(mechanic, code)

	testdb.RequireRefusal(t, err, api.ErrorCodeVoided)
	assert.Equal(t, &code.ID, f.requireOneAlert(model.AlertVoidedCode).CodeID)
	assert.Zero(t, f.getWallet(mechanic).Balance)
}

func TestClaimCode_RejectsUnclaimedCodeOfVoidedBatch(t *testing.T) {
	f := newFixture(t)
	code := f.createCode(50)
	f.executeSQL("UPDATE batches SET status = 'voided'")

	testdb.RequireRefusal(t, f.scanCode(f.createMechanic(), code), api.ErrorCodeVoided)
}

func TestClaimCode_ReportsClaimBeforeVoidedBatch(t *testing.T) {
	f := newFixture(t)
	owner := f.createMechanic()
	code := f.earnPoints(owner, 50)
	f.executeSQL("UPDATE batches SET status = 'voided'")

	testdb.RequireRefusal(t, f.scanCode(owner, code), api.ErrorCodeAlreadyYours)
	testdb.RequireRefusal(t, f.scanCode(f.createMechanic(), code), api.ErrorCodeAlreadyClaimed)
}

func TestClaimCode_ReportsSuspensionBeforeUnknownCode(t *testing.T) {
	f := newFixture(t)

	err := f.scanPayload(f.createMechanic(testdb.WithStatus(model.UserSuspended)), "foreign")

	testdb.RequireRefusal(t, err, api.ErrorCodeSuspended)
	assert.Empty(t, f.listAlerts())
}

func TestClaimCode_RejectsDeletedMechanic(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.deleteAccount(mechanic)

	testdb.RequireRefusal(t, f.scanCode(mechanic, f.createCode(50)), api.ErrorCodeForbidden)
}

func TestClaimCode_CountsUnknownCodesOnOneAlert(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()

	testdb.RequireRefusal(t, f.scanPayload(mechanic, "first"), api.ErrorCodeUnknown)
	f.clock.Advance(time.Hour)
	testdb.RequireRefusal(t, f.scanPayload(mechanic, "second"), api.ErrorCodeUnknown)

	alert := f.requireOneAlert(model.AlertUnknownCode)
	assert.Equal(t, 2, alert.OccurrenceCount)
	assert.Equal(t, new("second"), alert.Payload)
	assert.Equal(t, f.clock.Now(), alert.LastOccurredAt)
	f.assertNotifications(f.admin, model.NotificationFraudAlertRaised)
}

func TestClaimCode_OpensNewAlertAfterDismissal(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	require.Error(t, f.scanPayload(mechanic, "foreign"))
	f.executeSQL("UPDATE fraud_alerts SET status = 'dismissed', resolved_at = created_at")

	require.Error(t, f.scanPayload(mechanic, "foreign"))

	assert.Len(t, f.listAlerts(), 2)
}

func TestClaimCode_StoresPayloadTruncatedAndWithoutNUL(t *testing.T) {
	f := newFixture(t)

	err := f.scanPayload(f.createMechanic(), "MLQ1:\x00"+strings.Repeat("क", 4000))

	testdb.RequireRefusal(t, err, api.ErrorCodeUnknown)
	assert.Equal(t, new("MLQ1:\uFFFD"+strings.Repeat("क", 194)), f.requireOneAlert(model.AlertUnknownCode).Payload)
}

func TestClaimCode_LimitsRefusedScansOnly(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	for range 120 {
		testdb.RequireRefusal(t, f.scanPayload(mechanic, "foreign"), api.ErrorCodeUnknown)
	}

	testdb.RequireRefusal(t, f.scanPayload(mechanic, "foreign"), api.ErrorCodeRateLimited)
	assert.NoError(t, f.scanCode(mechanic, f.createCode(50)))
}

func TestClaimCode_RaisesRapidScansOnTwentyFirstScan(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	for _, code := range f.createCodes(1, 20) {
		require.NoError(t, f.scanCode(mechanic, code))
	}
	require.Empty(t, f.listAlerts())

	f.clock.Advance(10*time.Minute - time.Second)
	f.earnPoints(mechanic, 1)

	f.requireOneAlert(model.AlertRapidScans)
	assert.Equal(t, 21, f.getWallet(mechanic).Balance)
}

func TestClaimCode_IgnoresScansOutsideRapidScanWindow(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()

	for _, code := range f.createCodes(1, 25) {
		require.NoError(t, f.scanCode(mechanic, code))
		f.clock.Advance(30 * time.Second)
	}

	assert.Empty(t, f.listAlerts())
}
