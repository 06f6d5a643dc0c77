package controller

import (
	"context"

	"pinion/internal/api"
	"pinion/internal/middleware"
	"pinion/internal/model"
	"pinion/internal/service/account"
)

// Register handles POST /auth/register.
func (c *Controller) Register(
	ctx context.Context, request api.RegisterRequestObject,
) (api.RegisterResponseObject, error) {
	body := request.Body
	user, err := c.Accounts.Register(ctx, account.RegistrationInput{
		UserInput: account.UserInput{
			Name: body.Name, Mobile: body.Mobile, PIN: body.PIN, ShopName: body.ShopName, City: body.City,
		},
		ReferralCode:  dereference(body.ReferralCode),
		PushToken:     dereference(body.PushToken),
		Language:      string(dereference(body.Language)),
		TimeZone:      dereference(body.TimeZone),
		ClientAddress: middleware.GetClientAddress(ctx),
	})
	if err != nil {
		return nil, err
	}
	if user.Status == model.UserPending {
		return api.Register201JSONResponse{User: convertUser(user)}, nil
	}
	session, err := c.Accounts.IssueSession(user)
	if err != nil {
		return nil, err
	}
	return api.Register201JSONResponse{User: convertUser(user), SessionToken: &session.Token}, nil
}

// Login handles POST /auth/login.
func (c *Controller) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	session, err := c.Accounts.Login(ctx, account.LoginInput{
		Mobile:    request.Body.Mobile,
		Attempt:   buildPINAttempt(ctx, request.Body.PIN),
		PushToken: dereference(request.Body.PushToken),
		Language:  string(dereference(request.Body.Language)),
	})
	if err != nil {
		return nil, err
	}
	return api.Login200JSONResponse(convertSession(session)), nil
}

// RefreshSession handles POST /auth/refresh.
func (c *Controller) RefreshSession(
	ctx context.Context, request api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	body := dereference(request.Body)
	session, err := c.Accounts.RefreshSession(ctx, middleware.GetUser(ctx), dereference(body.PushToken))
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(convertSession(session)), nil
}

// Logout handles POST /auth/logout.
func (c *Controller) Logout(ctx context.Context, _ api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	if err := c.Accounts.Logout(ctx, middleware.GetUser(ctx).ID); err != nil {
		return nil, err
	}
	return api.Logout204Response{}, nil
}

func buildPINAttempt(ctx context.Context, pin string) account.PINAttempt {
	return account.PINAttempt{PIN: pin, ClientAddress: middleware.GetClientAddress(ctx)}
}

func convertSession(session account.Session) api.Session {
	return api.Session{User: convertUser(session.User), SessionToken: session.Token}
}
