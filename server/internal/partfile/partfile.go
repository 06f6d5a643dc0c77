// Package partfile reads a list of parts from a CSV file or an .xlsx workbook.
package partfile

import (
	"bytes"
	"errors"
	"fmt"
)

// Size limits of one file. MaxRowCount counts the rows below the header that are not blank.
const (
	MaxRowCount          = 50_000
	MaxUnpackedByteCount = 50 << 20
	maxHeaderRowNumber   = 1_000
)

// Errors that concern the whole file.
var (
	ErrUnreadable     = errors.New("file is neither CSV text nor an unencrypted .xlsx workbook")
	ErrHeaderMissing  = errors.New("no row holds both a name column and a SKU column")
	ErrMultipleSheets = errors.New("more than one visible sheet holds parts")
	ErrEmpty          = errors.New("file has no parts")
	ErrTooManyRows    = fmt.Errorf("row count exceeds maximum %d", MaxRowCount)
	ErrTooLarge       = fmt.Errorf("unpacked workbook size exceeds maximum %d bytes", MaxUnpackedByteCount)
)

// Row is one valid part. Number is the 1-based row number that a spreadsheet program shows.
type Row struct {
	Number  int
	Name    string
	SKU     string
	Barcode string // Empty when the file gives none.
}

// Table is a file's valid rows and the errors of its other rows, both in file order.
type Table struct {
	Rows      []Row
	RowErrors []RowError
}

var zipSignature = []byte("PK\x03\x04")

// Parse reads the parts in content. The format is taken from the content, because phones report
// CSV files under several media types, Excel's among them.
func Parse(content []byte) (Table, error) {
	readRows := readCSVRows
	if bytes.HasPrefix(content, zipSignature) {
		readRows = readWorkbookRows
	}
	rawRows, err := readRows(content)
	if err != nil {
		return Table{}, err
	}
	return buildTable(rawRows)
}
