package controller_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/apitest"
	"pinion/internal/partfile"
)

const importHeader = "name,sku,barcode\n"

func (f catalogFixture) postImport(query, content string) apitest.Response {
	return f.admin.SendBytes(http.MethodPost, "/parts/import?"+query, "text/csv", []byte(content))
}

func (f catalogFixture) importRows(rows string) api.ImportResult {
	return apitest.Decode[api.ImportResult](f.postImport("", importHeader+rows), http.StatusOK)
}

func (f catalogFixture) importInvalidRows(rows string) api.ErrorResponse {
	return f.postImport("", importHeader+rows).RequireError(http.StatusBadRequest, api.ErrorCodeImportInvalidRows)
}

func TestImportParts_MatchesRowsBySKU(t *testing.T) {
	f := newCatalogFixture(t)
	f.createPart("Axle", "A-1", "")
	f.createPart("Brake", "B-1", "")

	actual := f.importRows("Axle,A-1,\nBrake pad,b-1,036000291452\nClutch,C-1,\n")

	assert.Equal(t, api.ImportResult{
		CreatedCount: 1, UpdatedCount: 1, UnchangedCount: 1,
		PreviewRows: []api.ImportPreviewRow{
			{RowNumber: 3, Action: api.ImportActionUpdate, Name: "Brake pad", SKU: "B-1", Barcode: new("036000291452")},
			{RowNumber: 4, Action: api.ImportActionCreate, Name: "Clutch", SKU: "C-1"},
			{RowNumber: 2, Action: api.ImportActionUnchanged, Name: "Axle", SKU: "A-1"},
		},
	}, actual)
}

func TestImportParts_StoresNewAndChangedParts(t *testing.T) {
	f := newCatalogFixture(t)
	brake := f.createPart("Brake", "B-1", "")

	f.importRows("Brake pad,B-1,036000291452\nक्लच,00731,\n")

	actual := f.listParts("").Items
	require.Len(t, actual, 2)
	assert.Equal(t, api.Part{ID: brake.ID, Name: "Brake pad", SKU: "B-1", Barcode: new("036000291452")}, actual[0])
	assert.Equal(t, api.Part{ID: actual[1].ID, Name: "क्लच", SKU: "00731"}, actual[1])
}

func TestImportParts_WritesNothingInDryRun(t *testing.T) {
	f := newCatalogFixture(t)

	response := f.postImport("dryRun=true", importHeader+"Axle,A-1,\n")

	assert.Equal(t, 1, apitest.Decode[api.ImportResult](response, http.StatusOK).CreatedCount)
	assert.Zero(t, f.countRows("parts"))
}

func TestImportParts_KeepsBarcodeForBlankCellOrDroppedZero(t *testing.T) {
	f := newCatalogFixture(t)
	expected := []api.Part{f.createPart("Axle", "A-1", "8901234567890"), f.createPart("Brake", "B-1", "036000291452")}

	f.importRows("Axle,A-1,\nBrake,B-1,36000291452\n")

	assert.Equal(t, expected, f.listParts("").Items)
}

func TestImportParts_SwapsTwoBarcodes(t *testing.T) {
	f := newCatalogFixture(t)
	f.importRows("Axle,A-1,CODE-B\nBrake,B-1,CODE-A\n")

	assert.Equal(t, 2, f.importRows("Axle,A-1,CODE-A\nBrake,B-1,CODE-B\n").UpdatedCount)
}

func TestImportParts_RejectsBarcodeThatAnotherPartKeeps(t *testing.T) {
	f := newCatalogFixture(t)
	f.createPart("Axle", "A-1", "036000291452")
	expected := &[]api.RowError{
		{RowNumber: 2, Field: new(api.RowErrorFieldBarcode), Code: api.RowErrorCodeTaken, Value: "0036000291452"},
	}

	assert.Equal(t, expected, f.importInvalidRows("Brake,B-1,0036000291452\n").RowErrors)
	assert.Equal(t, expected, f.importInvalidRows("Brake,B-1,0036000291452\nAxle,A-1,\n").RowErrors)
}

func TestImportParts_ImportsNothingWhenOneRowIsInvalid(t *testing.T) {
	f := newCatalogFixture(t)

	refusal := f.importInvalidRows("Axle,A-1,\nBrake,B-1,8.90123E+12\n")

	expected := api.RowError{
		RowNumber: 3, Field: new(api.RowErrorFieldBarcode), Code: api.RowErrorCodeScientificNotation, Value: "8.90123E+12",
	}
	assert.Equal(t, &[]api.RowError{expected}, refusal.RowErrors)
	assert.Zero(t, f.countRows("parts"))
}

func TestImportParts_BoundsReportedErrors(t *testing.T) {
	f := newCatalogFixture(t)

	refusal := f.importInvalidRows(strings.Repeat(fmt.Sprintf("Axle,%s,\n", strings.Repeat("क", 200)), 150))

	assert.Equal(t, new(150), refusal.RowErrorCount)
	assert.Len(t, *refusal.RowErrors, 100)
	assert.Equal(t, strings.Repeat("क", 80), (*refusal.RowErrors)[0].Value)
}

func TestImportParts_AcceptsCSVUnderAnyMediaType(t *testing.T) {
	f := newCatalogFixture(t)

	for _, mediaType := range []string{"text/comma-separated-values", "application/vnd.ms-excel", ""} {
		response := f.admin.SendBytes(http.MethodPost, "/parts/import", mediaType, []byte("Title\nSKU;Name\nA-1;Axle\n"))
		response.RequireStatus(http.StatusOK)
	}
}

func TestImportParts_NamesCauseOfRejectedFile(t *testing.T) {
	f := newCatalogFixture(t)

	for expectedCode, content := range map[api.ErrorCode]string{
		api.ErrorCodeImportUnreadable:  "PK\x03\x04",
		api.ErrorCodeImportNoHeader:    "Axle,A-1\n",
		api.ErrorCodeImportNoRows:      importHeader,
		api.ErrorCodeImportTooManyRows: importHeader + strings.Repeat("A,1\n", partfile.MaxRowCount+1),
	} {
		f.postImport("", content).RequireError(http.StatusBadRequest, expectedCode)
	}
}

func TestImportParts_RejectsFileAboveSizeLimit(t *testing.T) {
	f := newCatalogFixture(t)

	response := f.postImport("", strings.Repeat("x", 10<<20+1))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestImportParts_HasLengthLimitsOfPartForm(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)

	assert.EqualValues(t, partfile.MaxNameLength, *spec.Components.Schemas["PartName"].Value.MaxLength)
	assert.EqualValues(t, partfile.MaxSKULength, *spec.Components.Schemas["Sku"].Value.MaxLength)
	assert.EqualValues(t, partfile.MaxBarcodeLength, *spec.Components.Schemas["Barcode"].Value.MaxLength)
}
