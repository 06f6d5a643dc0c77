package partfile_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"pinion/internal/api"
	"pinion/internal/partfile"
)

// parseValues returns the name, SKU and barcode of each row of a file that has no errors.
func parseValues(t *testing.T, content []byte) [][3]string {
	t.Helper()
	table, err := partfile.Parse(content)
	require.NoError(t, err)
	require.Empty(t, table.RowErrors)
	values := make([][3]string, len(table.Rows))
	for index, row := range table.Rows {
		values[index] = [3]string{row.Name, row.SKU, row.Barcode}
	}
	return values
}

func parseRowErrors(t *testing.T, content []byte) []partfile.RowError {
	t.Helper()
	table, err := partfile.Parse(content)
	require.NoError(t, err)
	return table.RowErrors
}

func buildCSV(rowCount int) []byte {
	content := []byte("name,sku\n")
	for index := range rowCount {
		content = fmt.Appendf(content, "Part %d,P-%d\n", index, index)
	}
	return content
}

func TestParse_ReadsCSVLayouts(t *testing.T) {
	const plainCSV = "name,sku,barcode\nतेल फिल्टर,00731,036000291452\nPlug,SP-4,\n"
	utf16CSV, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(plainCSV)
	require.NoError(t, err)
	expected := [][3]string{{"तेल फिल्टर", "00731", "036000291452"}, {"Plug", "SP-4", ""}}

	for name, content := range map[string]string{
		"plain":                  plainCSV,
		"UTF-8 byte order mark":  "\ufeff" + plainCSV,
		"UTF-16":                 utf16CSV,
		"CRLF line ends":         strings.ReplaceAll(plainCSV, "\n", "\r\n"),
		"CR line ends":           strings.ReplaceAll(plainCSV, "\n", "\r"),
		"semicolons":             strings.ReplaceAll(plainCSV, ",", ";"),
		"separator line":         "sep=;\n" + strings.ReplaceAll(plainCSV, ",", ";"),
		"tabs and an empty cell": "barcode\tname\tsku\n036000291452\tतेल फिल्टर\t00731\n\tPlug\tSP-4\n",
		"title above the header": "\"Deccan\" Auto Spares, Pune\nName: price list\n\n" + plainCSV,
		"blank rows":             strings.ReplaceAll(plainCSV, "\n", "\n\n  \n,,\n"),
		"trailing delimiters":    "name,sku,barcode\nतेल फिल्टर,00731,036000291452,,\nPlug,SP-4\n",
		"total rows":             plainCSV + "Total,731,\n,Grand Total:,\n",
		"repeated header":        plainCSV + "name,sku,barcode\n",
		"other order and titles": "MRP,EAN (optional),PART NO.,Item Name\n90,036000291452,00731,तेल फिल्टर\n80,,SP-4,Plug",
		"Hindi titles":           strings.Replace(plainCSV, "name,sku,barcode", "पार्ट का नाम,SKU,बारकोड", 1),
		"name and description":   "description,name,sku,barcode\nx,तेल फिल्टर,00731,036000291452\ny,Plug,SP-4,\n",
		"spaces before quotes":   "name, sku, barcode\nतेल फिल्टर, \"00731\", \"036000291452\"\n Plug , SP-4 ,\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, parseValues(t, []byte(content)))
		})
	}
}

func TestParse_NormalizesCells(t *testing.T) {
	for name, testCase := range map[string]struct {
		line     string
		expected [3]string
	}{
		"inch mark":            {`Hose 1/2" blue,H-1,`, [3]string{`Hose 1/2" blue`, "H-1", ""}},
		"line break in a cell": {"\"Brake\npad\",B-1,", [3]string{"Brake pad", "B-1", ""}},
		"invisible characters": {"Brake\u00a0pad\x00,\u200bB-1,", [3]string{"Brake pad", "B-1", ""}},
		"decomposed accent":    {"Citroe\u0308n,C-1,", [3]string{"Citro\u00ebn", "C-1", ""}},
		"zero-width joiner":    {"क्\u200dष,K-1,", [3]string{"क्\u200dष", "K-1", ""}},
		"protected zeros":      {`Plug,="007",'036000291452`, [3]string{"Plug", "007", "036000291452"}},
		"formatted barcode":    {`Plug,P-1,"89,01,23,45,67,890.00"`, [3]string{"Plug", "P-1", "8901234567890"}},
		"barcode with points":  {`Plug,P-1,"8.901.234.567.000,00"`, [3]string{"Plug", "P-1", "8901234567000"}},
		"SKU with points":      {"Disc,09.7011.00,", [3]string{"Disc", "09.7011.00", ""}},
		"brand named Total":    {"Total,TQ-9000,", [3]string{"Total", "TQ-9000", ""}},
		"no barcode":           {"Plug,P-1,N/A", [3]string{"Plug", "P-1", ""}},
		"SKU with an E":        {"Plug,1E105,", [3]string{"Plug", "1E105", ""}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, [][3]string{testCase.expected}, parseValues(t, []byte("name,sku,barcode\n"+testCase.line)))
		})
	}
}

