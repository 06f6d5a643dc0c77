package report

import (
	"archive/zip"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/xuri/excelize/v2"
	"gorm.io/gorm"

	"pinion/internal/api"
	"pinion/internal/apperror"
)

const (
	// maxSheetRowCount is Excel's row limit, less the header.
	maxSheetRowCount = excelize.TotalRows - 1
	// maxConcurrentExportCount bounds the memory of an instance. Further downloads wait.
	maxConcurrentExportCount = 1
)

// WriteExport streams the .xlsx workbook of dates to destination. It writes nothing until every row is read, so a
// refusal or a database failure precedes the first byte. Meanwhile, large sheets are held in temporary files.
func (s *Service) WriteExport(ctx context.Context, dates DateRange, destination io.Writer) (err error) {
	if err := s.exportSemaphore.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a running export: %w", err)
	}
	defer s.exportSemaphore.Release(1)
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	// One snapshot keeps the sheets consistent with each other while scans continue.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.fillWorkbook(tx, workbook, dates)
	}, snapshot)
	if err != nil {
		return err
	}

	// excelize's default ZIP writer targets a buffer, which would hold the whole file in memory.
	workbook.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(destination) })
	if err := workbook.Write(io.Discard); err != nil {
		return fmt.Errorf("write workbook: %w", err)
	}
	return nil
}

func (s *Service) fillWorkbook(tx *gorm.DB, workbook *excelize.File, dates DateRange) error {
	calendar, err := s.loadCalendar(tx)
	if err != nil {
		return err
	}
	period := calendar.getInterval(dates)
	// A range that includes today can have grown since its link was created.
	if err := s.checkRowCounts(tx, period); err != nil {
		return err
	}

	if err := workbook.SetSheetName(workbook.GetSheetName(0), exportSheets[0].name); err != nil {
		return fmt.Errorf("rename default sheet: %w", err)
	}
	for _, sheet := range exportSheets {
		if err := writeSheet(tx, workbook, sheet, period, calendar.location); err != nil {
			return fmt.Errorf("write sheet %s: %w", sheet.name, err)
		}
	}
	return nil
}

func (s *Service) checkRowCounts(db *gorm.DB, period interval) error {
	for _, sheet := range exportSheets {
		var isTooLarge bool
		query := "SELECT EXISTS (SELECT FROM " + sheet.source + " OFFSET @Limit)"
		if err := db.Raw(query, period, sql.Named("Limit", s.maxSheetRowCount)).Find(&isTooLarge).Error; err != nil {
			return fmt.Errorf("count rows of sheet %s: %w", sheet.name, err)
		}
		if isTooLarge {
			return apperror.New(http.StatusBadRequest, api.ErrorCodeExportTooLarge,
				"sheet %s exceeds maximum row count %d: choose a shorter range", sheet.name, s.maxSheetRowCount)
		}
	}
	return nil
}
