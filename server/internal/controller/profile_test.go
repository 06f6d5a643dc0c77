package controller_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pinion/internal/api"
	"pinion/internal/apitest"
)

func TestUpdateMe_ChangesGivenFields(t *testing.T) {
	f := newAccountFixture(t)
	expected := f.mechanic
	expected.Name, expected.ShopName, expected.City, expected.Language = "रवि कुमार", new("Ravi Auto"), nil, api.LanguageHi

	response := f.mechanicClient.Patch("/me", api.UpdateProfileRequest{
		Name: new(" रवि  कुमार "), ShopName: new("Ravi Auto"), City: new(""), Language: new(api.LanguageHi),
	})

	assert.Equal(t, expected, apitest.Decode[api.User](response, http.StatusOK))
}

func TestChangePIN_ReplacesSessionToken(t *testing.T) {
	f := newAccountFixture(t)

	response := f.mechanicClient.Put("/me/pin", api.ChangePINRequest{CurrentPIN: accountPIN, NewPIN: "654321"})

	session := apitest.Decode[api.Session](response, http.StatusOK)
	f.NewClient().WithToken(session.SessionToken).Get("/me").RequireStatus(http.StatusOK)
	f.mechanicClient.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestChangePIN_ReportsWrongPINAsFieldError(t *testing.T) {
	f := newAccountFixture(t)

	response := f.mechanicClient.Put("/me/pin", api.ChangePINRequest{CurrentPIN: "999999", NewPIN: "654321"})

	response.RequireFieldError("currentPin", api.FieldErrorCodeWrongPIN)
}

func TestSetUPIID_StoresNormalizedID(t *testing.T) {
	f := newAccountFixture(t)

	response := f.mechanicClient.Put("/me/upi", api.SetUPIIDRequest{UPIID: new("Ravi.Auto@ExampleBank "), PIN: accountPIN})

	assert.Equal(t, new("ravi.auto@examplebank"), apitest.Decode[api.User](response, http.StatusOK).UPIID)
}

func TestDeleteAccount_EndsAccess(t *testing.T) {
	f := newAccountFixture(t)

	f.mechanicClient.Post("/me/deletion", api.PINRequest{PIN: accountPIN}).RequireStatus(http.StatusNoContent)

	f.mechanicClient.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	f.NewClient().Post("/auth/login", accountLogin).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}
