package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/service/settings"
)

// GetDistributor handles GET /distributor.
func (c *Controller) GetDistributor(
	ctx context.Context, _ api.GetDistributorRequestObject,
) (api.GetDistributorResponseObject, error) {
	details, err := c.Settings.GetDetails(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetDistributor200JSONResponse{
		IsSetUp:       details.IsSetUp,
		Name:          details.DistributorName,
		SupportPhone:  details.SupportPhone,
		TimeZone:      details.TimeZone,
		ReferralBonus: details.ReferralBonus,
		MinRedeem:     details.MinRedeem,
		PaisePerPoint: details.PaisePerPoint,
	}, nil
}

// GetSettings handles GET /admin/settings.
func (c *Controller) GetSettings(
	ctx context.Context, _ api.GetSettingsRequestObject,
) (api.GetSettingsResponseObject, error) {
	details, err := c.Settings.GetDetails(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetSettings200JSONResponse(convertSettings(details)), nil
}

// UpdateSettings handles PATCH /admin/settings.
func (c *Controller) UpdateSettings(
	ctx context.Context, request api.UpdateSettingsRequestObject,
) (api.UpdateSettingsResponseObject, error) {
	details, err := c.Settings.ApplyChanges(ctx, settings.Changes{
		DistributorName: request.Body.DistributorName,
		SupportPhone:    request.Body.SupportPhone,
		TimeZone:        request.Body.TimeZone,
		ReferralBonus:   request.Body.ReferralBonus,
		MinRedeem:       request.Body.MinRedeem,
		PaisePerPoint:   request.Body.PaisePerPoint,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateSettings200JSONResponse(convertSettings(details)), nil
}

func convertSettings(details settings.Details) api.Settings {
	return api.Settings{
		DistributorName:  details.DistributorName,
		SupportPhone:     details.SupportPhone,
		TimeZone:         details.TimeZone,
		IsTimeZoneLocked: details.IsTimeZoneLocked,
		ReferralBonus:    details.ReferralBonus,
		MinRedeem:        details.MinRedeem,
		PaisePerPoint:    details.PaisePerPoint,
	}
}
