package report

import (
	"archive/zip"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/semaphore"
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

// Export is a complete workbook, whose large sheets are in temporary files. The caller must close it.
type Export struct {
	FileName  string
	workbook  *excelize.File
	semaphore *semaphore.Weighted
}

// OpenExport builds the workbook that the token of an ExportLink authorises.
func (s *Service) OpenExport(ctx context.Context, token string) (*Export, error) {
	dates, err := s.parseExportToken(token)
	if err != nil {
		return nil, err
	}
	if err := s.exportSemaphore.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a running export: %w", err)
	}

	export := &Export{
		FileName:  fmt.Sprintf("pinion-%s-to-%s.xlsx", dates.From.Format(time.DateOnly), dates.To.Format(time.DateOnly)),
		workbook:  excelize.NewFile(),
		semaphore: s.exportSemaphore,
	}
	// One snapshot keeps the sheets consistent with each other while scans continue.
	snapshot := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.fillWorkbook(tx, export.workbook, dates)
	}, snapshot)
	if err != nil {
		return nil, errors.Join(err, export.Close())
	}
	return export, nil
}

// Write streams the .xlsx file to destination.
func (e *Export) Write(destination io.Writer) error {
	// excelize's default ZIP writer targets a buffer, which would hold the whole file in memory.
	e.workbook.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(destination) })
	if err := e.workbook.Write(io.Discard); err != nil {
		return fmt.Errorf("write %s: %w", e.FileName, err)
	}
	return nil
}

// Close deletes the temporary files and lets the next export start.
func (e *Export) Close() error {
	defer e.semaphore.Release(1)
	return e.workbook.Close()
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
