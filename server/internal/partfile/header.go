package partfile

import (
	"slices"
	"strings"
	"unicode"
)

// Accepted column titles in normalised form. Each list is in order of preference.
var (
	nameTitles = []string{
		"name", "partname", "itemname", "productname", "नाम", "पार्टकानाम",
		"description", "partdescription", "itemdescription",
	}
	skuTitles = []string{
		"sku", "skucode", "partno", "partnumber", "partcode", "itemcode", "productcode", "पार्टनंबर",
	}
	barcodeTitles = []string{
		"barcode", "barcodeno", "barcodenumber", "ean", "ean13", "eancode", "upc", "gtin", "बारकोड",
	}
)

const missingColumnIndex = -1

// header holds the 0-based index of each column.
type header struct {
	record
	nameIndex, skuIndex, barcodeIndex int
}

func parseHeader(candidate record) (header, bool) {
	titles := make([]string, len(candidate.cells))
	for index, cell := range candidate.cells {
		titles[index] = normalizeTitle(cell)
	}
	parsed := header{
		record:       candidate,
		nameIndex:    findColumn(titles, nameTitles),
		skuIndex:     findColumn(titles, skuTitles),
		barcodeIndex: findColumn(titles, barcodeTitles),
	}
	return parsed, parsed.nameIndex != missingColumnIndex && parsed.skuIndex != missingColumnIndex
}

// normalizeTitle drops case, spaces, punctuation and a remark in parentheses: "Part No. (required)" gives "partno".
func normalizeTitle(cell string) string {
	title, _, _ := strings.Cut(cell, "(")
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit) {
			return unicode.ToLower(character)
		}
		return -1
	}, title)
}

func findColumn(titles, acceptedTitles []string) int {
	for _, acceptedTitle := range acceptedTitles {
		if index := slices.Index(titles, acceptedTitle); index >= 0 {
			return index
		}
	}
	return missingColumnIndex
}

// isRepeatedIn reports whether source is the header again, as in a paginated report or two joined files.
func (h header) isRepeatedIn(source record) bool {
	return source.getCell(h.nameIndex) == h.getCell(h.nameIndex) && source.getCell(h.skuIndex) == h.getCell(h.skuIndex)
}
