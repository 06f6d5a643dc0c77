package partfile

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"pinion/internal/api"
	"pinion/internal/gtin"
	"pinion/internal/textinput"
)

// Maximum lengths in characters. They equal those of the part form in openapi.yaml.
const (
	MaxNameLength    = 120
	MaxSKULength     = 64
	MaxBarcodeLength = 64
)

var (
	scientificNotationPattern = regexp.MustCompile(`(?i)^\d([.,]\d+E\+?|E\+)\d+$`)
	// Saving 8.90123E+12 again as a number gives 8901230000000: six digits, then zeros.
	roundedBarcodePattern = regexp.MustCompile(`^[1-9]\d{5}0{6,}$`)
	// An integer with group separators or zero decimals: 8.901.234.567.890 or 89,01,23,45,67,890.00.
	formattedIntegerPattern = regexp.MustCompile(`^(\d{1,3}(?:\.\d{3}){2,}|\d[\d,]*?)(?:[.,]00?)?$`)
	formulaErrorPattern     = regexp.MustCompile(`^#(N/A|NAME\?|[A-Z/0]+!|#+)$`)
)

var groupSeparatorRemover = strings.NewReplacer(",", "", ".", "")

// missingBarcodeValues are what people and lookup formulas write for a part without a barcode.
var missingBarcodeValues = []string{"-", "--", "–", "—", "0", "na", "n/a", "n.a.", "nan", "nil", "none", "null"}

// normalizeIdentifier removes the notations ="00731" and '00731, which protect leading zeros from Excel.
func normalizeIdentifier(cell string) string {
	text := textinput.Normalize(cell)
	if quotedText, ok := strings.CutPrefix(text, `="`); ok {
		return strings.TrimSpace(strings.TrimSuffix(quotedText, `"`))
	}
	return strings.TrimSpace(strings.TrimPrefix(text, "'"))
}

func normalizeBarcode(cell string) string {
	barcode := normalizeIdentifier(cell)
	if match := formattedIntegerPattern.FindStringSubmatch(barcode); match != nil {
		barcode = groupSeparatorRemover.Replace(match[1])
	}
	if slices.Contains(missingBarcodeValues, strings.ToLower(barcode)) {
		return ""
	}
	return gtin.Normalize(barcode)
}

// The check functions return the cause for which a normalised value is refused, or "" for a valid value.

func checkName(name string) api.RowErrorCode {
	return checkText(name, MaxNameLength)
}

func checkSKU(sku string) api.RowErrorCode {
	if scientificNotationPattern.MatchString(sku) {
		return api.RowErrorCodeScientificNotation
	}
	return checkText(sku, MaxSKULength)
}

func checkBarcode(barcode string) api.RowErrorCode {
	if barcode == "" {
		return ""
	}
	if scientificNotationPattern.MatchString(barcode) || roundedBarcodePattern.MatchString(barcode) {
		return api.RowErrorCodeScientificNotation
	}
	return checkText(barcode, MaxBarcodeLength)
}

func checkText(text string, maxLength int) api.RowErrorCode {
	switch {
	case text == "":
		return api.RowErrorCodeRequired
	case formulaErrorPattern.MatchString(text):
		return api.RowErrorCodeFormulaError
	// Excel's plain CSV format writes "?" for each Hindi letter, and bytes that are not UTF-8 for accents.
	case strings.Contains(text, "??") || strings.ContainsRune(text, utf8.RuneError):
		return api.RowErrorCodeGarbledText
	case utf8.RuneCountInString(text) > maxLength:
		return api.RowErrorCodeTooLong
	default:
		return ""
	}
}
