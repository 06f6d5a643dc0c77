// Package partfile reads a list of parts from a CSV file or an .xlsx workbook.
package partfile

import (
	"bytes"
	"errors"
	"fmt"
	"iter"
)

// Size limits of one file. MaxRowCount counts the parts below the header.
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

// record is one row of either file format.
type record struct {
	rowNumber int
	cells     []string
	// cellCount is the number of delimited fields in a CSV row. It is 0 in a workbook, whose cells cannot shift.
	cellCount          int
	hasUnbalancedQuote bool
}

var zipSignature = []byte("PK\x03\x04")

// Parse reads the parts in content. The format is taken from the content, because phones report
// CSV files under several media types, Excel's among them.
func Parse(content []byte) (Table, error) {
	if bytes.HasPrefix(content, zipSignature) {
		return parseWorkbook(content)
	}
	return parseCSV(content)
}

// parseRecords finds the header, which is the first record with the name and SKU columns, and reads what follows.
func parseRecords(records iter.Seq2[record, error]) (Table, error) {
	var builder *tableBuilder
	for record, err := range records {
		if err != nil {
			return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
		}
		if builder != nil {
			builder.addRecord(record)
			if builder.rowCount > MaxRowCount {
				return Table{}, ErrTooManyRows
			}
		} else if header, ok := parseHeader(record); ok {
			builder = newTableBuilder(header)
		} else if record.rowNumber >= maxHeaderRowNumber {
			break
		}
	}

	if builder == nil {
		return Table{}, ErrHeaderMissing
	}
	if builder.rowCount == 0 {
		return Table{}, ErrEmpty
	}
	return builder.table, nil
}
