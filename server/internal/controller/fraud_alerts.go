package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/fraud"
)

// ListFraudAlerts handles GET /admin/fraud-alerts.
func (c *Controller) ListFraudAlerts(
	ctx context.Context, request api.ListFraudAlertsRequestObject,
) (api.ListFraudAlertsResponseObject, error) {
	params := request.Params
	filter := fraud.AlertFilter{
		Status:      model.AlertStatus(dereference(params.Status)),
		Type:        model.AlertType(dereference(params.Type)),
		MechanicID:  params.MechanicID,
		SearchQuery: dereference(params.SearchQuery),
	}
	page, err := c.Fraud.ListAlerts(ctx, filter, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return api.ListFraudAlerts200JSONResponse{
		Items:      pagination.ConvertItems(page, convertFraudAlert),
		NextCursor: page.NextCursor,
	}, nil
}

// DismissFraudAlert handles POST /admin/fraud-alerts/{id}/dismiss.
func (c *Controller) DismissFraudAlert(
	ctx context.Context, request api.DismissFraudAlertRequestObject,
) (api.DismissFraudAlertResponseObject, error) {
	alert, err := c.Fraud.DismissAlert(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.DismissFraudAlert200JSONResponse(convertFraudAlert(alert)), nil
}

// SuspendFromFraudAlert handles POST /admin/fraud-alerts/{id}/suspend.
func (c *Controller) SuspendFromFraudAlert(
	ctx context.Context, request api.SuspendFromFraudAlertRequestObject,
) (api.SuspendFromFraudAlertResponseObject, error) {
	body := dereference(request.Body)
	alert, err := c.Fraud.SuspendMechanic(ctx, fraud.SuspensionRequest{
		AlertID:    request.ID,
		MechanicID: body.MechanicID,
		Reason:     body.Reason,
	})
	if err != nil {
		return nil, err
	}
	return api.SuspendFromFraudAlert200JSONResponse(convertFraudAlert(alert)), nil
}

func convertFraudAlert(alert fraud.AlertDetail) api.FraudAlert {
	converted := api.FraudAlert{
		ID:              alert.ID,
		Type:            api.FraudAlertType(alert.Type),
		Status:          api.FraudAlertStatus(alert.Status),
		OccurrenceCount: alert.OccurrenceCount,
		Mechanic:        convertMechanicSummary(alert.Mechanic),
		FirstClaimant:   convertOptional(alert.FirstClaimant, convertMechanicSummary),
		Payload:         alert.Payload,
		CreatedAt:       alert.CreatedAt,
		LastOccurredAt:  alert.LastOccurredAt,
	}
	if alert.CodeID != nil {
		converted.Code = &api.FraudAlertCode{
			ID:         *alert.CodeID,
			ShortCode:  alert.ShortCode,
			LabelIndex: alert.LabelIndex,
			BatchID:    alert.BatchID,
			PartName:   alert.PartName,
			ClaimedAt:  alert.ClaimedAt,
		}
	}
	return converted
}
