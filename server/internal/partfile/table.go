package partfile

import (
	"regexp"
	"strings"

	"pinion/internal/api"
	"pinion/internal/gtin"
	"pinion/internal/textinput"
)

var totalRowPattern = regexp.MustCompile(`^(total|subtotal|grandtotal|कुल)\d*$`)

// RowError is one reason for which a row is refused. Field and Value are empty for a cause of the whole row.
type RowError struct {
	RowNumber int
	Field     api.RowErrorField
	Cause     api.RowErrorCode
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
	if isBlank || isTotalRow(row) || b.header.isRepeatedIn(source) {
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
		return []RowError{{RowNumber: row.Number, Cause: api.RowErrorCodeUnbalancedQuote}}
	}
	// An unquoted delimiter inside a value shifts every later value into the wrong column.
	if source.cellCount > b.header.cellCount &&
		textinput.Normalize(strings.Join(source.cells[b.header.cellCount:], "")) != "" {
		return []RowError{{RowNumber: row.Number, Cause: api.RowErrorCodeExtraCells}}
	}

	var rowErrors []RowError
	addError := func(field api.RowErrorField, value string, cause api.RowErrorCode) {
		rowErrors = append(rowErrors, RowError{RowNumber: row.Number, Field: field, Cause: cause, Value: value})
	}
	if cause := checkName(row.Name); cause != "" {
		addError(api.RowErrorFieldName, row.Name, cause)
	}
	if cause := checkSKU(row.SKU); cause != "" {
		addError(api.RowErrorFieldSKU, row.SKU, cause)
	} else if !insertKey(b.skuKeys, strings.ToLower(row.SKU)) {
		addError(api.RowErrorFieldSKU, row.SKU, api.RowErrorCodeDuplicate)
	}
	if cause := checkBarcode(row.Barcode); cause != "" {
		addError(api.RowErrorFieldBarcode, row.Barcode, cause)
	} else if row.Barcode != "" && !insertKey(b.barcodeKeys, gtin.BuildKey(row.Barcode)) {
		addError(api.RowErrorFieldBarcode, row.Barcode, api.RowErrorCodeDuplicate)
	}
	return rowErrors
}

// isTotalRow reports whether the name and SKU of row hold nothing but a total's label and its sum.
func isTotalRow(row Row) bool {
	return totalRowPattern.MatchString(normalizeTitle(row.Name) + normalizeTitle(row.SKU))
}

// insertKey adds key to keys and reports whether it is new.
func insertKey(keys map[string]bool, key string) bool {
	isNew := !keys[key]
	keys[key] = true
	return isNew
}
