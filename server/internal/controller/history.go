package controller

import (
	"context"

	"github.com/google/uuid"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/ledger"
)

// ListHistory handles GET /history.
func (c *Controller) ListHistory(
	ctx context.Context, request api.ListHistoryRequestObject,
) (api.ListHistoryResponseObject, error) {
	page, err := c.findHistoryPage(ctx, middleware.GetUser(ctx).ID, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListHistory200JSONResponse(page), nil
}

// ListMechanicHistory handles GET /admin/mechanics/{id}/history.
func (c *Controller) ListMechanicHistory(
	ctx context.Context, request api.ListMechanicHistoryRequestObject,
) (api.ListMechanicHistoryResponseObject, error) {
	page, err := c.findHistoryPage(ctx, request.ID, api.ListHistoryParams(request.Params))
	if err != nil {
		return nil, err
	}
	return api.ListMechanicHistory200JSONResponse(page), nil
}

func (c *Controller) findHistoryPage(
	ctx context.Context, mechanicID uuid.UUID, params api.ListHistoryParams,
) (api.HistoryPage, error) {
	pageRequest := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	if dereference(params.Type) == api.HistoryTypeClaims {
		page, err := c.Ledger.ListClaimHistory(ctx, mechanicID, pageRequest)
		return api.HistoryPage{Items: pagination.ConvertItems(page, convertHistoryClaim), NextCursor: page.NextCursor}, err
	}
	page, err := c.Ledger.ListEntryHistory(ctx, mechanicID, pageRequest)
	return api.HistoryPage{Items: pagination.ConvertItems(page, convertHistoryEntry), NextCursor: page.NextCursor}, err
}

func convertHistoryEntry(entry ledger.HistoryEntry) api.HistoryItem {
	return api.HistoryItem{
		ID:           entry.ID,
		Type:         api.HistoryItemType(entry.Type),
		Points:       entry.Points,
		CreatedAt:    entry.CreatedAt,
		PartName:     entry.PartName,
		ShortCode:    entry.ShortCode,
		ReferredName: entry.ReferredName,
		Reason:       entry.Reason,
	}
}

func convertHistoryClaim(claim model.Claim) api.HistoryItem {
	note, reason := splitClaimNote(claim)
	return api.HistoryItem{
		ID:          claim.ID,
		Type:        api.HistoryItemTypeClaim,
		Points:      claim.Points,
		CreatedAt:   claim.CreatedAt,
		Status:      new(api.ClaimStatus(claim.Status)),
		Note:        note,
		Reason:      reason,
		SettledAt:   claim.SettledAt,
		AmountPaise: claim.AmountPaise,
		UPIID:       claim.UPIID,
	}
}