func TestParse_ReportsCauseOfInvalidRow(t *testing.T) {
	longName := strings.Repeat("क", partfile.MaxNameLength+1)

	for name, testCase := range map[string]struct {
		line  string
		field api.RowErrorField
		cause api.RowErrorCode
		value string
	}{
		"missing name":        {",P-2,", "name", "required", ""},
		"missing SKU":         {"Cap", "sku", "required", ""},
		"long name":           {longName + ",P-2,", "name", "too_long", longName},
		"exponent in barcode": {"Cap,P-2,8.90123E+12", "barcode", "scientific_notation", "8.90123E+12"},
		"decimal comma":       {`Cap,P-2,"8,9E+12"`, "barcode", "scientific_notation", "8,9E+12"},
		"rounded barcode":     {"Cap,P-2,8901230000000", "barcode", "scientific_notation", "8901230000000"},
		"exponent in SKU":     {"Cap,1.00E+105,", "sku", "scientific_notation", "1.00E+105"},
		"formula error":       {"Cap,P-2,#N/A", "barcode", "formula_error", "#N/A"},
		"Hindi lost on save":  {"??? ??????,P-2,", "name", "garbled_text", "??? ??????"},
		"invalid UTF-8":       {"Citro\xebn,P-2,", "name", "garbled_text", "Citro\ufffdn"},
		"SKU in another case": {"Cap,p-1,", "sku", "duplicate", "p-1"},
		"same GTIN":           {"Cap,P-2,0036000291452", "barcode", "duplicate", "0036000291452"},
		"unquoted delimiter":  {"Cap, red,P-2,8901234567890", "", "extra_cells", ""},
		"unclosed quote":      {"\"Cap,P-2,\nHose,P-3,", "", "unbalanced_quote", ""},
	} {
		t.Run(name, func(t *testing.T) {
			actual := parseRowErrors(t, []byte("name,sku,barcode\nPlug,P-1,036000291452\n"+testCase.line))

			expected := partfile.RowError{RowNumber: 3, Field: testCase.field, Cause: testCase.cause, Value: testCase.value}
			assert.Equal(t, []partfile.RowError{expected}, actual)
		})
	}
}

func TestParse_NumbersCSVRowsAsSpreadsheetsDo(t *testing.T) {
	table, err := partfile.Parse([]byte("Title\n\nname,sku\n\"Brake\npad\",B-1\n\nPlug,P-1\n"))

	require.NoError(t, err)
	expected := []partfile.Row{{Number: 4, Name: "Brake pad", SKU: "B-1"}, {Number: 6, Name: "Plug", SKU: "P-1"}}
	assert.Equal(t, expected, table.Rows)
}

func TestParse_AcceptsMaximumRowCount(t *testing.T) {
	assert.Len(t, parseValues(t, buildCSV(partfile.MaxRowCount)), partfile.MaxRowCount)
}

func TestParse_RejectsFile(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  []byte
		expected error
	}{
		"no content":        {nil, partfile.ErrEmpty},
		"header only":       {buildCSV(0), partfile.ErrEmpty},
		"no SKU column":     {[]byte("name,price\nPlug,80\n"), partfile.ErrHeaderMissing},
		"too many rows":     {buildCSV(partfile.MaxRowCount + 1), partfile.ErrTooManyRows},
		".xls workbook":     {[]byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00"), partfile.ErrUnreadable},
		"truncated archive": {[]byte("PK\x03\x04\x14\x00"), partfile.ErrUnreadable},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := partfile.Parse(testCase.content)
			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}
