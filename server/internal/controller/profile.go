package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/model"
	"pinion/internal/service/account"
)

// GetMe handles GET /me.
func (c *Controller) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := c.Accounts.GetUser(ctx, middleware.GetUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetMe200JSONResponse(convertUser(user)), nil
}

// UpdateMe handles PATCH /me.
func (c *Controller) UpdateMe(
	ctx context.Context, request api.UpdateMeRequestObject,
) (api.UpdateMeResponseObject, error) {
	user, err := c.Accounts.UpdateProfile(ctx, middleware.GetUser(ctx), account.ProfileChanges{
		Name:     request.Body.Name,
		ShopName: request.Body.ShopName,
		City:     request.Body.City,
		Language: (*string)(request.Body.Language),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(convertUser(user)), nil
}

// ChangePIN handles PUT /me/pin.
func (c *Controller) ChangePIN(
	ctx context.Context, request api.ChangePINRequestObject,
) (api.ChangePINResponseObject, error) {
	attempt := buildPINAttempt(ctx, request.Body.CurrentPIN)
	session, err := c.Accounts.ChangePIN(ctx, middleware.GetUser(ctx), attempt, request.Body.NewPIN)
	if err != nil {
		return nil, err
	}
	return api.ChangePIN200JSONResponse(convertSession(session)), nil
}

// SetUPIID handles PUT /me/upi.
func (c *Controller) SetUPIID(
	ctx context.Context, request api.SetUPIIDRequestObject,
) (api.SetUPIIDResponseObject, error) {
	attempt := buildPINAttempt(ctx, request.Body.PIN)
	user, err := c.Accounts.SetUPIID(ctx, middleware.GetUser(ctx), attempt, dereference(request.Body.UPIID))
	if err != nil {
		return nil, err
	}
	return api.SetUPIID200JSONResponse(convertUser(user)), nil
}

// DeleteAccount handles POST /me/deletion.
func (c *Controller) DeleteAccount(
	ctx context.Context, request api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	attempt := buildPINAttempt(ctx, request.Body.PIN)
	if err := c.Accounts.DeleteAccount(ctx, middleware.GetUser(ctx), attempt); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

func convertUser(user model.User) api.User {
	return api.User{
		ID:            user.ID,
		Role:          api.Role(user.Role),
		Status:        api.UserStatus(user.Status),
		Name:          user.Name,
		Mobile:        user.Mobile,
		ShopName:      user.ShopName,
		City:          user.City,
		ReferralCode:  user.ReferralCode,
		Language:      api.Language(user.Language),
		UPIID:         user.UPIID,
		RejectReason:  user.RejectReason,
		SuspendReason: user.SuspendReason,
		CreatedAt:     user.CreatedAt,
	}
}
