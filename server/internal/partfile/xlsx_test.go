package partfile_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"pinion/internal/api"
	"pinion/internal/partfile"
)

const firstSheetName = "Sheet1"

var headerCells = []string{"Name", "SKU", "Barcode"}

func setRows(t *testing.T, workbook *excelize.File, sheetName string, rows ...[]string) {
	t.Helper()
	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) []byte {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

// buildNumericBarcodeWorkbook returns a workbook with one part, whose barcode cell is a number in numberFormat.
func buildNumericBarcodeWorkbook(t *testing.T, barcode int64, numberFormat string) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	setRows(t, workbook, firstSheetName, headerCells, []string{"Plug", "P-1"})
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellInt(firstSheetName, "C2", barcode))
	require.NoError(t, workbook.SetCellStyle(firstSheetName, "C2", "C2", styleID))
	return encodeWorkbook(t, workbook)
}

func TestParse_ReadsWorkbookWithTitleAndBlankRows(t *testing.T) {
	workbook := excelize.NewFile()
	setRows(t, workbook, firstSheetName,
		[]string{"Price list"}, nil, headerCells, nil, []string{"तेल फिल्टर", "00731", "036000291452", "a remark"})

	table, err := partfile.Parse(encodeWorkbook(t, workbook))

	require.NoError(t, err)
	expected := partfile.Row{Number: 5, Name: "तेल फिल्टर", SKU: "00731", Barcode: "036000291452"}
	assert.Equal(t, partfile.Table{Rows: []partfile.Row{expected}}, table)
}

func TestParse_IgnoresHiddenSheetsAndThoseWithoutParts(t *testing.T) {
	workbook := excelize.NewFile()
	setRows(t, workbook, firstSheetName, []string{"Instructions"})
	setRows(t, workbook, "Last year", headerCells, []string{"Old plug", "P-0"})
	setRows(t, workbook, "Template", headerCells)
	setRows(t, workbook, "Parts", headerCells, []string{"Plug", "P-1"})
	require.NoError(t, workbook.SetSheetVisible("Last year", false))

	assert.Equal(t, [][3]string{{"Plug", "P-1", ""}}, parseValues(t, encodeWorkbook(t, workbook)))
}

func TestParse_RejectsPartsOnSeveralSheets(t *testing.T) {
	workbook := excelize.NewFile()
	setRows(t, workbook, "Brakes", headerCells, []string{"Brake pad", "B-1"})
	setRows(t, workbook, "Plugs", headerCells, []string{"Plug", "P-1"})

	_, err := partfile.Parse(encodeWorkbook(t, workbook))

	assert.ErrorIs(t, err, partfile.ErrMultipleSheets)
}

func TestParse_ReadsEveryDigitOfNumericCell(t *testing.T) {
	for numberFormat, expected := range map[string]string{
		"General":        "8901234567891",
		"0.00E+00":       "8901234567891",
		"#,##0.00":       "8901234567891",
		"00000000000000": "08901234567891",
	} {
		t.Run(numberFormat, func(t *testing.T) {
			content := buildNumericBarcodeWorkbook(t, 8901234567891, numberFormat)
			assert.Equal(t, [][3]string{{"Plug", "P-1", expected}}, parseValues(t, content))
		})
	}
}

func TestParse_RejectsNumericCellWithLostDigits(t *testing.T) {
	for name, barcode := range map[string]int64{
		"saved from a rounded CSV value": 8901230000000,
		"more than 15 digits":            890123456789012000,
	} {
		t.Run(name, func(t *testing.T) {
			rowErrors := parseRowErrors(t, buildNumericBarcodeWorkbook(t, barcode, "General"))

			require.Len(t, rowErrors, 1)
			assert.Equal(t, api.RowErrorCodeScientificNotation, rowErrors[0].Cause)
		})
	}
}

func buildArchive(t *testing.T, entryName string, byteCount int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create(entryName)
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, byteCount))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func TestParse_RejectsWorkbookAboveUnpackedSizeLimit(t *testing.T) {
	_, err := partfile.Parse(buildArchive(t, "xl/worksheets/sheet1.xml", partfile.MaxUnpackedByteCount+1))
	assert.ErrorIs(t, err, partfile.ErrTooLarge)
}

func TestParse_RejectsArchiveThatIsNoWorkbook(t *testing.T) {
	_, err := partfile.Parse(buildArchive(t, "content.xml", 10))
	assert.ErrorIs(t, err, partfile.ErrUnreadable)
}
