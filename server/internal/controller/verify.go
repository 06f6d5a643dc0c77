package controller

import (
	"context"
	"net/http"

	"pinion/internal/api"
	"pinion/internal/apperror"
	"pinion/internal/model"
	"pinion/internal/service/catalog"
)

// VerifyCode handles GET /verify.
func (c *Controller) VerifyCode(
	ctx context.Context, request api.VerifyCodeRequestObject,
) (api.VerifyCodeResponseObject, error) {
	token, shortCode, barcode := request.Params.Token, request.Params.ShortCode, request.Params.Barcode
	switch {
	case token != nil && shortCode == nil && barcode == nil:
		return buildCodeVerification(c.Catalog.VerifyToken(ctx, *token))
	case shortCode != nil && token == nil && barcode == nil:
		return buildCodeVerification(c.Catalog.VerifyShortCode(ctx, *shortCode))
	case barcode != nil && token == nil && shortCode == nil:
		return buildBarcodeVerification(c.Catalog.FindPartByBarcode(ctx, *barcode))
	default:
		return nil, apperror.New(http.StatusBadRequest, api.ErrorCodeValidationFailed,
			"exactly one of token, shortCode and barcode is required")
	}
}

func buildCodeVerification(code *catalog.GenuineCode, err error) (api.VerifyCodeResponseObject, error) {
	if err != nil {
		return nil, err
	}
	if code == nil {
		return api.VerifyCode200JSONResponse{Result: api.VerificationResultNotRecognised}, nil
	}
	laterAttempts := make([]api.LaterAttempt, len(code.LaterAttempts))
	for index, attempt := range code.LaterAttempts {
		laterAttempts[index] = api.LaterAttempt{
			Mechanic:        convertMechanicSummary(attempt.Mechanic),
			OccurrenceCount: attempt.OccurrenceCount,
			LastOccurredAt:  attempt.LastOccurredAt,
		}
	}
	return api.VerifyCode200JSONResponse{
		Result:        api.VerificationResultGenuine,
		Part:          new(convertPart(code.Batch.Part)),
		Batch:         new(convertBatchSummary(code.Batch)),
		Code:          new(convertCode(code.Code)),
		LaterAttempts: &laterAttempts,
	}, nil
}

func buildBarcodeVerification(part *model.Part, err error) (api.VerifyCodeResponseObject, error) {
	if err != nil {
		return nil, err
	}
	if part == nil {
		return api.VerifyCode200JSONResponse{Result: api.VerificationResultUnknownBarcode}, nil
	}
	return api.VerifyCode200JSONResponse{Result: api.VerificationResultKnownPart, Part: new(convertPart(*part))}, nil
}
