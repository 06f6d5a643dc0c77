package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/service/ledger"
)

// GetWallet handles GET /wallet.
func (c *Controller) GetWallet(ctx context.Context, _ api.GetWalletRequestObject) (api.GetWalletResponseObject, error) {
	wallet, err := c.Ledger.GetWallet(ctx, middleware.GetUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetWallet200JSONResponse(convertWallet(wallet)), nil
}

// GetMechanicWallet handles GET /admin/mechanics/{id}/wallet.
func (c *Controller) GetMechanicWallet(
	ctx context.Context, request api.GetMechanicWalletRequestObject,
) (api.GetMechanicWalletResponseObject, error) {
	wallet, err := c.Ledger.GetWallet(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMechanicWallet200JSONResponse(convertWallet(wallet)), nil
}

// CreateAdjustment handles POST /admin/mechanics/{id}/adjustments.
func (c *Controller) CreateAdjustment(
	ctx context.Context, request api.CreateAdjustmentRequestObject,
) (api.CreateAdjustmentResponseObject, error) {
	entry, err := c.Ledger.AdjustPoints(ctx, ledger.AdjustmentRequest{
		MechanicID:     request.ID,
		Points:         request.Body.Points,
		Reason:         request.Body.Reason,
		IdempotencyKey: request.Params.IdempotencyKey,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateAdjustment201JSONResponse{
		ID:        entry.ID,
		Points:    entry.Points,
		Reason:    *entry.Reason,
		Balance:   entry.BalanceAfter,
		CreatedAt: entry.CreatedAt,
	}, nil
}

func convertWallet(wallet ledger.Wallet) api.Wallet {
	return api.Wallet{
		Balance:         wallet.Balance,
		MonthPoints:     wallet.MonthPoints,
		StreakMonths:    wallet.StreakMonths,
		Rank:            wallet.Rank,
		TotalEarned:     wallet.EarnedPoints,
		ScanCount:       wallet.ScanCount,
		OpenClaimCount:  wallet.OpenClaimCount,
		OpenClaimPoints: wallet.OpenClaimPoints,
	}
}
