package catalog

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/partfile"
)

const (
	maxReportedRowErrorCount = 100
	maxReportedValueLength   = 80
)

func translateFileError(err error) error {
	status, code := http.StatusBadRequest, api.ErrorCodeImportUnreadable
	switch {
	case errors.Is(err, partfile.ErrHeaderMissing):
		code = api.ErrorCodeImportNoHeader
	case errors.Is(err, partfile.ErrMultipleSheets):
		code = api.ErrorCodeImportMultipleSheets
	case errors.Is(err, partfile.ErrEmpty):
		code = api.ErrorCodeImportNoRows
	case errors.Is(err, partfile.ErrTooManyRows):
		code = api.ErrorCodeImportTooManyRows
	case errors.Is(err, partfile.ErrTooLarge):
		status, code = http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge
	}
	return apperror.New(status, code, "%v", err)
}

func newInvalidRowsError(rowErrors []partfile.RowError) error {
	slices.SortStableFunc(rowErrors, func(a, b partfile.RowError) int { return cmp.Compare(a.RowNumber, b.RowNumber) })

	reportedErrors := make([]api.RowError, min(len(rowErrors), maxReportedRowErrorCount))
	for index := range reportedErrors {
		rowError := rowErrors[index]
		reportedErrors[index] = api.RowError{
			RowNumber: rowError.RowNumber,
			Code:      rowError.Cause,
			Value:     fmt.Sprintf("%.*s", maxReportedValueLength, rowError.Value),
		}
		if rowError.Field != "" {
			reportedErrors[index].Field = &rowError.Field
		}
	}

	refusal := apperror.New(http.StatusBadRequest, api.ErrorCodeImportInvalidRows,
		"nothing was imported: row error count is %d, starting at row %d", len(rowErrors), rowErrors[0].RowNumber)
	refusal.Body.RowErrors = &reportedErrors
	refusal.Body.RowErrorCount = new(len(rowErrors))
	return refusal
}
