package controller

import (
	"context"
	"fmt"
	"io"
	"mime"
	"net/http"
	"time"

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
	dates, err := c.Reports.ParseExportToken(request.ExportToken)
	if err != nil {
		return nil, err
	}
	return exportResponse{
		fileName:  fmt.Sprintf("pinion-%s-to-%s.xlsx", dates.From.Format(time.DateOnly), dates.To.Format(time.DateOnly)),
		writeBody: func(writer io.Writer) error { return c.Reports.WriteExport(ctx, dates, writer) },
	}, nil
}

// exportResponse replaces the generated response type, which takes its body as an io.Reader.
type exportResponse struct {
	fileName  string
	writeBody func(writer io.Writer) error
}

func (r exportResponse) VisitDownloadExportResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	header.Set("Content-Type", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.fileName}))
	return r.writeBody(writer)
}
