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

func TestListHistory_DefaultsToScans(t *testing.T) {
	f := newPointsFixture(t)
	f.createClaim()

	page := apitest.Decode[api.HistoryPage](f.mechanicClient.Get("/history"), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, api.HistoryItem{
		ID: page.Items[0].ID, Type: api.HistoryItemTypeScan, Points: 600, CreatedAt: testdb.StartTime,
		PartName: &f.part.Name, ShortCode: &f.scannedCode.ShortCode,
	}, page.Items[0])
}

func TestListMechanicHistory_ShowsReasonOfRejectedClaim(t *testing.T) {
	f := newPointsFixture(t)
	claim := f.createClaim()
	f.settleClaim(claim, "reject", api.ReasonRequest{Reason: "Wrong UPI id"}).RequireStatus(http.StatusOK)

	response := f.adminClient.Get(f.buildMechanicPath("/history?type=claims"))

	assert.Equal(t, []api.HistoryItem{{
		ID: claim.ID, Type: api.HistoryItemTypeClaim, Points: 500, CreatedAt: testdb.StartTime,
		Status: new(api.ClaimStatusRejected), Reason: new("Wrong UPI id"), SettledAt: &testdb.StartTime,
	}}, apitest.Decode[api.HistoryPage](response, http.StatusOK).Items)
}
