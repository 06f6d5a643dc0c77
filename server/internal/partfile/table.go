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

// buildTable normalises and validates rawRows.
func buildTable(rawRows []rawRow) (Table, error) {
	var table Table
	checker := rowChecker{skuKeys: map[string]bool{}, barcodeKeys: map[string]bool{}}
	for _, row := range rawRows {
		if row.syntaxError != "" {
			table.RowErrors = append(table.RowErrors, RowError{RowNumber: row.Number, Cause: row.syntaxError})
			continue
		}
		row.Name = textinput.Normalize(row.Name)
		row.SKU = normalizeIdentifier(row.SKU)
		row.Barcode = normalizeBarcode(row.Barcode)
		if row.isBlank() || isTotalRow(row.Row) {
			continue
		}
		if rowErrors := checker.checkRow(row.Row); len(rowErrors) > 0 {
			table.RowErrors = append(table.RowErrors, rowErrors...)
		} else {
			table.Rows = append(table.Rows, row.Row)
		}
	}
	if len(table.Rows) == 0 && len(table.RowErrors) == 0 {
		return Table{}, ErrEmpty
	}
	return table, nil
}

// rowChecker holds the SKUs and barcodes of the rows that it has checked.
type rowChecker struct {
	skuKeys     map[string]bool
	barcodeKeys map[string]bool
}

func (c rowChecker) checkRow(row Row) []RowError {
	var rowErrors []RowError
	addError := func(field api.RowErrorField, value string, cause api.RowErrorCode) {
		rowErrors = append(rowErrors, RowError{RowNumber: row.Number, Field: field, Cause: cause, Value: value})
	}
	if cause := checkName(row.Name); cause != "" {
		addError(api.RowErrorFieldName, row.Name, cause)
	}
	if cause := checkSKU(row.SKU); cause != "" {
		addError(api.RowErrorFieldSKU, row.SKU, cause)
	} else if !insertKey(c.skuKeys, strings.ToLower(row.SKU)) {
		addError(api.RowErrorFieldSKU, row.SKU, api.RowErrorCodeDuplicate)
	}
	if cause := checkBarcode(row.Barcode); cause != "" {
		addError(api.RowErrorFieldBarcode, row.Barcode, cause)
	} else if row.Barcode != "" && !insertKey(c.barcodeKeys, gtin.BuildKey(row.Barcode)) {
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
