package report

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
	"gorm.io/gorm"
)

// writeSheet copies the rows of sheet's query to workbook one at a time, with timestamps in location.
func writeSheet(
	tx *gorm.DB, workbook *excelize.File, sheet sheet, period interval, location *time.Location,
) (err error) {
	stream, err := startSheet(workbook, sheet)
	if err != nil {
		return fmt.Errorf("write header: %w", err)
	}

	// Each row is scanned into the same cells, which keep their column's style.
	cells := make([]excelize.Cell, len(sheet.columns))
	cellPointers, valuePointers := make([]any, len(cells)), make([]any, len(cells))
	for index, column := range sheet.columns {
		if cells[index].StyleID, err = workbook.NewStyle(&excelize.Style{CustomNumFmt: &column.numberFormat}); err != nil {
			return fmt.Errorf("create style %q: %w", column.numberFormat, err)
		}
		cellPointers[index], valuePointers[index] = &cells[index], &cells[index].Value
	}

	rows, err := tx.Raw(sheet.buildQuery(), period).Rows()
	if err != nil {
		return fmt.Errorf("query rows: %w", err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rowNumber := 2; rows.Next(); rowNumber++ {
		if err := rows.Scan(valuePointers...); err != nil {
			return fmt.Errorf("read row %d: %w", rowNumber, err)
		}
		for index, cell := range cells {
			if timestamp, ok := cell.Value.(time.Time); ok {
				cells[index].Value = timestamp.In(location)
			}
		}
		if err := stream.SetRow("A"+strconv.Itoa(rowNumber), cellPointers); err != nil {
			return fmt.Errorf("write row %d: %w", rowNumber, err)
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read rows: %w", err)
	}
	return stream.Flush()
}

// startSheet adds sheet to workbook, with its column widths and a frozen header row.
func startSheet(workbook *excelize.File, sheet sheet) (*excelize.StreamWriter, error) {
	if _, err := workbook.NewSheet(sheet.name); err != nil {
		return nil, err
	}
	stream, err := workbook.NewStreamWriter(sheet.name)
	if err != nil {
		return nil, err
	}
	headerStyleID, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return nil, err
	}

	headerCells := make([]any, len(sheet.columns))
	for index, column := range sheet.columns {
		headerCells[index] = excelize.Cell{StyleID: headerStyleID, Value: column.title}
		if err := stream.SetColWidth(index+1, index+1, column.width); err != nil {
			return nil, err
		}
	}
	panes := excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}
	if err := stream.SetPanes(&panes); err != nil {
		return nil, err
	}
	return stream, stream.SetRow("A1", headerCells)
}

func (s sheet) buildQuery() string {
	expressions := make([]string, len(s.columns))
	for index, column := range s.columns {
		expressions[index] = column.expression
	}
	return fmt.Sprintf("SELECT %s FROM %s %s ORDER BY %s", strings.Join(expressions, ", "), s.source, s.joins, s.orderBy)
}
