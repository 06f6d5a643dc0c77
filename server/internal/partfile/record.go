package partfile

import (
	"fmt"
	"iter"
	"strings"

	"pinion/internal/api"
)

// record is one row of either file format.
type record struct {
	rowNumber int
	cells     []string
	// isDelimited is set for a CSV row, in which an unquoted delimiter shifts every later value by one column.
	isDelimited        bool
	hasUnbalancedQuote bool
}

// rawRow holds the name, SKU and barcode cells of a record, before they are normalised.
type rawRow struct {
	Row
	// syntaxError is set for a CSV row whose cells cannot be assigned to columns.
	syntaxError api.RowErrorCode
}

// extractRows finds the header, which is the first record with the name and SKU columns, and returns the rows
// below it. It validates no cell, so a file with too many rows is refused quickly.
func extractRows(records iter.Seq2[record, error]) ([]rawRow, error) {
	var header header
	var isHeaderFound bool
	var rows []rawRow
	for record, err := range records {
		if err != nil {
			return nil, fmt.Errorf("%w: %w", ErrUnreadable, err)
		}
		if !isHeaderFound {
			if record.rowNumber > maxHeaderRowNumber {
				break
			}
			header, isHeaderFound = parseHeader(record)
		} else if row := record.extractRow(header); !row.isBlank() && !header.isRepeatedIn(record) {
			rows = append(rows, row)
		}
		if len(rows) > MaxRowCount {
			return nil, ErrTooManyRows
		}
	}
	if !isHeaderFound {
		return nil, ErrHeaderMissing
	}
	return rows, nil
}

func (r record) extractRow(header header) rawRow {
	row := rawRow{Row: Row{
		Number:  r.rowNumber,
		Name:    r.getCell(header.nameIndex),
		SKU:     r.getCell(header.skuIndex),
		Barcode: r.getCell(header.barcodeIndex),
	}}
	extraCells := r.cells[min(len(r.cells), len(header.cells)):]
	if r.hasUnbalancedQuote {
		row.syntaxError = api.RowErrorCodeUnbalancedQuote
	} else if r.isDelimited && strings.TrimSpace(strings.Join(extraCells, "")) != "" {
		row.syntaxError = api.RowErrorCodeExtraCells
	}
	return row
}

func (r record) getCell(index int) string {
	if index == missingColumnIndex || index >= len(r.cells) {
		return ""
	}
	return strings.TrimSpace(r.cells[index])
}

func (r rawRow) isBlank() bool {
	return r.Name == "" && r.SKU == "" && r.Barcode == "" && r.syntaxError == ""
}
