package report_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"pinion/internal/api"
	"pinion/internal/service/report"
	"pinion/internal/testdb"
)

func (f fixture) exportMarch() *excelize.File {
	var content bytes.Buffer
	require.NoError(f.t, f.service.WriteExport(f.t.Context(), f.parseDates("2026-03-01", "2026-03-31"), &content))
	workbook, err := excelize.OpenReader(&content)
	require.NoError(f.t, err)
	return workbook
}

// exportMarchRows returns the displayed cells of one sheet, without its header.
func (f fixture) exportMarchRows(sheetName string) [][]string {
	rows, err := f.exportMarch().GetRows(sheetName)
	require.NoError(f.t, err)
	return rows[1:]
}

func TestExport_ReconcilesOpeningAndClosingBalance(t *testing.T) {
	f := newFixture(t)
	f.setLocalTime("2026-02-28 23:59")
	anil := f.createMechanic(testdb.WithName("Anil"))
	f.adjustPoints(anil, 2000)
	februaryClaim := f.createClaim(anil, 500)
	f.setLocalTime("2026-03-01 00:00")
	f.earnPoints(anil, 40)
	ravi := f.createMechanic(testdb.WithName("Ravi"), testdb.WithReferrer(anil))
	f.earnPoints(ravi, 7)
	f.adjustPoints(anil, -3)
	f.payClaim(f.createClaim(anil, 600))
	f.rejectClaim(februaryClaim)
	f.setLocalTime("2026-04-01 00:00")
	f.earnPoints(anil, 900)

	assert.Equal(t, [][]string{
		{"Anil", anil.Mobile, "City Garage", "Pune", "1500", "40", "100", "-3", "-600", "500", "1537"},
		{"Ravi", ravi.Mobile, "City Garage", "Pune", "0", "7", "0", "0", "0", "0", "7"},
	}, f.exportMarchRows("Mechanics"))
}

func TestExport_ListsScansInLocalTime(t *testing.T) {
	f := newFixture(t)
	mechanic, part := f.createMechanic(testdb.WithName("रवि कुमार")), testdb.CreatePart(t, f.DB)
	batch, codes := testdb.CreateBatch(t, f.DB, part, 50, 2)
	f.setLocalTime("2026-03-31 23:50")
	require.NoError(t, f.scanToken(mechanic, codes[0].Token))
	f.setLocalTime("2026-04-01 00:10")
	require.NoError(t, f.scanToken(mechanic, codes[1].Token))

	assert.Equal(t, [][]string{
		{"2026-03-31 23:50", "रवि कुमार", mechanic.Mobile, part.Name, part.SKU, batch.Name, codes[0].ShortCode, "50"},
	}, f.exportMarchRows("Scans"))
}

func TestExport_ListsClaimsCreatedOrSettledInRange(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE settings SET paise_per_point = 25").Error)
	f.setLocalTime("2026-02-20 10:00")
	ravi := f.createMechanic(testdb.WithName("Ravi"))
	f.adjustPoints(ravi, 2000)
	f.payClaim(f.createClaim(ravi, 500))
	claimPaidInMarch := f.createClaim(ravi, 501)
	f.setLocalTime("2026-03-02 11:00")
	f.payClaim(claimPaidInMarch)
	f.createClaim(ravi, 502)

	assert.Equal(t, [][]string{
		{"2026-02-20 10:00", "Ravi", ravi.Mobile, "501", "125.25", "", "Paid", "2026-03-02 11:00", "Cash"},
		{"2026-03-02 11:00", "Ravi", ravi.Mobile, "502", "125.50", "", "Open"},
	}, f.exportMarchRows("Claims"))
}

func TestExport_ListsBonusesAndAdjustments(t *testing.T) {
	f := newFixture(t)
	anil := f.createMechanic(testdb.WithName("Anil"))
	f.earnPoints(f.createMechanic(testdb.WithReferrer(anil)), 10)
	f.adjustPoints(anil, -30)

	assert.Equal(t, [][]string{
		{"2026-03-10 12:00", "Anil", anil.Mobile, "Referral bonus", "100"},
		{"2026-03-10 12:00", "Anil", anil.Mobile, "Adjustment", "-30", "Correction"},
	}, f.exportMarchRows("Bonuses and adjustments"))
}

func TestExport_KeepsFormulaLikeNameAndMobileAsText(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic(testdb.WithName("=1+1"))

	workbook := f.exportMarch()

	for cell, expected := range map[string]string{"A2": "=1+1", "B2": mechanic.Mobile} {
		cellType, err := workbook.GetCellType("Mechanics", cell)
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, cellType)
		actual, err := workbook.GetCellValue("Mechanics", cell)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestExport_ListsDeletedAccountAnonymously(t *testing.T) {
	f := newFixture(t)
	mechanic := f.createMechanic()
	f.earnPoints(mechanic, 50)
	require.NoError(t, f.DB.Exec("UPDATE users SET status = 'deleted', mobile = NULL WHERE id = ?", mechanic.ID).Error)

	nameAndMobile := f.exportMarchRows("Mechanics")[0][:2]

	assert.Equal(t, []string{"Deleted account " + mechanic.ID.String()[30:], ""}, nameAndMobile)
}

// newFixtureWithTwoScans returns a fixture whose sheets hold maxSheetRowCount rows, and the dates of its scans.
func newFixtureWithTwoScans(t *testing.T, maxSheetRowCount int) (fixture, report.DateRange) {
	f := newFixture(t)
	f.service.SetMaxSheetRowCount(maxSheetRowCount)
	mechanic := f.createMechanic()
	f.earnPoints(mechanic, 10)
	f.earnPoints(mechanic, 10)
	return f, f.parseDates("2026-03-10", "2026-03-10")
}

func TestCreateExportLink_AcceptsRangeAtRowLimit(t *testing.T) {
	f, dates := newFixtureWithTwoScans(t, 2)

	_, err := f.service.CreateExportLink(t.Context(), dates)

	assert.NoError(t, err)
}

func TestCreateExportLink_RejectsRangeAboveRowLimit(t *testing.T) {
	f, dates := newFixtureWithTwoScans(t, 1)

	_, err := f.service.CreateExportLink(t.Context(), dates)

	testdb.RequireRefusal(t, err, api.ErrorCodeExportTooLarge)
}

func TestDownloadExport_RejectsRangeThatGrewAboveRowLimit(t *testing.T) {
	f, dates := newFixtureWithTwoScans(t, 2)
	link, err := f.service.CreateExportLink(t.Context(), dates)
	require.NoError(t, err)
	f.earnPoints(f.createMechanic(), 10)

	f.NewClient().Get("/exports/"+link.Token).RequireError(http.StatusBadRequest, api.ErrorCodeExportTooLarge)
}
