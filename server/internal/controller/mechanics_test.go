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

func TestListMechanics_ShowsPendingMechanicWithReferrer(t *testing.T) {
	f := newAccountFixture(t)
	request := accountRegistration
	request.Mobile, request.ReferralCode = "9000000003", &f.mechanic.ReferralCode
	registration := registerAccount(f.Server, request)

	page := apitest.Decode[api.MechanicPage](f.adminClient.Get("/admin/mechanics?status=pending"), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, registration.User.ID, page.Items[0].ID)
	assert.Equal(t, &api.MechanicSummary{
		ID: f.mechanic.ID, Name: "Ravi Kumar", Status: api.UserStatusActive, City: new("Pune"),
	}, page.Items[0].Referrer)
}

func TestGetMechanic_ShowsBalanceAndOpenAlerts(t *testing.T) {
	f := newAccountFixture(t)
	code := testdb.CreateCode(t, f.DB, 50)
	f.mechanicClient.Post("/scan", api.ScanRequest{Token: &code.Token}).RequireStatus(http.StatusOK)
	f.mechanicClient.Post("/scan", api.ScanRequest{Payload: new("foreign")}).RequireStatus(http.StatusNotFound)

	mechanic := apitest.Decode[api.Mechanic](f.adminClient.Get(f.mechanicPath), http.StatusOK)

	assert.Equal(t, 50, mechanic.Balance)
	assert.Equal(t, 1, mechanic.OpenAlertCount)
}

func TestGetMechanic_ShowsDeletedAccountAnonymously(t *testing.T) {
	f := newAccountFixture(t)
	f.mechanicClient.Post("/me/deletion", api.PINRequest{PIN: accountPIN}).RequireStatus(http.StatusNoContent)

	actual := apitest.Decode[api.Mechanic](f.adminClient.Get(f.mechanicPath), http.StatusOK)

	assert.Equal(t, api.Mechanic{
		ID:        f.mechanic.ID,
		Role:      api.RoleMechanic,
		Status:    api.UserStatusDeleted,
		Language:  api.LanguageEn,
		CreatedAt: f.mechanic.CreatedAt,
	}, actual)
}

func TestApproveMechanic_SendsPush(t *testing.T) {
	server := apitest.NewServer(t)
	adminClient := server.SignInNewAdmin()
	mechanicID := registerAccount(server, accountRegistration).User.ID

	adminClient.Post("/admin/mechanics/"+mechanicID.String()+"/approve", nil).RequireStatus(http.StatusOK)

	assert.Contains(t, server.Pushes.WaitForMessage(t, mechanicID).Title, "approved")
}

func TestRejectMechanic_ShowsReasonAtSignIn(t *testing.T) {
	server := apitest.NewServer(t)
	adminClient := server.SignInNewAdmin()
	path := "/admin/mechanics/" + registerAccount(server, accountRegistration).User.ID.String() + "/reject"

	adminClient.Post(path, api.ReasonRequest{Reason: "Unknown shop "}).RequireStatus(http.StatusOK)

	response := server.NewClient().Post("/auth/login", accountLogin)
	assert.Equal(t, new("Unknown shop"), response.RequireError(http.StatusForbidden, api.ErrorCodeAccountRejected).Reason)
}

func TestSuspendMechanic_ShowsReasonToMechanic(t *testing.T) {
	f := newAccountFixture(t)
	request := api.SuspendMechanicRequest{Reason: new("Copied labels")}

	f.adminClient.Post(f.mechanicPath+"/suspend", request).RequireStatus(http.StatusOK)

	assert.Equal(t, request.Reason, apitest.Decode[api.User](f.mechanicClient.Get("/me"), http.StatusOK).SuspendReason)
}

func TestReactivateMechanic_RestoresAccount(t *testing.T) {
	f := newAccountFixture(t)
	request := api.SuspendMechanicRequest{Reason: new("Copied labels")}
	f.adminClient.Post(f.mechanicPath+"/suspend", request).RequireStatus(http.StatusOK)

	f.adminClient.Post(f.mechanicPath+"/reactivate", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, f.mechanic, apitest.Decode[api.User](f.mechanicClient.Get("/me"), http.StatusOK))
}

func TestResetMechanicPIN_RevokesTokens(t *testing.T) {
	f := newAccountFixture(t)

	f.adminClient.Post(f.mechanicPath+"/reset-pin", api.PINRequest{PIN: "654321"}).RequireStatus(http.StatusOK)

	f.mechanicClient.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestCorrectMechanicMobile_StoresTenDigits(t *testing.T) {
	f := newAccountFixture(t)

	response := f.adminClient.Patch(f.mechanicPath, api.CorrectMobileRequest{Mobile: "+91 90000 00009"})

	assert.Equal(t, "9000000009", apitest.Decode[api.Mechanic](response, http.StatusOK).Mobile)
}
