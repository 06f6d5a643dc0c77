package partfile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var (
	csvDelimiters   = []rune{',', ';', '\t', '|'}
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// readCSVRows reads content with the first delimiter that yields a header.
func readCSVRows(content []byte) ([]rawRow, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	text := lineEndReplacer.Replace(string(decoded))
	if strings.TrimSpace(text) == "" {
		return nil, ErrEmpty
	}

	for _, delimiter := range csvDelimiters {
		if rows, err := extractRows(readCSVRecords(text, delimiter)); !errors.Is(err, ErrHeaderMissing) {
			return rows, err
		}
	}
	if strings.ContainsRune(text, 0) {
		return nil, ErrUnreadable // A binary file, such as an .xls workbook or a photo.
	}
	return nil, ErrHeaderMissing
}

func readCSVRecords(text string, delimiter rune) iter.Seq2[record, error] {
	return func(yield func(record, error) bool) {
		reader := newCSVReader(text, delimiter)
		rowNumber := 0
		for {
			startOffset := reader.InputOffset()
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			recordText := text[startOffset:reader.InputOffset()]
			// The reader skips empty lines, which a spreadsheet program shows as rows.
			emptyLineCount := len(recordText) - len(strings.TrimLeft(recordText, "\n"))
			rowNumber += emptyLineCount + 1

			if errors.Is(err, csv.ErrBareQuote) {
				// An inch mark, as in 1/2" hose. LazyQuotes is limited to this record: over the whole
				// file, it would let an unclosed quote merge the following rows into one cell.
				recordReader := newCSVReader(recordText, delimiter)
				recordReader.LazyQuotes = true
				cells, err = recordReader.Read()
			}
			if !yield(record{rowNumber: rowNumber, cells: cells, isDelimited: true, hasUnbalancedQuote: err != nil}, nil) {
				return
			}
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t' // With tabs it would drop empty cells.
	return reader
}
