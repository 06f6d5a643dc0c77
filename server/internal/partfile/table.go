package partfile

import (
	"strings"

	"pinion/internal/gtin"
)

// Field names the column of a RowError.
type Field string

// The columns that are read.
const (
	FieldName    Field = "name"
	FieldSKU     Field = "sku"
	FieldBarcode Field = "barcode"
)

// Cause says why a row is refused.
type Cause string

// Causes that concern one cell.
const (
	CauseRequired           Cause = "required"
	CauseTooLong            Cause = "too_long"
	CauseScientificNotation Cause = "scientific_notation"
	CauseGarbledText        Cause = "garbled_text"
	CauseFormulaError       Cause = "formula_error"
	CauseDuplicate          Cause = "duplicate"
)

// Causes that concern a whole CSV row.
const (
	CauseExtraCells      Cause = "extra_cells"
	CauseUnbalancedQuote Cause = "unbalanced_quote"
)

// RowError is one reason for which a row is refused. Field and Value are empty for a cause of the whole row.
type RowError struct {
	RowNumber int
	Field     Field
	Cause     Cause
	Value     string
}

// tableBuilder validates the records below a header.
type tableBuilder struct {
	header      header
	table       Table
	rowCount    int
	skuKeys     map[string]bool
	barcodeKeys map[string]bool
}

func newTableBuilder(header header) *tableBuilder {
	return &tableBuilder{header: header, skuKeys: map[string]bool{}, barcodeKeys: map[string]bool{}}
}

func (b *tableBuilder) addRecord(source record) {
	row := b.header.readRow(source)
	isBlank := row.Name == "" && row.SKU == "" && row.Barcode == "" && !source.hasUnbalancedQuote
	if isBlank || b.header.isRepeatedIn(source) {
		return
	}

	b.rowCount++
	if rowErrors := b.checkRow(source, row); len(rowErrors) > 0 {
		b.table.RowErrors = append(b.table.RowErrors, rowErrors...)
	} else {
		b.table.Rows = append(b.table.Rows, row)
	}
}

func (b *tableBuilder) checkRow(source record, row Row) []RowError {
	if source.hasUnbalancedQuote {
		return []RowError{{RowNumber: row.Number, Cause: CauseUnbalancedQuote}}
	}
	// An unquoted delimiter inside a value shifts every later value into the wrong column.
	if source.cellCount > b.header.cellCount && NormalizeText(strings.Join(source.cells[b.header.cellCount:], "")) != "" {
		return []RowError{{RowNumber: row.Number, Cause: CauseExtraCells}}
	}

	var rowErrors []RowError
	addError := func(field Field, value string, cause Cause) {
		rowErrors = append(rowErrors, RowError{RowNumber: row.Number, Field: field, Cause: cause, Value: value})
	}
	if cause := checkName(row.Name); cause != "" {
		addError(FieldName, row.Name, cause)
	}
	if cause := checkSKU(row.SKU); cause != "" {
		addError(FieldSKU, row.SKU, cause)
	} else if !insertKey(b.skuKeys, strings.ToLower(row.SKU)) {
		addError(FieldSKU, row.SKU, CauseDuplicate)
	}
	if cause := checkBarcode(row.Barcode); cause != "" {
		addError(FieldBarcode, row.Barcode, cause)
	} else if row.Barcode != "" && !insertKey(b.barcodeKeys, gtin.BuildKey(row.Barcode)) {
		addError(FieldBarcode, row.Barcode, CauseDuplicate)
	}
	return rowErrors
}

// insertKey adds key to keys and reports whether it is new.
func insertKey(keys map[string]bool, key string) bool {
	isNew := !keys[key]
	keys[key] = true
	return isNew
}
