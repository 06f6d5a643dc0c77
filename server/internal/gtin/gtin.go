// Package gtin gives every form of a product barcode one lookup key.
package gtin

import (
	"regexp"
	"strings"
)

const gtin14Length = 14

// GTINs have 8, 12, 13 or 14 digits. The lengths in between are GTINs whose leading zeros a spreadsheet dropped.
var gtinPattern = regexp.MustCompile(`^[0-9]{8,14}$`)

var digitGroupSeparators = strings.NewReplacer(" ", "", "-", "")

// Normalize removes the spaces and dashes that group a GTIN's digits on a box. Any other barcode,
// such as a maker's Code 128 text, is only trimmed.
func Normalize(barcode string) string {
	barcode = strings.TrimSpace(barcode)
	if digits := digitGroupSeparators.Replace(barcode); gtinPattern.MatchString(digits) {
		return digits
	}
	return barcode
}

// BuildKey returns the value by which barcodes are compared: the 14-digit form of a GTIN,
// or the upper-case text of any other barcode.
func BuildKey(barcode string) string {
	barcode = Normalize(barcode)
	if gtinPattern.MatchString(barcode) {
		return strings.Repeat("0", gtin14Length-len(barcode)) + barcode
	}
	return strings.ToUpper(barcode)
}
