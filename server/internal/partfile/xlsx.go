package partfile

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"iter"
	"math"
	"regexp"
	"slices"
	"strconv"

	"github.com/xuri/excelize/v2"
)

// maxExactInteger bounds the integers that Excel stores without loss, which have up to 15 digits.
const maxExactInteger = 1e15

// formattedNumberPattern matches a number that is shown with group separators, decimals or an exponent.
var formattedNumberPattern = regexp.MustCompile(`^\d+((,\d+)+(\.\d+)?|\.\d+|(\.\d+)?E\+\d+)$`)

func readWorkbookRows(content []byte) (rows []rawRow, err error) {
	if err := checkUnpackedSize(content); err != nil {
		return nil, err
	}
	// With equal limits, excelize unpacks nothing to disk.
	options := excelize.Options{UnzipSizeLimit: MaxUnpackedByteCount, UnzipXMLSizeLimit: MaxUnpackedByteCount}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()
	return readVisibleSheets(workbook)
}

// readVisibleSheets reads the one sheet that holds parts. With several, any choice would drop parts unnoticed.
func readVisibleSheets(workbook *excelize.File) ([]rawRow, error) {
	var rows []rawRow
	var isHeaderFound bool
	for _, sheetName := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return nil, fmt.Errorf("%w: %w", ErrUnreadable, err)
		}
		if !isVisible {
			continue
		}
		sheetRows, err := readSheetRows(workbook, sheetName)
		if errors.Is(err, ErrHeaderMissing) {
			continue
		}
		if err != nil {
			return nil, err
		}
		if len(rows) > 0 && len(sheetRows) > 0 {
			return nil, ErrMultipleSheets
		}
		rows, isHeaderFound = append(rows, sheetRows...), true
	}
	if !isHeaderFound {
		return nil, ErrHeaderMissing
	}
	return rows, nil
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

// readSheetRows reads cells as displayed, which keeps the leading zeros of a format such as 00000. If a SKU or
// barcode is displayed as 8.90123E+12 or 1,200.00, it reads the sheet again for the stored digits.
func readSheetRows(workbook *excelize.File, sheetName string) ([]rawRow, error) {
	rows, err := extractRows(readSheetRecords(workbook, sheetName, excelize.Options{}))
	if err != nil || !slices.ContainsFunc(rows, hasFormattedNumber) {
		return rows, err
	}

	storedRows, err := extractRows(readSheetRecords(workbook, sheetName, excelize.Options{RawCellValue: true}))
	if err != nil {
		return nil, err
	}
	storedRowsByNumber := make(map[int]rawRow, len(storedRows))
	for _, storedRow := range storedRows {
		storedRowsByNumber[storedRow.Number] = storedRow
	}
	for index, row := range rows {
		rows[index].SKU = selectCellText(row.SKU, storedRowsByNumber[row.Number].SKU)
		rows[index].Barcode = selectCellText(row.Barcode, storedRowsByNumber[row.Number].Barcode)
	}
	return rows, nil
}

func readSheetRecords(workbook *excelize.File, sheetName string, options excelize.Options) iter.Seq2[record, error] {
	return func(yield func(record, error) bool) {
		rows, err := workbook.Rows(sheetName)
		if err != nil {
			yield(record{}, err)
			return
		}
		for rowNumber := 1; rows.Next(); rowNumber++ {
			cells, err := rows.Columns(options)
			if !yield(record{rowNumber: rowNumber, cells: cells}, err) {
				return
			}
		}
		if err := rows.Error(); err != nil {
			yield(record{}, err)
		}
	}
}

func hasFormattedNumber(row rawRow) bool {
	return formattedNumberPattern.MatchString(row.SKU) || formattedNumberPattern.MatchString(row.Barcode)
}

// selectCellText returns the digits of an exactly stored integer that is displayed as a formatted number,
// and displayedText for any other cell.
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
