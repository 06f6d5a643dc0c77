package controller

import (
	"context"
	"fmt"
	"io"
	"slices"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/catalog"
)

const maxImportPreviewRowCount = 20

// ListParts handles GET /parts.
func (c *Controller) ListParts(
	ctx context.Context, request api.ListPartsRequestObject,
) (api.ListPartsResponseObject, error) {
	params := request.Params
	pageRequest := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	page, err := c.Catalog.ListParts(ctx, dereference(params.SearchQuery), pageRequest)
	if err != nil {
		return nil, err
	}
	items := pagination.ConvertItems(page, func(part catalog.ListedPart) api.Part { return convertPart(part.Part) })
	return api.ListParts200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetPart handles GET /parts/{id}.
func (c *Controller) GetPart(
	ctx context.Context, request api.GetPartRequestObject,
) (api.GetPartResponseObject, error) {
	part, err := c.Catalog.GetPart(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPart200JSONResponse(convertPart(part)), nil
}

// CreatePart handles POST /parts.
func (c *Controller) CreatePart(
	ctx context.Context, request api.CreatePartRequestObject,
) (api.CreatePartResponseObject, error) {
	input := catalog.PartInput{Name: request.Body.Name, SKU: request.Body.SKU, Barcode: dereference(request.Body.Barcode)}
	part, err := c.Catalog.CreatePart(ctx, input)
	if err != nil {
		return nil, err
	}
	return api.CreatePart201JSONResponse(convertPart(part)), nil
}

// UpdatePart handles PATCH /parts/{id}.
func (c *Controller) UpdatePart(
	ctx context.Context, request api.UpdatePartRequestObject,
) (api.UpdatePartResponseObject, error) {
	changes := catalog.PartChanges{Name: request.Body.Name, SKU: request.Body.SKU, Barcode: request.Body.Barcode}
	part, err := c.Catalog.UpdatePart(ctx, request.ID, changes)
	if err != nil {
		return nil, err
	}
	return api.UpdatePart200JSONResponse(convertPart(part)), nil
}

// ImportParts handles POST /parts/import.
func (c *Controller) ImportParts(
	ctx context.Context, request api.ImportPartsRequestObject,
) (api.ImportPartsResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read import body: %w", err)
	}
	rows, err := c.Catalog.ImportParts(ctx, content, dereference(request.Params.DryRun))
	if err != nil {
		return nil, err
	}
	return api.ImportParts200JSONResponse(convertImportResult(rows)), nil
}

// convertImportResult previews the rows that change something before those that do not.
func convertImportResult(rows []catalog.ImportedRow) api.ImportResult {
	rowCounts := map[api.ImportAction]int{}
	var changedRows, unchangedRows []api.ImportPreviewRow
	for _, row := range rows {
		rowCounts[row.Action]++
		previewRow := api.ImportPreviewRow{
			RowNumber: row.RowNumber, Action: row.Action, Name: row.Part.Name, SKU: row.Part.SKU, Barcode: row.Part.Barcode,
		}
		if row.Action == api.ImportActionUnchanged {
			unchangedRows = append(unchangedRows, previewRow)
		} else {
			changedRows = append(changedRows, previewRow)
		}
	}
	return api.ImportResult{
		CreatedCount:   rowCounts[api.ImportActionCreate],
		UpdatedCount:   rowCounts[api.ImportActionUpdate],
		UnchangedCount: rowCounts[api.ImportActionUnchanged],
		PreviewRows:    slices.Concat(changedRows, unchangedRows)[:min(len(rows), maxImportPreviewRowCount)],
	}
}

func convertPart(part model.Part) api.Part {
	return api.Part{ID: part.ID, Name: part.Name, SKU: part.SKU, Barcode: part.Barcode}
}
