package controller_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func (f catalogFixture) listScans(query string) api.ScanPage {
	return apitest.Decode[api.ScanPage](f.admin.Get("/admin/scans?"+query), http.StatusOK)
}

func (f catalogFixture) listScannedShortCodes(query string) []string {
	shortCodes := []string{}
	for _, scan := range f.listScans(query).Items {
		shortCodes = append(shortCodes, scan.ShortCode)
	}
	return shortCodes
}

func TestGetSummary_ReturnsZerosInEmptySystem(t *testing.T) {
	f := newCatalogFixture(t)

	actual := apitest.Decode[api.Summary](f.admin.Get("/admin/summary"), http.StatusOK)

	assert.Equal(t, api.Summary{ScansPerDay: actual.ScansPerDay}, actual)
	assert.Len(t, actual.ScansPerDay, 7)
}

func TestGetReport_ReturnsZerosForLongestRangeInEmptySystem(t *testing.T) {
	f := newCatalogFixture(t)

	actual := apitest.Decode[api.Report](f.admin.Get("/admin/reports?from=2024-01-01&to=2024-12-31"), http.StatusOK)

	expected := api.Report{ScansPerDay: actual.ScansPerDay, TopParts: []api.TopPart{}, TopMechanics: []api.TopMechanic{}}
	assert.Equal(t, expected, actual)
	assert.Len(t, actual.ScansPerDay, 366)
}

func TestGetReport_RejectsRangeAbove366Days(t *testing.T) {
	f := newCatalogFixture(t)

	response := f.admin.Get("/admin/reports?from=2024-01-01&to=2025-01-01")

	response.RequireFieldError("to", api.FieldErrorCodeRangeTooLong)
}

func TestReportRoutes_RejectReversedRange(t *testing.T) {
	f := newCatalogFixture(t)

	for _, response := range []apitest.Response{
		f.admin.Get("/admin/reports?from=2026-03-10&to=2026-03-09"),
		f.admin.Get("/admin/scans?from=2026-03-10&to=2026-03-09"),
		f.admin.Post("/admin/exports", map[string]string{"from": "2026-03-10", "to": "2026-03-09"}),
	} {
		response.RequireFieldError("to", api.FieldErrorCodeReversedRange)
	}
}

func TestListScans_DescribesScan(t *testing.T) {
	f := newCatalogFixture(t)
	batch, codes := f.createBatch(1)
	mechanic := f.claimCode(codes[0], testdb.WithReferrer(testdb.CreateMechanic(t, f.DB)))

	actual := f.listScans("").Items

	require.Len(t, actual, 1)
	assert.Equal(t, mechanic.Name, actual[0].Mechanic.Name)
	assert.Equal(t, api.Scan{
		ID: actual[0].ID, Mechanic: actual[0].Mechanic, PartName: batch.PartName, BatchID: batch.ID,
		ShortCode: codes[0].ShortCode, Points: 50, CreatedAt: testdb.StartTime,
	}, actual[0])
}

func TestListScans_SelectsLocalDates(t *testing.T) {
	f := newCatalogFixture(t)
	_, codes := f.createBatch(2)
	localMidnight := time.Date(2026, time.March, 10, 18, 30, 0, 0, time.UTC)
	f.Clock.Set(localMidnight.Add(-time.Microsecond))
	f.claimCode(codes[0])
	f.Clock.Set(localMidnight)
	f.claimCode(codes[1])

	for query, expected := range map[string][]string{
		"":                              {codes[1].ShortCode},
		"from=2026-03-10":               {codes[1].ShortCode, codes[0].ShortCode},
		"from=2026-03-10&to=2026-03-10": {codes[0].ShortCode},
	} {
		assert.Equal(t, expected, f.listScannedShortCodes(query), query)
	}
}

func TestListScans_SearchesMechanicPartAndShortCodeWithinDates(t *testing.T) {
	f := newCatalogFixture(t)
	brakePad := f.createPart("Brake pad", "BP-1", "")
	brakeCodes := f.listCodes(f.postBatch(api.CreateBatchRequest{PartID: brakePad.ID, PointsEach: 5, Quantity: 2}), "")
	_, otherCodes := f.createBatch(1)
	f.claimCode(brakeCodes.Items[0])
	f.Clock.Advance(24 * time.Hour)
	f.claimCode(brakeCodes.Items[1])
	f.claimCode(otherCodes[0], testdb.WithName("Ravi Kumar"))

	for searchQuery, expected := range map[string][]string{
		"ravi":                                   {otherCodes[0].ShortCode},
		"brake":                                  {brakeCodes.Items[1].ShortCode},
		strings.ToLower(otherCodes[0].ShortCode): {otherCodes[0].ShortCode},
		"%":                                      {},
	} {
		assert.Equal(t, expected, f.listScannedShortCodes("searchQuery="+url.QueryEscape(searchQuery)), searchQuery)
	}
}
