package controller_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func (f pointsFixture) createClaim() api.Claim {
	response := f.mechanicClient.Post("/claims", api.CreateClaimRequest{Points: 500})
	return apitest.Decode[api.Claim](response, http.StatusCreated)
}

func (f pointsFixture) settleClaim(claim api.Claim, action string, body any) apitest.Response {
	return f.adminClient.Post("/admin/claims/"+claim.ID.String()+"/"+action, body)
}

func TestCreateClaim_ReturnsSameClaimOnRetry(t *testing.T) {
	f := newPointsFixture(t)
	f.mechanicClient = f.mechanicClient.WithHeader("Idempotency-Key", uuid.NewString())
	expected := f.createClaim()

	assert.Equal(t, expected, f.createClaim())
}

func TestCreateClaim_RejectsLargestClaimAsInsufficientBalance(t *testing.T) {
	f := newPointsFixture(t)
	f.adminClient.Patch("/admin/settings", api.UpdateSettingsRequest{PaisePerPoint: new(100_000)}).
		RequireStatus(http.StatusOK)

	response := f.mechanicClient.Post("/claims", api.CreateClaimRequest{Points: 100_000_000})

	response.RequireError(http.StatusConflict, api.ErrorCodeInsufficientBalance)
}

func TestListClaims_ShowsSuspensionAndAlertsOfClaimant(t *testing.T) {
	f := newPointsFixture(t)
	f.createClaim()
	f.raiseRepeatClaim(t)
	f.adminClient.Post(f.buildMechanicPath("/suspend"), nil).RequireStatus(http.StatusOK)

	page := apitest.Decode[api.AdminClaimPage](f.adminClient.Get("/admin/claims?status=open"), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, api.UserStatusSuspended, page.Items[0].Mechanic.Status)
	assert.Equal(t, 1, page.Items[0].OpenAlertCount)
}

func TestPayClaim_ReturnsNote(t *testing.T) {
	f := newPointsFixture(t)
	expected := f.createClaim()
	expected.Status, expected.Note, expected.SettledAt = api.ClaimStatusPaid, new("Cash"), &testdb.StartTime

	response := f.settleClaim(expected, "pay", api.PayClaimRequest{Note: expected.Note})

	assert.Equal(t, expected, apitest.Decode[api.Claim](response, http.StatusOK))
}

func TestPayClaim_RejectsSecondPayment(t *testing.T) {
	f := newPointsFixture(t)
	claim := f.createClaim()
	f.settleClaim(claim, "pay", nil).RequireStatus(http.StatusOK)

	f.settleClaim(claim, "pay", nil).RequireError(http.StatusConflict, api.ErrorCodeStateConflict)
}
