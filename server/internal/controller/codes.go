package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/catalog"
)

// ListCodes handles GET /batches/{id}/codes.
func (c *Controller) ListCodes(
	ctx context.Context, request api.ListCodesRequestObject,
) (api.ListCodesResponseObject, error) {
	params := request.Params
	filter := catalog.CodeFilter{
		SearchQuery:    dereference(params.SearchQuery),
		Status:         model.CodeStatus(dereference(params.Status)),
		FromLabelIndex: dereference(params.FromLabelIndex),
	}
	pageRequest := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	page, err := c.Catalog.ListCodes(ctx, request.ID, filter, pageRequest)
	if err != nil {
		return nil, err
	}
	items := pagination.ConvertItems(page, convertCode)
	return api.ListCodes200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// VoidCode handles POST /codes/{id}/void.
func (c *Controller) VoidCode(
	ctx context.Context, request api.VoidCodeRequestObject,
) (api.VoidCodeResponseObject, error) {
	code, err := c.Catalog.VoidCode(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.VoidCode200JSONResponse(convertCode(code)), nil
}

func convertCode(code catalog.Code) api.Code {
	return api.Code{
		ID:         code.ID,
		Token:      code.Token,
		ShortCode:  code.ShortCode,
		LabelIndex: code.LabelIndex,
		Status:     api.CodeStatus(code.Status),
		ClaimedBy:  convertOptional(code.Claimant, convertMechanicSummary),
		ClaimedAt:  code.ClaimedAt,
	}
}
