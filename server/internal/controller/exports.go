package controller

import (
	"context"
	"errors"
	"mime"
	"net/http"

	"pinion/internal/api"
	"pinion/internal/service/report"
)

// CreateExportLink handles POST /admin/exports.
func (c *Controller) CreateExportLink(
	ctx context.Context, request api.CreateExportLinkRequestObject,
) (api.CreateExportLinkResponseObject, error) {
	link, err := c.Reports.CreateExportLink(ctx, report.DateRange{From: request.Body.From.Time, To: request.Body.To.Time})
	if err != nil {
		return nil, err
	}
	return api.CreateExportLink201JSONResponse{Path: "/exports/" + link.Token, ExpiresAt: link.ExpiresAt}, nil
}

// DownloadExport handles GET /exports/{exportToken}.
func (c *Controller) DownloadExport(
	ctx context.Context, request api.DownloadExportRequestObject,
) (api.DownloadExportResponseObject, error) {
	export, err := c.Reports.OpenExport(ctx, request.ExportToken)
	if err != nil {
		return nil, err
	}
	return exportResponse{export: export}, nil
}

// exportResponse streams a workbook. The generated response type needs a reader, and an export is written.
type exportResponse struct {
	export *report.Export
}

func (r exportResponse) VisitDownloadExportResponse(writer http.ResponseWriter) (err error) {
	defer func() { err = errors.Join(err, r.export.Close()) }()
	header := writer.Header()
	header.Set("Content-Type", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.export.FileName}))
	return r.export.Write(writer)
}
