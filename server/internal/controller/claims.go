package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/ledger"
)

// CreateClaim handles POST /claims.
func (c *Controller) CreateClaim(
	ctx context.Context, request api.CreateClaimRequestObject,
) (api.CreateClaimResponseObject, error) {
	claim, err := c.Ledger.CreateClaim(ctx, middleware.GetUser(ctx).ID, request.Body.Points, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return api.CreateClaim201JSONResponse(convertClaim(claim)), nil
}

// ListClaims handles GET /admin/claims.
func (c *Controller) ListClaims(
	ctx context.Context, request api.ListClaimsRequestObject,
) (api.ListClaimsResponseObject, error) {
	params := request.Params
	filter := ledger.ClaimFilter{
		Status:      model.ClaimStatus(dereference(params.Status)),
		MechanicID:  params.MechanicID,
		SearchQuery: dereference(params.SearchQuery),
	}
	page, err := c.Ledger.ListClaims(ctx, filter, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return api.ListClaims200JSONResponse{
		Items:      pagination.ConvertItems(page, convertClaimDetail),
		NextCursor: page.NextCursor,
	}, nil
}

// PayClaim handles POST /admin/claims/{id}/pay.
func (c *Controller) PayClaim(
	ctx context.Context, request api.PayClaimRequestObject,
) (api.PayClaimResponseObject, error) {
	body := dereference(request.Body)
	claim, err := c.Ledger.PayClaim(ctx, request.ID, dereference(body.Note))
	if err != nil {
		return nil, err
	}
	return api.PayClaim200JSONResponse(convertClaim(claim)), nil
}

// RejectClaim handles POST /admin/claims/{id}/reject.
func (c *Controller) RejectClaim(
	ctx context.Context, request api.RejectClaimRequestObject,
) (api.RejectClaimResponseObject, error) {
	claim, err := c.Ledger.RejectClaim(ctx, request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.RejectClaim200JSONResponse(convertClaim(claim)), nil
}

func convertClaim(claim model.Claim) api.Claim {
	note, reason := splitClaimNote(claim)
	return api.Claim{
		ID:          claim.ID,
		UserID:      claim.UserID,
		Points:      claim.Points,
		Status:      api.ClaimStatus(claim.Status),
		AmountPaise: claim.AmountPaise,
		UPIID:       claim.UPIID,
		Note:        note,
		Reason:      reason,
		CreatedAt:   claim.CreatedAt,
		SettledAt:   claim.SettledAt,
	}
}

func convertClaimDetail(detail ledger.ClaimDetail) api.AdminClaim {
	note, reason := splitClaimNote(detail.Claim)
	return api.AdminClaim{
		ID:                 detail.ID,
		UserID:             detail.UserID,
		Points:             detail.Points,
		Status:             api.ClaimStatus(detail.Status),
		AmountPaise:        detail.AmountPaise,
		UPIID:              detail.UPIID,
		Note:               note,
		Reason:             reason,
		CreatedAt:          detail.CreatedAt,
		SettledAt:          detail.SettledAt,
		Mechanic:           convertMechanicSummary(detail.Mechanic),
		OpenAlertCount:     detail.OpenAlertCount,
		HasRecentPINChange: detail.HasRecentPINChange,
		HasRecentUPIChange: detail.HasRecentUPIChange,
	}
}

// splitClaimNote returns the stored note as reason for a rejected claim, and otherwise as note.
func splitClaimNote(claim model.Claim) (note, reason *string) {
	if claim.Status == model.ClaimRejected {
		return nil, claim.Note
	}
	return claim.Note, nil
}
