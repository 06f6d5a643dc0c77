package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/service/ledger"
)

// ScanCode handles POST /scan.
func (c *Controller) ScanCode(
	ctx context.Context, request api.ScanCodeRequestObject,
) (api.ScanCodeResponseObject, error) {
	result, err := c.Ledger.ClaimCode(ctx, ledger.ScanRequest{
		MechanicID:     middleware.GetUser(ctx).ID,
		Token:          request.Body.Token,
		ShortCode:      request.Body.ShortCode,
		Payload:        request.Body.Payload,
		IdempotencyKey: request.Params.IdempotencyKey,
	})
	if err != nil {
		return nil, err
	}
	return api.ScanCode200JSONResponse{Points: result.Points, PartName: result.PartName, Balance: result.Balance}, nil
}
