package controller_test

import (
	"bytes"
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/testdb"
)

func (f catalogFixture) createExportLink(from string) api.ExportLink {
	response := f.admin.Post("/admin/exports", map[string]string{"from": from, "to": "2026-03-31"})
	return apitest.Decode[api.ExportLink](response, http.StatusCreated)
}

func TestDownloadExport_ReturnsWorkbookWithoutSession(t *testing.T) {
	f := newCatalogFixture(t)

	response := f.NewClient().Get(f.createExportLink("2026-03-01").Path)

	const expectedDisposition = "attachment; filename=pinion-2026-03-01-to-2026-03-31.xlsx"
	assert.Equal(t, expectedDisposition, response.Header.Get("Content-Disposition"))
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, []string{"Mechanics", "Scans", "Claims", "Bonuses and adjustments"}, workbook.GetSheetList())
}

func TestDownloadExport_AcceptsRepeatedRequest(t *testing.T) {
	f := newCatalogFixture(t)
	link := f.createExportLink("2026-03-01")
	f.NewClient().Get(link.Path)

	f.NewClient().Get(link.Path).RequireStatus(http.StatusOK)
}

func TestDownloadExport_RejectsExpiredLink(t *testing.T) {
	f := newCatalogFixture(t)
	link := f.createExportLink("2026-03-01")
	f.Clock.Set(link.ExpiresAt)

	f.NewClient().Get(link.Path).RequireError(http.StatusForbidden, api.ErrorCodeExportLinkInvalid)
}

func TestDownloadExport_RejectsSignatureOfOtherRange(t *testing.T) {
	f := newCatalogFixture(t)
	marchPath, quarterPath := f.createExportLink("2026-03-01").Path, f.createExportLink("2026-01-01").Path
	alteredPath := strings.TrimSuffix(quarterPath, path.Ext(quarterPath)) + path.Ext(marchPath)

	f.NewClient().Get(alteredPath).RequireError(http.StatusForbidden, api.ErrorCodeExportLinkInvalid)
}

func TestDownloadExport_RejectsSessionToken(t *testing.T) {
	f := newCatalogFixture(t)
	session, err := f.App.Accounts.IssueSession(testdb.CreateMechanic(t, f.DB))
	require.NoError(t, err)

	f.NewClient().Get("/exports/"+session.Token).RequireError(http.StatusForbidden, api.ErrorCodeExportLinkInvalid)
}

func TestCreateExportLink_GrantsNoSession(t *testing.T) {
	f := newCatalogFixture(t)
	exportToken := path.Base(f.createExportLink("2026-03-01").Path)

	f.NewClient().WithToken(exportToken).Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
