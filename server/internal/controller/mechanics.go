package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/model"
	"pinion/internal/pagination"
	"pinion/internal/service/account"
)

// ListMechanics handles GET /admin/mechanics.
func (c *Controller) ListMechanics(
	ctx context.Context, request api.ListMechanicsRequestObject,
) (api.ListMechanicsResponseObject, error) {
	params := request.Params
	filter := account.MechanicFilter{
		Status:      model.UserStatus(dereference(params.Status)),
		SearchQuery: dereference(params.SearchQuery),
	}
	page, err := c.Accounts.ListMechanics(ctx, filter, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return api.ListMechanics200JSONResponse{
		Items:      pagination.ConvertItems(page, convertMechanic),
		NextCursor: page.NextCursor,
	}, nil
}

// AddMechanic handles POST /admin/mechanics.
func (c *Controller) AddMechanic(
	ctx context.Context, request api.AddMechanicRequestObject,
) (api.AddMechanicResponseObject, error) {
	mechanic, err := c.Accounts.AddMechanic(ctx, account.UserInput{
		Name:     request.Body.Name,
		Mobile:   request.Body.Mobile,
		PIN:      request.Body.PIN,
		ShopName: dereference(request.Body.ShopName),
		City:     dereference(request.Body.City),
	})
	if err != nil {
		return nil, err
	}
	return api.AddMechanic201JSONResponse(convertMechanic(mechanic)), nil
}

// GetMechanic handles GET /admin/mechanics/{id}.
func (c *Controller) GetMechanic(
	ctx context.Context, request api.GetMechanicRequestObject,
) (api.GetMechanicResponseObject, error) {
	mechanic, err := c.Accounts.GetMechanic(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMechanic200JSONResponse(convertMechanic(mechanic)), nil
}

// CorrectMechanicMobile handles PATCH /admin/mechanics/{id}.
func (c *Controller) CorrectMechanicMobile(
	ctx context.Context, request api.CorrectMechanicMobileRequestObject,
) (api.CorrectMechanicMobileResponseObject, error) {
	mechanic, err := c.Accounts.CorrectMobile(ctx, request.ID, request.Body.Mobile)
	if err != nil {
		return nil, err
	}
	return api.CorrectMechanicMobile200JSONResponse(convertMechanic(mechanic)), nil
}

// ApproveMechanic handles POST /admin/mechanics/{id}/approve.
func (c *Controller) ApproveMechanic(
	ctx context.Context, request api.ApproveMechanicRequestObject,
) (api.ApproveMechanicResponseObject, error) {
	mechanic, err := c.Accounts.ApproveMechanic(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ApproveMechanic200JSONResponse(convertMechanic(mechanic)), nil
}

// RejectMechanic handles POST /admin/mechanics/{id}/reject.
func (c *Controller) RejectMechanic(
	ctx context.Context, request api.RejectMechanicRequestObject,
) (api.RejectMechanicResponseObject, error) {
	mechanic, err := c.Accounts.RejectMechanic(ctx, request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.RejectMechanic200JSONResponse(convertMechanic(mechanic)), nil
}

// SuspendMechanic handles POST /admin/mechanics/{id}/suspend.
func (c *Controller) SuspendMechanic(
	ctx context.Context, request api.SuspendMechanicRequestObject,
) (api.SuspendMechanicResponseObject, error) {
	mechanic, err := c.Accounts.SuspendMechanic(ctx, request.ID, dereference(request.Body).Reason)
	if err != nil {
		return nil, err
	}
	return api.SuspendMechanic200JSONResponse(convertMechanic(mechanic)), nil
}

// ReactivateMechanic handles POST /admin/mechanics/{id}/reactivate.
func (c *Controller) ReactivateMechanic(
	ctx context.Context, request api.ReactivateMechanicRequestObject,
) (api.ReactivateMechanicResponseObject, error) {
	mechanic, err := c.Accounts.ReactivateMechanic(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ReactivateMechanic200JSONResponse(convertMechanic(mechanic)), nil
}

// ResetMechanicPIN handles POST /admin/mechanics/{id}/reset-pin.
func (c *Controller) ResetMechanicPIN(
	ctx context.Context, request api.ResetMechanicPINRequestObject,
) (api.ResetMechanicPINResponseObject, error) {
	mechanic, err := c.Accounts.ResetMechanicPIN(ctx, request.ID, request.Body.PIN)
	if err != nil {
		return nil, err
	}
	return api.ResetMechanicPIN200JSONResponse(convertMechanic(mechanic)), nil
}

func convertMechanic(mechanic account.Mechanic) api.Mechanic {
	return api.Mechanic{
		ID:            mechanic.ID,
		Role:          api.Role(mechanic.Role),
		Status:        api.UserStatus(mechanic.Status),
		Name:          mechanic.Name,
		Mobile:        mechanic.Mobile,
		ShopName:      mechanic.ShopName,
		City:          mechanic.City,
		ReferralCode:  mechanic.ReferralCode,
		Language:      api.Language(mechanic.Language),
		UPIID:         mechanic.UPIID,
		RejectReason:  mechanic.RejectReason,
		SuspendReason: mechanic.SuspendReason,
		CreatedAt:     mechanic.CreatedAt,

		Balance:            mechanic.Balance,
		OpenAlertCount:     mechanic.OpenAlertCount,
		Referrer:           convertOptional(mechanic.Referrer, convertMechanicSummary),
		IsReturning:        mechanic.PreviousAccountID != nil,
		EarlierSuspendedAt: mechanic.EarlierSuspendedAt,
	}
}
