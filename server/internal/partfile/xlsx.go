package partfile

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"iter"
	"math"
	"regexp"
	"strconv"

	"github.com/xuri/excelize/v2"
)

// maxExactInteger bounds the integers that Excel stores without loss, which have up to 15 digits.
const maxExactInteger = 1e15

// formattedNumberPattern matches a number that is shown with group separators, decimals or an exponent.
var formattedNumberPattern = regexp.MustCompile(`^\d+((,\d+)+(\.\d+)?|\.\d+|(\.\d+)?E\+\d+)$`)

func parseWorkbook(content []byte) (table Table, err error) {
	if err := checkUnpackedSize(content); err != nil {
		return Table{}, err
	}
	// With equal limits, excelize unpacks nothing to disk.
	options := excelize.Options{UnzipSizeLimit: MaxUnpackedByteCount, UnzipXMLSizeLimit: MaxUnpackedByteCount}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()
	return parseVisibleSheets(workbook)
}

// parseVisibleSheets reads the one sheet that holds parts. With several, any choice would drop parts unnoticed.
func parseVisibleSheets(workbook *excelize.File) (Table, error) {
	var tables []Table
	noTableErr := ErrHeaderMissing
	for _, sheetName := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
		}
		if !isVisible {
			continue
		}
		switch table, err := parseRecords(readSheetRecords(workbook, sheetName)); {
		case err == nil:
			tables = append(tables, table)
		case errors.Is(err, ErrEmpty):
			noTableErr = ErrEmpty
		case !errors.Is(err, ErrHeaderMissing):
			return Table{}, err
		}
		if len(tables) > 1 {
			return Table{}, ErrMultipleSheets
		}
	}
	if len(tables) == 0 {
		return Table{}, noTableErr
	}
	return tables[0], nil
}

// checkUnpackedSize sums the sizes in the archive's directory.
// archive/zip refuses an entry that exceeds its listed size.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	remainingByteCount := uint64(MaxUnpackedByteCount)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingByteCount {
			return ErrTooLarge
		}
		remainingByteCount -= entry.UncompressedSize64
	}
	return nil
}

// readSheetRecords reads each row twice: as displayed, and as stored.
func readSheetRecords(workbook *excelize.File, sheetName string) iter.Seq2[record, error] {
	return func(yield func(record, error) bool) {
		displayedRows, displayedErr := workbook.Rows(sheetName)
		storedRows, storedErr := workbook.Rows(sheetName)
		if err := errors.Join(displayedErr, storedErr); err != nil {
			yield(record{}, err)
			return
		}

		for rowNumber := 1; displayedRows.Next() && storedRows.Next(); rowNumber++ {
			cells, displayedErr := displayedRows.Columns()
			storedValues, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
			for index := range min(len(cells), len(storedValues)) {
				cells[index] = selectCellText(cells[index], storedValues[index])
			}
			if !yield(record{rowNumber: rowNumber, cells: cells}, errors.Join(displayedErr, storedErr)) {
				return
			}
		}
		if err := displayedRows.Error(); err != nil {
			yield(record{}, err)
		}
	}
}

// selectCellText prefers the displayed text, which has the leading zeros of a format such as 00000.
// For an integer that is displayed as 8.90123E+12 or 1,200.00 it returns the stored digits.
func selectCellText(displayedText, storedValue string) string {
	if displayedText == storedValue || !formattedNumberPattern.MatchString(displayedText) {
		return displayedText
	}
	number, err := strconv.ParseFloat(storedValue, 64)
	if err != nil || number != math.Trunc(number) || number >= maxExactInteger {
		return displayedText
	}
	return strconv.FormatFloat(number, 'f', 0, 64)
}
