package controller_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func (f pointsFixture) raiseRepeatClaim(t *testing.T) api.FraudAlert {
	f.SignIn(testdb.CreateMechanic(t, f.DB, testdb.WithName("Second mechanic"))).
		Post("/scan", api.ScanRequest{Token: &f.scannedCode.Token}).
		RequireError(http.StatusConflict, api.ErrorCodeAlreadyClaimed)
	response := f.adminClient.Get("/admin/fraud-alerts?status=open&type=repeat_claim")
	page := apitest.Decode[api.FraudAlertPage](response, http.StatusOK)
	require.Len(t, page.Items, 1)
	return page.Items[0]
}

func (f pointsFixture) resolveAlert(alert api.FraudAlert, action string, body any) api.FraudAlert {
	response := f.adminClient.Post("/admin/fraud-alerts/"+alert.ID.String()+"/"+action, body)
	return apitest.Decode[api.FraudAlert](response, http.StatusOK)
}

func TestListFraudAlerts_ShowsCodeAndBothMechanics(t *testing.T) {
	f := newPointsFixture(t)

	alert := f.raiseRepeatClaim(t)

	assert.Equal(t, "Second mechanic", alert.Mechanic.Name)
	assert.Equal(t, f.mechanic.Name, alert.FirstClaimant.Name)
	assert.Equal(t, &api.FraudAlertCode{
		ID: f.scannedCode.ID, ShortCode: f.scannedCode.ShortCode, LabelIndex: 1,
		BatchID: f.scannedCode.BatchID, PartName: f.part.Name, ClaimedAt: &testdb.StartTime,
	}, alert.Code)
}

func TestDismissFraudAlert_ChangesStatusOnly(t *testing.T) {
	f := newPointsFixture(t)
	expected := f.raiseRepeatClaim(t)
	expected.Status = api.FraudAlertStatusDismissed

	assert.Equal(t, expected, f.resolveAlert(expected, "dismiss", nil))
}

func TestSuspendFromFraudAlert_AcceptsEmptyBody(t *testing.T) {
	f := newPointsFixture(t)

	alert := f.resolveAlert(f.raiseRepeatClaim(t), "suspend", nil)

	assert.Equal(t, api.UserStatusSuspended, alert.Mechanic.Status)
}

func TestSuspendFromFraudAlert_StopsScansOfFirstClaimant(t *testing.T) {
	f := newPointsFixture(t)
	f.resolveAlert(f.raiseRepeatClaim(t), "suspend", api.SuspendFromAlertRequest{MechanicID: &f.mechanic.ID})

	response := f.mechanicClient.Post("/scan", api.ScanRequest{Token: &f.unclaimedCode.Token})

	response.RequireError(http.StatusForbidden, api.ErrorCodeSuspended)
}
