package controller_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func (f pointsFixture) buildMechanicPath(suffix string) string {
	return "/admin/mechanics/" + f.mechanic.ID.String() + suffix
}

func TestGetWallet_ReturnsSameTotalsToMechanicAndAdmin(t *testing.T) {
	f := newPointsFixture(t)
	f.createClaim()
	expected := api.Wallet{
		Balance: 100, MonthPoints: 600, StreakMonths: 1, Rank: new(1),
		TotalEarned: 600, ScanCount: 1, OpenClaimCount: 1, OpenClaimPoints: 500,
	}

	assert.Equal(t, expected, apitest.Decode[api.Wallet](f.mechanicClient.Get("/wallet"), http.StatusOK))
	assert.Equal(t, expected, apitest.Decode[api.Wallet](f.adminClient.Get(f.buildMechanicPath("/wallet")), http.StatusOK))
}

func TestCreateAdjustment_DebitsOnceOnRetry(t *testing.T) {
	f := newPointsFixture(t)
	client := f.adminClient.WithHeader("Idempotency-Key", uuid.NewString())
	request := api.CreateAdjustmentRequest{Points: -200, Reason: " Copied labels "}

	for range 2 {
		response := client.Post(f.buildMechanicPath("/adjustments"), request)

		actual := apitest.Decode[api.Adjustment](response, http.StatusCreated)
		assert.Equal(t, api.Adjustment{
			ID: actual.ID, Points: -200, Reason: "Copied labels", Balance: 400, CreatedAt: testdb.StartTime,
		}, actual)
	}
}
