package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/pagination"
	"pinion/internal/service/report"
)

// GetSummary handles GET /admin/summary.
func (c *Controller) GetSummary(
	ctx context.Context, _ api.GetSummaryRequestObject,
) (api.GetSummaryResponseObject, error) {
	summary, err := c.Reports.GetSummary(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetSummary200JSONResponse(summary), nil
}

// GetReport handles GET /admin/reports.
func (c *Controller) GetReport(
	ctx context.Context, request api.GetReportRequestObject,
) (api.GetReportResponseObject, error) {
	dates := report.DateRange{From: request.Params.From.Time, To: request.Params.To.Time}
	result, err := c.Reports.GetReport(ctx, dates)
	if err != nil {
		return nil, err
	}
	return api.GetReport200JSONResponse(result), nil
}

// ListScans handles GET /admin/scans.
func (c *Controller) ListScans(
	ctx context.Context, request api.ListScansRequestObject,
) (api.ListScansResponseObject, error) {
	params := request.Params
	dates := report.DateRange{From: dereference(params.From).Time, To: dereference(params.To).Time}
	pageRequest := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	page, err := c.Reports.ListScans(ctx, dates, dereference(params.SearchQuery), pageRequest)
	if err != nil {
		return nil, err
	}
	items := pagination.ConvertItems(page, convertScan)
	return api.ListScans200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func convertScan(scan report.Scan) api.Scan {
	return api.Scan{
		ID:        scan.ID,
		Mechanic:  convertMechanicSummary(scan.User),
		PartName:  scan.Part.Name,
		BatchID:   scan.Code.BatchID,
		ShortCode: scan.Code.ShortCode,
		Points:    scan.Points,
		CreatedAt: scan.CreatedAt,
	}
}
