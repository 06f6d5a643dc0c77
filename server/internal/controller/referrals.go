package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/pagination"
	"pinion/internal/service/account"
)

// ListReferrals handles GET /referrals.
func (c *Controller) ListReferrals(
	ctx context.Context, request api.ListReferralsRequestObject,
) (api.ListReferralsResponseObject, error) {
	referrerID := middleware.GetUser(ctx).ID
	pageRequest := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	page, err := c.Accounts.ListReferrals(ctx, referrerID, pageRequest)
	if err != nil {
		return nil, err
	}
	totals, err := c.Accounts.GetReferralTotals(ctx, referrerID)
	if err != nil {
		return nil, err
	}
	return api.ListReferrals200JSONResponse{
		Items:            pagination.ConvertItems(page, convertReferral),
		NextCursor:       page.NextCursor,
		ReferredCount:    totals.ReferredCount,
		BonusPaidCount:   totals.BonusPaidCount,
		TotalBonusPoints: totals.TotalBonusPoints,
	}, nil
}

func convertReferral(referral account.Referral) api.Referral {
	return api.Referral{
		ID:          referral.ID,
		Name:        referral.Name,
		Progress:    referral.Progress,
		BonusPoints: referral.BonusPoints,
		CreatedAt:   referral.CreatedAt,
	}
}
