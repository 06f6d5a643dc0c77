package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/pagination"
	"pinion/internal/service/catalog"
)

// ListBatches handles GET /batches.
func (c *Controller) ListBatches(
	ctx context.Context, request api.ListBatchesRequestObject,
) (api.ListBatchesResponseObject, error) {
	params := request.Params
	pageRequest := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	page, err := c.Catalog.ListBatches(ctx, dereference(params.SearchQuery), pageRequest)
	if err != nil {
		return nil, err
	}
	items := pagination.ConvertItems(page, convertBatchSummary)
	return api.ListBatches200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// CreateBatch handles POST /batches.
func (c *Controller) CreateBatch(
	ctx context.Context, request api.CreateBatchRequestObject,
) (api.CreateBatchResponseObject, error) {
	batch, err := c.Catalog.CreateBatch(ctx, catalog.BatchInput{
		PartID:         request.Body.PartID,
		PointsEach:     request.Body.PointsEach,
		Quantity:       request.Body.Quantity,
		Name:           dereference(request.Body.Name),
		IdempotencyKey: request.Params.IdempotencyKey,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateBatch201JSONResponse(convertBatch(batch)), nil
}

// GetBatch handles GET /batches/{id}.
func (c *Controller) GetBatch(
	ctx context.Context, request api.GetBatchRequestObject,
) (api.GetBatchResponseObject, error) {
	batch, err := c.Catalog.GetBatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBatch200JSONResponse(convertBatch(batch)), nil
}

// UpdatePrintProgress handles PATCH /batches/{id}.
func (c *Controller) UpdatePrintProgress(
	ctx context.Context, request api.UpdatePrintProgressRequestObject,
) (api.UpdatePrintProgressResponseObject, error) {
	isCorrection := dereference(request.Body.IsCorrection)
	batch, err := c.Catalog.SavePrintProgress(ctx, request.ID, request.Body.PrintedCount, isCorrection)
	if err != nil {
		return nil, err
	}
	return api.UpdatePrintProgress200JSONResponse(convertBatch(batch)), nil
}

// VoidBatch handles POST /batches/{id}/void.
func (c *Controller) VoidBatch(
	ctx context.Context, request api.VoidBatchRequestObject,
) (api.VoidBatchResponseObject, error) {
	batch, err := c.Catalog.VoidBatch(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.VoidBatch200JSONResponse(convertBatch(batch)), nil
}

func convertBatchSummary(batch catalog.Batch) api.BatchSummary {
	return api.BatchSummary{
		ID: batch.ID, Name: batch.Name, Status: api.BatchStatus(batch.Status), CreatedAt: batch.CreatedAt,
		PartID: batch.PartID, PartName: batch.Part.Name, PartSKU: batch.Part.SKU,
		PointsEach: batch.PointsEach, Quantity: batch.Quantity, PrintedCount: batch.PrintedCount,
	}
}

func convertBatch(batch catalog.BatchDetail) api.Batch {
	return api.Batch{
		ID: batch.ID, Name: batch.Name, Status: api.BatchStatus(batch.Status), CreatedAt: batch.CreatedAt,
		PartID: batch.PartID, PartName: batch.Part.Name, PartSKU: batch.Part.SKU,
		PointsEach: batch.PointsEach, Quantity: batch.Quantity, PrintedCount: batch.PrintedCount,
		ClaimedCount: batch.ClaimedCount, UnclaimedCount: batch.UnclaimedCount, VoidedCount: batch.VoidedCount,
	}
}
